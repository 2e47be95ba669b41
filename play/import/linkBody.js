import { times, toRows } from '../../engine/lists.js';
import { Refusal } from './refusal.js';

const LONG_NUMBERS = { '-': 2, '+': 3 };

/** Reads the parts of a puzz.link URL's body in turn. A part that stops short leaves blanks, as it does on the site. */
export class LinkBody {
  constructor(text, width, height) {
    Object.assign(this, { text, width, height, at: 0 });
  }

  take(pattern, length = 1) {
    const taken = this.text.slice(this.at, (this.at += length));
    if (taken.length < length || !pattern.test(taken)) throw new Refusal('link.damaged');
    return taken;
  }

  isOver() {
    return this.at >= this.text.length;
  }

  /** `readNext()` gives one or more entries. */
  entries(count, readNext) {
    const entries = [];
    while (entries.length < count && !this.isOver()) entries.push(...readNext());
    return times(count, (index) => entries[index] ?? null);
  }

  takeClue(pattern, unknown = /\./) {
    if (unknown.test(this.text[this.at])) throw new Refusal('link.unknownClue');
    return this.take(pattern);
  }

  /** A hex digit is a number, a sign starts a longer one, and g to z are 1 to 20 blanks. */
  numbers(count) {
    return this.entries(count, () => {
      const symbol = this.takeClue(/[\da-z+-]/);
      if (symbol in LONG_NUMBERS) return [parseInt(this.take(/^[\da-f]+$/, LONG_NUMBERS[symbol]), 16)];
      const value = parseInt(symbol, 36);
      return value < 16 ? [value] : times(value - 15, () => null);
    });
  }

  /** Numbers up to 4, each with up to two blanks after it. A dot stands for `dot`, where that is no unknown clue. */
  smallNumbers(count, dot) {
    return this.entries(count, () => {
      const symbol = dot === undefined ? this.takeClue(/[\da-eg-z]/) : this.take(/[\da-eg-z.]/);
      if (symbol === '.') return [dot];
      const value = parseInt(symbol, 36);
      return value < 15 ? [value % 5, ...times(Math.floor(value / 5), () => null)] : times(value - 15, () => null);
    });
  }

  /** Digits of a small base, packed several to a symbol, the highest first. */
  packed(count, base, perSymbol) {
    return this.entries(count, () => {
      const digits = parseInt(this.take(/[\da-v]/), 32)
        .toString(base)
        .padStart(perSymbol, '0');
      if (digits.length > perSymbol) throw new Refusal('link.damaged');
      return [...digits].map(Number);
    });
  }

  /** The borders to the right of the cells, then those below them. */
  borders() {
    const { width, height } = this;
    return { right: this.packed((width - 1) * height, 2, 5), below: this.packed(width * (height - 1), 2, 5) };
  }

  /** An id for each cell, from the borders. */
  regions() {
    const { width, height } = this;
    const { right, below } = this.borders();
    if ([...right, ...below].includes(null)) throw new Refusal('link.damaged');
    const ids = [];
    const fill = (cell, id) => {
      if (ids[cell] !== undefined) return;
      ids[cell] = id;
      const [x, y] = [cell % width, Math.floor(cell / width)];
      if (x > 0 && !right[cell - y - 1]) fill(cell - 1, id);
      if (x < width - 1 && !right[cell - y]) fill(cell + 1, id);
      if (y > 0 && !below[cell - width]) fill(cell - width, id);
      if (y < height - 1 && !below[cell]) fill(cell + width, id);
    };
    for (let cell = 0; cell < width * height; cell++) fill(cell, cell);
    return this.rows(ids);
  }

  rows(entries, more = 0) {
    return toRows(this.width + more, this.height + more, (index) => entries[index]);
  }

  cells() {
    return this.rows(this.numbers(this.width * this.height));
  }
}
