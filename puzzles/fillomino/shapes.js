import { Flood } from '../../engine/connectivity/flood.js';
import { MOST_CASES } from '../common/arrangements.js';
import { bitOf } from './numbers.js';
import { isEliminated, noteGroup, noteGroupsBeside } from './room.js';

const MOST_MISSING = 6;
const UNSEEN = 0;
const LISTED = 1;
const INSIDE = 2;

/** The ways to finish one group, each as the empty cells that it fills. */
export class Shapes {
  constructor(board) {
    this.board = board;
    this.number = 0;
    this.bit = 0;
    this.count = 0;
    this.most = 0;
    // A shape's cells run from its start to the next shape's.
    this.cells = new Int32Array((MOST_CASES + 1) * MOST_MISSING);
    this.starts = new Int32Array(MOST_CASES + 2);
    this.chosen = new Int32Array(MOST_MISSING);
    // Empty cells beside the shape so far, and the roots of the groups that it holds.
    this.frontier = new Int32Array(board.grid.size);
    this.frontierLength = 0;
    this.roots = new Int32Array(board.grid.size);
    this.rootCount = 0;
    this.state = new Uint8Array(board.grid.size);
    // The neighbours of a shape that have been checked for harm.
    this.tried = new Flood(board.grid);
  }

  /** Lists them, and tells whether there are at most `most`. */
  list(root, most) {
    const size = this.board.sizes[root];
    this.number = this.board.numbers[root];
    this.bit = bitOf(this.number);
    this.most = most;
    this.count = 0;
    if (this.number - size > MOST_MISSING) return false;
    this.takeGroup(root);
    this.grow(0, 0, size);
    this.backTo(0, 0);
    return this.count <= most;
  }

  takeGroup(root) {
    const { nextMember } = this.board;
    this.state[root] = INSIDE;
    this.roots[this.rootCount++] = root;
    noteGroup(this.board, root);
    this.listNeighbours(root);
    for (let cell = nextMember[root]; cell !== root; cell = nextMember[cell]) this.listNeighbours(cell);
  }

  listNeighbours(cell) {
    const { board, state } = this;
    const { beside, numbers, slots } = board;
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || state[next] !== UNSEEN) continue;
      if (numbers[next] !== 0) board.seen?.cells.push(next);
      else if ((slots[next] & this.bit) !== 0 || !isEliminated(board, next, this.number)) {
        state[next] = LISTED;
        this.frontier[this.frontierLength++] = next;
      }
    }
  }

  backTo(frontierLength, rootCount) {
    while (this.frontierLength > frontierLength) this.state[this.frontier[--this.frontierLength]] = UNSEEN;
    while (this.rootCount > rootCount) this.state[this.roots[--this.rootCount]] = UNSEEN;
  }

  /** Each frontier cell is taken in turn, and those before it are left out from then on, so no shape comes twice. */
  grow(from, depth, size) {
    const { board, number, frontierLength, rootCount, chosen } = this;
    const { beside, numbers } = board;
    for (let i = from; i < frontierLength && this.count <= this.most; i++) {
      const cell = this.frontier[i];
      let grown = size + 1;
      for (let side = cell * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0 || numbers[next] !== number) continue;
        const root = board.roots[next];
        if (this.state[root] === INSIDE) continue;
        grown += board.sizes[root];
        if (grown <= number) this.takeGroup(root);
      }
      chosen[depth] = cell;
      if (grown > number) noteGroupsBeside(board, cell, number);
      else if (grown === number) this.record(depth + 1);
      else {
        this.listNeighbours(cell);
        this.grow(i + 1, depth + 1, grown);
      }
      if (this.frontierLength > frontierLength || this.rootCount > rootCount) this.backTo(frontierLength, rootCount);
    }
  }

  record(length) {
    const { cells, chosen, starts } = this;
    const start = starts[this.count];
    for (let i = 0; i < length; i++) cells[start + i] = chosen[i];
    starts[++this.count] = start + length;
  }

  holds(shape, cell) {
    const { cells, starts } = this;
    for (let at = starts[shape], end = starts[shape + 1]; at < end; at++) if (cells[at] === cell) return true;
    return false;
  }

  /** Only while generating. */
  isPlanted(shape) {
    const { cells, starts, bit } = this;
    for (let at = starts[shape]; at < starts[shape + 1]; at++) if (this.board.truth[cells[at]] !== bit) return false;
    return true;
  }

  cellsOf(shape) {
    return Array.from(this.cells.subarray(this.starts[shape], this.starts[shape + 1]));
  }

  /** Pencils a number into a shape, each cell as if it were a finished group, or rubs it out with 0. The slots are not touched. */
  pencil(shape, number) {
    const { cells, starts } = this;
    const { numbers, sizes } = this.board;
    for (let at = starts[shape], end = starts[shape + 1]; at < end; at++)
      numbers[cells[at]] = sizes[cells[at]] = number;
  }
}
