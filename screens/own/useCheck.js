import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newGame } from '../../play/game.js';
import { ownPuzzleInSlices, whyRefused } from '../../play/import/ownPuzzle.js';
import { Refusal } from '../../play/import/refusal.js';
import { runInSlices } from '../../services/slices.js';
import { useGames } from '../../stores/index.js';

function* checkWhileWanted(read, isWanted) {
  const slices = ownPuzzleInSlices(read());
  while (isWanted()) {
    const { done, value } = slices.next();
    if (done) return value;
    yield;
  }
  return null;
}

function problemOf(t, error) {
  if (!(error instanceof Refusal)) return t('check.failed');
  // The parser's own message is in English, and written for programmers.
  return error.key === 'notJson' ? t('own.damagedJson') : whyRefused(t, error).join('\n');
}

/**
 * `check(read)` checks the puzzle that `read()` gives, saves its game, and hands `onReady` the Puzzle route's params. Otherwise
 * `problem` says why not. `stop` drops both the check and its problem, and so does leaving the screen.
 */
export function useCheck(onReady) {
  const { t } = useTranslation('import');
  const [state, setState] = useState({});
  const latest = useRef(null);
  const stop = useCallback(() => {
    if (latest.current) setState({});
    latest.current = null;
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function check(read) {
    const turn = (latest.current = {});
    const isWanted = () => latest.current === turn;
    setState({ isChecking: true });
    try {
      const puzzle = await runInSlices(checkWhileWanted(read, isWanted));
      if (puzzle) await useGames.getState().open(puzzle.id, () => newGame(puzzle));
      if (isWanted()) onReady({ source: 'own', type: puzzle.type, id: puzzle.id });
    } catch (error) {
      if (isWanted()) setState({ problem: problemOf(t, error) });
    }
  }
  return { ...state, check, stop };
}
