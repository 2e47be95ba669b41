import { fingerOn, gameOn, movesToSolve, openAnyLevel, TUTORIALS_SEEN, untilSettled } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

test.use({ viewport: { width: 360, height: 640 } });

const gridBox = (page) => page.getByRole('grid').boundingBox();
const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const marked = ({ cells }) => cells.marks.flatMap((mark, spot) => (mark ? [spot] : []));

/** Real touches in the page's pixels, by finger. */
async function handOn(page) {
  const client = await page.context().newCDPSession(page);
  const down = new Map();
  const send = (type, touchPoints = [...down.values()]) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const hand = {
    land: (id, point) => down.set(id, { id, ...point }) && send('touchStart'),
    slide: (id, point) => down.set(id, { id, ...point }) && send('touchMove'),
    async lift(id) {
      await send('touchEnd', [down.get(id)]);
      down.delete(id);
    },
    async tap(point) {
      await hand.land(0, point);
      await hand.lift(0);
    },
    /** The first finger stays where it is, and the second slides. */
    async pinch(still, from, to) {
      await hand.land(0, still);
      await hand.land(1, from);
      for (const share of [0.1, 0.4, 0.7, 1])
        await hand.slide(1, { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) });
      await hand.lift(1);
      await hand.lift(0);
    },
  };
  return hand;
}

async function zoomIn(page) {
  const { x, y } = middleOf(await page.getByTestId('board').boundingBox());
  await (await handOn(page)).pinch({ x, y }, { x: x + 20, y: y + 20 }, { x: x + 140, y: y + 140 });
}

for (const [where, beyond] of [
  ['just above the board', ({ y }) => y - 4],
  ['on the palette', ({ y, height }) => y + height + 30],
]) {
  test(`a pinch with one finger ${where} zooms and marks nothing`, async ({ page }) => {
    await openAnyLevel(page, 'nonogram', 300);
    const { width } = await gridBox(page);
    const board = await page.getByTestId('board').boundingBox();
    const still = { x: 200, y: beyond(board) };
    const towardMiddle = Math.sign(middleOf(board).y - still.y);
    const [from, to] = [110, 280].map((away) => ({ x: 200, y: still.y + away * towardMiddle }));
    await (await handOn(page)).pinch(still, from, to);
    expect((await gridBox(page)).width).toBeGreaterThan(1.5 * width);
    expect(marked(await gameOn(page))).toEqual([]);
  });
}

test('a zoomed drag stops at the pinned clues and at the edge of the window', async ({ page }) => {
  const { puzzle } = await openAnyLevel(page, 'nonogram', 300);
  await zoomIn(page);
  const [board, grid] = [await page.getByTestId('board').boundingBox(), await gridBox(page)];
  const y = board.y + board.height - 60;
  const hand = await handOn(page);
  await hand.land(0, { x: 250, y });
  for (const x of [359, 0]) await hand.slide(0, { x, y });
  await hand.lift(0);
  const centres = marked(await gameOn(page)).map(
    (cell) => grid.x + (((cell % puzzle.width) + 0.5) * grid.width) / puzzle.width,
  );
  expect(centres.length).toBeGreaterThanOrEqual(5);
  expect(Math.min(...centres)).toBeGreaterThan(board.x + 0.29 * board.width);
  expect(Math.max(...centres)).toBeLessThan(board.x + board.width);
});

test('a pause and a nudge keep the zoom', async ({ page }) => {
  await page.clock.install();
  await openAnyLevel(page, 'nonogram', 169);
  const whole = await gridBox(page);
  await zoomIn(page);
  const zoomed = await gridBox(page);
  expect(zoomed.width).toBeGreaterThan(whole.width);
  await button(page, 'Pause').tap();
  await page.getByTestId('paused').getByRole('button').tap();
  expect(await gridBox(page)).toEqual(zoomed);
  await page.clock.fastForward(91000);
  await expect(page.getByTestId('nudge')).toBeVisible();
  expect((await gridBox(page)).width).toBeCloseTo(zoomed.width);
});

test('a tap that rolls 5 pixels over a border marks one cell', async ({ page }) => {
  const { puzzle } = await openAnyLevel(page, 'nonogram', 300);
  const finger = await fingerOn(page, puzzle);
  const cell = (await gridBox(page)).width / puzzle.width;
  await finger.drag([2.95, 0.5], [2.95 + 5 / cell, 0.5]);
  expect(marked(await gameOn(page))).toEqual([2]);
});

