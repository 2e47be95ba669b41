import { NO, YES } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { range } from '../../engine/lists.js';
import { clash, evidenceOfClashes } from './clashes.js';
import { TOUCHES_KNOWN_TWIN } from './levels.js';

/** The two faults of a piece that would keep the shading from connecting. */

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

/** For explanations: the smaller side of the cut that a piece makes if the `lost` cells are unshaded, or null. */
export function partCutOff(board, piece, region, lost) {
  const { flood } = board;
  const usable = usableWith(board, piece, region);
  for (const cell of lost) usable[cell] = NO;
  const missed = cellMissed(board, piece, usable);
  if (missed < 0) return null;
  const near = flood.list();
  const needed =
    usable[missed] === YES ? [missed] : board.cellsIn(board.regionOf[missed]).filter((cell) => usable[cell] !== NO);
  flood.clear();
  for (const cell of needed) flood.add(cell);
  return flood.spread(usable, YES) > 0 && flood.count < near.length ? flood.list() : near;
}

/** For explanations: the parts of the board that must hold shading, and that meet the rest only in a region. */
export function partsHangingOn(board, region) {
  const { flood, slots, regionOf } = board;
  const { usable } = board.sieve;
  usable.set(slots);
  emptyRegion(board, usable, region);
  const parts = [];
  for (const cell of range(board.grid.size)) {
    if (usable[cell] === NO) continue;
    flood.clear().add(cell).spread(usable, YES);
    const part = flood.list();
    const isWhole = (other) => board.cellsIn(other).every((inside) => slots[inside] === NO || flood.has(inside));
    if (part.some((inside) => slots[inside] === YES) || part.some((inside) => isWhole(regionOf[inside])))
      parts.push(part);
    for (const inside of part) usable[inside] = NO;
  }
  return parts;
}

/** The fault of a piece that parts the cells which `usableOf` leaves for shading. */
const cutsOff = (usableOf, moreEvidence) => ({
  find: (board, piece, region) => cellMissed(board, piece, usableOf(board, piece, region)),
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

export const openNeighboursOf = ({ neighbourList, firstNeighbour, openIn }, region) =>
  Array.from(neighbourList.subarray(firstNeighbour[region], firstNeighbour[region + 1])).filter(
    (other) => openIn[other] > 0,
  );

const evidenceOfNeighbours = (board, piece, region) =>
  openNeighboursOf(board, region).flatMap((neighbour) =>
    evidenceOfClashes(board, piece, region, neighbour, TOUCHES_KNOWN_TWIN),
  );

export const failsAsBridge = { ...cutsOff(usableWith, () => []), mayApply: liesBetween };
export const squeezesOff = cutsOff(usableBesideNeighbours, evidenceOfNeighbours);
