import { NO as X, YES as L } from '../../../engine/board.js';
import { walkSentences } from '../../../play/hints/words.js';
import { techniqueLesson } from '../../../play/lessons.js';
import { strictT } from '../../__tests__/stepChecks.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { slitherlink } from '../index.js';
import * as oracle from './oracle.js';

// Two cells side by side. The marks are the two tops, the two bottoms, and the three uprights.
const pair = (cells, marks) => ({ width: 2, height: 1, givens: { cells: [cells] }, marks });

describeType(slitherlink, oracle, {
  failingBoards: {
    'too-many': pair([1, null], [L, 0, L, 0, 0, 0, 0]),
    'too-few': pair([3, null], [X, 0, X, 0, 0, 0, 0]),
    branch: pair([null, null], [L, L, 0, 0, 0, L, 0]),
    'loose-end': pair([null, null], [L, 0, 0, 0, X, 0, 0]),
    'closed-loop': pair([null, 2], [L, 0, L, 0, L, L, 0]),
    'no-loop': pair([null, null], [X, X, X, X, X, X, X]),
  },
});

test.each(['shared-corner', 'corner-chain', 'coloured-clue'])('the walk of %s ends by naming its marks', (id) => {
  const { page } = techniqueLesson('slitherlink', id).steps[0];
  const ending = walkSentences(strictT, 'slitherlink', page).pop().split('. ').pop();
  expect(/cross/.test(ending)).toBe(page.conclusions.some(([, mask]) => mask === X));
});
