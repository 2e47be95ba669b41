import { bitIndexes } from '../../../engine/bits.js';
import { times, unique } from '../../../engine/lists.js';
import { MARKS, NOTES } from '../../game.js';
import { editsOfMark } from '../../marking.js';
import { onCells } from './common.js';

/** What the styles share in which cells are selected, and then written or noted in from a pad. */

export const digitChoices = (highest) => times(highest, (index) => ({ action: `digit${index + 1}` }));

export const selectedCells = ({ cursor, selection }) => selection ?? [cursor];

export const hasSeveral = (hand) => selectedCells(hand).length > 1;

/** Notes a digit in the empty ones of several cells, or strikes it if they all have it. In one cell, it replaces the number. */
export function toggleNotes({ marks, notes, locked }, cells, digit) {
  const bit = 1 << digit;
  const open = unique(cells).filter((cell) => !locked[cell] && (cells.length === 1 || marks[cell] === 0));
  const strikes = open.every((cell) => marks[cell] === 0 && notes[cell] & bit);
  return open.flatMap((cell) => [
    [MARKS, cell, 0],
    [NOTES, cell, strikes ? notes[cell] & ~bit : notes[cell] | bit],
  ]);
}

/** The one note that an empty cell shows, or 0. */
function loneNote({ marks, notes }, cell) {
  const noted = bitIndexes(notes[cell]);
  return marks[cell] === 0 && noted.length === 1 ? noted[0] : 0;
}

/** A drag selects its cells, and a double tap writes a cell's lone note. */
export function selectByTouch(view, { path, isRepeat }) {
  if (path.length > 1) return { hand: { selection: unique(path) } };
  const note = isRepeat ? loneNote(view, path[0]) : 0;
  return note > 0 ? { edits: editsOfMark(view, path[0], note) } : {};
}

export const withPad = {
  ...onCells,
  selects: true,
  hasTools: true,
  /** Opens the picker on the cell's number, or on its lone note. */
  select(view, hand) {
    const { cursor } = hand;
    if (view.locked[cursor] && !hasSeveral(hand) && !hand.isDigitFirst) return {};
    const digit = view.marks[cursor] || loneNote(view, cursor);
    const index = this.choices(view).findIndex(({ action }) => action === `digit${digit}`);
    return { hand: { picker: { cell: cursor, index: Math.max(index, 0) } } };
  },
  /** One cell loses its number first, and then the notes beneath it. Several lose their notes first. */
  erase({ marks, notes }, hand) {
    const cells = selectedCells(hand);
    const noted = cells.filter((cell) => marks[cell] === 0 && notes[cell] !== 0);
    return { edits: noted.length > 0 ? noted.map((cell) => [NOTES, cell, 0]) : cells.map((cell) => [MARKS, cell, 0]) };
  },
};
