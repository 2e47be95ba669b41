import { bitCount } from '../../engine/bits.js';
import { NO_CLUE } from '../../engine/board.js';
import { masksOf, plantDigits } from '../../engine/candidates/plant.js';
import { cheapest, unique } from '../../engine/lists.js';
import { isHardEnough, staysOpen } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { stripClues } from '../../engine/stripClues.js';
import { squares } from '../common/puzzle.js';
import { layoutOfBoxes } from './board.js';
import { cellsOfRival } from './rival.js';
import { swapsOf } from './swaps.js';

const BOX_WIDTHS = { 4: 2, 6: 3, 8: 4, 9: 3 };
const SMALLEST_SIDES = [4, 6, 6, 6, 6];
// An Easy puzzle leaves some of its pairs of givens untried, so that it has a few to spare.
const EASY_PERCENT_TRIED = [55, 90];
// With fewer pairs of givens than this, a board seldom has one solution.
const FIRST_PAIRS = { 6: 5, 8: 10, 9: 13 };
const MOST_CANDIDATES_PERCENT = 145;
const TRIES_A_SOLUTION = 4;
const RETRIES = 4;

/** Givens come in pairs that a half turn swaps. */
const twinOf = (board, cell) => board.answerCount - 1 - cell;

const candidatesOfPair = (board, cell) => bitCount(board.slots[cell]) + bitCount(board.slots[twinOf(board, cell)]);

function give(board, digits, cell) {
  board.addClue(cell, digits[cell]);
  board.addClue(twinOf(board, cell), digits[twinOf(board, cell)]);
  return staysOpen(board, 1);
}

/** Starts the board with a given in every swap, and then with more where the most candidates are left. Tells whether it stays open. */
function giveFirstPairs({ board, random }, digits, swaps, clues) {
  clues.fill(NO_CLUE, 0, board.answerCount);
  let pairs = 0;
  for (const swap of swaps) {
    if (swap.some((cell) => clues[cell] !== NO_CLUE)) continue;
    const cell = random.pick(swap);
    clues[cell] = digits[cell];
    clues[twinOf(board, cell)] = digits[twinOf(board, cell)];
    pairs++;
  }
  solve(board.start(clues), 1);
  const narrowness = (cell) => -candidatesOfPair(board, cell);
  const cells = random.order((board.answerCount + 1) >> 1);
  for (; pairs < FIRST_PAIRS[board.width]; pairs++) give(board, digits, cheapest(cells, narrowness));
  return staysOpen(board, 1);
}

/** Wings and chains are costly among many candidates, and almost never finish such a board. */
function isTooOpen({ board, tier }) {
  let candidates = 0;
  for (let cell = 0; cell < board.answerCount; cell++) candidates += bitCount(board.candidatesAt(cell));
  return tier >= 4 && 100 * candidates > MOST_CANDIDATES_PERCENT * board.answerCount;
}

/**
 * Adds pairs of givens, never letting the easier tiers through, until the tier solves the puzzle and it is hard enough.
 * A pair that leads nowhere is taken back, while `budget.retries` last. The board is saved at `level`.
 */
function* giveUntilSolved(job, digits, level, budget) {
  const { board, random, tier } = job;
  const openCells = () => random.order(board.answerCount).filter((cell) => !board.isDecided(cell));
  yield;
  board.save(level);
  // No technique can settle the cells in which another solution differs, so the next given goes there.
  const rivalled = cellsOfRival(board, openCells(), level);
  if (rivalled === null && !isTooOpen(job)) {
    if (!staysOpen(board, tier - 1)) return false;
    board.save(level);
    if (solve(board, tier)) return isHardEnough(job, board.clues);
  }
  const cells = unique((rivalled ?? openCells()).map((each) => Math.min(each, twinOf(board, each))));
  // A pair with many candidates rules out most rivals.
  const rank = (cell) => cells.indexOf(cell) - cells.length * candidatesOfPair(board, cell);
  const ordered = rivalled ? [...cells].sort((a, b) => rank(a) - rank(b)) : cells;
  for (const cell of ordered) {
    board.restore(level);
    if (!give(board, digits, cell) || !staysOpen(board, Math.min(tier - 1, 2))) continue;
    if (yield* giveUntilSolved(job, digits, level + 1, budget)) return true;
    if (--budget.retries < 0) return false;
  }
  return false;
}

/** Stripping a full board mostly ends in an easy puzzle. So harder ones are built up, never letting the easier tiers through. */
function* buildUp(job, digits, clues) {
  const { board } = job;
  const boxWidth = BOX_WIDTHS[board.width];
  const boxHeight = board.width / boxWidth;
  const swaps = swapsOf(layoutOfBoxes(boxWidth, boxHeight), digits, boxWidth, boxHeight);
  board.truth = masksOf(digits);
  for (let tries = 0; tries < TRIES_A_SOLUTION; tries++) {
    if (giveFirstPairs(job, digits, swaps, clues) && (yield* giveUntilSolved(job, digits, 1, { retries: RETRIES })))
      return board.clues.slice();
  }
  return null;
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 8, 8, 8, 8),
    standard: squares(9, 9, 9, 9, 9),
  },
  dailySizes: squares(9, 9, 9, 9, 9),
  ladderSizes: [squares(4, 6, 9, 9, 9), squares(6, 9, 9, 9), squares(9), squares(9), squares(9)],
  attempts: 10000,
  refuse(width, height, tier) {
    const sides = Object.keys(BOX_WIDTHS).filter((side) => side >= SMALLEST_SIDES[tier - 1]);
    return width === height && sides.includes(String(width)) ? null : `it must be a square of side ${sides.join(', ')}`;
  },
  /** At any tier, the last stage takes away the pairs that singles can do without. */
  *attempt(job) {
    const { board, random, tier } = job;
    const boxWidth = BOX_WIDTHS[board.width];
    const digits = plantDigits(layoutOfBoxes(boxWidth, board.width / boxWidth), board.width, random);
    const full = new Int32Array(board.clues.length).fill(boxWidth);
    full.set(digits);
    const clues = tier === 1 ? full : yield* buildUp(job, digits, full);
    if (!clues) return null;
    const given = random.order((board.answerCount + 1) >> 1).filter((cell) => clues[cell] !== NO_CLUE);
    if (tier === 1) given.length = Math.ceil((given.length * random.between(...EASY_PERCENT_TRIED)) / 100);
    const pairs = given.map((cell) => [cell, twinOf(board, cell)]);
    return yield* stripClues({ board, tier: 1 }, clues, pairs);
  },
};
