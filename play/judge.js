import { times } from '../engine/lists.js';
import { isContradictory } from '../engine/solve.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { flagsOn } from './flags/mistakes.js';
import { pencilFlagsOf } from './flags/pencils.js';

/**
 * @typedef {object} View A position, ready to be drawn, spoken or judged: the player's `marks`, `notes` and `proven`, and:
 * @property {object} type
 * @property {import('../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {import('../engine/board.js').Board} board Loaded with the marks.
 * @property {boolean[]} locked The spots that the player cannot mark.
 */

// What a puzzle's clues alone decide is worked out once, and not for every move.
const blankBoards = new WeakMap();

function blankOf(type, puzzle) {
  if (!blankBoards.has(puzzle)) {
    const model = boardOf(type, puzzle);
    blankBoards.set(puzzle, { model, locked: times(type.input.spotCount(puzzle), (spot) => model.isLocked(spot)) });
  }
  return blankBoards.get(puzzle);
}

/** @returns {View} */
export function viewOf(puzzle, cells) {
  const type = typeById(puzzle.type);
  const { model, locked } = blankOf(type, puzzle);
  const board = new type.Board(type, puzzle.width, puzzle.height).startLike(model);
  return { type, puzzle, ...cells, locked, board: board.loadMarks(cells.marks) };
}

// Every move is judged, and building a board costs more than the check.
const judgingBoards = new WeakMap();

/** A board with these marks, which holds them until the next call. */
function judgingBoardOf(puzzle, marks) {
  if (!judgingBoards.has(puzzle)) judgingBoards.set(puzzle, boardOf(typeById(puzzle.type), puzzle));
  const board = judgingBoards.get(puzzle);
  return board.start(board.clues).loadMarks(marks);
}

/**
 * The rules that the marks break. The solution plays no part. A blank that one rule bars outright counts as dotted or
 * crossed, so a player who skips helper marks is told as much as one who makes them.
 * @returns {import('./flags/mistakes.js').Flag[]}
 */
function markFlagsOf({ type, puzzle, board, marks }) {
  const barred = type.flags.ruledOut?.(board) ?? [];
  if (barred.length === 0) return flagsOn(board, board);
  const facts = barred.map((slot) => [slot, type.input.helperMark]);
  return flagsOn(judgingBoardOf(puzzle, marks).assume(facts), board);
}

/** The rules that the marks, walls and claims break. A solved board's pencils do not matter. */
export function mistakesOf(view) {
  const ofPencils = pencilFlagsOf(view);
  return ofPencils.length === 0 || isWon(view.puzzle, view.marks)
    ? markFlagsOf(view)
    : [...markFlagsOf(view), ...ofPencils];
}

/** Judged by the rules, with every blank read as a helper mark. */
export function isWon(puzzle, marks) {
  const { helperMark } = typeById(puzzle.type).input;
  const board = judgingBoardOf(
    puzzle,
    marks.map((mark) => mark || helperMark),
  );
  return board.open === 0 && !isContradictory(board);
}

/** Why a board that seems to be done is not won, as `{reason, isFinished}`. Null while it is in progress. */
function unfinishedOf(verdict) {
  const ending = verdict.view.type.flags.ending(verdict.view);
  if (!ending || verdict.isWon()) return null;
  const [reason] = ending.isFinished ? [...verdict.mistakes(), ...ending.left] : ending.left;
  return reason ? { reason, isFinished: ending.isFinished } : null;
}

/** Without a helper mark for a blank to stand for, a blank rules out a win. */
const hasBlanks = ({ type, board }) => type.input.helperMark === 0 && board.open > 0;

const areSame = (a, b) => a === b || a.every((value, index) => value === b[index]);

/**
 * Judges one puzzle's positions. A verdict is `{view, mistakes(), isWon(), unfinished()}`. The last verdict is
 * kept, so a move that was judged while the finger was down costs nothing more when it lifts.
 */
export function createJudge(puzzle) {
  let verdict = null;
  return (cells) => {
    if (verdict && Object.keys(cells).every((layer) => areSame(cells[layer], verdict.view[layer]))) return verdict;
    const view = viewOf(puzzle, cells);
    let mistakes, won;
    const fresh = {
      view,
      mistakes: () => (mistakes ??= mistakesOf(view)),
      isWon: () => (won ??= !hasBlanks(view) && isWon(puzzle, cells.marks)),
      unfinished: () => unfinishedOf(fresh),
    };
    return (verdict = fresh);
  };
}
