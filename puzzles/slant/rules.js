import { everyCell } from '../../engine/stage.js';
import { away, scopeOfClues, toward } from './board.js';
import { wayRound } from './loops.js';

const explainCount = (board, point, diagonalOf) => ({
  values: { clue: board.clues[point] },
  clues: [point],
  premises: board.cellsSlanting(point, diagonalOf),
});

const brokenClues = scopeOfClues((needs, open) => needs < 0 || needs > open);

export const rules = [
  {
    id: 'too-many',
    scope: brokenClues,
    find: (board, point) => board.hasClue(point) && board.needs(point) < 0 && board.fail(),
    explain: (board, point) => explainCount(board, point, toward),
  },
  {
    id: 'too-few',
    scope: brokenClues,
    find: (board, point) => board.needs(point) > board.openAt[point] && board.fail(),
    explain: (board, point) => explainCount(board, point, away),
  },
  {
    id: 'loop',
    scope: { count: everyCell.count, wake: (board, cell, stage) => stage.add(cell), wakeClue() {} },
    find: (board, cell) => board.closesLoop[cell] === 1 && board.fail(),
    explain: (board, cell) => ({ premises: [cell, ...wayRound(board, cell, board.slots[cell])] }),
  },
];
