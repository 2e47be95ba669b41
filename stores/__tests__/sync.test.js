import { jest } from '@jest/globals';
import * as fc from 'fast-check';
import { isRanked, isSolved } from '../../play/records.js';
import { blankGame, launchDevice, withMove } from '../../testing/device.js';
import { createStandInApi, httpError } from '../../testing/standInApi.js';
import { checkStory, stories } from '../../testing/threeDevices.js';

const LEVEL = 'ladder-akari-1';
const unreachable = () => new Error('Network Error');

test('three devices with bad networks, clocks and storage, and of two versions, end the same and lose nothing', () =>
  fc.assert(
    fc.asyncProperty(stories, (story) => {
      const api = createStandInApi({ pageSize: 3 });
      return checkStory(story, () => api);
    }),
    { seed: 9, numRuns: 50 },
  ));

describe('with a stopped clock', () => {
  let api, gameCenter, device;
  const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
  const submitted = () => api.results.map(({ puzzleId }) => puzzleId);

  async function linkAnother() {
    const other = await launchDevice({ api });
    await other.sync.join((await device.sync.createCode()).code);
    await syncAll(device, other);
    return other;
  }

  async function syncAll(...devices) {
    for (const each of devices) await each.sync.syncNow();
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') });
    api = createStandInApi();
    gameCenter = { submit: jest.fn(async () => {}) };
    device = await launchDevice({ api, gameCenter });
    device.stores.resume();
  });
  afterEach(() => jest.useRealTimers());

  test('nothing leaves the device until the player asks', async () => {
    await device.move(LEVEL, 1);
    device.solve(LEVEL);
    device.settings.update({ theme: 'dark' });
    await pass(3600);
    await device.sync.deleteData();
    await device.relaunch();
    expect([api.calls, gameCenter.submit.mock.calls]).toEqual([[], []]);
  });

  test('linking merges what both sides had', async () => {
    device.solve(LEVEL);
    const other = await launchDevice({ api });
    other.progress.markTutorialSeen('lits');
    await other.move('ladder-lits-1', 4);
    await other.sync.join(' abcde 12345 ');
    await other.sync.syncNow();
    await device.sync.createCode();
    await syncAll(device, other);
    expect(api.calls).toContainEqual(['join', 'ABCDE12345']);
    expect(isSolved(other.progress.records[LEVEL])).toBe(true);
    expect([device.progress.tutorialsSeen, (await device.open('ladder-lits-1')).cells.marks[0]]).toEqual([
      { lits: true },
      4,
    ]);
  });

  test('a failed link shares nothing', async () => {
    device.solve(LEVEL);
    api.failWith = () => httpError(404);
    expect(await device.sync.join('ABC')).toEqual({ problem: 'malformedCode' });
    expect(await device.sync.join('ABCDE-12345')).toEqual({ problem: 'unknownCode' });
    await pass(60);
    expect([device.sync.linked, api.calls.length]).toEqual([false, 1]);
  });

  test('changes go out and come in by themselves', async () => {
    const other = await linkAnother();
    other.stores.resume();
    await device.move(LEVEL, 7);
    await pass(35);
    expect((await other.open(LEVEL)).cells.marks[0]).toBe(7);
  });

  test('the newest moves win, and looking at a stale game is no move', async () => {
    const other = await linkAnother();
    await other.move(LEVEL, 1);
    await syncAll(other, device);
    await pass(1);
    await device.move(LEVEL, 2);
    await pass(1);
    other.saveClock(await other.open(LEVEL), 999);
    await syncAll(other, device, other);
    for (const each of [device, other]) expect((await each.open(LEVEL)).cells.marks[0]).toBe(2);
  });

  test('a clock still running on one device does not bring back a game that the other has replaced', async () => {
    const other = await linkAnother();
    const old = await other.move('free-lits-easy-old', 1);
    await syncAll(other, device);
    device.games.abandon('free-lits-easy-old');
    await device.move('free-lits-easy-new', 1);
    await syncAll(device, other);
    other.saveClock(old, 999);
    await syncAll(other, device);
    expect(Object.keys(device.games.index)).toEqual(['free-lits-easy-new']);
  });

  test('a hint that arrives late takes the rank away', async () => {
    const other = await linkAnother();
    other.progress.spendHint(LEVEL);
    expect(device.solve(LEVEL).ranked).toBe(true);
    await syncAll(device, other, device);
    expect(isRanked(device.progress.records[LEVEL])).toBe(false);
  });

  test('a move made while a slow push is in flight is sent as well', async () => {
    const other = await linkAnother();
    await device.move(LEVEL, 1);
    api.delayMs = 1000;
    device.sync.syncNow();
    await pass(1.5);
    await device.move(LEVEL, 2);
    await pass(10);
    api.delayMs = 0;
    await other.sync.syncNow();
    expect((await other.open(LEVEL)).cells.marks[0]).toBe(2);
  });

  test('a setting that only a newer version has reads as the default', async () => {
    await linkAnother();
    api.put(['settings', 'dailyLimitMin', { value: 999, updatedAt: 1, device: 'aaaaaaaa' }]);
    await device.sync.syncNow();
    expect(device.settings.dailyLimitMin).toBeNull();
  });

  test('retries back off to five minutes, and moves do not hurry them', async () => {
    await linkAnother();
    const times = [];
    api.failWith = (method) => (method === 'pull' && times.push(Date.now()), unreachable());
    let game = blankGame(LEVEL);
    for (let move = 0; move < 400; move++) {
      game = device.save(withMove(game, move % 9));
      await pass(3);
    }
    const gaps = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    [2, 4, 8, 16, 32, 64, 128, 256, 300].forEach((least, index) => {
      expect(gaps[index]).toBeGreaterThanOrEqual(least);
      expect(gaps[index]).toBeLessThanOrEqual(least * 1.25);
    });
    expect(device.sync.problem).toBe('unreachable');
  });

  test('after unlinking, nothing more is sent and progress stays', async () => {
    await linkAnother();
    device.solve(LEVEL);
    await device.sync.unlink();
    api.calls.length = 0;
    device.solve('ladder-akari-2');
    await pass(600);
    expect([api.calls, Object.keys(device.progress.records).length]).toEqual([[], 2]);
  });

  describe('and the game center on', () => {
    beforeEach(() => device.settings.update({ gameCenter: true }));

    test('ranked results are all that the server gets', async () => {
      device.solve(LEVEL);
      device.solve(LEVEL);
      device.solve('daily-2027-01-06-1', { hintsUsed: 1 });
      await pass(60);
      const result = {
        puzzleId: LEVEL,
        type: 'akari',
        difficulty: 'easy',
        timeMs: 60000,
        hintsUsed: 0,
        firstSolve: true,
        streak: 0,
      };
      expect(api.calls).toEqual([['submit', result]]);
      expect(gameCenter.submit.mock.calls).toEqual([
        ['achievement-firstSolve', 1],
        ['achievement-unaided', 1],
        ['time-akari-easy', 60000],
        ['ladder-akari', 1],
      ]);
    });

    test.each([409, 413])('a %d drops that result and keeps the rest', async (status) => {
      api.failWith = (method, { puzzleId }) => puzzleId === LEVEL && httpError(status);
      device.solve(LEVEL);
      device.solve('ladder-akari-2');
      await pass(5);
      expect([submitted(), device.sync.waiting]).toEqual([['ladder-akari-2'], 0]);
    });

    test.each([401, 403, 404, 408, 429, 500])('after a %d the result waits, through a relaunch', async (status) => {
      api.failWith = () => httpError(status);
      device.solve(LEVEL);
      await pass(5);
      const again = await device.relaunch();
      await device.sync.syncNow();
      api.failWith = () => {};
      await again.sync.syncNow();
      expect(submitted()).toEqual([LEVEL]);
    });

    test('what the platform refuses stays queued, the best of each board', async () => {
      gameCenter.submit.mockRejectedValue(new Error('Not signed in'));
      device.solve(LEVEL, { elapsedMs: 5000 });
      device.solve('ladder-akari-2', { elapsedMs: 9000 });
      await pass(5);
      expect([submitted().length, device.sync.problem]).toEqual([2, null]);
      gameCenter.submit.mockReset();
      gameCenter.submit.mockResolvedValue();
      await pass(60);
      expect(gameCenter.submit.mock.calls.slice(2)).toEqual([
        ['time-akari-easy', 5000],
        ['ladder-akari', 2],
      ]);
    });

    test('an old failure does not hold back results after it is turned off and on', async () => {
      api.failWith = unreachable;
      device.solve(LEVEL);
      await pass(4);
      device.settings.update({ gameCenter: false });
      await pass(60);
      api.failWith = () => {};
      device.settings.update({ gameCenter: true });
      device.solve('ladder-akari-2');
      await pass(4);
      expect(submitted()).toEqual([LEVEL, 'ladder-akari-2']);
    });

    test('results wait, unsent, while it is off', async () => {
      device.solve(LEVEL);
      device.settings.update({ gameCenter: false });
      await pass(60);
      expect([api.calls, gameCenter.submit.mock.calls]).toEqual([[], []]);
      device.settings.update({ gameCenter: true });
      await pass(4);
      expect(submitted()).toEqual([LEVEL]);
    });
  });
});
