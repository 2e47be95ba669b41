import { NO_CLUE, YES } from '../../engine/board.js';
import { LoopBoard } from '../../engine/lines/loop.js';
import { barsOf } from './bars.js';

export const WHITE = 0;
export const BLACK = 1;

/** The loop runs through the centres of cells, so the lattice's nodes are the cells. */
export class MasyuBoard extends LoopBoard {
  constructor(type, width, height) {
    super(type, width, height);
    this.bars = barsOf(width, height);
    this.openBars = null;
  }

  /** Once the loop is drawn through a pearl and both of its next cells. */
  isClueSettled(cell) {
    if (this.linesAt[cell] !== 2) return false;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      const edge = this.edgesAt[i];
      if (edge >= 0 && this.slots[edge] === YES && this.linesAt[this.grid.beside[i]] !== 2) return false;
    }
    return true;
  }

  // The other rules see to how the loop passes a pearl.
  isClueMet(cell) {
    return this.linesAt[cell] > 0;
  }

  hasPearl(cell) {
    return cell >= 0 && this.clues[cell] !== NO_CLUE;
  }

  /** Whichever way the loop runs through a white pearl, it parts the faces at its opposite corners. */
  linkFaces(colouring) {
    const { columnOf, rowOf } = this.grid;
    for (let cell = 0; cell < this.grid.size; cell++) {
      if (this.clues[cell] !== WHITE || this.openAt[cell] < 4) continue;
      const lowerRight = this.faces.grid.cellAt(columnOf[cell], rowOf[cell]);
      const upperRight = lowerRight - this.faces.grid.width;
      colouring.part(lowerRight, upperRight - 1, cell);
      colouring.part(lowerRight - 1, upperRight, cell);
    }
  }

  explainLink() {
    return { premises: [], values: {}, gates: [] };
  }
}
