import { gameOn, openFreePlay, openLevel, solveByTouch, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, solvedLevels, test } from './fixtures.js';

test.beforeEach(({ page }) => seed(page, TUTORIALS_SEEN));

async function openLadder(page) {
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await page.getByTestId('ladder-slant').tap();
}

async function solveAndRelaunch(page) {
  const { id } = await gameOn(page);
  await solveByTouch(page);
  await page.waitForFunction((key) => !(key in localStorage), `game/${id}`);
  await launch(page);
}

test('check 4: with three free hints, a new Ladder win makes four and a Free Play win adds none', async ({ page }) => {
  const balance = page.getByTestId('hint-balance');
  await launch(page);
  await openFreePlay(page, 'Slant');
  for (let used = 0; used < 2; used++) {
    await page.getByTestId('hint').tap();
    await page.getByTestId('apply').tap();
  }
  await gameOn(page);
  await launch(page);
  await expect(balance).toHaveAccessibleName('3 hints');

  await openLevel(page, 'slant');
  await solveAndRelaunch(page);
  await expect(balance).toHaveAccessibleName('4 hints');

  await openFreePlay(page, 'Slant');
  await solveAndRelaunch(page);
  await expect(balance).toHaveAccessibleName('4 hints');
});

test('a solved level opens one more, also after a relaunch', async ({ page }) => {
  await launch(page);
  await openLadder(page);
  await expect(page.getByTestId('level-4')).toHaveAccessibleName(/Locked/);
  await button(page, 'Play level 1').tap();
  await solveAndRelaunch(page);

  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await expect(page.getByTestId('ladder-slant')).toContainText(/Level 2.*1\/300/);
  await openLadder(page);
  await expect(page.getByTestId('level-1')).toHaveAccessibleName(/Solved/);
  await expect(page.getByTestId('level-4')).toHaveAccessibleName(/Open/);
  await expect(page.getByTestId('level-5')).toHaveAccessibleName(/Locked/);
  await page.getByTestId('level-2').tap();
  expect((await gameOn(page)).id).toBe('ladder-slant-2');
});

test('a level with a move looks begun, and Continue goes back to it', async ({ page }) => {
  await seed(page, solvedLevels('slant', 49));
  await launch(page);
  await openLevel(page, 'slant', 52);
  await page.keyboard.press('Space');
  await page.keyboard.press('q');
  await expect(page.getByTestId('level-52')).toHaveAccessibleName(/Begun/);
  await expect(page.getByTestId('level-52')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Continue level 52')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('ladder-slant')).toContainText('Level 52');
});

test('a Ladder keeps its current level in view, and every difficulty can be started', async ({ page }) => {
  await seed(page, solvedLevels('slant', 113));
  await launch(page);
  await openLadder(page);
  await expect(page.getByTestId('level-114')).toBeInViewport({ ratio: 1 });
  await button(page, 'Play level 114').tap();
  await solveByTouch(page);
  await page.keyboard.press('Escape');
  await page.keyboard.press('q');
  await expect(page.getByTestId('level-115')).toBeInViewport({ ratio: 1 });
  await page.getByRole('tab', { name: 'Extreme' }).tap();
  await expect(page.getByTestId('level-243')).toHaveAccessibleName(/Open/);
  await expect(page.getByTestId('level-244')).toHaveAccessibleName(/Locked/);
});

test('a new technique links to its example in the guide', async ({ page }) => {
  await launch(page);
  await openLadder(page);
  const notice = button(page, /^New technique:/);
  const name = (await notice.textContent()).split(': ')[1];
  await notice.tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByTestId('lesson-board')).toBeVisible();
});

test('Free Play continues an open game, or starts a new one, asking first if moves would be lost', async ({ page }) => {
  await launch(page);
  await openFreePlay(page, 'Slant', 'Medium');
  const { id } = await gameOn(page);
  await launch(page);
  await page.getByRole('tab', { name: 'Free Play' }).tap();
  await button(page, 'Continue').tap();
  expect((await gameOn(page)).id).toBe(id);
  await page.keyboard.press('q');
  await button(page, 'New puzzle').tap();
  const next = await gameOn(page);
  expect(next.id).not.toBe(id);

  await page.keyboard.press('Space');
  await page.keyboard.press('q');
  await button(page, 'New puzzle').tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Continue').tap();
  expect(await gameOn(page)).toMatchObject({ id: next.id, undoStack: [expect.anything()] });
  await page.keyboard.press('q');
  await button(page, 'New puzzle').tap();
  await page.getByTestId('confirm').getByRole('button', { name: 'New puzzle' }).tap();
  expect((await gameOn(page)).id).not.toBe(next.id);
  expect(await page.evaluate((key) => localStorage[key], `game/${next.id}`)).toBeUndefined();
});
