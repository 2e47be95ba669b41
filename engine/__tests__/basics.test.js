import * as fc from 'fast-check';
import { bitCount, bitIndexes, highestBitIndex, lowestBitIndex } from '../bits.js';
import { join, rootOf, separateAll } from '../groups.js';
import { latticeOf } from '../lattice.js';
import { range, times } from '../lists.js';
import { Random } from '../random.js';
import { History } from '../steps.js';

const check = (...args) => fc.assert(fc.property(...args), { seed: 1 });

test('the random numbers of a seed are pinned, since the Dailies are derived from them', () => {
  const random = new Random('pinned');
  expect(times(4, () => random.below(1000))).toEqual([629, 326, 98, 688]);
});

test('an order holds every number once, and all orders are about as likely', () => {
  check(fc.string(), fc.nat(50), (seed, count) => {
    expect(new Random(seed).order(count).sort((a, b) => a - b)).toEqual(range(count));
  });
  const counts = {};
  for (const order of times(6000, (i) => new Random(`seed-${i}`).order(3))) counts[order] = (counts[order] ?? 0) + 1;
  expect(Object.values(counts).filter((count) => Math.abs(count - 1000) < 120)).toHaveLength(6);
});

test('the bit helpers agree with the written-out number', () => {
  check(fc.integer({ min: 1, max: 2 ** 31 - 1 }), (mask) => {
    const indexes = [...mask.toString(2)].reverse().flatMap((digit, index) => (digit === '1' ? [index] : []));
    expect([bitIndexes(mask), bitCount(mask), lowestBitIndex(mask), highestBitIndex(mask)]).toEqual([
      indexes,
      indexes.length,
      indexes[0],
      Math.max(...indexes),
    ]);
  });
});

test('groups are the connected parts of what was joined', () => {
  check(fc.array(fc.tuple(fc.nat(9), fc.nat(9))), (pairs) => {
    const parents = separateAll(new Int32Array(10));
    let labels = range(10);
    for (const [a, b] of pairs) {
      expect(join(parents, a, b) < 0).toBe(labels[a] === labels[b]);
      labels = labels.map((label) => (label === labels[a] ? labels[b] : label));
    }
    for (const item of range(10))
      expect(-parents[rootOf(parents, item)]).toBe(labels.filter((label) => label === labels[item]).length);
  });
});

test('a lattice lists horizontal edges first, each at both of its nodes', () => {
  const { from, to, edgesAt, horizontalCount } = latticeOf(3, 2);
  expect([horizontalCount, [...from], [...to]]).toEqual([4, [0, 1, 3, 4, 0, 1, 2], [1, 2, 4, 5, 3, 4, 5]]);
  expect([...edgesAt.subarray(4, 8)]).toEqual([-1, 1, 5, 0]);
});

describe('a history', () => {
  const step = (slot, kept, removed, premises = []) => ({
    conclusions: [[slot, kept]],
    removed: [[slot, removed]],
    premises,
  });
  const historyOf = (...steps) => steps.reduce((history, next) => (history.add(next), history), new History());

  test('keeps only the steps that a step rests on', () => {
    const [first, unrelated, second] = [step(0, 1, 2), step(1, 1, 2), step(2, 2, 1, [[0, 1]])];
    expect(historyOf(first, unrelated, second).supportOf({ premises: [[2, 2]] })).toEqual([first, second]);
  });

  test('does not cite an elimination for a digit that was placed outright', () => {
    const [elimination, placement] = [step(0, ~2, 2), step(0, 8, 5)];
    expect(historyOf(elimination, placement).supportOf({ premises: [[0, 8]] })).toEqual([placement]);
  });
});
