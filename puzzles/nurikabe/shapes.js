import { EITHER } from '../../engine/board.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { times } from '../../engine/lists.js';
import { MOST_CASES } from '../common/arrangements.js';
import { LAND, SEA, UNCLAIMED } from './terrain.js';

// Beyond these, an island has too many ways to grow for a person to go through them.
export const MOST_SHAPES = 150;
const TRIES_A_SHAPE = 8;
const SPARE_TRIES = 100;
const LONGEST_GROWTH = 12;

/** Every way to finish one island. A shape lists the cells that it adds. */
export class Shapes {
  constructor(board) {
    this.board = board;
    this.cells = new Int32Array(MOST_SHAPES * LONGEST_GROWTH);
    this.count = 0;
    this.length = 0;
    this.island = -1;
    this.version = -1;
    this.most = 0;
    this.triesLeft = 0;
    this.taken = new Int32Array(LONGEST_GROWTH);
    this.frontier = new Int32Array(board.grid.size);
    this.map = new Int32Array(board.grid.size);
    this.inFrontier = new Uint8Array(board.grid.size);
    // The indexes of the shapes that a technique has not ruled out.
    this.kept = new Int32Array(MOST_CASES);
    this.keptCount = 0;
    // The undecided cells on which the kept shapes agree.
    this.agreed = new Flood(board.grid);
  }

  /** Returns how many shapes there are, or 0 if there are more than `most`. */
  list(island, most) {
    const { board, frontier, inFrontier } = this;
    if (this.island === island && this.version === board.version && this.most === most) return this.count;
    this.most = most;
    this.island = island;
    this.version = board.version;
    this.count = 0;
    this.triesLeft = SPARE_TRIES + TRIES_A_SHAPE * most;
    this.length = board.needs(island);
    if (this.length > LONGEST_GROWTH) return 0;
    const exits = board.exitsOf(island);
    let end = 0;
    inFrontier.fill(0);
    for (let i = 0; i < exits.count; i++) {
      if (!board.isFreeFor(exits.cells[i], island)) continue;
      frontier[end++] = exits.cells[i];
      inFrontier[exits.cells[i]] = 1;
    }
    if (!this.extend(0, 0, end)) this.count = 0;
    return this.count;
  }

  /** Redelmeier's enumeration: each frontier cell is taken, and then passed over for good. False means too many. */
  extend(depth, start, end) {
    const { board, frontier, inFrontier, island } = this;
    const { slots, groupOf, claim } = board;
    const { beside } = board.grid;
    if (depth === this.length) return this.record(start, end);
    for (let i = start; i < end; i++) {
      if (--this.triesLeft < 0) return false;
      const cell = frontier[i];
      let further = end;
      this.taken[depth] = cell;
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        const next = beside[side];
        if (next < 0 || inFrontier[next] === 1 || groupOf[next] === island) continue;
        if (claim[next] !== UNCLAIMED && claim[next] !== island) continue;
        frontier[further++] = next;
        inFrontier[next] = 1;
      }
      if (!this.extend(depth + 1, i + 1, further)) return false;
      while (further > end) inFrontier[frontier[--further]] = 0;
      // Land that the island touches cannot be passed over.
      if (slots[cell] !== EITHER) break;
    }
    return true;
  }

  record(start, end) {
    const { frontier, length, cells, taken } = this;
    const { slots } = this.board;
    for (let i = start; i < end; i++) if (slots[frontier[i]] !== EITHER) return true;
    if (this.count === this.most) return false;
    for (let i = 0, at = this.count * length; i < length; i++) cells[at + i] = taken[i];
    this.count++;
    return true;
  }

  cellAt(shape, index) {
    return this.cells[shape * this.length + index];
  }

  holds(shape, cell) {
    const { cells, length } = this;
    for (let at = shape * length, end = at + length; at < end; at++) if (cells[at] === cell) return true;
    return false;
  }

  /** Whether a cell lies beside the finished island and outside it. */
  borders(shape, cell) {
    if (this.holds(shape, cell)) return false;
    if (this.board.claim[cell] === this.island) return true;
    for (let side = cell * 4; side < cell * 4 + 4; side++)
      if (this.holds(shape, this.board.grid.beside[side])) return true;
    return false;
  }

  /** Floods the cells of a shape and all beside the finished island, which no other island can use. */
  footprintOf(shape) {
    const { board } = this;
    const exits = board.exitsOf(this.island);
    const footprint = board.footprint.clear();
    for (let i = 0; i < exits.count; i++) footprint.add(exits.cells[i]);
    const { beside } = board.grid;
    for (let i = 0; i < this.length; i++) {
      for (let side = this.cellAt(shape, i) * 4, end = side + 4; side < end; side++) {
        if (beside[side] >= 0) footprint.add(beside[side]);
      }
    }
    return footprint;
  }

  /** The board as it would be with a shape's land and the sea round it. */
  mapWith(shape) {
    const { map } = this;
    const { cells, count } = this.footprintOf(shape);
    this.board.work += map.length >> 2;
    map.set(this.board.slots);
    for (let i = 0; i < count; i++) if (map[cells[i]] === EITHER) map[cells[i]] = SEA;
    for (let i = 0; i < this.length; i++) map[this.cellAt(shape, i)] = LAND;
    return map;
  }

  cellsOf(shape) {
    return times(this.length, (i) => this.cellAt(shape, i));
  }
}
