import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { Svg } from './svg';

/** A part of the drawing, from `x` and `y` in the frame's pixels, over the window's top left corner. */
function Pane({ children, scale, x, y, width, height, backgroundColor }) {
  return (
    <View style={[styles.pane, { width, height, backgroundColor }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width / scale} ${height / scale}`}>
        {children}
      </Svg>
    </View>
  );
}

/** The board's shapes, its `children`, at a zoom, with the `pinned` margins laid over them. */
export function Drawing({ children, frame: { width, height }, zoom: { scale, x, y }, pinned }) {
  const { colors } = useTheme();
  const margin = { children, scale, backgroundColor: colors.page };
  const [left, top] = [pinned.left * scale, pinned.top * scale];
  return (
    <View testID="drawing" aria-hidden style={styles.pane}>
      <Pane {...{ children, scale, x, y, width, height }} />
      {left > 0 && <Pane {...margin} x={0} y={y} width={left} height={height} />}
      {top > 0 && <Pane {...margin} x={x} y={0} width={width} height={top} />}
      {left > 0 && top > 0 && (
        <View style={[styles.pane, { width: left, height: top, backgroundColor: colors.page }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
