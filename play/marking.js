import { overlap } from '../puzzles/common/places.js';
import { cellsOf, MARKS, NOTES, withEdits } from './game.js';
import { mistakesOf, viewOf } from './judge.js';

/** A digit clears the notes that it rules out, unless it is itself a mistake. */
function tidyNotes(view, cell, digit) {
  const { puzzle, board, notes } = view;
  const noted = board.cellsRuledOutBy(cell, digit).filter((other) => (notes[other] >> digit) & 1);
  if (noted.length === 0) return [];
  const after = viewOf(puzzle, withEdits(cellsOf(view), [[MARKS, cell, digit]]));
  const isMistake = mistakesOf(after).some(({ premises }) => premises.some(([slot]) => slot === cell));
  return isMistake ? [] : noted.map((other) => [NOTES, other, notes[other] & ~(1 << digit)]);
}

/** A rectangle replaces those that it overlaps. */
function removeOverlapped({ type, puzzle, marks }, spot, mark) {
  const place = type.input.placeOfSpot(puzzle, spot, mark);
  return marks.flatMap((other, at) =>
    other && overlap(place, type.input.placeOfSpot(puzzle, at, other)) ? [[MARKS, at, 0]] : [],
  );
}

const SIDE_EFFECTS = { digits: tidyNotes, rectangles: removeOverlapped };

/** The edits that writing one mark makes, with the tidying that goes with it. A locked spot takes none. */
export function editsOfMark(view, spot, mark) {
  if (view.locked[spot]) return [];
  const tidying = mark === 0 ? [] : (SIDE_EFFECTS[view.type.input.style]?.(view, spot, mark) ?? []);
  return [...tidying, [MARKS, spot, mark]];
}
