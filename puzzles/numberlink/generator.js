import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { cluesOf } from './board.js';

// On big boards, the cells to a pair. Longer paths leave more to work out.
const CELLS_A_PAIR = [6, 7, 8, 8, 10];

/** Paths that cover the board and never touch themselves, so that each is known from which cells are in it. */
class Paths {
  constructor({ size, beside }, random, wanted, shortest) {
    this.beside = beside;
    this.random = random;
    this.wanted = wanted;
    this.shortest = shortest;
    this.count = size;
    this.pathOf = Int32Array.from({ length: size }, (unused, cell) => cell);
    this.lengths = new Int32Array(size).fill(1);
    this.taken = new Int32Array(size);
  }

  /** A neighbour of `cell` in `path` other than `except`, or -1. */
  neighbourIn(path, cell, except) {
    const { beside, pathOf } = this;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      if (beside[i] >= 0 && beside[i] !== except && pathOf[beside[i]] === path) return beside[i];
    }
    return -1;
  }

  isEnd(cell) {
    const path = this.pathOf[cell];
    return this.neighbourIn(path, cell, this.neighbourIn(path, cell, -1)) < 0;
  }

  /** Lets the path that ends at `end` take over a neighbour, and all of that cell's path on one side of it. */
  takeOver(end) {
    const { pathOf, lengths, taken, random } = this;
    const first = this.beside[end * 4 + random.below(4)];
    if (first < 0 || pathOf[first] === pathOf[end] || !this.isEnd(end)) return false;
    const path = pathOf[end];
    const victim = pathOf[first];
    let count = 0;
    let previous = random.chance(50) ? this.neighbourIn(victim, first, -1) : -1;
    for (let cell = first; cell >= 0;) {
      if (this.neighbourIn(path, cell, cell === first ? end : -1) >= 0) return false;
      taken[count++] = cell;
      const next = this.neighbourIn(victim, cell, previous);
      previous = cell;
      cell = next;
    }
    const left = lengths[victim] - count;
    if (left < this.shortest && this.count <= this.wanted) return false;
    for (let i = 0; i < count; i++) pathOf[taken[i]] = path;
    lengths[path] += count;
    lengths[victim] = left;
    if (left === 0) this.count--;
    return true;
  }

  isSettled() {
    return this.count <= this.wanted && this.lengths.every((length) => length === 0 || length >= this.shortest);
  }

  /** The pairs are numbered in reading order. */
  clues() {
    const met = [];
    return cluesOf(
      Array.from(this.pathOf, (path, cell) => {
        if (!this.isEnd(cell)) return null;
        if (!met.includes(path)) met.push(path);
        return met.indexOf(path) + 1;
      }),
    );
  }
}

/** About as many pairs as a side has cells, and more on boards so big that paths would wander too freely. */
function pairsWanted({ width, height }, tier, random) {
  const bySides = ((width + height) >> 1) - (tier > 1 || width + height < 10 ? random.below(2) : 0);
  return Math.max(
    2,
    Math.min(bySides, Math.floor((width * height) / 4)),
    Math.floor((width * height) / CELLS_A_PAIR[tier - 1]),
  );
}

export const generator = {
  freePlaySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    [[4, 3], [5, 4], ...squares(5, 6, 7)],
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9),
    squares(8, 9, 10),
  ],
  attempts: 3000,
  refuse: (width, height, tier) => refuseSidesOutside([3, 4, 5, 5, 6], tier > 3 ? 14 : 16)(width, height, tier),
  *attempt(job) {
    const { board, random, tier } = job;
    const { size } = board.grid;
    const wanted = pairsWanted(board, tier, random);
    // Three-cell paths solve themselves, so a board with room has none.
    const paths = new Paths(board.grid, random, wanted, size >= 7 * wanted ? 4 : 3);
    for (let round = 0; round < 400 && !paths.isSettled(); round++) {
      for (let i = 0; i < size; i++) paths.takeOver(random.below(size));
    }
    return paths.isSettled() ? paths.clues() : null;
  },
};
