import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { LoopBoard } from '../../engine/lines/loop.js';
import { cornersOf } from './corners.js';

/** The loop runs along the sides of cells, so the lattice's faces are the cells. */
export class SlitherlinkBoard extends LoopBoard {
  constructor(type, width, height) {
    super(type, width, height);
    this.sidesOf = this.faces.sidesOf;
    this.corners = cornersOf(width, height);
    // One more than the cells, so that the outside can be counted without a test.
    this.drawnSides = this.track(width * height + 1);
    this.openSides = this.track(width * height + 1);
  }

  setUp() {
    super.setUp();
    this.drawnSides.fill(0);
    this.openSides.fill(4);
  }

  onNarrow(edge, before, after) {
    super.onNarrow(edge, before, after);
    const first = this.faces.before[edge];
    const second = this.faces.after[edge];
    this.openSides[first]--;
    this.openSides[second]--;
    if (after !== YES) return;
    this.drawnSides[first]++;
    this.drawnSides[second]++;
  }

  /** Whether a cell has a number and an undecided side. */
  isLive(cell) {
    return this.clues[cell] !== NO_CLUE && this.openSides[cell] > 0;
  }

  /** How many more lines a number needs. */
  needs(cell) {
    return this.clues[cell] - this.drawnSides[cell];
  }

  /** The face on the other side of a cell's side. */
  faceBeyond(cell, side) {
    const edge = this.sidesOf[cell * 4 + side];
    return this.faces.before[edge] + this.faces.after[edge] - cell;
  }

  /** For explanations: a cell's sides, or those of them that hold `mask`. */
  sides(cell, mask) {
    const edges = Array.from(this.sidesOf.subarray(cell * 4, cell * 4 + 4));
    return edges.filter((edge) => mask === undefined || this.slots[edge] === mask);
  }

  isClueSettled(cell) {
    return this.openSides[cell] === 0;
  }

  isClueMet(cell, closingEdge) {
    const touches = this.faces.before[closingEdge] === cell || this.faces.after[closingEdge] === cell;
    return this.needs(cell) <= (touches && this.slots[closingEdge] !== YES ? 1 : 0);
  }

  /** A number that needs one of its last two sides parts the cells beyond them. */
  linkFaces(colouring) {
    for (let cell = 0; cell < this.grid.size; cell++) {
      if (this.openSides[cell] !== 2 || this.needs(cell) !== 1) continue;
      let first = -1;
      for (let side = 0; side < 4; side++) {
        if (this.slots[this.sidesOf[cell * 4 + side]] !== EITHER) continue;
        if (first < 0) first = this.faceBeyond(cell, side);
        else colouring.part(first, this.faceBeyond(cell, side), cell);
      }
    }
  }

  explainLink(cell) {
    return { premises: this.sides(cell), values: { clue: this.clues[cell] }, gates: this.sides(cell, EITHER) };
  }
}

/** Numbers, woken when a side changes and `isReady` holds. */
export const scopeOfClues = (isReady) => ({
  count: (board) => board.grid.size,
  wake(board, edge, stage) {
    const { before, after, outside } = board.faces;
    if (before[edge] !== outside && isReady(board, before[edge])) stage.add(before[edge]);
    if (after[edge] !== outside && isReady(board, after[edge])) stage.add(after[edge]);
  },
  wakeClue(board, cell, stage) {
    if (isReady(board, cell)) stage.add(cell);
  },
});

/** The numbers with an undecided side, looked at again after any change. */
export const liveClues = {
  count: (board) => board.grid.size,
  list(board, into) {
    let count = 0;
    for (let cell = 0, end = board.grid.size; cell < end; cell++) if (board.isLive(cell)) into[count++] = cell;
    return count;
  },
};
