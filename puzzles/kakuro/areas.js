import { emptyCells, UNWRITTEN } from '../../engine/candidates/board.js';
import { ROW } from '../../engine/candidates/layout.js';
import { sum } from '../../engine/lists.js';
import { NO_SUM } from './board.js';
import { HIGHEST } from './combinations.js';

const MOST_RUNS = 12;

/** Lists in `board.side` the runs that empty cells other than `door` link to `first`. Returns how many, or 0 if they are not a small, closed area. */
function listSide(board, door, way) {
  const { side, slots, visited, units } = board;
  const first = board.unitsOf[door][way];
  const beyond = board.unitsOf[door][1 - way];
  const visit = ++board.visit;
  visited[first] = visit;
  let count = 0;
  side[count++] = first;
  for (let i = 0; i < count; i++) {
    const { cells, crossings } = units[side[i]];
    for (let j = 0, end = cells.length; j < end; j++) {
      const next = crossings[j];
      if (visited[next] === visit || cells[j] === door || (slots[cells[j]] & UNWRITTEN) === 0) continue;
      if (next === beyond || count === MOST_RUNS) return 0;
      visited[next] = visit;
      side[count++] = next;
    }
  }
  return count;
}

export const hasHangingArea = (board, cell) => listSide(board, cell, 0) > 1 || listSide(board, cell, 1) > 1;

/** An area's runs one way and its runs the other way cover the same empty cells, but for one. */
export const sumDifference = {
  id: 'sum-difference',
  tier: 5,
  sweeping: true,
  scope: emptyCells,
  find(board, cell) {
    if ((board.slots[cell] & UNWRITTEN) === 0) return false;
    const { side, units, totals } = board;
    for (let way = 0; way < 2; way++) {
      const count = listSide(board, cell, way);
      let digit = 0;
      let known = 0;
      for (; known < count && totals[side[known]] !== NO_SUM; known++)
        digit += board.restOf(side[known]) * (units[side[known]].kind === units[side[0]].kind ? 1 : -1);
      if (count < 2 || known < count || digit < 1 || digit > HIGHEST) continue;
      board.conclude(cell, 1 << digit);
      if (board.step(count, digit)) return true;
    }
    return false;
  },
  explain(board, cell, count, digit) {
    const runs = Array.from(board.side.subarray(0, count));
    const { kind } = board.units[runs[0]];
    const more = sum(runs.filter((run) => board.units[run].kind === kind).map((run) => board.restOf(run)));
    return {
      key: kind === ROW ? 'across' : 'down',
      values: { more, less: more - digit, digit },
      clues: runs.map((run) => board.units[run].clue),
      premises: runs.flatMap((run) => board.writtenIn(run)),
      focus: [],
      area: runs.flatMap((run) => board.units[run].area),
    };
  },
};
