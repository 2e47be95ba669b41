import { times } from '../../engine/lists.js';
import { describeGiven, digitRows, drawDigits, drawFact, drawPattern } from '../common/digitLook.js';
import { textRows } from '../common/format.js';
import { BORDER, drawBorders, drawGrid, noMargins } from '../common/parts.js';
import { MARK } from '../common/sketch.js';

const REGION_BORDER = { ...BORDER, width: 0.075 };

export const look = {
  accent: 'green',
  margins: noMargins,

  icon(sketch, colour) {
    sketch.circle(0.5, 0.5, 0.44, { layer: MARK, stroke: colour, width: 0.05, opacity: 0.55 });
    sketch.circle(0.5, 0.5, 0.29, { layer: MARK, stroke: colour, width: 0.07 });
    sketch.text(0.5, 0.5, 2, { layer: MARK, fill: colour, size: 0.38, weight: 'bold' });
  },

  draw(sketch, view) {
    const { board } = view;
    drawGrid(sketch, board, REGION_BORDER);
    drawBorders(sketch, board.grid, (cell, other) => board.regionOf[cell] !== board.regionOf[other], REGION_BORDER);
    drawDigits(sketch, view);
  },

  drawFact,
  drawPattern,

  describe: (view, cell) => [
    ...describeGiven(view, cell),
    { key: 'region', values: { region: view.board.regionOf[cell] + 1, count: view.board.regionSize(cell) } },
  ],

  text(puzzle, solution) {
    const { regions } = puzzle.givens;
    const digits = digitRows(puzzle, solution);
    const at = (x, y) => {
      if (x % 2 === 1 && y % 2 === 1) return digits[y >> 1][x >> 1];
      const isBorder = regions[(y - 1) >> 1]?.[(x - 1) >> 1] !== regions[y >> 1]?.[x >> 1];
      return x % 2 === y % 2 ? '+' : !isBorder ? ' ' : x % 2 === 1 ? '-' : '|';
    };
    return textRows(times(2 * puzzle.height + 1, (y) => times(2 * puzzle.width + 1, (x) => at(x, y))));
  },
};
