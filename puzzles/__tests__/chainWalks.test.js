import { EITHER } from '../../engine/board.js';
import { advance } from '../../engine/solve.js';
import { breaksRule, offersOf } from '../../engine/steps.js';
import { caseUpTo } from '../../engine/walk.js';
import { ladderPuzzle } from '../../play/bundled.js';
import { boardOf } from '../common/puzzle.js';
import { typeById } from '../index.js';

/** In these types a walk is strict: a clash breaks a rule, and so does the opposite of each fact that a link forces. */

/** Each link and clash of every walk on offer wherever Easy steps have run out, and whether it is true. */
function checkedStops(type, puzzle) {
  const board = boardOf(type, puzzle);
  const trial = boardOf(type, puzzle);
  const checked = [];
  do {
    while (advance(board, 1));
    const known = Array.from(board.slots, (mask, slot) => [slot, mask]);
    for (const { technique, walk = [] } of offersOf(board, board.stages)) {
      walk.forEach((stop, index) => {
        if (stop.kind !== 'follow' && stop.kind !== 'clash') return;
        const supposed = caseUpTo(walk, index - 1).flatMap(({ facts }) => facts);
        const breaks = (facts) => breaksRule(trial.start(board.clues).assume([...known, ...supposed, ...facts]));
        const isForced = ([slot, mask]) =>
          !supposed.some(([other]) => other === slot) && breaks([[slot, EITHER ^ mask]]);
        checked.push({
          technique,
          key: stop.key,
          isTrue: stop.kind === 'clash' ? breaks([]) : stop.facts.every(isForced),
        });
      });
    }
  } while (advance(board, 5));
  return checked;
}

test.each([
  ['akari', [285], ['last-bulb', 'chain']],
  ['hitori', [285], ['offset-pairs', 'twins-make-wall', 'twin-chain']],
  ['slant', [200, 285], ['dead-ends', 'linked-cells', 'loop-chain']],
])('every link of a walk in %s follows from the stops before it', (id, levels, techniques) => {
  const stops = levels.flatMap((level) => checkedStops(typeById(id), ladderPuzzle(id, level)));
  expect(stops.filter(({ isTrue }) => !isTrue)).toEqual([]);
  expect(stops.map(({ technique }) => technique)).toEqual(expect.arrayContaining(techniques));
});
