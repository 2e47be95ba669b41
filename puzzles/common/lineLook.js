import { NO, YES } from '../../engine/board.js';
import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { times } from '../../engine/lists.js';
import { writeSlotRows } from './format.js';
import { drawRing } from './hintMarks.js';
import { HELPER_CROSS, PEN_LINE } from './parts.js';
import { centreOf } from './places.js';
import { MARK, OVERLAY, SHADE } from './sketch.js';

/** How the line types draw and write their edges. */

const CROSS_REACH = 0.085;
const DOT_RING_RADIUS = 0.17;
const TRIED_DOTS = [0.125, 0.375, 0.625, 0.875];
const TRIED_DOT_RADIUS = 0.06;
const TRIED_DOT = { layer: OVERLAY, fill: 'whatIf' };
const HIGHLIGHT = { layer: SHADE, stroke: 'whatIf', width: 0.34, opacity: 0.3 };
const FRAME_INSET = 0.12;
const FRAME = { layer: MARK, stroke: 'whatIf', width: 0.07 };

function drawLine(sketch, { x, y, w, h }, paint = PEN_LINE) {
  sketch.line(x, y, x + w, y + h, paint);
}

/** The place of a node. */
export function pointOf({ lattice: { nodes }, type }, node) {
  return { x: nodes.columnOf[node] + type.input.nodeOffset, y: nodes.rowOf[node] + type.input.nodeOffset, w: 0, h: 0 };
}

/** Rings the points that a sentence speaks of, and dots the edges where it tries a line. */
export function drawPointed(sketch, places) {
  for (const place of places) {
    if (place.w + place.h === 0) drawRing(sketch, place, DOT_RING_RADIUS);
    else
      for (const along of TRIED_DOTS)
        sketch.circle(place.x + along * place.w, place.y + along * place.h, TRIED_DOT_RADIUS, TRIED_DOT);
  }
}

function drawCross(sketch, place, paint) {
  const [x, y] = centreOf(place);
  sketch.line(x - CROSS_REACH, y - CROSS_REACH, x + CROSS_REACH, y + CROSS_REACH, paint);
  sketch.line(x - CROSS_REACH, y + CROSS_REACH, x + CROSS_REACH, y - CROSS_REACH, paint);
}

/** The player's lines and crosses. `paintOf(edge)` gives a line its paint. */
export function drawEdgeMarks(sketch, { marks, board }, paintOf = () => PEN_LINE) {
  marks.forEach((mark, edge) => {
    if (mark === YES) drawLine(sketch, board.placeOfSlot(edge), paintOf(edge));
    else if (mark === NO) drawCross(sketch, board.placeOfSlot(edge), HELPER_CROSS);
  });
}

/** A look's `drawFact`. */
export function drawEdgeFact(sketch, { board }, [edge, mask], { colour, opacity }) {
  const place = board.placeOfSlot(edge);
  if (mask === YES) drawLine(sketch, place, { ...PEN_LINE, stroke: colour, opacity });
  else if (mask === NO) drawCross(sketch, place, { ...HELPER_CROSS, stroke: colour, opacity });
}

/** A type's `writeSolution`. */
export function writeEdges(board) {
  const { nodes, horizontalCount } = board.lattice;
  return {
    h: writeSlotRows(board, nodes.width - 1, nodes.height),
    v: writeSlotRows(board, nodes.width, nodes.height - 1, horizontalCount),
  };
}

/** A lattice for a terminal. `nodeText(x, y)` and `faceText(x, y)` give what stands on the nodes and between them. */
export function latticeText(columns, rows, solution, nodeText, faceText = () => ' ') {
  const widest = Math.max(...times(columns * rows, (i) => `${nodeText(i % columns, Math.floor(i / columns))}`.length));
  const at = (x, y) => {
    const [column, row] = [x >> 1, y >> 1];
    if (x % 2 === 1 && y % 2 === 1) return ` ${faceText(column, row)} `;
    if (x % 2 === 1) return solution?.h[row][column] ? '───' : '   ';
    return `${y % 2 === 0 ? nodeText(column, row) : solution?.v[row][column] ? '│' : ' '}`.padStart(widest);
  };
  return times(2 * rows - 1, (y) => times(2 * columns - 1, (x) => at(x, y)).join('')).join('\n');
}

/** A broad band under the edges that a sentence calls highlighted. */
export function drawHighlight(sketch, board, edges) {
  for (const edge of edges) drawLine(sketch, board.placeOfSlot(edge), HIGHLIGHT);
}

/** Crosses that a proof uses, whether or not the player has marked them. */
export function drawCrosses(sketch, board, edges) {
  for (const edge of edges) drawCross(sketch, board.placeOfSlot(edge), HELPER_CROSS);
}

export const crossesAmong = (board, edges) => edges.filter((edge) => board.slots[edge] === NO);

/** A frame just inside some squares of a grid that starts at `shift`, so that the marks on their sides stay visible. */
export function drawInnerFrame(sketch, grid, squares, shift = 0) {
  const members = new Set(squares);
  const near = 0.5 - FRAME_INSET;
  for (const square of squares) {
    const [x, y] = centreOf(grid.placeOf(square));
    for (let side = 0; side < 4; side++) {
      if (members.has(grid.beside[square * 4 + side])) continue;
      const ends = [(side + 1) & 3, (side + 3) & 3].flatMap((along) => {
        const next = grid.beside[square * 4 + along];
        const reach = !members.has(next) ? near : members.has(grid.beside[next * 4 + side]) ? 1 - near : 0.5;
        return [
          shift + x + near * STEP_X[side] + reach * STEP_X[along],
          shift + y + near * STEP_Y[side] + reach * STEP_Y[along],
        ];
      });
      sketch.line(...ends, FRAME);
    }
  }
}
