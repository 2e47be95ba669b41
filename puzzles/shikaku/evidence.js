import { EITHER, NO, YES } from '../../engine/board.js';
import { times, unique } from '../../engine/lists.js';
import { grow } from '../common/places.js';
import { MARK, OVERLAY } from '../common/sketch.js';
import { NOBODY } from './board.js';

const OPTION = { layer: MARK, stroke: 'whatIf', width: 0.05, dash: 0.07, square: true };
const SPOT = { layer: OVERLAY, stroke: 'evidence', width: 0.06 };

export const cellsIn = ({ cellAt }, { x, y, w, h }) => times(w * h, (i) => cellAt(x + (i % w), y + Math.floor(i / w)));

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
  return (sketch) => places.forEach(({ x, y }) => sketch.circle(x + 0.5, y + 0.5, 0.29, SPOT));
}
