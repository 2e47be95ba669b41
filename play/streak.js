import { dayNumberOf } from './dates.js';

/**
 * @param streakDays The local dates on which a Daily puzzle was first solved, as keys.
 * @returns {{current: number, best: number, lastDailyDate: string | null}}
 */
export function streakOn(streakDays, date) {
  const dates = Object.keys(streakDays).sort();
  const runs = [];
  for (const day of dates.map(dayNumberOf)) {
    const run = runs[runs.length - 1];
    if (run?.last === day - 1) run.last = day;
    else runs.push({ first: day, last: day });
  }
  const today = dayNumberOf(date);
  const longest = (some) => Math.max(0, ...some.map(({ first, last }) => last - first + 1));
  // A run may reach past today, or start tomorrow, after a flight west.
  const alive = runs.filter(({ first, last }) => first <= today + 1 && last >= today - 1);
  return { current: longest(alive), best: longest(runs), lastDailyDate: dates[dates.length - 1] ?? null };
}
