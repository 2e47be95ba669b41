import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { cameByKeys } from '../../components/focus/cameByKeys.js';
import { verdictOn } from '../../play/practice/verdict.js';
import { createSession } from '../Puzzle/session.js';

// A second tap may yet turn a diagonal or finish a number, so a wrong move stands for this long before it is called wrong.
const GRACE_MS = 1000;

const SAVING_NOTHING = { save: (game) => game, follow: () => () => {}, spendHint: () => false, finish: () => null };

/** A session that is never saved, timed or won. It starts afresh when `game` changes. */
export const useScratchSession = (game) => useMemo(() => createSession(game, cameByKeys(), SAVING_NOTHING), [game]);

/** Draws `overlay` (play/practice/pointers.js) on a session's board. */
export function useOverlay(session, overlay) {
  useEffect(() => session.setState({ overlay }), [session, overlay]);
}

/** @returns {import('../../play/practice/verdict.js').Verdict} */
export function useVerdict(session, exercise) {
  const game = useStore(session, (state) => state.game);
  const isDrawing = useStore(session, ({ draft, hand }) => draft !== null || Boolean(hand.pen));
  const verdict = useMemo(() => verdictOn(exercise, game, session.getState().view.board), [exercise, game, session]);
  const [standing, setStanding] = useState(null);
  useEffect(() => {
    if (verdict.kind !== 'wrong' || isDrawing) return undefined;
    const timer = setTimeout(() => setStanding(verdict), GRACE_MS);
    return () => clearTimeout(timer);
  }, [verdict, isDrawing]);
  return verdict.kind === 'wrong' && standing !== verdict ? { kind: 'open' } : verdict;
}

export const openReading = (session, reading) => session.setState({ reading, inGrid: false });
