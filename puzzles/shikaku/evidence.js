import { EITHER, NO, YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { drawPlace, grow } from '../common/places.js';
import { MARK, OVERLAY, SHADE } from '../common/sketch.js';
import { cellsIn, NOBODY } from './board.js';

const OPTION = { layer: MARK, width: 0.06, dash: 0.07, square: true };
const SPOT = { layer: OVERLAY, stroke: 'evidence', width: 0.06 };
const SPOT_RADIUS = 0.29;

export const openOver = (board, cell) => board.rectanglesOver(cell).filter((rect) => board.slots[rect] === EITHER);

/** The slots of the facts that each rule a rectangle out, plainest first. */
function reasonsAgainst(board, rect) {
  const { owner, answerCount } = board;
  const number = board.numberOf[rect];
  const inside = cellsIn(board.grid, board.placeOfSlot(rect));
  const drawnOver = drawnFacts(board, inside).map(([other]) => other);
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

/** A rectangle that a step ruled out, though it clashes with nothing that a player can mark. */
const looksOpen = (board, rect) => board.slots[rect] === NO && reasonsAgainst(board, rect)[0] === rect;

/** As `whyRuledOut` for one cell, but a rectangle that looks open and `isHarmless` to the proof needs no earlier step. */
export const whyNoOtherWays = (board, cell, isHarmless) =>
  whyRuledOut(board, [cell], (rect) => !isHarmless(rect) || !looksOpen(board, rect));

/** The rectangles over a cell that a reader who knows these premises still sees. */
export const waysOver = (board, cell, premises) =>
  board
    .rectanglesOver(cell)
    .filter(
      (rect) => board.slots[rect] === EITHER || (looksOpen(board, rect) && !premises.some(([slot]) => slot === rect)),
    )
    .reverse();

export const drawnFacts = (board, cells) =>
  unique(cells.map((cell) => board.drawn[cell]))
    .filter((rect) => rect >= 0)
    .map((rect) => [rect, YES]);

/** A step's `draw` that shows a few rectangles as dotted outlines, nested and in different hues so that each can be followed. */
export function showOptions(board, rects) {
  const places = rects.map((rect, i) => grow(board.placeOfSlot(rect), -0.12 - 0.09 * i));
  return (sketch) =>
    places.forEach(({ x, y, w, h }, i) => {
      sketch.rect(x, y, w, h, { layer: SHADE, fill: `hue${i}`, opacity: 0.14 });
      sketch.rect(x, y, w, h, { ...OPTION, stroke: `hue${i}` });
    });
}

/** A step's `draw` that puts a ring in each empty cell that the sentence speaks of. */
export function showSpots(board, cells) {
  const places = cells.filter((cell) => !board.isNumber(cell)).map(board.grid.placeOf);
  return (sketch) => places.forEach(({ x, y }) => sketch.circle(x + 0.5, y + 0.5, SPOT_RADIUS, SPOT));
}

/** A `draw` that rings a cell, and frames the block that all its rectangles share. */
export const showNook = (board, cell, block) => (sketch) => {
  drawPlace(sketch, block, { ...SPOT, width: 0.08 }, 0.02);
  showSpots(board, [cell])(sketch);
};
