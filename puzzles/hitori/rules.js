import { wholeBoard } from '../../engine/stage.js';
import { cellsThatBecome, KEPT, lineKey, SHADED } from './board.js';

export const rules = [
  {
    id: 'touching',
    scope: cellsThatBecome(SHADED),
    find(board, cell) {
      const { slots, grid } = board;
      if (slots[cell] !== SHADED) return false;
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        const next = grid.beside[side];
        if (next >= 0 && slots[next] === SHADED) return board.fail(next);
      }
      return false;
    },
    explain: (board, cell, next) => ({ premises: [cell, next] }),
  },
  {
    id: 'repeat',
    scope: cellsThatBecome(KEPT),
    find(board, cell) {
      const { slots, nextTwin } = board;
      if (slots[cell] !== KEPT) return false;
      for (let axis = 0; axis < 2; axis++) {
        for (let twin = nextTwin[cell * 2 + axis]; twin !== cell; twin = nextTwin[twin * 2 + axis]) {
          if (slots[twin] === KEPT) return board.fail(twin, axis);
        }
      }
      return false;
    },
    explain: (board, cell, twin, axis) => ({
      key: lineKey(axis),
      values: { number: board.clues[cell] },
      premises: [cell, twin],
    }),
  },
  {
    id: 'cut-off',
    scope: wholeBoard,
    find(board) {
      const { flood, slots, grid } = board;
      flood.clear();
      for (let cell = 0; cell < grid.size; cell++) {
        if (slots[cell] === SHADED || flood.has(cell)) continue;
        if (flood.count > 0) return board.fail();
        flood.add(cell).spread(slots, KEPT);
      }
      return false;
    },
    explain: (board) => board.pocketBehind([]),
  },
];
