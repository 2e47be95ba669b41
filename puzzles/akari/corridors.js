import { bitCount } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { concludeBeside } from './basics.js';
import { numbers } from './board.js';
import { explainDemands, linksOf } from './links.js';
import { nearNumbers } from './patterns.js';
import { pointAt } from './pointers.js';

/** Two demands that compete for the same two corridors: each gets one of them, and nothing else does. */

function clearCorridor(board, a, b) {
  const corridor = board.corridorBetween(a, b);
  for (let cell = board.nextOpenIn(corridor, -1); cell >= 0; cell = board.nextOpenIn(corridor, cell)) {
    if (cell !== a && cell !== b) board.conclude(cell, NO);
  }
}

const areRivals = (board, a, b) => a !== b && board.isOpen(a) && board.isOpen(b) && board.corridorBetween(a, b) >= 0;

/** `cells` lists each demand's cells from `demand * 4`. */
function shareCorridors(board, cells, first, firstCount, second, secondCount) {
  let a = -1;
  let b = -1;
  for (let i = first * 4; i < first * 4 + firstCount; i++) {
    for (let j = second * 4; j < second * 4 + secondCount; j++) {
      const c = cells[i];
      const d = cells[j];
      if (!areRivals(board, c, d) || c === a || c === b || d === a || d === b) continue;
      if (a < 0) {
        a = c;
        b = d;
        continue;
      }
      if (board.corridorBetween(a, b) === board.corridorBetween(c, d)) continue;
      if (board.isNumber(first)) concludeBeside(board, first, YES, a, c);
      if (board.isNumber(second)) concludeBeside(board, second, YES, b, d);
      clearCorridor(board, a, b);
      clearCorridor(board, c, d);
      return board.step(second, board.corridorBetween(a, b), board.corridorBetween(c, d));
    }
  }
  return false;
}

function explain(board, first, second, oneCorridor, otherCorridor) {
  const demands = [first, second];
  const evidence = explainDemands(board, demands);
  const rings = demands.filter((demand) => !board.isNumber(demand));
  const makesBulbs = board.pendingMasks.slice(0, board.pendingCount).includes(YES);
  return {
    ...evidence,
    key: [makesBulbs ? 'bulbs' : 'dots', 'mixed', 'dark'][rings.length],
    values: { clue: board.clues[evidence.clues[0]] },
    draw: pointAt(board, { rings, corridors: [oneCorridor, otherCorridor] }),
  };
}

export const adjacentClues = {
  id: 'adjacent-clues',
  tier: 2,
  scope: nearNumbers,
  find(board, wall) {
    if (!board.sparesOne(wall)) return false;
    for (let direction = 1; direction < 3; direction++) {
      const other = board.beside[wall * 4 + direction];
      if (board.sparesOne(other) && shareCorridors(board, board.beside, wall, 4, other, 4)) return true;
    }
    return false;
  },
  explain,
};

/** The demands, looked at again after any change. */
const everyDemand = {
  count: numbers.count,
  list(board, into) {
    const { demands, demandCount } = linksOf(board);
    for (let i = 0; i < demandCount; i++) into[i] = demands[i];
    return demandCount;
  },
};

const sharing = (id, tier, betweenNumbers) => ({
  id,
  tier,
  scope: everyDemand,
  find(board, first) {
    if (betweenNumbers && !board.isNumber(first)) return false;
    const { cells, cellCount, demands, demandCount, rows, columns } = linksOf(board);
    for (let i = 0; i < demandCount && demands[i] < first; i++) {
      const second = demands[i];
      const sharedRows = rows[first] & rows[second];
      const sharedColumns = columns[first] & columns[second];
      if ((sharedRows | sharedColumns) === 0 || bitCount(sharedRows) + bitCount(sharedColumns) < 2) continue;
      if ((board.isNumber(first) && board.isNumber(second)) !== betweenNumbers) continue;
      if (shareCorridors(board, cells, first, cellCount[first], second, cellCount[second])) return true;
    }
    return false;
  },
  explain,
});

export const sharedCorridors = sharing('shared-corridors', 3, true);
export const claimedCorridors = sharing('claimed-corridors', 4, false);
