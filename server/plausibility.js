// All that the server can know to be false, or far beyond real use, in a body of the right shape.
import { tierOf } from '../engine/solve.js';
import { dailyPlan } from '../play/daily.js';
import { DAY_MS, dayNumberOf, utcDateOf } from '../play/dates.js';
import { difficultyOfLevel } from '../play/ladder.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { refusal } from './refusal.js';

const FIRST_DAY = '2027-01-01';
// From Easy to Extreme. Nobody could enter a solution this fast, even knowing it.
const LEAST_TIME_MS = [250, 500, 1000, 1500, 2000];

const MOST_CREDITS = 5000;
// A game is replaced and never merged, so the limit on a body bounds it.
const MOST_BYTES = { games: Infinity, purchases: 250e3 };
const MOST_BYTES_ELSEWHERE = 32e3;

/** For each source, the type and difficulty that a parsed id stands for. */
const PLANS = {
  ladder: ({ type, level, course }) => ({ type, difficulty: difficultyOfLevel(level, course) }),
  daily: ({ date, slot }) => dailyPlan(date)[slot - 1],
  free: (id) => id,
};

export function planOf(puzzleId) {
  const id = parsePuzzleId(puzzleId);
  const { type, difficulty } = PLANS[id.source](id);
  return { type, difficulty };
}

function faultOf({ puzzleId, type, difficulty, timeMs, streak }, now) {
  const id = parsePuzzleId(puzzleId);
  const plan = planOf(puzzleId);
  // A day's grace, for time zones and for clocks that run fast.
  const lastDay = dayNumberOf(utcDateOf(now + DAY_MS));
  if (plan.type !== type || plan.difficulty !== difficulty) return `puzzleId: That is ${plan.difficulty} ${plan.type}`;
  if (id.source === 'daily' && dayNumberOf(id.date) > lastDay) return 'puzzleId: That Daily is not out yet';
  if (timeMs < LEAST_TIME_MS[tierOf(difficulty) - 1]) return 'timeMs: Too short for a solve';
  // In the east, the first day's morning offered the set of the day before.
  if (streak > lastDay - dayNumberOf(FIRST_DAY) + 2) return 'streak: Longer than the app has existed';
  return null;
}

export function checkResult(result, now = Date.now()) {
  const fault = faultOf(result, now);
  if (fault) throw refusal(400, fault);
}

/** Checks an entry as it would be stored, after merging, so that no series of small calls makes a large one. */
export function checkEntry([section, key, value], bytes) {
  if (bytes > (MOST_BYTES[section] ?? MOST_BYTES_ELSEWHERE) || value.credits?.length > MOST_CREDITS)
    throw refusal(413, `${section}/${key} is too large.`);
}
