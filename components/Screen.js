import { Children } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, PAGE_PADDING, createStyles, useTheme } from '../theme/index.js';
import { Header } from './Header.js';

/** The whole window in the page colour, with its content clear of notches and system bars. */
export function Page({ style, ...rest }) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return <View role="main" style={[styles.fill, clear, { backgroundColor: colors.page }, style]} {...rest} />;
}

/** The centred column that screens are laid out in. */
export function Column({ style, ...rest }) {
  return <View style={[styles.column, style]} {...rest} />;
}

/** Buttons that stay in view under the content. They share a line while they fit. */
export function Footer({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.divider }]}>
      <Column style={styles.actions}>
        {Children.toArray(children).map((action) => (
          <View key={action.key} style={styles.action}>
            {action}
          </View>
        ))}
      </Column>
    </View>
  );
}

/** A page with a header, a scrolling column, and an optional `footer` that stays in view. */
export function Screen({ children, footer, testID, ...header }) {
  return (
    <Page testID={testID}>
      <Column>
        <Header {...header} />
      </Column>
      <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Page>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_PADDING },
  content: { gap: 12, paddingTop: 8, paddingBottom: PAGE_PADDING },
  footer: { paddingVertical: 10, borderTopWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
