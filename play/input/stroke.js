import { AT_REST, newHand } from './hand.js';
import { styleOf } from './styles/index.js';
import { ROLL } from './touches.js';

/**
 * @typedef {object} Stroke One touch, from landing to lifting. Points are in cells from the grid's corner.
 * @property {{x: number, y: number}} start
 * @property {{x: number, y: number}} point It is `start` until the finger has done more than wobble.
 * @property {number[]} path The nodes reached, each beside the one before. A touch on a margin has none.
 * @property {import('./hand.js').Hand} hand As it was when the finger landed.
 * @property {boolean} [isRepeat] It follows a tap on the same node at once.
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

/** The column and row of the node at a point. Each is -1 beyond the grid or what is in sight of it. */
function nodeAt(view, { start, sight, hand }) {
  const { grid, offset } = styleOf(view, hand).nodes(view);
  const indexOf = (along, count, least, most) => {
    const index = clamp(Math.round(along - offset), 0, count - 1);
    return Math.abs(along - offset - index) > 0.5 + OUTSIDE || along <= least || along >= most ? -1 : index;
  };
  return {
    x: indexOf(start.x, grid.width, sight.left, sight.right),
    y: indexOf(start.y, grid.height, sight.top, sight.bottom),
  };
}

/** `other` asks for the mark that the palette is not on. @returns {Stroke | null} */
export function beginStroke(view, point, other, sight = ALL_IN_SIGHT, hand = newHand(view)) {
  const style = styleOf(view, hand);
  const stroke = { start: point, point, path: [], other: other !== hand.other, sight, hand };
  const { x, y } = nodeAt(view, stroke);
  const node = style.nodes(view).grid.cellAt(x, y);
  if (node >= 0) return { ...stroke, path: [node] };
  return style.tapMargin ? stroke : null;
}

/** The nodes that a finger reaches on its way to a point, after those of `path`. It reaches none that is out of sight. */
function walk(view, { point: from, path, sight, hand }, to) {
  const { nodes, reach } = styleOf(view, hand);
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

/** The straight way from the first node. It can change between its row and its column until it is three nodes long. */
function walkStraight(view, stroke, to) {
  const { start, path } = stroke;
  const isAcross =
    path.length > 2 ? Math.abs(path[1] - path[0]) === 1 : Math.abs(to.x - start.x) > Math.abs(to.y - start.y);
  const { x, y } = nodeAt(view, stroke);
  const middle = { x: x + 0.5, y: y + 0.5 };
  const end = isAcross ? { ...middle, x: to.x } : { ...middle, y: to.y };
  const walked = walk(view, { ...stroke, point: middle, path: path.slice(0, 1) }, end);
  return String(walked) === String(path) ? path : walked;
}

/** Keeps `path` as it is, by identity, unless the stroke reaches another node. */
export function extendStroke(view, stroke, point) {
  if (isTap(stroke) && isWobble(stroke, point)) return stroke;
  if (stroke.path.length === 0) return { ...stroke, point };
  const { isStraight } = styleOf(view, stroke.hand);
  return { ...stroke, point, path: (isStraight ? walkStraight : walk)(view, stroke, point) };
}

function editsOfStroke(view, style, stroke) {
  const { start, point, path, other } = stroke;
  if (path.length > 1) return style.stroke(view, path, other);
  if (isTap(stroke) || !style.flick) return style.tap(view, start, other);
  return isWobble(stroke, point) ? [] : style.flick(view, start, point, other);
}

/** What lifting the finger now would do. @returns {import('./styles/common.js').Outcome} */
export function outcomeOfStroke(view, stroke) {
  const { path, hand } = stroke;
  const style = styleOf(view, hand);
  if (path.length === 0) return isTap(stroke) ? style.tapMargin(view, nodeAt(view, stroke)) : {};
  const outcome = style.touch?.(view, stroke) ?? { edits: editsOfStroke(view, style, stroke) };
  return { ...outcome, hand: { ...AT_REST, cursor: path[path.length - 1], ...outcome.hand } };
}
