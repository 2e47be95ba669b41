import { times } from '../../engine/lists.js';
import { trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { agree, given, ruleOut } from '../../engine/walk.js';
import { pointingOut, ringInCell } from '../common/arrangements.js';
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

export function ringOf({ grid, slots }, target) {
  const { x, y } = grid.placeOf(target);
  return slots[target] === LAND ? ringInCell(grid, target) : [x + 1, y + 1, 0.45];
}

export const pointingAt = (board, island, targets) =>
  pointingOut(board.grid, { frame: board.cellsOf(island), rings: targets.map((target) => ringOf(board, target)) });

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
const reachWithTarget = (board, key, island, targets) => ({
  ...reachOf(board, key, island, targets),
  area: reachWith(board, island, targets[0]).list().map(board.grid.placeOf),
});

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
    { ...reachWithTarget(board, 'spent', island, [target]), at },
    ...islandsNear(board, lost, [island]).map((other) => ({ ...reachOf(board, 'missesDashed', other, []), at })),
  ];
  return walkOf(reasons, [agree('unreached')], known);
}

export function walkOfTwoTargets(source, premises, target, busy, other, island, cell) {
  const { board, known } = trialOf(source, premises);
  const reason = reachWithTarget(board, 'busy', busy, [target, other]);
  const reasons = [
    ...reasonsForSoleIsland(board, target, busy),
    ...reasonsForSoleIsland(board, other, island, { island: busy, reason }),
  ];
  return walkOf(reasons, stopsWithout(board, island, other, cell), known);
}
