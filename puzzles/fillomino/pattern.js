import { unique } from '../../engine/lists.js';
import { MARK } from '../common/sketch.js';

const GROUP = { layer: MARK, stroke: 'evidence', width: 0.1, square: true };
const CROSS = { layer: MARK, stroke: 'evidence', width: 0.06 };
const DOT = { layer: MARK, fill: 'evidence' };
const RING = { layer: MARK, stroke: 'error', width: 0.06 };
const WAY = { layer: MARK, stroke: 'whatIf', width: 0.06 };
const WAY_STOP = { layer: MARK, fill: 'whatIf' };

function drawOutline(sketch, grid, cells) {
  for (const cell of cells) {
    const { x, y } = grid.placeOf(cell);
    const corners = [x, y, x + 1, y, x + 1, y + 1, x, y + 1, x, y];
    for (let side = 0; side < 4; side++) {
      if (!cells.includes(grid.beside[cell * 4 + side])) sketch.line(...corners.slice(side * 2, side * 2 + 4), GROUP);
    }
  }
}

/**
 * A branching line through the cells that a shape adds, tied to the equal numbers that it joins. It stops short of the
 * `numbered` cells, to leave them readable. Each shape has a track of its own.
 */
function drawWay(sketch, grid, numbered, added, shift) {
  const towards = (cell, other) => {
    const reach = numbered.includes(cell) ? 0.3 : 0;
    const along = (index) => index[cell] + 0.5 + shift + reach * (index[other] - index[cell]);
    return [along(grid.columnOf), along(grid.rowOf)];
  };
  added.forEach((cell, index) => {
    const neighbours = grid.neighboursOf(cell);
    const joined = neighbours.filter((next) => numbered.includes(next) && !added.includes(next));
    const earlier = neighbours.filter((next) => added.slice(0, index).includes(next)).slice(0, 1);
    for (const next of [...joined, ...earlier]) sketch.line(...towards(cell, next), ...towards(next, cell), WAY);
    if (!numbered.includes(cell)) sketch.circle(...towards(cell, cell), 0.08, WAY_STOP);
  });
}

/** A step's `draw`: the group in question, its ways to grow, barred cells, counted cells, and what would be harmed. */
export const showPattern =
  ({ grid }, { group = [], ways = [], numbered = [], crosses = [], dots = [], rings = [], squares = [] }) =>
  (sketch) => {
    const centre = (cell) => [grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5];
    drawOutline(sketch, grid, group);
    ways.forEach((added, i) =>
      drawWay(sketch, grid, numbered, added, (i - (ways.length - 1) / 2) * (0.6 / ways.length)),
    );
    for (const cell of unique(crosses)) sketch.cross(...centre(cell), 0.14, CROSS);
    for (const cell of dots) sketch.circle(...centre(cell), 0.09, DOT);
    for (const cell of unique(rings)) sketch.circle(...centre(cell), 0.38, RING);
    for (const cell of unique(squares))
      sketch.rect(grid.columnOf[cell] + 0.14, grid.rowOf[cell] + 0.14, 0.72, 0.72, RING);
  };
