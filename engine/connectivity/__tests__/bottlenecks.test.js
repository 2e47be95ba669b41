import * as fc from 'fast-check';
import { EITHER, NO, YES } from '../../board.js';
import { gridOf } from '../../grid.js';
import { Bottlenecks } from '../bottlenecks.js';
import { Flood, rimOf } from '../flood.js';

test('a flood stops at other values, and its rim is what stops it', () => {
  const grid = gridOf(3, 2);
  const flood = new Flood(grid);
  const values = [YES, EITHER, NO, YES, NO, YES];
  expect(flood.clear().add(0).spread(values, YES)).toBe(3);
  expect(rimOf(grid, flood.list()).sort()).toEqual([2, 4]);
  flood.clear().add(0).block(1).spread(values, YES);
  expect(flood.list()).toEqual([0, 3]);
});

test('bottlenecks agree with blocking each cell in turn', () => {
  const grid = gridOf(5, 4);
  const flood = new Flood(grid);
  const bottlenecks = new Bottlenecks(grid);
  const boards = fc.array(fc.constantFrom(YES, NO, EITHER, EITHER), { minLength: grid.size, maxLength: grid.size });
  const property = fc.property(boards, fc.nat(grid.size - 1), (values, root) => {
    flood.clear().add(root).spread(values, YES);
    const reached = flood.list();
    expect(bottlenecks.search(root, values, YES)).toBe(reached.length);
    for (const cell of reached.slice(1)) {
      flood.clear().add(root).block(cell).spread(values, YES);
      const lost = reached.filter((other) => !flood.has(other));
      expect(bottlenecks.lostCount[cell]).toBe(lost.length);
      expect(bottlenecks.farSide[cell] >= 0).toBe(lost.some((other) => values[other] === YES));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
