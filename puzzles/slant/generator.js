import { EITHER } from '../../engine/board.js';
import { rootOf } from '../../engine/groups.js';
import { SUBSTANTIAL_STOPS } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { stripClues } from '../../engine/stripClues.js';
import { FALLING, RISING } from '../common/inputs.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';

const HARDEST_SHARED_TIER = 3;
// A loop of any length is told in three stops, so that proof is substantial when its loop is more than a diamond.
const DIAMOND = 4;
// How often, by tier, a diagonal follows its neighbour. That makes long paths, and so long loops to argue about.
const PARALLEL_PERCENT = [0, 0, 0, 50, 35];

/** Where one diagonal would close a loop the other never does, so any order of cells works. */
function plantDiagonals({ board, random, tier }) {
  board.start(board.clues);
  for (const cell of random.order(board.grid.size)) {
    const parallel = PARALLEL_PERCENT[tier - 1];
    const sides = parallel > 0 && random.chance(parallel) ? random.order(4) : [];
    const neighbour = sides
      .map((side) => board.grid.beside[cell * 4 + side])
      .find((next) => next >= 0 && !board.isOpen(next));
    const diagonal = neighbour === undefined ? random.between(FALLING, RISING) : board.slots[neighbour];
    const lower = rootOf(board.networks, board.endOf(cell, diagonal, 0));
    const upper = rootOf(board.networks, board.endOf(cell, diagonal, 1));
    board.narrow(cell, lower === upper ? EITHER ^ diagonal : diagonal);
  }
}

// From Hard on, by tier: how much an inner 0 to 4 tells, and a clue on the border. What a tier's techniques use most ranks 0.
const STRENGTHS = {
  3: { inner: [3, 2, 0, 1, 3], border: 0 },
  4: { inner: [3, 1, 0, 1, 3], border: 2 },
  5: { inner: [3, 2, 0, 0, 3], border: 0 },
};

/** 3 for a clue that fixes all its cells. */
function strengthOf({ board, tier }, point, clue) {
  const cells = board.cellCountAt[point];
  return cells === 4 ? STRENGTHS[tier].inner[clue] : clue === 0 || clue === cells ? 3 : STRENGTHS[tier].border;
}

/** Harder puzzles lose their strongest clues first, which leaves the weak ones to be combined. */
function strippingOrder(job, clues) {
  const points = job.random.order(clues.length);
  if (job.tier < 3) return points;
  const byStrength = [[], [], [], []];
  for (const point of points) byStrength[strengthOf(job, point, clues[point])].push(point);
  return byStrength.reverse().flat();
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 8, 8, 9),
    standard: squares(10, 10, 10, 12, 12),
    large: squares(15, 15, 15, 15, 15),
  },
  isSubstantial: ({ values, walk }) => values.loopLength > DIAMOND || walk.length >= SUBSTANTIAL_STOPS,
  dailySizes: squares(6, 7, 8, 8, 9),
  ladderSizes: [
    [[3, 3], [4, 3], ...squares(4, 5, 6, 7)],
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10),
  ],
  refuse: refuseSidesOutside([2, 3, 4, 4, 5], 20),
  *attempt(job) {
    const { board, tier } = job;
    plantDiagonals(job);
    const clues = board.touching.slice();
    if (!solve(board.start(clues), tier)) return null;
    const groups = strippingOrder(job, clues).map((point) => [point]);
    return yield* stripClues(job, clues, groups, HARDEST_SHARED_TIER);
  },
};
