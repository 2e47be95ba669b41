import { styleOf } from './styles/index.js';

/**
 * @typedef {object} Stroke One touch, from landing to lifting. Points are in cells from the grid's corner.
 * @property {{x: number, y: number}} start
 * @property {{x: number, y: number}} point
 * @property {number[]} path The nodes reached, each beside the one before. With only one, it is still a tap.
 * @property {boolean} other
 */

// A fast finger skips cells, so the way between two points is walked in steps of this length.
const STEP = 0.2;
// A finger that has wandered less than this has only wobbled.
const WOBBLE = 0.25;
// Strokes start this far outside the grid at most, so that a touch on a margin's clue marks nothing.
const OUTSIDE = 0.15;

const within = (value, count) => Math.min(Math.max(value, 0), count - 1);

/** @returns {Stroke | null} */
export function beginStroke(view, point, other) {
  const { grid, offset } = styleOf(view).nodes(view);
  const indexOf = (along, count) => {
    const index = within(Math.round(along - offset), count);
    return Math.abs(along - offset - index) > 0.5 + OUTSIDE ? -1 : index;
  };
  const node = grid.cellAt(indexOf(point.x, grid.width), indexOf(point.y, grid.height));
  return node < 0 ? null : { start: point, point, path: [node], other };
}

/** Keeps `path` as it is, by identity, unless the stroke reaches another node. */
export function extendStroke(view, stroke, point) {
  const { start, point: from, path } = stroke;
  if (path.length === 1 && Math.hypot(point.x - start.x, point.y - start.y) < WOBBLE) return stroke;
  const { nodes, reach } = styleOf(view);
  const { grid, offset } = nodes(view);
  const toward = (index, along, count) =>
    Math.abs(along - offset - index) > reach ? within(index + Math.sign(along - offset - index), count) : index;
  const added = [];
  let { x, y } = grid.placeOf(path[path.length - 1]);
  const steps = Math.ceil(Math.hypot(point.x - from.x, point.y - from.y) / STEP);
  for (let step = 1; step <= steps; step++) {
    const nextX = toward(x, from.x + ((point.x - from.x) * step) / steps, grid.width);
    const nextY = toward(y, from.y + ((point.y - from.y) * step) / steps, grid.height);
    if (nextX !== x) added.push(grid.cellAt(nextX, y));
    if (nextY !== y) added.push(grid.cellAt(nextX, nextY));
    [x, y] = [nextX, nextY];
  }
  return { ...stroke, point, path: added.length > 0 ? [...path, ...added] : path };
}

/** What lifting the finger now would write. */
export function editsOfStroke(view, { start, path, other }) {
  const style = styleOf(view);
  return path.length === 1 ? style.tap(view, start, other) : style.stroke(view, path, other);
}
