import { DOWN, RIGHT } from '../../engine/grid.js';
import { away, cluePoints, toward, unfinishedClues } from './board.js';

/** Techniques that count the diagonals at one clue, or at a straight run of clues. */

function concludeOpen(board, point, corner, diagonalOf) {
  const cell = board.cellsAt[point * 4 + corner];
  if (board.isOpen(cell)) board.conclude(cell, diagonalOf(corner));
}

function fillRound(board, point, diagonalOf) {
  for (let corner = 0; corner < 4; corner++) concludeOpen(board, point, corner, diagonalOf);
  return board.step();
}

const explainClue = (board, point, premises, key) => ({
  key,
  values: { clue: board.clues[point], count: board.pendingCount },
  clues: [point],
  premises,
});

export const fullOrEmpty = {
  id: 'all-or-none',
  tier: 1,
  scope: cluePoints,
  find(board, point) {
    const clue = board.clues[point];
    if (board.openAt[point] === 0) return false;
    return clue === 0 ? fillRound(board, point, away) : clue === 4 && fillRound(board, point, toward);
  },
  explain: (board, point) => explainClue(board, point, [], board.clues[point] === 0 ? 'zero' : 'four'),
};

export const edgeClue = {
  id: 'edge-clue',
  tier: 1,
  scope: cluePoints,
  find: (board, point) =>
    board.clues[point] === board.cellCountAt[point] && board.clues[point] < 4 && fillRound(board, point, toward),
  explain: (board, point) => explainClue(board, point, [], board.clues[point] === 1 ? 'corner' : 'side'),
};

export const clueFull = {
  id: 'clue-full',
  tier: 1,
  scope: cluePoints,
  find: (board, point) =>
    board.openAt[point] > 0 && board.clues[point] > 0 && board.needs(point) === 0 && fillRound(board, point, away),
  explain: (board, point) => explainClue(board, point, board.cellsSlanting(point, toward)),
};

export const clueNeedsAll = {
  id: 'clue-needs-all',
  tier: 1,
  scope: cluePoints,
  find: (board, point) =>
    board.openAt[point] > 0 &&
    board.needs(point) === board.openAt[point] &&
    board.clues[point] < board.cellCountAt[point] &&
    fillRound(board, point, toward),
  explain: (board, point) => explainClue(board, point, board.cellsSlanting(point, away)),
};

// A run of clues leads right or down. These are the corners of the two cells behind its first point and beyond its last.
const BEHIND = { [RIGHT]: [0, 3], [DOWN]: [0, 1] };
const BEYOND = { [RIGHT]: [1, 2], [DOWN]: [2, 3] };

/** Calls `visit(point, corner)` for the four cells at the ends of a run. */
function visitEnds(first, last, direction, visit) {
  for (const corner of BEHIND[direction]) visit(first, corner);
  for (const corner of BEYOND[direction]) visit(last, corner);
}

/** Among the two cells at one end: 1 for each that is open, plus 8 for each that touches the point. */
function tallyEnd(board, point, corners) {
  let tally = 0;
  for (let i = 0; i < 2; i++) {
    const cell = board.cellsAt[point * 4 + corners[i]];
    if (cell >= 0) tally += board.isOpen(cell) ? 1 : board.slots[cell] === toward(corners[i]) ? 8 : 0;
  }
  return tally;
}

