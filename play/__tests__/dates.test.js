import { execFileSync } from 'node:child_process';
import { addDays, clockText, isDate } from '../dates.js';

// A process keeps the time zone that it started with.
function inZone(zone, time) {
  const script = `
    import * as dates from ${JSON.stringify(new URL('../dates.js', import.meta.url).href)};
    const time = Date.parse('${time}');
    const hoursTo = (next) => (next(time) - time) / 3600000;
    const found = [dates.localDateOf(time), hoursTo(dates.nextLocalMidnight), dates.utcDateOf(time), hoursTo(dates.nextUtcMidnight)];
    console.log(JSON.stringify(found));`;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', script], { env: { TZ: zone } }));
}

test.each([
  ['the far east is a day ahead', 'Pacific/Kiritimati', '2027-01-06T11:00Z', ['2027-01-07', 23, '2027-01-06', 13]],
  ['the far west is a day behind', 'Pacific/Pago_Pago', '2027-01-06T10:00Z', ['2027-01-05', 1, '2027-01-06', 14]],
  ['an offset of 45 minutes', 'Asia/Kathmandu', '2027-01-06T18:00Z', ['2027-01-06', 0.25, '2027-01-06', 6]],
  ['a day of 23 hours', 'America/New_York', '2027-03-14T05:00Z', ['2027-03-14', 23, '2027-03-14', 19]],
  ['a day of 25 hours', 'Europe/Berlin', '2027-10-30T22:00Z', ['2027-10-31', 25, '2027-10-30', 2]],
  ['a midnight that is skipped', 'America/Santiago', '2027-09-05T03:00Z', ['2027-09-04', 1, '2027-09-05', 21]],
  ['a last hour that comes twice', 'America/Santiago', '2027-04-04T02:00Z', ['2027-04-03', 2, '2027-04-04', 22]],
])('%s', (name, zone, time, expected) => {
  expect(inZone(zone, time)).toEqual(expected);
});

test('dates follow the calendar', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', ''].map(isDate)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('a clock shows hours only when there are some', () => {
  expect([0, 59999, 247000, 3600000, 36247000].map(clockText)).toEqual(['0:00', '0:59', '4:07', '1:00:00', '10:04:07']);
});
