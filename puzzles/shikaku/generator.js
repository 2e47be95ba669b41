import { NO_CLUE } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { repair } from '../../engine/repair.js';
import { LEAST_OPEN_SHARE, shortfall } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { NOBODY } from './board.js';
import { canRecut, cutUp, flushPairs } from './cuts.js';

const STANDARD_TIER = 2;
const LEAST_DIFFERENT_NUMBERS = 3;
const COST_OF_MISSING_STEP = 0.2;
const LARGE_AREA = 14;
const ROOM_FOR_LARGE_AREA = 100;
// Moves without gain before a fresh cut pays better, by tier. An Easy draft gets one for each piece.
const PATIENCE = [null, 6, 6, 12, 30];
// A number in the middle of its piece has more ways to lie, so the harder tiers put it there this often.
const MIDDLE_PERCENT = [0, 0, 60, 60, 60];

/** A cut board whose numbers move about in their pieces. No move lets two pieces be cut anew, which is the commonest second solution. */
class Draft {
  constructor(job, pieces) {
    const { board, random, tier } = job;
    this.job = job;
    this.board = board;
    this.random = random;
    this.tier = tier;
    this.pieces = pieces;
    this.pairs = flushPairs(pieces);
    this.clues = new Int32Array(board.grid.size).fill(NO_CLUE);
    this.suspects = pieces;
    this.moved = null;
    this.movedFrom = 0;
  }

  anyCellOf({ x, y, w, h }) {
    const { random } = this;
    const { width } = this.board;
    if (!random.chance(MIDDLE_PERCENT[this.tier - 1])) return (y + random.below(h)) * width + x + random.below(w);
    return (y + ((h - random.below(2)) >> 1)) * width + x + ((w - random.below(2)) >> 1);
  }

  put(piece, cell) {
    this.clues[piece.cell] = NO_CLUE;
    piece.cell = cell;
    this.clues[cell] = piece.w * piece.h;
  }

  loosePair() {
    return this.pairs.find((pair) => canRecut(this.board.grid, pair));
  }

  placeNumbers() {
    const { pieces } = this;
    for (const piece of pieces) this.put(piece, this.anyCellOf(piece));
    for (let tries = 0; tries < 4 * pieces.length; tries++) {
      const pair = this.loosePair();
      if (!pair) return true;
      const piece = this.random.pick(pair);
      this.put(piece, this.anyCellOf(piece));
    }
    return false;
  }

  /** Drafts that hold out longer against the lower tiers cost less. */
  measure() {
    const { board, tier, pieces } = this;
    let cost = 1;
    board.start(this.clues);
    for (let level = STANDARD_TIER; level < tier; level++) {
      solve(board, level);
      const share = board.openShare();
      if (share < LEAST_OPEN_SHARE) {
        // A cut that gives way to the standard techniques at once is not worth a move.
        this.suspects = this.moved === null && level === STANDARD_TIER ? [] : pieces;
        return cost + tier - level - share;
      }
      cost += 1 - share;
    }
    if (solve(board, tier)) {
      const missing = shortfall(this.job);
      this.suspects = pieces;
      return missing === 0 ? 0 : cost + missing * COST_OF_MISSING_STEP;
    }
    this.suspects = pieces.filter(({ cell }) => board.drawn[cell] === NOBODY);
    return cost + this.suspects.length / 10;
  }

  stuckAt() {
    return this.suspects;
  }

  change(suspects) {
    if (suspects.length === 0) return false;
    this.moved = this.random.pick(suspects);
    this.movedFrom = this.moved.cell;
    this.put(this.moved, this.anyCellOf(this.moved));
    if (this.loosePair()) this.revert();
    return this.moved.cell !== this.movedFrom;
  }

  revert() {
    this.put(this.moved, this.movedFrom);
  }
}

function isVaried({ board, tier }, pieces) {
  const areas = pieces.map(({ w, h }) => w * h);
  const needsLarge = tier > STANDARD_TIER && board.grid.size >= ROOM_FOR_LARGE_AREA;
  return unique(areas).length >= LEAST_DIFFERENT_NUMBERS && (!needsLarge || Math.max(...areas) >= LARGE_AREA);
}

export const generator = {
  freePlaySizes: {
    small: squares(7, 7, 8, 8, 9),
    standard: squares(10, 10, 10, 11, 11),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(7, 9, 10, 11, 11),
  ladderSizes: [
    squares(4, 5, 6, 7, 8),
    squares(6, 7, 8, 9, 10),
    squares(7, 8, 9, 10, 12),
    squares(9, 10, 11, 12),
    squares(10, 11, 12),
  ],
  attempts: 6000,
  refuse: refuseSidesOutside([3, 4, 5, 7, 8], 20),
  *attempt(job) {
    const pieces = cutUp(job);
    if (pieces === null || !isVaried(job, pieces)) return null;
    const draft = new Draft(job, pieces);
    if (!draft.placeNumbers()) return null;
    const patience = PATIENCE[job.tier - 1] ?? pieces.length;
    return yield* repair(job, draft, { patience, worsePercent: 10 });
  },
};
