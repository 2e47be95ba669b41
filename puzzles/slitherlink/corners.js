import { DOWN, gridOf, LEFT, RIGHT, UP } from '../../engine/grid.js';
import { latticeOf } from '../../engine/lattice.js';
import { perSize } from '../../engine/lists.js';
import { drawLabel } from '../common/hintMarks.js';
import { OVERLAY } from '../common/sketch.js';

/** A corner is the two sides of a cell that meet at one dot. Corner `cell * 4 + k` has the sides `k` and `k + 1`. */

const CORNER_X = [1, 1, 0, 0];
const CORNER_Y = [0, 1, 1, 0];
const OUTWARD = [
  [UP, RIGHT],
  [RIGHT, DOWN],
  [DOWN, LEFT],
  [LEFT, UP],
];

const BRACKET = { inset: 0.12, reach: 0.66 };
const BRACKET_PAINT = { layer: OVERLAY, stroke: 'whatIf', width: 0.06 };
const LETTER_INSET = 0.17;

/** For each corner: its two sides, the corner across its dot, and the two edges that lead away. Those off the board are -1. */
export const cornersOf = perSize((width, height) => {
  const grid = gridOf(width, height);
  const { nodes, edgesAt } = latticeOf(width + 1, height + 1);
  const table = (valueOf) =>
    new Int32Array(grid.size * 4).map((_, i) => valueOf(grid.columnOf[i >> 2], grid.rowOf[i >> 2], i & 3));
  const edges = (which, flip) =>
    table((x, y, k) => edgesAt[nodes.cellAt(x + CORNER_X[k], y + CORNER_Y[k]) * 4 + (OUTWARD[k][which] ^ flip)]);
  return {
    across: table((x, y, k) => {
      const cell = grid.cellAt(x + 2 * CORNER_X[k] - 1, y + 2 * CORNER_Y[k] - 1);
      return cell < 0 ? -1 : cell * 4 + (k ^ 2);
    }),
    firstSide: edges(0, 2),
    secondSide: edges(1, 2),
    firstOut: edges(0, 0),
    secondOut: edges(1, 0),
  };
});

/** A bracket along the two sides of each `[corner, letter]`, and a badge if it has a letter. */
export const drawCorners = (grid, corners) => (sketch) => {
  for (const [corner, letter] of corners) {
    const inward = (start, far, by) => (far ? start + 1 - by : start + by);
    const at = (across, down) => [
      inward(grid.columnOf[corner >> 2], CORNER_X[corner & 3], across),
      inward(grid.rowOf[corner >> 2], CORNER_Y[corner & 3], down),
    ];
    const { inset, reach } = BRACKET;
    sketch.polyline([at(reach, inset), at(inset, inset), at(inset, reach)], BRACKET_PAINT);
    if (letter) drawLabel(sketch, ...at(LETTER_INSET, LETTER_INSET), letter);
  }
};
