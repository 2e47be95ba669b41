import { expect, test } from './fixtures.js';
import { tour } from './tour.js';

test('no tracking: on every screen the app asks only for its own files, and sets no cookie', async ({
  page,
  context,
  baseURL,
}) => {
  const asked = [];
  context.on('request', (request) => asked.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => asked.push(socket.url()));
  await tour(page, (name) => name === 'tutorial' && page.waitForResponse(/\.wasm$/));

  const isOwnFile = (line) => line.startsWith(`GET ${baseURL}`) && /\/$|\.(js|ttf|wasm|wav|ico|png)$/.test(line);
  expect(asked.filter((line) => !isOwnFile(line))).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});
