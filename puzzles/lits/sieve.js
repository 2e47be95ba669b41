import { FAULTS } from './faults.js';
import { TOUCHES_KNOWN_TWIN } from './levels.js';

// A person does not put more pieces than this through the harder tests.
const MOST_TESTED = 24;
const LEVELS = FAULTS.length + 1;

/**
 * Puts a region's fitting pieces through the faults, from the plainest up. A piece survives level `n` if it has none of the
 * first `n` faults. What it finds holds until the board changes.
 */
export class Sieve {
  constructor(board) {
    const { size } = board.grid;
    this.board = board;
    // The level at which a piece fell, or 0.
    this.fellAt = new Int32Array(board.pieces.count);
    this.version = new Int32Array(size).fill(-1);
    // While generating, each region's own piece, which has no fault. Otherwise -1.
    this.planted = new Int32Array(size).fill(-1);
    this.levelDone = new Int32Array(size);
    this.survivors = new Int32Array(size * LEVELS);
    // How many survivors cover each cell of the region that was last tallied.
    this.covering = new Int32Array(size);
    this.tallied = -1;
    this.talliedAt = -1;
    this.usable = new Int32Array(size);
    // Each cell beside `rimmed` holds that piece's number.
    this.besidePiece = new Int32Array(size).fill(-1);
    this.rimmed = -1;
  }

  /** Quick when asked of one piece many times in a row. */
  touch(piece, other) {
    const { besidePiece } = this;
    const { cells, rim, firstRim } = this.board.pieces;
    if (this.rimmed !== piece)
      for (let at = firstRim[piece]; at < firstRim[piece + 1]; at++) besidePiece[rim[at]] = piece;
    this.rimmed = piece;
    for (let at = other * 4; at < other * 4 + 4; at++) if (besidePiece[cells[at]] === piece) return true;
    return false;
  }

  /** Returns how many of the region's pieces survive. */
  sift(region, level) {
    const { board, fellAt, survivors, levelDone } = this;
    const row = region * LEVELS;
    const isCurrent = this.version[region] === board.version;
    if (isCurrent && levelDone[region] >= level) return survivors[row + level];
    const { pieceList } = board;
    const first = board.firstPiece[region];
    const end = first + board.fitting[region];
    if (!isCurrent) {
      this.version[region] = board.version;
      levelDone[region] = 0;
      survivors[row] = end - first;
      for (let i = first; i < end; i++) fellAt[pieceList[i]] = 0;
    }
    const planted = this.planted[region];
    while (levelDone[region] < level) {
      const next = levelDone[region] + 1;
      let left = survivors[row + next - 1];
      const { find, mayApply } = FAULTS[next - 1];
      const isTested = (next <= TOUCHES_KNOWN_TWIN || left <= MOST_TESTED) && (!mayApply || mayApply(board, region));
      for (let i = first; i < end && isTested; i++) {
        const piece = pieceList[i];
        if (fellAt[piece] !== 0 || piece === planted || find(board, piece, region) < 0) continue;
        fellAt[piece] = next;
        left--;
      }
      board.analysed += end - first;
      survivors[row + next] = left;
      levelDone[region] = next;
    }
    return survivors[row + level];
  }

  /** For a piece of a region that has been sifted that far. */
  survives(piece, level) {
    return this.fellAt[piece] === 0 || this.fellAt[piece] > level;
  }

  tally(region, level) {
    const { board, covering } = this;
    const { pieceList, nextCell } = board;
    const { cells } = board.pieces;
    const subject = region * LEVELS + level;
    if (this.tallied === subject && this.talliedAt === board.version) return covering;
    this.tallied = subject;
    this.talliedAt = board.version;
    for (let cell = board.firstCell[region]; cell >= 0; cell = nextCell[cell]) covering[cell] = 0;
    for (let i = board.firstPiece[region], end = i + board.fitting[region]; i < end; i++) {
      const piece = pieceList[i];
      if (level > 0 && !this.survives(piece, level)) continue;
      for (let at = piece * 4, last = at + 3; at <= last; at++) covering[cells[at]]++;
    }
    return covering;
  }

  survivorsOf(region, level) {
    this.sift(region, level);
    return this.board.piecesIn(region).filter((piece) => this.survives(piece, level));
  }

  /** The cells whose marks leave a region only its survivors. */
  evidenceFor(region, level) {
    const { board } = this;
    this.sift(region, level);
    const fallen = board.piecesIn(region).filter((piece) => !this.survives(piece, level));
    const reasons = fallen.flatMap((piece) => {
      const fault = FAULTS[this.fellAt[piece] - 1];
      return fault.evidence(board, piece, region, fault.find(board, piece, region));
    });
    return [...new Set([...board.marksThatMatter(region), ...reasons])];
  }
}
