import { EITHER, NO, YES } from '../../engine/board.js';
import {
  blameWalledIn,
  cellsWhere,
  finished,
  leftToDo,
  nearlyFinished,
  partsOf,
  placesOf,
  withoutLargest,
} from '../common/flags.js';

const touchesShade = ({ grid, slots }, cell) => grid.neighboursOf(cell).some((next) => slots[next] === YES);

/** The unshaded twins of a cell in its row (axis 0) or column (axis 1). */
function twinsLeft({ nextTwin, slots }, cell, axis) {
  const twins = [];
  for (let twin = nextTwin[cell * 2 + axis]; twin !== cell; twin = nextTwin[twin * 2 + axis]) {
    if (slots[twin] !== YES) twins.push(twin);
  }
  return twins;
}

function canShade(board, cell) {
  if (board.slots[cell] !== EITHER || touchesShade(board, cell)) return false;
  const partsIn = (slots) => partsOf(board.grid, slots, NO).length;
  return partsIn(board.slots.slice().fill(YES, cell, cell + 1)) <= partsIn(board.slots);
}

export const flags = {
  ruledOut: (board) =>
    cellsWhere(board, (cell) => board.slots[cell] === YES)
      .flatMap(board.grid.neighboursOf)
      .filter((cell) => board.slots[cell] === EITHER),
  blame: {
    repeat(board, { premises, key }) {
      const twins = premises.map(([cell]) => cell);
      const uncircled = twins.filter((cell) => board.marks[cell] === 0);
      const shaded = uncircled.flatMap(board.grid.neighboursOf).filter((cell) => board.slots[cell] === YES);
      return { places: placesOf(board, twins), context: placesOf(board, shaded), key: shaded.length ? 'stuck' : key };
    },
    'cut-off': (board) => blameWalledIn(board, withoutLargest(partsOf(board.grid, board.slots, NO)).flat()),
  },
  ending({ board }) {
    const twinsOf = (cell) => [...twinsLeft(board, cell, 0), ...twinsLeft(board, cell, 1)];
    const repeats = cellsWhere(board, (cell) => board.slots[cell] !== YES && twinsOf(cell).length > 0);
    const left = () => leftToDo('repeats', placesOf(board, repeats));
    if (!repeats.some((cell) => canShade(board, cell))) return finished(left());
    const isLastMove = (cell) => twinsOf(cell).length === repeats.length - 1;
    return repeats.length <= 3 && repeats.some(isLastMove) ? nearlyFinished(left()) : null;
  },
};
