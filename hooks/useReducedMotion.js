import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const usePreference = create((set) => {
  const update = (reduced) => set({ reduced });
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { reduced: false };
});

/** Whether the device asks for fades in place of movement. It follows changes while the app runs. */
export const useReducedMotion = () => usePreference((state) => state.reduced);
