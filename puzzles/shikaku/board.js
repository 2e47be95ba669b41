import { Board, EITHER, NO, NO_CLUE, YES } from '../../engine/board.js';
import { ANY_CODE, codeOf, numberOfCode } from '../../engine/codes.js';
import { times } from '../../engine/lists.js';

export const NOBODY = -1;
// Nobody tries out the rectangles of a large number that still has many.
const MOST_CELLS_TRIED = 100;

// What `setUp` works out and no mark changes.
const FIXED_BY_CLUES = [
  ...['numbers', 'numberCount', 'indexOfNumber', 'numbersBefore', 'clash'],
  ...['left', 'top', 'right', 'bottom', 'numberOf', 'firstLink', 'nextLink', 'linked', 'linkCount'],
];

export const cellsIn = ({ cellAt }, { x, y, w, h }) => times(w * h, (i) => cellAt(x + (i % w), y + Math.floor(i / w)));

/**
 * One slot for each rectangle that a number could take, then one a cell for the number that owns it.
 * A number goes by its cell. Since only its own rectangles cover that cell, "this number needs a rectangle" and
 * "this cell must be covered" are the same demand, and two rectangles rule each other out just when they overlap.
 */
export class ShikakuBoard extends Board {
  constructor(type, width, height) {
    const size = width * height;
    super(type, width, height, { slotCount: size, clueCount: size });
    this.numbers = new Int32Array(size);
    this.numberCount = 0;
    this.indexOfNumber = new Int32Array(size);
    this.numbersBefore = new Int32Array((width + 1) * (height + 1));
    // By rectangle. The right and bottom ends are exclusive.
    this.left = [];
    this.top = [];
    this.right = [];
    this.bottom = [];
    this.numberOf = [];
    // For each cell, a linked list of the rectangles that cover it.
    this.firstLink = new Int32Array(size);
    this.nextLink = [];
    this.linked = [];
    this.linkCount = 0;
    this.choicesLeft = this.track(size);
    this.owner = this.track(size);
    // The drawn rectangle over each cell, or NOBODY.
    this.drawn = this.track(size);
    this.drawnByPlayer = null;
    // Scratch space for the techniques.
    this.options = [];
    // The version at which two numbers were last seen to want a cell.
    this.contestedAt = new Int32Array(size).fill(-1);
    this.pocket = new Int32Array(size);
    this.visited = new Int32Array(size);
    this.visit = 0;
    this.squeezes = { version: -1, cells: [], cellsLength: 0, entries: [], length: 0, from: [], to: [] };
    this.chains = null;
    this.core = { left: 0, top: 0, right: 0, bottom: 0 };
  }

  setUp() {
    const { clues, numbers, numbersBefore, width, height } = this;
    let total = 0;
    this.drawnByPlayer = null;
    this.numberCount = 0;
    for (let y = 0, cell = 0; y < height; y++) {
      for (let x = 0, inRow = 0; x < width; x++, cell++) {
        if (clues[cell] !== NO_CLUE) {
          this.indexOfNumber[cell] = this.numberCount;
          numbers[this.numberCount++] = cell;
          total += clues[cell];
          inRow++;
        }
        numbersBefore[cell + y + width + 2] = numbersBefore[cell + y + 1] + inRow;
      }
    }
    this.firstLink.fill(-1);
    this.choicesLeft.fill(0);
    this.owner.fill(NOBODY);
    this.drawn.fill(NOBODY);
    this.linkCount = 0;
    let count = 0;
    if (total !== clues.length) this.clash = 0;
    else for (let i = 0; i < this.numberCount; i++) count = this.listRectangles(numbers[i], count);
    this.openSlots(count + clues.length, count);
    this.slots.fill(ANY_CODE, count);
  }

  startLike(model) {
    for (const name of FIXED_BY_CLUES) this[name] = model[name];
    this.openSlots(model.slotCount, model.answerCount);
    this.slots.fill(ANY_CODE, model.answerCount);
    for (const name of ['clues', 'choicesLeft', 'owner', 'drawn']) this[name].set(model[name]);
    return this;
  }

