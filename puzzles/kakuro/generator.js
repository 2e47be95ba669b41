import { repair } from '../../engine/repair.js';
import { SUBSTANTIAL_STOPS } from '../../engine/search.js';
import { TOP_TIER } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { hasHangingArea, sumDifference } from './areas.js';
import { NO_SUM, WHITE } from './board.js';
import { Filling } from './filling.js';
import { layWalls } from './walls.js';

const WALLS = [
  { longestRun: 4, whitePercent: 72 },
  { longestRun: 5, whitePercent: 72 },
  { longestRun: 6, whitePercent: 74 },
  { longestRun: 6, whitePercent: 74 },
  { longestRun: 5, whitePercent: 74 },
];
// A small board has few layouts with one share of white cells, so its share varies.
const SMALL_BOARD = 30;
const SMALL_BOARD_SPARE_PERCENT = [-8, 18];
// A large board can seldom be cut into shorter runs than this.
const LARGE_BOARD = 100;
const LARGE_BOARD_RUN = 5;
// A difference of sums is told in three stops however large its area, so it is substantial from this many runs.
const MANY_RUNS = 5;
// How far chance outweighs the pull toward sums with few combinations.
const NOISE = [3, 5, 6, 7, 7];
const LOOSENING_NOISE = 21;
const UNDECIDED_PER_CHANGE = 6;
const LOOSENING_CHANGES = 2;
const TRIES_A_CHANGE = 6;

function draftOf({ board, random, tier }, white) {
  const { size } = board.grid;
  const clues = board.clues.map((_, clue) => (white[clue % size] === 1 ? WHITE : NO_SUM));
  const cells = random.order(size).filter((cell) => white[cell] === 1);
  board.start(clues);
  // Walls that leave an area hanging on one cell are far likelier to need the hardest tier.
  if (tier === sumDifference.tier && !cells.some((cell) => hasHangingArea(board, cell))) return null;
  const filling = new Filling(board, clues, random);
  if (!filling.plant(cells, NOISE[tier - 1])) return null;
  const changes = [];
  return {
    clues,
    /** The more cells are undecided, the more of them are changed at once. */
    change(undecided) {
      const [among, noise, wanted] =
        undecided.length > 0
          ? [undecided, NOISE[tier - 1], 1 + Math.floor(undecided.length / UNDECIDED_PER_CHANGE)]
          : [cells, LOOSENING_NOISE, LOOSENING_CHANGES];
      changes.length = 0;
      for (let tries = TRIES_A_CHANGE * wanted; tries > 0 && changes.length < wanted; tries--) {
        const cell = random.pick(among);
        const old = filling.digits[cell];
        if (filling.redraw(cell, noise, 0)) changes.push([cell, old]);
      }
      return changes.length > 0;
    },
    revert() {
      for (const [cell, old] of changes.reverse()) filling.write(cell, old);
    },
  };
}

const refuseSides = refuseSidesOutside([3, 4, 5, 6, 7], 14);

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(14, 14, 14, 14, 14),
  },
  isSubstantial: ({ technique, tier, clues, walk }) =>
    technique === sumDifference.id ? clues.length >= MANY_RUNS : tier === TOP_TIER && walk.length >= SUBSTANTIAL_STOPS,
  dailySizes: squares(6, 7, 8, 8, 9),
  ladderSizes: [
    [[5, 5], [6, 5], [5, 4], [5, 6], [7, 5], [7, 6], [6, 7], ...squares(4, 6, 6, 7, 7)],
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10),
  ],
  /** Boards with the same run lengths look alike, whatever their digits. */
  shapeOf: ({ units }) => String(units.map(({ cells }) => cells.length).sort((a, b) => a - b)),
  attempts: 1000,
  refuse: (width, height, tier) =>
    refuseSides(width, height, tier) ??
    (Math.min(width, height) < 5 && Math.max(width, height) > WALLS[tier - 1].longestRun + 1
      ? 'a board this narrow has no room for walls that cut its long runs'
      : null),
  *attempt(job) {
    const { board, random, tier } = job;
    const { longestRun, whitePercent } = WALLS[tier - 1];
    const spare = board.grid.size <= SMALL_BOARD ? random.between(...SMALL_BOARD_SPARE_PERCENT) : 0;
    const white = layWalls(board.grid, random, {
      longestRun: board.grid.size >= LARGE_BOARD ? Math.max(longestRun, LARGE_BOARD_RUN) : longestRun,
      whitePercent: whitePercent + spare,
    });
    const draft = white && draftOf(job, white);
    return draft && (yield* repair(job, draft, { patience: 20 + (board.grid.size >> 3), tooEasyCost: 1 }));
  },
};
