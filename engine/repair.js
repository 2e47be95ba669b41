import { neededTier } from './search.js';
import { solve } from './solve.js';

/**
 * @typedef {object} Draft A planted puzzle that can be changed bit by bit.
 * @property {Int32Array} clues
 * @property {(undecided: number[]) => boolean} change Changes the puzzle near one of these slots (anywhere, if there are none).
 *   It keeps `clues` and `board.truth` true to the planted solution. False means that it found nothing to change.
 * @property {() => void} revert Takes the last change back.
 * @property {() => number} [measure] Solves the draft and gives its cost, 0 when it is done, for a type that can steer better.
 * @property {() => any[]} [stuckAt] What `change` gets instead of the undecided slots. Called straight after a solve.
 */

// The share of the board that a draft keeps open while it waits for its hard step.
const LEAST_WAITING = 1 / 4;
const MOST_WAITING = 3 / 5;

/** Until the solve needs its tier, every draft that is stuck halfway costs the same, and more than any that needs it. */
function costWhileWaiting({ open, answerCount }) {
  const tooFew = Math.ceil(answerCount * LEAST_WAITING) - open;
  const tooMany = open - Math.floor(answerCount * MOST_WAITING);
  return answerCount + 2 + Math.max(0, tooFew, tooMany);
}

/**
 * For types whose clues cannot be stripped: changes a draft where the solver gets stuck, until it is solved at the job's tier.
 * Returns the clues, or null after `patience` tries without gain.
 * With `hardStepFirst` it keeps the draft stuck until a step of the tier turns up, and only then mends the rest. That suits
 * types in which a mended draft is nearly always too easy.
 */
export function* repair(job, draft, { patience = 100, tooEasyCost = 4, worsePercent = 5, hardStepFirst = false } = {}) {
  const { board, random, tier, whatIfLimit } = job;
  const measure = () => {
    if (draft.measure) return draft.measure();
    const solved = solve(board.start(draft.clues), tier, whatIfLimit);
    if (hardStepFirst && !neededTier(board, tier)) return costWhileWaiting(board);
    if (!solved) return board.open + 1;
    return neededTier(board, tier) ? 0 : tooEasyCost * Math.max(1, tier - board.hardest);
  };
  const undecidedSlots = () => {
    if (draft.stuckAt) return draft.stuckAt();
    const slots = [];
    if (hardStepFirst && !neededTier(board, tier) && board.openShare() < LEAST_WAITING) return slots;
    for (let slot = 0; slot < board.answerCount; slot++) if (!board.isDecided(slot)) slots.push(slot);
    return slots;
  };

  let cost = measure();
  let lowest = cost;
  let undecided = undecidedSlots();
  for (let idle = 0; cost > 0; idle++) {
    if (idle >= patience) return null;
    if (!draft.change(undecided)) continue;
    yield;
    const next = measure();
    if (next > cost && !random.chance(worsePercent)) {
      draft.revert();
      continue;
    }
    cost = next;
    undecided = undecidedSlots();
    if (cost < lowest) [lowest, idle] = [cost, 0];
  }
  return draft.clues;
}
