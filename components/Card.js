import { View } from 'react-native';
import { RADIUS, createStyles, useTheme } from '../theme/index.js';
import { Touchable } from './Touchable.js';

/** An outlined panel, and a button when given `onPress`. */
export function Card({ style, ...rest }) {
  const { colors } = useTheme();
  const Box = rest.onPress ? Touchable : View;
  const borderColor = rest.onPress ? colors.border : colors.divider;
  return <Box style={[styles.card, { backgroundColor: colors.card, borderColor }, style]} {...rest} />;
}

const styles = createStyles({
  card: { padding: 14, borderWidth: 1, borderRadius: RADIUS.card },
});
