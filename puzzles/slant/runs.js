import { EITHER, NO_CLUE } from '../../engine/board.js';
import { DOWN, RIGHT } from '../../engine/grid.js';
import { unique } from '../../engine/lists.js';
import { agree, given } from '../../engine/walk.js';
import { away, toward } from './board.js';
import { concludeOpen } from './counting.js';
import { ringPoints } from './look.js';

/** Techniques that count the diagonals at a straight run of clues. A site is twice its first point, plus 1 if it leads down. */

const directionOf = (site) => (site & 1 ? DOWN : RIGHT);

// A point's two cells in a direction are at the corners `direction` and the next one.
const nextCorner = (corner) => (corner + 1) & 3;

/** Calls `visit(point, corner)` for the four cells at the ends of a run. */
function visitEnds(first, last, direction, visit) {
  visit(first, direction ^ 2);
  visit(first, nextCorner(direction ^ 2));
  visit(last, direction);
  visit(last, nextCorner(direction));
}

/** Among a point's two cells in a direction: 1 for each that is open, plus 8 for each that touches the point. */
function tallyEnd({ cellsAt, slots }, point, direction) {
  let tally = 0;
  for (let corner = direction; corner < direction + 2; corner++) {
    const cell = cellsAt[point * 4 + (corner & 3)];
    if (cell >= 0) tally += slots[cell] === EITHER ? 1 : slots[cell] === toward(corner) ? 8 : 0;
  }
  return tally;
}

/** Each cell between two clues of a run touches exactly one of them, so the four end cells must supply the rest. */
function countRun(board, site, shortest, longest) {
  const { clues, openAt } = board;
  const { beside } = board.points;
  const first = site >> 1;
  const direction = directionOf(site);
  const second = beside[first * 4 + direction];
  // Where the cells after the first clue are drawn, a shorter run or one clue alone says as much.
  if (second < 0 || clues[first] === NO_CLUE || openAt[first] === 0 || openAt[second] === 0) return false;
  const cellsPerGap = beside[first * 4 + (direction ^ 1)] < 0 || beside[first * 4 + (direction ^ 3)] < 0 ? 1 : 2;
  let wanted = clues[first];
  for (let count = 2, last = second; count <= longest && last >= 0 && clues[last] !== NO_CLUE; count++) {
    wanted += clues[last] - cellsPerGap;
    if (count >= shortest) {
      const tally = tallyEnd(board, first, direction ^ 2) + tallyEnd(board, last, direction);
      const missing = wanted - (tally >> 3);
      const open = tally & 7;
      if (
        open > 0 &&
        (missing === 0 || missing === open) &&
        fillEnds(board, site, last, missing === 0 ? away : toward, wanted)
      )
        return true;
    }
    // Only a clue that the gaps on its two sides supply exactly passes the count on.
    if (clues[last] !== cellsPerGap) break;
    last = beside[last * 4 + direction];
  }
  return false;
}

function fillEnds(board, site, last, diagonalOf, wanted) {
  visitEnds(site >> 1, last, directionOf(site), (point, corner) => concludeOpen(board, point, corner, diagonalOf));
  return board.step(last, diagonalOf, wanted);
}

function explainRun(board, site, last, diagonalOf, wanted) {
  const first = site >> 1;
  const direction = directionOf(site);
  const clues = [first];
  while (clues[clues.length - 1] !== last) clues.push(board.points.beside[clues[clues.length - 1] * 4 + direction]);
  const ends = [];
  const premises = [];
  visitEnds(first, last, direction, (point, corner) => {
    const cell = board.cellsAt[point * 4 + corner];
    ends.push(cell);
    if (cell >= 0 && !board.isOpen(cell) && board.slots[cell] !== diagonalOf(corner)) premises.push(cell);
  });
  const between = unique(clues.flatMap((point) => board.cellsRound(point))).filter((cell) => !ends.includes(cell));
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
    ends,
    area: between.map(board.grid.placeOf),
    home: [...between, ...ends.filter((cell) => cell >= 0)].map(board.grid.placeOf),
  };
}

const countOfSites = (board) => 2 * board.points.size;

function wakePairsAt({ clues, openAt, points: { beside } }, point, stage) {
  if (clues[point] === NO_CLUE || openAt[point] === 0) return;
  for (let direction = 0; direction < 4; direction++) {
    const other = beside[point * 4 + direction];
    if (other < 0 || clues[other] === NO_CLUE || openAt[other] === 0) continue;
    stage.add(2 * (other < point ? other : point) + (direction & 1 ? 0 : 1));
  }
}

const pairs = {
  count: countOfSites,
  wake(board, cell, stage) {
    for (let i = cell * 4; i < cell * 4 + 4; i++) wakePairsAt(board, board.pointsOf[i], stage);
  },
  wakeClue: wakePairsAt,
};

/** Looked at again after any change. A run's second clue passes the count on, so it is half as many as its cells. */
const longRuns = {
  count: countOfSites,
  list({ clues, openAt, cellCountAt, points: { beside, size } }, into) {
    let count = 0;
    for (let second = 0; second < size; second++) {
      if (openAt[second] === 0 || 2 * clues[second] !== cellCountAt[second]) continue;
      for (let direction = RIGHT; direction <= DOWN; direction++) {
        const first = beside[second * 4 + (direction ^ 2)];
        const third = beside[second * 4 + direction];
        if (first < 0 || third < 0 || clues[first] === NO_CLUE || clues[third] === NO_CLUE) continue;
        into[count++] = 2 * first + direction - RIGHT;
      }
    }
    return count;
  },
};

export const sharedPair = {
  id: 'shared-pair',
  tier: 2,
  scope: pairs,
  find: (board, site) => countRun(board, site, 2, 2),
  explain(board, ...witnesses) {
    const told = explainRun(board, ...witnesses);
    // Away from the border, two 1s and two 3s are patterns that players know by sight.
    const pattern = { '1,1': 'ones', '3,3': 'threes' }[told.values.clues];
    return told.values.between === 2 && pattern ? { ...told, key: pattern } : told;
  },
};

export const runOfClues = {
  id: 'run-of-clues',
  tier: 3,
  scope: longRuns,
  find: (board, site) => countRun(board, site, 3, Infinity),
  explain(board, ...witnesses) {
    const told = explainRun(board, ...witnesses);
    const { key, values, clues, area } = told;
    const walk = [
      given('along', { values, clues, area, draw: ringPoints(board, clues) }),
      agree(`${key}Ends`, {
        values: { ...values, given: key === 'toward' ? values.wanted - values.count : values.wanted },
        premises: told.ends,
        draw: ringPoints(board, [clues[0], clues[clues.length - 1]]),
      }),
    ];
    return { ...told, walk };
  },
};
