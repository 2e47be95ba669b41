import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, PAGE_PADDING, scaled } from '../theme/index.js';

/** The room inside the page's column. */
export function useColumnWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, scaled(COLUMN_WIDTH)) - 2 * scaled(PAGE_PADDING);
}
