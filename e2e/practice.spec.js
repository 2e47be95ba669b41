import { translator } from '../cli/translator.js';
import { MARKS } from '../play/game.js';
import { tutorialOf } from '../play/lessons.js';
import { exerciseOf } from '../play/practice/exercise.js';
import { positionOf, techniquesOf } from '../play/practice/positions.js';
import { typeById } from '../puzzles/index.js';
import {
  cellAt,
  connectGamepad,
  fingerOn,
  openLevel,
  playByKeyboard,
  playByTouch,
  solveByTouch,
  TUTORIALS_SEEN,
  untilSettled,
} from './board.js';
import { button, expect, launch, seed, solvedLevels, test } from './fixtures.js';

const t = translator('en');
const prompt = (page) => page.getByTestId('prompt');
const back = (page) => button(page, 'Back').last().tap();
const savedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^(game|progress)\//.test(key)));

test.use({ viewport: { width: 360, height: 640 } });

async function openPractice(page, type, technique) {
  await launch(page);
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await page.getByTestId(`ladder-${type}`).tap();
  await button(page, 'How to play').tap();
  await page.getByRole('tab', { name: 'Techniques' }).tap();
  const row = techniquesOf(type).findIndex(({ id }) => id === technique);
  await page.getByTestId('technique-row').nth(row).tap();
  await expect(page.getByTestId('spot')).toContainText(t(`${type}:techniques.${technique}.spot`));
  await button(page, 'Practise').tap();
  await page.getByRole('grid').waitFor();
  await untilSettled(page);
}

const exerciseAt = (type, technique, number) => exerciseOf(positionOf(type, technique, number));
const firstMove = ({ moves }) => [moves[0].slice(1)];

// One technique of each input style. Pointing strikes a note, with the keys that write a digit.
for (const [type, technique] of [
  ['akari', 'only-light'],
  ['slant', 'diamond'],
  ['sudoku', 'pointing'],
  ['fillomino', 'only-exit'],
  ['masyu', 'line-goes-on'],
  ['shikaku', 'only-rectangle'],
]) {
  test(`${type}: ${technique} is practised by touch and by keyboard, and ticked off`, async ({ page }) => {
    await openPractice(page, type, technique);
    const [first, second] = [1, 2].map((number) => exerciseAt(type, technique, number));
    await playByTouch(page, first.game, firstMove(first));
    await expect(prompt(page)).toContainText('You found it');
    await button(page, 'Next position').tap();
    await expect(page.getByText('Practice 2 of 5')).toBeVisible();
    await playByKeyboard(page, second.game, firstMove(second));
    await expect(prompt(page)).toContainText('You found it');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Practice 3 of 5')).toBeVisible();

    await back(page);
    await back(page);
    await expect(page.getByTestId('found')).toHaveCount(1);
    await expect.poll(() => savedKeys(page)).toEqual(['progress/techniques']);
  });
}

test('Show me goes from the area to the evidence to the walk, for free and without a tick', async ({ page }) => {
  await openPractice(page, 'sudoku', 'xy-chain');
  for (const words of ['tinted area', 'evidence']) {
    await page.getByTestId('show-me').tap();
    await expect(prompt(page)).toContainText(words);
  }
  await page.getByTestId('show-me').tap();
  await button(page, 'Show steps').tap();
  await expect(page.getByTestId('hint-page')).toContainText('Step 1 of');
  await page.getByTestId('apply').tap();
  await expect(prompt(page)).toContainText('That is the move');
  await back(page);
  await back(page);
  await expect(page.getByTestId('technique-row').first()).toBeVisible();
  await expect(page.getByTestId('found')).toHaveCount(0);
  expect(await savedKeys(page)).toEqual([]);
});

test('a wrong move gets its reason, and can be taken back', async ({ page }) => {
  await openPractice(page, 'slant', 'diamond');
  const { game, moves } = exerciseAt('slant', 'diamond', 1);
  await playByTouch(page, game, [[moves[0][1], 3 - moves[0][2]]]);
  await expect(page.getByTestId('hint-text')).toContainText('cannot be right');
  await button(page, 'Remove').tap();
  await expect(prompt(page)).toContainText('Find it');
});

