import { EITHER } from '../../engine/board.js';
import { rootOf } from '../../engine/groups.js';
import { solve } from '../../engine/solve.js';
import { stripToTier } from '../../engine/stripClues.js';
import { FALLING, RISING } from '../common/inputs.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';

/** Where one diagonal would close a loop the other never does, so any order of cells works. */
function plantDiagonals(board, random) {
  board.start(board.clues);
  for (const cell of random.order(board.grid.size)) {
    const diagonal = random.between(FALLING, RISING);
    const lower = rootOf(board.networks, board.endOf(cell, diagonal, 0));
    const upper = rootOf(board.networks, board.endOf(cell, diagonal, 1));
    board.narrow(cell, lower === upper ? EITHER ^ diagonal : diagonal);
  }
}

export const generator = {
  freePlaySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    squares(3, 4, 5, 6, 7),
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10),
  ],
  whatIfLimits: [0, 0, 0, 2, 4],
  refuse: refuseSidesOutside([2, 3, 4, 4, 5], 20),
  *attempt(job) {
    const { board, random, tier } = job;
    plantDiagonals(board, random);
    const clues = board.touching.slice();
    board.truth = board.slots.slice();
    if (!solve(board.start(clues), tier)) return null;
    const groups = random.order(clues.length).map((point) => [point]);
    return yield* stripToTier(job, clues, groups);
  },
};
