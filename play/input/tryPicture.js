import { drawBadge } from '../../puzzles/common/hintMarks.js';
import { grow } from '../../puzzles/common/places.js';
import { CLUE, GRID, MARK, OVERLAY, SHADE, Sketch } from '../../puzzles/common/sketch.js';
import { cellsOf } from '../game.js';
import { viewOf } from '../judge.js';
import { cellsBeforeTry, firstTried, isTried, isTrying } from '../trial.js';

/** Draws a try for any type: the shapes that the board did not have before it are in pencil. */

const PENCIL = 'whatIf';
// These lie on a mark, and must stay apart from it.
const BACKINGS = [undefined, 'paper', 'onHue', 'onShade'];
const DOG_EAR = { layer: OVERLAY, fill: PENCIL, stroke: 'paper', width: 0.02 };
const EAR = 0.26;

/** Washes under the marks, and borders that draw themselves, keep their colours. */
const isMark = ({ layer, fill }) => [SHADE, MARK, CLUE].includes(layer) || (layer === GRID && Boolean(fill));

const inPencil = (colour) => (BACKINGS.includes(colour) ? colour : PENCIL);

/** A sketch whose `repaint(shape, paint)` chooses each shape's paint. `shape` is the same text for the same geometry. */
class RepaintedSketch extends Sketch {
  constructor({ cell, left, top }, repaint) {
    super(cell, left, top);
    this.repaint = (paint, ...geometry) => repaint(`${paint.layer} ${geometry}`, paint);
  }

  line(x1, y1, x2, y2, paint) {
    const repainted = this.repaint(paint, 'line', x1, y1, x2, y2);
    // A long line is also broken, so that it differs by more than its colour.
    const isBroken = repainted !== paint && Math.hypot(x2 - x1, y2 - y1) >= 1;
    super.line(x1, y1, x2, y2, isBroken ? { ...repainted, dash: 1 / 7, square: true } : repainted);
  }

  polyline(points, paint, closed) {
    super.polyline(points, this.repaint(paint, 'polyline', points), closed);
  }

  rect(x, y, w, h, paint, radius) {
    super.rect(x, y, w, h, this.repaint(paint, 'rect', x, y, w, h), radius);
  }

  circle(x, y, radius, paint) {
    super.circle(x, y, radius, this.repaint(paint, 'circle', x, y, radius));
  }

  text(x, y, text, paint) {
    super.text(x, y, text, this.repaint(paint, 'text', x, y, text));
  }
}

const viewsBefore = new WeakMap();

/** The board that hints speak of. */
export function viewBeforeTry(view) {
  if (!isTrying(view)) return view;
  if (!viewsBefore.has(view)) viewsBefore.set(view, viewOf(view.puzzle, cellsBeforeTry(cellsOf(view))));
  return viewsBefore.get(view);
}

/** A tried mark in cells has a folded corner, and the first has a question mark. */
function drawTriedSpots(sketch, view) {
  const { type, puzzle, marks } = view;
  const first = firstTried(view);
  // Diagonals are broken lines already, and their cells' corners hold clues.
  const hasFreeCorners = type.input.style !== 'diagonals';
  marks.forEach((mark, spot) => {
    if (mark === 0 || !isTried(view, spot)) return;
    const place = type.input.placeOfSpot(puzzle, spot, mark);
    const { x, y, w, h } = place;
    const corner = [0, 1, 2].map((at) => [x + (at === 1 ? EAR : 0), y + (at === 2 ? EAR : 0)]);
    if (spot === first) drawBadge(sketch, hasFreeCorners ? place : grow(place, -0.3), '?');
    else if (hasFreeCorners && w * h > 0) sketch.polyline(corner, DOG_EAR, true);
  });
}

/** A sketch of a board in a try. */
export function sketchOfTry(frame, view) {
  const known = new Set();
  const remember = (shape, paint) => known.add(shape) && paint;
  view.type.look.draw(new RepaintedSketch(frame, remember), viewBeforeTry(view));
  const inked = new RepaintedSketch(frame, (shape, paint) =>
    known.has(shape) || !isMark(paint)
      ? paint
      : { ...paint, fill: inPencil(paint.fill), stroke: inPencil(paint.stroke) },
  );
  view.type.look.draw(inked, view);
  const sketch = inked.copy();
  drawTriedSpots(sketch, view);
  return sketch;
}
