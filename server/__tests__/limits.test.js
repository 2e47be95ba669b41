import { times } from '../../engine/lists.js';
import { addDays, utcDateOf } from '../../play/dates.js';
import { blankGame } from '../../testing/device.js';
import { checkResult } from '../plausibility.js';
import { caller, createSite, pullAll, rankedResult, register } from '../testing/harness.js';

const LEVEL = 'ladder-akari-1';
const DAILY = 'daily-2027-01-06-1';
const OWN = 'own-akari-2x2-0123456789ab';
const gameOf = (id, bytes) => blankGame(id, { updatedAt: 1, device: 'aaaaaaaa', padding: 'x'.repeat(bytes) });

let site, server, ann;
beforeAll(async () => {
  site = await createSite('SQLite');
  server = await site.start();
});
beforeEach(async () => {
  ann = await register(server);
});
afterAll(() => site.remove());

test.each([
  ['a Daily of the future', rankedResult('daily-2099-01-01-1')],
  ['a date that no calendar has', { ...rankedResult(DAILY), puzzleId: 'daily-2027-02-31-1' }],
  ['an Easy level sent as Extreme', rankedResult(LEVEL, { difficulty: 'extreme' })],
  ['a Medium picture sent as Easy', rankedResult('pictures-nonogram-41', { difficulty: 'easy' })],
  ['a Daily sent as another type', rankedResult(DAILY, { type: 'other' })],
  ['a Daily sent as Extreme', rankedResult(DAILY, { difficulty: 'extreme' })],
  ['a player’s own puzzle', { ...rankedResult(LEVEL), puzzleId: OWN }],
  ['a 1 ms solve', rankedResult(LEVEL, { timeMs: 1 })],
  ['a streak longer than the app has existed', rankedResult(DAILY, { streak: 99999 })],
])('%s is refused, and reaches no board', async (name, result) => {
  expect((await ann.call('POST /results', result)).status).toBe(400);
  expect((await ann.call(`GET /leaderboards/time-${result.type}-${result.difficulty}`)).body.you).toBeNull();
});

test('a clock that is past midnight a little early, an old Daily and a type of a newer app are let through', async () => {
  const ids = [`daily-${addDays(utcDateOf(Date.now()), 1)}-5`, DAILY, 'ladder-newtype-300'];
  for (const id of ids) expect((await ann.call('POST /results', rankedResult(id))).status).toBe(200);
});

test('a picture is synced, and counts on its Ladder’s board', async () => {
  const id = 'pictures-nonogram-165';
  const progress = { puzzles: { [id]: { bestMs: 60000 } } };
  await ann.call('PUT /sync/progress', { progress });
  expect((await pullAll(ann.call))[0].progress).toMatchObject(progress);
  expect((await ann.call('POST /results', rankedResult(id, { difficulty: 'extreme' }))).status).toBe(200);
  expect((await ann.call('GET /leaderboards/ladder-nonogram')).body.you.score).toBe(1);
});

test('a player’s own puzzle is synced, with its game', async () => {
  const progress = { puzzles: { [OWN]: { hints: 1, aided: true } }, firsts: { [OWN]: { hintAt: 5 } } };
  await ann.call('PUT /sync/progress', { progress });
  await ann.call('PUT /sync/games', { games: [gameOf(OWN, 0)] });
  expect((await pullAll(ann.call))[0]).toMatchObject({ progress, games: [{ id: OWN }] });
});

test('the longest streak that anyone can have is let through', () => {
  const check = (streak) => () => checkResult(rankedResult(DAILY, { streak }), Date.parse('2027-01-10T12:00Z'));
  expect(check(12)).not.toThrow();
  expect(check(13)).toThrow('streak');
});

test.each([
  ['credits', 'purchases', 'hint-pack', (ids) => ({ credits: ids })],
  ['a day’s credits', 'freeHints', '2027-01-06', (ids) => ({ credits: ids })],
  ['spenders', 'freeHints', '2027-01-06', (ids) => ({ spent: Object.fromEntries(ids.map((id) => [id, 1])) })],
])('a list of %s stops growing, however it is sent', async (name, section, key, purseOf) => {
  const statuses = [];
  for (let call = 0; call < 6; call++) {
    const purse = purseOf(times(1000, (index) => String(1e11 + call * 1000 + index)));
    statuses.push((await ann.call('PUT /sync/progress', { progress: { [section]: { [key]: purse } } })).status);
  }
  expect([statuses[0], statuses[5]]).toEqual([200, 413]);
  expect(JSON.stringify(await pullAll(ann.call)).length).toBeLessThan(100e3);
});

test('one address cannot store without bound by making new groups', async () => {
  const strict = await site.start({ RATE_LIMIT_SCALE: '1' });
  const statuses = [];
  for (let group = 0; group < 3; group++) {
    const { call } = await register(strict);
    for (let sent = 0; sent < 16; sent++) {
      const games = [1, 2].map((part) => gameOf(`ladder-akari-${2 * sent + part}`, 450e3));
      statuses.push((await call('PUT /sync/games', { games })).status);
    }
  }
  expect(statuses).toEqual([...Array(44).fill(200), ...Array(4).fill(429)]);
});

test.each([
  ['192.0.2.1', '192.0.2.2'],
  ['[2001:db8:1::1]', '[2001:db8:2::1]'],
])('a proxy that forwards %s with a port does not lift its limit', async (address, other) => {
  const proxied = await site.start({ RATE_LIMIT_SCALE: '1', PROXY_HOPS: '1' });
  const guess = async (from) =>
    (await caller(proxied, ann.token, { 'x-forwarded-for': from })('POST /link', { code: 'AAAAAAAAAA' })).status;
  for (let port = 5000; port < 5010; port++) await guess(`${address}:${port}`);
  expect([await guess(`${address}:6000`), await guess(`${other}:6000`)]).toEqual([429, 404]);
});

test('no answer may be cached', async () => {
  for (const headers of [{ authorization: `Bearer ${ann.token}` }, {}])
    expect((await fetch(`${server.url}/sync`, { headers })).headers.get('cache-control')).toBe('no-store');
});
