import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { digitsUpTo, UNWRITTEN } from '../../engine/candidates/board.js';
import { struckDigits } from '../../engine/candidates/evidence.js';
import { everyView, viewEvidence } from './board.js';
import { walkTrial } from './trialWalk.js';

/**
 * Bounds on how many buildings a view can show. Counts are kept as sets of bits, by position and by the tallest height so
 * far. Hidden buildings are allowed to repeat, as they are when a person counts a best or worst case.
 */
const ROW = 10;
const heights = new Int32Array(ROW);
const before = new Int32Array(ROW * ROW);
const after = new Int32Array(ROW * ROW);

/** A building at `index` can hide if it has a height under `top`, and `top` has that many heights under it. */
const canHide = (index, top) => top > index && (heights[index] & ((1 << top) - 1)) !== 0;

/** Fills `before` from `heights`, and returns the counts that the whole view can show. */
function countForward(side) {
  before.fill(0, 0, (side + 1) * ROW);
  before[0] = 1;
  for (let index = 0; index < side; index++) {
    let underneath = 0;
    for (let top = 0; top <= side; top++) {
      const counts = before[index * ROW + top];
      const rising = top > index && ((heights[index] >> top) & 1) === 1 ? underneath << 1 : 0;
      before[(index + 1) * ROW + top] = rising | (canHide(index, top) ? counts : 0);
      underneath |= counts;
    }
  }
  return before[side * ROW + side];
}

/** Fills `after` with the counts that the cells from each index on can add. */
function countBackward(side) {
  after.fill(0, side * ROW, (side + 1) * ROW);
  after[side * ROW + side] = 1;
  for (let index = side - 1; index > 0; index--) {
    let rising = 0;
    for (let top = side; top > 0; top--) {
      const counts = after[(index + 1) * ROW + top];
      after[index * ROW + top] = rising | (canHide(index, top) ? counts : 0);
      if (top > index && ((heights[index] >> top) & 1) === 1) rising |= counts << 1;
    }
  }
}

/** Every sum of a count from each set. */
function sums(first, second) {
  let all = 0;
  for (let rest = first; rest !== 0; rest &= rest - 1) all |= second << lowestBitIndex(rest);
  return all;
}

function countsWith(side, index, height) {
  let underneath = 0;
  for (let top = 0; top < height; top++) underneath |= before[index * ROW + top];
  let counts = sums(underneath << 1, after[(index + 1) * ROW + height]);
  for (let top = height + 1; top <= side; top++)
    counts |= sums(before[index * ROW + top], after[(index + 1) * ROW + top]);
  return counts;
}

export const areAllBelow = (counts, clue) => counts !== 0 && counts >> clue === 0;
export const areAllAbove = (counts, clue) => counts !== 0 && lowestBitIndex(counts) > clue;

/** The counts that a view can show, given only the buildings that are written at the `heeded` positions of its line. */
export function countsOfWritten(board, view, heeded) {
  const cells = board.views[view];
  let unused = digitsUpTo(cells.length);
  for (let i = 0; i < cells.length; i++) {
    heights[i] = (heeded >> i) & 1 && board.isDecided(cells[i]) ? board.slots[cells[i]] : 0;
    unused &= ~heights[i];
  }
  for (let i = 0; i < cells.length; i++) if (heights[i] === 0) heights[i] = unused;
  return countForward(cells.length);
}

/** Strikes the heights in one cell with which every count that is left `misses` the clue. */
const boundingCase = (id, misses) => ({
  id,
  tier: 3,
  scope: everyView,
  find(board, view) {
    if (!board.hasClue(view) || board.isViewKnown(view)) return false;
    const cells = board.views[view];
    const clue = board.wanted(view);
    for (let i = 0; i < cells.length; i++) heights[i] = board.slots[cells[i]] & ~UNWRITTEN;
    const counts = countForward(cells.length);
    if (!misses(counts & -counts, clue) && !misses(1 << highestBitIndex(counts), clue)) return false;
    countBackward(cells.length);
    for (let i = 0; i < cells.length; i++) {
      for (let rest = board.candidatesAt(cells[i]); rest !== 0; rest &= rest - 1) {
        if (misses(countsWith(cells.length, i, lowestBitIndex(rest)), clue)) board.strike(cells[i], rest & -rest);
      }
      if (board.step(i)) return true;
    }
    return false;
  },
  explain(board, view, index) {
    const struck = struckDigits(board);
    const premises = board.views[view].filter((_, i) => i !== index);
    return {
      ...viewEvidence(board, view),
      values: { clue: board.wanted(view), struck, count: struck.length },
      premises,
      walk: () => walkTrial(board, [view], premises),
    };
  },
});

export const bestCase = boundingCase('best-case', areAllBelow);
export const worstCase = boundingCase('worst-case', areAllAbove);
