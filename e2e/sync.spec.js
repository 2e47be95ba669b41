import { gameOn, movesToSolve, openLevel, playByTouch, solveByTouch, TUTORIALS_SEEN } from './board.js';
import { expect, launch, seed, settings } from './fixtures.js';
import { linkDevices, openFromSettings, test } from './syncServer.js';

// Each of these plays on two devices.
test.slow();

// The easiest day of the week.
const MONDAY = new Date('2027-01-11T12:00:00Z');

async function openFirstDaily(page) {
  await page.clock.setFixedTime(MONDAY);
  await seed(page, { ...TUTORIALS_SEEN, ...settings({ gameCenter: true }) });
  await launch(page);
  await page.getByTestId('daily-1').click();
  await page.getByRole('grid').waitFor();
}

async function syncNow(page) {
  await openFromSettings(page, 'Linked devices');
  await expect(page.getByTestId('sync-status')).toContainText('Everything is up to date');
}

test('check 7: a Daily solved with a hint is not ranked, and no score is submitted', async ({ page, server }) => {
  await openFirstDaily(page);
  await page.getByTestId('hint').click();
  await page.getByTestId('apply').click();
  await solveByTouch(page);
  await expect(page.getByTestId('result')).toContainText('not ranked');
  // The screen sends all that is waiting before it reads the board.
  await openFromSettings(page, 'Game center');
  await expect(page.getByText('Nobody is on this board yet')).toBeVisible();
  expect(server.calls).not.toContain('POST /results');

  const rival = await server.newDevice();
  await openFirstDaily(rival);
  await solveByTouch(rival);
  await expect(rival.getByTestId('result')).toContainText('Ranked');
  await openFromSettings(rival, 'Game center');
  await expect(rival.getByTestId('standing')).toHaveText([/^1\w+ \w+ \d{3} \(you\)\d+:\d\d$/]);
  await openFromSettings(page, 'Game center');
  await expect(page.getByTestId('standing')).toHaveText([/^1\w+ \w+ \d{3}\d+:\d\d$/]);
});

test('check 11: a level solved in airplane mode reaches the second device', async ({ page: phone, server }) => {
  const tablet = await server.newDevice();
  // A phone has its sounds in the app, but an offline browser cannot fetch them.
  await seed(phone, { ...TUTORIALS_SEEN, ...settings({ sounds: false }) });
  await linkDevices(phone, tablet);
  await launch(phone);

  await phone.context().setOffline(true);
  await openLevel(phone, 'slant');
  await solveByTouch(phone);
  await expect.poll(() => phone.evaluate(() => localStorage['progress/ladder-slant'])).toContain('bestMs');
  async function levelOnTablet() {
    await syncNow(tablet);
    await launch(tablet);
    await tablet.getByRole('tab', { name: 'Ladders' }).click();
    await tablet.getByTestId('ladder-slant').click();
    return tablet.getByTestId('level-1');
  }
  await expect(await levelOnTablet()).toHaveAccessibleName(/^Level 1, Open/);

  const sent = phone.waitForResponse((response) => response.url().endsWith('/sync/progress') && response.ok(), {
    timeout: 40000,
  });
  await phone.context().setOffline(false);
  await sent;
  await expect(await levelOnTablet()).toHaveAccessibleName(/^Level 1, Solved(,|$)/);
});

test('a game begun on one device is finished on the other', async ({ page: phone, server }) => {
  const tablet = await server.newDevice();
  await seed(phone, TUTORIALS_SEEN);
  await linkDevices(phone, tablet);
  await launch(phone);
  await openLevel(phone, 'slant');
  const game = await gameOn(phone);
  await playByTouch(phone, game, movesToSolve(game).slice(0, 2));
  const { cells } = await gameOn(phone);
  await syncNow(phone);

  await syncNow(tablet);
  await launch(tablet);
  await openLevel(tablet, 'slant');
  expect((await gameOn(tablet)).cells).toEqual(cells);
  await expect(tablet.getByTestId('undo')).toBeEnabled();
  await solveByTouch(tablet);
});
