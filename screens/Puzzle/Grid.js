import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { GridFocus } from '../../components/board/GridFocus';
import { cellId, SpokenCells } from '../../components/board/SpokenCells.js';
import { takeFocus } from '../../components/board/takeFocus.js';
import { isFocusVisible } from '../../components/focus';
import { placesInFocus } from '../../play/hints/reading.js';
import { cellOfCursor } from '../../play/input/hand.js';
import { viewBeforeTry } from '../../play/input/tryPicture.js';
import { staysInGrid } from './useKeys.js';

const LAG_MS = 120;
const DESCRIBED = ['view', 'mistakes', 'reading', 'hand'];

/** The session's state a little later, so that describing a move costs the move's own frame nothing. Null at first. */
function useLaggingState(session) {
  const [state, setState] = useState(null);
  useEffect(() => {
    let timer;
    function catchUpSoon() {
      clearTimeout(timer);
      timer = setTimeout(() => startTransition(() => setState(session.getState())), LAG_MS);
    }
    catchUpSoon();
    const stop = session.subscribe(
      (now, before) => DESCRIBED.some((field) => now[field] !== before[field]) && catchUpSoon(),
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [session]);
  return state;
}

/** The board as keys and screen readers meet it: one stop for the focus, with a label on each cell. */
export function Grid({ session, box }) {
  const { t } = useTranslation('puzzle');
  const [keyed, inGrid] = useStore(
    session,
    useShallow((state) => [state.keyed, state.inGrid, state.keyed && state.hand]),
  );
  const { view, hand } = session.getState();
  const { puzzle } = view;
  const { view: lagging, mistakes, reading } = useLaggingState(session) ?? {};
  const described = reading ? viewBeforeTry(lagging) : lagging;
  const targets = useMemo(() => (reading ? placesInFocus(described.board, reading) : undefined), [described, reading]);

  const ref = useRef(null);
  const holdsFocus = keyed && inGrid && !hand.picker;
  useEffect(() => {
    if (holdsFocus && (Platform.OS === 'web' || Platform.isTV)) takeFocus(ref.current);
  }, [holdsFocus, hand.cursor]);

  return (
    <GridFocus
      ref={ref}
      label={t('board', { name: t(`${puzzle.type}:name`), width: puzzle.width, height: puzzle.height })}
      cursor={hand.cursor}
      activeId={keyed ? cellId(puzzle, cellOfCursor(view, hand)) : undefined}
      canMove={(direction) => staysInGrid({ view, hand }, direction)}
      onFocus={() => session.setState({ inGrid: true, keyed: keyed || isFocusVisible() })}
      onBlur={() => !session.getState().hand.picker && session.setState({ inGrid: false })}
      style={[styles.grid, box]}
    >
      {described && <SpokenCells view={described} {...{ mistakes, targets }} onActivate={session.activate} />}
    </GridFocus>
  );
}

const styles = StyleSheet.create({ grid: { position: 'absolute' } });
