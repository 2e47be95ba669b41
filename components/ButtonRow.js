import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/index.js';

/** Controls that share a line while they fit. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map((control) => (
      <View key={control.key} style={styles.slot}>
        {control}
      </View>
    ))}
  </View>
);

const styles = createStyles({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
