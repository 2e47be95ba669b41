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
 * page to draw over it. Screen readers pass it by.
 */
export function BoardPicture({ puzzle, cells, page, width, height, largestCell }) {
  const { board: colours } = useTheme();
  const frame = useMemo(() => frameOf(puzzle, { width, height, largestCell }), [puzzle, width, height, largestCell]);
  const shapes = useMemo(() => {
    const view = viewOf(puzzle, { ...blankCells(puzzle), ...cells });
    const sketch = sketchIn(frame);
    view.type.look.draw(sketch, view);
    if (page) drawPage(sketch, view, page);
    return sketch.shapes();
  }, [puzzle, cells, page, frame]);
  return (
    <View aria-hidden style={{ width: frame.width, height: frame.height }}>
      <Svg width={frame.width} height={frame.height}>
        <Shapes shapes={shapes} colours={colours} />
      </Svg>
    </View>
  );
}
