import { styleOf } from './styles/index.js';
import { ROLL } from './touches.js';

/**
 * @typedef {object} Stroke One touch, from landing to lifting. Points are in cells from the grid's corner.
 * @property {{x: number, y: number}} start
 * @property {{x: number, y: number}} point It is `start` until the finger has done more than wobble.
 * @property {number[]} path The nodes reached, each beside the one before.
 * @property {boolean} other
 * @property {Sight} sight
 */

/** @typedef {{cell: number, left: number, top: number, right: number, bottom: number}} Sight A cell's pixels, and the cells in view. */

const ALL_IN_SIGHT = { cell: Infinity, left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

// A fast finger skips cells, so the way between two points is walked in steps of this length.
const STEP = 0.1;
// A wobble is a roll of the finger, kept within these shares of a cell.
const WOBBLE = { least: 0.35, most: 0.75 };
// Strokes start this far outside the grid at most, so that a touch on a margin's clue marks nothing.
const OUTSIDE = 0.15;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const isWobble = ({ start, sight }, { x, y }) =>
  Math.hypot(x - start.x, y - start.y) < clamp(ROLL / sight.cell, WOBBLE.least, WOBBLE.most);

/** The finger is still where it landed, give or take a wobble, and has been nowhere else. */
export const isTap = ({ start, point }) => point === start;

/** @returns {Stroke | null} */
export function beginStroke(view, point, other, sight = ALL_IN_SIGHT) {
  const { grid, offset } = styleOf(view).nodes(view);
  const indexOf = (along, count) => {
    const index = clamp(Math.round(along - offset), 0, count - 1);
    return Math.abs(along - offset - index) > 0.5 + OUTSIDE ? -1 : index;
  };
  const node = grid.cellAt(indexOf(point.x, grid.width), indexOf(point.y, grid.height));
  return node < 0 ? null : { start: point, point, path: [node], other, sight };
}

/** The nodes that a finger reaches on its way to a point, after those of `path`. It reaches none that is out of sight. */
function walk(view, { point: from, path, sight }, to) {
  const { nodes, reach } = styleOf(view);
  const { grid, offset } = nodes(view);
  const walked = [...path];

  function stepToward(finger, axis, beyond) {
    const here = grid.placeOf(walked[walked.length - 1]);
    const gap = finger[axis] - offset - here[axis];
    if (Math.abs(gap) <= beyond) return -1;
    const { x, y } = { ...here, [axis]: here[axis] + Math.sign(gap) };
    const [least, most] = axis === 'x' ? [sight.left, sight.right] : [sight.top, sight.bottom];
    const along = { x, y }[axis] + offset;
    return along >= least && along <= most ? grid.cellAt(x, y) : -1;
  }

  const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / STEP);
  for (let step = 1; step <= steps; step++) {
    const finger = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
    for (const [axis, across] of ['xy', 'yx']) {
      if (stepToward(finger, axis, reach) < 0) continue;
      // A finger that has come more than half way back turns at the node before.
      const back = stepToward(finger, across, 0.5);
      if (back === walked[walked.length - 2]) walked.push(back);
      walked.push(stepToward(finger, axis, reach));
    }
  }
  return walked.length > path.length ? walked : path;
}

/** Keeps `path` as it is, by identity, unless the stroke reaches another node. */
export const extendStroke = (view, stroke, point) =>
  isTap(stroke) && isWobble(stroke, point) ? stroke : { ...stroke, point, path: walk(view, stroke, point) };

/** What lifting the finger now would write. */
export function editsOfStroke(view, stroke) {
  const { start, point, path, other } = stroke;
  const style = styleOf(view);
  if (path.length > 1) return style.stroke(view, path, other);
  if (isTap(stroke) || !style.flick) return style.tap(view, start, other);
  return isWobble(stroke, point) ? [] : style.flick(view, start, point, other);
}
