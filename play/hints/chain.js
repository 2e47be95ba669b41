import { isWritable, notedValues } from './writing.js';

/**
 * @typedef {object} Chain The steps that lead to one conclusion, in order.
 * @property {Step[]} pages What the player is told. The last is the point of the hint.
 * @property {Step[]} steps The pages and the bookkeeping between them: all that Apply writes.
 * @property {Step[]} proof All that the last page rests on, with the groundwork that the player's notes already show.
 * @property {(page: Step) => Step[]} supportOf All that any page rests on.
 */

export const MOST_PAGES = 4;

/** The marks that a step's conclusions come to, as `[spot, mark]`. */
export const marksOfStep = (board, step) =>
  step.conclusions.map(([slot, mask]) => board.markOfFact(slot, mask)).filter(Boolean);

export const realMarksOf = (board, step) =>
  marksOfStep(board, step).filter(([, mark]) => mark !== board.type.input.helperMark);

/** Whether a fact adds to what is written on the player's board. */
export function isNews(view, [slot, mask]) {
  const { board } = view;
  const open = board.markOfFact(slot, mask) ? board.slots[slot] : board.slots[slot] & notedValues(view, slot);
  return (open & ~mask) !== 0;
}

/** A hint ends only on what the player lacks and could write down. */
export const canEndHint = (view, step) =>
  (!step.routine || realMarksOf(view.board, step).length > 0) &&
  step.conclusions.some((fact) => isWritable(view, fact) && isNews(view, fact));

/** Bookkeeping gets pages of its own only when they fit. Otherwise its marks are drawn faintly. */
export function chainTo(view, history, step) {
  const unseen = history.supportOf(step, (slot) => view.board.slots[slot] & notedValues(view, slot));
  const steps = [...unseen, step];
  return {
    pages: steps.length <= MOST_PAGES ? steps : [...unseen.filter((earlier) => !earlier.routine), step],
    steps,
    supportOf: (page) => history.supportOf(page),
    get proof() {
      return [...history.supportOf(step), step];
    },
  };
}
