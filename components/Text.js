import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE, TEXT_STYLES, scaled, useTheme } from '../theme/index.js';
import { pageTextScale, typeface } from '../theme/typeface';

const WIDE_LETTERS = /[\u2e80-\uffef]/g;

/** The length of a text in Latin letters, of which a Chinese, Japanese or Korean one is as wide as about two. */
export const lettersIn = (text) => text.length + 0.75 * (text.match(WIDE_LETTERS)?.length ?? 0);

/**
 * All text. `variant` is a key of TEXT_STYLES and `tone` a key of the theme's `colors`. `maxScale` caps the player's
 * text size where the room is fixed, and `tabular` keeps a clock's digits from shifting.
 */
export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  center,
  tabular,
  maxScale = TEXT_STYLES[variant].mostScale ?? MAX_TEXT_SCALE,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const { size, line, weight: usualWeight } = TEXT_STYLES[variant];
  const scale = Math.min(pageTextScale, maxScale);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[
        typeface(weight ?? usualWeight),
        { color: colors[tone], fontSize: scaled(size) * scale, lineHeight: scaled(line) * scale },
        center && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
