import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useGames, useProgress } from '../../stores/index.js';

function useWhileInView(store, field) {
  const [shown, setShown] = useState(store.getState()[field]);
  useFocusEffect(
    useCallback(() => {
      setShown(store.getState()[field]);
      return store.subscribe((state) => setShown(state[field]));
    }, [store, field]),
  );
  return shown;
}

/**
 * The records and open games as of the last time that the screen was in front. Under a puzzle it must not be drawn again
 * at each move, and a hidden list cannot scroll to a new level.
 */
export const usePlayInView = () => ({
  records: useWhileInView(useProgress, 'records'),
  games: useWhileInView(useGames, 'index'),
});
