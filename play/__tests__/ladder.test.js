import * as fc from 'fast-check';
import { times } from '../../engine/lists.js';
import { currentOf, difficultyOfLevel, firstOpen, leadingCourse, levelsOfCourse } from '../ladder.js';
import { ladderId } from '../puzzleIds.js';

const byId = (levels, valueAt) =>
  Object.fromEntries(levels.map((level, index) => [ladderId('slant', level), valueAt(index)]));
/** Solved in the order given. */
const solved = (levels) => byId(levels, (index) => ({ bestMs: 9000, closedAt: 100 + index }));
const game = (level, moves, updatedAt) => byId([level], () => ({ moves, updatedAt }));
const inState = (wanted, ...play) =>
  levelsOfCourse({ type: 'slant' }, ...play).flatMap(({ level, state }) => (state === wanted ? [level] : []));
const current = (...play) => currentOf(levelsOfCourse({ type: 'slant' }, ...play))?.level;

test('each difficulty has 60 levels', () => {
  expect([1, 60, 61, 240, 241, 300].map((level) => difficultyOfLevel(level))).toEqual([
    'easy',
    'easy',
    'medium',
    'expert',
    'extreme',
    'extreme',
  ]);
});

test('the next three unsolved levels of each difficulty are open', () => {
  expect(inState('open', {})).toEqual([1, 2, 3, 61, 62, 63, 121, 122, 123, 181, 182, 183, 241, 242, 243]);
  expect(inState('open', solved([1, 3, 4, 61])).slice(0, 6)).toEqual([2, 5, 6, 62, 63, 64]);
});

test('a level with moves is begun, but not one that was only opened, or a replay', () => {
  const games = { ...game(1, 4, 500), ...game(2, 0, 1), ...game(3, 4, 500) };
  expect(inState('begun', solved([1]), games)).toEqual([3]);
  expect(inState('open', solved([1]), games).slice(0, 3)).toEqual([2, 4, 61]);
});

test('Continue follows where the player last played', () => {
  expect(current({})).toBe(1);
  expect(current(solved([1, 241]))).toBe(242);
  expect(current(solved([1, 241, 2]))).toBe(3);
  expect(current(solved([1, 2]), game(241, 3, 500))).toBe(241);
  expect(current(solved([1, 2]), game(241, 3, 50))).toBe(3);
  expect(current(solved([1, 2]), game(241, 0, 500))).toBe(3);
});

test('Continue passes a skipped level, and comes back to it at the top', () => {
  expect(current(solved([2, 3]), game(1, 3, 50))).toBe(4);
  expect(current(solved([2, 3, 1]))).toBe(4);
  expect(current(solved(times(299, (i) => i + 2)))).toBe(1);
  expect(current(solved(times(300, (i) => i + 1)))).toBeUndefined();
});

test('whichever open levels are solved, the next one is the first unsolved after it', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { maxLength: 40 }), (choices) => {
      const order = [];
      for (const choice of choices) {
        const open = inState('open', solved(order));
        const level = open[choice % open.length];
        order.push(level);
        const after = times(300 - level, (i) => level + 1 + i).find((other) => !order.includes(other));
        expect(firstOpen(levelsOfCourse({ type: 'slant' }, solved(order)), level + 1).level).toBe(after);
        expect(current(solved(order))).toBe(after);
      }
    }),
    { seed: 5, numRuns: 20 },
  );
});

test('Pictures lead until the classic course has progress, and then whichever was played last', () => {
  const lead = (records, games) => leadingCourse('nonogram', records, games).course;
  const classic = { 'ladder-nonogram-1': { bestMs: 9000, closedAt: 100 } };
  const allPictures = times(165, (i) => [`pictures-nonogram-${i + 1}`, { bestMs: 9000, closedAt: 200 }]);
  expect(lead({})).toBe('pictures');
  expect(lead(solved([1]), { 'ladder-nonogram-1': { moves: 0, updatedAt: 1 } })).toBe('pictures');
  expect(lead(classic)).toBeUndefined();
  expect(lead({}, { 'ladder-nonogram-1': { moves: 2, updatedAt: 50 } })).toBeUndefined();
  expect(lead(classic, { 'pictures-nonogram-2': { moves: 2, updatedAt: 200 } })).toBe('pictures');
  expect(lead(Object.fromEntries(allPictures))).toBeUndefined();
  expect(leadingCourse('slant', {}).levels).toHaveLength(300);
});

test('each course opens its own levels', () => {
  const records = { 'ladder-nonogram-2': { bestMs: 9000 }, 'pictures-nonogram-1': { bestMs: 9000 } };
  const open = levelsOfCourse({ type: 'nonogram', course: 'pictures' }, records).filter(
    ({ state }) => state === 'open',
  );
  expect(open.map(({ level }) => level)).toEqual([2, 3, 4, 41, 42, 43, 81, 82, 83, 121, 122, 123, 146, 147, 148]);
});
