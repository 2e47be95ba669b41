import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button.js';
import { useTapGuard } from '../../components/TapGuard.js';
import { hasCredit } from '../../play/hints/payment.js';
import { isTrying } from '../../play/trial.js';
import { useProgress, useSettings } from '../../stores/index.js';
import { useTheme } from '../../theme/index.js';
import { NoticeRow } from './Notice.js';
import { Palette } from './Palette.js';
import { Remarks } from './Remarks.js';
import { NextButton } from './ResultSheet.js';
import { Tool, TOOL_ICONS, ToolRow } from './Tool.js';

function Tools({ session, commands, toolsRef, balance, canReread }) {
  const { t } = useTranslation('puzzle');
  const leftHanded = useSettings((settings) => settings.leftHanded);
  const { board } = useTheme();
  const [paused, canUndo, canRedo, trying] = useStore(
    session,
    useShallow(({ paused: isPaused, game: { undoStack, redoStack, cells } }) => [
      isPaused,
      undoStack.length > 0,
      redoStack.length > 0,
      isTrying(cells),
    ]),
  );
  useTapGuard(trying);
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
  const endOfTry = (name) =>
    tool(name, TOOL_ICONS[name], !paused, {
      label: t(`tools:names.${name}`),
      tint: board.whatIf,
      onPress: () => session.press(name),
    });
  const others = [
    ...(trying ? ['discard', 'keep'].map(endOfTry) : [tool('guide', 'book-open-variant', true, { ref: toolsRef })]),
    tool('tools', 'toolbox-outline', !paused, { label: t('tools:title'), ref: trying ? toolsRef : undefined }),
    tool('hint', canReread ? 'lightbulb-on' : 'lightbulb-outline', (balance > 0 || canReread) && !paused, {
      badge: balance,
      spoken: canReread ? t('tools.rereadHint') : t('tools.hintsLeft', { count: balance }),
    }),
  ];
  return <ToolRow end={history}>{leftHanded ? others.reverse() : others}</ToolRow>;
}

/** All that lies under the board: the palette, the tools, and a notice. */
export function Controls({ session, commands, notice, toolsRef }) {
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
      {notice && <NoticeRow notice={notice} />}
    </>
  );
}
