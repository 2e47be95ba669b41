import { contains } from '../../../puzzles/common/places.js';
import { CLAIMS } from '../../game.js';
import { gridOfView } from './common.js';
import { cornerToCorner, placeBetween } from './rectangles.js';

const remove = (view, cells) => cells.map((cell) => [CLAIMS, cell, 0]);

/** The number that a cell is or is claimed for, or -1. */
const ownerOf = ({ board, claims: claimed }, cell) => (board.isNumber(cell) ? cell : claimed[cell] - 1);

/** A rectangle that holds a number and a cell holds all between them, so all are claimed. Either end may give the number. */
function draw(view, first, last) {
  const [from, to] = ownerOf(view, first) < 0 ? [last, first] : [first, last];
  const owner = ownerOf(view, from);
  if (owner < 0) return [];
  const place = placeBetween(view, owner, to);
  const isTaken = (cell) => !view.board.isNumber(cell) && contains(place, gridOfView(view).placeOf(cell));
  return view.claims.flatMap((_, cell) => (isTaken(cell) ? [[CLAIMS, cell, owner + 1]] : []));
}

/** The Claim tool. */
export const claims = cornerToCorner({ draw, remove, tapCell: (view, cell) => remove(view, [cell]) });
