import { highestBitIndex, lowestBitIndex } from '../bits.js';
import { STRIDE } from './board.js';
import { ANY_UNIT, BOX, COLUMN, ROW } from './layout.js';

/** A node is the claim that a cell holds a digit. */
export const nodeOf = (cell, digit) => cell * STRIDE + digit;
export const cellOf = (node) => node >> 5;
export const digitOf = (node) => node & (STRIDE - 1);

/** A chain starts from the claim that a node is false. Those are numbered after the others. */
export const denialOf = (board, node) => node + board.answerCount * STRIDE;
export const deniedBy = (board, denial) => denial - board.answerCount * STRIDE;

/** The kind of strong link that joins the last two candidates of a cell. The others are the kinds of unit. */
export const CELL = BOX << 1;
const KIND_SPAN = CELL << 1;
/** The kinds of link that change digit: a cell's digit rules out its other candidate, whose strong link is of `kinds`. */
export const withinCell = (kinds) => kinds * KIND_SPAN;
/** A further kind for a link whose two halves each join the only two places of a unit. */
export const BOTH_STRONG = KIND_SPAN * KIND_SPAN;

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

export function strongLinksOf(board) {
  if (board.strongLinks === null) board.strongLinks = new StrongLinks(board.answerCount);
  if (board.strongLinks.version !== board.version) board.strongLinks.gather(board);
  return board.strongLinks;
}

/**
 * The graph for `engine/chains.js`, once `strongLinksOf` is up to date. A true node makes another false, and so that one's
 * partner true. A link's reason is where that partner is in the table. It is one function because calls are slow on Hermes.
 */
export const graph = {
  count: (board) => 2 * board.answerCount * STRIDE,
  list(board, node, chains) {
    const { kinds, partners } = board.strongLinks;
    if (node >= kinds.length) {
      const denied = node - kinds.length;
      for (let rest = kinds[denied]; rest !== 0; rest &= rest - 1) {
        const at = denied * KIND_SPAN + (rest & -rest);
        chains.link(partners[at], at, rest & -rest);
      }
      return;
    }
    const digit = node & (STRIDE - 1);
    const peers = board.peersOf(node >> 5, digit);
    const own = node * KIND_SPAN;
    const inRow = kinds[node] & ROW && partners[own + ROW];
    const inColumn = kinds[node] & COLUMN && partners[own + COLUMN];
    const inBox = kinds[node] & BOX && partners[own + BOX];
    for (let i = 0, end = peers.length; i < end; i++) {
      const barred = peers[i] * STRIDE + digit;
      for (let rest = kinds[barred]; rest !== 0; rest &= rest - 1) {
        const kind = rest & -rest;
        const at = barred * KIND_SPAN + kind;
        if (partners[at] === node) continue;
        const isBothStrong = kind !== CELL && (barred === inRow || barred === inColumn || barred === inBox);
        chains.link(partners[at], at, isBothStrong ? kind | BOTH_STRONG : kind);
      }
    }
    for (let barred = node - digit + 1, rest = board.slots[node >> 5] >> 1; rest !== 0; barred++, rest >>= 1) {
      for (let units = barred === node ? 0 : kinds[barred] & ANY_UNIT; units !== 0; units &= units - 1) {
        const at = barred * KIND_SPAN + (units & -units);
        chains.link(partners[at], at, (units & -units) * KIND_SPAN);
      }
    }
  },
};

const spotOf = (node) => [cellOf(node), digitOf(node)];
const barredBy = ({ reason }) => Math.floor(reason / KIND_SPAN);

/**
 * @typedef {[cell: number, digit: number]} Spot
 * @typedef {{barred: Spot, forced: Spot, unit?: number}} Forcing Without `barred`, `forced` is all that is left of `unit`, or of its cell.
 * @returns {Forcing[]} The links of a chain on this graph.
 */
export const forcingsOf = (board, { links }) =>
  links.map(({ to, reason }) => ({
    barred: spotOf(barredBy({ reason })),
    forced: spotOf(to),
    unit: board.unitsOf[cellOf(to)].find((unit) => board.units[unit].kind === reason % KIND_SPAN),
  }));

/** Whether a chain's true nodes clash with its false ones or each other. Then a part of it makes a plainer proof. */
export function contradictsItself(board, { links }) {
  const clash = (a, b) =>
    cellOf(a) === cellOf(b) || (digitOf(a) === digitOf(b) && board.sees(cellOf(a), cellOf(b), digitOf(a)));
  return links.some(({ to }) =>
    links.some((other) => barredBy(other) === to || (other.to !== to && clash(to, other.to))),
  );
}
