import { NO, YES } from '../../engine/board.js';
import { DOWN, RIGHT } from '../../engine/grid.js';
import { blameClue, cellsWhere, impossibleClue } from '../common/flags.js';
import { blameClosedLoop, edgesRuledOut, endingOfLoop } from '../common/lineFlags.js';
import { WHITE } from './board.js';

/** What a cell's edge holds. Off the board there is no line. */
function wayOf({ edgesAt, slots }, cell, direction) {
  const edge = edgesAt[cell * 4 + direction];
  return edge < 0 ? NO : slots[edge];
}

const hasLineAcross = (board, cell, direction) =>
  wayOf(board, cell, direction ^ 1) === YES || wayOf(board, cell, direction ^ 3) === YES;

const nextCell = (board, cell, direction) => board.grid.beside[cell * 4 + direction];

function canPassWhite(board, pearl, direction) {
  const ways = [direction, direction ^ 2];
  if (hasLineAcross(board, pearl, direction) || ways.some((way) => wayOf(board, pearl, way) === NO)) return false;
  return ways.some((way) => wayOf(board, nextCell(board, pearl, way), way) !== YES);
}

function canLeaveBlack(board, pearl, direction) {
  if (wayOf(board, pearl, direction) === NO || wayOf(board, pearl, direction ^ 2) === YES) return false;
  const next = nextCell(board, pearl, direction);
  return wayOf(board, next, direction) !== NO && !hasLineAcross(board, next, direction);
}

const canBeMet = (board, pearl) =>
  board.clues[pearl] === WHITE
    ? canPassWhite(board, pearl, RIGHT) || canPassWhite(board, pearl, DOWN)
    : [RIGHT, DOWN].every((way) => canLeaveBlack(board, pearl, way) || canLeaveBlack(board, pearl, way ^ 2));

export const flags = {
  ruledOut: (board) => edgesRuledOut(board),
  // The rules see a pearl blocked by crosses. Lines that pass close by block it too.
  impossible: (board) =>
    cellsWhere(board, (cell) => board.hasPearl(cell) && !canBeMet(board, cell)).map((pearl) =>
      impossibleClue(board, 'pearl-blocked', {
        key: board.clues[pearl] === WHITE ? 'white' : 'black',
        clue: pearl,
        slots: board.grid.neighboursOf(pearl).flatMap((cell) => board.edgesRound(cell, YES)),
      }),
    ),
  blame: { 'pearl-blocked': blameClue, 'closed-loop': blameClosedLoop },
  ending: ({ board }) => endingOfLoop(board, (cell) => board.linesAt[cell] === 2),
};
