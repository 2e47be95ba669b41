import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTheme } from '../../theme/index.js';

export const WAVE_MS = 900;
const RING_MS = 650;
const RING_START = 36;
const BREATH_MS = 1100;
const BREATHS = 3;
const FADE_OUT_MS = 250;

// Under reduced motion each effect picks a fade by itself, which must still run.
const timing = (to, duration, easing = Easing.inOut(Easing.quad)) =>
  withTiming(to, { duration, easing, reduceMotion: ReduceMotion.Never });

/** A shared value that runs from 0 to 1, once. */
export function useOnce(duration, easing) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(timing(1, duration, easing)), [progress, duration, easing]);
  return progress;
}

/** A ring that closes on a box and is gone. Give it a new key to run it again. */
export function ClosingRing({ box: { left, top, width, height }, testID }) {
  const { board } = useTheme();
  const reach = useReducedMotion() ? 0 : RING_START;
  const progress = useOnce(RING_MS);
  const motion = useAnimatedStyle(() => {
    const out = 3 + reach * (1 - progress.get());
    return {
      left: left - out,
      top: top - out,
      width: width + 2 * out,
      height: height + 2 * out,
      borderRadius: 6 + out,
      opacity: interpolate(progress.get(), [0, 0.25, 0.8, 1], [0, 1, 1, 0]),
    };
  });
  return <Animated.View testID={testID} style={[styles.effect, styles.ring, { borderColor: board.hint }, motion]} />;
}

/** A soft light over some boxes. It breathes a few times and stays, and fades when turned off. */
export function Glow({ boxes, isOn }) {
  const { board } = useTheme();
  const reducedMotion = useReducedMotion();
  const strength = useSharedValue(0);

  useEffect(() => {
    if (!isOn) return strength.set(timing(0, FADE_OUT_MS));
    const rise = timing(1, BREATH_MS);
    const breathe = () => withRepeat(timing(0.45, BREATH_MS), 2 * BREATHS, true, undefined, ReduceMotion.Never);
    return strength.set(reducedMotion ? rise : withSequence(ReduceMotion.Never, rise, breathe()));
  }, [isOn, reducedMotion, strength]);
  const motion = useAnimatedStyle(() => ({ opacity: strength.get() }));

  const light = {
    backgroundColor: `${board.nudge}33`,
    borderColor: board.nudge,
    boxShadow: `0 0 14px 3px ${board.nudge}99`,
  };
  return (
    <Animated.View style={[styles.effect, StyleSheet.absoluteFill, motion]}>
      {boxes.map((box, index) => (
        <View
          key={index}
          testID={isOn && index === 0 ? 'nudge' : undefined}
          style={[styles.effect, styles.glow, box, light]}
        />
      ))}
    </Animated.View>
  );
}

const BAND_SHARES = [0.5, 0.32, 0.14];

/** A diagonal wave of a colour across a box, or under reduced motion a wash that comes and goes. */
export function Wave({ box, color }) {
  const reducedMotion = useReducedMotion();
  const progress = useOnce(WAVE_MS);
  const span = box.width + box.height;
  const sweep = useAnimatedStyle(() => ({
    transform: [{ rotate: '45deg' }, { translateX: (progress.get() - 0.5) * span * 1.25 }],
  }));
  const wash = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 0.25, 0]) }));
  if (reducedMotion) return <Animated.View style={[styles.effect, box, { backgroundColor: color }, wash]} />;
  return (
    <View style={[styles.effect, styles.centred, styles.clipped, box]}>
      <Animated.View style={[styles.centred, { width: span, height: span }, sweep]}>
        {BAND_SHARES.map((share) => (
          <View key={share} style={[styles.band, { width: span * share, height: span, backgroundColor: color }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  effect: { position: 'absolute', pointerEvents: 'none' },
  ring: { borderWidth: 3 },
  glow: { borderWidth: 2, borderRadius: 8 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
  band: { position: 'absolute', opacity: 0.16 },
});
