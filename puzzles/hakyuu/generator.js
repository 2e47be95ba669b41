import { NO_CLUE } from '../../engine/board.js';
import { masksOf } from '../../engine/candidates/plant.js';
import { isHardEnough } from '../../engine/search.js';
import { stripClues } from '../../engine/stripClues.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { plantRegions } from './plant.js';

// An Easy puzzle leaves some of its givens untried, so that it has a few to spare.
const EASY_PERCENT_TRIED = [75, 100];
const MOST_RESTRIPS = 16;

/** Small numbers alone cannot fill a large board, since each needs room. */
const largestRegion = (size) => (size <= 36 ? 5 : size <= 64 ? 6 : size <= 100 ? 7 : 8);

/** For a puzzle that came out too easy: gives some other cells, and strips the old givens first. That is quicker than a new board. */
function restrip(job, clues, planted) {
  const cells = job.random.order(job.board.grid.size);
  const old = cells.filter((cell) => clues[cell] !== NO_CLUE);
  const fresh = cells.filter((cell) => clues[cell] === NO_CLUE).slice(0, 2 * old.length + 2);
  for (const cell of fresh) clues[cell] = planted[cell];
  return stripClues(
    job,
    clues,
    [...old, ...fresh].map((cell) => [cell]),
  );
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 7),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(14, 14, 14, 14, 14),
  },
  dailySizes: squares(6, 7, 8, 9, 9),
  ladderSizes: [squares(4, 5, 6, 7), squares(6, 7, 8), squares(6, 7, 8, 9), squares(7, 8, 9, 10), squares(8, 9, 10)],
  refuse: refuseSidesOutside([3, 4, 4, 5, 5], 14),
  *attempt(job) {
    const { board, random, tier } = job;
    const clues = plantRegions(board.grid, random, largestRegion(board.grid.size));
    if (!clues) return null;
    board.truth = masksOf(clues.subarray(0, board.grid.size));
    const givens = random.order(board.grid.size).map((cell) => [cell]);
    if (tier === 1) givens.length = Math.ceil((givens.length * random.between(...EASY_PERCENT_TRIED)) / 100);
    const planted = clues.slice();
    yield* stripClues(job, clues, givens);
    for (let round = 0; round < MOST_RESTRIPS && tier > 1; round++) {
      if (isHardEnough(job, clues)) break;
      yield* restrip(job, clues, planted);
    }
    return clues;
  },
};
