import { drawBroken, drawPage } from '../../play/hints/picture.js';
import { sketchIn } from '../../play/input/frame.js';
import { drawCursor, drawSelection, drawSpan } from '../../play/input/picture.js';
import { styleOf } from '../../play/input/styles/index.js';

const DRAWN = ['view', 'draft', 'mistakes', 'hand', 'keyed', 'inGrid', 'reading', 'result'];

function shapesOf(frame, { view, draft, mistakes, hand, keyed, inGrid, reading, result }) {
  const sketch = sketchIn(frame);
  const shown = draft?.view ?? view;
  view.type.look.draw(sketch, shown);
  if (result) return sketch.shapes();
  if (reading) drawPage(sketch, shown, reading.hint.pages[reading.page], reading.part);
  else {
    const { selects } = styleOf(view);
    const span = draft?.span ?? (hand.anchor !== null && [hand.anchor, hand.cursor]);
    if (selects) drawSelection(sketch, shown, hand.cursor);
    drawBroken(
      sketch,
      mistakes.flatMap(({ places }) => places),
    );
    if (span) drawSpan(sketch, view, ...span);
    if (selects || (keyed && (inGrid || hand.picker))) drawCursor(sketch, view, hand);
  }
  return sketch.shapes();
}

/** A selector of a session's shapes, which draws again only when something that shows has changed. */
export function shapesSelector(frame) {
  let drawn;
  let shapes;
  return (state) => {
    if (!drawn || DRAWN.some((field) => state[field] !== drawn[field])) shapes = shapesOf(frame, state);
    drawn = state;
    return shapes;
  };
}
