import { finish } from './slices.js';
import { isContradictory, nextStepInSlices } from './solve.js';
import { applyStep } from './steps.js';
import { isOutOfWork } from './whatIf.js';

// More moves than this on offer make a step no easier to spot. Hard ones are costly to count, and seldom many.
const mostOffersCounted = (tier) => (tier <= 2 ? 24 : 4);
// The effort that earns half of the 1,000 points between two tiers.
const MIDDLING_EFFORT = 1000;

/** How many moves of a tier are on offer, each counted by how easily a person sees it. */
function movesOnOffer(board, tier) {
  const easeBySlot = new Map();
  const count = () => {
    const slot = board.pendingSlots[0];
    easeBySlot.set(slot, Math.max(easeBySlot.get(slot) ?? 0, board.technique.ease ?? 1));
    return easeBySlot.size >= mostOffersCounted(tier);
  };
  board.stages.some((stage) => stage.tier === tier && stage.survey(board, count));
  let moves = 0;
  for (const ease of easeBySlot.values()) moves += ease;
  return moves || 1;
}

/**
 * Solves a started board blind, explaining every step. The score is 1,000 a tier, plus up to 999 for the effort: each
 * step costs the open slots that must be scanned, divided by the moves on offer among them.
 * @returns {{status: 'solved' | 'stuck' | 'contradiction', tier: number, score: number, steps: import('./steps.js').Step[]}}
 */
export function* gradeInSlices(board) {
  const steps = [];
  let effort = 0;
  while (!isContradictory(board) && board.open > 0 && !isOutOfWork(board)) {
    yield;
    const step = yield* nextStepInSlices(board);
    if (step === null) break;
    effort += board.open / (step.isWhatIf ? 1 : movesOnOffer(board, step.tier));
    steps.push(applyStep(board, step));
  }

  const tier = steps.reduce((hardest, step) => Math.max(hardest, step.tier), 1);
  const status = isContradictory(board) ? 'contradiction' : board.open === 0 ? 'solved' : 'stuck';
  return { status, tier, score: tier * 1000 + Math.round((999 * effort) / (effort + MIDDLING_EFFORT)), steps };
}

export const grade = (board) => finish(gradeInSlices(board));
