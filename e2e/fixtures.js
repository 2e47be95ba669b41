import { test as base, expect } from '@playwright/test';

export { expect };

/** Collects what no test may cause: a console error, a crash, or a request to anywhere but the app. */
async function guard(context, { baseURL, allowedOrigins, allowedErrors }, faults) {
  const origins = [new URL(baseURL).origin, ...allowedOrigins];
  const report = (text) => allowedErrors?.test(text) || faults.push(text);
  context.on('console', (message) => message.type() === 'error' && report(message.text()));
  context.on('weberror', (failure) => report(String(failure.error().stack || failure.error())));
  await context.route(
    (url) => !origins.includes(url.origin),
    (route) => {
      faults.push(`A request left the app: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend({
  /** Origins that the test's own servers answer on. */
  allowedOrigins: [[], { option: true }],
  /** A RegExp for the console errors that a test causes on purpose. */
  allowedErrors: [null, { option: true }],

  watch: async ({ baseURL, allowedOrigins, allowedErrors }, provide) => {
    const faults = [];
    await provide((context) => guard(context, { baseURL, allowedOrigins, allowedErrors }, faults));
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    await watch(context);
    await provide(context);
  },

  /** Opens another device with storage of its own, and returns its page. */
  newDevice: async ({ browser, watch }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Starts or restarts the app, and waits for Home. */
export async function launch(page) {
  await page.goto('./');
  await expect(page.getByTestId('home')).toBeVisible();
}

/** Gives a fresh install saved records, by storage key. What the app saves later is left alone on a relaunch. */
export const seed = (page, records) =>
  page.addInitScript((entries) => {
    for (const [key, data] of entries) localStorage[key] ??= JSON.stringify({ version: 1, data });
  }, Object.entries(records));

/** The record for `seed` that holds these settings. */
export const settings = (values) => ({
  'progress/settings': {
    settings: Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, { value, updatedAt: 1, device: '00000000' }]),
    ),
  },
});

export const button = (page, name) => page.getByRole('button', { name });

/** The record for `seed` of a Ladder solved up to the level `count`. */
export const solvedLevels = (type, count) => ({
  [`progress/ladder-${type}`]: {
    puzzles: Object.fromEntries(
      Array.from({ length: count }, (_, index) => [`ladder-${type}-${index + 1}`, { bestMs: 9000 }]),
    ),
  },
});
