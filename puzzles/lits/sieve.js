import { FAULTS, TOUCHES_KNOWN_TWIN } from './faults.js';

// A person does not put more pieces than this through the harder tests.
const MOST_TESTED = 24;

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
    this.levelDone = new Int32Array(size);
    this.survivors = new Int32Array(size * (FAULTS.length + 1));
    // How many survivors cover each cell of the region that was last tallied.
    this.covering = new Int32Array(size);
    this.usable = new Int32Array(size);
    // Each cell beside `rimmed` holds that piece's number.
    this.besidePiece = new Int32Array(size).fill(-1);
    this.rimmed = -1;
  }

  /** Quick when asked of one piece many times in a row. */
  touch(piece, other) {
    const { besidePiece, board } = this;
    const { cells } = board.pieces;
    for (let i = 0; i < 16 && this.rimmed !== piece; i++) {
      const next = board.grid.beside[cells[piece * 4 + (i >> 2)] * 4 + (i & 3)];
      if (next >= 0) besidePiece[next] = piece;
    }
    this.rimmed = piece;
    for (let at = other * 4; at < other * 4 + 4; at++) if (besidePiece[cells[at]] === piece) return true;
    return false;
  }

  /** Returns how many of the region's pieces survive. */
  sift(region, level) {
    const { board, fellAt, survivors, levelDone } = this;
    const { pieceList } = board;
    const first = board.firstPiece[region];
    const end = first + board.fitting[region];
    const row = region * (FAULTS.length + 1);
    if (this.version[region] !== board.version) {
      this.version[region] = board.version;
      levelDone[region] = 0;
      survivors[row] = end - first;
      for (let i = first; i < end; i++) fellAt[pieceList[i]] = 0;
    }
    while (levelDone[region] < level) {
      const next = levelDone[region] + 1;
      let left = survivors[row + next - 1];
      const { find, mayApply } = FAULTS[next - 1];
      const isTested = (next <= TOUCHES_KNOWN_TWIN || left <= MOST_TESTED) && (!mayApply || mayApply(board, region));
      for (let i = first; i < end && isTested; i++) {
        if (fellAt[pieceList[i]] !== 0 || find(board, pieceList[i], region) < 0) continue;
        fellAt[pieceList[i]] = next;
        left--;
      }
      board.work += end - first;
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
    const { cells } = board.pieces;
    const first = board.firstPiece[region];
    for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) covering[cell] = 0;
    for (let i = first; i < first + board.fitting[region]; i++) {
      const piece = board.pieceList[i];
      if (level > 0 && !this.survives(piece, level)) continue;
      for (let at = piece * 4; at < piece * 4 + 4; at++) covering[cells[at]]++;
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
