import * as fc from 'fast-check';
import { parsePuzzle } from '../../../play/import/definition.js';
import { grade } from '../../../engine/grade.js';
import { times, toRows } from '../../../engine/lists.js';
import { counterexampleTo, solutionsOf } from '../../__tests__/counter.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
import { skyscrapers } from '../index.js';
import * as oracle from './oracle.js';
import { byDepth } from '../../../testing/depth.js';

function boardWith(side, clues = {}) {
  const edge = (name) => times(side, (i) => clues[name]?.[i] ?? null);
  const edges = { top: edge('top'), bottom: edge('bottom'), left: edge('left'), right: edge('right') };
  return {
    type: 'skyscrapers',
    width: side,
    height: side,
    givens: { ...edges, cells: toRows(side, side, () => null) },
  };
}
const marked = (heights, clues) => ({ ...boardWith(4, clues), marks: times(16, (cell) => heights[cell] ?? 0) });

describeType(skyscrapers, oracle, {
  failingBoards: {
    duplicate: marked({ 0: 1, 3: 1 }),
    'too-many': marked({ 0: 1, 1: 2 }, { left: [2] }),
    'too-few': marked({ 1: 4 }, { left: [3] }),
    'no-candidate': marked({ 1: 1, 2: 2, 4: 3, 8: 4 }),
    'no-place': marked({ 0: 1, 1: 2, 6: 3, 11: 3 }),
  },
});

test.each([
  ['one cell', boardWith(1, { top: [1] }), 'solved'],
  ['an empty 9x9 board', boardWith(9), 'stuck'],
  ['two 1s that face each other', boardWith(5, { left: [1], right: [1] }), 'contradiction'],
  ['facing clues that add up to too much', boardWith(9, { left: [5], right: [6] }), 'contradiction'],
])('%s is graded', (_, puzzle, status) => expect(grade(boardOf(skyscrapers, parsePuzzle(puzzle))).status).toBe(status));

test('a board over 9x9 is invalid', () => expect(() => parsePuzzle(boardWith(10))).toThrow('expected.square'));

test('from any clues it concludes only what holds in every solution', () => {
  const edge = fc.array(fc.constantFrom(null, null, null, null, null, 1, 2, 2, 3, 4), { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.record({ top: edge, bottom: edge, left: edge, right: edge }), (clues) => {
    const puzzle = boardWith(4, clues);
    const board = boardOf(skyscrapers, puzzle);
    const { status } = grade(board);
    if (solutionsOf(oracle.encode, puzzle, 1).length === 0) return status !== 'solved';
    return (
      status !== 'contradiction' && counterexampleTo(oracle.encode, puzzle, skyscrapers.writeSolution(board)) === null
    );
  });
  fc.assert(property, { seed: 1, numRuns: byDepth(4, 20) });
});
