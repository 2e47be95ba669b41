// Order and "new technique" marks are packed data, so the solver may change as long as every label stays true.
import { createHash } from 'node:crypto';
import { isAcceptable } from '../../engine/search.js';
import { tierOf } from '../../engine/solve.js';
import { COURSES } from '../../play/courses.js';
import { difficultyOfLevel } from '../../play/ladder.js';
import { tutorialOf } from '../../play/lessons.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById, TYPES } from '../../puzzles/index.js';
import { dailiesOfType, levelsOf, levelsOfAllCourses } from '../packing/bundled.js';
import { fingerprintOf } from '../packing/fingerprint.js';
import { RELEASED, RELEASED_COURSES } from './released.js';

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

  test('no level is a copy of another, of the tutorial or of a Daily, and no Daily repeats', () => {
    const ofCourses = levelsOfAllCourses(type.id);
    const ofLevels = new Set(ofCourses.map(fingerprintOf));
    expect(levels).toHaveLength(300);
    expect(ofLevels.size).toBe(ofCourses.length);
    expect(ofLevels).not.toContain(fingerprintOf(tutorialOf(type.id).puzzle));
    expect(dailies.filter((daily) => ofLevels.has(fingerprintOf(daily)))).toEqual([]);
    expect(new Set(dailies.map(({ givens }) => JSON.stringify(givens))).size).toBe(dailies.length);
  });
});

describe.each(Object.entries(COURSES).map(([course, { type }]) => [type, course]))('%s %s', (type, course) => {
  test('released levels never change', () => {
    expect(digestOf(levelsOf(type, course))).toBe(RELEASED_COURSES[course]);
  });

  test('the techniques solve every level at exactly its difficulty', () => {
    const unverified = levelsOf(type, course).filter((puzzle) => !isVerified(typeById(type), puzzle));
    expect(unverified.map(({ id }) => id)).toEqual([]);
  });
});
