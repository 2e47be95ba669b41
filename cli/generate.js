import { generate, SizeError } from '../puzzles/common/puzzle.js';
import { printPuzzle } from './output.js';
import { outputProgressBar } from './progress.js';
import { loadType } from './types.js';

// A tiny board holds only so many puzzles.
const MOST_REPEATS_IN_A_ROW = 500;

/** The first puzzle takes the seed itself, and each further one the seed and a number. Each prints the seed that makes it alone. */
export async function printGenerated(options) {
  const { difficulty, seed, size, count } = options;
  const type = await loadType(options.type);
  const bar = outputProgressBar('Generating', count);
  const seen = new Set();
  try {
    for (let index = 0, repeats = 0; seen.size < count; index++) {
      const puzzle = generate(type, { difficulty, size, seed: index === 0 ? seed : `${seed}.${index}` });
      const givens = JSON.stringify(puzzle.givens);
      repeats = seen.has(givens) ? repeats + 1 : 0;
      if (repeats > MOST_REPEATS_IN_A_ROW)
        throw new SizeError(`Only ${seen.size} different puzzles were found at this size.`);
      if (repeats > 0) continue;
      seen.add(givens);
      await printPuzzle(puzzle, options);
      bar.increment();
    }
  } finally {
    bar.stop();
  }
}
