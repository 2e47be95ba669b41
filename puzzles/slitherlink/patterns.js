import { patterns } from '../../engine/lines/patterns.js';
import { agree, clash, follow, given, suppose } from '../../engine/walk.js';
import { drawPointed } from '../common/lineLook.js';
import { drawCorners } from './corners.js';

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

const form = (picture, key, walk) => ({ picture, key, walk });

const ADJACENT_THREES = [
  [suppose, 'threes.far', '..... .L... X.L.. .L...'],
  [clash, 'threes.starved', '..... ..... ...3.'],
  [suppose, 'threes.far', '..... ...L. ..L.X ...L.'],
  [clash, 'threes.starved', '..... ..... .3...'],
  [suppose, 'threes.middle', '..... .L.L. L.X.L .L.L.'],
  [clash, 'threes.ring', '?'],
  [suppose, 'threes.onward', '..L.. .XoX. ..L..'],
  [clash, 'threes.branch', '..... ..... ..... .LoL.'],
  [suppose, 'threes.onward', '..... ..... ..L.. .XoX. ..L..'],
  [clash, 'threes.branch', '..... .LoL.'],
  [agree, 'threes.so', '..... ..... .3.3.'],
];

const cornerTwo = (picture) =>
  form(picture, 'text', [
    [suppose, 'cornerTwo.near', '.x... x.Lo. .L.X. ..X..'],
    [suppose, 'cornerTwo.far', '.x... x.Xo. .X.L. ..L..'],
    [agree, 'cornerTwo.so', picture],
  ]);

function walkThreeTwoThree(board, clues) {
  const [first, two, last] = clues;
  const toward = (cell, other) =>
    board.corners.across.findIndex((across, corner) => corner >> 2 === cell && across >> 2 === other);
  const outer = [
    [toward(first, two), 'A'],
    [toward(last, two), 'D'],
  ];
  const inner = [
    [toward(two, first), 'B'],
    [toward(two, last), 'C'],
  ];
  const draw = drawCorners(board.grid, [...outer, ...inner]);
  return [
    given('threeTwoThree.least', { clues: [first, last], draw: drawCorners(board.grid, outer) }),
    given('threeTwoThree.most', { draw }),
    given('threeTwoThree.exactly', { clues: [two], draw: drawCorners(board.grid, inner) }),
    agree('threeTwoThree.so', { clues: [first, last], draw }),
  ];
}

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
    forms: [{ picture: '..X.. +.+.+ L3L3L +.+.+ ..X..', witness: distantNumber, walk: ADJACENT_THREES }],
  },
  { id: 'diagonal-threes', forms: [form('+L+.. L3... +.o.+ ...3L ..+L+')] },
  {
    id: 'corner-clue',
    forms: [
      form('3L. Lo. ..0', 'zero'),
      form('.x. xoL .L3', 'hiddenThree'),
      form('.x. xoX .X1', 'hiddenOne'),
      form('.x.. xoX+ .X2| .+L+', 'twoLine'),
      form('.x.. xoL+ .L2x .+X+', 'twoCross'),
    ],
  },
  {
    id: 'line-into-clue',
    forms: [
      form('.X.. -o.+ ..3L .+L+', 'three'),
      form('.x.. -o.+ ..1X .+X+', 'one'),
      form('.X.. -o.+ ..2x .+L+', 'twoCross'),
      form('.x.. -o.+ ..2| .+X+', 'twoLine'),
    ],
  },
  { id: 'corner-two', forms: ['.x.x. x+.oL ..2..', '.x.L. x+.ox ..2..'].map(cornerTwo) },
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
    id: 'one-on-edge',
    forms: [
      form('..x.. +Lo.+ .3.1X +.+X+', 'three', [
        [suppose, 'edge.suppose', '..... .X... L.L.. .L...'],
        [follow, 'edge.goesOn', '..x.. ..oL.'],
        [clash, 'edge.tooMany', '..... ..... ...1.'],
        [agree, 'edge.so', '..x.. .Lo.. ...1X ...X.'],
      ]),
      form('.x. .o. 1X1', 'one'),
    ],
  },
]);

export const widerPatterns = patterns(NUMBERS, { tier: 3, drawPointed }, [
  {
    id: 'two-beside-three',
    forms: [
      form('..... x2.3L', 'text', [
        [suppose, 'twoThree.suppose', '..... ...3X'],
        [follow, 'twoThree.wraps', '...L. ..L.. ...L.'],
        [follow, 'twoThree.full', '.Xo.. ..... .Xo..'],
        [clash, 'twoThree.starved', '..... x2...'],
      ]),
    ],
  },
  {
    id: 'diagonal-threes',
    forms: [form('+L..... L3..... ..o.... ...2... ....o.. .....3L .....L+', 'acrossTwo', walkThreeTwoThree)],
  },
]);
