import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, PAGE_PADDING, WIDE_COLUMN_WIDTH, createStyles, useTheme } from '../theme/index.js';
import { ButtonRow } from './ButtonRow.js';
import { Header } from './Header.js';
import { ScrollingColumn } from './ScrollingColumn.js';

/** The whole window in the page colour, with its content clear of notches and system bars. */
export function Page({ style, ...rest }) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return <View role="main" style={[styles.fill, clear, { backgroundColor: colors.page }, style]} {...rest} />;
}

/** The centred column that screens are laid out in. A `wide` one has room for two things side by side. */
export function Column({ wide, style, ...rest }) {
  return <View style={[styles.column, wide && styles.wide, style]} {...rest} />;
}

/** Buttons that stay in view under the content. */
export function Footer({ wide, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: colors.divider }]}>
      <Column wide={wide}>
        <ButtonRow>{children}</ButtonRow>
      </Column>
    </View>
  );
}

/** A page with a header, a scrolling column, and an optional `footer` that stays in view. */
export function Screen({ children, footer, wide, testID, ...header }) {
  // A footer makes the page look as if it ended there.
  const Scroller = footer ? ScrollingColumn : ScrollView;
  return (
    <Page testID={testID}>
      <Column wide={wide}>
        <Header {...header} />
      </Column>
      <Scroller
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <Column wide={wide} style={[styles.grow, styles.content]}>
          {children}
        </Column>
      </Scroller>
      {footer && <Footer wide={wide}>{footer}</Footer>}
    </Page>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_PADDING },
  wide: { maxWidth: WIDE_COLUMN_WIDTH },
  content: { gap: 12, paddingTop: 8, paddingBottom: PAGE_PADDING },
  footer: { paddingVertical: 10, borderTopWidth: 1 },
});
