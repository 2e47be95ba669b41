import { numbersShown } from '../input/styles/digits.js';

/** Whether the mark just made on a spot may only be on the way to another, because no single input gives that one. */

/** A number above 9 is typed from the left, or is made with +10 before or after its last digit. */
function startsLargeNumber({ view, hand }, mark) {
  if (hand.typed?.tens) return true;
  const large = numbersShown(view).filter((number) => number >= 10 && number !== mark);
  return large.some((number) => mark === (hand.typed ? Math.floor(number / 10) : number % 10));
}

const PASSES = {
  diagonals: () => true,
  // Select cycles through the mark to the helper mark, and so does an edge's key on the picker.
  shade: ({ keyed }) => keyed,
  lines: ({ hand }) => Boolean(hand.picker),
  numbers: startsLargeNumber,
};

/** `state` has the `view` and the `hand` after the move, and whether it was `keyed`. */
export const mayBePassing = (state, spot) =>
  state.view.marks[spot] !== 0 && (PASSES[state.view.type.input.style]?.(state, state.view.marks[spot]) ?? false);
