import { ScrollView, View } from 'react-native';
import { PAGE_PADDING, createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Column, Page } from './Screen.js';
import { Text } from './Text.js';

/** A whole page that says one thing, with what to do next as its children. */
export function Message({ icon, title, body, children, testID }) {
  const { colors } = useTheme();
  return (
    <Page testID={testID}>
      <ScrollView contentContainerStyle={styles.middle}>
        <Column style={styles.column}>
          <View style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
            <Icon name={icon} size={44} tone="primary" />
          </View>
          <Text role="heading" variant="title" center>
            {title}
          </Text>
          <Text tone="muted" center style={styles.body}>
            {body}
          </Text>
          {children}
        </Column>
      </ScrollView>
    </Page>
  );
}

const styles = createStyles({
  middle: { flexGrow: 1, justifyContent: 'center', paddingVertical: PAGE_PADDING },
  column: { gap: 12, maxWidth: 420 },
  disc: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { marginBottom: 12 },
});
