import * as fc from 'fast-check';
import { sum, times } from '../../engine/lists.js';
import { tierOf } from '../../engine/solve.js';
import { finish } from '../../engine/slices.js';
import { bundledDaily } from '../bundled.js';
import { dailyInSlices, dailyPlan, isLeftOver } from '../daily.js';
import { addDays } from '../dates.js';

const A_MONDAY = '1970-01-05';

test('each day has five different types, each week all 15, and the tiers rise from Monday to Sunday', () => {
  const property = fc.property(fc.nat(10_000), (week) => {
    const days = times(7, (day) => dailyPlan(addDays(A_MONDAY, 7 * week + day)));
    expect(days.map((plan) => new Set(plan.map(({ type }) => type)).size)).toEqual([5, 5, 5, 5, 5, 5, 5]);
    expect(new Set(days.flat().map(({ type }) => type)).size).toBe(15);
    const totals = days.map((plan) => sum(plan.map(({ difficulty }) => tierOf(difficulty))));
    expect(totals.filter((total, day) => total <= totals[day - 1])).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('a bundled date has the puzzles of its plan, named by date and slot', () => {
  for (const { slot, type, difficulty } of dailyPlan('2029-12-31')) {
    expect(bundledDaily('2029-12-31', slot)).toMatchObject({
      id: `daily-2029-12-31-${slot}`,
      source: 'daily',
      type,
      difficulty,
    });
  }
});

test('a date past the bundled ones is derived, the same each time', () => {
  expect(bundledDaily('2040-01-02', 1)).toBeNull();
  const puzzle = finish(dailyInSlices('2040-01-02', 1));
  expect(puzzle).toMatchObject({ id: 'daily-2040-01-02-1', source: 'daily', type: dailyPlan('2040-01-02')[0].type });
  expect(finish(dailyInSlices('2040-01-02', 1))).toEqual(puzzle);
});

test.each([
  ["today's", '2027-03-10', 3, undefined, false],
  ["yesterday's, only looked at", '2027-03-09', 0, undefined, true],
  ['an older one, only looked at', '2027-03-08', 0, undefined, false],
  ['an old one with moves', '2026-01-01', 3, undefined, true],
  ["tomorrow's, after the clock was set back", '2027-03-11', 3, undefined, true],
  ['a solved one, opened again', '2027-03-09', 3, { bestMs: 1 }, false],
])('left over or not: %s', (name, date, moves, record, expected) => {
  expect(isLeftOver(`daily-${date}-1`, { moves }, record, '2027-03-10')).toBe(expected);
});
