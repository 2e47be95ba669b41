import { takeFreePuzzle } from '../freePlay.js';
import * as background from '../generate';

const LARGE = { type: 'slant', difficulty: 'easy', size: 'large' };
let generating;
beforeEach(() => {
  generating = jest.spyOn(background, 'generateInBackground');
});
afterEach(() => generating.mockRestore());

test('a puzzle that the player left is the one that they come back to, and it is given once', async () => {
  expect(await takeFreePuzzle(LARGE, () => false)).toBeNull();
  const puzzle = await takeFreePuzzle(LARGE, () => true);
  expect(puzzle).toMatchObject({ width: 15, id: expect.stringMatching(/^free-slant-easy-15x15\./) });
  expect(generating).toHaveBeenCalledTimes(1);
  await takeFreePuzzle(LARGE, () => true);
  expect(generating).toHaveBeenCalledTimes(2);
});

test('another choice stops the work on the one that was left', async () => {
  const left = takeFreePuzzle({ ...LARGE, difficulty: 'extreme' }, () => false);
  expect(await takeFreePuzzle({ ...LARGE, size: 'small' }, () => true)).toMatchObject({ width: 6 });
  expect(await generating.mock.results[0].value).toBeUndefined();
  expect(await left).toBeNull();
});
