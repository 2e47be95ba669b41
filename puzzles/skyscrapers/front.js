import { bitCount, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { digitsUpTo, UNWRITTEN } from '../../engine/candidates/board.js';
import { candidatesFact, drawingOf, struckDigits, targetsOf } from '../../engine/candidates/evidence.js';
import { everyView, viewEvidence } from './board.js';

/** Arguments from the buildings at the front of a view and from where the tallest one can stand. */

function nearestTallest(board, cells) {
  let index = 0;
  while (index < cells.length && (board.slots[cells[index]] & board.tallest) === 0) index++;
  return index;
}

function furthestTallest(board, cells) {
  let index = cells.length - 1;
  while (index >= 0 && (board.slots[cells[index]] & board.tallest) === 0) index--;
  return index;
}

const heightsAt = (board, cell) => board.slots[cell] & ~UNWRITTEN;
const isOpen = (board, view) => board.hasClue(view) && !board.isViewKnown(view);

/** That the tallest building is in none of `cells`: by where it stands, if that is written. */
function tallestFacts(board, view, cells) {
  const written = board.views[view].find((cell) => board.slots[cell] === board.tallest);
  return written === undefined ? cells.map((cell) => [cell, ~board.tallest]) : [written];
}

function frontValues(board, view, length) {
  const seen = board.seenAmong(view, length);
  const clue = board.wanted(view);
  const height = highestBitIndex(seen);
  return {
    clue,
    height,
    seen: bitCount(seen),
    more: clue - bitCount(seen),
    tallest: board.width,
    struck: struckDigits(board),
  };
}

/** Only the tallest building is still to be seen, so all before it hide behind the front. */
export const mustHide = {
  id: 'must-hide',
  tier: 2,
  scope: everyView,
  find(board, view) {
    if (!isOpen(board, view)) return false;
    const cells = board.views[view];
    const length = board.frontLength(view);
    const seen = board.seenAmong(view, length);
    if (length === 0 || bitCount(seen) !== board.wanted(view) - 1) return false;
    const between = digitsUpTo(board.width - 1) & ~digitsUpTo(highestBitIndex(seen));
    const last = Math.min(nearestTallest(board, cells), cells.length - 1);
    for (let i = length; i <= last; i++) board.strike(cells[i], between);
    return board.step(length);
  },
  explain(board, view, length) {
    const cells = board.views[view];
    const passed = cells.slice(length, cells.indexOf(board.pendingSlots[board.pendingCount - 1]));
    const premises = [...cells.slice(0, length), ...(passed.length > 0 ? tallestFacts(board, view, passed) : [])];
    return { ...viewEvidence(board, view), values: frontValues(board, view, length), premises };
  },
};

/** A 2 sees the first building and the tallest, so the first is taller than all between them. */
export const frontScreen = {
  id: 'front-screen',
  tier: 2,
  scope: everyView,
  find(board, view) {
    const cells = board.views[view];
    if (board.wanted(view) !== 2 || board.isDecided(cells[0])) return false;
    const nearest = nearestTallest(board, cells);
    if (nearest < 2 || nearest === cells.length) return false;
    let highest = 0;
    let behind = 0;
    for (let i = 1; i < nearest; i++) {
      highest = Math.max(highest, lowestBitIndex(heightsAt(board, cells[i])));
      behind |= heightsAt(board, cells[i]);
    }
    // The buildings between are all different, so the tallest of them is at least this high.
    for (let i = 2; i < nearest; i++) behind &= behind - 1;
    const floor = Math.max(highest, lowestBitIndex(behind));
    board.strike(cells[0], digitsUpTo(floor));
    if (board.step(nearest, floor)) return true;
    const ceiling = highestBitIndex(heightsAt(board, cells[0]));
    for (let i = 1; i < nearest && ceiling > 0; i++) board.strike(cells[i], ~digitsUpTo(ceiling - 1));
    return board.step(nearest, 0, ceiling);
  },
  explain(board, view, nearest, floor, ceiling) {
    const cells = board.views[view];
    const compared = floor > 0 ? cells.slice(1, nearest) : [cells[0]];
    return {
      ...viewEvidence(board, view),
      key: floor > 0 ? 'front' : 'behind',
      values: { tallest: board.width, height: floor || ceiling, struck: struckDigits(board) },
      premises: [
        ...compared.map((cell) => candidatesFact(board, cell)),
        ...tallestFacts(board, view, cells.slice(0, nearest)),
      ],
    };
  },
};

/** The clue lacks as many buildings as there are cells up to the tallest one, so each rises above the last. */
export const mustRise = {
  id: 'must-rise',
  tier: 2,
  scope: everyView,
  find(board, view) {
    if (!isOpen(board, view)) return false;
    const cells = board.views[view];
    const length = board.frontLength(view);
    const seen = board.seenAmong(view, length);
    const last = furthestTallest(board, cells);
    if (last <= length || last - length + 1 !== board.wanted(view) - bitCount(seen)) return false;
    let floor = Math.max(0, highestBitIndex(seen));
    for (let i = length; i <= last; i++) {
      board.strike(cells[i], digitsUpTo(floor));
      floor = Math.max(floor, lowestBitIndex(heightsAt(board, cells[i]) & ~digitsUpTo(floor)));
    }
    let ceiling = board.width;
    for (let i = last - 1; i >= length && ceiling > 0; i--) {
      board.strike(cells[i], ~digitsUpTo(ceiling - 1));
      ceiling = highestBitIndex(heightsAt(board, cells[i]) & digitsUpTo(ceiling - 1));
    }
    return board.step(length, last);
  },
  explain(board, view, length, last) {
    const cells = board.views[view];
    return {
      ...viewEvidence(board, view),
      key: length === 0 ? 'text' : 'front',
      draw: drawingOf(board, { targets: targetsOf(board) }),
      values: frontValues(board, view, length),
      premises: [...cells.slice(0, last + 1), ...tallestFacts(board, view, cells.slice(last + 1))],
    };
  },
};
