import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '../../components/board/svg';
import { typeById } from '../../puzzles/index.js';
import { createStyles, RADIUS, scaled, useTheme } from '../../theme/index.js';

/** A solution's shaded cells, as large as fits a square of side `size`. */
export const Thumbnail = memo(function Thumbnail({ puzzle: { width, height, solution }, size, tone }) {
  const { colors } = useTheme();
  const stretches = solution.cells.flatMap((row, y) =>
    [...row.join('').matchAll(/1+/g)].map(({ 0: run, index }) => `M${index} ${y}h${run.length}v1h${-run.length}z`),
  );
  return (
    <View aria-hidden testID="thumbnail">
      <Svg width={scaled(size)} height={scaled(size)} viewBox={`0 0 ${width} ${height}`}>
        <Path d={stretches.join('')} fill={colors[tone]} />
      </Svg>
    </View>
  );
});

/** A picture on a tile of its type's accent, as the win reveals it. */
export function FramedPicture({ puzzle }) {
  const { accents } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: accents[typeById(puzzle.type).look.accent] }]}>
      <Thumbnail puzzle={puzzle} size={60} tone="onAccent" />
    </View>
  );
}

const styles = createStyles({ frame: { padding: 8, borderRadius: RADIUS.card } });
