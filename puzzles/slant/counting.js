import { away, scopeOfClues, toward } from './board.js';
import { ringPoints } from './look.js';

/** Techniques that count the diagonals at one clue. */

const tightClues = scopeOfClues((needs, open) => open > 0 && (needs === 0 || needs === open));

export function concludeOpen(board, point, corner, diagonalOf) {
  const cell = board.cellsAt[point * 4 + corner];
  if (board.isOpen(cell)) board.conclude(cell, diagonalOf(corner));
}

function fillRound(board, point, diagonalOf) {
  for (let corner = 0; corner < 4; corner++) concludeOpen(board, point, corner, diagonalOf);
  return board.step();
}

/** The fields of a stop that counts at one clue, which it rings. */
export const explainPoint = (board, point, values) => ({
  values: { clue: board.clues[point], needs: board.needs(point), open: board.openAt[point], ...values },
  clues: [point],
  premises: board.cellsRound(point),
  focus: [],
  draw: ringPoints(board, [point]),
});

const explainClue = (board, point, premises, key) => ({
  key,
  values: { clue: board.clues[point], count: board.pendingCount },
  clues: [point],
  premises,
});

export const fullOrEmpty = {
  id: 'all-or-none',
  tier: 1,
  scope: tightClues,
  find(board, point) {
    const clue = board.clues[point];
    if (board.openAt[point] === 0) return false;
    return clue === 0 ? fillRound(board, point, away) : clue === 4 && fillRound(board, point, toward);
  },
  explain: (board, point) => explainClue(board, point, [], board.clues[point] === 0 ? 'zero' : 'four'),
};

export const edgeClue = {
  id: 'edge-clue',
  tier: 1,
  scope: tightClues,
  find: (board, point) =>
    board.clues[point] === board.cellCountAt[point] && board.clues[point] < 4 && fillRound(board, point, toward),
  explain: (board, point) => explainClue(board, point, [], board.clues[point] === 1 ? 'corner' : 'side'),
};

export const clueFull = {
  id: 'clue-full',
  tier: 1,
  scope: tightClues,
  find: (board, point) =>
    board.openAt[point] > 0 && board.clues[point] > 0 && board.needs(point) === 0 && fillRound(board, point, away),
  explain: (board, point) => explainClue(board, point, board.cellsSlanting(point, toward)),
};

export const clueNeedsAll = {
  id: 'clue-needs-all',
  tier: 1,
  scope: tightClues,
  find: (board, point) =>
    board.openAt[point] > 0 &&
    board.needs(point) === board.openAt[point] &&
    board.clues[point] < board.cellCountAt[point] &&
    fillRound(board, point, toward),
  explain: (board, point) => explainClue(board, point, board.cellsSlanting(point, away)),
};
