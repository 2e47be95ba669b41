import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button.js';
import { Header } from '../../components/Header.js';
import { guardLastTap, useArrivalGuard, useTapGuard } from '../../components/TapGuard.js';
import { DeviceKeys } from '../../hooks/actions/DeviceKeys';
import { useRoom } from '../../hooks/useRoom.js';
import { Board } from './Board.js';
import { commentate } from './commentary.js';
import { Controls } from './Controls.js';
import { HintPanel } from './HintPanel.js';
import { Layout } from './Layout.js';
import { useNotice } from './Notice.js';
import { Sheets } from './Sheets.js';
import { StatusStrip } from './StatusStrip.js';
import { useCommands } from './useCommands.js';
import { useKeys } from './useKeys.js';
import { useSubtitle } from './useSubtitle.js';

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState);

export function Keys({ session }) {
  return <DeviceKeys capturing={useStore(session, ({ inGrid, result }) => inGrid && !result)} />;
}

/** A player who is thinking touches nothing for longer than a phone waits to lock, and the nudge comes later still. */
function ScreenKeptAwake() {
  // A browser may have refused the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The puzzle's opening, the pause and each page of a hint put other controls under the finger. A move that closes a hint does not. */
export function Scenes({ session }) {
  const reading = useStore(session, (state) => state.reading);
  useArrivalGuard();
  useTapGuard(useStore(session, ({ paused }) => paused));
  useLayoutEffect(() => void (reading && guardLastTap()), [reading]);
  return null;
}

/** An open puzzle. */
export function Play({ session, params }) {
  const { t } = useTranslation('puzzle');
  const commands = useCommands(session, params);
  const notices = useNotice(session, commands, params);
  const { isShort } = useRoom();
  const toolsRef = useRef(null);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppState, isAppInFront) && isFocused;
  const isInPlay = useStore(session, ({ paused, result }) => !paused && !result);
  const isReading = useStore(session, ({ reading }) => reading !== null);
  const isDeserted = useStore(session, ({ deserted }) => deserted);
  const isRunning = isInFront && isInPlay;

  useEffect(() => session.follow(), [session]);
  useEffect(() => commentate(session, t), [session, t]);
  useEffect(() => (isRunning ? session.clock.run() : undefined), [session, isRunning]);
  const wordsRef = useKeys(session, commands, toolsRef, isFocused);

  const { puzzle } = session.getState().game;
  const subtitle = useSubtitle(session.getState().game, params);
  const settings = <IconButton icon="cog-outline" label={t('app:settings.title')} onPress={commands.settings} />;
  return (
    <Layout
      puzzle={puzzle}
      header={<Header title={t(`${puzzle.type}:name`)} subtitle={subtitle} right={settings} compact={isShort} />}
      status={<StatusStrip session={session} commands={commands} notice={notices.inStrip} />}
      board={(frame) => <Board session={session} frame={frame} />}
      controls={<Controls {...{ session, commands, toolsRef }} notice={notices.underTools} />}
      hint={isReading && <HintPanel {...{ session, commands, wordsRef }} />}
      onCloseHint={session.closeHint}
      onTouch={session.clock.noteInput}
    >
      <Scenes session={session} />
      {isRunning && !isDeserted && <ScreenKeptAwake />}
      {isFocused && <Keys session={session} />}
      {isFocused && <Sheets session={session} commands={commands} subtitle={subtitle} />}
    </Layout>
  );
}
