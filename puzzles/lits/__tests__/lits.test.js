import * as fc from 'fast-check';
import { NO as D, YES as S } from '../../../engine/board.js';
import { grade } from '../../../engine/grade.js';
import { toRows } from '../../../engine/lists.js';
import { expectSound } from '../../__tests__/shadeOracle.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { lits } from '../index.js';
import { piecesOf } from '../tetrominoes.js';
import * as oracle from './oracle.js';
import { byDepth } from '../../../testing/depth.js';

const puzzleOf = (width, height, idAt) => ({ width, height, givens: { regions: toRows(width, height, idAt) } });
const strip = puzzleOf(5, 1, () => 0);
const twoStrips = puzzleOf(9, 1, (cell) => (cell < 4 ? 0 : 1));

describeType(lits, oracle, {
  failingBoards: {
    block: { ...puzzleOf(3, 2, () => 0), marks: [S, S, 0, S, S, 0] },
    'too-many': { ...strip, marks: [S, S, S, S, S] },
    'no-fit': { ...strip, marks: [0, 0, D, 0, 0] },
    twins: { ...twoStrips, marks: [S, S, S, S, S, S, S, S, 0] },
    'cut-off': { ...twoStrips, marks: [S, 0, 0, 0, D, S, 0, 0, 0] },
    'no-place': { ...twoStrips, marks: [S, S, S, S, S, 0, 0, 0, 0] },
  },
});

test('the four shapes lie in 18 ways', () => {
  const { firstAt } = piecesOf(9, 9);
  expect(firstAt[41] - firstAt[40]).toBe(18);
});

test.each([
  ['a lone cell', puzzleOf(1, 1, () => 7), 'contradiction'],
  ['a lone tetromino', puzzleOf(4, 1, () => -(2 ** 40)), 'solved'],
  ['a square region', puzzleOf(2, 2, () => 0), 'contradiction'],
  ['a region in two parts', puzzleOf(9, 1, (cell) => (cell === 4 ? 1 : 0)), 'contradiction'],
  ['one huge region', puzzleOf(30, 30, () => 0), 'stuck'],
  ['two huge regions', puzzleOf(30, 30, (cell) => (cell < 450 ? 0 : 1)), 'stuck'],
])('%s', (name, puzzle, status) => {
  expect(grade(boardOf(lits, puzzle)).status).toBe(status);
});

test('on any small board it concludes only what holds in every solution', () => {
  const homes = fc.array(fc.tuple(fc.nat(4), fc.nat(3)), { minLength: 1, maxLength: 3 });
  const property = fc.property(homes, fc.nat(19), (points, stray) => {
    const nearestTo = (cell) => {
      const gaps = points.map(([x, y]) => Math.abs(x - (cell % 5)) + Math.abs(y - Math.floor(cell / 5)));
      return cell === stray ? 0 : gaps.indexOf(Math.min(...gaps));
    };
    expectSound(lits, oracle, puzzleOf(5, 4, nearestTo));
  });
  fc.assert(property, { seed: 1, numRuns: byDepth(5, 25) });
});
