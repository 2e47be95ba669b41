import { times } from '../../../engine/lists.js';
import { MARKS, NOTES } from '../../game.js';
import { editsOfMark } from '../../marking.js';
import { onCells } from './common.js';

/** The number that each cell shows, given or written, or 0. */
export function numbersShown({ type, puzzle, marks, locked }) {
  const givens = type.input.solutionMarks(puzzle);
  return marks.map((mark, cell) => (locked[cell] ? givens[cell] : mark));
}

/** The digits of which the board holds as many as the rules allow. */
export function usedUpDigits(view) {
  const { highestDigit, copiesOfDigit } = view.type.input;
  if (!copiesOfDigit) return [];
  const shown = numbersShown(view);
  return times(highestDigit(view.puzzle), (index) => index + 1).filter(
    (digit) => shown.filter((number) => number === digit).length >= copiesOfDigit(view.puzzle, digit),
  );
}

export const digitChoices = (highest) => times(highest, (index) => ({ action: `digit${index + 1}` }));

/** The parts of a style in which a cell is selected and then written in. Select opens the picker on its number. */
export const withPad = {
  ...onCells,
  selects: true,
  tap: () => [],
  select(view, { cursor }) {
    if (view.locked[cursor]) return {};
    const index = this.choices(view).findIndex(({ action }) => action === `digit${view.marks[cursor]}`);
    return { hand: { picker: { cell: cursor, index: Math.max(index, 0) } } };
  },
};

function toggleNote({ marks, notes }, cell, digit) {
  const bit = 1 << digit;
  return [
    [MARKS, cell, 0],
    [NOTES, cell, marks[cell] === 0 ? notes[cell] ^ bit : notes[cell] | bit],
  ];
}

/** The digit goes first, and then the notes beneath it. */
const erase = (view, { cursor }) => ({ edits: [[view.marks[cursor] === 0 ? NOTES : MARKS, cursor, 0]] });

export const digits = {
  ...withPad,
  hasTools: true,
  stroke: () => [],
  choices: ({ type, puzzle }) => [
    ...digitChoices(type.input.highestDigit(puzzle)),
    { action: 'erase' },
    { action: 'tool' },
  ],
  erase,
  other: (view, { other }) => ({ hand: { other: !other } }),
  digit(view, hand, digit, { shift = false }) {
    const { cursor } = hand;
    if (digit === 0) return erase(view, hand);
    if (view.locked[cursor] || digit > view.type.input.highestDigit(view.puzzle)) return {};
    if (hand.other !== shift) return { edits: toggleNote(view, cursor, digit) };
    return { edits: editsOfMark(view, cursor, view.marks[cursor] === digit ? 0 : digit) };
  },
};
