import { centreOf, drawPlace } from './places.js';
import { MARK, OVERLAY, TINT } from './sketch.js';

/** What hints draw to point at a place, or to show what would follow. */

const BADGE = { layer: OVERLAY + 1, fill: 'whatIf' };
const BADGE_TEXT = { layer: OVERLAY + 1, fill: 'paper', size: 0.3, weight: 'bold' };
const BADGE_RADIUS = 0.19;
const RING = { layer: OVERLAY, stroke: 'whatIf', width: 0.07 };

export const TRIED_LINE = { layer: MARK, stroke: 'whatIf', width: 0.08, dash: 0.16 };

/** A badge at a point. */
export function drawLabel(sketch, x, y, text) {
  sketch.circle(x, y, BADGE_RADIUS, BADGE);
  sketch.text(x, y, text, BADGE_TEXT);
}

// Beside a line, and never off the board.
const inward = (at) => (at < 0.5 ? at + 0.24 : at - 0.24);

/** A small number beside an edge, or in the top right corner of a cell. */
export function drawBadge(sketch, { x, y, w, h }, number) {
  const isEdge = w === 0 || h === 0;
  const at = isEdge ? [w ? x + w / 2 : inward(x), h ? y + h / 2 : inward(y)] : [x + w - BADGE_RADIUS, y + BADGE_RADIUS];
  drawLabel(sketch, ...at, number);
}

export function drawRing(sketch, place, radius) {
  sketch.circle(...centreOf(place), radius, RING);
}

/** Takes the tint off a piece of evidence that would only distract. */
export const untint = (sketch, place) => drawPlace(sketch, place, { layer: TINT, fill: 'paper' }, 0);

/** A line round the outside of some cells. */
export function drawFrame(sketch, grid, cells, paint) {
  for (const cell of cells) {
    const { x, y } = grid.placeOf(cell);
    const corners = [x, y, x + 1, y, x + 1, y + 1, x, y + 1, x, y];
    for (let side = 0; side < 4; side++) {
      if (!cells.includes(grid.beside[cell * 4 + side])) sketch.line(...corners.slice(side * 2, side * 2 + 4), paint);
    }
  }
}
