import { repair } from '../../engine/repair.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { KEPT, SHADED } from './board.js';
import { addToFences, clearFences, wouldClose } from './fences.js';
import { trappedBehind } from './walls.js';

// How often, by tier, a shaded cell may take a number that makes a sandwich, the easiest way into a puzzle.
const SANDWICH_PERCENT = [100, 30, 25, 15, 10];
const FIRST_TIER_WITH_WALLS = 3;

/** Planted shading over a Latin square. Each shaded cell repeats a kept number of its row or column. */
class Draft {
  constructor({ board, random, tier }) {
    this.board = board;
    this.grid = board.grid;
    this.random = random;
    this.tier = tier;
    this.cells = new Int32Array(board.grid.size).fill(KEPT);
    this.clues = new Float64Array(board.grid.size);
    this.shaded = [];
    this.changed = 0;
    this.earlierNumber = 0;
  }

  isFree(cell) {
    const { cells, grid } = this;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (grid.beside[side] >= 0 && cells[grid.beside[side]] === SHADED) return false;
    }
    return cells[cell] === KEPT;
  }

  /** Shades all that can be, so that the rules force every kept cell. Returns a cell that only a long wall keeps, or -1. */
  shadeAll(order) {
    const { cells, shaded } = this;
    const { trialFences: fences, contacts } = this.board;
    let walled = -1;
    clearFences(fences);
    for (let i = 0; i < shaded.length; i++) addToFences(fences, contacts, shaded[i]);
    for (let i = 0; i < order.length; i++) {
      const cell = order[i];
      if (!this.isFree(cell)) continue;
      if (wouldClose(fences, contacts, cell)) {
        if (trappedBehind(this.grid, cells, cell) < 0) walled = cell;
      } else {
        cells[cell] = SHADED;
        shaded.push(cell);
        addToFences(fences, contacts, cell);
      }
    }
    return walled;
  }

  /** Below the tier of walls, the shading is stirred until every kept cell lies beside a shaded one or is a last exit. */
  plantShading() {
    const { cells, shaded, random, grid } = this;
    const order = random.order(grid.size);
    for (let tries = 0; tries < 4 * grid.size; tries++) {
      const walled = this.shadeAll(order);
      if (walled < 0 || this.tier >= FIRST_TIER_WITH_WALLS) return true;
      const post = this.board.contacts[walled * 4 + random.below(4)];
      if (post < 0 || post === grid.size || cells[post] === KEPT) continue;
      cells[post] = KEPT;
      shaded.splice(shaded.indexOf(post), 1);
      order.splice(order.indexOf(walled), 1);
      order.unshift(walled);
    }
    return false;
  }

  plantNumbers() {
    const { grid, random, clues, shaded } = this;
    const highest = Math.max(grid.width, grid.height);
    const rows = random.order(highest);
    const columns = random.order(highest);
    const numbers = random.order(highest);
    for (let cell = 0; cell < grid.size; cell++) {
      clues[cell] = 1 + numbers[(rows[grid.rowOf[cell]] + columns[grid.columnOf[cell]]) % highest];
    }
    for (let i = 0; i < shaded.length; i++) this.renumber(shaded[i], SANDWICH_PERCENT[this.tier - 1]);
  }

  makesSandwich(cell, number) {
    const { beside } = this.grid;
    for (let direction = 0; direction < 4; direction++) {
      const next = beside[cell * 4 + direction];
      const beyond = next < 0 ? -1 : beside[next * 4 + direction];
      if (beyond >= 0 && this.clues[beyond] === number) return true;
    }
    return false;
  }

  renumber(cell, sandwichPercent) {
    const { grid, random, cells, clues } = this;
    const { width, height } = grid;
    for (;;) {
      const place = random.below(width + height);
      const twin = place < width ? grid.rowOf[cell] * width + place : (place - width) * width + grid.columnOf[cell];
      if (cells[twin] === SHADED || (this.makesSandwich(cell, clues[twin]) && !random.chance(sandwichPercent)))
        continue;
      clues[cell] = clues[twin];
      return;
    }
  }

  change(undecided) {
    const { random, cells, clues } = this;
    const stuck = undecided.filter((cell) => cells[cell] === SHADED);
    this.changed = random.pick(stuck.length > 0 ? stuck : this.shaded);
    this.earlierNumber = clues[this.changed];
    this.renumber(this.changed, stuck.length > 0 ? 100 : SANDWICH_PERCENT[this.tier - 1]);
    return clues[this.changed] !== this.earlierNumber;
  }

  revert() {
    this.clues[this.changed] = this.earlierNumber;
  }
}

export const generator = {
  freePlaySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    squares(4, 5, 6, 7),
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10, 11),
  ],
  whatIfLimits: [0, 0, 0, 0, 0],
  attempts: 400,
  refuse: refuseSidesOutside([3, 3, 4, 4, 5], 20),
  *attempt(job) {
    const draft = new Draft(job);
    if (!draft.plantShading()) return null;
    draft.plantNumbers();
    return yield* repair(job, draft, { patience: 100, hardStepFirst: true, worsePercent: 0 });
  },
};