  /** How many numbers lie in a block. */
  numbersIn(left, top, right, bottom) {
    const sums = this.numbersBefore;
    const above = top * (this.width + 1);
    const below = bottom * (this.width + 1);
    return sums[below + right] - sums[below + left] - sums[above + right] + sums[above + left];
  }

  listRectangles(number, first) {
    const { width, height } = this;
    const area = this.clues[number];
    const x = this.grid.columnOf[number];
    const y = this.grid.rowOf[number];
    let count = first;
    for (let w = 1; w <= width && w <= area; w++) {
      const h = (area / w) | 0;
      if (h * w !== area || h > height) continue;
      for (let top = Math.max(0, y - h + 1); top <= y && top + h <= height; top++) {
        for (let left = Math.max(0, x - w + 1); left <= x && left + w <= width; left++) {
          if (this.numbersIn(left, top, left + w, top + h) === 1) this.addRectangle(count++, number, left, top, w, h);
        }
      }
    }
    this.choicesLeft[number] = count - first;
    return count;
  }

  addRectangle(rect, number, left, top, w, h) {
    const { firstLink, nextLink, linked, width } = this;
    this.left[rect] = left;
    this.top[rect] = top;
    this.right[rect] = left + w;
    this.bottom[rect] = top + h;
    this.numberOf[rect] = number;
    let link = this.linkCount;
    for (let y = top; y < top + h; y++) {
      for (let cell = y * width + left, end = cell + w; cell < end; cell++) {
        linked[link] = rect;
        nextLink[link] = firstLink[cell];
        firstLink[cell] = link++;
      }
    }
    this.linkCount = link;
  }

  onNarrow(slot, before, after) {
    if (slot >= this.answerCount) this.onOwned(slot - this.answerCount, numberOfCode(after));
    else if (after === YES) this.onDrawn(slot);
    else this.choicesLeft[this.numberOf[slot]]--;
  }

  onDrawn(rect) {
    const { slots, firstLink, nextLink, linked, width, answerCount } = this;
    const number = this.numberOf[rect];
    for (let y = this.top[rect]; y < this.bottom[rect]; y++) {
      for (let cell = y * width + this.left[rect], end = y * width + this.right[rect]; cell < end; cell++) {
        this.drawn[cell] = rect;
        this.owner[cell] = number;
        // No step rests on who owns a drawn cell, so this needs no place on the trail.
        slots[answerCount + cell] = codeOf(number);
        for (let link = firstLink[cell]; link >= 0; link = nextLink[link]) {
          if (slots[linked[link]] === EITHER) this.narrow(linked[link], NO);
        }
      }
    }
  }

  onOwned(cell, number) {
    const { slots, firstLink, nextLink, linked } = this;
    this.owner[cell] = number;
    for (let link = firstLink[cell]; link >= 0; link = nextLink[link]) {
      const rect = linked[link];
      if (slots[rect] === EITHER && this.numberOf[rect] !== number) this.narrow(rect, NO);
    }
    for (let link = firstLink[number]; link >= 0; link = nextLink[link]) {
      const rect = linked[link];
      if (slots[rect] === EITHER && !this.covers(rect, cell)) this.narrow(rect, NO);
    }
  }

  concludeOwner(cell, number) {
    this.conclude(this.answerCount + cell, codeOf(number));
  }

  /** Lists the open rectangles over a cell in `into`, and returns how many there are. */
  gather(cell, into = this.options) {
    const { slots, nextLink, linked } = this;
    let count = 0;
    for (let link = this.firstLink[cell]; link >= 0; link = nextLink[link]) {
      if (slots[linked[link]] === EITHER) into[count++] = linked[link];
    }
    return count;
  }

