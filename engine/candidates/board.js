import { bitCount, bitIndexes, lowestBitIndex } from '../bits.js';
import { Board } from '../board.js';

/** Bit 0 stays in a cell until its digit is written. Bit `d` is the candidate `d`. */
export const UNWRITTEN = 1;
export const HIGHEST_DIGIT = 30;
/** The length of one unit's or cell's row in tables that are indexed by digit. */
export const STRIDE = 32;

// Nobody tries out the candidates of a cell that has more.
const MOST_SUPPOSED = 5;

export const digitsUpTo = (highest) => ((1 << highest) - 1) << 1;
export const maskOf = (indexes) => indexes.reduce((mask, index) => mask | (1 << index), 0);

/**
 * One slot a cell, holding its candidates. Writing a digit takes it from the cells that see it.
 * A type gives `layOut()`, which returns a `layoutOf` for its clues. The first clues are the cells' givens.
 */
export class DigitBoard extends Board {
  constructor(type, width, height, { highest, mostUnits, clueCount = width * height, slotCount = width * height }) {
    const openMask = digitsUpTo(highest) | UNWRITTEN;
    super(type, width, height, { slotCount, clueCount, answerCount: width * height, openMask, unwritten: UNWRITTEN });
    this.highest = highest;
    this.units = [];
    this.unitsOf = [];
    this.peers = [];
    // For each unit, the digits written in it and those that it must hold. A type may add to `required` as it learns.
    this.placed = this.track(mostUnits);
    this.required = this.track(mostUnits);
    this.placeTable = new Int32Array(mostUnits * STRIDE);
    this.placesVersion = -1;
    this.tabledDigits = new Int32Array(mostUnits * STRIDE);
    this.tabledAt = new Float64Array(mostUnits);
    this.strongLinks = null;
    this.chains = null;
    this.fruitless = {};
  }

  setUp() {
    const { units, unitsOf, peers } = this.layOut();
    if (units !== this.units) {
      this.placeTable.fill(0);
      this.tabledDigits.fill(0);
    }
    this.units = units;
    this.unitsOf = unitsOf;
    this.peers = peers;
    const { slots, answerCount } = this;
    this.placed.fill(0);
    for (let unit = 0; unit < units.length; unit++) this.required[unit] = this.digitsRequiredIn(unit);
    for (let cell = 0; cell < answerCount; cell++) {
      const given = this.givenAt(cell);
      const digits = this.digitsOf(cell);
      slots[cell] = given > 0 ? 1 << given : digits && digits | UNWRITTEN;
      if ((slots[cell] & UNWRITTEN) === 0) this.open--;
    }
    for (let cell = 0; cell < answerCount; cell++) {
      if (this.givenAt(cell) > 0) this.onNarrow(cell, this.openMask, slots[cell]);
    }
  }

  onNarrow(cell, before, after) {
    if ((after & UNWRITTEN) !== 0 || cell >= this.answerCount) return;
    const { slots, placed } = this;
    const own = this.unitsOf[cell];
    for (let i = 0; i < own.length; i++) placed[own[i]] |= after;
    const peers = this.peersOf(cell, lowestBitIndex(after));
    const openWithDigit = after | UNWRITTEN;
    for (let i = 0, end = peers.length; i < end; i++) {
      if ((slots[peers[i]] & openWithDigit) === openWithDigit) this.narrow(peers[i], ~after);
    }
  }

  onClue(clue) {
    if (clue < this.answerCount) this.narrow(clue, 1 << this.clues[clue]);
    else super.onClue(clue);
  }

  /** The given digit, or less than 1. */
  givenAt(cell) {
    return this.clues[cell];
  }

  /** The digits that a cell could hold on a blank board. With none, it is a wall. */
  digitsOf() {
    return this.openMask & ~UNWRITTEN;
  }

  digitsRequiredIn(unit) {
    return digitsUpTo(this.units[unit].cells.length);
  }

  /** The premises and clues that show why a unit must hold `digits`, where the rules alone do not say so. */
  explainRequired() {
    return { premises: [], clues: [] };
  }

  /** The stops that show the same for one digit. */
  walkRequired() {
    return [];
  }

  /** The stops that show which of some `Absences` (grounds.js) come from a rule other than "no repeats". */
  walkAbsences() {
    return [];
  }

  /** The cells that cannot hold `digit` if this one does. A type that overrides it overrides `sees` too. */
  peersOf(cell) {
    return this.peers[cell];
  }

  sees(cell, other) {
    return cell !== other && this.sharedUnit(cell, other, -1) >= 0;
  }

  /** A unit of both cells other than `except`, or -1. */
  sharedUnit(cell, other, except) {
    const own = this.unitsOf[cell];
    const theirs = this.unitsOf[other];
    for (let i = 0; i < own.length; i++) {
      for (let j = 0; j < theirs.length; j++) if (own[i] === theirs[j] && own[i] !== except) return own[i];
    }
    return -1;
  }

  /** The written digit, or 0. */
  digitAt(cell) {
    const mask = this.slots[cell];
    return mask === 0 || (mask & UNWRITTEN) !== 0 ? 0 : lowestBitIndex(mask);
  }

