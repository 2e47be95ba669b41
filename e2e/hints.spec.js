import { translator } from '../cli/translator.js';
import { MARKS, newGame, play } from '../play/game.js';
import { applyHint, findHint } from '../play/hints/hint.js';
import { findNudge, NUDGE_AFTER_MS } from '../play/hints/nudge.js';
import { hasCredit } from '../play/hints/payment.js';
import { stepSentence, techniqueName, walkSentences } from '../play/hints/words.js';
import { mistakesOf, viewOf } from '../play/judge.js';
import { generate } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { connectGamepad, gameOn, movesToSolve, openFreePlay, playByTouch, savedGame, TUTORIALS_SEEN } from './board.js';
import { button, expect, launch, seed, settings, test } from './fixtures.js';

const t = translator('en');

const gameOf = (type, difficulty) => newGame(generate(typeById(type), { difficulty, seed: 'hints' }));

/** The first of some games whose hint passes `suits`. */
function positionWhere(games, suits) {
  for (const game of games) {
    const hint = findHint(game);
    if (hint && suits(hint)) return { game, hint };
  }
  throw new Error('No position has such a hint');
}

function* playedByHints(type) {
  for (const difficulty of ['hard', 'expert', 'extreme']) {
    let game = gameOf(type, difficulty);
    for (let hint = findHint(game); hint; hint = findHint(game)) yield (game = applyHint(game, hint));
  }
}

function* withOneWrongDiagonal() {
  for (const game of playedByHints('slant')) {
    for (const [spot, mark] of movesToSolve(game)) yield play(game, [[MARKS, spot, 3 - mark]]);
  }
}

const reopen = async (page, { puzzle }) => {
  await launch(page);
  await openFreePlay(page, t(`${puzzle.type}:name`), t(`app:difficulty.${puzzle.difficulty}`));
};

async function open(page, game, records) {
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame(game), ...records });
  await reopen(page, game);
}

const panel = (page) => page.getByRole('dialog', { name: 'Hint' });
const expectBalance = (page, count) => expect(page.getByTestId('hint')).toHaveText(new RegExp(`${count}Hint$`));

test('a chain is one hint of several pages, and Apply is one move', async ({ page }) => {
  const { game, hint } = positionWhere(
    playedByHints('skyscrapers'),
    ({ pages }) => pages.length > 1 && !pages.some(({ walk }) => walk),
  );
  await open(page, game);
  await page.getByTestId('hint').tap();
  for (const [index, step] of hint.pages.entries()) {
    if (index > 0) await page.getByTestId('hint-next').tap();
    await expect(page.getByTestId('hint-page')).toHaveText(`${index + 1} of ${hint.pages.length}`);
    await expect(page.getByTestId('hint-text')).toHaveText(stepSentence(t, game.puzzle.type, step));
    await expect(page.getByTestId('hint-place')).toContainText(/rows? \d.*, columns? \d/);
  }
  await page.getByTestId('apply').tap();
  await expectBalance(page, 4);
  expect((await gameOn(page)).cells).toEqual(applyHint(game, hint).cells);
  await page.getByTestId('undo').tap();
  expect((await gameOn(page)).cells).toEqual(game.cells);
});

test('a walk can be passed over for the next page', async ({ page }) => {
  const { game, hint } = positionWhere(playedByHints('sudoku'), ({ pages }) => pages.length > 1 && pages[0].walk);
  await open(page, game);
  await page.getByTestId('hint').tap();
  await page.getByTestId('hint-skip').tap();
  await expect(page.getByTestId('hint-text')).toHaveText(stepSentence(t, 'sudoku', hint.pages[1]));
});

test('the what-if behind a wrong mark is walked part by part, by keyboard', async ({ page }) => {
  const { game, hint } = positionWhere(withOneWrongDiagonal(), ({ pages }) => pages[0].walk?.length > 3);
  await open(page, game);
  await page.keyboard.press('h');
  await expect(panel(page)).toContainText('It forces the numbered steps');
  for (const sentence of walkSentences(t, game.puzzle.type, hint.pages[0])) {
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('hint-text')).toHaveText(sentence);
    await expect(page.getByRole('log')).toContainText(sentence);
  }
  await expect(page.getByTestId('hint-place')).toContainText('A rule breaks');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('grid')).toBeFocused();
  expect((await gameOn(page)).cells).toEqual(applyHint(game, hint).cells);
});

