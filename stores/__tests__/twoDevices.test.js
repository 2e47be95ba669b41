import { jest } from '@jest/globals';
import { MINUTE_MS } from '../../play/dates.js';
import { redo, undo } from '../../play/game.js';
import { isRanked } from '../../play/records.js';
import { isOtherBoardBehind } from '../../play/versions.js';
import { HINT_PACK } from '../../play/wallet.js';
import { blankGame, launchDevice, withMove } from '../../testing/device.js';
import { createStandInApi, httpError } from '../../testing/standInApi.js';

const LEVEL = 'ladder-akari-1';
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const shown = (game) => game.cells.marks[0];
const pushes = () => api.calls.filter(([method]) => method === 'push');
let api, a, b;

async function sync(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

async function link() {
  await b.sync.join((await a.sync.createCode()).code);
  await sync(b, a, b, a);
}

/** Plays the numbers `from` to `to` on the first spot, a move each. */
async function playMoves(device, from, to, id = LEVEL) {
  for (let value = from; value <= to; value++) await device.move(id, value);
  await pass(1);
}

async function follow(device) {
  const news = [];
  device.stores.visitStores.follow(await device.open(LEVEL), (item) => news.push(item));
  return news;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') });
  api = createStandInApi({ pageSize: 2 });
  [a, b] = [await launchDevice({ api }), await launchDevice({ api })];
});
afterEach(() => jest.useRealTimers());

describe('a game', () => {
  async function thirtyOnAAndTwentyOnB() {
    await link();
    await playMoves(a, 1, 20);
    await sync(a, b);
    await playMoves(a, 21, 30);
    await sync(a);
  }

  test('is fetched as it opens, and play does not wait', async () => {
    await thirtyOnAAndTwentyOnB();
    api.failWith = () => new Error('Network Error');
    b.stores.resume();
    await pass(0.1);
    Object.assign(api, { failWith: () => {}, delayMs: 500 });
    const news = await follow(b);
    expect(news).toEqual([]);
    await pass(1);
    expect(news.map(({ game }) => [shown(game), game.hasOtherBoard])).toEqual([[30, undefined]]);
  });

  test('that was moved on from a stale board keeps the other one Undo away, on both devices', async () => {
    await thirtyOnAAndTwentyOnB();
    const news = await follow(a);
    await b.move(LEVEL, 99);
    await sync(b, a, b);
    expect(news.at(-1).game.hasOtherBoard).toBe(true);
    for (const device of [a, b]) {
      const game = await device.open(LEVEL);
      expect([game, undo(game), undo(undo(game)), redo(undo(game))].map(shown)).toEqual([99, 30, 29, 99]);
    }
    expect((await b.move(LEVEL, 5)).hasOtherBoard).toBeUndefined();
  });

  test('keeps a replaced board one Undo away on its own device, however far the other has played on', async () => {
    await thirtyOnAAndTwentyOnB();
    await b.move(LEVEL, 97);
    await sync(b);
    for (const move of [98, 99]) {
      await b.move(LEVEL, move);
      await sync(b, a);
      a = await a.relaunch();
      const game = a.saveClock(await a.open(LEVEL), move * 1000);
      expect([shown(game), shown(undo(game)), isOtherBoardBehind(game)]).toEqual([move, 30, true]);
      await sync(a, b);
      const theirs = await b.open(LEVEL);
      expect([shown(undo(theirs)), isOtherBoardBehind(theirs)]).toEqual([move - 1, false]);
    }
    a.save(undo(await a.open(LEVEL)));
    await sync(a, b);
    const games = [await a.open(LEVEL), await b.open(LEVEL)];
    expect([games.map(shown), games.map(isOtherBoardBehind)]).toEqual([
      [30, 30],
      [false, false],
    ]);
  });

  test('never has its clock put back by a newer board', async () => {
    await link();
    const game = await a.move(LEVEL, 1);
    await sync(a, b);
    a.saveClock(game, 23000);
    b.save({ ...withMove(await b.open(LEVEL), 2), elapsedMs: 18000 });
    await sync(b, a, b);
    for (const device of [a, b]) expect((await device.open(LEVEL)).elapsedMs).toBe(23000);
  });

  test('that was undone and played on, on the other device, is simply taken', async () => {
    await thirtyOnAAndTwentyOnB();
    await sync(b);
    b.save(withMove(b.save(undo(await b.open(LEVEL))), 99));
    await sync(b, a);
    const game = await a.open(LEVEL);
    expect([shown(game), shown(undo(game)), game.hasOtherBoard]).toEqual([99, 29, undefined]);
  });

  test('keeps its moves when the other device only read a hint on a stale board', async () => {
    await thirtyOnAAndTwentyOnB();
    b.save(await b.open(LEVEL));
    await sync(b, a);
    expect([await a.open(LEVEL), await b.open(LEVEL)].map(shown)).toEqual([30, 30]);
  });

  test('played on both before they are linked keeps both boards', async () => {
    await playMoves(a, 1, 20);
    await b.move(LEVEL, 99);
    await link();
    const game = await a.open(LEVEL);
    expect([shown(game), shown(undo(game)), game.hasOtherBoard]).toEqual([99, 20, true]);
  });

  test('that was damaged comes back, even after a move on the blank board in its place', async () => {
    await link();
    await playMoves(a, 1, 20);
    await sync(a, a);
    await a.stores.suspend();
    a.storage.map.set(`game/${LEVEL}`, '{');
    a = await a.crash();
    await a.move(LEVEL, 99);
    await sync(a);
    expect(shown(undo(await a.open(LEVEL)))).toBe(20);
  });

  test('that is waiting to be sent still goes after a launch that could read neither it nor the index', async () => {
    await link();
    api.failWith = () => new Error('Network Error');
    await a.move(LEVEL, 7);
    await a.stores.suspend();
    await sync(a);
    const storage = a.storage.snapshot();
    storage.unreadable = new Set(['games', `game/${LEVEL}`]);
    a = await a.crash({ storage });
    api.failWith = () => {};
    await sync(a);
    storage.unreadable.clear();
    await a.saving.retry();
    await pass(1);
    await sync(a, b);
    expect(shown(await b.open(LEVEL))).toBe(7);
  });

  test('does not lose a move made by a slow clock to one that is only running', async () => {
    b = await launchDevice({ api, now: () => Date.now() - 2 * MINUTE_MS });
    await link();
    const game = await a.move(LEVEL, 1);
    await sync(a, b);
    await b.move(LEVEL, 2);
    a.saveClock(a.saveClock(game, 5000), 10000);
    await sync(a, b, a);
    expect([await a.open(LEVEL), await b.open(LEVEL)].map(shown)).toEqual([2, 2]);
  });

  test('takes its thinking time to the other device', async () => {
    await link();
    const game = await a.move(LEVEL, 1);
    await sync(a, b);
    a.saveClock(game, 600000);
    await sync(a, b);
    expect((await b.open(LEVEL)).elapsedMs).toBe(600000);
  });

  test('that arrives while a blank one is being made is the one that opens', async () => {
    await link();
    await a.move(LEVEL, 7);
    await sync(a);
    expect(shown(await b.games.open(LEVEL, () => sync(b).then(() => blankGame(LEVEL))))).toBe(7);
  });

  test.each([
    ['solved', () => a.solve(LEVEL)],
    ['closed', () => a.games.abandon(LEVEL)],
  ])('that is open hears that it was %s on the other device', async (ended, end) => {
    await link();
    await playMoves(b, 1, 1);
    const news = await follow(b);
    end();
    await sync(a, b);
    expect(news).toEqual([{ ended }]);
  });
});

