import { NO, YES } from '../../engine/board.js';
import { ConnectedShadeBoard } from '../../engine/connectivity/connectedShade.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { Sieve } from './sieve.js';
import { cellsOfPiece, covers, piecesOf } from './tetrominoes.js';

/**
 * A cell's clue is its region's id, below the number of cells. The pieces that lie in a region are
 * `pieceList[firstPiece[region]]` onward, and the first `fitting[region]` of them agree with its marks.
 */
export class LitsBoard extends ConnectedShadeBoard {
  constructor(type, width, height) {
    super(type, width, height);
    const { size } = this.grid;
    this.pieces = piecesOf(width, height);
    this.regionCount = 0;
    this.regionOf = new Int32Array(size);
    this.firstCell = new Int32Array(size);
    // The next cell of the same region, or -1.
    this.nextCell = new Int32Array(size);
    this.sizeOf = new Int32Array(size);
    this.pieceList = new Int32Array(this.pieces.count);
    this.firstPiece = new Int32Array(size + 1);
    this.neighbourList = new Int32Array(size * 4);
    this.firstNeighbour = new Int32Array(size + 1);
    this.scratch = new Int32Array(size);
    this.fitting = this.track(size);
    this.shadedIn = this.track(size);
    this.openIn = this.track(size);
    this.laid = new Flood(this.grid);
    this.sieve = new Sieve(this);
  }

  setUp() {
    super.setUp();
    this.numberRegions();
    this.sieve.planted.fill(-1);
    this.scratch.fill(-1);
    for (let region = 0; region < this.regionCount; region++) {
      this.listPieces(region);
      this.listNeighbours(region);
    }
    this.shadedIn.fill(0);
    this.openIn.set(this.sizeOf);
  }

  /** In reading order, so that a solve does not depend on the ids. */
  numberRegions() {
    const { clues, regionOf, nextCell, sizeOf, scratch: lastCell } = this;
    lastCell.fill(-1);
    sizeOf.fill(0);
    this.regionCount = 0;
    for (let cell = 0; cell < clues.length; cell++) {
      const last = lastCell[clues[cell]];
      if (last < 0) this.firstCell[this.regionCount++] = cell;
      else nextCell[last] = cell;
      regionOf[cell] = last < 0 ? this.regionCount - 1 : regionOf[last];
      sizeOf[regionOf[cell]]++;
      nextCell[cell] = -1;
      lastCell[clues[cell]] = cell;
    }
  }

  listPieces(region) {
    const { regionOf, pieceList, nextCell } = this;
    const { cells, firstAt } = this.pieces;
    let end = this.firstPiece[region];
    let left = this.sizeOf[region];
    for (let cell = this.firstCell[region]; left-- >= 4; cell = nextCell[cell]) {
      for (let piece = firstAt[cell]; piece < firstAt[cell + 1]; piece++) {
        const at = piece * 4;
        if (regionOf[cells[at + 3]] !== region || regionOf[cells[at + 2]] !== region) continue;
        if (regionOf[cells[at + 1]] === region) pieceList[end++] = piece;
      }
    }
    this.firstPiece[region + 1] = end;
    this.fitting[region] = end - this.firstPiece[region];
  }

  listNeighbours(region) {
    const { regionOf, scratch: listedFor } = this;
    const { beside } = this.grid;
    let end = this.firstNeighbour[region];
    listedFor[region] = region;
    for (let cell = this.firstCell[region]; cell >= 0; cell = this.nextCell[cell]) {
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        if (beside[side] < 0 || listedFor[regionOf[beside[side]]] === region) continue;
        listedFor[regionOf[beside[side]]] = region;
        this.neighbourList[end++] = regionOf[beside[side]];
      }
    }
    this.firstNeighbour[region + 1] = end;
  }

  /** Pieces that no longer fit are swapped to the back, so restoring the count brings them back. */
  onNarrow(cell, before, after) {
    super.onNarrow(cell, before, after);
    const { pieceList, pieces } = this;
    const region = this.regionOf[cell];
    const first = this.firstPiece[region];
    let end = first + this.fitting[region];
    for (let i = end - 1; i >= first; i--) {
      const piece = pieceList[i];
      if (covers(pieces, piece, cell) === (after === YES)) continue;
      pieceList[i] = pieceList[--end];
      pieceList[end] = piece;
    }
    this.fitting[region] = end - first;
    this.openIn[region]--;
    if (after === YES) this.shadedIn[region]++;
  }

  /** The shape of a region's four shaded cells, or -1 if they are no tetromino yet. */
  finishedShape(region) {
    const isFinished = this.shadedIn[region] === 4 && this.fitting[region] === 1;
    return isFinished ? this.pieces.shapeOf[this.pieceList[this.firstPiece[region]]] : -1;
  }

  cellsIn(region) {
    const cells = [];
    for (let cell = this.firstCell[region]; cell >= 0; cell = this.nextCell[cell]) cells.push(cell);
    return cells;
  }

  shadedCellsIn(region) {
    return this.cellsIn(region).filter((cell) => this.slots[cell] === YES);
  }

  areaOf(region) {
    return this.cellsIn(region).map(this.grid.placeOf);
  }

  /** The pieces that agree with a region's marks, in a fixed order. */
  piecesIn(region) {
    const first = this.firstPiece[region];
    return Array.from(this.pieceList.slice(first, first + this.fitting[region]).sort());
  }

  /** A region's shaded cells, and the unshaded ones that rule out a piece through those. */
  marksThatMatter(region) {
    const shaded = this.shadedCellsIn(region);
    const marks = new Set(shaded);
    for (const piece of this.pieceList.subarray(this.firstPiece[region], this.firstPiece[region + 1])) {
      if (!shaded.every((cell) => covers(this.pieces, piece, cell))) continue;
      for (const cell of cellsOfPiece(this.pieces, piece)) if (this.slots[cell] === NO) marks.add(cell);
    }
    return [...marks];
  }
}

export const everyRegion = { count: (board) => board.regionCount };

export const ownRegion = { ...everyRegion, wake: (board, cell, stage) => stage.add(board.regionOf[cell]) };

/** Shading also matters to the regions round it: at its corners for a block, and all along a finished tetromino. */
export const nearRegions = {
  ...everyRegion,
  wake(board, cell, stage) {
    const { regionOf, grid, firstNeighbour } = board;
    const region = regionOf[cell];
    stage.add(region);
    if (board.slots[cell] !== YES) return;
    for (let i = firstNeighbour[region]; i < firstNeighbour[region + 1]; i++) stage.add(board.neighbourList[i]);
    for (let direction = 0; direction < 4; direction++) {
      const next = grid.beside[cell * 4 + direction];
      const corner = next < 0 ? -1 : grid.beside[next * 4 + ((direction + 1) & 3)];
      if (corner >= 0) stage.add(regionOf[corner]);
    }
  },
};
