/** Seeded random numbers in 32-bit integer arithmetic, so that every JavaScript engine draws the same ones. */
export class Random {
  constructor(seed) {
    this.a = 0x243f6a88;
    this.b = 0x13198a2e;
    this.c = 0x03707344;
    this.counter = 1;
    for (let i = 0; i < seed.length; i++) {
      this.a ^= seed.charCodeAt(i);
      this.next();
      this.next();
    }
    for (let i = 0; i < 12; i++) this.next();
  }

  /** 30 random bits, from the small fast counting generator (SFC32). */
  next() {
    const { a, b, c } = this;
    const sum = (a + b + this.counter) | 0;
    this.counter = (this.counter + 1) | 0;
    this.a = b ^ (b >>> 9);
    this.b = (c + (c << 3)) | 0;
    this.c = (((c << 21) | (c >>> 11)) + sum) | 0;
    return sum >>> 2;
  }

  below(limit) {
    return this.next() % limit;
  }

  /** Both ends included. */
  between(low, high) {
    return low + this.below(high - low + 1);
  }

  chance(percent) {
    return this.below(100) < percent;
  }

  pick(items) {
    return items[this.below(items.length)];
  }

  /** Shuffles the first `count` items in place. */
  shuffle(items, count = items.length) {
    for (let i = count - 1; i > 0; i--) {
      const j = this.below(i + 1);
      const item = items[i];
      items[i] = items[j];
      items[j] = item;
    }
    return items;
  }

  /** 0 to count - 1 in random order. */
  order(count) {
    const items = [];
    for (let i = 0; i < count; i++) items.push(i);
    return this.shuffle(items);
  }
}
