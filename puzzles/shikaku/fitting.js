import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { NOBODY } from './board.js';
import { showSpots, waysOver, whyRuledOut } from './evidence.js';
import { commonCellStops, concludeCommonCells, whyClaimed } from './outcomes.js';
import { openCells, openNumbers } from './scopes.js';
import { restsOnRuledOut, walkOn } from './stops.js';

/** Techniques that look at one number's rectangles, or at the rectangles over one cell. */

/** A sentence speaks of crossed rectangles only when its picture has some. */
const resting = (board, premises) => ({ key: restsOnRuledOut(board, premises) ? 'crossed' : 'text', premises });

export const onlyRectangle = {
  id: 'only-rectangle',
  tier: 1,
  scope: openNumbers,
  find(board, index) {
    const number = board.numbers[index];
    if (board.choicesLeft[number] !== 1 || board.gather(number) !== 1) return false;
    board.conclude(board.options[0], YES);
    return board.step(board.options[0]);
  },
  explain(board, index, rect) {
    const number = board.numbers[index];
    const { w, h } = board.placeOfSlot(rect);
    return {
      ...resting(board, whyRuledOut(board, [number])),
      ...(w * h === 1 && { key: 'single' }),
      values: { clue: w * h, w, h },
      clues: [number],
    };
  },
};

/** How many open rectangles cover an empty cell, if they all belong to one number, and otherwise 0. */
function coversByOneNumber(board, cell) {
  if (board.owner[cell] !== NOBODY || board.clues[cell] !== NO_CLUE || board.contestedAt[cell] === board.version)
    return 0;
  const { slots, nextLink, linked, numberOf, options } = board;
  let count = 0;
  for (let link = board.firstLink[cell]; link >= 0; link = nextLink[link]) {
    const rect = linked[link];
    if (slots[rect] !== EITHER) continue;
    if (count > 0 && numberOf[rect] !== numberOf[options[0]]) {
      board.contestedAt[cell] = board.version;
      return 0;
    }
    options[count++] = rect;
  }
  return count;
}

export const onlyCover = {
  id: 'only-cover',
  tier: 2,
  scope: openCells,
  find(board, cell) {
    if (coversByOneNumber(board, cell) !== 1) return false;
    board.conclude(board.options[0], YES);
    return board.step(board.options[0]);
  },
  explain(board, cell, rect) {
    const number = board.numberOf[rect];
    return {
      values: { clue: board.clues[number] },
      clues: [number, cell],
      ...resting(board, whyRuledOut(board, [cell])),
      draw: showSpots(board, [cell]),
    };
  },
};

export const onlyReach = {
  id: 'only-reach',
  tier: 2,
  ease: 0.7,
  scope: openCells,
  find(board, cell) {
    const count = coversByOneNumber(board, cell);
    if (count === 0) return false;
    const number = board.numberOf[board.options[0]];
    if (count === board.choicesLeft[number]) return false;
    board.concludeOwner(cell, number);
    return board.step(number);
  },
  explain: (board, cell, number) => ({
    values: { clue: board.clues[number] },
    clues: [number],
    ...resting(
      board,
      whyRuledOut(board, [cell], (rect) => board.numberOf[rect] !== number),
    ),
  }),
};

function findCommonCells(board, index) {
  const number = board.numbers[index];
  if (board.drawn[number] !== NOBODY || board.gather(number) === 0) return false;
  concludeCommonCells(board, number, board.choicesLeft[number]);
  return board.step();
}

function explainCommonCells(board, index) {
  const number = board.numbers[index];
  const premises = whyClaimed(board, number);
  const ways = waysOver(board, number, premises);
  return {
    key: isPrime(board.clues[number]) ? 'strip' : 'text',
    values: { clue: board.clues[number], ways: ways.length, count: board.pendingCount },
    clues: [number],
    premises,
    walk: () => walkOn(board, premises, commonCellStops(board, number, ways, 'way')),
  };
}

function isPrime(number) {
  for (let factor = 2; factor * factor <= number; factor++) if (number % factor === 0) return false;
  return true;
}

export const primeStrip = {
  id: 'common-cells',
  tier: 2,
  scope: openNumbers,
  find: (board, index) => isPrime(board.clues[board.numbers[index]]) && findCommonCells(board, index),
  explain: explainCommonCells,
};

export const commonCells = {
  id: 'common-cells',
  tier: 3,
  simple: true,
  scope: openNumbers,
  find: (board, index) => !isPrime(board.clues[board.numbers[index]]) && findCommonCells(board, index),
  explain: explainCommonCells,
};
