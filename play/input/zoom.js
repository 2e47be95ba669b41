import { boxOf } from './frame.js';

/** @typedef {{scale: number, x: number, y: number}} Zoom `x` and `y` are the frame's pixels that lie left of and above the window. */

export const UNZOOMED = { scale: 1, x: 0, y: 0 };

// Zooming stops when cells reach this many points, so boards with large cells do not zoom at all.
const ROOMY_CELL = 48;
// It also stops when pinned clues take this share of the window.
const MOST_PINNED = 0.55;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function keptOnBoard(frame, { scale, x, y }) {
  const hidden = 1 - 1 / scale;
  return { scale, x: clamp(x, 0, frame.width * hidden), y: clamp(y, 0, frame.height * hidden) };
}

const middleOf = ([a, b]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const spanOf = ([a, b]) => Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));

function largestScale({ cell, left, top, width, height }, pinsClues) {
  const leavingRoom = pinsClues ? MOST_PINNED * Math.min(width / left, height / top) : Infinity;
  return Math.max(1, Math.min(ROOMY_CELL / cell, leavingRoom));
}

/** The zoom that keeps what lay between two fingers between them. */
export function pinched(frame, zoom, fingersBefore, fingersNow, pinsClues) {
  const wanted = (zoom.scale * spanOf(fingersNow)) / spanOf(fingersBefore);
  const scale = clamp(wanted, 1, largestScale(frame, pinsClues));
  const [before, now] = [middleOf(fingersBefore), middleOf(fingersNow)];
  return keptOnBoard(frame, {
    scale,
    x: zoom.x + before.x / zoom.scale - now.x / scale,
    y: zoom.y + before.y / zoom.scale - now.y / scale,
  });
}

/** The pixels of the frame's left and top margins that stay in view. */
export const pinnedOf = (frame, { scale }, pinsClues) =>
  pinsClues && scale > 1 ? { left: frame.left, top: frame.top } : { left: 0, top: 0 };

/** A point of the window in cells, or null on clues that are pinned over the grid. */
export function pointInCells(frame, zoom, { x, y }, pinned = { left: 0, top: 0 }) {
  if ((pinned.left > 0 && x / zoom.scale < pinned.left) || (pinned.top > 0 && y / zoom.scale < pinned.top)) return null;
  return {
    x: (x / zoom.scale + zoom.x - frame.left) / frame.cell,
    y: (y / zoom.scale + zoom.y - frame.top) / frame.cell,
  };
}

/** A place as a box in the window's pixels. */
export function boxInWindow(frame, { scale, x, y }, place) {
  const { left, top, width, height } = boxOf(frame, place);
  return { left: (left - x) * scale, top: (top - y) * scale, width: width * scale, height: height * scale };
}

/** The least shift that brings a place into view. */
export function showing(frame, zoom, place, pinned) {
  const { left, top, width, height } = boxOf(frame, place);
  const x = clamp(zoom.x, left + width - frame.width / zoom.scale, left - pinned.left);
  const y = clamp(zoom.y, top + height - frame.height / zoom.scale, top - pinned.top);
  return x === zoom.x && y === zoom.y ? zoom : keptOnBoard(frame, { ...zoom, x, y });
}
