import { dailyId, ladderId, parsePuzzleId } from '../puzzleIds.js';

test('ids read back as what made them', () => {
  expect(parsePuzzleId(ladderId('lits', 300))).toEqual({ source: 'ladder', type: 'lits', level: 300 });
  expect(parsePuzzleId(dailyId('2027-12-31', 5))).toEqual({ source: 'daily', date: '2027-12-31', slot: 5 });
  expect(parsePuzzleId('free-lits-hard-a-1')).toEqual({
    source: 'free',
    type: 'lits',
    difficulty: 'hard',
    seed: 'a-1',
  });
});

test.each([
  '',
  'ladder-lits-0',
  'ladder-lits-01',
  'ladder-lits-301',
  'daily-2027-13-01-1',
  'daily-2027-01-01-6',
  'free-lits-soft-a',
  'free-lits-hard-',
  undefined,
])('%p is no id', (id) => expect(parsePuzzleId(id)).toBeNull());
