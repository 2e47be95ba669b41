import { Flood } from '../../engine/connectivity/flood.js';

/** Lays out the walls: the same after a half turn, with the white cells connected and every run two cells or longer. */

// A wall that drags others with it makes black masses, so those are tried last.
const MOST_WALLED_AT_ONCE = [2, 6];

function runLength(white, cell, stride) {
  let length = 1;
  for (let next = cell - stride; white[next] === 1; next -= stride) length++;
  for (let next = cell + stride; next < white.length && white[next] === 1; next += stride) length++;
  return length;
}

/** Walls a cell and its twin, and then any cell that this leaves alone in a run. The clue column keeps rows apart. */
function wallUp(white, width, first) {
  const walled = [];
  const waiting = [first];
  while (waiting.length > 0) {
    const cell = waiting.pop();
    if (white[cell] === 0) continue;
    white[cell] = 0;
    walled.push(cell);
    waiting.push(white.length + width - cell);
    for (const next of [cell - 1, cell + 1, cell - width, cell + width]) {
      if (white[next] !== 1) continue;
      if (runLength(white, next, 1) === 1 || runLength(white, next, width) === 1) waiting.push(next);
    }
  }
  return walled;
}

function hasWhite(white, first, stride, length) {
  for (let i = 0; i < length; i++) if (white[first + i * stride] === 1) return true;
  return false;
}

/** Whether the row and the column of a new wall still have a white cell. */
const leavesLinesUsed = (white, { width, height, rowOf, columnOf }, wall) =>
  hasWhite(white, rowOf[wall] * width, 1, width) && hasWhite(white, columnOf[wall], width, height);

/** 1 for each white cell, or null if the runs could not be cut down to `longestRun`. */
export function layWalls(grid, random, { longestRun, whitePercent }) {
  const { width, size, rowOf, columnOf } = grid;
  const white = Int32Array.from(rowOf, (row, cell) => (row > 0 && columnOf[cell] > 0 ? 1 : 0));
  const flood = new Flood(grid);
  const isTooLong = (cell) =>
    white[cell] === 1 && Math.max(runLength(white, cell, 1), runLength(white, cell, width)) > longestRun;
  let count = (width - 1) * (grid.height - 1);
  const wanted = Math.floor((count * whitePercent) / 100);

  function tryWall(cell, mostWalled) {
    const walled = wallUp(white, width, cell);
    const left = count - walled.length;
    const isSound =
      walled.length <= mostWalled &&
      left > 0 &&
      walled.every((wall) => leavesLinesUsed(white, grid, wall)) &&
      flood.clear().add(white.indexOf(1)).spread(white, 1) === left;
    if (isSound) count = left;
    else for (const undone of walled) white[undone] = 1;
  }

  const cells = random.order(size);
  for (const most of MOST_WALLED_AT_ONCE) for (const cell of cells) if (isTooLong(cell)) tryWall(cell, most);
  for (const most of MOST_WALLED_AT_ONCE) {
    for (const cell of cells) if (white[cell] === 1 && (count > wanted || isTooLong(cell))) tryWall(cell, most);
  }
  const isTooSparse = count * 100 < (width - 1) * (grid.height - 1) * (whitePercent - 16);
  return isTooSparse || cells.some(isTooLong) ? null : white;
}
