import { bitCount, lowestBitIndex } from '../bits.js';
import { digitsUpTo } from './board.js';

function randomBit(random, mask) {
  let rest = mask;
  for (let skip = random.below(bitCount(mask)); skip > 0; skip--) rest &= rest - 1;
  return rest & -rest;
}

/** Random digits for a layout in which every unit holds 1 to `highest`. */
export function plantDigits({ units, unitsOf }, highest, random) {
  const used = new Int32Array(units.length);
  const untried = new Int32Array(unitsOf.length);
  const digits = new Int32Array(unitsOf.length);
  const toggle = (cell) => {
    for (let i = 0; i < unitsOf[cell].length; i++) used[unitsOf[cell][i]] ^= 1 << digits[cell];
  };
  for (let cell = 0; cell < digits.length; cell++) {
    untried[cell] = digitsUpTo(highest);
    for (let i = 0; i < unitsOf[cell].length; i++) untried[cell] &= ~used[unitsOf[cell][i]];
    while (untried[cell] === 0) toggle(--cell);
    const bit = randomBit(random, untried[cell]);
    untried[cell] ^= bit;
    digits[cell] = lowestBitIndex(bit);
    toggle(cell);
  }
  return digits;
}

/** Planted digits as a board's `truth`. */
export const masksOf = (digits) => digits.map((digit) => 1 << digit);
