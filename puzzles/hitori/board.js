import { Board, EITHER, NO, YES } from '../../engine/board.js';
import { Flood, rimOf } from '../../engine/connectivity/flood.js';
import { cheapest } from '../../engine/lists.js';
import { addToFences, clearFences, contactsOf } from './fences.js';

export const SHADED = YES;
export const KEPT = NO;

/** Twins are equal numbers in one row or column. */
export class HitoriBoard extends Board {
  constructor(type, width, height) {
    super(type, width, height, { slotCount: width * height, clueCount: 0 });
    const { size } = this.grid;
    // The numbers never change during a solve, and may be too large for 32 bits.
    this.clues = new Float64Array(size);
    // `nextTwin[cell * 2 + axis]` leads round a ring of twins: in the row for axis 0, and in the column for axis 1.
    this.nextTwin = new Int32Array(size * 2);
    this.contacts = contactsOf(width, height);
    this.fences = this.track(size + 1);
    this.trialFences = new Int32Array(size + 1);
    this.flood = new Flood(this.grid);
    this.chains = null;
  }

  setUp() {
    const { width, height } = this;
    clearFences(this.fences);
    for (let y = 0; y < height; y++) this.linkTwins(y * width, 1, width, 0);
    for (let x = 0; x < width; x++) this.linkTwins(x, width, height, 1);
  }

  linkTwins(first, stride, length, axis) {
    const { clues, nextTwin } = this;
    for (let cell = first; cell < first + stride * length; cell += stride) {
      const number = clues[cell];
      let twin = cell - stride;
      while (twin >= first && clues[twin] !== number) twin -= stride;
      nextTwin[cell * 2 + axis] = twin < first ? cell : nextTwin[twin * 2 + axis];
      if (twin >= first) nextTwin[twin * 2 + axis] = cell;
    }
  }

  onNarrow(cell, before, after) {
    if (after === SHADED) addToFences(this.fences, this.contacts, cell);
  }

  isOpen(cell) {
    return cell >= 0 && this.slots[cell] === EITHER;
  }

  areBeside(first, second) {
    const { rowOf, columnOf } = this.grid;
    return Math.abs(rowOf[first] - rowOf[second]) + Math.abs(columnOf[first] - columnOf[second]) === 1;
  }

  /** Starts a trial of cells shaded together. Each `tryShading` then tells whether a fence has closed. */
  beginTrial() {
    this.trialFences.set(this.fences);
    return this;
  }

  tryShading(cell) {
    return addToFences(this.trialFences, this.contacts, cell);
  }

  wouldCloseTogether(first, second) {
    return this.beginTrial().tryShading(first) || this.tryShading(second);
  }

  /** The smallest part that the unshaded cells fall into if `supposed` are shaded too, and the shaded cells round it. */
  pocketBehind(supposed) {
    const { flood, slots, grid } = this;
    const parts = [];
    flood.clear();
    for (const cell of supposed) flood.block(cell);
    for (let cell = 0; cell < grid.size; cell++) {
      if (slots[cell] === SHADED || flood.has(cell)) continue;
      const start = flood.count;
      flood.add(cell).spread(slots, KEPT);
      parts.push(flood.list().slice(start));
    }
    const pocket = cheapest(parts, (part) => part.length) ?? [];
    return { premises: rimOf(grid, pocket).filter((cell) => slots[cell] === SHADED), area: pocket.map(grid.placeOf) };
  }

  placeOfLine(cell, axis) {
    const { grid } = this;
    return axis === 0 ? grid.placeOfRow(grid.rowOf[cell]) : grid.placeOfColumn(grid.columnOf[cell]);
  }

  explainSupposition(cell, bit) {
    return { key: bit === SHADED ? 'yes' : 'no', values: { number: this.clues[cell], ...this.grid.addressOf(cell) } };
  }
}

const cellCount = (board) => board.grid.size;

export const cellsThatBecome = (mask) => ({
  count: cellCount,
  wake(board, cell, stage) {
    if (board.slots[cell] === mask) stage.add(cell);
  },
});

/** For patterns in the numbers alone, which no mark changes. */
export const numbersAlone = { count: cellCount, wake() {} };

/** The same, only where the numbers so many steps `before` and `after` a cell are equal. A row's end may let a few more in. */
export const equalsAt = (before, after) => ({
  ...numbersAlone,
  list({ clues, width }, into) {
    let length = 0;
    for (let cell = 0, { length: size } = clues; cell < size; cell++) {
      const inRow = cell >= before && cell + after < size && clues[cell - before] === clues[cell + after];
      const inColumn =
        cell >= before * width &&
        cell + after * width < size &&
        clues[cell - before * width] === clues[cell + after * width];
      if (inRow || inColumn) into[length++] = cell;
    }
    return length;
  },
});

export const lineKey = (axis) => (axis === 0 ? 'row' : 'column');
