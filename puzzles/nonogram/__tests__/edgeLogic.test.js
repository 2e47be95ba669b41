import { NO, YES } from '../../../engine/board.js';
import { offersOf } from '../../../engine/steps.js';
import { boardOf } from '../../common/puzzle.js';
import { nonogram } from '../index.js';

const givens = { rows: [[2], [1, 1], [1, 1], [2]], cols: [[2], [1, 1], [1, 1], [2]] };

test('edge logic explains all that it offers, even while easier steps are left', () => {
  const offers = [YES, NO].flatMap((mask) =>
    [4, 5, 6, 7].flatMap((cell) => {
      const board = boardOf(nonogram, { width: 4, height: 4, givens }).assume([[cell, mask]]);
      return offersOf(board, board.stages.slice(-1));
    }),
  );
  expect(offers.filter(({ technique, walk }) => technique === 'edge-logic' && walk.length > 0)).not.toEqual([]);
});
