import { blameClue, cellsWhere, finished, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';

// With every number met, darkness on less than this share of the board may have been overlooked.
const LITTLE_DARKNESS = 1 / 10;

export const flags = {
  ruledOut: (board) =>
    cellsWhere(board, (cell) => board.isNumber(cell) && board.needs(cell) === 0)
      .flatMap(board.grid.neighboursOf)
      .filter((cell) => board.isOpen(cell)),
  blame: {
    'too-few': blameClue,
    'stays-dark': (board, broken, cell) => ({ places: placesOf(board, [cell]) }),
  },
  ending({ board }) {
    const dark = cellsWhere(board, (cell) => board.isDark(cell));
    if (dark.length === 0) return finished();
    const areNumbersMet = () => cellsWhere(board, (cell) => board.isNumber(cell) && board.needs(cell) > 0).length === 0;
    const lightsAll = (bulb) => dark.every((cell) => board.corridorBetween(bulb, cell) >= 0);
    const isNear = dark.some(lightsAll) || (dark.length <= board.size * LITTLE_DARKNESS && areNumbersMet());
    return isNear ? nearlyFinished(leftToDo('dark', placesOf(board, dark))) : null;
  },
};
