import { bitCount, bitIndexes } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { drawArrow, drawBars, drawFrames } from './bars.js';
import { openLines } from './board.js';
import { Line } from './line.js';
import { sceneOf } from './lineProofs.js';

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

/** The marks that give the same step and the same picture as the whole line does. */
function marksNeeded(line, look, tell) {
  const { shade, cross, run, focus } = line;
  const lanes = String(tell(line).lanes);
  const { yes, no } = pare(
    line,
    (pared) =>
      look(pared) &&
      ((shade & ~pared.shade) | (cross & ~pared.cross)) === 0 &&
      pared.run === run &&
      pared.focus === focus &&
      String(tell(pared).lanes) === lanes,
  );
  return yes | no;
}

/**
 * A technique within one line. `look(line)` ends with `line.offer`. `tell(line)` may give the sentence's `key` and `values`,
 * the `runs` that it names, two `lanes` of bars, a `layout` of frames, the shading that it calls `outlined`,
 * `fromStart` if it counts from one end, and `walk(scene)`.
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
    const line = board.lines[index];
    const told = tell(line);
    const { key, values, runs = line.run < 0 ? [] : [line.run], lanes = [], layout = 0, fromStart, walk } = told;
    const outlined = walk ? line.focus : told.outlined;
    const count = bitCount(line.shade | line.cross);
    const area = [board.placeOfLine(index)];
    return {
      key,
      values: {
        clue: board.labelsOf(index),
        run: line.runs[runs[0]] ?? 0,
        block: bitCount(line.focus),
        count,
        ...values,
      },
      clues: runs.length === 0 ? [index] : runs.map((run) => board.clueOfRun(index, run)),
      // A walk's layouts heed every mark, so that none of them lies across one that the player can see.
      premises: board.cellsOf(index, walk ? line.yes | line.no : marksNeeded(line, look, tell) | (outlined ?? 0)),
      focus: outlined === undefined ? undefined : board.cellsOf(index, outlined),
      area,
      home: area,
      walk: walk && (() => walk(sceneOf(board, index))),
      draw(sketch) {
        drawFrames(sketch, board, index, layout, 0);
        drawBars(sketch, board, index, lanes);
        if (fromStart !== undefined) drawArrow(sketch, board, index, fromStart);
      },
    };
  },
});
