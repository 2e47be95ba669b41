import { bitCount } from '../../engine/bits.js';
import { masksOf, plantDigits } from '../../engine/candidates/plant.js';
import { stripClues } from '../../engine/stripClues.js';
import { squares } from '../common/puzzle.js';

const SMALLEST_SIDES = [3, 4, 4, 5, 5];
const LONGEST_SIDE = 9;
// The share of the clues that may go, by tier. Lower tiers keep more than they need, to give a beginner ways in.
const PERCENT_TRIED = [0, 50, 80, 100, 100];
// A tiny Easy board may keep heights that it could do without, so that the first levels need few techniques.
const TINY_SIDE = 4;
const MOST_SPARE_GIVENS = 6;

function seenIn(cells, heights) {
  let seen = 0;
  for (let i = 0; i < cells.length; i++) if (1 << heights[cells[i]] > seen) seen |= 1 << heights[cells[i]];
  return bitCount(seen);
}

export const generator = {
  freePlaySizes: {
    small: squares(5, 5, 5, 5, 5),
    standard: squares(6, 6, 6, 6, 6),
    large: squares(8, 8, 8, 8, 8),
  },
  dailySizes: squares(5, 5, 6, 6, 6),
  ladderSizes: [
    squares(4, 4, 5, 5, 6),
    squares(4, 5, 5, 6),
    squares(5, 6, 6, 7),
    squares(5, 6, 6, 7),
    squares(6, 6, 7),
  ],
  refuse: (width, height, tier) =>
    width === height && width >= SMALLEST_SIDES[tier - 1] && width <= LONGEST_SIDE
      ? null
      : `it must be a square of side ${SMALLEST_SIDES[tier - 1]} to ${LONGEST_SIDE}`,
  /** Given heights go first, so that the clues carry the puzzle. */
  *attempt(job) {
    const { board, random, tier } = job;
    const { views, answerCount } = board;
    const clues = new Int32Array(board.clues.length);
    clues.set(plantDigits(board.layOut(), board.width, random));
    for (let view = 0; view < views.length; view++) clues[answerCount + view] = seenIn(views[view], clues);
    board.truth = masksOf(clues.subarray(0, answerCount));
    const givens = random.order(answerCount).map((cell) => [cell]);
    if (tier === 1 && board.width <= TINY_SIDE) givens.length -= random.between(0, MOST_SPARE_GIVENS);
    const edges = random.order(views.length).map((view) => [answerCount + view]);
    edges.length = Math.floor((views.length * PERCENT_TRIED[tier - 1]) / 100);
    return yield* stripClues(job, clues, givens.concat(edges));
  },
};
