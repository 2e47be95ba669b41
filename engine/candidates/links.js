import { highestBitIndex, lowestBitIndex } from '../bits.js';
import { STRIDE } from './board.js';
import { BOX } from './layout.js';

/** A node is one candidate of one cell. */
export const nodeOf = (cell, digit) => cell * STRIDE + digit;
export const cellOf = (node) => node >> 5;
export const digitOf = (node) => node & (STRIDE - 1);

/** No candidate, but the node that every search takes as true. It clashes with the search's start alone. */
export const ROOT = 0;

/** The kind of strong link that joins the last two candidates of a cell. The others are the kinds of unit. */
export const CELL = BOX << 1;
export const KIND_SPAN = CELL + 1;

const isPair = (mask) => {
  const rest = mask & (mask - 1);
  return rest !== 0 && (rest & (rest - 1)) === 0;
};

/** A board's strong links: pairs of candidates of which at least one is true. */
class StrongLinks {
  constructor(cellCount) {
    this.version = -1;
    // For each node, the kinds of link that it has, and its partner in each, at `node * KIND_SPAN + kind`.
    this.kinds = new Uint8Array(cellCount * STRIDE);
    this.partners = new Int32Array(cellCount * STRIDE * KIND_SPAN);
    // The candidates that each node clashes with, listed when first asked for: `clashes` from `clashesFrom` up to a -1.
    this.clashes = [-1, -1];
    this.clashCount = 0;
    this.clashesFrom = new Int32Array(cellCount * STRIDE);
    // Room for a search: the true nodes in the order reached, and for each node when and from where it was reached.
    this.queue = new Int32Array(cellCount * STRIDE);
    this.searches = 0;
    this.markedIn = 0;
    this.clashesWithStartIn = new Int32Array(cellCount * STRIDE);
    this.trueIn = new Int32Array(cellCount * STRIDE);
    this.falseIn = new Int32Array(cellCount * STRIDE);
    this.trueFrom = new Int32Array(cellCount * STRIDE);
    this.trueBy = new Uint8Array(cellCount * STRIDE);
    this.falseFrom = new Int32Array(cellCount * STRIDE);
  }

  /** Returns the search's number. */
  beginSearch(start) {
    this.queue[0] = ROOT;
    this.clashes[0] = start;
    return ++this.searches;
  }

  firstClashOf(board, node) {
    if (this.clashesFrom[node] >= 0) return this.clashesFrom[node];
    const { clashes } = this;
    const cell = cellOf(node);
    const digit = digitOf(node);
    const peers = board.peersOf(cell, digit);
    const { slots } = board;
    let count = this.clashCount;
    this.clashesFrom[node] = count;
    for (let i = 0, bit = 1 << digit, end = peers.length; i < end; i++) {
      if ((slots[peers[i]] & bit) !== 0) clashes[count++] = nodeOf(peers[i], digit);
    }
    for (let rest = board.candidatesAt(cell) & ~(1 << digit); rest !== 0; rest &= rest - 1) {
      clashes[count++] = nodeOf(cell, lowestBitIndex(rest));
    }
    clashes[count] = -1;
    this.clashCount = count + 1;
    return this.clashesFrom[node];
  }

  join(first, second, kind) {
    this.kinds[first] |= kind;
    this.kinds[second] |= kind;
    this.partners[first * KIND_SPAN + kind] = second;
    this.partners[second * KIND_SPAN + kind] = first;
  }

  gather(board) {
    const places = board.places();
    this.version = board.version;
    this.kinds.fill(0);
    this.clashesFrom.fill(-1);
    this.clashesFrom[ROOT] = 0;
    this.clashCount = 2;
    for (let cell = 0; cell < board.answerCount; cell++) {
      const digits = board.candidatesAt(cell);
      if (isPair(digits)) this.join(nodeOf(cell, lowestBitIndex(digits)), nodeOf(cell, highestBitIndex(digits)), CELL);
    }
    for (let unit = 0; unit < board.units.length; unit++) {
      const { cells, kind } = board.units[unit];
      for (let rest = board.missingFrom(unit); rest !== 0; rest &= rest - 1) {
        const digit = lowestBitIndex(rest);
        const pair = places[unit * STRIDE + digit];
        if (!isPair(pair)) continue;
        this.join(nodeOf(cells[lowestBitIndex(pair)], digit), nodeOf(cells[highestBitIndex(pair)], digit), kind);
      }
    }
  }
}

export function linksOf(board) {
  if (board.links === null) board.links = new StrongLinks(board.answerCount);
  if (board.links.version !== board.version) board.links.gather(board);
  return board.links;
}
