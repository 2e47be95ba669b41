import { NO, YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { nearChanges } from './board.js';
import { ringCells } from './pointers.js';

/** Patterns in a 2 by 2 square whose four inner ways are all open. The site is one corner, and `turn` picks the square. */

const sideOf = (board, cell, turn) => board.beside[cell * 4 + (turn & 3)];
const wayOf = (board, cell, turn) => board.edgesAt[cell * 4 + (turn & 3)];

/** The corner opposite `cell`, or -1 if the square is not open. */
function oppositeOf(board, cell, turn) {
  if (!board.isOpen(wayOf(board, cell, turn)) || !board.isOpen(wayOf(board, cell, turn + 1))) return -1;
  const opposite = sideOf(board, sideOf(board, cell, turn), turn + 1);
  return board.isOpen(wayOf(board, opposite, turn + 2)) && board.isOpen(wayOf(board, opposite, turn + 3))
    ? opposite
    : -1;
}

/** The corner whose ways into the square are `turn` and `turn + 1` has its outer ones opposite those. */
function concludeOuter(board, cell, turn, mask) {
  for (let way = turn + 2; way < turn + 4; way++)
    if (board.isOpen(wayOf(board, cell, way))) board.conclude(wayOf(board, cell, way), mask);
}

/** The lines that a corner cannot get from outside the square. */
const shortfallOf = (board, cell) => board.needs(cell) - (board.openAt[cell] - 2);

export const sharedNeighbours = {
  id: 'shared-neighbours',
  tier: 2,
  ease: 0.5,
  scope: nearChanges,
  find(board, cell) {
    if (board.openAt[cell] < 2) return false;
    for (let turn = 0; turn < 4; turn++) {
      const opposite = oppositeOf(board, cell, turn);
      if (opposite < 0) continue;
      const first = sideOf(board, cell, turn);
      const second = sideOf(board, cell, turn + 1);
      if (board.needs(cell) !== 1 || board.needs(opposite) !== 1) continue;
      if (shortfallOf(board, first) !== 1 || shortfallOf(board, second) !== 1) continue;
      concludeOuter(board, first, turn + 1, YES);
      concludeOuter(board, second, turn + 3, YES);
      concludeOuter(board, cell, turn, NO);
      concludeOuter(board, opposite, turn + 2, NO);
      if (board.step(opposite, first, second)) return true;
    }
    return false;
  },
  explain: (board, cell, opposite, first, second) => ({
    clues: [cell, opposite].filter((end) => board.capacity[end] === 1),
    premises: unique([
      ...[first, second].flatMap((needy) => board.edgesRound(needy)),
      ...[cell, opposite].flatMap((end) => board.edgesRound(end, YES)),
    ]),
    draw: ringCells(board, [first, second]),
  }),
};
