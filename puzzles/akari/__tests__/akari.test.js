import { grade } from '../../../engine/grade.js';
import { toRows } from '../../../engine/lists.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { akari } from '../index.js';
import * as oracle from './oracle.js';

const puzzleOf = (cells) => ({ width: cells[0].length, height: cells.length, givens: { cells } });

describeType(akari, oracle, {
  failingBoards: {
    'bulbs-meet': { ...puzzleOf([[null, null, null]]), marks: [1, 0, 1] },
    'too-many': { ...puzzleOf([[null, 1, null]]), marks: [1, 0, 1] },
    'too-few': { ...puzzleOf([[null, null, 1]]), marks: [1, 0, 0] },
    'stays-dark': { ...puzzleOf([[null, null, -1]]), marks: [2, 2, 0] },
  },
});

test.each([
  ['one white cell', [[null]], 'solved'],
  ['one wall', [[-1]], 'solved'],
  ['a 4 in a corner', [[4, null, null]], 'contradiction'],
  ['a cell that a 0 keeps dark', [[0, null]], 'contradiction'],
  ['an empty 30 by 30 board', toRows(30, 30, () => null), 'stuck'],
  ['30 by 30 with plain walls', toRows(30, 30, (cell) => (cell % 7 === 0 ? -1 : null)), 'stuck'],
])('%s is graded', (name, cells, status) => {
  expect(grade(boardOf(akari, puzzleOf(cells))).status).toBe(status);
});
