import { cellsOfBlock, cornerOf, couldFill } from '../../engine/connectivity/blocks.js';
import { fencesBefore } from './reach.js';
import { LAND, SEA } from './terrain.js';

/**
 * A target is a place that some island must get to: stray land, or a 2×2 block with no land yet.
 * It goes by the stray group's cell, or the block's top left cell, which is never land.
 */

export const endCountOf = (board, target) => (board.slots[target] === LAND ? 1 : 4);

/** The cells of which an island must take one. */
export const endOf = (board, target, end) => cornerOf(board.width, target, end);

export const kindOf = (board, target) => (board.slots[target] === LAND ? 'land' : 'pool');

export const cellsOfTarget = (board, target) =>
  board.slots[target] === LAND ? board.cellsOf(target) : cellsOfBlock(board.grid, target);

/** The one island besides `excused` that can get to a target, or -1. */
export function soleIslandFor(board, target, excused) {
  const { count, first, last } = board.reachMap;
  let sole = -1;
  for (let end = 0, ends = endCountOf(board, target); end < ends; end++) {
    const cell = endOf(board, target, end);
    if (count[cell] === 0 || (count[cell] === 1 && first[cell] === excused)) continue;
    if (count[cell] > 2 || (count[cell] === 2 && first[cell] !== excused && last[cell] !== excused)) return -1;
    const island = first[cell] === excused ? last[cell] : first[cell];
    if (sole >= 0 && sole !== island) return -1;
    sole = island;
  }
  return sole;
}

/** The board's targets in reading order, each with the one island that can reach it, or -1. */
export class Targets {
  constructor(board) {
    this.board = board;
    this.version = -1;
    this.count = 0;
    this.cells = new Int32Array(board.grid.size);
    this.soleIslandOf = new Int32Array(board.grid.size);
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
      this.soleIslandOf[cell] = soleIslandFor(board, cell, -1);
    }
    return this;
  }
}

/** The evidence that only the islands in `spared` can get to a target. */
export function explainTarget(board, target, spared) {
  const cells = cellsOfTarget(board, target);
  const ends = cells.filter((cell) => board.slots[cell] !== SEA);
  return [...cells, ...fencesBefore(board, ends, spared)];
}

/** The cells that an island can still reach if it also gets to a target. The way forks somewhere, so every fork is tried. */
export function reachWith(board, island, target) {
  const { reachFromTarget, reachWithTarget } = board;
  const reach = board.reachMap.update().of(island);
  reachFromTarget.begin(island);
  for (let end = 0, ends = endCountOf(board, target); end < ends; end++) {
    const cell = endOf(board, target, end);
    if (reach.has(cell)) reachFromTarget.setOutFrom(cell, reach.priceOf(cell));
  }
  reachFromTarget.explore(-1);
  reachWithTarget.begin(island);
  for (let i = 0; i < reachFromTarget.count; i++) {
    const fork = reachFromTarget.cells[i];
    const cost = reach.cost[fork] + reachFromTarget.cost[fork] - reach.priceOf(fork);
    if (reach.has(fork) && cost <= board.needs(island)) reachWithTarget.setOutFrom(fork, cost);
  }
  return reachWithTarget.explore(-1);
}
