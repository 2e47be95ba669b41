import { NO, YES } from '../../engine/board.js';
import { concludeBeside, stateOf } from './basics.js';
import { darkCells, numbers } from './board.js';
import { explainDemand } from './demands.js';
import { pointAt } from './pointers.js';

/** Patterns round the corner of a number or of a dark cell. */

const sideOf = (board, cell, turn) => board.beside[cell * 4 + (turn & 3)];

/** The cell diagonal to a wall between its sides `turn` and `turn + 1`, if both of those are free, or else -1. */
function cornerOf(board, wall, turn) {
  const first = sideOf(board, wall, turn);
  return board.isOpen(first) && board.isOpen(sideOf(board, wall, turn + 1)) ? sideOf(board, first, turn + 1) : -1;
}

const sidesAt = (board, wall, turn) => [sideOf(board, wall, turn), sideOf(board, wall, turn + 1)];

/** A number, and those within two cells of it. */
export const nearNumbers = {
  count: numbers.count,
  wake(board, cell, stage) {
    for (let turn = 0; turn < 4; turn++) {
      const wall = sideOf(board, cell, turn);
      if (board.isNumber(wall)) nearNumbers.wakeClue(board, wall, stage);
    }
  },
  wakeClue(board, wall, stage) {
    if (board.openBeside[wall] < 2) return;
    stage.add(wall);
    for (let turn = 0; turn < 4; turn++) {
      const corner = cornerOf(board, wall, turn);
      if (board.isNumber(corner)) stage.add(corner);
      if (board.isNumber(sideOf(board, wall, turn))) stage.add(sideOf(board, wall, turn));
    }
  },
};

export const clueCorner = {
  id: 'clue-corner',
  tier: 2,
  scope: nearNumbers,
  find(board, wall) {
    if (!board.sparesOne(wall)) return false;
    for (let turn = 0; turn < 4; turn++) {
      const corner = cornerOf(board, wall, turn);
      if (board.isOpen(corner)) board.conclude(corner, NO);
    }
    return board.step();
  },
  explain: (board, wall) => ({
    values: { clue: board.clues[wall], free: board.openBeside[wall], count: board.pendingCount },
    clues: [wall],
    premises: stateOf(board, wall),
    draw: pointAt(board, { diamonds: board.whiteBeside(wall).filter((cell) => board.isOpen(cell)) }),
  }),
};

export const diagonalClues = {
  id: 'diagonal-clues',
  tier: 2,
  scope: nearNumbers,
  find(board, wall) {
    if (!board.sparesOne(wall)) return false;
    for (let turn = 0; turn < 4; turn++) {
      const other = cornerOf(board, wall, turn);
      if (!board.isNumber(other) || board.needs(other) !== 1) continue;
      concludeBeside(board, wall, YES, sideOf(board, wall, turn), sideOf(board, wall, turn + 1));
      concludeBeside(board, other, NO, sideOf(board, wall, turn), sideOf(board, wall, turn + 1));
      if (board.step(other, turn)) return true;
    }
    return false;
  },
  explain: (board, wall, other, turn) => ({
    key: board.openBeside[wall] > 2 ? 'bulbs' : 'dots',
    values: { clue: board.clues[wall], other: board.clues[other] },
    clues: [wall, other],
    premises: [...stateOf(board, wall), ...board.bulbsAmong(board.whiteBeside(other))],
    draw: pointAt(board, { diamonds: sidesAt(board, wall, turn) }),
  }),
};

export const keepTheLight = {
  id: 'keep-the-light',
  tier: 3,
  simple: true,
  scope: darkCells(2),
  find(board, cell) {
    if (board.slots[cell] !== NO || !board.isDark(cell) || board.sourceCount(cell) !== 2) return false;
    const across = board.nextOpenIn(board.corridors[cell * 2], -1);
    const down = board.nextOpenIn(board.corridors[cell * 2 + 1], -1);
    const opposite = across + down - cell;
    if (across < 0 || down < 0 || !board.isOpen(opposite)) return false;
    if (board.corridorBetween(opposite, across) < 0 || board.corridorBetween(opposite, down) < 0) return false;
    board.conclude(opposite, NO);
    return board.step(across, down);
  },
  explain: (board, cell, across, down) => explainDemand(board, cell, [across, down]),
};
