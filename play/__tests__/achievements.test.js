import { ACHIEVEMENTS, earnedAchievements } from '../achievements.js';

const earned = (view) => earnedAchievements({ records: {}, bests: {}, streak: { best: 0 }, ...view });
const dailies = (...ids) => Object.fromEntries(ids.map((id) => [`daily-2027-01-${id}`, { bestMs: 1, aided: true }]));
const bests = (...keys) => Object.fromEntries(keys.map((key) => [key, 1]));

test('an abandoned game earns nothing', () => {
  expect(earned({ records: { 'ladder-lits-1': { hints: 1, closedAt: 1 } } })).toEqual([]);
});

test('a full set is five of one date', () => {
  expect(earned({ records: dailies('01-1', '01-2', '01-3', '01-4', '02-5') })).toEqual(['firstSolve']);
  expect(earned({ records: dailies('01-1', '01-2', '01-3', '01-4', '01-5') })).toEqual(['firstSolve', 'fullSet']);
});

test('five types are not five difficulties', () => {
  expect(earned({ bests: bests('a-easy', 'a-medium', 'a-expert', 'b-easy', 'c-easy') })).toEqual([]);
});

test('every achievement can be earned', () => {
  const records = { ...dailies('01-1', '01-2', '01-3', '01-4', '01-5'), 'ladder-a-1': { bestMs: 1 } };
  const all = { records, bests: bests('a-easy', 'b-easy', 'c-easy', 'd-hard', 'e-extreme'), streak: { best: 3 } };
  expect(earned(all)).toEqual(ACHIEVEMENTS);
});
