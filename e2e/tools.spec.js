import { ladderPuzzle } from '../play/bundled.js';
import { applyHint, findHint } from '../play/hints/hint.js';
import { copyByHand, inSight } from '../play/input/__tests__/byHand.js';
import { Player } from '../play/input/__tests__/player.js';
import { digitOf } from '../play/input/actions.js';
import { styleOf } from '../play/input/styles/index.js';
import { isWon } from '../play/judge.js';
import { cellAt, chooseTool, connectGamepad, fingerOn, gameOn, openAnyLevel, untilSettled } from './board.js';
import { expect, seed, settings, test } from './fixtures.js';

const EXTREME_LEVEL = 285;
const PAD_NAMES = { erase: 'Erase', other: 'Add ten' };

/** Makes a gesture that a Player has noted. */
async function make(page, finger, { points, action, view, hand }) {
  if (points) return finger.drag(...points);
  if (action === 'fill') return chooseTool(page, 'fillNotes');
  if (action === 'pencil' && !hand.tool) return chooseTool(page, 'claims');
  if (action === 'pencil')
    return page
      .getByTestId('tool-done')
      .tap()
      .then(() => untilSettled(page));
  if (action !== 'tool') return finger.key(digitOf(action) ?? PAD_NAMES[action]);
  return (
    styleOf(view).selects ? page.getByRole('switch', { name: 'Notes' }) : page.getByRole('radio', { checked: false })
  ).tap();
}

for (const type of ['nonogram', 'slant', 'sudoku', 'fillomino', 'numberlink', 'shikaku']) {
  test(`${type}: the hints of an Extreme level are copied by hand`, async ({ page }) => {
    test.slow();
    const { puzzle } = await openAnyLevel(page, type, EXTREME_LEVEL);
    const finger = await fingerOn(page, puzzle);
    const player = new Player(puzzle);
    if (styleOf(player.view).holdsDigits) player.pad('fill');
    for (let count = 0; ; count++) {
      const { cells } = applyHint(player.game, findHint(player.game));
      copyByHand(player, cells);
      for (const gesture of player.gestures.splice(0)) await make(page, finger, gesture);
      if (isWon(puzzle, cells.marks)) break;
      if (count % 10 === 0) expect(inSight((await gameOn(page)).cells)).toEqual(inSight(cells));
    }
    await expect(page.getByTestId('result')).toContainText('without hints');
  });
}

test('a try hides under a hint and comes back, and is discarded or kept', async ({ page }) => {
  const finger = await fingerOn(page, (await openAnyLevel(page, 'slant', 1)).puzzle);
  await chooseTool(page, 'try');
  await finger.drag([0.5, 0.5]);
  const tried = cellAt(page, 1, 1);
  await expect(tried).toHaveAccessibleName(/first mark of the try/);
  await page.getByTestId('hint').tap();
  await expect(page.getByTestId('hint-in-try')).toBeVisible();
  await expect(tried).toHaveAccessibleName(/empty/);
  await page.keyboard.press('Escape');
  await expect(tried).toHaveAccessibleName(/first mark of the try/);
  await page.getByTestId('discard').tap();
  await expect(tried).toHaveAccessibleName(/empty/);
  await page.getByTestId('undo').tap();
  await page.getByTestId('keep').tap();
  await expect(tried).toHaveAccessibleName(/falling(?!.*try)/);
});

test('a digit is held, a double tap writes a lone note, and no tool moves the board', async ({ page }) => {
  const { puzzle } = await openAnyLevel(page, 'sudoku', 1);
  const finger = await fingerOn(page, puzzle);
  const box = await page.getByRole('grid').boundingBox();
  const column = puzzle.givens.cells[0].indexOf(null);
  const blank = [column + 0.5, 0.5];
  await page.getByRole('switch', { name: 'Notes' }).tap();
  await page.getByTestId('key-4').tap();
  await finger.drag(blank);
  await expect(cellAt(page, 1, column + 1)).toHaveAccessibleName(/notes 4/);
  await page.getByTestId('key-4').tap();
  await finger.drag(blank);
  await finger.drag(blank);
  await expect(cellAt(page, 1, column + 1)).toHaveAccessibleName(/column \d, 4/);
  for (const name of ['try', 'tints']) await chooseTool(page, name);
  expect(await page.getByRole('grid').boundingBox()).toEqual(box);
});

