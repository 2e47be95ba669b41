import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { sum, toRows } from '../../../engine/lists.js';
import { Random } from '../../../engine/random.js';
import { finish } from '../../../engine/slices.js';
import { DIFFICULTIES, isContradictory, solve } from '../../../engine/solve.js';
import { offersOf } from '../../../engine/steps.js';
import { blankCells } from '../../../play/game.js';
import { viewOf } from '../../../play/judge.js';
import { expectSound } from '../../__tests__/shadeOracle.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { layFirstDraft } from '../firstDraft.js';
import { nurikabe } from '../index.js';
import { LAND as L, SEA as S } from '../terrain.js';
import * as oracle from './oracle.js';
import { byDepth } from '../../../testing/depth.js';

const puzzleOf = (width, height, numbers) => ({
  width,
  height,
  givens: { cells: toRows(width, height, (cell) => numbers[cell] ?? null) },
});

describeType(nurikabe, oracle, {
  failingBoards: {
    block: { ...puzzleOf(3, 2, { 2: 2 }), marks: [S, S, 0, S, S, 0] },
    'two-numbers': { ...puzzleOf(3, 1, { 0: 3, 2: 3 }), marks: [0, L, 0] },
    'too-big': { ...puzzleOf(3, 1, { 0: 1 }), marks: [0, L, 0] },
    'too-small': { ...puzzleOf(3, 1, { 0: 3 }), marks: [0, 0, S] },
    'cut-off': { ...puzzleOf(3, 1, { 1: 1 }), marks: [S, 0, S] },
    'no-number': { ...puzzleOf(3, 1, { 0: 1 }), marks: [0, S, L] },
    'no-room': { ...puzzleOf(4, 1, { 0: 3, 3: 1 }), marks: [0, 0, 0, 0] },
    'pool-out-of-reach': { ...puzzleOf(4, 2, { 0: 2 }), marks: [0, 0, 0, 0, 0, 0, 0, S] },
    unreachable: { ...puzzleOf(4, 1, { 0: 2 }), marks: [0, 0, 0, L] },
  },
});

test.each([
  ['a lone empty cell', puzzleOf(1, 1, {}), 'solved'],
  ['a lone 1', puzzleOf(1, 1, { 0: 1 }), 'solved'],
  ['an island with no sea', puzzleOf(3, 2, { 1: 6 }), 'solved'],
  ['neighbouring numbers', puzzleOf(3, 3, { 0: 2, 1: 2 }), 'contradiction'],
  ['a huge empty board', puzzleOf(30, 30, {}), 'contradiction'],
  ['a huge board with a huge island', puzzleOf(30, 30, { 465: 500 }), 'stuck'],
])('%s', (name, puzzle, status) => {
  expect(grade(boardOf(nurikabe, puzzle)).status).toBe(status);
});

test('on any small board it concludes only what holds in every solution', () => {
  const numbers = fc.array(fc.tuple(fc.nat(15), fc.integer({ min: 1, max: 7 })), { maxLength: 3 });
  const side = fc.integer({ min: 1, max: 4 });
  const property = fc.property(side, side, numbers, (width, height, entries) =>
    expectSound(nurikabe, oracle, puzzleOf(width, height, Object.fromEntries(entries))),
  );
  fc.assert(property, { seed: 1, numRuns: byDepth(8, 40) });
});

test('any marks are judged with evidence on the board, even where they join numbers', () => {
  const puzzle = { type: 'nurikabe', ...puzzleOf(4, 4, { 0: 6, 2: 5, 9: 7, 15: 2 }) };
  const property = fc.property(fc.array(fc.nat(2), { minLength: 16, maxLength: 16 }), (marks) => {
    const { board } = viewOf(puzzle, { ...blankCells(puzzle), marks });
    const premises = offersOf(board, board.allStages).flatMap((step) => step.premises);
    expect(premises.filter((premise) => !(premise?.[0] >= 0))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: byDepth(40, 200) });
});

test.each(DIFFICULTIES)('%s has long islands, and more of 3 cells or above than below', (difficulty) => {
  const numbers = generate(nurikabe, { difficulty, seed: 'islands' }).givens.cells.flat().filter(Boolean);
  expect(numbers.filter((number) => number <= 2).length).toBeLessThanOrEqual(numbers.length / 2);
  expect(sum(numbers.map((number) => Math.max(0, number - 3)))).toBeGreaterThanOrEqual(4);
});

test('a first draft is solved by Easy steps alone, to the map that it was built with', () => {
  const board = new nurikabe.Board(nurikabe, 9, 7);
  const property = fc.property(fc.nat(), (seed) => {
    fc.pre(finish(layFirstDraft({ board, random: new Random(`${seed}`) }, 8)));
    const map = board.slots.slice();
    expect(solve(board.start(board.clues), 1)).toBe(true);
    expect(board.slots).toEqual(map);
    expect(isContradictory(board)).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: byDepth(3, 15) });
});

test('a way that ends beside stray land counts all of that land', () => {
  const marks = [0, 0, L, L, L, 0, 0, 0, S, S];
  const board = boardOf(nurikabe, puzzleOf(5, 2, { 0: 6 })).loadMarks(marks);
  const [{ walk }] = offersOf(board, board.stages).filter(({ technique }) => technique === 'one-owner');
  expect(walk[1].values).toMatchObject({ needs: 5, trip: 3, size: 3 });
});
