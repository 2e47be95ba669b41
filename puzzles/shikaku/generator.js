import { LEAST_OPEN_SHARE, neededTier } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { EITHER, NO_CLUE } from '../../engine/board.js';
import { repair } from '../../engine/repair.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { NOBODY } from './board.js';

// Middling blocks have the most shapes, and so make the hardest boards. A few larger ones are let in for the look.
const LARGEST_AREA = [9, 12, 12, 10, 8];
const STANDARD_TIER = 2;
const BLOCK_WEIGHT = [16, 24, 60, 70, 70];

function weightOf(w, h, tier) {
  const area = w * h;
  if (area === 1 || area > LARGEST_AREA[tier - 1] + 4) return 0;
  if (area > LARGEST_AREA[tier - 1]) return w > 1 && h > 1 ? 2 : 0;
  if (w > 1 && h > 1) return BLOCK_WEIGHT[tier - 1] >> (area === 9 ? 1 : 0);
  return area === 2 ? 4 : area <= 4 ? 10 : area <= 6 ? 4 : 1;
}

/** Leftover strips gather at the far sides, so those are chosen at random. */
function mirrored(pieces, random, width, height) {
  if (random.chance(50)) for (const piece of pieces) piece.x = width - piece.x - piece.w;
  if (random.chance(50)) for (const piece of pieces) piece.y = height - piece.y - piece.h;
  return pieces;
}

/** Cuts the board into rectangles from the top left on, or gives null where a single cell is left over. */
function cutUp({ board: { width, height }, random, tier }) {
  const filledTo = new Int32Array(width);
  const pieces = [];
  const largest = Math.max(4, (width * height) >> 2);
  for (;;) {
    let x = 0;
    for (let column = 1; column < width; column++) if (filledTo[column] < filledTo[x]) x = column;
    const y = filledTo[x];
    if (y === height) return mirrored(pieces, random, width, height);
    let gap = 1;
    while (x + gap < width && filledTo[x + gap] === y) gap++;
    const piece = { x, y, w: 0, h: 0, cell: 0 };
    let total = 0;
    for (let w = 1; w <= gap; w++) {
      for (let h = 1; y + h <= height && w * h <= largest && w * h <= 16; h++) {
        if (y + 1 === height && gap - w === 1) continue;
        // Pieces that end level with a neighbour or leave one row over tend to make dull, ambiguous boards.
        const isAwkward = y + h + 1 === height || (y + h < height && x > 0 && filledTo[x - 1] === y + h);
        const weight = weightOf(w, h, tier) * (isAwkward ? 1 : 2);
        total += weight;
        if (weight === 0 || random.below(total) >= weight) continue;
        piece.w = w;
        piece.h = h;
      }
    }
    if (total === 0) return null;
    filledTo.fill(y + piece.h, x, x + piece.w);
    pieces.push(piece);
  }
}

function sharedArea(board, rect, { x, y, w, h }) {
  const across = Math.min(board.right[rect], x + w) - Math.max(board.left[rect], x);
  const down = Math.min(board.bottom[rect], y + h) - Math.max(board.top[rect], y);
  return across > 0 && down > 0 ? across * down : 0;
}

/** Whether a rectangle of `piece`'s number reaches into the other piece and stays within the two. */
function fitsBoth(board, rect, piece, other) {
  const inOther = sharedArea(board, rect, other);
  return inOther > 0 && inOther + sharedArea(board, rect, piece) === piece.w * piece.h;
}

function canSwap(board, first, second) {
  const { slots, linked, nextLink, firstLink } = board;
  for (let a = firstLink[first.cell]; a >= 0; a = nextLink[a]) {
    if (slots[linked[a]] !== EITHER || !fitsBoth(board, linked[a], first, second)) continue;
    for (let b = firstLink[second.cell]; b >= 0; b = nextLink[b]) {
      if (fitsBoth(board, linked[b], second, first) && !board.overlaps(linked[a], linked[b])) return true;
    }
  }
  return false;
}

const openPieces = (board, pieces) => pieces.filter(({ cell }) => board.drawn[cell] === NOBODY);

const touch = (a, b) => a.x <= b.x + b.w && b.x <= a.x + a.w && a.y <= b.y + b.h && b.y <= a.y + a.h;

/** Pairs of pieces whose joint space can be cut another way. No technique could settle them, so none need be tried. */
function swappablePieces(board, pieces) {
  const open = openPieces(board, pieces);
  const swappable = [];
  for (let i = 0; i < open.length; i++) {
    for (let j = 0; j < i; j++) {
      if (touch(open[i], open[j]) && canSwap(board, open[i], open[j])) swappable.push(open[i], open[j]);
    }
  }
  return swappable;
}

function draftOf({ board, random, tier }, pieces) {
  const clues = new Int32Array(board.grid.size).fill(NO_CLUE);
  const anyCellOf = ({ x, y, w, h }) => board.grid.cellAt(x + random.below(w), y + random.below(h));
  const put = (piece, cell) => {
    clues[piece.cell] = NO_CLUE;
    piece.cell = cell;
    clues[cell] = piece.w * piece.h;
  };
  for (const piece of pieces) {
    piece.cell = anyCellOf(piece);
    put(piece, piece.cell);
  }
  let stuck;
  let moved;
  let movedFrom;
  return {
    clues,
    /** Drafts that hold out longer against the lower tiers cost less. */
    measure() {
      let cost = 1;
      board.start(clues);
      stuck = [];
      for (let level = STANDARD_TIER; level < tier; level++) {
        solve(board, level);
        if (level === STANDARD_TIER) stuck = swappablePieces(board, pieces);
        const share = board.openShare();
        if (stuck.length > 0 || share < LEAST_OPEN_SHARE) return cost + tier - level - share + stuck.length / 4;
        cost += 1 - share;
      }
      if (solve(board, tier)) return neededTier(board, tier) ? 0 : cost;
      stuck = openPieces(board, pieces);
      return cost + stuck.length / 10;
    },
    stuckAt: () => stuck,
    change(stuck) {
      moved = random.pick(stuck.length > 0 ? stuck : pieces);
      movedFrom = moved.cell;
      put(moved, anyCellOf(moved));
      return moved.cell !== movedFrom;
    },
    revert: () => put(moved, movedFrom),
  };
}

export const generator = {
  freePlaySizes: squares(7, 9, 10, 11, 11),
  ladderSizes: [
    squares(4, 5, 6, 7, 8),
    squares(6, 7, 8, 9, 10),
    squares(7, 8, 9, 10, 12),
    squares(9, 10, 11, 12),
    squares(10, 11, 12),
  ],
  attempts: 1500,
  refuse: refuseSidesOutside([3, 4, 5, 7, 8], 20),
  *attempt(job) {
    const pieces = cutUp(job);
    if (pieces === null) return null;
    // Easy drafts are mended piece by piece. For the others, a fresh cut soon pays better.
    const patience = job.tier === 1 ? pieces.length : job.tier <= 3 ? 6 : 20;
    return yield* repair(job, draftOf(job, pieces), { patience, worsePercent: 10 });
  },
};
