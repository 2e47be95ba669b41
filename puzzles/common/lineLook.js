import { NO, YES } from '../../engine/board.js';
import { colouringTechnique, INNER, PLAIN } from '../../engine/lines/colouring.js';
import { corridorTechnique } from '../../engine/lines/loop.js';
import { sealedOffTechnique } from '../../engine/lines/sealedOff.js';
import { cheapest, sum, times } from '../../engine/lists.js';
import { writeSlotRows } from './format.js';
import { drawRing, TRIED_LINE } from './hintMarks.js';
import { HELPER_CROSS, PEN_LINE } from './parts.js';
import { centreOf } from './places.js';
import { MARK, OVERLAY } from './sketch.js';

/** How the line types draw and write their edges. */

const CROSS_REACH = 0.085;
const DOT_RING_RADIUS = 0.17;
const SPOT_RING_RADIUS = 0.24;
const WALK = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.11 };
const SIDE_SPOTS = ['paper', 'whatIf'].map((fill) => ({ layer: OVERLAY, fill, stroke: 'whatIf', width: 0.04 }));

function drawLine(sketch, { x, y, w, h }, paint = PEN_LINE) {
  sketch.line(x, y, x + w, y + h, paint);
}

/** Rings the points that a sentence speaks of, and dots the edges where it tries a line. */
export function drawPointed(sketch, places) {
  for (const place of places) {
    if (place.w + place.h === 0) drawRing(sketch, place, DOT_RING_RADIUS);
    else drawLine(sketch, place, { ...TRIED_LINE, layer: OVERLAY });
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

/** The corners passed on the shorter way between two points of a square frame. */
function cornersBetween(first, last, { left, top, right, bottom }) {
  const corners = [
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
  const sideOf = ([x, y]) => [y === top, x === right, y === bottom, x === left].indexOf(true);
  const clockwise = (from, to) => times((sideOf(to) - sideOf(from)) & 3, (i) => corners[(sideOf(from) + i) & 3]);
  const lengthOf = (way) =>
    sum(
      [...way, last].map(
        ([x, y], i) => Math.abs(x - (way[i - 1] ?? first)[0]) + Math.abs(y - (way[i - 1] ?? first)[1]),
      ),
    );
  return cheapest([clockwise(first, last), clockwise(last, first).reverse()], lengthOf);
}

/** Where a face's spot goes: to one side of any number there. */
function spotOf({ faces: { grid }, type }, face) {
  const shift = type.input.nodeOffset > 0 ? 1 : 0.26;
  return [grid.columnOf[face] + shift, grid.rowOf[face] + shift];
}

/** A solid spot on each face inside the loop and a hollow one on each outside. */
function drawSides(sketch, board, sides) {
  for (const [face, side] of sides) {
    if (face !== board.faces.outside) sketch.circle(...spotOf(board, face), 0.12, SIDE_SPOTS[side]);
  }
}

/** The sides of some faces, a ring round those that are only supposed, and a dotted wall across the gaps round a piece. */
function drawSealing(sketch, board, { sides, supposed, gaps }) {
  drawSides(sketch, board, sides);
  for (const [x, y] of supposed.map((face) => spotOf(board, face)))
    drawRing(sketch, { x, y, w: 0, h: 0 }, SPOT_RING_RADIUS);
  for (const gap of gaps) drawLine(sketch, board.placeOfSlot(gap), TRIED_LINE);
}

/**
 * A walk from face to face, as a dotted trail. Where it leaves the board, it runs along just outside.
 * If it starts or ends out there, `ends` may give the edges that its two ends lie beyond.
 */
export function drawWalk(sketch, board, { faces, moves, sides }, ends = []) {
  const { grid, outside } = board.faces;
  const { nodeOffset } = board.type.input;
  // Clear of the outermost lines, and of any pearls on them.
  const gap = 0.22 + 0.4 * nodeOffset;
  const near = nodeOffset - gap;
  const frame = { left: near, top: near, right: grid.width + nodeOffset + gap, bottom: grid.height + nodeOffset + gap };
  const middleOf = (face) => [grid.columnOf[face] + nodeOffset + 0.5, grid.rowOf[face] + nodeOffset + 0.5];
  const viaOf = (move) => centreOf(move < 0 ? board.placeOfClue(~move) : board.placeOfSlot(move));
  const exitOf = (move) => {
    const [x, y] = viaOf(move);
    const exits = [
      [x, frame.top],
      [frame.right, y],
      [x, frame.bottom],
      [frame.left, y],
    ];
    return cheapest(exits, (exit) => Math.abs(exit[0] - x) + Math.abs(exit[1] - y));
  };
  const roundOutside = (exits) =>
    exits.length === 2 ? [exits[0], ...cornersBetween(...exits, frame), exits[1]] : exits;
  const movesRound = (i) => [moves[i - 1] ?? ends[0], moves[i] ?? ends[1]].filter((move) => move !== undefined);
  const points = faces.flatMap((face, i) => [
    ...(face === outside ? roundOutside(movesRound(i).map(exitOf)) : [middleOf(face)]),
    ...moves.slice(i, i + 1).map(viaOf),
  ]);
  sketch.polyline(points, WALK);
  drawSides(sketch, board, sides);
}

export const loopingCorridor = corridorTechnique('looping-corridor', 3, drawPointed, () => -1);
export const evenCrossings = colouringTechnique('even-crossings', 3, INNER, drawWalk);
export const insideOutside = colouringTechnique('inside-outside', 4, PLAIN, drawWalk);
export const sealedOff = sealedOffTechnique(drawSealing);
