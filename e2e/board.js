import { setTimeout } from 'node:timers/promises';
import { times } from '../engine/lists.js';
import { ladderPuzzle } from '../play/bundled.js';
import { coursesOf } from '../play/courses.js';
import { newGame } from '../play/game.js';
import { ACTIONS } from '../play/input/actions.js';
import { PICKER_COLUMNS } from '../play/input/hand.js';
import { styleOf } from '../play/input/styles/index.js';
import { viewOf } from '../play/judge.js';
import { centreOf } from '../puzzles/common/places.js';
import { TYPES } from '../puzzles/index.js';
import { launch, seed } from './fixtures.js';

/** Plays the open puzzle as a person would: by finger, by keyboard or by controller. It works for every type. */

/** The record for `seed` of a player who has seen every tutorial. */
export const TUTORIALS_SEEN = {
  'progress/tutorials': { tutorials: Object.fromEntries(TYPES.map(({ id }) => [id, true])) },
};

/** The record for `seed` that holds a game in progress. */
export const savedGame = (game) => ({ [`game/${game.id}`]: { ...game, updatedAt: 1, device: '00000000' } });

/** From Home. It resumes the open game of that type and difficulty, or starts the smallest. Names are as shown. */
export async function openFreePlay(page, typeName, difficultyName = 'Easy') {
  await page.getByRole('tab', { name: 'Free Play' }).click();
  await page.getByRole('radio', { name: typeName }).click();
  await page.getByRole('radio', { name: difficultyName }).click();
  const sizes = page.getByRole('radiogroup', { name: 'Size' }).getByRole('radio');
  const started = sizes.and(page.getByLabel('in progress'));
  await ((await started.count()) > 0 ? started : sizes).first().click();
  await page.getByRole('button', { name: /^(Play|Continue)/ }).click();
  await page.getByRole('grid').waitFor();
}

/** From Home. The level must be in view on the Ladder's first page. */
export async function openLevel(page, type, level = 1) {
  await page.getByRole('tab', { name: 'Ladders' }).click();
  await page.getByTestId(`ladder-${type}`).click();
  if (coursesOf(type).length > 1) await page.getByRole('tab', { name: 'Classic' }).click();
  await page.getByTestId(`level-${level}`).click();
  await page.getByRole('grid').waitFor();
}

/** Starts the app and opens any level's puzzle, with more `fields` in its game, in the place of level 1. */
export async function openAnyLevel(page, type, level, fields) {
  const game = newGame({ ...ladderPuzzle(type, level), id: `ladder-${type}-1` });
  await seed(page, { ...TUTORIALS_SEEN, ...savedGame({ ...game, ...fields }) });
  await launch(page);
  await openLevel(page, type);
  await untilSettled(page);
  return game;
}

export const cellAt = (page, row, column) =>
  page.getByRole('gridcell', { name: new RegExp(`^Row ${row}, column ${column}(,|$)`) });

/** The open game as it is saved, once the save has caught up. */
export async function gameOn(page) {
  const id = (await page.getByRole('gridcell').first().getAttribute('id')).replace(/-cell-0$/, '');
  const read = async (key) => {
    await new Promise((resolve) => window.setTimeout(resolve, 150));
    return JSON.parse(localStorage[key]).data;
  };
  return page.evaluate(read, `game/${id}`);
}

/** The `[spot, mark]`s that finish a game: wrong marks off first, then the real marks that it lacks. */
export function movesToSolve({ puzzle, cells }) {
  const { type, marks, locked } = viewOf(puzzle, cells);
  const real = (mark) => (mark === type.input.helperMark ? 0 : mark);
  const moves = type.input
    .solutionMarks(puzzle)
    .map((mark, spot) => [spot, real(mark)])
    .filter(([spot, mark]) => !locked[spot] && mark !== real(marks[spot]));
  return [...moves.filter(([, mark]) => mark === 0), ...moves.filter(([, mark]) => mark !== 0)];
}

/** Waits until a tap is no longer taken for the second of a double tap. Playwright's own taps wait by themselves. */
export const untilSettled = (page) => page.getByTestId('tap-shield').last().waitFor({ state: 'detached' });

/** Chooses from the Tools sheet, by the tool's name in code. */
export async function chooseTool(page, name) {
  await page.getByTestId('tools').tap();
  await page.getByTestId(`tool-${name}`).tap();
  await page.getByTestId('tools-sheet').waitFor({ state: 'detached' });
  await untilSettled(page);
}

/** Real touch events. Points are `[x, y]` in cells from the grid's corner. It rests for `pauseMs` after each lift. */
export async function fingerOn(page, { width }, { pauseMs = 0 } = {}) {
  await untilSettled(page);
  const client = await page.context().newCDPSession(page);
  const box = await page.getByRole('grid').boundingBox();
  const cell = box.width / width;
  const inPage = ([x, y]) => ({ x: box.x + x * cell, y: box.y + y * cell });
  const send = (type, points) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  const touch = (type, ...points) => send(type, points.map(inPage));
  async function lift() {
    await send('touchEnd', []);
    await setTimeout(pauseMs);
  }
  const keys = new Map();
  return {
    inPage,
    touch,
    lift,
    /** With one point, a tap. */
    async drag(first, ...rest) {
      await touch('touchStart', first);
      for (const point of rest) await touch('touchMove', point);
      await lift();
    },
    /** Taps a key of the pad, by its spoken name. */
    async key(name) {
      if (!keys.has(name))
        keys.set(name, await page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).boundingBox());
      const key = keys.get(name);
      await send('touchStart', [{ x: key.x + key.width / 2, y: key.y + key.height / 2 }]);
      await lift();
    },
  };
}

const stepsToCycle = (from, to) => (to - from + 3) % 3;
const tensIn = (number) => Math.floor(number / 10);
const repeat = (count, value) => times(count, () => value);

