import { cheapest, times } from '../../engine/lists.js';
import { DIFFICULTIES } from '../../engine/solve.js';
import { LEVELS_PER_DIFFICULTY } from '../../play/courses.js';
import { entryOf, packBlock } from '../../puzzles/common/packing.js';

const BATCH = 60;
const TUTORIAL_STEPS = 6;
// A puzzle with fewer steps is over before it has shown anything.
const FEWEST_STEPS = 4;
// Few puzzles need only one or two techniques, so the first levels choose from many more, in the smallest sizes.
const SPARE_SIZES = 2;
const SPARES_A_BATCH = 5 * BATCH;
const FIRST_SPARE = 100_000;

/** Candidates for each difficulty, with no copies among them, and more of those that use a technique still unmet. */
async function gatherCandidates(type, run, taken, batchCount) {
  const batch = (difficulty, index) =>
    run('candidatesOf', { type: type.id, difficulty, numbers: times(BATCH, (i) => index * BATCH + i) });
  const spareBatch = (index) => {
    const numbers = times(SPARES_A_BATCH, (i) => FIRST_SPARE + index * SPARES_A_BATCH + i);
    return run('candidatesOf', { type: type.id, difficulty: DIFFICULTIES[0], numbers, sizeCount: SPARE_SIZES });
  };
  const isUsable = ({ digest, puzzle }) => puzzle.stepCount >= FEWEST_STEPS && !taken.has(digest) && taken.add(digest);
  const [spares, ...batches] = await Promise.all([
    Promise.all(times(batchCount, spareBatch)),
    ...DIFFICULTIES.map((difficulty) => Promise.all(times(batchCount, (index) => batch(difficulty, index)))),
  ]);
  const [easy, ...harder] = batches.map((ofTier) => ofTier.flat());
  const regular = new Set(easy.map(({ digest }) => digest));
  // Of those that count as copies, the one with the fewest techniques stays.
  const gentlestFirst = [...easy, ...spares.flat()]
    .sort((a, b) => a.needs.length - b.needs.length)
    .map((candidate) => ({ ...candidate, isSpare: !regular.has(candidate.digest) }));
  const byTier = [gentlestFirst, ...harder].map((ofTier) => ofTier.filter(isUsable));

  const unmet = () =>
    type.techniques.filter(({ id }) => byTier.flat().filter(({ needs }) => needs.includes(id)).length < 3);
  for (let extra = 0; extra < (batchCount * batchCount) / 2 && unmet().length > 0; extra++) {
    const wanted = unmet();
    const { tier } = wanted[extra % wanted.length];
    const more = await batch(DIFFICULTIES[tier - 1], batchCount + extra);
    byTier[tier - 1].push(...more.filter(({ needs }) => wanted.some(({ id }) => needs.includes(id))).filter(isUsable));
  }
  return byTier;
}

/** For each technique that the levels use, where it first turns up. */
function techniqueIndex(type, levels) {
  const index = {};
  for (const { id } of type.techniques) {
    const firstLevel = levels.findIndex(({ needs }) => needs.includes(id)) + 1;
    if (firstLevel > 0) index[id] = { firstLevel };
  }
  return index;
}

/** One type's packed Ladder. `taken` holds the digests of the puzzles that it must not repeat. */
export async function buildLadder(type, run, taken, batchCount) {
  const [easy, ...harder] = await gatherCandidates(type, run, taken, batchCount);
  const tutorial = cheapest(
    easy.filter(({ isSpare }) => !isSpare),
    ({ puzzle, score }) => score + (puzzle.stepCount < TUTORIAL_STEPS ? 1000 : 0),
  );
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
