import { ladderPuzzle } from '../../play/bundled.js';
import { COURSES } from '../../play/courses.js';

/** What solving a level reveals, as `{puzzle, name}`, or null in a course that has no pictures. */
export function pictureOf(t, { type, level, course }) {
  if (!COURSES[course]?.reveals) return null;
  const puzzle = ladderPuzzle(type, level, course);
  return { puzzle, name: t(`${course}:${puzzle.seed}`) };
}
