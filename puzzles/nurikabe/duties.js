import { EITHER } from '../../engine/board.js';
import { cellsOfBlock, cornerOf, couldFill } from '../../engine/connectivity/blocks.js';
import { pointOut } from './pointers.js';
import { fenceOf, fencesBefore, wideEvidence } from './reach.js';
import { LAND, SEA } from './terrain.js';

/**
 * A duty is a place that some island must get to: stray land, or a 2×2 block with no land yet.
 * It goes by the stray group's cell, or the block's top left cell, which is never land.
 */

export const endCountOf = (board, duty) => (board.slots[duty] === LAND ? 1 : 4);

/** The cells of which an island must take one. */
export const endOf = (board, duty, end) => cornerOf(board.width, duty, end);

export const kindOf = (board, duty) => (board.slots[duty] === LAND ? 'land' : 'pool');

export const cellsOfDuty = (board, duty) =>
  board.slots[duty] === LAND ? board.cellsOf(duty) : cellsOfBlock(board.grid, duty);

/** The one island besides `excused` that can get to a duty, or -1. */
function soleServant(board, duty, excused) {
  const { count, first, last } = board.reachMap;
  let servant = -1;
  for (let end = 0, ends = endCountOf(board, duty); end < ends; end++) {
    const cell = endOf(board, duty, end);
    if (count[cell] === 0 || (count[cell] === 1 && first[cell] === excused)) continue;
    if (count[cell] > 2 || (count[cell] === 2 && first[cell] !== excused && last[cell] !== excused)) return -1;
    const island = first[cell] === excused ? last[cell] : first[cell];
    if (servant >= 0 && servant !== island) return -1;
    servant = island;
  }
  return servant;
}

/** The board's duties in reading order, each with its sole servant or -1. */
export class Duties {
  constructor(board) {
    this.board = board;
    this.version = -1;
    this.count = 0;
    this.cells = new Int32Array(board.grid.size);
    this.servantOf = new Int32Array(board.grid.size);
  }

  update() {
    const { board } = this;
    if (this.version === board.version) return this;
    this.version = board.version;
    this.count = 0;
    board.reachMap.update();
    const { slots, grid } = board;
    for (let cell = 0; cell < grid.size; cell++) {
      if (slots[cell] === LAND ? !board.isStray(cell) : !couldFill(board, cell)) continue;
      this.cells[this.count++] = cell;
      this.servantOf[cell] = soleServant(board, cell, -1);
    }
    return this;
  }
}

/** The duties that only one island can do. */
const boundDuties = {
  count: (board) => board.grid.size,
  list(board, into) {
    const { cells, count, servantOf } = board.duties.update();
    let length = 0;
    for (let i = 0; i < count; i++) if (servantOf[cells[i]] >= 0) into[length++] = cells[i];
    return length;
  },
};

/** A cell of the duty that lies within a reach, or -1. */
function endWithin(board, duty, reach) {
  for (let end = 0, ends = endCountOf(board, duty); end < ends; end++) {
    if (reach.has(endOf(board, duty, end))) return endOf(board, duty, end);
  }
  return -1;
}

