import { EITHER, YES } from '../../engine/board.js';
import { cellsOfBlock, couldFill } from '../../engine/connectivity/blocks.js';
import { range, sum } from '../../engine/lists.js';
import { blameCutOffShading, cellsWhere, finished, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';

function lastCellsOfBlocks(board) {
  const { slots, width } = board;
  const masksIn = (block) => slots[block] + slots[block + 1] + slots[block + width] + slots[block + width + 1];
  return cellsWhere(board, (block) => couldFill(board, block) && masksIn(block) === 3 * YES + EITHER).flatMap((block) =>
    cellsOfBlock(board, block),
  );
}

export const flags = {
  ruledOut: (board) =>
    [...cellsWhere(board, (cell) => board.shadedIn[board.regionOf[cell]] >= 4), ...lastCellsOfBlocks(board)].filter(
      (cell) => board.slots[cell] === EITHER,
    ),
  blame: {
    'no-fit'(board, broken, region) {
      const shaded = board.shadedCellsIn(region);
      return { places: placesOf(board, shaded.length > 0 ? shaded : board.cellsIn(region)) };
    },
    'cut-off': blameCutOffShading,
  },
  ending({ board }) {
    const short = range(board.regionCount).filter((region) => board.shadedIn[region] < 4);
    if (short.length === 0) return finished();
    if (sum(short.map((region) => 4 - board.shadedIn[region])) > 1) return null;
    return nearlyFinished(leftToDo('short', placesOf(board, board.shadedCellsIn(short[0]))));
  },
};
