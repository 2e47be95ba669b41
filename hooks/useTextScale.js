import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../theme/index.js';
import { pageTextScale } from '../theme/typeface';

/** How much larger than usual the player's text is, for layouts that must make room. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale * pageTextScale, MAX_TEXT_SCALE);
