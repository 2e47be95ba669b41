import { UNWRITTEN } from './numbers.js';
import { LARGEST_POCKET } from './room.js';

const count = (board) => board.answerCount;

/** The groups at and beside a changed cell, each by its root. */
export const touchedGroups = {
  count,
  wake(board, cell, stage) {
    if (cell >= board.answerCount) return;
    const { numbers, roots, beside } = board;
    if (numbers[cell] !== 0) stage.add(roots[cell]);
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (beside[side] >= 0 && numbers[beside[side]] !== 0) stage.add(roots[beside[side]]);
    }
  },
  wakeClue() {},
};

/** The newest come first, since the next step is likeliest near the last change. */
export const growingGroups = {
  count,
  list({ growing, roots }, into) {
    let length = 0;
    for (let i = 1, last = growing[0]; i <= last; i++) {
      const cell = growing[i];
      if (roots[cell] === cell) growing[++length] = cell;
    }
    growing[0] = length;
    for (let i = 0; i < length; i++) into[i] = growing[length - i];
    return length;
  },
};

/** Empty cells with at most `most` empty neighbours, where that is 0 or 1. */
export const hemmedCells = (most) => ({
  count,
  list({ hemmed, numbers, emptySides }, into) {
    let kept = 0;
    let length = 0;
    for (let i = 1, last = hemmed[0]; i <= last; i++) {
      const cell = hemmed[i];
      if (numbers[cell] !== 0) continue;
      hemmed[++kept] = cell;
      if (emptySides[cell] <= most) into[length++] = cell;
    }
    hemmed[0] = kept;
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
