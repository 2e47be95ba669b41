import { shortfall } from './search.js';
import { solve } from './solve.js';

/**
 * @typedef {object} Draft A planted puzzle that can be changed bit by bit.
 * @property {Int32Array} clues
 * @property {(undecided: number[]) => boolean} change Changes the puzzle near one of these slots (anywhere, if there are none).
 *   It keeps `clues` true to the planted solution. False means that it found nothing to change.
 * @property {() => void} revert Takes the last change back.
 * @property {() => number} [measure] Solves the draft and gives its cost, 0 when it is done, for a type that can steer better.
 * @property {() => any[]} [stuckAt] What `change` gets instead of the undecided slots. Called straight after a solve.
 */

/**
 * For types whose clues cannot be stripped: changes a draft where the solver gets stuck, until it is solved at the job's tier.
 * A solved draft costs `tooEasyCost` for each hard step or tier that it falls short by.
 * Returns the clues, or null after `patience` tries without gain.
 */
export function* repair(job, draft, { patience = 100, tooEasyCost = 4, worsePercent = 5 } = {}) {
  const { board, random, tier } = job;
  const measure = () => {
    if (draft.measure) return draft.measure();
    const solved = solve(board.start(draft.clues), tier);
    if (!solved) return board.open + 1;
    return tooEasyCost * (shortfall(job) + Math.max(0, tier - board.hardest - 1));
  };
  const undecidedSlots = () => {
    if (draft.stuckAt) return draft.stuckAt();
    const slots = [];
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
