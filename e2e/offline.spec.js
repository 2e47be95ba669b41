import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { precache } from '../scripts/finishWeb.js';
import { gameOn, movesToSolve, openFreePlay, playByTouch, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, test as base } from './fixtures.js';

/** A copy of the export in a folder of its own static server, which can be stopped and deployed to. */
const test = base.extend({
  site: async ({ browserName }, provide) => {
    const root = mkdtempSync(join(tmpdir(), 'puzzles-site-' + browserName));
    const folder = join(root, 'games', 'logic');
    cpSync('dist', folder, { recursive: true, filter: (path) => !/^dist.(phones|tv)/.test(path) });
    const server = createServer(sirv(root, { dev: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, stop, url: `http://127.0.0.1:${server.address().port}/games/logic/` });
    stop();
    rmSync(root, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

/** A new version: every script has a new name, and the page a new title. */
async function deploy({ folder }) {
  const scripts = join(folder, '_expo/static/js/web');
  const renamed = (text) => text.replace(/(-[0-9a-f]{28})[0-9a-f]{4}\.js/g, '$1beef.js');
  for (const name of readdirSync(scripts)) {
    writeFileSync(join(scripts, name), renamed(readFileSync(join(scripts, name), 'utf8')));
    renameSync(join(scripts, name), join(scripts, renamed(name)));
  }
  const page = join(folder, 'index.html');
  writeFileSync(page, renamed(readFileSync(page, 'utf8')).replace('<body>', '<body data-version="next">'));
  await precache(folder);
}

const isNextVersion = (page) => expect(page.locator('body')).toHaveAttribute('data-version', 'next');
const untilCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app can be installed, and plays and reloads with the server gone', async ({ page, site }) => {
    await seed(page, TUTORIALS_SEEN);
    await launch(page);
    await untilCached(page);
    const devtools = await page.context().newCDPSession(page);
    expect(await devtools.send('Page.getAppManifest')).toMatchObject({ errors: [], url: `${site.url}manifest.json` });
    site.stop();
    await openFreePlay(page, 'Slant', 'Easy');
    await expect(page.getByTestId('board')).toBeVisible();
    await launch(page);
    await openFreePlay(page, 'Akari', 'Easy');
    await expect(page.getByTestId('board')).toBeVisible();
  });

  test('a new version waits for the next launch, and keeps the game', async ({ page, site }) => {
    await seed(page, TUTORIALS_SEEN);
    await launch(page);
    await untilCached(page);
    await deploy(site);
    await launch(page);
    await openFreePlay(page, 'Slant', 'Easy');
    const started = await gameOn(page);
    await playByTouch(page, started, movesToSolve(started).slice(0, 2));
    const { cells } = await gameOn(page);
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting)))
      .toBe(true);

    await page.reload();
    await isNextVersion(page);
    await openFreePlay(page, 'Slant', 'Easy');
    expect((await gameOn(page)).cells).toEqual(cells);
  });
});

test.describe('without one', () => {
  test.use({ allowedErrors: /Failed to load resource|Worker/ });

  test('Try again loads a version that has replaced this one', async ({ page, site }) => {
    await seed(page, TUTORIALS_SEEN);
    await launch(page);
    await deploy(site);
    await page.getByRole('tab', { name: 'Free Play' }).tap();
    await button(page, /^Play/).tap();
    await button(page, 'Try again').tap();
    await isNextVersion(page);
    await openFreePlay(page, 'Slant', 'Easy');
    await expect(page.getByTestId('board')).toBeVisible();
  });
});
