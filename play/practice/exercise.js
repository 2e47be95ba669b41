import { bitIndexes } from '../../engine/bits.js';
import { cheapest, lastOf } from '../../engine/lists.js';
import { applyStep, briefOffersOf, History } from '../../engine/steps.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { LAYERS, MARKS, newGame, NOTES } from '../game.js';
import { isNews, realMarksOf } from '../hints/chain.js';
import { assumeWritten } from '../hints/knowledge.js';
import { easiestOffers } from '../hints/nextSteps.js';
import { isWritable, notedValues } from '../hints/writing.js';
import { viewOf } from '../judge.js';
import { editOfFact } from './moments.js';

/**
 * @typedef {object} Answer One thing that a player can write to show that they have found a step.
 * @property {import('../game.js').Edit} edit For notes, the value is the digit to strike.
 * @property {() => import('../hints/reading.js').Reading} reading Its proof, open at the step's own page.
 *
 * @typedef {object} Exercise A board with a step to find on it.
 * @property {object} game
 * @property {import('../game.js').Edit[]} moves What the plainest way has the player write.
 * @property {() => Answer[]} answers All that counts. Working them out waits for the player's first move.
 * @property {import('../hints/reading.js').Reading} reading The plainest way to an answer.
 */

const MOST_OFFERS = 100;
// How many rounds of steps that nobody can write may lie between a step and the mark that it leads to.
const MOST_ROUNDS = 2;

export const gameAt = ({ puzzle, cells }) => ({ ...newGame(puzzle), cells });

const writtenFactsOf = (view, step) => step.conclusions.filter((fact) => isWritable(view, fact) && isNews(view, fact));
const canBeWritten = (view, step) => writtenFactsOf(view, step).length > 0;
const evidenceSize = ({ premises, clues }) => premises.length + clues.length;

/** The single things that a player would write for a step. */
export const editsOfStep = (view, step) =>
  writtenFactsOf(view, step).flatMap(([slot, mask]) => {
    const edit = editOfFact(view.board, [slot, mask]);
    return edit ? [edit] : bitIndexes(view.notes[slot] & ~mask).map((digit) => [NOTES, slot, digit]);
  });

/** A position's notes are complete, so unlike a player's they are premises. */
function knownBoardOf(view) {
  const board = assumeWritten(boardOf(view.type, view.puzzle), view);
  view.notes.forEach((notes, cell) => notes && board.narrow(cell, notedValues(view, cell) | board.unwritten));
  return board;
}

function applyAll(board, history, steps) {
  for (const step of steps) {
    if (step.conclusions.some(([slot, mask]) => board.slots[slot] & ~mask)) history.add(applyStep(board, step));
  }
}

/** Takes the steps that nobody can write, easiest first, until the easiest `offers` hold the technique or a move. */
function settle(view, technique) {
  const board = knownBoardOf(view);
  const history = new History();
  const ends = (step) => step.technique === technique || canBeWritten(view, step);
  let offers = easiestOffers(board);
  while (offers.length > 0 && !offers.some(ends)) {
    applyAll(board, history, offers);
    offers = easiestOffers(board);
  }
  return { board, history, offers };
}

/** The moves that `steps` open up, each with the steps that lead there. Changes the board. */
function sequelsOf(view, { board, history }, steps) {
  applyAll(board, history, steps);
  for (let round = 0; round <= MOST_ROUNDS; round++) {
    const offers = easiestOffers(board);
    const ways = offers
      .filter((offer) => canBeWritten(view, offer))
      .map((offer) => [...history.supportOf(offer), offer])
      .filter((way) => way.some((step) => steps.includes(step)));
    if (ways.length > 0 || offers.some((offer) => canBeWritten(view, offer))) return ways;
    applyAll(board, history, offers);
  }
  return [];
}

/** A hint of these steps, open at the page of `own`. Bookkeeping on the way gets no page. */
export function readingOf(view, steps, own) {
  const told = steps.filter((step) => !step.routine || step === own || step === lastOf(steps));
  const pages = told.map((step) => ({
    ...(step.inFull?.() ?? step),
    conclusions: step.conclusions.filter((fact) => isNews(view, fact)),
  }));
  return { hint: { pages, steps, groundwork: [], realSpots: [], wrong: null }, page: told.indexOf(own) };
}

/** Every use of the technique counts. So does the move that one opens up, where it makes no real mark itself. */
function answersAt(view, technique) {
  const known = settle(view, technique);
  const { board, history } = known;
  const uses = board.stages
    .filter((stage) => stage.techniques.some(({ id }) => id === technique))
    .flatMap((stage) => briefOffersOf(board, stage, MOST_OFFERS))
    .filter((step) => step.technique === technique)
    .sort((a, b) => a.tier - b.tier || evidenceSize(a) - evidenceSize(b));
  const direct = uses.map((step) => [...history.supportOf(step), step]);
  const preparing = uses.filter((step) => realMarksOf(board, step).length === 0);
  const sequels = preparing.length > 0 ? sequelsOf(view, known, preparing) : [];
  return [...direct, ...sequels].flatMap((way) => {
    const own = way.find((step) => uses.includes(step));
    return editsOfStep(view, lastOf(way)).map((edit) => ({ edit, reading: () => readingOf(view, way, own) }));
  });
}

/**
 * The plainest way to a move by a position's technique, and the `rivals`: moves of other techniques that are as easy.
 * Null if something easier is on offer, or if the technique leads to nothing that can be written.
 */
export function plainestWayAt({ technique, puzzle, cells }) {
  const view = viewOf(puzzle, cells);
  const known = settle(view, technique);
  const uses = known.offers.filter((step) => step.technique === technique);
  if (uses.length === 0) return null;
  const direct = uses.filter((step) => canBeWritten(view, step));
  const ways = direct.map((step) => [...known.history.supportOf(step), step]);
  const steps = cheapest(
    ways.length > 0 ? ways : sequelsOf(view, known, uses),
    (way) => 100 * way.length + evidenceSize(lastOf(way)),
  );
  const rivals = known.offers.filter((step) => step.technique !== technique && canBeWritten(view, step));
  return steps ? { view, steps, own: steps.find((step) => uses.includes(step)), rivals } : null;
}

/**
 * @param {import('./positions.js').Position} position
 * @returns {Exercise}
 */
export function exerciseOf(position) {
  const { view, steps, own } = plainestWayAt(position);
  const reading = readingOf(view, steps, own);
  const moves = editsOfStep(view, lastOf(steps));
  const plainest = moves.map((edit) => ({ edit, reading: () => reading }));
  let answers;
  return {
    game: gameAt(position),
    reading,
    moves,
    answers: () => (answers ??= [...plainest, ...answersAt(view, position.technique)]),
  };
}

/**
 * What an exercise is begun with, if not the ordinary mark: 'notes', 'claims' or 'helper'. Where the step supposes a mark, the
 * palette would give away which.
 */
export function firstToolOf({ game, moves, reading: { hint } }) {
  const [[layer]] = moves;
  if (layer !== MARKS) return LAYERS[layer];
  const { helperMark } = typeById(game.puzzle.type).input;
  return moves.every(([, , mark]) => mark === helperMark) && !lastOf(hint.pages).walk ? 'helper' : null;
}
