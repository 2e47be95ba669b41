import { EITHER, NO, YES } from '../board.js';
import { cheapest, range, unique } from '../lists.js';
import { coloursOf, PLAIN, trailsFrom } from './colouring.js';

/** The inside of a loop is all in one piece, and so is the outside. */

const UNKNOWN = 2;

function scratchOf(board) {
  const count = board.faces.outside + 1;
  if (board.sealing) return board.sealing;
  board.sealing = {
    sides: new Uint8Array(count),
    reached: new Uint8Array(count),
    previous: new Int32Array(count),
    suspects: new Uint8Array(count * 2),
    queue: new Int32Array(count),
  };
  return board.sealing;
}

/** Notes each face as outside (0), inside (1) or unknown, if the faces of `colour` were outside. */
function assign(board, colours, colour) {
  const { outside } = board.faces;
  const { sides } = board.sealing;
  for (let face = 0; face <= outside; face++) {
    const own = colours[face];
    sides[face] = own >> 1 === outside ? own & 1 : own >> 1 === colour >> 1 ? own ^ colour : UNKNOWN;
  }
}

/** Marks all that `start` can reach without crossing a line or the other side. */
function spread(board, start) {
  const { slots } = board;
  const { edgesOf, neighboursOf } = board.faces;
  const { sides, reached, previous, queue } = board.sealing;
  const otherSide = sides[start] ^ 1;
  let queued = 1;
  reached.fill(0);
  reached[start] = 1;
  queue[0] = start;
  for (let head = 0; head < queued; head++) {
    const face = queue[head];
    const neighbours = neighboursOf[face];
    for (let i = 0, end = neighbours.length; i < end; i++) {
      const other = neighbours[i];
      if (reached[other] === 1 || sides[other] === otherSide || slots[edgesOf[face][i]] === YES) continue;
      reached[other] = 1;
      previous[other] = face;
      queue[queued++] = other;
    }
  }
}

/** A face of `side` that the last face of that side cannot reach, or -1. */
function strandedFace(board, side) {
  const { sides, reached } = board.sealing;
  const start = sides.lastIndexOf(side);
  if (start < 0) return -1;
  spread(board, start);
  for (let face = 0; face < start; face++) if (sides[face] === side && reached[face] === 0) return face;
  return -1;
}

/**
 * For each colour, a bit for each side that might be cut in two if that colour were outside. A face matters to a side only if
 * it is out of that side's reach, or lies on the way found to a face that is or would be of that side.
 */
function suspectsOf(board, colours) {
  const { sides, reached, previous, suspects } = scratchOf(board);
  suspects.fill(0);
  assign(board, colours, -1);
  for (let side = 0; side < 2; side++) {
    const start = sides.lastIndexOf(side);
    if (start < 0) reached.fill(0);
    else spread(board, start);
    for (let face = 0, end = sides.length; face < end; face++) {
      if (reached[face] === 0) suspects[colours[face] ^ side] |= 1 << side;
      if (reached[face] === 0 || face === start) continue;
      for (let on = previous[face]; sides[on] === UNKNOWN; on = previous[on]) {
        if (sides[face] === side || colours[on] === (colours[face] ^ 1)) suspects[colours[on] ^ side ^ 1] |= 1 << side;
      }
    }
  }
  return suspects;
}

/** The `piece` of a `side` that the assigned faces cut off, and the `lines` and faces (`walls`) round it. */
function cutOf(board, side) {
  const { outside, before, after } = board.faces;
  const { sides, reached } = board.sealing;
  const pieceOf = (face) => {
    spread(board, face);
    return range(outside + 1).filter((other) => reached[other] === 1);
  };
  const [first, second] = [strandedFace(board, side), sides.lastIndexOf(side)].map(pieceOf);
  const piece = second.length < first.length && !second.includes(outside) ? second : first;
  const members = new Set(piece);
  const rim = range(board.answerCount).filter((way) => members.has(before[way]) !== members.has(after[way]));
  const [lines, gaps] = [true, false].map((isLine) => rim.filter((way) => (board.slots[way] === YES) === isLine));
  const walls = unique(gaps.map((way) => (members.has(before[way]) ? after[way] : before[way])));
  return { piece, lines, walls };
}

