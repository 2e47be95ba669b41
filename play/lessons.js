import { nextExplainedStep } from '../engine/solve.js';
import { applyStep } from '../engine/steps.js';
import { puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { blankCells, MARKS, newGame, withEdits } from './game.js';
import { applyHint, findHint } from './hints/hint.js';
import { marksOfStep } from './hints/chain.js';
import { ladderPuzzle } from './bundled.js';
import { LEVELS } from './ladder.js';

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

function firstUse(puzzle, id) {
  const board = boardOf(typeById(puzzle.type), puzzle);
  let before = blankCells(puzzle);
  while (board.open > 0) {
    const page = nextExplainedStep(board);
    if (page.technique === id) return { puzzle, steps: [{ before, page, after: withStep(board, before, page) }] };
    before = withStep(board, before, applyStep(board, page));
  }
  return null;
}

/** @returns {Lesson} The first use of a technique in the level that was packed for it, or in the next one that needs it. */
export function techniqueLesson(type, id) {
  const { lessonLevel, firstLevel } = LADDERS[type].techniques[id];
  for (const level of [lessonLevel, ...LEVELS.slice(firstLevel - 1)]) {
    const lesson = firstUse(ladderPuzzle(type, level), id);
    if (lesson) return lesson;
  }
  throw new Error(`No ${type} level uses "${id}"`);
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
  // Dots and crosses are no part of a solution, and the rules do not mention them.
  const marks = game.cells.marks.map((mark) => (mark === typeById(type).input.helperMark ? 0 : mark));
  return { puzzle, steps: steps.slice(0, TUTORIAL_MOVES), solved: { ...game.cells, marks } };
}
