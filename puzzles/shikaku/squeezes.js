import { EITHER, NO } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { drawBadge } from '../common/hintMarks.js';
import { NOBODY } from './board.js';
import { showRivals, showStranded, whyRuledOut } from './evidence.js';
import { drawQuietly } from './look.js';
import { everyRectangle } from './scopes.js';

/** A rectangle squeezes a cell when it leaves only a few of the ways to cover it. These techniques put squeezes together. */

const MOST_OPTIONS = 8;
const MOST_LEFT = 3;
const MOST_CASES = 6;
const LONGEST_CHAIN = 5;
// An entry is the cell, how many ways are left, and those ways.
const ENTRY = 2 + MOST_LEFT;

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
function squeezesBy(board, rect) {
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
function shutsOut(board, rect, entry) {
  const { entries } = board.squeezes;
  for (let i = entry + 2, end = i + entries[entry + 1]; i < end; i++) {
    if (entries[i] === rect || !board.overlaps(rect, entries[i])) return false;
  }
  return true;
}

const waysLeft = ({ squeezes: { entries } }, entry) => entries.slice(entry + 2, entry + 2 + entries[entry + 1]);

/** The `shown` entries have their cell ringed, and the ways that it has left dotted. */
function explainEntries(board, rect, entries, shown = entries) {
  const cellOf = (entry) => board.squeezes.entries[entry];
  const cells = entries.map(cellOf);
  const drawWays = showRivals(
    board,
    shown.map((entry) => ({ cell: cellOf(entry), rects: waysLeft(board, entry) })),
  );
  const [first, second] = cells.filter((cell) => board.isNumber(cell)).map((cell) => board.clues[cell]);
  const premises = whyRuledOut(board, cells);
  return {
    values: { clue: board.clues[board.numberOf[rect]], first, second },
    clues: unique([board.numberOf[rect], ...cells]),
    premises,
    focus: [],
    draw(sketch) {
      drawQuietly(sketch, board, premises);
      drawWays(sketch);
    },
  };
}

/** Two squeezed cells, `numbers` of them with a number, whose remaining ways all collide. */
const collision = (id, numbers) => ({
  id,
  tier: 5,
  scope: everyRectangle,
  find(board, rect) {
    if (board.slots[rect] !== EITHER) return false;
    const { entries, from, to } = squeezesBy(board, rect);
    for (let a = from[rect]; a < to[rect]; a += ENTRY) {
      const wanted = numbers - (board.isNumber(entries[a]) ? 1 : 0);
      if (wanted < 0 || wanted > 1) continue;
      for (let b = a + ENTRY; b < to[rect]; b += ENTRY) {
        if (board.isNumber(entries[b]) !== (wanted === 1) || entries[a + 1] * entries[b + 1] > MOST_CASES) continue;
        let way = 0;
        while (way < entries[a + 1] && shutsOut(board, entries[a + 2 + way], b)) way++;
        if (way < entries[a + 1]) continue;
        board.conclude(rect, NO);
        return board.step(a, b);
      }
    }
    return false;
  },
  explain: (board, rect, a, b) => explainEntries(board, rect, [a, b]),
});

export const sharedSpace = collision('shared-space', 2);
export const numberAndGap = collision('number-and-gap', 1);
export const twoGaps = collision('two-gaps', 0);

/** Each rectangle of the chain leaves one way to cover some cell, and the last shuts out a cell that the first squeezed. */
export const forcingChain = {
  id: 'forcing-chain',
  tier: 5,
  // A scope of its own, so that it waits until the shorter arguments have been tried everywhere.
  scope: { ...everyRectangle },
  find(board, rect) {
    if (board.slots[rect] !== EITHER) return false;
    const { entries, from, to } = squeezesBy(board, rect);
    const { queue, cause, parent, depth } = board.chain;
    let count = 1;
    queue[0] = rect;
    cause[0] = parent[0] = depth[0] = 0;
    for (let i = 0; i < count; i++) {
      const link = queue[i];
      for (let entry = from[rect]; entry < to[rect]; entry += ENTRY) {
        if (!shutsOut(board, link, entry)) continue;
        board.conclude(rect, NO);
        return board.step(i, entry);
      }
      if (depth[i] === LONGEST_CHAIN) continue;
      squeezesBy(board, link);
      for (let entry = from[link]; entry < to[link]; entry += ENTRY) {
        if (entries[entry + 1] !== 1 || queue.lastIndexOf(entries[entry + 2], count - 1) >= 0) continue;
        queue[count] = entries[entry + 2];
        cause[count] = entry;
        parent[count] = i;
        depth[count++] = depth[i] + 1;
      }
    }
    return false;
  },
  explain(board, rect, last, ending) {
    const { entries } = board.squeezes;
    const { cause, parent } = board.chain;
    const links = [];
    for (let i = last; i > 0; i = parent[i]) links.unshift(cause[i]);
    const places = links.map((entry) => board.grid.placeOf(entries[entry]));
    const told = explainEntries(board, rect, [...links, ending], links);
    const end = entries[ending];
    return {
      ...told,
      key: board.isNumber(end) ? 'number' : 'cell',
      values: { clue: told.values.clue, other: board.clues[end] },
      draw(sketch) {
        told.draw(sketch);
        showStranded(board, end)(sketch);
        places.forEach((place, i) => drawBadge(sketch, place, i + 1));
      },
    };
  },
};
