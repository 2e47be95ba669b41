import { placeOfBlock } from '../../engine/connectivity/blocks.js';
import { times } from '../../engine/lists.js';
import { trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { agree, given, ruleOut } from '../../engine/walk.js';
import { pointingOut } from '../common/arrangements.js';
import { areaOfReach, describeIsland, gapBetween } from './reach.js';
import { cellsOfTarget, kindOf, reachWith } from './targets.js';
import { LAND, SEA } from './terrain.js';

/** The walks that show which island must get to a target, and what follows. A reason is a stop's `key` and fields. */

/** The board as the player sees it, with the pending step's premises and conclusions as facts. */
export function trialOf(board, premises) {
  const known = premises.filter((cell) => board.isDecided(cell)).map((cell) => [cell, board.slots[cell]]);
  const conclusions = times(board.pendingCount, (i) => [board.pendingSlots[i], board.pendingMasks[i]]);
  return { board: trialBoardOf(board, known), known, conclusions };
}

export const placesOfTarget = (board, target) =>
  board.slots[target] === LAND ? board.cellsOf(target).map(board.grid.placeOf) : [placeOfBlock(board.grid, target)];

export const pointingAt = (board, island, targets) =>
  pointingOut(board.grid, {
    frame: board.cellsOf(island),
    rings: targets.flatMap((target) => placesOfTarget(board, target)),
  });

/** The islands that would get to one of the cells if nothing lay in their way. */
const islandsNear = (board, cells, spared) =>
  Array.from(board.islands.subarray(0, board.islandCount)).filter(
    (island) =>
      board.isGrowing(island) &&
      !spared.includes(island) &&
      board.cellsOf(island).some((from) => cells.some((to) => gapBetween(board.grid, from, to) <= board.needs(island))),
  );

const reachOf = (board, key, island, targets) => ({
  key,
  values: describeIsland(board, island),
  area: areaOfReach(board, island),
  draw: pointingAt(board, island, targets),
});

/** Why a target falls to one island. A `busy` island could get there, and has a reason of its own not to. */
export function reasonsForSoleIsland(board, target, island, busy) {
  const ends = cellsOfTarget(board, target).filter((cell) => board.slots[cell] !== SEA);
  const near = islandsNear(board, ends, [island, busy?.island]);
  const others = [
    ...near.map((other) => reachOf(board, 'fallsShort', other, [target])),
    ...(busy ? [busy.reason] : []),
  ];
  const values = { ...describeIsland(board, island), count: others.length };
  const key = `${kindOf(board, target)}${others.length > 0 ? 'Contested' : ''}`;
  return [{ key, values, draw: pointingAt(board, island, [target]) }, ...others];
}

/** What an island can still reach if it also gets to its target. */
function reachWithTarget(board, key, island, target, at) {
  const reach = board.reachMap.update().of(island);
  const trips = cellsOfTarget(board, target)
    .filter((cell) => reach.has(cell))
    .map((cell) => reach.cost[cell]);
  return {
    key,
    values: { ...describeIsland(board, island), trip: Math.min(...trips) },
    area: reachWith(board, island, target).list().map(board.grid.placeOf),
    at,
    draw: pointingAt(board, island, [target]),
  };
}

const walkOf = (reasons, ends, known) =>
  [...reasons.map(({ key, ...fields }) => given(key, fields)), ...ends].map((stop) => ({ ...stop, known }));

const stopsWithout = (board, island, target, cell) => [
  ruleOut('without', {
    ...reachOf(board, 'without', island, [target]),
    area: areaOfReach(board, island, cell),
    facts: [[cell, SEA]],
    at: [board.grid.placeOf(cell)],
  }),
  agree('onEveryWay', { values: describeIsland(board, island), draw: pointingAt(board, island, [target]) }),
];

export function walkOfOnlyWay(source, premises, target, island, cell) {
  const { board, known } = trialOf(source, premises);
  return walkOf(reasonsForSoleIsland(board, target, island), stopsWithout(board, island, target, cell), known);
}

export function walkOfSpokenFor(source, premises, target, island) {
  const { board, known, conclusions } = trialOf(source, premises);
  const lost = conclusions.map(([cell]) => cell);
  const at = lost.map(board.grid.placeOf);
  const reasons = [
    ...reasonsForSoleIsland(board, target, island),
    reachWithTarget(board, 'spent', island, target, at),
    ...islandsNear(board, lost, [island]).map((other) => ({ ...reachOf(board, 'missesDashed', other, []), at })),
  ];
  return walkOf(reasons, [agree('unreached')], known);
}

export function walkOfTwoTargets(source, premises, target, busy, other, island, cell) {
  const { board, known } = trialOf(source, premises);
  const reason = reachWithTarget(board, 'busy', busy, target, placesOfTarget(board, other));
  const reasons = [
    ...reasonsForSoleIsland(board, target, busy),
    ...reasonsForSoleIsland(board, other, island, { island: busy, reason }),
  ];
  return walkOf(reasons, stopsWithout(board, island, other, cell), known);
}
