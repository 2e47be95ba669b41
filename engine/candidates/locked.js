import { lowestBitIndex } from '../bits.js';
import { everyUnit, isKind, STRIDE } from './board.js';
import { confinement, drawingOf, placesOf } from './evidence.js';
import { KIND_NAMES } from './layout.js';

/** The other unit that holds all of these cells of `unit`, or -1. */
function crossingUnit(board, unit, positions) {
  const { cells } = board.units[unit];
  const first = cells[lowestBitIndex(positions)];
  let crossing = -1;
  for (let rest = positions & (positions - 1); rest !== 0; rest &= rest - 1) {
    const shared = board.sharedUnit(first, cells[lowestBitIndex(rest)], unit);
    if (shared < 0 || (crossing >= 0 && shared !== crossing)) return -1;
    crossing = shared;
  }
  return crossing;
}

/** The evidence and picture of "in this unit the digit fits only in the circled cells". */
export function explainPlaces(board, unit, digit) {
  const places = placesOf(board, unit, digit);
  const { beams, ...evidence } = confinement(board, unit, 1 << digit, places);
  const spots = places.map((cell) => [cell, digit]);
  return { ...evidence, values: { digit }, draw: drawingOf(board, { beams, spots }) };
}

/** A digit's places in a unit of `kinds` all lie in a second unit, so the rest of that one loses it. */
export const lockedCandidates = ({ kinds, ...fields }) => ({
  scope: everyUnit,
  find(board, unit) {
    if (!isKind(board, unit, kinds)) return false;
    for (let rest = board.missingFrom(unit); rest !== 0; rest &= rest - 1) {
      const digit = lowestBitIndex(rest);
      const positions = board.places()[unit * STRIDE + digit];
      const crossing = positions === 0 ? -1 : crossingUnit(board, unit, positions);
      if (crossing < 0) continue;
      const { cells } = board.units[crossing];
      for (let i = 0; i < cells.length; i++) {
        const hasDigit = ((board.slots[cells[i]] >> digit) & 1) === 1;
        if (hasDigit && !board.unitsOf[cells[i]].includes(unit)) board.strike(cells[i], 1 << digit);
      }
      if (board.step(digit, crossing)) return true;
    }
    return false;
  },
  explain(board, unit, digit, crossing) {
    const line = Math.min(board.units[unit].kind, board.units[crossing].kind);
    return { ...explainPlaces(board, unit, digit), key: KIND_NAMES[line] };
  },
  ...fields,
});
