import { styleOf } from '../input/styles/index.js';
import { freshAmong } from './mistakes.js';
import { mayBePassing } from './passing.js';

/** How long a state that a player may only be passing through stays unflagged. */
export const GRACE_MS = 800;
/** How long a nearly finished board is left alone, since its last move may be on the way. */
export const PATIENCE_MS = 3000;

// One list for every clean board, so that nothing is drawn or spoken again for it.
const NONE = [];
const BY_TOUCH = { hand: {}, keyed: false };

function onlySpotChanged(before, after) {
  const changed = after.flatMap((mark, spot) => (mark === before[spot] ? [] : [spot]));
  return changed.length === 1 ? changed[0] : -1;
}

/**
 * Decides which flags show, and when: the mistakes, or else one calm flag on a board that seems to be done.
 * Flags that had to wait go to `onDue`.
 */
export function createFlagWatch({ showsMistakes, onDue }) {
  // The verdict before the move at hand.
  let last = null;
  // The spot whose mark is in its moment of grace, or -1.
  let spotInGrace = -1;
  let timer = null;

  const mistakesIn = (verdict) => (showsMistakes() && verdict.mistakes().length > 0 ? verdict.mistakes() : NONE);

  /** The mistakes that the move at hand did not bring. */
  function earlierMistakesIn(verdict) {
    const fresh = freshAmong(mistakesIn(verdict), mistakesIn(last));
    return fresh.length === 0 ? mistakesIn(verdict) : mistakesIn(verdict).filter((mistake) => !fresh.includes(mistake));
  }

  /** The spot that a move may only be passing through, or -1. A quick second input on a spot has arrived. */
  function passingSpotOf({ view }, move) {
    const spot = onlySpotChanged(last.view.marks, view.marks);
    return spot >= 0 && spot !== spotInGrace && mayBePassing({ ...move, view }, spot) ? spot : -1;
  }

  function settle(verdict) {
    spotInGrace = -1;
    const mistakes = mistakesIn(verdict);
    const unfinished = mistakes.length === 0 && verdict.unfinished();
    if (!unfinished) return mistakes;
    const calm = [{ ...unfinished.reason, isCalm: true }];
    if (unfinished.isFinished) return calm;
    timer = setTimeout(() => onDue(calm), PATIENCE_MS);
    return NONE;
  }

  const stop = () => clearTimeout(timer);

  return {
    stop,
    /** The flags of a new position. `move` has the `hand` and `keyed`, if the player's own input made it. */
    of(verdict, move) {
      stop();
      spotInGrace = move ? passingSpotOf(verdict, move) : -1;
      const flags = spotInGrace < 0 ? settle(verdict) : earlierMistakesIn(verdict);
      if (spotInGrace >= 0) timer = setTimeout(() => onDue(settle(verdict)), GRACE_MS);
      last = verdict;
      return flags;
    },
    /** The flags under a finger. A rectangle passes through other sizes on the way to its own. */
    ofDraft(verdict) {
      const isPassing = styleOf(verdict.view).anchors || passingSpotOf(verdict, BY_TOUCH) >= 0;
      return isPassing ? earlierMistakesIn(verdict) : mistakesIn(verdict);
    },
  };
}
