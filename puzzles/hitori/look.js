import { CLUE_TEXT, drawGrid, noMargins, writeInCell } from '../common/parts.js';
import { backShadedOutline, drawShading, shadeFactDrawer, shadeText } from '../common/shadeLook.js';
import { MARK } from '../common/sketch.js';
import { SHADED } from './board.js';

const NUMBER = { ...CLUE_TEXT, size: 0.5 };
const SHADED_NUMBER = { ...NUMBER, fill: 'onShade', weight: 'regular', opacity: 0.8 };
// A hint's square lies under a number, which must stay legible.
const FACT_STRENGTH = 0.45;

/** A dot would hide behind the number, so a kept cell is circled, as on paper. */
const drawRing = (sketch, x, y, stroke = 'pen', opacity) =>
  sketch.circle(x, y, 0.38, { layer: MARK, stroke, width: 0.05, opacity });

function twinsOf({ nextTwin, slots }, cell, axis) {
  let count = 0;
  for (let twin = nextTwin[cell * 2 + axis]; twin !== cell; twin = nextTwin[twin * 2 + axis]) {
    if (slots[twin] !== SHADED) count++;
  }
  return count;
}

export const look = {
  accent: 'slate',
  margins: noMargins,

  icon(sketch, colour) {
    const frame = { layer: MARK, stroke: colour, width: 0.06 };
    sketch.rect(0.52, 0.06, 0.42, 0.42, { layer: MARK, fill: colour }, 0.04);
    sketch.rect(0.06, 0.52, 0.42, 0.42, { layer: MARK, fill: colour }, 0.04);
    sketch.text(0.27, 0.27, 1, { ...NUMBER, fill: colour });
    sketch.circle(0.73, 0.73, 0.17, frame);
  },

  draw(sketch, view) {
    const { board, puzzle, marks } = view;
    drawGrid(sketch, puzzle);
    drawShading(sketch, view, drawRing);
    marks.forEach((mark, cell) =>
      writeInCell(sketch, board.grid, cell, board.clues[cell], mark === SHADED ? SHADED_NUMBER : NUMBER),
    );
  },

  drawFact: shadeFactDrawer(drawRing, FACT_STRENGTH),
  backOutline: backShadedOutline,

  describe: ({ board }, cell) => [
    { key: 'number', values: { number: board.clues[cell] } },
    ...['repeatsInRow', 'repeatsInColumn']
      .filter((key, axis) => board.slots[cell] !== SHADED && twinsOf(board, cell, axis) > 0)
      .map((key) => ({ key, values: {} })),
  ],

  text: (puzzle, solution) =>
    shadeText(puzzle, solution, (x, y, symbol) => (solution?.cells[y][x] === 1 ? symbol : puzzle.givens.cells[y][x])),
};
