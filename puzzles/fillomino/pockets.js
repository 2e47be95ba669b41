import { rimOf } from '../../engine/connectivity/flood.js';
import { pointingOut } from '../common/arrangements.js';
import { walkOfLastNumber } from './numberProofs.js';
import {
  evidenceFor,
  isWithinReach,
  largestPocketFor,
  measurePocket,
  noteGroup,
  SEVERAL,
  soleNumberAt,
} from './room.js';
import { hemmedCells, pocketCells } from './scopes.js';

/** Techniques that ask which numbers an empty cell in a small pocket could hold. */

const loneCells = hemmedCells(0);

/** Whether a pocket of exactly `size` cells has only finished groups round it. */
function isSealed(board, cell, size) {
  if (measurePocket(board, cell, size) !== size) return false;
  for (let i = 0; i < size; i++) {
    for (let side = board.pocket.cells[i] * 4, end = side + 4; side < end; side++) {
      const next = board.beside[side];
      if (next < 0 || board.numbers[next] === 0) continue;
      if (!board.isFinished(next)) return false;
      noteGroup(board, next);
    }
  }
  return true;
}

const sealedPocket = (fields, size) => ({
  ...fields,
  sweeping: true,
  find(board, cell) {
    if (!isSealed(board, cell, size)) return false;
    for (let i = 0; i < size; i++) board.concludeNumber(board.pocket.cells[i], size);
    return board.step();
  },
  explain: (board, cell) => evidenceFor(board, () => isSealed(board, cell, size)),
});

export const enclosedCell = sealedPocket({ id: 'enclosed-cell', tier: 1, scope: loneCells }, 1);
export const enclosedPair = sealedPocket({ id: 'enclosed-pair', tier: 2, scope: hemmedCells(1) }, 2);

/** `accepts` sorts the cases by whether a group on the pocket's rim can bring the one number left as far as the cell. */
const lastNumber = (fields, largestFor, accepts) => ({
  ...fields,
  sweeping: true,
  find(board, cell) {
    const { severalNumbersAt, version } = board;
    if (severalNumbersAt[cell] === version || measurePocket(board, cell, largestFor(board, cell)) === 0) return false;
    const number = soleNumberAt(board, cell);
    if (number === SEVERAL) severalNumbersAt[cell] = version;
    if (number <= 0 || !accepts(isWithinReach(board, cell, number, false))) return false;
    board.concludeNumber(cell, number);
    return board.step(number);
  },
  explain(board, cell, number) {
    measurePocket(board, cell, largestPocketFor(board, cell));
    const cells = board.pocket.list();
    const area = cells.map(board.grid.placeOf);
    const alike = rimOf(board.grid, cells).filter((other) => board.numbers[other] === number);
    const evidence = evidenceFor(board, () => {
      measurePocket(board, cell, largestFor(board, cell));
      soleNumberAt(board, cell);
      isWithinReach(board, cell, number, false);
      for (const other of alike) noteGroup(board, other);
    });
    return {
      ...evidence,
      isQuiet: true,
      values: { number, count: cells.length },
      area,
      home: cells.length > 1 ? area : undefined,
      draw: pointingOut(board.grid, { dots: cells.filter((other) => other !== cell) }),
      walk: () => walkOfLastNumber(board, cell, number, evidence.premises),
    };
  },
});

export const onlyNumber = lastNumber(
  { id: 'only-number', tier: 2, scope: loneCells },
  () => 1,
  () => true,
);
export const onlyReach = lastNumber(
  { id: 'only-reach', tier: 3, simple: true, scope: pocketCells },
  largestPocketFor,
  (joins) => joins,
);
export const hiddenGroup = lastNumber(
  { id: 'hidden-group', tier: 3, simple: true, scope: pocketCells },
  largestPocketFor,
  (joins) => !joins,
);
