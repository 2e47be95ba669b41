import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColumnWidth } from '../hooks/useColumnWidth.js';
import { useRoom } from '../hooks/useRoom.js';
import { createStyles, scaled } from '../theme/index.js';
import { BoardPicture } from './board/BoardPicture.js';

const FADE_IN = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 300 };

// What the header and the footer leave.
const FRAME_HEIGHT = 175;
// A title and the longest list of rules.
const MANY_WORDS_HEIGHT = 300;
const FEWEST_CELLS_ACROSS = 5;

/** The room for a lesson's board, and whether its words go `beside` it, as they do in a wide window. It gives way to `manyWords`. */
export function useLessonRoom({ manyWords = false } = {}) {
  const { width, height, isWide: beside } = useRoom();
  const column = useColumnWidth(beside);
  const leftByWords = manyWords ? height - scaled(FRAME_HEIGHT + MANY_WORDS_HEIGHT) : Infinity;
  const room = beside
    ? { width: column * 0.48, height: height - scaled(FRAME_HEIGHT) }
    : { width: column, height: Math.max(height * 0.22, Math.min(height * 0.4, leftByWords)) };
  return { beside, room: { ...room, largestCell: Math.min(width, height) / FEWEST_CELLS_ACROSS } };
}

/** A board that fades from one of its `frames` (`{ cells, page }`) to the next. */
export function LessonBoard({ puzzle, frames, index, room, label }) {
  const picture = ({ cells, page }) => <BoardPicture puzzle={puzzle} cells={cells} page={page} {...room} />;
  return (
    <View accessible role="img" aria-label={label} testID="lesson-board" style={styles.board}>
      {picture(frames[Math.max(0, index - 1)])}
      {index > 0 && (
        <Animated.View key={index} style={[StyleSheet.absoluteFill, FADE_IN]}>
          {picture(frames[index])}
        </Animated.View>
      )}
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
  beside: { flexDirection: 'row', gap: 24, marginVertical: 'auto' },
  words: { gap: 8 },
  grow: { flex: 1 },
});
