import { bitCount, bitIndexes, lowestBitIndex } from '../bits.js';
import { times } from '../lists.js';
import { everyUnit, STRIDE, UNWRITTEN } from './board.js';
import { candidatesFact, cellsAt, confinement, drawingOf, placesOf, struckDigits, targetsOf } from './evidence.js';
import { candidatesStops, groundsOf, placesStop, restated, withGrounds } from './grounds.js';

// A table spares the call for masks of up to nine digits or cells.
const SMALL = 1 << 10;
const BIT_COUNTS = times(SMALL, bitCount);

/** Finds `size` items whose masks have at most `width` bits between them: the search behind subsets and fish. */
export class SubsetSearch {
  /** `onFound(board, site, items, union)` gets the items as bits, and returns true to stop. */
  constructor(size, width, onFound) {
    this.size = size;
    this.width = width;
    this.onFound = onFound;
    this.items = new Int32Array(STRIDE);
    this.masks = new Int32Array(STRIDE);
    this.count = 0;
  }

  offer(item, mask) {
    if (mask === 0 || (mask < SMALL ? BIT_COUNTS[mask] : bitCount(mask)) > this.width) return;
    this.items[this.count] = item;
    this.masks[this.count++] = mask;
  }

  /** Searches what has been offered since the last run. */
  run(board, site) {
    const stopped = this.count >= this.size && this.extend(board, site, 0, this.size, 0, 0);
    this.count = 0;
    return stopped;
  }

  extend(board, site, from, left, items, union) {
    if (left === 0) return this.onFound(board, site, items, union);
    const { masks, width } = this;
    for (let i = from, last = this.count - left; i <= last; i++) {
      const wider = union | masks[i];
      if ((wider < SMALL ? BIT_COUNTS[wider] : bitCount(wider)) > width) continue;
      if (this.extend(board, site, i + 1, left - 1, items | (1 << this.items[i]), wider)) return true;
    }
    return false;
  }
}

const SIZE_NAMES = { 2: 'pair', 3: 'triple' };

function strikeOutside(board, unit, positions, digits) {
  const { slots } = board;
  const { cells } = board.units[unit];
  for (let i = 0; i < cells.length; i++) {
    if ((slots[cells[i]] & digits) !== 0 && ((positions >> i) & 1) === 0) board.strike(cells[i], digits);
  }
  return board.step(positions, digits);
}

function strikeInside(board, unit, digits, positions) {
  const { cells } = board.units[unit];
  for (let rest = positions; rest !== 0; rest &= rest - 1) board.strike(cells[lowestBitIndex(rest)], ~digits);
  return board.step(positions, digits);
}

function valuesOf(board, digits) {
  const [first, second] = bitIndexes(digits);
  return { first, second, digits: bitIndexes(digits), struck: struckDigits(board) };
}

/** `size` cells of a unit, or up to `largest`, have only as many digits between them. */
export function nakedSubset({ size, largest = size, ...fields }) {
  const searches = times(largest - size + 1, (i) => new SubsetSearch(size + i, size + i, strikeOutside));
  const technique = {
    id: `naked-${SIZE_NAMES[size]}`,
    scope: everyUnit,
    find(board, unit) {
      const { cells } = board.units[unit];
      const { slots } = board;
      const empty = cells.length - bitCount(board.placed[unit]);
      for (let extra = 0; extra < searches.length && size < empty; extra++) {
        // With fewer empty cells, the other cells make a smaller hidden subset.
        if (extra > 0 && empty < 2 * (size + extra)) break;
        for (let i = 0; i < cells.length; i++) {
          const mask = slots[cells[i]];
          if ((mask & UNWRITTEN) !== 0) searches[extra].offer(i, mask ^ UNWRITTEN);
        }
        if (searches[extra].run(board, unit)) return true;
      }
      return false;
    },
    explain: (board, unit, positions, digits) => ({
      key: bitCount(positions) === size ? 'text' : 'quad',
      values: valuesOf(board, digits),
      premises: cellsAt(board, unit, positions).map((cell) => candidatesFact(board, cell)),
      area: board.units[unit].area,
      home: board.units[unit].area,
    }),
    ...fields,
  };
  return withGrounds(technique, (board, premises) => premises.flatMap(([cell]) => candidatesStops(board, cell)));
}

/** `size` digits that a unit must hold have only `size` cells between them. */
export function hiddenSubset({ size, ...fields }) {
  const id = `hidden-${SIZE_NAMES[size]}`;
  const search = new SubsetSearch(size, size, strikeInside);
  return {
    id,
    scope: everyUnit,
    find(board, unit) {
      const missing = board.missingFrom(unit);
      if (bitCount(missing) < size) return false;
      const places = board.placesIn(unit);
      for (let digit = 1, rest = missing >> 1; rest !== 0; digit++, rest >>= 1) {
        if ((rest & 1) !== 0) search.offer(digit, places[unit * STRIDE + digit]);
      }
      return search.run(board, unit);
    },
    explain(board, unit, positions, digits) {
      const { premises, clues, area } = confinement(board, unit, digits, cellsAt(board, unit, positions));
      const spots = bitIndexes(digits).flatMap((digit) => placesOf(board, unit, digit).map((cell) => [cell, digit]));
      const draw = drawingOf(board, {
        spots,
        targets: targetsOf(board).map((target) => ({ ...target, kept: 0 })),
      });
      const told = { values: valuesOf(board, digits), premises, clues, focus: [], area, home: area, draw };
      const walk = () => [
        ...groundsOf(board, premises),
        ...bitIndexes(digits).flatMap((digit) => [...board.walkRequired(unit, digit), placesStop(board, unit, digit)]),
        restated(id, told),
      ];
      return { ...told, walk };
    },
    ...fields,
  };
}
