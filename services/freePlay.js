import { hex } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { create } from 'zustand';
import { isSameChoice, requestOf } from '../play/freePlay.js';
import { generateInBackground } from './generate';

// The one puzzle that is being made, or has been made ahead.
let prepared = null;

/** How many times the generator has solved a draft of that puzzle. */
export const useDraftsChecked = create(() => 0);

/** Starts making the next puzzle of a choice, unless it is made already. Work on any other stops. */
export function prepareFreePuzzle(choice) {
  if (prepared && isSameChoice(prepared.choice, choice)) return;
  prepared?.stopper.abort();
  useDraftsChecked.setState(0);
  const job = { choice, stopper: new AbortController(), isWanted: () => false };
  job.puzzle = generateInBackground(requestOf(choice, hex.encode(getRandomBytes(6))), {
    signal: job.stopper.signal,
    isUrgent: () => job.isWanted(),
    onProgress: (count) => useDraftsChecked.setState(count),
  });
  // A failure is for whoever takes the puzzle to report. If nobody has, the next try starts afresh.
  job.puzzle.catch(() => prepared === job && (prepared = null));
  prepared = job;
}

/** A new puzzle: the prepared one if it fits. For a player who has left meanwhile it gives null, and keeps the puzzle. */
export async function takeFreePuzzle(choice, isWanted) {
  prepareFreePuzzle(choice);
  const job = prepared;
  job.isWanted = isWanted;
  const puzzle = await job.puzzle;
  if (!isWanted()) return null;
  if (prepared === job) prepared = null;
  return puzzle;
}
