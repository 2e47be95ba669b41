import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { LineBoard } from '../../engine/lines/board.js';
import { unique } from '../../engine/lists.js';
import { Chequerboard } from './chequerboard.js';
import { FreeSpace } from './freeSpace.js';
import { Traffic } from './gaps.js';

// A pair's number can be any whole number, so it is kept as two digits of this base.
const LABEL_BASE = 1 << 26;

/** The clues are each cell's pair, counted from 0, and then each pair's number. `labels` has a number or null a cell. */
export function cluesOf(labels) {
  const size = labels.length;
  const clues = new Int32Array(3 * size);
  const numbers = unique(labels.filter((label) => label !== null)).sort((a, b) => a - b);
  labels.forEach((label, cell) => (clues[cell] = label === null ? NO_CLUE : numbers.indexOf(label)));
  numbers.forEach((label, pair) => {
    const high = Math.floor(label / LABEL_BASE);
    clues[size + 2 * pair] = high;
    clues[size + 2 * pair + 1] = label - high * LABEL_BASE;
  });
  return clues;
}

/** A pair's two tips are where its paths have got to from its two numbers. */
export class NumberlinkBoard extends LineBoard {
  constructor(type, width, height) {
    super(type, width, height);
    const { size } = this.grid;
    this.beside = this.grid.beside;
    this.clues = this.track(3 * size, this.clues);
    this.pairCount = 0;
    this.copies = new Int32Array(size);
    this.numberCells = new Int32Array(2 * size);
    this.freeSpace = new FreeSpace(this);
    this.chequerboard = new Chequerboard(this);
    this.traffic = new Traffic(this);
    this.traced = null;
  }

  setUp() {
    super.setUp();
    this.copies.fill(0);
    this.pairCount = 0;
    for (let cell = 0; cell < this.nodeCount; cell++) {
      const pair = this.clues[cell];
      this.capacity[cell] = pair === NO_CLUE ? 2 : 1;
      if (pair === NO_CLUE) continue;
      if (this.copies[pair]++ === 0) this.numberCells[2 * pair] = cell;
      this.numberCells[2 * pair + 1] = cell;
      if (pair >= this.pairCount) this.pairCount = pair + 1;
    }
  }

  labelOf(pair) {
    return this.clues[this.nodeCount + 2 * pair] * LABEL_BASE + this.clues[this.nodeCount + 2 * pair + 1];
  }

  /** How many more lines a cell takes. */
  needs(cell) {
    return this.capacity[cell] - this.linesAt[cell];
  }

  isOpen(edge) {
    return edge >= 0 && this.slots[edge] === EITHER;
  }

  /** The pair of which a cell is a tip, or -1. */
  pairAt(cell) {
    return this.needs(cell) === 1 ? this.clues[this.farEnd[cell]] : -1;
  }

  tipOf(pair, end) {
    return this.farEnd[this.numberCells[2 * pair + end]];
  }

  isUnfinished(pair) {
    return this.pairAt(this.tipOf(pair, 0)) === pair && this.pairAt(this.tipOf(pair, 1)) === pair;
  }

  /** For explanations: the numbers and lines that make these cells tips. */
  explainTips(cells) {
    const tips = cells.filter((cell) => this.pairAt(cell) >= 0);
    return { clues: tips.map((tip) => this.farEnd[tip]), premises: this.linesFrom(cells) };
  }

  explainSupposition(edge, bit) {
    return { key: bit === YES ? 'yes' : 'no', values: {} };
  }
}

/** Calls `visit` for the cells of a changed edge, and for the two ends of a path that has grown. */
const scopeOfChanges = (visit) => ({
  count: (board) => board.nodeCount,
  wake(board, edge, stage) {
    visit(board, board.from[edge], stage);
    visit(board, board.to[edge], stage);
    if (board.slots[edge] !== YES || board.endAfter[edge] < 0) return;
    visit(board, board.endAfter[edge], stage);
    visit(board, board.farEnd[board.endAfter[edge]], stage);
  },
});

export const changedCells = scopeOfChanges((board, cell, stage) => stage.add(cell));

export const nearChanges = scopeOfChanges((board, cell, stage) => {
  if (board.openAt[cell] === 0) return;
  stage.add(cell);
  for (let i = cell * 4; i < cell * 4 + 4; i++) if (board.isOpen(board.edgesAt[i])) stage.add(board.beside[i]);
});
