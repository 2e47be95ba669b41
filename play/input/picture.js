import { drawPlace, grow } from '../../puzzles/common/places.js';
import { MARK, OVERLAY, TINT } from '../../puzzles/common/sketch.js';
import { drawTint } from '../../puzzles/common/tints.js';
import { placeOfCursor } from './hand.js';
import { gridOfView } from './styles/common.js';
import { numbersShown } from './styles/digits.js';
import { hasSeveral, selectedCells } from './styles/pad.js';
import { placeBetween } from './styles/rectangles.js';

const PEER = { layer: TINT, fill: 'peer' };
const SAME = { layer: TINT, fill: 'same' };
const SELECTED = { layer: TINT, fill: 'selection' };
// The rim of paper keeps the ring visible on a shaded cell. Both pass under the clues.
const RING_RIM = { layer: MARK, stroke: 'paper', width: 0.13 };
const RING = { layer: MARK, stroke: 'pen', width: 0.07 };
const THIN_RING = { ...RING, width: 0.03 };
const PEN_TIP = { layer: OVERLAY + 2, fill: 'pen', stroke: 'paper', width: 0.04 };
const CROSS_TIP = { layer: OVERLAY + 2, stroke: 'pen', width: 0.08 };
const AREA_TAG = { layer: OVERLAY + 3, fill: 'pen' };
const AREA_TEXT = { layer: OVERLAY + 3, fill: 'paper', size: 0.42, weight: 'bold' };

export function drawTints(sketch, view) {
  const { placeOf } = gridOfView(view);
  view.tints.forEach((tint, cell) => tint > 0 && drawTint(sketch, placeOf(cell), tint - 1));
}

/** Lights the cells that hold a number, and those that have it as a note. */
function drawPlacesOf(sketch, view, number) {
  const { placeOf } = gridOfView(view);
  numbersShown(view).forEach((shown, cell) => {
    const holdsIt = shown === 0 ? (view.notes[cell] >> number) & 1 : shown === number;
    if (number > 0 && holdsIt) drawPlace(sketch, placeOf(cell), SAME, 0);
  });
}

/** Lights the places of the digit in hand, or else the selection. One cell also shows its peers and its number's places. */
export function drawSelection(sketch, view, hand) {
  const { placeOf } = gridOfView(view);
  if (hand.digit !== null) return drawPlacesOf(sketch, view, hand.digit);
  const cells = selectedCells(hand);
  if (cells.length === 1) {
    const number = numbersShown(view)[cells[0]];
    const isBlock = view.locked[cells[0]] && number === 0;
    const peers = isBlock ? [] : (view.board.cellsRuledOutBy?.(cells[0], number || 1) ?? []);
    for (const cell of peers) drawPlace(sketch, placeOf(cell), PEER, 0);
    drawPlacesOf(sketch, view, number);
  }
  for (const cell of cells) {
    drawPlace(sketch, placeOf(cell), SELECTED, 0);
    if (hasSeveral(hand)) drawPlace(sketch, placeOf(cell), THIN_RING, 0.04);
  }
}

/** Lights the rows and columns that hold both cells, with their clues. */
export function drawLinesInUse(sketch, view, from, to) {
  const { type, puzzle } = view;
  const { left, top } = type.look.margins(puzzle);
  const { x, y, w, h } = placeBetween(view, from, to);
  if (h === 1) {
    sketch.rect(0, y, puzzle.width, 1, PEER);
    sketch.rect(-left, y, left, 1, SAME);
  }
  if (w === 1) {
    sketch.rect(x, 0, 1, puzzle.height, PEER);
    sketch.rect(x, -top, 1, top, SAME);
  }
}

/** A ring round the cursor's node, with a dot or a cross in it while the pen is down. It lies inside a flag's outline. */
export function drawCursor(sketch, view, hand, isFlagged = false) {
  const { pen } = hand;
  const place = placeOfCursor(view, hand);
  const [x, y] = [place.x + place.w / 2, place.y + place.h / 2];
  for (const paint of [RING_RIM, RING]) {
    if (place.w === 0) sketch.circle(x, y, 0.24, paint);
    else drawPlace(sketch, grow(place, isFlagged ? -0.12 : 0), paint, 0.04);
  }
  if (pen?.other) sketch.cross(x, y, 0.12, CROSS_TIP);
  else if (pen) sketch.circle(x, y, 0.16, PEN_TIP);
}

/** The rectangle or the run being drawn, with its area on a tag at the side that the finger has left. */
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
