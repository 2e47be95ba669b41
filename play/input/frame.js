import { Sketch } from '../../puzzles/common/sketch.js';
import { typeById } from '../../puzzles/index.js';

/**
 * @typedef {object} Frame A board's size in whole pixels.
 * @property {number} cell
 * @property {number} left Before the grid's corner.
 * @property {number} top
 * @property {number} width With the margins.
 * @property {number} height
 * @property {boolean} pinsClues The left and top margins stay in view under a zoom.
 */

// Room for the outer half of the border.
const PADDING = 2;

// An even size is centred on whole pixels.
const even = (length) => length + (length % 2);

/** The largest frame that fits. @returns {Frame} */
export function frameOf(puzzle, { width, height = Infinity, largestCell = Infinity }) {
  const { look } = typeById(puzzle.type);
  const margins = look.margins(puzzle);
  const across = margins.left + puzzle.width + margins.right;
  const down = margins.top + puzzle.height + margins.bottom;
  const fitting = Math.min((width - 2 * PADDING) / across, (height - 2 * PADDING) / down, largestCell);
  const cell = Math.max(1, Math.floor(fitting));
  const room = (margin) => PADDING + Math.floor(margin * cell);
  return {
    cell,
    left: room(margins.left),
    top: room(margins.top),
    width: even(room(margins.left) + puzzle.width * cell + room(margins.right)),
    height: even(room(margins.top) + puzzle.height * cell + room(margins.bottom)),
    pinsClues: Boolean(look.pinsClues),
  };
}

export const sketchIn = ({ cell, left, top }) => new Sketch(cell, left, top);

/** A place as a box in the frame's pixels. */
export const boxOf = ({ cell, left, top }, { x, y, w, h }) => ({
  left: left + x * cell,
  top: top + y * cell,
  width: w * cell,
  height: h * cell,
});
