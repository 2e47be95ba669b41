import { writeAll } from './common.js';
import { numbersShown } from './digits.js';
import { digitChoices, hasSeveral, selectByTouch, selectedCells, toggleNotes, withPad } from './pad.js';

/** A digit typed this soon after another, in the same cell, joins it. */
export const JOIN_WITHIN_MS = 1000;

const largestNumber = ({ puzzle }) => puzzle.width * puzzle.height;

/** The first cell's number, or its blank, is dragged along. */
const carry = (view, path) => writeAll(view, path, numbersShown(view)[path[0]]);

export const numbers = {
  ...withPad,
  carry,
  gathers: ({ other }) => other,
  /** With Notes on, a drag selects. The right button erases. */
  touch(view, stroke) {
    const { hand, path, other } = stroke;
    if (other !== hand.other) return { edits: writeAll(view, path, 0) };
    return hand.other || path.length === 1 ? selectByTouch(view, stroke) : { edits: carry(view, path) };
  },
  choices: () => [...digitChoices(9), ...['other', 'erase', 'tool', 'several'].map((action) => ({ action }))],

  /** Adds ten, and the next digit gives the units. Past the size of the board it starts again. */
  other(view, { cursor }) {
    const number = view.marks[cursor] + 10;
    const fits = number <= largestNumber(view);
    return {
      edits: writeAll(view, [cursor], fits ? number : number % 10),
      hand: { typed: fits ? { cell: cursor, tens: number - (number % 10) } : null },
    };
  },

  /** `typedAt` is given for a keyboard only, so that a quick correction on the pad replaces the number. */
  digit(view, hand, digit, { typedAt, shift = false }) {
    const { cursor, typed } = hand;
    if (digit > 0 && !typed?.tens && (hand.other !== shift || hasSeveral(hand)))
      return { edits: toggleNotes(view, selectedCells(hand), digit), hand: { typed: null } };
    const joined = (typed?.tens ?? view.marks[cursor] * 10) + digit;
    const awaited = typed?.cell === cursor && (typed.tens > 0 || typedAt - typed.at < JOIN_WITHIN_MS);
    return {
      edits: writeAll(view, [cursor], awaited && joined <= largestNumber(view) ? joined : digit),
      hand: { typed: typedAt === undefined ? null : { cell: cursor, at: typedAt } },
    };
  },

  erase: (view, hand) => ({ ...withPad.erase(view, hand), hand: { typed: null } }),
};
