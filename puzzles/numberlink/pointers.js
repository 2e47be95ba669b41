import { NO } from '../../engine/board.js';
import { centreOf } from '../common/places.js';
import { MARK } from '../common/sketch.js';

/** What hints draw besides their evidence. */

const RING = { layer: MARK, stroke: 'whatIf', width: 0.07 };
export const TRAIL = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.11 };

export const ringCells = (board, cells) => (sketch) =>
  cells.forEach((cell) => sketch.circle(...centreOf(board.grid.placeOf(cell)), 0.44, RING));

/** Whole paths are evidence here. Outlining each of their lines would bury the picture, so only crosses are. */
export const outliningCrosses = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...told, focus: told.premises.filter((edge) => board.slots[edge] === NO) };
  },
});
