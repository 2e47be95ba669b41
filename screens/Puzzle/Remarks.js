import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { lettersIn, Text } from '../../components/Text.js';
import { sum } from '../../engine/lists.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { say } from '../../play/hints/words.js';
import { selectedCells } from '../../play/input/styles/pad.js';
import { TEXT_STYLES, createStyles, scaled } from '../../theme/index.js';

const LINES = 4;
const MOST_SCALE = 1.25;
const SHRINKING = [1, 0.92, 0.84, 0.76, 0.68];
// Of a list of numbers, with its commas and spaces, as a share of the font's size.
const LETTER_WIDTH = 0.54;
const [SIZE, LINE] = [TEXT_STYLES.tag.size, TEXT_STYLES.tag.line].map(scaled);

function linesOf(text, mostLetters) {
  let [lines, used] = [1, 0];
  for (const letters of text.split(' ').map(lettersIn)) {
    if (used + letters > mostLetters) [lines, used] = [lines + 1, 0];
    used += letters + 1;
  }
  return lines;
}

/** The largest scale, from `largest` down, at which the texts fit a box. */
function scaleToFit(texts, { width, height }, largest) {
  const fits = (scale) =>
    sum(texts.map((text) => linesOf(text, width / (LETTER_WIDTH * SIZE * scale)))) * LINE * scale <= height + 1;
  const scales = SHRINKING.map((share) => share * largest);
  return scales.find(fits) ?? scales[scales.length - 1];
}

const RemarkLines = memo(function RemarkLines({ shown: [view, cursor, isSilent] }) {
  const { t } = useTranslation();
  const textScale = Math.min(useTextScale(), MOST_SCALE);
  const [box, setBox] = useState({ width: Infinity, height: Infinity });
  const remarks = isSilent ? [] : (view.type.look.remark(view, cursor) ?? []);
  const texts = remarks.map(({ key, values }) => say(t, `${view.type.id}:remarks.${key}`, values));
  const scale = scaleToFit(texts, box, textScale);
  const size = { fontSize: SIZE * scale, lineHeight: LINE * scale };
  return (
    <ScrollView
      testID="remarks"
      nestedScrollEnabled
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={[styles.box, { height: LINES * LINE * textScale }]}
      contentContainerStyle={styles.lines}
    >
      {texts.map((text) => (
        <Text key={text} variant="tag" weight="regular" tone="muted" center maxScale={1} style={size}>
          {text}
        </Text>
      ))}
    </ScrollView>
  );
});

/** What the type has to say about the selected cell. Its room is kept, so that the pad never shifts, and long remarks shrink to fit. */
export function Remarks({ session }) {
  const selected = useStore(
    session,
    useShallow((state) => [state.view, state.hand.cursor, state.paused || selectedCells(state.hand).length !== 1]),
  );
  // The board shows a move first.
  return <RemarkLines shown={useDeferredValue(selected)} />;
}

const styles = createStyles({
  box: { flexGrow: 0, flexShrink: 0 },
  lines: { flexGrow: 1, justifyContent: 'center' },
});
