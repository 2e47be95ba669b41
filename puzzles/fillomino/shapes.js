import { Flood } from '../../engine/connectivity/flood.js';
import { SEEN, ShapeList } from '../../engine/shapes/list.js';
import { bitOf } from './numbers.js';
import { isEliminated, noteGroupsBeside } from './room.js';

/** A proof goes through only the shapes that leave out its cell, so a group may have more than a proof has cases. */
export const MOST_LISTED = 20;
const MOST_MISSING = 6;
const ANY_TRIES = 1e9;

/** The ways to finish one group, each as the empty cells that it fills. */
export class Shapes extends ShapeList {
  constructor(board) {
    const { grid, numbers, roots, sizes, nextMember } = board;
    super(grid, { kinds: numbers, groupOf: roots, sizeOf: sizes, nextInGroup: nextMember }, MOST_LISTED, MOST_MISSING);
    this.board = board;
    this.bit = 0;
    // The neighbours of a shape that have been checked for harm.
    this.tried = new Flood(grid);
  }

  /** Lists them, and tells whether there are at most `most`. */
  list(root, most) {
    this.bit = bitOf(this.kinds[root]);
    return this.listShapes(root, this.kinds[root], most, ANY_TRIES);
  }

  listNeighbours(cell) {
    const { board, seen, beside, kinds } = this;
    const { slots, seen: evidence } = board;
    if (evidence !== null) evidence.cells.push(cell, ...board.grid.neighboursOf(cell));
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || seen[next] === SEEN || kinds[next] !== 0) continue;
      if ((slots[next] & this.bit) === 0 && isEliminated(board, next, this.kind)) continue;
      seen[next] = SEEN;
      this.frontier[this.frontierLength++] = next;
      if (evidence !== null) noteGroupsBeside(board, next, this.kind);
    }
  }

  /** Only while generating. */
  isPlanted(shape) {
    const { cells, starts, bit } = this;
    for (let at = starts[shape]; at < starts[shape + 1]; at++) if (this.board.truth[cells[at]] !== bit) return false;
    return true;
  }

  /** Pencils a number into a shape, each cell as if it were a finished group, or rubs it out with 0. The slots are not touched. */
  pencil(shape, number) {
    const { cells, starts, kinds, sizeOf } = this;
    for (let at = starts[shape], end = starts[shape + 1]; at < end; at++) kinds[cells[at]] = sizeOf[cells[at]] = number;
  }
}
