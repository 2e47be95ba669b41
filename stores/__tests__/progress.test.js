import { jest } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '../../play/dates.js';
import { isRanked, isSolved } from '../../play/records.js';
import { launchDevice } from '../../testing/device.js';

const LEVEL = 'ladder-akari-1';
const localTime = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const spend = (device, times, id = LEVEL) => Array.from({ length: times }, () => device.progress.spendHint(id));

let device;
beforeEach(async () => {
  jest.useFakeTimers({ now: localTime(6, 12) });
  device = await launchDevice();
});
afterEach(() => jest.useRealTimers());

describe('hints', () => {
  test('the sixth is refused, also after a relaunch', async () => {
    expect(spend(device, 6)).toEqual([true, true, true, true, true, false]);
    expect((await device.relaunch()).progress.spendHint(LEVEL)).toBe(false);
  });

  test('a first Ladder or Daily win returns one; a replay and Free Play do not', () => {
    spend(device, 4);
    const after = (id) => [device.solve(id).hintRefunded, device.progress.wallet.dailyFree];
    expect(after('ladder-akari-2')).toEqual([true, 2]);
    expect(after('ladder-akari-2')).toEqual([false, 2]);
    expect(after('free-akari-easy-x')).toEqual([false, 2]);
    expect(after('daily-2027-01-06-1')).toEqual([true, 3]);
  });

  test('they stay with a puzzle that is abandoned and begun again', async () => {
    await device.open(LEVEL);
    spend(device, 2);
    device.games.abandon(LEVEL);
    const again = await device.relaunch();
    expect(await again.open(LEVEL)).toMatchObject({ hintsUsed: 2 });
    expect(again.solve(LEVEL)).toMatchObject({ hintsUsed: 2, firstSolve: true, ranked: false });
  });
});

describe('results', () => {
  test('only a first solve without hints is ranked or sets a personal best', () => {
    expect(device.solve(LEVEL, { elapsedMs: 9000 })).toMatchObject({ ranked: true, newBest: true, bestMs: 9000 });
    expect(device.solve(LEVEL, { elapsedMs: 10 })).toMatchObject({ ranked: false, newBest: false, bestMs: 9000 });
    expect(device.solve('ladder-akari-2', { elapsedMs: 10, hintsUsed: 1 })).toMatchObject({
      ranked: false,
      bestMs: 9000,
    });
    expect(device.solve('ladder-akari-3', { elapsedMs: 9500 })).toMatchObject({
      ranked: true,
      newBest: false,
      bestMs: 9000,
    });
    expect(device.solve('free-akari-easy-x', { elapsedMs: 8000.4 })).toMatchObject({ newBest: true, bestMs: 8000 });
    expect(device.solve('free-akari-hard-x', { hintsUsed: 1 })).toMatchObject({ bestMs: null });
  });

  test('a replay counts its own hints, and is held against the puzzle’s own best time', async () => {
    spend(device, 1);
    device.solve(LEVEL, { elapsedMs: 9000 });
    const replay = async (elapsedMs, hints) => {
      const game = await device.open(LEVEL);
      spend(device, hints);
      return device.progress.finish({ ...game, elapsedMs });
    };
    expect(await replay(9500, 0)).toMatchObject({ hintsUsed: 0, puzzleBestMs: 9000 });
    expect(await replay(7000, 2)).toMatchObject({ hintsUsed: 2, puzzleBestMs: 7000 });
  });

  test('a win is sent to a board only with the game center on', () => {
    expect(device.solve(LEVEL)).toMatchObject({ ranked: true, sent: false });
    device.settings.update({ gameCenter: true });
    expect([device.solve('ladder-akari-2').sent, device.solve('ladder-akari-2').sent]).toEqual([true, false]);
  });

  test('a hint on a replay leaves the rank alone', () => {
    device.solve(LEVEL);
    spend(device, 1);
    expect(isRanked(device.progress.records[LEVEL])).toBe(true);
  });
});