/** Offers each cell without which an island cannot get to a duty. */
function findCellOnEveryWay(board, island, duty, witnessC, witnessD) {
  const { suspects, way, slots } = board;
  const reach = board.reachMap.of(island);
  let count = 0;
  for (let cell = endWithin(board, duty, reach); cell >= 0; cell = reach.cameFrom[cell]) {
    if (slots[cell] === EITHER) suspects[count++] = cell;
  }
  way.clear();
  for (let i = 0; i < count; i++) {
    const cell = suspects[i];
    // A cell that the last detour missed is not needed.
    if (way.count > 0 && !way.has(cell)) continue;
    const detour = board.reach.measure(island, cell);
    const end = endWithin(board, duty, detour);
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

/** The evidence that only the islands in `servants` can get to a duty. */
export function explainDuty(board, duty, servants) {
  const cells = cellsOfDuty(board, duty);
  const targets = cells.filter((cell) => board.slots[cell] !== SEA);
  return [...cells, ...fencesBefore(board, targets, servants)];
}

const onlyWay = (id, tier, kind) => ({
  id,
  tier,
  simple: true,
  sweeping: true,
  scope: boundDuties,
  find(board, duty) {
    return kindOf(board, duty) === kind && findCellOnEveryWay(board, board.duties.update().servantOf[duty], duty);
  },
  explain: (board, duty, island, cell) => ({
    values: { clue: board.clues[island], ...board.grid.addressOf(island) },
    ...wideEvidence(
      board,
      [island],
      [...explainDuty(board, duty, [island]), ...fenceOf(board, island, cell, cellsOfDuty(board, duty))],
    ),
    draw: pointOut(board, { duties: [duty] }),
  }),
});

export const oneOwner = onlyWay('one-owner', 3, 'land');
export const poolBreaker = onlyWay('pool-breaker', 4, 'pool');

/** The cells that an island can still reach if it also gets to a duty. The way forks somewhere, so every fork is tried. */
function reachWith(board, island, duty) {
  const { reachFromDuty, reachWithDuty, grid } = board;
  const reach = board.reachMap.of(island);
  reachFromDuty.begin(island);
  for (let end = 0, ends = endCountOf(board, duty); end < ends; end++) {
    const cell = endOf(board, duty, end);
    if (reach.has(cell)) reachFromDuty.setOutFrom(cell, reach.priceOf(cell));
  }
  reachFromDuty.explore(-1, grid.size);
  reachWithDuty.begin(island);
  for (let i = 0; i < reachFromDuty.count; i++) {
    const fork = reachFromDuty.cells[i];
    const cost = reach.cost[fork] + reachFromDuty.cost[fork] - reach.priceOf(fork);
    if (reach.has(fork) && cost <= board.needs(island)) reachWithDuty.setOutFrom(fork, cost);
  }
  return reachWithDuty.explore(-1, grid.size);
}

export const spokenFor = {
  id: 'spoken-for',
  tier: 5,
  sweeping: true,
  scope: boundDuties,
  find(board, duty) {
    const island = board.duties.update().servantOf[duty];
    const { reachMap, slots } = board;
    const { count } = reachMap;
    const reach = reachMap.of(island);
    const left = reachWith(board, island, duty);
    for (let i = 0; i < reach.count; i++) {
      const cell = reach.cells[i];
      if (slots[cell] === EITHER && count[cell] === 1 && !left.has(cell)) board.conclude(cell, SEA);
    }
    return board.step(island);
  },
  explain(board, duty, island) {
    const lost = board.pendingSlots.slice(0, board.pendingCount);
    return {
      key: kindOf(board, duty),
      values: { clue: board.clues[island], ...board.grid.addressOf(island) },
      ...wideEvidence(
        board,
        [island],
        [...explainDuty(board, duty, [island]), ...fencesBefore(board, lost, [island]), ...fenceOf(board, island)],
      ),
      draw: pointOut(board, { duties: [duty] }),
    };
  },
};

export const twoDuties = {
  id: 'two-duties',
  tier: 5,
  sweeping: true,
  scope: boundDuties,
  find(board, duty) {
    const { cells, count, servantOf } = board.duties.update();
    const busy = servantOf[duty];
    let left = null;
    for (let i = 0; i < count; i++) {
      const other = cells[i];
      const island = servantOf[other] < 0 ? soleServant(board, other, busy) : -1;
      if (island < 0 || endWithin(board, other, (left ??= reachWith(board, busy, duty))) >= 0) continue;
      if (findCellOnEveryWay(board, island, other, busy, other)) return true;
    }
    return false;
  },
  explain: (board, duty, island, cell, busy, other) => ({
    values: {
      busy: board.clues[busy],
      busyRow: board.grid.addressOf(busy).row,
      clue: board.clues[island],
      ...board.grid.addressOf(island),
    },
    ...wideEvidence(
      board,
      [busy, island],
      [
        ...explainDuty(board, duty, [busy]),
        ...fenceOf(board, busy),
        ...explainDuty(board, other, [busy, island]),
        ...fenceOf(board, island, cell, cellsOfDuty(board, other)),
      ],
    ),
    draw: pointOut(board, { duties: [duty, other] }),
  }),
};
