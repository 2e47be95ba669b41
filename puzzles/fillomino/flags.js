import { cellsWhere, endingByBlanks, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';

const blameGroup = (board, broken, root) => ({ places: placesOf(board, board.membersOf(root)) });

export const flags = {
  blame: { 'too-large': blameGroup, 'no-room': blameGroup },
  ending(view) {
    const { board } = view;
    const blanks = cellsWhere(board, (cell) => board.numbers[cell] === 0);
    const areGroupsComplete = board.numbers.every((number, cell) => number === 0 || board.isFinished(cell));
    if (blanks.length === 0 || !areGroupsComplete) return endingByBlanks(view);
    return nearlyFinished(leftToDo('empty', placesOf(board, blanks)));
  },
};
