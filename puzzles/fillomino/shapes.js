import { rootOf } from '../../engine/groups.js';
import { times } from '../../engine/lists.js';
import { isEliminated, noteCell, noteGroup, noteGroupsBeside } from './room.js';

export const MOST_SHAPES = 6;
const MOST_MISSING = 6;
const UNSEEN = 0;
const LISTED = 1;
const INSIDE = 2;

/** The ways to finish one group, each as the empty cells that it fills. */
export class Shapes {
  constructor(board) {
    this.board = board;
    this.number = 0;
    this.count = 0;
    this.cells = new Int32Array((MOST_SHAPES + 1) * MOST_MISSING);
    this.lengths = new Int32Array(MOST_SHAPES + 1);
    this.chosen = new Int32Array(MOST_MISSING);
    // Empty cells beside the shape so far, and the roots of the groups that it holds.
    this.frontier = new Int32Array(board.grid.size);
    this.frontierLength = 0;
    this.roots = new Int32Array(board.grid.size);
    this.rootCount = 0;
    this.state = new Uint8Array(board.grid.size);
  }

  /** Lists them, and tells whether they are few enough to go through. */
  list(root) {
    const size = -this.board.groups[root];
    this.number = this.board.numbers[root];
    this.count = 0;
    if (this.number - size > MOST_MISSING) return false;
    this.takeGroup(root);
    this.grow(0, 0, size);
    this.backTo(0, 0);
    return this.count <= MOST_SHAPES;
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
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = board.beside[side];
      if (next < 0 || state[next] !== UNSEEN) continue;
      if (board.numbers[next] !== 0) noteCell(board, next);
      else if (!isEliminated(board, next, this.number)) {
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
    if (size === number) {
      for (let i = 0; i < depth; i++) this.cells[this.count * MOST_MISSING + i] = chosen[i];
      this.lengths[this.count++] = depth;
      return;
    }
    for (let i = from; i < frontierLength && this.count <= MOST_SHAPES; i++) {
      const cell = this.frontier[i];
      let grown = size + 1;
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        const next = board.beside[side];
        if (next < 0 || board.numbers[next] !== number) continue;
        const root = rootOf(board.groups, next);
        if (this.state[root] === INSIDE) continue;
        grown -= board.groups[root];
        if (grown <= number) this.takeGroup(root);
      }
      if (grown <= number) {
        chosen[depth] = cell;
        if (grown < number) this.listNeighbours(cell);
        this.grow(i + 1, depth + 1, grown);
      } else noteGroupsBeside(board, cell, number);
      this.backTo(frontierLength, rootCount);
    }
  }

  cellAt(shape, index) {
    return this.cells[shape * MOST_MISSING + index];
  }

  holds(shape, cell) {
    for (let i = 0; i < this.lengths[shape]; i++) if (this.cellAt(shape, i) === cell) return true;
    return false;
  }

  cellsOf(shape) {
    return times(this.lengths[shape], (i) => this.cellAt(shape, i));
  }

  /** Pencils a shape in, each cell as if it were a finished group, until `rubOut`. The slots are not touched. */
  pencilIn(shape) {
    for (let i = 0; i < this.lengths[shape]; i++) {
      this.board.numbers[this.cellAt(shape, i)] = this.number;
      this.board.groups[this.cellAt(shape, i)] = -this.number;
    }
  }

  rubOut(shape) {
    for (let i = 0; i < this.lengths[shape]; i++) {
      this.board.numbers[this.cellAt(shape, i)] = 0;
      this.board.groups[this.cellAt(shape, i)] = -1;
    }
  }
}
