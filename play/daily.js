import { Random } from '../engine/random.js';
import { DIFFICULTIES } from '../engine/solve.js';
import { generateInSlices } from '../puzzles/common/puzzle.js';
import { TYPE_IDS, typeById } from '../puzzles/index.js';
import { addDays, dayNumberOf } from './dates.js';
import { dailyId, parsePuzzleId } from './puzzleIds.js';
import { isSolved } from './records.js';

const DAILY_SEED = 'soft-pencil';
// Types that are added later stay out of the rota, or released dates would change.
const TYPES_IN_ROTA = 15;
const TIERS_FROM_MONDAY = [
  [1, 1, 1, 1, 2],
  [1, 1, 2, 2, 2],
  [1, 2, 2, 3, 3],
  [2, 2, 3, 3, 3],
  [2, 3, 3, 4, 4],
  [3, 3, 4, 4, 5],
  [3, 4, 4, 5, 5],
];
const DAYS_PER_DEAL = 3;
// Day 0, 1970-01-01, was a Thursday.
const DAYS_FROM_MONDAY_TO_DAY_ZERO = 3;

/** A UTC date's five puzzles, without making them. All the types are dealt out from Monday, again from Thursday, and on Sunday. */
export function dailyPlan(date) {
  const day = dayNumberOf(date) + DAYS_FROM_MONDAY_TO_DAY_ZERO;
  const weekday = day % 7;
  const tiers = TIERS_FROM_MONDAY[weekday];
  const dealt = weekday % DAYS_PER_DEAL;
  const deal = new Random(`${DAILY_SEED} ${day - dealt}`).shuffle(TYPE_IDS.slice(0, TYPES_IN_ROTA));
  return tiers.map((tier, index) => ({
    slot: index + 1,
    type: deal[(dealt * tiers.length + index) % deal.length],
    difficulty: DIFFICULTIES[tier - 1],
  }));
}

export function identityOfDaily(date, slot) {
  const { type, difficulty } = dailyPlan(date)[slot - 1];
  return { id: dailyId(date, slot), type, difficulty, source: 'daily', seed: `${DAILY_SEED}-${date}-${slot}` };
}

/** Derives a Daily from the seed, yielding between solves. */
export function* dailyInSlices(date, slot) {
  const identity = identityOfDaily(date, slot);
  return { ...(yield* generateInSlices(typeById(identity.type), identity)), ...identity };
}

/** Whether an open Daily of another date is still offered: while unsolved, and for one day only if it has no moves. */
export function isLeftOver(id, { moves }, record, today) {
  const { date } = parsePuzzleId(id);
  return date !== today && !isSolved(record) && (moves > 0 || date === addDays(today, -1));
}
