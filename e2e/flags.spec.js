import { translator } from '../cli/translator.js';
import { ladderPuzzle } from '../play/bundled.js';
import { newGame } from '../play/game.js';
import {
  cellAt,
  fingerOn,
  gameOn,
  movesToSolve,
  openFreePlay,
  playByTouch,
  savedGame,
  TUTORIALS_SEEN,
} from './board.js';
import { expect, launch, seed, settings, test } from './fixtures.js';

const t = translator('en');

/** Opens a Ladder's puzzle as a Free Play game, which needs no level unlocked. */
async function open(page, type, level, records) {
  const puzzle = ladderPuzzle(type, level);
  const game = newGame({ ...puzzle, id: `free-${type}-${puzzle.difficulty}-${puzzle.seed}`, source: 'free' });
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame(game), ...records });
  await launch(page);
  await openFreePlay(page, t(`${type}:name`), t(`app:difficulty.${puzzle.difficulty}`));
  await gameOn(page);
  return game;
}

const status = (page) => page.getByTestId('status');
const centre = (row, column) => [column - 0.5, row - 0.5];

test('Fillomino flags the number just typed, and not the givens round it', async ({ page }) => {
  const game = await open(page, 'fillomino', 1);
  await playByTouch(page, game, [[13, 2]]);
  await expect(cellAt(page, 4, 2)).toHaveAccessibleName(/mistake/);
  await expect(page.getByRole('gridcell', { name: /mistake/ })).toHaveCount(1);
});

test('Slant raises no alarm between two taps, and does for a diagonal left standing', async ({ page }) => {
  const finger = await fingerOn(page, (await open(page, 'slant', 61)).puzzle);
  await finger.drag(centre(2, 1));
  await finger.drag(centre(2, 1));
  await expect(cellAt(page, 2, 1)).toHaveAccessibleName(/rising/);
  await expect(page.getByRole('log')).not.toContainText('Mistake.');
  await finger.drag(centre(2, 1));
  await finger.drag(centre(2, 1));
  await expect(page.getByRole('log')).toContainText('Mistake.');
});

test('Numberlink says why joined pairs are not enough', async ({ page }) => {
  const finger = await fingerOn(page, (await open(page, 'numberlink', 65)).puzzle);
  for (const path of ['21 31 41 42', '22 23 24', '33 43 53', '45 55 54']) {
    await finger.drag(...path.split(' ').map((stop) => centre(...stop)));
  }
  await expect(status(page)).toHaveText(/^Not solved yet\. Paths must fill every cell/);
  await expect(page.getByRole('log')).toContainText('Not solved yet.');
  await expect(cellAt(page, 1, 1)).toHaveAccessibleName(/needs another look/);
});

test('the flag on a line goes while a drag erases it', async ({ page }) => {
  const finger = await fingerOn(page, (await open(page, 'numberlink', 65)).puzzle);
  await finger.drag(centre(2, 1), centre(2, 2));
  await expect(status(page)).toHaveText('This path joins the 1 to the 2.');
  await finger.touch('touchStart', centre(2, 1));
  await finger.touch('touchMove', centre(2, 2));
  await expect(status(page)).toHaveText(t('puzzle:status.lines'));
});

test('with Show mistakes off, a full and wrong board says why it is not solved', async ({ page }) => {
  const game = await open(page, 'sudoku', 1, settings({ showMistakes: false }));
  const [[spot, digit], ...rest] = movesToSolve(game);
  await playByTouch(page, game, [[spot, (digit % game.puzzle.width) + 1]]);
  await expect(status(page)).toHaveText(t('puzzle:status.digits'));
  await playByTouch(page, game, rest);
  await expect(status(page)).toHaveText(/^Not solved yet\. This row has more than one/);
});
