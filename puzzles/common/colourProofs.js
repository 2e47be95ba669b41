import { EITHER, NO, YES } from '../../engine/board.js';
import { findByColours, trailsFrom } from '../../engine/lines/colouring.js';
import { findSealing, proveSealing } from '../../engine/lines/sealedOff.js';
import { unique } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { agree, clash, follow, given, suppose } from '../../engine/walk.js';
import { drawRing } from './hintMarks.js';
import { drawHighlight, drawInnerFrame } from './lineLook.js';
import { centreOf } from './places.js';
import { OVERLAY } from './sketch.js';
import { DOTTED, drawTint, STRIPED } from './tints.js';

/** Proofs that colour the faces on the two sides of the loop. Sentences call a face a patch. The outside is always dotted. */

const MOVES_A_STOP = 4;
const MOST_SPREADING_STOPS = 4;
const LEAST_RIM = 0.25;
const ARROW = { layer: OVERLAY, stroke: 'whatIf', width: 0.06 };
// An arrow passes beside the middle of its edge, where a cross may be.
const ARROW_SHAPE = { aside: 0.29, reach: 0.25, head: 0.11 };
const PATCH_RING_RADIUS = 0.38;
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

function drawArrow(sketch, board, { by: edge, face }) {
  const { aside, reach, head } = ARROW_SHAPE;
  const place = board.placeOfSlot(edge);
  const [x, y] = centreOf(place);
  const sign = board.faces.after[edge] === face ? 1 : -1;
  const at = (ahead, along) => [
    x + sign * ahead * place.h + along * place.w,
    y + sign * ahead * place.w + along * place.h,
  ];
  sketch.line(...at(-reach, aside), ...at(reach, aside), ARROW);
  sketch.polyline([at(reach - head, aside - head), at(reach, aside), at(reach - head, aside + head)], ARROW);
}

const edgesOf = (moves) => moves.map(({ by }) => by).filter((by) => by >= 0);
const cluesOf = (moves) => moves.filter(({ by }) => by < 0).map(({ by }) => ~by);
const crossesAmong = (board, edges) => edges.filter((edge) => edge >= 0 && board.slots[edge] === NO);

/** Moves across marks come a few to a stop, and a move past a clue has a stop to itself. */
function groupsOf(moves) {
  const most = Math.max(MOVES_A_STOP, Math.ceil(moves.length / MOST_SPREADING_STOPS));
  const groups = [];
  for (const move of moves) {
    const last = groups[groups.length - 1];
    if (last && last.length < most && last[0].by >= 0 && move.by >= 0) last.push(move);
    else groups.push([move]);
  }
  return groups;
}

function tellClueMove(board, stopOf, { by, face, colour }, patches) {
  const { premises, values, highlighted } = board.explainLink(~by);
  return stopOf(`link.${COLOUR_NAMES[colour]}`, {
    values,
    premises,
    focus: crossesAmong(board, premises),
    clues: [~by],
    at: face === board.faces.outside ? [] : [placeOfFace(board, face)],
    draw(sketch) {
      drawPatches(sketch, board, patches);
      drawHighlight(sketch, board, highlighted);
    },
  });
}

/** The stops that make `moves`, on a board where `coloured` patches are shown already. */
function spreadingStops(board, stopOf, coloured, moves) {
  return groupsOf(moves).map((group) => {
    const patches = [...coloured, ...moves.slice(0, moves.indexOf(group[0]) + group.length)];
    if (group[0].by < 0) return tellClueMove(board, stopOf, group[0], patches);
    const premises = edgesOf(group);
    const focus = crossesAmong(board, premises);
    const key = focus.length === 0 ? 'lines' : focus.length === group.length ? 'crosses' : 'mixed';
    return stopOf(`lines:walk.spread.${key}`, {
      values: { count: group.length },
      premises,
      focus,
      draw(sketch) {
        drawPatches(sketch, board, patches);
        for (const move of group) drawArrow(sketch, board, move);
      },
    });
  });
}

/** The stops that give the dotted colour to `root`, and make `moves` from there. */
function colouringStops(board, root, moves) {
  const first = [{ face: root, colour: DOTTED }];
  const key = root === board.faces.outside ? 'rim' : 'anywhere';
  return [
    given(`lines:walk.begin.${key}`, { draw: (sketch) => drawPatches(sketch, board, first) }),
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
  return {
    premises,
    clues,
    focus: crossesAmong(board, edgesOf(moves)),
    draw: (sketch) => drawPatches(sketch, board, patches),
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

function explainSealing(board, site, edge, unknown, sideOfUnknown, side) {
  const { piece, within, beyond, lines, walls, known, supposed } = proveSealing(
    board,
    edge,
    unknown,
    sideOfUnknown,
    side,
  );
  const { outside, grid } = board.faces;
  const key = `${side === STRIPED ? 'inside' : 'outside'}.${moveKey(board)}`;
  const fact = [edge, EITHER ^ board.pendingMasks[0]];
  const coloured = [{ face: outside, colour: DOTTED }, ...known, { face: unknown, colour: sideOfUnknown }];
  const drawPiece = (sketch) => drawInnerFrame(sketch, grid, piece, board.type.input.nodeOffset);
  const decisive = [...coloured, ...supposed].filter(({ face }) => [within, beyond, ...walls].includes(face));
  return {
    key,
    premises: unique([...lines, ...edgesOf([...known, ...supposed])]),
    focus: [],
    area: piece.map((face) => placeOfFace(board, face)),
    draw: drawPiece,
    walk: () => [
      ...colouringStops(board, outside, known),
      suppose(`lines:walk.supposeSide.${fact[1] === YES ? 'line' : 'cross'}.${COLOUR_NAMES[sideOfUnknown]}`, {
        facts: [fact],
        draw: (sketch) => drawPatches(sketch, board, coloured),
      }),
      ...spreadingStops(board, follow, coloured, supposed),
      clash(`lines:walk.sealed.${key}`, {
        at: [placeOfFace(board, within)],
        draw(sketch) {
          drawPatches(sketch, board, decisive);
          drawPiece(sketch);
          if (side === STRIPED) drawRing(sketch, placeOfFace(board, beyond), PATCH_RING_RADIUS);
        },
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
