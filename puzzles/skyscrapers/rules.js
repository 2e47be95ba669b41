import { duplicate, noCandidate, noPlace } from '../../engine/candidates/rules.js';
import { everyView, viewEvidence } from './board.js';
import { areAllAbove, areAllBelow, countsOfWritten } from './counting.js';

const viewRule = (id, misses) => ({
  id,
  scope: everyView,
  find: (board, view) =>
    board.hasClue(view) && misses(countsOfWritten(board, view), board.wanted(view)) && board.fail(),
  explain: (board, view) => ({
    ...viewEvidence(board, view),
    values: { clue: board.wanted(view) },
    premises: board.views[view].filter((cell) => board.isDecided(cell)),
  }),
});

export const rules = [
  duplicate,
  viewRule('too-many', areAllAbove),
  viewRule('too-few', areAllBelow),
  noCandidate,
  noPlace,
];
