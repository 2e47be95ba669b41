import { diagonals } from './diagonals.js';
import { digits } from './digits.js';
import { lines } from './lines.js';
import { numbers } from './numbers.js';
import { rectangles } from './rectangles.js';
import { shade } from './shade.js';

const STYLES = { shade, diagonals, digits, numbers, lines, rectangles };

/** @returns {import('./common.js').Style} */
export const styleOf = ({ type }) => STYLES[type.input.style];
