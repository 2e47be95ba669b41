import { NO_CLUE } from '../../engine/board.js';
import { cornerOf, isBlock } from '../../engine/connectivity/blocks.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { repair } from '../../engine/repair.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { LAND, SEA } from './terrain.js';

const LONGEST_ISLAND = [6, 7, 8, 9, 10];
const TRIES_A_CHANGE = 12;

/** A planted map with its numbers. It always keeps to the rules once `plant` has succeeded. */
class Chart {
  constructor({ board: { grid }, random, tier }) {
    this.grid = grid;
    this.random = random;
    this.longest = Math.min(LONGEST_ISLAND[tier - 1], (grid.size >> 2) + 1);
    this.flood = new Flood(grid);
    this.cells = new Int32Array(grid.size).fill(SEA);
    this.clues = new Int32Array(grid.size).fill(NO_CLUE);
    this.earlierCells = this.cells.slice();
    this.earlierClues = this.clues.slice();
  }

  isPool(block) {
    const { cells, grid } = this;
    const below = block + grid.width;
    return (
      block >= 0 && isBlock(grid, block) && (cells[block] | cells[block + 1] | cells[below] | cells[below + 1]) === SEA
    );
  }

  poolsAt(cell) {
    let pools = 0;
    for (let corner = 0; corner < 4; corner++) if (this.isPool(cell - cornerOf(this.grid.width, 0, corner))) pools++;
    return pools;
  }

  /** Floods the island of a cell, and returns its size. */
  islandAt(cell) {
    return this.flood.clear().add(cell).spread(this.cells, LAND);
  }

  /** Turns a sea cell to land, unless that makes an island longer than `longest` or parts the sea. */
  raise(cell, longest) {
    const { cells, flood, grid } = this;
    if (this.islandAt(cell) > longest) return false;
    cells[cell] = LAND;
    flood.clear();
    let isWhole = true;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = grid.beside[side];
      if (next < 0 || cells[next] !== SEA) continue;
      if (flood.count === 0) flood.add(next).spread(cells, SEA);
      else if (!flood.has(next)) isWhole = false;
    }
    if (!isWhole) cells[cell] = SEA;
    return isWhole;
  }

  /** Grows a new island, mostly from its newest cell and into open water, so that it comes out long. */
  grow(start, size) {
    const { grid, random } = this;
    const island = [start];
    for (let tries = 0; island.length < size && tries < 5 * size; tries++) {
      const from = random.chance(70) ? island[island.length - 1] : random.pick(island);
      const next = grid.beside[from * 4 + random.below(4)];
      if (next < 0 || this.cells[next] === LAND || (this.poolsAt(next) === 0 && random.chance(70))) continue;
      if (this.raise(next, island.length + 1)) island.push(next);
    }
  }

  breakPool(block) {
    const { grid, random, longest } = this;
    const corners = random.order(4).map((corner) => cornerOf(grid.width, block, corner));
    const start = corners.find((cell) => this.raise(cell, 1));
    if (start === undefined) return corners.some((cell) => this.raise(cell, longest));
    this.grow(start, random.between(3, longest));
    return true;
  }

  plant() {
    const { grid, random, cells } = this;
    for (const block of random.order(grid.size)) if (this.isPool(block) && !this.breakPool(block)) return false;
    for (let cell = 0; cell < grid.size; cell++) if (cells[cell] === LAND) this.renumber(cell, -1);
    for (let tries = 0; tries < grid.size && this.excessOfSmall() > 0; tries++) {
      const cell = random.below(grid.size);
      const excess = this.excessOfSmall();
      this.remember();
      if (cells[cell] === SEA && this.flip(cell) && this.excessOfSmall() >= excess) this.revert();
    }
    return this.excessOfSmall() <= 0;
  }

  /** Leaves the island of a cell with one number: at `place`, or else where one stood, or else anywhere. */
  renumber(cell, place) {
    const { clues, flood, random } = this;
    const size = this.islandAt(cell);
    let chosen = place;
    for (let i = 0; i < size; i++) {
      if (chosen < 0 && clues[flood.cells[i]] !== NO_CLUE) chosen = flood.cells[i];
      clues[flood.cells[i]] = NO_CLUE;
    }
    clues[chosen < 0 ? flood.cells[random.below(size)] : chosen] = size;
  }

  /** Above 0 if more than a third of the islands are 1s and 2s, where a 1 counts half as much again. */
  excessOfSmall() {
    const { clues } = this;
    let excess = -2;
    for (let cell = 0; cell < clues.length; cell++) {
      if (clues[cell] !== NO_CLUE) excess += clues[cell] === 1 ? 7 : clues[cell] === 2 ? 4 : -2;
    }
    return excess;
  }

  flip(cell) {
    const { cells, clues, grid } = this;
    if (cells[cell] === SEA) {
      if (!this.raise(cell, this.longest)) return false;
      this.renumber(cell, -1);
      return true;
    }
    cells[cell] = SEA;
    clues[cell] = NO_CLUE;
    let joinsSea = false;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = grid.beside[side];
      if (next >= 0 && cells[next] === SEA) joinsSea = true;
      else if (next >= 0) this.renumber(next, -1);
    }
    return joinsSea && this.poolsAt(cell) === 0;
  }

  remember() {
    this.earlierCells.set(this.cells);
    this.earlierClues.set(this.clues);
  }

  revert() {
    this.cells.set(this.earlierCells);
    this.clues.set(this.earlierClues);
  }

  changeAt(cell) {
    if (this.cells[cell] === SEA || this.clues[cell] !== NO_CLUE || this.random.chance(35)) {
      return this.flip(cell) && this.excessOfSmall() <= 0;
    }
    this.renumber(cell, cell);
    return true;
  }

  change(undecided) {
    const { random, grid } = this;
    this.remember();
    for (let tries = 0; tries < TRIES_A_CHANGE; tries++) {
      let cell = undecided.length > 0 ? random.pick(undecided) : random.below(grid.size);
      const next = grid.beside[cell * 4 + random.below(4)];
      if (next >= 0 && random.chance(30)) cell = next;
      if (this.changeAt(cell)) return true;
      this.revert();
    }
    return false;
  }
}

export const generator = {
  freePlaySizes: squares(6, 7, 8, 8, 9),
  ladderSizes: [squares(4, 5, 6, 7), squares(5, 6, 7, 8), squares(6, 7, 8, 9), squares(7, 8, 9, 10), squares(8, 9, 10)],
  whatIfLimits: [0, 0, 0, 0, 0],
  attempts: 300,
  refuse: refuseSidesOutside([3, 4, 4, 5, 5], 15),
  *attempt(job) {
    const chart = new Chart(job);
    if (!chart.plant()) return null;
    job.board.truth = chart.cells;
    return yield* repair(job, chart, { patience: job.board.grid.size, hardStepFirst: true, worsePercent: 0 });
  },
};
