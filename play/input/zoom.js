import { overlap } from '../../puzzles/common/places.js';
import { boxOf } from './frame.js';

/** @typedef {{scale: number, x: number, y: number}} Zoom `x` and `y` are the frame's pixels that lie left of and above the window. */

export const UNZOOMED = { scale: 1, x: 0, y: 0 };

// Zooming stops when cells reach this many points, so boards with large cells do not zoom at all.
const ROOMY_CELL = 48;
// It also stops when this many cells are left in view each way.
const FEWEST_CELLS = 6;
// Pinned clues follow the zoom along their lines. Across them they grow only to this share of the window.
const MOST_PINNED = 0.3;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** The pixels of the window, at its left and top, that pinned clues take. */
export function pinnedOf({ left, top, width, height, pinsClues }, { scale }) {
  const taken = (margin, length) => (pinsClues && scale > 1 ? clamp(MOST_PINNED * length, margin, margin * scale) : 0);
  return { left: taken(left, width), top: taken(top, height) };
}

function keptOnBoard(frame, { scale, x, y }) {
  const pinned = pinnedOf(frame, { scale });
  const kept = (along, side, length) =>
    clamp(along, pinned[side] && frame[side] - pinned[side] / scale, length * (1 - 1 / scale));
  return { scale, x: kept(x, 'left', frame.width), y: kept(y, 'top', frame.height) };
}

const middleOf = ([a, b]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const spanOf = ([a, b]) => Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));

function largestScale(frame) {
  const { left, top } = pinnedOf(frame, { scale: Infinity });
  const room = Math.min(frame.width - left, frame.height - top);
  return Math.max(1, Math.min(ROOMY_CELL, room / FEWEST_CELLS) / frame.cell);
}

/** The zoom that keeps what lay between two fingers between them. */
export function pinched(frame, zoom, fingersBefore, fingersNow) {
  const wanted = (zoom.scale * spanOf(fingersNow)) / spanOf(fingersBefore);
  const scale = clamp(wanted, 1, largestScale(frame));
  const [before, now] = [middleOf(fingersBefore), middleOf(fingersNow)];
  return keptOnBoard(frame, {
    scale,
    x: zoom.x + before.x / zoom.scale - now.x / scale,
    y: zoom.y + before.y / zoom.scale - now.y / scale,
  });
}

/** A point of the window in cells. */
export const pointInCells = (frame, zoom, { x, y }) => ({
  x: (x / zoom.scale + zoom.x - frame.left) / frame.cell,
  y: (y / zoom.scale + zoom.y - frame.top) / frame.cell,
});

/** What the window shows clear of the pinned clues. @returns {import('./stroke.js').Sight} */
export function sightOf(frame, zoom) {
  const pinned = pinnedOf(frame, zoom);
  // A pixel is spared, for the dots that lie just on the edge of the clues.
  const { x: left, y: top } = pointInCells(frame, zoom, { x: pinned.left - 1, y: pinned.top - 1 });
  const { x: right, y: bottom } = pointInCells(frame, zoom, { x: frame.width, y: frame.height });
  return { cell: frame.cell * zoom.scale, left, top, right, bottom };
}

/** Whether any of a place, or a point, is in sight. */
export const isInSight = ({ left, top, right, bottom }, place) =>
  overlap({ x: left, y: top, w: right - left, h: bottom - top }, { w: 0, h: 0, ...place });

/** A place as a box in the window's pixels. */
export function boxInWindow(frame, { scale, x, y }, place) {
  const { left, top, width, height } = boxOf(frame, place);
  return { left: (left - x) * scale, top: (top - y) * scale, width: width * scale, height: height * scale };
}

/** The least shift that brings a place into view. */
export function showing(frame, zoom, place) {
  const { left, top, width, height } = boxOf(frame, place);
  const pinned = pinnedOf(frame, zoom);
  const x = clamp(zoom.x, left + width - frame.width / zoom.scale, left - pinned.left / zoom.scale);
  const y = clamp(zoom.y, top + height - frame.height / zoom.scale, top - pinned.top / zoom.scale);
  return x === zoom.x && y === zoom.y ? zoom : keptOnBoard(frame, { ...zoom, x, y });
}
