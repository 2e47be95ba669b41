import { parsePuzzle } from '../../../play/import/definition.js';
import { grade } from '../../../engine/grade.js';
import { range, toRows } from '../../../engine/lists.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { sudoku } from '../index.js';
import { cellsOfRival } from '../rival.js';
import * as oracle from './oracle.js';

function boardWith(boxWidth, boxHeight, digits = {}) {
  const side = boxWidth * boxHeight;
  const cells = toRows(side, side, (cell) => digits[cell] ?? null);
  return { type: 'sudoku', width: side, height: side, givens: { cells, boxWidth, boxHeight } };
}
const marked = (digits) => ({ ...boardWith(2, 2), marks: Array.from({ length: 16 }, (_, cell) => digits[cell] ?? 0) });
const statusOf = (puzzle) => grade(boardOf(sudoku, parsePuzzle(puzzle))).status;

describeType(sudoku, oracle, {
  failingBoards: {
    duplicate: marked({ 0: 1, 3: 1 }),
    'no-candidate': marked({ 1: 1, 2: 2, 4: 3, 8: 4 }),
    'no-place': marked({ 0: 1, 1: 2, 6: 3 }),
  },
});

test.each([
  ['one cell', boardWith(1, 1), 'solved'],
  ['an empty board', boardWith(3, 3), 'stuck'],
  ['tall boxes', boardWith(2, 4, { 0: 1 }), 'stuck'],
  ['boxes that are rows', boardWith(7, 1, { 0: 1, 8: 1 }), 'stuck'],
  ['a digit twice in a box', boardWith(3, 3, { 0: 5, 10: 5 }), 'contradiction'],
])('%s is graded', (_, puzzle, status) => expect(statusOf(puzzle)).toBe(status));

test('boxes that do not fit and boards over 9x9 are invalid', () => {
  expect(() => parsePuzzle(boardWith(4, 3))).toThrow('expected.square');
  const puzzle = boardWith(3, 2);
  expect(() => parsePuzzle({ ...puzzle, givens: { ...puzzle.givens, boxHeight: 3 } })).toThrow('expected.boxes');
});

test.each([4, 6, 8, 9])('givens of side %i are the same after a half turn', (side) => {
  const { givens } = generate(sudoku, { difficulty: 'easy', seed: 'turn', size: [side, side] });
  const given = givens.cells.flat().map((digit) => digit !== null);
  expect(given).toEqual([...given].reverse());
});

test.each([
  ['four cells that can trade digits', [0, 1, 8, 9], [0, 1, 8, 9]],
  ['three of them', [0, 1, 8], null],
])('a rival solution is looked for with %s left empty', (_, empty, differing) => {
  const digits = [1, 2, 3, 4, 3, 4, 1, 2, 2, 1, 4, 3, 4, 3, 2, 1];
  const board = boardOf(
    sudoku,
    boardWith(
      2,
      2,
      digits.map((digit, cell) => (empty.includes(cell) ? null : digit)),
    ),
  );
  board.truth = digits.map((digit) => 1 << digit);
  board.save(1);
  expect(cellsOfRival(board, empty, 1)).toEqual(differing);
  expect(range(16).filter((cell) => !board.isDecided(cell))).toEqual(empty);
});
