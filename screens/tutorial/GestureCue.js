import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { gestureAnimation } from './gestureAnimation.js';

// A fingertip on the border reaches outside the board.
const OVERHANG = 40;

/** A fingertip that follows `path` once, over a board laid out as `frame`. */
export function GestureCue({ LottieView, frame: { cell, left, top, width, height }, path }) {
  const color = useTheme().board.pen;
  const size = { width: width + 2 * OVERHANG, height: height + 2 * OVERHANG };
  const source = useMemo(
    () =>
      gestureAnimation({
        width: size.width,
        height: size.height,
        path: path.map(([x, y]) => [OVERHANG + left + x * cell, OVERHANG + top + y * cell]),
        radius: 17,
        color,
      }),
    [size.width, size.height, path, left, top, cell, color],
  );
  return (
    <View testID="gesture-cue" style={styles.cue}>
      <LottieView autoPlay loop={false} source={source} style={size} webStyle={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', left: -OVERHANG, top: -OVERHANG, pointerEvents: 'none' },
});
