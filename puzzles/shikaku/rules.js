import { NO } from '../../engine/board.js';
import { overlap } from '../common/places.js';
import { showSpots, whyRuledOut } from './evidence.js';
import { openCells, openNumbers } from './scopes.js';

/** Marks are only there on a player's board, and never change under it. */
const drawnMarks = { count: (board) => board.marks?.length ?? 0, wake() {} };

const drawnAt = (board, spot) => board.playersRectangles().find((drawn) => drawn.spot === spot);

const ruleOnMarks = (id, isBroken) => ({
  id,
  scope: drawnMarks,
  find: (board, spot) => board.marks[spot] !== 0 && isBroken(board, drawnAt(board, spot)) && board.fail(),
  explain(board, spot) {
    const { area, numbers } = drawnAt(board, spot);
    return { values: { area, clue: board.clues[numbers[0]] }, clues: [~spot] };
  },
});

const overlapsAnother = (board, drawn) =>
  board.playersRectangles().some((other) => other !== drawn && overlap(drawn.place, other.place));

function isUncoverable({ firstLink, nextLink, linked, slots }, cell) {
  for (let link = firstLink[cell]; link >= 0; link = nextLink[link]) if (slots[linked[link]] !== NO) return false;
  return true;
}

export const rules = [
  ruleOnMarks('no-number', (board, { numbers }) => numbers.length === 0),
  ruleOnMarks('two-numbers', (board, { numbers }) => numbers.length > 1),
  ruleOnMarks('wrong-area', (board, { numbers, fits }) => numbers.length === 1 && !fits),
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
