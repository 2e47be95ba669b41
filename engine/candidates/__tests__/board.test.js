import * as fc from 'fast-check';
import { boardOf, generate } from '../../../puzzles/common/puzzle.js';
import { typeById } from '../../../puzzles/index.js';
import { bitIndexes } from '../../bits.js';
import { range } from '../../lists.js';
import { solve } from '../../solve.js';
import { breaksRule } from '../../steps.js';

describe.each(['sudoku', 'hakyuu', 'skyscrapers', 'kakuro'])('the candidates by the rules in %s', (id) => {
  const type = typeById(id);
  const puzzle = generate(type, { difficulty: 'easy', seed: 'rules' });
  const solution = type.input.solutionMarks(puzzle);
  const cells = range(solution.length);
  const someMarks = (mark) => fc.array(fc.option(mark, { nil: 0, freq: 2 }), { minLength: cells.length });
  const boardWith = (marks) => boardOf(type, puzzle).loadMarks(marks.slice(0, cells.length));

  test('hold the true digit beside right marks, and none that a written digit sees', () => {
    const property = fc.property(someMarks(fc.constant(1)), (kept) => {
      const board = boardWith(solution.map((digit, cell) => digit * kept[cell]));
      for (const cell of cells.filter((each) => !board.isDecided(each))) {
        const digits = bitIndexes(board.candidatesByRules(cell));
        expect(digits).toContain(solution[cell]);
        expect(board.candidatesByRules(cell) & ~board.candidatesAt(cell)).toBe(0);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 5 });
  });

  test('are digits of empty cells on a board with broken rules', () => {
    const property = fc.property(someMarks(fc.integer({ min: 1, max: 4 })), (marks) => {
      const board = boardWith(marks);
      fc.pre(breaksRule(board));
      const allowed = (cell) => (board.isDecided(cell) ? 0 : board.digitsOf(cell));
      expect(cells.filter((cell) => (board.candidatesByRules(cell) & ~allowed(cell)) !== 0)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 5 });
  });

  test('ignore what steps have struck', () => {
    const board = boardOf(type, generate(type, { difficulty: 'medium', seed: 'rules' }));
    solve(board, 1);
    const cell = range(board.answerCount).find((each) => bitIndexes(board.candidatesAt(each)).length > 1);
    const before = board.candidatesByRules(cell);
    board.narrow(cell, ~(before & -before));
    expect(board.candidatesByRules(cell)).toBe(before);
  });
});

test('a Kakuro cell keeps only the digits of both its sums', () => {
  const wall = (across, down) => ({ across, down });
  const cells = [
    [wall(null, null), wall(null, 4), wall(null, 7)],
    [wall(3, null), null, null],
    [wall(8, null), null, null],
  ];
  const board = boardOf(typeById('kakuro'), { width: 3, height: 3, givens: { cells } });
  expect([4, 5, 8].map((cell) => bitIndexes(board.candidatesByRules(cell)))).toEqual([[1], [1, 2], [1, 2, 3, 5, 6]]);
});
