import { unique } from '../engine/lists.js';
import { puzzleOf, unpackBlock } from '../puzzles/common/packing.js';
import { typeById } from '../puzzles/index.js';
import { LADDERS } from '../puzzles/packed/ladders.js';
import { newGame } from './game.js';
import { realMarksOf } from './hints/chain.js';
import { applyHint, findHint } from './hints/hint.js';
import { viewOf } from './judge.js';
import { editsOfStep, exerciseOf, gameAt, readingOf } from './practice/exercise.js';
import { positionCount, positionOf, techniquesOf } from './practice/positions.js';

/**
 * @typedef {object} Lesson Moves on a real board. The techniques themselves find them, so they cannot drift from the hints.
 * @property {import('../puzzles/common/puzzle.js').PuzzleDef} puzzle
 * @property {{before: Cells, page: import('../engine/steps.js').Step}[]} steps
 */

const TUTORIAL_HINTS = 3;

/** The techniques of a type that have an example, from easy to hard, after those that are to come `first`. */
export const lessonIds = (type, first = []) =>
  unique([...first, ...techniquesOf(type).map(({ id }) => id)]).filter((id) => positionCount(type, id) > 0);

/** @returns {Lesson} On the technique's smallest position, which practice leaves out. */
export function techniqueLesson(type, id) {
  const { game, reading } = exerciseOf(positionOf(type, id, 0));
  return { puzzle: game.puzzle, steps: [{ before: game.cells, page: reading.hint.pages[reading.page] }] };
}

/** One step of a hint as an Exercise, with the steps before it written in. */
function exerciseOfStep(game, steps, index) {
  const step = steps[index];
  const { puzzle, cells } = applyHint(game, { steps: steps.slice(0, index) });
  const view = viewOf(puzzle, cells);
  const reading = readingOf(view, [step], step);
  const isHelper = ([, , mark]) => mark === view.type.input.helperMark;
  const moves = editsOfStep(view, step).sort((a, b) => isHelper(a) - isHelper(b));
  const answers = moves.map((edit) => ({ edit, reading: () => reading }));
  return { game: gameAt({ puzzle, cells }), reading, moves, answers: () => answers };
}

/**
 * The first few hints of a tiny puzzle that is in no Ladder, as `exercises`, and its `solved` board. If they need dots or
 * crosses, the first step that makes only those is an exercise too.
 */
export function tutorialOf(type) {
  const identity = { id: `tutorial-${type}`, type, difficulty: 'easy', source: 'free', seed: 'tutorial' };
  const puzzle = puzzleOf(identity, unpackBlock(LADDERS[type].tutorial));
  const { helperMark, solutionMarks } = typeById(type).input;
  const exercises = [];
  let game = newGame(puzzle);
  for (let count = 0, hint; count < TUTORIAL_HINTS && (hint = findHint(game)); count++) {
    const { steps } = hint;
    const { board } = viewOf(puzzle, game.cells);
    const isHelperNew = helperMark !== 0 && exercises.length === count;
    const ofHelper = isHelperNew ? steps.slice(0, -1).findIndex((step) => realMarksOf(board, step).length === 0) : -1;
    if (ofHelper >= 0) exercises.push(exerciseOfStep(game, steps, ofHelper));
    exercises.push(exerciseOfStep(game, steps, steps.length - 1));
    game = applyHint(game, hint);
  }
  // Dots and crosses are no part of a solution, and the rules do not mention them.
  const { locked } = viewOf(puzzle, game.cells);
  const marks = solutionMarks(puzzle).map((mark, spot) => (mark === helperMark || locked[spot] ? 0 : mark));
  return { puzzle, exercises, reached: game.cells, solved: { marks } };
}

/** The kinds of mark on a board or its palette that the rules do not mention: 'notes', 'claims', or such as 'shade-dot'. */
export function optionalMarksIn(view) {
  const { helperMark, markNames, pencils } = view.type.input;
  const written = pencils.filter((layer) => view[layer].some(Boolean));
  return helperMark === 0 ? written : [Object.values(markNames).join('-'), ...written];
}
