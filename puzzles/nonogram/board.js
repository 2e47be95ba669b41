import { bitIndexes, lowestBitIndex } from '../../engine/bits.js';
import { Board, YES } from '../../engine/board.js';
import { range, sum, times } from '../../engine/lists.js';
import { Line } from './line.js';

/** The room that one number of a clue takes in the margin, in cells. */
export const clueWidth = (number) => 0.36 + 0.32 * String(number).length;
export const CLUE_HEIGHT = 0.74;
export const CLUE_GAP = 0.08;

/** The clues hold each line's number of runs (rows, then columns), and then each line's runs. */
export function clueLayoutOf(width, height) {
  const lineCount = width + height;
  // One more than can fit, so that a clue that is far too long stays too long.
  const stride = ((Math.max(width, height) + 1) >> 1) + 1;
  return { lineCount, stride, clueCount: lineCount * (stride + 1) };
}

/** One slot a cell. */
export class NonogramBoard extends Board {
  constructor(type, width, height) {
    const { lineCount, stride, clueCount } = clueLayoutOf(width, height);
    super(type, width, height, { slotCount: width * height, clueCount });
    this.lineCount = lineCount;
    this.stride = stride;
    this.shaded = this.track(lineCount);
    this.crossed = this.track(lineCount);
    this.lines = times(lineCount, (index) => new Line(index < height ? width : height));
  }

  setUp() {
    this.shaded.fill(0);
    this.crossed.fill(0);
    for (let index = 0; index < this.lineCount; index++) {
      const line = this.lines[index];
      line.setClue(this.clues, this.clueOfRun(index, 0), Math.min(this.clues[index], line.length + 1));
    }
  }

  onNarrow(cell, before, after) {
    const masks = after === YES ? this.shaded : this.crossed;
    const x = this.grid.columnOf[cell];
    const y = this.grid.rowOf[cell];
    masks[y] |= 1 << x;
    masks[this.height + x] |= 1 << y;
  }

  lineAt(index) {
    const line = this.lines[index];
    const yes = this.shaded[index];
    const no = this.crossed[index];
    return yes === line.yes && no === line.no ? line : line.setMarks(yes, no);
  }

  isRow(index) {
    return index < this.height;
  }

  cellOf(index, position) {
    return index < this.height ? index * this.width + position : position * this.width + index - this.height;
  }

  cellsOf(index, mask) {
    return bitIndexes(mask).map((position) => this.cellOf(index, position));
  }

  concludeAll(index, cells, value) {
    for (let rest = cells; rest !== 0; rest &= rest - 1) this.conclude(this.cellOf(index, lowestBitIndex(rest)), value);
  }

  clueOfRun(index, run) {
    return this.lineCount + index * this.stride + run;
  }

  runsOf(index) {
    return range(this.clues[index]).map((run) => this.clues[this.clueOfRun(index, run)]);
  }

  /** The numbers in the margin: an empty line has a 0. */
  labelsOf(index) {
    return this.clues[index] === 0 ? [0] : this.runsOf(index);
  }

  placeOfLine(index) {
    return this.isRow(index) ? this.grid.placeOfRow(index) : this.grid.placeOfColumn(index - this.height);
  }

  /** The part of the margin that holds a line's numbers from `first` up to but not including `end`. */
  placeOfLabels(index, first, end) {
    const sizes = this.labelsOf(index).map((label) => (this.isRow(index) ? clueWidth(label) : CLUE_HEIGHT));
    const start = -CLUE_GAP - sum(sizes.slice(first));
    const size = sum(sizes.slice(first, end));
    return this.isRow(index)
      ? { x: start, y: index, w: size, h: 1 }
      : { x: index - this.height, y: start, w: 1, h: size };
  }

  placeOfClue(clue) {
    if (clue < this.lineCount) return this.placeOfLabels(clue, 0);
    const run = (clue - this.lineCount) % this.stride;
    return this.placeOfLabels((clue - this.lineCount - run) / this.stride, run, run + 1);
  }

  explainSupposition(cell, bit) {
    return { key: bit === YES ? 'yes' : 'no', values: this.grid.addressOf(cell) };
  }
}

export const everyLine = {
  count: (board) => board.lineCount,
  wake(board, cell, stage) {
    stage.add(board.grid.rowOf[cell]);
    stage.add(board.height + board.grid.columnOf[cell]);
  },
};

/** As `everyLine`, but a line that has been filled is left asleep. */
export const openLines = {
  count: everyLine.count,
  wake({ grid, height, width, shaded, crossed }, cell, stage) {
    const row = grid.rowOf[cell];
    const column = height + grid.columnOf[cell];
    if ((shaded[row] | crossed[row]) !== (1 << width) - 1) stage.add(row);
    if ((shaded[column] | crossed[column]) !== (1 << height) - 1) stage.add(column);
  },
};
