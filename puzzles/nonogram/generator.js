import { lowestBitIndex } from '../../engine/bits.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { endOfStretch } from './line.js';
import { Picture } from './picture.js';

// Thin, sparse shapes give short runs, and so harder puzzles. Branches give lines of many runs.
const STYLES = [
  { shadedPercent: 60, bodyPercent: 55, thickPercent: 80, branching: 0 },
  { shadedPercent: 52, bodyPercent: 45, thickPercent: 60, branching: 0 },
  { shadedPercent: 0, bodyPercent: 33, thickPercent: 20, branching: 3.5 },
  { shadedPercent: 0, bodyPercent: 28, thickPercent: 25, branching: 4 },
  { shadedPercent: 0, bodyPercent: 22, thickPercent: 15, branching: 3.8 },
];
// Any more is a block with specks in it.
const MOST_SHADED_PERCENT = 74;
const MOST_OVERLAP_PERCENT = [100, 40, 40, 18, 18];
const MANY_RUNS = 3;
const FIRST_TIER_OF_MANY_RUNS = 3;

/** The picture's clues. Null if a line is empty, or has so many runs that the margins would crowd the grid. */
function cluesOf(board, { rows }) {
  const { height, lineCount } = board;
  const masks = new Int32Array(lineCount);
  for (let y = 0; y < height; y++) {
    masks[y] = rows[y];
    for (let rest = rows[y]; rest !== 0; rest &= rest - 1) masks[height + lowestBitIndex(rest)] |= 1 << y;
  }
  const clues = new Int32Array(board.clues.length);
  for (let index = 0; index < lineCount; index++) {
    for (let rest = masks[index]; rest !== 0;) {
      const start = lowestBitIndex(rest);
      const end = endOfStretch(rest, start);
      clues[board.clueOfRun(index, clues[index]++)] = end - start;
      rest &= -1 << end;
    }
    if (clues[index] === 0 || clues[index] > Math.max(4, board.lines[index].length / 3)) return null;
  }
  return clues;
}

/** A puzzle whose first overlaps give much of its shading is seldom hard, and that is quicker to count than to solve. */
function givesTooMuchAway(board, clues, tier) {
  let shaded = 0;
  let given = 0;
  for (let index = 0; index < board.lineCount; index++) {
    const first = board.clueOfRun(index, 0);
    const end = first + clues[index];
    let slack = board.lines[index].length + 1;
    for (let clue = first; clue < end; clue++) slack -= clues[clue] + 1;
    for (let clue = first; clue < end; clue++) {
      shaded += clues[clue];
      given += Math.max(0, clues[clue] - slack);
    }
  }
  // Short lines overlap more, however hard the puzzle.
  const allowance = Math.max(0, 30 - board.lineCount);
  return 100 * given > (MOST_OVERLAP_PERCENT[tier - 1] + allowance) * shaded;
}

/** Boards of up to 8 by 8 have little room for such lines. Each two lines more must bring one. */
function hasManyRuns(board, clues) {
  let count = 0;
  for (let index = 0; index < board.lineCount; index++) if (clues[index] >= MANY_RUNS) count++;
  return 2 * count >= board.lineCount - 16;
}

export const generator = {
  freePlaySizes: {
    small: squares(8, 10, 10, 12, 13),
    standard: squares(15, 15, 15, 15, 15),
    large: squares(20, 20, 20, 20, 20),
  },
  dailySizes: squares(8, 10, 12, 15, 15),
  ladderSizes: [
    [[5, 5], [6, 5], ...squares(6, 7, 8, 10)],
    squares(7, 8, 10, 12),
    squares(8, 10, 12, 15),
    squares(10, 12, 15),
    squares(12, 13, 15),
  ],
  refuse: (width, height, tier) => refuseSidesOutside([3, 5, 5, 6, 7], tier === 1 ? 25 : 30)(width, height, tier),
  attempts: 40000,
  // Painting afresh is quicker than repairing a picture, and keeps its outline clean.
  *attempt({ board, random, tier }) {
    const picture = new Picture(board.width, board.height, random).paint(STYLES[tier - 1]);
    if (100 * picture.shadedCount() > MOST_SHADED_PERCENT * board.grid.size) return null;
    const clues = cluesOf(board, picture);
    if (clues === null || givesTooMuchAway(board, clues, tier)) return null;
    return tier < FIRST_TIER_OF_MANY_RUNS || hasManyRuns(board, clues) ? clues : null;
  },
};