test('with two thumbs, a digit goes to the cell that was touched before its key', async ({ page }) => {
  const game = await openAnyLevel(page, 'sudoku', 61);
  const { width } = game.puzzle;
  const { inPage } = await fingerOn(page, game.puzzle);
  const [[first, firstDigit], [second, secondDigit]] = movesToSolve(game);
  const cell = (spot) => inPage([(spot % width) + 0.5, Math.floor(spot / width) + 0.5]);
  const key = async (digit) => middleOf(await page.getByTestId(`key-${digit}`).boundingBox());
  const hand = await handOn(page);

  await hand.land(0, cell(second));
  await hand.land(1, await key(secondDigit));
  await hand.lift(0);
  await hand.land(0, cell(first));
  await hand.lift(1);
  await hand.land(1, await key(firstDigit));
  await hand.lift(1);
  await hand.lift(0);
  const { cells, undoStack } = await gameOn(page);
  expect([cells.marks[first], cells.marks[second], undoStack.length]).toEqual([firstDigit, secondDigit, 2]);
});

test('a quick stroke does not swallow the next tap, and quick taps on Undo all count', async ({ page }) => {
  const { puzzle } = await openAnyLevel(page, 'nonogram', 300);
  const finger = await fingerOn(page, puzzle);
  const undo = middleOf(await page.getByTestId('undo').boundingBox());
  const hand = await handOn(page);
  for (const y of [0.5, 1.5, 2.5]) await finger.drag([0.5, y], [4.5, y], [9.5, y]);
  await hand.tap(undo);
  await hand.tap(undo);
  expect((await gameOn(page)).undoStack).toHaveLength(1);
  await expect(page.getByTestId('rewritten')).toBeAttached();
});

test.describe('the second tap of a double tap', () => {
  /** The page's clock stands still meanwhile, so that a slow machine does not part the taps. */
  async function doubleTap(page, control, comesUp) {
    await control.tap({ trial: true });
    const point = middleOf(await control.boundingBox());
    const hand = await handOn(page);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await hand.tap(point);
    await page.clock.runFor(100);
    await comesUp.waitFor({ state: 'attached' });
    await page.clock.runFor(100);
    await hand.tap(point);
    await page.clock.resume();
  }
  test.beforeEach(({ page }) => page.clock.install());

  test('on Play does nothing to the puzzle', async ({ page }) => {
    await seed(page, TUTORIALS_SEEN);
    await launch(page);
    await page.getByRole('tab', { name: 'Free Play' }).tap();
    await doubleTap(page, button(page, /^Play/), page.getByRole('grid'));
    expect(await gameOn(page)).toMatchObject({ hintsUsed: 0, undoStack: [] });
    await expect(page.getByTestId('hint')).toBeVisible();
  });

  test('on Hint does not apply it, nor one on Resume mark the board', async ({ page }) => {
    await openAnyLevel(page, 'slant', 61);
    await doubleTap(page, page.getByTestId('hint'), page.getByTestId('hint-text'));
    await button(page, 'Close').tap();
    await button(page, 'Pause').tap();
    await doubleTap(page, page.getByTestId('paused').getByRole('button'), page.getByRole('grid'));
    expect((await gameOn(page)).undoStack).toEqual([]);
  });

  test("on a tutorial's Next does not skip a step", async ({ page }) => {
    await launch(page);
    await page.getByTestId('daily-1').tap();
    await doubleTap(page, button(page, 'Next'), page.getByText(/^Step 2 of/));
    await expect(page.getByText(/^Step 2 of/)).toBeVisible();
  });
});

test("Time's up outlasts taps that were meant for the board, and the shortcuts", async ({ page }) => {
  await page.clock.install();
  await openAnyLevel(page, 'slant', 61, { timerLimitMs: 300000 });
  await page.getByTestId('clock').tap();
  await expect(page.getByTestId('running-timer')).toContainText(/\d:\d\d left/);
  await button(page, 'Cancel').tap();
  await page.clock.fastForward(300000);
  const title = page.getByRole('heading', { name: "Time's up" });
  await title.waitFor();
  await untilSettled(page);
  await (await handOn(page)).tap({ x: 180, y: 150 });
  await page.keyboard.press('s');
  await expect(page.getByTestId('settings')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(title).toBeVisible();
  await page.keyboard.press('q');
  await expect(page.getByTestId('puzzle')).toBeHidden();
});

test('a hint shows the whole board, and closing it brings the zoom back', async ({ page }) => {
  await openAnyLevel(page, 'nonogram', 169);
  const whole = await gridBox(page);
  await zoomIn(page);
  const zoomed = await gridBox(page);
  expect(zoomed.width).toBeGreaterThan(whole.width);
  await page.keyboard.press('h');
  await expect(page.getByTestId('hint-text')).toBeVisible();
  expect((await gridBox(page)).width).toBeLessThanOrEqual(whole.width);
  await page.keyboard.press('Escape');
  await expect.poll(() => gridBox(page)).toEqual(zoomed);
});
