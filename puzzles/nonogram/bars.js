import { bitIndexes } from '../../engine/bits.js';
import { OVERLAY } from '../common/sketch.js';

/** What hints draw along a line. Cells are given as masks. */

const BAR = { layer: OVERLAY, fill: 'whatIf', stroke: 'paper', width: 0.04 };
const BAR_THICKNESS = 0.22;
// The rim shows a frame on shading.
const FRAME_RIM = { layer: OVERLAY, stroke: 'paper', width: 0.16 };
const FRAME = { layer: OVERLAY + 1, stroke: 'whatIf', width: 0.1 };
const FRAME_FILL = { layer: OVERLAY + 1, fill: 'whatIf', opacity: 0.65 };
const FRAME_INSET = 0.22;
const ARROW_PAINT = { layer: OVERLAY + 2, fill: 'ink', stroke: 'paper', width: 0.08 };
// Each corner's depth into the line, and its distance across it.
const ARROW = [
  [-0.12, 0.1],
  [0.3, 0.5],
  [-0.12, 0.9],
];

function drawStretches(sketch, board, index, mask, { inset, side, thickness }, paint) {
  const { x, y } = board.placeOfLine(index);
  const ends = bitIndexes(mask & ~(mask >> 1));
  bitIndexes(mask & ~(mask << 1)).forEach((start, i) => {
    const length = ends[i] + 1 - start - 2 * inset;
    if (board.isRow(index)) sketch.rect(start + inset, y + side, length, thickness, paint, 1);
    else sketch.rect(x + side, start + inset, thickness, length, paint, 1);
  });
}

/** Bars in the lane at the line's near side, and in that at its far side. */
export function drawBars(sketch, board, index, lanes) {
  lanes.forEach((mask, lane) => {
    const side = lane === 0 ? 0.02 : 0.98 - BAR_THICKNESS;
    drawStretches(sketch, board, index, mask, { inset: 0.1, side, thickness: BAR_THICKNESS }, BAR);
  });
}

/** A frame round each run of a layout. The one that the sentence speaks of is filled. */
export function drawFrames(sketch, board, index, layout, filled) {
  const shape = { inset: FRAME_INSET, side: FRAME_INSET, thickness: 1 - 2 * FRAME_INSET };
  drawStretches(sketch, board, index, layout, shape, FRAME_RIM);
  drawStretches(sketch, board, index, filled, shape, FRAME_FILL);
  drawStretches(sketch, board, index, layout, shape, FRAME);
}

/** Points into a line from its start or its end. */
export function drawArrow(sketch, board, index, fromStart) {
  const { x, y, w, h } = board.placeOfLine(index);
  const along = (depth, length) => (fromStart ? depth : length - depth);
  const corners = ARROW.map(([depth, across]) =>
    board.isRow(index) ? [along(depth, w), y + across] : [x + across, along(depth, h)],
  );
  sketch.polyline(corners, ARROW_PAINT, true);
}
