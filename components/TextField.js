import { TextInput } from 'react-native';
import { MAX_TEXT_SCALE, RADIUS, TEXT_STYLES, TOUCH_SIZE, createStyles, scaled, useTheme } from '../theme/index.js';
import { pageTextScale, typeface } from '../theme/typeface';
import { Text } from './Text.js';

/** A labelled field for text that is no prose, with its `problem` under it. */
export function TextField({ label, problem, problemID, variant = 'body', weight = 'regular', style, ...rest }) {
  const { colors, dark } = useTheme();
  const look = {
    ...typeface(weight),
    fontSize: scaled(TEXT_STYLES[variant].size) * Math.min(pageTextScale, MAX_TEXT_SCALE),
    color: colors.text,
    backgroundColor: colors.page,
    borderColor: problem ? colors.error : colors.border,
  };
  return (
    <>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.field, look, style]}
        {...rest}
      />
      {problem && (
        <Text testID={problemID} variant="caption" tone="error">
          {problem}
        </Text>
      )}
    </>
  );
}

const styles = createStyles({
  field: { minHeight: TOUCH_SIZE, paddingHorizontal: 14, borderWidth: 1, borderRadius: RADIUS.control },
});
