import { NO, NO_CLUE, YES } from '../../engine/board.js';
import { toRows } from '../../engine/lists.js';

/** Between the JSON of a PuzzleDef and a board's flat arrays. */
export const readClueRows = (rows) => Int32Array.from(rows.flat(), (clue) => clue ?? NO_CLUE);

export const writeClueRows = (clues, width, height, first = 0) =>
  toRows(width, height, (i) => (clues[first + i] === NO_CLUE ? null : clues[first + i]));

/** Two-valued slots as rows of 1, 0 and null. */
export const writeSlotRows = ({ slots }, width, height, first = 0) =>
  toRows(width, height, (i) => (slots[first + i] === YES ? 1 : slots[first + i] === NO ? 0 : null));

/** Rows of strings as aligned lines, for a terminal. */
export function textRows(rows, gap = ' ') {
  const widest = Math.max(...rows.flat().map((text) => String(text).length));
  return rows.map((row) => row.map((text) => String(text).padStart(widest)).join(gap)).join('\n');
}
