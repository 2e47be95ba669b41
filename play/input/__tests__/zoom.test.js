import * as fc from 'fast-check';
import { boxInWindow, pinched, pinnedOf, pointInCells, showing, UNZOOMED } from '../zoom.js';

const frame = { cell: 18, left: 66, top: 66, width: 338, height: 338 };
const finger = fc.record({ x: fc.nat(frame.width), y: fc.nat(frame.height) });
const fingers = fc.tuple(finger, finger);
const zooms = fc.tuple(fingers, fingers).map(([before, now]) => pinched(frame, UNZOOMED, before, now, true));
const cells = fc.record({ x: fc.nat(14), y: fc.nat(14), w: fc.constant(1), h: fc.constant(1) });
const SLACK = 1e-6;

test('a pinch never shows anything beyond the board', () => {
  const staysOn = ({ scale, x, y }) =>
    scale >= 1 && Math.min(x, y) >= 0 && Math.max(x, y) + frame.width / scale <= frame.width + SLACK;
  fc.assert(fc.property(zooms, staysOn), { seed: 1 });
});

test('any cell can be brought into view, clear of the pinned clues, and is then touched where it is drawn', () => {
  const reachable = fc.property(zooms, cells, (from, cell) => {
    const pinned = pinnedOf(frame, from, true);
    const zoom = showing(frame, from, cell, pinned);
    const { left, top, width } = boxInWindow(frame, zoom, cell);
    const point = pointInCells(frame, zoom, { x: left + width / 2, y: top + width / 2 }, pinned);
    expect(Math.max(left, top) + width).toBeLessThanOrEqual(frame.width + SLACK);
    expect([Math.floor(point.x), Math.floor(point.y)]).toEqual([cell.x, cell.y]);
  });
  fc.assert(reachable, { seed: 1 });
});

test('a touch on pinned clues reaches no cell beneath them, and large cells do not zoom', () => {
  const zoom = { scale: 2, x: 150, y: 150 };
  expect(pointInCells(frame, zoom, { x: 100, y: 300 }, pinnedOf(frame, zoom, true))).toBeNull();
  const apart = (span) => [0, span].map((x) => ({ x, y: 0 }));
  expect(pinched({ ...frame, cell: 56 }, UNZOOMED, apart(50), apart(200))).toEqual(UNZOOMED);
});
