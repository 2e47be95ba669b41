import { EITHER, YES } from '../../engine/board.js';
import { findByColours, trailsFrom } from '../../engine/lines/colouring.js';
import { findSealed, findSealing, proveSealed, proveSealing } from '../../engine/lines/sealedOff.js';
import { unique } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { agree, clash, follow, given, suppose } from '../../engine/walk.js';
import { drawLabel } from './hintMarks.js';
import { crossesAmong, drawCrosses, drawInnerFrame } from './lineLook.js';
import { centreOf } from './places.js';
import { OVERLAY } from './sketch.js';
import { DOTTED, drawTint, STRIPED } from './tints.js';

/** Proofs that colour the faces on the two sides of the loop. Sentences call a face a patch. The outside is always dotted. */

const MOVES_A_STOP = 4;
const MOST_SPREADING_STOPS = 4;
const LEAST_RIM = 0.25;
const ARROW = { layer: OVERLAY, stroke: 'whatIf', width: 0.06 };
const ARROW_SHAPE = { reach: 0.36, head: 0.12 };
// By `input.through`. Arrows and letters keep clear of numbers, pearls and crosses: by going `aside`, or by a `gap` in the middle.
const CLEARANCES = { corners: { aside: 0.3, gap: 0, letter: 0.24 }, centres: { aside: 0, gap: 0.16, letter: 0.5 } };
const COLOUR_NAMES = ['dotted', 'striped'];

function placeOfFace({ faces: { grid }, type }, face) {
  const shift = type.input.nodeOffset;
  return { x: grid.columnOf[face] + shift, y: grid.rowOf[face] + shift, w: 1, h: 1 };
}

/** The outside, as four strips round the other faces. */
function rimOf({ faces: { grid }, type }) {
  const start = type.input.nodeOffset;
  const depth = Math.max(start, LEAST_RIM);
  const [w, h] = [grid.width + 2 * depth, grid.height];
  return [
    ...[start - depth, start + h].map((y) => ({ x: start - depth, y, w, h: depth })),
    ...[start - depth, start + grid.width].map((x) => ({ x, y: start, w: depth, h })),
  ];
}

function drawPatches(sketch, board, patches) {
  for (const { face, colour } of patches) {
    const places = face === board.faces.outside ? rimOf(board) : [placeOfFace(board, face)];
    for (const place of places) drawTint(sketch, place, colour);
  }
}

function drawLetter(sketch, board, face, letter) {
  const { x, y } = placeOfFace(board, face);
  const shift = CLEARANCES[board.type.input.through].letter;
  drawLabel(sketch, x + shift, y + shift, letter);
}

function drawArrow(sketch, board, [x, y], [right, down]) {
  const { reach, head } = ARROW_SHAPE;
  const { gap } = CLEARANCES[board.type.input.through];
  const at = (ahead, aside = 0) => [x + ahead * right - aside * down, y + ahead * down + aside * right];
  sketch.line(...at(-reach), ...at(-gap), ARROW);
  sketch.line(...at(gap), ...at(reach), ARROW);
  sketch.polyline([at(reach - head, -head), at(reach), at(reach - head, head)], ARROW);
}

function drawArrowInto(sketch, board, edge, face) {
  const place = board.placeOfSlot(edge);
  const sign = board.faces.after[edge] === face ? 1 : -1;
  const [x, y] = centreOf(place);
  const { aside } = CLEARANCES[board.type.input.through];
  drawArrow(sketch, board, [x + aside * place.w, y + aside * place.h], [sign * place.h, sign * place.w]);
}

/** A move past a clue goes in and out by its two `gates`, or else diagonally across it. */
function drawClueArrows(sketch, board, { from, face, by }, gates) {
  const { before, after, grid } = board.faces;
  for (const gate of gates)
    drawArrowInto(sketch, board, gate, before[gate] === from || after[gate] === from ? ~by : face);
  if (gates.length > 0) return;
  const heading = [grid.columnOf[face] - grid.columnOf[from], grid.rowOf[face] - grid.rowOf[from]];
  drawArrow(sketch, board, centreOf(board.placeOfClue(~by)), heading);
}

