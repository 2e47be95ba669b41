import { useRoom } from '../hooks/useRoom.js';
import { lettersIn, Text } from './Text.js';

// The most letters of each variant that fit under a board on a small phone.
const MOST_LETTERS = { lead: 135, body: 190 };
const ROOMY = { fromSide: 500, fromHeight: 820, times: 1.7 };

/** An explanation that goes with a board, as large as it can be without scrolling. */
export function Paragraph({ children, testID }) {
  const { width, height } = useRoom();
  const isRoomy = Math.min(width, height) >= ROOMY.fromSide || height >= ROOMY.fromHeight;
  const letters = lettersIn(children) / (isRoomy ? ROOMY.times : 1);
  const variant = Object.keys(MOST_LETTERS).find((each) => letters <= MOST_LETTERS[each]) ?? 'small';
  return (
    <Text testID={testID} variant={variant}>
      {children}
    </Text>
  );
}
