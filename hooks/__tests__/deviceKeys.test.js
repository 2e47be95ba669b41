import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';
import { DeviceKeys } from '../actions/DeviceKeys.js';
import { handlers } from '../actions/stack.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: () => ({}) }));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
jest.useFakeTimers();

// As expo-key-event reports it.
const ANDROID_BACK = { key: '4', character: '' };

function actionsOf(...keys) {
  const heard = [];
  handlers.push((action) => heard.push(action));
  render(<DeviceKeys capturing />);
  const [onKey] = useKeyEventListener.mock.lastCall;
  keys.forEach((key) => onKey(key));
  jest.advanceTimersByTime(1000);
  handlers.pop();
  return heard;
}

test('keys and buttons become actions', () => {
  const keys = [{ key: 'Digit4', character: '4' }, { key: 'ButtonY' }, { key: 'Escape' }];
  expect(actionsOf(...keys)).toEqual(['digit4', 'hint', 'back']);
});

test("Android's Back key writes no digit", () => {
  expect(actionsOf(ANDROID_BACK)).toEqual([]);
});

test('an Escape that Android follows with its own Back is left to that', () => {
  expect(actionsOf({ key: 'Escape' }, ANDROID_BACK)).toEqual(Platform.OS === 'android' ? [] : ['back']);
});
