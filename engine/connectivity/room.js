import { Flood } from './flood.js';

/** The bounded flood: the cells that a group could spread to, counted only until there are enough. */
export class Room extends Flood {
  /**
   * `holders` says who has each cell, and a group may use those that hold `free` or its owner. `nextInGroup` links a group's
   * cells into a ring. Where `doubts` (or beside the group, `nearDoubts`) has the bit of a fill, `admits(cell, owner, start)` decides.
   */
  constructor(grid, { holders, free, nextInGroup, doubts = holders, nearDoubts = doubts, admits = null }) {
    super(grid);
    this.holders = holders;
    this.free = free;
    this.nextInGroup = nextInGroup;
    this.doubts = doubts;
    this.nearDoubts = nearDoubts;
    this.admits = admits;
    // The cells of all its fills, which a solve counts as work.
    this.filled = 0;
  }

  /** Spreads from the group at `start`, and returns the count. It keeps out of the cell `avoided` (or -1) and the Flood `barred` (or null). */
  fill(start, owner, enough, bit, avoided, barred) {
    const { beside, cells, stamps, holders, free, nextInGroup } = this;
    const stamp = ++this.stamp;
    let count = 0;
    let member = start;
    do {
      stamps[member] = stamp;
      cells[count++] = member;
      member = nextInGroup[member];
    } while (member !== start);
    if (avoided >= 0) stamps[avoided] = stamp;
    if (barred !== null) for (let i = 0, list = barred.cells, end = barred.count; i < end; i++) stamps[list[i]] = stamp;
    const own = holders[start] === free ? 0 : count;
    for (let i = 0; i < count && count < enough; i++) {
      const doubts = i < own ? this.nearDoubts : this.doubts;
      for (let side = cells[i] * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0 || stamps[next] === stamp) continue;
        const holder = holders[next];
        if (holder === free ? (doubts[next] & bit) !== 0 && !this.admits(next, owner, start) : holder !== owner)
          continue;
        stamps[next] = stamp;
        cells[count++] = next;
        if (count === enough) break;
      }
    }
    this.count = count;
    this.filled += count;
    return count;
  }
}
