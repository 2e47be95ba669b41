import { newGame } from '../play/game.js';
import { generate } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { gameOn, savedGame, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name });

async function showFreePlay(page, records) {
  await seed(page, { ...TUTORIALS_SEEN, ...records });
  await launch(page);
  await page.getByRole('tab', { name: 'Free Play' }).tap();
}

test('a game of the first release is marked and opens, beside one of another size', async ({ page }) => {
  const released = newGame(generate(typeById('slant'), { difficulty: 'medium', seed: 'a1b2' }));
  await showFreePlay(page, savedGame(released));
  for (const name of ['Slant, in progress', 'Medium, in progress', 'Small 7×7, in progress'])
    await expect(radio(page, name)).toBeChecked();
  await radio(page, 'Large').tap();
  await button(page, /^Play/).tap();
  await expect(page.getByText('Medium · 15×15')).toBeVisible();
  await page.getByRole('grid').waitFor();
  await button(page, 'Back').tap();
  await expect(radio(page, 'Large 15×15, in progress')).toBeChecked();
  await radio(page, 'Small').tap();
  await button(page, 'Continue').tap();
  await expect(page.getByText('Medium · 7×7')).toBeVisible();
});

test('another type keeps the difficulty and the size, where it has that size', async ({ page }) => {
  await showFreePlay(page);
  for (const name of ['Slant', 'Hard', 'Large', 'Sudoku']) await radio(page, name).tap();
  await expect(radio(page, 'Large')).toHaveCount(0);
  await expect(radio(page, 'Standard')).toBeChecked();
  await radio(page, 'Akari').tap();
  await button(page, /^Play/).tap();
  await page.getByRole('grid').waitFor();
  expect((await gameOn(page)).puzzle).toMatchObject({ difficulty: 'hard', width: 15 });
});
