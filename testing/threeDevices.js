import * as fc from 'fast-check';
import { DAY_MS } from '../play/dates.js';
import { undo } from '../play/game.js';
import { isRanked, isSolved } from '../play/records.js';
import { withoutDetour } from '../play/versions.js';
import { HINT_PACK } from '../play/wallet.js';
import { launchDevice, withMove } from './device.js';

const START = Date.parse('2027-03-10T12:00:00Z');
const SOLVABLE = ['ladder-akari-1', 'ladder-akari-2', 'daily-2027-03-10-1', 'free-lits-hard-a'];
const NEVER_SOLVED = ['ladder-akari-3', 'free-lits-hard-b'];
const IDS = [...SOLVABLE, ...NEVER_SOLVED];
const FAULTS = ['none', 'none', 'none', 'lost', 'unanswered', 'repeated', 'late'];
const WEIGHTS = {
  move: 4,
  sync: 5,
  hints: 2,
  solve: 1,
  idle: 1,
  buy: 1,
  setting: 1,
  offline: 1,
  deliver: 1,
  relaunch: 1,
  misread: 1,
  miswrite: 1,
  heal: 1,
  update: 1,
};
const ACTIONS = Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action));

const ofEach = (arbitrary) => fc.array(arbitrary, { minLength: 3, maxLength: 3 });

/** Three clocks' errors, which apps are out of date, what happens to each request in turn, and what the players do. */
export const stories = fc.record({
  skews: ofEach(fc.constantFrom(0, 0, 0, 1000, -DAY_MS, 400 * DAY_MS)),
  outdated: ofEach(fc.boolean()),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 60, size: 'max' }),
  steps: fc.array(
    fc.record({
      on: fc.nat(2),
      action: fc.constantFrom(...ACTIONS),
      id: fc.constantFrom(...IDS, ...NEVER_SOLVED),
      amount: fc.integer({ min: 1, max: 7 }),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  ),
});

function overBadNetwork(api, network, isOffline) {
  const flaky =
    (method) =>
    async (...given) => {
      const fault = isOffline() ? 'lost' : (network.faults.shift() ?? 'none');
      const sent = structuredClone(given);
      const send = () => api[method](...sent);
      if (fault === 'late' || fault === 'repeated') network.held.push(send);
      const answer = fault === 'lost' || fault === 'late' ? null : await send();
      if (fault === 'none' || fault === 'repeated') return answer;
      throw new Error('Network Error');
    };
  return { ...api, push: flaky('push'), pull: flaky('pull') };
}

const asOutdatedApp = (game) => (game.needsUpdate ? null : game);
const asLatestApp = (game) => game;

/** Every number that Undo can bring back to the game's first spot. */
function movesIn(game) {
  const values = [];
  for (let at = game; at.undoStack.length > 0; at = undo(at)) values.push(at.cells.marks[0]);
  return values;
}

async function sharedState(device) {
  const { records, bests, wallet, streak, entitlements } = device.progress;
  const { update, ...settings } = device.settings;
  const games = {};
  for (const id of Object.keys(device.games.index)) games[id] = withoutDetour(await device.open(id));
  return JSON.parse(JSON.stringify({ records, bests, wallet, streak, entitlements, settings, games }));
}

function checkRanks(records, { hintedAt, cleanAt }, areClocksRight) {
  for (const id of IDS.filter((each) => isSolved(records[each]))) {
    const [hints = [], cleanSolves = []] = [hintedAt[id], cleanAt[id]];
    if (hints.length === 0 || cleanSolves.length === 0) expect(isRanked(records[id])).toBe(hints.length === 0);
    else if (areClocksRight && hints[0] < cleanSolves[0]) expect(isRanked(records[id])).toBe(false);
    else if (areClocksRight && hints[0] > cleanSolves.at(-1)) expect(isRanked(records[id])).toBe(true);
  }
}

function checkWallet({ wallet, entitlements }, truth) {
  expect(entitlements.processedTransactionIds).toHaveLength(truth.packs);
  const left = 5 * truth.packs - truth.bought;
  expect(wallet.purchased).toBeGreaterThanOrEqual(Math.max(0, left, truth.unspentSincePack));
  expect(wallet.purchased).toBeLessThanOrEqual(Math.max(0, left + truth.blind));
  const [spent, refunds] = [truth.free, truth.refunds].map((byDate) => byDate[wallet.dailyResetDate]?.length ?? 0);
  expect(wallet.dailyFree).toBeGreaterThanOrEqual(Math.max(0, 5 - spent));
  expect(wallet.dailyFree).toBeLessThanOrEqual(Math.min(5, Math.max(0, 5 - spent) + refunds));
}

