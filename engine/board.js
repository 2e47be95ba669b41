import { gridOf } from './grid.js';
import { Snapshot } from './snapshot.js';
import { stagesOf } from './stage.js';

/** The masks of a two-valued slot. YES and NO are also the player's mark and helper mark. */
export const YES = 1;
export const NO = 2;
export const EITHER = 3;
export const NO_CLUE = -1;

/** @typedef {[slot: number, mask: number]} Fact "This slot holds one of the values in this mask." */

/**
 * What is known about one puzzle: a bit mask of the values still possible in each slot (a cell, an edge, a rectangle).
 * A type extends it with its geometry and running counts. One board serves any number of puzzles of its size.
 */
export class Board {
  /**
   * The first `answerCount` slots make up the solution. `unwritten` is a bit that stays in a slot until a step writes its
   * value, for types in which "one candidate left" is a step of its own.
   */
  constructor(
    type,
    width,
    height,
    { slotCount, clueCount, answerCount = slotCount, openMask = EITHER, unwritten = 0 },
  ) {
    this.type = type;
    this.width = width;
    this.height = height;
    this.grid = gridOf(width, height);
    this.slotCount = slotCount;
    this.answerCount = answerCount;
    this.openMask = openMask;
    this.unwritten = unwritten;
    this.tracked = [];
    this.slots = this.track(slotCount);
    this.clues = this.track(clueCount);
    this.open = answerCount;
    // Rises with every change, so that an analysis of the whole board can be cached against it.
    this.version = 0;
    // The first slot for which two values were forced, or -1.
    this.clash = -1;
    // The player's marks while they are loaded, and the planted solution's masks while generating.
    this.marks = null;
    this.truth = null;

    this.stages = stagesOf(type.techniques);
    this.ruleStages = stagesOf(type.rules);
    this.shortcutStages = stagesOf(type.shortcuts ?? []);
    this.allStages = [...this.stages, ...this.shortcutStages, ...this.ruleStages];
    this.snapshots = [];

    // Every change in order: its slot (or ~clue) and the values that it removed.
    this.trail = [];
    this.trailRemoved = [];
    this.trailLength = 0;

    // The step that has been found and not yet applied.
    this.technique = null;
    this.site = 0;
    this.pendingSlots = [];
    this.pendingMasks = [];
    this.pendingCount = 0;
    this.witnessA = 0;
    this.witnessB = 0;
    this.witnessC = 0;
    this.witnessD = 0;
    this.listener = null;

    this.stepCount = 0;
    this.probeCount = 0;
    this.nextProbe = 0;
    this.hadLongWalk = false;
    this.hardest = 0;
    this.openAtHardest = 1;
    // At how many separate points the hardest tier was needed, and how many slots its last step left open.
    this.pointsAtHardest = 0;
    this.openAfterHardest = 0;
    this.expertSteps = 0;
  }

  /** An array that is saved and restored with the board. Pass the array that it replaces to grow one. */
  track(length, replaced) {
    const array = new Int32Array(length);
    this.tracked[replaced ? this.tracked.indexOf(replaced) : this.tracked.length] = array;
    return array;
  }

  /** For `setUp`, where the number of slots depends on the clues. */
  openSlots(slotCount, answerCount = slotCount) {
    if (slotCount > this.slots.length) this.slots = this.track(slotCount + (slotCount >> 2), this.slots);
    this.slots.fill(this.openMask);
    this.slotCount = slotCount;
    this.answerCount = answerCount;
    this.open = answerCount;
  }

  /** Begins a puzzle, knowing only its clues. */
  start(clues) {
    this.clues.set(clues);
    this.openSlots(this.slotCount, this.answerCount);
    this.version++;
    this.clash = -1;
    this.marks = null;
    this.trailLength = 0;
    this.pendingCount = 0;
    this.stepCount = 0;
    this.probeCount = 0;
    this.nextProbe = 0;
    this.hadLongWalk = false;
    this.hardest = 0;
    this.openAtHardest = 1;
    this.pointsAtHardest = 0;
    this.expertSteps = 0;
    this.setUp();
    const { allStages } = this;
    for (let i = 0; i < allStages.length; i++) allStages[i].reset(this.trailLength, true);
    return this;
  }

  isDecided(slot) {
    const mask = this.slots[slot];
    return (mask & (mask - 1)) === 0 && mask !== this.unwritten;
  }

  /** Changes the board at once. Techniques use `conclude` instead. */
  narrow(slot, mask) {
    const before = this.slots[slot];
    const after = before & mask;
    if (after === before) return;
    if (after === 0) {
      if (this.clash < 0) this.clash = slot;
      return;
    }
    this.slots[slot] = after;
    this.noteChange(slot, before, after);
  }

