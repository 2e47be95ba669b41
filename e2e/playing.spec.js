import { AxeBuilder } from '@axe-core/playwright';
import { translator } from '../cli/translator.js';
import { range } from '../engine/lists.js';
import { newGame } from '../play/game.js';
import { LONG_PRESS_MS } from '../play/input/touches.js';
import { newTechniquesAt } from '../play/bundled.js';
import { generate } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import {
  cellAt,
  connectGamepad,
  fingerOn,
  gameOn,
  movesToSolve,
  openFreePlay,
  openLevel,
  playByTouch,
  savedGame,
  solveByTouch,
  TUTORIALS_SEEN,
  chooseTool,
} from './board.js';
import { button, expect, launch, seed, settings, test } from './fixtures.js';

const t = translator('en');

async function open(page, type, { difficulty = 'easy', size, records } = {}) {
  const game = newGame(generate(typeById(type), { difficulty, size, seed: 'playing' }));
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame(game), ...records });
  await launch(page);
  await openFreePlay(page, t(`${type}:name`), t(`app:difficulty.${difficulty}`));
  return game;
}

const marksOn = async (page) => (await gameOn(page)).cells.marks;
const cellOf = (page, { width }, cell) => cellAt(page, Math.floor(cell / width) + 1, (cell % width) + 1);

/** An empty cell and a given of the same row. */
function blankAndGiven({ givens, width }) {
  const row = givens.cells.findIndex((cells) => cells.includes(null) && cells.some(Boolean));
  const cells = givens.cells[row];
  return {
    blank: row * width + cells.indexOf(null),
    given: row * width + cells.findIndex(Boolean),
    digit: cells.find(Boolean),
  };
}

test('check 5: a duplicate digit in a Sudoku row marks both cells at once', async ({ page }) => {
  const game = await open(page, 'sudoku');
  const { blank, given, digit } = blankAndGiven(game.puzzle);
  await playByTouch(page, game, [[blank, digit]]);
  for (const cell of [blank, given]) await expect(cellOf(page, game.puzzle, cell)).toHaveAccessibleName(/mistake/);
  await expect(page.getByTestId('status')).toContainText(String(digit));

  await button(page, 'Settings').tap();
  await page.getByRole('switch', { name: /mistake/i }).tap();
  await button(page, 'Back').tap();
  await expect(cellOf(page, game.puzzle, blank)).toHaveAccessibleName(new RegExp(`, ${digit}(?!.*mistake)`));
});

test('check 6: ten moves are undone to the start, and redone', async ({ page }) => {
  const game = await open(page, 'sudoku');
  await playByTouch(page, game, movesToSolve(game).slice(0, 10));
  const played = await marksOn(page);
  expect(played.filter(Boolean)).toHaveLength(10);
  for (let move = 0; move < 10; move++) await page.getByTestId('undo').tap();
  expect(await marksOn(page)).toEqual(game.cells.marks);
  await expect(page.getByTestId('undo')).toBeDisabled();
  for (let move = 0; move < 10; move++) await page.getByTestId('redo').tap();
  expect(await marksOn(page)).toEqual(played);

  await chooseTool(page, 'restart');
  expect(await marksOn(page)).toEqual(game.cells.marks);
  await page.getByTestId('undo').tap();
  expect(await marksOn(page)).toEqual(played);
});

test('check 9: a long press on the clock sets 5 minutes, and "Time\'s up" then pauses play', async ({ page }) => {
  await page.clock.install();
  await open(page, 'slant');
  await page.getByTestId('clock').click({ delay: 800 });
  await page.getByRole('radio', { name: '5 min', exact: true }).tap();
  await page.getByRole('button', { name: 'Set', exact: true }).tap();
  await page.clock.fastForward('04:30');
  await expect(page.getByRole('grid')).toBeVisible();
  await page.clock.fastForward('00:31');
  await expect(page.getByRole('heading', { name: "Time's up" })).toBeVisible();
  await expect(page.getByTestId('board')).toHaveCount(0);

  await page.clock.fastForward('10:00');
  await button(page, 'Continue').tap();
  await expect(page.getByRole('grid')).toBeVisible();
  await expect(page.getByTestId('clock')).toHaveText(/^5:\d\d$/);
});

