import { emptyProgress, mergeProgress } from '../../play/merge.js';
import { caller, createSite, DATABASES, pullAll, rankedResult, register } from '../testing/harness.js';

// Each write touches an entry of its own and one that all writes share, so both a lost row and a lost merge would show.
const write = (call, name) =>
  call('PUT /sync/progress', {
    progress: {
      puzzles: { [`free-lits-easy-${name}`]: { bestMs: 1 } },
      purchases: { 'hint-pack': { credits: [name] } },
    },
  });
const mergePages = (pages) => pages.map(({ progress }) => progress).reduce(mergeProgress, emptyProgress());

function namesIn({ puzzles, purchases }) {
  const names = Object.keys(puzzles).map((id) => id.replace('free-lits-easy-', ''));
  expect(names.sort()).toEqual(purchases['hint-pack'].credits);
  return names;
}

describe.each(DATABASES)('on %s', (database) => {
  let site;
  beforeEach(async () => (site = await createSite(database)));
  afterEach(() => site.remove());

  test('killed in mid-write three times, it keeps all that it acknowledged and no half of a write', async () => {
    let server = await site.start();
    const { token } = await register(server);
    const acknowledged = [];
    for (const round of [1, 2, 3]) {
      const doomed = server;
      const writer = async (lane) => {
        for (let index = 0; ; index++) {
          const name = `${round}.${lane}.${index}`;
          const answer = await write(caller(doomed, token), name).catch(() => null);
          if (!answer) return;
          expect(answer.status).toBe(200);
          if (acknowledged.push(name) >= round * 40) doomed.stop('SIGKILL');
        }
      };
      await Promise.all([1, 2, 3, 4, 5, 6].map(writer));
      server = await site.start();
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(120);
    expect(namesIn(mergePages(await pullAll(caller(server, token))))).toEqual(expect.arrayContaining(acknowledged));
  });

  test('two copies writing at once lose nothing, and a reader following its cursor misses nothing', async () => {
    const copies =
      database === 'SQLite'
        ? [await site.start(), await site.start()]
        : await Promise.all([site.start(), site.start()]);
    const { token } = await register(copies[0]);
    const calls = copies.map((copy) => caller(copy, token));
    const pages = await pullAll(calls[0]);
    const follow = async () => pages.push(...(await pullAll(calls[pages.length % 2], pages.at(-1).cursor)));

    let writing = true;
    const writer = async (lane) => {
      for (let index = 1; index <= 20; index++) {
        expect((await write(calls[lane % 2], `${lane}.${index}`)).status).toBe(200);
        expect((await calls[lane % 2]('POST /results', rankedResult(`ladder-akari-${index}`))).status).toBe(200);
      }
    };
    const reader = async () => {
      while (writing) await follow();
      await follow();
    };
    await Promise.all([reader(), Promise.all([0, 1, 2, 3, 4, 5].map(writer)).finally(() => (writing = false))]);
    expect(namesIn(mergePages(pages))).toHaveLength(120);
    expect((await calls[1]('GET /leaderboards/ladder-akari')).body.you.score).toBe(20);
  });
});
