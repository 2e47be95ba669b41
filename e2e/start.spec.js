import { LADDERS } from '../puzzles/packed/ladders.js';
import { PRACTICE } from '../puzzles/packed/practice.js';
import { button, expect, launch, test } from './fixtures.js';

test('the exported app plays from a folder of a static server', async ({ page, baseURL }) => {
  const outside = [];
  await page.route(`${baseURL}**`, async (route) => {
    const url = route.request().url();
    if (!url.includes('/games/logic/')) outside.push(url);
    await route.fulfill({ response: await route.fetch({ url: url.replace('/games/logic/', '/') }) });
  });
  await page.goto('games/logic/');
  await expect(page.getByTestId('home')).toBeVisible();
  await button(page, 'Settings').tap();
  await expect(page.getByTestId('settings')).toBeVisible();
  expect(outside).toEqual([]);
});

test.describe('when the connection drops after Home has loaded', () => {
  test.use({ allowedErrors: /Failed to load resource/ });

  test('another screen says so, and opens on a retry', async ({ page }) => {
    await page.route('**/later-*.js', (route) => route.abort());
    await launch(page);
    await button(page, 'Settings').tap();
    await expect(page.getByText('This screen could not be loaded')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').tap();
    await expect(page.getByTestId('settings')).toBeVisible();
  });
});

test('Home needs no gestures, animations or packed puzzles from the first script', async ({ page }) => {
  const first = page.waitForResponse(/\/index-\w+\.js$/);
  const later = page.waitForResponse(/\/later-\w+\.js$/);
  await launch(page);
  const [firstText, laterText] = await Promise.all([first, later].map(async (response) => (await response).text()));
  const signs = [
    '[Reanimated]',
    '[react-native-gesture-handler]',
    ...[LADDERS.sudoku.tutorial, PRACTICE.sudoku].map((block) => block.slice(0, 40)),
  ];
  expect(signs.filter((sign) => firstText.includes(sign))).toEqual([]);
  expect(signs.filter((sign) => laterText.includes(sign))).toEqual(signs);
});
