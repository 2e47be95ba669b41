import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dispatchAction } from '../../../hooks/actions/stack.js';
import { MINUTE_MS } from '../../../play/dates.js';
import { TYPE_IDS } from '../../../puzzles/index.js';
import { loadStores, useProgress } from '../../../stores/index.js';
import { renderRoute } from '../../../testing/render.js';

// What only a phone does, through the libraries' own JavaScript down to the native modules.

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
/** Lets a long time go by in one of the clock's ticks. */
function skip(ms) {
  const now = performance.now;
  performance.now = () => now() + ms;
  return pass(1000);
}
const cell = (row, column) => screen.getByLabelText(new RegExp(`^Row ${row}, column ${column}(,|$)`));
const ofHostType = (type) => screen.root.findAll((node) => node.type === type);

async function openLevel(type, level) {
  await renderRoute('Puzzle', { source: 'ladder', type, level });
  await pass(10);
  await pass(200);
}

const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };

/** Emits what the native gesture handler does. Fingers are `[x, y]` on the board, and the last is the one that changed. */
function touch(kind, ...fingers) {
  const allTouches = fingers.map(([x, y], id) => ({ id, x, y, absoluteX: x + 10, absoluteY: y + 120 }));
  const event = { eventType: TOUCH_EVENTS[kind], allTouches, changedTouches: allTouches.slice(-1) };
  return act(() => {
    for (const name of ['board', 'area'])
      DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, handlerTag: getByGestureTestId(name).handlerTag });
  });
}

beforeAll(async () => {
  await loadStores();
  TYPE_IDS.forEach((id) => useProgress.getState().markTutorialSeen(id));
});

test('the screen stays awake while the clock runs, until ten minutes pass without input', async () => {
  const { default: native } = require('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake');
  const held = new Set();
  jest.spyOn(native, 'activate').mockImplementation(async (tag) => held.add(tag));
  jest.spyOn(native, 'deactivate').mockImplementation(async (tag) => held.delete(tag));
  await openLevel('slant', 1);
  await skip(9.9 * MINUTE_MS);
  expect(held.size).toBe(1);
  await skip(0.2 * MINUTE_MS);
  expect(held.size).toBe(0);
  await touch('down', [100, 100]);
  expect(held.size).toBe(1);
  await act(() => dispatchAction('pause', 'keyboard'));
  expect(held.size).toBe(0);
});

test("VoiceOver's double tap opens a cell's edges, and its escape gesture closes a sheet", async () => {
  await openLevel('slitherlink', 1);
  await act(() => cell(1, 1).props.onAccessibilityTap());
  expect(screen.getByTestId('picker')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('clock'));
  const [{ props }] = ofHostType('View').filter((view) => view.props.onAccessibilityEscape);
  expect(props.collapsable).toBe(false);
  await act(() => props.onAccessibilityEscape());
  expect(screen.queryByText('Cancel')).toBeNull();
});

test('a pinch only transforms the drawing, which is drawn again when a finger lifts', async () => {
  await openLevel('nonogram', 300);
  const widthDrawn = () =>
    screen.getByTestId('drawing', { includeHiddenElements: true }).findAll(({ props }) => props.vbWidth)[0].props.vbWidth;
  const whole = widthDrawn();
  await touch('down', [300, 300]);
  await touch('down', [300, 300], [320, 320]);
  await touch('move', [300, 300], [400, 400]);
  expect(widthDrawn()).toBe(whole);
  await touch('up', [300, 300], [400, 400]);
  expect(widthDrawn()).toBeLessThan(whole);
});

test('no text on a board has an opacity of its own, for which Android would allocate a bitmap', async () => {
  await openLevel('hitori', 1);
  await touch('down', [30, 30]);
  await touch('up', [30, 30]);
  const texts = ofHostType('RNSVGText').map(({ props }) => props);
  expect(texts.filter(({ fillOpacity }) => fillOpacity < 1)).not.toEqual([]);
  expect(texts.filter(({ opacity }) => opacity < 1)).toEqual([]);
});

test('a stroke that Android takes for its back gesture does not close the puzzle, and a later Back does', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLevel('nurikabe', 1);
  const pressBack = () => act(() => listen.mock.calls.findLast(([, handler]) => handler()));
  await touch('down', [5, 100]);
  await touch('cancel', [30, 100]);
  await pressBack();
  expect(screen.getByTestId('puzzle')).toBeOnTheScreen();
  await pass(3000);
  await pressBack();
  expect(screen.queryByTestId('puzzle')).toBeNull();
});

test("a timer that runs out under its own sheet shows Time's up in the same modal", async () => {
  await openLevel('slant', 2);
  fireEvent.press(screen.getByTestId('clock'));
  fireEvent.press(screen.getByText('Set'));
  fireEvent.press(screen.getByTestId('clock'));
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await skip(15 * MINUTE_MS + 1000);
  expect(screen.getByText("Time's up")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});
