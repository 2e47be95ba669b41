import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sketch } from '../puzzles/common/sketch.js';
import { typeById } from '../puzzles/index.js';
import { scaled, useTheme } from '../theme/index.js';
import { Shapes } from './board/Shapes.js';
import { Svg } from './board/svg';

const PICTURE_SHARE = 0.66;
const CORNER_SHARE = 0.23;

/** A type's picture on a tile of its accent. `type` is the type's id. */
export const TypeIcon = memo(function TypeIcon({ type, size: designSize = 52, style }) {
  const size = scaled(designSize);
  const { accents, colors } = useTheme();
  const { look } = typeById(type);
  const inset = Math.round((size * (1 - PICTURE_SHARE)) / 2);
  const sketch = new Sketch(size - 2 * inset, inset, inset);
  look.icon(sketch, 'onAccent');
  const tile = { width: size, height: size, borderRadius: size * CORNER_SHARE, backgroundColor: accents[look.accent] };
  return (
    <View aria-hidden style={[styles.tile, tile, style]}>
      <Svg width={size} height={size}>
        <Shapes shapes={sketch.shapes()} colours={colors} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { pointerEvents: 'none' } });
