import * as fc from 'fast-check';
import { Flood } from '../../connectivity/flood.js';
import { Room } from '../../connectivity/room.js';
import { gridOf } from '../../grid.js';
import { range } from '../../lists.js';
import { caseUpTo } from '../../walk.js';
import { SEEN, ShapeList } from '../list.js';
import { chooseBans, walkOfShapes } from '../proof.js';

const [EMPTY, OWN, WALL] = [1, 2, 4];
const grid = gridOf(4, 3);
const boards = fc
  .array(fc.constantFrom(EMPTY, EMPTY, EMPTY, OWN, WALL), { minLength: 11, maxLength: 11 })
  .map((rest) => [OWN, ...rest]);

function partAt(kinds, cell, mask) {
  const flood = new Flood(grid).add(cell);
  flood.spread(kinds, mask);
  return flood.list().sort((a, b) => a - b);
}

function groupsOf(kinds) {
  const parts = kinds.map((kind, cell) => (kind === OWN ? partAt(kinds, cell, OWN) : [cell]));
  return {
    kinds,
    groupOf: parts.map(([first]) => first),
    sizeOf: parts.map(({ length }) => length),
    nextInGroup: parts.map((part, cell) => part[(part.indexOf(cell) + 1) % part.length]),
  };
}

class AnyShapes extends ShapeList {
  listNeighbours(cell) {
    for (const next of grid.neighboursOf(cell)) {
      if (this.kinds[next] !== EMPTY || this.seen[next] === SEEN) continue;
      this.seen[next] = SEEN;
      this.frontier[this.frontierLength++] = next;
    }
  }
}

/** Every set of empty cells that brings the first cell's group to `goal` cells, by trying them all. */
function everyShape(kinds, goal) {
  const empty = range(grid.size).filter((cell) => kinds[cell] === EMPTY);
  return range(1 << empty.length)
    .map((bits) => empty.filter((_, index) => (bits >> index) & 1))
    .filter((cells) => {
      const whole = partAt(
        kinds.map((kind, cell) => (cells.includes(cell) ? OWN : kind)),
        0,
        OWN,
      );
      return cells.length > 0 && whole.length === goal && cells.every((cell) => whole.includes(cell));
    });
}

test('it lists each shape once, and keeps the cells that the sound ones share', () => {
  const property = fc.property(boards, fc.integer({ min: 2, max: 6 }), fc.nat(11), (kinds, goal, harmful) => {
    const list = new AnyShapes(grid, groupsOf(kinds), 200, 6);
    const expected = everyShape(kinds, goal);
    expect(list.listShapes(0, goal, 200, 1e6)).toBe(true);
    const listed = range(list.count).map((shape) => list.cellsOf(shape).sort((a, b) => a - b));
    expect(listed.sort()).toEqual(expected.sort());

    for (const cell of range(grid.size)) list.agreed.add(cell);
    list.narrowAgreement(0, (board, shape) => !list.holds(shape, harmful));
    const sound = expected.filter((cells) => !cells.includes(harmful));
    expect(list.agreed.list()).toEqual(range(grid.size).filter((cell) => sound.every((cells) => cells.includes(cell))));
    if (expected.length > 0) expect(list.listShapes(0, goal, expected.length - 1, 1e6)).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a room stops at enough, and keeps out of blocked and refused cells', () => {
  const cell = fc.integer({ min: 1, max: 11 });
  const property = fc.property(
    boards,
    fc.integer({ min: 1, max: 12 }),
    cell,
    cell,
    (kinds, enough, blocked, refused) => {
      fc.pre(kinds[blocked] === EMPTY && kinds[refused] === EMPTY);
      const { nextInGroup, sizeOf } = groupsOf(kinds);
      const room = new Room(grid, { holders: kinds, free: EMPTY, nextInGroup, admits: (next) => next !== refused });
      const open = kinds.map((kind, at) => (at === blocked || at === refused ? WALL : kind));
      const whole = partAt(open, 0, EMPTY | OWN).length;
      expect(room.fill(0, OWN, enough, EMPTY, blocked, null)).toBe(Math.max(sizeOf[0], Math.min(whole, enough)));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a ban is chosen only if it makes the proof shorter', () => {
  const ban = (shapes, stops) => ({ rulesOut: (shape) => shapes.includes(shape), reasons: range(stops) });
  const offered = [ban([0, 1], 1), ban([0, 1, 2, 3], 1), ban([4, 5], 2)];
  expect(chooseBans(range(6), offered, () => 1)).toEqual({ bans: [offered[1]], left: [4, 5] });
});

test('each case is alone on the board, with the cases that it lies in', () => {
  const way = (slot, fields) => ({ key: 'way', facts: [[slot, 1]], ...fields });
  const walk = walkOfShapes({
    bans: [{ reasons: [{ key: 'premise' }, way(0)] }],
    listing: { key: 'ways' },
    cases: [way(1, { cases: [way(2), way(3, { links: [{ key: 'a' }, { key: 'b' }] })] }), way(4, { survives: true })],
    ending: { key: 'end' },
  });
  const slotsAt = (index) => caseUpTo(walk, index).flatMap(({ facts }) => facts.map(([slot]) => slot));
  expect(walk.map(({ kind, values }, index) => `${kind} ${values.way ?? ''} [${slotsAt(index)}]`)).toEqual([
    'given  []',
    'clash  [0]',
    'given  []',
    'suppose 1 [1]',
    'clash 1.1 [1,2]',
    'suppose 1.2 [1,3]',
    'follow 1.2 [1,3]',
    'clash 1.2 [1,3]',
    'suppose 2 [4]',
    'agree  []',
  ]);
});
