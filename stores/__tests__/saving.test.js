import { jest } from '@jest/globals';
import { ladderId } from '../../play/puzzleIds.js';
import { isSolved } from '../../play/records.js';
import { launchDevice, withMove } from '../../testing/device.js';
import { choiceOfId } from '../../play/freePlay.js';
import { openFreeGameId, openGameIds } from '../games.js';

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
    for (let move = 1; move <= 5000; move++) game = device.save(withMove(game, move));
    expect(writes).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(100);
    expect(writes).toHaveBeenCalledTimes(1);
    expect(await (await device.crash()).open(LEVEL)).toEqual(game);
  });

  test('a launch lists them without reading them', async () => {
    await device.move(LEVEL, 1);
    await device.stores.suspend();
    const reads = jest.spyOn(device.storage, 'getItem');
    expect((await launchDevice({ storage: device.storage })).games.index[LEVEL]).toMatchObject({ moves: 1 });
    expect(reads).not.toHaveBeenCalledWith(`game/${LEVEL}`);
  });

  test('a win leaves only the record, and a replay starts afresh and is kept', async () => {
    device.progress.finish(await device.move(LEVEL, 1));
    await device.stores.suspend();
    expect(device.storage.map.has(`game/${LEVEL}`)).toBe(false);
    expect((await device.move(LEVEL, 2)).undoStack).toHaveLength(1);
    expect((await device.relaunch()).games.index).toHaveProperty([LEVEL]);
  });

  test('a new Free Play game ends no other, and the last played is the one to continue', async () => {
    for (const id of ['free-lits-hard-a', 'free-lits-hard-b', 'free-lits-easy-a']) {
      await jest.advanceTimersByTimeAsync(1);
      await device.move(id, 1);
    }
    expect(openFreeGameId(device.games.index, choiceOfId('free-lits-hard-a'))).toBe('free-lits-hard-b');
    device.games.abandon('free-lits-hard-b');
    expect(openFreeGameId(device.games.index, choiceOfId('free-lits-hard-a'))).toBe('free-lits-hard-a');
  });

  test('a change made on the way to the background is written without waiting for a timer', async () => {
    const game = await device.move(LEVEL, 1);
    await device.stores.suspend();
    device.saveClock(game, 4900);
    await jest.advanceTimersByTimeAsync(0);
    expect((await (await device.crash()).open(LEVEL)).elapsedMs).toBe(4900);
  });

  test('moves made after the clock is set back are the ones kept', async () => {
    device.progress.finish(await device.move(LEVEL, 1));
    jest.setSystemTime(Date.parse('2001-01-01'));
    await device.move(LEVEL, 2);
    await device.move(LEVEL, 3);
    expect((await (await device.relaunch()).open(LEVEL)).cells.marks[0]).toBe(3);
  });
});

