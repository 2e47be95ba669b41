import { duplicate, noCandidate, noPlace } from '../../engine/candidates/rules.js';
import { everyView, viewEvidence } from './board.js';
import { areAllAbove, areAllBelow, countsOfWritten } from './counting.js';

function viewRule(id, misses) {
  const isBroken = (board, view, heeded) => misses(countsOfWritten(board, view, heeded), board.wanted(view));
  return {
    id,
    scope: everyView,
    find: (board, view) => board.hasClue(view) && isBroken(board, view, ~0) && board.fail(),
    /** Blames only the buildings that matter, letting the furthest off first. */
    explain(board, view) {
      let heeded = ~0;
      for (let i = board.width - 1; i >= 0; i--) if (isBroken(board, view, heeded & ~(1 << i))) heeded &= ~(1 << i);
      const premises = board.views[view].filter((_, i) => (heeded >> i) & 1);
      return { ...viewEvidence(board, view), values: { clue: board.wanted(view) }, premises };
    },
  };
}

export const rules = [
  duplicate,
  viewRule('too-many', areAllAbove),
  viewRule('too-few', areAllBelow),
  noCandidate,
  noPlace,
];
