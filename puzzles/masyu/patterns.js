import { patterns } from '../../engine/lines/patterns.js';
import { drawPointed } from '../common/lineLook.js';
import { BLACK, WHITE } from './board.js';

/** What one pearl, or a few in a fixed pattern, asks of the loop. See engine/lines/patterns.js for how to read a picture. */

const PEARLS = { w: WHITE, b: BLACK };
const form = (picture, key) => ({ picture, key });

export const pearlBasics = patterns(PEARLS, { tier: 1 }, [
  { id: 'white-at-edge', forms: [form('.#. LwL')] },
  { id: 'black-near-edge', forms: [form('#bL.L'), form('#.XbL.L')] },
  { id: 'white-goes-through', forms: [form('-wL', 'line'), form('.x. LwL', 'cross')] },
  { id: 'black-arms', forms: [form('Xb-.L')] },
  { id: 'black-blocked', forms: [form('xbL.L'), form('x.XbL.L')] },
  { id: 'white-must-turn', forms: [form('-.-w-.X')] },
]);

export const standardPatterns = patterns(PEARLS, { tier: 2, drawPointed }, [
  {
    id: 'three-whites',
    forms: [
      form(`
        L.L.L
        w.w.w
        L.L.L`),
    ],
  },
  { id: 'adjacent-blacks', forms: [form('L.LbXbL.L')] },
  { id: 'black-facing-whites', forms: [form('L.LbX.~w~w')] },
  {
    id: 'arm-meets-line',
    forms: [
      form(`
        |.....
        .XbL.L`),
    ],
  },
  {
    id: 'line-into-whites',
    forms: [
      form(`
        ...L.L
        -.~w~w
        ...L.L`),
    ],
  },
  {
    id: 'no-room-to-turn',
    forms: [
      form('...L... -.~w~.- ...L...'),
      form('...L.x -.~w~. ...L.x'),
      form('x.L.x .~w~. x.L.x'),
      form('x.L.. .~w~w x.L..'),
    ],
  },
]);

export const widerPatterns = patterns(PEARLS, { tier: 3, drawPointed }, [
  {
    id: 'black-between-whites',
    forms: [
      form(`
        ..L..
        .....
        ..L..
        ..b..
        ~.X.~
        w...w
        ~.~.~`),
    ],
  },
  { id: 'arm-into-white', forms: [form('L.LbX.~w~.-')] },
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
