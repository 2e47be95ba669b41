import { useMemo } from 'react';
import { dailyPlan } from '../../play/daily.js';
import { dailyId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { useGames, useProgress } from '../../stores/index.js';

/** The Daily puzzles of a date, each with its `state`: new, started or solved. */
export function useDailySet(date) {
  const plan = useMemo(() => dailyPlan(date), [date]);
  const records = useProgress((progress) => progress.records);
  const openSlots = useGames(({ index }) => plan.map(({ slot }) => (index[dailyId(date, slot)] ? slot : '')).join(''));
  return plan.map((entry) => {
    const unsolved = openSlots.includes(entry.slot) ? 'started' : 'new';
    return { ...entry, date, state: isSolved(records[dailyId(date, entry.slot)]) ? 'solved' : unsolved };
  });
}
