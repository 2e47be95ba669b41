import { NO_CLUE } from '../../engine/board.js';
import { cellsWhere, endingByBlanks, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';

const blameGroup = (board, broken, root) => ({ places: placesOf(board, board.membersOf(root)) });

/** Spreading a given never takes its room away, so the numbers that the player has joined to it are context. */
function blameCrampedGroup(board, broken, root) {
  const givens = board.membersOf(root).filter((cell) => board.clues[cell] !== NO_CLUE);
  return givens.length > 0 ? { places: placesOf(board, givens) } : blameGroup(board, broken, root);
}

export const flags = {
  blame: { 'too-large': blameGroup, 'no-room': blameCrampedGroup },
  ending(view) {
    const { board } = view;
    const blanks = cellsWhere(board, (cell) => board.numbers[cell] === 0);
    const areGroupsComplete = board.numbers.every((number, cell) => number === 0 || board.isFinished(cell));
    if (blanks.length === 0 || !areGroupsComplete) return endingByBlanks(view);
    return nearlyFinished(leftToDo('empty', placesOf(board, blanks)));
  },
};
