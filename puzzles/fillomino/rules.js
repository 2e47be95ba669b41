import { describeGroup } from './growing.js';
import { evidenceFor, hasRoom, isDeadCell, largestPocketFor, noteGroup } from './room.js';
import { growingGroups, pocketCells, touchedGroups } from './scopes.js';

export const rules = [
  {
    id: 'too-large',
    scope: touchedGroups,
    find: (board, root) =>
      board.roots[root] === root && board.numbers[root] > 0 && board.sizes[root] > board.numbers[root] && board.fail(),
    explain: (board, root) => ({
      ...evidenceFor(board, () => noteGroup(board, root)),
      values: describeGroup(board, root),
    }),
  },
  {
    id: 'no-room',
    scope: growingGroups,
    find: (board, root) => !hasRoom(board, root, board.numbers[root]) && board.fail(),
    explain: (board, root) => ({
      ...evidenceFor(board, () => hasRoom(board, root, board.numbers[root])),
      values: { number: board.numbers[root], room: board.room.count },
    }),
  },
  {
    id: 'dead-cell',
    hidden: true,
    scope: pocketCells,
    find: (board, cell) => isDeadCell(board, cell, largestPocketFor(board, cell)) && board.fail(),
    explain: (board, cell) => ({
      ...evidenceFor(board, () => isDeadCell(board, cell, largestPocketFor(board, cell))),
      values: board.grid.addressOf(cell),
      area: [board.grid.placeOf(cell)],
    }),
  },
];
