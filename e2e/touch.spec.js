import { fingerOn, gameOn, movesToSolve, openLevel, TUTORIALS_SEEN, untilSettled } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

const LONG_PRESS_MS = 700;

async function touchOn(page, control) {
  await untilSettled(page);
  const client = await page.context().newCDPSession(page);
  const { x, y, width, height } = await control.boundingBox();
  const send = (type, touchPoints) => client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (down) => [{ x: x + width / 2, y: y + height / 2 + down }];
  await send('touchStart', at(0));
  return { slide: (down) => send('touchMove', at(down)), lift: () => send('touchEnd', []) };
}

test.beforeEach(async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
});

test('a scroll that starts on a card does not open it', async ({ page }) => {
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  const card = page.getByTestId('ladder-akari');
  const { y } = await card.boundingBox();
  const finger = await touchOn(page, card);
  for (const down of [-30, -60, -90]) await finger.slide(down);
  await finger.lift();
  await expect.poll(async () => (await card.boundingBox())?.y).toBeLessThan(y - 30);
  await expect(page.getByTestId('home')).toBeVisible();
});

test('a key writes once for a tap, a note for a long press, and nothing if the finger slides off', async ({ page }) => {
  await openLevel(page, 'sudoku');
  const start = await gameOn(page);
  const [[cell, digit]] = movesToSolve(start);
  const { width } = start.puzzle;
  await (await fingerOn(page, start.puzzle)).drag([(cell % width) + 0.5, Math.floor(cell / width) + 0.5]);
  const key = page.getByTestId(`key-${digit}`);
  const written = async () => {
    const { cells, undoStack } = await gameOn(page);
    return { mark: cells.marks[cell], notes: cells.notes[cell], moves: undoStack.length };
  };

  const slipping = await touchOn(page, key);
  await slipping.slide(-120);
  await slipping.lift();
  expect(await written()).toEqual({ mark: 0, notes: 0, moves: 0 });

  const resting = await touchOn(page, key);
  await page.waitForTimeout(LONG_PRESS_MS);
  await resting.lift();
  expect(await written()).toEqual({ mark: 0, notes: 1 << digit, moves: 1 });

  await key.tap();
  expect(await written()).toMatchObject({ mark: digit, moves: 2 });
  await button(page, 'Undo').tap();
  expect(await written()).toMatchObject({ mark: 0, moves: 1 });
});
