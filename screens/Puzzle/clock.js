import { clockText, MINUTE_MS } from '../../play/dates.js';
import { findNudge, NUDGE_AFTER_MS } from '../../play/hints/nudge.js';
import { useProgress, useSettings } from '../../stores/index.js';

const SECOND_MS = 1000;
const SAVE_EVERY_MS = 5000;
const DESERTED_AFTER_MS = 10 * MINUTE_MS;

/** What is left of a session's timer, rounded up, or null if none is running. */
export const timeLeftText = ({ clockMs, game: { timerLimitMs }, result }) =>
  timerLimitMs === null || result ? null : clockText(Math.max(0, timerLimitMs - clockMs) + SECOND_MS - 1);

/** A game's running time, and all that follows from it: the daily play clock, the timer and the nudge. */
export function createClock({ getState: get, setState: set }, { startMs, save }) {
  let bankedMs = startMs;
  let runningSince = null;
  let countedMs = startMs;
  // Null once the nudge has had its turn, until the next input.
  let idleSinceMs = startMs;
  let inputAt;
  let timer;

  // The monotonic clock, so that setting the device's time changes nothing.
  const elapsedMs = () => bankedMs + (runningSince === null ? 0 : Math.round(performance.now() - runningSince));

  function record() {
    const now = elapsedMs();
    useProgress.getState().addPlayTime(now - countedMs);
    countedMs = now;
    save();
  }

  function nudgeIfIdle(now) {
    if (get().reading || get().sheet) idleSinceMs = now;
    if (idleSinceMs === null || now - idleSinceMs < NUDGE_AFTER_MS || !useSettings.getState().nudges) return;
    idleSinceMs = null;
    const nudge = get().tip ?? findNudge(get().game);
    set({ nudge, tip: nudge });
  }

  function tick() {
    const now = elapsedMs();
    timer = setTimeout(tick, SECOND_MS - (now % SECOND_MS));
    if (get().result) return;
    set({ clockMs: now, deserted: performance.now() - inputAt >= DESERTED_AFTER_MS });
    if (now - countedMs >= Math.min(SAVE_EVERY_MS, useProgress.getState().playLeftMs ?? Infinity)) record();
    if (now >= (get().game.timerLimitMs ?? Infinity))
      set({ paused: true, sheet: 'timeUp', reading: null, nudge: null });
    else nudgeIfIdle(now);
  }

  return {
    elapsedMs,
    /** Runs the clock, and returns the way to stop it. */
    run() {
      runningSince = performance.now();
      inputAt = runningSince;
      tick();
      return () => {
        clearTimeout(timer);
        bankedMs = elapsedMs();
        runningSince = null;
        record();
      };
    },
    noteInput() {
      inputAt = performance.now();
      idleSinceMs = elapsedMs();
      if (get().nudge || get().deserted) set({ nudge: null, deserted: false });
    },
    /** Takes another device's time for the game, which was not played here, if it is the longer. */
    catchUp(theirMs) {
      const ms = Math.max(theirMs, elapsedMs());
      const shift = ms - elapsedMs();
      bankedMs += shift;
      countedMs += shift;
      idleSinceMs = ms;
      set({ clockMs: ms, nudge: null });
    },
  };
}