test("Fillomino's Notes take over from the tool in hand", async ({ page }) => {
  await openAnyLevel(page, 'fillomino', 1);
  for (const name of ['walls', 'notes']) await chooseTool(page, name);
  await page.getByTestId('key-2').tap();
  await expect(page.getByRole('gridcell', { name: /notes 2/ })).toHaveCount(1);
  await expect(page.getByRole('switch', { name: 'Notes' })).toBeChecked();
});

test('the tools answer to keys, and the clock can be hidden', async ({ page }) => {
  await seed(page, settings({ showClock: false }));
  await openAnyLevel(page, 'slitherlink', 1);
  await expect(page.getByTestId('clock')).toHaveAccessibleName('Set a timer');
  for (const key of ['ArrowRight', 'o']) await page.keyboard.press(key);
  await expect(page.getByTestId('tool-tints')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('tool-done')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(cellAt(page, 1, 2)).toHaveAccessibleName(/dotted/);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('radio', { name: 'Line' })).toBeVisible();
});

/** Sudoku's first level with no givens in the way. */
async function openBareSudoku(page) {
  const puzzle = { ...ladderPuzzle('sudoku', 1), id: 'ladder-sudoku-1' };
  const cells = puzzle.givens.cells.map((row, y) => row.map((digit) => (y < 2 ? null : digit)));
  await openAnyLevel(page, 'sudoku', 1, { puzzle: { ...puzzle, givens: { ...puzzle.givens, cells } } });
}

test('Digit first picks a typed digit, and a keyboard is not told to tap', async ({ page }) => {
  await openBareSudoku(page);
  const status = page.getByTestId('status');
  await page.keyboard.press('v');
  await expect(status).toContainText('Digit first is on');
  await page.keyboard.press('1');
  await expect(status).toContainText('Select cells to write 1');
  for (const key of ['ArrowRight', 'Space', 'c']) await page.keyboard.press(key);
  await expect(cellAt(page, 1, 2)).toHaveAccessibleName(/column 2, 1/);
  await expect(cellAt(page, 1, 1)).toHaveAccessibleName(/empty/);
  await expect(status).toHaveText('Tint is on. Arrows move. Select, or Space, marks.');
});

test('a controller notes several cells, holds a digit, tints and tries', async ({ page }) => {
  await openBareSudoku(page);
  const press = await connectGamepad(page);
  async function take(name) {
    await press('tools');
    await expect(page.getByTestId('tool-fillNotes')).toBeFocused();
    const tool = page.getByTestId(`tool-${name}`);
    while (!(await tool.evaluate((row) => row === document.activeElement))) await press('down');
    await press('select');
    await expect(page.getByRole('grid')).toBeFocused();
  }
  await press('select', 'down', 'down', 'down');
  await expect(page.getByRole('button', { name: 'Select several' })).toBeFocused();
  await press('select', 'right', 'down', 'select', 'right', 'select');
  await expect(page.getByRole('gridcell', { name: /notes 2/ })).toHaveCount(4);

  await take('digitFirst');
  await press('select', 'select', 'right', 'select', 'back');
  await expect(cellAt(page, 2, 3)).toHaveAccessibleName(/column 3, 2/);
  await take('tints');
  await press('select', 'back');
  await expect(cellAt(page, 2, 3)).toHaveAccessibleName(/dotted/);
  await take('try');
  await press('right', 'select', 'select');
  await expect(cellAt(page, 2, 4)).toHaveAccessibleName(/first mark of the try/);
  await take('discard');
  await expect(cellAt(page, 2, 4)).toHaveAccessibleName(/empty/);
  await take('fillNotes');
  await expect(cellAt(page, 2, 4)).toHaveAccessibleName(/notes/);
});

test('the picker stays on a board that has no room for it above or below the cell', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await openAnyLevel(page, 'fillomino', 1);
  await page.keyboard.press('Space');
  const [picker, grid] = await Promise.all(
    [page.getByTestId('picker'), page.getByRole('grid')].map((part) => part.boundingBox()),
  );
  expect(picker.y + picker.height).toBeLessThan(grid.y + grid.height + 8);
  await expect(page.getByRole('button', { name: 'Select several' })).toBeInViewport({ ratio: 1 });
});
