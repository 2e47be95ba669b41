import { drawFlags, isOutlined } from '../../play/flags/picture.js';
import { drawPage } from '../../play/hints/picture.js';
import { sketchIn } from '../../play/input/frame.js';
import { placeOfNode } from '../../play/input/hand.js';
import { drawCursor, drawSelection, drawSpan } from '../../play/input/picture.js';
import { styleOf } from '../../play/input/styles/index.js';

const DRAWN = ['view', 'draft', 'mistakes', 'hand', 'keyed', 'inGrid', 'reading', 'result'];

function shapesOf(sketchOf, { view, draft, mistakes, hand, keyed, inGrid, reading, result }) {
  const shown = draft?.view ?? view;
  const sketch = sketchOf(shown).copy();
  if (result) return sketch.shapes();
  if (reading) drawPage(sketch, shown, reading.hint.pages[reading.page], reading.part);
  else {
    const { selects } = styleOf(view);
    const span = draft?.span ?? (hand.anchor !== null && [hand.anchor, hand.cursor]);
    if (selects) drawSelection(sketch, shown, hand.cursor);
    const flags = draft?.mistakes ?? mistakes;
    drawFlags(sketch, flags);
    if (span) drawSpan(sketch, view, ...span);
    if (selects || (keyed && (inGrid || hand.picker)))
      drawCursor(sketch, view, hand, isOutlined(flags, placeOfNode(view, hand.cursor)));
  }
  return sketch.shapes();
}

/** Draws a session in a frame. `select` gives a state's shapes, and draws again only what has changed. */
export function createPicture(frame) {
  const sketches = new WeakMap();
  let drawn;
  let shapes;

  /** The board alone, without the cursor, mistakes or a hint. */
  function sketchOf(view) {
    if (!sketches.has(view)) {
      const sketch = sketchIn(frame);
      view.type.look.draw(sketch, view);
      sketches.set(view, sketch);
    }
    return sketches.get(view);
  }

  return {
    select(state) {
      if (!drawn || DRAWN.some((field) => state[field] !== drawn[field])) shapes = shapesOf(sketchOf, state);
      drawn = state;
      return shapes;
    },
  };
}
