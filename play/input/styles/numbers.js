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
  digit(view, { cursor, typed }, digit, { typedAt }) {
    const joined = (typed?.tens ?? view.marks[cursor] * 10) + digit;
    const awaited = typed?.cell === cursor && (typed.tens > 0 || typedAt - typed.at < JOIN_WITHIN_MS);
    return {
      edits: writeAll(view, [cursor], awaited && joined <= largestNumber(view) ? joined : digit),
      hand: { typed: typedAt === undefined ? null : { cell: cursor, at: typedAt } },
    };
  },

  erase: (view, hand) => ({ ...withPad.erase(view, hand), hand: { typed: null } }),
};
