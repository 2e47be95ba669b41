import { emptyCells, UNWRITTEN } from '../../engine/candidates/board.js';
import { drawingOf } from '../../engine/candidates/evidence.js';
import { ROW } from '../../engine/candidates/layout.js';
import { sum } from '../../engine/lists.js';
import { agree, given } from '../../engine/walk.js';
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

/** What some runs that go the same way still need, as the fields of a stop. */
function totalOf(board, runs) {
  const units = runs.map((run) => board.units[run]);
  const clues = runs.map((run) => board.totals[run]);
  const written = runs.flatMap((run) => board.writtenIn(run));
  const digits = written.map((cell) => board.digitAt(cell));
  const empty = units.flatMap(({ cells }) => cells).filter((cell) => !board.isDecided(cell));
  return {
    empty,
    values: {
      way: units[0].kind === ROW ? 'across' : 'down',
      count: runs.length,
      terms: clues.join(' + '),
      total: sum(clues),
      written: digits.join(' − '),
      rest: sum(clues) - sum(digits),
    },
    clues: units.map(({ clue }) => clue),
    premises: written,
    area: units.flatMap(({ area }) => area),
    draw: drawingOf(board, { frames: [empty] }),
  };
}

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
      if (board.step(way, digit)) return true;
    }
    return false;
  },
  explain(board, cell, way, digit) {
    const runs = Array.from(board.side.subarray(0, listSide(board, cell, way)));
    const [more, less] = [true, false].map((isOwn) =>
      totalOf(
        board,
        runs.filter((run) => (board.units[run].kind === board.units[runs[0]].kind) === isOwn),
      ),
    );
    const values = { more: more.values.rest, less: less.values.rest, digit };
    const area = [...more.area, ...less.area];
    const draw = drawingOf(board, { frames: [less.empty] });
    return {
      key: more.values.way,
      values,
      clues: [...more.clues, ...less.clues],
      premises: [...more.premises, ...less.premises],
      focus: [],
      area,
      draw,
      walk: () => [
        ...[more, less].map((side) => given(side.premises.length > 0 ? 'totalLeft' : 'total', side)),
        agree('difference', { values, area, draw }),
      ],
    };
  },
};
