import { DigitBoard, digitsUpTo, HIGHEST_DIGIT, STRIDE } from '../../engine/candidates/board.js';
import { BOX, layoutOf } from '../../engine/candidates/layout.js';
import { times } from '../../engine/lists.js';

/** Calls `visit` on each cell within `reach` of this one along its row and column. */
export function eachInReach({ beside }, cell, reach, visit) {
  for (let direction = 0; direction < 4; direction++) {
    let other = beside[cell * 4 + direction];
    for (let distance = 1; distance <= reach && other >= 0; distance++, other = beside[other * 4 + direction]) {
      visit(other, distance);
    }
  }
}

function buildGeometry(grid, regionOf) {
  const regions = times(Math.max(...regionOf) + 1, () => []);
  regionOf.forEach((region, cell) => regions[region].push(cell));
  const solvable = regions.filter((cells) => cells.length <= HIGHEST_DIGIT);
  const units = solvable.map((cells) => ({ kind: BOX, cells, area: cells.map(grid.placeOf) }));
  return {
    grid,
    regionOf: regionOf.slice(),
    regions,
    highest: Math.max(1, ...solvable.map((cells) => cells.length)),
    peersByDigit: new Array(grid.size * STRIDE).fill(null),
    layout: layoutOf(grid, units),
  };
}

// Every move is judged on a new board, so the last regions are remembered.
let lastGeometry = null;

function geometryOf(grid, regionOf) {
  const isSame =
    lastGeometry?.grid === grid && regionOf.every((region, cell) => region === lastGeometry.regionOf[cell]);
  if (!isSame) lastGeometry = buildGeometry(grid, regionOf);
  return lastGeometry;
}

/**
 * The clues are each cell's given, and then each cell's region, numbered from 0.
 * A region of more than 30 cells does not fit a mask. Nothing is concluded in it or from it, so its puzzle stays unsolved.
 */
export class HakyuuBoard extends DigitBoard {
  constructor(type, width, height) {
    const size = width * height;
    super(type, width, height, { highest: HIGHEST_DIGIT, mostUnits: size, clueCount: 2 * size });
    this.regionOf = [];
    this.regions = [];
    this.peersByDigit = [];
  }

  layOut() {
    const { layout, ...geometry } = geometryOf(this.grid, this.clues.subarray(this.grid.size));
    Object.assign(this, geometry);
    return layout;
  }

  setUp() {
    super.setUp();
    for (const cells of this.regions) {
      if (cells.length <= HIGHEST_DIGIT) continue;
      const givens = cells.map((cell) => this.clues[cell]).filter((given) => given > 0);
      if (new Set(givens).size < givens.length) this.clash = cells[0];
    }
  }

  regionSize(cell) {
    return this.regions[this.regionOf[cell]].length;
  }

  /** The given or written number, which may be too large for a mask, or 0. */
  numberAt(cell) {
    return this.clues[cell] > 0 ? this.clues[cell] : this.digitAt(cell);
  }

  givenAt(cell) {
    return this.regionSize(cell) > HIGHEST_DIGIT ? 0 : Math.min(this.clues[cell], HIGHEST_DIGIT);
  }

  digitsOf(cell) {
    return digitsUpTo(Math.min(this.regionSize(cell), HIGHEST_DIGIT));
  }

  peersOf(cell, digit) {
    return this.peersByDigit[cell * STRIDE + digit] ?? this.listPeers(cell, digit);
  }

  listPeers(cell, digit) {
    const peers = this.peers[cell].slice();
    eachInReach(this.grid, cell, digit, (other) => {
      if (this.regionOf[other] !== this.regionOf[cell] && this.unitsOf[other].length > 0) peers.push(other);
    });
    this.peersByDigit[cell * STRIDE + digit] = peers;
    return peers;
  }

  sees(cell, other, digit) {
    const across = Math.abs(this.grid.columnOf[cell] - this.grid.columnOf[other]);
    const down = Math.abs(this.grid.rowOf[cell] - this.grid.rowOf[other]);
    if (across + down === 0) return false;
    return this.regionOf[cell] === this.regionOf[other] || (across * down === 0 && across + down <= digit);
  }

  canDropClue(clue) {
    return clue < this.answerCount;
  }
}
