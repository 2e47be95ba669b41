import { isDeepStrictEqual } from 'node:util';
import { range, sum } from '../engine/lists.js';
import { Random } from '../engine/random.js';
import { solutionsOf } from '../puzzles/__tests__/counter.js';
import { partFilledGame, playByHints, STARTS } from '../puzzles/__tests__/hintChecks.js';
import { generate, sizesOffered } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { dailiesOfType, levelsOfAllCourses } from './packing/bundled.js';

async function proveUnique(type, puzzles) {
  const { encode } = await import(`../puzzles/${type}/__tests__/oracle.js`);
  const wrong = puzzles.filter((puzzle) => !isDeepStrictEqual(solutionsOf(encode, puzzle), [puzzle.solution]));
  return { puzzles: puzzles.length, faults: wrong.map(({ id }) => `${id} does not have exactly its stored solution`) };
}

/** The puzzles take Free Play's sizes in turn. */
function generateRange({ type: id, difficulty, from, to }) {
  const type = typeById(id);
  const sizes = sizesOffered(type, difficulty);
  return range(to)
    .slice(from)
    .map((i) => generate(type, { difficulty, size: sizes[i % sizes.length].name, seed: `verify-${i}` }));
}

export const ladders = ({ type, from, to }) => proveUnique(type, levelsOfAllCourses(type).slice(from, to));

export const dailies = ({ type, year }) => proveUnique(type, dailiesOfType(type, [year]));

export const generated = (part) => proveUnique(part.type, generateRange(part));

export function hints(part) {
  const type = typeById(part.type);
  const reports = generateRange(part).flatMap((puzzle) =>
    Object.entries(STARTS).map(([start, fill]) => {
      const report = playByHints(type, partFilledGame(type, puzzle, new Random(puzzle.id + start), fill));
      return { ...report, faults: report.faults.map((fault) => `${puzzle.id} from ${start}: ${fault}`) };
    }),
  );
  const totals = ['hints', 'removals', 'realMarks'].map((name) => [name, sum(reports.map((report) => report[name]))]);
  return { games: reports.length, ...Object.fromEntries(totals), faults: reports.flatMap(({ faults }) => faults) };
}
