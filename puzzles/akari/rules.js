import { YES } from '../../engine/board.js';
import { bulbsOf, explainDark, lossesOf } from './basics.js';
import { darkCells, numbers } from './board.js';

const explainCount = (board, wall, premises) => ({ values: { clue: board.clues[wall] }, clues: [wall], premises });

const corridors = {
  count: (board) => 2 * board.size,
  wake(board, cell, stage) {
    if (board.slots[cell] !== YES) return;
    stage.add(board.corridors[cell * 2]);
    stage.add(board.corridors[cell * 2 + 1]);
  },
  wakeClue() {},
};

export const rules = [
  {
    id: 'bulbs-meet',
    scope: corridors,
    find: (board, corridor) => board.bulbsIn[corridor] > 1 && board.fail(),
    explain: (board, corridor) => ({ premises: board.bulbsAmong(board.cellsIn(corridor)) }),
  },
  {
    id: 'too-many',
    scope: numbers,
    find: (board, wall) => board.isNumber(wall) && board.needs(wall) < 0 && board.fail(),
    explain: (board, wall) => explainCount(board, wall, bulbsOf(board, wall)),
  },
  {
    id: 'too-few',
    scope: numbers,
    find: (board, wall) => board.isNumber(wall) && board.needs(wall) > board.openBeside[wall] && board.fail(),
    explain: (board, wall) => explainCount(board, wall, lossesOf(board, wall)),
  },
  {
    id: 'stays-dark',
    scope: darkCells(0),
    find: (board, cell) => board.isDark(cell) && board.sourceCount(cell) === 0 && board.fail(),
    explain: (board, cell) => ({ ...explainDark(board, cell), values: board.grid.addressOf(cell) }),
  },
];
