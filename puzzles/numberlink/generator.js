import { repair } from '../../engine/repair.js';
import { neededTier, shortfall } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { Paths } from './paths.js';

// On big boards, the cells to a pair. Longer paths leave more to work out.
const CELLS_A_PAIR = [7, 8, 8, 8, 9];

// Most boards leave the basic techniques with little to do, and those are seldom solved at all. These are shares of the board that
// the basics leave open: the one to steer for, and the most that is worth a full solve.
const BEST_OPEN_PERCENT = 55;
const MOST_OPEN_PERCENT = 75;
const ROUNDS_A_CHANGE = 4;

/** Planted paths as a draft for `repair`. */
function draftOf(job, paths) {
  const { board, random, tier } = job;
  const kept = paths.state.slice();
  const draft = {
    clues: paths.clues(),
    stuckAt: () => [],
    change() {
      kept.set(paths.state);
      for (let i = 0; i < ROUNDS_A_CHANGE; i++) paths.tryTakeOvers(random);
      draft.clues = paths.clues();
      return true;
    },
    revert: () => paths.state.set(kept),
    measure() {
      if (tier === 1) return solve(board.start(draft.clues), tier) ? 0 : board.open + 1;
      solve(board.start(draft.clues), Math.min(tier - 1, 2));
      const openPercent = Math.floor((100 * board.open) / board.answerCount);
      if (openPercent <= MOST_OPEN_PERCENT && solve(board, tier) && neededTier(board, tier)) return shortfall(job);
      return 1 + Math.abs(openPercent - BEST_OPEN_PERCENT);
    },
  };
  return draft;
}

/** About as many pairs as a side has cells, and more on boards so big that paths would wander too freely. */
function pairsWanted({ width, height }, tier, random) {
  const bySides = ((width + height) >> 1) - (tier > 1 || width + height < 10 ? random.below(2) : 0);
  return Math.max(
    2,
    Math.min(bySides, Math.floor((width * height) / 4)),
    Math.floor((width * height) / CELLS_A_PAIR[tier - 1]),
  );
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(14, 14, 14, 14, 14),
  },
  isSubstantial: ({ walk }) => walk.length >= 4,
  dailySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    [[4, 3], [5, 4], ...squares(5, 6, 7)],
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9),
    squares(8, 9, 10),
  ],
  attempts: 600,
  refuse: (width, height, tier) => refuseSidesOutside([3, 4, 5, 5, 6], tier > 3 ? 14 : 16)(width, height, tier),
  *attempt(job) {
    const { board, random, tier } = job;
    const { size } = board.grid;
    const wanted = pairsWanted(board, tier, random);
    // Three-cell paths solve themselves, so a board with room has none.
    const paths = new Paths(board.grid, wanted, size >= 7 * wanted ? 4 : 3);
    for (let round = 0; round < 400 && !paths.isSettled(); round++) paths.tryTakeOvers(random);
    if (!paths.isSettled()) return null;
    return yield* repair(job, draftOf(job, paths), { patience: 20, worsePercent: 20 });
  },
};
