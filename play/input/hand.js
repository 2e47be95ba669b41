import { DIRECTIONS, digitOf } from './actions.js';
import { gridOfView } from './styles/common.js';
import { styleOf } from './styles/index.js';

/**
 * @typedef {object} Hand What the player holds between moves.
 * @property {number} cursor A node.
 * @property {boolean} other The palette is on the helper mark, or on notes.
 * @property {{other: boolean} | null} pen While it is down, the cursor draws as it moves.
 * @property {number | null} anchor The first corner of a rectangle.
 * @property {{cell: number, index: number} | null} picker The keys shown in place for a D-pad, and the one in focus.
 * @property {{cell: number, at?: number, tens?: number} | null} typed The last digit typed, or the tens added, which the next digit may join.
 */

/** @typedef {{action: string} | {side: string, edge: number, edits: Edit[]}} Choice A key of the picker. */

export const PICKER_COLUMNS = 4;

/** Nothing is half done. */
export const AT_REST = { pen: null, anchor: null, picker: null, typed: null };

/** @returns {Hand} */
export const newHand = (view) => ({
  ...AT_REST,
  cursor: styleOf(view).selects ? Math.max(view.locked.indexOf(false), 0) : 0,
  other: false,
});

/** A cell, or a point where the cursor moves along corners. */
export function placeOfNode(view, node) {
  const { grid, offset } = styleOf(view).nodes(view);
  return { ...grid.placeOf(node), ...(offset === 0 && { w: 0, h: 0 }) };
}

/** The cell that a node is in, or is a corner of. */
export function cellOfNode(view, node) {
  const { x, y } = placeOfNode(view, node);
  const { cellAt, width, height } = gridOfView(view);
  return cellAt(Math.min(x, width - 1), Math.min(y, height - 1));
}

/** The next node in a direction, or -1 off the board. */
export const nodeToward = (view, node, action) =>
  styleOf(view).nodes(view).grid.beside[node * 4 + DIRECTIONS.indexOf(action)];

function move(view, hand, action, shift) {
  const style = styleOf(view);
  const { cursor: from, pen } = hand;
  const cursor = nodeToward(view, from, action);
  if (cursor < 0) return {};
  if (!shift && !pen) return { hand: { cursor, typed: null } };
  if (style.anchors) return { hand: { cursor, anchor: hand.anchor ?? from } };
  return { edits: (style.carry ?? style.stroke)(view, [from, cursor], pen?.other ?? hand.other), hand: { cursor } };
}

/** Presses a key of the open picker. A digit or an erasure closes it, and a note leaves it open for the next. */
export function choose(view, hand, index) {
  const { action, edits } = styleOf(view).choices(view, hand.picker.cell)[index];
  const outcome = action ? press(view, { ...hand, picker: null }, action) : { edits };
  const closes = action === 'erase' || (action !== undefined && digitOf(action) !== null && !hand.other);
  return { ...outcome, hand: { ...outcome.hand, picker: closes ? null : { ...hand.picker, index } } };
}

function moveInPicker(view, { picker }, action) {
  const count = styleOf(view).choices(view, picker.cell).length;
  const index = picker.index + { up: -PICKER_COLUMNS, down: PICKER_COLUMNS, left: -1, right: 1 }[action];
  return index < 0 ? {} : { hand: { picker: { ...picker, index: Math.min(index, count - 1) } } };
}

/**
 * What an action of the table does on the board, or null if it is not the board's.
 * @returns {import('./styles/common.js').Outcome | null}
 */
export function press(view, hand, action, how = {}) {
  const style = styleOf(view);
  if (action === 'back') return hand.picker || hand.pen || hand.anchor !== null ? { hand: AT_REST } : null;
  if (DIRECTIONS.includes(action))
    return hand.picker ? moveInPicker(view, hand, action) : move(view, hand, action, how.shift);
  if (action === 'select') return hand.picker ? choose(view, hand, hand.picker.index) : style.select(view, hand);
  if (action === 'tool') return style.hasTools ? { hand: { other: !hand.other, pen: null } } : {};
  if (action === 'other' || action === 'erase') return style[action](view, hand);
  const outcome = digitOf(action) === null ? null : style.digit?.(view, hand, digitOf(action), how);
  return outcome ? { ...outcome, hand: { ...outcome.hand, picker: null } } : null;
}

/** A screen reader's double tap on a cell. */
export function activate(view, hand, cell) {
  const style = styleOf(view);
  const { x, y } = gridOfView(view).placeOf(cell);
  const cursor = style.nodes(view).grid.cellAt(x, y);
  const outcome =
    style.choices && !style.selects
      ? { hand: { picker: { cell, index: 0 } } }
      : style.select(view, { ...hand, cursor });
  return { ...outcome, hand: { cursor, picker: null, ...outcome.hand } };
}
