import { advance, EXPERT_TIER, findNamedStep, isContradictory, solve, takeStep, tierOf, TOP_TIER } from './solve.js';
import { explainPending } from './steps.js';

/**
 * @typedef {object} Job One request to a type's generator.
 * @property {import('./board.js').Board} board A board of the size asked for, to solve on.
 * @property {import('./random.js').Random} random
 * @property {number} tier
 * @property {boolean} [isStrict] Whether Free Play's stricter gate applies.
 * @property {number} attempt How many attempts came before this one.
 */

export const LEAST_OPEN_SHARE = 1 / 5;
const FIRST_STRICT_TIER = tierOf('hard');
const LEAST_POINTS = 2;
const LEAST_EXPERT_STEPS = 3;
// A proof is substantial from this many stops in its walk or, without a walk, this many premises and clues.
export const SUBSTANTIAL_STOPS = 6;
const SUBSTANTIAL_EVIDENCE = 8;

/** Whether the solve that just ended needed `tier`, and did so while a good part of the board was open. */
export const neededTier = (board, tier) => board.hardest === tier && board.openAtHardest >= LEAST_OPEN_SHARE;

/** Solves on, and tells whether `tier` gets stuck while enough is left for a harder one to do. */
export function staysOpen(board, tier) {
  while (board.openShare() >= LEAST_OPEN_SHARE && board.clash < 0) if (!advance(board, tier)) return true;
  return false;
}

const needsSubstance = ({ tier, isStrict }) => isStrict && tier === TOP_TIER;

/** How many hard steps the solve so far lacks for the job, from counts that the solver keeps anyway. */
export function missingSteps(job) {
  const { board, tier, isStrict } = job;
  const points = neededTier(board, tier) ? board.pointsAtHardest : 0;
  const missingPoints = (isStrict && tier >= FIRST_STRICT_TIER ? LEAST_POINTS : 1) - points;
  return Math.max(0, missingPoints, needsSubstance(job) ? LEAST_EXPERT_STEPS - board.expertSteps : 0);
}

const hasLongProof = ({ walk, premises, clues }) =>
  walk ? walk.length >= SUBSTANTIAL_STOPS : premises.length + clues.length >= SUBSTANTIAL_EVIDENCE;

/** Solves on as far as the first substantial step of Expert or above, and tells whether there is one. */
function reachesSubstance(board) {
  const { isSubstantial = hasLongProof } = board.type.generator;
  while (board.open > 0 && board.clash < 0) {
    const tier = findNamedStep(board, TOP_TIER);
    if (tier === 0) return false;
    const isFound = tier >= EXPERT_TIER && isSubstantial(explainPending(board));
    takeStep(board, tier);
    if (isFound) return true;
  }
  return false;
}

/**
 * For a generator to steer by, after a solve that filled the board: 0 if it was hard enough for the job, and otherwise from
 * 1 to 3. Only for a strict Extreme with enough hard steps does it solve again, to weigh their proofs.
 */
export function shortfall(job) {
  const missing = missingSteps(job);
  if (missing > 0 || !needsSubstance(job)) return missing;
  const { board } = job;
  const isFound = reachesSubstance(board.start(board.clues));
  solve(board, TOP_TIER);
  return isFound ? 0 : 1;
}

/** Whether the job's tier solves the clues, and they are hard enough. */
export const isHardEnough = (job, clues) => solve(job.board.start(clues), job.tier) && shortfall(job) === 0;

/** The one gate for every puzzle: solved blind by named techniques, within the rules, at exactly its tier. The solution stays on the board. */
export function isAcceptable(job, clues) {
  const { board, tier } = job;
  board.truth = null;
  board.start(clues);
  if (tier > 1 && !staysOpen(board, tier - 1)) return false;
  return solve(board, tier) && shortfall(job) === 0 && !isContradictory(board);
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
