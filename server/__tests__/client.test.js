// The app's own stores and HTTP client against the real server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import * as fc from 'fast-check';
import { DAY_MS } from '../../play/dates.js';
import { createSyncApi } from '../../services/syncApi.js';
import { launchDevice } from '../../testing/device.js';
import { checkStory, stories } from '../../testing/threeDevices.js';
import { createSite, DATABASES } from '../testing/harness.js';

function memorySecretStore() {
  const store = {
    secret: null,
    reads: 0,
    read: async () => (store.reads++, store.secret),
    write: async (secret) => (store.secret = secret),
    clear: async () => (store.secret = null),
  };
  return store;
}

describe.each(DATABASES)('on %s', (database) => {
  let site, server;
  const makeApi = (now = Date.now, secretStore = memorySecretStore()) =>
    createSyncApi({ baseURL: server.url, secretStore, now });
  const solvedOn = (device) => Object.keys(device.progress.records).sort();

  async function linkedPair() {
    const pair = [await launchDevice({ api: makeApi() }), await launchDevice({ api: makeApi() })];
    pair[0].solve('ladder-akari-1');
    await pair[1].sync.join((await pair[0].sync.createCode()).code);
    for (const device of [...pair, ...pair]) await device.sync.syncNow();
    return pair;
  }

  async function replaceServer(by, settings) {
    await server.stop('SIGTERM');
    server = await by.start({ PORT: new URL(server.url).port, ...settings });
  }

  beforeEach(async () => {
    site = await createSite(database);
    server = await site.start();
  });
  afterEach(() => site.remove());

  test('three devices with bad networks, clocks and storage, and of two versions, end the same and lose nothing', () =>
    fc.assert(
      fc.asyncProperty(stories, (story) => checkStory(story, makeApi)),
      { seed: 4, numRuns: 15 },
    ));

  test('after a 401 a device registers again, silently, and stays in its group', async () => {
    const [one, two] = await linkedPair();
    await replaceServer(site, { TOKEN_SECRET: 'a new secret, which ends every token' });
    two.solve('ladder-akari-2');
    for (const device of [two, one]) await device.sync.syncNow();
    expect(one.sync).toMatchObject({ problem: null, devices: 2 });
    expect(solvedOn(one)).toEqual(['ladder-akari-1', 'ladder-akari-2']);
  });

  test('a token is renewed when it is about to expire, not before, whatever the clock says', async () => {
    let time = Date.now() + 900 * DAY_MS;
    const secretStore = memorySecretStore();
    const api = makeApi(() => time, secretStore);
    await Promise.all([api.pull(null), api.pull(null)]);
    time += 29 * DAY_MS;
    await api.pull(null);
    expect(secretStore.reads).toBe(1);
    time += DAY_MS;
    await api.pull(null);
    expect(secretStore.reads).toBe(2);
  });

  test('a server that has lost its database is given everything again', async () => {
    const [one] = await linkedPair();
    const emptySite = await createSite(database);
    await replaceServer(emptySite);
    await one.sync.syncNow();
    const { progress } = await one.api.pull(null);
    await emptySite.remove();
    expect(Object.keys(progress.puzzles)).toEqual(['ladder-akari-1']);
  });

  test.each([200, 403, 404])(
    'a proxy’s own page with status %d loses neither the queue nor the group',
    async (status) => {
      const secretStore = memorySecretStore();
      const device = await launchDevice({ api: makeApi(Date.now, secretStore) });
      await makeApi().join((await device.sync.createCode()).code);
      await device.sync.syncNow();
      device.settings.update({ gameCenter: true });
      device.solve('ladder-akari-1');
      await device.move('ladder-akari-2', 1);
      const [{ waiting }, { secret }] = [device.sync, secretStore];

      await server.stop();
      const proxy = createServer((request, response) => response.writeHead(status).end('<html>Sign in</html>'));
      await once(proxy.listen(new URL(server.url).port, '127.0.0.1'), 'listening');
      const relaunched = await device.relaunch({ api: makeApi(Date.now, secretStore) });
      for (const each of [device, relaunched]) await each.sync.syncNow();
      proxy.close().closeAllConnections();
      expect([device.sync, relaunched.sync]).toMatchObject(Array(2).fill({ waiting, problem: 'unreachable' }));
      expect(secretStore.secret).toBe(secret);
    },
  );

  test.each([
    ['after', 1000, 1],
    ['before', -1000, 0],
  ])(
    'linking decides the rank of a solve whose puzzle had a hint %s it on the other device',
    async (_, hintAfterMs, places) => {
      const solver = await launchDevice({ api: makeApi() });
      let time = Date.now() + 60 * hintAfterMs;
      const hinter = await launchDevice({ api: makeApi(), now: () => time });
      solver.settings.update({ gameCenter: true });
      solver.solve('ladder-akari-1');
      hinter.progress.spendHint('ladder-akari-1');
      time += DAY_MS;
      hinter.solve('ladder-akari-1');
      await solver.sync.syncNow();
      await hinter.sync.join((await solver.sync.createCode()).code);
      for (const device of [hinter, solver]) await device.sync.syncNow();
      expect((await solver.sync.readBoard('ladder-akari')).entries).toHaveLength(places);
    },
  );

  test('once one device deletes the data, the others stop sending and keep their progress', async () => {
    const [one, two] = await linkedPair();
    two.settings.update({ gameCenter: true });
    two.solve('ladder-akari-2');
    expect(await one.sync.deleteData()).toEqual({});
    await two.sync.syncNow();
    expect(two.sync).toMatchObject({ linked: false, waiting: 0, problem: 'deleted' });
    expect([two.settings.gameCenter, await two.api.isRegistered(), solvedOn(two).length]).toEqual([false, false, 2]);
    expect(await two.sync.createCode()).toHaveProperty('code');
    await two.sync.syncNow();
  });
});
