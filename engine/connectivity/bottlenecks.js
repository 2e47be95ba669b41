/** Finds the cells through which every way from a root to some other cells must pass (articulation points). */
export class Bottlenecks {
  constructor(grid) {
    const cells = () => new Int32Array(grid.size);
    this.beside = grid.beside;
    // When each cell was reached, from 1, or 0 if it was not.
    this.order = cells();
    // How many cells lose their way to the root without this one.
    this.lostCount = cells();
    // A neighbour on the far side, if a cell whose value is exactly the mask lies there, or else -1.
    this.farSide = cells();
    this.earliest = cells();
    this.certainBelow = cells();
    this.path = cells();
    this.nextSide = cells();
    this.count = 0;
  }

  /** Walks over the cells whose value has a bit of `mask`. Returns how many it reached. */
  search(root, values, mask) {
    const { beside, order, lostCount, farSide, earliest, certainBelow, path, nextSide } = this;
    order.fill(0);
    this.count = 0;
    this.enter(root, 0, 0);
    for (let depth = 0; depth >= 0;) {
      const cell = path[depth];
      let side = nextSide[depth];
      let fresh = -1;
      for (const end = cell * 4 + 4; side < end && fresh < 0; side++) {
        const next = beside[side];
        if (next < 0 || ((values[next] & mask) === 0 && next !== root)) continue;
        if (order[next] === 0) fresh = next;
        else if (order[next] < earliest[cell]) earliest[cell] = order[next];
      }
      nextSide[depth] = side;
      if (fresh >= 0) this.enter(fresh, ++depth, values[fresh] === mask ? 1 : 0);
      else if (--depth >= 0) {
        const parent = path[depth];
        certainBelow[parent] += certainBelow[cell];
        if (earliest[cell] < earliest[parent]) earliest[parent] = earliest[cell];
        if (earliest[cell] < order[parent]) continue;
        lostCount[parent] += this.count - order[cell] + 1;
        if (certainBelow[cell] > 0) farSide[parent] = cell;
      }
    }
    return this.count;
  }

  enter(cell, depth, certain) {
    this.order[cell] = ++this.count;
    this.earliest[cell] = this.count;
    this.lostCount[cell] = 0;
    this.farSide[cell] = -1;
    this.certainBelow[cell] = certain;
    this.path[depth] = cell;
    this.nextSide[depth] = cell * 4;
  }
}
