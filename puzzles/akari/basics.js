import { EITHER, NO, YES } from '../../engine/board.js';
import { darkCells, numbers } from './board.js';
import { pointAt } from './pointers.js';

/** Techniques that look at one number or one dark cell. */

/** Concludes `mask` for the free cells beside a wall, other than the two given. */
export function concludeBeside(board, wall, mask, first = -1, second = -1) {
  for (let i = wall * 4; i < wall * 4 + 4; i++) {
    const cell = board.beside[i];
    if (board.isOpen(cell) && cell !== first && cell !== second) board.conclude(cell, mask);
  }
}

/** Why a number has no more free cells than it has. */
export const lossesOf = (board, wall) => board.reasonsAgainst(board.whiteBeside(wall));

export const bulbsOf = (board, wall) => board.bulbsAmong(board.whiteBeside(wall));

/** All that is known round a number. */
export const stateOf = (board, wall) => [...bulbsOf(board, wall), ...lossesOf(board, wall)];

/** Why so few cells can light a dark one. */
export function explainDark(board, cell) {
  const sight = board.sightOf(cell);
  const area = sight.map(board.grid.placeOf);
  return { premises: board.reasonsAgainst(sight), area, home: area };
}

export const clueNeedsAll = {
  id: 'clue-needs-all',
  tier: 1,
  scope: numbers,
  find(board, wall) {
    if (!board.isNumber(wall) || board.openBeside[wall] === 0) return false;
    if (board.needs(wall) !== board.openBeside[wall]) return false;
    concludeBeside(board, wall, YES);
    return board.step();
  },
  explain: (board, wall) => ({
    values: { clue: board.clues[wall], count: board.pendingCount },
    clues: [wall],
    premises: lossesOf(board, wall),
  }),
};

export const clueFull = {
  id: 'clue-full',
  tier: 1,
  routine: true,
  scope: numbers,
  find(board, wall) {
    if (!board.isNumber(wall) || board.openBeside[wall] === 0 || board.needs(wall) !== 0) return false;
    concludeBeside(board, wall, NO);
    return board.step();
  },
  explain: (board, wall) => ({
    key: board.clues[wall] === 0 ? 'zero' : 'text',
    values: { clue: board.clues[wall] },
    clues: [wall],
    premises: bulbsOf(board, wall),
  }),
};

const nearlyDark = darkCells(1);

export const lightsItself = {
  id: 'lights-itself',
  tier: 1,
  ease: 0.7,
  scope: nearlyDark,
  find(board, cell) {
    if (board.slots[cell] !== EITHER || board.sourceCount(cell) !== 1) return false;
    board.conclude(cell, YES);
    return board.step();
  },
  explain: (board, cell) => ({
    ...explainDark(board, cell),
    key: board.sightOf(cell).length === 1 ? 'alone' : 'text',
  }),
};

export const onlyLight = {
  id: 'only-light',
  tier: 1,
  ease: 0.4,
  scope: nearlyDark,
  find(board, cell) {
    if (board.slots[cell] !== NO || !board.isDark(cell) || board.sourceCount(cell) !== 1) return false;
    const across = board.nextOpenIn(board.corridors[cell * 2], -1);
    board.conclude(across >= 0 ? across : board.nextOpenIn(board.corridors[cell * 2 + 1], -1), YES);
    return board.step();
  },
  explain: (board, cell) => ({ ...explainDark(board, cell), draw: pointAt(board, { rings: [cell] }) }),
};
