import { drawFrame } from './hintMarks.js';
import { OVERLAY } from './sketch.js';

/** What the walks through a group's shapes draw. Each function returns a `draw`. */

const SUPPOSED = { layer: OVERLAY, stroke: 'whatIf', width: 0.1, square: true };
const SUBJECT = { layer: OVERLAY, stroke: 'evidence', width: 0.1, square: true };
const RING = { layer: OVERLAY, stroke: 'evidence', width: 0.08 };
const CROSS = { layer: OVERLAY, stroke: 'error', width: 0.07 };

/** A frame round a shape that is being tried. */
export const framingShape = (grid, cells) => (sketch) => drawFrame(sketch, grid, cells, SUPPOSED);

/** A `frame` round the cells that a sentence is about, `crosses` in barred cells, and `rings`, each `[x, y, radius]`. */
export const pointingOut =
  (grid, { frame = [], crosses = [], rings = [] }) =>
  (sketch) => {
    drawFrame(sketch, grid, frame, SUBJECT);
    for (const { x, y } of crosses.map(grid.placeOf)) sketch.cross(x + 0.5, y + 0.5, 0.17, CROSS);
    for (const ring of rings) sketch.circle(...ring, RING);
  };

export const ringInCell = (grid, cell) => [grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5, 0.32];
