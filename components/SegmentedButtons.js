import { View } from 'react-native';
import { RADIUS, createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * One choice among `options`, each `{ value, label, icon? }`. They wrap when the text is large.
 * With `tabs` they are spoken as tabs, otherwise as radio buttons.
 */
export function SegmentedButtons({ label, options, value, onChange, tabs, style }) {
  const { colors } = useTheme();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} center style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = createStyles({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderWidth: 1, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: 44,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control - 1,
  },
  label: { flexShrink: 1 },
});
