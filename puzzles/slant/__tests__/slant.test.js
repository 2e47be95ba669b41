import { describeType } from '../../__tests__/typeSuite.js';
import { FALLING as F, RISING as R } from '../../common/inputs.js';
import { slant } from '../index.js';
import * as oracle from './oracle.js';

const withCentre = (clue) => ({
  width: 2,
  height: 2,
  givens: {
    points: [
      [null, null, null],
      [null, clue, null],
      [null, null, null],
    ],
  },
});

describeType(slant, oracle, {
  failingBoards: {
    'too-many': { ...withCentre(1), marks: [F, R, 0, 0] },
    'too-few': { ...withCentre(3), marks: [R, F, 0, 0] },
    loop: { ...withCentre(null), marks: [R, F, F, R] },
  },
});
