import { DIFFICULTIES } from '../engine/solve.js';
import { COURSES, difficultiesOf } from './courses.js';
import { isDate } from './dates.js';

// A course's ids start with its own name, so that a server that does not know it refuses them apart from all others.
export const ladderId = (type, level, course = 'ladder') => `${course}-${type}-${level}`;
export const DAILY_SLOTS = [1, 2, 3, 4, 5];
export const dailyId = (date, slot) => `daily-${date}-${slot}`;
export const ownId = (type, width, height, fingerprint) => `own-${type}-${width}x${height}-${fingerprint}`;
export const isOwnId = (id) => id.startsWith('own-');

// As patterns. Any word passes for a type, so that an older server keeps what a newer app has added.
export const ANY_TYPE = '([a-z]{1,24})';
export const ANY_DIFFICULTY = `(${DIFFICULTIES.join('|')})`;

const LADDER = new RegExp(`^ladder-${ANY_TYPE}-([1-9]\\d?|[12]\\d\\d|300)$`);
const COURSE = new RegExp(`^(${Object.keys(COURSES).join('|')})-${ANY_TYPE}-([1-9]\\d*)$`);
const DAILY = /^daily-(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))-([1-5])$/;
const FREE = new RegExp(`^free-${ANY_TYPE}-${ANY_DIFFICULTY}-([!-~]{1,64})$`);
const OWN = new RegExp(`^own-${ANY_TYPE}-(\\d\\d?)x(\\d\\d?)-[0-9a-z]{12}$`);

/**
 * @returns {{source: 'ladder', type, level, course?} | {source: 'daily', date, slot} | {source: 'free', type, difficulty, seed}
 *   | {source: 'own', type, width, height} | null}
 */
export function parsePuzzleId(id) {
  const ladder = LADDER.exec(id);
  if (ladder) return { source: 'ladder', type: ladder[1], level: Number(ladder[2]) };
  const daily = DAILY.exec(id);
  // Every month has 28 days, and a launch parses thousands of ids.
  if (daily && (daily[1].slice(8) <= '28' || isDate(daily[1])))
    return { source: 'daily', date: daily[1], slot: Number(daily[2]) };
  const [, course, type, level] = COURSE.exec(id) ?? [];
  if (course && COURSES[course].type === type && Number(level) <= difficultiesOf(course).length)
    return { source: 'ladder', type, level: Number(level), course };
  const own = OWN.exec(id);
  if (own) return { source: 'own', type: own[1], width: Number(own[2]), height: Number(own[3]) };
  const free = FREE.exec(id);
  return free && { source: 'free', type: free[1], difficulty: free[2], seed: free[3] };
}
