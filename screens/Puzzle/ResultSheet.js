import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confetti } from '../../components/board/Confetti.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { clockText } from '../../play/dates.js';
import { typeById } from '../../puzzles/index.js';
import { createStyles } from '../../theme/index.js';
import { useMainFocus } from './useMainFocus.js';

function Figure({ name, value, tone }) {
  return (
    <View accessible style={styles.figure}>
      <Text tone={tone ?? 'muted'} style={styles.fill}>
        {name}
      </Text>
      <Text variant="heading" tone={tone} tabular>
        {value}
      </Text>
    </View>
  );
}

/** On to the next puzzle of the same source, or back when none is left. */
export function NextButton({ session, commands, style }) {
  const { result } = session.getState();
  const ref = useMainFocus(session);
  const { t } = useTranslation('puzzle');
  return (
    <Button
      ref={ref}
      {...FIRST_FOCUS}
      kind="primary"
      accent={typeById(result.type).look.accent}
      label={t(commands.hasNext() ? `result.next.${result.source}` : 'app:common.done')}
      onPress={commands.next}
      style={style}
    />
  );
}

export function ResultSheet({ session, commands, subtitle }) {
  const { t } = useTranslation('puzzle');
  const { result } = session.getState();
  const { timeMs, hintsUsed, bestMs, newBest, ranked, firstSolve } = result;
  const close = () => session.showSheet(null);
  return (
    <Sheet testID="result" label={t('result.title')} onClose={close} overlay={<Confetti />}>
      <View style={styles.row}>
        <TypeIcon type={result.type} />
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            {t('result.title')}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Card style={styles.figures}>
        <Figure name={t('result.time')} value={clockText(timeMs)} />
        <Figure name={t('result.hints')} value={hintsUsed} />
        <Figure
          name={t(newBest ? 'result.newBest' : 'result.best')}
          value={bestMs === null ? t('result.noBest') : clockText(bestMs)}
          tone={newBest ? 'success' : undefined}
        />
        {result.source === 'daily' && <Figure name={t('result.streak')} value={result.streak} />}
      </Card>
      <View>
        <Text variant="caption" tone="muted" center>
          {t(ranked ? 'result.ranked' : firstSolve ? 'result.hinted' : 'result.repeated')}
        </Text>
        {result.hintRefunded && (
          <Text variant="caption" tone="success" center>
            {t('result.refunded')}
          </Text>
        )}
      </View>
      <View style={[styles.row, styles.wraps]}>
        <Button label={t('app:common.close')} onPress={close} style={styles.close} />
        <NextButton session={session} commands={commands} style={styles.next} />
      </View>
    </Sheet>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wraps: { flexWrap: 'wrap' },
  figures: { gap: 6 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  close: { flexGrow: 1 },
  next: { flexGrow: 3 },
});