  noteChange(slot, before, after) {
    if ((after & (after - 1)) === 0 && after !== this.unwritten && slot < this.answerCount) this.open--;
    this.trail[this.trailLength] = slot;
    this.trailRemoved[this.trailLength++] = before & ~after;
    this.version++;
    this.onNarrow(slot, before, after);
  }

  /** Takes facts as they are, even if they break rules. All are written before any running count hears of them. */
  assume(facts) {
    const changes = [];
    // By index, since Hermes destructures an array through an iterator.
    for (let i = 0; i < facts.length; i++) {
      const slot = facts[i][0];
      const mask = facts[i][1];
      if (this.isDecided(slot)) continue;
      const before = this.slots[slot];
      const after = before & mask || mask;
      if (after === before) continue;
      this.slots[slot] = after;
      changes.push(slot, before, after);
    }
    for (let i = 0; i < changes.length; i += 3) this.noteChange(changes[i], changes[i + 1], changes[i + 2]);
    return this;
  }

  loadMarks(marks) {
    this.marks = marks;
    const facts = [];
    for (let spot = 0; spot < marks.length; spot++) {
      const fact = marks[spot] === 0 ? null : this.factOfMark(spot, marks[spot]);
      if (fact) facts.push(fact);
    }
    return this.assume(facts);
  }

  addClue(clue, value) {
    this.clues[clue] = value;
    this.version++;
    this.onClue(clue);
  }

  /** Adds a conclusion to the step being found. One that is already known is dropped. */
  conclude(slot, mask) {
    if ((this.slots[slot] & ~mask) === 0) return;
    this.pendingSlots[this.pendingCount] = slot;
    this.pendingMasks[this.pendingCount++] = mask;
  }

  /** Ends a step. `find` returns true at once if this does, and otherwise looks on. The arguments go to `explain`. */
  step(a, b, c, d) {
    return this.pendingCount > 0 && this.fail(a, b, c, d);
  }

  /** As `step`, for a rule that is broken. */
  fail(a, b, c, d) {
    this.witnessA = a;
    this.witnessB = b;
    this.witnessC = c;
    this.witnessD = d;
    if (this.listener === null) return true;
    const stop = this.listener(this);
    this.pendingCount = 0;
    return stop;
  }

  applyPending() {
    const { pendingSlots, pendingMasks, pendingCount } = this;
    this.pendingCount = 0;
    for (let i = 0; i < pendingCount; i++) this.narrow(pendingSlots[i], pendingMasks[i]);
  }

  /** Level 0 belongs to what-ifs. */
  save(level) {
    if (!this.snapshots[level]) this.snapshots[level] = new Snapshot(this);
    this.snapshots[level].save(this);
  }

  restore(level) {
    this.snapshots[level].restore(this);
  }

  // A type overrides what follows. The defaults suit one two-valued slot and one clue a cell.

  /** Begins the puzzle of a `model` that knows only its clues. The two may share tables, so neither is started again. */
  startLike(model) {
    return this.start(model.clues);
  }

  /** Resets the running counts and narrows the slots that the clues fix outright. */
  setUp() {}

  /** Keeps the running counts, and narrows what goes without saying (a digit's peers, a bulb's light). */
  onNarrow() {}

  onClue(clue) {
    this.trail[this.trailLength] = ~clue;
    this.trailRemoved[this.trailLength++] = 0;
  }

  /** The work done since `start`, which bounds a solve of any puzzle. A type adds what its techniques may do a lot of. */
  work() {
    return this.probeCount * this.slotCount;
  }

  /** Whether the puzzle still makes sense with NO_CLUE here. */
  canDropClue() {
    return false;
  }

  /** Whether all that a clue could tell is known. Lets clue stripping stop a solve early. */
  isClueSettled() {
    return false;
  }

  /** The share of the board that is undecided, from 0 to 1. */
  openShare() {
    return this.open / this.answerCount;
  }

  /** The values that a what-if may suppose in a slot. */
  supposable(slot) {
    return slot >= this.answerCount || this.isDecided(slot) ? 0 : this.slots[slot] & ~this.unwritten;
  }

  /** The key and values of the sentence for a what-if that supposes `bit`. */
  explainSupposition(slot, bit) {
    return { key: bit === YES ? 'yes' : 'no', values: {} };
  }

  /** @returns {Fact | null} */
  factOfMark(spot, mark) {
    return [spot, mark];
  }

  /** The `[spot, mark]` by which a player would write a fact down, or null if there is none. */
  markOfFact(slot, mask) {
    return slot < this.answerCount && (mask === YES || mask === NO) ? [slot, mask] : null;
  }

  /** Whether the player cannot mark a spot. Asked of a board that knows only its clues. */
  isLocked(spot) {
    return this.isDecided(spot);
  }

  placeOfSlot(slot) {
    return this.grid.placeOf(slot);
  }

  placeOfClue(clue) {
    return this.grid.placeOf(clue);
  }
}
