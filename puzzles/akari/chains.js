import { EITHER, NO, NO_CLUE } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { drawBadge } from '../common/hintMarks.js';
import { centreOf } from '../common/places.js';
import { MARK } from '../common/sketch.js';
import { bulbsOf } from './basics.js';
import { numbers } from './board.js';
import { explainDemands, linksOf } from './links.js';
import { pointAt } from './pointers.js';

/** Chains of links that alternate between "at least one of these two" and "not both of these two". */

const AT_LEAST_ONE = { layer: MARK, stroke: 'evidence', width: 0.09 };
const NOT_BOTH = { layer: MARK, stroke: 'whatIf', width: 0.06, dash: 0.1, square: true };
const JOINT = { layer: MARK, fill: 'evidence' };

/** Follows one more pair of links from a bulb. Returns the chain's last cell if it is a rival of `start`, or else -1. */
function extend(board, links, start, bulb) {
  const { rivals, ruledOut, ruledOutBy, lit, cells, visit } = links;
  const first = links.listRivals(board, bulb);
  for (let i = first; rivals[i] >= 0; i++) {
    const rival = rivals[i];
    if (ruledOut[rival] === visit || rival === start) continue;
    ruledOut[rival] = visit;
    ruledOutBy[rival] = bulb;
    for (let entry = links.firstEntry[rival]; entry >= 0; entry = links.nextEntry[entry]) {
      const demand = entry >> 2;
      for (let j = demand * 4; j < demand * 4 + links.cellCount[demand]; j++) {
        const forced = cells[j];
        if (j === entry || lit[forced] === visit) continue;
        lit[forced] = visit;
        links.forcedBy[forced] = entry;
        if (links.besideStart[forced] === visit) return forced;
        links.queue[links.queueLength++] = forced;
      }
    }
  }
  return -1;
}

function findChain(board, start, longest) {
  const links = linksOf(board);
  links.lit[start] = ++links.visit;
  for (let i = links.listRivals(board, start); links.rivals[i] >= 0; i++)
    links.besideStart[links.rivals[i]] = links.visit;
  links.queue[0] = start;
  links.queueLength = 1;
  let head = 0;
  for (let length = 1; length <= longest && head < links.queueLength; length++) {
    for (const end = links.queueLength; head < end; head++) {
      const last = extend(board, links, start, links.queue[head]);
      if (last < 0) continue;
      board.conclude(start, NO);
      return board.step(last);
    }
  }
  if (head === links.queueLength) links.isExhausted[start] = 1;
  return false;
}

/** The number that allows only one of two cells, as a list of one, or none if they simply see each other. */
const limitsBetween = (board, a, b) =>
  board.corridorBetween(a, b) >= 0
    ? []
    : board.grid
        .neighboursOf(a)
        .filter((wall) => board.isNumber(wall) && board.needs(wall) === 1 && board.whiteBeside(wall).includes(b))
        .slice(0, 1);

const LONGEST_UNNUMBERED = 2;

function explainChain(board, start, last) {
  const { cells, forcedBy, ruledOutBy } = board.links;
  const demands = [];
  const either = [];
  const notBoth = [[last, start]];
  for (let bulb = last; bulb !== start;) {
    const empty = cells[forcedBy[bulb]];
    demands.push(forcedBy[bulb] >> 2);
    either.push([bulb, empty]);
    bulb = ruledOutBy[empty];
    notBoth.push([empty, bulb]);
  }
  const limits = notBoth.flatMap(([a, b]) => limitsBetween(board, a, b));
  const { clues, premises } = explainDemands(board, demands);
  const rings = demands.filter((demand) => !board.isNumber(demand));
  const centre = (cell) => centreOf(board.grid.placeOf(cell));
  return {
    values: { clue: board.clues[demands[0]], other: board.clues[limits[0] ?? start] },
    clues: unique([...clues, ...limits]),
    premises: unique([...premises, ...limits.flatMap((wall) => bulbsOf(board, wall))]),
    area: either.flat().map(board.grid.placeOf),
    draw(sketch) {
      pointAt(board, { rings })(sketch);
      for (const link of notBoth) sketch.polyline(link.map(centre), NOT_BOTH);
      for (const link of either) sketch.polyline(link.map(centre), AT_LEAST_ONE);
      for (const cell of either.flat()) sketch.circle(...centre(cell), 0.11, JOINT);
      if (either.length <= LONGEST_UNNUMBERED) return;
      either.forEach(([bulb], i) => drawBadge(sketch, board.grid.placeOf(bulb), either.length - i));
    },
  };
}

/** The free cells that may yet start a chain, looked at again after any change. */
const chainStarts = {
  count: numbers.count,
  list(board, into) {
    const { slots, size } = board;
    const { isExhausted } = linksOf(board);
    let count = 0;
    for (let cell = 0; cell < size; cell++) if (slots[cell] === EITHER && isExhausted[cell] === 0) into[count++] = cell;
    return count;
  },
};

const chainOf = (id, tier, longest) => ({
  id,
  tier,
  scope: chainStarts,
  find: (board, cell) => findChain(board, cell, longest),
  explain: explainChain,
});

export const lastBulb = {
  ...chainOf('last-bulb', 3, 1),
  explain(board, start, last) {
    const told = explainChain(board, start, last);
    return { ...told, key: told.values.clue === NO_CLUE ? 'dark' : 'clue' };
  },
};
export const pincer = chainOf('pincer', 4, 2);
export const longChain = chainOf('chain', 5, 6);
