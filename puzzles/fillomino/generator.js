import { range } from '../../engine/lists.js';
import { stripClues } from '../../engine/stripClues.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { bitOf } from './numbers.js';

const SIZES = [
  [1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6],
  [1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 5, 6, 6, 7, 8],
  [1, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 5, 6, 6, 7, 7, 8, 9],
  [1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5, 5, 6, 6, 7, 8],
  [2, 3, 3, 4, 4, 4, 4, 5, 5, 5, 5, 6, 6, 7],
];
const LARGEST_ORDINARY = 9;
// From this side up, a board has about one group above 9 for each so many cells.
const SIDE_FOR_LONG = 7;
const CELLS_A_LONG_GROUP = 60;
const LONGEST = 16;
const SMALLEST_PATCH = 8;
const HARDEST_SHARED_TIER = 3;

/** Whether any of the first `count` cells touches a number outside them. They must not hold that number yet. */
function touches(beside, numbers, cells, count, number) {
  for (let i = 0; i < count; i++) {
    for (let side = cells[i] * 4; side < cells[i] * 4 + 4; side++) {
      if (beside[side] >= 0 && numbers[beside[side]] === number) return true;
    }
  }
  return false;
}

function sidesIn(flood, cell) {
  let count = 0;
  for (let side = cell * 4; side < cell * 4 + 4; side++) if (flood.has(flood.beside[side])) count++;
  return count;
}

/** Grows a blob of up to `size` empty cells in `flood`, or a thin, winding one. Every start of its list is connected too. */
function growBlob(flood, numbers, first, size, random, isThin) {
  flood.clear().add(first);
  for (let tries = 0; flood.count < size && tries < 6 * size; tries++) {
    const from = flood.cells[random.chance(isThin ? 90 : 50) ? flood.count - 1 : random.below(flood.count)];
    const next = flood.beside[from * 4 + random.below(4)];
    if (next >= 0 && numbers[next] === 0 && (!isThin || sidesIn(flood, next) === 1)) flood.add(next);
  }
}

function floodGroup(flood, numbers, cell) {
  const { beside } = flood;
  flood.clear().add(cell);
  for (let i = 0; i < flood.count; i++) {
    for (let side = flood.cells[i] * 4, end = side + 4; side < end; side++) {
      if (beside[side] >= 0 && numbers[beside[side]] === numbers[cell]) flood.add(beside[side]);
    }
  }
}

/** Gives a cell that cannot be a 1 to a group beside it, if one can grow without meeting its equal. */
function absorb(flood, numbers, cell) {
  const { beside } = flood;
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const number = beside[side] < 0 ? 0 : numbers[beside[side]];
    if (number === 0 || number >= LARGEST_ORDINARY) continue;
    floodGroup(flood, numbers, beside[side]);
    if (touches(beside, numbers, flood.add(cell).cells, number + 1, number + 1)) continue;
    for (let i = 0; i <= number; i++) numbers[flood.cells[i]] = number + 1;
    return true;
  }
  return false;
}

/** These go first, while there is room for them, and are thin, since a thick one needs a heap of givens. False if one did not fit. */
function plantLongGroups({ board, random }, numbers) {
  const { room: flood, beside, grid } = board;
  const side = Math.min(board.width, board.height);
  let left = side < SIDE_FOR_LONG ? 0 : Math.floor((grid.size + random.below(CELLS_A_LONG_GROUP)) / CELLS_A_LONG_GROUP);
  for (let tries = 0; left > 0 && tries < grid.size; tries++) {
    const first = random.below(grid.size);
    const size = random.between(LARGEST_ORDINARY + 1, Math.min(LONGEST, side + 4));
    if (numbers[first] !== 0) continue;
    growBlob(flood, numbers, first, size, random, true);
    if (flood.count < size || touches(beside, numbers, flood.cells, size, size)) continue;
    for (let i = 0; i < size; i++) numbers[flood.cells[i]] = size;
    left--;
  }
  return left === 0;
}

/** A number for each cell, or null if one was left that fits nowhere. */
export function plantGroups(job) {
  const { board, random, tier } = job;
  const { room: flood, beside, grid } = board;
  const numbers = new Int32Array(grid.size);
  if (!plantLongGroups(job, numbers)) return null;
  const largest = Math.max(3, Math.min(board.width, board.height));
  for (let cell = 0; cell < grid.size; cell++) {
    for (let tries = 0; numbers[cell] === 0; tries++) {
      if (tries === 6) return null;
      const wanted = Math.min(largest, random.pick(SIZES[tier - 1]));
      growBlob(flood, numbers, cell, wanted, random, false);
      let size = flood.count;
      while (size > 0 && touches(beside, numbers, flood.cells, size, size)) size--;
      // Leftover cells would make far more 1s than were asked for.
      if (size <= 1 && wanted > 1 && (size === 0 || random.chance(50)) && absorb(board.pocket, numbers, cell)) break;
      for (let i = 0; i < size; i++) numbers[flood.cells[i]] = size;
    }
  }
  return numbers;
}

/**
 * The cells in a random order in which each half, quarter and so on is one patch. While a patch is stripped, the rest of the
 * board is then mostly solved already, and the solver has few groups to look at.
 */
function patchwise({ size, rowOf, columnOf }, random) {
  const halved = (cells, along, across) => {
    if (cells.length <= SMALLEST_PATCH) return random.shuffle(cells);
    cells.sort((a, b) => along[a] - along[b] || a - b);
    if (random.chance(50)) cells.reverse();
    const second = cells.splice(cells.length >> 1);
    return halved(cells, across, along).concat(halved(second, across, along));
  };
  return random.chance(50) ? halved(range(size), rowOf, columnOf) : halved(range(size), columnOf, rowOf);
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 7),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 8, 9, 9),
  ladderSizes: [
    squares(4, 5, 6, 7),
    squares(5, 6, 7, 8, 9),
    squares(6, 7, 8, 9, 10),
    squares(7, 8, 9, 10),
    squares(8, 9, 10, 11),
  ],
  attempts: 600,
  refuse: refuseSidesOutside([2, 3, 4, 4, 5], 20),
  *attempt(job) {
    const clues = plantGroups(job);
    if (clues === null) return null;
    job.board.truth = clues.map(bitOf);
    const groups = patchwise(job.board.grid, job.random).map((cell) => [cell]);
    return yield* stripClues(job, clues, groups, HARDEST_SHARED_TIER);
  },
};
