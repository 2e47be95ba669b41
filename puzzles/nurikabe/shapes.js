import { EITHER } from '../../engine/board.js';
import { times } from '../../engine/lists.js';

// Beyond these, an island has too many ways to grow for a person to go through them.
const MOST_SHAPES = 60;
const MOST_TRIES = 400;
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
    this.tries = 0;
    this.taken = new Int32Array(LONGEST_GROWTH);
    this.frontier = new Int32Array(board.grid.size);
    this.inFrontier = new Uint8Array(board.grid.size);
    // The indexes of the shapes that a technique has not ruled out.
    this.kept = new Int32Array(MOST_SHAPES);
    this.keptCount = 0;
  }

  /** Returns how many shapes there are, or 0 if there are too many. */
  list(island) {
    const { board, frontier, inFrontier } = this;
    if (this.island === island && this.version === board.version) return this.count;
    this.island = island;
    this.version = board.version;
    this.count = 0;
    this.tries = 0;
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
    const { beside } = board.grid;
    if (depth === this.length) return this.record(start, end);
    for (let i = start; i < end; i++) {
      if (++this.tries > MOST_TRIES) return false;
      const cell = frontier[i];
      let further = end;
      this.taken[depth] = cell;
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        const next = beside[side];
        if (next < 0 || inFrontier[next] === 1 || board.groupOf[next] === island) continue;
        if (!board.isFreeFor(next, island)) continue;
        frontier[further++] = next;
        inFrontier[next] = 1;
      }
      if (!this.extend(depth + 1, i + 1, further)) return false;
      while (further > end) inFrontier[frontier[--further]] = 0;
      // Land that the island touches cannot be passed over.
      if (board.slots[cell] !== EITHER) break;
    }
    return true;
  }

  record(start, end) {
    const { board, frontier, length } = this;
    for (let i = start; i < end; i++) if (board.slots[frontier[i]] !== EITHER) return true;
    if (this.count === MOST_SHAPES) return false;
    for (let i = 0; i < length; i++) this.cells[this.count * length + i] = this.taken[i];
    this.count++;
    return true;
  }

  cellAt(shape, index) {
    return this.cells[shape * this.length + index];
  }

  holds(shape, cell) {
    for (let i = 0; i < this.length; i++) if (this.cellAt(shape, i) === cell) return true;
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

  cellsOf(shape) {
    return times(this.length, (i) => this.cellAt(shape, i));
  }
}
