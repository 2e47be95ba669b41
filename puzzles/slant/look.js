import { times } from '../../engine/lists.js';
import { textRows } from '../common/format.js';
import { drawRing } from '../common/hintMarks.js';
import { FALLING } from '../common/inputs.js';
import { CLUE_TEXT, drawGrid, FINISHED_CLUE_TEXT, GRID_LINE, PEN_LINE } from '../common/parts.js';
import { CLUE, MARK, SHADE } from '../common/sketch.js';

const DISC_RADIUS = 0.27;
const RING_RADIUS = 0.37;
const DISC = { layer: CLUE, fill: 'paper', stroke: 'ink', width: 0.04 };
const FINISHED_DISC = { layer: CLUE, fill: 'paper', stroke: 'gridLine', width: 0.04 };
const HIGHLIGHT = { layer: SHADE, width: 0.3, opacity: 0.3 };
const CORNER_NAMES = ['bottomRight', 'bottomLeft', 'topLeft', 'topRight'];

function drawDiagonal(sketch, { x, y }, diagonal, paint) {
  if (diagonal === FALLING) sketch.line(x, y, x + 1, y + 1, paint);
  else sketch.line(x, y + 1, x + 1, y, paint);
}

/** A step's `draw` that highlights the diagonals that `slots` has in some cells. `colour` is a token of the theme. */
export function showPath(board, cells, colour, slots = board.slots) {
  const path = cells.map((cell) => [board.grid.placeOf(cell), slots[cell]]);
  return (sketch) => {
    for (const [place, diagonal] of path) drawDiagonal(sketch, place, diagonal, { ...HIGHLIGHT, stroke: colour });
  };
}

/** A step's `draw` that picks out the points that a sentence speaks of. */
export const ringPoints = (board, points) => (sketch) => {
  for (const point of points) drawRing(sketch, board.placeOfClue(point), RING_RADIUS);
};

export const look = {
  accent: 'olive',
  margins: () => ({ left: 0.42, top: 0.42, right: 0.42, bottom: 0.42 }),

  icon(sketch, colour) {
    const stroke = { layer: MARK, stroke: colour, width: 0.09 };
    sketch.polyline(
      [
        [0.1, 0.1],
        [0.5, 0.5],
        [0.9, 0.1],
      ],
      stroke,
    );
    sketch.line(0.5, 0.5, 0.9, 0.9, stroke);
    sketch.line(0.1, 0.5, 0.5, 0.9, stroke);
    sketch.circle(0.5, 0.5, 0.14, { layer: MARK, fill: colour });
  },

  draw(sketch, { puzzle, marks, board }) {
    drawGrid(sketch, puzzle, GRID_LINE);
    marks.forEach((diagonal, cell) => diagonal && drawDiagonal(sketch, board.grid.placeOf(cell), diagonal, PEN_LINE));
    for (let point = 0; point < board.points.size; point++) {
      if (!board.hasClue(point)) continue;
      const { x, y } = board.placeOfClue(point);
      const finished = board.openAt[point] === 0 && board.needs(point) === 0;
      sketch.circle(x, y, DISC_RADIUS, finished ? FINISHED_DISC : DISC);
      sketch.text(x, y, board.clues[point], { ...(finished ? FINISHED_CLUE_TEXT : CLUE_TEXT), size: 0.38 });
    }
  },

  drawFact(sketch, { board }, [cell, diagonal], { colour, opacity }) {
    drawDiagonal(sketch, board.grid.placeOf(cell), diagonal, { ...PEN_LINE, stroke: colour, opacity });
  },

  describe: ({ board }, cell) =>
    [2, 3, 1, 0]
      .map((corner) => ({ key: CORNER_NAMES[corner], point: board.pointsOf[cell * 4 + corner] }))
      .filter(({ point }) => board.hasClue(point))
      .map(({ key, point }) => ({ key, values: { clue: board.clues[point] } })),

  text({ width, height, givens }, solution) {
    const at = (x, y) => {
      if (x % 2 !== y % 2) return ' ';
      return x % 2 ? (solution?.cells[y >> 1][x >> 1] ?? ' ') : (givens.points[y / 2][x / 2] ?? '·');
    };
    return textRows(times(2 * height + 1, (y) => times(2 * width + 1, (x) => at(x, y))));
  },
};
