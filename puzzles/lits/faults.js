import { NO, YES } from '../../engine/board.js';
import { cellsOfBlock } from '../../engine/connectivity/blocks.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { DOWN, LEFT, RIGHT, UP } from '../../engine/grid.js';
import { MOST_CASES } from '../common/arrangements.js';
import { cellsOfPiece } from './tetrominoes.js';

/**
 * What can be wrong with a piece that fits its region. `find(board, piece, region)` gives a witness, or -1 if nothing is.
 * `mayApply(board, region)`, where there is one, spares the search in regions that cannot have the fault.
 * `evidence(board, piece, region, witness)` lists the cells whose marks show it. `picture`, with the same arguments, may give
 * the `frames` round what it troubles, a neighbour's `options` and the cells that are `lost`. A fault's level is its place in the list, from 1.
 */

export const TOUCHES_TWIN = 1;
export const MAKES_BLOCK = 2;
export const ISOLATED = 3;
export const TOUCHES_KNOWN_TWIN = 4;
export const CUTS_OFF = 5;
export const CROWDS_OUT = 6;
export const CROWDS_OUT_MANY = 7;
export const SQUEEZES_OFF = 8;
export const STARTS_CHAIN = 9;

// A neighbour with no more options than this can be taken in at once.
const FEW_OPTIONS = 2;

/** A block at `piece` that it fills together with `other` and the shaded cells, or -1. */
function blockFilledBy(board, piece, other) {
  const { slots } = board;
  const { cells } = board.pieces;
  const { beside } = board.grid;
  const { stamps: laid, stamp } = board.laid.clear();
  for (let i = 0; i < 4; i++) laid[cells[piece * 4 + i]] = laid[cells[other * 4 + i]] = stamp;
  for (let at = piece * 4, end = at + 4; at < end; at++) {
    const cell = cells[at];
    if (slots[cell] === YES) continue;
    for (let across = RIGHT; across <= LEFT; across += 2) {
      const next = beside[cell * 4 + across];
      if (next < 0 || (laid[next] !== stamp && slots[next] !== YES)) continue;
      for (let along = UP; along <= DOWN; along += 2) {
        const last = beside[cell * 4 + along];
        if (last < 0 || (laid[last] !== stamp && slots[last] !== YES)) continue;
        const corner = next + last - cell;
        if (laid[corner] === stamp || slots[corner] === YES) return Math.min(cell, next, corner, last);
      }
    }
  }
  return -1;
}

const shadedInBlock = (board, block, region) =>
  cellsOfBlock(board.grid, block).filter((cell) => board.slots[cell] === YES && board.regionOf[cell] !== region);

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

function hasWayOut({ slots, regionOf, pieces: { rim, firstRim } }, piece, region) {
  for (let at = firstRim[piece], end = firstRim[piece + 1]; at < end; at++) {
    if (slots[rim[at]] !== NO && regionOf[rim[at]] !== region) return true;
  }
  return false;
}

/** Whether two pieces touch, and are equal shapes or fill a block. */
function clash(board, piece, other) {
  const { shapeOf } = board.pieces;
  return (
    board.sieve.touch(piece, other) && (shapeOf[piece] === shapeOf[other] || blockFilledBy(board, piece, other) >= 0)
  );
}

/** The marks behind a neighbour's survivors, and behind their clashes with a piece. */
function evidenceOfClashes(board, piece, region, neighbour, level) {
  const blocks = board.sieve.survivorsOf(neighbour, level).map((other) => blockFilledBy(board, piece, other));
  return [
    ...board.sieve.evidenceFor(neighbour, level),
    ...blocks.flatMap((block) => (block < 0 ? [] : shadedInBlock(board, block, region))),
  ];
}

const pictureOfOptions = (board, region, level) => ({
  frames: [board.cellsIn(region)],
  options: board.sieve.survivorsOf(region, level),
});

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
  picture: (board, piece, region, neighbour) => pictureOfOptions(board, neighbour, level),
});

/** The options that a piece leaves a neighbour, and what each of those would trouble in turn. */
function pictureOfChain(board, piece, region, neighbour) {
  const { sieve } = board;
  const options = sieve.survivorsOf(neighbour, TOUCHES_KNOWN_TWIN).filter((other) => !clash(board, piece, other));
  const further = options.flatMap((option) => pictureOfFault(board, option, neighbour).frames);
  return { frames: [board.cellsIn(neighbour), ...further], options };
}

function emptyRegion(board, usable, region) {
  for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) usable[cell] = NO;
}

function lay({ pieces }, usable, piece) {
  for (let at = piece * 4; at < piece * 4 + 4; at++) usable[pieces.cells[at]] = YES;
}

/** The cells that shading could use if the piece were its region's. */
function usableWith(board, piece, region) {
  const { usable } = board.sieve;
  usable.set(board.slots);
  emptyRegion(board, usable, region);
  lay(board, usable, piece);
  return usable;
}

