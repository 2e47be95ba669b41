import { bitIndexes } from '../../engine/bits.js';
import { ROW } from '../../engine/candidates/layout.js';
import { drawDigits, drawFact, drawPattern } from '../common/digitLook.js';
import { textRows } from '../common/format.js';
import { drawGrid, fillCell, noMargins } from '../common/parts.js';
import { CLUE, GRID, MARK, SHADE } from '../common/sketch.js';
import { NO_SUM, WHITE } from './board.js';

const WALL = { layer: SHADE, fill: 'wall' };
const DIAGONAL = { layer: GRID, stroke: 'dimOnWall', width: 0.025 };
const SUM = { layer: CLUE, fill: 'onWall', size: 0.37, weight: 'bold' };
const FINISHED_SUM = { layer: CLUE, fill: 'dimOnWall', size: 0.37 };
const LIT_HALF = { layer: GRID, fill: 'evidenceTint' };
const LIT_SUM = { ...SUM, fill: 'ink' };
// A longer list of combinations goes without its plus signs, to fit under the board.
const MOST_DIGITS_ADDED = 28;

const directionOf = ({ kind }) => (kind === ROW ? 'across' : 'down');

function writeSum(sketch, grid, clue, total, paint) {
  const { x, y } = grid.placeOf(clue % grid.size);
  if (clue < grid.size) sketch.text(x + 0.7, y + 0.27, total, paint);
  else sketch.text(x + 0.3, y + 0.74, total, paint);
}

function drawSum(sketch, board, run) {
  const paint = board.emptyCounts[run] === 0 && board.restOf(run) === 0 ? FINISHED_SUM : SUM;
  writeSum(sketch, board.grid, board.units[run].clue, board.totals[run], paint);
}

function lightSum(sketch, grid, clue, total) {
  const { x, y } = grid.placeOf(clue % grid.size);
  const corner = clue < grid.size ? [x + 1, y] : [x, y + 1];
  sketch.polyline([[x, y], corner, [x + 1, y + 1]], LIT_HALF, true);
  writeSum(sketch, grid, clue, total, LIT_SUM);
}

/** A step or a stop that also lights up the half of the black cell that holds each of its sums, which an outline cannot tell apart. */
function lit({ grid, clues }, told) {
  const sums = (told.clues ?? []).map((clue) => [clue, clues[clue]]);
  return {
    ...told,
    draw(sketch) {
      for (const [clue, total] of sums) lightSum(sketch, grid, clue, total);
      told.draw?.(sketch);
    },
  };
}

export const withLitSums = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...lit(board, told), walk: told.walk && (() => told.walk().map((stop) => lit(board, stop))) };
  },
});

const summedRunsAt = (board, cell) => board.unitsOf[cell].filter((run) => board.totals[run] !== NO_SUM);

export const look = {
  accent: 'forest',
  margins: noMargins,

  icon(sketch, colour) {
    const digit = { layer: MARK, fill: colour, size: 0.36, weight: 'bold' };
    const stroke = { layer: MARK, stroke: colour, width: 0.07 };
    sketch.rect(0.06, 0.06, 0.88, 0.88, stroke, 0.1);
    sketch.line(0.1, 0.1, 0.9, 0.9, stroke);
    sketch.text(0.7, 0.32, 7, digit);
    sketch.text(0.3, 0.68, 4, digit);
  },

  draw(sketch, view) {
    const { board } = view;
    const { grid, clues } = board;
    drawGrid(sketch, board);
    for (let cell = 0; cell < grid.size; cell++) {
      if (clues[cell] === WHITE) continue;
      const { x, y } = grid.placeOf(cell);
      fillCell(sketch, grid, cell, WALL);
      if (clues[cell] > NO_SUM || clues[grid.size + cell] > NO_SUM) sketch.line(x, y, x + 1, y + 1, DIAGONAL);
    }
    board.units.forEach((_, run) => board.totals[run] !== NO_SUM && drawSum(sketch, board, run));
    drawDigits(sketch, view);
  },

  drawFact,
  drawPattern,

  describe({ board }, cell) {
    const isHere = ({ clue }) => clue >= 0 && clue % board.grid.size === cell;
    const clued = board.units.flatMap((unit, run) => (isHere(unit) && board.totals[run] !== NO_SUM ? [run] : []));
    const runs = [...summedRunsAt(board, cell), ...clued].map((run) => ({
      key: directionOf(board.units[run]),
      values: { clue: board.totals[run], count: board.units[run].cells.length },
    }));
    return board.clues[cell] === WHITE ? runs : [{ key: 'wall', values: {} }, ...runs];
  },

  /** The combinations that hold the digits written so far. */
  remark: ({ board }, cell) =>
    summedRunsAt(board, cell).map((run) => {
      const left = board.combinationsLeft(run).map((rest) => bitIndexes(rest | board.placed[run]));
      const combinations = left.map((digits) => digits.join(left.flat().length <= MOST_DIGITS_ADDED ? '+' : ''));
      const key = `${directionOf(board.units[run])}${combinations.length > 0 ? '' : 'None'}`;
      return { key, values: { clue: board.totals[run], combinations } };
    }),

  text({ givens }, solution) {
    const wallText = ({ across, down }) => (across || down ? `${down ?? ''}\\${across ?? ''}` : '#');
    return textRows(
      givens.cells.map((row, y) => row.map((wall, x) => (wall ? wallText(wall) : (solution?.cells[y][x] ?? '·')))),
    );
  },
};
