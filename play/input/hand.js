import { unique } from '../../engine/lists.js';
import { DIRECTIONS, digitOf } from './actions.js';
import { gridOfView } from './styles/common.js';
import { styleOf } from './styles/index.js';
import { hasSeveral } from './styles/pad.js';
import { cellsBetween } from './styles/rectangles.js';
import { TOOL_ACTIONS } from './tools.js';

/**
 * @typedef {object} Hand What the player holds between moves.
 * @property {number} cursor A node.
 * @property {'tints' | 'walls' | 'claims' | null} tool It answers all input until it is put down.
 * @property {number[] | null} selection The selected cells, where they are none or several. Null for the cursor's.
 * @property {number | null} digit The digit that a tap on a cell writes.
 * @property {boolean} isDigitFirst Digit first was asked for, so even a typed digit is held and not written.
 * @property {boolean} other The palette is on the helper mark, or on notes.
 * @property {{other: boolean} | null} pen While it is down, the cursor draws as it moves.
 * @property {number | null} anchor The first corner of a rectangle, or of the cells being selected.
 * @property {{cell: number, index: number} | null} picker The keys shown in place for a D-pad, and the one in focus.
 * @property {{cell: number, at?: number, tens?: number} | null} typed The last digit typed, or the tens added, which the next digit may join.
 */

/** @typedef {{action: string} | {side: string, label: string, edits: Edit[]}} Choice A key of the picker. */

export const PICKER_COLUMNS = 4;

/** Nothing is half done. */
export const AT_REST = { pen: null, anchor: null, picker: null, typed: null, selection: null };

/** Only a pad that cannot hold a digit needs a cell selected from the start. */
function emptyHand(view) {
  const { selects, holdsDigits } = styleOf(view);
  return { ...AT_REST, tool: null, digit: null, isDigitFirst: false, selection: selects && !holdsDigits ? null : [] };
}

/** @returns {Hand} */
export const newHand = (view) => ({
  ...emptyHand(view),
  cursor: styleOf(view).selects ? Math.max(view.locked.indexOf(false), 0) : 0,
  other: false,
});

/** A cell, or a point where the cursor moves along corners. */
export function placeOfCursor(view, hand) {
  const { grid, offset } = styleOf(view, hand).nodes(view);
  return { ...grid.placeOf(hand.cursor), ...(offset === 0 && { w: 0, h: 0 }) };
}

/** The cell that the cursor is in, or is on a corner of. */
export function cellOfCursor(view, hand) {
  const { x, y } = placeOfCursor(view, hand);
  const { cellAt, width, height } = gridOfView(view);
  return cellAt(Math.min(x, width - 1), Math.min(y, height - 1));
}

function nodeOfCell(view, hand, cell) {
  const { x, y } = gridOfView(view).placeOf(cell);
  return styleOf(view, hand).nodes(view).grid.cellAt(x, y);
}

/** The node beside the cursor in a direction, or -1 off the board. */
export const nodeToward = (view, hand, action) =>
  styleOf(view, hand).nodes(view).grid.beside[hand.cursor * 4 + DIRECTIONS.indexOf(action)];

/** Takes a tool in hand, or none for null. The cursor stays at its cell. */
const withTool = (view, hand, tool) => ({
  ...emptyHand(view),
  tool,
  cursor: nodeOfCell(view, { tool }, cellOfCursor(view, hand)),
  other: tool === hand.tool && hand.other,
});

function pressTool(view, hand, action) {
  const { tool, ...outcome } = TOOL_ACTIONS[action](view, hand);
  if (tool === undefined) return outcome;
  return { hand: { ...withTool(view, hand, tool === hand.tool ? null : tool), ...outcome.hand } };
}

/** Gives up what is half done, or else what is held. Null if there is neither. */
function goBack(view, hand) {
  if (hand.picker) return { hand: { picker: null, typed: null } };
  if (hand.pen || hand.anchor !== null || hasSeveral(hand)) return { hand: AT_REST };
  return hand.tool || hand.digit !== null || hand.isDigitFirst ? { hand: withTool(view, hand, null) } : null;
}

