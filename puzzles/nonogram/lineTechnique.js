import { bitCount, bitIndexes } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { OVERLAY } from '../common/sketch.js';
import { openLines } from './board.js';
import { Line } from './line.js';

const BAR = { layer: OVERLAY, fill: 'whatIf', stroke: 'paper', width: 0.04 };
const BAR_THICKNESS = 0.22;
// Each corner's depth into the line, and its distance across it.
const ARROW = [
  [0, 0.24],
  [0.36, 0.5],
  [0, 0.76],
];

/** Draws each mask of cells as bars along a line, in the lane at its near (0) or far (1) side. */
function drawBars(sketch, board, index, lanes) {
  const { x, y } = board.placeOfLine(index);
  lanes.forEach((masks, lane) => {
    const side = lane === 0 ? 0.02 : 0.98 - BAR_THICKNESS;
    for (const mask of masks) {
      const ends = bitIndexes(mask & ~(mask >> 1));
      bitIndexes(mask & ~(mask << 1)).forEach((start, i) => {
        const length = ends[i] - start + 0.8;
        if (board.isRow(index)) sketch.rect(start + 0.1, y + side, length, BAR_THICKNESS, BAR, 1);
        else sketch.rect(x + side, start + 0.1, BAR_THICKNESS, length, BAR, 1);
      });
    }
  });
}

/** Points into a line from its start or its end. */
function drawArrow(sketch, board, index, fromStart) {
  const { x, y, w, h } = board.placeOfLine(index);
  const along = (depth, length) => (fromStart ? depth : length - depth);
  const corners = ARROW.map(([depth, across]) =>
    board.isRow(index) ? [along(depth, w), y + across] : [x + across, along(depth, h)],
  );
  sketch.polyline(corners, BAR, true);
}

/** A copy of a line with every mark taken off that `holds` can do without. */
export function pare({ length, runs, count, yes, no }, holds) {
  const copy = new Line(length).setClue(runs, 0, count);
  let kept = yes | no;
  const tryWithout = (cells) => {
    if ((kept & cells) !== 0 && holds(copy.setMarks(yes & kept & ~cells, no & kept & ~cells))) kept &= ~cells;
  };
  tryWithout(kept);
  tryWithout(no);
  for (const position of bitIndexes(kept)) tryWithout(1 << position);
  return copy.setMarks(yes & kept, no & kept);
}

/**
 * A technique within one line. `look(line)` ends with `line.offer`.
 * `tell(line)` may give the sentence's `key` and `values`, `lanes` of bars to draw, and `fromStart` if it counts from one end.
 */
export const lineTechnique = ({ look, tell = () => ({}), ...traits }) => ({
  ...traits,
  scope: openLines,
  find(board, index) {
    const line = board.lineAt(index);
    if (line.open === 0 || !look(line)) return false;
    board.concludeAll(index, line.shade, YES);
    board.concludeAll(index, line.cross, NO);
    return board.step();
  },
  explain(board, index) {
    const found = board.lines[index];
    const { shade, cross, run, runs, focus } = found;
    const { key, values, lanes = [], fromStart } = tell(found);
    // The evidence gives the same picture as the whole line does.
    const { yes, no } = pare(
      found,
      (pared) =>
        look(pared) &&
        ((shade & ~pared.shade) | (cross & ~pared.cross)) === 0 &&
        pared.run === run &&
        pared.focus === focus &&
        String(tell(pared).lanes ?? []) === String(lanes),
    );
    return {
      key,
      values: { clue: board.labelsOf(index), run: runs[run] ?? 0, block: bitCount(focus), ...values },
      clues: [run < 0 ? index : board.clueOfRun(index, run)],
      premises: board.cellsOf(index, yes | no),
      area: [board.placeOfLine(index)],
      draw(sketch) {
        drawBars(sketch, board, index, lanes);
        if (fromStart !== undefined) drawArrow(sketch, board, index, fromStart);
      },
    };
  },
});
