import { TINT } from './sketch.js';

/** The two colours of a colouring argument. They differ by pattern too, and sentences name them by it. */
export const DOTTED = 0;
export const STRIPED = 1;

const WASHES = ['pen', 'whatIf'].map((fill) => ({ layer: TINT + 1, fill, opacity: 0.13 }));
const DOT = { layer: TINT + 1, fill: 'pen', opacity: 0.6 };
const STRIPE = { layer: TINT + 1, stroke: 'whatIf', width: 0.035, opacity: 0.5 };
const PITCH = 0.25;
const DOT_RADIUS = 0.032;

export function drawTint(sketch, { x, y, w, h }, colour) {
  sketch.rect(x, y, w, h, WASHES[colour]);
  if (colour === DOTTED) {
    for (let down = PITCH / 2; down < h; down += PITCH) {
      for (let across = PITCH / 2; across < w; across += PITCH) sketch.circle(x + across, y + down, DOT_RADIUS, DOT);
    }
    return;
  }
  for (let reach = PITCH; reach < w + h; reach += PITCH) {
    const [right, bottom] = [Math.min(reach, w), Math.min(reach, h)];
    sketch.line(x + right, y + reach - right, x + reach - bottom, y + bottom, STRIPE);
  }
}
