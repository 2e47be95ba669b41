import { bitCount } from '../../engine/bits.js';
import { solve } from '../../engine/solve.js';

const MOST_TRIES = 3;

/** Fills the board by singles, and where they are stuck, with the planted digit if it still fits. Tells whether that worked. */
function fillNearTruth(board, open) {
  for (let i = 0; !solve(board, 1);) {
    if (board.clash >= 0) return false;
    while (board.isDecided(open[i])) i++;
    const candidates = board.candidatesAt(open[i]);
    if (candidates === 0) return false;
    board.narrow(open[i], candidates & board.truth[open[i]] || candidates & -candidates);
  }
  return true;
}

/**
 * Looks briefly for a solution other than the planted one, by taking the wrong one of a cell's two candidates.
 * Returns those of the `open` cells in which it differs, or null. The board ends as it was saved at `level`.
 */
export function cellsOfRival(board, open, level) {
  const { slots, truth } = board;
  for (const cell of open.filter((each) => bitCount(board.candidatesAt(each)) === 2).slice(0, MOST_TRIES)) {
    board.narrow(cell, ~truth[cell]);
    const differing = fillNearTruth(board, open) ? open.filter((each) => slots[each] !== truth[each]) : null;
    board.restore(level);
    if (differing) return differing;
  }
  return null;
}
