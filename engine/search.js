import { advance, isContradictory, solve } from './solve.js';

/**
 * @typedef {object} Job One request to a type's generator.
 * @property {import('./board.js').Board} board A board of the size asked for, to solve on.
 * @property {import('./random.js').Random} random
 * @property {number} tier
 * @property {number} attempt How many attempts came before this one.
 */

export const LEAST_OPEN_SHARE = 1 / 5;

/** Whether the solve that just ended needed `tier`, and did so while a good part of the board was open. */
export const neededTier = (board, tier) => board.hardest === tier && board.openAtHardest >= LEAST_OPEN_SHARE;

/** Solves on, and tells whether `tier` gets stuck while enough is left for a harder one to do. */
export function staysOpen(board, tier) {
  while (board.openShare() >= LEAST_OPEN_SHARE && board.clash < 0) if (!advance(board, tier)) return true;
  return false;
}

/** The one gate for every puzzle: solved blind by named techniques, within the rules, at exactly its tier. The solution stays on the board. */
export function isAcceptable({ board, tier }, clues) {
  board.truth = null;
  board.start(clues);
  if (tier > 1 && !staysOpen(board, tier - 1)) return false;
  return solve(board, tier) && neededTier(board, tier) && !isContradictory(board);
}

/** Yields between solves, so that a caller can slice the work. Returns the clues, or null after `attempts` failures. */
export function* searchForPuzzle(job, attemptOnce, attempts) {
  for (job.attempt = 0; job.attempt < attempts; job.attempt++) {
    job.board.truth = null;
    const clues = yield* attemptOnce(job);
    yield;
    if (clues && isAcceptable(job, clues)) return clues;
  }
  return null;
}
