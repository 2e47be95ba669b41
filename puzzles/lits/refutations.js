import { EITHER, NO, YES } from '../../engine/board.js';
import { cellsOfBlock, lacksOneCell, placeOfBlock } from '../../engine/connectivity/blocks.js';
import { fewestOf, sum, unique } from '../../engine/lists.js';
import { casesFor, lengthOf, shortestCase } from '../../engine/shapes/proof.js';
import { supposing } from '../../engine/shapes/trialBoard.js';
import { framingShape, pointingOut } from '../common/arrangements.js';
import { blockFilledBy } from './clashes.js';
import { openNeighboursOf, partCutOff } from './cuts.js';
import { finishedTwinBeside, hasWayOut, knownTwinBeside } from './faults.js';
import { SQUEEZES_OFF, TOUCHES_KNOWN_TWIN } from './levels.js';
import { cellsOfPiece, covers, LETTERS } from './tetrominoes.js';

/** The shortest way to tell why a piece cannot be its region's, as a Case (engine/shapes/proof.js) found on a trial board. */

// A chain goes through a neighbour, that one's neighbour, and a region whose shape is known.
const DEEPEST = 3;

export const caseOfPiece = (board, piece, { values, ...fields }) => {
  const cells = cellsOfPiece(board.pieces, piece);
  return {
    at: [],
    ...fields,
    values: { ...values, shape: LETTERS[board.pieces.shapeOf[piece]] },
    facts: [...cells.map((cell) => [cell, YES]), ...(fields.dots ?? []).map((cell) => [cell, NO])],
    outline: framingShape(board.grid, cells),
  };
};

const unusedBy = (board, piece, region) =>
  board.cellsIn(region).filter((cell) => board.slots[cell] === EITHER && !covers(board.pieces, piece, cell));

const framing = ({ grid }, frame, crosses, rings) => ({
  area: frame.map(grid.placeOf),
  draw: pointingOut(grid, { frame, crosses, rings }),
});

/** What is wrong with a piece at a glance, or null. */
function plainFault(board, piece, region) {
  const { grid } = board;
  const twin = finishedTwinBeside(board, piece, region);
  if (twin >= 0)
    return {
      key: 'twin',
      values: grid.addressOf(twin),
      at: board.shadedCellsIn(board.regionOf[twin]).map(grid.placeOf),
    };
  const block = blockFilledBy(board, piece, piece);
  if (block >= 0) return { key: 'block', at: [placeOfBlock(grid, block)] };
  if (board.regionCount > 1 && !hasWayOut(board, piece, region))
    return { key: 'alone', dots: unusedBy(board, piece, region) };
  const part = partCutOff(board, piece, region, []);
  return part && { key: 'cuts', dots: unusedBy(board, piece, region), ...framing(board, part) };
}

/** The undecided cells that are the last of a 2×2 block. */
function lastOfBlocks(board) {
  const cells = [];
  for (let block = 0; block < board.grid.size; block++) {
    if (lacksOneCell(board, block))
      cells.push(cellsOfBlock(board.grid, block).find((cell) => board.slots[cell] === EITHER));
  }
  return unique(cells);
}

const coversAny = (board, piece, cells) => cells.some((cell) => covers(board.pieces, piece, cell));

/** The key of a fault with cases. It says whether it uses crosses, and whether any case is left. */
const keyOf = (stem, crosses, cases) =>
  `${stem}${crosses.length > 0 ? 'Crossed' : ''}${cases.length === 0 ? 'None' : ''}`;

/** With a piece laid, every piece of a neighbour fails. */
function crowding(board, neighbour, blocked, depth) {
  const pieces = board.piecesIn(neighbour);
  const crosses = blocked.filter((cell) => pieces.some((other) => covers(board.pieces, other, cell)));
  const left = pieces.filter((other) => !coversAny(board, other, crosses));
  const cases = casesFor(left, (other) => refutationWithin(board, other, neighbour, depth));
  return (
    cases && {
      key: keyOf('crowds', crosses, cases),
      values: { count: cases.length },
      cases,
      area: board.areaOf(neighbour),
      draw: pointingOut(board.grid, { crosses }),
    }
  );
}

