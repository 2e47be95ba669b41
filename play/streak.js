// The Daily set changes at UTC midnight, and a player's day at their own. So the streak has two calendars, the local
// dates with a first solve and the sets with one, and it lasts for as long as either has no gap.
import { sum } from '../engine/lists.js';
import { addDays, dayNumberOf } from './dates.js';
import { isSolved } from './records.js';

/**
 * @typedef {{current: number, best: number, lastDailyDate: string | null, due: 'day' | 'set' | null}} Streak
 * A Daily solved in this local day, or of this set, keeps a streak that is `due`. Any other lasts through today.
 */

// Only a journey over the date line moves a clock this far.
const DATE_LINE_MIN = 12 * 60;

const solvedSets = (puzzles) =>
  Object.keys(puzzles)
    .filter((id) => id.startsWith('daily-') && isSolved(puzzles[id]))
    .map((id) => id.slice('daily-'.length, id.lastIndexOf('-')));

/** Each stretch of dates without a gap. It is alive while `today` can extend it, or after a flight west. */
function runsOf(calendar, dates, today) {
  const runs = [];
  for (const day of [...new Set(dates)].sort().map(dayNumberOf)) {
    const run = runs[runs.length - 1];
    if (run?.last === day - 1) run.last = day;
    else runs.push({ calendar, first: day, last: day });
  }
  const now = dayNumberOf(today);
  return runs.map((run) => ({ ...run, isAlive: run.first <= now + 1 && run.last >= now - 1, isSafe: run.last >= now }));
}

/** Runs that share a date are one streak. */
function chainsOf(runs) {
  const chains = [];
  let end = -Infinity;
  for (const run of runs.sort((a, b) => a.first - b.first)) {
    if (run.first > end) chains.push([]);
    chains[chains.length - 1].push(run);
    end = Math.max(end, run.last);
  }
  return chains;
}

function lengthOf(chain) {
  const datesIn = (name) => sum(chain.map(({ calendar, first, last }) => (calendar === name ? last - first + 1 : 0)));
  return Math.max(datesIn('local'), datesIn('sets'));
}

const longest = (chains) => Math.max(0, ...chains.map(lengthOf));

function dueOf(chain = []) {
  const alive = chain.filter(({ isAlive }) => isAlive);
  if (alive.length === 0 || alive.some(({ isSafe }) => isSafe)) return null;
  return alive.some(({ calendar }) => calendar === 'local') ? 'day' : 'set';
}

/** @returns {Streak} */
export function streakOn({ streakDays, puzzles }, { localDate, utcDate }) {
  const days = Object.keys(streakDays).sort();
  const chains = chainsOf([...runsOf('local', days, localDate), ...runsOf('sets', solvedSets(puzzles), utcDate)]);
  const running = chains.filter((chain) => chain.some(({ isAlive }) => isAlive));
  const current = longest(running);
  return {
    current,
    best: longest(chains),
    lastDailyDate: days[days.length - 1] ?? null,
    due: dueOf(running.find((chain) => lengthOf(chain) === current)),
  };
}

/** The change that counts yesterday, if it is the one date missed since the clock went `shiftMin` forward; else null. */
export function dateLineCredit({ streakDays }, localDate, shiftMin) {
  const [skipped, played] = [addDays(localDate, -1), addDays(localDate, -2)];
  const isDue = shiftMin >= DATE_LINE_MIN && streakDays[played] && !streakDays[skipped];
  return isDue ? { streakDays: { [skipped]: true } } : null;
}