  /** The block that the first `count` options all cover. */
  coreOf(options, count) {
    const { core } = this;
    core.left = core.top = 0;
    core.right = this.width;
    core.bottom = this.height;
    for (let i = 0; i < count; i++) {
      core.left = Math.max(core.left, this.left[options[i]]);
      core.top = Math.max(core.top, this.top[options[i]]);
      core.right = Math.min(core.right, this.right[options[i]]);
      core.bottom = Math.min(core.bottom, this.bottom[options[i]]);
    }
    return core;
  }

  /** Every rectangle over a cell, open or not. */
  rectanglesOver(cell) {
    const rects = [];
    for (let link = this.firstLink[cell]; link >= 0; link = this.nextLink[link]) rects.push(this.linked[link]);
    return rects;
  }

  covers(rect, cell) {
    const x = this.grid.columnOf[cell];
    const y = this.grid.rowOf[cell];
    return x >= this.left[rect] && x < this.right[rect] && y >= this.top[rect] && y < this.bottom[rect];
  }

  overlaps(a, b) {
    const { left, top, right, bottom } = this;
    return left[a] < right[b] && left[b] < right[a] && top[a] < bottom[b] && top[b] < bottom[a];
  }

  isNumber(cell) {
    return this.clues[cell] !== NO_CLUE;
  }

  openShare() {
    let open = 0;
    for (let i = 0; i < this.numberCount; i++) {
      if (this.drawn[this.numbers[i]] === NOBODY) open += this.clues[this.numbers[i]];
    }
    return open / this.grid.size;
  }

  supposable(slot) {
    if (this.slots[slot] !== EITHER) return 0;
    const number = this.numberOf[slot];
    return this.choicesLeft[number] * this.clues[number] <= MOST_CELLS_TRIED ? YES : 0;
  }

  explainSupposition(rect) {
    return { key: 'text', values: { clue: this.clues[this.numberOf[rect]] } };
  }

  /** A rectangle is marked in its first cell, by one more than its last. */
  markOfRectangle(rect) {
    return (this.bottom[rect] - 1) * this.width + this.right[rect];
  }

  spotOfRectangle(rect) {
    return this.top[rect] * this.width + this.left[rect];
  }

  factOfMark(spot, mark) {
    const isMarked = (rect) => this.spotOfRectangle(rect) === spot && this.markOfRectangle(rect) === mark;
    const rect = this.rectanglesOver(spot).find(isMarked);
    return rect === undefined ? null : [rect, YES];
  }

  markOfFact(slot, mask) {
    return slot < this.answerCount && mask === YES ? [this.spotOfRectangle(slot), this.markOfRectangle(slot)] : null;
  }

  factOfClaim(cell, claim) {
    return [this.answerCount + cell, codeOf(claim - 1)];
  }

  /** The `[cell, claim]` by which a player says whose a cell is. */
  claimOfFact(slot, mask) {
    return slot < this.answerCount ? null : [slot - this.answerCount, numberOfCode(mask) + 1];
  }

  isLocked() {
    return false;
  }

  placeOfSlot(slot) {
    if (slot >= this.answerCount) return this.grid.placeOf(slot - this.answerCount);
    const [x, y] = [this.left[slot], this.top[slot]];
    return { x, y, w: this.right[slot] - x, h: this.bottom[slot] - y };
  }

  /** A rectangle that the player drew may have no slot, so a rule points at it as the clue `~spot`. */
  placeOfClue(clue) {
    return clue < 0 ? this.placeOfMark(~clue) : this.grid.placeOf(clue);
  }

  /** What the player has drawn, whether or not it has a slot. */
  playersRectangles() {
    return (this.drawnByPlayer ??= this.marks.flatMap((mark, spot) => {
      if (mark === 0) return [];
      const place = this.placeOfMark(spot);
      const numbers = cellsIn(this.grid, place).filter((cell) => this.isNumber(cell));
      const area = place.w * place.h;
      return [{ spot, place, numbers, area, fits: numbers.length === 1 && this.clues[numbers[0]] === area }];
    }));
  }

  placeOfMark(spot) {
    return this.type.input.placeOfSpot(this, spot, this.marks?.[spot] || spot + 1);
  }
}
