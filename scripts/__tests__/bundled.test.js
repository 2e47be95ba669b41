import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { grade } from '../../engine/grade.js';
import { sum } from '../../engine/lists.js';
import { isAcceptable } from '../../engine/search.js';
import { tierOf } from '../../engine/solve.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { difficultyOfLevel } from '../../play/ladder.js';
import { lessonIds, techniqueLesson, tutorialOf } from '../../play/lessons.js';
import { isWon } from '../../play/judge.js';
import { stepFaults } from '../../puzzles/__tests__/stepChecks.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { TYPES } from '../../puzzles/index.js';
import { dailiesOfType, levelsOf } from '../packing/bundled.js';
import { fingerprintOf } from '../packing/fingerprint.js';
import { RELEASED } from './released.js';

const digestOf = (puzzles) =>
  createHash('sha256')
    .update(JSON.stringify(puzzles.map(({ id, givens, solution }) => [id, givens, solution])))
    .digest('hex')
    .slice(0, 16);

/** Passes the generator's own gate, and gives the stored solution. */
function isVerified(type, puzzle) {
  const board = boardOf(type, puzzle);
  const tier = tierOf(puzzle.difficulty);
  const accepted = isAcceptable({ board, tier }, board.clues.slice());
  return accepted && JSON.stringify(type.writeSolution(board)) === JSON.stringify(puzzle.solution);
}

describe.each(TYPES)('$id', (type) => {
  let levels, dailies;
  beforeAll(() => {
    levels = levelsOf(type.id);
    dailies = dailiesOfType(type.id);
  });

  test('released levels and Dailies never change', () => {
    expect([digestOf(levels), digestOf(dailiesOfType(type.id, [2027, 2028, 2029]))]).toEqual(RELEASED[type.id]);
  });

  test('the techniques solve every level and Daily at exactly its difficulty', () => {
    expect(levels.map(({ difficulty }) => difficulty)).toEqual(levels.map((_, index) => difficultyOfLevel(index + 1)));
    expect([...levels, ...dailies].filter((puzzle) => !isVerified(type, puzzle)).map(({ id }) => id)).toEqual([]);
  });

  test('no level is a copy of another or of a Daily, and no Daily repeats', () => {
    const ofLevels = new Set(levels.map(fingerprintOf));
    expect(ofLevels.size).toBe(300);
    expect(dailies.filter((daily) => ofLevels.has(fingerprintOf(daily)))).toEqual([]);
    expect(new Set(dailies.map(({ givens }) => JSON.stringify(givens))).size).toBe(dailies.length);
  });

  test('the Ladder rises in score, uses every technique, and says where each is new', () => {
    const grades = levels.map((puzzle) => grade(boardOf(type, puzzle)));
    const scores = grades.map(({ score }) => score);
    expect(scores).toEqual([...scores].sort((a, b) => a - b));
    const met = new Set();
    const fresh = grades.map(({ steps }) =>
      steps
        .map(({ technique }) => technique)
        .filter((id) => !met.has(id) && met.add(id))
        .sort(),
    );
    expect(fresh).toEqual(levels.map((_, index) => newTechniquesAt(type.id, index + 1).sort()));
    expect(type.techniques.map(({ id }) => id).filter((id) => !met.has(id))).toEqual([]);
  });

  test("each technique runs on its guide's board", () => {
    for (const id of lessonIds(type.id)) {
      const { puzzle, steps } = techniqueLesson(type.id, id);
      expect(steps.map(({ page }) => page.technique)).toEqual([id]);
      expect(stepFaults(type, puzzle, steps[0].page)).toEqual([]);
    }
  });

  test('the tutorial plays a tiny puzzle that is in no Ladder', () => {
    const { puzzle, steps, solved } = tutorialOf(type.id);
    expect(steps.length).toBeGreaterThanOrEqual(2);
    expect(isWon(puzzle, solved.marks)).toBe(true);
    expect(puzzle.width * puzzle.height).toBeLessThanOrEqual(36);
    expect(levels.map(fingerprintOf)).not.toContain(fingerprintOf(puzzle));
  });
});

test('the Ladders teach at least 150 named techniques', () => {
  expect(sum(TYPES.map(({ id }) => lessonIds(id).length))).toBeGreaterThanOrEqual(150);
});

test.each([
  ['ladders.js', 600_000],
  ['dailies.js', 700_000],
])('%s is at most %d bytes', (file, limit) => {
  expect(statSync(new URL(`../../puzzles/packed/${file}`, import.meta.url)).size).toBeLessThanOrEqual(limit);
});

test('a turned, mirrored and relabelled Sudoku has the same fingerprint', () => {
  const puzzle = levelsOf('sudoku')[100];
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