/** The same, when each neighbour keeps only the pieces that get on with this one. */
function usableBesideNeighbours(board, piece, region) {
  const { pieceList, sieve } = board;
  const usable = usableWith(board, piece, region);
  for (let n = board.firstNeighbour[region]; n < board.firstNeighbour[region + 1]; n++) {
    const neighbour = board.neighbourList[n];
    if (board.openIn[neighbour] === 0) continue;
    sieve.sift(neighbour, TOUCHES_KNOWN_TWIN);
    emptyRegion(board, usable, neighbour);
    for (let i = board.firstPiece[neighbour]; i < board.firstPiece[neighbour] + board.fitting[neighbour]; i++) {
      const other = pieceList[i];
      if (sieve.survives(other, TOUCHES_KNOWN_TWIN) && !clash(board, piece, other)) lay(board, usable, other);
    }
  }
  return usable;
}

/** Whether the cells that shading could use fall apart without a region. If not, no piece of it can cut them. */
function liesBetween(board, region) {
  const { usable } = board.sieve;
  usable.set(board.slots);
  emptyRegion(board, usable, region);
  const flood = board.flood.clear();
  const { stamps, stamp } = flood;
  for (let cell = 0, { size } = board.grid; cell < size; cell++) {
    if (stamps[cell] === stamp || usable[cell] === NO) continue;
    if (flood.count > 0) return true;
    flood.add(cell).spread(usable, YES);
  }
  return false;
}

/** Floods from the piece. Returns a shaded cell that it misses, or else a cell of a region that it misses, or -1. */
function cellMissed(board, piece, usable) {
  const { flood, slots, nextCell } = board;
  flood
    .clear()
    .add(board.pieces.cells[piece * 4])
    .spread(usable, YES);
  const { stamps, stamp } = flood;
  for (let region = 0; region < board.regionCount; region++) {
    let isReached = false;
    for (let cell = board.firstCell[region]; cell >= 0; cell = nextCell[cell]) {
      if (stamps[cell] === stamp) isReached = true;
      else if (slots[cell] === YES) return cell;
    }
    if (!isReached) return board.firstCell[region];
  }
  return -1;
}

/** The piece's side of a cut, or the missed cell's if that is shaded and smaller. */
function sideOfCut(board, piece, missed, usable) {
  const { flood } = board;
  cellMissed(board, piece, usable);
  const near = flood.list();
  if (board.slots[missed] !== YES) return near;
  return flood.clear().add(missed).spread(usable, YES) < near.length ? flood.list() : near;
}

/** The fault of a piece that parts the cells which `usableOf` leaves for shading. */
const cutsOff = (usableOf, moreEvidence) => ({
  find: (board, piece, region) => cellMissed(board, piece, usableOf(board, piece, region)),
  picture(board, piece, region, missed) {
    const side = sideOfCut(board, piece, missed, usableOf(board, piece, region));
    const isLost = (cell) => board.slots[cell] !== NO && board.regionOf[cell] !== region;
    return { frames: [side], lost: rimOf(board.grid, side).filter(isLost) };
  },
  evidence(board, piece, region, missed) {
    const { slots, regionOf } = board;
    const rim = rimOf(board.grid, sideOfCut(board, piece, missed, usableOf(board, piece, region)));
    return [
      ...rim.filter((cell) => slots[cell] === NO && regionOf[cell] !== region),
      ...(slots[missed] === YES ? [missed] : []),
      ...moreEvidence(board, piece, region),
    ];
  },
});

const neighboursOf = ({ neighbourList, firstNeighbour }, region) =>
  Array.from(neighbourList.subarray(firstNeighbour[region], firstNeighbour[region + 1]));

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
    find: (board, piece, region) => shadedBeside(board, piece, region, isBoundToBe),
    evidence: (board, piece, region, cell) => board.sieve.evidenceFor(board.regionOf[cell], ISOLATED),
    picture: (board, piece, region, cell) => pictureOfOptions(board, board.regionOf[cell], ISOLATED),
  },
  { ...cutsOff(usableWith, () => []), mayApply: liesBetween },
  leavesNoPiece(TOUCHES_KNOWN_TWIN, FEW_OPTIONS),
  leavesNoPiece(TOUCHES_KNOWN_TWIN, MOST_CASES),
  cutsOff(usableBesideNeighbours, (board, piece, region) =>
    neighboursOf(board, region)
      .filter((neighbour) => board.openIn[neighbour] > 0)
      .flatMap((neighbour) => evidenceOfClashes(board, piece, region, neighbour, TOUCHES_KNOWN_TWIN)),
  ),
  { ...leavesNoPiece(CROWDS_OUT_MANY, MOST_CASES), picture: pictureOfChain },
];

/** What to draw of the fault at which a piece fell. */
export function pictureOfFault(board, piece, region) {
  const { find, picture } = FAULTS[board.sieve.fellAt[piece] - 1];
  return { frames: [], options: [], lost: [], ...picture?.(board, piece, region, find(board, piece, region)) };
}
