import { Flood } from '../connectivity/flood.js';

/** The most cases that a hint may ask a player to compare. */
export const MOST_CASES = 6;

const UNSEEN = 0;
export const SEEN = 1;

/**
 * Every way to grow one group of cells to a size, and the cells on which the sound ones agree. A shape takes in each group
 * of its kind that it touches. A type adds `listNeighbours(cell)`, which marks each free neighbour `seen` and puts it on the `frontier`.
 */
export class ShapeList {
  /** `kinds` holds what each cell is. A group goes by one of its cells, and `nextInGroup` links its cells into a ring. */
  constructor(grid, { kinds, groupOf, sizeOf, nextInGroup }, mostShapes, mostMissing) {
    this.beside = grid.beside;
    this.kinds = kinds;
    this.groupOf = groupOf;
    this.sizeOf = sizeOf;
    this.nextInGroup = nextInGroup;
    this.mostMissing = mostMissing;
    this.kind = 0;
    this.goal = 0;
    this.most = 0;
    this.triesLeft = 0;
    this.count = 0;
    // The cells that a shape adds run from its start to the next shape's.
    this.cells = new Int32Array((mostShapes + 1) * mostMissing);
    this.starts = new Int32Array(mostShapes + 2);
    // The shape so far: its empty cells, the groups that it holds, and the empty cells beside it.
    this.chosen = new Int32Array(mostMissing);
    this.groups = new Int32Array(grid.size);
    this.groupCount = 0;
    this.frontier = new Int32Array(grid.size);
    this.frontierLength = 0;
    this.seen = new Uint8Array(grid.size);
    this.agreed = new Flood(grid);
  }

  /** Lists the shapes of `goal` cells, and tells whether that took at most `most` shapes and `tries` cells. */
  listShapes(group, goal, most, tries) {
    const size = this.sizeOf[group];
    this.kind = this.kinds[group];
    this.goal = goal;
    this.most = most;
    this.triesLeft = tries;
    this.count = 0;
    if (goal - size > this.mostMissing) return false;
    this.takeGroup(group);
    this.grow(0, 0, size);
    this.backTo(0, 0);
    return this.triesLeft >= 0;
  }

  takeGroup(group) {
    const { nextInGroup } = this;
    this.seen[group] = SEEN;
    this.groups[this.groupCount++] = group;
    this.listNeighbours(group);
    for (let cell = nextInGroup[group]; cell !== group; cell = nextInGroup[cell]) this.listNeighbours(cell);
  }

  backTo(frontierLength, groupCount) {
    while (this.frontierLength > frontierLength) this.seen[this.frontier[--this.frontierLength]] = UNSEEN;
    while (this.groupCount > groupCount) this.seen[this.groups[--this.groupCount]] = UNSEEN;
  }

  /** Redelmeier's enumeration: each frontier cell is taken in turn, and left out from then on, so no shape comes twice. */
  grow(from, depth, size) {
    const { beside, kinds, kind, goal, frontierLength, groupCount, chosen } = this;
    for (let i = from; i < frontierLength && --this.triesLeft >= 0; i++) {
      const cell = this.frontier[i];
      let grown = size + 1;
      for (let side = cell * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0 || kinds[next] !== kind) continue;
        const group = this.groupOf[next];
        if (this.seen[group] === SEEN) continue;
        grown += this.sizeOf[group];
        if (grown <= goal) this.takeGroup(group);
      }
      chosen[depth] = cell;
      if (grown === goal) this.record(depth + 1);
      else if (grown < goal) {
        this.listNeighbours(cell);
        this.grow(i + 1, depth + 1, grown);
      }
      if (this.frontierLength > frontierLength || this.groupCount > groupCount) this.backTo(frontierLength, groupCount);
    }
  }

  record(length) {
    const { cells, chosen, starts } = this;
    const start = starts[this.count];
    for (let i = 0; i < length; i++) cells[start + i] = chosen[i];
    starts[++this.count] = start + length;
    if (this.count > this.most) this.triesLeft = -1;
  }

  holds(shape, cell) {
    const { cells, starts } = this;
    for (let at = starts[shape], end = starts[shape + 1]; at < end; at++) if (cells[at] === cell) return true;
    return false;
  }

  /** Whether a shape makes an agreed cell what the others do. */
  agreesOn(shape, cell) {
    return this.holds(shape, cell);
  }

  /**
   * Drops from `agreed` each cell on which a sound shape disagrees, and returns how many are left. Shapes before `from` are
   * known to be unsound, and `isSound(board, shape, subject)` is asked only of those that disagree.
   */
  narrowAgreement(from, isSound, board, subject) {
    const { cells } = this.agreed;
    let { count } = this.agreed;
    // From the far end, since those shapes have least in common with the first.
    for (let shape = this.count - 1; shape >= from && count > 0; shape--) {
      let shared = 0;
      while (shared < count && this.agreesOn(shape, cells[shared])) shared++;
      if (shared === count || !isSound(board, shape, subject)) continue;
      for (let i = shared + 1; i < count; i++) if (this.agreesOn(shape, cells[i])) cells[shared++] = cells[i];
      count = shared;
    }
    this.agreed.count = count;
    return count;
  }

  /** Allocates, so it is for explanations. */
  cellsOf(shape) {
    return Array.from(this.cells.subarray(this.starts[shape], this.starts[shape + 1]));
  }
}
