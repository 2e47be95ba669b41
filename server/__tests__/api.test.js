import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { jwtDecode } from 'jwt-decode';
import * as z from 'zod';
import { gameSchema } from '../../play/schemas.js';
import { blankGame } from '../../testing/device.js';
import { validatorFor } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../database.js';
import { caller, createSite, DATABASES, link, pullAll, rankedResult, register } from '../testing/harness.js';

const LEVEL = 'ladder-akari-1';
const solved = (id, record) => ({ progress: { puzzles: { [id]: { bestMs: 1000, ...record } } } });
const game = (updatedAt, fields) => blankGame(LEVEL, { updatedAt, device: 'aaaaaaaa', ...fields });
const TABLES = ['groups', 'devices', 'link_codes', 'items', 'results', 'scores'];

describe.each(DATABASES)('on %s', (database) => {
  let site, server, db, ann, bob;
  const stored = async ({ call }) => (await call('GET /sync')).body;
  const board = async ({ call }, name) => (await call(`GET /leaderboards/${name}`)).body;
  const dump = () => Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));

  beforeAll(async () => {
    site = await createSite(database);
    server = await site.start();
    db = await openDatabase(readConfig(site.env));
  });
  beforeEach(async () => {
    await db.deleteFrom('groups').execute();
    [ann, bob] = [await register(server), await register(server)];
  });
  afterAll(async () => {
    await db.destroy();
    await site.remove();
  });

  test('it is healthy, on loopback, and lets a browser PUT and DELETE', async () => {
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    expect(await caller(server)('GET /health')).toEqual({ status: 200, body: { ok: true } });
    const headers = { origin: 'http://127.0.0.1:1', 'access-control-request-method': 'PUT' };
    const preflight = await fetch(`${server.url}/sync/games`, { method: 'OPTIONS', headers });
    expect(preflight.headers.get('access-control-allow-methods')).toMatch(/PUT.*DELETE/);
  });

  describe('guards', () => {
    const ROUTES = [
      'GET /sync',
      'PUT /sync/games',
      'PUT /sync/progress',
      'POST /results',
      'GET /leaderboards/streak',
      'POST /link/codes',
      'POST /link',
      'DELETE /link',
      'DELETE /group',
    ];

    test('a missing or bad token gets 401', async () => {
      const [header, , signature] = ann.token.split('.');
      for (const token of [undefined, 'nonsense', [header, bob.token.split('.')[1], signature].join('.')]) {
        for (const route of ROUTES) expect([route, (await caller(server, token)(route)).status]).toEqual([route, 401]);
      }
    });

    test('a token expires, and the secret gets another for the same group', async () => {
      const { iat, exp } = jwtDecode(ann.token);
      expect(exp - iat).toBe(30 * 24 * 3600);
      await ann.call('PUT /sync/progress', solved(LEVEL));
      const { token } = (await caller(server)('POST /devices', { secret: ann.secret })).body;
      expect(await stored({ call: caller(server, token) })).toMatchObject(solved(LEVEL));
      expect((await caller(server)('POST /devices', { secret: '0'.repeat(64) })).status).toBe(401);
    });

    const manyLevels = Object.fromEntries(Array.from({ length: 501 }, (_, index) => [`free-lits-easy-${index}`, {}]));
    const nested = `${'['.repeat(50000)}${']'.repeat(50000)}`;
    test.each([
      [400, 'POST /devices', 'an unknown field', { name: 'Ann' }],
      [400, 'PUT /sync/progress', 'no body', undefined],
      [400, 'PUT /sync/progress', 'broken JSON', '{"progress":'],
      [400, 'PUT /sync/progress', 'null', 'null'],
      [400, 'PUT /sync/progress', 'an unknown section', { progress: { notes: {} } }],
      [400, 'PUT /sync/progress', 'a negative count', solved(LEVEL, { hints: -1 })],
      [
        400,
        'PUT /sync/progress',
        'a bad id beside a good one',
        { progress: { puzzles: { [LEVEL]: {}, 'ladder-akari-301': {} } } },
      ],
      [400, 'PUT /sync/progress', 'a date that no calendar has', { progress: { streakDays: { '2027-02-30': true } } }],
      [400, 'PUT /sync/games', 'half a game', { games: [{ id: LEVEL }] }],
      [
        400,
        'PUT /sync/games',
        'endless nesting',
        JSON.stringify({ games: [game(1)] }).replace('"paid":null', `"paid":${nested}`),
      ],
      [400, 'POST /results', 'a hint', rankedResult(LEVEL, { hintsUsed: 1 })],
      [400, 'POST /results', 'a replay', rankedResult(LEVEL, { firstSolve: false })],
      [400, 'POST /results', 'no time', rankedResult(LEVEL, { timeMs: 0 })],
      [400, 'POST /results', 'a type that the id denies', rankedResult(LEVEL, { type: 'lits' })],
      [400, 'POST /link', 'half a code', { code: 'ABCDE' }],
      [400, 'GET /sync?cursor=soon', 'nothing', undefined],
      [400, 'GET /leaderboards/everything', 'nothing', undefined],
      [413, 'PUT /sync/progress', 'too many entries', { progress: { puzzles: manyLevels } }],
      [413, 'PUT /sync/games', 'too many games', { games: Array(51).fill(game(1)) }],
      [413, 'PUT /sync/games', 'too many bytes', { games: [game(1, { hint: 'x'.repeat(1.05e6) })] }],
    ])('%d for %s with %s, and nothing is stored', async (status, route, fault, body) => {
      const before = await dump();
      expect(await ann.call(route, body)).toEqual({ status, body: { error: expect.any(String) } });
      expect(await dump()).toEqual(before);
    });

    test('a group that is full gets 413, until it closes a game', async () => {
      const put = async (level) =>
        (
          await ann.call('PUT /sync/games', {
            games: [game(1, { id: `ladder-akari-${level}`, hint: 'x'.repeat(1e6) })],
          })
        ).status;
      for (let level = 1; level < 20; level++) expect(await put(level)).toBe(200);
      expect(await put(20)).toBe(413);
      expect((await pullAll(ann.call)).map(({ games }) => games.length)).toEqual(Array(19).fill(1));
      await ann.call('PUT /sync/progress', solved(LEVEL, { closedAt: 2 }));
      expect(await put(20)).toBe(200);
    });

    test('the eleventh try at a code in a minute gets 429', async () => {
      const strict = await site.start({ RATE_LIMIT_SCALE: '1' });
      const statuses = [];
      for (let tries = 0; tries < 11; tries++)
        statuses.push((await caller(strict, ann.token)('POST /link', { code: 'AAAAAAAAAA' })).status);
      expect(statuses).toEqual([...Array(10).fill(404), 429]);
    });

    test('one group sees nothing of another, even with its cursor', async () => {
      await ann.call('PUT /sync/progress', solved(LEVEL));
      await ann.call('PUT /sync/games', { games: [game(1)] });
      const cursor = (await stored(ann)).cursor.replace(/\d+$/, '0');
      const [page] = await pullAll(bob.call, cursor);
      expect([page.progress, page.games, page.restarted]).toEqual([{}, [], true]);
    });

    test('no address, secret or code is stored or logged', async () => {
      const { code } = (await ann.call('POST /link/codes')).body;
      const text = JSON.stringify(await dump());
      for (const kept of ['127.0.0.1', ann.secret, code.replace('-', '')]) expect(text).not.toContain(kept);
      expect(server.output.trim().split('\n')).toHaveLength(1);
    });
  });

  describe('sync', () => {
    test('the newest game wins, ties go by device, and a closed game is deleted for good', async () => {
      const put = (...games) => ann.call('PUT /sync/games', { games });
      await put(game(5), game(6, { elapsedMs: 1 }), game(4));
      await put(game(6, { device: 'bbbbbbbb', elapsedMs: 2, hint: '\u0000 ✓' }));
      await put(game(6), game(3));
      expect((await stored(ann)).games).toEqual([game(6, { device: 'bbbbbbbb', elapsedMs: 2, hint: '\u0000 ✓' })]);
      await ann.call('PUT /sync/progress', solved(LEVEL, { closedAt: 7 }));
      await put(game(7));
      expect((await stored(ann)).games).toEqual([]);
    });

    test('changes come in pages, each once, and a repeated push is no change', async () => {
      const part = (type) => ({
        progress: {
          puzzles: Object.fromEntries(
            Array.from({ length: 300 }, (_, index) => [`ladder-${type}-${index + 1}`, { bestMs: 5 }]),
          ),
        },
      });
      for (const type of ['a', 'b', 'c', 'd']) await ann.call('PUT /sync/progress', part(type));
      const pages = await pullAll(ann.call);
      expect(pages.map(({ progress }) => Object.keys(progress.puzzles).length)).toEqual([500, 500, 200]);
      await ann.call('PUT /sync/progress', part('a'));
      await ann.call('PUT /sync/progress', solved('ladder-b-1', { hints: 2 }));
      expect((await pullAll(ann.call, pages[2].cursor))[0].progress).toEqual({
        puzzles: { 'ladder-b-1': { bestMs: 5, hints: 2 } },
      });
    });
  });

  describe('linking', () => {
    test('a code works in any case and spacing, once, and not on the device that shows it', async () => {
      const { code } = (await ann.call('POST /link/codes')).body;
      expect((await ann.call('POST /link', { code })).status).toBe(409);
      const sloppy = ` ${[...code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')].join(' ')}\n`;
      const guests = [bob, await register(server), await register(server)];
      const answers = await Promise.all(guests.map(({ call }) => call('POST /link', { code: sloppy })));
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
      expect((await stored(ann)).devices).toBe(2);
    });

    test('a code ends after ten minutes, or when the next is made', async () => {
      const first = (await ann.call('POST /link/codes')).body;
      const second = (await ann.call('POST /link/codes')).body;
      expect((await bob.call('POST /link', { code: first.code })).status).toBe(404);
      await db
        .updateTable('link_codes')
        .set((eb) => ({ expires_at: eb('expires_at', '-', 600000) }))
        .execute();
      expect((await bob.call('POST /link', { code: second.code })).status).toBe(404);
    });

    test('joining merges progress, games, results and devices', async () => {
      const cat = await register(server);
      await link(bob, cat);
      await ann.call('PUT /sync/progress', solved('ladder-akari-3', { hints: 1, aided: true }));
      await ann.call('POST /results', rankedResult(LEVEL));
      await bob.call('PUT /sync/progress', solved('ladder-akari-3', { bestMs: 5 }));
      await bob.call('PUT /sync/games', { games: [game(1)] });
      for (const level of [1, 2, 3]) await bob.call('POST /results', rankedResult(`ladder-akari-${level}`));
      expect((await link(ann, bob)).body).toEqual({ devices: 3 });
      expect(await stored(cat)).toMatchObject({
        ...solved('ladder-akari-3', { bestMs: 5, aided: true }),
        games: [game(1)],
      });
      expect((await board(cat, 'ladder-akari')).entries).toMatchObject([{ score: 2, you: true }]);
    });

    test('an unlinked device is alone, and the last to unlink leaves no progress behind', async () => {
      await link(ann, bob);
      await ann.call('PUT /sync/progress', solved(LEVEL));
      await bob.call('DELETE /link');
      expect((await stored(bob)).progress).toEqual({});
      expect(await stored(ann)).toMatchObject({ ...solved(LEVEL), devices: 1 });
      await ann.call('DELETE /link');
      expect(await db.selectFrom('items').selectAll().execute()).toEqual([]);
    });

    /** Starts a call whose body is slow to come. Calling what it resolves to sends the rest, and gives the status. */
    async function slowCall({ token }, route, body) {
      const [method, path] = route.split(' ');
      const text = JSON.stringify(body);
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': text.length,
      };
      const call = request(server.url + path, { method, headers, agent: false });
      const answered = once(call, 'response');
      call.write(text[0]);
      await setTimeout(200);
      return async () => {
        call.end(text.slice(1));
        return (await answered)[0].resume().statusCode;
      };
    }

    test.each(['DELETE /link', 'DELETE /group', 'PUT /sync/progress', 'POST /link'])(
      'a slow %s does nothing to the group that its device has since left',
      async (route) => {
        await link(ann, bob);
        await ann.call('PUT /sync/progress', solved(LEVEL));
        const { code } = (await (await register(server)).call('POST /link/codes')).body;
        const before = await stored(ann);
        const finish = await slowCall(bob, route, route === 'POST /link' ? { code } : solved('ladder-akari-2'));
        await bob.call('DELETE /link');
        await finish();
        expect(await stored(ann)).toEqual({ ...before, devices: 1 });
      },
    );

    test('deleting removes all of a group, and tells its other devices', async () => {
      await link(ann, bob);
      await ann.call('PUT /sync/progress', solved(LEVEL));
      await ann.call('POST /results', rankedResult(LEVEL));
      await ann.call('POST /link/codes');
      await bob.call('DELETE /group');
      const [groups, , ...rest] = await dump();
      expect([groups, ...rest].flat()).toEqual([]);
      expect((await ann.call('GET /sync')).status).toBe(410);
      expect((await caller(server)('POST /devices', { secret: ann.secret })).status).toBe(410);
    });
  });

  describe('leaderboards', () => {
    const DAILY = 'daily-2027-01-06-1';
    const rows = async (name) => (await board(ann, name)).entries.map(({ rank, score, you }) => [rank, score, you]);

    test('times rank upwards, levels and streaks downwards, and a repeat counts once', async () => {
      await ann.call('POST /results', rankedResult(DAILY, { timeMs: 9000, streak: 4 }));
      await ann.call('POST /results', rankedResult(DAILY, { timeMs: 1000, streak: 5 }));
      await bob.call('POST /results', rankedResult(DAILY, { timeMs: 7000, streak: 2 }));
      for (const level of [1, 2, 2])
        await ann.call('POST /results', rankedResult(`ladder-akari-${level}`, { timeMs: 5000 }));
      await bob.call('POST /results', rankedResult(LEVEL));
      expect(await rows(DAILY)).toEqual([
        [1, 7000, false],
        [2, 9000, true],
      ]);
      expect(await rows('streak')).toEqual([
        [1, 4, true],
        [2, 2, false],
      ]);
      expect(await rows('ladder-akari')).toEqual([
        [1, 2, true],
        [2, 1, false],
      ]);
      expect(await rows('time-akari-easy')).toEqual([
        [1, 5000, true],
        [2, 60000, false],
      ]);
      expect((await board(bob, 'streak')).you).toEqual({
        rank: 2,
        score: 2,
        alias: expect.stringMatching(/^\w+ \w+ \d{3}$/),
      });
    });

    test('a hint takes the rank away, whether it arrives before the result or after', async () => {
      await ann.call('POST /results', rankedResult(LEVEL, { timeMs: 500 }));
      await ann.call('POST /results', rankedResult('ladder-akari-2', { timeMs: 900 }));
      await ann.call('PUT /sync/progress', solved(LEVEL, { hints: 1, aided: true }));
      expect((await ann.call('POST /results', rankedResult(LEVEL))).status).toBe(409);
      expect([await rows('ladder-akari'), await rows('time-akari-easy')]).toEqual([[[1, 1, true]], [[1, 900, true]]]);
    });

    test('a board shows fifty, shares tied ranks, and counts the player’s rank up to 1,000', async () => {
      const others = Array.from({ length: 1100 }, (_, index) => ({
        id: `other${index}`,
        place: 1002 + 2 * (index >> 1),
      }));
      await db
        .insertInto('groups')
        .values(others.map(({ id }) => ({ id, alias: id, seq: 0, size: 0 })))
        .execute();
      await db
        .insertInto('scores')
        .values(others.map(({ id, place }) => ({ group_id: id, board: DAILY, place })))
        .execute();
      await ann.call('POST /results', rankedResult(DAILY, { timeMs: 1101 }));
      await bob.call('POST /results', rankedResult(DAILY, { timeMs: 5000 }));
      const { entries, you } = await board(ann, DAILY);
      expect([entries.length, entries.slice(0, 3).map(({ rank }) => rank), you.rank]).toEqual([50, [1, 1, 3], 101]);
      expect((await board(bob, DAILY)).you).toMatchObject({ rank: null, score: 5000 });
    });
  });
});

test('a bad setting stops the start and is named', async () => {
  const site = await createSite('SQLite');
  await expect(site.start({ PORT: 'eighty' })).rejects.toThrow('PORT');
  await expect(site.start({ DATABASE_URL: `${process.env.TEST_POSTGRES_URL}/postgres` })).rejects.toThrow(
    'TOKEN_SECRET',
  );
  await site.remove();
});

test('a large body is checked no further than its first fault', () => {
  const games = [
    {},
    {
      get id() {
        throw new Error('Read on');
      },
    },
  ];
  const check = validatorFor({ schema: z.object({ games: z.array(gameSchema) }) });
  expect(check({ games }).error.message).toMatch(/^games\.0\.id: /);
});
