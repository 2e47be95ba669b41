import { bitCount, bitIndexes } from '../../engine/bits.js';
import { digitsUpTo } from '../../engine/candidates/board.js';
import { sum, times } from '../../engine/lists.js';

export const HIGHEST = 9;
export const HIGHEST_SUM = 45;
export const ALL_DIGITS = digitsUpTo(HIGHEST);

/** By mask of digits. */
export const SUM_OF = Int32Array.from(times(ALL_DIGITS + 1, (digits) => sum(bitIndexes(digits))));

const table = times(HIGHEST + 1, () => times(HIGHEST_SUM + 1, () => []));
for (let digits = 2; digits <= ALL_DIGITS; digits += 2) table[bitCount(digits)][SUM_OF[digits]].push(digits);
// In the order that people list them: by lowest digit first.
const spelt = (digits) => Number(bitIndexes(digits).join(''));
for (const list of table.flat()) list.sort((a, b) => spelt(a) - spelt(b));

const NONE = [];

/** The sets of `length` different digits that add up to `total`, as masks. */
export const combinationsOf = (length, total) => (length > HIGHEST ? NONE : table[length][total]);

export const asSum = (digits) => bitIndexes(digits).join('+');
