import { NO, YES } from '../../engine/board.js';
import { textRows } from '../common/format.js';
import {
  CLUE_TEXT,
  drawGrid,
  fillCell,
  FINISHED_CLUE_TEXT,
  HELPER_DOT,
  noMargins,
  writeInCell,
} from '../common/parts.js';
import { centreOf } from '../common/places.js';
import { GROUND, MARK, SHADE } from '../common/sketch.js';

const LIGHT = { layer: GROUND, fill: 'light' };
// Beams show which bulb lights a cell, and stay in view over the tints of hints and of the selection.
const BEAM = { layer: SHADE, stroke: 'nudge', width: 0.1, opacity: 0.4 };
const WALL = { layer: SHADE, fill: 'wall' };
const NUMBER = { ...CLUE_TEXT, fill: 'onWall' };
const FINISHED_NUMBER = { ...FINISHED_CLUE_TEXT, fill: 'dimOnWall' };
const GLASS = { layer: MARK, fill: 'nudge', stroke: 'bulb', width: 0.05 };
const SOCKET = { layer: MARK, fill: 'ink' };
const DOT_RADIUS = 0.09;

function drawBulb(sketch, { x, y }, glass, socket) {
  sketch.circle(x + 0.5, y + 0.42, 0.26, glass);
  sketch.rect(x + 0.385, y + 0.66, 0.23, 0.19, socket, 0.06);
}

const drawDot = (sketch, { x, y }, paint) => sketch.circle(x + 0.5, y + 0.5, DOT_RADIUS, paint);

function drawBeam(sketch, board, corridor) {
  const cells = board.cellsIn(corridor);
  sketch.polyline(
    [cells[0], cells[cells.length - 1]].map((cell) => centreOf(board.grid.placeOf(cell))),
    BEAM,
  );
}

export const look = {
  accent: 'amber',
  margins: noMargins,

  icon(sketch, colour) {
    const fill = { layer: MARK, fill: colour };
    const ray = { layer: MARK, stroke: colour, width: 0.07 };
    sketch.circle(0.5, 0.5, 0.23, fill);
    sketch.rect(0.39, 0.76, 0.22, 0.16, fill, 0.06);
    sketch.line(0.5, 0.06, 0.5, 0.15, ray);
    for (const side of [-1, 1]) {
      sketch.line(0.5 + side * 0.35, 0.5, 0.5 + side * 0.44, 0.5, ray);
      sketch.line(0.5 + side * 0.25, 0.25, 0.5 + side * 0.31, 0.19, ray);
    }
  },

  draw(sketch, { puzzle, marks, board }) {
    const { grid } = board;
    drawGrid(sketch, puzzle);
    board.bulbsIn.forEach((bulbs, corridor) => bulbs > 0 && drawBeam(sketch, board, corridor));
    marks.forEach((mark, cell) => {
      if (board.isWall(cell)) {
        fillCell(sketch, grid, cell, WALL);
        if (!board.isNumber(cell)) return;
        writeInCell(
          sketch,
          grid,
          cell,
          board.clues[cell],
          board.needs(cell) === 0 && (board.clues[cell] > 0 || board.openBeside[cell] === 0) ? FINISHED_NUMBER : NUMBER,
        );
        return;
      }
      if (!board.isDark(cell)) fillCell(sketch, grid, cell, LIGHT);
      if (mark === YES) drawBulb(sketch, grid.placeOf(cell), GLASS, SOCKET);
      if (mark === NO) drawDot(sketch, grid.placeOf(cell), HELPER_DOT);
    });
  },

  drawFact(sketch, { board }, [cell, mask], { colour, opacity }) {
    const paint = { layer: MARK, fill: colour, opacity };
    if (mask === YES) drawBulb(sketch, board.grid.placeOf(cell), paint, paint);
    else drawDot(sketch, board.grid.placeOf(cell), paint);
  },

  describe({ board }, cell) {
    if (!board.isWall(cell)) return [{ key: board.isDark(cell) ? 'dark' : 'lit', values: {} }];
    return [
      {
        key: board.isNumber(cell) ? 'number' : 'wall',
        values: { clue: board.clues[cell], count: board.bulbsBeside[cell] },
      },
    ];
  },

  text({ givens }, solution) {
    const white = (x, y) => (solution?.cells[y][x] === 1 ? '*' : '·');
    return textRows(
      givens.cells.map((row, y) => row.map((clue, x) => (clue === null ? white(x, y) : clue < 0 ? '#' : clue))),
    );
  },
};
