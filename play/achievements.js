import { DAILY_SLOTS, dailyId, isOwnId, parsePuzzleId } from './puzzleIds.js';
import { isRanked, isSolved } from './records.js';

const someRecord = (test) => (view) =>
  Object.entries(view.records).some(([id, record]) => !isOwnId(id) && test(record));
// Personal bests come from ranked solves alone, so their keys say what has been solved without hints.
const unaidedAt = (difficulty) => (view) => Object.keys(view.bests).some((key) => key.endsWith(`-${difficulty}`));

const hasFullSet = ({ records }) =>
  Object.keys(records)
    .filter((id) => id.startsWith('daily-') && id.endsWith('-1'))
    .some((id) => DAILY_SLOTS.every((slot) => isSolved(records[dailyId(parsePuzzleId(id).date, slot)])));

const TESTS = {
  firstSolve: someRecord(isSolved),
  unaided: someRecord(isRanked),
  fullSet: hasFullSet,
  threeDays: ({ streak }) => streak.best >= 3,
  fiveTypes: ({ bests }) => new Set(Object.keys(bests).map((key) => key.split('-')[0])).size >= 5,
  hard: unaidedAt('hard'),
  extreme: unaidedAt('extreme'),
};

export const ACHIEVEMENTS = Object.keys(TESTS);

/** Achievements are derived from `{records, bests, streak}`, never stored. */
export const earnedAchievements = (view) => ACHIEVEMENTS.filter((id) => TESTS[id](view));
