import { jest } from '@jest/globals';
import * as fc from 'fast-check';
import { times } from '../../engine/lists.js';
import { isSolved } from '../../play/records.js';
import { launchDevice } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';

const DAILY = 'daily-2027-01-06-1';
const PAGE = 'progress/ladder-akari';
const level = (number) => `ladder-akari-${number}`;
const solvedIds = ({ progress: { records } }) => Object.keys(records).filter((id) => isSolved(records[id]));
const stored = (data, version = 1) => JSON.stringify({ version, data });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));

/** Makes every write single, and calls `before(key)` ahead of each. It may throw. */
function watchWrites(storage, before) {
  const { setItem, multiRemove } = storage;
  storage.setItem = async (key, text) => (before(key), setItem(key, text));
  storage.multiRemove = async (keys) => keys.forEach((key) => (before(key), multiRemove([key])));
}

/** A linked device, offline, with the game center on, one level solved, a hint spent and a Daily one move from its end. */
async function nearWin() {
  const device = await launchDevice();
  await device.sync.join('ABCDE-12345');
  device.settings.update({ gameCenter: true });
  device.solve(level(1));
  device.progress.spendHint(level(9));
  await device.move(DAILY, 1);
  await device.sync.syncNow();
  await device.stores.suspend();
  device.api.failWith = () => new Error('Network Error');
  return device;
}

const win = async (device) => device.progress.finish({ ...(await device.open(DAILY)), elapsedMs: 5000 });

/** Checks that the storage holds either the whole win or the game, and tells which. */
async function holdsWin(device, storage, { isResultDue = true } = {}) {
  const again = await device.crash({ storage });
  expect(solvedIds(again)).toContain(level(1));
  if (!solvedIds(again).includes(DAILY)) {
    expect((await again.open(DAILY)).undoStack).toHaveLength(1);
    return false;
  }
  expect(again.progress).toMatchObject({
    streak: { lastDailyDate: '2027-01-06' },
    bests: { 'sudoku-easy': 5000 },
    wallet: { dailyFree: 5 },
  });
  expect(again.games.index).toEqual({});
  await again.saving.retry();
  const { entries, results } = JSON.parse(storage.map.get('outbox')).data;
  expect(entries).toContainEqual(['puzzles', DAILY]);
  expect(results.map(({ puzzleId }) => puzzleId)).toEqual(expect.arrayContaining(isResultDue ? [DAILY] : []));
  return true;
}

