import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scaled } from '../theme/index.js';

const WIDE_FROM = 1.15;
const LOW_UNDER = scaled(440);

/** The window less its notches and system bars. It `isWide` in landscape, and `isLow` too on a phone. */
export function useRoom() {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  return { width, height, isWide: width > height * WIDE_FROM, isLow: height < LOW_UNDER };
}