test('check 12: arrows move, digits enter values, and shortcuts open how-to-play, open settings and leave', async ({
  page,
}) => {
  const { puzzle } = await open(page, 'sudoku');
  const cell = puzzle.givens.cells.flat().lastIndexOf(null);
  const keys = [
    ...range(8).flatMap(() => ['ArrowUp', 'ArrowLeft']),
    ...range(Math.floor(cell / 9)).map(() => 'ArrowDown'),
    ...range(cell % 9).map(() => 'ArrowRight'),
  ];
  for (const key of [...keys, 'Shift+Digit2', 'Shift+Digit4']) await page.keyboard.press(key);
  await expect(cellOf(page, puzzle, cell)).toHaveAccessibleName(/notes 2, 4/);
  await page.keyboard.press('7');
  expect((await marksOn(page))[cell]).toBe(7);
  await expect(page.getByRole('grid')).toHaveAttribute('aria-activedescendant', new RegExp(`-${cell}$`));

  await page.keyboard.press('?');
  await expect(page.getByTestId('guide').getByRole('heading', { name: 'How to play' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('grid')).toBeVisible();
  await page.keyboard.press('s');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('grid')).toBeVisible();
  await page.keyboard.press('q');
  await expect(page.getByTestId('home')).toBeVisible();
});

test('a fast stroke fills the cells it skips and is one undo, and a second finger cancels one', async ({ page }) => {
  const { puzzle } = await open(page, 'nonogram');
  const finger = await fingerOn(page, puzzle);
  await finger.drag([0.5, 0.5], [4.5, 0.5]);
  expect((await marksOn(page)).slice(0, 6)).toEqual([1, 1, 1, 1, 1, 0]);

  await finger.touch('touchStart', [0.5, 2.5]);
  await finger.touch('touchMove', [3.5, 2.5]);
  await finger.touch('touchStart', [3.5, 2.5], [4.5, 4.5]);
  await finger.touch('touchEnd');
  expect((await gameOn(page)).undoStack).toHaveLength(1);
  await page.getByTestId('undo').tap();
  expect((await marksOn(page)).filter(Boolean)).toEqual([]);
});

test('the palette, a long press and a right click each give the helper mark', async ({ page }) => {
  const { puzzle } = await open(page, 'nonogram');
  const finger = await fingerOn(page, puzzle);
  await finger.touch('touchStart', [0.5, 0.5]);
  await page.waitForTimeout(2 * LONG_PRESS_MS);
  await finger.touch('touchEnd');
  const click = (point, options) => page.mouse.click(...Object.values(finger.inPage(point)), options);
  await click([1.5, 0.5], { button: 'right' });
  await click([2.5, 0.5]);
  await page.getByRole('radio', { name: 'Cross' }).tap();
  await finger.drag([3.5, 0.5]);
  expect((await marksOn(page)).slice(0, 5)).toEqual([2, 2, 1, 2, 0]);
});

test('a board with small cells zooms by pinching, and touches still land on the right cell', async ({ page }) => {
  const { puzzle } = await open(page, 'nonogram', { difficulty: 'hard', size: [15, 15] });
  const before = await page.getByRole('grid').boundingBox();
  const finger = await fingerOn(page, puzzle);
  await finger.touch('touchStart', [8, 8], [10, 10]);
  await finger.touch('touchMove', [6, 6], [12, 12]);
  await finger.touch('touchEnd');
  expect((await page.getByRole('grid').boundingBox()).width).toBeGreaterThan(1.4 * before.width);
  await (await fingerOn(page, puzzle)).drag([9.5, 9.5]);
  expect((await marksOn(page)).flatMap((mark, cell) => (mark ? [cell] : []))).toEqual([9 * 15 + 9]);
});

test("a screen reader's activation marks a cell, and offers the sides where lines are drawn", async ({ page }) => {
  await open(page, 'slitherlink');
  await cellAt(page, 2, 2).dispatchEvent('click');
  await button(page, 'nothing on the right').click();
  await expect(cellAt(page, 2, 2)).toHaveAccessibleName(/line on the right/);
  await expect(cellAt(page, 2, 3)).toHaveAccessibleName(/line on the left/);
});

test('a D-pad leaves the grid for the tools and the header, and comes back', async ({ page }) => {
  await open(page, 'slant');
  const press = await connectGamepad(page);
  await press('select', 'select', 'back');
  await expect(page.getByTestId('guide')).toBeFocused();
  await press('right', 'right', 'right', 'select');
  expect((await marksOn(page)).filter(Boolean)).toEqual([1]);
  await press('up', 'up');
  await expect(page.getByRole('grid')).toBeFocused();
  await press('up');
  await expect(page.getByRole('grid')).not.toBeFocused();
  await press('back');
  await expect(page.getByTestId('home')).toBeVisible();
});

test('the clock stops while paused and behind another screen, and is saved', async ({ page }) => {
  await page.clock.install();
  await open(page, 'slant');
  await page.clock.fastForward('01:00');
  await page.keyboard.press('p');
  await expect(page.getByTestId('board')).toHaveCount(0);
  await page.clock.fastForward('10:00');
  await page.keyboard.press('p');
  await button(page, 'Settings').tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.clock.fastForward('10:00');
  await launch(page);
  await openFreePlay(page, 'Slant');
  await expect(page.getByTestId('clock')).toHaveText(/^1:[0-2]\d$/);
});

test('a level that is first to need a technique links to it, and Next follows each source', async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'slant', 1);
  const name = t(`slant:techniques.${newTechniquesAt('slant', 1)[0]}.name`);
  await page.getByRole('link', { name }).tap();
  await expect(page.getByTestId('technique')).toContainText(name);

  await launch(page);
  await openFreePlay(page, 'Slant');
  const first = await gameOn(page);
  await solveByTouch(page);
  await expect(page.getByTestId('result')).toContainText('New personal best');
  await page.getByTestId('result').getByRole('button', { name: 'Next puzzle' }).tap();
  await expect(page.getByTestId('undo')).toBeDisabled();
  expect((await gameOn(page)).puzzle.givens).not.toEqual(first.puzzle.givens);
});

test('the left-handed layout moves Undo to the left', async ({ page }) => {
  await open(page, 'sudoku', { records: settings({ leftHanded: true }) });
  const leftOf = async (id) => (await page.getByTestId(id).boundingBox()).x;
  expect(await leftOf('undo')).toBeLessThan(await leftOf('hint'));
});

test('axe finds nothing on the board, the picker, a hint, the timer or the result', async ({ page }) => {
  const expectNoFaults = async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(grave.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await open(page, 'sudoku', { size: [4, 4] });
  await gameOn(page);
  for (const [key, shown] of [
    ['Space', page.getByTestId('picker')],
    ['h', page.getByTestId('apply')],
    ['t', page.getByRole('radio', { name: '30 min' })],
  ]) {
    await page.keyboard.press(key);
    await shown.tap({ trial: true });
    await page.waitForTimeout(400);
    await expectNoFaults();
    await page.keyboard.press('Escape');
    await expect(shown).toBeHidden();
  }
  await solveByTouch(page);
  await page.waitForTimeout(400);
  await expectNoFaults();
});
