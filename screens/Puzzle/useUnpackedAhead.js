import { useEffect } from 'react';
import { SOURCES } from './opening.js';

const AFTER_SHOWING_MS = 600;
// One at a time, so that a tap never waits for more than one.
const BETWEEN_MS = 120;

/** Gets the bundled puzzles that a screen offers ready while the player is still looking. See `Params` in opening.js. */
export function useUnpackedAhead(offered) {
  const list = JSON.stringify(offered);
  useEffect(() => {
    // A puzzle that cannot be unpacked fails again when it is opened, and that is where the player is told.
    const prepare = (params) => SOURCES[params.source].prepare(params).catch(() => {});
    const timers = JSON.parse(list).map((params, index) =>
      setTimeout(() => prepare(params), AFTER_SHOWING_MS + index * BETWEEN_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [list]);
}
