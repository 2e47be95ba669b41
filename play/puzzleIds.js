import { DIFFICULTIES } from '../engine/solve.js';
import { isDate } from './dates.js';

export const ladderId = (type, level) => `ladder-${type}-${level}`;
export const DAILY_SLOTS = [1, 2, 3, 4, 5];
export const dailyId = (date, slot) => `daily-${date}-${slot}`;

// As patterns. Any word passes for a type, so that an older server keeps what a newer app has added.
export const ANY_TYPE = '([a-z]{1,24})';
export const ANY_DIFFICULTY = `(${DIFFICULTIES.join('|')})`;

const LADDER = new RegExp(`^ladder-${ANY_TYPE}-([1-9]\\d?|[12]\\d\\d|300)$`);
const DAILY = /^daily-(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))-([1-5])$/;
const FREE = new RegExp(`^free-${ANY_TYPE}-${ANY_DIFFICULTY}-([!-~]{1,64})$`);

/**
 * @returns {{source: 'ladder', type, level} | {source: 'daily', date, slot} | {source: 'free', type, difficulty, seed} | null}
 */
export function parsePuzzleId(id) {
  const ladder = LADDER.exec(id);
  if (ladder) return { source: 'ladder', type: ladder[1], level: Number(ladder[2]) };
  const daily = DAILY.exec(id);
  // Every month has 28 days, and a launch parses thousands of ids.
  if (daily && (daily[1].slice(8) <= '28' || isDate(daily[1])))
    return { source: 'daily', date: daily[1], slot: Number(daily[2]) };
  const free = FREE.exec(id);
  return free && { source: 'free', type: free[1], difficulty: free[2], seed: free[3] };
}
