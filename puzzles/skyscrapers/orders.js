import { bitCount, lowestBitIndex } from '../../engine/bits.js';
import { UNWRITTEN } from '../../engine/candidates/board.js';
import { drawingOf, targetsOf } from '../../engine/candidates/evidence.js';
import { times } from '../../engine/lists.js';
import { everyView } from './board.js';

const MOST_ORDERS = 6;
const MOST_EMPTY_CELLS = 6;
const ROW = 9;
// The orders found so far, a height's bit for each cell, and after them the one being built.
const orders = new Int32Array((MOST_ORDERS + 2) * ROW);
let found = 0;

function seenFromFarEnd(side) {
  let seen = 0;
  for (let i = side - 1; i >= 0; i--) if (orders[found * ROW + i] > seen) seen |= orders[found * ROW + i];
  return bitCount(seen);
}

/** Lists the orders that fit a view's candidates and both its clues, stopping once there are too many. */
function listOrders(board, view, index, used, seen) {
  const cells = board.views[view];
  if (index === cells.length) {
    if (board.hasClue(view ^ 1) && seenFromFarEnd(index) !== board.wanted(view ^ 1)) return;
    orders.copyWithin((found + 1) * ROW, found * ROW, (found + 1) * ROW);
    found++;
    return;
  }
  for (let rest = board.slots[cells[index]] & ~used; rest !== 0 && found <= MOST_ORDERS; rest &= rest - 1) {
    const bit = rest & -rest;
    const nowSeen = bit > seen ? seen | bit : seen;
    const lacking = board.wanted(view) - bitCount(nowSeen);
    if (nowSeen >= board.tallest ? lacking !== 0 : lacking < 1 || nowSeen >= 2 * (board.tallest >> lacking)) continue;
    orders[found * ROW + index] = bit;
    listOrders(board, view, index + 1, used | bit, nowSeen);
  }
}

/** Few enough orders fit a line to write them all down, and none of them has some candidate. */
export const fewOrders = {
  id: 'few-orders',
  tier: 4,
  scope: everyView,
  find(board, view) {
    const isLinesFirstClue = board.hasClue(view) && ((view & 1) === 0 || !board.hasClue(view ^ 1));
    const empty = bitCount(board.missingFrom(view >> 1));
    if (!isLinesFirstClue || empty === 0 || empty > MOST_EMPTY_CELLS) return false;
    found = 0;
    listOrders(board, view, 0, UNWRITTEN, 0);
    if (found === 0 || found > MOST_ORDERS) return false;
    const cells = board.views[view];
    for (let i = 0; i < cells.length; i++) {
      let possible = 0;
      for (let order = 0; order < found; order++) possible |= orders[order * ROW + i];
      board.strike(cells[i], ~possible);
    }
    return board.step();
  },
  explain(board, view) {
    const { cells, area } = board.units[view >> 1];
    const inReadingOrder = (order) =>
      cells.map((cell) => lowestBitIndex(orders[order * ROW + board.views[view].indexOf(cell)]));
    return {
      values: { count: found, orders: times(found, (order) => inReadingOrder(order).join('-')) },
      premises: cells,
      clues: [view, view ^ 1].filter((end) => board.hasClue(end)).map((end) => board.answerCount + end),
      area,
      draw: drawingOf(board, { targets: targetsOf(board) }),
    };
  },
};
