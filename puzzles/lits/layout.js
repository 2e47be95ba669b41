import { NO, YES } from '../../engine/board.js';
import { Flood } from '../../engine/connectivity/flood.js';

export const HOLE = -1;

/** Clears the bits that hang together with `seeds`, which are set in `rows[row]`. */
function takeRuns(rows, row, seeds) {
  const bits = rows[row];
  let taken = seeds;
  for (let before = 0; before !== taken; taken |= ((taken << 1) | (taken >> 1)) & bits) before = taken;
  rows[row] = bits ^ taken;
  const above = rows[row - 1] & taken;
  if (above !== 0) takeRuns(rows, row - 1, above);
  const below = rows[row + 1] & taken;
  if (below !== 0) takeRuns(rows, row + 1, below);
}

/** Planted tetrominoes with regions round them. An unshaded cell may be a hole, which has no region yet. */
export class Layout {
  constructor({ grid, pieces }) {
    const { size, height } = grid;
    const mostRegions = size >> 2;
    this.grid = grid;
    this.pieces = pieces;
    this.unreached = new Int32Array(height + 2);
    this.members = new Flood(grid);
    this.count = 0;
    // One array, so that one copy saves it all.
    this.state = new Int32Array(2 * size + 2 * mostRegions + height + 2);
    this.cells = this.state.subarray(0, size).fill(NO);
    this.regionOf = this.state.subarray(size, 2 * size).fill(HOLE);
    this.pieceOf = this.state.subarray(2 * size, 2 * size + mostRegions);
    this.sizeOf = this.state.subarray(2 * size + mostRegions, 2 * size + 2 * mostRegions);
    // The shading again, with a bit for each column, between two empty rows.
    this.rows = this.state.subarray(2 * size + 2 * mostRegions);
  }

  paint(piece, mask) {
    const { cells, rows } = this;
    const { cells: covered } = this.pieces;
    const { rowOf, columnOf } = this.grid;
    for (let at = piece * 4, end = at + 4; at < end; at++) {
      const cell = covered[at];
      if (cells[cell] !== mask) rows[rowOf[cell] + 1] ^= 1 << columnOf[cell];
      cells[cell] = mask;
    }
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

  /** For a piece that is painted. */
  fillsBlock(piece) {
    const { rows } = this;
    const { cells: covered } = this.pieces;
    const { rowOf } = this.grid;
    for (let row = rowOf[covered[piece * 4]], last = rowOf[covered[piece * 4 + 3]] + 1; row <= last; row++) {
      const pairs = rows[row] & rows[row + 1];
      if ((pairs & (pairs >> 1)) !== 0) return true;
    }
    return false;
  }

  isConnected(start) {
    const { unreached, grid } = this;
    unreached.set(this.rows);
    takeRuns(unreached, grid.rowOf[start] + 1, 1 << grid.columnOf[start]);
    for (let row = grid.height; row > 0; row--) if (unreached[row] !== 0) return false;
    return true;
  }

  /** How many sides a piece would share with the shading, or -1 if it overlaps it or touches its twin. */
  contactsOf(piece) {
    const { cells, regionOf, pieceOf } = this;
    const { cells: covered, shapeOf, rim, firstRim } = this.pieces;
    let contacts = 0;
    const first = piece * 4;
    if (
      (cells[covered[first]] & cells[covered[first + 1]] & cells[covered[first + 2]] & cells[covered[first + 3]]) !==
      NO
    )
      return -1;
    for (let at = firstRim[piece], end = firstRim[piece + 1]; at < end; at++) {
      if (cells[rim[at]] !== YES) continue;
      if (shapeOf[pieceOf[regionOf[rim[at]]]] === shapeOf[piece]) return -1;
      contacts++;
    }
    return contacts;
  }

  /** Whether a piece may be added, or take the place of one that has been lifted. */
  canLay(piece, mostContacts = Infinity) {
    const contacts = this.contactsOf(piece);
    if (contacts <= 0 || contacts > mostContacts) return false;
    this.paint(piece, YES);
    const isLegal = !this.fillsBlock(piece) && this.isConnected(this.pieces.cells[piece * 4]);
    this.paint(piece, NO);
    return isLegal;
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
    for (let i = 0, { length } = choices; i < length && !isFound; i++) {
      const at = choices[i] * 4;
      if (regionOf[covered[at]] !== region || regionOf[covered[at + 3]] !== region) continue;
      isFound = regionOf[covered[at + 1]] === region && regionOf[covered[at + 2]] === region && this.canLay(choices[i]);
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
