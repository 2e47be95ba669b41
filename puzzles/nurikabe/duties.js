import { EITHER } from '../../engine/board.js';
import { cellsOfBlock, cornerOf, couldFill } from '../../engine/connectivity/blocks.js';
import { everyCell } from '../../engine/stage.js';
import { CLUE, OVERLAY } from '../common/sketch.js';
import { fenceOf, fencesBefore, wideEvidence } from './reach.js';
import { LAND, SEA } from './terrain.js';

/**
 * A duty is a place that some island must get to: stray land, or a 2×2 block with no land yet.
 * It goes by the stray group's cell, or the block's top left cell, which is never land.
 */

export const isDuty = (board, duty) => (board.slots[duty] === LAND ? board.isStray(duty) : couldFill(board, duty));

export const endCountOf = (board, duty) => (board.slots[duty] === LAND ? 1 : 4);

/** The cells of which an island must take one. */
export const endOf = (board, duty, end) => cornerOf(board.width, duty, end);

export const kindOf = (board, duty) => (board.slots[duty] === LAND ? 'land' : 'pool');

export const cellsOfDuty = (board, duty) =>
  board.slots[duty] === LAND ? board.cellsOf(duty) : cellsOfBlock(board.grid, duty);

/** The one island besides `excused` that can get to a duty, or -1. */
export function soleServant(board, duty, excused) {
  const { count, first, last } = board.reachMap;
  let servant = -1;
  for (let end = 0; end < endCountOf(board, duty); end++) {
    const cell = endOf(board, duty, end);
    if (count[cell] === 0 || (count[cell] === 1 && first[cell] === excused)) continue;
    if (count[cell] > 2 || (count[cell] === 2 && first[cell] !== excused && last[cell] !== excused)) return -1;
    const island = first[cell] === excused ? last[cell] : first[cell];
    if (servant >= 0 && servant !== island) return -1;
    servant = island;
  }
  return servant;
}

/** A cell of the duty that lies within a reach, or -1. */
function endWithin(board, duty, reach) {
  for (let end = 0; end < endCountOf(board, duty); end++) {
    if (reach.has(endOf(board, duty, end))) return endOf(board, duty, end);
  }
  return -1;
}

/** Offers each cell without which an island cannot get to a duty. */
function findCellOnEveryWay(board, island, duty, witnessC, witnessD) {
  const way = board.reachFromDuty.measure(island);
  for (let cell = endWithin(board, duty, way); cell >= 0; cell = way.cameFrom[cell]) {
    if (board.slots[cell] !== EITHER || endWithin(board, duty, board.reach.measure(island, cell)) >= 0) continue;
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

const RING = { layer: OVERLAY, stroke: 'whatIf', width: 0.08 };
// Keeps a ring visible where it crosses the sea.
const RING_CASING = { layer: CLUE, stroke: 'paper', width: 0.16 };

/** An explanation's `draw` that rings stray land, or the middle of a block. */
export function ringDuties(board, duties) {
  const rings = duties.map((duty) => {
    const { x, y } = board.grid.placeOf(duty);
    return board.slots[duty] === LAND ? [x + 0.5, y + 0.5, 0.32] : [x + 1, y + 1, 0.42];
  });
  return (sketch) => {
    for (const ring of rings) for (const paint of [RING_CASING, RING]) sketch.circle(...ring, paint);
  };
}

const onlyWay = (id, tier, kind) => ({
  id,
  tier,
  simple: true,
  sweeping: true,
  scope: everyCell,
  find(board, duty) {
    if (!isDuty(board, duty) || kindOf(board, duty) !== kind) return false;
    board.reachMap.update();
    const island = soleServant(board, duty, -1);
    return island >= 0 && findCellOnEveryWay(board, island, duty);
  },
  explain: (board, duty, island, cell) => ({
    values: { clue: board.clues[island], ...board.grid.addressOf(island) },
    ...wideEvidence(
      board,
      [island],
      [...explainDuty(board, duty, [island]), ...fenceOf(board, island, cell, cellsOfDuty(board, duty))],
    ),
    draw: ringDuties(board, [duty]),
  }),
});

export const oneOwner = onlyWay('one-owner', 3, 'land');
export const poolBreaker = onlyWay('pool-breaker', 4, 'pool');

/** The cells that an island can still reach if it also gets to a duty. The way forks somewhere, so every fork is tried. */
function reachWith(board, island, duty) {
  const { reach, reachFromDuty, reachWithDuty, grid } = board;
  reach.measure(island);
  reachFromDuty.begin(island);
  for (let end = 0; end < endCountOf(board, duty); end++) {
    const cell = endOf(board, duty, end);
    if (reach.has(cell)) reachFromDuty.offer(cell, reach.priceOf(cell), -1);
  }
  reachFromDuty.explore(-1, grid.size);
  reachWithDuty.begin(island);
  for (let i = 0; i < reachFromDuty.count; i++) {
    const fork = reachFromDuty.cells[i];
    const cost = reach.cost[fork] + reachFromDuty.cost[fork] - reach.priceOf(fork);
    if (reach.has(fork) && cost <= board.needs(island)) reachWithDuty.offer(fork, cost, -1);
  }
  return reachWithDuty.explore(-1, grid.size);
}

export const spokenFor = {
  id: 'spoken-for',
  tier: 5,
  sweeping: true,
  scope: everyCell,
  find(board, duty) {
    if (!isDuty(board, duty)) return false;
    const { count } = board.reachMap.update();
    const island = soleServant(board, duty, -1);
    if (island < 0) return false;
    const left = reachWith(board, island, duty);
    const { reach, slots } = board;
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
      draw: ringDuties(board, [duty]),
    };
  },
};

export const twoDuties = {
  id: 'two-duties',
  tier: 5,
  sweeping: true,
  scope: everyCell,
  find(board, duty) {
    if (!isDuty(board, duty)) return false;
    board.reachMap.update();
    const busy = soleServant(board, duty, -1);
    if (busy < 0) return false;
    const left = reachWith(board, busy, duty);
    for (let other = 0; other < board.grid.size; other++) {
      if (!isDuty(board, other) || endWithin(board, other, left) >= 0) continue;
      const island = soleServant(board, other, busy);
      if (island < 0 || soleServant(board, other, -1) >= 0) continue;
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
    draw: ringDuties(board, [duty, other]),
  }),
};
