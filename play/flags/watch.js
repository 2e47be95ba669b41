import { styleOf } from '../input/styles/index.js';
import { freshAmong } from './mistakes.js';
import { mayBePassing } from './passing.js';

/** How long a state that a player may only be passing through stays unflagged. */
export const GRACE_MS = 800;
/** How long a nearly finished board is left alone, since its last move may be on the way. */
export const PATIENCE_MS = 3000;

// One list for every clean board, so that nothing is drawn or spoken again for it.
const NONE = [];

function onlySpotChanged(before, after) {
  const changed = after.flatMap((mark, spot) => (mark === before[spot] ? [] : [spot]));
  return changed.length === 1 ? changed[0] : -1;
}

/**
 * Decides which flags show, and when: the mistakes, or else one calm flag on a board that seems to be done.
 * Flags that had to wait go to `onDue`.
 */
export function createFlagWatch({ showsMistakes, onDue }) {
  let shown = NONE;
  let marks = null;
  let timer = null;
  // The spot whose mark is in its moment of grace, or -1.
  let passingSpot = -1;

  const mistakesIn = (verdict) => (showsMistakes() && verdict.mistakes().length > 0 ? verdict.mistakes() : NONE);

  function alreadyShown(verdict) {
    const fresh = freshAmong(
      mistakesIn(verdict),
      shown.filter(({ isCalm }) => !isCalm),
    );
    return mistakesIn(verdict).filter((mistake) => !fresh.includes(mistake));
  }

  function after(delayMs, flagsThen) {
    timer = setTimeout(() => onDue((shown = flagsThen())), delayMs);
  }

  function settle(verdict) {
    passingSpot = -1;
    const mistakes = mistakesIn(verdict);
    const unfinished = mistakes.length === 0 && verdict.unfinished();
    if (!unfinished) return mistakes;
    const calm = [{ ...unfinished.reason, isCalm: true }];
    if (unfinished.isFinished) return calm;
    after(PATIENCE_MS, () => calm);
    return NONE;
  }

  const stop = () => clearTimeout(timer);

  return {
    stop,
    /** The flags of a new position. `move` has the `hand` and `keyed`, if the player's own input made it. */
    of(verdict, move) {
      stop();
      const { view } = verdict;
      const spot = move && marks ? onlySpotChanged(marks, view.marks) : -1;
      marks = view.marks;
      // A quick second input on a spot has arrived where it was going.
      if (spot < 0 || spot === passingSpot || !mayBePassing({ ...move, view }, spot)) return (shown = settle(verdict));
      passingSpot = spot;
      after(GRACE_MS, () => settle(verdict));
      return (shown = alreadyShown(verdict));
    },
    /** The flags under a finger. A rectangle passes through other sizes on the way to its own. */
    ofDraft: (verdict) => (styleOf(verdict.view).anchors ? alreadyShown(verdict) : mistakesIn(verdict)),
  };
}
