import { gridOf } from '../../engine/grid.js';
import { perSize, range, times } from '../../engine/lists.js';

export const LETTERS = ['L', 'I', 'T', 'S'];

const LONGEST_RIM = 10;

// Each shape's cells as x, y pairs.
const DRAWINGS = ['00 01 02 12', '00 01 02 03', '00 10 20 11', '10 20 01 11'];

/** A shape's turned and mirrored forms, each in reading order and measured from its first cell. */
function formsOf(drawing) {
  const forms = range(8).map((turn) => {
    const cells = drawing.split(' ').map(([x, y]) => {
      const [across, down] = turn & 4 ? [y, x] : [x, y];
      return { x: turn & 1 ? -across : +across, y: turn & 2 ? -down : +down };
    });
    cells.sort((a, b) => a.y - b.y || a.x - b.x);
    return cells.map(({ x, y }) => [x - cells[0].x, y - cells[0].y]);
  });
  return [...new Map(forms.map((form) => [String(form), form])).values()];
}

function rimsOf(pieces, beside) {
  const rim = new Int32Array(pieces.count * LONGEST_RIM);
  const firstRim = new Int32Array(pieces.count + 1);
  let end = 0;
  for (let piece = 0; piece < pieces.count; piece++) {
    for (let i = 0; i < 16; i++) {
      const next = beside[pieces.cells[piece * 4 + (i >> 2)] * 4 + (i & 3)];
      if (next >= 0 && !covers(pieces, piece, next)) rim[end++] = next;
    }
    firstRim[piece + 1] = end;
  }
  return { rim, firstRim };
}

/**
 * Every way to lay a tetromino on a grid. Piece `p` covers `cells[p * 4]` to `cells[p * 4 + 3]`, in reading order.
 * Those that begin at a cell are numbered from `firstAt[cell]`, and `through[cell]` lists all that cover it.
 * `rim` holds the cell across each of a piece's outer sides, from `firstRim[p]`.
 */
export const piecesOf = perSize((width, height) => {
  const { size, beside, cellAt, columnOf, rowOf } = gridOf(width, height);
  const forms = DRAWINGS.flatMap((drawing, shape) => formsOf(drawing).map((form) => ({ form, shape })));
  const cells = [];
  const shapes = [];
  const through = times(size, () => []);
  const firstAt = new Int32Array(size + 1);
  for (let cell = 0; cell < size; cell++) {
    for (const { form, shape } of forms) {
      const covered = form.map(([x, y]) => cellAt(columnOf[cell] + x, rowOf[cell] + y));
      if (covered.includes(-1)) continue;
      cells.push(...covered);
      for (const under of covered) through[under].push(shapes.length);
      shapes.push(shape);
    }
    firstAt[cell + 1] = shapes.length;
  }
  const pieces = { count: shapes.length, cells: Int32Array.from(cells), shapeOf: Int32Array.from(shapes) };
  return { ...pieces, firstAt, through, ...rimsOf(pieces, beside) };
});

export const covers = ({ cells }, piece, cell) =>
  cells[piece * 4] === cell ||
  cells[piece * 4 + 1] === cell ||
  cells[piece * 4 + 2] === cell ||
  cells[piece * 4 + 3] === cell;

export const cellsOfPiece = ({ cells }, piece) => Array.from(cells.subarray(piece * 4, piece * 4 + 4));
