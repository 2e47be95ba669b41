import { lowestBitIndex } from '../../engine/bits.js';
import { Board, NO_CLUE } from '../../engine/board.js';
import { codeOf, numberOfCode } from '../../engine/codes.js';
import { Room } from '../../engine/connectivity/room.js';
import { range } from '../../engine/lists.js';
import { LARGE, UNWRITTEN } from './numbers.js';
import { fits, likelyNumbersAt } from './room.js';
import { Shapes } from './shapes.js';

const LARGEST_CODE = 1023;
const FILLED_CELLS_A_UNIT = 4;

/** One slot a cell, with a bit for each number. A second slot a cell says which number it is, if it is a large one. */
export class FillominoBoard extends Board {
  constructor(type, width, height) {
    const size = width * height;
    const openMask = (1 << (LARGE + 1)) - 1;
    super(type, width, height, {
      slotCount: 2 * size,
      clueCount: size,
      answerCount: size,
      openMask,
      unwritten: UNWRITTEN,
    });
    this.beside = this.grid.beside;
    // 0 in an empty cell.
    this.numbers = this.track(size);
    // Connected equal numbers form a ring, and go by their newest cell, the root.
    this.roots = this.track(size);
    this.sizes = this.track(size);
    this.nextMember = this.track(size);
    this.emptySides = this.track(size);
    // As bits, the numbers on one or more of a cell's sides, and those on two or more. Both hold those struck out of it too.
    this.touchedOnce = this.track(size);
    this.touchedTwice = this.track(size);
    // What the scopes choose from. Each starts with its length.
    this.growing = this.track(size + 1);
    this.hemmed = this.track(size + 1);
    this.allCells = new Int32Array(range(size));
    this.sideCounts = Int32Array.from(this.numbers, (_, cell) => this.grid.neighboursOf(cell).length);
    // While a step is being explained: the cells that were found in the way, and the eliminations used.
    this.seen = null;
    // Scratch space for the techniques.
    const groups = { holders: this.numbers, free: 0, nextInGroup: this.nextMember };
    this.pocket = new Room(this.grid, groups);
    // Only a cell that touches another equal number needs a closer look, and those beside the group touch it once already.
    this.room = new Room(this.grid, {
      ...groups,
      doubts: this.touchedOnce,
      nearDoubts: this.touchedTwice,
      admits: (cell, number, start) => fits(this, cell, number, this.numbers[start] === 0 ? -1 : this.roots[start]),
    });
    this.distance = new Int32Array(size);
    this.suspects = new Int32Array(size);
    // The versions at which a cell or a root was last found to leave too much open.
    this.severalNumbersAt = new Int32Array(size).fill(-1);
    this.tooManyShapesAt = new Int32Array(size).fill(-1);
    // One list for a group, and one for a neighbour that it pushes aside.
    this.shapes = [new Shapes(this), new Shapes(this)];
  }

  setUp() {
    const { clues, hemmed, sideCounts } = this;
    this.room.filled = 0;
    this.numbers.fill(0);
    this.sizes.fill(0);
    this.touchedOnce.fill(0);
    this.touchedTwice.fill(0);
    this.roots.set(this.allCells);
    this.nextMember.set(this.allCells);
    this.emptySides.set(sideCounts);
    this.growing[0] = hemmed[0] = 0;
    for (let cell = 0; cell < clues.length; cell++) if (sideCounts[cell] <= 1) hemmed[++hemmed[0]] = cell;
    for (let cell = 0; cell < clues.length; cell++) if (clues[cell] !== NO_CLUE) this.onClue(cell);
  }

  onClue(cell) {
    const number = this.clues[cell];
    if (number < LARGE) this.narrow(cell, 1 << number);
    else this.narrow(this.answerCount + cell, codeOf(number));
  }

  onNarrow(slot, before, after) {
    if (slot >= this.answerCount) this.narrow(slot - this.answerCount, 1 << LARGE);
    else if ((after & UNWRITTEN) === 0) this.onWritten(slot, lowestBitIndex(after));
    else {
      this.touchedOnce[slot] |= before & ~after;
      this.touchedTwice[slot] |= before & ~after;
    }
  }

  onWritten(cell, bit) {
    const { numbers, roots, nextMember, beside, touchedOnce, growing, hemmed } = this;
    const number = bit < LARGE ? bit : numberOfCode(this.slots[this.answerCount + cell]);
    let size = 1;
    numbers[cell] = number;
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0) continue;
      if (numbers[next] === 0) {
        if (--this.emptySides[next] === 1) hemmed[++hemmed[0]] = next;
        this.touchedTwice[next] |= touchedOnce[next] & (1 << bit);
        touchedOnce[next] |= 1 << bit;
      } else if (numbers[next] === number && roots[next] !== cell) {
        size += this.sizes[roots[next]];
        for (let member = next; roots[member] !== cell; member = nextMember[member]) roots[member] = cell;
        const after = nextMember[cell];
        nextMember[cell] = nextMember[next];
        nextMember[next] = after;
      }
    }
    this.sizes[cell] = size;
    if (size < number) growing[++growing[0]] = cell;
  }

  concludeNumber(cell, number) {
    if (number < LARGE) this.conclude(cell, 1 << number);
    else this.conclude(this.answerCount + cell, codeOf(number));
  }

  sizeAt(cell) {
    return this.sizes[this.roots[cell]];
  }

  /** Whether a cell stands for a group that still needs cells. */
  isGrowingRoot(cell) {
    return this.roots[cell] === cell && this.sizes[cell] < this.numbers[cell];
  }

  isFinished(cell) {
    return this.numbers[cell] > 0 && this.sizes[this.roots[cell]] >= this.numbers[cell];
  }

  membersOf(cell) {
    const members = [cell];
    for (let next = this.nextMember[cell]; next !== cell; next = this.nextMember[next]) members.push(next);
    return members;
  }

  work() {
    return super.work() + this.room.filled / FILLED_CELLS_A_UNIT;
  }

  canDropClue() {
    return true;
  }

  isClueSettled(cell) {
    return this.numbers[cell] !== 0;
  }

  supposable(slot) {
    return slot < this.answerCount && this.numbers[slot] === 0 ? likelyNumbersAt(this, slot) : 0;
  }

  /** The number that a fact writes, or 0 for an elimination. */
  numberOfFact(slot, mask) {
    if (slot >= this.answerCount) return numberOfCode(mask);
    return mask > UNWRITTEN && (mask & (mask - 1)) === 0 ? lowestBitIndex(mask) : 0;
  }

  explainSupposition(slot, mask) {
    const address = this.grid.addressOf(slot % this.answerCount);
    return { key: 'text', values: { ...address, number: this.numberOfFact(slot, mask) } };
  }

  /** A number too large for a code is too large for any board, so the largest code is judged alike. */
  factOfMark(cell, number) {
    return number < LARGE ? [cell, 1 << number] : [this.answerCount + cell, codeOf(Math.min(number, LARGEST_CODE))];
  }

  markOfFact(slot, mask) {
    const number = this.numberOfFact(slot, mask);
    return number === 0 ? null : [slot % this.answerCount, number];
  }

  placeOfSlot(slot) {
    return this.grid.placeOf(slot % this.answerCount);
  }
}
