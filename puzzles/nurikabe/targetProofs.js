import { placeOfBlock } from '../../engine/connectivity/blocks.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { times } from '../../engine/lists.js';
import { trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { agree, given, ruleOut } from '../../engine/walk.js';
import { pointingOut } from '../common/arrangements.js';
import { barredBeside, describeIsland } from './reach.js';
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

export const pointingAt = (board, island, targets, crosses) =>
  pointingOut(board.grid, {
    crosses,
    frame: board.cellsOf(island),
    rings: targets.flatMap((target) => placesOfTarget(board, target)),
  });

/** The islands that would get to one of the cells if nothing lay in their way. */
const islandsNear = (board, cells, spared) =>
  Array.from(board.islands.subarray(0, board.islandCount)).filter(
    (island) =>
      board.isGrowing(island) &&
      !spared.includes(island) &&
      board.cellsOf(island).some((from) => cells.some((to) => board.grid.gapBetween(from, to) <= board.needs(island))),
  );

/** The picture of a reach. A cell beside land that is too much to join cannot be taken either, so it gets no tint. */
function pictureOf(board, reach, targets) {
  const { island, cost } = reach;
  const cells = reach
    .list()
    .filter((cell) => board.groupsBeside(cell).every((group) => reach.has(group) || group === island));
  const withSpare = cells.filter((cell) => cost[cell] < board.needs(island));
  return {
    area: cells.map(board.grid.placeOf),
    draw: pointingAt(board, island, targets, barredBeside(board, island, withSpare)),
  };
}

/** Why an island does not get to a target. The key gains "Whole" if it gets beside ringed land, and cannot take all of that in. */
function reachOf(board, key, island, targets, blocked = -1) {
  const reach = board.reach.measure(island, blocked);
  const land = targets.filter((target) => board.slots[target] === LAND).flatMap((target) => board.cellsOf(target));
  const trips = rimOf(board.grid, land)
    .filter((cell) => reach.has(cell))
    .map((cell) => reach.cost[cell]);
  const isBeside = trips.length > 0;
  return {
    key: isBeside ? `${key}Whole` : key,
    values: { ...describeIsland(board, island), ...(isBeside && { trip: Math.min(...trips), size: land.length }) },
    ...pictureOf(board, reach, targets),
  };
}

/** Where two places are ringed, a sentence tells them apart by their first cells. */
export function addressesOf({ grid }, first, second) {
  const [from, to] = [first, second].map(grid.addressOf);
  return { firstRow: from.row, firstColumn: from.column, secondRow: to.row, secondColumn: to.column };
}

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
  const area = [...near, ...(busy ? [busy.island] : [])]
    .flatMap((other) => board.cellsOf(other))
    .map(board.grid.placeOf);
  return [{ key, values, area, draw: pointingAt(board, island, [target]) }, ...others];
}

/** What an island can still reach if it also gets to its target. */
function reachWithTarget(board, key, island, target, missed = []) {
  const reach = board.reachMap.update().of(island);
  const trips = cellsOfTarget(board, target)
    .filter((cell) => reach.has(cell))
    .map((cell) => reach.cost[cell]);
  return {
    key,
    values: { ...describeIsland(board, island), trip: Math.min(...trips) },
    ...pictureOf(board, reachWith(board, island, target), [target, ...missed]),
  };
}

const walkOf = (reasons, ends, known) =>
  [...reasons.map(({ key, ...fields }) => given(key, fields)), ...ends].map((stop) => ({ ...stop, known }));

function stopsWithout(board, island, target, cell) {
  const { key, values, ...picture } = reachOf(board, 'without', island, [target], cell);
  return [
    ruleOut(key, {
      ...picture,
      values: { ...values, ...board.grid.addressOf(cell) },
      facts: [[cell, SEA]],
      at: placesOfTarget(board, target),
    }),
    agree('onEveryWay', { values, draw: pointingAt(board, island, [target]) }),
  ];
}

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
    { ...reachWithTarget(board, 'spent', island, target), at },
    ...islandsNear(board, lost, [island]).map((other) => ({ ...reachOf(board, 'missesDashed', other, []), at })),
  ];
  return walkOf(reasons, [agree('unreached')], known);
}

export function walkOfTwoTargets(source, premises, target, busy, other, island, cell) {
  const { board, known } = trialOf(source, premises);
  const reason = reachWithTarget(board, 'busy', busy, target, [other]);
  Object.assign(reason.values, addressesOf(board, target, other));
  const reasons = [
    ...reasonsForSoleIsland(board, target, busy),
    ...reasonsForSoleIsland(board, other, island, { island: busy, reason }),
  ];
  return walkOf(reasons, stopsWithout(board, island, other, cell), known);
}
