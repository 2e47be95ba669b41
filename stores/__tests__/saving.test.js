import { jest } from '@jest/globals';
import { addDays, DAY_MS } from '../../play/dates.js';
import { entriesOf } from '../../play/merge.js';
import { dailyId, freeId, ladderId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { blankGame, launchDevice, withMove } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';
import { createStandInApi } from '../../testing/standInApi.js';
import { OPEN_GAMES_BUDGET, openFreeGameId } from '../games.js';

const LEVEL = 'ladder-akari-1';
const NOW = Date.parse('2027-01-06T12:00:00Z');
const asideTexts = (storage) => [...storage.map].filter(([key]) => key.startsWith('aside/')).map(([, text]) => text);

let device;
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  device = await launchDevice();
});
afterEach(() => jest.useRealTimers());

describe('open games', () => {
  test('a burst of moves writes nothing during the taps, then all of it once', async () => {
    let game = await device.open(LEVEL);
    const writes = jest.spyOn(device.storage, 'multiSet');
    for (let move = 1; move <= 5000; move++) game = device.games.save(withMove(game, move));
    expect(writes).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(100);
    expect(writes).toHaveBeenCalledTimes(1);
    expect(await (await device.crash()).open(LEVEL)).toEqual(game);
  });

  test('a launch lists them without reading them', async () => {
    await device.move(LEVEL, 1);
    await device.stores.suspend();
    const reads = jest.spyOn(device.storage, 'getItem');
    expect((await launchDevice({ storage: device.storage })).games.index[LEVEL]).toMatchObject({ type: 'akari' });
    expect(reads).not.toHaveBeenCalledWith(`game/${LEVEL}`);
  });

  test('a win leaves only the record, and a replay starts afresh and is kept', async () => {
    device.progress.finish(await device.move(LEVEL, 1));
    await device.stores.suspend();
    expect(device.storage.map.has(`game/${LEVEL}`)).toBe(false);
    expect((await device.move(LEVEL, 2)).undoStack).toHaveLength(1);
    expect((await device.relaunch()).games.index).toHaveProperty([LEVEL]);
  });

  test('Free Play keeps one for each type and difficulty', async () => {
    for (const id of ['free-lits-hard-a', 'free-lits-easy-a', 'free-lits-hard-b']) await device.move(id, 1);
    expect(Object.keys(device.games.index)).toEqual(['free-lits-easy-a', 'free-lits-hard-b']);
    expect(openFreeGameId(device.games.index, 'lits', 'hard')).toBe('free-lits-hard-b');
  });

  test('two tabs keep each other’s wins', async () => {
    const tab = await launchDevice({ storage: device.storage });
    tab.solve('ladder-akari-2');
    await tab.stores.suspend();
    for (const [key, text] of device.storage.map) device.stores.adopt(key, text);
    device.solve(LEVEL);
    expect(Object.keys((await device.relaunch()).progress.records).sort()).toEqual([LEVEL, 'ladder-akari-2']);
  });
});

describe('records that cannot be used', () => {
  const BAD = {
    'cut short': (text) => text.slice(0, -9),
    'of a newer version': (text) => text.replace('"version":1', '"version":2'),
    'of the wrong shape': () => '{"version":1,"data":[7]}',
    empty: () => '',
  };

  beforeEach(async () => {
    await device.sync.createCode();
    device.solve('ladder-lits-1');
    device.settings.update({ theme: 'dark' });
    device.progress.addPlayTime(5);
    await device.move(LEVEL, 1);
    await device.sync.syncNow();
    await device.sync.syncNow();
    await device.stores.suspend();
  });

  test.each(Object.keys(BAD))('any one that is %s is set aside untouched, and the app goes on', async (fault) => {
    for (const [key, text] of device.storage.map) {
      const storage = device.storage.snapshot();
      storage.map.set(key, BAD[fault](text));
      const hurt = await launchDevice({ storage });
      const game = await hurt.move(LEVEL, 2);
      hurt.solve('ladder-lits-2');
      expect(hurt.saving.setAside).toEqual([key]);
      expect(game.undoStack).toHaveLength(key === `game/${LEVEL}` ? 1 : 2);

      const again = await hurt.relaunch();
      expect(asideTexts(again.storage)).toEqual([BAD[fault](text)]);
      expect(again.saving).toMatchObject({ setAside: [], failed: false });
      expect(isSolved(again.progress.records['ladder-lits-1'])).toBe(key !== 'progress/ladder-lits');
      expect(isSolved(again.progress.records['ladder-lits-2'])).toBe(true);
    }
  });

  test('a linked device gets a damaged page back from the server', async () => {
    device.storage.map.set('progress/ladder-lits', '{');
    const hurt = await device.crash();
    await hurt.sync.syncNow();
    expect(isSolved(hurt.progress.records['ladder-lits-1'])).toBe(true);
  });

  test('with no room for the copy, the original is not written over', async () => {
    device.storage.map.set('progress/ladder-lits', '{"version":2}');
    const hurt = await device.crash();
    hurt.storage.quota = 0;
    hurt.solve('ladder-lits-2');
    expect(await hurt.saving.retry()).toBe(false);
    expect(hurt.storage.map.get('progress/ladder-lits')).toBe('{"version":2}');
  });

  test('one that the platform fails to read is not written over, and the player is told', async () => {
    device.storage.unreadable.add('progress/ladder-lits');
    const hurt = await launchDevice({ storage: device.storage });
    hurt.solve('ladder-lits-2');
    const again = await hurt.relaunch();
    expect(hurt.saving.failed).toBe(true);
    expect(isSolved(again.progress.records['ladder-lits-1'])).toBe(true);
  });
});

