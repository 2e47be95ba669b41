import { grade } from '../../engine/grade.js';
import { DIFFICULTIES, EXPERT_TIER, tierOf } from '../../engine/solve.js';
import { boardOf, generate, sizesOffered } from '../common/puzzle.js';
import { TYPES } from '../index.js';
import { solutionsOf } from './counter.js';

/** How many runs of steps of a tier there are, with easier steps between them. */
const runsOf = (steps, tier) => steps.filter((step, i) => step.tier === tier && steps[i - 1]?.tier !== tier).length;

describe.each(TYPES)('$id', (type) => {
  const offered = DIFFICULTIES.flatMap((difficulty) =>
    sizesOffered(type, difficulty).map(({ name, sides }) => [difficulty, name, sides]),
  );

  test.each(offered)(
    '%s at the %s size has one solution, and keeps needing its tier',
    async (difficulty, size, sides) => {
      const { encode } = await import(`../${type.id}/__tests__/oracle.js`);
      const puzzle = generate(type, { difficulty, size, seed: 'sizes' });
      const { status, tier, steps } = grade(boardOf(type, puzzle));
      expect([status, tier, puzzle.width, puzzle.height]).toEqual(['solved', tierOf(difficulty), ...sides]);
      expect(runsOf(steps, tier)).toBeGreaterThanOrEqual(tier >= tierOf('hard') ? 2 : 1);
      const expertSteps = steps.filter((step) => step.tier >= EXPERT_TIER);
      expect(expertSteps.length).toBeGreaterThanOrEqual(difficulty === 'extreme' ? 3 : 0);
      expect(solutionsOf(encode, puzzle)).toEqual([puzzle.solution]);
    },
  );
});
