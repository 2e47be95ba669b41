import { bitCount, bitIndexes } from '../../engine/bits.js';
import { ROW } from '../../engine/candidates/layout.js';
import { sum, times } from '../../engine/lists.js';
import { ALL_DIGITS, combinationsOf, HIGHEST, SUM_OF } from './combinations.js';

const SETTLING_ROUNDS = 2;
const MOST_MENDING_ROUNDS = 30;

/** By mask of digits: how many combinations have the same length and sum, and the mask with each digit `d` as `10 - d`. */
const LOOSENESS = times(ALL_DIGITS + 1, (digits) => combinationsOf(bitCount(digits >> 1), SUM_OF[digits]).length);
const MIRRORED = times(ALL_DIGITS + 1, (digits) => sum(bitIndexes(digits).map((digit) => 1 << (HIGHEST + 1 - digit))));

/** The rectangles that runs make: their sides (top, bottom, left, right), and their corners in reading order. */
function rectanglesOf({ units, unitsOf }) {
  const rectangles = [];
  units.forEach(({ kind, cells, crossings }, top) => {
    for (let i = 0; kind === ROW && i < cells.length; i++) {
      for (let j = i + 1; j < cells.length; j++) {
        for (const below of units[crossings[i]].cells) {
          const bottom = unitsOf[below][0];
          if (below <= cells[i] || !units[bottom].crossings.includes(crossings[j])) continue;
          const runs = [top, bottom, crossings[i], crossings[j]];
          rectangles.push({ runs, corners: [cells[i], cells[j], below, below + j - i] });
        }
      }
    }
  });
  return rectangles;
}

// In a mask of the amounts that a digit can rise by, the bit for none.
const UNCHANGED = HIGHEST;

/** The rise of one digit and fall of another that would make them equal, if there is one. */
const meeting = (gap) => ((gap & 1) === 0 ? 1 << (UNCHANGED + gap / 2) : 0);

/** The planted digits of a board whose walls are laid. It keeps the sums in `clues` true to them. */
export class Filling {
  constructor(board, clues, random) {
    this.random = random;
    this.units = board.units;
    this.unitsOf = board.unitsOf;
    this.clues = clues;
    this.digits = new Int32Array(board.grid.size);
    this.held = new Int32Array(board.units.length);
    this.rectangles = rectanglesOf(board);
    this.rectanglesByRun = board.units.map(() => []);
    for (const rectangle of this.rectangles)
      for (const run of rectangle.runs) this.rectanglesByRun[run].push(rectangle);
  }

  write(cell, digit) {
    const { digits, held } = this;
    const own = this.unitsOf[cell];
    for (let i = 0; i < 2; i++) {
      held[own[i]] = (held[own[i]] & ~(1 << digits[cell])) | (1 << digit);
      this.clues[this.units[own[i]].clue] = SUM_OF[held[own[i]]];
    }
    digits[cell] = digit;
  }

  /** A digit that is not yet in the cell's runs and leaves their sums few combinations, give or take `noise`. Or else 0. */
  pickDigit(cell, noise, mayKeep) {
    const own = 1 << this.digits[cell];
    const across = this.held[this.unitsOf[cell][0]] & ~own;
    const down = this.held[this.unitsOf[cell][1]] & ~own;
    const taken = across | down | (mayKeep ? 0 : own);
    let best = 0;
    for (let digit = 1, lowest = Infinity; digit <= HIGHEST; digit++) {
      const bit = 1 << digit;
      if ((taken & bit) !== 0) continue;
      const cost = LOOSENESS[across | bit] + LOOSENESS[down | bit] + this.random.below(noise);
      if (cost >= lowest) continue;
      lowest = cost;
      best = digit;
    }
    return best;
  }

  /** Whether two opposite corners could rise and the other two fall as much. That keeps every sum: a second solution. */
  isSwappable({ runs, corners }) {
    const { digits, held } = this;
    const a = digits[corners[0]];
    const b = digits[corners[1]];
    const c = digits[corners[2]];
    const d = digits[corners[3]];
    const top = ALL_DIGITS ^ held[runs[0]] ^ (1 << a) ^ (1 << b);
    const bottom = ALL_DIGITS ^ held[runs[1]] ^ (1 << c) ^ (1 << d);
    const left = ALL_DIGITS ^ held[runs[2]] ^ (1 << a) ^ (1 << c);
    const right = ALL_DIGITS ^ held[runs[3]] ^ (1 << b) ^ (1 << d);
    const rises = ((top & left) << (UNCHANGED - a)) & ((bottom & right) << (UNCHANGED - d)) & ~(1 << UNCHANGED);
    const amounts = rises & (MIRRORED[top & right] << (b - 1)) & (MIRRORED[bottom & left] << (c - 1));
    return amounts !== 0 && (amounts & ~(meeting(b - a) | meeting(c - a) | meeting(b - d) | meeting(c - d))) !== 0;
  }

  /** How many swappable rectangles a cell's digit has a say in. */
  swapsNear(cell) {
    let swaps = 0;
    for (let way = 0; way < 2; way++) {
      const rectangles = this.rectanglesByRun[this.unitsOf[cell][way]];
      for (let i = 0; i < rectangles.length; i++) if (this.isSwappable(rectangles[i])) swaps++;
    }
    return swaps;
  }

  /** Tries another digit in a cell, and keeps it if that leaves at most `mostSwaps` near it. Tells whether it did. */
  redraw(cell, noise, mostSwaps) {
    const old = this.digits[cell];
    this.write(cell, this.pickDigit(cell, noise, false) || old);
    if (this.digits[cell] !== old && this.swapsNear(cell) <= mostSwaps) return true;
    this.write(cell, old);
    return false;
  }

  /** Fills the cells so that no rectangle is swappable, and tells whether it could. */
  plant(cells, noise) {
    for (let round = 0; round < SETTLING_ROUNDS; round++) {
      for (const cell of cells) {
        const digit = this.pickDigit(cell, noise, true);
        if (digit === 0) return false;
        this.write(cell, digit);
      }
    }
    for (let round = 0; round < MOST_MENDING_ROUNDS; round++) {
      const swappable = this.rectangles.filter((rectangle) => this.isSwappable(rectangle));
      if (swappable.length === 0) return true;
      for (const { corners } of swappable) {
        const cell = this.random.pick(corners);
        this.redraw(cell, noise, this.swapsNear(cell));
      }
    }
    return false;
  }
}
