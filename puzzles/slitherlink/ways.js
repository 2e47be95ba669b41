import { bitCount } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { range } from '../../engine/lists.js';

/**
 * A way is one choice of lines round a cell, with a bit for each side in the order of the directions. A set of ways is a mask
 * with a bit for each of the 16. Corner `k` lies between sides `k` and `k + 1`, and a set of counts has bit `n` for `n` lines.
 */

const waysWhere = (holds) => range(16).reduce((ways, way) => (holds(way) ? ways | (1 << way) : ways), 0);

export const WITH_SIDE = Int32Array.from(range(4), (side) => waysWhere((way) => (way >> side) & 1));
const WITH_COUNT = Int32Array.from(range(4), (count) => waysWhere((way) => bitCount(way) === count));

export const EXACTLY_ONE = 0b010;
export const BOTH_OR_NEITHER = 0b101;

const countAt = (way, corner) => ((way >> corner) & 1) + ((way >> ((corner + 1) & 3)) & 1);

/** At `corner * 8 + counts`. */
export const WITH_CORNER = Int32Array.from(range(32), (i) => waysWhere((way) => ((i & 7) >> countAt(way, i >> 3)) & 1));

/** What the two edges across a dot can hold, by the counts on this side of it. */
export const ACROSS = Int32Array.from(
  range(8),
  (counts) => (counts & 1 ? BOTH_OR_NEITHER : 0) | (counts & 2) | (counts & 4 ? 1 : 0),
);

export const countsAt = (ways, corner) =>
  (ways & WITH_CORNER[corner * 8 + 1] ? 1 : 0) |
  (ways & WITH_CORNER[corner * 8 + 2] ? 2 : 0) |
  (ways & WITH_CORNER[corner * 8 + 4] ? 4 : 0);

/** The ways that fit a cell's number and its decided sides. */
export const waysOf = (board, cell) => WITH_COUNT[board.clues[cell]] & board.waysBySides[cell];

/** What the step at hand writes, as the key of the sentence that says so. */
export function pendingMove({ pendingMasks, pendingCount }) {
  const lines = range(pendingCount).filter((i) => pendingMasks[i] === YES).length;
  return lines === pendingCount ? 'line' : lines === 0 ? 'cross' : 'mixed';
}

/** Concludes each side on which the ways agree, and tells whether that is news. */
export function concludeWays(board, cell, ways) {
  if (ways === 0) return false;
  for (let side = 0; side < 4; side++) {
    const withLine = ways & WITH_SIDE[side];
    if (withLine === 0 || withLine === ways) board.conclude(board.sidesOf[cell * 4 + side], withLine === 0 ? NO : YES);
  }
  return board.pendingCount > 0;
}

/** The numbers with an undecided side, looked at again after any change. */
export const liveClues = {
  count: (board) => board.grid.size,
  list(board, into) {
    let count = 0;
    for (let cell = 0, end = board.grid.size; cell < end; cell++) if (board.isLive(cell)) into[count++] = cell;
    return count;
  },
};
