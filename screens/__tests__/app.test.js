import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import App from '../../App.js';

jest.mock('../StoreScreen.js', () => ({
  StoreScreen() {
    throw new Error('A fault in one screen');
  },
}));
jest.useFakeTimers();

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

test('storage that cannot be opened is reported, and trying again reaches Home', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('unavailable'));
  await renderAsync(<App />);
  await press('Try again');
  expect(await screen.findByRole('heading', { name: 'Logic Puzzles' })).toBeOnTheScreen();
});

test('an error on one screen leaves a way home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAsync(<App />);
  await press('5 hints');
  await press('Go to Home');
  expect(screen.getByText('0 of 5 solved')).toBeOnTheScreen();
  expect(screen.queryByText('Go to Home')).toBeNull();
});
