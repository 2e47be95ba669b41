import { rimOf } from '../../engine/connectivity/flood.js';
import { unique } from '../../engine/lists.js';
import { bitOf, LARGE } from './numbers.js';

/** Where a number can go. While a step is being explained, each function here notes what it found in the way. */

export const LARGEST_POCKET = 8;
const LARGEST_STUDIED_POCKET = LARGE - 1;
const LARGEST_SMALL_NUMBER = 3;
const NEAR = 3;

export function noteGroup(board, cell) {
  if (board.seen !== null) board.seen.cells.push(...board.membersOf(cell));
}

export function noteGroupsBeside(board, cell, number) {
  if (board.seen === null) return;
  for (const next of board.grid.neighboursOf(cell)) if (board.numbers[next] === number) noteGroup(board, next);
}

function noteWithRim(board, flood) {
  const cells = flood.list();
  board.seen.cells.push(...cells, ...rimOf(board.grid, cells));
}

/** Runs a check again, and returns the clues and premises that it rested on. */
export function evidenceFor(board, check) {
  const seen = { cells: [], eliminations: [] };
  board.seen = seen;
  check();
  board.seen = null;
  const cells = unique(seen.cells).filter((cell) => board.numbers[cell] !== 0);
  const written = cells.filter((cell) => board.clues[cell] < 0);
  return {
    clues: cells.filter((cell) => board.clues[cell] > 0),
    premises: [...written.map((cell) => board.factOfMark(cell, board.numbers[cell])), ...seen.eliminations],
  };
}

export function isEliminated(board, cell, number) {
  if ((board.slots[cell] & bitOf(number)) !== 0) return false;
  if (board.seen !== null) board.seen.eliminations.push([cell, ~bitOf(number)]);
  return true;
}

/** The cells of the groups of `number` beside a cell, apart from the group `root`. */
function sizeBeside(board, cell, number, root) {
  const { beside, numbers, roots, sizes } = board;
  let size = 0;
  let first = root;
  let second = root;
  let third = root;
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const next = beside[side];
    if (next < 0 || numbers[next] !== number) continue;
    const other = roots[next];
    if (other === root || other === first || other === second || other === third) continue;
    size += sizes[other];
    third = second;
    second = first;
    first = other;
  }
  return size;
}

/** Whether an empty cell can join the group `root` (or with -1, hold the number at all) without making a group too large. */
export function fits(board, cell, number, root) {
  if (isEliminated(board, cell, number)) return false;
  const own = root < 0 ? 0 : board.sizes[root];
  if (own + sizeBeside(board, cell, number, root) < number) return true;
  noteGroupsBeside(board, cell, number);
  return false;
}

/** Floods `board.room` with the cells that a group of `number` could spread to from a cell, avoiding one. Stops at `enough`. */
export function measureRoom(board, start, number, avoided, enough) {
  const count = board.room.fill(start, number, enough, bitOf(number), avoided, null);
  if (board.seen !== null) noteWithRim(board, board.room);
  return count;
}

export const hasRoom = (board, cell, number) => measureRoom(board, cell, number, -1, number) >= number;

/** The empty cells round a room that are left out of it because they would make too large a group. For explanations. */
export const barredRound = (board, cells, number) =>
  emptyAmong(board, rimOf(board.grid, cells)).filter((cell) => !isEliminated(board, cell, number));

export const emptyAmong = (board, cells) => cells.filter((cell) => board.numbers[cell] === 0);

/** Whether an empty cell is near enough to a group of `number`, or could lie in a new one. If not, `board.room` holds the cells tried. */
export function isWithinReach(board, start, number, mayBeNew = true) {
  const { room, beside, numbers, distance } = board;
  const { cells, stamps } = room;
  const stamp = ++room.stamp;
  stamps[start] = stamp;
  cells[0] = start;
  distance[start] = 1;
  let count = 1;
  for (let i = 0, free = 0; i < count; i++) {
    const cell = cells[i];
    if (isEliminated(board, cell, number)) continue;
    const joined = sizeBeside(board, cell, number, -1);
    if (joined > 0) {
      if (distance[cell] + joined <= number) return true;
      noteGroupsBeside(board, cell, number);
      continue;
    }
    if (++free === number && mayBeNew) return true;
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || numbers[next] !== 0 || stamps[next] === stamp) continue;
      stamps[next] = stamp;
      cells[count++] = next;
      distance[next] = distance[cell] + 1;
    }
  }
  room.count = count;
  return false;
}

