import { createContext, memo, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, MouseButton } from 'react-native-gesture-handler';
import { trackTouches } from '../../play/input/touches.js';

const RIGHT_BUTTON = 2;
const FARTHER_THAN_ANY_SCREEN = 100000;

/** Reports raw touches to `listener()`. It never activates, which would cancel a press by the other thumb. */
const watching = (name, listener) =>
  Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .minDistance(FARTHER_THAN_ANY_SCREEN)
    .mouseButton(MouseButton.LEFT | MouseButton.RIGHT)
    .onTouchesDown(({ changedTouches, allTouches }) => listener()?.down(changedTouches, allTouches))
    .onTouchesMove(({ changedTouches }) => listener()?.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => listener()?.up(changedTouches))
    .onTouchesCancelled(() => listener()?.cancel());

function createArea() {
  let listener = null;
  return { gesture: watching('area', () => listener), reportTo: (next) => void (listener = next) };
}

const Area = createContext(null);

/** All round a TouchSurface. It lets a finger that lands off the board be part of a pinch. */
export function TouchArea({ children }) {
  const [area] = useState(createArea);
  return (
    <Area value={area}>
      <GestureDetector gesture={area.gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </Area>
  );
}

/** The one handler of a board's touches and clicks, inside a TouchArea. See `trackTouches` for `board`. */
export const TouchSurface = memo(function TouchSurface({ board }) {
  const area = use(Area);
  const touches = useMemo(() => trackTouches(board), [board]);
  const gesture = useMemo(() => watching('board', () => touches.onBoard), [touches]);
  useEffect(() => {
    area.reportTo(touches.anywhere);
    return touches.onBoard.cancel;
  }, [area, touches]);
  // The handler's touches do not say which button is down. React's own event, which comes just after, does.
  const noteButton = ({ nativeEvent }) => nativeEvent.button === RIGHT_BUTTON && touches.rightClick();
  return (
    <GestureDetector gesture={gesture}>
      <View testID="board" aria-hidden collapsable={false} onPointerDown={noteButton} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ area: { flex: 1 } });
