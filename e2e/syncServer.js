import { createSite } from '../server/testing/harness.js';
import { test as base, expect, launch } from './fixtures.js';

const BUILT_IN_ADDRESS = 'http://127.0.0.1:8787';

export const test = base.extend({
  // Chromium logs each refused or offline request.
  allowedErrors: /Failed to load resource/,

  /** A real server of the test's own, which `page` and each `server.newDevice()` talk to. `calls` lists what they ask. */
  server: async ({ page, newDevice }, provide) => {
    const site = await createSite('SQLite');
    const server = await site.start();
    const calls = [];
    async function connect(device) {
      await device.context().route(`${BUILT_IN_ADDRESS}/**`, (route) => {
        const path = route.request().url().slice(BUILT_IN_ADDRESS.length);
        calls.push(`${route.request().method()} ${path.split('?')[0]}`);
        return route.continue({ url: server.url + path });
      });
      return device;
    }
    await connect(page);
    await provide({ ...server, calls, newDevice: async (options) => connect(await newDevice(options)) });
    await site.remove();
  },
});

/** Restarts the app and opens a screen that Settings leads to. */
export async function openFromSettings(page, name) {
  await launch(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export async function linkDevices(host, guest) {
  for (const page of [host, guest]) await openFromSettings(page, 'Linked devices');
  await host.getByRole('button', { name: 'Show a code' }).click();
  const code = await host.getByTestId('link-code').textContent();
  await guest.getByLabel('Code from your other device').pressSequentially(code.toLowerCase().replace('-', ' '));
  await guest.keyboard.press('Enter');
  for (const page of [guest, host]) await expect(page.getByTestId('sync-status')).toContainText('2 devices are linked');
}
