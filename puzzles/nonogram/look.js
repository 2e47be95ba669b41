import { bitCount } from '../../engine/bits.js';
import { range, sum, times } from '../../engine/lists.js';
import { textRows } from '../common/format.js';
import { CLUE_TEXT, drawGrid, FINISHED_CLUE_TEXT } from '../common/parts.js';
import { centreOf } from '../common/places.js';
import { backShadedOutline, drawShading, helperCross, shadeFactDrawer, shadeRows } from '../common/shadeLook.js';
import { GRID, GROUND, MARK } from '../common/sketch.js';
import { CLUE_GAP, CLUE_HEIGHT, clueWidth } from './board.js';
import { coverOf } from './line.js';

const HEAVY_EVERY = 5;
const SHORTEST_DIVIDED = 8;
const HEAVY_LINE = { layer: GRID, stroke: 'ink', width: 0.09, square: true };
const CLUE_BAND = { layer: GROUND, fill: 'paper' };
const HEART = ['.#.#.', '#####', '#####', '.###.', '..#..'];

const labelled = (runs) => (runs.length === 0 ? [0] : runs);

/** A number is finished when its run has one place left and fills it. On a line that is complete, all are. */
function finishedLabels(board, index) {
  const line = board.lineAt(index);
  const fits = line.arrange(line.yes, line.no);
  if (line.count === 0) return [fits && line.open === 0];
  const isFinished = (run) =>
    bitCount(line.starts[run]) === 1 && (coverOf(line.starts[run], line.runs[run]) & ~line.yes) === 0;
  return range(board.clues[index]).map((run) => fits && isFinished(run));
}

function drawClue(sketch, board, index) {
  const { x, y, w, h } = board.placeOfClue(index);
  if (board.isRow(index)) sketch.rect(x, y + 0.06, w, h - 0.12, CLUE_BAND, 0.16);
  else sketch.rect(x + 0.06, y, w - 0.12, h, CLUE_BAND, 0.16);
  const finished = finishedLabels(board, index);
  board.labelsOf(index).forEach((label, run) => {
    const paint = { ...(finished[run] ? FINISHED_CLUE_TEXT : CLUE_TEXT), size: 0.6 };
    sketch.text(...centreOf(board.placeOfLabels(index, run, run + 1)), label, paint);
  });
}

/** A short side is counted at a glance, and one heavy line would only make it lopsided. */
const heavyLinesOf = (side) =>
  side < SHORTEST_DIVIDED ? [] : range(side).filter((at) => at > 0 && at % HEAVY_EVERY === 0);

export const look = {
  accent: 'pink',
  pinsClues: true,
  margins: ({ givens: { rows, cols } }) => ({
    left: CLUE_GAP + Math.max(...rows.map((runs) => sum(labelled(runs).map(clueWidth)))),
    top: CLUE_GAP + CLUE_HEIGHT * Math.max(...cols.map((runs) => labelled(runs).length)),
    right: 0,
    bottom: 0,
  }),

  icon(sketch, colour) {
    const pixel = (x, y) =>
      sketch.rect(0.06 + x * 0.18, 0.06 + y * 0.18, 0.16, 0.16, { layer: MARK, fill: colour }, 0.02);
    HEART.forEach((row, y) => [...row].forEach((symbol, x) => symbol === '#' && pixel(x, y)));
  },

  draw(sketch, view) {
    const { width, height } = view.puzzle;
    drawGrid(sketch, view.puzzle, HEAVY_LINE);
    for (const x of heavyLinesOf(width)) sketch.line(x, 0, x, height, HEAVY_LINE);
    for (const y of heavyLinesOf(height)) sketch.line(0, y, width, y, HEAVY_LINE);
    drawShading(sketch, view, helperCross);
    for (let index = 0; index < view.board.lineCount; index++) drawClue(sketch, view.board, index);
  },

  drawFact: shadeFactDrawer(helperCross),
  backOutline: backShadedOutline,

  describe: ({ board }, cell) => [
    { key: 'row', values: { clue: board.labelsOf(board.grid.rowOf[cell]).join(' ') } },
    { key: 'column', values: { clue: board.labelsOf(board.height + board.grid.columnOf[cell]).join(' ') } },
  ],

  text(puzzle, solution) {
    const [rows, cols] = [puzzle.givens.rows, puzzle.givens.cols].map((clues) => clues.map(labelled));
    const [left, top] = [rows, cols].map((clues) => Math.max(...clues.map((runs) => runs.length)));
    const padded = (runs, length) => [...times(length - runs.length, () => ''), ...runs];
    return textRows([
      ...times(top, (y) => [...padded([], left), ...cols.map((runs) => padded(runs, top)[y])]),
      ...shadeRows(puzzle, solution).map((cells, y) => [...padded(rows[y], left), ...cells]),
    ]);
  },
};
