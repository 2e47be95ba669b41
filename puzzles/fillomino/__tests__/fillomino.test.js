import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { times, toRows } from '../../../engine/lists.js';
import { Random } from '../../../engine/random.js';
import { isContradictory } from '../../../engine/solve.js';
import { offersOf } from '../../../engine/steps.js';
import { blankCells } from '../../../play/game.js';
import { isWon, mistakesOf, viewOf } from '../../../play/judge.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { plantGroups } from '../generator.js';
import { fillomino } from '../index.js';
import * as oracle from './oracle.js';

const _ = null;
const puzzleOf = (...cells) => ({ type: 'fillomino', width: cells[0].length, height: cells.length, givens: { cells } });
const filled = (side, numberAt) =>
  puzzleOf(...toRows(side, side, (cell) => numberAt(cell % side, Math.floor(cell / side))));

describeType(fillomino, oracle, {
  failingBoards: {
    'too-large': { ...puzzleOf([2, _, 2, _]), marks: [0, 2, 0, 0] },
    'no-room': { ...puzzleOf([3, _, _, _]), marks: [0, 0, 1, 0] },
    'dead-cell': { ...puzzleOf([1, _, _, _]), marks: [0, 0, 2, 2] },
  },
});

describe('any valid input is graded', () => {
  test.each([
    ['one cell', puzzleOf([_]), 'solved'],
    ['no numbers', filled(30, () => _), 'stuck'],
    ['two 1s side by side', puzzleOf([1, 1, _]), 'contradiction'],
    ['several solutions', puzzleOf([_, _, _]), 'stuck'],
    ['one huge group', filled(30, (x, y) => (x === 7 && y === 9 ? 900 : _)), 'solved'],
    ['many large numbers', filled(30, (x, y) => (x === y && x < 20 ? 30 + x : _)), 'stuck'],
    ['many small numbers', filled(30, (x, y) => (x % 3 === 0 && y % 2 === 0 ? 2 + ((x + y) % 5) : _)), 'stuck'],
  ])('%s', (name, puzzle, status) => {
    expect(grade(boardOf(fillomino, puzzle)).status).toBe(status);
  });
});

test('every planted solution keeps the rules', () => {
  const board = new fillomino.Board(fillomino, 9, 7);
  const property = fc.property(fc.nat(), fc.integer({ min: 1, max: 5 }), (seed, tier) => {
    const numbers = plantGroups({ board, random: new Random(`${seed}`), tier });
    fc.pre(numbers !== null);
    expect(isContradictory(board.start(numbers))).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('large numbers are told apart', () => {
  const puzzle = filled(8, () => _);
  const halves = (first, second) => times(64, (cell) => (cell < 31 ? first : second));
  expect(isWon(puzzle, halves(31, 33))).toBe(true);
  expect(isWon(puzzle, halves(33, 31))).toBe(false);
  const view = viewOf(puzzle, { ...blankCells(puzzle), marks: halves(31, 5000) });
  expect(mistakesOf(view).map(({ technique }) => technique)).toEqual(['no-room']);
});

test.each(['easy', 'hard'])('a standard %s has a group above 9', (difficulty) => {
  const { solution } = generate(fillomino, { difficulty, seed: 'long', size: 'standard' });
  expect(Math.max(...solution.cells.flat())).toBeGreaterThan(9);
});

test.each([
  ['hidden-group', 'are too far away', [2, _, _, _, 1], [1, 4, 4, 3, 3], [_, 4, 4, 3, _]],
  ['only-reach', 'can get there', [4, _, _, _, 1], [1, 2, 2, 3, 3], [_, _, _, 3, _]],
])('the last number is a %s if equal ones beside the pocket %s', (technique, reason, ...rows) => {
  const board = boardOf(fillomino, puzzleOf(...rows));
  const stages = board.stages.filter(({ techniques }) => techniques.some(({ id }) => id === 'only-reach'));
  const steps = offersOf(board, stages).filter(({ conclusions }) => conclusions[0][0] === 3);
  expect(steps.map((step) => step.technique)).toEqual([technique]);
});
