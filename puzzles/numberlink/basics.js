import { NO, YES } from '../../engine/board.js';
import { changedCells, nearChanges } from './board.js';
import { ringCells } from './pointers.js';

/** Techniques that look at one cell and its neighbours. */

const ALL_WAYS = 15;

/** Draws a cell's open ways, of those with a bit in `ways`. */
function takeWays(board, cell, ways) {
  for (let way = 0; way < 4; way++) {
    const edge = board.edgesAt[cell * 4 + way];
    if (((ways >> way) & 1) === 1 && board.isOpen(edge)) board.conclude(edge, YES);
  }
  return board.step();
}

const hasNoChoice = (board, cell, capacity) =>
  board.openAt[cell] === capacity && board.linesAt[cell] === 0 && board.capacity[cell] === capacity;

const explainCell = (board, cell) => ({ premises: board.edgesRound(cell), area: [board.grid.placeOf(cell)] });

export const onlyExit = {
  id: 'only-exit',
  tier: 1,
  scope: changedCells,
  find: (board, cell) => hasNoChoice(board, cell, 1) && takeWays(board, cell, ALL_WAYS),
  explain: (board, cell) => ({
    ...explainCell(board, cell),
    clues: [cell],
    values: { pair: board.labelOf(board.clues[cell]) },
  }),
};

export const corner = {
  id: 'both-sides',
  tier: 1,
  scope: changedCells,
  find: (board, cell) => board.degrees[cell] === 2 && hasNoChoice(board, cell, 2) && takeWays(board, cell, ALL_WAYS),
  explain: (board, cell) => ({ ...explainCell(board, cell), key: 'corner' }),
};

export const bothSides = {
  id: 'both-sides',
  tier: 1,
  ease: 0.7,
  scope: changedCells,
  find: (board, cell) => board.degrees[cell] > 2 && hasNoChoice(board, cell, 2) && takeWays(board, cell, ALL_WAYS),
  explain: explainCell,
};

/** Whether two cells are the tips of different pairs, or the two ends of one line. */
const cannotLink = (board, a, b) =>
  board.pairAt(a) < 0
    ? board.linesAt[a] === 1 && board.farEnd[a] === b
    : board.pairAt(b) >= 0 && board.pairAt(a) !== board.pairAt(b);

export const neverJoin = {
  id: 'never-join',
  tier: 1,
  routine: true,
  sweeping: true,
  scope: changedCells,
  find(board, cell) {
    if (board.openAt[cell] === 0 || board.needs(cell) !== 1) return false;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      if (!board.isOpen(board.edgesAt[i]) || !cannotLink(board, cell, board.beside[i])) continue;
      board.conclude(board.edgesAt[i], NO);
      if (board.step(board.beside[i])) return true;
    }
    return false;
  },
  explain: (board, cell, other) => ({
    ...board.explainTips([cell, other]),
    ...(board.pairAt(cell) < 0
      ? { key: 'loop' }
      : { values: { pair: board.labelOf(board.pairAt(cell)), other: board.labelOf(board.pairAt(other)) } }),
  }),
};

/** A bit for each way of an empty cell that is in every pair of ways that a path could take. */
function waysAlwaysUsed(board, cell) {
  let used = ALL_WAYS;
  for (let a = 0; a < 3; a++) {
    if (!board.isOpen(board.edgesAt[cell * 4 + a])) continue;
    for (let b = a + 1; b < 4; b++) {
      if (!board.isOpen(board.edgesAt[cell * 4 + b])) continue;
      if (!cannotLink(board, board.beside[cell * 4 + a], board.beside[cell * 4 + b])) used &= (1 << a) | (1 << b);
    }
  }
  return used;
}

function explainNeighbours(board, cell) {
  const neighbours = board
    .edgesRound(cell)
    .filter((edge) => board.isOpen(edge))
    .map((edge) => board.across(edge, cell));
  const involved = neighbours.filter((a) => neighbours.some((b) => cannotLink(board, a, b)));
  const { clues, premises } = board.explainTips(involved);
  return {
    key: board.pendingCount > 1 ? 'both' : clues.length > 0 ? 'text' : 'loop',
    clues,
    premises: [...premises, ...board.edgesRound(cell)],
    draw: ringCells(board, [cell]),
  };
}

const hasChoice = (board, cell) => board.openAt[cell] > 2 && board.needs(cell) === 2;

export const thirdWay = {
  id: 'third-way',
  tier: 2,
  sweeping: true,
  scope: nearChanges,
  find(board, cell) {
    const ways = hasChoice(board, cell) ? waysAlwaysUsed(board, cell) : 0;
    return ways !== 0 && ways !== ALL_WAYS && takeWays(board, cell, ways);
  },
  explain: explainNeighbours,
};
