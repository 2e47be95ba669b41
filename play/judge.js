import { times } from '../engine/lists.js';
import { isContradictory } from '../engine/solve.js';
import { offersOf } from '../engine/steps.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';

/**
 * @typedef {object} View A position, ready to be drawn, spoken or judged: the player's `marks`, `notes` and `proven`, and:
 * @property {object} type
 * @property {import('../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {import('../engine/board.js').Board} board Loaded with the marks.
 * @property {boolean[]} locked The spots that the player cannot mark.
 */

/** @returns {View} */
export function viewOf(puzzle, cells) {
  const type = typeById(puzzle.type);
  const board = boardOf(type, puzzle);
  const locked = times(cells.marks.length, (spot) => board.isLocked(spot));
  return { type, puzzle, ...cells, locked, board: board.loadMarks(cells.marks) };
}

/** The rules that the marks break, each with the places involved. The solution plays no part. */
export function mistakesOf({ type, board }) {
  const isPlain = (broken) => !type.rules.find((rule) => rule.id === broken.technique).hidden;
  const stages = board.ruleStages.filter((stage) => stage.techniques.some((rule) => !rule.hidden));
  return offersOf(board, stages)
    .filter(isPlain)
    .map((broken) => ({ ...broken, places: evidenceOf(board, broken) }));
}

/** Where a step's or a broken rule's marks and clues lie. */
export const evidenceOf = (board, { premises, clues }) => [
  ...premises.map(([slot]) => board.placeOfSlot(slot)),
  ...clues.map((clue) => board.placeOfClue(clue)),
];

// A win is checked after every move, and building a board costs more than the check.
const judgingBoards = new WeakMap();

/** Judged by the rules, with every blank read as a helper mark. */
export function isWon(puzzle, marks) {
  const type = typeById(puzzle.type);
  const { helperMark } = type.input;
  if (!judgingBoards.has(puzzle)) judgingBoards.set(puzzle, boardOf(type, puzzle));
  const board = judgingBoards.get(puzzle);
  board.start(board.clues).loadMarks(marks.map((mark) => mark || helperMark));
  return board.open === 0 && !isContradictory(board);
}

const areSame = (a, b) => a === b || a.every((value, index) => value === b[index]);

/**
 * Judges one puzzle's positions. A verdict is `{view, mistakes(), isWon()}`, each worked out once. The last verdict is
 * kept, so a move that was judged while the finger was down costs nothing more when it lifts.
 */
export function createJudge(puzzle) {
  let verdict = null;
  return (cells) => {
    if (verdict && Object.keys(cells).every((layer) => areSame(cells[layer], verdict.view[layer]))) return verdict;
    const view = viewOf(puzzle, cells);
    let mistakes, won;
    verdict = {
      view,
      mistakes: () => (mistakes ??= mistakesOf(view)),
      isWon: () => (won ??= isWon(puzzle, cells.marks)),
    };
    return verdict;
  };
}
