import { NO_CLUE } from '../../engine/board.js';
import { cornerOf, isBlock } from '../../engine/connectivity/blocks.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { improve } from '../../engine/improve.js';
import { missingSteps, shortfall } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { excessStrips, layFirstDraft, smallnessOf } from './firstDraft.js';
import { canShift } from './shifts.js';
import { LAND, SEA } from './terrain.js';

const LONGEST_ISLAND = [8, 8, 9, 10, 11];
// Of a hundred cells, at least this many are the fourth or a later one of their island.
const LONG_PERCENT = 10;
// How much smallness a board may have, which is about one 2.
const SMALL_ALLOWANCE = 4;
// By tier: how much of the board should still be open when each easier tier gets stuck, in percent.
const OPEN_PERCENT = [[], [45], [55, 40], [55, 40, 24], [55, 45, 35, 24]];
// A cell that is decided too early costs 1. A chart that is hard enough may keep this much of that cost, for each cell.
const TOLERANCE = 0.2;
const FLAW_COST = 3;
const MISSING_STEP_COST = 4;
// Changes without gain before an attempt ends, for each cell.
const PATIENCE = 10;
// How far beyond its number's reach a change may free an island to shift.
const NEAR = 2;

/** A solved map with its numbers. Its islands grow, merge and move for as long as the solver keeps up. */
class Chart {
  constructor(job, longest) {
    const { board, random, tier } = job;
    const { grid } = board;
    this.job = job;
    this.board = board;
    this.grid = grid;
    this.random = random;
    this.tier = tier;
    this.longest = longest;
    this.flood = new Flood(grid);
    this.island = new Flood(grid);
    this.shore = new Flood(grid);
    this.state = new Int32Array(2 * grid.size);
    this.state.set(board.slots);
    this.state.set(board.clues, grid.size);
    this.cells = this.state.subarray(0, grid.size);
    this.clues = this.state.subarray(grid.size);
    this.changed = -1;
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

  /** Turns a sea cell to land, unless that makes an island too long or parts the sea. */
  raise(cell) {
    const { cells, flood, grid, longest } = this;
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

  /** Above 0 if too many of the islands are 1s and 2s or straight strips, or if too little land lies in long ones. */
  flaws() {
    const { clues } = this;
    const cellCount = this.grid.size;
    let small = -SMALL_ALLOWANCE;
    let short = Math.ceil((cellCount * LONG_PERCENT) / 100);
    for (let cell = 0; cell < cellCount; cell++) {
      const size = clues[cell];
      if (size !== NO_CLUE) small += smallnessOf(size);
      if (size > 3) short -= size - 3;
    }
    return FLAW_COST * (Math.max(0, small) + 2 * Math.max(0, short) + excessStrips(this.cells, this.grid));
  }

  flip(cell) {
    const { cells, clues, grid } = this;
    if (cells[cell] === SEA) {
      if (!this.raise(cell)) return false;
      // A cell that breaks no pool is only ever forced if the island has to start from it.
      this.renumber(cell, this.random.chance(35) ? this.tipAt(cell) : -1);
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
      if (!this.raise(other)) return false;
      this.renumber(other, -1);
    }
    return joinsSea;
  }

  /** Now and then several at once, since a solve costs far more than a change. */
  change() {
    const { random } = this;
    if (random.chance(40) && !this.change()) return false;
    const cell = random.below(this.grid.size);
    this.changed = cell;
    if (this.cells[cell] === SEA || this.clues[cell] !== NO_CLUE || random.chance(60)) return this.flip(cell);
    this.renumber(cell, cell);
    return true;
  }

  /** Whether an island near the last change can be shifted. */
  hasShift() {
    const { clues, grid, changed } = this;
    let seaSize = grid.size;
    for (let cell = 0; cell < grid.size; cell++) if (clues[cell] > 0) seaSize -= clues[cell];
    for (let cell = 0; cell < grid.size && changed >= 0; cell++) {
      if (clues[cell] < 2 || grid.gapBetween(cell, changed) > clues[cell] + NEAR) continue;
      if (canShift(this, cell, seaSize)) return true;
    }
    return false;
  }

  measure(most) {
    const { board, tier, grid } = this;
    if (this.hasShift()) return Infinity;
    const flaws = this.flaws();
    let cost = flaws;
    board.start(this.clues);
    for (let easier = 1; easier < tier; easier++) {
      solve(board, easier);
      cost += Math.max(0, Math.ceil((grid.size * OPEN_PERCENT[tier - 1][easier - 1]) / 100) - board.open);
      if (cost > most) return cost;
    }
    if (!solve(board, tier)) return Infinity;
    if (flaws === 0 && cost <= TOLERANCE * grid.size && shortfall(this.job) === 0) return 0;
    return cost + MISSING_STEP_COST * (missingSteps(this.job) + 1);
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
    const { size } = job.board.grid;
    const longest = Math.min(LONGEST_ISLAND[job.tier - 1], (size >> 2) + 2);
    if (!(yield* layFirstDraft(job, longest))) return null;
    const chart = new Chart(job, longest);
    yield* improve(chart, (most) => chart.measure(most), PATIENCE * size);
    return chart.flaws() === 0 ? chart.clues : null;
  },
};
