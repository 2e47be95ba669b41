import { EITHER } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { fewestOf, range, unique } from '../../engine/lists.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { centreOf } from '../common/places.js';
import { CLUE } from '../common/sketch.js';
import { endCountOf, endOf, explainDuty, kindOf } from './duties.js';
import { pointOut } from './pointers.js';
import { fenceOf, FOOTPRINT, wideEvidence } from './reach.js';
import { everyIsland } from './room.js';
import { MOST_SHAPES } from './shapes.js';
import { LAND, SEA } from './terrain.js';

/** Techniques that list an island's shapes, drop those that cannot work, and take what the rest have in common. */

/** Lists the undecided cells in and beside the first shape that is kept. */
function startAgreement({ shapes, slots }, shape) {
  const { cells, count } = shapes.footprintOf(shape);
  shapes.agreed.clear();
  for (let i = 0; i < count; i++) if (slots[cells[i]] === EITHER) shapes.agreed.add(cells[i]);
}

/** Drops the cells that a further shape would not make what the first does. */
function narrowAgreement({ shapes }, shape) {
  const { agreed, kept } = shapes;
  let count = 0;
  for (let i = 0; i < agreed.count; i++) {
    const cell = agreed.cells[i];
    if (shapes.holds(kept[0], cell) ? shapes.holds(shape, cell) : shapes.borders(shape, cell))
      agreed.cells[count++] = cell;
  }
  agreed.count = count;
}

/** Keeps the shapes that pass a test, and concludes what they agree on if they are few. */
function concludeFromShapes(board, passes, subject) {
  const { shapes } = board;
  const { agreed, kept, count } = shapes;
  shapes.keptCount = 0;
  for (let i = 0; i < count; i++) {
    // The two ends of the list differ most, so taking turns between them soon ends an agreement.
    const shape = i & 1 ? count - 1 - (i >> 1) : i >> 1;
    if (!passes(board, shape, subject)) continue;
    if (shapes.keptCount === MOST_CASES) return;
    kept[shapes.keptCount++] = shape;
    if (shapes.keptCount === 1) startAgreement(board, shape);
    else narrowAgreement(board, shape);
    if (agreed.count === 0) return;
  }
  for (let i = 0; i < agreed.count && shapes.keptCount > 0; i++) {
    board.conclude(agreed.cells[i], shapes.holds(kept[0], agreed.cells[i]) ? LAND : SEA);
  }
}

const countShapes = (board, island, most) => (board.isGrowing(island) ? board.shapes.list(island, most) : 0);

const BEHIND_NUMBER = { layer: CLUE, fill: 'evidenceTint' };

const keptOf = ({ shapes }) => Array.from(shapes.kept.subarray(0, shapes.keptCount));

