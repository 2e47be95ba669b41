import { cheapest } from '../../engine/lists.js';
import { nextExplainedStep } from '../../engine/solve.js';
import { applyStep, briefOffersOf, History } from '../../engine/steps.js';
import { distanceBetween } from '../../puzzles/common/places.js';
import { boardOf } from '../../puzzles/common/puzzle.js';

export const MOST_PAGES = 4;
// Rounds of groundwork after which a real mark is surely too far off.
const MOST_ROUNDS = 48;
// Above the easy tiers, steps are costly to find and there are few to choose from.
const EASY_TIER = 2;
const MOST_HARD_OFFERS = 6;

/** The marks that a step's conclusions come to, as `[spot, mark]`. */
export const marksOfStep = (board, step) =>
  step.conclusions.map(([slot, mask]) => board.markOfFact(slot, mask)).filter(Boolean);

export const isRealMark = (board, [, mark]) => mark !== board.type.input.helperMark;

const makesRealMark = (board, step) => marksOfStep(board, step).some((mark) => isRealMark(board, mark));

export const isNews = (board, [slot, mask]) => (board.slots[slot] & ~mask) !== 0;

const isWorthAHint = (board, step) => !step.routine || makesRealMark(board, step);

function offersAt(board, stage, limit) {
  if (!stage.next(board)) return [];
  board.pendingCount = 0;
  return briefOffersOf(board, stage, limit);
}

/** All that the easiest tier offers, or a few of what the easiest hard technique does. */
function easiestOffers(board) {
  const offers = [];
  for (const stage of board.stages) {
    if (offers.length > 0 && (stage.tier > offers[0].tier || stage.tier > EASY_TIER)) break;
    offers.push(...offersAt(board, stage, stage.tier > EASY_TIER ? MOST_HARD_OFFERS : Infinity));
  }
  return offers;
}

/** Bookkeeping gets pages of its own only when they fit. Otherwise its marks are simply drawn faintly. */
function chainTo(history, step) {
  const support = history.supportOf(step);
  const all = [...support, step];
  return {
    pages: all.length <= MOST_PAGES ? all : [...support.filter((earlier) => !earlier.routine), step],
    steps: all,
  };
}

/** The puzzle's own path from its clues always goes on: its first step that the board lacks rests on nothing else that it lacks. */
function chainFromClues(board, puzzle) {
  const replay = boardOf(board.type, puzzle);
  const history = new History();
  while (replay.open > 0) {
    const step = nextExplainedStep(replay);
    if (step === null) break;
    applyStep(replay, step);
    if (!step.conclusions.some((fact) => isNews(board, fact))) continue;
    if (isWorthAHint(board, step)) return chainTo(history, step);
    history.add(step);
  }
  return null;
}

/**
 * Solves on from a board, easiest first, up to a real mark, and keeps the steps that it depends on. If those are too
 * many, stops at the furthest of them that fits. `allows` can turn a chain down. Changes the board.
 * @returns {{pages: Step[], steps: Step[]} | null} `steps` also holds the bookkeeping that has no page.
 */
export function nextSteps(board, puzzle, { near, allows = () => true }) {
  const history = new History();
  const costOf = ({ pages, steps }) => {
    const last = pages[pages.length - 1];
    const evidence = steps.reduce((total, step) => total + step.premises.length + step.clues.length, 0);
    const groundwork = pages.filter((step) => step !== last && !step.routine).length;
    const distance = distanceBetween(near, board.placeOfSlot(last.conclusions[0][0]));
    return 40 * groundwork + 10 * (1 - last.ease) + evidence + distance / 100;
  };
  const chainsTo = (steps) => steps.map((step) => chainTo(history, step)).filter(allows);
  const fits = ({ pages }) => pages.length <= MOST_PAGES;
  const furthestOf = (steps) =>
    cheapest(
      chainsTo(steps.filter((step) => !step.routine)).filter(fits),
      (chain) => costOf(chain) - 1000 * chain.pages.length,
    );

  let rounds = 0;
  while (board.open > 0 && rounds < MOST_ROUNDS) {
    const offers = easiestOffers(board);
    if (offers.length === 0) break;
    const toRealMarks = chainsTo(offers.filter((step) => makesRealMark(board, step)));
    if (toRealMarks.some(fits)) return cheapest(toRealMarks.filter(fits), costOf);
    if (toRealMarks.length > 0) return furthestOf(cheapest(toRealMarks, costOf).steps) ?? null;

    const groundwork = offers.filter((step) => !makesRealMark(board, step));
    // Every move on offer was turned down.
    if (groundwork.length === 0) return null;
    const routine = groundwork.filter((step) => step.routine);
    if (routine.length === 0) rounds++;
    for (const step of routine.length > 0 ? routine : groundwork) {
      if (step.conclusions.some((fact) => isNews(board, fact))) history.add(applyStep(board, step));
    }
  }
  if (rounds > 0) return cheapest(chainsTo(history.steps.filter((step) => !step.routine)).filter(fits), costOf) ?? null;
  return [chainFromClues(board, puzzle)].filter((chain) => chain && allows(chain))[0] ?? null;
}
