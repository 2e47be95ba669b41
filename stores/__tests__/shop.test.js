import { HINT_PACK, PREMIUM_THEMES } from '../../play/wallet.js';
import { createLocalBilling, OUTCOME_KEY } from '../../services/billing.js';
import { launchDevice, randomId } from '../../testing/device.js';
import { createMemoryStorage } from '../../testing/memoryStorage.js';

const settle = () => new Promise((resolve) => setTimeout(resolve, 5));
const billingOver = (storage) => createLocalBilling({ storage, randomId, delayMs: 0 });

async function purchasedAfter(launching) {
  const device = await launching;
  await settle();
  return device.progress.wallet.purchased;
}

test('a pack adds five, once, however often the app starts', async () => {
  const device = await launchDevice();
  expect(await device.shop.buy(HINT_PACK)).toBe('purchased');
  expect(device.progress.wallet.purchased).toBe(5);
  expect(await purchasedAfter(device.crash())).toBe(5);
});

test('a pack paid for just before a crash is credited at the next launch', async () => {
  const storage = createMemoryStorage();
  await billingOver(storage).purchase(HINT_PACK);
  expect(await purchasedAfter(launchDevice({ storage }))).toBe(5);
  expect(await purchasedAfter(launchDevice({ storage }))).toBe(5);
});

test('a pack credited just before a crash, and so delivered again, is not credited again', async () => {
  const storage = createMemoryStorage();
  const device = await launchDevice({ storage, billing: { ...billingOver(storage), acknowledge: async () => {} } });
  await device.shop.buy(HINT_PACK);
  expect(await purchasedAfter(launchDevice({ storage }))).toBe(5);
});

test('a pack that could not be saved is delivered again', async () => {
  const appStore = createMemoryStorage();
  const device = await launchDevice({ billing: billingOver(appStore) });
  device.storage.quota = 0;
  await device.shop.buy(HINT_PACK);
  expect(await purchasedAfter(device.crash({ billing: billingOver(appStore.snapshot()) }))).toBe(5);
  device.storage.quota = Infinity;
  await device.saving.retry();
});

test.each(['failed', 'cancelled'])('a %s purchase changes nothing', async (outcome) => {
  const device = await launchDevice({ storage: createMemoryStorage({ [OUTCOME_KEY]: outcome }) });
  expect(await device.shop.buy(HINT_PACK)).toBe(outcome);
  expect([device.shop.busy, await purchasedAfter(device.crash())]).toEqual([null, 0]);
});

test('a double tap buys once', async () => {
  const device = await launchDevice();
  expect(await Promise.all([device.shop.buy(HINT_PACK), device.shop.buy(HINT_PACK)])).toEqual(['purchased', 'busy']);
  expect(device.progress.wallet.purchased).toBe(5);
});

test('themes restore on a new install, and hint packs do not', async () => {
  const billing = billingOver(createMemoryStorage());
  const old = await launchDevice({ billing });
  expect(await old.shop.restore()).toBe('nothing');
  await old.shop.buy(PREMIUM_THEMES);
  await old.shop.buy(HINT_PACK);
  const fresh = await launchDevice({ billing });
  expect(fresh.progress.entitlements.premiumThemes).toBe(false);
  expect(await fresh.shop.restore()).toBe('restored');
  expect(fresh.progress).toMatchObject({ entitlements: { premiumThemes: true }, wallet: { purchased: 0 } });
});

test('prices are written as the locale writes them', async () => {
  const { shop } = await launchDevice();
  expect(await shop.getProducts('en')).toContainEqual({ id: HINT_PACK, price: '$0.99' });
  expect(await shop.getProducts('de')).toContainEqual({ id: HINT_PACK, price: '0,99\u00a0$' });
});
