import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scaled } from '../theme/index.js';

const WIDE_FROM = 1.15;
const SHORT_UNDER = scaled(720);
const LOW_UNDER = scaled(440);

/** The window less its notches and system bars. It `isWide` in landscape. A small phone `isShort`, and one on its side `isLow` too. */
export function useRoom() {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  return {
    width,
    height,
    isWide: width > height * WIDE_FROM,
    isShort: height < SHORT_UNDER,
    isLow: height < LOW_UNDER,
  };
}
