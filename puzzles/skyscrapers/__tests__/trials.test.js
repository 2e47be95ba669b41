import * as fc from 'fast-check';
import { bitIndexes } from '../../../engine/bits.js';
import { maskOf } from '../../../engine/candidates/board.js';
import { range } from '../../../engine/lists.js';
import { risingStretches, shortfallOf } from '../sightLines.js';
import { trialOf } from '../trials.js';

const SIDE = 5;
const lineOf = (text) => text.split(' ').map((heights) => maskOf([...heights].map(Number)));
const anyLine = fc.array(fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }).map(maskOf), {
  minLength: SIDE,
  maxLength: SIDE,
});
const anyClue = fc.integer({ min: 1, max: SIDE });

const ordersOf = (heights) =>
  heights.reduce(
    (orders, mask) => orders.flatMap((order) => bitIndexes(mask & ~maskOf(order)).map((height) => [...order, height])),
    [[]],
  );
const seenIn = (order) => range(SIDE).filter((place) => order[place] === Math.max(...order.slice(0, place + 1)));

test('every order has a building in view in each rising stretch', () => {
  const property = fc.property(anyLine, (heights) => {
    const { stretches } = risingStretches(heights);
    return ordersOf(heights).every((order) =>
      stretches.every((places) => seenIn(order).some((place) => places.includes(place))),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('no order shows more than a shortfall allows, nor a building that it calls hidden', () => {
  const property = fc.property(anyLine, anyClue, (heights, clue) => {
    const { most = SIDE, floor, visible = range(SIDE) } = shortfallOf(heights, clue) ?? {};
    const isAllowed = (place) => visible.includes(place) || (floor > 0 && place > Math.max(...visible));
    return ordersOf(heights)
      .map(seenIn)
      .every((seen) => seen.length <= most && seen.every(isAllowed));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a line that no order fits has a trial whose every case ends in a fault', () => {
  const failsEverywhere = ({ fault, choice, cases }) =>
    fault !== undefined || (cases.length === choice.options.length && cases.every(failsEverywhere));
  const property = fc.property(anyLine, anyClue, anyClue, (heights, near, far) => {
    const fits = (order) => seenIn(order).length === near && seenIn([...order].reverse()).length === far;
    fc.pre(!ordersOf(heights).some(fits));
    return failsEverywhere(
      trialOf(
        heights,
        [near, far].map((wanted, view) => ({ view, wanted })),
      ),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['1 234 234 234 5', 2, { key: 'tooMany', stretches: [[0], [1], [4]] }],
  ['123 4 1235 123 123', 2, { key: 'tooMany', stretches: [[0], [1], [2]], needed: [5] }],
  ['4 123 123 5 123', 3, { key: 'tooFew', visible: [0, 3] }],
  ['4 1235 1235 1235 1235', 3, { key: 'tooFew', floor: 4, taller: [5], most: 2 }],
])('%s fails the clue %i at a glance', (text, wanted, fault) => {
  expect(trialOf(lineOf(text), [{ view: 0, wanted }]).fault).toMatchObject(fault);
});