const edgesOf = (moves) => moves.map(({ by }) => by).filter((by) => by >= 0);
const cluesOf = (moves) => moves.filter(({ by }) => by < 0).map(({ by }) => ~by);

/** Moves across marks come a few to a stop, and a move past a clue has a stop to itself. */
function groupsOf(moves, isOneTrail = true) {
  const most = Math.max(MOVES_A_STOP, Math.ceil(moves.length / MOST_SPREADING_STOPS));
  const groups = [];
  for (const move of moves) {
    const last = groups[groups.length - 1];
    const fits = last && last.length < most && last[0].by >= 0 && move.by >= 0;
    if (fits && (!isOneTrail || last[last.length - 1].face === move.from)) last.push(move);
    else groups.push([move]);
  }
  // One trail a stop is easier to follow, until the stops become too many.
  return isOneTrail && groups.length > MOST_SPREADING_STOPS ? groupsOf(moves, false) : groups;
}

function tellClueMove(board, stopOf, move, patches) {
  const { premises, values, gates } = board.explainLink(~move.by);
  const crosses = crossesAmong(board, premises);
  return stopOf(`link.${COLOUR_NAMES[move.colour]}`, {
    values,
    area: [board.placeOfClue(~move.by)],
    draw(sketch) {
      drawPatches(sketch, board, patches);
      drawCrosses(sketch, board, crosses);
      drawClueArrows(sketch, board, move, gates);
    },
  });
}

/** The stops that make `moves`, on a board where `coloured` patches are shown already. */
function spreadingStops(board, stopOf, coloured, moves) {
  return groupsOf(moves).map((group) => {
    const patches = [...coloured, ...moves.slice(0, moves.indexOf(group[0]) + group.length)];
    if (group[0].by < 0) return tellClueMove(board, stopOf, group[0], patches);
    const premises = edgesOf(group);
    const crosses = crossesAmong(board, premises);
    const key = crosses.length === 0 ? 'lines' : crosses.length === group.length ? 'crosses' : 'mixed';
    return stopOf(`lines:walk.spread.${key}`, {
      values: { count: group.length },
      premises,
      focus: [],
      draw(sketch) {
        drawPatches(sketch, board, patches);
        drawCrosses(sketch, board, crosses);
        for (const { by, face } of group) drawArrowInto(sketch, board, by, face);
      },
    });
  });
}

/** The stops that give the dotted colour to `root`, and make `moves` from there. */
function colouringStops(board, root, moves) {
  const first = [{ face: root, colour: DOTTED }];
  const key = root === board.faces.outside ? 'rim' : 'anywhere';
  return [
    given(`begin.${key}`, { draw: (sketch) => drawPatches(sketch, board, first) }),
    ...spreadingStops(board, given, first, moves),
  ];
}

/** How the colours of two faces of one group are related: the evidence, its picture, and `stops()` that colour them both. */
export function explainColours(board, first, last, kind) {
  const { outside } = board.faces;
  const direct = trailsFrom(board, first, kind)(last);
  const root = direct.some(({ face }) => face === outside) ? outside : first;
  const moves = root === first ? direct : unique([first, last].flatMap(trailsFrom(board, outside, kind)));
  const patches = [{ face: root, colour: DOTTED }, ...moves];
  const ends = patches.filter(({ face }) => face === first || face === last);
  const clues = cluesOf(moves);
  const premises = [...edgesOf(moves), ...clues.flatMap((clue) => board.explainLink(clue).premises)];
  const crosses = crossesAmong(board, premises);
  return {
    premises,
    clues,
    focus: [],
    draw(sketch) {
      drawPatches(sketch, board, patches);
      drawCrosses(sketch, board, crosses);
    },
    drawEnds: (sketch) => drawPatches(sketch, board, ends),
    stops: () => colouringStops(board, root, moves),
  };
}

