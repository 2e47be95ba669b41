import { lowestBitIndex } from '../../engine/bits.js';
import { repair } from '../../engine/repair.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { endOfStretch } from './line.js';
import { Picture } from './picture.js';

// Thin, sparse shapes give short runs, and so harder puzzles.
const STYLES = [
  { shadedPercent: 62, bodyPercent: 55, thickPercent: 90 },
  { shadedPercent: 54, bodyPercent: 45, thickPercent: 70 },
  { shadedPercent: 50, bodyPercent: 40, thickPercent: 65 },
  { shadedPercent: 44, bodyPercent: 30, thickPercent: 45 },
  { shadedPercent: 38, bodyPercent: 25, thickPercent: 45 },
];
const PATIENCE = [4, 4, 4, 12, 30];

/** Writes the picture's clues. False if a line is empty, or has so many runs that the margins would crowd the grid. */
function writeClues(board, { rows }, clues) {
  const { height, lineCount } = board;
  const masks = new Int32Array(lineCount);
  for (let y = 0; y < height; y++) {
    masks[y] = rows[y];
    for (let rest = rows[y]; rest !== 0; rest &= rest - 1) masks[height + lowestBitIndex(rest)] |= 1 << y;
  }
  clues.fill(0);
  for (let index = 0; index < lineCount; index++) {
    for (let rest = masks[index]; rest !== 0;) {
      const start = lowestBitIndex(rest);
      const end = endOfStretch(rest, start);
      clues[board.clueOfRun(index, clues[index]++)] = end - start;
      rest &= -1 << end;
    }
    if (clues[index] === 0 || clues[index] > Math.max(4, board.lines[index].length / 3)) return false;
  }
  return true;
}

export const generator = {
  freePlaySizes: squares(8, 10, 12, 15, 15),
  ladderSizes: [
    squares(5, 6, 7, 8, 10),
    squares(7, 8, 10, 12),
    squares(8, 10, 12, 15),
    squares(10, 12, 15),
    squares(10, 12, 15),
  ],
  whatIfLimits: [0, 0, 0, 0, 0],
  refuse: refuseSidesOutside([3, 5, 5, 6, 7], 30),
  *attempt(job) {
    const { board, random, tier } = job;
    const { width, height, grid } = board;
    const picture = new Picture(width, height, random).paint(STYLES[tier - 1]);
    const clues = new Int32Array(board.clues.length);
    if (!writeClues(board, picture, clues)) return null;
    let row = 0;
    let before = 0;
    const revert = () => {
      picture.rows[row] = before;
      writeClues(board, picture, clues);
    };
    const change = (undecided) => {
      for (let tries = 0; tries < 8; tries++) {
        const cell = undecided.length > 0 ? random.pick(undecided) : random.below(grid.size);
        row = grid.rowOf[cell];
        before = picture.rows[row];
        if (!picture.flip(grid.columnOf[cell], row)) continue;
        if (writeClues(board, picture, clues)) return true;
        revert();
      }
      return false;
    };
    return yield* repair(job, { clues, change, revert }, { patience: PATIENCE[tier - 1] });
  },
};
