import { EITHER, NO, YES } from '../board.js';

const MOST_LINKS_A_CELL = 4;

/** Where a colouring may spread: within the board, round the outside too, or also by what the clues link. */
export const INNER = 0;
export const PLAIN = 1;
export const LINKED = 2;

/**
 * Sorts faces into groups within which it is known who lies on the same side of the loop. A line parts two faces and a cross
 * joins them. When LINKED, the board's `linkFaces(colouring)` adds pairs that a clue is known to part.
 */
class Colouring {
  constructor(board, kind) {
    const faceCount = board.faces.outside + 1;
    this.board = board;
    this.kind = kind;
    this.version = -1;
    // Twice the group's first face, plus 1 on the other side of the loop from it.
    this.colours = new Int32Array(faceCount);
    this.queue = new Int32Array(faceCount);
    this.previous = new Int32Array(faceCount);
    // The edge, or ~clue, by which a face was reached.
    this.reachedBy = new Int32Array(faceCount);
    this.firstLink = new Int32Array(faceCount);
    this.links = new Int32Array(kind === LINKED ? board.grid.size * MOST_LINKS_A_CELL * 3 : 0);
    this.linkEnd = 0;
    this.queued = 0;
  }

  clear() {
    this.version = -1;
    this.colours.fill(-1);
    this.firstLink.fill(-1);
    this.linkEnd = 0;
    if (this.kind === INNER) this.colours[this.board.faces.outside] = this.board.faces.outside * 2;
    if (this.kind === LINKED) this.board.linkFaces(this);
  }

  part(first, second, clue) {
    this.addLink(first, second, clue);
    this.addLink(second, first, clue);
  }

  addLink(face, other, clue) {
    const { links, linkEnd } = this;
    links[linkEnd] = other;
    links[linkEnd + 1] = clue;
    links[linkEnd + 2] = this.firstLink[face];
    this.firstLink[face] = linkEnd;
    this.linkEnd += 3;
  }

  reach(face, colour, previous, by) {
    this.colours[face] = colour;
    this.previous[face] = previous;
    this.reachedBy[face] = by;
    this.queue[this.queued++] = face;
  }

  flood(start) {
    const { colours, queue, links } = this;
    const { slots } = this.board;
    const { edgesOf, neighboursOf } = this.board.faces;
    this.queued = 0;
    this.reach(start, start * 2, -1, 0);
    for (let head = 0; head < this.queued; head++) {
      const face = queue[head];
      const edges = edgesOf[face];
      const neighbours = neighboursOf[face];
      for (let i = 0, end = edges.length; i < end; i++) {
        if (colours[neighbours[i]] >= 0) continue;
        const mask = slots[edges[i]];
        if (mask !== EITHER) this.reach(neighbours[i], colours[face] ^ (mask === YES ? 1 : 0), face, edges[i]);
      }
      for (let link = this.firstLink[face]; link >= 0; link = links[link + 2]) {
        if (colours[links[link]] < 0) this.reach(links[link], colours[face] ^ 1, face, ~links[link + 1]);
      }
    }
  }
}

/** Two faces' colours are equal on one side of the loop, differ by the lowest bit on opposite sides, and else tell nothing. */
export function coloursOf(board, kind) {
  if (!board.colourings[kind]) board.colourings[kind] = new Colouring(board, kind);
  const colouring = board.colourings[kind];
  if (colouring.version !== board.version) {
    colouring.clear();
    for (let face = board.faces.outside; face >= 0; face--) if (colouring.colours[face] < 0) colouring.flood(face);
    colouring.version = board.version;
  }
  return colouring.colours;
}

/** @typedef {{from: number, face: number, by: number, colour: number}} Move Colours a face 0 or 1, across an edge or past a ~clue. */

/** For explanations: a function that gives the fewest moves that carry `colour` from `root` to a face of its group. */
export function trailsFrom(board, root, kind, colour = 0) {
  const colouring = new Colouring(board, kind);
  const { colours, previous, reachedBy } = colouring;
  colouring.clear();
  colouring.flood(root);
  const moves = [];
  const trailTo = (face) => {
    if (face === root) return [];
    moves[face] ??= { from: previous[face], face, by: reachedBy[face], colour: (colours[face] & 1) ^ colour };
    return [...trailTo(previous[face]), moves[face]];
  };
  return trailTo;
}

/** A technique's `find`, which settles an open edge between two faces of one group. Its witness is that edge. */
export const findByColours = (kind) => (board) => {
  const { slots, answerCount } = board;
  const { before, after } = board.faces;
  // Other techniques need the plain colouring too, and it mostly spares the inner one.
  const first = coloursOf(board, kind === INNER ? PLAIN : kind);
  for (let edge = 0; edge < answerCount; edge++) {
    if (slots[edge] !== EITHER || (first[before[edge]] ^ first[after[edge]]) > 1) continue;
    const colours = coloursOf(board, kind);
    const difference = colours[before[edge]] ^ colours[after[edge]];
    if (difference > 1) continue;
    board.conclude(edge, difference === 1 ? YES : NO);
    if (board.step(edge)) return true;
  }
  return false;
};