describe('across versions', () => {
  const outdated = (game) => (game.format === 99 ? null : game);

  test('what an app passed over is fetched once it is updated, and only until then', async () => {
    b = await launchDevice({ api, upgrade: outdated });
    await link();
    a.save({ ...withMove(await a.open(LEVEL), 7), format: 99 });
    await playMoves(a, 1, 1, 'ladder-akari-2');
    await sync(a, b, b);
    expect(Object.keys(b.games.index)).toEqual(['ladder-akari-2']);
    b = await b.relaunch({ upgrade: (game) => game });
    await sync(b);
    expect(shown(await b.open(LEVEL))).toBe(7);

    api.calls.length = 0;
    await sync(await b.relaunch());
    expect(api.calls).toHaveLength(1);
  });

  test('a device updated from the first release reads everything again', async () => {
    await link();
    await a.move(LEVEL, 7);
    await sync(a);
    await b.stores.suspend();
    const data = { linked: true, cursor: '999', entries: [], games: [], results: [], scores: [] };
    b.storage.map.set('outbox', JSON.stringify({ version: 1, data }));
    b = await b.crash();
    await sync(b);
    expect(shown(await b.open(LEVEL))).toBe(7);
  });

  test('a field and a layer of a newer app outlast moves and a rival board', async () => {
    await link();
    const { cells, ...game } = withMove(await a.open(LEVEL), 1);
    a.save({ ...game, cells: { ...cells, stickers: [3] }, mood: 'calm' });
    await sync(a, b);
    await playMoves(a, 2, 2);
    await playMoves(b, 3, 3);
    await sync(a, b, a);
    expect(await a.open(LEVEL)).toMatchObject({ hasOtherBoard: true, mood: 'calm', cells: { stickers: [3] } });
  });

  test('sections and ids of a newer app stay on the server as they are', async () => {
    const future = [
      ['practised', 'akari-corner', 3],
      ['puzzles', 'own-akari-x', { bestMs: 5 }],
      ['games', 'own-akari-y', { id: 'own-akari-y', updatedAt: 1 }],
    ];
    future.forEach(api.put);
    await link();
    a.solve(LEVEL);
    await sync(a, b);
    expect([b.sync.problem, Object.keys(b.progress.records)]).toEqual([null, [LEVEL]]);
    for (const [section, key, value] of future) expect(api.held()[section][key]).toEqual(value);
  });

  test.each([
    ['an hour later', () => pass(3700)],
    ['at the next launch', async () => sync((a = await a.relaunch()))],
  ])('a game and a result that an older server refuses hold up nothing, and go %s', async (_, wait) => {
    await link();
    a.stores.resume();
    a.settings.update({ gameCenter: true });
    api.failWith = (method, sent, games) =>
      (sent?.puzzleId === LEVEL || games?.[0]?.id === 'ladder-akari-3') && httpError(400);
    for (const id of [LEVEL, 'ladder-akari-2']) a.solve(id);
    for (const id of ['ladder-akari-3', 'ladder-akari-4']) await a.move(id, 1);
    await pass(600);
    expect([a.sync.waiting, a.sync.problem, Object.keys(api.held().games)]).toEqual([2, null, ['ladder-akari-4']]);
    expect(api.calls.filter(([method]) => method === 'submit')).toHaveLength(2);
    api.failWith = () => {};
    await wait();
    expect([a.sync.waiting, api.results.length, Object.keys(api.held().games).length]).toEqual([0, 2, 2]);
  });

  test('a section that an older server refuses waits, and holds up nothing else', async () => {
    await link();
    api.failWith = (method, kind, changes) => changes?.firsts && httpError(400);
    a.progress.spendHint('ladder-akari-2');
    a.solve(LEVEL);
    await sync(a, b);
    expect([a.sync.waiting, a.sync.problem, isRanked(b.progress.records[LEVEL])]).toEqual([1, 'refused', true]);
  });
});

