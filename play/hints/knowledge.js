import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { lastSpot, withEdits } from '../game.js';
import { nextSteps } from './nextSteps.js';
import { mendingOf, wrongMarksOf } from './wrongMarks.js';

/** Marks and claims are premises. Notes may be partial, so they never are. */
export function assumeWritten(board, { marks, claims }) {
  const claimed = claims.flatMap((claim, cell) => (claim === 0 ? [] : [board.factOfClaim(cell, claim)]));
  return board.loadMarks(marks).assume(claimed);
}

/** What a player knows: a `view` of all that is right on their board, the `wrong` rest, and the way on from there. */
export function knowledgeOf(game) {
  const { puzzle } = game;
  const type = typeById(puzzle.type);
  const board = boardOf(type, puzzle);
  const wrong = wrongMarksOf(game, board);
  const cells = wrong.reduce((mended, one) => withEdits(mended, [mendingOf(mended, one)]), game.cells);
  const view = { type, puzzle, ...cells, board: assumeWritten(board, cells) };
  const near = type.input.placeOfSpot(puzzle, lastSpot(game));
  const wayOn = (allows) => nextSteps(view, assumeWritten(boardOf(type, puzzle), cells), { near, allows });
  return { view, wrong, wayOn };
}
