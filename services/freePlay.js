import { hex } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { generateInBackground } from './generate';

// The one puzzle that is made ahead.
let prepared = null;

/** Starts making the next puzzle of a type and difficulty, unless it is made already. */
export function prepareFreePuzzle(type, difficulty) {
  if (prepared?.type === type && prepared.difficulty === difficulty) return;
  const job = { type, difficulty, awaited: false };
  job.puzzle = generateInBackground({ type, difficulty, seed: hex.encode(getRandomBytes(6)) }, () => job.awaited);
  // A failure is for whoever takes the puzzle to report. If nobody has, the next try starts afresh.
  job.puzzle.catch(() => prepared === job && (prepared = null));
  prepared = job;
}

/** A new puzzle: the prepared one if it fits. */
export function takeFreePuzzle(type, difficulty) {
  prepareFreePuzzle(type, difficulty);
  const job = prepared;
  prepared = null;
  job.awaited = true;
  return job.puzzle;
}
