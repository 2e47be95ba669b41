import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { cameByKeys } from '../../components/focus/cameByKeys.js';
import { firstToolOf } from '../../play/practice/exercise.js';
import { verdictOn } from '../../play/practice/verdict.js';
import { createSession } from '../Puzzle/session.js';

// A second tap may yet turn a diagonal or finish a number, so a move stands for a while before it is judged.
const GRACE_MS = { found: 400, other: 400, wrong: 1000 };
const OPEN = { kind: 'open' };

const SAVING_NOTHING = { save: (game) => game, follow: () => () => {}, spendHint: () => false, finish: () => null };

/** A session that is never saved, timed or won. It starts afresh when `game` changes. */
export const useScratchSession = (game) => useMemo(() => createSession(game, cameByKeys(), SAVING_NOTHING), [game]);

const TAKING_UP = { notes: 'tool', helper: 'tool', claims: 'pencil' };

/** A scratch session on an exercise's board, with the tool that it needs in hand. */
export function useExerciseSession(exercise) {
  const session = useScratchSession(exercise.game);
  useEffect(() => {
    const tool = firstToolOf(exercise);
    if (tool) session.press(TAKING_UP[tool]);
  }, [session, exercise]);
  return session;
}

/** Draws `overlay` (play/practice/pointers.js) on a session's board. */
export function useOverlay(session, overlay) {
  useEffect(() => session.setState({ overlay }), [session, overlay]);
}

/** @returns {import('../../play/practice/verdict.js').Verdict} */
export function useVerdict(session, exercise) {
  const game = useStore(session, (state) => state.game);
  const isDrawing = useStore(session, ({ draft, hand }) => draft !== null || Boolean(hand.pen));
  const verdict = useMemo(() => verdictOn(exercise, game, session.getState().view.board), [exercise, game, session]);
  const [standing, setStanding] = useState(OPEN);
  useEffect(() => {
    if (isDrawing) return undefined;
    const timer = setTimeout(() => setStanding(verdict), GRACE_MS[verdict.kind] ?? 0);
    return () => clearTimeout(timer);
  }, [verdict, isDrawing]);
  return standing.kind === 'wrong' && standing !== verdict ? OPEN : standing;
}

export const openReading = (session, reading) => session.setState({ reading, inGrid: false });
