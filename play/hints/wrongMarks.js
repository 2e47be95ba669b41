import { cheapest } from '../../engine/lists.js';
import { breaksRule, explainPending } from '../../engine/steps.js';
import { refute } from '../../engine/whatIf.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { contains } from '../../puzzles/common/places.js';
import { wallsOf } from '../../puzzles/common/walls.js';
import { typeById } from '../../puzzles/index.js';
import { CLAIMS, MARKS, movesBefore, NOTES, undoTo, WALLS } from '../game.js';
import { missingNotes } from '../notes.js';

/**
 * The one use that hints have for the solution: telling what is wrong on a board from what is right.
 * @typedef {object} Wrong A mark, claim or wall that cannot be right, or a true digit that was struck out.
 * @property {number} layer
 * @property {number} index
 * @property {number} value What is written there, or the bit of it that is wrong.
 * @property {import('../../engine/grid.js').Place} place
 */

export const WRONG_MARK = 'wrong-mark';
const MOST_STOPS = 8;

function wrongClaims({ puzzle, cells: { claims, marks } }, { grid, type }, solution) {
  const rectangles = solution.flatMap((mark, spot) =>
    claims.length > 0 && mark
      ? [{ place: type.input.placeOfSpot(puzzle, spot, mark), isDrawn: marks[spot] === mark }]
      : [],
  );
  return claims.flatMap((value, index) => {
    const place = grid.placeOf(index);
    const own = value && rectangles.find((rectangle) => contains(rectangle.place, place));
    // A drawn rectangle hides the claims under it.
    return own && !own.isDrawn && !contains(own.place, grid.placeOf(value - 1))
      ? [{ layer: CLAIMS, index, value, place }]
      : [];
  });
}

const wrongWalls = ({ cells: { walls } }, { grid }, solution) =>
  wallsOf(walls, grid)
    .filter(({ cell, beyond }) => solution[cell] === solution[beyond])
    .map(({ cell, bit, place }) => ({ layer: WALLS, index: cell, value: bit, place }));

function struckDigits(game, board, solution) {
  const { marks, notes } = game.cells;
  const lacksTruth = (cell) => marks[cell] === 0 && notes[cell] !== 0 && (notes[cell] & (1 << solution[cell])) === 0;
  if (!notes.some((_, cell) => lacksTruth(cell))) return [];
  return missingNotes(game, board).struck.flatMap((bits, index) => {
    const value = bits & (1 << solution[index]);
    return value && lacksTruth(index) ? [{ layer: NOTES, index, value, place: board.grid.placeOf(index) }] : [];
  });
}

/** @returns {Wrong[]} `board` is any board of the puzzle. */
export function wrongMarksOf(game, board) {
  const { puzzle, cells } = game;
  const { input } = typeById(puzzle.type);
  const solution = input.solutionMarks(puzzle);
  const marks = cells.marks.flatMap((value, index) =>
    value === 0 || value === solution[index]
      ? []
      : [{ layer: MARKS, index, value, place: input.placeOfSpot(puzzle, index, value) }],
  );
  return [...marks, ...[wrongClaims, wrongWalls, struckDigits].flatMap((find) => find(game, board, solution))];
}

/** How many moves were played before it was made, or -1 if the history does not say. */
export const movesBeforeWrong = (game, { layer, index, value }) =>
  movesBefore(game, layer, index, layer === NOTES || layer === WALLS ? value : ~0);

/** The edit that takes one back. */
export function mendingOf({ notes, walls }, { layer, index, value }) {
  if (layer === NOTES) return [NOTES, index, notes[index] | value];
  return [layer, index, layer === WALLS ? walls[index] & ~value : 0];
}

/** Undoes to the last board that had nothing wrong on it. */
export function undoWrongMarks(game) {
  const board = boardOf(typeById(game.puzzle.type), game.puzzle);
  const earliest = (position) =>
    cheapest(
      wrongMarksOf(position, board)
        .map((wrong) => movesBeforeWrong(position, wrong))
        .filter((count) => count >= 0),
      Number,
    );
  let position = game;
  for (let kept = earliest(position); kept !== undefined; kept = earliest(position)) position = undoTo(position, kept);
  return position;
}

function brokenRule({ type, puzzle, marks }, { index, value }) {
  const board = boardOf(type, puzzle).loadMarks(marks.map((right, spot) => (spot === index ? value : right)));
  const broken = breaksRule(board) && explainPending(board);
  return broken && { ...broken, key: 'breaks', values: {}, broken };
}

function shortRefutation({ board }, fact) {
  const whatIf = fact && !board.isDecided(fact[0]) && refute(board, ...fact);
  return whatIf && whatIf.walk.length <= MOST_STOPS && { ...whatIf, key: 'leads' };
}

const REASONS = {
  [MARKS]: (view, wrong) =>
    brokenRule(view, wrong) || shortRefutation(view, view.board.factOfMark(wrong.index, wrong.value)),
  [CLAIMS]: (view, { index, value }) => shortRefutation(view, view.board.factOfClaim(index, value)),
  [WALLS]: () => ({ key: 'wall' }),
  [NOTES]: (view, { value }) => ({ key: 'struck', values: { digit: 31 - Math.clz32(value) } }),
};

/** The page that points one out, with a `target` instead of conclusions. `view` holds only the right marks. */
export const wrongMarkPage = (view, wrong, otherWrongMarks) => ({
  ...{ key: 'unexplained', values: {}, premises: [], clues: [], area: [] },
  ...REASONS[wrong.layer](view, wrong),
  technique: WRONG_MARK,
  conclusions: [],
  target: wrong.place,
  otherWrongMarks,
});
