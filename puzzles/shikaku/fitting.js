import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { NOBODY } from './board.js';
import { drawnFacts, openOver, showOptions, showSpots, whyRuledOut } from './evidence.js';
import { openCells, openNumbers } from './scopes.js';

/** Techniques that look at one number's rectangles, or at the rectangles over one cell. */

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
      key: w * h === 1 ? 'single' : 'text',
      values: { clue: w * h, w, h },
      clues: [number],
      premises: whyRuledOut(board, [number]),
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
      premises: whyRuledOut(board, [cell]),
      draw: showSpots(board, [cell]),
    };
  },
};

const isWall = (board, cell) => cell < 0 || board.drawn[cell] !== NOBODY;

/** The first of two walled sides that meet, or -1. */
function cornerSide(board, cell) {
  const { beside } = board.grid;
  for (let side = 0; side < 4; side++) {
    if (isWall(board, beside[cell * 4 + side]) && isWall(board, beside[cell * 4 + ((side + 1) & 3)])) return side;
  }
  return -1;
}

function findSoleOwner(board, cell) {
  const count = coversByOneNumber(board, cell);
  if (count === 0) return false;
  const number = board.numberOf[board.options[0]];
  if (count === board.choicesLeft[number]) return false;
  board.concludeOwner(cell, number);
  return board.step(number);
}

const explainSoleOwner = (board, cell, number) => ({
  values: { clue: board.clues[number] },
  clues: [number],
  premises: whyRuledOut(board, [cell], (rect) => board.numberOf[rect] !== number),
});

export const cornerOwner = {
  id: 'corner-owner',
  tier: 2,
  scope: openCells,
  find: (board, cell) =>
    coversByOneNumber(board, cell) > 0 && cornerSide(board, cell) >= 0 && findSoleOwner(board, cell),
  explain(board, cell, number) {
    const told = explainSoleOwner(board, cell, number);
    const side = cornerSide(board, cell);
    const walls = [side, (side + 1) & 3].map((direction) => board.grid.beside[cell * 4 + direction]);
    return { ...told, premises: [...told.premises, ...drawnFacts(board, walls)] };
  },
};

export const onlyReach = {
  id: 'only-reach',
  tier: 2,
  ease: 0.5,
  scope: openCells,
  find: findSoleOwner,
  explain: explainSoleOwner,
};

function isWantedByAnother(board, cell, number) {
  const { slots, nextLink, linked } = board;
  for (let link = board.firstLink[cell]; link >= 0; link = nextLink[link]) {
    if (slots[linked[link]] === EITHER && board.numberOf[linked[link]] !== number) return true;
  }
  return false;
}

/** Only cells that another number could still want are worth a step. */
function findCommonCells(board, index) {
  const number = board.numbers[index];
  if (board.drawn[number] !== NOBODY || board.gather(number) === 0) return false;
  const { left, top, right, bottom } = board.coreOfOptions(board.choicesLeft[number]);
  for (let y = top; y < bottom; y++) {
    for (let cell = y * board.width + left, end = y * board.width + right; cell < end; cell++) {
      if (isWantedByAnother(board, cell, number)) board.concludeOwner(cell, number);
    }
  }
  return board.step();
}

function explainCommonCells(board, index) {
  const number = board.numbers[index];
  const options = openOver(board, number);
  return {
    values: { clue: board.clues[number], ways: options.length, count: board.pendingCount },
    clues: [number],
    premises: whyRuledOut(board, [number]),
    draw: showOptions(board, options),
  };
}

function isPrime(number) {
  for (let factor = 2; factor * factor <= number; factor++) if (number % factor === 0) return false;
  return true;
}

export const primeStrip = {
  id: 'prime-strip',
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
