import { Flood } from './flood.js';

/**
 * The bounded flood: the cells that a group could spread to, counted only until there are enough. `holders` says who has each
 * cell, and a group may use those that hold `free` or its owner. `admits(cell)` judges the free cells that are in doubt.
 */
export class Room extends Flood {
  constructor(grid, holders, free, admits = null) {
    super(grid);
    this.holders = holders;
    this.free = free;
    this.admits = admits;
    this.next = 0;
  }

  /** Begins with a group, whose cells `nextInGroup` links into a ring. */
  begin(start, nextInGroup) {
    const { cells, stamps } = this;
    const stamp = ++this.stamp;
    let count = 0;
    let cell = start;
    do {
      stamps[cell] = stamp;
      cells[count++] = cell;
      cell = nextInGroup[cell];
    } while (cell !== start);
    this.count = count;
    this.next = 0;
    return this;
  }

  /**
   * Spreads until it holds `enough` cells, and returns how many it holds. A free cell is in doubt if `doubts` has `bit` for it.
   * With `until`, it spreads only from that many of its first cells, and a later call goes on from there.
   */
  fill(owner, enough, doubts, bit, until = enough) {
    const { beside, cells, stamps, stamp, holders, free } = this;
    let { count, next: i } = this;
    for (; i < count && i < until && count < enough; i++) {
      for (let side = cells[i] * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0 || stamps[next] === stamp) continue;
        const holder = holders[next];
        if (holder === free ? (doubts[next] & bit) !== 0 && !this.admits(next) : holder !== owner) continue;
        stamps[next] = stamp;
        cells[count++] = next;
        if (count === enough) break;
      }
    }
    this.next = i;
    this.count = count;
    return count;
  }
}
