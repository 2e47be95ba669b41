import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackTouches } from '../../play/input/touches.js';

const LEFT_BUTTON = 0;
const RIGHT_BUTTON = 2;

const keepFromBrowser = (event) => event.cancelable && event.preventDefault();

function listenersOf(element, touches) {
  const down = new Map();
  let box;
  function note({ pointerId: id, clientX, clientY }) {
    down.set(id, { id, x: clientX - box.left, y: clientY - box.top });
    return [down.get(id)];
  }
  return {
    pointerdown(event) {
      if (event.button !== LEFT_BUTTON && event.button !== RIGHT_BUTTON) return;
      if (event.isPrimary) down.clear();
      // A finger is captured already.
      if (event.pointerType !== 'touch') element.setPointerCapture(event.pointerId);
      box = element.getBoundingClientRect();
      note(event);
      touches.down([...down.values()]);
      if (event.button === RIGHT_BUTTON) touches.rightClick();
    },
    pointermove: (event) => down.has(event.pointerId) && touches.move(note(event)),
    pointerup(event) {
      if (down.has(event.pointerId)) touches.up(note(event));
      down.delete(event.pointerId);
    },
    pointercancel() {
      down.clear();
      touches.cancel();
    },
    contextmenu: keepFromBrowser,
    // Chrome takes a quick stroke for a fling, though nothing scrolls, and swallows the next tap on a button to stop it.
    touchmove: keepFromBrowser,
    // After a tap it would act out a mouse's click, which holds up the frame.
    touchend: keepFromBrowser,
  };
}

/** The browser's own pointer events. The gesture library measures the page at each, which would delay every move. */
export const TouchSurface = memo(function TouchSurface({ board }) {
  const ref = useRef(null);
  useEffect(() => {
    const touches = trackTouches(board);
    const listening = new AbortController();
    for (const [name, listener] of Object.entries(listenersOf(ref.current, touches))) {
      ref.current.addEventListener(name, listener, { passive: false, signal: listening.signal });
    }
    return () => {
      listening.abort();
      touches.cancel();
    };
  }, [board]);
  return <View ref={ref} testID="board" aria-hidden style={[StyleSheet.absoluteFill, styles.surface]} />;
});

const styles = StyleSheet.create({ surface: { touchAction: 'none', userSelect: 'none', WebkitTouchCallout: 'none' } });