/** With a piece laid, a part of the board can get out only through cells that no sound piece of a neighbour covers. */
function squeezing(board, piece, region, blocked, depth) {
  const neighbours = openNeighboursOf(board, region);
  const refutations = new Map();
  const refute = (other, neighbour) => {
    if (!refutations.has(other)) refutations.set(other, refutationWithin(board, other, neighbour, depth));
    return refutations.get(other);
  };
  const casesThrough = new Map();
  for (const neighbour of neighbours) {
    const left = board.piecesIn(neighbour).filter((other) => !coversAny(board, other, blocked));
    for (const cell of board
      .cellsIn(neighbour)
      .filter((open) => board.slots[open] === EITHER && !blocked.includes(open))) {
      const cases = casesFor(
        left.filter((other) => covers(board.pieces, other, cell)),
        (other) => refute(other, neighbour),
      );
      if (cases !== null) casesThrough.set(cell, cases);
    }
  }
  const costOf = (cell) => sum(casesThrough.get(cell).map(lengthOf));
  const lost = [...[...casesThrough.keys()].sort((a, b) => costOf(b) - costOf(a)), ...blocked];
  const cuts = (cells) => partCutOff(board, piece, region, cells) !== null;
  if (!cuts(lost)) return null;
  const needed = fewestOf(lost, cuts);
  const exits = needed.filter((cell) => !blocked.includes(cell));
  const cases = unique(exits.flatMap((cell) => casesThrough.get(cell)));
  const through = neighbours
    .flatMap((neighbour) => board.piecesIn(neighbour))
    .filter((other) => coversAny(board, other, exits));
  const crosses = blocked.filter(
    (cell) => needed.includes(cell) || through.some((other) => covers(board.pieces, other, cell)),
  );
  return {
    key: exits.length === 0 ? 'sealsOff' : keyOf('squeezes', crosses, cases),
    values: { count: cases.length },
    cases,
    ...framing(board, partCutOff(board, piece, region, needed), crosses, exits.map(board.grid.placeOf)),
  };
}

const factsOf = (board, piece, region) =>
  board.cellsIn(region).map((cell) => [cell, covers(board.pieces, piece, cell) ? YES : NO]);

/** Goes through a neighbour's pieces, to show that each sound one is this piece's twin. Only blocks that were nearly full before it are crossed. */
function twinOfKnownShape(board, piece, region) {
  const twin = knownTwinBeside(board, piece, region);
  if (twin < 0) return null;
  const blocked = lastOfBlocks(board);
  const fault = supposing(board, factsOf(board, piece, region), () =>
    crowding(board, board.regionOf[twin], blocked, 0),
  );
  return fault && caseOfPiece(board, piece, fault);
}

/** A case whose own cases go at most `depth` deep, or null. */
function refutationWithin(board, piece, region, depth, maySqueeze = false) {
  const plain = plainFault(board, piece, region);
  if (plain || depth === 0) return plain && caseOfPiece(board, piece, plain);
  const dots = maySqueeze ? unusedBy(board, piece, region) : [];
  const fault = supposing(board, factsOf(board, piece, region), () => {
    const blocked = lastOfBlocks(board);
    const neighbours = openNeighboursOf(board, region);
    let found = null;
    for (let inner = 0; inner < depth && found === null; inner++) {
      const squeeze = maySqueeze && inner < 2 && squeezing(board, piece, region, blocked, inner);
      found = shortestCase([
        ...neighbours.map((neighbour) => crowding(board, neighbour, blocked, inner)),
        squeeze && { ...squeeze, dots },
      ]);
    }
    return found;
  });
  return fault && caseOfPiece(board, piece, fault);
}

/** `level` is where the piece fell, so that the walk gives the reason that the technique is named for. */
export const refutationOf = (board, piece, region, level) =>
  (level === TOUCHES_KNOWN_TWIN && twinOfKnownShape(board, piece, region)) ||
  refutationWithin(board, piece, region, DEEPEST, level === SQUEEZES_OFF);