test('a wrong mark that breaks no rule is pointed out, to remove or to undo to before', async ({ page }) => {
  const blank = gameOf('slant', 'medium');
  const right = movesToSolve(blank);
  const isQuiet = ({ puzzle, cells }) => mistakesOf(viewOf(puzzle, cells)).length === 0;
  const withWrong = ([spot, mark]) =>
    [right[0], [spot, 3 - mark], right[1]].reduce((game, move) => play(game, [[MARKS, ...move]]), blank);
  const game = right.slice(2).map(withWrong).find(isQuiet);
  const marksLeft = async () => (await gameOn(page)).cells.marks.filter(Boolean).length;
  await open(page, game);

  await page.getByTestId('hint').tap();
  await expect(panel(page)).toContainText('Wrong mark');
  await button(page, 'Remove').tap();
  expect(await marksLeft()).toBe(2);

  await page.getByTestId('undo').tap();
  await page.getByTestId('hint').tap();
  await button(page, 'Undo to before').tap();
  expect(await marksLeft()).toBe(1);
  await expect(page.getByTestId('redo')).toBeEnabled();
});

test('check 3: five hints empty the wallet, and the button is then disabled with a link to the Store', async ({
  page,
}) => {
  const game = gameOf('sudoku', 'easy');
  await open(page, game);
  for (let left = 5; left > 1; left--) {
    await expectBalance(page, left);
    await page.getByTestId('hint').tap();
    await page.getByTestId('apply').tap();
  }
  await page.getByTestId('hint').tap();
  const lastHint = await page.getByTestId('hint-text').textContent();
  await gameOn(page);

  // The last hint is free to read again, also after a relaunch.
  await reopen(page, game);
  await expectBalance(page, 0);
  await page.getByTestId('hint').tap();
  await expect(page.getByTestId('hint-text')).toHaveText(lastHint);
  await page.getByTestId('apply').tap();

  await expect(page.getByTestId('hint')).toBeDisabled();
  await expect(page.getByTestId('no-hints')).toContainText('No hints left');
  expect((await gameOn(page)).hintsUsed).toBe(5);
  await page.getByRole('link', { name: 'Store' }).tap();
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
});

test('a double tap on Hint spends one, and a double tap on Apply spends no more', async ({ page }) => {
  await open(page, gameOf('sudoku', 'easy'));
  const { x, y, width, height } = await page.getByTestId('hint').boundingBox();
  const middle = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.dblclick(middle.x, middle.y);
  await expect(panel(page)).toBeVisible();
  await page.getByTestId('apply').click();
  await page.mouse.click(middle.x, middle.y);
  await expect(panel(page)).toBeHidden();
  await expectBalance(page, 4);
});

test('the board stays in play under a hint, which closes once the player has made its move', async ({ page }) => {
  const game = gameOf('slant', 'easy');
  const applied = applyHint(game, findHint(game)).cells.marks;
  await open(page, game);
  await page.getByTestId('hint').tap();
  await expect(page.getByTestId('apply')).toBeInViewport({ ratio: 1 });
  await playByTouch(
    page,
    game,
    movesToSolve(game).filter(([spot]) => applied[spot] !== 0),
  );
  await expect(panel(page)).toBeHidden();
  expect(hasCredit(await gameOn(page))).toBe(false);
});

test('the technique links to the guide, and a D-pad works the panel', async ({ page }) => {
  await open(page, gameOf('sudoku', 'easy'));
  await page.getByTestId('hint').tap();
  await panel(page).getByRole('link').tap();
  await expect(page.getByTestId('technique')).toBeVisible();
  const press = await connectGamepad(page);
  await press('back');
  await expect(panel(page)).toBeVisible();
  await press('back', 'hint', 'select');
  const played = await gameOn(page);
  expect([played.hintsUsed, hasCredit(played)]).toEqual([1, false]);
});

