import { solveByTouch } from './board.js';
import { button, expect, launch, test } from './fixtures.js';
import { tour } from './tour.js';

test('no tracking: on every screen the app asks only for its own files, and sets no cookie', async ({
  page,
  context,
  baseURL,
}) => {
  const asked = [];
  context.on('request', (request) => asked.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => asked.push(socket.url()));
  await tour(page, (name) => name === 'tutorial' && page.getByTestId('gesture-cue').waitFor());

  const isOwnFile = (line) =>
    line.startsWith(`GET blob:${baseURL}`) ||
    (line.startsWith(`GET ${baseURL}`) && /\/$|\.(js|ttf|wasm|wav|ico|png)$/.test(line));
  expect(asked.filter((line) => !isOwnFile(line))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test.describe('offline', () => {
  test.use({ allowedErrors: /ERR_INTERNET_DISCONNECTED/ });

  test('a tutorial and a puzzle play with sounds on, and nothing is fetched from elsewhere instead', async ({
    page,
    context,
  }) => {
    await launch(page);
    await context.setOffline(true);
    await page.getByRole('tab', { name: 'Ladders' }).tap();
    await page.getByTestId('ladder-slant').tap();
    await button(page, 'Play level 1').tap();
    while ((await button(page, /^(Next|Done)$/).textContent()) === 'Next') await button(page, 'Next').tap();
    await button(page, 'Done').tap();
    await solveByTouch(page);
    await expect(page.getByTestId('result')).toBeVisible();
  });
});
