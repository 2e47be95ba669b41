import { EITHER } from '../../engine/board.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { endCountOf, endOf, explainDuty, isDuty, kindOf, ringDuties, soleServant } from './duties.js';
import { fenceOf } from './reach.js';
import { everyIsland } from './room.js';
import { LAND, SEA } from './terrain.js';

/** Techniques that list an island's shapes, drop those that cannot work, and take what the rest have in common. */

function concludeIfAgreed(board, cell) {
  if (cell < 0 || board.slots[cell] !== EITHER) return;
  const { shapes } = board;
  const isLand = shapes.holds(shapes.kept[0], cell);
  for (let i = 0; i < shapes.keptCount; i++) {
    if (!(isLand ? shapes.holds(shapes.kept[i], cell) : shapes.borders(shapes.kept[i], cell))) return;
  }
  board.conclude(cell, isLand ? LAND : SEA);
}

/** Keeps the shapes that pass a test, and concludes what they agree on if they are few. */
function concludeFromShapes(board, island, passes, subject) {
  const { shapes, grid } = board;
  shapes.keptCount = 0;
  for (let shape = 0; shape < shapes.count; shape++) {
    if (!passes(board, shape, subject)) continue;
    if (shapes.keptCount === MOST_CASES) return;
    shapes.kept[shapes.keptCount++] = shape;
  }
  if (shapes.keptCount === 0) return;
  const exits = board.exitsOf(island);
  for (let i = 0; i < exits.count; i++) concludeIfAgreed(board, exits.cells[i]);
  for (let i = 0; i < shapes.length; i++) {
    const cell = shapes.cellAt(shapes.kept[0], i);
    for (let side = cell * 4; side < cell * 4 + 4; side++) concludeIfAgreed(board, grid.beside[side]);
  }
}

const countShapes = (board, island) => (board.isGrowing(island) ? board.shapes.list(island) : 0);

const keptOf = ({ shapes }) => Array.from(shapes.kept.subarray(0, shapes.keptCount));

function explainShapes(board, island, premises = [], drawMore = () => {}) {
  const { shapes, grid } = board;
  const whole = keptOf(board).map((shape) => [...board.cellsOf(island), ...shapes.cellsOf(shape)]);
  // Land just beyond the island's reach rules out the shapes that would touch it.
  const touched = board.reach
    .measure(island)
    .list()
    .flatMap((cell) => board.groupsBeside(cell).flatMap((group) => board.cellsOf(group)));
  const trace = traceShapes(grid, whole);
  return {
    values: { clue: board.clues[island], count: whole.length, ...grid.addressOf(island) },
    premises: [...fenceOf(board, island), ...touched, ...premises],
    draw(sketch) {
      trace(sketch);
      drawMore(sketch);
    },
  };
}

const always = () => true;

export const shapesAgree = {
  id: 'shapes-agree',
  tier: 4,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (countShapes(board, island) === 0) return false;
    concludeFromShapes(board, island, always, 0);
    return board.step(island);
  },
  explain: (board, site, island) => explainShapes(board, island),
};

function doesDuty(board, shape, duty) {
  for (let end = 0; end < endCountOf(board, duty); end++)
    if (board.shapes.holds(shape, endOf(board, duty, end))) return true;
  return false;
}

export const shapesWithDuty = {
  id: 'shapes-with-duty',
  tier: 5,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (countShapes(board, island) === 0) return false;
    board.reachMap.update();
    for (let duty = 0; duty < board.grid.size; duty++) {
      if (!isDuty(board, duty) || soleServant(board, duty, -1) !== island) continue;
      concludeFromShapes(board, island, doesDuty, duty);
      if (board.step(island, duty)) return true;
    }
    return false;
  },
  explain: (board, site, island, duty) => ({
    ...explainShapes(board, island, explainDuty(board, duty, [island]), ringDuties(board, [duty])),
    key: kindOf(board, duty),
  }),
};
