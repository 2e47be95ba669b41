import { createHash } from 'node:crypto';
import { grade } from '../../engine/grade.js';
import { unique } from '../../engine/lists.js';
import { tierOf } from '../../engine/solve.js';
import { dailyInSlices } from '../../play/daily.js';
import { seedOfCandidate } from '../../play/bundled.js';
import { finish } from '../../engine/slices.js';
import { boardOf, generate, SizeError } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { fingerprintOf, shapeOf } from './fingerprint.js';

export { chooseCourse } from './course.js';

const hashOf = (text) => createHash('sha1').update(text).digest('base64');

export const digestOf = (puzzle) => hashOf(fingerprintOf(puzzle));

export const dailiesOf = (date) => [1, 2, 3, 4, 5].map((slot) => finish(dailyInSlices(date, slot)));

function candidateOf(type, difficulty, size, number) {
  const puzzle = generate(type, { difficulty, seed: seedOfCandidate(number), size, plain: true });
  const { score, steps } = grade(boardOf(type, puzzle));
  const needs = unique(steps.map(({ technique }) => technique));
  const shape = hashOf(type.generator.shapeOf?.(boardOf(type, puzzle)) ?? shapeOf(puzzle));
  return { number, puzzle, score, needs, shape, digest: digestOf(puzzle) };
}

/** @returns {import('./course.js').Candidate[]} The numbers take the tier's first `sizeCount` sizes in turn. A seed that finds no puzzle is passed over. */
export function candidatesOf({ type: id, difficulty, numbers, sizeCount }) {
  const type = typeById(id);
  const sizes = type.generator.ladderSizes[tierOf(difficulty) - 1].slice(0, sizeCount);
  return sizes.flatMap((size, turn) =>
    numbers
      .filter((number) => number % sizes.length === turn)
      .flatMap((number) => {
        try {
          return [candidateOf(type, difficulty, size, number)];
        } catch (error) {
          if (error instanceof SizeError) return [];
          throw error;
        }
      }),
  );
}
