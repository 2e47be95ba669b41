import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { toRows } from '../../../engine/lists.js';
import { advance } from '../../../engine/solve.js';
import { offersOf } from '../../../engine/steps.js';
import { ladderPuzzle } from '../../../play/bundled.js';
import { expectSound } from '../../__tests__/shadeOracle.js';
import { stepFaults } from '../../__tests__/stepChecks.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { KEPT as K, SHADED as S } from '../board.js';
import { hitori } from '../index.js';
import * as oracle from './oracle.js';

const puzzleOf = (width, height, numberAt) => ({ width, height, givens: { cells: toRows(width, height, numberAt) } });
const small = puzzleOf(2, 2, (cell) => [1, 1, 2, 3][cell]);

describeType(hitori, oracle, {
  failingBoards: {
    touching: { ...small, marks: [S, S, 0, 0] },
    repeat: { ...small, marks: [K, K, 0, 0] },
    'cut-off': { ...small, marks: [0, S, S, 0] },
  },
});

test.each([
  ['a lone cell may be shaded or not', puzzleOf(1, 1, () => 1), 'stuck'],
  ['three in a strip', puzzleOf(3, 1, () => -1), 'solved'],
  ['numbers that differ only above 32 bits', puzzleOf(3, 1, (cell) => cell * 2 ** 32), 'stuck'],
  ['a huge board of one number', puzzleOf(30, 30, () => 0), 'contradiction'],
  ['a huge board with no repeat', puzzleOf(30, 30, (cell) => cell), 'stuck'],
])('%s', (name, puzzle, status) => {
  expect(grade(boardOf(hitori, puzzle)).status).toBe(status);
});

test('a number that is not repeated is never kept for that reason', () => {
  expect(
    grade(
      boardOf(
        hitori,
        puzzleOf(3, 3, (cell) => cell),
      ),
    ).steps,
  ).toEqual([]);
});

test('on any small board it concludes only what holds in every solution', () => {
  const numbers = fc.array(fc.nat(4), { minLength: 16, maxLength: 16 });
  const side = fc.integer({ min: 1, max: 4 });
  const property = fc.property(side, side, numbers, (width, height, cells) =>
    expectSound(
      hitori,
      oracle,
      puzzleOf(width, height, (cell) => cells[cell]),
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('offset pairs are walked from the supposed cell to the two that touch', () => {
  const numbers = [3, 1, 2, 4, 5, 6, 2, 1];
  const board = boardOf(
    hitori,
    puzzleOf(2, 4, (cell) => numbers[cell]),
  );
  const step = offersOf(board, board.allStages).find(
    ({ technique, conclusions }) => technique === 'offset-pairs' && conclusions[0][0] === 0,
  );
  expect(step.walk.map(({ key, facts }) => [key, ...facts.flat()])).toEqual([
    ['shaded', 0, S],
    ['beside', 1, K],
    ['column', 7, S],
    ['beside', 6, K],
    ['column', 2, S],
    ['touching'],
  ]);
});

test('a chain that closes a wall shows the wall between its two ends', () => {
  const puzzle = ladderPuzzle('hitori', 143);
  const board = boardOf(hitori, puzzle);
  const chains = [];
  do {
    while (advance(board, 1));
    chains.push(
      ...offersOf(board, board.stages).filter(({ technique, key }) => technique === 'twin-chain' && key === 'wall'),
    );
  } while (advance(board, 5));
  expect(chains).not.toEqual([]);
  expect(chains.flatMap((step) => stepFaults(hitori, puzzle, step))).toEqual([]);
});
