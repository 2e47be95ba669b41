import { PlantedLoop } from '../../engine/lines/plant.js';
import { solve } from '../../engine/solve.js';
import { stripClues } from '../../engine/stripClues.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';

// By the lines round a face: flips that lengthen the loop always go ahead, and the others less often.
const FLIP_PERCENTS = [0, 100, 40, 45];
// An easy board this small may keep numbers that it could do without, so that a first puzzle needs little but counting.
const BEGINNER_CELLS = 16;
const HARDEST_SHARED_TIER = 3;

function numbersOf(loop, { grid, sidesOf }) {
  const clues = new Int32Array(grid.size);
  for (let i = 0; i < sidesOf.length; i++) if (loop.hasLine(sidesOf[i])) clues[i >> 2]++;
  return clues;
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 7),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    [[3, 3], [4, 3], [5, 4], ...squares(5, 6, 7)],
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10, 11),
  ],
  refuse: refuseSidesOutside([3, 3, 4, 5, 5], 20),
  *attempt(job) {
    const { board, random, tier } = job;
    const loop = new PlantedLoop(board).grow(random, 20).wander(random, 3 * board.grid.size, FLIP_PERCENTS);
    if (!loop.spansBoard()) return null;
    const clues = numbersOf(loop, board);
    // With every number given, only the first tier often gets stuck.
    if (tier === 1 && !solve(board.start(clues), tier)) return null;
    // By custom the numbers stand alike when the board is turned upside down.
    const groups = random.order((clues.length + 1) >> 1).map((cell) => [cell, clues.length - 1 - cell]);
    if (tier === 1 && clues.length <= BEGINNER_CELLS) groups.length = random.between(0, groups.length);
    return yield* stripClues(job, clues, groups, HARDEST_SHARED_TIER);
  },
};