function explainShapes(board, island, premises = [], pointers = {}) {
  const { shapes, grid } = board;
  const whole = keptOf(board).map((shape) => [...board.cellsOf(island), ...shapes.cellsOf(shape)]);
  // Land just beyond the island's reach rules out the shapes that would touch it.
  const touched = board.reach
    .measure(island)
    .list()
    .flatMap((cell) => board.groupsBeside(cell).flatMap((group) => board.cellsOf(group)));
  const trace = traceShapes(grid, whole);
  const point = pointOut(board, pointers);
  return {
    values: { clue: board.clues[island], count: whole.length, ...grid.addressOf(island) },
    ...wideEvidence(board, [island], unique([...fenceOf(board, island), ...touched, ...premises])),
    draw(sketch) {
      trace(sketch);
      sketch.circle(...centreOf(grid.placeOf(island)), 0.27, BEHIND_NUMBER);
      point(sketch);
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
    concludeFromShapes(board, always, 0);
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
    const { cells, count, servantOf } = board.duties.update();
    for (let i = 0; i < count; i++) {
      const duty = cells[i];
      if (servantOf[duty] !== island) continue;
      if (countShapes(board, island, MOST_SHAPES) === 0) return false;
      concludeFromShapes(board, doesDuty, duty);
      if (board.step(island, duty)) return true;
    }
    return false;
  },
  explain: (board, site, island, duty) => ({
    ...explainShapes(board, island, explainDuty(board, duty, [island]), { duties: [duty] }),
    key: kindOf(board, duty),
  }),
};

/** Floods one part of the sea as it would be with a shape. Returns a sea cell outside that part, or -1. */
function seaCutOffBy(board, shape) {
  const map = board.shapes.mapWith(shape);
  const flood = board.flood.clear();
  const { stamps, stamp } = flood;
  const { size } = board.grid;
  for (let cell = 0; cell < size; cell++) {
    if (map[cell] !== SEA || stamps[cell] === stamp) continue;
    if (flood.count > 0) return cell;
    flood.add(cell).spread(map, SEA);
  }
  return -1;
}

const keepsSeaWhole = (board, shape) => seaCutOffBy(board, shape) < 0;

/** For shapes that cut the sea: a sea cell on each side and the land round the smaller one, and a few cells that stand for those sides. */
function explainCuts(board, cutting) {
  const { flood, shapes, grid } = board;
  const premises = [];
  const cutOff = [];
  for (const shape of cutting) {
    const beyond = seaCutOffBy(board, shape);
    const near = flood.list();
    flood.clear().add(beyond).spread(shapes.map, SEA);
    const side = flood.count < near.length ? flood.list() : near;
    premises.push(near[0], beyond, ...rimOf(grid, side));
    if (!side.some((cell) => cutOff.includes(cell)))
      cutOff.push(side.find((cell) => board.slots[cell] === SEA) ?? side[0]);
  }
  return { premises, cutOff };
}

const cutsSea = (board) => (shape) => !keepsSeaWhole(board, shape);

export const shapesKeepSea = {
  id: 'shapes-keep-sea',
  tier: 5,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (countShapes(board, island, MOST_SHAPES) > 0) concludeFromShapes(board, keepsSeaWhole, 0);
    return board.step(island);
  },
  explain(board, site, island) {
    const { premises, cutOff } = explainCuts(board, range(board.shapes.count).filter(cutsSea(board)));
    return explainShapes(board, island, premises, { cutOff });
  },
};

/** Lists the duties that only this island can do, and the islands that compete with it for a cell. */
function listConcerns(board, island) {
  const { ownDuties, rivals, islands } = board;
  const { cells, count, servantOf } = board.duties.update();
  board.work += board.grid.size >> 2;
  ownDuties.clear();
  rivals.clear();
  for (let i = 0; i < count; i++) if (servantOf[cells[i]] === island) ownDuties.add(cells[i]);
  const { rowOf, columnOf } = board.grid;
  for (let i = 0; i < board.islandCount; i++) {
    const other = islands[i];
    const gap = Math.abs(rowOf[other] - rowOf[island]) + Math.abs(columnOf[other] - columnOf[island]);
    if (other !== island && board.isGrowing(other) && gap < board.clues[other] + board.clues[island]) rivals.add(other);
  }
}

function dutyMissedBy(board, shape) {
  const { cells, count } = board.ownDuties;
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
    concludeFromShapes(board, suitsNeighbours, 0);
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
    const cuts = explainCuts(board, dutiful.filter(cutsSea(board)));
    const crowded = witnesses(whole, islandCrowdedBy);
    const premises = [
      ...duties.flatMap((duty) => explainDuty(board, duty, [island])),
      ...cuts.premises,
      ...crowded.flatMap((rival) => fenceOf(board, rival)),
    ];
    const isOnlyDuties = dutiful.length === board.shapes.keptCount;
    return {
      ...explainShapes(board, island, premises, { duties, cutOff: cuts.cutOff, crowded }),
      key: whole.length === shapes.length ? 'room' : isOnlyDuties ? 'duties' : 'text',
    };
  },
};
