import { NO_CLUE } from '../../engine/board.js';
import { drawEdgeFact, drawEdgeMarks, latticeText } from '../common/lineLook.js';
import { CLUE_TEXT, FINISHED_CLUE_TEXT, PAPER, writeInCell } from '../common/parts.js';
import { GRID, MARK } from '../common/sketch.js';

const MARGIN = 0.28;
const DOT = { layer: GRID, fill: 'ink' };

export const look = {
  accent: 'indigo',
  margins: () => ({ left: MARGIN, top: MARGIN, right: MARGIN, bottom: MARGIN }),

  icon(sketch, colour) {
    const [near, middle, far] = [0.14, 0.5, 0.86];
    const corners = [
      [near, near],
      [far, near],
      [far, middle],
      [middle, middle],
      [middle, far],
      [near, far],
    ];
    sketch.polyline(corners, { layer: MARK, stroke: colour, width: 0.08 }, true);
    for (const x of [near, middle, far]) {
      for (const y of [near, middle, far]) sketch.circle(x, y, 0.075, { layer: MARK, fill: colour });
    }
  },

  draw(sketch, view) {
    const { width, height, grid, clues, lattice } = view.board;
    sketch.rect(-MARGIN, -MARGIN, width + 2 * MARGIN, height + 2 * MARGIN, PAPER, MARGIN / 2);
    lattice.nodes.columnOf.forEach((x, node) => sketch.circle(x, lattice.nodes.rowOf[node], 0.055, DOT));
    drawEdgeMarks(sketch, view);
    clues.forEach((clue, cell) => {
      if (clue === NO_CLUE) return;
      // A 0 has its lines from the start, so it stays dark until its sides are crossed or the loop is closed.
      const finished =
        view.board.needs(cell) === 0 && (clue > 0 || view.board.isClueSettled(cell) || view.board.closingEdge() >= 0);
      writeInCell(sketch, grid, cell, clue, finished ? FINISHED_CLUE_TEXT : CLUE_TEXT);
    });
  },

  drawFact: drawEdgeFact,

  describe: ({ board }, cell) =>
    board.clues[cell] === NO_CLUE
      ? []
      : [{ key: 'number', values: { clue: board.clues[cell], count: board.drawnSides[cell] } }],

  text: ({ width, height, givens }, solution) =>
    latticeText(
      width + 1,
      height + 1,
      solution,
      () => '·',
      (x, y) => givens.cells[y][x] ?? ' ',
    ),
};
