import { times } from '../../engine/lists.js';
import { writeSlotRows } from '../common/format.js';
import { shadeInput } from '../common/inputs.js';
import { anchored, exactFit, lineDone, overlap } from './basics.js';
import { glue, glueAtCross, join, outOfReach, outOfReachAtEnd, runDone, smallGap, split } from './blocks.js';
import { clueLayoutOf, NonogramBoard } from './board.js';
import { edgeLogic } from './edgeLogic.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { noRunReaches, onlyRun, overlapRoundCrosses, overlapRoundShading, runsAgree } from './placements.js';
import { rules } from './rules.js';

// A run that is longer than its line is a clash, not a malformed puzzle.
const LONGEST_RUN = 9999;
const MOST_RUNS = 100;

export const nonogram = {
  id: 'nonogram',
  Board: NonogramBoard,
  input: { ...shadeInput({ helper: 'cross' }), variant: 'runs' },
  flags,
  rules,
  techniques: [
    lineDone,
    exactFit,
    anchored,
    overlap,
    join,
    outOfReach,
    runDone,
    glue,
    smallGap,
    split,
    glueAtCross,
    outOfReachAtEnd,
    overlapRoundCrosses,
    onlyRun,
    runsAgree,
    overlapRoundShading,
    noRunReaches,
    edgeLogic,
  ],
  generator,
  look,
  schema({ z, list, shortList, whole, width, height }) {
    const withoutZero = z.transform((runs) => (Array.isArray(runs) && runs.length === 1 && runs[0] === 0 ? [] : runs));
    const line = z.pipe(withoutZero, shortList(whole(1, LONGEST_RUN), MOST_RUNS));
    return z.object({ rows: list(line, height), cols: list(line, width) });
  },
  readGivens({ rows, cols }, width, height) {
    const { lineCount, stride, clueCount } = clueLayoutOf(width, height);
    const clues = new Int32Array(clueCount);
    [...rows, ...cols].forEach((runs, index) => {
      clues[index] = Math.min(runs.length, stride);
      clues.set(runs.slice(0, stride), lineCount + index * stride);
    });
    return clues;
  },
  writeGivens: (board) => ({
    rows: times(board.height, (y) => board.runsOf(y)),
    cols: times(board.width, (x) => board.runsOf(board.height + x)),
  }),
  writeSolution: (board) => ({ cells: writeSlotRows(board, board.width, board.height) }),
};