async function writeNumber(finger, place, mark) {
  await finger.drag(centreOf(place));
  for (const name of [mark % 10 || 'Erase', ...repeat(tensIn(mark), 'Add ten')]) await finger.key(name);
}

const BY_TOUCH = {
  shade: (finger, place) => finger.drag(centreOf(place)),
  async diagonals(finger, place, mark, before) {
    for (let tap = 0; tap < stepsToCycle(before, mark); tap++) await finger.drag(centreOf(place));
  },
  digits: writeNumber,
  numbers: writeNumber,
  // Half the edges are dragged and half tapped.
  lines: (finger, { x, y, w, h }) => (w > 0 ? finger.drag([x, y], [x + w, y]) : finger.drag([x, y + h / 2])),
  // A drag would reroute a path instead of making a wrong branch.
  paths: (finger, place) => finger.drag(centreOf(place)),
  rectangles: (finger, { x, y, w, h }) => finger.drag([x + 0.5, y + 0.5], [x + w - 0.5, y + h - 0.5]),
};

/** Makes `moves` on a game that stands as given. */
export async function playByTouch(page, game, moves, pace) {
  const { type, puzzle, marks } = viewOf(game.puzzle, game.cells);
  const finger = await fingerOn(page, puzzle, pace);
  for (const [spot, mark] of moves) {
    await (BY_TOUCH[type.input.variant] ?? BY_TOUCH[type.input.style])(
      finger,
      type.input.placeOfSpot(puzzle, spot, mark || undefined),
      mark,
      marks[spot],
    );
  }
}

/** Solves the open puzzle from wherever it stands, and waits for the result sheet. */
export async function solveByTouch(page) {
  const game = await gameOn(page);
  await playByTouch(page, game, movesToSolve(game));
  await page.getByTestId('result').waitFor();
}

const pickerPath = (index) => [
  ...repeat(Math.floor(index / PICKER_COLUMNS), 'down'),
  ...repeat(index % PICKER_COLUMNS, 'right'),
];
const ADD_TEN = 9;

function pickNumber(mark) {
  const units = mark % 10;
  const ones = units > 0 ? ['select', ...pickerPath(units - 1), 'select'] : [];
  const tens = ['select', ...pickerPath(ADD_TEN - Math.max(units - 1, 0)), ...repeat(tensIn(mark), 'select'), 'back'];
  return mark < 10 ? ones : [...ones, ...tens];
}

/** The actions that make `moves` on blank spots, from `cursor`. Unless `types`, they are only the D-pad, Select and Back. */
function actionsToPlay(game, cursor, types, moves = movesToSolve(game)) {
  const view = viewOf(game.puzzle, game.cells);
  const { grid, offset } = styleOf(view).nodes(view);
  let at = grid.placeOf(cursor);
  function goTo(x, y) {
    const [across, down] = [x - at.x, y - at.y];
    at = { x, y };
    return [
      ...repeat(Math.abs(across), across > 0 ? 'right' : 'left'),
      ...repeat(Math.abs(down), down > 0 ? 'down' : 'up'),
    ];
  }
  const write = ({ x, y }, mark) => [
    ...goTo(x, y),
    ...(types ? [...String(mark)].map((digit) => `digit${digit}`) : pickNumber(mark)),
  ];
  const ways = {
    shade: ({ x, y }) => [...goTo(x, y), 'select'],
    diagonals: ({ x, y }, mark) => [...goTo(x, y), ...repeat(mark, 'select')],
    digits: write,
    numbers: write,
    lines({ x, y, w, h }) {
      const [left, top] = [Math.floor(x - offset + 0.5), Math.floor(y - offset + 0.5)];
      return [...goTo(left, top), 'select', ...goTo(left + w, top + h), 'select'];
    },
    rectangles: ({ x, y, w, h }) => [...goTo(x, y), 'select', ...goTo(x + w - 1, y + h - 1), 'select'],
  };
  const { style, placeOfSpot } = view.type.input;
  return moves.flatMap(([spot, mark]) => ways[style](placeOfSpot(game.puzzle, spot, mark), mark));
}

const cursorOn = async (page) => Number(await page.getByRole('grid').getAttribute('data-cursor'));

export async function playByKeyboard(page, game, moves) {
  for (const action of actionsToPlay(game, await cursorOn(page), true, moves)) {
    await page.keyboard.press(ACTIONS[action].keys[0]);
  }
}

export async function solveByKeyboard(page) {
  await playByKeyboard(page, await gameOn(page));
  await page.getByTestId('result').waitFor();
}

/** Plugs a simulated controller into the loaded page. Returns a function that presses the buttons of actions in turn. */
export async function connectGamepad(page) {
  await page.evaluate(() => {
    const pad = { axes: [0, 0], buttons: Array.from({ length: 17 }, () => ({ pressed: false })) };
    let onPoll = () => {};
    const polled = () => new Promise((resolve) => (onPoll = resolve));
    navigator.getGamepads = () => {
      onPoll();
      return [pad];
    };
    window.pressButtons = async (buttons) => {
      for (const [turn, index] of buttons.entries()) {
        pad.buttons[index].pressed = true;
        await polled();
        pad.buttons[index].pressed = false;
        if (buttons[turn + 1] === index || turn === buttons.length - 1) await polled();
      }
    };
    dispatchEvent(new Event('gamepadconnected'));
  });
  return (...actions) =>
    page.evaluate(
      (buttons) => window.pressButtons(buttons),
      actions.map((action) => ACTIONS[action].button[0]),
    );
}

export async function solveByGamepad(page, press) {
  await press(...actionsToPlay(await gameOn(page), await cursorOn(page), false));
  await page.getByTestId('result').waitFor();
}
