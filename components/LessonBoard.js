import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColumnWidth } from '../hooks/useColumnWidth.js';
import { createStyles, scaled } from '../theme/index.js';
import { BoardPicture } from './board/BoardPicture.js';

const FADE_IN = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 300 };

/** The room for a lesson's board, and whether its words go `beside` it, as on a phone turned sideways. */
export function useLessonRoom() {
  const window = useWindowDimensions();
  const column = useColumnWidth();
  const beside = window.height < 500 && window.width > window.height;
  const room = beside
    ? { width: column * 0.45, height: window.height - 160 }
    : { width: column, height: window.height * 0.42 };
  return { beside, room: { ...room, largestCell: scaled(72) } };
}

/** A board that fades from one of its `frames` (`{ cells, page }`) to the next. Children lie over it. */
export function LessonBoard({ puzzle, frames, index, room, label, children }) {
  const picture = ({ cells, page }) => <BoardPicture puzzle={puzzle} cells={cells} page={page} {...room} />;
  return (
    <View accessible role="img" aria-label={label} testID="lesson-board" style={styles.board}>
      {picture(frames[Math.max(0, index - 1)])}
      {index > 0 && (
        <Animated.View key={index} style={[StyleSheet.absoluteFill, FADE_IN]}>
          {picture(frames[index])}
        </Animated.View>
      )}
      {children}
    </View>
  );
}

/** A lesson's board with its words under it or beside it. */
export function LessonLayout({ beside, board, children }) {
  return (
    <View style={[styles.layout, beside && styles.beside]}>
      <View>{board}</View>
      <View style={[styles.words, beside && styles.grow]}>{children}</View>
    </View>
  );
}

const styles = createStyles({
  board: { alignSelf: 'center' },
  layout: { gap: 16 },
  beside: { flexDirection: 'row' },
  words: { gap: 8 },
  grow: { flex: 1 },
});
