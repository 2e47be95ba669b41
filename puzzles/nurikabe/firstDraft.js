import { EITHER, NO_CLUE } from '../../engine/board.js';
import { blockRule } from '../../engine/connectivity/blocks.js';
import { cellsOutwardFrom } from '../../engine/grid.js';
import { solve } from '../../engine/solve.js';
import { LAND, SEA, UNCLAIMED } from './terrain.js';

/**
 * Builds an Easy puzzle while solving it. Wherever the solver is stuck, a number is added or an island is declared finished.
 * No Easy step rests on a number's absence or on how much an island still needs, so the earlier steps stay true.
 */

const TRIES_A_CELL = 12;
// After this many failures in a row it takes back a few decisions, and more each time that it fails to get further.
const TRIES_A_DECISION = 12;
const FIRST_RETREAT = 4;
const NEARBY = 2;
const MOST_SMALLNESS = 8;
// A board may have one straight run of this much land for each so many cells.
const STRIP = 5;
const CELLS_A_STRIP = 40;
// In percent: how often a new number is a 1, an island is cut short, and a number that forces nothing is kept.
const ONES = 15;
const CUT_SHORT = 30;
const IDLE_KEPT = 20;

/** Summed over a board, this is above 0 if its longer islands do not make up for its 1s and 2s. */
export const smallnessOf = (size) => (size === 1 ? 6 : size === 2 ? 4 : -3);

/** How far a map is over its share of long, straight strips of land, which look dull. */
export function excessStrips(cells, { size, width, columnOf }) {
  let strips = -Math.ceil(size / CELLS_A_STRIP);
  for (let cell = 0; cell < size; cell++) {
    if (cells[cell] !== LAND) continue;
    let across = 1;
    let down = 1;
    while (across < STRIP && columnOf[cell] + across < width && cells[cell + across] === LAND) across++;
    while (down < STRIP && cell + down * width < size && cells[cell + down * width] === LAND) down++;
    if (across === STRIP) strips++;
    if (down === STRIP) strips++;
  }
  return Math.max(0, strips);
}

/** Solves on and finishes each island that is walled in. False if a rule is broken, or too many islands are small or straight. */
function settle(board) {
  const { slots, islands, grid } = board;
  solve(board, 1);
  let smallness = 0;
  for (let i = 0; i < board.islandCount; i++) {
    const island = islands[i];
    if (!board.isIsland(island) || board.needs(island) < 0) return false;
    if (board.isGrowing(island) && board.exitsOf(island).count === 0) board.clues[island] = board.sizeOf[island];
    if (!board.isGrowing(island)) smallness += smallnessOf(board.clues[island]);
  }
  if (smallness > MOST_SMALLNESS || excessStrips(slots, grid) > 0) return false;
  for (let cell = 0; cell < grid.size; cell++) {
    if (slots[cell] === SEA ? blockRule.find(board, cell) : board.isStray(cell) && board.exitsOf(cell).count === 0)
      return false;
  }
  const sea = board.firstShaded();
  return sea < 0 || board.flood.clear().add(sea).spread(slots, SEA) === board.shadedCount() + board.open;
}

/** Adds a number in a cell, or finishes the island beside it. False if neither can be done, and then the board is unchanged. */
function decideAt({ board, random }, cell, longest) {
  if (cell < 0 || board.slots[cell] !== EITHER) return false;
  const island = board.claim[cell];
  if (island === UNCLAIMED) board.addClue(cell, random.chance(ONES) ? 1 : random.between(3, longest));
  else if (random.chance(CUT_SHORT)) board.addClue(island, board.sizeOf[island]);
  else return false;
  return true;
}

/** Leaves the puzzle solved on the job's board, and tells whether it got that far. */
export function* layFirstDraft(job, longest) {
  const { board, random } = job;
  const { grid } = board;
  // Working outward keeps a dead end close to the decisions that caused it.
  const outward = cellsOutwardFrom(grid, random.below(grid.size));
  const isOpen = (cell) => board.slots[cell] === EITHER;
  const islandCounts = [0];
  const goBackTo = (level) => {
    board.restore(level);
    board.islandCount = islandCounts[level];
  };
  board.start(new Int32Array(grid.size).fill(NO_CLUE)).save(0);
  let level = 0;
  let failures = 0;
  let deepest = 0;
  let retreats = 0;
  for (let tries = 0; tries < TRIES_A_CELL * grid.size;) {
    const first = outward.find(isOpen);
    const cell = grid.cellAt(
      grid.columnOf[first] + random.between(-NEARBY, NEARBY),
      grid.rowOf[first] + random.between(-NEARBY, NEARBY),
    );
    const { open } = board;
    if (!decideAt(job, cell, longest)) continue;
    tries++;
    if (settle(board) && (board.open < open - 1 || random.chance(IDLE_KEPT))) {
      if (board.open === 0) return true;
      board.save(++level);
      islandCounts[level] = board.islandCount;
      failures = 0;
      if (level > deepest) [deepest, retreats] = [level, 0];
      continue;
    }
    if (++failures === TRIES_A_DECISION) {
      level = Math.max(0, level - random.between(1, FIRST_RETREAT + (retreats++ >> 2)));
      failures = 0;
      yield;
    }
    goBackTo(level);
  }
  return false;
}
