import { times } from '../engine/lists.js';
import { DIFFICULTIES } from '../engine/solve.js';

export const LEVELS_PER_DIFFICULTY = 60;

/**
 * The courses that some Ladders have beside their classic one, which has no name: wherever `course` is left out, that one
 * is meant. `levelCounts` runs from Easy to Extreme. With `reveals`, a level's solution is a picture, and its seed is the
 * key of the picture's name in the strings file of the course.
 */
export const COURSES = {
  pictures: { type: 'nonogram', levelCounts: [40, 40, 40, 25, 20], reveals: true },
};

const byLevel = (countOf) => DIFFICULTIES.flatMap((difficulty, index) => times(countOf(index), () => difficulty));
const DIFFICULTIES_BY_COURSE = new Map([
  [undefined, byLevel(() => LEVELS_PER_DIFFICULTY)],
  ...Object.entries(COURSES).map(([course, { levelCounts }]) => [course, byLevel((index) => levelCounts[index])]),
]);

/** The difficulty of each level, from the first. */
export const difficultiesOf = (course) => DIFFICULTIES_BY_COURSE.get(course);

/** The classic course comes last. */
export const coursesOf = (type) => [...Object.keys(COURSES).filter((name) => COURSES[name].type === type), undefined];
