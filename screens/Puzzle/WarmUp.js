import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TYPE_IDS, typeById } from '../../puzzles/index.js';

const AFTER_START_MS = 500;
const BETWEEN_TYPES_MS = 40;

function IdleGesture() {
  const [gesture] = useState(() => Gesture.Pan().enabled(false));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} />
    </GestureDetector>
  );
}

/**
 * Modules run on first use, and the gesture and animation libraries would be a quarter of the time that the first
 * puzzle takes to open. An empty gesture runs them, after the screen's own modules, while the player is still
 * looking at Home. The puzzle types follow, one at a time.
 */
export function WarmUp() {
  const [isTime, setTime] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      require('./preload.js');
      setTime(true);
    }, AFTER_START_MS);
    const loads = TYPE_IDS.map((id, index) =>
      setTimeout(() => typeById(id), AFTER_START_MS + (index + 1) * BETWEEN_TYPES_MS),
    );
    return () => [timer, ...loads].forEach(clearTimeout);
  }, []);
  return isTime ? <IdleGesture /> : null;
}
