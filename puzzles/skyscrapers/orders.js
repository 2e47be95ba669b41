import { bitCount } from '../../engine/bits.js';
import { UNWRITTEN } from '../../engine/candidates/board.js';
import { drawingOf, struckDigits, targetsOf } from '../../engine/candidates/evidence.js';
import { everyView, viewEvidence } from './board.js';
import { walkTrial } from './trialWalk.js';

const MOST_ORDERS = 6;
const MOST_EMPTY_CELLS = 6;
const LONGEST_SIDE = 9;
// Scratch for `find`, by place: the height in the order being built, and the heights in all the orders so far.
const order = new Int32Array(LONGEST_SIDE);
const possible = new Int32Array(LONGEST_SIDE);

function seenFromFarEnd(side) {
  let seen = 0;
  for (let i = side - 1; i >= 0; i--) if (order[i] > seen) seen |= order[i];
  return bitCount(seen);
}

/** Adds to `found` the orders that fit a view's candidates and both its clues, stopping once there are too many. */
function countOrders(board, view, index, used, seen, found) {
  const cells = board.views[view];
  if (index === cells.length) {
    if (board.hasClue(view ^ 1) && seenFromFarEnd(index) !== board.wanted(view ^ 1)) return found;
    for (let i = 0; i < index; i++) possible[i] |= order[i];
    return found + 1;
  }
  let count = found;
  for (let rest = board.slots[cells[index]] & ~used; rest !== 0 && count <= MOST_ORDERS; rest &= rest - 1) {
    const bit = rest & -rest;
    const nowSeen = bit > seen ? seen | bit : seen;
    const lacking = board.wanted(view) - bitCount(nowSeen);
    if (nowSeen >= board.tallest ? lacking !== 0 : lacking < 1 || nowSeen >= 2 * (board.tallest >> lacking)) continue;
    order[index] = bit;
    count = countOrders(board, view, index + 1, used | bit, nowSeen, count);
  }
  return count;
}

/** Few enough orders fit a line to try them all, and none of them has some candidate. A step is about one cell, to keep its proof short. */
export const fewOrders = {
  id: 'few-orders',
  tier: 4,
  scope: everyView,
  find(board, view) {
    const isLinesFirstClue = board.hasClue(view) && ((view & 1) === 0 || !board.hasClue(view ^ 1));
    const empty = bitCount(board.missingFrom(view >> 1));
    if (!isLinesFirstClue || empty === 0 || empty > MOST_EMPTY_CELLS) return false;
    possible.fill(0);
    const found = countOrders(board, view, 0, UNWRITTEN, 0, 0);
    if (found === 0 || found > MOST_ORDERS) return false;
    const cells = board.views[view];
    for (let i = 0; i < cells.length; i++) {
      board.strike(cells[i], ~possible[i]);
      if (board.step()) return true;
    }
    return false;
  },
  explain(board, view) {
    const views = [view, view ^ 1].filter((end) => board.hasClue(end));
    const premises = board.views[view];
    const others = premises.filter((cell) => cell !== board.pendingSlots[0]);
    return {
      ...viewEvidence(board, view),
      values: { count: views.length, struck: struckDigits(board) },
      premises,
      clues: views.map((end) => board.answerCount + end),
      draw: drawingOf(board, { targets: targetsOf(board) }),
      walk: () => walkTrial(board, views, others),
    };
  },
};
