import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { toRows } from '../../../engine/lists.js';
import { counterexampleTo } from '../../__tests__/counter.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { numberlink } from '../index.js';
import * as oracle from './oracle.js';

const _ = null;
const puzzleOf = (...cells) => ({ width: cells[0].length, height: cells.length, givens: { cells } });
const unmarked = (puzzle) => ({ ...puzzle, marks: Array(numberlink.input.spotCount(puzzle)).fill(0) });

describeType(numberlink, oracle, {
  failingBoards: {
    branch: { ...puzzleOf([_, 1, 1]), marks: [1, 1] },
    'loose-end': { ...puzzleOf([1, _, 1]), marks: [1, 2] },
    'closed-loop': { ...puzzleOf([_, _], [_, _]), marks: [1, 1, 1, 1] },
    'wrong-pair': { ...puzzleOf([1, 2], [1, 2]), marks: [1, 0, 0, 0] },
    'shut-in': { ...puzzleOf([1, _, 1]), marks: [2, 0] },
    unpaired: unmarked(puzzleOf([1, _, 2])),
    'cut-off': unmarked(puzzleOf([1, 2, 2, 1])),
    tangled: unmarked(puzzleOf([_, 1, _], [2, _, 2], [_, 1, _])),
    'narrow-gap': unmarked(puzzleOf([1, _, 3, _, 1], [_, _, _, _, _], [2, _, 3, _, 2])),
  },
});

const huge = (numberAt) => toRows(30, 30, numberAt);

test.each([
  ['one empty cell', [[_]], 'contradiction'],
  ['a number that comes once', [[1]], 'contradiction'],
  ['a number that comes four times', [[1, 1, 1, 1]], 'contradiction'],
  [
    'a path that runs beside itself',
    [
      [1, 1],
      [_, _],
    ],
    'solved',
  ],
  ['an empty 30 by 30 board', huge(() => _), 'contradiction'],
  ['30 by 30 with one pair', huge((cell) => (cell === 0 || cell === 29 ? 1 : _)), 'stuck'],
  [
    '30 by 30 with a pair in each row',
    huge((cell) => (cell % 30 === 0 || cell % 30 === 29 ? Math.floor(cell / 30) : _)),
    'solved',
  ],
])('%s is graded', (name, cells, status) => {
  expect(grade(boardOf(numberlink, puzzleOf(...cells))).status).toBe(status);
});

test('pair numbers are any whole numbers', () => {
  const puzzle = puzzleOf(...[-1, 0, 2 ** 32, Number.MIN_SAFE_INTEGER].map((number) => [number, _, number]));
  const board = boardOf(numberlink, puzzle);
  expect(numberlink.writeGivens(board)).toEqual(puzzle.givens);
  expect(grade(board).status).toBe('solved');
});

// Generated paths keep clear of themselves. On these boards they mostly cannot.
test('what it concludes holds wherever the numbers stand', () => {
  const numberCells = fc
    .uniqueArray(fc.nat(19), { minLength: 2, maxLength: 6 })
    .filter(({ length }) => length % 2 === 0);
  const property = fc.property(numberCells, (cells) => {
    const puzzle = puzzleOf(...toRows(5, 4, (cell) => (cells.includes(cell) ? cells.indexOf(cell) >> 1 : _)));
    const board = boardOf(numberlink, puzzle);
    grade(board);
    expect(counterexampleTo(oracle.encode, puzzle, numberlink.writeSolution(board))).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
