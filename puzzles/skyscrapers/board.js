import { NO_CLUE } from '../../engine/board.js';
import { DigitBoard, UNWRITTEN } from '../../engine/candidates/board.js';
import { layoutOf, lineUnits } from '../../engine/candidates/layout.js';
import { gridOf } from '../../engine/grid.js';
import { perSize } from '../../engine/lists.js';

/** A view is a line as one of its two clues sees it: `2 * line` from the left or top, and the next from the other end. */
const geometryOf = perSize((side) => {
  const grid = gridOf(side, side);
  const layout = layoutOf(grid, lineUnits(grid));
  return { layout, views: layout.units.flatMap(({ cells }) => [cells, [...cells].reverse()]) };
});

/** The view from each side's first clue, for a board of this side. The next clue along is 2 further. */
export const firstViews = (side) => ({ top: 2 * side, bottom: 2 * side + 1, left: 0, right: 1 });

/** One clue a cell, and then one a view. */
export class SkyscrapersBoard extends DigitBoard {
  constructor(type, side) {
    super(type, side, side, { highest: side, mostUnits: 2 * side, clueCount: side * side + 4 * side });
    this.views = geometryOf(side, side).views;
    this.tallest = 1 << side;
  }

  layOut() {
    return geometryOf(this.width, this.width).layout;
  }

  /** How many buildings a view must show, or NO_CLUE. */
  wanted(view) {
    return this.clues[this.answerCount + view];
  }

  hasClue(view) {
    return this.wanted(view) !== NO_CLUE;
  }

  /** A cell's written height, or its candidates. */
  heightsAt(cell) {
    return this.slots[cell] & ~UNWRITTEN;
  }

  /** How many cells are written before the first empty one, or up to and including the tallest building. */
  frontLength(view) {
    const cells = this.views[view];
    for (let i = 0; i < cells.length; i++) {
      if ((this.slots[cells[i]] & UNWRITTEN) !== 0) return i;
      if (this.slots[cells[i]] === this.tallest) return i + 1;
    }
    return cells.length;
  }

  /** The heights that are seen among a view's first `length` cells, which are written, as bits. */
  seenAmong(view, length) {
    const cells = this.views[view];
    let seen = 0;
    for (let i = 0; i < length; i++) if (this.slots[cells[i]] > seen) seen |= this.slots[cells[i]];
    return seen;
  }

  /** Whether everything that a view shows is written. */
  isViewKnown(view) {
    const length = this.frontLength(view);
    return length > 0 && this.slots[this.views[view][length - 1]] === this.tallest;
  }

  isClueSettled(clue) {
    return clue < this.answerCount ? super.isClueSettled(clue) : this.isViewKnown(clue - this.answerCount);
  }

  placeOfClue(clue) {
    if (clue < this.answerCount) return this.grid.placeOf(clue);
    const view = clue - this.answerCount;
    const along = (view >> 1) % this.width;
    const outside = view & 1 ? this.width : -1;
    return view < 2 * this.width ? { x: outside, y: along, w: 1, h: 1 } : { x: along, y: outside, w: 1, h: 1 };
  }
}

function wakeLine(board, line, stage) {
  if (board.hasClue(2 * line)) stage.add(2 * line);
  if (board.hasClue(2 * line + 1)) stage.add(2 * line + 1);
}

const count = (board) => board.views.length;
const wakeClue = (board, clue, stage) => wakeLine(board, (clue - board.answerCount) >> 1, stage);

/** For techniques that read a view's cells. */
export const everyView = {
  count,
  wake(board, cell, stage) {
    wakeLine(board, board.unitsOf[cell][0], stage);
    wakeLine(board, board.unitsOf[cell][1], stage);
  },
  wakeClue,
};

/** For techniques that read nothing but the clues. */
export const everyClue = { count, wake() {}, wakeClue };

/** The clue and the tinted line of a step about one view. */
export function viewEvidence(board, view) {
  const { area } = board.units[view >> 1];
  return { clues: [board.answerCount + view], area, home: area };
}
