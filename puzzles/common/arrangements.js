import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { drawFrame } from './hintMarks.js';
import { centreOf, grow } from './places.js';
import { CLUE, MARK, OVERLAY } from './sketch.js';

/** What the walks through a group's shapes draw. */

const SHAPE = { layer: OVERLAY + 1, stroke: 'whatIf', width: 0.1 };
const OUTER_SHAPE = { ...SHAPE, width: 0.04 };
// Inside its cells, a shape's line leaves the borders under it and the next shape's line in view.
const SHAPE_INSET = 0.08;
const FRAME = { layer: OVERLAY, stroke: 'evidence', width: 0.1, square: true };
const RING = { layer: OVERLAY, stroke: 'evidence', width: 0.08 };
const RING_INSET = 0.16;
// Keeps a ring visible on shading.
const CASING = { layer: CLUE, stroke: 'paper', width: 0.16 };
const CROSS = { layer: OVERLAY, stroke: 'error', width: 0.07 };
const DOT = { layer: MARK, fill: 'evidence' };

/** A Case's `outline`: a line round the shape that is being tried, thin while a case inside it is the subject. */
export const framingShape = (grid, cells) => (sketch, isOuter) => {
  const holds = (x, y) => cells.includes(grid.cellAt(x, y));
  for (const { x, y } of cells.map(grid.placeOf)) {
    for (let side = 0; side < 4; side++) {
      const [outX, outY] = [STEP_X[side], STEP_Y[side]];
      if (holds(x + outX, y + outY)) continue;
      // An end stops short at an outer corner, and runs on at an inner one.
      const endTowards = (dx, dy) => {
        const turn = !holds(x + dx, y + dy) ? -1 : holds(x + dx + outX, y + dy + outY) ? 1 : 0;
        const [along, out] = [0.5 + turn * SHAPE_INSET, 0.5 - SHAPE_INSET];
        return [x + 0.5 + dx * along + outX * out, y + 0.5 + dy * along + outY * out];
      };
      sketch.line(...endTowards(outY, outX), ...endTowards(-outY, -outX), isOuter ? OUTER_SHAPE : SHAPE);
    }
  }
};

/** A `draw`: a `frame` round the cells that a sentence is about, `crosses` in barred cells, `dots` in counted ones, and `rings` in places. */
export const pointingOut =
  (grid, { frame = [], crosses = [], dots = [], rings = [] }) =>
  (sketch) => {
    drawFrame(sketch, grid, frame, FRAME);
    for (const cell of crosses) sketch.cross(...centreOf(grid.placeOf(cell)), 0.17, CROSS);
    for (const cell of dots) sketch.circle(...centreOf(grid.placeOf(cell)), 0.09, DOT);
    for (const paint of [CASING, RING]) {
      for (const { x, y, w, h } of rings.map((place) => grow(place, -RING_INSET)))
        sketch.rect(x, y, w, h, paint, 0.5 - RING_INSET);
    }
  };

/** The technique, with a frame round its area in place of outlines on its evidence. A tint alone is lost under shading. */
export const framingArea = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    const frame = told.area.map(({ x, y }) => board.grid.cellAt(x, y));
    return { ...told, isQuiet: true, draw: pointingOut(board.grid, { frame }) };
  },
});
