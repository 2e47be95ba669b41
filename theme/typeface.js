import { Platform } from 'react-native';
import { FONTS } from './metrics.js';

/** A phone scales text by itself. Apple TV lays out 1920 points, which are read from a sofa. */
export const pageTextScale = Platform.isTVOS ? 1.6 : 1;

export const typeface = (weight) => ({ fontFamily: FONTS[weight] });
