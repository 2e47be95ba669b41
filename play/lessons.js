import { advance, TOP_TIER } from '../engine/solve.js';
import { explainPending } from '../engine/steps.js';
import { puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { blankCells, MARKS, newGame, withEdits } from './game.js';
import { applyHint, findHint } from './hints/hint.js';
import { marksOfStep } from './hints/nextSteps.js';
import { ladderPuzzle } from './ladder.js';

/**
 * @typedef {object} Lesson Moves on a real board. The techniques themselves find them, so they cannot drift from the hints.
 * @property {import('../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {{before: Cells, page: import('../engine/steps.js').Step, after: Cells}[]} steps
 */

const TUTORIAL_MOVES = 3;

/** The techniques that a type's Ladder uses, from easy to hard. */
export const lessonIds = (type) => Object.keys(LADDERS[type].techniques);

const withStep = (board, cells, step) =>
  withEdits(
    cells,
    marksOfStep(board, step).map((mark) => [MARKS, ...mark]),
  );

/** @returns {Lesson} The first use of a technique in the small level that shows it best. */
export function techniqueLesson(type, id) {
  const puzzle = ladderPuzzle(type, LADDERS[type].techniques[id].lessonLevel);
  const board = boardOf(typeById(type), puzzle);
  let cells = blankCells(puzzle);
  const steps = [];
  const observe = (whatIf) => {
    const page = whatIf ?? explainPending(board);
    const before = cells;
    cells = withStep(board, before, page);
    if (page.technique === id) steps.push({ before, page, after: cells });
  };
  while (steps.length === 0 && advance(board, TOP_TIER, Infinity, observe));
  return { puzzle, steps };
}

/** @returns {Lesson & {solved: Cells}} The first few hints of a tiny puzzle that is in no Ladder, and its finished board. */
export function tutorialOf(type) {
  const identity = { id: `tutorial-${type}`, type, difficulty: 'easy', source: 'free', seed: 'tutorial' };
  const puzzle = puzzleOf(identity, unpackBlock(LADDERS[type].tutorial));
  const steps = [];
  let game = newGame(puzzle);
  for (let hint = findHint(game); hint; hint = findHint(game)) {
    const before = game.cells;
    game = applyHint(game, hint);
    steps.push({ before, page: hint.pages[hint.pages.length - 1], after: game.cells });
  }
  return { puzzle, steps: steps.slice(0, TUTORIAL_MOVES), solved: game.cells };
}
