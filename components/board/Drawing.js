import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { pinnedOf, UNZOOMED } from '../../play/input/zoom.js';
import { BASELINE_DROP } from '../../puzzles/common/sketch.js';
import { useTheme } from '../../theme/index.js';
import { Shapes } from './Shapes.js';
import { Svg } from './svg';

/** Where a drawing is stretched, this keeps a text's own proportions, about its middle. */
function unstretched(text, scaleX, scaleY) {
  const [across, down] = [scaleX, scaleY].map((scale) => Math.min(scaleX, scaleY) / scale);
  const middle = text.y - text.fontSize * BASELINE_DROP;
  return { ...text, transform: `matrix(${across} 0 0 ${down} ${text.x * (1 - across)} ${middle * (1 - down)})` };
}

/** The part of the shapes from `x` and `y`, `width` by `height` in the frame's pixels, enlarged each way. */
const Picture = memo(function Picture({ shapes, x, y, width, height, scaleX, scaleY, isMargin }) {
  const { board } = useTheme();
  const drawn = useMemo(() => {
    if (!isMargin) return shapes;
    const inMargin = shapes.filter((shape) => shape.d !== undefined || (shape.x < width && shape.y < height));
    return inMargin.map((shape) => (shape.d === undefined ? unstretched(shape, scaleX, scaleY) : shape));
  }, [shapes, isMargin, width, height, scaleX, scaleY]);
  return (
    <Svg
      width={width * scaleX}
      height={height * scaleY}
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="none"
    >
      <Shapes shapes={drawn} colours={board} />
    </Svg>
  );
});

/** A Picture in a `box` at the window's corner. It is `shown` from another corner and at other scales without being drawn again. */
function Pane({ box, shown, ...picture }) {
  const transform = [
    { translateX: (picture.x - shown.x) * shown.scaleX },
    { translateY: (picture.y - shown.y) * shown.scaleY },
    { scaleX: shown.scaleX / picture.scaleX },
    { scaleY: shown.scaleY / picture.scaleY },
  ];
  return (
    <View style={[styles.pane, box]}>
      <View style={[styles.pane, styles.moved, { transform }]}>
        <Picture {...picture} />
      </View>
    </View>
  );
}

/** How a zoom shows the grid, and the margins pinned at its left and top. */
function viewsOf(frame, zoom) {
  const { scale, x, y } = zoom;
  const { left, top } = pinnedOf(frame, zoom);
  const grid = { x, y, scaleX: scale, scaleY: scale };
  return {
    grid,
    left: { ...grid, x: 0, scaleX: left / frame.left || 1 },
    top: { ...grid, y: 0, scaleY: top / frame.top || 1 },
  };
}

/**
 * A board's shapes at a `zoom`, with its pinned clues over them. During a pinch, whose zoom is `moving`, the pictures are
 * only transformed, since drawing them again would rebuild every glyph.
 */
export function Drawing({ shapes, frame, zoom, moving }) {
  const { page: backgroundColor } = useTheme().colors;
  const { width, height } = frame;
  const [drawn, shown] = [viewsOf(frame, zoom), viewsOf(frame, moving ?? zoom)];
  const { left, top } = pinnedOf(frame, moving ?? zoom);
  // A pinch may uncover any part of the board.
  const gridZoom = moving ? UNZOOMED : zoom;
  const margin = (side, size, box) => (
    <Pane
      {...{ shapes, width, height, ...drawn[side], x: 0, y: 0, ...size }}
      isMargin
      shown={shown[side]}
      box={[styles.clipped, { width, height, backgroundColor, ...box }]}
    />
  );
  return (
    <View testID="drawing" aria-hidden style={styles.pane}>
      <Pane
        shapes={shapes}
        {...viewsOf(frame, gridZoom).grid}
        width={width / gridZoom.scale}
        height={height / gridZoom.scale}
        shown={shown.grid}
        box={[styles.clipped, { width, height }]}
      />
      {left > 0 && (
        <>
          {margin('left', { width: frame.left }, { width: left })}
          {margin('top', { height: frame.top }, { height: top })}
          <View style={[styles.pane, { width: left, height: top, backgroundColor }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  moved: { transformOrigin: 'top left' },
});