describe('two tabs', () => {
  let tab;
  beforeEach(async () => {
    await device.stores.suspend();
    tab = await launchDevice({ storage: device.storage, api: device.api });
  });

  async function closeTab() {
    await tab.stores.suspend();
    for (const [key, text] of [...device.storage.map]) device.stores.adopt(key, text);
    await device.saving.retry();
  }

  test('keep each other’s wins', async () => {
    tab.solve('ladder-akari-2');
    await closeTab();
    device.solve(LEVEL);
    expect(Object.keys((await device.relaunch()).progress.records).sort()).toEqual([LEVEL, 'ladder-akari-2']);
  });

  test('follow each other’s moves, and are not disturbed by each other’s clocks', async () => {
    await device.open(LEVEL);
    const moved = await tab.move(LEVEL, 1);
    await closeTab();
    const told = jest.fn();
    expect((await device.open(LEVEL)).cells).toEqual(moved.cells);
    device.stores.visitStores.follow(moved, told);
    tab.saveClock(moved, 5000);
    await closeTab();
    expect((await device.open(LEVEL)).elapsedMs).toBe(5000);
    expect(told).not.toHaveBeenCalled();
  });

  test('share one play clock', async () => {
    tab.progress.addPlayTime(60000);
    await closeTab();
    device.progress.addPlayTime(5000);
    expect(device.progress.playClock.playedMs).toBe(65000);
  });

  test('are linked and unlinked together', async () => {
    await tab.sync.join('ABCDE-12345');
    await closeTab();
    device.solve(LEVEL);
    await device.sync.syncNow();
    expect((await device.api.pull(null)).progress.puzzles).toHaveProperty([LEVEL]);

    await tab.sync.unlink();
    await closeTab();
    device.api.calls.length = 0;
    device.solve('ladder-akari-2');
    await device.sync.syncNow();
    expect(device.api.calls).toEqual([]);
  });

  test('keep each other’s waiting results', async () => {
    device.api.failWith = () => new Error('Network Error');
    tab.settings.update({ gameCenter: true });
    tab.solve('ladder-akari-2');
    await closeTab();
    device.solve(LEVEL);
    expect((await device.relaunch()).sync.waiting).toBe(2);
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
    await device.sync.join('ABCDE-12345');
    device.solve('ladder-lits-1');
    device.settings.update({ theme: 'dark' });
    device.progress.addPlayTime(5);
    await device.move(LEVEL, 1);
    await device.sync.syncNow();
    await device.sync.syncNow();
    await device.stores.suspend();
  });

  test.each(Object.keys(BAD))('any one that is %s is set aside untouched, and the app goes on', async (fault) => {
    for (const [key, text] of [...device.storage.map].filter(([name]) => name !== 'reserve')) {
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

  test('a linked device gets a damaged game back from the server', async () => {
    device.storage.map.set(`game/${LEVEL}`, '{');
    const hurt = await device.crash();
    expect((await hurt.open(LEVEL)).undoStack).toEqual([]);
    await hurt.sync.syncNow();
    expect((await hurt.open(LEVEL)).undoStack).toHaveLength(1);
  });

  test('a game that does not fit its board is set aside, and its puzzle can be played again', async () => {
    const hurt = await device.crash({ upgrade: (game) => (game.undoStack.length === 0 ? game : null) });
    expect((await hurt.open(LEVEL)).undoStack).toEqual([]);
    await hurt.sync.syncNow();
    expect([hurt.saving.setAside, (await hurt.open(LEVEL)).undoStack]).toEqual([[`game/${LEVEL}`], []]);
  });

  test('a game that the platform fails to read is not replaced by a blank one', async () => {
    const hurt = await device.crash();
    hurt.storage.unreadable.add(`game/${LEVEL}`);
    await expect(hurt.open(LEVEL)).rejects.toThrow('could not be read');
    hurt.storage.unreadable.clear();
    expect((await hurt.open(LEVEL)).undoStack).toHaveLength(1);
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

test('with storage full, a win is saved at once in the room that its game leaves', async () => {
  const game = await device.move(LEVEL, 1);
  await device.saving.retry();
  device.storage.quota = device.storage.size();
  device.progress.finish(game);
  expect(await device.saving.retry()).toBe(true);
  expect(isSolved((await device.crash()).progress.records[LEVEL])).toBe(true);
});

test('with storage full no game goes unasked, and abandoning one makes room, also for a damaged record', async () => {
  for (const level of [1, 2, 3]) await device.move(ladderId('lits', level), 1);
  await device.saving.retry();
  device.storage.map.set('progress/tutorials', '{');
  const full = await device.crash();
  full.storage.quota = full.storage.size();
  await full.move(LEVEL, 1);
  await full.saving.retry();
  expect([full.saving.full, openGameIds(full.games.index).length]).toEqual([true, 4]);

  full.games.abandon('ladder-lits-1', 'ladder-lits-2');
  expect(await full.saving.retry()).toBe(true);
  expect(openGameIds((await full.crash()).games.index).sort()).toEqual([LEVEL, 'ladder-lits-3']);
});
