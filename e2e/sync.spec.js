import { gameOn, movesToSolve, openLevel, playByTouch, solveByTouch, TUTORIALS_SEEN } from './board.js';
import { expect, launch, seed, settings } from './fixtures.js';
import { linkDevices, openFromSettings, test } from './syncServer.js';

// Each of these plays on two devices.
test.slow();

// The easiest day of the week.
const MONDAY = new Date('2027-01-04T12:00:00Z');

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

test.describe('a puzzle that both devices have played', () => {
  async function playOn(page, from, to) {
    const game = await gameOn(page);
    await playByTouch(page, game, movesToSolve(game).slice(from, to));
    return (await gameOn(page)).cells;
  }

  test('keeps both boards, says so, and ends on one when the other solves it', async ({ page: phone, server }) => {
    const tablet = await server.newDevice();
    const boards = [];
    for (const [page, from, to] of [
      [phone, 0, 4],
      [tablet, 5, 6],
    ]) {
      await seed(page, TUTORIALS_SEEN);
      await launch(page);
      await openLevel(page, 'slant');
      boards.push(await playOn(page, from, to));
    }
    await linkDevices(phone, tablet);
    for (const page of [phone, tablet, phone]) await syncNow(page);

    await launch(phone);
    await openLevel(phone, 'slant');
    await expect(phone.getByTestId('toast')).toContainText('Undo shows the other');
    expect((await gameOn(phone)).cells).toEqual(boards[1]);
    await phone.getByTestId('undo').click();
    await expect.poll(async () => (await gameOn(phone)).cells).toEqual(boards[0]);

    await launch(tablet);
    await openLevel(tablet, 'slant');
    await solveByTouch(phone);
    await syncNow(phone);
    await tablet.evaluate(() => ['offline', 'online'].forEach((name) => dispatchEvent(new Event(name))));
    await expect(tablet.getByText('Solved on another device')).toBeVisible({ timeout: 40000 });
  });

  test('in Free Play leaves each game within reach', async ({ page: phone, server }) => {
    const tablet = await server.newDevice();
    const openFreePlay = (page) => launch(page).then(() => page.getByRole('tab', { name: 'Free Play' }).click());
    const boards = [];
    for (const page of [phone, tablet]) {
      await seed(page, TUTORIALS_SEEN);
      await openFreePlay(page);
      await page.getByRole('radio', { name: 'Slant' }).click();
      await page.getByRole('button', { name: 'Play Slant', exact: true }).click();
      await page.getByRole('grid').waitFor();
      boards.push(await playOn(page, 0, 2));
    }
    await linkDevices(phone, tablet);
    for (const page of [tablet, phone]) await syncNow(page);
    await openFreePlay(phone);
    await phone.getByTestId('earlier-game').click();
    await phone.getByRole('grid').waitFor();
    await phone.getByTestId('undo').click();
    await phone.getByTestId('redo').click();
    await expect.poll(async () => (await gameOn(phone)).cells).toEqual(boards[0]);
  });
});

test('moves that another device replaces stay one Undo away, and both devices say so', async ({
  page: phone,
  server,
}) => {
  const tablet = await server.newDevice();
  await seed(phone, TUTORIALS_SEEN);
  await linkDevices(phone, tablet);
  const sent = (page) => page.waitForResponse((response) => response.url().endsWith('/sync/games') && response.ok());
  for (const page of [tablet, phone]) {
    await launch(page);
    await Promise.all([sent(page), openLevel(page, 'slant')]);
  }
  const game = await gameOn(phone);
  const moves = movesToSolve(game);
  await playByTouch(phone, game, moves.slice(0, 3));
  const { cells } = await gameOn(phone);
  await syncNow(phone);

  await playByTouch(tablet, game, moves.slice(3, 4));
  await expect(tablet.getByTestId('toast')).toContainText('Undo shows the other', { timeout: 10000 });
  const [toast, undo] = await Promise.all(['toast', 'undo'].map((id) => tablet.getByTestId(id).boundingBox()));
  expect(toast.y + toast.height).toBeLessThan(undo.y);
  await playByTouch(tablet, game, moves.slice(4, 6));
  await syncNow(tablet);

  await syncNow(phone);
  await launch(phone);
  await openLevel(phone, 'slant');
  await expect(phone.getByTestId('toast')).toContainText('Undo shows the other');
  await phone.getByTestId('undo').click();
  await expect.poll(async () => (await gameOn(phone)).cells).toEqual(cells);
});
