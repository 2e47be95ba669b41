import { drawBadge, drawRing } from '../common/hintMarks.js';
import { crossesAmong, drawInnerFrame } from '../common/lineLook.js';
import { MARK } from '../common/sketch.js';
import { drawTint } from '../common/tints.js';
import { drawTip } from './look.js';

/** What hints draw besides their evidence. */

const RING_RADIUS = 0.44;
export const TRAIL = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.11 };

export const ringCells = (board, cells) => (sketch) =>
  cells.forEach((cell) => drawRing(sketch, board.grid.placeOf(cell), RING_RADIUS));

/** Shows whose tips these cells are, since the lines that reach them may only be supposed. `pairs` has a pair for each. */
export function nameTips(board, cells, pairs) {
  const named = cells.map((cell, i) => [cell, pairs[i]]).filter(([cell]) => board.capacity[cell] === 2);
  return (sketch) => named.forEach(([cell, pair]) => drawTip(sketch, board, cell, pair));
}

export const frameCells = (board, cells) => (sketch) => drawInnerFrame(sketch, board.grid, cells);

export const tintCells = (board, cells, colour) => (sketch) =>
  cells.forEach((cell) => drawTint(sketch, board.grid.placeOf(cell), colour));

export const badgeCells = (board, cells, labels) => (sketch) =>
  cells.forEach((cell, i) => drawBadge(sketch, board.grid.placeOf(cell), labels[i]));

export const together =
  (...draws) =>
  (sketch) =>
    draws.forEach((draw) => draw(sketch));

/** Whole paths are evidence here. Outlining each of their lines would bury the picture, so only crosses are. */
export const outliningCrosses = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...told, focus: crossesAmong(board, told.premises) };
  },
});