describe('the date', () => {
  test('at local midnight, with the app open, hints and play time start again', () => {
    jest.setSystemTime(localTime(6, 23, 30) + 500);
    device.stores.resume();
    device.settings.update({ dailyLimitMin: 15 });
    device.progress.addPlayTime(15 * MINUTE_MS);
    spend(device, 5);
    jest.advanceTimersByTime(30 * MINUTE_MS - 501);
    expect(device.progress).toMatchObject({ wallet: { dailyFree: 0 }, playLeftMs: 0 });
    jest.advanceTimersByTime(1);
    expect(device.progress).toMatchObject({ wallet: { dailyFree: 5 }, playLeftMs: 15 * MINUTE_MS });
  });

  test('at UTC midnight the set changes, and the Daily left open can be finished', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T23:59:59Z'));
    device.stores.resume();
    await device.move('daily-2027-01-06-1', 3);
    jest.advanceTimersByTime(1000);
    expect(device.today).toMatchObject({ utcDate: '2027-01-07', nextSetAt: Date.parse('2027-01-08') });
    expect(device.progress.finish(await device.open('daily-2027-01-06-1'))).toMatchObject({ ranked: true, streak: 1 });
  });

  test('a skipped day, noticed on resume, ends the streak and keeps the best', async () => {
    device.solve('daily-2027-01-06-1');
    device.solve('daily-2027-01-06-2');
    jest.setSystemTime(localTime(7, 12));
    expect(device.solve('daily-2027-01-07-1').streak).toBe(2);
    await device.stores.suspend();
    jest.setSystemTime(localTime(9, 12));
    device.stores.resume();
    expect(device.progress.streak).toEqual({
      current: 0,
      best: 2,
      lastDailyDate: '2027-01-07',
      due: null,
    });
  });

  test('a flight over the date line keeps the streak, once', async () => {
    const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(8 * 60);
    jest.setSystemTime(Date.parse('2027-01-10T09:00-08:00'));
    device.solve('daily-2027-01-10-1');
    await device.stores.suspend();
    zone.mockReturnValue(-11 * 60);
    jest.setSystemTime(Date.parse('2027-01-12T20:00+11:00'));
    const landed = await device.crash();
    jest.setSystemTime(Date.parse('2027-01-13T20:00+11:00'));
    const dayAfter = await landed.relaunch();
    zone.mockRestore();
    expect([landed.progress.streak.current, dayAfter.progress.streak.current]).toEqual([2, 0]);
  });

  test('replaying a Daily the next day does not extend the streak', () => {
    device.solve('daily-2027-01-06-1');
    jest.setSystemTime(localTime(7, 12));
    expect(device.solve('daily-2027-01-06-1').streak).toBe(1);
  });

  test('with the clock set back, spent hints stay spent and all that is done still counts', async () => {
    spend(device, 5);
    jest.setSystemTime(localTime(7, 12));
    device.settings.update({ theme: 'dark' });
    await device.move(LEVEL, 1);
    jest.setSystemTime(Date.now() - DAY_MS);
    expect(spend(device, 1)).toEqual([false]);
    device.settings.update({ theme: 'light' });
    device.progress.finish(await device.move(LEVEL, 2));
    const again = await device.relaunch();
    expect([again.settings.theme, again.games.index, isSolved(again.progress.records[LEVEL])]).toEqual([
      'light',
      {},
      true,
    ]);
  });
});

describe('the play limit', () => {
  test('runs out, survives a relaunch, and is extended by 15 minutes', async () => {
    expect(device.progress.playLeftMs).toBeNull();
    device.settings.update({ dailyLimitMin: 15 });
    device.progress.addPlayTime(15 * MINUTE_MS);
    const again = await device.relaunch();
    expect(again.progress.playLeftMs).toBe(0);
    again.progress.extendPlay();
    expect(again.progress.playLeftMs).toBe(15 * MINUTE_MS);
  });

  test('an extension is whole even when the limit is set after long play', () => {
    device.progress.addPlayTime(100 * MINUTE_MS);
    device.settings.update({ dailyLimitMin: 15 });
    device.progress.extendPlay();
    expect(device.progress.playLeftMs).toBe(15 * MINUTE_MS);
  });
});

test('a setting out of range is refused, and nothing changes', () => {
  expect(() => device.settings.update({ theme: 'dark', dailyLimitMin: 5 })).toThrow('dailyLimitMin');
  expect(device.settings).toMatchObject({ theme: 'system', language: null, dailyLimitMin: null, gameCenter: false });
});
