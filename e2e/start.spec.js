import { expect, test } from './fixtures.js';

test('the exported app plays from a folder of a static server', async ({ page, baseURL }) => {
  const outside = [];
  await page.route(`${baseURL}**`, async (route) => {
    const url = route.request().url();
    if (!url.includes('/games/logic/')) outside.push(url);
    await route.fulfill({ response: await route.fetch({ url: url.replace('/games/logic/', '/') }) });
  });
  await page.goto('games/logic/');
  await expect(page.getByTestId('home')).toBeVisible();
  expect(outside).toEqual([]);
});
