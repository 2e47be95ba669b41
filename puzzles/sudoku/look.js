import { describeGiven, digitRows, drawDigits, drawFact, drawPattern } from '../common/digitLook.js';
import { textRows } from '../common/format.js';
import { drawBorders, drawGrid, noMargins } from '../common/parts.js';
import { MARK } from '../common/sketch.js';

const withDividers = (items, every, divider) =>
  items.flatMap((item, i) => (i > 0 && i % every === 0 ? [divider, item] : [item]));

export const look = {
  accent: 'blue',
  margins: noMargins,

  icon(sketch, colour) {
    const stroke = { layer: MARK, stroke: colour, width: 0.06 };
    const digit = { layer: MARK, fill: colour, size: 0.36, weight: 'bold' };
    sketch.rect(0.06, 0.06, 0.88, 0.88, stroke, 0.1);
    sketch.line(0.5, 0.06, 0.5, 0.94, stroke);
    sketch.line(0.06, 0.5, 0.94, 0.5, stroke);
    sketch.text(0.29, 0.29, 9, digit);
    sketch.text(0.71, 0.71, 4, digit);
  },

  draw(sketch, view) {
    const { board } = view;
    drawGrid(sketch, board);
    drawBorders(sketch, board.grid, (cell, other) => board.boxOf(cell) !== board.boxOf(other));
    drawDigits(sketch, view);
  },

  drawFact,
  drawPattern,

  describe: (view, cell) => [...describeGiven(view, cell), { key: 'box', values: { box: view.board.boxOf(cell) + 1 } }],

  text(puzzle, solution) {
    const { boxWidth, boxHeight } = puzzle.givens;
    const rows = digitRows(puzzle, solution).map((row) => withDividers(row, boxWidth, '|'));
    const rule = rows[0].map((text) => (text === '|' ? '+' : '-'));
    return textRows(withDividers(rows, boxHeight, rule));
  },
};
