import { bitCount, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { digitsUpTo } from '../../engine/candidates/board.js';
import { candidatesFact, drawingOf, struckDigits, targetsOf } from '../../engine/candidates/evidence.js';
import { groundsOf } from '../../engine/candidates/grounds.js';
import { agree, given } from '../../engine/walk.js';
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
      highest = Math.max(highest, lowestBitIndex(board.heightsAt(cells[i])));
      behind |= board.heightsAt(cells[i]);
    }
    // The buildings between are all different, so the tallest of them is at least this high.
    for (let i = 2; i < nearest; i++) behind &= behind - 1;
    const floor = Math.max(highest, lowestBitIndex(behind));
    board.strike(cells[0], digitsUpTo(floor));
    if (board.step(nearest, floor)) return true;
    const ceiling = highestBitIndex(board.heightsAt(cells[0]));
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

/** One stop for each direction in which a climb through `cells` limits them: up from `floor`, and down from the tallest. */
function climbStops(board, view, cells, floor) {
  const targets = targetsOf(board);
  const stopOf = (key, lostAt, values) => {
    const lost = targets
      .map(({ cell, struck }) => ({
        cell,
        kept: board.candidatesAt(cell) & ~lostAt.get(cell),
        struck: struck & lostAt.get(cell),
      }))
      .filter(({ struck }) => struck !== 0);
    const notes = cells
      .filter((cell) => !lost.some((each) => each.cell === cell))
      .map((cell) => [cell, board.candidatesAt(cell)]);
    const at = lost.map(({ cell }) => board.placeOfSlot(cell));
    const draw = drawingOf(board, { targets: lost, notes: notes.filter(([, heights]) => heights !== 0) });
    return lost.length === 0 ? [] : given(key, { ...viewEvidence(board, view), values, at, draw });
  };
  const [tooLow, tooHigh, lowest, highest] = [new Map(), new Map(), [], []];
  for (const cell of cells) {
    tooLow.set(cell, digitsUpTo(lowest[lowest.length - 1] ?? floor));
    lowest.push(lowestBitIndex(board.heightsAt(cell) & ~tooLow.get(cell)));
  }
  for (const cell of [...cells].reverse()) {
    tooHigh.set(cell, ~digitsUpTo((highest[0] ?? board.width + 1) - 1));
    highest.unshift(highestBitIndex(board.heightsAt(cell) & ~tooHigh.get(cell)));
  }
  return [
    stopOf('lowestClimb', tooLow, { heights: lowest }),
    stopOf('highestClimb', tooHigh, { heights: highest }),
  ].flat();
}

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
      floor = Math.max(floor, lowestBitIndex(board.heightsAt(cells[i]) & ~digitsUpTo(floor)));
    }
    let ceiling = board.width;
    for (let i = last - 1; i >= length && ceiling > 0; i--) {
      board.strike(cells[i], ~digitsUpTo(ceiling - 1));
      ceiling = highestBitIndex(board.heightsAt(cells[i]) & digitsUpTo(ceiling - 1));
    }
    return board.step(length, last);
  },
  explain(board, view, length, last) {
    const cells = board.views[view];
    const told = {
      ...viewEvidence(board, view),
      key: length === 0 ? 'text' : 'front',
      draw: drawingOf(board, { targets: targetsOf(board) }),
      values: frontValues(board, view, length),
      premises: [...cells.slice(0, last + 1), ...tallestFacts(board, view, cells.slice(last + 1))],
    };
    const walk = () => [
      ...groundsOf(board, told.premises),
      ...climbStops(board, view, cells.slice(length, last + 1), Math.max(0, told.values.height)),
      agree('climbEnd', { ...viewEvidence(board, view), draw: told.draw }),
    ];
    return { ...told, walk };
  },
};
