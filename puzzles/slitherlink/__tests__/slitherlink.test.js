import { NO as X, YES as L } from '../../../engine/board.js';
import { grade } from '../../../engine/grade.js';
import { ladderPuzzle } from '../../../play/bundled.js';
import { walkSentences } from '../../../play/hints/words.js';
import { techniqueLesson } from '../../../play/lessons.js';
import { strictT } from '../../__tests__/stepChecks.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf } from '../../common/puzzle.js';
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
    'cut-in-two': {
      width: 3,
      height: 1,
      givens: { cells: [[null, null, null]] },
      marks: [L, X, L, 0, 0, 0, 0, 0, 0, 0],
    },
    'no-loop': pair([null, null], [X, X, X, X, X, X, X]),
  },
});

test.each(['shared-corner', 'corner-chain', 'coloured-clue'])('the walk of %s ends by naming its marks', (id) => {
  const { page } = techniqueLesson('slitherlink', id).steps[0];
  const ending = walkSentences(strictT, 'slitherlink', page).pop().split('. ').pop();
  expect(/cross/.test(ending)).toBe(page.conclusions.some(([, mask]) => mask === X));
});

test('a stop that sees fewer than two ways lead away from a dot says that it is at the edge of the board', () => {
  const steps = [250, 270, 290].flatMap(
    (level) => grade(boardOf(slitherlink, ladderPuzzle('slitherlink', level))).steps,
  );
  const told = steps.flatMap((step) =>
    walkSentences(strictT, 'slitherlink', step).filter((_, i) => {
      const { key, premises } = step.walk[i];
      return /^marks\..*(one|even)$/.test(key) && premises.length < 2;
    }),
  );
  expect(told.length).toBeGreaterThan(0);
  expect(told.filter((sentence) => !sentence.includes('of the board'))).toEqual([]);
});
