import * as fc from 'fast-check';
import { ladderPuzzle } from '../../bundled.js';
import { frameOf } from '../frame.js';
import { boxInWindow, isInSight, pinched, pinnedOf, pointInCells, showing, sightOf, UNZOOMED } from '../zoom.js';

const frame = { cell: 18, left: 66, top: 66, width: 338, height: 338, pinsClues: true };
const finger = fc.record({ x: fc.nat(frame.width), y: fc.nat(frame.height) });
const fingers = fc.tuple(finger, finger);
const zooms = fc.tuple(fingers, fingers).map(([before, now]) => pinched(frame, UNZOOMED, before, now));
const cells = fc.record({ x: fc.nat(14), y: fc.nat(14), w: fc.constant(1), h: fc.constant(1) });
const apart = (span) => [0, span].map((x) => ({ x, y: 0 }));
const SLACK = 1e-6;

test('a pinch never shows anything beyond the board', () => {
  const staysOn = ({ scale, x, y }) =>
    scale >= 1 && Math.min(x, y) >= -SLACK && Math.max(x, y) + frame.width / scale <= frame.width + SLACK;
  fc.assert(fc.property(zooms, staysOn), { seed: 1 });
});

test('any cell can be brought into view, clear of the pinned clues, and is then touched where it is drawn', () => {
  const reachable = fc.property(zooms, cells, (from, cell) => {
    const zoom = showing(frame, from, cell);
    const { left, top, width } = boxInWindow(frame, zoom, cell);
    const point = pointInCells(frame, zoom, { x: left + width / 2, y: top + width / 2 });
    expect(Math.max(left, top) + width).toBeLessThanOrEqual(frame.width + SLACK);
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(pinnedOf(frame, zoom).left - SLACK);
    expect([Math.floor(point.x), Math.floor(point.y)]).toEqual([cell.x, cell.y]);
  });
  fc.assert(reachable, { seed: 1 });
});

test('cells under pinned clues are out of sight, and large cells do not zoom', () => {
  const zoom = { scale: 2, x: 150, y: 150 };
  const seen = (x) => isInSight(sightOf(frame, zoom), pointInCells(frame, zoom, { x, y: 300 }));
  expect([90, 110].map(seen)).toEqual([false, true]);
  expect(pinched({ ...frame, cell: 56 }, UNZOOMED, apart(50), apart(200))).toEqual(UNZOOMED);
});

test.each([
  ['Nonogram 169', frameOf(ladderPuzzle('nonogram', 169), { width: 340 })],
  ['Nonogram 300', frameOf(ladderPuzzle('nonogram', 300), { width: 340 })],
  ['20×20 with long clues', { cell: 11, left: 110, top: 110, width: 332, height: 332, pinsClues: true }],
])('fully zoomed, %s keeps six cells each way, at a size for a thumb', (_, board) => {
  const { cell, left, top, right, bottom } = sightOf(board, pinched(board, UNZOOMED, apart(10), apart(300)));
  expect(Math.min(right - left, bottom - top)).toBeGreaterThanOrEqual(6);
  expect(cell).toBeGreaterThan(32);
});
