import { NO_CLUE, YES } from '../../engine/board.js';
import { solve } from '../../engine/solve.js';
import { stripClues } from '../../engine/stripClues.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { WALL } from './board.js';

const WALL_PERCENT = [23, 22, 21, 21, 21];
// Easy puzzles keep some numbers that they could do without, as ways in.
const STRIPPED_PERCENT = [65, 100, 100, 100, 100];
const PLANTINGS = 4;

/** Whether a wall at this cell is part of a 2 by 2 block, or shuts in a white neighbour. */
function isClumsy({ beside }, walls, cell) {
  for (let turn = 0; turn < 4; turn++) {
    const side = beside[cell * 4 + turn];
    if (side < 0) continue;
    if (walls[side] === WALL) {
      const next = beside[cell * 4 + ((turn + 1) & 3)];
      if (next >= 0 && walls[next] === WALL && walls[beside[next * 4 + turn]] === WALL) return true;
      continue;
    }
    let exits = 0;
    for (let i = side * 4; i < side * 4 + 4; i++) if (beside[i] >= 0 && walls[beside[i]] !== WALL) exits++;
    if (exits === 0) return true;
  }
  return false;
}

/** The walls look the same after a half turn, and on some square boards after a quarter turn. */
function plantWalls(grid, random, walls, percent) {
  const { width, height, size, rowOf, columnOf } = grid;
  const quarterTurns = width === height && width > 5 && random.chance(50);
  const turned = (cell) => (quarterTurns ? columnOf[cell] * width + width - 1 - rowOf[cell] : size - 1 - cell);
  const setOrbit = (first, value) => {
    let count = 0;
    for (let cell = first; walls[cell] !== value; cell = turned(cell), count++) walls[cell] = value;
    return count;
  };
  let missing = Math.floor((size * percent) / 100) + (size < 30 ? random.below(3) : -1);
  for (let tries = 0; missing > 0 && tries < size; tries++) {
    const cell = random.below(size);
    if (walls[cell] === WALL) continue;
    missing -= setOrbit(cell, WALL);
    if (isClumsy(grid, walls, cell)) missing += setOrbit(cell, 0);
  }
}

/** Lights what is still dark. Cells beside a wall go first, since only there can a number tell of a bulb. */
function plantBulbs(board, random) {
  const { beside } = board;
  const cells = random.order(board.size);
  for (let i = 0; i < cells.length; i++) {
    for (let side = cells[i] * 4; side < cells[i] * 4 + 4 && board.isOpen(cells[i]); side++) {
      if (beside[side] >= 0 && board.isWall(beside[side])) board.narrow(cells[i], YES);
    }
  }
  for (let i = 0; i < cells.length; i++) if (board.isOpen(cells[i])) board.narrow(cells[i], YES);
}

/** Numbers that tell most at a glance are the first to go, which leaves the work to harder steps. */
function plainestFirst(board, walls) {
  const isPlain = (wall) => board.clues[wall] === 0 || board.clues[wall] >= Math.min(3, board.whiteBeside(wall).length);
  return [...walls.filter(isPlain), ...walls.filter((wall) => !isPlain(wall))];
}

export const generator = {
  freePlaySizes: {
    small: squares(7, 7, 7, 7, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(7, 8, 10, 10, 10),
  ladderSizes: [
    squares(5, 6, 7, 8),
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10, 11),
    squares(9, 10, 11, 12),
  ],
  attempts: 1500,
  refuse: (width, height, tier) => refuseSidesOutside([3, 4, 5, 5, 6], tier > 3 ? 20 : 30)(width, height, tier),
  *attempt(job) {
    const { board, random, tier } = job;
    const { size } = board;
    const clues = new Int32Array(2 * size).fill(NO_CLUE, 0, size);
    plantWalls(board.grid, random, clues.subarray(size), WALL_PERCENT[tier - 1]);
    const walls = [];
    for (let cell = 0; cell < size; cell++) if (clues[size + cell] === WALL) walls.push(cell);

    // Where the numbers leave the bulbs in doubt, those that were deduced stay and the rest are planted afresh.
    board.start(clues);
    for (let planting = 0; planting < PLANTINGS; planting++) {
      plantBulbs(board, random);
      for (const wall of walls) clues[wall] = board.bulbsBeside[wall];
      if (solve(board.start(clues), tier)) {
        // What is easy with all its numbers is less likely to end among the hardest.
        if (tier > 3 && board.hardest === 1) return null;
        const count = Math.ceil((walls.length * STRIPPED_PERCENT[tier - 1]) / 100);
        const groups = random.shuffle(walls).slice(0, count);
        const order = tier < 3 ? groups : plainestFirst(board, groups);
        return yield* stripClues(
          job,
          clues,
          order.map((wall) => [wall]),
        );
      }
      const kept = [];
      for (let cell = 0; cell < size; cell++) if (board.slots[cell] === YES && random.chance(75)) kept.push(cell);
      board.start(clues);
      for (const cell of kept) board.narrow(cell, YES);
    }
    return null;
  },
};
