import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { announce } from '../../components/announce';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { createStyles, scaled, TEXT_STYLES } from '../../theme/index.js';
import { Board } from '../Puzzle/Board.js';
import { commentate } from '../Puzzle/commentary.js';
import { HintPanel } from '../Puzzle/HintPanel.js';
import { Layout } from '../Puzzle/Layout.js';
import { Keys, Scenes } from '../Puzzle/Play.js';
import { useKeys } from '../Puzzle/useKeys.js';

const PROMPT_LINES = 3;
const MOST_PROMPT_SCALE = 1.3;
const LOOKS = { found: { icon: 'check-circle', tone: 'success' }, wrong: { icon: 'alert-circle', tone: 'error' } };

/** What to do, or how the last move went, by its verdict's `kind`. Its height is kept, so that the board never shifts. */
export function Prompt({ kind, text, spoken = text }) {
  const { icon, tone } = LOOKS[kind] ?? {};
  const minHeight =
    PROMPT_LINES * scaled(TEXT_STYLES.tag.line) * Math.min(useTextScale(), MOST_PROMPT_SCALE) + scaled(6);
  useEffect(() => void announce(spoken), [spoken]);
  return (
    <Card style={[styles.prompt, { minHeight }]}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text testID="prompt" variant="tag" tone={tone} maxScale={MOST_PROMPT_SCALE} center style={styles.words}>
        {text}
      </Text>
    </Card>
  );
}

/**
 * The puzzle screen's board, hint panel and keys round a scratch session. `commands` are as in useCommands.js, `onBoard(frame)`
 * lies over the board, and `toolsRef` is where Back takes a D-pad's focus.
 */
export function ScratchBoard({ session, commands, header, prompt, onBoard, toolsRef, applyLabel, testID, children }) {
  const { t } = useTranslation('puzzle');
  const { isShort } = useRoom();
  const isFocused = useIsFocused();
  const isReading = useStore(session, ({ reading }) => reading !== null);
  useEffect(() => session.follow(), [session]);
  useEffect(() => commentate(session, t), [session, t]);
  const wordsRef = useKeys(session, commands, toolsRef, isFocused);
  return (
    <Layout
      testID={testID}
      puzzle={session.getState().game.puzzle}
      header={<Header {...header} compact={isShort} />}
      status={prompt}
      board={(frame) => <Board {...{ session, frame }}>{onBoard?.(frame)}</Board>}
      controls={children}
      hint={isReading && <HintPanel {...{ session, commands, applyLabel, wordsRef }} />}
      onCloseHint={session.closeHint}
      onTouch={session.clock.noteInput}
    >
      <Scenes session={session} />
      {isFocused && <Keys session={session} />}
    </Layout>
  );
}

const styles = createStyles({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingHorizontal: 10,
  },
  words: { flexShrink: 1 },
});
