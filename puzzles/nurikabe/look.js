import { CLUE_TEXT, drawGrid, FINISHED_CLUE_TEXT, noMargins, writeInCell } from '../common/parts.js';
import { backShadedOutline, drawShading, helperDot, shadeFactDrawer, shadeText } from '../common/shadeLook.js';
import { MARK } from '../common/sketch.js';
import { numbersInRoom } from './rules.js';

/** Whether shading has closed a number in with exactly its cells. */
const isFinished = (board, cell) => numbersInRoom(board, cell) === 1 && board.flood.count === board.clues[cell];

export const look = {
  accent: 'cyan',
  margins: noMargins,

  icon(sketch, colour) {
    const sea = { layer: MARK, fill: colour };
    sketch.rect(0.08, 0.08, 0.84, 0.26, sea);
    sketch.rect(0.66, 0.08, 0.26, 0.84, sea);
    sketch.rect(0.37, 0.66, 0.55, 0.26, sea);
    sketch.text(0.22, 0.62, 3, { ...CLUE_TEXT, fill: colour, size: 0.46 });
    sketch.circle(0.5, 0.5, 0.06, sea);
  },

  draw(sketch, view) {
    const { board, puzzle } = view;
    drawGrid(sketch, puzzle);
    drawShading(sketch, view, helperDot);
    for (const cell of board.islands.subarray(0, board.islandCount)) {
      const paint = isFinished(board, cell) ? FINISHED_CLUE_TEXT : CLUE_TEXT;
      writeInCell(
        sketch,
        board.grid,
        cell,
        board.clues[cell],
        board.clues[cell] > 99 ? { ...paint, size: 0.42 } : paint,
      );
    }
  },

  drawFact: shadeFactDrawer(helperDot),
  backOutline: backShadedOutline,

  describe: ({ board }, cell) =>
    board.hasNumber(cell)
      ? [{ key: isFinished(board, cell) ? 'finished' : 'number', values: { clue: board.clues[cell] } }]
      : [],

  text: (puzzle, solution) => shadeText(puzzle, solution, (x, y, symbol) => puzzle.givens.cells[y][x] ?? symbol),
};
