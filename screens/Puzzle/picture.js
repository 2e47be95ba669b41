import { drawFlags, isOutlined } from '../../play/flags/picture.js';
import { drawPage } from '../../play/hints/picture.js';
import { viewUnder } from '../../play/hints/reading.js';
import { sketchIn } from '../../play/input/frame.js';
import { placeOfCursor } from '../../play/input/hand.js';
import { drawCursor, drawLinesInUse, drawSelection, drawSpan, drawTints } from '../../play/input/picture.js';
import { styleOf } from '../../play/input/styles/index.js';
import { selectedCells } from '../../play/input/styles/pad.js';
import { sketchOfTry, viewBeforeTry } from '../../play/input/tryPicture.js';
import { isTrying } from '../../play/trial.js';

const DRAWN = ['view', 'draft', 'mistakes', 'hand', 'keyed', 'inGrid', 'reading', 'result', 'overlay'];

function drawHand(sketch, { view, draft, mistakes, hand, keyed, inGrid }) {
  const { selects, isStraight } = styleOf(view, hand);
  const span = draft?.span ?? (hand.anchor !== null && [hand.anchor, hand.cursor]);
  const selected = selectedCells(hand);
  if (selects) drawSelection(sketch, draft?.view ?? view, hand);
  if (isStraight && (span || selected.length > 0))
    drawLinesInUse(sketch, view, ...(span || [hand.cursor, hand.cursor]));
  const flags = draft?.mistakes ?? mistakes;
  drawFlags(sketch, flags);
  if (span) drawSpan(sketch, view, ...span);
  if ((selects && hand.digit === null && selected.length === 1) || (keyed && (inGrid || hand.picker)))
    drawCursor(sketch, view, hand, isOutlined(flags, placeOfCursor(view, hand)));
}

/** Draws a session in a frame. `select` gives a state's shapes, and draws again only what has changed. */
export function createPicture(frame) {
  const sketches = new WeakMap();
  let drawn;
  let shapes;

  function plainSketch(view) {
    const sketch = sketchIn(frame);
    view.type.look.draw(sketch, view);
    return sketch;
  }

  /** The board with its tints and its try, but without the cursor or mistakes. */
  function sketchInPlay(view) {
    if (!sketches.has(view)) {
      const sketch = isTrying(view) ? sketchOfTry(frame, view) : plainSketch(view);
      drawTints(sketch, view);
      sketches.set(view, sketch);
    }
    return sketches.get(view).copy();
  }

  /** A hint has tints of its own, so the player's are left out. */
  function sketchOfPage(view, { hint, page, part }) {
    const sketch = plainSketch(view);
    drawPage(sketch, view, hint.pages[page], part);
    return sketch;
  }

  function sketchOf(state) {
    const { view, draft, reading, result } = state;
    if (result) return plainSketch(view);
    const shown = draft?.view ?? view;
    if (reading) return sketchOfPage(viewUnder(viewBeforeTry(shown), reading), reading);
    const sketch = sketchInPlay(shown);
    state.overlay?.(sketch, shown);
    drawHand(sketch, state);
    return sketch;
  }

  return {
    select(state) {
      if (!drawn || DRAWN.some((field) => state[field] !== drawn[field])) shapes = sketchOf(state).shapes();
      drawn = state;
      return shapes;
    },
  };
}
