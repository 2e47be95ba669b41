import { unique } from '../../engine/lists.js';

// The sizes that a new region aims for. Many end up smaller, where no number fits.
const AIMS = [3, 4, 4, 5, 5, 5, 6, 6, 6, 6];
const TRIES_A_CELL = 60;
const MOST_LONE_PERCENT = 7;

/** Regions and their numbers, grown together. Each region holds 1 to its size throughout, and no two numbers are too close. */
class Planting {
  constructor(grid, random, largest) {
    this.grid = grid;
    this.random = random;
    this.largest = largest;
    // For each number and line, where the number is, as bits. A region is left out of them while it grows.
    this.inRows = new Int32Array((largest + 1) * grid.height);
    this.inColumns = new Int32Array((largest + 1) * grid.width);
    // Each cell's region, as its cells in the order of their numbers.
    this.regionOf = new Array(grid.size).fill(null);
    this.free = random.order(grid.size);
    this.triedNumbers = 0;
  }

  /** Adds a region's numbers to the masks of the lines, or takes them out. */
  toggle(region) {
    const { rowOf, columnOf, height, width } = this.grid;
    const { inRows, inColumns } = this;
    for (let number = region.length; number > 0; number--) {
      const cell = region[number - 1];
      inRows[number * height + rowOf[cell]] ^= 1 << columnOf[cell];
      inColumns[number * width + columnOf[cell]] ^= 1 << rowOf[cell];
    }
  }

  /** Whether the number is nowhere within its reach of a cell. */
  fits(cell, number) {
    const { rowOf, columnOf, height, width } = this.grid;
    const x = columnOf[cell];
    const y = rowOf[cell];
    const across = (this.inRows[number * height + y] << number) >> x;
    const down = (this.inColumns[number * width + x] << number) >> y;
    return ((across | down) & ((2 << (2 * number)) - 1)) === 0;
  }

  /** Finds a cell a number up to `size`, moving the region's other numbers along if that helps. */
  seat(cell, region, size) {
    const first = this.random.below(size);
    for (let i = 0; i < size; i++) {
      const number = ((first + i) % size) + 1;
      if (((this.triedNumbers >> number) & 1) === 1 || !this.fits(cell, number)) continue;
      this.triedNumbers |= 1 << number;
      if (number < size && !this.seat(region[number - 1], region, size)) continue;
      region[number - 1] = cell;
      return true;
    }
    return false;
  }

  add(cell, region) {
    this.triedNumbers = 0;
    if (region.length >= this.largest || !this.seat(cell, region, region.length + 1)) return false;
    this.regionOf[cell] = region;
    return true;
  }

  /** A random neighbour, or -1 off the board. */
  neighbour(cell) {
    return this.grid.beside[cell * 4 + this.random.below(4)];
  }

  startRegion(cell) {
    const region = [];
    if (!this.add(cell, region)) return false;
    const aim = this.random.pick(AIMS);
    for (let tries = 0; tries < 6 * aim && region.length < aim; tries++) {
      const next = this.neighbour(this.random.pick(region));
      if (next >= 0 && this.regionOf[next] === null) this.add(next, region);
    }
    this.toggle(region);
    return true;
  }

  joinNeighbour(cell) {
    const first = this.random.below(4);
    for (let turn = 0; turn < 4; turn++) {
      const other = this.grid.beside[cell * 4 + ((first + turn) & 3)];
      const region = other < 0 ? null : this.regionOf[other];
      if (region === null || region.length >= this.largest) continue;
      this.toggle(region);
      const hasJoined = this.add(cell, region);
      this.toggle(region);
      if (hasJoined) return true;
    }
    return false;
  }

  dissolve(region) {
    this.toggle(region);
    for (let i = 0; i < region.length; i++) {
      this.regionOf[region[i]] = null;
      this.free.push(region[i]);
    }
  }

  /** A cell that can neither join a region nor start one breaks up a neighbouring region, and is tried again first. */
  fill() {
    for (let tries = TRIES_A_CELL * this.grid.size; this.free.length > 0 && tries > 0; tries--) {
      const cell = this.free.pop();
      if (this.regionOf[cell] !== null || this.joinNeighbour(cell) || this.startRegion(cell)) continue;
      const other = this.neighbour(cell);
      if (other >= 0 && this.regionOf[other] !== null) this.dissolve(this.regionOf[other]);
      this.free.push(cell);
    }
    return this.free.length === 0;
  }
}

/** The clues of a board with every number given, or null if this try fails or leaves too many one-cell regions. */
export function plantRegions(grid, random, largest) {
  const planting = new Planting(grid, random, largest);
  if (!planting.fill()) return null;
  const regions = unique(planting.regionOf);
  const lone = regions.filter((region) => region.length === 1).length;
  if (100 * (lone - 1) > MOST_LONE_PERCENT * grid.size) return null;
  const clues = new Int32Array(2 * grid.size);
  regions.forEach((region, id) => {
    region.forEach((cell, index) => {
      clues[cell] = index + 1;
      clues[grid.size + cell] = id;
    });
  });
  return clues;
}
