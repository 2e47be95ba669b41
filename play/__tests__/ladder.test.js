import { times } from '../../engine/lists.js';
import { difficultyOfLevel, ladderProgress, levelState } from '../ladder.js';
import { ladderId } from '../puzzleIds.js';

const solved = (levels, record = { bestMs: 9000 }) =>
  Object.fromEntries(levels.map((level) => [ladderId('slant', level), record]));
const openLevels = (records) =>
  times(300, (i) => i + 1).filter((level) => levelState(records, 'slant', level) === 'open');

test('each difficulty has 60 levels', () => {
  expect([1, 60, 61, 240, 241, 300].map(difficultyOfLevel)).toEqual([
    'easy',
    'easy',
    'medium',
    'expert',
    'extreme',
    'extreme',
  ]);
});

test('the first level of each difficulty is open, and solving a level opens the next', () => {
  expect(openLevels({})).toEqual([1, 61, 121, 181, 241]);
  expect(openLevels(solved([1, 2, 121]))).toEqual([3, 61, 122, 181, 241]);
});

test('the next level follows the highest solved, then fills the gaps', () => {
  expect(ladderProgress({}, 'slant')).toEqual({ solved: 0, next: 1 });
  expect(ladderProgress(solved([1, 2, 121]), 'slant')).toEqual({ solved: 3, next: 122 });
  expect(ladderProgress(solved([1, 2, 300]), 'slant')).toEqual({ solved: 3, next: 3 });
  expect(ladderProgress(solved(times(300, (i) => i + 1)), 'slant')).toEqual({ solved: 300, next: null });
});
