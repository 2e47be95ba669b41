import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { times } from '../../engine/lists.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { useOnce } from './effects.js';

const PIECES = 22;
const FALL_MS = 1900;
const HUES = 8;

// Multiples of an irrational number spread evenly over 0..1, and look unplanned.
const scattered = (index, irrational) => (index * irrational) % 1;

function Piece({ index, progress }) {
  const { board } = useTheme();
  const { width, height } = useWindowDimensions();
  const fall = height * (0.3 + 0.35 * scattered(index, Math.SQRT2));
  const spin = 720 * (scattered(index, Math.E) - 0.5);
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ translateY: progress.get() * fall }, { rotate: `${progress.get() * spin}deg` }],
  }));
  const start = { left: (width * (index + 0.5)) / PIECES, top: height * 0.2 * scattered(index, Math.sqrt(3)) };
  return <Animated.View style={[styles.piece, start, { backgroundColor: board[`hue${index % HUES}`] }, motion]} />;
}

/** A light fall of paper over the window. Reduced motion has none. */
export function Confetti() {
  const progress = useOnce(FALL_MS, Easing.linear);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      {times(PIECES, (index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = createStyles({
  window: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 11, borderRadius: 2 },
});
