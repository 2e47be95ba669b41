import { EITHER, NO, NO_CLUE, YES } from '../../engine/board.js';
import { scopeOfClues } from './board.js';

/** Techniques and rules that count the sides of one number. */

const tightClues = scopeOfClues(
  (board, cell) => board.isLive(cell) && (board.needs(cell) === 0 || board.needs(cell) === board.openSides[cell]),
);

function fillSides(board, cell, mask) {
  for (let i = cell * 4; i < cell * 4 + 4; i++) {
    if (board.slots[board.sidesOf[i]] === EITHER) board.conclude(board.sidesOf[i], mask);
  }
  return board.step();
}

const explainCount = (board, cell, mask, key) => ({
  key,
  values: { clue: board.clues[cell], count: board.pendingCount },
  clues: [cell],
  premises: board.sides(cell, mask),
});

export const clueFull = {
  id: 'clue-full',
  tier: 1,
  routine: true,
  scope: tightClues,
  find: (board, cell) => board.needs(cell) === 0 && fillSides(board, cell, NO),
  explain: (board, cell) => explainCount(board, cell, YES, board.clues[cell] === 0 ? 'zero' : 'text'),
};

export const clueNeedsAll = {
  id: 'clue-needs-all',
  tier: 1,
  scope: tightClues,
  find: (board, cell) => board.needs(cell) === board.openSides[cell] && fillSides(board, cell, YES),
  explain: (board, cell) => explainCount(board, cell, NO),
};

const hasTooMany = (board, cell) => board.clues[cell] !== NO_CLUE && board.needs(cell) < 0;
const hasTooFew = (board, cell) => board.needs(cell) > board.openSides[cell];
const brokenClues = scopeOfClues((board, cell) => hasTooMany(board, cell) || hasTooFew(board, cell));

export const countRules = [
  {
    id: 'too-many',
    scope: brokenClues,
    find: (board, cell) => hasTooMany(board, cell) && board.fail(),
    explain: (board, cell) => explainCount(board, cell, YES),
  },
  {
    id: 'too-few',
    scope: brokenClues,
    find: (board, cell) => hasTooFew(board, cell) && board.fail(),
    explain: (board, cell) => explainCount(board, cell, NO),
  },
];