/** Plays a story on three linked devices, then checks that they agree and that nothing was lost or repeated. */
export async function checkStory({ skews, outdated, faults, steps }, makeApi) {
  let time = START;
  const clockErrors = [...skews];
  const isOutdated = [...outdated];
  const network = { faults: [], held: [] };
  const offline = [false, false, false];
  const devices = [];
  for (const on of [0, 1, 2]) {
    const now = () => time + clockErrors[on];
    const api = overBadNetwork(makeApi(now), network, () => offline[on]);
    const upgrade = (game) => (isOutdated[on] ? asOutdatedApp : asLatestApp)(game);
    devices.push(await launchDevice({ now, api, upgrade }));
    if (on > 0)
      expect(await devices[on].sync.join((await devices[0].sync.createCode()).code)).not.toHaveProperty('problem');
  }
  for (const device of devices) await device.sync.syncNow();
  network.faults = [...faults];

  const truth = { packs: 0, bought: 0, blind: 0, unspentSincePack: 0 };
  for (const name of ['moves', 'solved', 'hintedAt', 'cleanAt', 'free', 'refunds']) truth[name] = {};
  const note = (lists, key, value = time) => (lists[key] ??= []).push(value);

  function spend(device, id) {
    const { wallet, records } = device.progress;
    const isSpent = device.progress.spendHint(id);
    expect(isSpent).toBe(wallet.total > 0);
    if (!isSpent) return;
    if (!isSolved(records[id])) note(truth.hintedAt, id);
    if (wallet.dailyFree > 0) return note(truth.free, wallet.dailyResetDate);
    // Only a device that shows more than is really left, or lacks a purchase, can be spending a hint twice.
    const knowsAllPacks = device.progress.entitlements.processedTransactionIds.length === truth.packs;
    if (!knowsAllPacks || wallet.purchased !== 5 * truth.packs - truth.bought) truth.blind++;
    truth.bought++;
    truth.unspentSincePack--;
  }

  // A game that cannot be read does not open.
  const tryToOpen = (device, id) => device.open(id).catch(() => null);

  async function heal({ storage, saving }) {
    storage.unreadable.clear();
    storage.isFailing = false;
    await saving.retry();
  }

  /** `unreadable` picks the records that the next launch fails to read. */
  async function relaunch(on, unreadable = () => false) {
    const device = devices[on];
    await heal(device);
    await device.stores.suspend();
    await device.sync.syncNow();
    await device.stores.suspend();
    const storage = device.storage.snapshot();
    storage.unreadable = new Set(
      [...storage.map.keys()].filter((key) => !key.startsWith('sandbox')).filter(unreadable),
    );
    devices[on] = await device.crash({ storage });
    await devices[on].sync.syncNow();
  }

  let movesMade = 0;
  const act = {
    async move(device, { on, id, amount }) {
      const game = await tryToOpen(device, id);
      if (!game) return;
      note(truth.moves, id, ++movesMade);
      device.save({ ...withMove(game, movesMade), ...(!isOutdated[on] && amount > 5 && { needsUpdate: true }) });
    },
    async idle(device, { id, amount }) {
      let game = await tryToOpen(device, id);
      for (let saves = 0; game && saves < amount; saves++) game = device.saveClock(game, game.elapsedMs + 5000);
    },
    solve(device, { id, amount }) {
      if (!SOLVABLE.includes(id)) return;
      note(truth.solved, id);
      const { ranked, hintRefunded } = device.solve(id, { elapsedMs: amount * 1000 });
      if (ranked) note(truth.cleanAt, id);
      if (hintRefunded) note(truth.refunds, device.today.localDate);
    },
    hints: (device, { id, amount }) => Array.from({ length: amount }, () => spend(device, id)),
    async buy(device) {
      const before = device.progress.wallet.purchased;
      if ((await device.shop.buy(HINT_PACK)) !== 'purchased') return;
      expect(device.progress.wallet.purchased).toBe(before + 5);
      truth.packs++;
      truth.unspentSincePack = 5;
    },
    setting: (device, { amount }) =>
      device.settings.update(amount % 2 ? { volume: amount / 10 } : { theme: `theme${amount}` }),
    sync: (device) => device.sync.syncNow(),
    offline: (device, { on }) => (offline[on] = !offline[on]),
    deliver: () => network.held.pop()?.(),
    relaunch: (device, { on }) => relaunch(on),
    misread: (device, { on, amount }) => relaunch(on, (key, place) => (place + amount) % 3 === 0),
    miswrite: (device) => (device.storage.isFailing = true),
    heal,
    async update(device, { on }) {
      await heal(device);
      await device.sync.syncNow();
      isOutdated[on] = false;
      await relaunch(on);
    },
  };
  for (const step of steps) {
    time += step.amount * 100;
    await act[step.action](devices[step.on], step);
  }

  network.faults = [];
  offline.fill(false);
  clockErrors.fill(0);
  for (const on of [0, 1, 2]) await act.update(devices[on], { on });
  for (const send of network.held.reverse()) await send();
  // What one device works out from another's news takes a further round to reach the third.
  for (let round = 0; round < 4; round++) for (const device of devices) await device.sync.syncNow();
  const states = [];
  for (const device of devices) {
    expect(device.sync).toMatchObject({ waiting: 0, problem: null });
    states.push(await sharedState(device));
    await device.stores.suspend();
  }

  expect(states[1]).toEqual(states[0]);
  expect(states[2]).toEqual(states[0]);
  const { records, games } = states[0];
  expect(IDS.filter((id) => isSolved(records[id]))).toEqual(IDS.filter((id) => truth.solved[id]));
  for (const id of IDS.filter((each) => truth.moves[each] && !truth.solved[each]))
    expect(movesIn(games[id])).toEqual(expect.arrayContaining(truth.moves[id]));
  checkRanks(
    records,
    truth,
    skews.every((skew) => skew === 0),
  );
  checkWallet(states[0], truth);
}
