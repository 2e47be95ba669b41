import { EITHER, NO, YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { centreOf, grow } from '../common/places.js';
import { MARK, OVERLAY, SHADE } from '../common/sketch.js';
import { cellsIn, NOBODY } from './board.js';

const OPTION = { layer: MARK, stroke: 'whatIf', width: 0.05, dash: 0.07, square: true };
const SPOT = { layer: OVERLAY, stroke: 'evidence', width: 0.06 };
const SPOT_RADIUS = 0.29;
const STRANDED = { layer: OVERLAY, stroke: 'error', width: 0.09 };

export const openOver = (board, cell) => board.rectanglesOver(cell).filter((rect) => board.slots[rect] === EITHER);

/** The slots of the facts that each rule a rectangle out, plainest first. */
function reasonsAgainst(board, rect) {
  const { owner, drawn, answerCount } = board;
  const number = board.numberOf[rect];
  const inside = cellsIn(board.grid, board.placeOfSlot(rect));
  const drawnOver = unique(inside.map((cell) => drawn[cell])).filter((other) => other !== NOBODY);
  if (drawnOver.length > 0) return drawnOver;
  const owned = inside.filter((cell) => owner[cell] !== NOBODY && owner[cell] !== number);
  owner.forEach((its, cell) => its === number && !board.covers(rect, cell) && owned.push(cell));
  return owned.length > 0 ? owned.map((cell) => answerCount + cell) : [rect];
}

/** Few facts that together rule out every rectangle over these cells that is out, apart from those that `matters` not. */
export function whyRuledOut(board, cells, matters = () => true) {
  const ruledOut = unique(cells.flatMap((cell) => board.rectanglesOver(cell))).filter(
    (rect) => board.slots[rect] === NO && matters(rect),
  );
  const choices = ruledOut.map((rect) => reasonsAgainst(board, rect));
  const slots = choices.filter((reasons) => reasons.length === 1).flat();
  for (const reasons of choices) if (!reasons.some((slot) => slots.includes(slot))) slots.push(reasons[0]);
  return unique(slots).map((slot) => [slot, board.slots[slot]]);
}

export const drawnFacts = (board, cells) =>
  unique(cells.map((cell) => board.drawn[cell]))
    .filter((rect) => rect >= 0)
    .map((rect) => [rect, YES]);

/** A step's `draw` that shows rectangles as dotted outlines, nested so that each can be followed. */
export function showOptions(board, rects) {
  const places = rects.map((rect, i) => grow(board.placeOfSlot(rect), -0.1 - 0.07 * (i % 3)));
  return (sketch) => places.forEach(({ x, y, w, h }) => sketch.rect(x, y, w, h, OPTION));
}

/** A step's `draw` that puts a ring in each empty cell that the sentence speaks of. */
export function showSpots(board, cells) {
  const places = cells.filter((cell) => !board.isNumber(cell)).map(board.grid.placeOf);
  return (sketch) => places.forEach(({ x, y }) => sketch.circle(x + 0.5, y + 0.5, SPOT_RADIUS, SPOT));
}

/** A step's `draw` for cells that each have a few `rects` left. A cell's ring and its rectangles share a hue, and a wash shows where they meet. */
export function showRivals(board, rivals) {
  const drawings = rivals.map(({ cell, rects }, index) => ({
    hue: `hue${index & 1}`,
    ring: board.isNumber(cell) ? null : centreOf(board.grid.placeOf(cell)),
    places: rects.map((rect, i) => grow(board.placeOfSlot(rect), -0.08 - 0.06 * (i + (index & 1) / 2))),
  }));
  return (sketch) => {
    for (const { hue, ring, places } of drawings) {
      for (const { x, y, w, h } of places) {
        sketch.rect(x, y, w, h, { layer: SHADE, fill: hue, opacity: 0.16 });
        sketch.rect(x, y, w, h, { ...OPTION, stroke: hue });
      }
      if (ring) sketch.circle(...ring, SPOT_RADIUS, { ...SPOT, stroke: hue });
    }
  };
}

/** A step's `draw` that crosses a cell which nothing would cover. On a number, the cross stands in the corner. */
export function showStranded(board, cell) {
  const [x, y] = centreOf(board.grid.placeOf(cell));
  const at = board.isNumber(cell) ? [x + 0.3, y - 0.3, 0.15] : [x, y, 0.24];
  return (sketch) => sketch.cross(...at, STRANDED);
}
