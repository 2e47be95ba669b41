import { useMemo } from 'react';
import { View } from 'react-native';
import { blankCells } from '../../play/game.js';
import { drawPage } from '../../play/hints/picture.js';
import { frameOf, sketchIn } from '../../play/input/frame.js';
import { viewOf } from '../../play/judge.js';
import { useTheme } from '../../theme/index.js';
import { Shapes } from './Shapes.js';
import { Svg } from './svg';

/**
 * A still board, as large as fits `width` and `height`. `cells` may be left out, or hold only `marks`. `page` is a hint
 * page to draw over it, and `part` a part of its what-if. Without a `label`, screen readers pass it by.
 */
export function BoardPicture({ puzzle, cells, page, part, width, height, largestCell = 56, label, style }) {
  const { board: colours } = useTheme();
  const frame = useMemo(() => frameOf(puzzle, { width, height, largestCell }), [puzzle, width, height, largestCell]);
  const shapes = useMemo(() => {
    const view = viewOf(puzzle, { ...blankCells(puzzle), ...cells });
    const sketch = sketchIn(frame);
    view.type.look.draw(sketch, view);
    if (page) drawPage(sketch, view, page, part);
    return sketch.shapes();
  }, [puzzle, cells, page, part, frame]);
  const speech = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <View {...speech} style={[{ width: frame.width, height: frame.height }, style]}>
      <Svg width={frame.width} height={frame.height}>
        <Shapes shapes={shapes} colours={colours} />
      </Svg>
    </View>
  );
}
