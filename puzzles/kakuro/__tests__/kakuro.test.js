import * as fc from 'fast-check';
import { grade } from '../../../engine/grade.js';
import { range, toRows } from '../../../engine/lists.js';
import { blankCells } from '../../../play/game.js';
import { viewOf } from '../../../play/judge.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { Filling } from '../filling.js';
import { kakuro } from '../index.js';
import { tooHighOrLow } from '../sums.js';
import * as oracle from './oracle.js';
import { byDepth } from '../../../testing/depth.js';

const _ = null;
const wall = (across = null, down = null) => ({ across, down });
const puzzleOf = (...cells) => ({ type: 'kakuro', width: cells[0].length, height: cells.length, givens: { cells } });
const square = (top, bottom, left, right) =>
  puzzleOf([wall(), wall(_, left), wall(_, right)], [wall(top), _, _], [wall(bottom), _, _]);
const inSquare = (a, b, c, d) => [0, 0, 0, 0, a, b, 0, c, d];

describeType(kakuro, oracle, {
  failingBoards: {
    duplicate: { ...square(4, 7, 5, 6), marks: inSquare(2, 2, 0, 0) },
    'wrong-sum': { ...square(4, 7, 5, 6), marks: inSquare(1, 2, 0, 0) },
    'no-candidate': {
      ...puzzleOf([_, _, _, _, _, _, _, _, _], [_, _, _, _, _, _, _, _, _]),
      marks: [1, 2, 3, 4, 5, 6, 7, 8, 0, 0, 0, 0, 0, 0, 0, 0, 0, 9],
    },
    'no-place': { ...square(4, 7, 5, 6), marks: inSquare(0, 0, 1, 1) },
  },
});

describe('any valid input is graded', () => {
  const large = (cellAt) => puzzleOf(...toRows(30, 30, (cell) => cellAt(cell % 30, Math.floor(cell / 30))));
  const blocks = (side, total) => (x, y) => {
    const [isLeft, isTop] = [x % (side + 1) === 0, y % (side + 1) === 0];
    return isLeft || isTop ? wall(isTop ? _ : total, isLeft ? _ : total) : _;
  };
  test.each([
    ['one black cell', puzzleOf([wall()]), 'solved'],
    ['one white cell', puzzleOf([_]), 'stuck'],
    ['a run of one cell', puzzleOf([wall(7), _]), 'solved'],
    ['a sum without a run', puzzleOf([wall(7), wall()]), 'contradiction'],
    ['sums that clash', square(3, 3, 17, 17), 'contradiction'],
    ['runs that are too long', large(() => _), 'contradiction'],
    ['two solutions', square(3, 3, 3, 3), 'stuck'],
    ['many solutions on 30x30', large(blocks(4, 20)), 'stuck'],
    ['many low sums on 30x30', large(blocks(4, 11)), 'stuck'],
    ['long runs on 30x30', large(blocks(9, 45)), 'stuck'],
  ])('%s', (name, puzzle, status) => {
    expect(grade(boardOf(kakuro, puzzle)).status).toBe(status);
  });
});

test('a selected cell shows the combinations that hold the digits written so far', () => {
  const puzzle = square(9, 7, 5, 11);
  const view = viewOf(puzzle, { ...blankCells(puzzle), marks: inSquare(0, 7, 0, 0) });
  expect(kakuro.look.remark(view, 4)).toEqual([
    { key: 'across', values: { clue: 9, combinations: ['2+7'] } },
    { key: 'down', values: { clue: 5, combinations: ['1+4', '2+3'] } },
  ]);
});

test.each([
  [15, { key: 'low', values: { others: 9, limit: 6, struck: [1, 2, 3, 4, 5] } }],
  [5, { key: 'high', values: { others: 1, limit: 4, struck: [5, 6, 7, 8, 9] } }],
  [10, { key: 'text', values: { struck: [5] } }],
])(
  'a hint names the limit that a sum of %i in two cells sets, if that alone is the reason',
  (total, { key, values }) => {
    const board = boardOf(kakuro, puzzleOf([wall(total), _, _]));
    const run = board.totals.indexOf(total);
    board.step = () => true;
    tooHighOrLow.find(board, run);
    const told = tooHighOrLow.explain(board, run);
    expect(told.key).toBe(key);
    expect(told.values).toMatchObject(values);
  },
);

test('a square of four digits is swappable just when other digits make the same sums', () => {
  const hasNoRepeat = ([a, b, c, d]) => a !== b && a !== c && b !== d && c !== d;
  const isFilling = (digits) => digits.every((digit) => digit >= 1 && digit <= 9) && hasNoRepeat(digits);
  const fillings = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 4, maxLength: 4 }).filter(hasNoRepeat);
  const property = fc.property(fillings, ([a, b, c, d]) => {
    const board = boardOf(kakuro, square(3, 3, 3, 3));
    const filling = new Filling(board, board.clues.slice());
    inSquare(a, b, c, d).forEach((digit, cell) => digit > 0 && filling.write(cell, digit));
    const rises = range(17).map((i) => i - 8);
    const hasSecond = rises.some((rise) => rise !== 0 && isFilling([a + rise, b - rise, c - rise, d + rise]));
    expect(filling.rectangles.map((rectangle) => filling.isSwappable(rectangle))).toEqual([hasSecond]);
  });
  fc.assert(property, { seed: 1, numRuns: byDepth(100, 500) });
});
