import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const AFTER_START_MS = 500;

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
 * puzzle takes to open. An empty gesture runs them while the player is still looking at Home.
 */
export function WarmUp() {
  const [isTime, setTime] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTime(true), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return isTime ? <IdleGesture /> : null;
}
