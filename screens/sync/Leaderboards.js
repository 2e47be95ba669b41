import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { ladderBoard, STREAK_BOARD, timeBoard } from '../../play/boards.js';
import { dailyPlan } from '../../play/daily.js';
import { clockText } from '../../play/dates.js';
import { dailyId } from '../../play/puzzleIds.js';
import { TYPES } from '../../puzzles/index.js';
import { useSync, useToday } from '../../stores/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { ChoiceRow } from '../settings/ChoiceRow.js';

const FAMILIES = ['daily', 'ladder', 'streak', 'time'];
const COUNTED_IN = { ladder: 'boards.levels', streak: 'boards.days' };

function Standing({ family, rank, alias, score, you }) {
  const { t } = useTranslation('sync');
  const words = { tone: you ? 'primary' : 'text', weight: you ? 'bold' : 'regular' };
  return (
    <View testID="standing" accessible style={styles.standing}>
      <Text {...words} tabular style={styles.rank}>
        {rank ?? t('boards.beyond')}
      </Text>
      <Text {...words} style={styles.alias}>
        {you ? t('boards.you', { alias }) : alias}
      </Text>
      <Text {...words} tabular>
        {COUNTED_IN[family] ? t(COUNTED_IN[family], { count: score }) : clockText(score)}
      </Text>
    </View>
  );
}

function Standings({ family, board }) {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    if (!answer) useSync.getState().readBoard(board).then(setAnswer);
  }, [answer, board]);

  if (!answer)
    return <ActivityIndicator aria-label={t('app:common.loading')} color={colors.primary} style={styles.note} />;
  if (answer.problem) {
    return (
      <>
        <Text tone="error">{t(`problems.${answer.problem}`)}</Text>
        <Button label={t('app:common.retry')} onPress={() => setAnswer(null)} />
      </>
    );
  }
  if (answer.entries.length === 0) {
    return (
      <Text tone="muted" center style={styles.note}>
        {t('boards.empty')}
      </Text>
    );
  }
  const belowTheList = answer.you && !answer.entries.some(({ you }) => you);
  return (
    <>
      {belowTheList && (
        <Section>
          <Standing family={family} {...answer.you} you />
        </Section>
      )}
      <Section>
        {answer.entries.map((entry, index) => (
          <Standing key={index} family={family} {...entry} />
        ))}
      </Section>
    </>
  );
}

export function Leaderboards() {
  const { t } = useTranslation('sync');
  const date = useToday((today) => today.utcDate);
  const [family, setFamily] = useState('daily');
  const [slot, setSlot] = useState(1);
  const [type, setType] = useState(TYPES[0].id);
  const [difficulty, setDifficulty] = useState('easy');

  const families = FAMILIES.map((value) => ({ value, label: t(`boards.${value}`) }));
  const types = TYPES.map(({ id }) => ({ value: id, label: t(`${id}:name`) }));
  const difficulties = DIFFICULTIES.map((value) => ({ value, label: t(`app:difficulty.${value}`) }));
  const slots = dailyPlan(date).map((entry) => ({
    value: entry.slot,
    label: t('boards.dailyPuzzle', {
      name: t(`${entry.type}:name`),
      difficulty: t(`app:difficulty.${entry.difficulty}`),
    }),
  }));
  const boards = {
    daily: dailyId(date, slot),
    ladder: ladderBoard(type),
    streak: STREAK_BOARD,
    time: timeBoard(type, difficulty),
  };

  return (
    <>
      <Section>
        <ChoiceRow icon="podium" label={t('boards.board')} options={families} value={family} onChange={setFamily} />
        {family === 'daily' && (
          <ChoiceRow icon="grid" label={t('boards.puzzle')} options={slots} value={slot} onChange={setSlot} />
        )}
        {(family === 'ladder' || family === 'time') && (
          <ChoiceRow icon="grid" label={t('boards.puzzle')} options={types} value={type} onChange={setType} />
        )}
        {family === 'time' && (
          <ChoiceRow
            icon="signal-cellular-2"
            label={t('boards.difficulty')}
            options={difficulties}
            value={difficulty}
            onChange={setDifficulty}
          />
        )}
      </Section>
      <Standings key={boards[family]} family={family} board={boards[family]} />
    </>
  );
}

const styles = createStyles({
  standing: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  rank: { minWidth: 22 },
  alias: { flex: 1 },
  note: { paddingVertical: 16 },
});
