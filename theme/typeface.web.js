import { FONTS } from './metrics.js';

/** Pixel sizes ignore the browser's text size, so the app applies it. */
export const pageTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

const WEIGHTS = { regular: 400, medium: 600, bold: 700 };

// Inter has no Chinese, Japanese or Korean, so the weight is also given for the system font behind it.
export const typeface = (weight) => ({
  fontFamily: `${FONTS[weight]}, system-ui, sans-serif`,
  fontWeight: WEIGHTS[weight],
  fontSynthesis: 'none',
});
