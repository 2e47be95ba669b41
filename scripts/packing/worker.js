import { createHash } from 'node:crypto';
import { grade } from '../../engine/grade.js';
import { tierOf } from '../../engine/solve.js';
import { dailyInSlices } from '../../play/daily.js';
import { seedOfCandidate } from '../../play/ladder.js';
import { boardOf, finish, generate } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { fingerprintOf } from './fingerprint.js';

export { chooseCourse } from './course.js';

export const digestOf = (puzzle) => createHash('sha1').update(fingerprintOf(puzzle)).digest('base64');

export const dailiesOf = (date) => [1, 2, 3, 4, 5].map((slot) => finish(dailyInSlices(date, slot)));

/** @returns {import('./course.js').Candidate[]} The candidates take the tier's sizes in turn. */
export function candidatesOf({ type: id, difficulty, numbers }) {
  const type = typeById(id);
  const sizes = type.generator.ladderSizes[tierOf(difficulty) - 1];
  const sizeOf = (number) => sizes[number % sizes.length];
  return [...numbers]
    .sort((a, b) => (a % sizes.length) - (b % sizes.length) || a - b)
    .map((number) => {
      const puzzle = generate(type, { difficulty, seed: seedOfCandidate(number), size: sizeOf(number) });
      const { score, steps } = grade(boardOf(type, puzzle));
      const clutter = {};
      for (const { technique, premises, clues, conclusions } of steps) {
        clutter[technique] ??= puzzle.width * puzzle.height + 2 * (premises.length + clues.length) + conclusions.length;
      }
      return { number, puzzle, score, clutter, digest: digestOf(puzzle) };
    });
}
