import { times } from '../../../engine/lists.js';
import { editsOfMark } from '../../marking.js';
import { editsToFillNotes } from '../../notes.js';
import { digitChoices, hasSeveral, selectByTouch, selectedCells, toggleNotes, withPad } from './pad.js';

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

/** Several cells always take a note. A cell that has the digit loses it. */
function write(view, cells, digit, asNote) {
  if (asNote || cells.length > 1) return toggleNotes(view, cells, digit);
  return editsOfMark(view, cells[0], view.marks[cells[0]] === digit ? 0 : digit);
}

const NOTHING_SELECTED = { digit: null, isDigitFirst: false, selection: [] };

/** Keys act at the cursor, which they show, and the pad only on what is selected. */
const hasNoCell = (hand, { fromPad }) => fromPad && (hand.digit !== null || selectedCells(hand).length === 0);

const atCursor = (hand) => (hasSeveral(hand) ? hand.selection : null);

function erase(view, hand, how) {
  if (hasNoCell(hand, how)) return { hand: NOTHING_SELECTED };
  return withPad.erase(view, { ...hand, selection: atCursor(hand) });
}

export const digits = {
  ...withPad,
  holdsDigits: true,
  gathers: () => true,
  fill: { name: 'fillNotes', edits: editsToFillNotes },
  choices: ({ type, puzzle }) => [
    ...digitChoices(type.input.highestDigit(puzzle)),
    { action: 'erase' },
    { action: 'tool' },
    { action: 'several' },
  ],
  touch(view, stroke) {
    const { hand, path, other, isRepeat } = stroke;
    if (hand.digit === null) {
      const outcome = selectByTouch(view, stroke);
      return { ...outcome, hand: { ...outcome.hand, isDigitFirst: false } };
    }
    return { edits: isRepeat && path.length === 1 ? [] : write(view, path, hand.digit, other) };
  },
  tapMargin: () => ({ hand: NOTHING_SELECTED }),
  select(view, hand) {
    if (hand.digit !== null) return { edits: write(view, [hand.cursor], hand.digit, hand.other) };
    return { hand: { selection: atCursor(hand), ...withPad.select.call(this, view, hand).hand } };
  },
  erase,
  other: (view, { other }) => ({ hand: { other: !other } }),
  digit(view, hand, digit, how) {
    if (digit === 0) return erase(view, hand, how);
    if (digit > view.type.input.highestDigit(view.puzzle)) return {};
    if (hand.isDigitFirst || hasNoCell(hand, how) || (view.locked[hand.cursor] && !hasSeveral(hand)))
      return { hand: hand.digit === digit ? NOTHING_SELECTED : { digit, selection: [] } };
    const selection = atCursor(hand);
    const edits = write(view, selection ?? [hand.cursor], digit, hand.other !== Boolean(how.shift));
    return { edits, hand: { digit: null, selection } };
  },
};
