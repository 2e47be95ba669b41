import { EITHER, NO, YES } from '../board.js';

/** The rule against a shaded 2×2 block. A block goes by its top left cell. */

export const isBlock = ({ columnOf, rowOf, width, height }, cell) =>
  columnOf[cell] < width - 1 && rowOf[cell] < height - 1;

/** Corners run from 0 to 3 in reading order. */
export const cornerOf = (width, block, corner) => block + (corner & 1) + (corner >> 1) * width;

export const cellsOfBlock = ({ width }, block) => [block, block + 1, block + width, block + width + 1];

export const placeOfBlock = (grid, block) => ({ ...grid.placeOf(block), w: 2, h: 2 });

/** Whether no cell of the block is known to be unshaded. */
export const couldFill = ({ slots, grid, width }, block) =>
  isBlock(grid, block) &&
  (slots[block] & slots[block + 1] & slots[block + width] & slots[block + width + 1] & YES) !== 0;

/** In a block that could fill. */
const openInBlock = ({ slots, width }, block) =>
  (slots[block] >> 1) + (slots[block + 1] >> 1) + (slots[block + width] >> 1) + (slots[block + width + 1] >> 1);

export const lacksOneCell = (board, block) => couldFill(board, block) && openInBlock(board, block) === 1;

const fillingBlocks = {
  count: (board) => board.grid.size,
  wake(board, cell, stage) {
    if (board.slots[cell] !== YES) return;
    for (let corner = 0; corner < 4; corner++) {
      const block = cell - cornerOf(board.width, 0, corner);
      if (block >= 0 && couldFill(board, block)) stage.add(block);
    }
  },
};

const explainBlock = ({ grid }, block) => ({ premises: cellsOfBlock(grid, block), area: [placeOfBlock(grid, block)] });

/** A type gives it an `id` and a `tier`. */
export const noBlock = {
  scope: fillingBlocks,
  find(board, block) {
    if (!lacksOneCell(board, block)) return false;
    for (let corner = 0; corner < 4; corner++) {
      const cell = cornerOf(board.width, block, corner);
      if (board.slots[cell] === EITHER) board.conclude(cell, NO);
    }
    return board.step();
  },
  explain: explainBlock,
};

export const blockRule = {
  id: 'block',
  scope: fillingBlocks,
  find: (board, block) => couldFill(board, block) && openInBlock(board, block) === 0 && board.fail(),
  explain: explainBlock,
};
