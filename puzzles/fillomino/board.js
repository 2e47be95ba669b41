import { lowestBitIndex } from '../../engine/bits.js';
import { Board, NO_CLUE } from '../../engine/board.js';
import { codeOf, numberOfCode } from '../../engine/codes.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { join, rootOf, separateAll } from '../../engine/groups.js';
import { LARGE, UNWRITTEN } from './numbers.js';
import { likelyNumbersAt } from './room.js';
import { Shapes } from './shapes.js';

const LARGEST_CODE = 1023;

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
    // Connected equal numbers, as a union-find and as rings of members.
    this.groups = this.track(size);
    this.nextMember = this.track(size);
    this.emptySides = this.track(size);
    this.sideCounts = Int32Array.from(this.numbers, (_, cell) => this.grid.neighboursOf(cell).length);
    // While a step is being explained: the cells that were found in the way, and the eliminations used.
    this.seen = null;
    // Scratch space for the techniques.
    this.room = new Flood(this.grid);
    this.pocket = new Flood(this.grid);
    this.distance = new Int32Array(size);
    this.suspects = new Int32Array(size);
    this.shapes = [new Shapes(this), new Shapes(this)];
  }

  setUp() {
    const { clues, nextMember } = this;
    this.numbers.fill(0);
    separateAll(this.groups);
    this.emptySides.set(this.sideCounts);
    for (let cell = 0; cell < clues.length; cell++) nextMember[cell] = cell;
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
  }

  onWritten(cell, bit) {
    const { numbers, groups, nextMember, beside } = this;
    const number = bit < LARGE ? bit : numberOfCode(this.slots[this.answerCount + cell]);
    numbers[cell] = number;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = beside[side];
      if (next < 0) continue;
      this.emptySides[next]--;
      if (numbers[next] !== number || join(groups, cell, next) < 0) continue;
      const after = nextMember[cell];
      nextMember[cell] = nextMember[next];
      nextMember[next] = after;
    }
  }

  concludeNumber(cell, number) {
    if (number < LARGE) this.conclude(cell, 1 << number);
    else this.conclude(this.answerCount + cell, codeOf(number));
  }

  sizeAt(cell) {
    return -this.groups[rootOf(this.groups, cell)];
  }

  /** Whether a cell stands for a group that still needs cells. */
  isGrowingRoot(cell) {
    const size = -this.groups[cell];
    return size > 0 && size < this.numbers[cell];
  }

  isFinished(cell) {
    return this.numbers[cell] > 0 && this.sizeAt(cell) >= this.numbers[cell];
  }

  membersOf(cell) {
    const members = [cell];
    for (let next = this.nextMember[cell]; next !== cell; next = this.nextMember[next]) members.push(next);
    return members;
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
