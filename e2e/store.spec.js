import { button, expect, launch, test } from './fixtures.js';

async function openStore(page) {
  await launch(page);
  await page.getByTestId('hint-balance').tap();
}

const buy = (page, product) => button(page.getByTestId(product), /^Buy for/).tap();

test('check 10: a hint pack adds five hints, and a relaunch does not add them again', async ({ page }) => {
  await openStore(page);
  await expect(page.getByText('Sandbox: nothing is charged')).toBeVisible();
  await buy(page, 'hint-pack');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByTestId('toast')).toContainText('Your purchase is ready');
  await expect(page.getByText('Free today: 5 · Purchased: 5')).toBeVisible();

  await openStore(page);
  await button(page, 'Restore purchases').tap();
  await expect(page.getByTestId('toast')).toContainText('nothing to restore');
  await expect(page.getByText('Free today: 5 · Purchased: 5')).toBeVisible();
});

for (const outcome of ['failed', 'cancelled']) {
  test(`a ${outcome} purchase shows a toast and changes nothing`, async ({ page }) => {
    await page.addInitScript((value) => localStorage.setItem('sandbox-billing/outcome', value), outcome);
    await openStore(page);
    await buy(page, 'hint-pack');
    await expect(page.getByTestId('toast')).toContainText('Nothing has changed');
    await expect(page.getByText('Free today: 5 · Purchased: 0')).toBeVisible();
  });
}

test('a premium theme leads to the Store, applies once bought, and is restored on a new install', async ({ page }) => {
  const harbor = page.getByRole('radio', { name: 'Harbour' });
  await launch(page);
  await button(page, 'Settings').tap();
  await harbor.tap();
  await buy(page, 'premium-themes');
  await expect(page.getByTestId('toast')).toContainText('Your purchase is ready');
  await button(page, 'Back').tap();
  await harbor.tap();
  await expect(page.getByTestId('settings')).toHaveCSS('background-color', 'rgb(10, 26, 38)');

  await page.waitForFunction(() => localStorage.getItem('progress/settings')?.includes('harbor'));
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('sandbox-billing/') || localStorage.removeItem(key)),
  );
  await openStore(page);
  await expect(button(page.getByTestId('premium-themes'), /^Buy for/)).toBeVisible();
  await button(page, 'Restore purchases').tap();
  await expect(page.getByText('You own these')).toBeVisible();
});
