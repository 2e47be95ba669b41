import { unique } from '../../engine/lists.js';
import { drawFrame } from '../common/hintMarks.js';
import { MARK } from '../common/sketch.js';

const GROUP = { layer: MARK, stroke: 'evidence', width: 0.1, square: true };
const CROSS = { layer: MARK, stroke: 'evidence', width: 0.06 };
const DOT = { layer: MARK, fill: 'evidence' };
const RING = { layer: MARK, stroke: 'error', width: 0.06 };
const WAY = { layer: MARK, stroke: 'whatIf', width: 0.06 };
const PUSHED_WAY = { layer: MARK, stroke: 'error', width: 0.06, dash: 0.08, square: true };

/**
 * A branching line through the `cells` that a shape adds, tied to the equal numbers that it has `joined`. It stops short of
 * those and of a `spared` cell, to leave them readable.
 */
function drawWay(sketch, grid, { cells, joined, spared }, shift, paint) {
  const isNumbered = (cell) => cell === spared || joined.includes(cell);
  const towards = (cell, other) => {
    const reach = isNumbered(cell) ? 0.3 : 0;
    const along = (index) => index[cell] + 0.5 + shift + reach * (index[other] - index[cell]);
    return [along(grid.columnOf), along(grid.rowOf)];
  };
  cells.forEach((cell, index) => {
    const neighbours = grid.neighboursOf(cell);
    const earlier = neighbours.filter((next) => cells.slice(0, index).includes(next)).slice(0, 1);
    for (const next of [...neighbours.filter((other) => joined.includes(other)), ...earlier]) {
      sketch.line(...towards(cell, next), ...towards(next, cell), paint);
    }
    if (!isNumbered(cell)) sketch.circle(...towards(cell, cell), 0.08, { layer: MARK, fill: paint.stroke });
  });
}

/** Each way has a track of its own. */
const drawWays = (sketch, grid, ways, paint) =>
  ways.forEach((way, i) => drawWay(sketch, grid, way, (i - (ways.length - 1) / 2) * (0.6 / ways.length), paint));

/** A step's `draw`: the group in question, its ways to grow and a neighbour's, barred cells, counted cells, and what would be harmed. */
export const showPattern =
  ({ grid }, { group = [], ways = [], pushedWays = [], crosses = [], dots = [], rings = [], squares = [] }) =>
  (sketch) => {
    const centre = (cell) => [grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5];
    drawFrame(sketch, grid, group, GROUP);
    drawWays(sketch, grid, ways, WAY);
    drawWays(sketch, grid, pushedWays, PUSHED_WAY);
    for (const cell of unique(crosses)) sketch.cross(...centre(cell), 0.14, CROSS);
    for (const cell of dots) sketch.circle(...centre(cell), 0.09, DOT);
    for (const cell of unique(rings)) sketch.circle(...centre(cell), 0.38, RING);
    for (const cell of unique(squares))
      sketch.rect(grid.columnOf[cell] + 0.14, grid.rowOf[cell] + 0.14, 0.72, 0.72, RING);
  };
