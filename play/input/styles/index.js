import { claims } from './claims.js';
import { diagonals } from './diagonals.js';
import { digits } from './digits.js';
import { lines } from './lines.js';
import { numbers } from './numbers.js';
import { paths } from './paths.js';
import { rectangles } from './rectangles.js';
import { runs } from './runs.js';
import { shade } from './shade.js';
import { tints } from './tints.js';
import { walls } from './walls.js';

const STYLES = { shade, diagonals, digits, numbers, lines, rectangles, runs, paths, tints, walls, claims };

/**
 * How input is answered: by the tool in the `hand`, if there is one, or else as the type asks.
 * @returns {import('./common.js').Style}
 */
export const styleOf = ({ type: { input } }, hand) => STYLES[hand?.tool ?? input.variant ?? input.style];
