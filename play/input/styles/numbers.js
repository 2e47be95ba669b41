import { writeAll } from './common.js';
import { digitChoices, numbersShown, withPad } from './digits.js';

/** A digit typed this soon after another, in the same cell, joins it. */
export const JOIN_WITHIN_MS = 1000;

const largestNumber = ({ puzzle }) => puzzle.width * puzzle.height;

export const numbers = {
  ...withPad,
  /** The first cell's number, or its blank, is dragged along. */
  stroke: (view, path, other) => writeAll(view, path, other ? 0 : numbersShown(view)[path[0]]),
  choices: () => [...digitChoices(9), { action: 'other' }, { action: 'erase' }],

  /** Adds ten. Past the size of the board it starts again. */
  other(view, { cursor }) {
    const number = view.marks[cursor] + 10;
    return { edits: writeAll(view, [cursor], number > largestNumber(view) ? number % 10 : number) };
  },

  /** `typedAt` is given for a keyboard only, so that a quick correction on the pad replaces the number. */
  digit(view, { cursor, typed }, digit, { typedAt }) {
    const joined = view.marks[cursor] * 10 + digit;
    const joins = typed?.cell === cursor && typedAt - typed.at < JOIN_WITHIN_MS && joined <= largestNumber(view);
    return {
      edits: writeAll(view, [cursor], joins ? joined : digit),
      hand: { typed: typedAt === undefined ? null : { cell: cursor, at: typedAt } },
    };
  },
};