test('the tutorial takes each move from the player', async ({ page }) => {
  await launch(page);
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await page.getByTestId('ladder-sudoku').tap();
  await button(page, 'Play level 1').tap();
  for (const [index, { game, moves }] of tutorialOf('sudoku').exercises.entries()) {
    await button(page, 'Next').tap();
    await expect(prompt(page)).toContainText('Your turn');
    const marks = moves.filter(([layer]) => layer === MARKS).map((edit) => edit.slice(1));
    await (index === 0 ? playByKeyboard : playByTouch)(page, game, marks);
    await expect(prompt(page)).toContainText("That's it");
  }
  await button(page, 'Next').tap();
  await button(page, 'Done').tap();
  await expect(page.getByTestId('puzzle')).toBeVisible();
});

test('the result leads through the key steps and back', async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'slant');
  await solveByTouch(page);
  await button(page, 'Key steps').tap();
  for (const number of [1, 2, 3]) {
    await expect(page.getByText(`Key step ${number} of 3`)).toBeVisible();
    await page.getByTestId('apply').tap();
  }
  await expect(page.getByTestId('result')).toContainText('0Hints used');
});

test('a solved level offers its key steps again', async ({ page }) => {
  await seed(page, { ...TUTORIALS_SEEN, ...solvedLevels('sudoku', 1) });
  await launch(page);
  await openLevel(page, 'sudoku');
  await page.getByText("See this puzzle's key steps").tap();
  await expect(page.getByTestId('hint-text')).toBeVisible();
});

test('a controller gets through the tutorial without making a move', async ({ page }) => {
  await openTutorial(page, 'slant');
  const press = await connectGamepad(page);
  for (const step of [2, 3, 4]) {
    await expect(page.getByText(`Step ${step} of 5`)).toBeVisible();
    await untilSettled(page);
    await press('right', 'back');
    await expect(button(page, 'Next')).toBeFocused();
    await press('select');
  }
  await expect(button(page, 'Done')).toBeFocused();
});

async function openTutorial(page, type) {
  await launch(page);
  await page.getByRole('tab', { name: 'Ladders' }).tap();
  await page.getByTestId(`ladder-${type}`).tap();
  await button(page, 'Play level 1').tap();
  await button(page, 'Next').tap();
  return fingerOn(page, tutorialOf(type).puzzle);
}

const middleOf = ({ puzzle: { width } }, cell) => [(cell % width) + 0.5, Math.floor(cell / width) + 0.5];

test('the tutorial takes back a wrong move and no right one, and starts a step with its mark', async ({ page }) => {
  const finger = await openTutorial(page, 'hitori');
  await finger.drag([2.5, 1.5]);
  await expect(prompt(page)).toContainText('Not that one');
  for (const x of [0.5, 2.5]) await finger.drag([x, 0.5]);
  await expect(cellAt(page, 2, 3)).toHaveAccessibleName(/empty/);
  for (const column of [1, 3]) await expect(cellAt(page, 1, column)).toHaveAccessibleName(/shaded(?!.*mistake)/);
  for (const step of [3, 4]) {
    await button(page, 'Next').tap();
    await expect(page.getByText(`Step ${step} of`)).toBeVisible();
  }
  await expect(page.getByRole('radio', { name: 'Circle' })).toBeChecked();
  await expect(prompt(page)).toContainText('Tap a cell');
});

test('practice starts with the mark that answers, and removes only a wrong move', async ({ page }) => {
  await openPractice(page, 'hitori', 'beside-shaded');
  await expect(page.getByRole('radio', { name: 'Circle' })).toBeChecked();
  const { game, moves } = exerciseAt('hitori', 'beside-shaded', 1);
  const solution = typeById('hitori').input.solutionMarks(game.puzzle);
  const shaded = solution.findIndex((mark, cell) => mark !== moves[0][2] && game.cells.marks[cell] === 0);
  const finger = await fingerOn(page, game.puzzle);
  for (const cell of [shaded, moves[0][1]]) await finger.drag(middleOf(game, cell));
  await button(page, 'Remove').tap();
  await expect(prompt(page)).toContainText('That is the move');
});

test('New here leads through the lessons that it names', async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'hitori');
  await page.getByText('New here: Beside a shaded cell, Repeat, Sandwich').tap();
  for (const name of ['Repeat', 'Sandwich', 'Triple']) {
    await button(page, 'Next').tap();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('a hinted first solve claims no personal best', async ({ page }) => {
  await seed(page, TUTORIALS_SEEN);
  await launch(page);
  await openLevel(page, 'slant');
  await page.getByTestId('hint').tap();
  await page.keyboard.press('Escape');
  await solveByTouch(page);
  await expect(page.getByTestId('result')).toContainText('a hint was used');
  await expect(page.getByTestId('result')).not.toContainText(/best/i);
});