test('with storage full the failure shows, play goes on, and all is saved once there is room', async () => {
  device.storage.quota = 0;
  await device.move(LEVEL, 1);
  device.solve('ladder-lits-1');
  await jest.advanceTimersByTimeAsync(100);
  expect(device.saving.failed).toBe(true);
  await device.open('ladder-lits-2');
  expect((await device.move(LEVEL, 2)).undoStack).toHaveLength(2);

  device.storage.quota = Infinity;
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.saving.failed).toBe(false);
  const again = await device.crash();
  expect([(await again.open(LEVEL)).undoStack.length, isSolved(again.progress.records['ladder-lits-1'])]).toEqual([
    2,
    true,
  ]);
});

describe('storage limits', () => {
  const TYPES = [...'abcdefghijklmno'].map((letter) => `skyscraper${letter}`);
  const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
  const DATES = upTo(1096).map((day) => addDays('2026-12-31', day));
  const longGame = (id) => blankGame(id, { undoStack: Array(500).fill([224, 0, 1]) });

  // Every record at its longest: solved with hints, and on each date every hint spent and earned back.
  function everythingSolved() {
    const record = { hints: 10, aided: true, bestMs: 1234567, closedAt: NOW };
    const levels = TYPES.flatMap((type) => upTo(300).map((level) => ladderId(type, level)));
    const setOf = (date) => upTo(5).map((slot) => dailyId(date, slot));
    const byDate = (valueOn) => Object.fromEntries(DATES.map((date) => [date, valueOn(date)]));
    return {
      puzzles: Object.fromEntries([...levels, ...DATES.flatMap(setOf)].map((id) => [id, record])),
      streakDays: byDate(() => true),
      freeHints: byDate((date) => ({ credits: setOf(date), spent: { aaaaaaaaaaaa: 10 } })),
    };
  }

  test('4,500 levels, three years of Dailies and any number of open games fit in 3 MB, with no record over 200 KB', async () => {
    jest.setSystemTime(Date.parse('2029-12-31T12:00:00Z'));
    const api = createStandInApi();
    await api.push('progress', everythingSolved());
    const full = await launchDevice({ api, storage: createMemoryStorage() });
    await full.sync.createCode();
    await full.sync.syncNow();
    for (const type of TYPES) for (const level of upTo(30)) full.games.save(longGame(ladderId(type, level)));
    const again = await full.relaunch();

    expect(Object.values(again.progress.records).filter(isSolved)).toHaveLength(4500 + 5 * 1096);
    expect(again.progress.streak.best).toBe(1096);
    expect(Object.keys(again.games.index).length).toBeGreaterThan(250);
    expect(again.storage.size()).toBeLessThan(3e6);
    expect(Math.max(...[...again.storage.map.values()].map((text) => text.length))).toBeLessThan(200e3);

    const joined = await again.crash({ api: createStandInApi() });
    await joined.sync.unlink();
    await joined.sync.createCode();
    await joined.sync.syncNow();
    const pushes = joined.api.calls
      .filter(([, kind]) => kind === 'progress')
      .map(([, , part]) => entriesOf(part).length);
    expect([Math.max(...pushes), joined.sync.waiting]).toEqual([500, 0]);
  });

  test('past Dailies make room first, then the games left longest', async () => {
    const huge = (id) => blankGame(id, { undoStack: [Array(OPEN_GAMES_BUDGET / 5).fill(0)] });
    const ids = [LEVEL, 'daily-2027-01-05-1', 'daily-2027-01-06-1', freeId('lits', 'easy', 'a'), 'ladder-lits-1'];
    const openAfter = ids.map((id) => {
      jest.setSystemTime(Date.now() + DAY_MS / 100);
      device.games.save(huge(id));
      return Object.keys(device.games.index);
    });
    expect(openAfter.slice(3)).toEqual([[ids[0], ids[2], ids[3]], ids.slice(2)]);
  });
});
