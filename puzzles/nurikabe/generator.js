import { NO_CLUE } from '../../engine/board.js';
import { cornerOf, isBlock } from '../../engine/connectivity/blocks.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { improve } from '../../engine/improve.js';
import { neededTier } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { canShift } from './shifts.js';
import { LAND, SEA } from './terrain.js';

const LONGEST_ISLAND = [7, 8, 9, 10, 11];
// By tier: how much each island of 3 or more makes up for, where a 1 weighs 6 and a 2 weighs 4.
const SMALL_ALLOWANCE = [3, 3, 2, 2, 2];
// Of a hundred cells, at least this many are the fourth or a later one of their island.
const LONG_PERCENT = 12;
// A draft with more flaws than this has far to go, so it must get by without the costly techniques.
const ROUGH = 10;
const ROUGH_TIER = 2;
// Costs, besides the flaws.
const TOO_EASY = 3;
const UNSOLVED = 1000;
const SHIFTING = 10000;

/**
 * A planted map with its numbers. Short islands are nearly always solvable, so it starts with those and lets them grow
 * and merge for as long as the solver keeps up.
 */
class Chart {
  constructor({ board, random, tier }) {
    const { grid } = board;
    this.board = board;
    this.grid = grid;
    this.random = random;
    this.tier = tier;
    this.longest = Math.min(LONGEST_ISLAND[tier - 1], (grid.size >> 2) + 2);
    this.flood = new Flood(grid);
    this.island = new Flood(grid);
    this.shore = new Flood(grid);
    this.state = new Int32Array(3 * grid.size + 1);
    this.cells = this.state.subarray(0, grid.size).fill(SEA);
    this.clues = this.state.subarray(grid.size, 2 * grid.size).fill(NO_CLUE);
    // How many cells the solver left open, and then those cells.
    this.undecided = this.state.subarray(2 * grid.size);
  }

  isPool(block) {
    const { cells, grid } = this;
    const below = block + grid.width;
    if (block < 0 || cells[block] !== SEA) return false;
    return (cells[block + 1] | cells[below] | cells[below + 1]) === SEA && isBlock(grid, block);
  }

  isInPool(cell) {
    const above = cell - this.grid.width;
    return this.isPool(cell) || this.isPool(cell - 1) || this.isPool(above) || this.isPool(above - 1);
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
      if (next < 0 || this.cells[next] === LAND || (!this.isInPool(next) && random.chance(70))) continue;
      if (this.raise(next, island.length + 1)) island.push(next);
    }
  }

  breakPool(block) {
    const { grid, random, longest } = this;
    const corners = random.order(4).map((corner) => cornerOf(grid.width, block, corner));
    const start = corners.find((cell) => this.raise(cell, 1));
    if (start === undefined) return corners.some((cell) => this.raise(cell, longest));
    this.grow(start, random.between(2, 3));
    return true;
  }

  plant() {
    const { grid, random, cells } = this;
    for (const block of random.order(grid.size)) if (this.isPool(block) && !this.breakPool(block)) return false;
    for (let cell = 0; cell < grid.size; cell++) if (cells[cell] === LAND) this.renumber(cell, this.tipAt(cell));
    return true;
  }

  /** One end of the island of a cell. That is the cell itself if it is an end. */
  tipAt(cell) {
    const { flood } = this;
    const far = flood.cells[this.islandAt(cell) - 1];
    return flood.cells[this.islandAt(far) - 1];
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

  /** Above 0 if too many of the islands are 1s and 2s, or if too little land lies in long ones. */
  flaws() {
    const { clues } = this;
    const cellCount = this.grid.size;
    let small = -2;
    let short = Math.floor((cellCount * LONG_PERCENT) / 100);
    for (let cell = 0; cell < cellCount; cell++) {
      const size = clues[cell];
      if (size !== NO_CLUE) small += size === 1 ? 6 : size === 2 ? 4 : -SMALL_ALLOWANCE[this.tier - 1];
      if (size > 3) short -= size - 3;
    }
    return Math.max(0, small) + 2 * Math.max(0, short);
  }

  flip(cell) {
    const { cells, clues, grid } = this;
    if (cells[cell] === SEA) {
      if (!this.raise(cell, this.longest)) return false;
      // A cell that breaks no pool is only ever forced if the island has to start from it.
      this.renumber(cell, this.random.chance(65) ? this.tipAt(cell) : -1);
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
    for (let corner = 0; corner < 4 && joinsSea; corner++) {
      const block = cell - cornerOf(grid.width, 0, corner);
      if (!this.isPool(block)) continue;
      const other = cornerOf(grid.width, block, corner ^ this.random.between(1, 3));
      if (!this.raise(other, this.longest)) return false;
      this.renumber(other, -1);
    }
    return joinsSea;
  }

  change() {
    const { random, undecided, grid } = this;
    const cell =
      undecided[0] > 0 && random.chance(70) ? undecided[1 + random.below(undecided[0])] : random.below(grid.size);
    if (this.cells[cell] === SEA || this.clues[cell] !== NO_CLUE || random.chance(70)) return this.flip(cell);
    this.renumber(cell, this.tipAt(cell));
    return true;
  }

  measure(most) {
    const { board, tier, clues } = this;
    const { size } = this.grid;
    let seaSize = size;
    for (let cell = 0; cell < size; cell++) if (clues[cell] > 0) seaSize -= clues[cell];
    const flaws = this.flaws();
    let shifting = 0;
    for (let cell = 0; cell < size; cell++) {
      if (clues[cell] < 2 || !canShift(this, cell, seaSize)) continue;
      if (most < SHIFTING) return Infinity;
      shifting++;
    }
    if (shifting > 0) return SHIFTING + 8 * shifting + flaws;
    const isSolved = solve(board.start(clues), flaws > ROUGH ? Math.min(tier, ROUGH_TIER) : tier);
    const tooEasy = neededTier(board, tier) ? 0 : TOO_EASY;
    const cost = flaws + (isSolved ? tooEasy : UNSOLVED + 2 * board.open);
    if (cost > most) return cost;
    const undecided = this.undecided.fill(0);
    for (let cell = 0; cell < size && !isSolved; cell++) if (!board.isDecided(cell)) undecided[++undecided[0]] = cell;
    return cost;
  }
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 7),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 7, 7, 7),
  ladderSizes: [squares(4, 5, 6, 7), squares(5, 6, 7, 8), squares(6, 7, 8, 9), squares(7, 8, 9, 10), squares(8, 9, 10)],
  attempts: 300,
  refuse: refuseSidesOutside([4, 4, 4, 5, 5], 15),
  *attempt(job) {
    const chart = new Chart(job);
    if (!chart.plant()) return null;
    const cost = yield* improve(chart, (most) => chart.measure(most), 9 * job.board.grid.size);
    return cost === 0 ? chart.clues : null;
  },
};
