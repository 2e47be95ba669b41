import { patterns } from '../../engine/lines/patterns.js';
import { agree, clash, follow, given, suppose } from '../../engine/walk.js';
import { drawPointed } from '../common/lineLook.js';
import { BLACK, WHITE } from './board.js';

/** What one pearl, or a few in a fixed pattern, asks of the loop. See engine/lines/patterns.js for how to read a picture. */

const PEARLS = { w: WHITE, b: BLACK };
const form = (picture, key, walk) => ({ picture, key, walk });

export const pearlBasics = patterns(PEARLS, { tier: 1 }, [
  { id: 'white-goes-through', forms: [form('.#. LwL', 'border'), form('-wL', 'line'), form('.x. LwL', 'cross')] },
  {
    id: 'black-blocked',
    forms: [form('#bL.L', 'border'), form('#.XbL.L', 'border'), form('xbL.L', 'cross'), form('x.XbL.L', 'cross')],
  },
  { id: 'black-arms', forms: [form('Xb-.L')] },
  { id: 'white-must-turn', forms: [form('-.-w-.X')] },
]);

export const standardPatterns = patterns(PEARLS, { tier: 2, drawPointed }, [
  { id: 'three-whites', forms: [form('L.L.L w~w~w L.L.L')] },
  { id: 'adjacent-blacks', forms: [form('L.LbXbL.L')] },
  { id: 'arm-into-white', forms: [form('L.LbX.~w~w', 'white')] },
  { id: 'black-blocked', forms: [form('|..... .XbL.L', 'line')] },
  {
    id: 'no-room-to-turn',
    forms: [
      form('...L.L -.~w~w ...L.L', 'lineAndWhite'),
      form('...L... -.~w~.- ...L...', 'lines'),
      form('...L.x -.~w~. ...L.x', 'lineAndBlocked'),
      form('x.L.x .~w~. x.L.x', 'blocked'),
      form('x.L.. .~w~w x.L..', 'whiteAndBlocked'),
    ],
  },
]);

export const widerPatterns = patterns(PEARLS, { tier: 3, drawPointed }, [
  {
    id: 'black-between-whites',
    forms: [
      form('..L.. ..... ..L.. ..b.. ..X.. w...w ..~..', 'text', [
        [suppose, 'suppose.black', '..... ..... ..... ..b.. ..L.. ..... ..L..'],
        [follow, 'between.parallel', '..... ..... ..... ..... L...L w.o.w L...L'],
        [clash, 'between.blocked', '..... ..... ..... o.b.o'],
        [given, 'noArm', '..... ..... ..... ..... ..X..'],
        [agree, 'otherWay.black', '..L.. ..... ..L.. ..b..'],
      ]),
    ],
  },
  {
    id: 'arm-into-white',
    forms: [
      form('L.LbX.~w~.-', 'line', [
        [suppose, 'suppose.black', '...bL.L'],
        [follow, 'arm.through', '.......wL.-'],
        [clash, 'arm.noTurn', '.......w'],
        [given, 'noArm', '....X'],
        [agree, 'otherWay.black', 'L.Lb'],
      ]),
    ],
  },
]);

export const pearlRules = patterns(PEARLS, {}, [
  { id: 'white-bends', forms: [form('-w .|')] },
  { id: 'white-runs-on', forms: [form('-.-w-.-')] },
  { id: 'black-straight', forms: [form('-b-')] },
  { id: 'black-bends-early', forms: [form('b-. ..|')] },
  {
    id: 'pearl-blocked',
    forms: [form('xw .x', 'white'), ...['xbx', 'xb..x', 'x..b..x', 'b-.x'].map((picture) => form(picture, 'black'))],
  },
]);
