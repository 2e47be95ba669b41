import { NO, YES } from '../../engine/board.js';
import { toRows } from '../../engine/lists.js';
import { textRows } from './format.js';
import { untint } from './hintMarks.js';
import { fillCell, HELPER_CROSS, HELPER_DOT, SHADED } from './parts.js';
import { contains, drawPlace } from './places.js';
import { GRID } from './sketch.js';

/** The look of the types in which cells are shaded. A helper mark is `(sketch, x, y, colour, opacity)` at a cell's centre. */

export const helperDot = (sketch, x, y, fill = HELPER_DOT.fill, opacity) =>
  sketch.circle(x, y, 0.11, { ...HELPER_DOT, fill, opacity });

export const helperCross = (sketch, x, y, stroke = HELPER_CROSS.stroke, opacity) =>
  sketch.cross(x, y, 0.17, { ...HELPER_CROSS, stroke, opacity });

export function drawShading(sketch, { board: { grid }, marks }, drawHelper) {
  for (let cell = 0; cell < grid.size; cell++) {
    if (marks[cell] === YES) fillCell(sketch, grid, cell, SHADED);
    else if (marks[cell] === NO) drawHelper(sketch, grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5);
  }
}

/** A look's `drawFact`. Shading that is not yet the player's is a smaller square, so that it differs by shape. */
export const shadeFactDrawer =
  (drawHelper, strength = 1) =>
  (sketch, { board }, [cell, mask], { colour, opacity }) => {
    const { x, y } = board.grid.placeOf(cell);
    const square = { ...SHADED, fill: colour, opacity: opacity * strength };
    if (mask & YES) sketch.rect(x + 0.17, y + 0.17, 0.66, 0.66, square, 0.06);
    else drawHelper(sketch, x + 0.5, y + 0.5, colour, opacity);
  };

const HALO = { layer: GRID, stroke: 'evidenceTint', width: 0.11 };

/** A look's `backOutline`. */
export function backShadedOutline(sketch, { board, marks }, place) {
  if (marks[board.grid.cellAt(place.x, place.y)] === YES) drawPlace(sketch, place, HALO, 0.09);
}

/** The technique, with no tint on the evidence outside its area, so that "the tinted area" means one thing. */
export const tintingAreaAlone = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    const { area = [], premises = [], clues = [] } = told;
    if (area.length === 0 || told.isQuiet) return told;
    const outside = [...premises.filter((cell) => cell >= 0 && board.isDecided(cell)), ...clues]
      .map((cell) => board.grid.placeOf(cell))
      .filter((place) => !area.some((part) => contains(part, place)));
    const draw = (sketch) => {
      for (const place of outside) untint(sketch, place);
      told.draw?.(sketch);
    };
    return { ...told, draw };
  },
});

/** `#` for shaded, `·` for unshaded and `_` for undecided. */
const shadeSymbol = (value) => (value === 1 ? '#' : value === 0 ? '·' : '_');

/** The cells for a terminal. `labelOf(x, y, symbol)` may put a clue in a symbol's place. */
export const shadeRows = ({ width, height }, solution, labelOf = (x, y, symbol) => symbol) =>
  toRows(width, height, (cell) => {
    const x = cell % width;
    const y = (cell - x) / width;
    return labelOf(x, y, shadeSymbol(solution?.cells[y][x]));
  });

export const shadeText = (puzzle, solution, labelOf) => textRows(shadeRows(puzzle, solution, labelOf));
