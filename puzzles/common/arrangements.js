import { DOWN, RIGHT } from '../../engine/grid.js';
import { CLUE, MARK } from './sketch.js';

/** The most cases that a hint may ask a player to compare. */
export const MOST_CASES = 6;

// Keeps a line visible where it crosses shading.
const CASING = { layer: MARK, stroke: 'paper', width: 0.11 };

/** An explanation's `draw` that traces each list of cells as a thin line of its own, side by side with the others. `style` may restyle the lines. */
export const traceShapes = (grid, shapes, style) => (sketch) =>
  shapes.forEach((cells, index) => {
    const shift = 0.5 + (index - (shapes.length - 1) / 2) * Math.min(0.2, 0.62 / shapes.length);
    const pointOf = (cell) => [grid.columnOf[cell] + shift, grid.rowOf[cell] + shift];
    const line = { layer: CLUE, stroke: `hue${index}`, width: 0.05, ...style };
    for (const cell of cells) {
      sketch.circle(...pointOf(cell), 0.06, { layer: CLUE, fill: line.stroke });
      for (const next of [grid.beside[cell * 4 + RIGHT], grid.beside[cell * 4 + DOWN]]) {
        if (!cells.includes(next)) continue;
        sketch.line(...pointOf(cell), ...pointOf(next), CASING);
        sketch.line(...pointOf(cell), ...pointOf(next), line);
      }
    }
  });
