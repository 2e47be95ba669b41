import { useId, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A double tap's second tap lands within this time of what the first brought up, and this near the first.
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 44;
// What appears later than this after a tap is not that tap's doing.
const CAUSED_WITHIN_MS = 2000;
// A player needs this long to notice something that came up by itself.
const NOTICING_MS = 800;

const useShield = create(() => ({ box: null }));
let lastTap = null;
let shieldTimer;

function raiseShield(box, ms) {
  clearTimeout(shieldTimer);
  useShield.setState({ box });
  shieldTimer = setTimeout(() => useShield.setState({ box: null }), ms);
}

/** Shields the place of the last tap from a second one. */
export function guardLastTap() {
  if (!lastTap || performance.now() - lastTap.at > CAUSED_WITHIN_MS) return;
  if (useShield.getState().box === StyleSheet.absoluteFill) return;
  const [left, top] = [lastTap.x - DOUBLE_TAP_REACH, lastTap.y - DOUBLE_TAP_REACH];
  raiseShield({ left, top, width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH }, DOUBLE_TAP_MS);
}

/** For a part that puts other controls under the finger whenever `scene` changes. */
export function useTapGuard(scene) {
  const shown = useRef(scene);
  useLayoutEffect(() => {
    if (shown.current !== scene) guardLastTap();
    shown.current = scene;
  }, [scene]);
}

/** For a part that covers others as it comes and bares them as it goes. If it comes up `unasked`, no tap reaches it at first. */
export function useArrivalGuard({ unasked = false } = {}) {
  useLayoutEffect(() => {
    if (unasked) raiseShield(StyleSheet.absoluteFill, NOTICING_MS);
    else guardLastTap();
    return guardLastTap;
  }, [unasked]);
}

/** Gives a control's `onPress` back with a guard for when the press takes the control away, and leaves another in its place. */
export function useGuardedPress(onPress) {
  const id = useId();
  useLayoutEffect(() => () => void (lastTap?.pressed === id && guardLastTap()), [id]);
  return (event) => {
    notePress(id);
    onPress?.(event);
  };
}

const notePress = (id) => lastTap && (lastTap.pressed = id);

function noteTap({ nativeEvent: { pageX, pageY } }) {
  lastTap = { x: pageX, y: pageY, at: performance.now() };
  return false;
}

function Shield() {
  const box = useShield((shield) => shield.box);
  return box && <View testID="tap-shield" aria-hidden style={[styles.shield, box]} />;
}

/** Goes round all that a window shows: the app, or a modal. It notes the taps, and holds the shield. */
export function TapGuard({ children }) {
  return (
    <View style={styles.window}>
      <View onStartShouldSetResponderCapture={noteTap} style={styles.window}>
        {children}
      </View>
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  // Android's gesture handler looks through a view that has no background at all.
  shield: { position: 'absolute', backgroundColor: '#80808001' },
});
