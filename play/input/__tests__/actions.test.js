import { ACTIONS, actionOfButton, actionOfKey, actionOfRemote } from '../actions.js';

test.each(['keys', 'button', 'remote'])('no two actions share one of their %s', (field) => {
  const names = Object.values(ACTIONS).flatMap((entry) => entry[field] ?? []);
  expect(new Set(names).size).toBe(names.length);
});

test.each([
  ['a digit', { code: 'Digit5', character: '5' }, 'digit5', false],
  ['Shift and a digit', { code: 'Digit5', character: '%', shiftKey: true }, 'digit5', true],
  ['a digit that needs Shift, as in France', { code: 'Digit5', character: '5', shiftKey: true }, 'digit5', false],
  ['the keypad', { code: 'Numpad5', character: '5' }, 'digit5', false],
  ['the keypad without Num Lock', { code: 'Numpad8', character: 'ArrowUp' }, 'up', false],
  ["the keypad's Enter", { code: 'NumpadEnter', character: '\n' }, 'select', false],
  ["a phone's keypad, whose keys have no names", { code: '149', character: '5' }, 'digit5', false],
  ['Space', { code: 'Space', character: ' ' }, 'select', false],
  ['Z on a German layout', { code: 'KeyY', character: 'z' }, 'undo', false],
  ['a layout with no Latin letters', { code: 'KeyH', character: 'ㅗ' }, 'hint', false],
  ['Cmd+Shift+Z', { code: 'KeyZ', character: 'z', metaKey: true, shiftKey: true }, 'redo', true],
  ["a phone's arrow, which has no character", { code: 'ArrowLeft', character: null, shiftKey: true }, 'left', true],
])('%s', (name, key, action, shift) => {
  expect(actionOfKey(key)).toEqual({ action, shift });
});

test("the system's own shortcuts are left alone", () => {
  expect(actionOfKey({ code: 'KeyR', character: 'r', ctrlKey: true })).toBeNull();
  expect(actionOfKey({ code: 'ArrowLeft', character: 'ArrowLeft', altKey: true })).toBeNull();
  expect(actionOfKey({ code: 'Tab', character: 'Tab' })).toBeNull();
  expect(actionOfKey({ code: '4', character: '' })).toBeNull();
});

test('controllers and remotes reach the same actions', () => {
  expect([actionOfButton(4), actionOfButton('ButtonL1'), actionOfRemote('rewind')]).toEqual(Array(3).fill('undo'));
});
