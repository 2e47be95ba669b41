import { renderAsync, screen } from '@testing-library/react-native';
import App from '../../App.js';

jest.useFakeTimers();

test('the app starts on Home', async () => {
  await renderAsync(<App />);
  expect(await screen.findByRole('heading', { name: 'Logic Puzzles' })).toBeOnTheScreen();
});
