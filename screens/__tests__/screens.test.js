import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ladderPuzzle } from '../../play/bundled.js';
import { lessonIds } from '../../play/lessons.js';
import { TYPES } from '../../puzzles/index.js';
import { loadStores, useProgress, useSettings } from '../../stores/index.js';
import { renderRoute } from '../../testing/render.js';
import { ROUTES } from '../routes.js';

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name, role = 'button') => fireEventAsync.press(screen.getByRole(role, { name }));
let errors;

beforeAll(async () => {
  await loadStores();
  useProgress.getState().markTutorialSeen('slant');
});
beforeEach(() => {
  errors = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(errors).not.toHaveBeenCalled());

// Each route, with its parameters and something that it must show.
const SCREENS = {
  Home: [undefined, '0 of 5 solved'],
  Ladder: [{ type: 'slant' }, 'Play level 1'],
  Tutorial: [{ type: 'slant' }, /^Step 1 of/],
  Guide: [{ type: 'slant' }, 'Tips'],
  Practice: [{ type: 'slant', technique: 'diamond' }, 'Show me'],
  KeySteps: [{ puzzle: ladderPuzzle('slant', 1) }, 'Next key step'],
  Puzzle: [{ source: 'ladder', type: 'slant', level: 1 }, 'Undo'],
  OwnPuzzle: [undefined, 'Check and play'],
  TypeSudoku: [undefined, 'Check and play'],
  Settings: [undefined, 'Left-handed layout'],
  Store: [undefined, 'Buy for $0.99'],
  Devices: [undefined, 'Linked devices'],
  GameCenter: [undefined, 'Game center'],
};

test('every route is rendered here', () => {
  expect([...Object.keys(SCREENS), 'LimitReached'].sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(SCREENS))('%s renders', async (route, [params, text]) => {
  await renderRoute(route, params);
  await pass(100);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

test('Home lists every type under Ladders and Free Play', async () => {
  await renderRoute('Home');
  await press('Ladders', 'tab');
  expect(screen.getAllByText('0/300')).toHaveLength(TYPES.length - 1);
  expect(screen.getByText('Pictures 0/165')).toBeOnTheScreen();
  await press('Free Play', 'tab');
  await press('Slant', 'radio');
  expect(screen.getByText('Play Slant')).toBeOnTheScreen();
});

test('only a solved picture has a thumbnail and a name', async () => {
  const puzzle = ladderPuzzle('nonogram', 2, 'pictures');
  await renderRoute('Ladder', { type: 'nonogram' });
  await act(() => useProgress.getState().finish({ id: puzzle.id, puzzle, elapsedMs: 9000, hintsUsed: 0 }));
  await pass(100);
  expect(screen.getByLabelText('Level 2, Solved, Chess rook')).toBeOnTheScreen();
  expect(screen.getAllByTestId('thumbnail', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.queryByLabelText(/Calculator/)).toBeNull();
});

test('a language is chosen from a sheet', async () => {
  await renderRoute('Settings');
  await press(/Language/);
  await press('Deutsch', 'radio');
  expect(useSettings.getState().language).toBe('de');
});

test.each(TYPES.map(({ id }) => id))(
  'the %s tutorial plays to its end, and its hardest technique has an example',
  async (type) => {
    await renderRoute('Tutorial', { type });
    expect(screen.getByText(/^Step 1 of [3-6]$/)).toBeOnTheScreen();
    await press('Next');
    await press('Previous');
    expect(screen.getByText('The rules')).toBeOnTheScreen();
    await press('Next');
    for (let frame = 0; frame < 4; frame++) await pass(1000);
    expect(screen.getByTestId('gesture-cue')).toBeOnTheScreen();
    while (screen.queryByText('Next')) await press('Next');
    await press('Done');
    expect(useProgress.getState().tutorialsSeen[type]).toBe(true);

    await renderRoute('Guide', { type, technique: lessonIds(type).at(-1) });
    for (let frame = 0; frame < 3; frame++) await pass(1600);
    expect(screen.getByTestId('example')).not.toHaveTextContent(/techniques\.|\{\{/);
  },
);

test('LimitReached gives way once more time is allowed', async () => {
  useSettings.getState().update({ dailyLimitMin: 15 });
  useProgress.getState().addPlayTime(15 * 60000);
  await renderRoute('LimitReached');
  await press('Allow 15 more minutes');
  expect(screen.queryByTestId('limit-reached')).toBeNull();
  expect(useProgress.getState().playLeftMs).toBe(15 * 60000);
});
