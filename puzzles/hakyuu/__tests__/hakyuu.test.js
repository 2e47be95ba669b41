import { parsePuzzle } from '../../../play/import/definition.js';
import { grade } from '../../../engine/grade.js';
import { times, toRows } from '../../../engine/lists.js';
import { solutionsOf } from '../../__tests__/counter.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { hakyuu } from '../index.js';
import * as oracle from './oracle.js';

function boardWith(width, height, regionOf, givens = {}) {
  const cells = toRows(width, height, (cell) => givens[cell] ?? null);
  return { type: 'hakyuu', width, height, givens: { regions: toRows(width, height, regionOf), cells } };
}
const rowsOf = (width) => (cell) => Math.floor(cell / width);
const marked = (numbers) => ({ ...boardWith(3, 3, rowsOf(3)), marks: times(9, (cell) => numbers[cell] ?? 0) });

describeType(hakyuu, oracle, {
  failingBoards: {
    duplicate: marked({ 0: 1, 2: 1 }),
    'too-close': marked({ 0: 2, 6: 2 }),
    'too-large': marked({ 0: 4 }),
    'no-candidate': marked({ 1: 1, 3: 2, 6: 3 }),
    'no-place': marked({ 0: 1, 4: 3, 8: 3 }),
  },
});

test.each([
  ['one cell', boardWith(1, 1, () => -7), 'solved'],
  ['a strip whose 1s have one cell between them', boardWith(3, 1, (cell) => Math.min(cell, 1)), 'solved'],
  ['one-cell regions side by side', boardWith(30, 30, (cell) => cell), 'contradiction'],
  ['a given larger than its region', boardWith(6, 6, rowsOf(6), { 0: 36 }), 'contradiction'],
  ['30 regions of 30 cells', boardWith(30, 30, rowsOf(30)), 'stuck'],
  ['one region of 900 cells', boardWith(30, 30, () => 0, { 0: 900, 1: 30 }), 'stuck'],
  ['a given twice in a huge region', boardWith(6, 6, () => 0, { 0: 33, 7: 33 }), 'contradiction'],
])('%s is graded', (_, puzzle, status) => expect(grade(boardOf(hakyuu, parsePuzzle(puzzle))).status).toBe(status));

test('a board that is not square has one solution', () => {
  const puzzle = generate(hakyuu, { difficulty: 'hard', seed: 'wide', size: [9, 5] });
  expect(solutionsOf(oracle.encode, puzzle)).toEqual([puzzle.solution]);
});