  /** 0 in a written cell. */
  candidatesAt(cell) {
    const mask = this.slots[cell];
    return (mask & UNWRITTEN) === 0 ? 0 : mask ^ UNWRITTEN;
  }

  /** The digits that no written digit rules out of an empty cell. 0 in a written cell. */
  unseenDigitsAt(cell) {
    if (this.isDecided(cell)) return 0;
    const isFree = (digit) => !this.peersOf(cell, digit).some((peer) => this.slots[peer] === 1 << digit);
    return maskOf(bitIndexes(this.digitsOf(cell)).filter(isFree));
  }

  /** The candidates that the written digits leave a cell by the rules alone, whatever steps have struck. */
  candidatesByRules(cell) {
    return this.unseenDigitsAt(cell);
  }

  /** The digits that a unit must hold and does not yet. */
  missingFrom(unit) {
    return this.required[unit] & ~this.placed[unit];
  }

  /** At `unit * STRIDE + digit`, the empty cells that can take a missing digit, as bits by their order in the unit. */
  places() {
    if (this.placesVersion === this.version) return this.placeTable;
    this.placesVersion = this.version;
    for (let unit = 0, end = this.units.length; unit < end; unit++) this.placesIn(unit);
    return this.placeTable;
  }

  /** The table of `places`, in which only this unit's part is sure to be up to date. */
  placesIn(unit) {
    const { placeTable, tabledDigits, slots } = this;
    if (this.tabledAt[unit] === this.version) return placeTable;
    this.tabledAt[unit] = this.version;
    const { cells } = this.units[unit];
    const missing = this.required[unit] & ~this.placed[unit];
    const row = unit * STRIDE;
    // Each cell's candidates are compared with those in the table, since few change between two looks.
    for (let i = 0, end = cells.length; i < end; i++) {
      const digits = slots[cells[i]] & missing;
      let changed = digits ^ tabledDigits[row + i];
      if (changed === 0) continue;
      tabledDigits[row + i] = digits;
      for (; changed !== 0; changed &= changed - 1) placeTable[row + lowestBitIndex(changed)] ^= 1 << i;
    }
    return placeTable;
  }

  /** Above 0, and differs whenever a digit's places do. A type may make it change more seldom. */
  versionOfDigit() {
    return this.version;
  }

  /** For a technique that reads one digit's places alone: by site, the digit's version when it last found nothing there. */
  fruitlessFor(id) {
    if (this.fruitless[id] === undefined) this.fruitless[id] = new Float64Array(this.answerCount * STRIDE);
    return this.fruitless[id];
  }

  /** Concludes that an empty cell holds none of `digits`. Only those that it still has are named, for the hint to strike. */
  strike(cell, digits) {
    const mask = this.slots[cell];
    const struck = mask & digits & ~UNWRITTEN;
    if (struck !== 0 && (mask & UNWRITTEN) !== 0) this.conclude(cell, ~struck);
  }

  cellsRuledOutBy(cell, digit) {
    return this.peersOf(cell, digit);
  }

  canDropClue() {
    return true;
  }

  isClueSettled(cell) {
    return (this.slots[cell] & UNWRITTEN) === 0;
  }

  supposable(cell) {
    const candidates = cell < this.answerCount ? this.candidatesAt(cell) : 0;
    return bitCount(candidates) <= MOST_SUPPOSED ? candidates : 0;
  }

  explainSupposition(cell, bit) {
    return { key: 'text', values: { ...this.grid.addressOf(cell), digit: lowestBitIndex(bit) } };
  }

  factOfMark(cell, digit) {
    return [cell, 1 << digit];
  }

  markOfFact(cell, mask) {
    const isDigit = cell < this.answerCount && mask > UNWRITTEN && (mask & (mask - 1)) === 0;
    return isDigit ? [cell, lowestBitIndex(mask)] : null;
  }
}

const ignore = () => {};

/** Every unit, woken by a change in one of its cells. */
export const everyUnit = {
  count: (board) => board.units.length,
  wake(board, cell, stage) {
    if (cell >= board.answerCount) return;
    const own = board.unitsOf[cell];
    const { queued } = stage;
    for (let i = 0, end = own.length; i < end; i++) if (queued[own[i]] !== 1) stage.add(own[i]);
  },
  wakeClue: ignore,
};

/** The empty cells, looked at again after any change. */
export const emptyCells = {
  count: (board) => board.answerCount,
  list({ slots, answerCount }, into) {
    let count = 0;
    for (let cell = 0; cell < answerCount; cell++) if ((slots[cell] & UNWRITTEN) !== 0) into[count++] = cell;
    return count;
  },
};

/** Every cell, woken when it is down to one candidate or none. */
export const tightCells = {
  count: (board) => board.answerCount,
  wake(board, cell, stage) {
    if (cell >= board.answerCount) return;
    const candidates = board.slots[cell] ^ UNWRITTEN;
    if ((candidates & (candidates - 1)) === 0) stage.add(cell);
  },
  wakeClue: ignore,
};

export const isKind = (board, unit, kinds) => (board.units[unit].kind & kinds) !== 0;
