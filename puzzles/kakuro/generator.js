import { bitCount } from '../../engine/bits.js';
import { repair } from '../../engine/repair.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { sumDifference } from './areas.js';
import { NO_SUM, WHITE } from './board.js';
import { combinationsOf, HIGHEST, SUM_OF } from './combinations.js';
import { layWalls } from './walls.js';

const WALLS = [
  { longestRun: 4, whitePercent: 72 },
  { longestRun: 5, whitePercent: 72 },
  { longestRun: 6, whitePercent: 74 },
  { longestRun: 6, whitePercent: 74 },
  { longestRun: 5, whitePercent: 74 },
];
// How far chance outweighs the pull toward sums with few combinations.
const NOISE = [3, 5, 6, 7, 7];
const LOOSENING_NOISE = 21;
const UNDECIDED_PER_CHANGE = 8;
const SETTLING_ROUNDS = 2;

/** Walls that leave an area hanging on one cell are far likelier to need the hardest tier. */
function hasHangingArea(board, clues, cells) {
  board.start(clues);
  return cells.some((cell) => sumDifference.find(board, cell));
}

function draftOf({ board, random, tier }, white) {
  const { size } = board.grid;
  const clues = Int32Array.from(board.clues, (_, clue) => (white[clue % size] === 1 ? WHITE : NO_SUM));
  const { units, unitsOf } = board.start(clues);
  const cells = random.order(size).filter((cell) => white[cell] === 1);
  const bits = new Int32Array(size);
  const held = new Int32Array(units.length);

  function write(cell, bit) {
    for (const run of unitsOf[cell]) {
      held[run] ^= bits[cell] ^ bit;
      clues[units[run].clue] = SUM_OF[held[run]];
    }
    bits[cell] = bit;
  }
  const loosenessOf = (digits) => combinationsOf(bitCount(digits), SUM_OF[digits]).length;

  /** A digit that is free in both of a cell's runs, or else 0. */
  function pickDigit(cell, noise, mayKeep) {
    const across = held[unitsOf[cell][0]] ^ bits[cell];
    const down = held[unitsOf[cell][1]] ^ bits[cell];
    let best = 0;
    let lowest = Infinity;
    for (let bit = 2; bit <= 1 << HIGHEST; bit <<= 1) {
      if (((across | down) & bit) !== 0 || (bit === bits[cell] && !mayKeep)) continue;
      const cost = loosenessOf(across | bit) + loosenessOf(down | bit) + random.below(noise);
      if (cost >= lowest) continue;
      lowest = cost;
      best = bit;
    }
    return best;
  }

  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    for (const cell of cells) write(cell, pickDigit(cell, NOISE[tier - 1], true));
    if (cells.some((cell) => bits[cell] === 0)) return null;
  }
  if (tier === sumDifference.tier && !hasHangingArea(board, clues, cells)) return null;
  const before = bits.slice();
  return {
    clues,
    /** The more cells are undecided, the more of them are changed at once. */
    change(undecided) {
      const isStuck = undecided.length > 0;
      before.set(bits);
      for (let left = 1 + Math.floor(undecided.length / UNDECIDED_PER_CHANGE); left > 0; left--) {
        const cell = random.pick(isStuck ? undecided : cells);
        write(cell, pickDigit(cell, isStuck ? NOISE[tier - 1] : LOOSENING_NOISE, false) || bits[cell]);
      }
      return true;
    },
    revert() {
      for (let i = 0; i < cells.length; i++) if (bits[cells[i]] !== before[cells[i]]) write(cells[i], before[cells[i]]);
    },
  };
}

const refuseSides = refuseSidesOutside([3, 4, 5, 6, 7], 14);

export const generator = {
  freePlaySizes: squares(6, 7, 8, 8, 9),
  ladderSizes: [squares(4, 5, 6, 7), squares(5, 6, 7, 8), squares(6, 7, 8, 9), squares(7, 8, 9, 10), squares(8, 9, 10)],
  attempts: 1000,
  refuse: (width, height, tier) =>
    refuseSides(width, height, tier) ??
    (Math.min(width, height) < 5 && Math.max(width, height) > WALLS[tier - 1].longestRun + 1
      ? 'a board this narrow has no room for walls that cut its long runs'
      : null),
  *attempt(job) {
    const { board, random, tier } = job;
    const white = layWalls(board.grid, random, WALLS[tier - 1]);
    const draft = white && draftOf(job, white);
    return draft && (yield* repair(job, draft, { patience: 40 + (board.grid.size >> 3), tooEasyCost: 2 }));
  },
};
