import { cheapest } from '../../engine/lists.js';
import { LAYERS, withEdits } from '../game.js';
import { viewOf } from '../judge.js';
import { playWithNotes } from '../notes.js';
import { withBookkeeping } from './bookkeeping.js';
import { isNews, marksOfStep, realMarksOf } from './chain.js';
import { knowledgeOf } from './knowledge.js';
import { editsOfFacts } from './writing.js';
import { mendingOf, movesBeforeWrong, wrongMarkPage } from './wrongMarks.js';

/**
 * @typedef {object} Hint Worked out for one board.
 * @property {import('../../engine/steps.js').Step[]} pages
 * @property {import('../../engine/steps.js').Step[]} steps The pages and the bookkeeping between them.
 * @property {import('../../engine/steps.js').Step[]} groundwork What it rests on that the player's notes already show.
 * @property {() => Hint} [withGroundwork] The same hint, with pages for its groundwork too.
 * @property {number[]} realSpots Where it ends in real marks.
 * @property {import('./wrongMarks.js').Wrong & {canUndo: boolean} | null} wrong What it points out, instead of a step.
 * @property {import('../game.js').Cells} cells The board that it is true of.
 */

function inFull(step, { notes }) {
  const full = step.inFull?.() ?? step;
  return { ...full, walk: full.walk?.flatMap((stop) => stop.forNotes?.(notes) ?? stop) };
}

function wrongMarkHint(game, { view, wrong: all }) {
  const wrong = cheapest(all, (one) => movesBeforeWrong(game, one));
  const pages = [wrongMarkPage(view, wrong, all.length - 1)];
  const canUndo = movesBeforeWrong(game, wrong) >= 0;
  return { pages, steps: [], groundwork: [], realSpots: [], wrong: { ...wrong, canUndo }, cells: game.cells };
}

/** A hint for the board as it stands: its earliest wrong mark, or else the next step. Null if it is solved. */
export function findHint(game) {
  const knowledge = knowledgeOf(game);
  if (knowledge.wrong.length > 0) return wrongMarkHint(game, knowledge);
  const { view } = knowledge;
  const chain = knowledge.wayOn();
  if (!chain) return null;
  const { steps, proof } = chain;
  const isUnseenMarking = (step) =>
    steps.includes(step) && !chain.pages.includes(step) && marksOfStep(view.board, step).length > 0;
  const pages = chain.pages.map((step) => {
    const page = { ...inFull(step, view), conclusions: step.conclusions.filter((fact) => isNews(view, fact)) };
    return withBookkeeping(view, page, chain.supportOf(step).filter(isUnseenMarking));
  });
  const groundwork = proof.filter((step) => !steps.includes(step));
  const realSpots = realMarksOf(view.board, pages[pages.length - 1]).map(([spot]) => spot);
  const hint = { pages, steps, groundwork, realSpots, wrong: null, cells: game.cells };
  const pagesOf = (step) =>
    groundwork.includes(step) ? [inFull(step, view)] : (pages[chain.pages.indexOf(step)] ?? []);
  return { ...hint, withGroundwork: () => ({ ...hint, pages: proof.flatMap(pagesOf), groundwork: [] }) };
}

function editsOfHint(view, { wrong }, steps) {
  const facts = steps.flatMap((step) => step.conclusions);
  return wrong ? [mendingOf(view, wrong)] : editsOfFacts(view, facts);
}

/** Takes back the hint's wrong mark, or writes its conclusion and all that leads to it, as one move. */
export function applyHint(game, hint) {
  const view = viewOf(game.puzzle, game.cells);
  return playWithNotes(game, view.board, editsOfHint(view, hint, hint.steps));
}

/** Whether an open hint can stay open: the player has yet to write all that it says, and has changed nothing else. */
export function isBeingFollowed({ puzzle, cells }, hint) {
  if (hint.wrong) return false;
  const view = viewOf(puzzle, hint.cells);
  const applied = withEdits(hint.cells, editsOfHint(view, hint, hint.steps));
  const isOnTheWay = (name) =>
    cells[name].every(
      (value, index) => value === hint.cells[name][index] || applied[name][index] !== hint.cells[name][index],
    );
  const point = editsOfHint(view, hint, hint.pages.slice(-1));
  const isLacking = ([layer, index]) => cells[LAYERS[layer]][index] !== applied[LAYERS[layer]][index];
  return LAYERS.every(isOnTheWay) && point.some(isLacking);
}
