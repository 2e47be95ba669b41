import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, MouseButton } from 'react-native-gesture-handler';
import { trackTouches } from '../../play/input/touches.js';

const RIGHT_BUTTON = 2;

function gestureFor(board) {
  const touches = trackTouches(board);
  // A pan that starts at once takes the touch from everything else. Only its raw touches are used.
  const gesture = Gesture.Pan()
    .withTestId('board')
    .runOnJS(true)
    .minDistance(0)
    .mouseButton(MouseButton.LEFT | MouseButton.RIGHT)
    .onTouchesDown(({ allTouches }) => touches.down(allTouches))
    .onTouchesMove(({ changedTouches }) => touches.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => touches.up(changedTouches))
    .onTouchesCancelled(touches.cancel);
  // The handler's touches do not say which button is down. React's own event, which comes just after, does.
  const noteButton = ({ nativeEvent }) => nativeEvent.button === RIGHT_BUTTON && touches.rightClick();
  return { gesture, noteButton, cancel: touches.cancel };
}

/** The one handler of a board's touches and clicks. See `trackTouches` for `board`. */
export const TouchSurface = memo(function TouchSurface({ board }) {
  const { gesture, noteButton, cancel } = useMemo(() => gestureFor(board), [board]);
  useEffect(() => cancel, [cancel]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="board" aria-hidden collapsable={false} onPointerDown={noteButton} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
