import { NO_CLUE } from '../../engine/board.js';
import { pathRules } from '../../engine/lines/paths.js';
import { range } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { changedCells } from './board.js';
import { FREE } from './freeSpace.js';
import { narrowGap } from './gaps.js';
import { explainRim, isTangledAt } from './rims.js';
import { smallerRoom, withTips } from './routes.js';

const labelAt = (board, cell) => board.labelOf(board.clues[cell]);

/** Whether a pair's tips are neighbours, or both open on one room. Each such room is stamped in `seen`. */
function markSharedRooms(space, first, second, shared) {
  let isLinked = false;
  for (let i = first * 4; i < first * 4 + 4; i++) {
    const next = space.beside[i];
    if (next === second) isLinked = true;
    if (next < 0 || space.roomOf[next] < 0) continue;
    for (let j = second * 4; j < second * 4 + 4; j++) {
      if (space.beside[j] < 0 || space.roomOf[space.beside[j]] !== space.roomOf[next]) continue;
      space.seen[space.roomOf[next]] = shared;
      isLinked = true;
    }
  }
  return isLinked;
}

/** A pair with no room in common, or else a room that no pair has in common. */
const cutOff = {
  id: 'cut-off',
  hidden: true,
  scope: wholeBoard,
  find(board) {
    const space = board.freeSpace.update();
    const { roomOf, kinds } = space;
    roomOf.fill(-1);
    for (let cell = 0; cell < board.nodeCount; cell++) {
      if (kinds[cell] !== FREE || roomOf[cell] >= 0) continue;
      const room = space.floodFrom(cell, -1);
      for (let i = 0; i < room.count; i++) roomOf[room.cells[i]] = cell;
    }
    const shared = ++space.visit;
    for (let pair = 0; pair < board.pairCount; pair++) {
      if (!board.isUnfinished(pair) || markSharedRooms(space, board.tipOf(pair, 0), board.tipOf(pair, 1), shared))
        continue;
      return board.fail(pair, -1);
    }
    for (let cell = 0; cell < board.nodeCount; cell++) {
      if (roomOf[cell] === cell && space.seen[cell] !== shared) return board.fail(-1, cell);
    }
    return false;
  },
  explain(board, site, pair, cell) {
    if (pair < 0) return { ...board.freeSpace.explainRoom(cell, -1), key: 'room' };
    return {
      ...withTips(board, [board.tipOf(pair, 0), board.tipOf(pair, 1)], smallerRoom(board, pair, -1)),
      values: { pair: board.labelOf(pair) },
    };
  },
};

export const rules = [
  ...pathRules,
  {
    id: 'wrong-pair',
    scope: changedCells,
    find(board, cell) {
      const other = board.farEnd[cell];
      const isJoined = other > cell && board.clues[cell] !== NO_CLUE && board.clues[other] !== NO_CLUE;
      return isJoined && board.clues[cell] !== board.clues[other] && board.fail(other);
    },
    explain: (board, cell, other) => ({
      values: { pair: labelAt(board, cell), other: labelAt(board, other) },
      clues: [cell, other],
      premises: board.linesFrom([cell]),
    }),
  },
  {
    id: 'shut-in',
    scope: changedCells,
    find: (board, cell) => board.linesAt[cell] === 0 && board.openAt[cell] < board.capacity[cell] && board.fail(),
    explain: (board, cell) => ({
      ...(board.clues[cell] !== NO_CLUE && { key: 'number', values: { pair: labelAt(board, cell) }, clues: [cell] }),
      premises: board.edgesRound(cell),
      area: [board.grid.placeOf(cell)],
    }),
  },
  {
    id: 'unpaired',
    scope: { count: (board) => board.pairCount, wake() {} },
    find: (board, pair) => board.copies[pair] !== 2 && board.fail(),
    explain: (board, pair) => ({
      values: { pair: board.labelOf(pair) },
      clues: range(board.nodeCount).filter((cell) => board.clues[cell] === pair),
    }),
  },
  cutOff,
  {
    id: 'tangled',
    hidden: true,
    // A scope of its own keeps this search out of the check after each move.
    scope: { ...changedCells },
    find: (board, cell) => board.pairAt(cell) >= 0 && isTangledAt(board.freeSpace.update(), cell) && board.fail(),
    explain: (board) => explainRim(board),
  },
  narrowGap,
];
