import { bitCount } from '../../engine/bits.js';
import { everyUnit } from '../../engine/candidates/board.js';
import { duplicate, noCandidate, noPlace } from '../../engine/candidates/rules.js';
import { NO_SUM } from './board.js';
import { aboutRun } from './evidence.js';

/** A repeated digit is left to its own rule. */
const missesSum = (board, run) =>
  board.combinationCount[run] === 0 &&
  board.totals[run] !== NO_SUM &&
  board.writtenIn(run).length === bitCount(board.placed[run]);

export const rules = [
  duplicate,
  {
    id: 'wrong-sum',
    scope: everyUnit,
    find: (board, run) => missesSum(board, run) && board.fail(),
    explain: (board, run) => ({
      ...aboutRun(board, run, { written: board.totals[run] - board.restOf(run) }),
      key: board.emptyCounts[run] === 0 ? 'full' : 'text',
    }),
  },
  noCandidate,
  noPlace,
];
