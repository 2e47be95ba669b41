import { NOBODY } from './board.js';

/** Sites are indexes into `board.numbers`. */
export const openNumbers = {
  count: (board) => board.numberCount,
  wake(board, slot, stage) {
    if (slot >= board.answerCount) return;
    const number = board.numberOf[slot];
    if (board.drawn[number] === NOBODY) stage.add(board.indexOfNumber[number]);
  },
};

export const openCells = {
  count: (board) => board.grid.size,
  wake(board, slot, stage) {
    if (slot >= board.answerCount) return;
    const { width, drawn } = board;
    for (let y = board.top[slot]; y < board.bottom[slot]; y++) {
      for (let cell = y * width + board.left[slot], end = y * width + board.right[slot]; cell < end; cell++) {
        if (drawn[cell] === NOBODY) stage.add(cell);
      }
    }
  },
};

export const everyRectangle = { count: (board) => board.answerCount };
