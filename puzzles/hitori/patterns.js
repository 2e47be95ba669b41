import { DOWN, RIGHT } from '../../engine/grid.js';
import { agree, clash, follow, suppose } from '../../engine/walk.js';
import { cellsThatBecome, equalsAt, KEPT, lineKey, numbersAlone, SHADED } from './board.js';
import { explainRepeats } from './walks.js';

/** The two basic moves, and patterns that show in the numbers before any mark is made. */

const forwardOn = (axis) => (axis === 0 ? RIGHT : DOWN);

export const besideShaded = {
  id: 'beside-shaded',
  tier: 1,
  routine: true,
  scope: cellsThatBecome(SHADED),
  find(board, cell) {
    if (board.slots[cell] !== SHADED) return false;
    const { beside } = board.grid;
    for (let side = cell * 4; side < cell * 4 + 4; side++)
      if (board.isOpen(beside[side])) board.conclude(beside[side], KEPT);
    return board.step();
  },
  explain: (board, cell) => ({ premises: [cell] }),
};

/** Shades the twins of a cell along one line, apart from `spared`. */
function shadeTwins(board, cell, axis, spared) {
  const { nextTwin } = board;
  for (let twin = nextTwin[cell * 2 + axis]; twin !== cell; twin = nextTwin[twin * 2 + axis]) {
    if (twin !== spared && board.isOpen(twin)) board.conclude(twin, SHADED);
  }
}

const explainLine = (board, cell, axis) => ({
  key: lineKey(axis),
  values: { number: board.clues[cell] },
  area: [board.placeOfLine(cell, axis)],
  home: [board.placeOfLine(cell, axis)],
});

export const repeatOfKept = {
  id: 'repeat',
  tier: 1,
  scope: cellsThatBecome(KEPT),
  find(board, cell) {
    if (board.slots[cell] !== KEPT) return false;
    for (let axis = 0; axis < 2; axis++) {
      shadeTwins(board, cell, axis, -1);
      if (board.step(axis)) return true;
    }
    return false;
  },
  explain: (board, cell, axis) => ({ ...explainLine(board, cell, axis), premises: [cell] }),
};

const flanked = equalsAt(1, 1);

const betweenTwins = (id, isTriple) => ({
  id,
  tier: 1,
  scope: flanked,
  find(board, cell) {
    const { clues, grid } = board;
    if (!board.isOpen(cell)) return false;
    for (let axis = 0; axis < 2; axis++) {
      const after = grid.beside[cell * 4 + forwardOn(axis)];
      const before = grid.beside[cell * 4 + (forwardOn(axis) ^ 2)];
      if (after < 0 || before < 0 || clues[before] !== clues[after] || (clues[cell] === clues[after]) !== isTriple)
        continue;
      board.conclude(cell, KEPT);
      if (isTriple && board.isOpen(before)) board.conclude(before, SHADED);
      if (isTriple && board.isOpen(after)) board.conclude(after, SHADED);
      return board.step(before, after, axis);
    }
    return false;
  },
  explain: (board, cell, before, after, axis) => ({
    values: { number: board.clues[before], middle: board.clues[cell] },
    clues: [before, after],
    home: [board.placeOfLine(cell, axis)],
  }),
});

export const triple = betweenTwins('triple', true);
export const sandwich = betweenTwins('sandwich', false);

export const pairAndThird = {
  id: 'pair-and-third',
  tier: 2,
  scope: equalsAt(0, 1),
  find(board, cell) {
    for (let axis = 0; axis < 2; axis++) {
      const partner = board.grid.beside[cell * 4 + forwardOn(axis)];
      if (partner < 0 || board.clues[partner] !== board.clues[cell]) continue;
      shadeTwins(board, cell, axis, partner);
      if (board.step(axis, partner)) return true;
    }
    return false;
  },
  explain: (board, cell, axis, partner) => ({ ...explainLine(board, cell, axis), clues: [cell, partner] }),
};

const corners = { count: ({ width, height }) => (width > 1 && height > 1 ? 4 : 0), wake() {} };

/** A cell of the 2×2 block in a corner of the board, by its steps in from that corner. */
const inCorner = ({ width, height }, corner, across, down) =>
  (corner & 2 ? height - 1 - down : down) * width + (corner & 1 ? width - 1 - across : across);

export const cornerTriple = {
  id: 'corner-triple',
  tier: 2,
  scope: corners,
  find(board, corner) {
    const { clues } = board;
    const tip = inCorner(board, corner, 0, 0);
    const first = inCorner(board, corner, 1, 0);
    const second = inCorner(board, corner, 0, 1);
    if (board.isOpen(tip) && clues[first] === clues[tip] && clues[second] === clues[tip]) board.conclude(tip, SHADED);
    return board.step(first, second);
  },
  explain(board, corner, first, second) {
    const tip = inCorner(board, corner, 0, 0);
    const start = board.grid.size + tip;
    const links = [first, second].map((to) => ({ from: start, to, reason: tip }));
    return {
      values: { number: board.clues[tip] },
      clues: [first, second],
      walk: () => explainRepeats(board, tip, { start, links }, false).walk,
    };
  },
};

export const cornerPair = {
  id: 'corner-pair',
  tier: 2,
  scope: corners,
  find(board, corner) {
    for (let i = 0; i < 4; i++) {
      const target = inCorner(board, corner, i & 1, 1 - (i & 1));
      const opposite = inCorner(board, corner, 1 - (i & 1), i & 1);
      const partner = inCorner(board, corner, i >> 1, i >> 1);
      if (!board.isOpen(target) || board.clues[opposite] !== board.clues[partner]) continue;
      board.conclude(target, KEPT);
      if (board.step(target, opposite, partner)) return true;
    }
    return false;
  },
  explain: (board, corner, start, opposite, partner) => ({
    values: { number: board.clues[partner] },
    clues: [opposite, partner],
    area: [board.grid.placeOf(inCorner(board, corner, 0, 0))],
    walk: () =>
      explainRepeats(board, start, { start, links: [{ from: start, to: opposite, reason: partner }] }, false).walk,
  }),
};

export const parallelPairs = {
  id: 'parallel-pairs',
  tier: 3,
  scope: numbersAlone,
  find(board, cell) {
    const { nextTwin, clues, grid } = board;
    for (let axis = 0; axis < 2; axis++) {
      for (let twin = nextTwin[cell * 2 + axis]; twin > cell; twin = nextTwin[twin * 2 + axis]) {
        for (let direction = axis; direction < 4; direction += 2) {
          const first = grid.beside[cell * 4 + direction];
          const second = grid.beside[twin * 4 + direction];
          if (first < 0 || clues[first] !== clues[second]) continue;
          shadeTwins(board, cell, axis, twin);
          if (board.step(axis, twin, first, second)) return true;
        }
      }
    }
    return false;
  },
  explain(board, cell, axis, twin, first, second) {
    const values = { number: board.clues[cell], other: board.clues[first] };
    const area = [board.placeOfLine(cell, axis)];
    const both = (cells, mask) => ({ values, facts: cells.map((one) => [one, mask]) });
    const walk = [
      suppose('bothShaded', both([cell, twin], SHADED)),
      follow('bothKept', both([first, second], KEPT)),
      clash(`${lineKey(axis)}Repeats`, { values, at: [first, second].map(board.grid.placeOf) }),
      agree(`${lineKey(axis)}Taken`, { values, clues: [cell, twin], area }),
    ];
    return { ...explainLine(board, cell, axis), values, clues: [cell, twin, first, second], walk };
  },
};
