import { EITHER } from '../../engine/board.js';
import { SEEN, ShapeList } from '../../engine/shapes/list.js';
import { UNCLAIMED } from './terrain.js';

// Beyond these, an island has too many ways to grow for a person to go through them.
export const MOST_SHAPES = 150;
const TRIES_A_SHAPE = 8;
const SPARE_TRIES = 100;
const LONGEST_GROWTH = 12;

/** Every way to finish one island. A shape lists the cells that it adds, with any stray land. */
export class Shapes extends ShapeList {
  constructor(board) {
    const { grid, slots, groupOf, sizeOf, nextInGroup } = board;
    super(grid, { kinds: slots, groupOf, sizeOf, nextInGroup }, MOST_SHAPES, LONGEST_GROWTH);
    this.board = board;
    this.island = -1;
    // The shape that the others are compared with.
    this.first = 0;
  }

  /** Returns how many shapes there are, or 0 if there are more than `most`. */
  list(island, most) {
    this.island = island;
    if (!this.listShapes(island, this.board.clues[island], most, SPARE_TRIES + TRIES_A_SHAPE * most)) this.count = 0;
    return this.count;
  }

  listNeighbours(cell) {
    const { beside, seen, kinds, island } = this;
    const { claim } = this.board;
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || seen[next] === SEEN || kinds[next] !== EITHER) continue;
      if (claim[next] !== UNCLAIMED && claim[next] !== island) continue;
      seen[next] = SEEN;
      this.frontier[this.frontierLength++] = next;
    }
  }

  record(length) {
    const { chosen, groups, nextInGroup } = this;
    let end = length;
    for (let i = 1; i < this.groupCount; i++) {
      chosen[end++] = groups[i];
      for (let cell = nextInGroup[groups[i]]; cell !== groups[i]; cell = nextInGroup[cell]) chosen[end++] = cell;
    }
    super.record(end);
  }

  /** Whether a cell lies beside the finished island and outside it. */
  borders(shape, cell) {
    if (this.holds(shape, cell)) return false;
    if (this.board.claim[cell] === this.island) return true;
    for (let side = cell * 4; side < cell * 4 + 4; side++) if (this.holds(shape, this.beside[side])) return true;
    return false;
  }

  agreesOn(shape, cell) {
    return this.holds(this.first, cell) ? this.holds(shape, cell) : this.borders(shape, cell);
  }
}
