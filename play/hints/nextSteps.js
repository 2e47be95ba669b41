import { cheapest } from '../../engine/lists.js';
import { finish } from '../../engine/slices.js';
import { nextExplainedStep } from '../../engine/solve.js';
import { applyStep, briefOffersOf, History } from '../../engine/steps.js';
import { findWhatIf } from '../../engine/whatIf.js';
import { distanceBetween } from '../../puzzles/common/places.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { canEndHint, chainTo, MOST_PAGES, realMarksOf } from './chain.js';

// Above the easy tiers, steps are costly to find and there are few to choose from.
const EASY_TIER = 2;
const MOST_HARD_OFFERS = 6;

const changes = (board, { conclusions }) => conclusions.some(([slot, mask]) => (board.slots[slot] & ~mask) !== 0);

function offersAt(board, stage, limit) {
  if (!stage.next(board)) return [];
  board.pendingCount = 0;
  return briefOffersOf(board, stage, limit);
}

/** All that the easiest tier offers, or a few of what the easiest hard technique does. */
export function easiestOffers(board) {
  const offers = [];
  for (const stage of board.stages) {
    if (offers.length > 0 && (stage.tier > offers[0].tier || stage.tier > EASY_TIER)) break;
    offers.push(...offersAt(board, stage, stage.tier > EASY_TIER ? MOST_HARD_OFFERS : Infinity));
  }
  return offers;
}

/** Solves on, easiest first, until real marks are on offer. Gives the chains to those, or null if the techniques run out. */
function chainsFromBoard(view, board, allows) {
  // Only a puzzle that the player brought can need a what-if.
  const whatIfs = () => (view.puzzle.source === 'own' ? [finish(findWhatIf(board))].filter(Boolean) : []);
  function nextOffers() {
    const named = easiestOffers(board);
    return named.length > 0 ? named : whatIfs();
  }
  const history = new History();
  const isReal = (step) => realMarksOf(board, step).length > 0;
  for (let offers = nextOffers(); offers.length > 0; offers = nextOffers()) {
    const chains = offers
      .filter(isReal)
      .map((step) => chainTo(view, history, step))
      .filter(allows);
    const groundwork = offers.filter((step) => !isReal(step));
    if (chains.length > 0 || groundwork.length === 0) return { history, chains };
    const routine = groundwork.filter((step) => step.routine);
    for (const step of routine.length > 0 ? routine : groundwork) {
      if (changes(board, step)) history.add(applyStep(board, step));
    }
  }
  return null;
}

/** A pattern can be lost as a board fills, but the puzzle's own path from its clues always goes on. */
function chainsFromClues(view, allows) {
  const board = boardOf(view.type, view.puzzle);
  const history = new History();
  for (let step = nextExplainedStep(board); step !== null; step = nextExplainedStep(board)) {
    applyStep(board, step);
    if (!changes(view.board, step)) continue;
    if (realMarksOf(board, step).some(([spot]) => view.marks[spot] === 0)) {
      return { history, chains: [chainTo(view, history, step)].filter(allows) };
    }
    history.add(step);
  }
  return { history, chains: [] };
}

/**
 * The way from what a player knows to a real mark. If it takes too many pages, it stops at the furthest step on the way
 * that fits and can be written down. `allows` can turn a chain down.
 * @param {import('../judge.js').View} view Holds only right marks. `board` starts as its board does, and is changed.
 * @returns {import('./chain.js').Chain | null}
 */
export function nextSteps(view, board, { near, allows = () => true }) {
  const { history, chains } = chainsFromBoard(view, board, allows) ?? chainsFromClues(view, allows);
  const costOf = ({ pages, steps }) => {
    const last = pages[pages.length - 1];
    const evidence = steps.reduce((total, step) => total + step.premises.length + step.clues.length, 0);
    const groundwork = pages.filter((step) => step !== last && !step.routine).length;
    const distance = distanceBetween(near, board.placeOfSlot(last.conclusions[0][0]));
    return 40 * groundwork + 10 * (1 - last.ease) + evidence + distance / 100;
  };
  const fits = ({ pages }) => pages.length <= MOST_PAGES;
  if (chains.length === 0 || chains.some(fits)) return cheapest(chains.filter(fits), costOf) ?? null;

  const whole = cheapest(chains, costOf);
  const onTheWay = whole.pages.slice(0, -1).filter((step) => canEndHint(view, step));
  const parts = [...onTheWay.map((step) => chainTo(view, history, step)).filter(allows), whole];
  const furthest = cheapest(parts.filter(fits), (chain) => costOf(chain) - 1000 * chain.pages.length);
  return furthest ?? cheapest(parts, ({ pages }) => pages.length);
}
