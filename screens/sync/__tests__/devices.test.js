import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createSyncApi } from '../../../services/syncApi.js';
import { loadStores, useSync } from '../../../stores/index.js';
import { renderRoute } from '../../../testing/render.js';
import { httpError } from '../../../testing/standInApi.js';

jest.useFakeTimers();
jest.mock('../../../services/syncApi.js', () => {
  const api = require('../../../testing/standInApi.js').createStandInApi();
  return { ...jest.requireActual('../../../services/syncApi.js'), createSyncApi: () => api };
});

const api = createSyncApi();
const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  await loadStores();
  api.failWith = () => {};
  await useSync.getState().unlink();
  api.calls.length = 0;
  await renderRoute('Devices');
});

test('opening the screen sends nothing, and a code is shown when asked for', async () => {
  expect(api.calls).toEqual([]);
  await press('Show a code');
  expect(await screen.findByText('ABCDE-12345')).toBeOnTheScreen();
});

test('a refused code is explained beside the field, and a good one links', async () => {
  api.failWith = () => httpError(429);
  await fireEventAsync.changeText(screen.getByLabelText('Code from your other device'), 'abcde 12345');
  await press('Link this device');
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  api.failWith = () => {};
  await press('Link this device');
  expect(await screen.findByText('2 devices are linked')).toBeOnTheScreen();
});

test('a second press after linking does not submit the emptied field', async () => {
  await fireEventAsync.changeText(screen.getByLabelText('Code from your other device'), 'abcde 12345');
  await press('Link this device');
  await screen.findByText(/^Linked\./);
  await press('Link this device');
  expect(screen.queryByTestId('code-problem')).toBeNull();
});

const link = () => act(() => useSync.getState().join('ABCDE-12345').then(useSync.getState().syncNow));

test('after unlinking, deleting says what stays with the other devices', async () => {
  await link();
  await press('Unlink this device');
  await press('Unlink');
  await press('Delete this device’s data from the server');
  await press('Delete');
  expect(await screen.findByText(/Delete the rest on one of your other devices/)).toBeOnTheScreen();
});

test('deleting asks first', async () => {
  await link();
  await press('Delete my data from the server');
  await press('Cancel');
  expect(api.calls).not.toContainEqual(['deleteGroup']);
  await press('Delete my data from the server');
  await press('Delete');
  expect(await screen.findByText('Your data is deleted from the server.')).toBeOnTheScreen();
  expect(api.calls).toContainEqual(['deleteGroup']);
});
