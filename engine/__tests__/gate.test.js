import { ladderPuzzle } from '../../play/bundled.js';
import { boardOf, generate, SizeError } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { grade } from '../grade.js';
import { range } from '../lists.js';
import { isAcceptable } from '../search.js';
import { tierOf } from '../solve.js';

const slant = typeById('slant');

function passes(puzzle, isStrict) {
  const board = boardOf(slant, puzzle);
  return isAcceptable({ board, tier: tierOf(puzzle.difficulty), isStrict }, board.clues.slice());
}

const hardestSteps = (puzzle) =>
  grade(boardOf(slant, puzzle)).steps.filter(({ tier }) => tier === tierOf(puzzle.difficulty));

test.each([
  ['Hard', 121],
  ['Extreme', 241],
])('a level with one %s step passes the plain gate and not the strict one', (name, first) => {
  const levels = range(20).map((index) => ladderPuzzle('slant', first + index));
  const single = levels.filter((level) => hardestSteps(level).length === 1);
  expect(single.length).toBeGreaterThan(0);
  for (const level of single) expect([passes(level, false), passes(level, true)]).toEqual([true, false]);
});

test("Free Play's Extreme Slant has a loop that is more than a diamond, or a long chain", () => {
  const puzzle = generate(slant, { difficulty: 'extreme', size: 'large', seed: 'gate' });
  const { steps } = grade(boardOf(slant, puzzle));
  expect(hardestSteps(puzzle).length).toBeGreaterThanOrEqual(2);
  expect(steps.some(({ values, tier, walk }) => values.loopLength > 4 || (tier >= 4 && walk.length >= 6))).toBe(true);
});

test('a board below the small size needs only the plain gate', () => {
  const puzzle = generate(slant, { difficulty: 'extreme', size: [5, 5], seed: 'gate' });
  expect([passes(puzzle, false), passes(puzzle, true)]).toEqual([true, false]);
});

test('a size that a type lacks is refused, naming those that it has', () => {
  expect(() => generate(typeById('sudoku'), { difficulty: 'easy', size: 'large', seed: 'gate' })).toThrow(
    new SizeError('No large easy sudoku: choose small or standard.'),
  );
});
