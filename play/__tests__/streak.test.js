import * as fc from 'fast-check';
import { times } from '../../engine/lists.js';
import { addDays, DAY_MS, utcDateOf } from '../dates.js';
import { dailyId } from '../puzzleIds.js';
import { dateLineCredit, streakOn } from '../streak.js';

const HOUR_MS = DAY_MS / 24;
const [LOS_ANGELES, SYDNEY] = [-8, 11];
const keyed = (keys, value) => Object.fromEntries(keys.map((key) => [key, value]));

/** The two dates at an hour of a day of January 2027, in a time zone. */
function at(day, hour, zone) {
  const local = Date.parse('2026-12-31') + day * DAY_MS + hour * HOUR_MS;
  return { localDate: utcDateOf(local), utcDate: utcDateOf(local - zone * HOUR_MS) };
}
const atUtc = (day, hour, zone) => at(day, hour + zone, zone);

/** The progress of a player who solves `slots` of the set on offer at each moment. */
const solvedAt = (moments, slots = [1]) => ({
  streakDays: keyed(
    moments.map(({ localDate }) => localDate),
    true,
  ),
  puzzles: keyed(
    moments.flatMap(({ utcDate }) => slots.map((slot) => dailyId(utcDate, slot))),
    { bestMs: 1 },
  ),
});

test.each([
  ['no solves', ['2027-03-01'], 0, 0],
  ['today is not played yet', ['2027-03-01', '2027-02-27', '2027-02-28'], 2, 2],
  ['over the end of a year', ['2028-01-01', '2027-12-31', '2028-01-01'], 2, 2],
  ['a skipped day', ['2027-03-02', '2027-02-27', '2027-02-28'], 0, 2],
  ['a skipped leap day', ['2028-03-01', '2028-02-27', '2028-02-28', '2028-03-01'], 1, 2],
  ['a flight west', ['2027-03-01', '2027-03-01', '2027-03-02'], 2, 2],
  ['a solve under a clock that was far ahead', ['2027-03-02', '2027-03-01', '2027-03-02', '2031-01-01'], 2, 2],
])('%s', (name, dates, current, best) => {
  const [today, ...solves] = dates.map((date) => ({ localDate: date, utcDate: date }));
  expect(streakOn(solvedAt(solves), today)).toMatchObject({ current, best });
});

describe('after ten days at noon in Los Angeles', () => {
  const tenDays = times(10, (day) => at(day + 1, 12, LOS_ANGELES));
  const early = [...tenDays, at(10, 17, LOS_ANGELES)];

  test('the next set, solved the evening before, counts for the day that has nothing left to solve', () => {
    const progress = solvedAt(early, [1, 2, 3, 4, 5]);
    expect(streakOn(progress, at(11, 12, LOS_ANGELES))).toMatchObject({ current: 11, due: null });
    expect(streakOn(progress, at(12, 12, LOS_ANGELES))).toMatchObject({ current: 11, due: 'set' });
  });

  test('a Daily is asked for only when today or this set has none', () => {
    const dueAt = (solves, day, hour) => streakOn(solvedAt(solves), at(day, hour, LOS_ANGELES)).due;
    expect([dueAt(tenDays, 10, 18), dueAt(tenDays, 11, 12), dueAt(early, 11, 12)]).toEqual([null, 'day', null]);
  });

  test('a missed day and, a week on, a missed set do not end it', () => {
    const later = [
      ...times(7, (day) => at(day + 12, 12, LOS_ANGELES)),
      at(19, 18, LOS_ANGELES),
      at(20, 18, LOS_ANGELES),
    ];
    expect(streakOn(solvedAt([...early, ...later]), at(21, 12, LOS_ANGELES)).current).toBe(20);
  });

  test('a flight to Sydney does not end it', () => {
    expect(streakOn(solvedAt([...tenDays, at(12, 9, SYDNEY)]), at(12, 9, SYDNEY)).current).toBe(11);
  });

  test('the date that the flight skips is counted, and no other', () => {
    const credit = (day, hours) => dateLineCredit(solvedAt(tenDays), at(day, 20, SYDNEY).localDate, hours * 60);
    expect(credit(12, SYDNEY - LOS_ANGELES)).toEqual({ streakDays: { '2027-01-11': true } });
    expect([credit(11, 19), credit(13, 19), credit(12, 3), credit(12, -19)]).toEqual([null, null, null, null]);
  });

  test('a local date that was never stored is made up for by its set', () => {
    const progress = solvedAt(tenDays);
    delete progress.streakDays['2027-01-05'];
    expect(streakOn(progress, at(11, 9, LOS_ANGELES)).current).toBe(10);
  });
});

describe('in any time zone', () => {
  const [zone, hour] = [fc.integer({ min: -12, max: 14 }), fc.nat(23)];
  const days = fc.array(fc.tuple(hour, zone), { minLength: 1, maxLength: 20 });
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });

  test.each([
    ['no set', atUtc],
    ['no local day', at],
  ])('a player who misses %s keeps it however they travel, and it counts each day once', (name, moment) =>
    check(days, hour, zone, (plays, ...next) => {
      const progress = solvedAt(plays.map((play, day) => moment(day, ...play)));
      expect(streakOn(progress, moment(plays.length, ...next)).current).toBe(plays.length);
    }),
  );

  test('playing every other day builds none', () =>
    check(hour, zone, (...play) => {
      expect(streakOn(solvedAt(times(6, (day) => at(2 * day, ...play))), at(10, ...play)).best).toBe(1);
    }));

  test('a day and a set missed together end it', () =>
    check(fc.array(hour, { minLength: 1, maxLength: 9 }), zone, (hours, home) => {
      const solves = hours.map((time, day) => at(day, time, home));
      const { localDate, utcDate } = solves.at(-1);
      const later = { localDate: addDays(localDate, 2), utcDate: addDays(utcDate, 2) };
      expect(streakOn(solvedAt(solves), later)).toMatchObject({ current: 0, best: hours.length });
      expect(streakOn(solvedAt([...solves, later]), later).current).toBe(1);
    }));
});
