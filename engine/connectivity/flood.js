/** A reusable set of cells that grows by neighbours. `cells` holds its first `count` members in the order that they joined. */
export class Flood {
  constructor(grid) {
    this.beside = grid.beside;
    this.cells = new Int32Array(grid.size);
    this.stamps = new Int32Array(grid.size);
    this.stamp = 1;
    this.count = 0;
  }

  clear() {
    this.stamp++;
    this.count = 0;
    return this;
  }

  has(cell) {
    return this.stamps[cell] === this.stamp;
  }

  add(cell) {
    if (this.stamps[cell] === this.stamp) return this;
    this.stamps[cell] = this.stamp;
    this.cells[this.count++] = cell;
    return this;
  }

  /** Keeps a cell out of the next spread. `has` is true of it, but it is not listed. */
  block(cell) {
    this.stamps[cell] = this.stamp;
    return this;
  }

  /** Takes in every connected cell whose value has a bit of `mask`. Returns the count. */
  spread(values, mask) {
    const { beside, cells, stamps, stamp } = this;
    let { count } = this;
    for (let i = 0; i < count; i++) {
      for (let side = cells[i] * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0 || stamps[next] === stamp || (values[next] & mask) === 0) continue;
        stamps[next] = stamp;
        cells[count++] = next;
      }
    }
    this.count = count;
    return count;
  }

  /** Allocates, so it is for explanations. */
  list() {
    return Array.from(this.cells.subarray(0, this.count));
  }
}

/** The cells beside a list of cells and not in it. For explanations. */
export function rimOf(grid, cells) {
  const inside = new Set(cells);
  return [...new Set(cells.flatMap(grid.neighboursOf))].filter((cell) => !inside.has(cell));
}
