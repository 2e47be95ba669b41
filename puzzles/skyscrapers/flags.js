import { digitsUpTo } from '../../engine/candidates/board.js';
import { range } from '../../engine/lists.js';
import { endingByBlanks, impossibleClue } from '../common/flags.js';

/** Whether the missing heights can fill a line's gaps so that exactly `wanted` buildings show. Heights are bits. */
function canShow(heights, wanted) {
  const dead = new Set();
  function fill(index, unused, tallest, left) {
    if (left < 0 || left > heights.length - index) return false;
    if (index === heights.length) return true;
    const state = (unused * 16 + index) * 16 + left;
    if (dead.has(state)) return false;
    for (let rest = heights[index] || unused; rest !== 0; rest &= rest - 1) {
      const height = rest & -rest;
      if (fill(index + 1, unused & ~height, Math.max(tallest, height), height > tallest ? left - 1 : left)) return true;
    }
    dead.add(state);
    return false;
  }
  const missing = heights.reduce((unused, height) => unused & ~height, digitsUpTo(heights.length));
  return fill(0, missing, 0, wanted);
}

export const flags = {
  // The rules bound a count from above and below, which lets some impossible lines through.
  impossible: (board) =>
    range(board.views.length).flatMap((view) => {
      if (!board.hasClue(view)) return [];
      const cells = Array.from(board.views[view]);
      const heights = cells.map((cell) => (board.isDecided(cell) ? board.slots[cell] : 0));
      const slots = cells.filter((cell) => board.isDecided(cell));
      const wanted = board.wanted(view);
      if (slots.length === 0 || canShow(heights, wanted)) return [];
      return impossibleClue(board, 'no-order', { values: { clue: wanted }, clue: board.answerCount + view, slots });
    }),
  ending: endingByBlanks,
};
