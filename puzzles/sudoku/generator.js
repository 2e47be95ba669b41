import { plantDigits } from '../../engine/candidates/plant.js';
import { stripClues } from '../../engine/stripClues.js';
import { squares } from '../common/puzzle.js';
import { layoutOfBoxes } from './board.js';

const BOX_WIDTHS = { 4: 2, 6: 3, 8: 4, 9: 3 };
const SMALLEST_SIDES = [4, 6, 6, 6, 6];
// An Easy puzzle leaves some of its pairs of givens untried, so that it has a few to spare.
const EASY_PERCENT_TRIED = [55, 90];

/** Pairs of cells that a half turn swaps, in random order. */
function symmetricPairs(size, random) {
  return random.order((size + 1) >> 1).map((cell) => (2 * cell + 1 === size ? [cell] : [cell, size - 1 - cell]));
}

export const generator = {
  freePlaySizes: squares(9, 9, 9, 9, 9),
  ladderSizes: [squares(4, 6, 9, 9, 9), squares(6, 9, 9, 9), squares(9), squares(9), squares(9)],
  whatIfLimits: [0, 0, 0, 0, 0],
  attempts: 20000,
  refuse(width, height, tier) {
    const sides = Object.keys(BOX_WIDTHS).filter((side) => side >= SMALLEST_SIDES[tier - 1]);
    return width === height && sides.includes(String(width)) ? null : `it must be a square of side ${sides.join(', ')}`;
  },
  *attempt(job) {
    const { board, random, tier } = job;
    const boxWidth = BOX_WIDTHS[board.width];
    const clues = new Int32Array(board.clues.length);
    clues.set(plantDigits(layoutOfBoxes(boxWidth, board.width / boxWidth), board.width, random));
    clues[board.answerCount] = boxWidth;
    const pairs = symmetricPairs(board.answerCount, random);
    if (tier === 1) pairs.length = Math.ceil((pairs.length * random.between(...EASY_PERCENT_TRIED)) / 100);
    return yield* stripClues(job, clues, pairs);
  },
};
