import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { everyUnit, STRIDE } from '../../engine/candidates/board.js';
import { Cases } from '../../engine/candidates/cases.js';
import { explainPlaces, placesOf } from '../../engine/candidates/evidence.js';
import { groundsOf, placesStop } from '../../engine/candidates/grounds.js';

/** Wherever a region puts a number, it is too close to some cell outside. */

function isSeenByAll(board, target, cells, positions, digit) {
  for (let rest = positions; rest !== 0; rest &= rest - 1) {
    if (!board.sees(target, cells[lowestBitIndex(rest)], digit)) return false;
  }
  return true;
}

export const crossfire = {
  id: 'crossfire',
  tier: 2,
  scope: everyUnit,
  find(board, unit) {
    const missing = board.missingFrom(unit);
    if (missing === 0) return false;
    const { cells } = board.units[unit];
    const { slots } = board;
    const { rowOf, columnOf } = board.grid;
    const places = board.placesIn(unit);
    for (let digit = 1; missing >> digit !== 0; digit++) {
      const positions = places[unit * STRIDE + digit];
      if (positions === 0) continue;
      const first = lowestBitIndex(positions);
      const last = cells[highestBitIndex(positions)];
      const peers = board.peersOf(cells[first], digit);
      for (let i = cells.length - 1, end = peers.length; i < end; i++) {
        const target = peers[i];
        if (((slots[target] >> digit) & 1) === 0) continue;
        if (rowOf[target] !== rowOf[last] && columnOf[target] !== columnOf[last]) continue;
        if (isSeenByAll(board, target, cells, positions, digit)) board.strike(target, 1 << digit);
      }
      if (board.pendingCount > 0 && board.step(digit)) return true;
    }
    return false;
  },
  explain(board, unit, digit) {
    const told = explainPlaces(board, unit, digit);
    const walk = () => {
      const places = placesOf(board, unit, digit);
      const spots = places.map((cell) => [cell, digit]);
      const cases = new Cases(board, places);
      return [
        ...groundsOf(board, told.premises),
        placesStop(board, unit, digit),
        ...spots.flatMap((spot) => cases.supposeStriking(spot)),
        cases.agree('everyPlace', spots, { digit }),
      ];
    };
    return { ...told, key: told.isCrossed ? 'crossed' : 'text', walk };
  },
};

export const loneCell = {
  id: 'lone-cell',
  tier: 1,
  scope: everyUnit,
  find(board, unit) {
    const { cells } = board.units[unit];
    if (cells.length === 1) board.conclude(cells[0], 1 << 1);
    return board.step();
  },
  explain: (board, unit) => ({ home: board.units[unit].area }),
};
