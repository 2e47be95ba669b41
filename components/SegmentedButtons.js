import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * One choice among `options`, each `{ value, label, icon?, detail? }`. They wrap when the text is large.
 * The values in `started` have a game in progress, and are marked with a dot.
 * With `tabs` they are spoken as tabs, otherwise as radio buttons.
 */
export function SegmentedButtons({ label, options, value, onChange, started = [], tabs, style }) {
  const { t } = useTranslation();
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
        const isStarted = started.includes(option.value);
        const name = [option.label, option.detail].filter(Boolean).join(' ');
        return (
          <Touchable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            aria-label={isStarted ? t('free.started', { name }) : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <View style={styles.label}>
              <Text variant="label" tone={tone} center>
                {option.label}
              </Text>
              {option.detail && (
                <Text variant="tag" weight="regular" tone={chosen ? tone : 'muted'} center>
                  {option.detail}
                </Text>
              )}
            </View>
            {isStarted && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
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
  dot: { position: 'absolute', top: 4, right: 4, width: 7, height: 7, borderRadius: 4 },
});
