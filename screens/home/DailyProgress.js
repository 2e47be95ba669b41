import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressSteps } from '../../components/Progress.js';
import { Text } from '../../components/Text.js';
import { typeById } from '../../puzzles/index.js';
import { createStyles } from '../../theme/index.js';

/** How much of a Daily `set` is solved, with an `aside` at the end of the line. */
export function DailyProgress({ set, aside }) {
  const { t } = useTranslation();
  const parts = set.map(({ type, state }) => state === 'solved' && typeById(type).look.accent);
  const solved = parts.filter(Boolean).length;
  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <Text role="heading" aria-level={2} variant="label">
          {solved < set.length ? t('daily.progress', { solved, total: set.length }) : t('daily.allSolved')}
        </Text>
        <Text variant="caption" tone="muted">
          {aside}
        </Text>
      </View>
      <ProgressSteps parts={parts} />
    </View>
  );
}

const styles = createStyles({
  progress: { gap: 6, marginVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
