import { times } from '../engine/lists.js';
import { clockText } from '../play/dates.js';
import { MARKS, newGame, play } from '../play/game.js';
import { ladderPuzzle } from '../play/bundled.js';
import { gameOn, movesToSolve, openLevel, playByTouch, savedGame, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, test } from './fixtures.js';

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

test('with the browser’s storage full, old games are removed only after asking', async ({ page }) => {
  const old = times(60, (index) => newGame(ladderPuzzle('lits', index + 1)));
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await page.evaluate(
    (records) => {
      for (const [key, data] of records) localStorage[key] = JSON.stringify({ version: 1, data });
      localStorage.filler = '';
      for (let size = 1 << 22; size > 0; size >>= 1) {
        try {
          localStorage.filler += 'x'.repeat(size);
        } catch {}
      }
    },
    old.flatMap((game) => Object.entries(savedGame(game))),
  );
  const gamesSaved = () => page.evaluate(() => Object.keys(localStorage).filter((key) => /^game\//.test(key)).length);
  await launch(page);
  await openLevel(page, 'slant');

  await button(page, 'Make room').tap();
  await button(page, 'Cancel').tap();
  expect(await gamesSaved()).toBe(60);
  await button(page, 'Make room').tap();
  await expect(page.getByTestId('confirm')).toContainText('Remove 50 unfinished puzzles?');
  await button(page, 'Remove').tap();
  await expect(page.getByTestId('save-failed')).toBeHidden();
  expect(await gamesSaved()).toBe(11);
});

test('a reload keeps the clock to the second', async ({ page }) => {
  await page.clock.install();
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'slant');
  const { id } = await gameOn(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10000);
  await page.clock.runFor(4000);
  const shown = await page.getByTestId('clock').textContent();
  await page.reload();
  const { data } = await page.evaluate((key) => JSON.parse(localStorage[key]), `game/${id}`);
  expect(clockText(data.elapsedMs)).toBe(shown);
});

test('5,000 moves survive a reload, and undo and redo go on from them', async ({ page }) => {
  const puzzle = ladderPuzzle('slant', 1);
  const long = times(5000, (move) => [[MARKS, 0, 1 + (move % 2)]]).reduce(play, newGame(puzzle));
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame(long) });
  await launch(page);
  await openLevel(page, 'slant');
  for (const tool of ['undo', 'undo', 'redo']) await page.getByTestId(tool).tap();
  await launch(page);
  await openLevel(page, 'slant');
  const { undoStack, redoStack, cells } = await gameOn(page);
  expect([undoStack.length, redoStack.length, cells.marks[0]]).toEqual([4999, 1, 1]);
});

test('a saved game that does not fit its board is set aside, and the level can be played', async ({ page }) => {
  const game = newGame(ladderPuzzle('slant', 1));
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame({ ...game, puzzle: { ...game.puzzle, givens: {} } }) });
  await launch(page);
  await openLevel(page, 'slant');
  await expect(page.getByTestId('toast')).toContainText('could not be read');
});
