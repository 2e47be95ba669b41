import { MINUTE_MS } from './dates.js';

/** @typedef {{date: string, playedMs: number, extensionsMs: number}} PlayClock */

const EXTENSION_MIN = 15;

export const playClockOn = (clock, date) => (clock?.date === date ? clock : { date, playedMs: 0, extensionsMs: 0 });

/** Of two copies of the clock, what has been played and allowed on `date` at least. */
export function laterPlayClock(ours, theirs, date) {
  const [a, b] = [playClockOn(ours, date), playClockOn(theirs, date)];
  return { date, playedMs: Math.max(a.playedMs, b.playedMs), extensionsMs: Math.max(a.extensionsMs, b.extensionsMs) };
}

/** Null when there is no limit. */
export const playLeftMs = (clock, limitMin) =>
  limitMin === null ? null : Math.max(0, limitMin * MINUTE_MS + clock.extensionsMs - clock.playedMs);

/** Gives the whole extension, even when the limit was set below the time already played. */
export function extendPlayClock(clock, limitMin) {
  const overrun = clock.playedMs - limitMin * MINUTE_MS;
  return { ...clock, extensionsMs: Math.max(clock.extensionsMs, overrun) + EXTENSION_MIN * MINUTE_MS };
}