describe('bought hints spent on both', () => {
  const buyPack = (device) => Promise.all([device.shop.buy(HINT_PACK), pass(1)]);
  const spend = (device, count) => Array.from({ length: count }, () => device.progress.spendHint(LEVEL));

  test.each([
    ['the buyer syncs last', 0, 5, () => sync(a, b, a)],
    ['the buyer syncs first', 0, 5, () => sync(b, a, b)],
    ['the buyer has used two of it', 2, 3, () => sync(b, a, b)],
  ])('do not eat into the next pack when %s', async (_, used, left, syncBoth) => {
    await link();
    await buyPack(a);
    spend(a, 5);
    await sync(a, b);
    for (const device of [a, b]) spend(device, 5);
    await buyPack(b);
    spend(b, used);
    await syncBoth();
    expect([a, b].map(({ progress }) => progress.wallet.purchased)).toEqual([left, left]);
  });
});

describe('a rank', () => {
  test('outlasts a hint taken later, before linking, and later solves', async () => {
    a.solve(LEVEL);
    await pass(60);
    b.progress.spendHint(LEVEL);
    await pass(60);
    for (const device of [a, b]) device.solve(LEVEL);
    await link();
    expect([a, b].map(({ progress }) => isRanked(progress.records[LEVEL]))).toEqual([true, true]);
  });

  test('is lost to a hint taken earlier', async () => {
    b.progress.spendHint(LEVEL);
    await pass(60);
    a.solve(LEVEL);
    await link();
    expect([a, b].map(({ progress }) => isRanked(progress.records[LEVEL]))).toEqual([false, false]);
  });
});

describe('linking', () => {
  test('a code that nobody enters shares nothing, and the asking stops', async () => {
    a.solve(LEVEL);
    a.stores.resume();
    await a.sync.createCode();
    await pass(15 * 60);
    expect([a.sync.linked, pushes()]).toEqual([false, []]);
    api.calls.length = 0;
    await pass(3600);
    expect(api.calls).toEqual([]);
  });

  test('a code that is entered while its device is off is noticed days later', async () => {
    a.solve(LEVEL);
    await a.sync.createCode();
    await sync(a);
    await a.stores.suspend();
    await b.sync.join('ABCDE-12345');
    await pass(3 * 86400);
    await sync(await a.crash(), b);
    expect(Object.keys(b.progress.records)).toEqual([LEVEL]);
  });

  test.each([
    ['at once', null, {}],
    ['when the network is back', () => new Error('Network Error'), { problem: 'unreachable' }],
  ])('a lost answer is made good %s', async (_, failure, answer) => {
    const { join } = api;
    api.join = async (code) => {
      await join(code);
      if (failure) api.failWith = failure;
      throw new Error('Network Error');
    };
    expect(await b.sync.join('ABCDE-12345')).toEqual(answer);
    api.failWith = () => {};
    b = await b.relaunch();
    await sync(b);
    expect(b.sync).toMatchObject({ linked: true, devices: 2 });
  });

  test('a device remembers that it left its data with others, or that it was deleted', async () => {
    await link();
    await b.sync.unlink();
    await b.sync.deleteData();
    api.failWith = () => httpError(410);
    await sync(a);
    expect([(await a.relaunch()).sync.ended, (await b.relaunch()).sync.ended]).toEqual(['deleted', 'left']);
  });
});

test('a leaderboard gives up on a hanging server within ten seconds', async () => {
  await link();
  a.settings.update({ gameCenter: true });
  a.solve(LEVEL);
  api.delayMs = 3600000;
  const answered = jest.fn();
  a.sync.readBoard('streak').then(answered);
  await pass(10);
  expect(answered).toHaveBeenCalledWith({ problem: 'unreachable' });
});
