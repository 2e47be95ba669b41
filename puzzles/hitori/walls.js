import { everyCell } from '../../engine/stage.js';
import { KEPT, SHADED } from './board.js';
import { wouldClose } from './fences.js';

/** Techniques from the rule that the unshaded cells connect. */

function hasOtherWay(grid, slots, cell, exit) {
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const next = grid.beside[side];
    if (next >= 0 && next !== exit && slots[next] !== SHADED) return true;
  }
  return false;
}

/** A neighbour whose only way out is through `exit`, or -1. */
export function trappedBehind(grid, slots, exit) {
  for (let side = exit * 4; side < exit * 4 + 4; side++) {
    if (grid.beside[side] >= 0 && !hasOtherWay(grid, slots, grid.beside[side], exit)) return grid.beside[side];
  }
  return -1;
}

export const lastExit = {
  id: 'last-exit',
  tier: 1,
  scope: {
    count: everyCell.count,
    wake(board, cell, stage) {
      if (board.slots[cell] !== SHADED) return;
      for (let i = cell * 4; i < cell * 4 + 4; i++) if (board.isOpen(board.contacts[i])) stage.add(board.contacts[i]);
    },
  },
  find(board, cell) {
    if (!board.isOpen(cell) || !wouldClose(board.fences, board.contacts, cell)) return false;
    const trapped = trappedBehind(board.grid, board.slots, cell);
    if (trapped >= 0) board.conclude(cell, KEPT);
    return board.step(trapped);
  },
  explain: (board, cell, trapped) => ({
    values: { number: board.clues[trapped] },
    premises: board.grid.neighboursOf(trapped),
    area: [board.grid.placeOf(trapped)],
  }),
};

export const diagonalWall = {
  id: 'diagonal-wall',
  tier: 3,
  simple: true,
  sweeping: true,
  scope: everyCell,
  find(board, cell) {
    if (board.isOpen(cell) && wouldClose(board.fences, board.contacts, cell)) board.conclude(cell, KEPT);
    return board.step();
  },
  explain: (board, cell) => board.pocketBehind([cell]),
};
