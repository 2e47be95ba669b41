import { NO, YES } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { MOST_CASES } from '../../engine/shapes/list.js';
import { blockFilledBy, clash, evidenceOfClashes, shadedInBlock } from './clashes.js';
import { failsAsBridge, squeezesOff } from './cuts.js';
import { CROWDS_OUT_MANY, ISOLATED, TOUCHES_KNOWN_TWIN } from './levels.js';
import { cellsOfPiece } from './tetrominoes.js';

/**
 * What can be wrong with a piece that fits its region. `find(board, piece, region)` gives a witness, or -1 if nothing is.
 * `mayApply(board, region)`, where there is one, spares the search in regions that cannot have the fault.
 * `evidence(board, piece, region, witness)` lists the cells whose marks show it.
 */

// A neighbour with no more options than this can be taken in at once.
const FEW_OPTIONS = 2;

/** A shaded cell beside a piece, in another region, that passes a test for the piece's shape, or -1. */
function shadedBeside(board, piece, region, passes) {
  const { slots, regionOf } = board;
  const { rim, firstRim, shapeOf } = board.pieces;
  for (let at = firstRim[piece], end = firstRim[piece + 1]; at < end; at++) {
    const next = rim[at];
    if (slots[next] === YES && regionOf[next] !== region && passes(board, regionOf[next], shapeOf[piece])) return next;
  }
  return -1;
}

const isFinishedAs = (board, region, shape) => board.finishedShape(region) === shape;

export const finishedTwinBeside = (board, piece, region) => shadedBeside(board, piece, region, isFinishedAs);

function hasFinishedNeighbour({ firstNeighbour, neighbourList, shadedIn }, region) {
  for (let n = firstNeighbour[region], end = firstNeighbour[region + 1]; n < end; n++) {
    if (shadedIn[neighbourList[n]] === 4) return true;
  }
  return false;
}

function isBoundToBe(board, region, shape) {
  const { sieve, pieceList } = board;
  if (sieve.sift(region, ISOLATED) === 0) return false;
  for (let i = board.firstPiece[region]; i < board.firstPiece[region] + board.fitting[region]; i++) {
    if (board.pieces.shapeOf[pieceList[i]] !== shape && sieve.survives(pieceList[i], ISOLATED)) return false;
  }
  return true;
}

export const knownTwinBeside = (board, piece, region) => shadedBeside(board, piece, region, isBoundToBe);

export function hasWayOut({ slots, regionOf, pieces: { rim, firstRim } }, piece, region) {
  for (let at = firstRim[piece], end = firstRim[piece + 1]; at < end; at++) {
    if (slots[rim[at]] !== NO && regionOf[rim[at]] !== region) return true;
  }
  return false;
}

/** The fault of a piece that clashes with all of a neighbour's survivors of a level, if those are few. */
const leavesNoPiece = (level, mostOptions) => ({
  find(board, piece, region) {
    const { pieceList, sieve } = board;
    for (let n = board.firstNeighbour[region]; n < board.firstNeighbour[region + 1]; n++) {
      const neighbour = board.neighbourList[n];
      if (board.openIn[neighbour] === 0 || sieve.sift(neighbour, level) > mostOptions) continue;
      let i = board.firstPiece[neighbour];
      const end = i + board.fitting[neighbour];
      while (i < end && (!sieve.survives(pieceList[i], level) || clash(board, piece, pieceList[i]))) i++;
      if (i === end) return neighbour;
    }
    return -1;
  },
  evidence: (board, piece, region, neighbour) => evidenceOfClashes(board, piece, region, neighbour, level),
});

export const FAULTS = [
  {
    find: finishedTwinBeside,
    mayApply: hasFinishedNeighbour,
    evidence: (board, piece, region, cell) => board.shadedCellsIn(board.regionOf[cell]),
  },
  {
    find: (board, piece) => blockFilledBy(board, piece, piece),
    evidence: (board, piece, region, block) => shadedInBlock(board, block, region),
  },
  {
    find: (board, piece, region) => (board.regionCount > 1 && !hasWayOut(board, piece, region) ? 0 : -1),
    evidence: (board, piece, region) =>
      rimOf(board.grid, cellsOfPiece(board.pieces, piece)).filter((cell) => board.regionOf[cell] !== region),
  },
  {
    find: knownTwinBeside,
    evidence: (board, piece, region, cell) => board.sieve.evidenceFor(board.regionOf[cell], ISOLATED),
  },
  failsAsBridge,
  leavesNoPiece(TOUCHES_KNOWN_TWIN, FEW_OPTIONS),
  leavesNoPiece(TOUCHES_KNOWN_TWIN, MOST_CASES),
  squeezesOff,
  leavesNoPiece(CROWDS_OUT_MANY, MOST_CASES),
];
