import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { scaled, useTheme } from '../theme/index.js';

/** A decorative MaterialCommunityIcons glyph, in a `tone` of the theme or a given `color`. */
export function Icon({ name, size = 22, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={scaled(size)} color={color ?? colors[tone]} style={style} />
  );
}
