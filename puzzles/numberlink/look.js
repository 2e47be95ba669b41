import { NO_CLUE, YES } from '../../engine/board.js';
import { join, rootOf, separateAll } from '../../engine/groups.js';
import { times } from '../../engine/lists.js';
import { drawEdgeFact, drawEdgeMarks, latticeText } from '../common/lineLook.js';
import { CLUE_TEXT, drawGrid, fillCell, noMargins, PEN_LINE, writeInCell } from '../common/parts.js';
import { centreOf } from '../common/places.js';
import { CLUE, GROUND, MARK } from '../common/sketch.js';

const HUE_COUNT = 12;
const PATH_WIDTH = 0.26;
const UNCLAIMED_LINE = { ...PEN_LINE, stroke: 'dimInk', width: 0.15 };
const NUMBER = { radius: 0.35, size: 0.46 };
const TIP = { radius: 0.22, size: 0.3 };

const hueOf = (pair) => `hue${pair % HUE_COUNT}`;

/** For each cell, the pair of the numbers that its lines lead to, or -1 if there are none or they differ. */
function tracePairs(board) {
  const { nodeCount, answerCount, slots, clues, from, to } = board;
  const paths = separateAll(new Int32Array(nodeCount));
  for (let edge = 0; edge < answerCount; edge++) if (slots[edge] === YES) join(paths, from[edge], to[edge]);
  const pairOfPath = new Map();
  for (let cell = 0; cell < nodeCount; cell++) {
    if (clues[cell] === NO_CLUE) continue;
    const path = rootOf(paths, cell);
    pairOfPath.set(path, (pairOfPath.get(path) ?? clues[cell]) === clues[cell] ? clues[cell] : -1);
  }
  return times(nodeCount, (cell) => pairOfPath.get(rootOf(paths, cell)) ?? -1);
}

export function pairsOfCells(board) {
  if (board.traced?.version !== board.version) board.traced = { version: board.version, pairs: tracePairs(board) };
  return board.traced.pairs;
}

const isJoined = (board, pair) => board.tipOf(pair, 0) === board.numberCells[2 * pair + 1];

function drawDisc(sketch, board, cell, pair, { radius, size }) {
  sketch.circle(...centreOf(board.grid.placeOf(cell)), radius, { layer: CLUE, fill: hueOf(pair) });
  writeInCell(sketch, board.grid, cell, board.labelOf(pair), { ...CLUE_TEXT, fill: 'onHue', size });
}

export const drawTip = (sketch, board, cell, pair) => drawDisc(sketch, board, cell, pair, TIP);

export function drawFaintPath(sketch, board, cells, pair) {
  const points = cells.map((cell) => centreOf(board.grid.placeOf(cell)));
  if (points.length > 0)
    sketch.polyline(points, { ...PEN_LINE, stroke: hueOf(pair), width: PATH_WIDTH, opacity: 0.35 });
}

export const look = {
  accent: 'red',
  margins: noMargins,

  icon(sketch, colour) {
    const path = [
      [0.2, 0.2],
      [0.8, 0.2],
      [0.8, 0.5],
      [0.2, 0.5],
      [0.2, 0.8],
      [0.8, 0.8],
    ];
    sketch.polyline(path, { layer: MARK, stroke: colour, width: 0.1 });
    for (const end of [0.2, 0.8]) sketch.circle(end, end, 0.15, { layer: MARK, fill: colour });
  },

  draw(sketch, view) {
    const { board } = view;
    const pairs = pairsOfCells(board);
    drawGrid(sketch, view.puzzle);
    drawEdgeMarks(sketch, view, (edge) => {
      const pair = pairs[board.from[edge]];
      return pair < 0 ? UNCLAIMED_LINE : { ...PEN_LINE, stroke: hueOf(pair), width: PATH_WIDTH };
    });
    pairs.forEach((pair, cell) => {
      if (pair >= 0 && isJoined(board, pair))
        fillCell(sketch, board.grid, cell, { layer: GROUND, fill: hueOf(pair), opacity: 0.14 });
      if (board.clues[cell] !== NO_CLUE) drawDisc(sketch, board, cell, board.clues[cell], NUMBER);
      else if (pair >= 0 && board.linesAt[cell] === 1) drawTip(sketch, board, cell, pair);
    });
  },

  drawFact: drawEdgeFact,

  describe({ board }, cell) {
    const pair = board.clues[cell];
    if (pair === NO_CLUE) {
      const reached = board.linesAt[cell] > 0 ? pairsOfCells(board)[cell] : -1;
      return reached < 0 ? [] : [{ key: 'path', values: { pair: board.labelOf(reached) } }];
    }
    const partner = board.numberCells[2 * pair] + board.numberCells[2 * pair + 1] - cell;
    const values = { pair: board.labelOf(pair), ...board.grid.addressOf(partner) };
    return [{ key: isJoined(board, pair) ? 'joined' : 'number', values }];
  },

  text: ({ width, height, givens }, solution) =>
    latticeText(width, height, solution, (x, y) => givens.cells[y][x] ?? '·'),
};
