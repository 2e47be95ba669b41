import { DAY_MS } from '../play/dates.js';
import { gameOn, movesToSolve, playByTouch, solveByTouch, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

const MONDAY_NOON = '2027-03-01T12:00:00Z';
const cards = (page) => page.getByTestId(/^daily-\d$/);

async function launchAt(page, time) {
  await page.clock.install({ time });
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
}

async function openDaily(page, slot) {
  await page.getByTestId(`daily-${slot}`).tap();
  await page.getByRole('grid').waitFor();
}

test('check 1: a fresh install shows five Dailies, and a new type opens with its tutorial', async ({ page }) => {
  await page.clock.install({ time: MONDAY_NOON });
  await launch(page);
  await expect(page.getByRole('tab', { name: 'Daily' })).toHaveAttribute('aria-selected', 'true');
  await expect(cards(page)).toHaveText(Array(5).fill(/(Easy|Medium) · Not started/));

  await cards(page).first().tap();
  await expect(page.getByTestId('tutorial')).toContainText(/Step 1 of [3-6]/);
  await button(page, 'Next').tap();
  await expect(page.getByTestId('gesture-cue').locator('canvas')).toBeVisible();
  while (await button(page, 'Next').isVisible()) await button(page, 'Next').tap();
  await button(page, 'Done').tap();
  await gameOn(page);

  await launch(page);
  await expect(cards(page).first()).toHaveAccessibleName(/In progress/);
  await openDaily(page, 1);
  await launch(page);
  await cards(page).nth(1).tap();
  await button(page, 'Skip').tap();
  await expect(page.getByRole('grid')).toBeVisible();
});

for (const [when, date] of [
  ['a bundled date', '2027-03-01'],
  ['a date past the bundled ones', '2041-03-04'],
]) {
  test(`check 2: two devices get the same first Daily on ${when}`, async ({ page, newDevice }) => {
    const far = await newDevice({ timezoneId: 'Pacific/Auckland' });
    const puzzles = [];
    for (const [device, hour] of [
      [page, '01'],
      [far, '22'],
    ]) {
      await launchAt(device, `${date}T${hour}:00:00Z`);
      await openDaily(device, 1);
      puzzles.push((await gameOn(device)).puzzle);
    }
    expect(puzzles[0].id).toBe(`daily-${date}-1`);
    expect(puzzles[1]).toEqual(puzzles[0]);
  });
}

test('a solved Daily starts a streak, and one left open at the change of set can still be reached', async ({
  page,
}) => {
  await launchAt(page, MONDAY_NOON);
  await openDaily(page, 1);
  await solveByTouch(page);
  await page.clock.runFor(1000);
  await launch(page);
  await expect(cards(page).first()).toHaveAccessibleName(/Solved/);
  await expect(page.getByTestId('streak')).toContainText('1-day streak');
  await expect(page.getByTestId('streak')).toContainText('Safe for today');
  await openDaily(page, 2);
  const game = await gameOn(page);
  await playByTouch(page, game, movesToSolve(game).slice(0, 1));
  await page.keyboard.press('q');

  await page.clock.fastForward('12:30:00');
  await expect(cards(page)).toHaveText(Array(5).fill(/Not started/));
  await expect(page.getByText(/^New set in 23 h/)).toBeVisible();
  await expect(page.getByTestId('left-over-2')).toContainText('Mar 1');
  await expect(page.getByTestId('streak')).toContainText('Solve a Daily today');
  await page.clock.fastForward(7 * DAY_MS);
  await page.getByTestId('left-over-2').tap();
  expect((await gameOn(page)).id).toBe('daily-2027-03-01-2');
});
