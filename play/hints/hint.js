import { cheapest } from '../../engine/lists.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { lastSpot, MARKS, movesBefore, NOTES, play, PROVEN, withEdits } from '../game.js';
import { viewOf } from '../judge.js';
import { editsOfMark } from '../marking.js';
import { isNews, isRealMark, nextSteps } from './nextSteps.js';
import { sortMarks, wrongMarkPage } from './wrongMarks.js';

/**
 * @typedef {object} Hint
 * @property {import('../../engine/steps.js').Step[]} pages
 * @property {import('../../engine/steps.js').Step[]} steps The pages and the bookkeeping between them.
 * @property {{spot: number, mark: number} | null} wrong The wrong mark that the hint is about, if it is about one.
 * @property {{marks: number[], proven: number[], spot: number}} request All that is needed to find it again: a game's `hint`.
 */

/** A board that knows the clues, some right marks and what earlier hints proved. */
export function knownBoard(puzzle, marks, proven) {
  const facts = proven.flatMap((mask, slot) => (mask === 0 ? [] : [[slot, mask]]));
  return boardOf(typeById(puzzle.type), puzzle).loadMarks(marks).assume(facts);
}

function hintFor(puzzle, request) {
  const { marks, proven, spot } = request;
  const sorted = sortMarks(puzzle, marks);
  if (sorted.wrongSpots.length > 0) {
    const pages = [wrongMarkPage(puzzle, sorted, spot, marks[spot])];
    return { pages, steps: [], wrong: { spot, mark: marks[spot] }, request };
  }
  const board = knownBoard(puzzle, marks, proven);
  const chain = nextSteps(board, puzzle, { near: board.type.input.placeOfSpot(puzzle, spot) });
  const pages =
    chain &&
    [...chain.pages]
      .reverse()
      .map((page) => page.inFull?.() ?? page)
      .reverse();
  return chain && { ...chain, pages, wrong: null, request };
}

/** A new hint for the board as it stands: its earliest wrong mark, or else the next step. Null if it is solved. */
export function findHint(game) {
  const { marks, proven } = game.cells;
  const { wrongSpots } = sortMarks(game.puzzle, marks);
  const spot = cheapest(wrongSpots, (wrong) => movesBefore(game, wrong)) ?? lastSpot(game);
  return hintFor(game.puzzle, { marks, proven, spot });
}

/** Whether the player has yet to act on a hint: its wrong mark is still there, or its conclusion is not. */
export function isHintPending({ puzzle, cells }, hint) {
  if (hint.wrong) return cells.marks[hint.wrong.spot] === hint.wrong.mark;
  const board = knownBoard(puzzle, sortMarks(puzzle, cells.marks).rightMarks, cells.proven);
  const { conclusions } = hint.pages[hint.pages.length - 1];
  const realOnes = conclusions.filter((fact) =>
    [board.markOfFact(...fact)].some((mark) => mark && isRealMark(board, mark)),
  );
  return (realOnes.length > 0 ? realOnes : conclusions).some((fact) => isNews(board, fact));
}

/** The hint last paid for, which is free to read again while it is pending. */
export const paidHint = (game) => game.hint && hintFor(game.puzzle, game.hint);

function editsOfFact(view, [slot, mask]) {
  const mark = view.board.markOfFact(slot, mask);
  if (mark) return editsOfMark(view, ...mark);
  const proven = (view.proven[slot] || ~0) & mask;
  if (slot >= view.notes.length || view.marks[slot] !== 0) return [[PROVEN, slot, proven]];
  // An elimination shows in the notes, which are pencilled in if the player has none left there.
  const candidates = view.board.slots[slot] & proven & ~view.board.unwritten;
  return [
    [PROVEN, slot, proven],
    [NOTES, slot, view.notes[slot] & mask || candidates],
  ];
}

/** Removes the hint's wrong mark, or writes its conclusion and groundwork, as one move. */
export function applyHint(game, hint) {
  const edits = hint.wrong ? [[MARKS, hint.wrong.spot, 0]] : [];
  const view = viewOf(game.puzzle, game.cells);
  for (const fact of hint.steps.flatMap((step) => step.conclusions)) {
    edits.push(...editsOfFact({ ...view, ...withEdits(game.cells, edits) }, fact));
  }
  return { ...play(game, edits), hint: null };
}
