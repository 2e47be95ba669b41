import { NO, YES } from '../../../engine/board.js';
import { range } from '../../../engine/lists.js';
import { gridOfView, writeAll } from './common.js';
import { shade } from './shade.js';

/** Crosses the blanks of a line whose shaded runs are just those of its clue. */
function crossOut(view, cells, clue) {
  const shaded = cells.map((cell) => (view.marks[cell] === YES ? '#' : ' ')).join('');
  const lengths = (shaded.match(/#+/g) ?? []).map((run) => run.length);
  const blanks = cells.filter((cell) => view.marks[cell] === 0);
  return String(lengths) === String(clue.filter(Boolean)) ? writeAll(view, blanks, NO) : [];
}

function crossOutRow(view, y) {
  const { width, cellAt } = gridOfView(view);
  const cells = range(width).map((x) => cellAt(x, y));
  return crossOut(view, cells, view.puzzle.givens.rows[y]);
}

function crossOutColumn(view, x) {
  const { height, cellAt } = gridOfView(view);
  const cells = range(height).map((y) => cellAt(x, y));
  return crossOut(view, cells, view.puzzle.givens.cols[x]);
}

/** Shading by the runs that the givens' `rows` and `cols` list. */
export const runs = {
  ...shade,
  isStraight: true,
  tapMargin(view, { x, y }) {
    if (y >= 0) return { edits: crossOutRow(view, y) };
    return { edits: x >= 0 ? crossOutColumn(view, x) : [] };
  },
  fill: {
    name: 'crossOut',
    edits: (view) => [
      ...range(view.puzzle.height).flatMap((y) => crossOutRow(view, y)),
      ...range(view.puzzle.width).flatMap((x) => crossOutColumn(view, x)),
    ],
  },
};
