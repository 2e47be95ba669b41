import { DOWN, RIGHT } from '../../engine/grid.js';
import { duplicate, noCandidate, noPlace } from '../../engine/candidates/rules.js';
import { everyCell } from '../../engine/stage.js';
import { eachInReach } from './board.js';

/** A cell is woken when it is written, and so are the equal numbers near it. */
const writtenCells = {
  count: everyCell.count,
  wake(board, cell, stage) {
    if (!board.isDecided(cell)) return;
    stage.add(cell);
    eachInReach(
      board.grid,
      cell,
      board.digitAt(cell),
      (other) => board.slots[other] === board.slots[cell] && stage.add(other),
    );
  },
};

function findTwin(board, cell, direction) {
  const number = board.numberAt(cell);
  const { beside } = board.grid;
  let other = beside[cell * 4 + direction];
  for (let gap = 0; gap < number && other >= 0; gap++, other = beside[other * 4 + direction]) {
    if (board.numberAt(other) === number && board.fail(other)) return true;
  }
  return false;
}

const tooClose = {
  id: 'too-close',
  scope: writtenCells,
  find: (board, cell) => findTwin(board, cell, RIGHT) || findTwin(board, cell, DOWN),
  explain: (board, cell, other) => ({ values: { count: board.numberAt(cell) }, premises: [cell, other] }),
};

const tooLarge = {
  id: 'too-large',
  scope: writtenCells,
  find: (board, cell) => board.numberAt(cell) > board.regionSize(cell) && board.fail(),
  explain: (board, cell) => ({
    values: { digit: board.numberAt(cell), size: board.regionSize(cell) },
    premises: [cell],
  }),
};

export const rules = [duplicate, tooClose, tooLarge, noCandidate, noPlace];
