import { NO_CLUE, YES } from '../../engine/board.js';
import { drawEdgeFact, drawEdgeMarks, latticeText } from '../common/lineLook.js';
import { drawGrid, noMargins } from '../common/parts.js';
import { GRID, MARK } from '../common/sketch.js';
import { WHITE } from './board.js';

const RADIUS = 0.33;
// Under the line, which shows how it passes through.
const WHITE_PEARL = { layer: GRID, fill: 'pearlWhite', stroke: 'ink', width: 0.05 };
const BLACK_PEARL = { ...WHITE_PEARL, fill: 'pearlBlack' };
const CASING = { layer: GRID, stroke: 'paper', width: 0.21 };
const CASING_REACH = 0.24;
const SYMBOLS = { white: '○', black: '●' };

/** In every theme one of the two pearls is about as light as the line, so a line gets a rim of paper where it lies on a pearl. */
function drawCasing(sketch, board, edge) {
  const { columnOf, rowOf } = board.grid;
  for (const cell of [board.from[edge], board.to[edge]]) {
    if (!board.hasPearl(cell)) continue;
    const other = board.across(edge, cell);
    const [x, y] = [columnOf[cell] + 0.5, rowOf[cell] + 0.5];
    const [right, down] = [columnOf[other] - columnOf[cell], rowOf[other] - rowOf[cell]];
    sketch.line(x, y, x + CASING_REACH * right, y + CASING_REACH * down, CASING);
  }
}

export const look = {
  accent: 'brown',
  margins: noMargins,

  icon(sketch, colour) {
    const stroke = { layer: MARK, stroke: colour, width: 0.08 };
    sketch.line(0.24, 0.24, 0.24, 0.9, stroke);
    sketch.line(0.24, 0.24, 0.52, 0.24, stroke);
    sketch.circle(0.24, 0.24, 0.19, { layer: MARK, fill: colour });
    sketch.circle(0.68, 0.24, 0.15, stroke);
    sketch.polyline(
      [
        [0.84, 0.24],
        [0.94, 0.24],
        [0.94, 0.9],
        [0.24, 0.9],
      ],
      stroke,
    );
  },

  draw(sketch, view) {
    const { grid, clues } = view.board;
    drawGrid(sketch, view.puzzle);
    clues.forEach((pearl, cell) => {
      if (pearl === NO_CLUE) return;
      sketch.circle(
        grid.columnOf[cell] + 0.5,
        grid.rowOf[cell] + 0.5,
        RADIUS,
        pearl === WHITE ? WHITE_PEARL : BLACK_PEARL,
      );
    });
    view.marks.forEach((mark, edge) => mark === YES && drawCasing(sketch, view.board, edge));
    drawEdgeMarks(sketch, view);
  },

  drawFact(sketch, view, fact, style) {
    if (fact[1] === YES) drawCasing(sketch, view.board, fact[0]);
    drawEdgeFact(sketch, view, fact, style);
  },

  describe: ({ board }, cell) =>
    board.hasPearl(cell) ? [{ key: board.clues[cell] === WHITE ? 'white' : 'black', values: {} }] : [],

  text: ({ width, height, givens }, solution) =>
    latticeText(width, height, solution, (x, y) => SYMBOLS[givens.cells[y][x]] ?? '·'),
};
