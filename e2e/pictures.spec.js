import { PACKED_COURSES } from '../puzzles/packed/courses.js';
import { gameOn, solveByTouch, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, solvedLevels, test } from './fixtures.js';

const tab = (page, name) => page.getByRole('tab', { name });

async function openNonogram(page, saved) {
  await seed(page, { ...TUTORIALS_SEEN, ...saved });
  await launch(page);
  await tab(page, 'Ladders').tap();
  await page.getByTestId('ladder-nonogram').tap();
}

test('a picture and its name show at the win and on its tile, and never before', async ({ page }) => {
  await openNonogram(page);
  await expect(tab(page, 'Pictures')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Play level 1').tap();
  expect((await gameOn(page)).id).toBe('pictures-nonogram-1');
  expect(await page.locator('body').innerHTML()).not.toMatch(/calculator/i);

  await solveByTouch(page);
  const result = page.getByTestId('result');
  await expect(result.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  await expect(result.getByTestId('thumbnail')).toBeVisible();
  await button(page, 'Next level').tap();
  await expect(page.getByText(/^Level 2 ·/)).toBeVisible();
  expect((await gameOn(page)).id).toBe('pictures-nonogram-2');

  await page.keyboard.press('q');
  await expect(page.getByTestId('level-1')).toHaveAccessibleName('Level 1, Solved, Calculator');
  await expect(page.getByTestId('thumbnail')).toHaveCount(1);
  await tab(page, 'Classic').tap();
  await expect(page.getByTestId('level-1')).toHaveAccessibleName(/Open/);
});

test('a player of the classic course goes on with it', async ({ page }) => {
  await openNonogram(page, solvedLevels('nonogram', 4));
  await expect(tab(page, 'Classic')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, 'Play level 5')).toBeVisible();
});

test('Home does not wait for the pictures', async ({ page }) => {
  const scripts = [/\/index-\w+\.js$/, /\/later-\w+\.js$/].map((name) => page.waitForResponse(name));
  await launch(page);
  const texts = await Promise.all(scripts.map(async (response) => (await response).text()));
  expect(texts.map((text) => text.includes(PACKED_COURSES.pictures.blocks[0].slice(0, 40)))).toEqual([false, true]);
});
