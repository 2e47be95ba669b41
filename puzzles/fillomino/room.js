import { rootOf } from '../../engine/groups.js';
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

export function noteCell(board, cell) {
  if (board.seen !== null) board.seen.cells.push(cell);
}

export function noteGroupsBeside(board, cell, number) {
  if (board.seen === null) return;
  for (const next of board.grid.neighboursOf(cell)) if (board.numbers[next] === number) noteGroup(board, next);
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
export function sizeBeside(board, cell, number, root) {
  const { beside, numbers, groups } = board;
  let size = 0;
  let first = root;
  let second = root;
  let third = root;
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const next = beside[side];
    if (next < 0 || numbers[next] !== number) continue;
    const other = rootOf(groups, next);
    if (other === root || other === first || other === second || other === third) continue;
    size -= groups[other];
    third = second;
    second = first;
    first = other;
  }
  return size;
}

/** Whether an empty cell can join the group `root` (or with -1, hold the number at all) without making a group too large. */
export function fits(board, cell, number, root) {
  if (isEliminated(board, cell, number)) return false;
  const own = root < 0 ? 0 : -board.groups[root];
  if (own + sizeBeside(board, cell, number, root) < number) return true;
  noteGroupsBeside(board, cell, number);
  return false;
}

/** Floods `board.room` with the cells that a group of `number` could spread to from a cell, avoiding one. Stops at `enough`. */
export function measureRoom(board, start, number, avoided, enough) {
  const { room, beside, numbers, nextMember } = board;
  const { cells, stamps, stamp } = room.clear();
  const root = numbers[start] === 0 ? -1 : rootOf(board.groups, start);
  const explaining = board.seen !== null;
  let count = 0;
  do {
    const member = count === 0 ? start : nextMember[cells[count - 1]];
    stamps[member] = stamp;
    cells[count++] = member;
  } while (nextMember[cells[count - 1]] !== start);
  for (let i = 0; i < count && count < enough; i++) {
    if (explaining) noteCell(board, cells[i]);
    for (let side = cells[i] * 4, end = side + 4; side < end && count < enough; side++) {
      const next = beside[side];
      if (next < 0 || next === avoided || stamps[next] === stamp) continue;
      const isOpen = numbers[next] === 0;
      if (isOpen ? fits(board, next, number, root) : numbers[next] === number) {
        stamps[next] = stamp;
        cells[count++] = next;
      } else if (explaining) noteCell(board, next);
    }
  }
  room.count = count;
  return count;
}

export const hasRoom = (board, cell, number) => measureRoom(board, cell, number, -1, number) >= number;

/** Whether an empty cell could lie in a new group of `number`, or is near enough to one on the board. */
function isWithinReach(board, start, number) {
  const { room, beside, numbers, distance } = board;
  room.clear().add(start);
  distance[start] = 1;
  let free = 0;
  for (let i = 0; i < room.count; i++) {
    const cell = room.cells[i];
    if (isEliminated(board, cell, number)) continue;
    const joined = sizeBeside(board, cell, number, -1);
    if (joined > 0) {
      if (distance[cell] + joined <= number) return true;
      noteGroupsBeside(board, cell, number);
      continue;
    }
    if (++free === number) return true;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = beside[side];
      if (next < 0 || numbers[next] !== 0 || room.has(next)) continue;
      room.add(next);
      distance[next] = distance[cell] + 1;
    }
  }
  return false;
}

const canHold = (board, cell, number) => isWithinReach(board, cell, number) && hasRoom(board, cell, number);

/** Floods `board.pocket` with the empty cells that connect to one. Returns how many, or 0 if there are more than `largest`. */
export function measurePocket(board, start, largest) {
  const { pocket, beside, numbers } = board;
  pocket.clear().add(start);
  for (let i = 0; i < pocket.count; i++) {
    for (let side = pocket.cells[i] * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0) continue;
      if (numbers[next] === 0) pocket.add(next);
      else noteCell(board, next);
    }
    if (pocket.count > largest) return 0;
  }
  return pocket.count;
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