const moveKey = (board) => (board.pendingMasks[0] === YES ? 'line' : 'cross');

/** Settles an edge between two faces whose colours are related by a colouring of this `kind`. */
export const insideOutside = (tier, kind) => ({
  id: 'inside-outside',
  tier,
  sweeping: true,
  scope: wholeBoard,
  find: findByColours(kind),
  explain(board, site, edge) {
    const { stops, drawEnds, ...told } = explainColours(board, board.faces.before[edge], board.faces.after[edge], kind);
    const key = moveKey(board);
    return {
      ...told,
      key: told.clues.length > 0 ? `linked.${key}` : key,
      walk: () => [...stops(), agree(`lines:walk.compare.${key}`, { draw: drawEnds })],
    };
  },
});

/** A piece of one side, framed, and lettered with the face that it cannot reach. The outside needs no letter. */
const drawCut =
  (board, patches, { piece, within, beyond }, side) =>
  (sketch) => {
    drawPatches(sketch, board, patches);
    drawInnerFrame(sketch, board.faces.grid, piece, board.type.input.nodeOffset);
    (side === STRIPED ? [within, beyond] : [within]).forEach((face, i) => drawLetter(sketch, board, face, 'AB'[i]));
  };

const sideKey = (side) => (side === STRIPED ? 'inside' : 'outside');

function explainSealing(board, site, edge, unknown, sideOfUnknown, side) {
  const proof = proveSealing(board, edge, unknown, sideOfUnknown, side);
  const { piece, beyond, lines, walls, known, supposed } = proof;
  const { outside, grid } = board.faces;
  const key = `${sideKey(side)}.${moveKey(board)}`;
  const fact = [edge, EITHER ^ board.pendingMasks[0]];
  const coloured = [{ face: outside, colour: DOTTED }, ...known, { face: unknown, colour: sideOfUnknown }];
  const decisive = [...coloured, ...supposed].filter(({ face }) => [beyond, ...piece, ...walls].includes(face));
  const area = piece.map((face) => placeOfFace(board, face));
  return {
    key,
    premises: unique([...lines, ...edgesOf([...known, ...supposed])]),
    focus: [],
    area,
    draw: (sketch) => drawInnerFrame(sketch, grid, piece, board.type.input.nodeOffset),
    walk: () => [
      ...colouringStops(board, outside, known),
      suppose(`lines:walk.supposeSide.${fact[1] === YES ? 'line' : 'cross'}.${COLOUR_NAMES[sideOfUnknown]}`, {
        facts: [fact],
        draw: (sketch) => drawPatches(sketch, board, coloured),
      }),
      ...spreadingStops(board, follow, coloured, supposed),
      clash(`lines:walk.sealed.${key}`, {
        at: [board.placeOfSlot(edge)],
        area,
        draw: drawCut(board, decisive, proof, side),
      }),
    ],
  };
}

export const sealedOff = {
  id: 'sealed-off',
  tier: 5,
  sweeping: true,
  scope: wholeBoard,
  find: findSealing,
  explain: explainSealing,
};

/** The same argument as the end of a what-if. It is much to take in at one stop, so it is a last resort. */
export const sideCutInTwo = {
  id: 'cut-in-two',
  hidden: true,
  lastResort: true,
  scope: wholeBoard,
  find: findSealed,
  explain(board, site, side) {
    const proof = proveSealed(board, side);
    const premises = unique([...proof.lines, ...edgesOf(proof.known)]);
    const crosses = crossesAmong(board, premises);
    const drawColours = drawCut(board, [{ face: board.faces.outside, colour: DOTTED }, ...proof.known], proof, side);
    return {
      key: `lines:mistakes.cut-in-two.${sideKey(side)}`,
      premises,
      focus: [],
      isQuiet: true,
      area: [placeOfFace(board, proof.within)],
      draw(sketch) {
        drawColours(sketch);
        drawCrosses(sketch, board, crosses);
      },
    };
  },
};
