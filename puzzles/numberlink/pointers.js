import { NO } from '../../engine/board.js';
import { drawBadge, drawRing } from '../common/hintMarks.js';
import { drawInnerFrame } from '../common/lineLook.js';
import { MARK } from '../common/sketch.js';
import { drawTint } from '../common/tints.js';

/** What hints draw besides their evidence. */

const RING_RADIUS = 0.44;
export const TRAIL = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.11 };

export const ringCells = (board, cells) => (sketch) =>
  cells.forEach((cell) => drawRing(sketch, board.grid.placeOf(cell), RING_RADIUS));

export const frameCells = (board, cells) => (sketch) => drawInnerFrame(sketch, board.grid, cells);

export const tintCells = (board, cells, colour) => (sketch) =>
  cells.forEach((cell) => drawTint(sketch, board.grid.placeOf(cell), colour));

export const badgeCells = (board, cells, labels) => (sketch) =>
  cells.forEach((cell, i) => drawBadge(sketch, board.grid.placeOf(cell), labels[i]));

export const together =
  (...draws) =>
  (sketch) =>
    draws.forEach((draw) => draw(sketch));

export const crossesAmong = (board, edges) => edges.filter((edge) => board.slots[edge] === NO);

/** Whole paths are evidence here. Outlining each of their lines would bury the picture, so only crosses are. */
export const outliningCrosses = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...told, focus: crossesAmong(board, told.premises) };
  },
});
