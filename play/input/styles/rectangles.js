import { contains } from '../../../puzzles/common/places.js';
import { cellsOf, withEdits } from '../../game.js';
import { mistakesOf, viewOf } from '../../judge.js';
import { editsOfMark } from '../../marking.js';
import { gridOfView, onCells, writeAll } from './common.js';

/** The rectangle that has two cells as opposite corners. */
export function placeBetween(view, a, b) {
  const [from, to] = [a, b].map(gridOfView(view).placeOf);
  const [x, y] = [Math.min(from.x, to.x), Math.min(from.y, to.y)];
  return { x, y, w: Math.abs(from.x - to.x) + 1, h: Math.abs(from.y - to.y) + 1 };
}

export function cellsBetween(view, a, b) {
  const place = placeBetween(view, a, b);
  return [...view.tints.keys()].filter((cell) => contains(place, gridOfView(view).placeOf(cell)));
}

/** The top left cell of the rectangle that covers a cell, or -1. */
export function rectangleOver(view, cell) {
  const place = gridOfView(view).placeOf(cell);
  return view.marks.findIndex((mark, corner) => mark !== 0 && contains(placeBetween(view, corner, mark - 1), place));
}

function remove(view, cells) {
  const corners = cells.map((cell) => rectangleOver(view, cell)).filter((corner) => corner >= 0);
  return writeAll(view, corners, 0);
}

function draw(view, a, b) {
  const { x, y, w, h } = placeBetween(view, a, b);
  const { cellAt } = gridOfView(view);
  return editsOfMark(view, cellAt(x, y), cellAt(x + w - 1, y + h - 1) + 1);
}

/** Removes the cell's rectangle. A bare cell gets one of its own only where that breaks no rule, so a stray tap is harmless. */
function tapCell(view, cell) {
  if (rectangleOver(view, cell) >= 0) return remove(view, [cell]);
  const edits = draw(view, cell, cell);
  return mistakesOf(viewOf(view.puzzle, withEdits(cellsOf(view), edits))).length > mistakesOf(view).length ? [] : edits;
}

/** A style whose strokes `draw` between their two ends. The other mark is to `remove`. */
export function cornerToCorner(ways) {
  function stroke(view, path, other) {
    const [first, last] = [path[0], path[path.length - 1]];
    if (other) return ways.remove(view, path);
    if (path.length === 1) return ways.tapCell(view, first);
    return first === last ? [] : ways.draw(view, first, last);
  }
  const erase = (view, { cursor }) => ({ edits: ways.remove(view, [cursor]), hand: { anchor: null } });
  return {
    ...onCells,
    stroke,
    anchors: true,
    hasTools: true,
    select(view, { cursor, anchor, other }) {
      if (other) return erase(view, { cursor });
      if (anchor === null) return { hand: { anchor: cursor } };
      return { edits: stroke(view, anchor === cursor ? [cursor] : [anchor, cursor], false), hand: { anchor: null } };
    },
    other: erase,
    erase,
  };
}

export const rectangles = cornerToCorner({ draw, remove, tapCell });
