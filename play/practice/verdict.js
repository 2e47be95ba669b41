import { CLAIMS, editsToRedo, LAYERS, MARKS, NOTES, play, undoTo } from '../game.js';
import { findHint } from '../hints/hint.js';
import { wrongMarksOf } from '../hints/wrongMarks.js';
import { missingNotes } from '../notes.js';

/**
 * @typedef {object} Verdict What a player has done on an exercise's board.
 * @property {'open' | 'found' | 'other' | 'wrong'} kind `other` is a right move that the step does not make.
 * @property {import('../game.js').Edit[]} [left] Once found: those of the exercise's `moves` that are not yet made.
 * @property {() => import('../hints/reading.js').Reading} [reading] Why what was found is right, or what is wrong is wrong.
 */

/** Where no short argument refutes a wrong mark, the step that belongs in its place does. */
function readingOfWrong(exercise, game) {
  const hint = findHint(game);
  const [page] = hint.pages;
  const isInItsPlace = ({ edit: [layer, index] }) => layer === hint.wrong.layer && index === hint.wrong.index;
  const answer = page.key === 'unexplained' && exercise.answers().find(isInItsPlace);
  const pages = answer ? [{ ...page, key: 'practised' }, ...answer.reading().hint.pages] : [page];
  return { hint: { ...hint, pages }, page: 0 };
}

/**
 * @param {import('./exercise.js').Exercise} exercise
 * @param {import('../../engine/board.js').Board} board Any board of the puzzle.
 * @returns {Verdict}
 */
export function verdictOn(exercise, game, board) {
  if (wrongMarksOf(game, board).length > 0) return { kind: 'wrong', reading: () => readingOfWrong(exercise, game) };
  const { cells } = game;
  // Only a note that was struck by hand counts: one that a digit cleared shows nothing.
  const { struck } = missingNotes(game, board);
  const isNew = (layer) => (value, index) => value !== 0 && value !== exercise.game.cells[LAYERS[layer]][index];
  if (!struck.some(Boolean) && ![MARKS, CLAIMS].some((layer) => cells[LAYERS[layer]].some(isNew(layer)))) {
    return { kind: 'open' };
  }
  const isMade = ([layer, index, value]) =>
    layer === NOTES ? ((struck[index] >> value) & 1) === 1 : cells[LAYERS[layer]][index] === value;
  const answer = exercise.answers().find(({ edit }) => isMade(edit));
  if (!answer) return { kind: 'other' };
  return { kind: 'found', left: exercise.moves.filter((edit) => !isMade(edit)), reading: answer.reading };
}

/** The game as if its first `count` moves had written nothing wrong. Of a wrong move, the right marks stay. */
export function withoutWrongMoves(game, board, count) {
  const isRight = (position) => wrongMarksOf(position, board).length === 0;
  if (isRight(game)) return game;
  function replay(kept, edits, index) {
    const next = play(kept, edits);
    if (index >= count || isRight(next)) return next;
    const marks = edits.filter(([layer, , value]) => layer === MARKS && value !== 0);
    return play(
      kept,
      marks.filter((edit) => isRight(play(kept, [edit]))),
    );
  }
  return game.undoStack.map(editsToRedo).reduce(replay, { ...undoTo(game, 0), redoStack: [] });
}
