import { NO, NO_CLUE } from '../../engine/board.js';
import { range, sum } from '../../engine/lists.js';
import { cellsWhere, finished, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';
import { edgesRuledOut } from '../common/lineFlags.js';

function joinsTwoPairs(board, edge) {
  const first = board.pairAt(board.from[edge]);
  const second = board.pairAt(board.to[edge]);
  return first >= 0 && second >= 0 && first !== second;
}

export const flags = {
  ruledOut: (board) => edgesRuledOut(board, (edge) => joinsTwoPairs(board, edge)),
  blame: {
    // Many players join the pairs first and fill the gaps afterwards, so only crosses make an empty cell a mistake.
    'shut-in'(board, broken, cell) {
      const isByCrosses = board.edgesRound(cell, NO).every((edge) => board.marks[edge] === NO);
      return board.clues[cell] !== NO_CLUE || isByCrosses ? { places: placesOf(board, [cell]) } : null;
    },
    'cut-off'(board, { key, values }) {
      if (key === 'room') return null;
      const isOfPair = (cell) => board.clues[cell] !== NO_CLUE && board.labelOf(board.clues[cell]) === values.pair;
      return { places: placesOf(board, cellsWhere(board, isOfPair)), context: [] };
    },
  },
  ending({ board }) {
    const wanting = cellsWhere(board, (cell) => board.needs(cell) > 0);
    if (!range(board.pairCount).some((pair) => board.isUnfinished(pair))) {
      return finished(leftToDo('empty', placesOf(board, wanting)));
    }
    const isOneLineShort = sum(wanting.map((cell) => board.needs(cell))) <= 2;
    const isFull = wanting.every((cell) => board.linesAt[cell] > 0);
    return isOneLineShort || isFull ? nearlyFinished(leftToDo('open', placesOf(board, wanting))) : null;
  },
};
