import { lowestBitIndex } from '../../engine/bits.js';
import { everyUnit, STRIDE } from '../../engine/candidates/board.js';
import { explainPlaces } from '../../engine/candidates/evidence.js';

/** Wherever a region puts a number, it is too close to some cell outside. */

function isSeenByAll(board, target, cells, positions, digit) {
  for (let rest = positions; rest !== 0; rest &= rest - 1) {
    if (!board.sees(target, cells[lowestBitIndex(rest)], digit)) return false;
  }
  return true;
}

function areInLine({ rowOf, columnOf }, cells, positions) {
  const first = cells[lowestBitIndex(positions)];
  let oneRow = true;
  let oneColumn = true;
  for (let rest = positions; rest !== 0; rest &= rest - 1) {
    const cell = cells[lowestBitIndex(rest)];
    if (rowOf[cell] !== rowOf[first]) oneRow = false;
    if (columnOf[cell] !== columnOf[first]) oneColumn = false;
  }
  return oneRow || oneColumn;
}

const sharedRipple = (id, inLine) => ({
  id,
  tier: 2,
  scope: everyUnit,
  find(board, unit) {
    const { cells } = board.units[unit];
    for (let rest = board.missingFrom(unit); rest !== 0; rest &= rest - 1) {
      const digit = lowestBitIndex(rest);
      const positions = board.places()[unit * STRIDE + digit];
      if (positions === 0 || areInLine(board.grid, cells, positions) !== inLine) continue;
      const peers = board.peersOf(cells[lowestBitIndex(positions)], digit);
      for (let i = cells.length - 1; i < peers.length; i++) {
        const hasDigit = ((board.slots[peers[i]] >> digit) & 1) === 1;
        if (hasDigit && isSeenByAll(board, peers[i], cells, positions, digit)) board.strike(peers[i], 1 << digit);
      }
      if (board.step(digit)) return true;
    }
    return false;
  },
  explain: explainPlaces,
});

export const lockedInLine = sharedRipple('locked-in-line', true);
export const crossfire = sharedRipple('crossfire', false);

export const loneCell = {
  id: 'lone-cell',
  tier: 1,
  scope: everyUnit,
  find(board, unit) {
    const { cells } = board.units[unit];
    if (cells.length === 1) board.conclude(cells[0], 1 << 1);
    return board.step();
  },
  explain: () => ({}),
};
