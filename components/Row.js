import { View } from 'react-native';
import { useTextScale } from '../hooks/useTextScale.js';
import { RADIUS, createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A line of a Section: an `icon` or other `leading` part, a label over its detail, and its children at the end. */
export function Row({ icon, leading, label, detail, children, ...rest }) {
  const roomy = useTextScale() < 1.5;
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box {...(rest.onPress && { ringInside: true })} style={styles.row} {...rest}>
      {roomy && (icon ? <Icon name={icon} tone="muted" /> : leading)}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Box>
  );
}

export function LinkRow(props) {
  return (
    <Row {...props}>
      <Icon name="chevron-right" tone="muted" />
    </Row>
  );
}

// Drawn here because the platform's switch does not exist on Apple TV, and the whole row is the control.
export function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' }
    : { borderColor: colors.border };
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: value ? colors.onPrimary : colors.border }]} />
      </View>
    </Row>
  );
}

const styles = createStyles({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
  track: { width: 46, height: 28, padding: 2, borderWidth: 2, borderRadius: 14 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
