import { create } from 'zustand';
import { localDateOf, MINUTE_MS, nextLocalMidnight, nextUtcMidnight, utcDateOf } from '../play/dates.js';

const todayAt = (time) => ({
  localDate: localDateOf(time),
  utcDate: utcDateOf(time),
  nextSetAt: nextUtcMidnight(time),
  nextResetAt: nextLocalMidnight(time),
});

/** `utcDate` names the Daily set, until `nextSetAt`; `localDate` rules free hints and the play limit, until `nextResetAt`. */
export function createToday(now) {
  const useToday = create(() => todayAt(now()));
  let timer;

  function refresh() {
    const today = todayAt(now());
    if (Object.entries(today).some(([name, value]) => useToday.getState()[name] !== value)) useToday.setState(today);
    return today;
  }

  // Wakes at midnight, and each minute before it, to notice a change of clock or time zone.
  function watch() {
    clearTimeout(timer);
    const { nextSetAt, nextResetAt } = refresh();
    timer = setTimeout(watch, Math.min(MINUTE_MS, Math.min(nextSetAt, nextResetAt) - now()));
  }

  return { useToday, refresh, watch, rest: () => clearTimeout(timer) };
}
