import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/index.js';

/** A line in equal `parts`, each filled with the accent that it names, or left empty. Words beside it say the same. */
export function ProgressSteps({ parts }) {
  const { colors, accents } = useTheme();
  return (
    <View style={styles.steps}>
      {parts.map((accent, index) => (
        <View key={index} style={[styles.line, styles.step, { backgroundColor: accents[accent] ?? colors.divider }]} />
      ))}
    </View>
  );
}

/** A line with `share` of it filled. */
export function ProgressBar({ share, accent }) {
  const { colors, accents } = useTheme();
  return (
    <View style={[styles.line, styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.line, { width: `${100 * share}%`, backgroundColor: accents[accent] }]} />
    </View>
  );
}

const styles = createStyles({
  steps: { flexDirection: 'row', gap: 4 },
  line: { minWidth: 5, height: 5, borderRadius: 3 },
  step: { flex: 1 },
  bar: { marginTop: 4 },
});
