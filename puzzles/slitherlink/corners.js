import { EITHER, NO, YES } from '../../engine/board.js';
import { DOWN, gridOf, LEFT, RIGHT, UP } from '../../engine/grid.js';
import { latticeOf } from '../../engine/lattice.js';
import { perSize, times } from '../../engine/lists.js';
import { OVERLAY } from '../common/sketch.js';
import {
  ACROSS,
  BOTH_OR_NEITHER,
  concludeWays,
  countsAt,
  EXACTLY_ONE,
  liveClues,
  pendingMove,
  waysOf,
  WITH_CORNER,
} from './ways.js';

/** Techniques that count the lines at a corner of a number, and pass that count across the dot to the next number. */

const CORNER_X = [1, 1, 0, 0];
const CORNER_Y = [0, 1, 1, 0];
const OUTWARD = [
  [UP, RIGHT],
  [RIGHT, DOWN],
  [DOWN, LEFT],
  [LEFT, UP],
];
const LONGEST_CHAIN = 6;

/** For `cell * 4 + corner`: the cell across its dot, and the two edges that lead away. Those off the board are -1. */
export const cornersOf = perSize((width, height) => {
  const grid = gridOf(width, height);
  const { nodes, edgesAt } = latticeOf(width + 1, height + 1);
  const table = (valueOf) =>
    new Int32Array(grid.size * 4).map((_, i) => valueOf(grid.columnOf[i >> 2], grid.rowOf[i >> 2], i & 3));
  const dotOf = (x, y, corner) => nodes.cellAt(x + CORNER_X[corner], y + CORNER_Y[corner]);
  return {
    diagonal: table((x, y, corner) => grid.cellAt(x + 2 * CORNER_X[corner] - 1, y + 2 * CORNER_Y[corner] - 1)),
    firstOut: table((x, y, corner) => edgesAt[dotOf(x, y, corner) * 4 + OUTWARD[corner][0]]),
    secondOut: table((x, y, corner) => edgesAt[dotOf(x, y, corner) * 4 + OUTWARD[corner][1]]),
  };
});

const maskOf = (board, edge) => (edge < 0 ? NO : board.slots[edge]);

/** At `first * 4 + second`, the masks of the two edges across a dot. */
const COUNTS_BY_MASKS = times(16, (masks) => {
  const first = masks >> 2;
  const second = masks & EITHER;
  const mixed = (first & YES && second & NO) || (first & NO && second & YES);
  return ACROSS[(first & second & NO ? 1 : 0) | (mixed ? 2 : 0) | (first & second & YES ? 4 : 0)];
});

/** The counts that the marks on the two edges across its dot leave for a corner. */
function countsByMarks({ slots, corners }, at) {
  const first = corners.firstOut[at];
  const second = corners.secondOut[at];
  return COUNTS_BY_MASKS[(first < 0 ? NO : slots[first]) * 4 + (second < 0 ? NO : slots[second])];
}

const marksBeyond = (board, at) => [board.corners.firstOut[at], board.corners.secondOut[at]];

/** Where a corner holds an odd or an even count and one edge across the dot is decided, so is the other. */
function concludeBeyond(board, at, counts) {
  if (counts !== EXACTLY_ONE && counts !== BOTH_OR_NEITHER) return false;
  const first = board.corners.firstOut[at];
  const second = board.corners.secondOut[at];
  const isFirstOpen = maskOf(board, first) === EITHER;
  if (isFirstOpen === (maskOf(board, second) === EITHER)) return false;
  const known = maskOf(board, isFirstOpen ? second : first);
  board.conclude(isFirstOpen ? first : second, counts === EXACTLY_ONE ? EITHER ^ known : known);
  return true;
}

// The chain being followed: for each of its numbers, the corner by which it is left and the counts there.
const exits = new Int32Array(LONGEST_CHAIN);
const exitCounts = new Int32Array(LONGEST_CHAIN);

function isInChain(cell, length) {
  for (let i = 0; i < length; i++) if (exits[i] >> 2 === cell) return true;
  return false;
}

