import { ActivityIndicator } from 'react-native';
import { RADIUS, TOUCH_SIZE, createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function lookOf(kind, accent, { colors, accents }) {
  const fill = accent ? accents[accent] : colors.primary;
  return {
    primary: { tone: accent ? 'onAccent' : 'onPrimary', box: { backgroundColor: fill, borderColor: fill } },
    outline: { tone: 'text', box: { borderColor: colors.border } },
    danger: { tone: 'error', box: { borderColor: colors.error } },
    link: { tone: 'primary', box: styles.link },
  }[kind];
}

/** `kind` is outline, primary (filled, with the named `accent` if given), danger or link. `busy` shows a spinner. */
export function Button({ label, icon, kind = 'outline', accent, busy, maxScale, onPress, style, ...rest }) {
  const theme = useTheme();
  const { tone, box } = lookOf(kind, accent, theme);
  return (
    <Touchable aria-busy={busy} onPress={busy ? undefined : onPress} style={[styles.button, box, style]} {...rest}>
      {busy && <ActivityIndicator aria-label={label} color={theme.colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} maxScale={maxScale} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An outlined square. `label` is spoken, not shown. */
export function IconButton({ icon, label, style, ...rest }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles.square, { borderColor: colors.border }, style]}
      {...rest}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = createStyles({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  square: { width: TOUCH_SIZE, height: TOUCH_SIZE, paddingHorizontal: 0 },
  link: { borderWidth: 0, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});
