import { bitCount } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { agree, given } from '../../engine/walk.js';
import { concludeBeside } from './basics.js';
import { numbers } from './board.js';
import { demandsOf, explainDemand } from './demands.js';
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
      return board.pendingCount > 0 && board.step(second, [a, c], [b, d]);
    }
  }
  return false;
}

function explain(board, first, second, firstCells, secondCells) {
  const corridors = firstCells.map((cell, i) => board.corridorBetween(cell, secondCells[i]));
  const rings = [first, second].filter((demand) => !board.isNumber(demand));
  const need = (demand, cells, order) =>
    given(`${order}${board.isNumber(demand) ? 'Number' : 'Dark'}`, explainDemand(board, demand, cells));
  const needs = [need(first, firstCells, 'first'), need(second, secondCells, 'second')];
  const clues = needs.flatMap((stop) => stop.clues);
  const concluded = board.pendingSlots.slice(0, board.pendingCount).map((cell, i) => [cell, board.pendingMasks[i]]);
  const dots = concluded.filter(([, mask]) => mask === NO);
  const bulbs = concluded.filter(([, mask]) => mask === YES);
  const draw = pointAt(board, { diamonds: [...firstCells, ...secondCells], corridors });
  const bulbsOf = (wall) => bulbs.filter(([cell]) => board.whiteBeside(wall).includes(cell));
  const lastBulbs = clues.filter((wall) => bulbsOf(wall).length > 0);
  return {
    key: `${['numbers', 'mixed', 'dark'][rings.length]}${bulbs.length > 0 ? '' : 'Dots'}`,
    values: { clue: board.clues[clues[0]] },
    clues,
    premises: needs.flatMap((stop) => stop.premises),
    focus: needs.flatMap((stop) => stop.focus),
    home: corridors.flatMap((corridor) => board.cellsIn(corridor)).map(board.grid.placeOf),
    draw: pointAt(board, { rings, corridors }),
    walk: [
      ...needs,
      dots.length > 0 ? agree('corridorsUsed', { facts: dots, draw }) : given('oneEach', { draw }),
      ...lastBulbs.map((wall) =>
        agree('otherCells', {
          ...explainDemand(board, wall, wall === first ? firstCells : secondCells),
          facts: bulbsOf(wall),
        }),
      ),
    ],
  };
}

export const adjacentClues = {
  id: 'shared-corridors',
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
    const { list, count } = demandsOf(board);
    for (let i = 0; i < count; i++) into[i] = list[i];
    return count;
  },
};

const sharing = (tier, betweenNumbers) => ({
  id: 'shared-corridors',
  tier,
  scope: everyDemand,
  find(board, first) {
    if (betweenNumbers && !board.isNumber(first)) return false;
    const { cells, cellCount, list, count, rows, columns } = demandsOf(board);
    for (let i = 0; i < count && list[i] < first; i++) {
      const second = list[i];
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

export const distantClues = sharing(3, true);
export const withDarkCells = sharing(4, false);
