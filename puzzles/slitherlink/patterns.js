import { patterns } from '../../engine/lines/patterns.js';
import { drawPointed } from '../common/lineLook.js';

/** The patterns that players learn by sight. See engine/lines/patterns.js for how to read a picture. */

const NUMBERS = { 0: 0, 1: 1, 2: 2, 3: 3 };

/** A number that a loop round this cell and one neighbour cannot reach, or -1. */
function distantNumber({ clues, grid }, cell) {
  const { size, rowOf, columnOf } = grid;
  for (let i = 1; i < size; i++) {
    const other = (cell + i) % size;
    const distance = Math.abs(rowOf[other] - rowOf[cell]) + Math.abs(columnOf[other] - columnOf[cell]);
    if (clues[other] > 0 && distance > 2) return other;
  }
  return -1;
}

const form = (picture, key) => ({ picture, key });

export const openings = patterns(NUMBERS, { tier: 1 }, [
  {
    id: 'three-beside-zero',
    forms: [
      form(`
        ..L..
        +L+.+
        L3.0.
        +L+.+
        ..L..`),
    ],
  },
  {
    id: 'corner-clue',
    forms: [form('.#. #+L .L3', 'three'), form('.#. #+X .X1', 'one')],
  },
]);

export const standardPatterns = patterns(NUMBERS, { tier: 2, drawPointed }, [
  {
    id: 'adjacent-threes',
    forms: [{ picture: '..X.. +.+.+ L3L3L +.+.+ ..X..', witness: distantNumber }],
  },
  {
    id: 'diagonal-threes',
    forms: [
      form(`
        +L+..
        L3...
        +.o.+
        ...3L
        ..+L+`),
    ],
  },
  { id: 'three-diagonal-zero', forms: [form('3L. Lo. ..0')] },
  {
    id: 'hidden-corner',
    forms: [
      form('.x. xoL .L3', 'three'),
      form('.x. xoX .X1', 'one'),
      form('.x.. xoX+ .X2| .+L+', 'twoLine'),
      form('.x.. xoL+ .L2x .+X+', 'twoCross'),
    ],
  },
  { id: 'line-into-three', forms: [form('.X.. -o.+ ..3L .+L+')] },
  { id: 'line-into-one', forms: [form('.x.. -o.+ ..1X .+X+')] },
  {
    id: 'line-into-two',
    forms: [form('.X.. -o.+ ..2x .+L+', 'cross'), form('.x.. -o.+ ..2| .+X+', 'line')],
  },
  {
    id: 'corner-two',
    forms: [form('.x.x. x+.oL ..2..'), form('.x.L. x+.ox ..2..')],
  },
  {
    id: 'way-out',
    forms: [
      form('.x.. Lo.+ ..1x .+x+', 'line'),
      form('.x.. Lo.+ ..2| .+x+', 'line'),
      form('.L.. xo.+ ..2| .+x+', 'line'),
      form('.x.. Lo.+ ..3| .+-+', 'line'),
      form('.X.. -o.+ ..1x .+x+', 'cross'),
    ],
  },
  {
    id: 'one-beside-three',
    forms: [
      form(`
        ..x..
        +Lo.+
        .3.1X
        +.+X+`),
    ],
  },
  { id: 'adjacent-ones', forms: [form('.x. .o. 1X1')] },
]);

export const widerPatterns = patterns(NUMBERS, { tier: 3, drawPointed }, [
  { id: 'two-beside-three', forms: [form('x2.3L')] },
  {
    id: 'three-two-three',
    forms: [
      form(`
        +L.....
        L3.....
        ..o....
        ...2...
        ....o..
        .....3L
        .....L+`),
    ],
  },
]);
