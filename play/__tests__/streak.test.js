import { streakOn } from '../streak.js';

const on = (today, ...dates) => streakOn(Object.fromEntries(dates.map((date) => [date, true])), today);

test.each([
  ['no solves', ['2027-03-01'], 0, 0],
  ['today is not played yet', ['2027-03-01', '2027-02-27', '2027-02-28'], 2, 2],
  ['over the end of a year', ['2028-01-01', '2027-12-31', '2028-01-01'], 2, 2],
  ['a skipped day', ['2027-03-02', '2027-02-27', '2027-02-28'], 0, 2],
  ['a skipped leap day', ['2028-03-01', '2028-02-27', '2028-02-28', '2028-03-01'], 1, 2],
  ['a flight west', ['2027-03-01', '2027-03-01', '2027-03-02'], 2, 2],
  ['a solve under a clock that was far ahead', ['2027-03-02', '2027-03-01', '2027-03-02', '2031-01-01'], 2, 2],
])('%s', (name, dates, current, best) => {
  expect(on(...dates)).toMatchObject({ current, best });
});
