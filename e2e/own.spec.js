import { cellAt, gameOn, solveByTouch, TUTORIALS_SEEN, untilSettled } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

const SUDOKU = '016400000200009000400000062070230100100000003003087040960000005000800007000006820';
const SEVERAL = '92..8.65.6..2.43..3..5.9.72.7.953.......7.......6..5....142..3.....31..6.6.7..1..';
const NONOGRAM = 'https://puzz.link/p?nonogram/3/10/14i1121g43i2g1g2g2g1g1g3g1g1g3g';

test.use({ viewport: { width: 360, height: 640 } });

const field = (page) => page.getByRole('textbox', { name: 'Paste a puzzle' });

async function tap(page, name) {
  await untilSettled(page);
  await button(page, name).last().tap();
}

async function openOwn(page) {
  await launch(page);
  await page.getByRole('tab', { name: 'Free Play' }).tap();
  await tap(page, 'Your own puzzle');
  await field(page).waitFor();
}

async function bring(page, text) {
  await field(page).fill(text);
  await tap(page, 'Check and play');
}

test('a link opens after its tutorial, and is won unranked', async ({ page }) => {
  await openOwn(page);
  await bring(page, NONOGRAM);
  await tap(page, 'Skip');
  await expect(page.getByText('Your own · Easy · 3×10')).toBeVisible();
  await solveByTouch(page);
  await expect(page.getByTestId('result')).toContainText('Your own puzzles are not ranked.');
  await expect(page.getByTestId('result')).not.toContainText('best');
  await tap(page, 'Done');
  await expect(field(page)).toHaveValue('');
  await expect(page.getByTestId('own-game')).toHaveCount(0);
});

test('refused text says why, and is still there after a relaunch', async ({ page }) => {
  await openOwn(page);
  await bring(page, `6${SUDOKU.slice(1)}`);
  await expect(page.getByTestId('own-problem')).toContainText('The clues clash at row 1, column 1');
  await bring(page, SEVERAL);
  await expect(page.getByTestId('own-problem')).toContainText('Deduction runs out');
  await openOwn(page);
  await expect(field(page)).toHaveValue(SEVERAL);
});

test('a typed Sudoku plays, resumes when pasted, and can be given up', async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await openOwn(page);
  await tap(page, 'Type a Sudoku');
  await cellAt(page, 1, 1).waitFor();
  for (const [cell, digit] of [...SUDOKU.slice(0, 80)].entries()) {
    if (digit !== '0') await page.keyboard.press(digit);
    if (cell % 9 < 8) await page.keyboard.press('ArrowRight');
    else for (const key of ['ArrowDown', ...Array(8).fill('ArrowLeft')]) await page.keyboard.press(key);
  }
  await tap(page, 'Back');
  await tap(page, 'Continue with the clues you typed');
  await expect(page.getByTestId('prompt')).toHaveText('26 clues so far.');
  await tap(page, 'Check and play');
  await expect(page.getByText('Your own · Hard · 9×9')).toBeVisible();
  await page.keyboard.press('3');
  const { id } = await gameOn(page);

  await openOwn(page);
  await bring(page, SUDOKU);
  await expect(cellAt(page, 1, 1)).toHaveAccessibleName(/3/);
  expect((await gameOn(page)).id).toBe(id);
  await tap(page, 'Back');
  await tap(page, 'Give up Sudoku');
  await tap(page, /^Give up$/);
  await expect(page.getByTestId('own-game')).toHaveCount(0);
});
