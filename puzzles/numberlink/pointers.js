import { NO } from '../../engine/board.js';
import { drawRing } from '../common/hintMarks.js';
import { MARK } from '../common/sketch.js';

/** What hints draw besides their evidence. */

const RING_RADIUS = 0.44;
export const TRAIL = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.11 };

export const ringCells = (board, cells) => (sketch) =>
  cells.forEach((cell) => drawRing(sketch, board.grid.placeOf(cell), RING_RADIUS));

/** Whole paths are evidence here. Outlining each of their lines would bury the picture, so only crosses are. */
export const outliningCrosses = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...told, focus: told.premises.filter((edge) => board.slots[edge] === NO) };
  },
});