/** The faces of a `side` that take the least effort to colour: one within the `piece`, and one beyond it. */
function facesApart({ sealing: { sides } }, side, piece, effortOf) {
  const ofSide = range(sides.length).filter((face) => sides[face] === side);
  return [true, false].map((isMember) =>
    cheapest(
      ofSide.filter((face) => piece.includes(face) === isMember),
      effortOf,
    ),
  );
}

/** A rule's `find`, for a side that the marks cut in two. Its witness is that side. */
export function findSealed(board) {
  scratchOf(board);
  assign(board, coloursOf(board, PLAIN), -1);
  for (let side = 0; side < 2; side++) if (strandedFace(board, side) >= 0) return board.fail(side);
  return false;
}

/** As `proveSealing`, for the side that `findSealed` found. */
export function proveSealed(board, side) {
  const cut = cutOf(board, side);
  const trailTo = trailsFrom(board, board.faces.outside, PLAIN);
  const [within, beyond] = facesApart(board, side, cut.piece, (face) => trailTo(face).length);
  return { ...cut, within, beyond, known: unique([...cut.walls, within, beyond].flatMap(trailTo)) };
}

/**
 * Why a `side` would be cut in two if the `unknown` face lay on `sideOfUnknown`: the cut, a face of that side `within` its piece
 * and one `beyond` it, and the moves that colour all the faces that matter.
 */
export function proveSealing(board, edge, unknown, sideOfUnknown, side) {
  const { outside, before, after, grid } = board.faces;
  const colours = coloursOf(board, PLAIN);
  assign(board, colours, colours[unknown] ^ sideOfUnknown);
  const { piece, lines, walls } = cutOf(board, side);
  const isSupposed = (face) => colours[face] >> 1 !== outside;
  const trails = [trailsFrom(board, outside, PLAIN), trailsFrom(board, unknown, PLAIN, sideOfUnknown)];
  const trailTo = (face) => trails[Number(isSupposed(face))](face);
  const neighbour = before[edge] + after[edge] - unknown;
  const coloured = new Set([neighbour, ...walls].flatMap(trailTo));
  const distanceOf = (face) =>
    Math.abs(grid.columnOf[face] - grid.columnOf[unknown]) + Math.abs(grid.rowOf[face] - grid.rowOf[unknown]);
  const effortOf = (face) =>
    face === outside ? 0 : distanceOf(face) + 4 * trailTo(face).filter((move) => !coloured.has(move)).length;
  const [within, beyond] = facesApart(board, side, piece, effortOf);
  const moves = unique([...coloured, ...trailTo(within), ...trailTo(beyond)]);
  const [known, supposed] = [false, true].map((wanted) => moves.filter(({ face }) => isSupposed(face) === wanted));
  return { piece, within, beyond, lines, walls, known, supposed };
}

/** Settles an edge beside a face whose side is known, if one choice for the face beyond would cut a side in two. */
export function findSealing(board) {
  const { outside, before, after } = board.faces;
  const colours = coloursOf(board, PLAIN);
  const suspects = suspectsOf(board, colours);
  for (let edge = 0; edge < board.answerCount; edge++) {
    if (board.slots[edge] !== EITHER) continue;
    const isBeforeKnown = colours[before[edge]] >> 1 === outside;
    const known = colours[isBeforeKnown ? before[edge] : after[edge]];
    const face = isBeforeKnown ? after[edge] : before[edge];
    const unknown = colours[face];
    if (known >> 1 !== outside || unknown >> 1 === outside) continue;
    for (let choice = 0; choice < 4; choice++) {
      const sideOfUnknown = choice >> 1;
      const side = choice & 1;
      if ((suspects[unknown ^ sideOfUnknown] & (1 << side)) === 0) continue;
      assign(board, colours, unknown ^ sideOfUnknown);
      if (strandedFace(board, side) < 0) {
        suspects[unknown ^ sideOfUnknown] ^= 1 << side;
        continue;
      }
      board.conclude(edge, sideOfUnknown === (known & 1) ? YES : NO);
      if (board.step(edge, face, sideOfUnknown, side)) return true;
    }
  }
  return false;
}
