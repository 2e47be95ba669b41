import { EITHER } from '../../engine/board.js';
import { explainRoom, FOOTPRINT, hasRoom } from './reach.js';
import { endCountOf, endOf } from './targets.js';
import { LAND, SEA } from './terrain.js';

/** What can be wrong with a shape of an island. Cells are given as a stretch of an array, so that a search allocates nothing. */

export const MISSES_TARGET = 1;
export const CUTS_SEA = 2;
export const CROWDS = 4;
export const ANY_HARM = 7;

/** Lists the targets that only this island can reach, and the islands that compete with it for a cell. */
export function listConcerns(board, island) {
  const { ownTargets, rivals, islands } = board;
  const { cells, count, soleIslandOf } = board.targets.update();
  board.analysed += board.grid.size >> 2;
  ownTargets.clear();
  rivals.clear();
  for (let i = 0; i < count; i++) if (soleIslandOf[cells[i]] === island) ownTargets.add(cells[i]);
  const { rowOf, columnOf } = board.grid;
  for (let i = 0; i < board.islandCount; i++) {
    const other = islands[i];
    const gap = Math.abs(rowOf[other] - rowOf[island]) + Math.abs(columnOf[other] - columnOf[island]);
    if (other !== island && board.isGrowing(other) && gap < board.clues[other] + board.clues[island]) rivals.add(other);
  }
}

export function getsTo(board, shape, target) {
  for (let end = 0, ends = endCountOf(board, target); end < ends; end++) {
    if (board.shapes.holds(shape, endOf(board, target, end))) return true;
  }
  return false;
}

export function targetMissedBy(board, shape) {
  const { cells, count } = board.ownTargets;
  for (let i = 0; i < count; i++) if (!getsTo(board, shape, cells[i])) return cells[i];
  return -1;
}

/** Floods what no other island can use once the listed island has these cells: they, and all beside them or it. */
export function layFootprint(board, cells, from, to) {
  const exits = board.exitsOf(board.shapes.island);
  const footprint = board.footprint.clear();
  const { beside } = board.grid;
  for (let i = 0; i < exits.count; i++) footprint.add(exits.cells[i]);
  for (let at = from; at < to; at++) {
    footprint.add(cells[at]);
    for (let side = cells[at] * 4, end = side + 4; side < end; side++)
      if (beside[side] >= 0) footprint.add(beside[side]);
  }
  return footprint;
}

/** A rival that the footprint leaves too little room, or -1. */
function islandCrowded(board) {
  const { cells, count } = board.rivals;
  for (let i = 0; i < count; i++) if (!hasRoom(board, cells[i], FOOTPRINT)) return cells[i];
  return -1;
}

/**
 * Fills `board.map` with these cells as land, and with the rest of the footprint as sea if they finish the island. Floods one
 * part of the sea, and returns a sea cell outside that part, or -1.
 */
function seaCutOff(board, cells, from, to) {
  const { map, footprint, grid } = board;
  board.analysed += grid.size >> 2;
  map.set(board.slots);
  if (to - from === board.needs(board.shapes.island)) {
    for (let i = 0; i < footprint.count; i++) if (map[footprint.cells[i]] === EITHER) map[footprint.cells[i]] = SEA;
  }
  for (let at = from; at < to; at++) map[cells[at]] = LAND;
  const flood = board.flood.clear();
  const { stamps, stamp } = flood;
  for (let cell = 0, { size } = grid; cell < size; cell++) {
    if (map[cell] !== SEA || stamps[cell] === stamp) continue;
    if (flood.count > 0) return cell;
    flood.add(cell).spread(map, SEA);
  }
  return -1;
}

/** Whether a shape does none of some harms. */
export function isHarmless(board, shape, harms) {
  if ((harms & MISSES_TARGET) !== 0 && targetMissedBy(board, shape) >= 0) return false;
  if (harms <= MISSES_TARGET) return true;
  const { cells, starts } = board.shapes;
  layFootprint(board, cells, starts[shape], starts[shape + 1]);
  if ((harms & CROWDS) !== 0 && islandCrowded(board) >= 0) return false;
  return (harms & CUTS_SEA) === 0 || seaCutOff(board, cells, starts[shape], starts[shape + 1]) < 0;
}

/** For explanations: the `rival` that some cells crowd and its room, or else the smaller `side` of the sea that they cut and a sea cell in each side, or null. */
export function harmOf(board, cells, harms) {
  const { flood, map } = board;
  layFootprint(board, cells, 0, cells.length);
  const rival = harms & CROWDS ? islandCrowded(board) : -1;
  if (rival >= 0) return { rival, ...explainRoom(board, rival, FOOTPRINT) };
  const beyond = harms & CUTS_SEA ? seaCutOff(board, cells, 0, cells.length) : -1;
  if (beyond < 0) return null;
  const near = flood.list();
  const isFarSmaller = flood.clear().add(beyond).spread(map, SEA) < near.length;
  return { side: isFarSmaller ? flood.list() : near, seas: [near[0], beyond] };
}
