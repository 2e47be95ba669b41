import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TapGuard, useArrivalGuard } from '../TapGuard.js';
import { Touchable } from '../Touchable.js';

jest.useFakeTimers();

const shield = () =>
  StyleSheet.flatten(screen.queryByTestId('tap-shield', { includeHiddenElements: true })?.props.style);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

function tap(testID) {
  const { props } = screen.root.find((view) => view.props.onStartShouldSetResponderCapture);
  props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY: 500 } });
  fireEvent.press(screen.getByTestId(testID));
}

function Alarm() {
  useArrivalGuard({ unasked: true });
  return null;
}

function Controls() {
  const [{ digits, isSwapped }, setState] = useState({ digits: 0 });
  return (
    <>
      <Touchable testID="digit" onPress={() => setState({ digits: digits + 1 })} />
      <Touchable key={digits} testID="notice" />
      {!isSwapped && <Touchable testID="swap" onPress={() => setState({ digits, isSwapped: true })} />}
    </>
  );
}

test('a control that stays can be tapped at any speed, and one that goes leaves its place shielded for a moment', () => {
  render(<Controls />, { wrapper: TapGuard });
  tap('digit');
  expect(shield()).toBeUndefined();
  tap('swap');
  expect(shield()).toMatchObject({ left: 56, top: 456, width: 88, height: 88 });
  pass(400);
  expect(shield()).toBeUndefined();
});

test('what comes up unasked shields the whole window for longer', () => {
  render(<Alarm />, { wrapper: TapGuard });
  pass(700);
  expect(shield()).toMatchObject({ left: 0, right: 0, top: 0, bottom: 0 });
  pass(100);
  expect(shield()).toBeUndefined();
});

test('a control whose work ends between two taps does not take the second', () => {
  render(<Touchable testID="buy" aria-busy={false} />, { wrapper: TapGuard });
  tap('buy');
  for (const busy of [true, false]) screen.rerender(<Touchable testID="buy" aria-busy={busy} />);
  expect(shield()).toMatchObject({ left: 56, top: 456 });
});
