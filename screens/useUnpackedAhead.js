import { useEffect } from 'react';

const AFTER_SHOWING_MS = 600;
// One at a time, so that a tap never waits for more than one.
const BETWEEN_MS = 120;

/** Gets the bundled puzzles that a screen offers ready while the player is still looking. See `SOURCES` and `Params` in Puzzle/opening.js. */
export function useUnpackedAhead(sources, offered) {
  const list = JSON.stringify(offered);
  useEffect(() => {
    if (!sources) return undefined;
    // A puzzle that cannot be unpacked fails again when it is opened, and that is where the player is told.
    const prepare = (params) => sources[params.source].prepare(params).catch(() => {});
    const timers = JSON.parse(list).map((params, index) =>
      setTimeout(() => prepare(params), AFTER_SHOWING_MS + index * BETWEEN_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [sources, list]);
}
