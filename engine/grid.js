import { perSize, range } from './lists.js';

/** Directions run clockwise, so `direction ^ 2` is the opposite one. */
export const UP = 0;
export const RIGHT = 1;
export const DOWN = 2;
export const LEFT = 3;
export const STEP_X = [0, 1, 0, -1];
export const STEP_Y = [-1, 0, 1, 0];

/** @typedef {{x: number, y: number, w: number, h: number}} Place A part of the board, in cells from its top left corner. */

/** Cells are numbered in reading order. `beside[cell * 4 + direction]` is the neighbour, or -1 off the board. */
export const gridOf = perSize((width, height) => {
  const size = width * height;
  const rowOf = new Int32Array(size);
  const columnOf = new Int32Array(size);
  const beside = new Int32Array(size * 4);
  const cellAt = (x, y) => (x >= 0 && y >= 0 && x < width && y < height ? y * width + x : -1);
  for (let cell = 0; cell < size; cell++) {
    const x = cell % width;
    const y = (cell - x) / width;
    rowOf[cell] = y;
    columnOf[cell] = x;
    for (let direction = 0; direction < 4; direction++) {
      beside[cell * 4 + direction] = cellAt(x + STEP_X[direction], y + STEP_Y[direction]);
    }
  }
  return {
    width,
    height,
    size,
    rowOf,
    columnOf,
    beside,
    cellAt,
    placeOf: (cell) => ({ x: columnOf[cell], y: rowOf[cell], w: 1, h: 1 }),
    placeOfRow: (y) => ({ x: 0, y, w: width, h: 1 }),
    placeOfColumn: (x) => ({ x, y: 0, w: 1, h: height }),
    /** The row and column as a person counts them, for sentences. */
    addressOf: (cell) => ({ row: rowOf[cell] + 1, column: columnOf[cell] + 1 }),
    /** How many steps across sides part two cells. */
    gapBetween: (a, b) => Math.abs(rowOf[a] - rowOf[b]) + Math.abs(columnOf[a] - columnOf[b]),
    neighboursOf: (cell) => Array.from(beside.subarray(cell * 4, cell * 4 + 4)).filter((other) => other >= 0),
  };
});

/** Every cell, from the nearest to `origin` to the farthest. */
export const cellsOutwardFrom = ({ size, gapBetween }, origin) =>
  range(size).sort((a, b) => gapBetween(origin, a) - gapBetween(origin, b) || a - b);
