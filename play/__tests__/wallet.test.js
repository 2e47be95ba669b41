import * as fc from 'fast-check';
import { emptyProgress, mergeProgress } from '../merge.js';
import { HINT_PACK, hintRefund, hintSpending, overdraftBetween, purchaseCredit, walletOn } from '../wallet.js';

const DATE = '2027-01-06';
const apply = (progress, ...steps) =>
  steps.flat().reduce((sofar, step) => mergeProgress(sofar, step(sofar) ?? {}), progress);
const spend = (times, device = 'a') => Array(times).fill((progress) => hintSpending(progress, DATE, device));
const buy = (id) => (progress) => purchaseCredit(progress, { id, productId: HINT_PACK });
const win = (id) => (progress) => hintRefund(progress, DATE, id);
const balances = (progress, date = DATE) => [walletOn(progress, date).dailyFree, walletOn(progress, date).purchased];
const apart = (progress, onA, onB) => mergeProgress(apply(progress, onA), apply(progress, onB));
const fresh = emptyProgress();

test('free hints go first, and only they come back the next day', () => {
  expect(balances(apply(fresh, buy('t'), spend(4)))).toEqual([1, 5]);
  expect(balances(apply(fresh, buy('t'), spend(7)))).toEqual([0, 3]);
  expect(balances(apply(fresh, buy('t'), spend(7)), '2027-01-07')).toEqual([5, 3]);
});

test('an empty wallet spends nothing', () => {
  expect(hintSpending(apply(fresh, spend(5)), DATE, 'a')).toBeNull();
});

test('a win at the cap is not banked for later', () => {
  expect(balances(apply(fresh, win('one'), spend(1)))).toEqual([4, 0]);
  expect(walletOn(apply(fresh, spend(2), win('one')), DATE)).toMatchObject({ dailyFree: 4, refundedToday: 1 });
});

test('a transaction is credited once', () => {
  expect(balances(apply(fresh, buy('t'), buy('t')))).toEqual([5, 5]);
  expect(balances(apart(fresh, buy('t'), buy('t')))).toEqual([5, 5]);
});

test('spending on two devices adds up', () => {
  expect(balances(apart(fresh, spend(1, 'a'), spend(2, 'b')))).toEqual([2, 0]);
});

test('an overdraft is forgiven once: the next pack adds five, and the next win one', () => {
  const overdrawn = apart(apply(fresh, buy('t')), spend(10, 'a'), spend(8, 'b'));
  expect(balances(overdrawn)).toEqual([0, 0]);
  expect(balances(apply(overdrawn, buy('u'), win('one')))).toEqual([1, 5]);
  expect(balances(apart(overdrawn, buy('u'), buy('v')))).toEqual([0, 10]);
});

test('two devices that refund the same missing hint give back one', () => {
  const overfull = apart(apply(fresh, spend(1)), win('one'), win('two'));
  expect(balances(overfull)).toEqual([5, 0]);
  expect(balances(apply(overfull, spend(1)))).toEqual([4, 0]);
});

test('however three devices spend and sync, the last pack pays only for hints spent after it, and none is made up', () => {
  const steps = fc.array(
    fc.tuple(fc.nat(2), fc.constantFrom('buy', 'spend', 'spend', 'sync', 'sync'), fc.integer({ min: 1, max: 6 })),
    {
      maxLength: 25,
      size: 'max',
    },
  );
  const property = fc.property(steps, (story) => {
    let server = apply(fresh, spend(5));
    const devices = [server, server, server];
    const truth = { packs: 0, left: 0, ofLastPack: 0, blind: 0 };
    const bought = (on) => balances(devices[on])[1];
    function sync(on) {
      devices[on] = [server, overdraftBetween(devices[on], server)].reduce(mergeProgress, devices[on]);
      server = mergeProgress(server, devices[on]);
    }
    for (const [on, action, count] of story) {
      if (action === 'sync') sync(on);
      if (action === 'buy') {
        devices[on] = apply(devices[on], buy(`pack${++truth.packs}`));
        Object.assign(truth, { left: truth.left + 5, ofLastPack: 5 });
      }
      for (let hints = action === 'spend' ? Math.min(count, bought(on)) : 0; hints > 0; hints--) {
        if (bought(on) !== truth.left || devices[on].purchases[HINT_PACK].credits.length < truth.packs) truth.blind++;
        devices[on] = apply(devices[on], spend(1, `device${on}`));
        truth.left--;
        truth.ofLastPack--;
      }
    }
    [0, 1, 2, 0, 1, 2, 0, 1].forEach(sync);
    expect([bought(1), bought(2)]).toEqual([bought(0), bought(0)]);
    expect(bought(0)).toBeGreaterThanOrEqual(Math.max(truth.left, truth.ofLastPack));
    expect(bought(0)).toBeLessThanOrEqual(Math.max(0, truth.left + truth.blind));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
