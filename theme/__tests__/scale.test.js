/** theme/scale.js as it loads in a window of this size. */
function loadedIn(width, height, isTV = false) {
  jest.resetModules();
  const { Dimensions, Platform } = require('react-native');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height });
  jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(isTV);
  return require('../scale.js');
}

test.each([
  ['a phone', 390, 844, false, 100],
  ['the largest tablet', 1376, 1032, false, 100],
  ['a monitor', 1920, 1080, false, 150],
  ['an Android TV', 960, 540, true, 100],
  ['an Apple TV', 1920, 1080, true, 200],
])('lengths suit %s', (_, width, height, isTV, length) => {
  expect(loadedIn(width, height, isTV).scaled(100)).toBe(length);
});

test('a style is enlarged in its lengths alone', () => {
  const kept = { flex: 1, flexGrow: 2, opacity: 0.4, zIndex: 3, width: '50%' };
  const { box } = loadedIn(1920, 1080).createStyles({ box: { ...kept, marginTop: -4, rowGap: 8, minHeight: 46 } });
  expect(box).toEqual({ ...kept, marginTop: -6, rowGap: 12, minHeight: 69 });
});
