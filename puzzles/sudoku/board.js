import { DigitBoard, everyUnit, STRIDE, UNWRITTEN } from '../../engine/candidates/board.js';
import { blockUnit, BOX, layoutOf, lineUnits } from '../../engine/candidates/layout.js';
import { gridOf } from '../../engine/grid.js';
import { perSize, times } from '../../engine/lists.js';

/** For each box that a line passes through, or line through a box: the cells of this unit outside it, and its own beyond. */
function overlapsOf(unit, units) {
  const without = (first, second) => first.cells.filter((cell) => !second.cells.includes(cell));
  return units
    .filter((other) => (other.kind === BOX) !== (unit.kind === BOX) && without(unit, other).length < unit.cells.length)
    .map((other) => ({
      outside: without(unit, other),
      beyond: without(other, unit),
      line: Math.min(unit.kind, other.kind),
    }));
}

/** The units are the rows, the columns and then the boxes. */
export const layoutOfBoxes = perSize((boxWidth, boxHeight) => {
  const side = boxWidth * boxHeight;
  const grid = gridOf(side, side);
  const boxes = times(side, (box) => {
    const corner = { x: (box % boxHeight) * boxWidth, y: Math.floor(box / boxHeight) * boxHeight };
    return blockUnit(grid, BOX, { ...corner, w: boxWidth, h: boxHeight });
  });
  const units = [...lineUnits(grid), ...boxes];
  return { ...layoutOf(grid, units), overlaps: units.map((unit) => overlapsOf(unit, units)) };
});

/** One clue a cell, and a last one for the width of a box. */
export class SudokuBoard extends DigitBoard {
  constructor(type, side) {
    super(type, side, side, { highest: side, mostUnits: 3 * side, clueCount: side * side + 1 });
    this.overlaps = [];
    // The rows' places as last seen, and for each digit how often they have changed and when that was checked.
    this.seenPlaces = new Int32Array(side * STRIDE);
    this.digitVersions = new Int32Array(side + 1);
    this.checkedAt = new Float64Array(side + 1);
  }

  setUp() {
    this.overlaps = this.layOut().overlaps;
    this.seenPlaces.fill(-1);
    super.setUp();
  }

  versionOfDigit(digit) {
    if (this.checkedAt[digit] === this.version) return this.digitVersions[digit];
    this.checkedAt[digit] = this.version;
    const places = this.places();
    const { seenPlaces } = this;
    for (let at = digit, end = this.width * STRIDE; at < end; at += STRIDE) {
      if (seenPlaces[at] === places[at]) continue;
      seenPlaces[at] = places[at];
      this.digitVersions[digit]++;
    }
    return this.digitVersions[digit];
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

/** Every unit, of which a lost candidate wakes only the cell's box. A written digit wakes its lines too. */
export const boxesFirst = {
  ...everyUnit,
  wake(board, cell, stage) {
    const box = board.unitsOf[cell][2];
    if ((board.slots[cell] & UNWRITTEN) === 0) everyUnit.wake(board, cell, stage);
    else if (stage.queued[box] !== 1) stage.add(box);
  },
};

export const everyLine = {
  ...everyUnit,
  count: (board) => 2 * board.width,
  wake(board, cell, stage) {
    const own = board.unitsOf[cell];
    const { queued } = stage;
    if (queued[own[0]] !== 1) stage.add(own[0]);
    if (queued[own[1]] !== 1) stage.add(own[1]);
  },
};
