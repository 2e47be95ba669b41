import { Flood } from '../../engine/connectivity/flood.js';
import { repair } from '../../engine/repair.js';
import { LEAST_OPEN_SHARE } from '../../engine/search.js';
import { advance } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { KEPT, SHADED } from './board.js';
import { addToFences, clearFences, wouldClose } from './fences.js';
import { trappedBehind } from './walls.js';

// How often, by tier, a shaded cell may take a number that makes a sandwich, the easiest way into a puzzle.
const SANDWICH_PERCENT = [100, 30, 25, 15, 10];
const FIRST_TIER_WITH_WALLS = 3;
// The share of a solve, in cells of a hundred, that comes before its hard step.
const EARLY_PERCENT = 30;
// A solve that gets this far without its hard step is given up.
const LATEST_PERCENT = 60;
const SEALS_AN_ATTEMPT = 30;
const TRIES_A_CELL = 10;
const LEAST_PATIENCE = 6;

/** Planted shading over a Latin square. Each shaded cell repeats a kept number of its row or column. */
class Draft {
  constructor({ board, random, tier }) {
    this.board = board;
    this.grid = board.grid;
    this.random = random;
    this.tier = tier;
    this.cells = new Int32Array(board.grid.size).fill(KEPT);
    this.clues = new Float64Array(board.grid.size);
    this.early = new Flood(board.grid);
    this.shaded = [];
    this.earlierClues = new Float64Array(board.grid.size);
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

  /** Gives a shaded cell the number of a kept cell in line with it, and returns that cell. */
  renumber(cell, sandwichPercent) {
    const { grid, random, cells, clues } = this;
    const { width, height } = grid;
    for (;;) {
      const place = random.below(width + height);
      const twin = place < width ? grid.rowOf[cell] * width + place : (place - width) * width + grid.columnOf[cell];
      if (cells[twin] === SHADED || (this.makesSandwich(cell, clues[twin]) && !random.chance(sandwichPercent)))
        continue;
      clues[cell] = clues[twin];
      return twin;
    }
  }

  /** Whether a number in a cell would repeat one that is kept early in the solve. */
  repeatsEarly(cell, number) {
    const { grid, clues, cells, early } = this;
    const { width, size } = grid;
    const rowStart = cell - grid.columnOf[cell];
    for (let other = rowStart; other < rowStart + width; other++) {
      if (clues[other] === number && cells[other] === KEPT && early.has(other)) return true;
    }
    for (let other = grid.columnOf[cell]; other < size; other += width) {
      if (clues[other] === number && cells[other] === KEPT && early.has(other)) return true;
    }
    return false;
  }

  /** Notes the first cells that the last solve decided, and those beside the shaded ones among them. */
  noteEarly(length) {
    const { board, early, grid } = this;
    early.clear();
    for (let i = 0; i < length; i++) {
      const cell = board.trail[i];
      early.add(cell);
      if (this.cells[cell] === KEPT) continue;
      for (let side = cell * 4; side < cell * 4 + 4; side++) if (grid.beside[side] >= 0) early.add(grid.beside[side]);
    }
  }

  /** Renumbers a shaded cell so that no easy step leads on to it from the early cells. */
  detach(cell) {
    for (let tries = 0; tries < TRIES_A_CELL; tries++) {
      this.renumber(cell, 1);
      if (!this.repeatsEarly(cell, this.clues[cell])) return;
    }
  }

  /** Keeps the start of the last solve, and detaches the other shaded cells: all of them, or only those that it got to. */
  seal(isThorough) {
    const { board, early, shaded, grid } = this;
    const length = Math.min(board.trailLength, Math.floor((grid.size * EARLY_PERCENT) / 100));
    this.noteEarly(length);
    const lacksStart = 6 * length < grid.size;
    for (let i = 0; i < shaded.length; i++) {
      const cell = shaded[i];
      if (early.has(cell)) continue;
      if (lacksStart) this.renumber(cell, SANDWICH_PERCENT[this.tier - 1]);
      else if (isThorough || board.slots[cell] === SHADED) this.detach(cell);
    }
  }

  /** Makes a stuck cell repeat a number that is decided, but only after the hard step. Tells whether it found one. */
  attach(cell, undecided) {
    const { clues } = this;
    const earlier = clues[cell];
    for (let tries = 0; tries < TRIES_A_CELL; tries++) {
      const twin = this.renumber(cell, 30);
      if (!undecided.includes(twin) && !this.repeatsEarly(cell, clues[cell])) return true;
    }
    clues[cell] = earlier;
    return false;
  }

  /** Leads the solve on at one cell, which leaves room for further hard steps. The last few cells are all led to at once. */
  change(undecided) {
    const stuck = this.random.shuffle(undecided.filter((cell) => this.cells[cell] === SHADED));
    const isEnding = undecided.length < this.grid.size * LEAST_OPEN_SHARE;
    let isChanged = false;
    this.earlierClues.set(this.clues);
    for (let i = 0; i < stuck.length && (isEnding || !isChanged); i++)
      isChanged = this.attach(stuck[i], undecided) || isChanged;
    if (!isChanged && stuck.length > 0) this.renumber(stuck[0], 30);
    return stuck.length > 0;
  }

  revert() {
    this.clues.set(this.earlierClues);
  }
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 6, 7, 7, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    squares(4, 5, 6, 7),
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10, 11),
  ],
  attempts: 400,
  refuse: refuseSidesOutside([3, 3, 4, 4, 5], 16),
  *attempt(job) {
    const draft = new Draft(job);
    if (!draft.plantShading()) return null;
    draft.plantNumbers();
    const { board, tier } = job;
    const leastOpen = (board.grid.size * (100 - LATEST_PERCENT)) / 100;
    // Random numbers nearly always give way to easy steps, so the hard step is found first, and the rest is mended after it.
    for (let seals = 0; seals < SEALS_AN_ATTEMPT; seals++) {
      board.start(draft.clues);
      while (board.open > leastOpen && advance(board, tier - 1));
      const isStuck = board.open > leastOpen;
      if (isStuck && advance(board, tier)) {
        draft.noteEarly(board.grid.size - Math.round(board.openAtHardest * board.grid.size));
        return yield* repair(job, draft, {
          patience: Math.max(LEAST_PATIENCE, board.grid.size >> 4),
          tooEasyCost: board.grid.size,
          worsePercent: 0,
        });
      }
      yield;
      draft.seal(seals === 0 || isStuck);
    }
    return null;
  },
};
