import { statSync } from 'node:fs';
import { sum } from '../../engine/lists.js';
import { ladderPuzzle, newTechniquesAt } from '../../play/bundled.js';
import { LEVELS } from '../../play/ladder.js';
import { lessonIds, techniqueLesson, tutorialOf } from '../../play/lessons.js';
import { isWon } from '../../play/judge.js';
import { stepFaults } from '../../puzzles/__tests__/stepChecks.js';
import { TYPES } from '../../puzzles/index.js';
import { fingerprintOf } from '../packing/fingerprint.js';

describe.each(TYPES)('$id', (type) => {
  test('each "new technique" mark names a technique that the type has', () => {
    const known = type.techniques.map(({ id }) => id);
    const marked = LEVELS.flatMap((level) => newTechniquesAt(type.id, level));
    expect(marked).not.toEqual([]);
    expect(marked.filter((id) => !known.includes(id))).toEqual([]);
  });

  test("each technique runs on its guide's board", () => {
    for (const id of lessonIds(type.id)) {
      const { puzzle, steps } = techniqueLesson(type.id, id);
      expect(steps.map(({ page }) => page.technique)).toEqual([id]);
      expect(stepFaults(type, puzzle, steps[0].page)).toEqual([]);
    }
  });

  test('the tutorial plays a tiny puzzle', () => {
    const { puzzle, exercises, solved } = tutorialOf(type.id);
    // With the rules and the ending, that makes at most six steps.
    expect([2, 3, 4]).toContain(exercises.length);
    expect(isWon(puzzle, solved.marks)).toBe(true);
    expect(puzzle.width * puzzle.height).toBeLessThanOrEqual(36);
  });
});

test('the guide teaches at least 150 named techniques', () => {
  expect(sum(TYPES.map(({ id }) => lessonIds(id).length))).toBeGreaterThanOrEqual(150);
});

test.each([
  ['ladders.js', 600_000],
  ['dailies.js', 700_000],
  ['practice.js', 300_000],
])('%s is at most %d bytes', (file, limit) => {
  expect(statSync(new URL(`../../puzzles/packed/${file}`, import.meta.url)).size).toBeLessThanOrEqual(limit);
});

test('a turned, mirrored and relabelled Sudoku has the same fingerprint', () => {
  const puzzle = ladderPuzzle('sudoku', 101);
  const disguise = (rows) =>
    rows.map((row, y) =>
      row.map((_, x) => rows[rows.length - 1 - x][y]).map((digit) => digit && (digit % puzzle.width) + 1),
    );
  const copy = {
    ...puzzle,
    givens: { ...puzzle.givens, cells: disguise(puzzle.givens.cells) },
    solution: { cells: disguise(puzzle.solution.cells) },
  };
  expect(fingerprintOf(copy)).toBe(fingerprintOf(puzzle));
});