describe('a win', () => {
  test.each([
    ['with room', () => Infinity],
    ['with storage full', (storage) => storage.size()],
  ])('%s is whole or leaves its game, at whichever write the app is killed', async (name, quota) => {
    const device = await nearWin();
    device.storage.quota = quota(device.storage);
    const kills = [];
    watchWrites(device.storage, () => kills.push(device.storage.snapshot()));
    await win(device);
    expect(await device.saving.retry()).toBe(true);
    const outcomes = [];
    for (const storage of [...kills, device.storage.snapshot()]) outcomes.push(await holdsWin(device, storage));
    expect([outcomes[0], outcomes.at(-1)]).toEqual([false, true]);
    expect(outcomes).toEqual([...outcomes].sort());
    expect([...device.storage.map.keys()].filter((key) => /^(game|journal)\//.test(key))).toEqual([]);
  });

  test('keeps its game while writes fail, and that is not taken for full storage', async () => {
    const device = await nearWin();
    const { setItem } = device.storage;
    device.storage.setItem = () => Promise.reject(new Error('disk I/O error'));
    await win(device);
    await device.saving.retry();
    expect(device.saving).toMatchObject({ failed: true, full: false });
    expect(await holdsWin(device, device.storage.snapshot())).toBe(false);
    device.storage.setItem = setItem;
    await jest.advanceTimersByTimeAsync(5000);
    expect(await holdsWin(device, device.storage.snapshot())).toBe(true);
  });

  test('is never half kept, whichever reads and writes fail, and is saved once they pass', async () => {
    const start = await nearWin();
    const keys = [...start.storage.map.keys()].filter((key) => !key.startsWith('game/'));
    const faults = fc.array(fc.boolean(), { maxLength: 20 });
    const property = fc.asyncProperty(fc.subarray(keys), faults, async (unreadable, failing) => {
      const storage = start.storage.snapshot();
      storage.unreadable = new Set(unreadable.filter((key) => key !== 'progress/freeHints-2027'));
      const device = await start.crash({ storage });
      const kills = [];
      watchWrites(storage, () => {
        if (failing[kills.push(storage.snapshot()) - 1]) throw new Error('disk I/O error');
      });
      const isResultDue = device.settings.gameCenter;
      await win(device);
      await device.stores.suspend();
      for (const killed of [...kills, storage.snapshot()])
        await holdsWin(device, killed, { isResultDue: isResultDue && failing.length === 0 });
      storage.unreadable.clear();
      for (let tries = 0; tries <= failing.length; tries++) await device.saving.retry();
      expect(device.saving.failed).toBe(false);
      expect(await holdsWin(device, storage.snapshot(), { isResultDue })).toBe(true);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('a record that fails to read at launch', () => {
  async function launchWithout(key) {
    const before = await nearWin();
    const storage = before.storage.snapshot();
    storage.unreadable.add(key);
    return before.crash({ storage });
  }

  test('comes back by itself, and joins what was won meanwhile', async () => {
    const device = await launchWithout(PAGE);
    device.solve(level(2));
    await jest.advanceTimersByTimeAsync(100);
    device.storage.unreadable.clear();
    await jest.advanceTimersByTimeAsync(5000);
    expect([device.saving.failed, solvedIds(device).sort()]).toEqual([false, [level(1), level(2)]]);
    expect(solvedIds(await device.crash()).sort()).toEqual([level(1), level(2)]);
  });

  test('costs no win even if it stays unreadable until the app ends', async () => {
    const device = await launchWithout(PAGE);
    device.solve(level(2));
    expect(solvedIds(await (await device.relaunch()).relaunch()).sort()).toEqual([level(1), level(2)]);
  });

  test.each([
    ['in the same launch', async (device) => (device.storage.unreadable.clear(), await device.saving.retry(), device)],
    ['in the next launch', (device) => device.relaunch()],
  ])('if it is the outbox, the wins and moves are sent %s', async (name, heal) => {
    const device = await launchWithout('outbox');
    device.solve(level(2));
    await device.move(level(3), 1);
    expect(await device.saving.retry()).toBe(false);
    const healed = await heal(device);
    device.api.failWith = () => null;
    await healed.sync.syncNow();
    const { progress, games } = await device.api.pull(null);
    expect(progress.puzzles).toHaveProperty([level(2)]);
    expect(games.map(({ id }) => id)).toContain(level(3));
    expect(device.api.results.map(({ puzzleId }) => puzzleId)).toEqual([level(1), level(2)]);
    await healed.saving.retry();
    expect([...healed.storage.map.keys()].filter((key) => key.startsWith('outbox/'))).toEqual([]);
  });

  test('if it is the outbox of a device that was never linked, nothing is sent', async () => {
    const storage = createMemoryStorage();
    storage.unreadable.add('outbox');
    const device = await launchDevice({ storage });
    device.solve(level(1));
    await device.sync.syncNow();
    storage.unreadable.clear();
    await device.saving.retry();
    await device.sync.syncNow();
    await (await device.relaunch()).sync.syncNow();
    expect(device.api.calls).toEqual([]);
  });
});

describe('a page that cannot be read whole', () => {
  const pageWith = (odd) => ({
    puzzles: { ...Object.fromEntries(times(200, (index) => [level(index + 1), { bestMs: 9000 }])), ...odd },
  });

  test.each([
    ['a negative time', pageWith({ [level(7)]: { bestMs: -1 } }), 199],
    ['an unknown field', pageWith({ [level(7)]: { bestMs: 1, stars: 3 } }), 200],
    ['an entry that is null', pageWith({ [level(7)]: null }), 199],
    ['an unknown id', pageWith({ 'weekly-1': { bestMs: 1 } }), 200],
    ['an unknown section', { ...pageWith({}), medals: {} }, 200],
    ['a setting without its stamp', { ...pageWith({}), settings: { theme: { value: 'dark' } } }, 200],
  ])('with %s keeps every other entry, and a copy', async (name, page, count) => {
    const device = await launchDevice({ storage: createMemoryStorage({ [PAGE]: stored(page) }) });
    const again = await device.relaunch();
    expect([solvedIds(device).length, solvedIds(again).length]).toEqual([count, count]);
    expect([device.saving.setAside, again.saving.setAside]).toEqual([[PAGE], []]);
    expect([...again.storage.map.values()]).toContain(stored(page));
  });

  test('opens whatever it holds', async () => {
    const property = fc.asyncProperty(fc.jsonValue(), fc.jsonValue(), async (entry, purse) => {
      const page = { ...pageWith({ [level(300)]: entry }), purchases: { 'hint-pack': { credits: purse } } };
      const device = await launchDevice({ storage: createMemoryStorage({ [PAGE]: stored(page) }) });
      expect(solvedIds(device)).toHaveLength(200);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('that an earlier release set aside comes back', async () => {
    const storage = createMemoryStorage({ [`aside/5/${PAGE}`]: stored(pageWith({ [level(7)]: { bestMs: -1 } })) });
    expect(solvedIds(await launchDevice({ storage }))).toHaveLength(199);
  });

  test('blocks no other save when its copy fails', async () => {
    const storage = createMemoryStorage({ [PAGE]: stored({}, 2) });
    watchWrites(storage, (key) => {
      if (key.startsWith('aside/')) throw new Error('disk I/O error');
    });
    const device = await launchDevice({ storage });
    device.solve(level(1));
    await device.move(DAILY, 1);
    await device.stores.suspend();
    expect(storage.map.get(PAGE)).toBe(stored({}, 2));
    const again = await device.crash();
    expect([solvedIds(again), Object.keys(again.games.index)]).toEqual([[level(1)], [DAILY]]);
  });
});

test('a game that was set aside comes back with a release that can play it, unless it was solved meanwhile', async () => {
  const newer = await launchDevice();
  for (const number of [1, 2]) await newer.move(level(number), 1);
  const older = await newer.relaunch({ upgrade: (game) => (game.undoStack.length === 0 ? game : null) });
  await older.open(level(1));
  older.progress.finish(await older.open(level(2)));
  const updated = await older.relaunch({ upgrade: (game) => game });
  expect(Object.keys(updated.games.index)).toEqual([level(1)]);
  expect((await updated.open(level(1))).undoStack).toHaveLength(1);
});