/** Goes on from the chain's number `index`, whose `plain` ways have been cut to `ways` by way of its corner `entry`. */
function follow(board, shape, start, index, cell, entry, plain, ways) {
  for (let corner = 0; corner < 4; corner++) {
    if (corner === entry || (shape.straight && index > 0 && corner !== (entry ^ 2))) continue;
    // "At most one" tells nothing about the far side of the dot.
    if ((ways & WITH_CORNER[corner * 8 + 1]) !== 0 && (ways & WITH_CORNER[corner * 8 + EXACTLY_ONE]) !== 0) continue;
    const counts = countsAt(ways, corner);
    if (entry >= 0 && counts === countsAt(plain, corner)) continue;
    const at = cell * 4 + corner;
    exits[index] = at;
    exitCounts[index] = counts;
    const length = index + 1;
    if (length >= shape.shortest && concludeBeyond(board, at, counts) && board.step(start, length, -1)) return true;
    const next = board.corners.diagonal[at];
    if (length === shape.longest || next < 0 || !board.isLive(next) || isInChain(next, length)) continue;
    if (shape.only > 0 && board.clues[next] !== shape.only) continue;
    const nextPlain = waysOf(board, next);
    const nextWays = nextPlain & WITH_CORNER[(corner ^ 2) * 8 + ACROSS[counts]];
    if (nextWays === nextPlain || nextWays === 0) continue;
    if (length + 1 >= shape.shortest && concludeWays(board, next, nextWays)) {
      if (board.step(start, length, next)) return true;
    } else if (follow(board, shape, start, length, next, corner ^ 2, nextPlain, nextWays)) return true;
  }
  return false;
}

const LABELS = { 1: '0', 2: '1', 3: '≤1', 4: '2', 5: '0/2', 6: '≥1' };
const CORNER_MARK = { layer: OVERLAY + 1, fill: 'whatIf' };
const CORNER_LABEL = { layer: OVERLAY + 1, fill: 'paper', size: 0.3, weight: 'bold' };

/** A small badge in each corner, with the lines that its two sides can hold. */
const drawCorners = (grid, marked) => (sketch) => {
  for (const [at, counts] of marked) {
    const x = grid.columnOf[at >> 2] + (CORNER_X[at & 3] ? 0.88 : 0.12);
    const y = grid.rowOf[at >> 2] + (CORNER_Y[at & 3] ? 0.83 : 0.17);
    const half = 0.1 + 0.065 * LABELS[counts].length;
    sketch.rect(x - half, y - 0.17, 2 * half, 0.34, CORNER_MARK, 0.12);
    sketch.text(x, y, LABELS[counts], CORNER_LABEL);
  }
};

function explainChain(board, first, start, length, target) {
  const { diagonal } = board.corners;
  const clues = [];
  const marked = start < 0 ? [] : [[first * 4 + start, countsByMarks(board, first * 4 + start)]];
  for (let i = 0; i < length; i++) {
    const at = exits[i];
    clues.push(at >> 2);
    const leadsOn = i < length - 1 || target >= 0;
    // A count that passes through a number unchanged needs no second badge.
    if (!leadsOn || i === 0 || exitCounts[i] !== ACROSS[exitCounts[i - 1]]) marked.push([at, exitCounts[i]]);
    if (leadsOn) marked.push([diagonal[at] * 4 + ((at & 3) ^ 2), ACROSS[exitCounts[i]]]);
  }
  if (target >= 0) clues.push(target);
  const kind = { [EXACTLY_ONE]: 'one', [BOTH_OR_NEITHER]: 'even' }[ACROSS[exitCounts[length - 1]]] ?? 'most';
  return {
    key: target < 0 ? `${kind}Out` : kind,
    values: { first: board.clues[first], clue: board.clues[clues[clues.length - 1]], move: pendingMove(board) },
    clues,
    premises: [
      ...(start < 0 ? [] : marksBeyond(board, first * 4 + start)),
      ...clues.flatMap((cell) => board.sides(cell)),
      ...(target < 0 ? marksBeyond(board, exits[length - 1]) : []),
    ],
    draw: drawCorners(board.grid, marked),
  };
}

/** Chains of `shortest` to `longest` numbers. A `straight` one keeps to a diagonal, and `only` keeps it to one number. */
function chainTechnique(id, tier, shortest, longest, { straight = false, only = 0 } = {}) {
  const shape = { shortest, longest, straight, only };
  return {
    id,
    tier,
    sweeping: longest > 2,
    scope: liveClues,
    find(board, cell) {
      if (only > 0 && board.clues[cell] !== only) return false;
      const plain = waysOf(board, cell);
      if (longest > 1 && follow(board, shape, -1, 0, cell, -1, plain, plain)) return true;
      for (let corner = 0; corner < 4; corner++) {
        const ways = plain & WITH_CORNER[corner * 8 + countsByMarks(board, cell * 4 + corner)];
        if (ways !== plain && ways !== 0 && follow(board, shape, corner, 0, cell, corner, plain, ways)) return true;
      }
      return false;
    },
    explain: explainChain,
  };
}

export const inAndOut = chainTechnique('in-and-out', 3, 1, 1);
export const diagonalOnes = chainTechnique('diagonal-ones', 3, 2, 2, { only: 1 });
export const sharedCorner = chainTechnique('shared-corner', 3, 2, 2);
export const diagonalRelay = chainTechnique('diagonal-relay', 4, 3, LONGEST_CHAIN, { straight: true });
export const cornerChain = chainTechnique('corner-chain', 5, 3, LONGEST_CHAIN);
