import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { createSyncApi } from '../../../services/syncApi.js';
import { loadStores, useProgress, useSettings } from '../../../stores/index.js';
import { blankGame } from '../../../testing/device.js';
import { renderRoute } from '../../../testing/render.js';

jest.useFakeTimers();
jest.mock('../../../services/gameCenter.js', () => ({ createLocalGameCenter: () => ({ submit: async () => {} }) }));
jest.mock('../../../services/syncApi.js', () => {
  const api = require('../../../testing/standInApi.js').createStandInApi();
  return { ...jest.requireActual('../../../services/syncApi.js'), createSyncApi: () => api };
});

const api = createSyncApi();
const { leaderboard } = api;
const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));
const turnOn = () => press('switch', /Use the game center/);

beforeEach(async () => {
  await loadStores();
  useSettings.getState().update({ gameCenter: false });
  Object.assign(api, { calls: [], failWith: () => {}, leaderboard });
  await renderRoute('GameCenter');
});

test('it asks the server for nothing until it is turned on', async () => {
  expect(api.calls).toEqual([]);
  await turnOn();
  expect(await screen.findByText(/Nobody is on this board yet/)).toBeOnTheScreen();
});

test('a board that cannot be read can be tried again', async () => {
  api.failWith = () => new Error('Network Error');
  await turnOn();
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  api.failWith = () => {};
  await press('button', 'Try again');
  expect(await screen.findByText(/Nobody is on this board yet/)).toBeOnTheScreen();
});

test('a player far down a board still sees their own place', async () => {
  api.leaderboard = async () => ({
    entries: [{ rank: 1, alias: 'Calm Otter 412', score: 61000, you: false }],
    you: { rank: null, alias: 'Keen Wren 100', score: 754000 },
  });
  await turnOn();
  const [mine, first] = await screen.findAllByTestId('standing');
  expect(mine).toHaveTextContent('1,000+Keen Wren 100 (you)12:34');
  expect(first).toHaveTextContent('1Calm Otter 4121:01');
});

test('achievements show what has been earned', async () => {
  await act(async () => useProgress.getState().finish(blankGame('ladder-slant-1', { hintsUsed: 1 })));
  await turnOn();
  await press('tab', 'Achievements');
  expect(within(screen.getByTestId('achievement-firstSolve')).getByText('Earned')).toBeOnTheScreen();
  expect(within(screen.getByTestId('achievement-unaided')).queryByText('Earned')).toBeNull();
});
