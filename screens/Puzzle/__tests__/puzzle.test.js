import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dispatchAction } from '../../../hooks/actions/stack.js';
import { MARKS, newGame, play } from '../../../play/game.js';
import { ladderPuzzle } from '../../../play/bundled.js';
import * as visits from '../../../play/visit.js';
import { ladderId } from '../../../play/puzzleIds.js';
import { TYPES, typeById } from '../../../puzzles/index.js';
import { loadStores, useGames, useProgress, useSync } from '../../../stores/index.js';
import { onSavedElsewhere } from '../../../stores/otherWindows';
import { renderRoute } from '../../../testing/render.js';

jest.useFakeTimers();
jest.mock('../../../stores/otherWindows');

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const createVisit = jest.spyOn(visits, 'createVisit');
const game = () => createVisit.mock.results.at(-1).value.game();
const written = () => game().cells.marks.filter(Boolean).length;
const cell = (row, column) => screen.getByLabelText(new RegExp(`^Row ${row}, column ${column}(,|$)`));
const activate = (element) => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

async function open(params) {
  await renderRoute('Puzzle', params);
  await pass(10);
  await pass(200);
}
const openLevel = (type, level = 1) => open({ source: 'ladder', type, level });

let adopt;
beforeAll(async () => {
  await loadStores();
  [[adopt]] = onSavedElsewhere.mock.calls;
  TYPES.forEach(({ id }) => useProgress.getState().markTutorialSeen(id));
});

test.each(TYPES.map(({ id }) => id))('%s opens with a label on every cell', async (type) => {
  await openLevel(type);
  const { width, height } = game().puzzle;
  expect(screen.getAllByLabelText(/^Row \d+, column \d+/)).toHaveLength(width * height);
});

test("the gesture handler's touches mark the board, and a cancelled one does not", async () => {
  await openLevel('slant', 2);
  const { onTouchesDown, onTouchesUp, onTouchesCancelled } = getByGestureTestId('board').handlers;
  const finger = { id: 0, x: 100, y: 100, absoluteX: 110, absoluteY: 220 };
  const touch = { changedTouches: [finger], allTouches: [finger] };
  await act(() => [onTouchesDown, onTouchesCancelled, onTouchesUp].forEach((handle) => handle(touch)));
  expect(written()).toBe(0);
  await act(() => [onTouchesDown, onTouchesUp].forEach((handle) => handle(touch)));
  expect(written()).toBe(1);
});

test('a screen reader alone solves a level, and hears the win', async () => {
  await openLevel('slant', 3);
  const { puzzle } = game();
  for (const [index, taps] of typeById('slant').input.solutionMarks(puzzle).entries()) {
    const element = cell(Math.floor(index / puzzle.width) + 1, (index % puzzle.width) + 1);
    for (let tap = 0; tap < taps; tap++) activate(element);
  }
  await pass(1000);
  expect(screen.getByText(/^On no leaderboard/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Solved in/),
    expect.anything(),
  );
  expect(useGames.getState().index[puzzle.id]).toBeUndefined();
});

test("Android's Back closes a hint before it leaves, and the hint is free to read again", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLevel('slant', 4);
  const pressBack = () =>
    act(() =>
      listen.mock.calls
        .map(([, handler]) => handler)
        .reverse()
        .some((handler) => handler()),
    );
  const { total } = useProgress.getState().wallet;
  for (let reading = 0; reading < 2; reading++) {
    fireEvent.press(screen.getByTestId('hint'));
    expect(screen.getByTestId('hint-text')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByTestId('hint-text')).toBeNull();
  }
  expect(useProgress.getState().wallet.total).toBe(total - 1);
  await pressBack();
  expect(screen.queryByTestId('puzzle')).toBeNull();
});

test("a remote's Select opens the digits in place", async () => {
  await openLevel('sudoku', 2);
  for (const action of ['select', 'right', 'select']) await act(() => dispatchAction(action, 'remote'));
  expect(game().cells.marks.filter(Boolean)).toEqual([2]);
});

test('the clocks stop while the app is not in front', async () => {
  AppState.addEventListener.mockClear();
  await openLevel('slant', 5);
  const played = () => useProgress.getState().playClock.playedMs;
  const become = (state) =>
    act(() => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });
  const before = played();
  await pass(7000);
  await become('inactive');
  await pass(60000);
  await become('active');
  expect(Math.round(game().elapsedMs / 1000)).toBe(7);
  expect(Math.round((played() - before) / 1000)).toBe(7);
});

test("a newer version of the game, as another device's would, replaces the board and its clock", async () => {
  await openLevel('slant', 6);
  const other = newGame(ladderPuzzle('slant', 6));
  other.cells.marks[0] = 2;
  const data = { ...other, elapsedMs: 125000, updatedAt: Date.now(), device: 'aaaaaaaa' };
  await act(() => adopt(`game/${other.id}`, JSON.stringify({ version: 1, data })));
  await pass(200);
  expect(cell(1, 1)).toHaveAccessibleName(/rising/);
  expect(screen.getByTestId('clock')).toHaveTextContent('2:05');
  expect(game().id).toBe(ladderId('slant', 6));
});

test('the device whose board wins is told of the other too, clear of the tools, and keeps its time', async () => {
  await openLevel('slant', 7);
  await pass(20000);
  activate(cell(1, 1));
  const other = play(newGame(ladderPuzzle('slant', 7)), [[MARKS, 1, 2]]);
  const data = { ...other, elapsedMs: 1000, updatedAt: Date.now() - 5000, device: 'aaaaaaaa' };
  await act(() => adopt(`game/${other.id}`, JSON.stringify({ version: 1, data })));
  await pass(200);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Undo shows the other/);
  expect(screen.getByTestId('toast-host')).toHaveStyle({ top: expect.any(Number) });
  expect(screen.getByTestId('clock')).toHaveTextContent('0:20');
});

test('resuming looks for moves from another device', async () => {
  const syncNow = jest.fn();
  useSync.setState({ syncNow });
  await openLevel('slant', 8);
  for (const calls of [0, 1]) {
    await act(() => dispatchAction('pause'));
    expect(syncNow).toHaveBeenCalledTimes(calls);
  }
});

test('a bounce on a pad digit writes it once, and a later tap erases it', async () => {
  await openLevel('sudoku', 9);
  activate(screen.getAllByLabelText(/^Row \d+, column \d+, empty/)[0]);
  for (const [ms, count] of [
    [0, 1],
    [150, 1],
    [600, 0],
  ]) {
    await pass(ms);
    fireEvent.press(screen.getByTestId('key-1'));
    expect(written()).toBe(count);
  }
});

test('Free Play is generated in slices, and resumed unless a fresh one is asked for', async () => {
  const params = { source: 'free', type: 'slant', difficulty: 'easy' };
  const idAfter = async (more) => {
    await open({ ...params, ...more });
    const { id } = game();
    await screen.unmountAsync();
    return id;
  };
  const first = await idAfter();
  expect(first).toMatch(/^free-slant-easy-/);
  expect(await idAfter()).toBe(first);
  expect(await idAfter({ fresh: true })).not.toBe(first);
});
