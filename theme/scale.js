import { Dimensions, Platform, StyleSheet } from 'react-native';

// The largest window that the design's own lengths suit. A TV is read from a sofa.
const DESIGN_WINDOW = Platform.isTV ? { width: 960, height: 540 } : { width: 1280, height: 720 };
const STEP = 0.25;
const LENGTH = /^(margin|padding|top|right|bottom|left)|(gap|radius|width|height|basis)$/i;

/** How much larger than designed everything is drawn: 1 on phones and tablets, 1.5 on a 1920×1080 monitor. */
const scaleFor = ({ width, height }) =>
  Math.max(1, Math.floor(Math.min(width / DESIGN_WINDOW.width, height / DESIGN_WINDOW.height) / STEP) * STEP);

const SCALE = scaleFor(Dimensions.get('window'));

/** A length of the design, on the window that the app started in. */
export const scaled = (length) => Math.round(length * SCALE);

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const scaledStyle = (style) =>
  mapValues(style, (value, key) => (typeof value === 'number' && LENGTH.test(key) ? scaled(value) : value));

/** `StyleSheet.create`, with every length `scaled`. */
export const createStyles = (styles) => StyleSheet.create(SCALE === 1 ? styles : mapValues(styles, scaledStyle));
