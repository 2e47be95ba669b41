import { gameOn, movesToSolve, openLevel, playByTouch, TUTORIALS_SEEN } from './board.js';
import { expect, launch, seed, test } from './fixtures.js';

test('a move is kept when the app is closed before the write was due', async ({ page }) => {
  await page.clock.install();
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'slant');
  const game = await gameOn(page);
  const [[spot, mark]] = movesToSolve(game);
  const savedMark = () =>
    page.evaluate((key) => JSON.parse(localStorage[key]), `game/${game.id}`).then(({ data }) => data.cells.marks[spot]);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await playByTouch(page, game, [[spot, mark]]);
  await expect(page.getByTestId('undo')).toBeEnabled();
  expect(await savedMark()).toBe(0);
  await page.reload();
  expect(await savedMark()).toBe(mark);
});

test.describe('with Home open in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the Daily set changes at UTC midnight, and free hints return at local midnight', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-01-11T23:50:00Z') });
    await seed(page, {
      'progress/daily-2027-01': { puzzles: { 'daily-2027-01-11-1': { bestMs: 60000 } } },
      'progress/freeHints-2027': { freeHints: { '2027-01-11': { spent: { '00000000': 3 } } } },
    });
    await launch(page);
    const home = page.getByTestId('home');
    await expect(page.getByTestId('daily-1')).toHaveAccessibleName(/Solved/);

    await page.clock.fastForward('11:00');
    await expect(page.getByTestId('daily-1')).toHaveAccessibleName(/Not started/);
    await expect(home).toContainText('2 hints');
    await page.clock.fastForward('05:00:00');
    await expect(home).toContainText('5 hints');
  });
});
