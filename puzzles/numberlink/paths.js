import { cluesOf } from './board.js';

/** Paths that cover the board and never touch themselves, so that each is known from which cells are in it. */
export class Paths {
  constructor({ size, beside }, wanted, shortest) {
    this.beside = beside;
    this.wanted = wanted;
    this.shortest = shortest;
    this.count = size;
    // All that a take-over changes, once there are as few paths as wanted.
    this.state = new Int32Array(4 * size);
    this.pathOf = this.state.subarray(0, size);
    this.lengths = this.state.subarray(size, 2 * size).fill(1);
    // The paths are 0 to `count - 1`, with their ends at `path * 2` and the next.
    this.ends = this.state.subarray(2 * size);
    for (let cell = 0; cell < size; cell++) this.pathOf[cell] = this.ends[2 * cell] = this.ends[2 * cell + 1] = cell;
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

  /** Lets an end of a path take over its neighbour in a direction, and all of that cell's path on one `side` of it. */
  takeOver(end, direction, side) {
    const { pathOf, lengths, ends, taken } = this;
    const path = end >> 1;
    const first = this.beside[ends[end] * 4 + direction];
    if (first < 0 || pathOf[first] === path || this.neighbourIn(path, first, ends[end]) >= 0) return;
    const victim = pathOf[first];
    let count = 0;
    let previous = side === 0 ? this.neighbourIn(victim, first, -1) : -1;
    for (let cell = first; cell >= 0;) {
      if (count > 0 && this.neighbourIn(path, cell, -1) >= 0) return;
      taken[count++] = cell;
      const next = this.neighbourIn(victim, cell, previous);
      previous = cell;
      cell = next;
    }
    const left = lengths[victim] - count;
    if (left < this.shortest && this.count <= this.wanted) return;
    for (let i = 0; i < count; i++) pathOf[taken[i]] = path;
    lengths[path] += count;
    lengths[victim] = left;
    ends[end] = previous;
    if (left === 0) this.moveLastTo(victim);
    else ends[2 * victim + (ends[2 * victim] === previous ? 0 : 1)] = this.neighbourIn(victim, first, -1);
  }

  moveLastTo(emptied) {
    const { pathOf, lengths, ends } = this;
    const last = --this.count;
    lengths[emptied] = lengths[last];
    ends[2 * emptied] = ends[2 * last];
    ends[2 * emptied + 1] = ends[2 * last + 1];
    for (let cell = ends[2 * last]; cell >= 0 && last !== emptied; cell = this.neighbourIn(last, cell, -1))
      pathOf[cell] = emptied;
  }

  /** Tries about one take-over for each end. */
  tryTakeOvers(random) {
    for (let i = 2 * this.count; i > 0; i--) {
      const choice = random.below(16 * this.count);
      this.takeOver(choice >> 3, choice & 3, choice & 4);
    }
  }

  isSettled() {
    if (this.count > this.wanted) return false;
    for (let path = 0; path < this.count; path++) if (this.lengths[path] < this.shortest) return false;
    return true;
  }

  /** The pairs are numbered in reading order. */
  clues() {
    const { pathOf, ends } = this;
    const labels = new Array(pathOf.length).fill(null);
    let pairs = 0;
    for (let cell = 0; cell < labels.length; cell++) {
      const path = pathOf[cell];
      if (cell === Math.min(ends[2 * path], ends[2 * path + 1]))
        labels[ends[2 * path]] = labels[ends[2 * path + 1]] = ++pairs;
    }
    return cluesOf(labels);
  }
}
