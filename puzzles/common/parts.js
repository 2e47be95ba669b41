import { DOWN, RIGHT } from '../../engine/grid.js';
import { CLUE, GRID, GROUND, MARK, SHADE } from './sketch.js';

/** Paints and parts that make the types look like one book. */
export const PAPER = { layer: GROUND, fill: 'paper' };
export const GRID_LINE = { layer: GRID, stroke: 'gridLine', square: true };
export const BORDER = { layer: GRID, stroke: 'ink', width: 0.06, square: true };
export const SHADED = { layer: SHADE, fill: 'shade' };
export const HELPER_DOT = { layer: MARK, fill: 'helper' };
export const HELPER_CROSS = { layer: MARK, stroke: 'helper', width: 0.05 };
export const PEN_LINE = { layer: MARK, stroke: 'pen', width: 0.13 };
export const CLUE_TEXT = { layer: CLUE, fill: 'ink', size: 0.56, weight: 'bold' };
export const FINISHED_CLUE_TEXT = { layer: CLUE, fill: 'dimInk', size: 0.56 };
export const PEN_TEXT = { layer: CLUE, fill: 'pen', size: 0.56 };

/** Room for the frame alone. */
export const noMargins = () => ({ left: 0, top: 0, right: 0, bottom: 0 });

function drawPaper(sketch, { width, height }) {
  sketch.rect(0, 0, width, height, PAPER);
}

/** Paper, grid lines and the frame. */
export function drawGrid(sketch, { width, height }, frame = BORDER) {
  drawPaper(sketch, { width, height });
  for (let x = 1; x < width; x++) sketch.line(x, 0, x, height, GRID_LINE);
  for (let y = 1; y < height; y++) sketch.line(0, y, width, y, GRID_LINE);
  sketch.rect(0, 0, width, height, frame);
}

/** A border between each two neighbours for which `divides(cell, other)` holds. */
export function drawBorders(sketch, grid, divides, paint = BORDER) {
  for (let cell = 0; cell < grid.size; cell++) {
    const { x, y } = grid.placeOf(cell);
    const right = grid.beside[cell * 4 + RIGHT];
    const below = grid.beside[cell * 4 + DOWN];
    if (right >= 0 && divides(cell, right)) sketch.line(x + 1, y, x + 1, y + 1, paint);
    if (below >= 0 && divides(cell, below)) sketch.line(x, y + 1, x + 1, y + 1, paint);
  }
}

export function fillCell(sketch, grid, cell, paint) {
  sketch.rect(grid.columnOf[cell], grid.rowOf[cell], 1, 1, paint);
}

export function writeInCell(sketch, grid, cell, text, paint) {
  sketch.text(grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5, text, paint);
}
