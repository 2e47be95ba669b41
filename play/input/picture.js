import { drawPlace, grow } from '../../puzzles/common/places.js';
import { MARK, OVERLAY, TINT } from '../../puzzles/common/sketch.js';
import { placeOfNode } from './hand.js';
import { gridOfView } from './styles/common.js';
import { numbersShown } from './styles/digits.js';
import { placeBetween } from './styles/rectangles.js';

const PEER = { layer: TINT, fill: 'peer' };
const SAME = { layer: TINT, fill: 'same' };
const SELECTED = { layer: TINT, fill: 'selection' };
// The rim of paper keeps the ring visible on a shaded cell. Both pass under the clues.
const RING_RIM = { layer: MARK, stroke: 'paper', width: 0.13 };
const RING = { layer: MARK, stroke: 'pen', width: 0.07 };
const PEN_TIP = { layer: OVERLAY + 2, fill: 'pen', stroke: 'paper', width: 0.04 };
const CROSS_TIP = { layer: OVERLAY + 2, stroke: 'pen', width: 0.08 };
const AREA_TAG = { layer: OVERLAY + 3, fill: 'pen' };
const AREA_TEXT = { layer: OVERLAY + 3, fill: 'paper', size: 0.42, weight: 'bold' };

/** Tints the selected cell, the cells that its digit rules out, and those that hold the same number. */
export function drawSelection(sketch, view, cursor) {
  const { placeOf } = gridOfView(view);
  const shown = numbersShown(view);
  const number = shown[cursor];
  const isBlock = view.locked[cursor] && number === 0;
  const peers = isBlock ? [] : (view.board.cellsRuledOutBy?.(cursor, number || 1) ?? []);
  const holdsIt = (cell) => (shown[cell] === 0 ? (view.notes[cell] >> number) & 1 : shown[cell] === number);
  for (const cell of peers) drawPlace(sketch, placeOf(cell), PEER, 0);
  shown.forEach((_, cell) => number > 0 && holdsIt(cell) && drawPlace(sketch, placeOf(cell), SAME, 0));
  drawPlace(sketch, placeOf(cursor), SELECTED, 0);
}

/** A ring round the cursor's node, with a dot or a cross in it while the pen is down. It lies inside a flag's outline. */
export function drawCursor(sketch, view, { cursor, pen }, isFlagged = false) {
  const place = placeOfNode(view, cursor);
  const [x, y] = [place.x + place.w / 2, place.y + place.h / 2];
  for (const paint of [RING_RIM, RING]) {
    if (place.w === 0) sketch.circle(x, y, 0.24, paint);
    else drawPlace(sketch, grow(place, isFlagged ? -0.12 : 0), paint, 0.04);
  }
  if (pen?.other) sketch.cross(x, y, 0.12, CROSS_TIP);
  else if (pen) sketch.circle(x, y, 0.16, PEN_TIP);
}

/** The rectangle being drawn, with its area on a tag at the side that the finger has left. */
export function drawSpan(sketch, view, from, to) {
  const place = placeBetween(view, from, to);
  const { x, y, w, h } = grow(place, -0.04);
  sketch.rect(x, y, w, h, SELECTED);
  sketch.rect(x, y, w, h, RING, 0.1);
  const isDownward = gridOfView(view).rowOf[from] === place.y;
  const middle = place.x + place.w / 2;
  const level = Math.min(Math.max(isDownward ? place.y : place.y + place.h, 0.28), view.puzzle.height - 0.28);
  sketch.rect(middle - 0.42, level - 0.28, 0.84, 0.56, AREA_TAG, 0.28);
  sketch.text(middle, level, place.w * place.h, AREA_TEXT);
}
