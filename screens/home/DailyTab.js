import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { FIRST_FOCUS } from '../../components/focus';
import { SectionTitle } from '../../components/Section.js';
import { CardStatus, TypeCard, TypeCards } from '../../components/TypeCard.js';
import { useTimeUntil } from '../../hooks/useTimeUntil.js';
import { dailyPlan, isLeftOver } from '../../play/daily.js';
import { clockText, dateText } from '../../play/dates.js';
import { dailyId, parsePuzzleId } from '../../play/puzzleIds.js';
import { typeById } from '../../puzzles/index.js';
import { openGameIds, useGames, useProgress, useToday } from '../../stores/index.js';
import { useLater } from '../useLater';
import { useUnpackedAhead } from '../useUnpackedAhead.js';
import { DailyProgress } from './DailyProgress.js';
import { useDailySet } from './useDailySet.js';

const MOST_LEFT_OVER = 5;

/** The Dailies of other dates that are still open: the few last played, and the rest as those are finished. */
function useLeftOver(today) {
  const records = useProgress((progress) => progress.records);
  const pick = ({ index }) =>
    openGameIds(index, 'daily-')
      .filter((id) => isLeftOver(id, index[id], records[id], today))
      .slice(0, MOST_LEFT_OVER);
  return useGames(useShallow(pick))
    .map(parsePuzzleId)
    .map(({ date, slot }) => ({ ...dailyPlan(date)[slot - 1], date, state: 'started', isDated: true }));
}

const DailyCard = memo(function DailyCard({ date, slot, type: typeId, difficulty, state, isDated, isNext, testID }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const type = typeById(typeId);
  const isUnknown = useProgress(({ tutorialsSeen }) => !tutorialsSeen[typeId]);
  const bestMs = useProgress(({ records }) => records[dailyId(date, slot)]?.bestMs);
  const values = {
    date: isDated && dateText(date, i18n.language),
    time: state === 'solved' && clockText(bestMs),
    name: t(`${typeId}:name`),
    difficulty: t(`difficulty.${difficulty}`),
    state: t(`daily.state.${state}`),
  };
  return (
    <TypeCard
      testID={testID}
      type={type}
      tagline={isUnknown}
      done={state === 'solved'}
      aria-label={t(isDated ? 'daily.datedCard' : 'daily.card', values)}
      onPress={() => navigation.navigate('Puzzle', { source: 'daily', date, slot })}
      {...(isNext && FIRST_FOCUS)}
    >
      {state === 'started' ? (
        <CardStatus
          type={type}
          action={t('home.continue')}
          detail={isDated ? t('daily.dated', values) : values.difficulty}
        />
      ) : (
        <CardStatus
          type={type}
          action={isNext && t('home.play')}
          detail={t(state === 'solved' ? 'daily.solvedIn' : 'daily.detail', values)}
        />
      )}
    </TypeCard>
  );
});

function Progress({ set }) {
  const { t } = useTranslation();
  const time = useTimeUntil(useToday((today) => today.nextSetAt));
  return <DailyProgress set={set} aside={t('daily.nextSet', { time })} />;
}

export function DailyTab() {
  const { t } = useTranslation();
  const date = useToday((today) => today.utcDate);
  const set = useDailySet(date);
  const leftOver = useLeftOver(date);
  const next = set.find(({ state }) => state !== 'solved');
  useUnpackedAhead(
    useLater().later?.SOURCES,
    set.filter(({ state }) => state !== 'solved').map(({ slot }) => ({ source: 'daily', date, slot })),
  );

  return (
    <>
      <Progress set={set} />
      <TypeCards>
        {set.map((entry) => (
          <DailyCard key={entry.slot} testID={`daily-${entry.slot}`} {...entry} isNext={entry === next} />
        ))}
      </TypeCards>
      {leftOver.length > 0 && (
        <>
          <SectionTitle>{t('daily.leftOver')}</SectionTitle>
          <TypeCards>
            {leftOver.map((entry) => (
              <DailyCard key={dailyId(entry.date, entry.slot)} testID={`left-over-${entry.slot}`} {...entry} />
            ))}
          </TypeCards>
        </>
      )}
    </>
  );
}