/** Each cell between two clues of a run touches exactly one of them, so the four end cells must supply the rest. */
function countRun(board, first, direction, length, accepts) {
  const { beside } = board.points;
  const second = beside[first * 4 + direction];
  // Where the cells after the first clue are drawn, a shorter run or one clue alone says as much.
  if (!board.hasClue(second) || board.openAt[second] === 0) return false;
  const firstTally = tallyEnd(board, first, BEHIND[direction]);
  const cellsPerGap =
    (board.cellsAt[first * 4 + BEYOND[direction][0]] < 0 ? 0 : 1) +
    (board.cellsAt[first * 4 + BEYOND[direction][1]] < 0 ? 0 : 1);
  let wanted = board.clues[first];
  let last = second;
  for (let count = 2; count <= length && board.hasClue(last); count++, last = beside[last * 4 + direction]) {
    wanted += board.clues[last] - cellsPerGap;
    const tally = firstTally + tallyEnd(board, last, BEYOND[direction]);
    const missing = wanted - (tally >> 3);
    const open = tally & 7;
    if (open > 0 && (missing === 0 || missing === open) && accepts(board, first, last, count, wanted)) {
      if (fillEnds(board, first, last, direction, missing === 0 ? away : toward, wanted)) return true;
    }
    // Only a clue that the gaps on its two sides supply exactly passes the count on.
    if (board.clues[last] !== cellsPerGap) break;
  }
  return false;
}

function fillEnds(board, first, last, direction, diagonalOf, wanted) {
  visitEnds(first, last, direction, (point, corner) => concludeOpen(board, point, corner, diagonalOf));
  return board.step(last, direction, diagonalOf, wanted);
}

function explainRun(board, first, last, direction, diagonalOf, wanted) {
  const clues = [first];
  while (clues[clues.length - 1] !== last) clues.push(board.points.beside[clues[clues.length - 1] * 4 + direction]);
  const ends = [];
  const premises = [];
  visitEnds(first, last, direction, (point, corner) => {
    const cell = board.cellsAt[point * 4 + corner];
    ends.push(cell);
    if (cell >= 0 && !board.isOpen(cell) && board.slots[cell] !== diagonalOf(corner)) premises.push(cell);
  });
  const between = [...new Set(clues.flatMap((point) => board.cellsRound(point)))].filter(
    (cell) => !ends.includes(cell),
  );
  const total = wanted + between.length;
  return {
    key: diagonalOf === toward ? 'toward' : wanted === 0 ? 'none' : 'away',
    values: {
      clues: clues.map((point) => board.clues[point]),
      total,
      between: between.length,
      wanted,
      count: board.pendingCount,
    },
    clues,
    premises,
    area: between.map(board.grid.placeOf),
  };
}

const pairsOfPoints = {
  count: cluePoints.count,
  wake(board, cell, stage) {
    for (let corner = 0; corner < 4; corner++) pairsOfPoints.wakeClue(board, board.pointsOf[cell * 4 + corner], stage);
  },
  wakeClue(board, point, stage) {
    if (!board.hasClue(point)) return;
    stage.add(point);
    stage.add(board.points.beside[point * 4 + (RIGHT ^ 2)]);
    stage.add(board.points.beside[point * 4 + (DOWN ^ 2)]);
  },
};

const runTechnique = (id, tier, length, accepts, key) => ({
  id,
  tier,
  scope: length === 2 ? pairsOfPoints : unfinishedClues,
  find: (board, point) =>
    board.openAt[point] > 0 &&
    board.hasClue(point) &&
    (countRun(board, point, RIGHT, length, accepts) || countRun(board, point, DOWN, length, accepts)),
  explain: (...found) => ({ ...explainRun(...found), ...(key && { key }) }),
});

const areBoth = (board, first, last, clue, wanted) =>
  board.clues[first] === clue && board.clues[last] === clue && wanted === 2 * clue - 2;

export const adjacentOnes = runTechnique(
  'adjacent-ones',
  2,
  2,
  (board, first, last, count, wanted) => areBoth(board, first, last, 1, wanted),
  'text',
);
export const adjacentThrees = runTechnique(
  'adjacent-threes',
  2,
  2,
  (board, first, last, count, wanted) => areBoth(board, first, last, 3, wanted),
  'text',
);
export const sharedPair = runTechnique(
  'shared-pair',
  2,
  2,
  (board, first, last, count, wanted) =>
    !areBoth(board, first, last, 1, wanted) && !areBoth(board, first, last, 3, wanted),
);
export const runOfClues = runTechnique('run-of-clues', 3, Infinity, (board, first, last, count) => count > 2);
