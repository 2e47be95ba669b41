import { rootOf } from '../../engine/groups.js';
import { UNWRITTEN } from './numbers.js';
import { LARGEST_POCKET } from './room.js';

const count = (board) => board.answerCount;

/** The groups at and beside a changed cell, each by its root. */
export const touchedGroups = {
  count,
  wake(board, cell, stage) {
    if (cell >= board.answerCount) return;
    const { numbers, groups, beside } = board;
    if (numbers[cell] !== 0) stage.add(rootOf(groups, cell));
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (beside[side] >= 0 && numbers[beside[side]] !== 0) stage.add(rootOf(groups, beside[side]));
    }
  },
  wakeClue() {},
};

/** The next step is likeliest near the last change, so lists begin a row above it and wrap round. */
function firstCell({ trail, trailLength, answerCount, width }) {
  return trailLength === 0 ? 0 : Math.max(0, (trail[trailLength - 1] % answerCount) - width - 1);
}

export const growingGroups = {
  count,
  list(board, into) {
    const { groups, numbers, answerCount } = board;
    let length = 0;
    for (let i = 0, cell = firstCell(board); i < answerCount; i++, cell = cell + 1 === answerCount ? 0 : cell + 1) {
      if (groups[cell] < 0 && -groups[cell] < numbers[cell]) into[length++] = cell;
    }
    return length;
  },
};

/** Empty cells with at most `most` empty neighbours. */
export const hemmedCells = (most) => ({
  count,
  list({ numbers, emptySides, answerCount }, into) {
    let length = 0;
    for (let cell = 0; cell < answerCount; cell++)
      if (emptySides[cell] <= most && numbers[cell] === 0) into[length++] = cell;
    return length;
  },
});

/** The cells of small pockets, and those from which numbers have been struck. */
export const pocketCells = {
  count,
  list({ numbers, slots, openMask, answerCount, pocket }, into) {
    let length = 0;
    pocket.clear();
    for (let cell = 0; cell < answerCount; cell++) {
      if (numbers[cell] !== 0 || pocket.has(cell)) continue;
      pocket.count = 0;
      const size = pocket.add(cell).spread(slots, UNWRITTEN);
      for (let i = 0; i < size; i++) {
        if (size <= LARGEST_POCKET || slots[pocket.cells[i]] !== openMask) into[length++] = pocket.cells[i];
      }
    }
    return length;
  },
};
