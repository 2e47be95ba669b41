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

/** A branching line from the group through the cells that a shape adds. Each shape has a track of its own. */
function drawWay(sketch, grid, group, added, shift) {
  const at = (cell) => [grid.columnOf[cell] + 0.5 + shift, grid.rowOf[cell] + 0.5 + shift];
  added.forEach((cell, index) => {
    const from = grid.neighboursOf(cell).find((next) => group.includes(next) || added.slice(0, index).includes(next));
    const [x, y] = at(cell);
    const [fromX, fromY] = at(from ?? cell);
    const reach = group.includes(from) ? 0.65 : 1;
    sketch.line(x, y, x + (fromX - x) * reach, y + (fromY - y) * reach, WAY);
    sketch.circle(x, y, 0.08, WAY_STOP);
  });
}

/** A step's `draw`: the group in question, its ways to grow, barred cells, counted cells, and what would be harmed. */
export const showPattern =
  ({ grid }, { group = [], ways = [], crosses = [], dots = [], rings = [], squares = [] }) =>
  (sketch) => {
    const centre = (cell) => [grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5];
    drawOutline(sketch, grid, group);
    ways.forEach((added, i) => drawWay(sketch, grid, group, added, (i - (ways.length - 1) / 2) * (0.6 / ways.length)));
    for (const cell of unique(crosses)) sketch.cross(...centre(cell), 0.14, CROSS);
    for (const cell of dots) sketch.circle(...centre(cell), 0.09, DOT);
    for (const cell of unique(rings)) sketch.circle(...centre(cell), 0.38, RING);
    for (const cell of unique(squares))
      sketch.rect(grid.columnOf[cell] + 0.14, grid.rowOf[cell] + 0.14, 0.72, 0.72, RING);
  };
