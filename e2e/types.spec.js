import { translator } from '../cli/translator.js';
import { MARKS, withEdits } from '../play/game.js';
import { mistakesOf, viewOf } from '../play/judge.js';
import { TYPES } from '../puzzles/index.js';
import {
  connectGamepad,
  gameOn,
  movesToSolve,
  openFreePlay,
  openLevel,
  playByTouch,
  solveByGamepad,
  solveByKeyboard,
  solveByTouch,
  TUTORIALS_SEEN,
  chooseTool,
} from './board.js';
import { expect, launch, seed, test } from './fixtures.js';

const t = translator('en');

/** The same mark on each spot in turn, or one rectangle over the whole board, up to the move that breaks a rule. */
function movesToBreakARule({ puzzle, cells }) {
  const { type, locked } = viewOf(puzzle, cells);
  const everywhere = locked.flatMap((isLocked, spot) => (isLocked ? [] : [[spot, 1]]));
  const moves = type.input.style === 'rectangles' ? [[0, cells.marks.length]] : everywhere;
  const after = (count) =>
    withEdits(
      cells,
      moves.slice(0, count).map((move) => [MARKS, ...move]),
    );
  return moves.slice(0, 1 + moves.findIndex((_, index) => mistakesOf(viewOf(puzzle, after(index + 1))).length > 0));
}

test.beforeEach(async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
});

for (const { id } of TYPES) {
  test(`${id}: a generated puzzle is solved by touch, with a mistake, a hint and a reload`, async ({ page }) => {
    await openFreePlay(page, t(`${id}:name`));
    const blank = await gameOn(page);
    const flagged = page.getByRole('gridcell', { name: /mistake/ });
    const reminder = await page.getByTestId('status').textContent();

    await playByTouch(page, blank, movesToBreakARule(blank));
    await expect(page.getByTestId('status')).not.toHaveText(reminder);
    await expect(page.getByRole('log')).toContainText('Mistake.');
    await chooseTool(page, 'restart');
    await expect(page.getByTestId('status')).toHaveText(reminder);
    await expect(flagged).toHaveCount(0);

    await playByTouch(page, blank, movesToSolve(blank).slice(0, 1));
    await page.getByTestId('hint').tap();
    await expect(page.getByTestId('hint-text')).toHaveText(/^[^{}$]{30,}$/);
    await page.getByTestId('apply').tap();
    const played = await gameOn(page);
    expect(played.hintsUsed).toBe(1);

    await launch(page);
    await openFreePlay(page, t(`${id}:name`));
    await expect(page.getByTestId('undo')).toBeEnabled();
    expect(await gameOn(page)).toMatchObject({ id: played.id, cells: played.cells, undoStack: played.undoStack });

    await solveByTouch(page);
    await expect(page.getByTestId('result')).toContainText('not ranked');
  });

  test(`${id}: one level is solved by keyboard alone, and the next by D-pad, Select and Back`, async ({ page }) => {
    await openLevel(page, id, 1);
    await solveByKeyboard(page);
    await expect(page.getByTestId('result')).toContainText('On no leaderboard');

    const press = await connectGamepad(page);
    await expect(page.getByTestId('result').getByRole('button', { name: 'Next level' })).toBeFocused();
    await press('select');
    await expect(page.getByText(/^Level 2 ·/)).toBeVisible();
    await solveByGamepad(page, press);
    await expect(page.getByTestId('result')).toContainText('Level 2');
  });
}
