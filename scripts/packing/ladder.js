import { cheapest, times } from '../../engine/lists.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { LEVELS_PER_DIFFICULTY } from '../../play/ladder.js';
import { entryOf, packBlock } from '../../puzzles/common/packing.js';

const BATCH = 60;
const TUTORIAL_STEPS = 6;

/** Candidates for each difficulty, with no copies among them, and more of those that use a technique still unmet. */
async function gatherCandidates(type, run, taken, batchCount) {
  const batch = (difficulty, index) =>
    run('candidatesOf', { type: type.id, difficulty, numbers: times(BATCH, (i) => index * BATCH + i) });
  const isNew = ({ digest }) => !taken.has(digest) && taken.add(digest);
  const batches = await Promise.all(
    DIFFICULTIES.map((difficulty) => Promise.all(times(batchCount, (index) => batch(difficulty, index)))),
  );
  const byTier = batches.map((ofTier) => ofTier.flat().filter(isNew));

  const unmet = () =>
    type.techniques.filter(({ id }) => byTier.flat().filter(({ clutter }) => id in clutter).length < 3);
  for (let extra = 0; extra < (batchCount * batchCount) / 2 && unmet().length > 0; extra++) {
    const wanted = unmet();
    const { tier } = wanted[extra % wanted.length];
    const more = await batch(DIFFICULTIES[tier - 1], batchCount + extra);
    byTier[tier - 1].push(...more.filter(({ clutter }) => wanted.some(({ id }) => id in clutter)).filter(isNew));
  }
  return byTier;
}

/** For each technique that the levels use, where it first turns up and where it is plainest to see. */
function techniqueIndex(type, levels) {
  const index = {};
  for (const { id } of type.techniques) {
    const using = levels.filter(({ clutter }) => id in clutter);
    const plainest = cheapest(using, ({ clutter }) => clutter[id]);
    if (plainest) index[id] = { firstLevel: levels.indexOf(using[0]) + 1, lessonLevel: levels.indexOf(plainest) + 1 };
  }
  return index;
}

/** One type's packed Ladder. `taken` holds the digests of the puzzles that it must not repeat. */
export async function buildLadder(type, run, taken, batchCount) {
  const [easy, ...harder] = await gatherCandidates(type, run, taken, batchCount);
  const tutorial = cheapest(easy, ({ puzzle, score }) => score + (puzzle.stepCount < TUTORIAL_STEPS ? 1000 : 0));
  const levels = await run('chooseCourse', [easy.filter((candidate) => candidate !== tutorial), ...harder]);
  const entries = levels.map(({ number, puzzle }) => [number, ...entryOf(puzzle)]);
  return {
    techniques: techniqueIndex(type, levels),
    tutorial: packBlock(entryOf(tutorial.puzzle)),
    blocks: DIFFICULTIES.map((_, i) =>
      packBlock(entries.slice(i * LEVELS_PER_DIFFICULTY, (i + 1) * LEVELS_PER_DIFFICULTY)),
    ),
  };
}
