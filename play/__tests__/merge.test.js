import * as fc from 'fast-check';
import { alteredBy, emptyProgress, isClosed, isNewer, mergeProgress, stampAfter } from '../merge.js';
import { progressSchema } from '../schemas.js';

const some = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const mapOf = (keys, value) => fc.dictionary(fc.constantFrom(...keys), value, { noNullPrototype: true });
const small = fc.nat(3);
const yes = fc.constant(true);
const DEVICES = ['aaaaaaaa', 'bbbbbbbb'];
const DATES = ['2027-01-01', '2027-01-02'];
const purse = some({
  credits: fc.array(fc.constantFrom('x', 'y', 'z')),
  spent: mapOf(DEVICES, small),
  forgiven: small,
  lapsed: small,
});
const setting = fc.record({
  value: fc.constantFrom(null, 1, 'dark'),
  updatedAt: small,
  device: fc.constantFrom(...DEVICES),
});
const documents = some({
  puzzles: mapOf(
    ['ladder-lits-1', 'daily-2027-01-01-2'],
    some({ hints: small, aided: yes, bestMs: small, closedAt: small }),
  ),
  firsts: mapOf(['ladder-lits-1'], some({ hintAt: small, cleanAt: small })),
  bests: mapOf(['lits-easy', 'constructor'], small),
  streakDays: mapOf(DATES, yes),
  freeHints: mapOf(DATES, purse),
  purchases: mapOf(['hint-pack'], purse),
  techniques: mapOf(['lits-bridge', 'sudoku-x-wing'], yes),
  tutorials: mapOf(['lits', 'constructor'], yes),
  settings: mapOf(['theme', 'volume'], setting),
});
const mergeAll = (...all) => all.reduce(mergeProgress, emptyProgress());

test('documents merge to the same valid one in any order and grouping, and a repeat alters nothing', () => {
  fc.assert(
    fc.property(documents, documents, documents, (a, b, c) => {
      const merged = mergeAll(a, b, c);
      expect(mergeAll(c, a, b)).toEqual(merged);
      expect(mergeAll(b, mergeAll(c, a))).toEqual(merged);
      expect([a, b, c, merged].flatMap((again) => alteredBy(merged, again))).toEqual([]);
      expect(progressSchema.safeParse(merged).success).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a puzzle record keeps the solve, the most hints and the best time', () => {
  const of = (record) => ({ puzzles: { 'ladder-lits-1': record } });
  expect(mergeAll(of({ bestMs: 9, hints: 1 }), of({ bestMs: 5 }), of({ hints: 3, aided: true }))).toMatchObject(
    of({ bestMs: 5, hints: 3, aided: true }),
  );
});

test('settings merge field by field, the newest winning and ties going by device', () => {
  const set = (name, value, updatedAt, device) => ({ settings: { [name]: { value, updatedAt, device } } });
  const { settings } = mergeAll(
    set('theme', 'new', 2, 'a'),
    set('theme', 'old', 1, 'b'),
    set('volume', 0, 1, 'b'),
    set('volume', 1, 1, 'a'),
  );
  expect([settings.theme.value, settings.volume.value]).toEqual(['new', 0]);
});

test('an edit beats the version it was made on, even with the clock set back', () => {
  const before = { updatedAt: 5000, device: 'b' };
  expect(isNewer({ updatedAt: stampAfter(before.updatedAt, 10), device: 'a' }, before)).toBe(true);
});

test('closing a puzzle ends the games up to then, and no later one', () => {
  expect([4, 5, 6].map((updatedAt) => isClosed({ updatedAt }, { closedAt: 5 }))).toEqual([true, true, false]);
  expect(isClosed({ updatedAt: 0 }, undefined)).toBe(false);
});
