import { NO } from '../../engine/board.js';
import { overlap } from '../common/places.js';
import { openCells, openNumbers } from './board.js';
import { cellsIn, showSpots, whyRuledOut } from './evidence.js';

/** Marks are only there on a player's board, and never change under it. */
const drawnMarks = { count: (board) => board.marks?.length ?? 0, wake() {} };

const numbersUnder = (board, spot) =>
  cellsIn(board.grid, board.placeOfMark(spot)).filter((cell) => board.isNumber(cell));

function areaOf(board, spot) {
  const { w, h } = board.placeOfMark(spot);
  return w * h;
}

const ruleOnMarks = (id, isBroken) => ({
  id,
  scope: drawnMarks,
  find: (board, spot) => board.marks[spot] !== 0 && isBroken(board, spot, numbersUnder(board, spot)) && board.fail(),
  explain(board, spot) {
    const numbers = numbersUnder(board, spot);
    return { values: { area: areaOf(board, spot), clue: board.clues[numbers[0]] }, clues: [~spot] };
  },
});

const overlapsAnother = (board, spot) =>
  board.marks.some(
    (mark, other) => mark !== 0 && other !== spot && overlap(board.placeOfMark(spot), board.placeOfMark(other)),
  );

function isUncoverable({ firstLink, nextLink, linked, slots }, cell) {
  for (let link = firstLink[cell]; link >= 0; link = nextLink[link]) if (slots[linked[link]] !== NO) return false;
  return true;
}

export const rules = [
  ruleOnMarks('no-number', (board, spot, numbers) => numbers.length === 0),
  ruleOnMarks('two-numbers', (board, spot, numbers) => numbers.length > 1),
  ruleOnMarks(
    'wrong-area',
    (board, spot, numbers) => numbers.length === 1 && board.clues[numbers[0]] !== areaOf(board, spot),
  ),
  ruleOnMarks('overlap', overlapsAnother),
  {
    id: 'no-room',
    scope: openNumbers,
    find: (board, index) => board.choicesLeft[board.numbers[index]] === 0 && board.fail(board.numbers[index]),
    explain: (board, index, number) => ({
      values: { clue: board.clues[number] },
      clues: [number],
      premises: whyRuledOut(board, [number]),
    }),
  },
  {
    id: 'stranded',
    hidden: true,
    scope: openCells,
    find: (board, cell) => !board.isNumber(cell) && isUncoverable(board, cell) && board.fail(),
    explain: (board, cell) => ({ clues: [cell], premises: whyRuledOut(board, [cell]), draw: showSpots(board, [cell]) }),
  },
];
