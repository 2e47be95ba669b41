import { nearestToward } from '../nearestToward.js';

const box = (left, top, width, height) => ({ left, top, right: left + width, bottom: top + height });

// A header button at the right, three tabs, and a wide card.
const LAYOUT = {
  cog: box(290, 0, 46, 46),
  one: box(20, 60, 100, 44),
  two: box(120, 60, 100, 44),
  three: box(220, 60, 116, 44),
  card: box(20, 120, 316, 80),
};

test.each([
  ['one', 'right', 'two'],
  ['three', 'left', 'two'],
  ['one', 'up', 'cog'],
  ['cog', 'down', 'three'],
  ['card', 'up', 'two'],
  ['one', 'down', 'card'],
  ['card', 'down', undefined],
  ['one', 'left', undefined],
])('from %s, %s leads to %s', (from, direction, to) => {
  expect(Object.keys(LAYOUT)[nearestToward(direction, LAYOUT[from], Object.values(LAYOUT))]).toBe(to);
});
