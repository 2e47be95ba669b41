import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text, TVEventHandler } from 'react-native';
import { listen } from '../../hooks/actions/listen.js';
import { handlers } from '../../hooks/actions/stack.js';
import { GridFocus } from '../board/GridFocus.js';
import { FIRST_FOCUS, isFocusVisible } from '../focus/index.js';

afterEach(() => jest.restoreAllMocks());

test('on a phone no control takes the focus or wears a ring by itself', () => {
  expect([FIRST_FOCUS.hasTVPreferredFocus, isFocusVisible()].filter(Boolean)).toEqual([]);
});

test("a remote's Select is an action only on the grid, and its directions are everywhere", () => {
  jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(true);
  const addListener = jest.spyOn(TVEventHandler, 'addListener').mockImplementation(() => {});
  const heard = [];
  handlers.push((action) => heard.push(action));
  listen();
  const [onEvent] = addListener.mock.lastCall;
  for (const eventType of ['select', 'left']) onEvent({ eventType, eventKeyAction: 1 });
  expect(heard).toEqual(['left']);

  render(
    <GridFocus canMove={() => true}>
      <Text>cells</Text>
    </GridFocus>,
  );
  fireEvent.press(screen.getByText('cells'));
  expect(heard).toEqual(['left', 'select']);
});
