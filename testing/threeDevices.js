import * as fc from 'fast-check';
import { DAY_MS } from '../play/dates.js';
import { isRanked, isSolved } from '../play/records.js';
import { HINT_PACK } from '../play/wallet.js';
import { launchDevice } from './device.js';

const START = Date.parse('2027-03-10T12:00:00Z');
const IDS = [
  'ladder-akari-1',
  'ladder-akari-2',
  'ladder-akari-3',
  'daily-2027-03-10-1',
  'free-lits-hard-a',
  'free-lits-hard-b',
];
const FAULTS = ['none', 'none', 'none', 'lost', 'unanswered', 'repeated', 'late'];
const ACTIONS = [
  'move',
  'solve',
  'hints',
  'hints',
  'buy',
  'setting',
  'sync',
  'sync',
  'sync',
  'offline',
  'relaunch',
  'deliver',
];

/** Three clocks' errors, what happens to each request in turn, and what the players do. */
export const stories = fc.record({
  skews: fc.array(fc.constantFrom(0, 0, 1000, -DAY_MS, 400 * DAY_MS), { minLength: 3, maxLength: 3 }),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 60, size: 'max' }),
  steps: fc.array(
    fc.record({
      on: fc.nat(2),
      action: fc.constantFrom(...ACTIONS),
      id: fc.constantFrom(...IDS),
      amount: fc.integer({ min: 1, max: 7 }),
    }),
    { minLength: 10, maxLength: 50, size: 'max' },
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

async function sharedState(device) {
  const { records, bests, wallet, streak, entitlements } = device.progress;
  const { update, ...settings } = device.settings;
  const games = {};
  for (const id of Object.keys(device.games.index)) games[id] = await device.open(id);
  return { records, bests, wallet, streak, entitlements, settings, games };
}

/** Plays a story on three linked devices, then checks that they agree and that nothing was lost or repeated. */
export async function checkStory({ skews, faults, steps }, makeApi) {
  let time = START;
  const clockErrors = [...skews];
  const network = { faults: [], held: [] };
  const offline = [false, false, false];
  const devices = [];
  for (const on of [0, 1, 2]) {
    const now = () => time + clockErrors[on];
    devices.push(await launchDevice({ now, api: overBadNetwork(makeApi(now), network, () => offline[on]) }));
    if (on > 0)
      expect(await devices[on].sync.join((await devices[0].sync.createCode()).code)).not.toHaveProperty('problem');
  }
  for (const device of devices) await device.sync.syncNow();
  network.faults = [...faults];

  const truth = { solved: new Set(), aided: new Set(), packs: 0, bought: 0, blind: 0, free: {}, refunds: {} };
  const count = (map, key) => (map[key] = (map[key] ?? 0) + 1);

  function spend(device, id) {
    const { wallet, records } = device.progress;
    expect(device.progress.spendHint(id)).toBe(wallet.total > 0);
    if (wallet.total === 0) return;
    if (!isSolved(records[id])) truth.aided.add(id);
    if (wallet.dailyFree > 0) return count(truth.free, wallet.dailyResetDate);
    // Only a device that shows more than is really left, or lacks a purchase, can be spending a hint twice.
    const knowsAllPacks = device.progress.entitlements.processedTransactionIds.length === truth.packs;
    if (!knowsAllPacks || wallet.purchased !== 5 * truth.packs - truth.bought) truth.blind++;
    truth.bought++;
  }

  const act = {
    move: (device, { id, amount }) => device.move(id, amount),
    solve(device, { id, amount }) {
      truth.solved.add(id);
      if (device.solve(id, { elapsedMs: amount * 1000 }).hintRefunded) count(truth.refunds, device.today.localDate);
    },
    hints: (device, { id, amount }) => Array.from({ length: amount }, () => spend(device, id)),
    async buy(device) {
      const before = device.progress.wallet.purchased;
      await device.shop.buy(HINT_PACK);
      expect(device.progress.wallet.purchased).toBe(before + 5);
      truth.packs++;
    },
    setting: (device, { amount }) =>
      device.settings.update(amount % 2 ? { volume: amount / 10 } : { theme: `theme${amount}` }),
    sync: (device) => device.sync.syncNow(),
    offline: (device, { on }) => (offline[on] = !offline[on]),
    async relaunch(device, { on }) {
      await device.stores.suspend();
      await device.sync.syncNow();
      devices[on] = await device.relaunch();
      await device.sync.syncNow();
    },
    deliver: () => network.held.pop()?.(),
  };
  for (const step of steps) {
    time += step.amount % 3;
    await act[step.action](devices[step.on], step);
  }

  network.faults = [];
  offline.fill(false);
  clockErrors.fill(0);
  for (const device of devices) await device.sync.syncNow();
  for (const send of network.held.reverse()) await send();
  const states = [];
  for (const device of devices) {
    await device.sync.syncNow();
    device.stores.resume();
    await device.stores.suspend();
    expect(device.sync).toMatchObject({ waiting: 0, problem: null });
    await device.sync.syncNow();
    states.push(await sharedState(device));
    await device.stores.suspend();
  }

  expect(states[1]).toEqual(states[0]);
  expect(states[2]).toEqual(states[0]);
  const { records, wallet, entitlements } = states[0];
  expect(IDS.filter((id) => isSolved(records[id]))).toEqual(IDS.filter((id) => truth.solved.has(id)));
  expect(IDS.filter((id) => isRanked(records[id]))).toEqual(
    IDS.filter((id) => truth.solved.has(id) && !truth.aided.has(id)),
  );
  expect(entitlements.processedTransactionIds).toHaveLength(truth.packs);
  const left = 5 * truth.packs - truth.bought;
  expect(wallet.purchased).toBeGreaterThanOrEqual(Math.max(0, left));
  expect(wallet.purchased).toBeLessThanOrEqual(Math.max(0, left + truth.blind));
  const { [wallet.dailyResetDate]: spent = 0 } = truth.free;
  const { [wallet.dailyResetDate]: refunds = 0 } = truth.refunds;
  expect(wallet.dailyFree).toBeGreaterThanOrEqual(Math.max(0, 5 - spent));
  expect(wallet.dailyFree).toBeLessThanOrEqual(Math.min(5, Math.max(0, 5 - spent) + refunds));
}
