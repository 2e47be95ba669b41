import { jest } from '@jest/globals';
import * as fc from 'fast-check';
import { TYPE_IDS } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { undo } from '../../game.js';
import { viewOf } from '../../judge.js';
import { changeBetween } from '../changes.js';
import { placeOfCursor } from '../hand.js';
import { beginStroke, extendStroke, outcomeOfStroke } from '../stroke.js';
import { trackTouches } from '../touches.js';
import { Player } from './player.js';

const between = (least, most) => fc.integer({ min: least * 100, max: most * 100 }).map((value) => value / 100);
const pointIn = (least, most) => fc.record({ x: between(least, most), y: between(least, most) });

describe.each(TYPE_IDS)('%s', (type) => {
  const { view } = new Player(ladderPuzzle(type, 61));

  test('a tap that rolls up to 8 pixels does what a still one does, on cells of any size', () => {
    const rolls = fc.property(pointIn(0, 4), between(0, 6.28), between(12, 70), (start, angle, cell) => {
      const still = beginStroke(view, start, false, { cell, left: -9, top: -9, right: 99, bottom: 99 });
      const to = { x: start.x + (8 * Math.cos(angle)) / cell, y: start.y + (8 * Math.sin(angle)) / cell };
      const rolled = extendStroke(view, still, to);
      expect([rolled.path, outcomeOfStroke(view, rolled)]).toEqual([still.path, outcomeOfStroke(view, still)]);
    });
    fc.assert(rolls, { seed: 1, numRuns: 40 });
  });

  test('no cell says a thing twice to a screen reader', () => {
    const player = new Player(view.puzzle);
    for (let cell = 0; cell < view.puzzle.width * view.puzzle.height; cell++)
      expect(player.label(cell)).not.toMatch(/, ([^,]*[a-z][^,]*), \1(,|$)/);
  });

  test('a drag reaches nothing that is out of sight', () => {
    const sight = { cell: 48, left: 0.9, top: 0.9, right: 3.1, bottom: 3.1 };
    const stays = fc.property(fc.array(pointIn(-3, 9), { maxLength: 4 }), (points) => {
      const begun = beginStroke(view, { x: 2.2, y: 2.2 }, false, sight);
      const { path } = points.reduce((stroke, point) => extendStroke(view, stroke, point), begun);
      const places = path.map((node) => placeOfCursor(view, { cursor: node }));
      return places.every(({ x, y, w, h }) => Math.min(x, y) >= 1 && Math.max(x + w, y + h) <= 3);
    });
    fc.assert(stays, { seed: 1, numRuns: 40 });
  });
});

test('an undo is traced to its cell, note, edge or rectangle', () => {
  const placeUndone = ({ game, view }) => changeBetween(view, viewOf(game.puzzle, undo(game).cells)).place;
  const player = (type) => new Player(ladderPuzzle(type, 1));
  const noted = player('sudoku').keys('^digit1');
  expect(placeUndone(noted)).toEqual(placeOfCursor(noted.view, noted.hand));
  expect(placeUndone(player('slant').keys('right down select'))).toEqual({ x: 1, y: 1, w: 1, h: 1 });
  expect(placeUndone(player('shikaku').keys('select right down select'))).toEqual({ x: 0, y: 0, w: 2, h: 2 });
  expect(placeUndone(player('slitherlink').keys('^right'))).toMatchObject({ x: -0.15, w: 1.3 });
});

describe('fingers', () => {
  const CALLS = ['begin', 'extend', 'hold', 'lift', 'cancel', 'interrupt', 'beginPinch', 'pinch', 'endPinch'];
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** A board that lies 100 pixels down the screen. Fingers above it are heard only by the area round it. */
  function screen() {
    const calls = [];
    const touches = trackTouches(Object.fromEntries(CALLS.map((name) => [name, () => calls.push(name)])));
    function finger(id, x, y) {
      const listeners = y < 100 ? [touches.anywhere] : [touches.onBoard, touches.anywhere];
      const report = (what, by) =>
        listeners.forEach((each) => each[what]([{ id, x: x + by, y: y - 100, absoluteX: x + by, absoluteY: y }]));
      report('down', 0);
      return { slide: (by) => report('move', by), lift: (by = 0) => report('up', by) };
    }
    return { finger, outcome: () => calls.filter((name) => ['lift', 'endPinch'].includes(name)) };
  }

  test.each(['on', 'off'])(
    'a pinch with one finger off the board draws nothing when the finger %s it moves',
    (which) => {
      const { finger, outcome } = screen();
      const fingers = { off: finger(0, 50, 95), on: finger(1, 150, 200) };
      fingers[which].slide(60);
      fingers.off.lift();
      fingers.on.lift();
      expect(outcome()).toEqual(['endPinch']);
    },
  );

  test('a thumb that presses a key, or one that holds the phone, leaves the stroke alone', () => {
    const { finger, outcome } = screen();
    const tap = finger(0, 150, 200);
    finger(1, 50, 50).lift();
    tap.lift();
    finger(1, 50, 50);
    jest.advanceTimersByTime(3000);
    const drag = finger(0, 150, 200);
    drag.slide(80);
    drag.lift(80);
    expect(outcome()).toEqual(['lift', 'lift']);
  });
});
