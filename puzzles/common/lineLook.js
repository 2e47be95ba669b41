import { NO, YES } from '../../engine/board.js';
import { colouringTechnique, INNER, PLAIN } from '../../engine/lines/colouring.js';
import { times } from '../../engine/lists.js';
import { writeSlotRows } from './format.js';
import { HELPER_CROSS, PEN_LINE } from './parts.js';
import { centreOf } from './places.js';
import { OVERLAY } from './sketch.js';

/** How the line types draw and write their edges. */

const CROSS_REACH = 0.085;
const WALK = { layer: OVERLAY, stroke: 'whatIf', width: 0.06, dash: 0.11 };
const WALK_END = { layer: OVERLAY, fill: 'whatIf' };

export function drawLine(sketch, { x, y, w, h }, paint = PEN_LINE) {
  sketch.line(x, y, x + w, y + h, paint);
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

/** A walk from face to face, as a dotted trail. Outside the board it stops just past the border. */
export function drawWalk(sketch, board, { faces, moves }) {
  const { grid, outside } = board.faces;
  const shift = board.type.input.nodeOffset + 0.5;
  const middleOf = (face) => [grid.columnOf[face] + shift, grid.rowOf[face] + shift];
  moves.forEach((move, index) => {
    const via = centreOf(move < 0 ? board.placeOfClue(~move) : board.placeOfSlot(move));
    const ends = [faces[index], faces[index + 1]].filter((face) => face !== outside).map(middleOf);
    if (ends.length === 1) ends.push(via.map((at, axis) => at + 0.4 * (at - ends[0][axis])));
    if (ends.length === 2) sketch.polyline([ends[0], via, ends[1]], WALK);
  });
  for (const face of [faces[0], faces[faces.length - 1]]) {
    if (face !== outside) sketch.circle(...middleOf(face), 0.08, WALK_END);
  }
}

export const evenCrossings = colouringTechnique('even-crossings', 3, INNER, drawWalk);
export const insideOutside = colouringTechnique('inside-outside', 4, PLAIN, drawWalk);
