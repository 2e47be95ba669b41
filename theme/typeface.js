import { FONTS } from './metrics.js';

/** A phone scales text by itself. */
export const pageTextScale = 1;

export const typeface = (weight) => ({ fontFamily: FONTS[weight] });