function move(view, hand, action, shift) {
  const style = styleOf(view, hand);
  const { cursor: from, pen } = hand;
  const cursor = nodeToward(view, hand, action);
  if (cursor < 0) return {};
  const moved = { cursor, selection: null };
  if (!shift && !pen) return { hand: { ...moved, typed: null } };
  if (style.anchors) return { hand: { cursor, anchor: hand.anchor ?? from } };
  if (style.gathers?.(hand))
    return {
      hand: { cursor, digit: null, isDigitFirst: false, selection: unique([...(hand.selection ?? []), from, cursor]) },
    };
  return { edits: (style.carry ?? style.stroke)(view, [from, cursor], pen?.other ?? hand.other), hand: moved };
}

/** Presses a key of the open picker. A note leaves it open for the next. */
export function choose(view, hand, index) {
  const { action, edits } = styleOf(view, hand).choices(view, hand.picker.cell)[index];
  const outcome = action ? press(view, { ...hand, picker: null }, action) : { edits };
  const isDigit = action !== undefined && digitOf(action) !== null;
  const closes = action === 'erase' || action === 'several' || (isDigit && (!hand.other || hand.isDigitFirst));
  return { ...outcome, hand: { ...outcome.hand, picker: closes ? null : { ...hand.picker, index } } };
}

function moveInPicker(view, hand, action) {
  const { picker } = hand;
  const count = styleOf(view, hand).choices(view, picker.cell).length;
  const index = picker.index + { up: -PICKER_COLUMNS, down: PICKER_COLUMNS, left: -1, right: 1 }[action];
  return index < 0 ? {} : { hand: { picker: { ...picker, index: Math.min(index, count - 1) } } };
}

/** The action ends a selection from corner to corner, and applies to its cells. */
function pressOnSpan(view, hand, action, how) {
  const selected = { anchor: null, selection: cellsBetween(view, hand.anchor, hand.cursor) };
  const outcome = press(view, { ...hand, ...selected }, action, how);
  return { ...outcome, hand: { ...selected, ...outcome.hand } };
}

/**
 * What an action of the table does on the board, or null if it is not the board's.
 * @returns {import('./styles/common.js').Outcome | null}
 */
export function press(view, hand, action, how = {}) {
  const style = styleOf(view, hand);
  if (action in TOOL_ACTIONS) return pressTool(view, hand, action);
  if (action === 'back') return goBack(view, hand);
  if (DIRECTIONS.includes(action))
    return hand.picker ? moveInPicker(view, hand, action) : move(view, hand, action, how.shift);
  if (action === 'several') return { hand: { anchor: hand.cursor, selection: null, isDigitFirst: false } };
  const actsOnCells = action === 'select' || action === 'erase' || digitOf(action) !== null;
  if (style.selects && hand.anchor !== null && actsOnCells) return pressOnSpan(view, hand, action, how);
  if (action === 'select') return hand.picker ? choose(view, hand, hand.picker.index) : style.select(view, hand);
  if (action === 'tool') return style.hasTools ? { hand: { other: !hand.other, pen: null } } : {};
  if (action === 'other' || action === 'erase') return style[action](view, hand, how);
  const outcome = digitOf(action) === null ? null : style.digit?.(view, hand, digitOf(action), how);
  return outcome ? { ...outcome, hand: { ...outcome.hand, picker: null } } : null;
}

/** A screen reader's double tap on a cell. */
export function activate(view, hand, cell) {
  const style = styleOf(view, hand);
  const cursor = nodeOfCell(view, hand, cell);
  const outcome =
    style.choices && !style.selects
      ? { hand: { picker: { cell, index: 0 } } }
      : press(view, { ...hand, cursor, picker: null, selection: null }, 'select');
  return { ...outcome, hand: { cursor, picker: null, selection: null, ...outcome.hand } };
}
