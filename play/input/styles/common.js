import { gridOf } from '../../../engine/grid.js';
import { unique } from '../../../engine/lists.js';
import { editsOfMark } from '../../marking.js';

/**
 * @typedef {object} Outcome What an input does: `edits` to play as one move, and the fields of the hand that change.
 * @property {import('../../game.js').Edit[]} [edits]
 * @property {(game: object) => object} [change] A move that is more than edits, and the `cause` that names it.
 * @property {string} [cause]
 * @property {Partial<import('../hand.js').Hand>} [hand]
 */

/**
 * @typedef {object} Style How one input style answers. A node is what the cursor stands on and a stroke passes through.
 * `other` asks for the helper mark or a note. The keys (`select`, `other`, `erase`, `digit`) each give an Outcome.
 * @property {(view) => {grid: object, offset: number}} nodes `offset` is from a cell's corner to its node.
 * @property {number} reach How far from a node, in cells, a stroke goes before it counts as being at the next.
 * @property {(view, point: {x: number, y: number}, other: boolean) => Edit[]} tap
 * @property {(view, path: number[], other: boolean) => Edit[]} stroke
 * @property {(view, from, to, other: boolean) => Edit[]} [flick] A drag too short to reach another node, if not a tap.
 * @property {(view, stroke: import('../stroke.js').Stroke) => Outcome} [touch] In place of `tap` and `stroke`, where the hand matters.
 * @property {(view, line: {x: number, y: number}) => Outcome} [tapMargin] A tap beside a row `y` or a column `x`. The other is -1.
 * @property {{name: string, edits: (view, game) => Edit[]}} [fill] Writes what follows from the rules alone.
 * @property {(hand) => boolean} [gathers] Whether Shift and an arrow select several cells.
 * @property {boolean} [holdsDigits] With no cell selected, the pad puts a digit in the hand.
 * @property {boolean} [isStraight] A stroke keeps to one row or column.
 * @property {(view, cell: number) => Choice[]} [choices] The keys of the picker.
 * @property {(view, path: number[]) => Edit[]} [carry] What Shift and an arrow do, if not a stroke.
 * @property {boolean} [hasTools] The palette switches between a mark and its `other`.
 * @property {boolean} [holds] A long press gives the `other` mark.
 * @property {boolean} [selects] A tap selects a cell, for a pad to write in.
 * @property {boolean} [anchors] A stroke counts only by its two ends.
 */

export const gridOfView = ({ puzzle }) => gridOf(puzzle.width, puzzle.height);

const cellAtPoint = (view, { x, y }) => gridOfView(view).cellAt(Math.floor(x), Math.floor(y));

export const writeAll = (view, spots, mark) => spots.flatMap((spot) => editsOfMark(view, spot, mark));

/** Gives a stroke's first spot the mark, and with it those that were like the first or blank. */
export function spread(view, spots, mark) {
  const first = view.marks[spots[0]];
  const taken = unique(spots).filter((spot) => view.marks[spot] === first || view.marks[spot] === 0);
  return writeAll(view, taken, mark);
}

/** A stroke erases if it starts on the mark that it would paint. */
export const toggle = (view, spots, mark) => spread(view, spots, view.marks[spots[0]] === mark ? 0 : mark);

/** Blank, then `first`, then the other of the marks 1 and 2, then blank again. */
export const cycled = (mark, first) => (mark === 0 ? first : mark === first ? 3 - first : 0);

/** Shift and an arrow take a cell's mark, or its blank, on to the next. */
export const carry = (view, [from, to]) => writeAll(view, [to], view.marks[from]);

/** The parts of a style whose marks lie in cells. */
export const onCells = {
  nodes: (view) => ({ grid: gridOfView(view), offset: 0.5 }),
  reach: 0.58,
  erase: (view, { cursor }) => ({ edits: writeAll(view, [cursor], 0) }),
  tap(view, point, other) {
    const cell = cellAtPoint(view, point);
    return cell < 0 ? [] : this.stroke(view, [cell], other);
  },
};
