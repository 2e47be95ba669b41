import { range, times, unique } from '../lists.js';

/**
 * @typedef {object} Unit At most 30 cells in which no digit repeats.
 * @property {number} kind
 * @property {number[]} cells
 * @property {import('../grid.js').Place[]} area What a hint tints for it.
 */

/** Kinds of unit, as bits. A run is a ROW or a COLUMN, and a region of any shape is a BOX. */
export const ROW = 1;
export const COLUMN = 2;
export const BOX = 4;
export const LINE = ROW | COLUMN;
export const ANY_UNIT = LINE | BOX;
export const KIND_NAMES = { [ROW]: 'row', [COLUMN]: 'column', [BOX]: 'box' };

/** The unit that fills a rectangle of the grid. */
export function blockUnit(grid, kind, place) {
  const { x, y, w, h } = place;
  return { kind, cells: times(w * h, (i) => grid.cellAt(x + (i % w), y + Math.floor(i / w))), area: [place] };
}

/** The rows and then the columns. */
export const lineUnits = (grid) => [
  ...range(grid.height).map((y) => blockUnit(grid, ROW, grid.placeOfRow(y))),
  ...range(grid.width).map((x) => blockUnit(grid, COLUMN, grid.placeOfColumn(x))),
];

/** The units, with each cell's units (at most one of a kind) and the cells that share one with it. */
export function layoutOf(grid, units) {
  const unitsOf = times(grid.size, () => []);
  units.forEach(({ cells }, unit) => cells.forEach((cell) => unitsOf[cell].push(unit)));
  const peers = unitsOf.map((own, cell) =>
    unique([].concat(...own.map((unit) => units[unit].cells))).filter((other) => other !== cell),
  );
  return { units, unitsOf, peers };
}
