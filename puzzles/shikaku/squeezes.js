import { NOBODY } from './board.js';

/** A rectangle squeezes a cell when it leaves only a few of the ways to cover it. */

export const MOST_OPTIONS = 8;
const MOST_LEFT = 3;
// An entry is the cell, how many ways are left, and those ways.
export const ENTRY = 2 + MOST_LEFT;

const spanOf = (from, to) => (1 << to) - (1 << from);

/** Lists each cell with few options as: the cell, how many, the columns and the rows that they span as bits, and the options. */
function listOptions(board) {
  const { squeezes, options } = board;
  const { cells } = squeezes;
  squeezes.version = board.version;
  squeezes.length = 0;
  let length = 0;
  for (let cell = 0; cell < board.grid.size; cell++) {
    const count = board.drawn[cell] === NOBODY ? board.gather(cell) : 0;
    if (count < 2 || count > MOST_OPTIONS) continue;
    cells[length++] = cell;
    cells[length++] = count;
    let columns = 0;
    let rows = 0;
    for (let i = 0; i < count; i++) {
      cells[length + 2 + i] = options[i];
      columns |= spanOf(board.left[options[i]], board.right[options[i]]);
      rows |= spanOf(board.top[options[i]], board.bottom[options[i]]);
    }
    cells[length++] = columns;
    cells[length++] = rows;
    length += count;
  }
  squeezes.cellsLength = length;
  for (let rect = 0; rect < board.answerCount; rect++) squeezes.from[rect] = squeezes.to[rect] = -1;
}

/** Whether an empty cell listed since `from` has just the first `left` options left too. Large rectangles make many such twins. */
function repeatsEntry(board, from, left) {
  const { entries, length } = board.squeezes;
  for (let entry = length - ENTRY; entry >= from; entry -= ENTRY) {
    if (entries[entry + 1] !== left || board.isNumber(entries[entry])) continue;
    let same = 0;
    while (same < left && entries[entry + 2 + same] === board.options[same]) same++;
    if (same === left) return true;
  }
  return false;
}

/** Works out a rectangle's entries, which then lie in `entries` from `from[rect]` up to `to[rect]`. */
export function squeezesBy(board, rect) {
  const { squeezes, options } = board;
  if (squeezes.version !== board.version) listOptions(board);
  if (squeezes.from[rect] >= 0) return squeezes;
  const { cells, entries, cellsLength } = squeezes;
  squeezes.from[rect] = squeezes.length;
  const columns = spanOf(board.left[rect], board.right[rect]);
  const rows = spanOf(board.top[rect], board.bottom[rect]);
  for (let at = 0; at < cellsLength; at += 4 + cells[at + 1]) {
    if ((cells[at + 2] & columns) === 0 || (cells[at + 3] & rows) === 0 || board.covers(rect, cells[at])) continue;
    const count = cells[at + 1];
    let left = 0;
    for (let i = at + 4, end = i + count; i < end && left <= MOST_LEFT; i++) {
      if (!board.overlaps(rect, cells[i])) options[left++] = cells[i];
    }
    if (left === 0 || left === count || left > MOST_LEFT) continue;
    if (!board.isNumber(cells[at]) && repeatsEntry(board, squeezes.from[rect], left)) continue;
    entries[squeezes.length++] = cells[at];
    entries[squeezes.length++] = left;
    for (let i = 0; i < MOST_LEFT; i++) entries[squeezes.length++] = i < left ? options[i] : NOBODY;
  }
  squeezes.to[rect] = squeezes.length;
  return squeezes;
}

/** Whether a rectangle rules out every way that an entry has left. */
export function shutsOut(board, rect, entry) {
  const { entries } = board.squeezes;
  for (let i = entry + 2, end = i + entries[entry + 1]; i < end; i++) {
    if (entries[i] === rect || !board.overlaps(rect, entries[i])) return false;
  }
  return true;
}
