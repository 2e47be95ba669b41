import { bitCount } from '../../engine/bits.js';
import { describeGiven, digitRows, drawDigits, drawFact, drawPattern } from '../common/digitLook.js';
import { textRows } from '../common/format.js';
import { CLUE_TEXT, drawGrid, FINISHED_CLUE_TEXT } from '../common/parts.js';
import { centreOf } from '../common/places.js';
import { MARK } from '../common/sketch.js';

const SIDE_NAMES = ['left', 'right', 'top', 'bottom'];
const ARROW = { layer: MARK, stroke: 'dimInk', width: 0.03 };

const isMet = (board, view) =>
  board.isViewKnown(view) && bitCount(board.seenAmong(view, board.frontLength(view))) === board.wanted(view);

/** The number, and a small arrow along its line of sight. */
function drawClue(sketch, board, view) {
  const [x, y] = centreOf(board.placeOfClue(board.answerCount + view));
  const [firstX, firstY] = centreOf(board.grid.placeOf(board.views[view][0]));
  const at = (ahead, aside) => [
    x + ahead * (firstX - x) + aside * (firstY - y),
    y + ahead * (firstY - y) + aside * (firstX - x),
  ];
  const finished = isMet(board, view);
  sketch.text(...at(-0.04, 0), board.wanted(view), { ...(finished ? FINISHED_CLUE_TEXT : CLUE_TEXT), size: 0.5 });
  if (!finished) sketch.polyline([at(0.27, -0.09), at(0.35, 0), at(0.27, 0.09)], ARROW);
}

export const look = {
  accent: 'plum',
  margins: () => ({ left: 1, top: 1, right: 1, bottom: 1 }),

  icon(sketch, colour) {
    [0.4, 0.84, 0.6].forEach((height, i) => {
      sketch.rect(0.08 + 0.3 * i, 0.92 - height, 0.24, height, { layer: MARK, fill: colour }, 0.03);
    });
  },

  draw(sketch, view) {
    const { board } = view;
    drawGrid(sketch, board);
    board.views.forEach((_, index) => board.hasClue(index) && drawClue(sketch, board, index));
    drawDigits(sketch, view);
  },

  drawFact,
  drawPattern,

  describe(view, cell) {
    const { board } = view;
    const clues = board.unitsOf[cell]
      .flatMap((line) => [2 * line, 2 * line + 1])
      .map((index, side) => board.hasClue(index) && { key: SIDE_NAMES[side], values: { clue: board.wanted(index) } });
    return [...describeGiven(view, cell), ...clues.filter(Boolean)];
  },

  text(puzzle, solution) {
    const { top, bottom, left, right } = puzzle.givens;
    const edge = (clues) => [null, null, ...clues].map((clue) => clue ?? ' ');
    const rows = digitRows(puzzle, solution).map((row, y) => [left[y] ?? ' ', '|', ...row, '|', right[y] ?? ' ']);
    const rule = [' ', '+', ...top.map(() => '-'), '+'];
    return textRows([edge(top), rule, ...rows, rule, edge(bottom)]);
  },
};