for (const [width, height] of [
  [360, 740],
  [320, 568],
  [740, 360],
]) {
  test(`the hint never covers the board at ${width}x${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await open(page, gameOf('sudoku', 'easy'));
    await page.getByTestId('hint').tap();
    await expect(page.getByTestId('apply')).toBeInViewport({ ratio: 1 });
    await gameOn(page);
    const [board, hint] = [await page.getByTestId('board').boundingBox(), await panel(page).boundingBox()];
    expect(board.y + board.height <= hint.y || board.x + board.width <= hint.x).toBe(true);
    await expect(page.getByTestId('board')).toBeInViewport({ ratio: 1 });
  });
}

for (const [type, width, height] of [
  ['kakuro', 360, 740],
  ['sudoku', 390, 844],
  ['sudoku', 820, 1180],
]) {
  test(`a ${type} board stays where it is under a hint at ${width}x${height}`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await open(page, gameOf(type, 'expert'));
    await gameOn(page);
    const before = await page.getByTestId('board').boundingBox();
    await page.getByTestId('hint').tap();
    await expect(page.getByTestId('apply')).toBeInViewport({ ratio: 1 });
    expect(await page.getByTestId('board').boundingBox()).toEqual(before);
  });
}

test('the nudge comes after 90 s of running clock, is spoken, costs nothing and goes on any input', async ({
  page,
}) => {
  const game = gameOf('sudoku', 'easy');
  const nudge = page.getByTestId('nudge');
  await page.clock.install();
  await open(page, game);
  await button(page, 'Pause').tap();
  await page.clock.fastForward(2 * NUDGE_AFTER_MS);
  await page.getByTestId('paused').getByRole('button').tap();
  await page.clock.fastForward(NUDGE_AFTER_MS - 20000);
  await expect(page.getByTestId('clock')).toHaveText(/^1:[12]/);
  await expect(nudge).toHaveCount(0);

  await page.clock.fastForward(20000);
  await expect(nudge).toBeVisible();
  await expect(page.getByRole('log')).toContainText(/There is a step to find in (rows?|column) \d/);
  await playByTouch(page, game, movesToSolve(game).slice(0, 1));
  await expect(nudge).toHaveCount(0);
  await expectBalance(page, 5);
});

test("the nudge's message names the technique and opens its lesson, for free", async ({ page }) => {
  const game = gameOf('sudoku', 'easy');
  const name = techniqueName(t, 'sudoku', findNudge(game).step.technique);
  await page.clock.install();
  await open(page, game);
  await page.clock.fastForward(NUDGE_AFTER_MS + 1000);
  await page.getByTestId('tip').tap();
  await expect(page.getByTestId('tip')).toContainText(`Look for: ${name}`);
  await expect(page.getByTestId('nudge')).toBeVisible();
  await expectBalance(page, 5);
  await page.getByTestId('tip').tap();
  await expect(page.getByTestId('technique')).toContainText(name);
});

test('what the notes already show is read for free behind one line', async ({ page }) => {
  const { game, hint } = positionWhere(playedByHints('skyscrapers'), ({ groundwork }) => groundwork.length > 0);
  const { pages } = hint.withGroundwork();
  await open(page, game);
  await page.getByTestId('hint').tap();
  await page.getByTestId('groundwork').tap();
  await expect(page.getByTestId('hint-page')).toHaveText(`1 of ${pages.length}`);
  await expect(page.getByTestId('hint-text')).toHaveText(stepSentence(t, 'skyscrapers', pages[0]));
  await page.keyboard.press('Escape');
  await expectBalance(page, 4);
});

test('the nudge stays away when its setting is off', async ({ page }) => {
  await page.clock.install();
  await open(page, gameOf('sudoku', 'easy'), settings({ nudges: false }));
  await page.clock.fastForward(2 * NUDGE_AFTER_MS);
  await expect(page.getByTestId('clock')).toHaveText(/^3:/);
  await expect(page.getByTestId('nudge')).toHaveCount(0);
});
