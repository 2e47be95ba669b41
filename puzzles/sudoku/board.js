import { DigitBoard } from '../../engine/candidates/board.js';
import { blockUnit, BOX, layoutOf, lineUnits } from '../../engine/candidates/layout.js';
import { gridOf } from '../../engine/grid.js';
import { perSize, times } from '../../engine/lists.js';

/** The units are the rows, the columns and then the boxes. */
export const layoutOfBoxes = perSize((boxWidth, boxHeight) => {
  const side = boxWidth * boxHeight;
  const grid = gridOf(side, side);
  const boxes = times(side, (box) => {
    const corner = { x: (box % boxHeight) * boxWidth, y: Math.floor(box / boxHeight) * boxHeight };
    return blockUnit(grid, BOX, { ...corner, w: boxWidth, h: boxHeight });
  });
  return layoutOf(grid, [...lineUnits(grid), ...boxes]);
});

/** One clue a cell, and a last one for the width of a box. */
export class SudokuBoard extends DigitBoard {
  constructor(type, side) {
    super(type, side, side, { highest: side, mostUnits: 3 * side, clueCount: side * side + 1 });
  }

  boxWidth() {
    return this.clues[this.answerCount];
  }

  boxHeight() {
    return this.width / this.boxWidth();
  }

  /** Counted from 0 in reading order. */
  boxOf(cell) {
    return this.unitsOf[cell][2] - 2 * this.width;
  }

  layOut() {
    return layoutOfBoxes(this.boxWidth(), this.boxHeight());
  }

  sees(cell, other) {
    const own = this.unitsOf[cell];
    const theirs = this.unitsOf[other];
    return cell !== other && (own[0] === theirs[0] || own[1] === theirs[1] || own[2] === theirs[2]);
  }

  canDropClue(clue) {
    return clue < this.answerCount;
  }
}
