import { EITHER } from '../../engine/board.js';
import { aboutIsland, describeIsland, fenceOf, fencesBefore } from './reach.js';
import { addressesOf, pointingAt, walkOfOnlyWay, walkOfSpokenFor, walkOfTwoTargets } from './targetProofs.js';
import { cellsOfTarget, endCountOf, endOf, explainTarget, kindOf, reachWith, soleIslandFor } from './targets.js';
import { LAND, SEA } from './terrain.js';

/** Techniques about the one island that can get to a target. */

/** The targets that only one island can reach. */
const boundTargets = {
  count: (board) => board.grid.size,
  list(board, into) {
    const { cells, count, soleIslandOf } = board.targets.update();
    let length = 0;
    for (let i = 0; i < count; i++) if (soleIslandOf[cells[i]] >= 0) into[length++] = cells[i];
    return length;
  },
};

/** A cell of the target that lies within a reach, or -1. */
function endWithin(board, target, reach) {
  for (let end = 0, ends = endCountOf(board, target); end < ends; end++) {
    if (reach.has(endOf(board, target, end))) return endOf(board, target, end);
  }
  return -1;
}

/** Offers each cell without which an island cannot get to a target. */
function findCellOnEveryWay(board, island, target, witnessC, witnessD) {
  const { suspects, way, slots } = board;
  const reach = board.reachMap.of(island);
  let count = 0;
  for (let cell = endWithin(board, target, reach); cell >= 0; cell = reach.cameFrom[cell]) {
    if (slots[cell] === EITHER) suspects[count++] = cell;
  }
  way.clear();
  for (let i = 0; i < count; i++) {
    const cell = suspects[i];
    // A cell that the last detour missed is not needed.
    if (way.count > 0 && !way.has(cell)) continue;
    const detour = board.reach.measure(island, cell);
    const end = endWithin(board, target, detour);
    if (end >= 0) {
      way.clear();
      for (let on = end; on >= 0; on = detour.cameFrom[on]) way.add(on);
      continue;
    }
    board.conclude(cell, LAND);
    if (board.step(island, cell, witnessC, witnessD)) return true;
  }
  return false;
}

const evidenceOfWay = (board, target, island, cell, spared) => [
  ...explainTarget(board, target, spared),
  ...fenceOf(board, island, cell, cellsOfTarget(board, target)),
];

const onlyWay = (id, tier, kind) => ({
  id,
  tier,
  simple: true,
  sweeping: true,
  scope: boundTargets,
  find(board, target) {
    return (
      kindOf(board, target) === kind && findCellOnEveryWay(board, board.targets.update().soleIslandOf[target], target)
    );
  },
  explain(board, target, island, cell) {
    const premises = evidenceOfWay(board, target, island, cell, [island]);
    return {
      ...aboutIsland(board, island, premises),
      draw: pointingAt(board, island, [target]),
      walk: () => walkOfOnlyWay(board, premises, target, island, cell),
    };
  },
});

export const oneOwner = onlyWay('one-owner', 3, 'land');
export const poolBreaker = onlyWay('pool-breaker', 4, 'pool');

export const spokenFor = {
  id: 'spoken-for',
  tier: 5,
  sweeping: true,
  scope: boundTargets,
  find(board, target) {
    const island = board.targets.update().soleIslandOf[target];
    const { reachMap, slots } = board;
    const { count } = reachMap;
    const reach = reachMap.of(island);
    const left = reachWith(board, island, target);
    for (let i = 0; i < reach.count; i++) {
      const cell = reach.cells[i];
      if (slots[cell] === EITHER && count[cell] === 1 && !left.has(cell)) board.conclude(cell, SEA);
    }
    return board.step(island);
  },
  explain(board, target, island) {
    const lost = board.pendingSlots.slice(0, board.pendingCount);
    const premises = [
      ...explainTarget(board, target, [island]),
      ...fencesBefore(board, lost, [island]),
      ...fenceOf(board, island),
    ];
    return {
      ...aboutIsland(board, island, premises),
      key: kindOf(board, target),
      draw: pointingAt(board, island, [target]),
      walk: () => walkOfSpokenFor(board, premises, target, island),
    };
  },
};

export const twoTargets = {
  id: 'two-duties',
  tier: 5,
  sweeping: true,
  scope: boundTargets,
  find(board, target) {
    const { cells, count, soleIslandOf } = board.targets.update();
    const busy = soleIslandOf[target];
    let left = null;
    for (let i = 0; i < count; i++) {
      const other = cells[i];
      const island = soleIslandOf[other] < 0 ? soleIslandFor(board, other, busy) : -1;
      if (island < 0 || endWithin(board, other, (left ??= reachWith(board, busy, target))) >= 0) continue;
      if (findCellOnEveryWay(board, island, other, busy, other)) return true;
    }
    return false;
  },
  explain(board, target, island, cell, busy, other) {
    const premises = [
      ...explainTarget(board, target, [busy]),
      ...fenceOf(board, busy),
      ...evidenceOfWay(board, other, island, cell, [busy, island]),
    ];
    const told = aboutIsland(board, island, premises);
    const { clue, row, column } = describeIsland(board, busy);
    return {
      ...told,
      values: { ...told.values, busy: clue, busyRow: row, busyColumn: column, ...addressesOf(board, target, other) },
      draw: pointingAt(board, island, [target, other]),
      walk: () => walkOfTwoTargets(board, premises, target, busy, other, island, cell),
    };
  },
};
