import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confetti } from '../../components/board/Confetti.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { FIRST_FOCUS } from '../../components/focus';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { TypeIcon } from '../../components/TypeIcon.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { clockText } from '../../play/dates.js';
import { parsePuzzleId } from '../../play/puzzleIds.js';
import { typeById } from '../../puzzles/index.js';
import { createStyles, scaled } from '../../theme/index.js';
import { DailyProgress } from '../home/DailyProgress.js';
import { useDailySet } from '../home/useDailySet.js';
import { pictureOf } from '../ladder/reveal.js';
import { FramedPicture } from '../ladder/Thumbnail.js';
import { useSideBySide } from './Layout.js';
import { useMainFocus } from './useMainFocus.js';

const FIGURE_WIDTH = 88;
// Figures grow less than other text, so that Next stays in view.
const MOST_FIGURE_SCALE = 1.4;

function Figure({ name, value, tone }) {
  const flexBasis = scaled(FIGURE_WIDTH) * Math.min(useTextScale(), MOST_FIGURE_SCALE);
  return (
    <Card accessible style={[styles.figure, { flexBasis }]}>
      <Text variant="title" tone={tone} center tabular maxScale={MOST_FIGURE_SCALE}>
        {value}
      </Text>
      <Text
        variant="tag"
        weight={tone ? 'medium' : 'regular'}
        tone={tone ?? 'muted'}
        center
        maxScale={MOST_FIGURE_SCALE}
      >
        {name}
      </Text>
    </Card>
  );
}

function Day({ result: { puzzleId, streak } }) {
  const { t } = useTranslation();
  const set = useDailySet(parsePuzzleId(puzzleId).date);
  return <DailyProgress set={set} aside={streak > 0 && t('home.streak', { count: streak })} />;
}

/** On to the next puzzle of the same source, or back when none is left. */
export function NextButton({ session, commands }) {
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
    />
  );
}

function rankingKey({ source, firstSolve, ranked, sent }) {
  if (source === 'own') return 'result.own';
  if (!firstSolve) return 'result.repeated';
  if (!ranked) return 'result.hinted';
  return sent ? 'result.ranked' : 'result.unsent';
}

const hasBest = ({ firstSolve, source, bestMs }) => firstSolve && source !== 'own' && bestMs !== null;

/** A first solve is held against the best of its type and difficulty, and a replay against the puzzle's own. */
function Best({ result }) {
  const { firstSolve, bestMs, newBest, puzzleBestMs } = result;
  const { t } = useTranslation('puzzle');
  if (!firstSolve) return <Figure name={t('result.puzzleBest')} value={clockText(puzzleBestMs)} />;
  if (!hasBest(result)) return null;
  return (
    <Figure
      name={t(newBest ? 'result.newBest' : 'result.best')}
      value={clockText(bestMs)}
      tone={newBest ? 'success' : undefined}
    />
  );
}

export function ResultSheet({ session, commands, subtitle }) {
  const { t } = useTranslation('puzzle');
  const { result } = session.getState();
  const { timeMs, hintsUsed } = result;
  const kind = { name: t(`${result.type}:name`), difficulty: t(`app:difficulty.${result.difficulty}`) };
  const { puzzle } = session.getState().game;
  const size = result.source === 'free' && `${puzzle.width}×${puzzle.height}`;
  const { margins } = useSideBySide(puzzle);
  const picture = pictureOf(t, parsePuzzleId(result.puzzleId));
  const close = () => session.showSheet(null);
  return (
    <Sheet
      testID="result"
      label={t('result.title')}
      onClose={close}
      unasked
      clear
      margins={margins}
      overlay={<Confetti />}
    >
      <View style={styles.row}>
        {picture ? <FramedPicture puzzle={picture.puzzle} /> : <TypeIcon type={result.type} />}
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            {picture?.name ?? t('result.title')}
          </Text>
          <Text variant="caption" tone="muted" maxScale={MOST_FIGURE_SCALE}>
            {subtitle}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure name={t('result.time')} value={clockText(timeMs)} />
        <Figure name={t('result.hints')} value={hintsUsed} />
        <Best result={result} />
      </View>
      {hasBest(result) && (
        <Text variant="caption" tone="muted" center>
          {size ? t('result.bestOfSize', { ...kind, size }) : t('result.bestCovers', kind)}
        </Text>
      )}
      {result.source === 'daily' && <Day result={result} />}
      <View>
        <Text variant="caption" tone="muted" center>
          {t(rankingKey(result))}
        </Text>
        {result.hintRefunded && (
          <Text variant="caption" tone="success" center>
            {t('result.refunded')}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button label={t('app:common.close')} onPress={close} />
        <Button testID="to-key-steps" label={t('practice:keySteps.title')} onPress={commands.keySteps} />
        <NextButton session={session} commands={commands} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1, paddingVertical: 8, paddingHorizontal: 4 },
});
