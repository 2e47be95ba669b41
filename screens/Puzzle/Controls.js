import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { say, techniqueName } from '../../play/hints/words.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { hasCredit } from '../../play/hints/payment.js';
import { useProgress, useSettings } from '../../stores/index.js';
import { TEXT_STYLES, createStyles, scaled } from '../../theme/index.js';
import { Palette } from './Palette.js';
import { NextButton } from './ResultSheet.js';
import { Tool, ToolRow } from './Tool.js';

const REMARK_LINES = { usual: 4, low: 2.5 };
const MOST_NOTICE_SCALE = 1.4;
const MOST_REMARK_SCALE = 1.25;

/** What the type has to say about the selected cell. Its room is kept, so that the pad never shifts. */
function Remarks({ session }) {
  const selected = useStore(
    session,
    useShallow((state) => [state.view, state.hand.cursor, state.paused]),
  );
  // The board shows a move first.
  return <RemarkLines shown={useDeferredValue(selected)} />;
}

const RemarkLines = memo(function RemarkLines({ shown: [view, cursor, paused] }) {
  const { t } = useTranslation();
  const lines = REMARK_LINES[useRoom().isLow ? 'low' : 'usual'];
  const height = lines * scaled(TEXT_STYLES.tag.line) * Math.min(useTextScale(), MOST_REMARK_SCALE);
  const remarks = paused ? [] : (view.type.look.remark(view, cursor) ?? []);
  return (
    <ScrollView
      testID="remarks"
      nestedScrollEnabled
      style={[styles.fixed, { height }]}
      contentContainerStyle={styles.remarks}
    >
      {remarks.map(({ key, values }) => (
        <Text key={key} variant="tag" weight="regular" tone="muted" center maxScale={MOST_REMARK_SCALE}>
          {say(t, `${view.type.id}:remarks.${key}`, values)}
        </Text>
      ))}
    </ScrollView>
  );
});

function NewTechniques({ type, level, onLearn }) {
  const { t } = useTranslation('puzzle');
  const techniques = newTechniquesAt(type, level);
  if (techniques.length === 0) return null;
  const technique = techniques.map((id) => techniqueName(t, type, id)).join(t('hints:listSeparator'));
  return (
    <Button
      testID="new-technique"
      kind="link"
      icon="school-outline"
      maxScale={MOST_NOTICE_SCALE}
      label={t('newTechnique', { technique })}
      onPress={() => onLearn(techniques[0])}
    />
  );
}

function EmptyWallet({ onStore }) {
  const { t } = useTranslation('puzzle');
  return (
    <View testID="no-hints" style={styles.notice}>
      <Text variant="caption" tone="muted" maxScale={MOST_NOTICE_SCALE} style={styles.fill}>
        {t('hint.empty')}
      </Text>
      <Button
        kind="link"
        role="link"
        icon="storefront-outline"
        maxScale={MOST_NOTICE_SCALE}
        label={t('hint.store')}
        onPress={onStore}
      />
    </View>
  );
}

function Tools({ session, commands, toolsRef, balance, canReread }) {
  const { t } = useTranslation('puzzle');
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const [paused, canUndo, canRedo, hasMarks] = useStore(
    session,
    useShallow(({ paused: isPaused, game: { undoStack, redoStack, cells } }) => [
      isPaused,
      undoStack.length > 0,
      redoStack.length > 0,
      Object.values(cells).some((layer) => layer.some(Boolean)),
    ]),
  );
  const tool = (name, icon, isUsable, more) => (
    <Tool
      key={name}
      testID={name}
      icon={icon}
      label={t(`tools.${name}`)}
      disabled={!isUsable}
      onPress={commands[name]}
      {...more}
    />
  );
  const history = [tool('undo', 'undo', canUndo && !paused), tool('redo', 'redo', canRedo && !paused)];
  const others = [
    tool('guide', 'book-open-variant', true, { ref: toolsRef }),
    tool('restart', 'restart', hasMarks && !paused),
    tool('hint', canReread ? 'lightbulb-on' : 'lightbulb-outline', (balance > 0 || canReread) && !paused, {
      badge: balance,
      spoken: canReread ? t('tools.rereadHint') : t('tools.hintsLeft', { count: balance }),
    }),
  ];
  return <ToolRow end={history}>{leftHanded ? others.reverse() : others}</ToolRow>;
}

/** All that lies under the board: the palette, the tools, and the notices that belong with them. */
export function Controls({ session, commands, params, toolsRef }) {
  const { t } = useTranslation('puzzle');
  const balance = useProgress(({ wallet }) => wallet.total);
  const [canReread, isOver] = useStore(
    session,
    useShallow((state) => [hasCredit(state.game), state.result !== null && !state.celebrating && !state.sheet]),
  );
  if (isOver) {
    return (
      <>
        <NextButton session={session} commands={commands} />
        <Button label={t('result.show')} onPress={() => session.showSheet('result')} />
      </>
    );
  }
  return (
    <>
      {session.getState().view.type.look.remark && <Remarks session={session} />}
      <Palette session={session} />
      <Tools {...{ session, commands, toolsRef, balance, canReread }} />
      {balance === 0 && !canReread ? (
        <EmptyWallet onStore={commands.store} />
      ) : (
        params.source === 'ladder' && <NewTechniques type={params.type} level={params.level} onLearn={commands.learn} />
      )}
    </>
  );
}

const styles = createStyles({
  fill: { flex: 1 },
  fixed: { flexGrow: 0, flexShrink: 0 },
  remarks: { flexGrow: 1, justifyContent: 'flex-end' },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
});
