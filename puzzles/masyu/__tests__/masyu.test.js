import { NO, YES } from '../../../engine/board.js';
import { DOWN, LEFT, RIGHT, UP } from '../../../engine/grid.js';
import { latticeOf } from '../../../engine/lattice.js';
import { toRows } from '../../../engine/lists.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { masyu } from '../index.js';
import * as oracle from './oracle.js';

const { edgesAt, edgeCount } = latticeOf(5, 5);

/** A 5×5 board with a pearl in its middle cell, 12. Lines and crosses are `[cell, direction]`. */
function board(pearl, lines, crosses = []) {
  const marks = Array(edgeCount).fill(0);
  for (const [cell, direction] of lines) marks[edgesAt[cell * 4 + direction]] = YES;
  for (const [cell, direction] of crosses) marks[edgesAt[cell * 4 + direction]] = NO;
  return { width: 5, height: 5, givens: { cells: toRows(5, 5, (cell) => (cell === 12 ? pearl : null)) }, marks };
}

const from = (cell, ...directions) => directions.map((direction) => [cell, direction]);

describeType(masyu, oracle, {
  failingBoards: {
    'white-bends': board('white', from(12, UP, LEFT)),
    'white-runs-on': board('white', [...from(11, LEFT, RIGHT), ...from(13, LEFT, RIGHT)]),
    'black-straight': board('black', from(12, UP, DOWN)),
    'black-bends-early': board('black', from(13, LEFT, DOWN)),
    'pearl-blocked': board('black', [], [...from(12, LEFT), ...from(13, RIGHT)]),
    branch: board(null, from(12, UP, LEFT, DOWN)),
    'loose-end': board(null, from(0, RIGHT), from(0, DOWN)),
    'closed-loop': board('white', [...from(0, RIGHT, DOWN), ...from(6, UP, LEFT)]),
    'cut-in-two': board(null, [...from(0, RIGHT), ...from(4, DOWN)], [...from(1, RIGHT), ...from(5, DOWN)]),
    'no-loop': { ...board(null, []), marks: Array(edgeCount).fill(NO) },
  },
});
