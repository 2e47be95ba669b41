import { lowestBitIndex } from '../../engine/bits.js';
import { isKind } from '../../engine/candidates/board.js';
import { explainPlaces } from '../../engine/candidates/evidence.js';
import { withGrounds } from '../../engine/candidates/grounds.js';
import { BOX, KIND_NAMES, LINE } from '../../engine/candidates/layout.js';
import { boxesFirst, everyLine } from './board.js';

function digitsIn(slots, cells) {
  let digits = 0;
  for (let i = cells.length - 1; i >= 0; i--) digits |= slots[cells[i]];
  return digits;
}

/** A digit's places in a unit of `kinds` all lie where a second unit overlaps it, so the rest of that one loses it. */
const lockedCandidates = (id, kinds, scope) =>
  withGrounds({
    id,
    tier: 2,
    scope,
    find(board, unit) {
      const missing = board.missingFrom(unit);
      if (missing === 0 || !isKind(board, unit, kinds)) return false;
      const overlaps = board.overlaps[unit];
      for (let i = 0; i < overlaps.length; i++) {
        const { outside, beyond, line } = overlaps[i];
        const locked = missing & ~digitsIn(board.slots, outside);
        for (let rest = locked && locked & digitsIn(board.slots, beyond); rest !== 0; rest &= rest - 1) {
          for (let j = 0; j < beyond.length; j++) board.strike(beyond[j], rest & -rest);
          if (board.step(lowestBitIndex(rest), line)) return true;
        }
      }
      return false;
    },
    explain: (board, unit, digit, line) => ({ ...explainPlaces(board, unit, digit), key: KIND_NAMES[line] }),
  });

export const pointing = lockedCandidates('pointing', BOX, boxesFirst);
export const claiming = lockedCandidates('claiming', LINE, everyLine);