const canHold = (board, cell, number) => isWithinReach(board, cell, number) && hasRoom(board, cell, number);

/** Floods `board.pocket` with the empty cells that connect to one. Returns how many, or 0 if there are more than `largest`. */
export function measurePocket(board, start, largest) {
  const count = board.pocket.fill(start, 0, largest + 1, 0, -1, null);
  if (board.seen !== null) noteWithRim(board, board.pocket);
  return count > largest ? 0 : count;
}

export const SEVERAL = -1;

/** The one number that a cell of the measured pocket can hold, or else 0 for none or SEVERAL. */
export function soleNumberAt(board, cell) {
  const { pocket, beside, numbers } = board;
  let found = 0;
  for (let number = 1; number <= pocket.count; number++) {
    if (!canHold(board, cell, number)) continue;
    if (found !== 0) return SEVERAL;
    found = number;
  }
  // A number larger than the pocket has to come in from its rim.
  for (let i = 0; i < pocket.count; i++) {
    for (let side = pocket.cells[i] * 4, end = side + 4; side < end; side++) {
      const number = beside[side] < 0 ? 0 : numbers[beside[side]];
      if (number <= pocket.count || number === found) continue;
      if (board.isFinished(beside[side])) noteGroup(board, beside[side]);
      else if (canHold(board, cell, number)) {
        if (found !== 0) return SEVERAL;
        found = number;
      }
    }
  }
  return found;
}

export const isDeadCell = (board, cell, largest) =>
  board.numbers[cell] === 0 && measurePocket(board, cell, largest) > 0 && soleNumberAt(board, cell) === 0;

/** A cell from which numbers have been struck is worth a look in a larger pocket too. */
export function largestPocketFor(board, cell) {
  if (board.slots[cell] === board.openMask) return LARGEST_POCKET;
  if (board.seen !== null) board.seen.eliminations.push([cell, board.slots[cell]]);
  return LARGEST_STUDIED_POCKET;
}

function numbersRoundPocket({ pocket, beside, numbers }) {
  let bits = 0;
  for (let i = 0; i < pocket.count; i++) {
    for (let side = pocket.cells[i] * 4, end = side + 4; side < end; side++) {
      if (beside[side] >= 0) bits |= bitOf(numbers[beside[side]]);
    }
  }
  return bits;
}

/** The numbers of the groups that are a few cells away, and still need that many. */
function numbersNear(board, cell) {
  const { rowOf, columnOf, cellAt } = board.grid;
  let bits = 0;
  for (let dy = -NEAR; dy <= NEAR; dy++) {
    for (let dx = Math.abs(dy) - NEAR; dx <= NEAR - Math.abs(dy); dx++) {
      const other = cellAt(columnOf[cell] + dx, rowOf[cell] + dy);
      const missing = other < 0 ? 0 : board.numbers[other] - board.sizeAt(other);
      if (missing > 0 && missing >= Math.abs(dx) + Math.abs(dy)) bits |= bitOf(board.numbers[other]);
    }
  }
  return bits;
}

/** The numbers worth supposing in an empty cell, as bits: all that its pocket allows, or in open space small and near ones. */
export function likelyNumbersAt(board, cell) {
  const size = measurePocket(board, cell, LARGEST_STUDIED_POCKET);
  const newcomers = ((1 << (size || LARGEST_SMALL_NUMBER)) - 1) << 1;
  const bits = newcomers | (size > 0 ? numbersRoundPocket(board) : numbersNear(board, cell));
  let likely = 0;
  for (let number = 1; number < LARGE; number++) {
    if ((bits >> number) & 1 && canHold(board, cell, number)) likely |= 1 << number;
  }
  return likely;
}
