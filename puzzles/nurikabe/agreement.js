import { EITHER } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { fewestOf, range, unique } from '../../engine/lists.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { endCountOf, endOf, explainDuty, isDuty, kindOf, ringDuties, soleServant } from './duties.js';
import { fenceOf, FOOTPRINT, wideEvidence } from './reach.js';
import { everyIsland } from './room.js';
import { MOST_SHAPES } from './shapes.js';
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

const countShapes = (board, island, most) => (board.isGrowing(island) ? board.shapes.list(island, most) : 0);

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
    ...wideEvidence(board, [island], unique([...fenceOf(board, island), ...touched, ...premises])),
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
    if (countShapes(board, island, MOST_CASES) === 0) return false;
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
    if (!board.isGrowing(island)) return false;
    board.reachMap.update();
    for (let duty = 0; duty < board.grid.size; duty++) {
      if (!isDuty(board, duty) || soleServant(board, duty, -1) !== island) continue;
      if (countShapes(board, island, MOST_SHAPES) === 0) return false;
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

/** Floods one part of the sea as it would be with a shape. Returns a sea cell outside that part, or -1. */
function seaCutOffBy(board, shape) {
  const map = board.shapes.mapWith(shape);
  const flood = board.flood.clear();
  const { size } = board.grid;
  for (let cell = 0; cell < size; cell++) {
    if (map[cell] !== SEA || flood.has(cell)) continue;
    if (flood.count > 0) return cell;
    flood.add(cell).spread(map, SEA);
  }
  return -1;
}

const keepsSeaWhole = (board, shape) => seaCutOffBy(board, shape) < 0;

/** A sea cell on each side of the cut, and the land round the smaller side. */
function evidenceOfCut(board, shape) {
  const { flood, shapes, grid } = board;
  const beyond = seaCutOffBy(board, shape);
  if (beyond < 0) return [];
  const near = flood.list();
  flood.clear().add(beyond).spread(shapes.map, SEA);
  const side = flood.count < near.length ? flood.list() : near;
  return [near[0], beyond, ...rimOf(grid, side)];
}

export const shapesKeepSea = {
  id: 'shapes-keep-sea',
  tier: 5,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (countShapes(board, island, MOST_SHAPES) > 0) concludeFromShapes(board, island, keepsSeaWhole, 0);
    return board.step(island);
  },
  explain: (board, site, island) =>
    explainShapes(
      board,
      island,
      range(board.shapes.count).flatMap((shape) => evidenceOfCut(board, shape)),
    ),
};

/** Lists the duties that only this island can do, and the islands that compete with it for a cell. */
function listConcerns(board, island) {
  const { duties, rivals, reachMap, islands } = board;
  reachMap.update();
  board.work += board.grid.size >> 2;
  duties.clear();
  rivals.clear();
  for (let duty = 0; duty < board.grid.size; duty++) {
    if (isDuty(board, duty) && soleServant(board, duty, -1) === island) duties.add(duty);
  }
  const { rowOf, columnOf } = board.grid;
  for (let i = 0; i < board.islandCount; i++) {
    const other = islands[i];
    const gap = Math.abs(rowOf[other] - rowOf[island]) + Math.abs(columnOf[other] - columnOf[island]);
    if (other !== island && board.isGrowing(other) && gap < board.clues[other] + board.clues[island]) rivals.add(other);
  }
}

function dutyMissedBy(board, shape) {
  const { cells, count } = board.duties;
  for (let i = 0; i < count; i++) if (!doesDuty(board, shape, cells[i])) return cells[i];
  return -1;
}

function islandCrowdedBy(board, shape) {
  const { cells, count } = board.rivals;
  board.shapes.footprintOf(shape);
  for (let i = 0; i < count; i++) if (!board.reach.hasRoom(cells[i], FOOTPRINT)) return cells[i];
  return -1;
}

const suitsNeighbours = (board, shape) =>
  dutyMissedBy(board, shape) < 0 && islandCrowdedBy(board, shape) < 0 && keepsSeaWhole(board, shape);

export const shapesLeaveRoom = {
  id: 'shapes-leave-room',
  tier: 5,
  simple: true,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (countShapes(board, island, MOST_SHAPES) === 0) return false;
    listConcerns(board, island);
    concludeFromShapes(board, island, suitsNeighbours, 0);
    return board.step(island);
  },
  explain(board, site, island) {
    const shapes = range(board.shapes.count);
    const dutiful = shapes.filter((shape) => dutyMissedBy(board, shape) < 0);
    const whole = dutiful.filter((shape) => keepsSeaWhole(board, shape));
    const witnesses = (list, witnessOf) =>
      unique(list.map((shape) => witnessOf(board, shape))).filter((cell) => cell >= 0);
    const rulesOutAll = (some) =>
      shapes.every((shape) => dutiful.includes(shape) || some.some((duty) => !doesDuty(board, shape, duty)));
    const duties = fewestOf(witnesses(shapes, dutyMissedBy), rulesOutAll);
    const premises = [
      ...duties.flatMap((duty) => explainDuty(board, duty, [island])),
      ...dutiful.flatMap((shape) => evidenceOfCut(board, shape)),
      ...witnesses(whole, islandCrowdedBy).flatMap((rival) => fenceOf(board, rival)),
    ];
    return {
      ...explainShapes(board, island, premises, ringDuties(board, duties)),
      key: whole.length === shapes.length ? 'room' : 'text',
    };
  },
};
