import { statSync } from 'node:fs';
import { languages, stringsOf } from '../../cli/languages.js';
import { newTechniquesAt } from '../../play/bundled.js';
import { COURSES, difficultiesOf } from '../../play/courses.js';
import { lessonIds } from '../../play/lessons.js';
import { emptyProgress } from '../../play/merge.js';
import { parsePuzzleId } from '../../play/puzzleIds.js';
import { settleWin } from '../../play/records.js';
import { levelsOf } from '../packing/bundled.js';

describe.each(Object.entries(COURSES))('%s', (course, { type }) => {
  const levels = levelsOf(type, course);

  test('its ids read back, and end with its last level', () => {
    expect(levels.map(({ id }) => parsePuzzleId(id))).toEqual(
      levels.map((_, index) => ({ source: 'ladder', type, level: index + 1, course })),
    );
    const strangers = [`${type}-0`, `${type}-01`, `${type}-${difficultiesOf(course).length + 1}`, 'other-1'];
    expect(strangers.filter((rest) => parsePuzzleId(`${course}-${rest}`))).toEqual([]);
  });

  test('each "new technique" mark has a lesson', () => {
    const marked = levels.flatMap((_, index) => newTechniquesAt(type, index + 1, course));
    expect(marked).not.toEqual([]);
    expect(lessonIds(type)).toEqual(expect.arrayContaining(marked));
  });

  test('a first win is ranked, and earns back a hint', () => {
    const [puzzle] = levels;
    const progress = { ...emptyProgress(), freeHints: { '2027-03-10': { spent: { abcdef01: 1 } } } };
    const { result } = settleWin(progress, { id: puzzle.id, puzzle, elapsedMs: 9000, hintsUsed: 0 }, '2027-03-10', 1);
    expect(result).toMatchObject({ source: 'ladder', ranked: true, hintRefunded: true });
  });
});

test.each(languages())('each picture has a name of its own in %s', (language) => {
  const { pictures } = stringsOf(language);
  const seeds = levelsOf('nonogram', 'pictures').map(({ seed }) => seed);
  expect(Object.keys(pictures).sort()).toEqual(seeds.sort());
  expect(new Set(Object.values(pictures)).size).toBe(seeds.length);
});

test('courses.js is at most 60,000 bytes', () => {
  expect(statSync(new URL('../../puzzles/packed/courses.js', import.meta.url)).size).toBeLessThanOrEqual(60_000);
});
