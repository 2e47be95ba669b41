import { EITHER } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { fewestOf, range, unique } from '../../engine/lists.js';
import { MOST_CASES } from '../../engine/shapes/list.js';
import {
  ANY_HARM,
  CROWDS,
  CUTS_SEA,
  getsTo,
  harmOf,
  isHarmless,
  layFootprint,
  listConcerns,
  MISSES_TARGET,
  targetMissedBy,
} from './harms.js';
import { aboutIsland, fenceOf } from './reach.js';
import { everyIsland } from './room.js';
import { outcomeOf, walkOfIsland } from './shapeProofs.js';
import { MOST_SHAPES } from './shapes.js';
import { explainTarget } from './targets.js';
import { LAND, SEA } from './terrain.js';

/** The technique that lists an island's shapes, drops those that do harm, and takes what the rest have in common. */

// An island that needs more cells than this is Extreme work to list, however few its shapes turn out to be.
const LONGEST_AT_A_GLANCE = 9;
const PLAIN_HARMS = [MISSES_TARGET, CUTS_SEA, CROWDS];
const KEYS = { [MISSES_TARGET]: 'targets', [CUTS_SEA]: 'sea', [CROWDS]: 'room', [ANY_HARM]: 'harms' };

/** Leaves in `shapes.agreed` the undecided cells on which the harmless shapes agree, if those are few. Returns how many. */
function findAgreement(board, harms) {
  const { shapes, slots } = board;
  const { agreed, cells, starts, count } = shapes;
  let first = 0;
  while (first < count && !isHarmless(board, first, harms)) first++;
  if (first === count) return 0;
  shapes.first = first;
  const footprint = layFootprint(board, cells, starts[first], starts[first + 1]);
  agreed.clear();
  for (let i = 0; i < footprint.count; i++) if (slots[footprint.cells[i]] === EITHER) agreed.add(footprint.cells[i]);
  if (shapes.narrowAgreement(first, isHarmless, board, harms) === 0) return 0;
  for (let shape = first + 1, kept = 1; shape < count && count > MOST_CASES; shape++) {
    if (isHarmless(board, shape, harms) && ++kept > MOST_CASES) return 0;
  }
  return agreed.count;
}

function offerAgreement(board, island, harms) {
  const { shapes } = board;
  const { cells, count } = shapes.agreed;
  for (let i = 0; i < count; i++) board.conclude(cells[i], shapes.holds(shapes.first, cells[i]) ? LAND : SEA);
  return board.step(island, harms);
}

/** The marks that show each harmful shape to be so. */
function evidenceOfHarms(board, island, harms) {
  const { shapes, grid } = board;
  const all = range(shapes.count);
  const missing = harms & MISSES_TARGET ? all.filter((shape) => targetMissedBy(board, shape) >= 0) : [];
  const rulesOutAll = (targets) => missing.every((shape) => targets.some((target) => !getsTo(board, shape, target)));
  const targets = fewestOf(unique(missing.map((shape) => targetMissedBy(board, shape))), rulesOutAll);
  const done = all.flatMap((shape) => (!missing.includes(shape) && harmOf(board, shapes.cellsOf(shape), harms)) || []);
  return [
    ...targets.flatMap((target) => explainTarget(board, target, [island])),

    ...done.flatMap(({ side, seas, premises }) => premises ?? [...seas, ...rimOf(grid, side)]),
  ];
}

function explain(board, site, island, harms) {
  // Land just beyond the island's reach rules out the shapes that would touch it.
  const touched = board.reach
    .measure(island)
    .list()
    .flatMap((cell) => board.groupsBeside(cell).flatMap((group) => board.cellsOf(group)));
  const premises = unique([...fenceOf(board, island), ...touched, ...evidenceOfHarms(board, island, harms)]);
  return {
    ...aboutIsland(board, island, premises),
    key: KEYS[harms] ?? `few${outcomeOf(board.pendingMasks.slice(0, board.pendingCount))}`,
    walk: () => walkOfIsland(board, island, harms, premises),
  };
}

const shapesTechnique = { id: 'shapes-agree', sweeping: true, scope: everyIsland, explain };

export const fewShapesAgree = {
  ...shapesTechnique,
  tier: 4,
  find(board, site) {
    const island = board.islands[site];
    if (!board.isGrowing(island) || board.needs(island) > LONGEST_AT_A_GLANCE) return false;
    if (board.shapes.list(island, MOST_CASES) === 0) return false;
    return findAgreement(board, 0) > 0 && offerAgreement(board, island, 0);
  },
};

/** Lists an island's shapes and concerns, and finds what those that do no harm at all agree on. */
function findWidestAgreement(board, island) {
  if (!board.isGrowing(island) || board.noAgreementAt[island] === board.version) return 0;
  const isListed = board.shapes.list(island, MOST_SHAPES) > 0;
  if (isListed) listConcerns(board, island);
  const count = isListed ? findAgreement(board, ANY_HARM) : 0;
  if (count === 0) board.noAgreementAt[island] = board.version;
  return count;
}

/** One kind of harm makes a plainer proof, so what it alone shows comes first. */
export const shapesAgreeButForOneHarm = {
  ...shapesTechnique,
  tier: 5,
  find(board, site) {
    const island = board.islands[site];
    if (findWidestAgreement(board, island) === 0) return false;
    for (let i = 0; i < PLAIN_HARMS.length; i++) {
      if (findAgreement(board, PLAIN_HARMS[i]) > 0 && offerAgreement(board, island, PLAIN_HARMS[i])) return true;
    }
    return false;
  },
};

export const harmlessShapesAgree = {
  ...shapesTechnique,
  tier: 5,
  simple: true,
  find: (board, site) =>
    findWidestAgreement(board, board.islands[site]) > 0 && offerAgreement(board, board.islands[site], ANY_HARM),
};
