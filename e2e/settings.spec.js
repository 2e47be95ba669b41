import { readFileSync } from 'node:fs';
import { LANGUAGES } from '../i18n/languages.js';
import { button, expect, launch, seed, settings, test } from './fixtures.js';

test('settings take effect at once and are kept', async ({ page }) => {
  await launch(page);
  await button(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByTestId('settings')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
  await button(page, 'Colour-blind palette').tap();
  await page.getByRole('radio', { name: 'Tritanopia' }).tap();
  for (const name of [
    'Show mistakes',
    'Nudges',
    'Show the clock',
    'Left-handed layout',
    'Daily play limit',
    'Haptics',
  ]) {
    await page.getByRole('switch', { name }).tap();
  }
  await button(page, 'More time').tap();
  await button(page, 'Quieter').tap();
  await page.waitForFunction(() => localStorage.getItem('progress/settings')?.includes('volume'));

  await launch(page);
  await button(page, 'Settings').tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(button(page, 'Colour-blind palette')).toContainText('Tritanopia');
  await expect(page.getByRole('switch', { checked: true })).toHaveText([/Left-handed/, /Daily play limit/, /Sounds/]);
  await expect(page.getByText('45 min', { exact: true })).toBeVisible();
  await expect(page.getByText('50%')).toBeVisible();
});

test('the theme follows the device into dark mode and increased contrast', async ({ page }) => {
  const home = page.getByTestId('home');
  await launch(page);
  await expect(home).toHaveCSS('background-color', 'rgb(248, 248, 248)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(home).toHaveCSS('background-color', 'rgb(18, 18, 18)');
  await page.emulateMedia({ contrast: 'more' });
  await expect(home).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('a failed save is shown until it succeeds, and loses nothing', async ({ page }) => {
  await launch(page);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeSpace = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByTestId('save-failed')).toBeVisible();
  await page.evaluate(() => window.freeSpace());
  await expect(page.getByTestId('save-failed')).toBeHidden();
  await launch(page);
  await expect(page.getByTestId('home')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

test('a damaged record is reported and the app goes on', async ({ page }) => {
  await seed(page, { ...settings({ theme: 'dark' }), 'progress/tutorials': 'not a record' });
  await launch(page);
  await expect(page.getByTestId('toast')).toContainText('could not be read');
  await expect(page.getByTestId('home')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});

const stringsOf = (language) => JSON.parse(readFileSync(new URL(`../locales/${language}/app.json`, import.meta.url)));

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('the app starts in German, and switches to each other language at once', async ({ page }) => {
    await launch(page);
    let words = stringsOf('de').settings;
    await button(page, words.title).tap();
    for (const [language, name] of Object.entries(LANGUAGES)) {
      await button(page, words.language).tap();
      await page.getByRole('radio', { name }).tap();
      words = stringsOf(language).settings;
      await expect(page.getByRole('heading', { name: words.title, exact: true })).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    }
  });
});
