import { NO, YES } from '../../engine/board.js';
import { cornerOf, isBlock } from '../../engine/connectivity/blocks.js';
import { Flood } from '../../engine/connectivity/flood.js';

export const HOLE = -1;

/** Planted tetrominoes with regions round them. An unshaded cell may be a hole, which has no region yet. */
export class Layout {
  constructor({ grid, pieces }) {
    const { size } = grid;
    const mostRegions = size >> 2;
    this.grid = grid;
    this.pieces = pieces;
    this.flood = new Flood(grid);
    this.members = new Flood(grid);
    this.count = 0;
    // One array, so that one copy saves it all.
    this.state = new Int32Array(2 * size + 2 * mostRegions);
    this.cells = this.state.subarray(0, size).fill(NO);
    this.regionOf = this.state.subarray(size, 2 * size).fill(HOLE);
    this.pieceOf = this.state.subarray(2 * size, 2 * size + mostRegions);
    this.sizeOf = this.state.subarray(2 * size + mostRegions);
  }

  paint(piece, mask) {
    for (let at = piece * 4; at < piece * 4 + 4; at++) this.cells[this.pieces.cells[at]] = mask;
  }

  give(cell, region) {
    if (this.regionOf[cell] !== HOLE) this.sizeOf[this.regionOf[cell]]--;
    if (region !== HOLE) this.sizeOf[region]++;
    this.regionOf[cell] = region;
  }

  put(piece, region) {
    this.paint(piece, YES);
    this.pieceOf[region] = piece;
    for (let at = piece * 4; at < piece * 4 + 4; at++) this.give(this.pieces.cells[at], region);
  }

  fillsBlock(cell) {
    const { cells, grid } = this;
    for (let corner = 0; corner < 4; corner++) {
      const block = cell - cornerOf(grid.width, 0, corner);
      const below = block + grid.width;
      if (block < 0 || !isBlock(grid, block)) continue;
      if ((cells[block] | cells[block + 1] | cells[below] | cells[below + 1]) === YES) return true;
    }
    return false;
  }

  /** How many sides a piece would share with the shading, or -1 if it overlaps it, touches its twin or fills a block. */
  contactsOf(piece) {
    const { cells, regionOf, pieceOf } = this;
    const { cells: covered, shapeOf } = this.pieces;
    const { beside } = this.grid;
    let contacts = 0;
    for (let at = piece * 4; at < piece * 4 + 4; at++) if (cells[covered[at]] === YES) return -1;
    for (let at = piece * 4; at < piece * 4 + 4; at++) {
      for (let side = covered[at] * 4; side < covered[at] * 4 + 4; side++) {
        const next = beside[side];
        if (next < 0 || cells[next] !== YES) continue;
        if (shapeOf[pieceOf[regionOf[next]]] === shapeOf[piece]) return -1;
        contacts++;
      }
    }
    if (contacts === 0) return 0;
    this.paint(piece, YES);
    for (let at = piece * 4; at < piece * 4 + 4 && contacts > 0; at++) if (this.fillsBlock(covered[at])) contacts = -1;
    this.paint(piece, NO);
    return contacts;
  }

  /** Whether a piece may take the place of one that has been lifted. */
  canStandIn(piece) {
    if (this.contactsOf(piece) <= 0) return false;
    this.paint(piece, YES);
    const joined = this.flood
      .clear()
      .add(this.pieces.cells[piece * 4])
      .spread(this.cells, YES);
    this.paint(piece, NO);
    return joined === 4 * this.count;
  }

  /** The cells of a region that hang together with its tetromino. */
  membersOf(region) {
    const { members, regionOf } = this;
    const { beside } = this.grid;
    members.clear().add(this.pieces.cells[this.pieceOf[region] * 4]);
    for (let i = 0; i < members.count; i++) {
      for (let side = members.cells[i] * 4; side < members.cells[i] * 4 + 4; side++) {
        if (beside[side] >= 0 && regionOf[beside[side]] === region) members.add(beside[side]);
      }
    }
    return members;
  }

  /** Whether another piece through a cell could stand in for its region's own, which would make a second solution. */
  hasRivalAt(cell) {
    const { regionOf } = this;
    const { cells: covered, through } = this.pieces;
    const region = regionOf[cell];
    const choices = through[cell];
    let isFound = false;
    this.paint(this.pieceOf[region], NO);
    for (let i = 0; i < choices.length && !isFound; i++) {
      const at = choices[i] * 4;
      if (regionOf[covered[at]] !== region || regionOf[covered[at + 3]] !== region) continue;
      isFound =
        regionOf[covered[at + 1]] === region && regionOf[covered[at + 2]] === region && this.canStandIn(choices[i]);
    }
    this.paint(this.pieceOf[region], YES);
    return isFound;
  }

  /** Makes holes of the cells that a region has lost touch with. */
  dropLooseCells(region) {
    const { regionOf, sizeOf } = this;
    const members = this.membersOf(region);
    for (let cell = 0; sizeOf[region] > members.count; cell++) {
      if (regionOf[cell] === region && !members.has(cell)) this.give(cell, HOLE);
    }
  }
}
