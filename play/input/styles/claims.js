import { CLAIMS } from '../../game.js';
import { cellsBetween, cornerToCorner } from './rectangles.js';

const remove = (view, cells) => cells.map((cell) => [CLAIMS, cell, 0]);

/** The number that a cell is or is claimed for, or -1. */
const ownerOf = ({ board, claims: claimed }, cell) => (board.isNumber(cell) ? cell : claimed[cell] - 1);

/** A rectangle that holds a number and a cell holds all between them, so all are claimed. Either end may give the number. */
function draw(view, first, last) {
  const [from, to] = ownerOf(view, first) < 0 ? [last, first] : [first, last];
  const owner = ownerOf(view, from);
  if (owner < 0) return [];
  return cellsBetween(view, owner, to).flatMap((cell) =>
    view.board.isNumber(cell) ? [] : [[CLAIMS, cell, owner + 1]],
  );
}

/** The Claim tool. */
export const claims = cornerToCorner({ draw, remove, tapCell: (view, cell) => remove(view, [cell]) });
