import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FIRST_FOCUS } from '../../components/focus';
import { Text } from '../../components/Text.js';
import { CardStatus, TypeCard } from '../../components/TypeCard.js';
import { useTimeUntil } from '../../hooks/useTimeUntil.js';
import { dailyPlan } from '../../play/daily.js';
import { dailyId, parsePuzzleId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { typeById } from '../../puzzles/index.js';
import { openGameIds, useGames, useProgress, useToday } from '../../stores/index.js';
import { createStyles } from '../../theme/index.js';
import { useUnpackedAhead } from '../useUnpackedAhead.js';

const MOST_LEFT_OVER = 5;

/** The Daily puzzles of a date, each with its `state`: new, started or solved. */
function useDailySet(date) {
  const plan = useMemo(() => dailyPlan(date), [date]);
  const records = useProgress((progress) => progress.records);
  const openSlots = useGames(({ index }) => plan.map(({ slot }) => (index[dailyId(date, slot)] ? slot : '')).join(''));
  return plan.map((entry) => {
    const unsolved = openSlots.includes(entry.slot) ? 'started' : 'new';
    return { ...entry, date, state: isSolved(records[dailyId(date, entry.slot)]) ? 'solved' : unsolved };
  });
}

/** The Dailies of other dates that are still open: the few last played, and the rest as those are finished. */
function useLeftOver(today) {
  const pick = ({ index }) =>
    openGameIds(index, 'daily-')
      .filter((id) => !id.includes(today))
      .slice(0, MOST_LEFT_OVER);
  return useGames(useShallow(pick))
    .map(parsePuzzleId)
    .map(({ date, slot }) => ({ ...dailyPlan(date)[slot - 1], date, state: 'started' }));
}

function DailyCard({ entry: { date, slot, type: typeId, difficulty, state }, ...rest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = typeById(typeId);
  const values = {
    name: t(`${typeId}:name`),
    difficulty: t(`difficulty.${difficulty}`),
    state: t(`daily.state.${state}`),
  };
  return (
    <TypeCard
      type={type}
      done={state === 'solved'}
      aria-label={t('daily.card', values)}
      onPress={() => navigation.navigate('Puzzle', { source: 'daily', date, slot })}
      {...rest}
    >
      {state === 'started' ? (
        <CardStatus type={type} action={t('home.continue')} detail={values.difficulty} />
      ) : (
        <CardStatus type={type} detail={t('daily.detail', values)} />
      )}
    </TypeCard>
  );
}

function Countdown() {
  const { t } = useTranslation();
  const time = useTimeUntil(useToday((today) => today.nextSetAt));
  return (
    <Text variant="caption" tone="muted" tabular>
      {t('daily.nextSet', { time })}
    </Text>
  );
}

export function DailyTab() {
  const { t } = useTranslation();
  const date = useToday((today) => today.utcDate);
  const set = useDailySet(date);
  const leftOver = useLeftOver(date);
  const solved = set.filter(({ state }) => state === 'solved').length;
  const next = set.find(({ state }) => state !== 'solved');
  useUnpackedAhead(set.filter(({ state }) => state !== 'solved').map(({ slot }) => ({ source: 'daily', date, slot })));

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label">
          {next ? t('daily.progress', { solved, total: set.length }) : t('daily.allSolved')}
        </Text>
        <Countdown />
      </View>
      {set.map((entry) => (
        <DailyCard key={entry.slot} testID={`daily-${entry.slot}`} entry={entry} {...(entry === next && FIRST_FOCUS)} />
      ))}
      {leftOver.length > 0 && (
        <Text role="heading" aria-level={2} variant="label" style={styles.heading}>
          {t('daily.leftOver')}
        </Text>
      )}
      {leftOver.map((entry) => (
        <DailyCard key={dailyId(entry.date, entry.slot)} testID={`left-over-${entry.slot}`} entry={entry} />
      ))}
    </>
  );
}

const styles = createStyles({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, marginTop: 4 },
});
