import { unique } from './lists.js';

/**
 * The search for chains of implications: "if this, then that, and then that".
 *
 * @typedef {object} Graph What follows from what on one type's board. A node is a claim, such as "this cell holds a bulb".
 * @property {(board) => number} count Nodes are the integers below this.
 * @property {(board, node: number, chains: Chains) => void} list Calls `chains.link` for each node that this one implies.
 *
 * @typedef {object} ChainShape The chains that a technique accepts.
 * @property {number[]} kinds For each link in turn, the mask of kinds that it may be. No chain is longer than this list.
 * @property {number} shortest The fewest links.
 * @property {(board, start: number, end: number, chains: Chains) => boolean} ends Asked once of each node that the start
 *   implies, nearest first. It concludes and calls `board.step` as `find` does, and true stops the search.
 *
 * @typedef {{from: number, to: number, reason: number}} Link
 * @typedef {{start: number, links: Link[]}} Chain
 */

const ANY_KIND = -1;
const END = -1;
// A link is stored as its node, its kind and its reason.
const LINK_SIZE = 3;

/** The `kinds` of a shape that takes up to `longest` links of any kind. */
export const anyLinks = (longest) => new Array(longest).fill(ANY_KIND);

class Chains {
  constructor(graph, nodeCount) {
    this.list = graph.list;
    this.version = -1;
    // A node's links are listed when first needed, and serve every search until the board changes.
    this.links = [];
    this.linksLength = 0;
    this.firstLink = new Int32Array(nodeCount);
    this.listedIn = new Int32Array(nodeCount).fill(-1);
    this.searches = 0;
    this.queue = new Int32Array(nodeCount);
    this.reachedIn = new Int32Array(nodeCount);
    this.reachedBy = new Int32Array(nodeCount);
    /** For each node reached, the one before it, or -1 for the start. */
    this.before = new Int32Array(nodeCount);
    /** After a search that found nothing: whether it ran out of nodes, so that a longer one would find nothing either. */
    this.isExhausted = false;
  }

  /** For a graph's `list`. `reason` is any integer from which the type can tell why, and `kind` is one bit. */
  link(to, reason, kind = 1) {
    const { links, linksLength } = this;
    links[linksLength] = to;
    links[linksLength + 1] = kind;
    links[linksLength + 2] = reason;
    this.linksLength = linksLength + LINK_SIZE;
  }

  /** Breadth first, so each node is reached by its shortest chain. It is one function because calls are slow on Hermes. */
  search(board, start, { kinds, shortest, ends }) {
    const { links, firstLink, listedIn, queue, reachedIn, reachedBy, before, list, version } = this;
    const search = ++this.searches;
    reachedIn[start] = search;
    before[start] = -1;
    queue[0] = start;
    let head = 0;
    let tail = 1;
    for (let length = 1; length <= kinds.length && head < tail; length++) {
      const wanted = kinds[length - 1];
      const mayEnd = length >= shortest;
      for (const last = tail; head < last; head++) {
        const node = queue[head];
        if (listedIn[node] !== version) {
          listedIn[node] = version;
          firstLink[node] = this.linksLength;
          list(board, node, this);
          links[this.linksLength++] = END;
        }
        for (let at = firstLink[node], next = links[at]; next !== END; next = links[(at += LINK_SIZE)]) {
          if (reachedIn[next] === search || (links[at + 1] & wanted) === 0) continue;
          reachedIn[next] = search;
          reachedBy[next] = at;
          before[next] = node;
          queue[tail++] = next;
          if (mayEnd && ends(board, start, next, this)) return true;
        }
      }
    }
    this.isExhausted = head === tail;
    return false;
  }

  /** Whether the search under way has reached a node. */
  has(node) {
    return this.reachedIn[node] === this.searches;
  }

  /** Whether `clashes(board, a, b)` holds on the way to `end`, other than between the two ends. A shorter chain then says as much. */
  clashesOnTheWay(board, end, clashes) {
    const { before } = this;
    for (let later = end; later >= 0; later = before[later]) {
      for (let earlier = before[later]; earlier >= 0; earlier = before[earlier]) {
        if ((later !== end || before[earlier] >= 0) && clashes(board, earlier, later)) return true;
      }
    }
    return false;
  }

  /**
   * The proof that the start implies these nodes, to pass to `board.step`. Each link comes after the one that it rests on.
   * @returns {Chain}
   */
  chainTo(...ends) {
    const { before, reachedBy } = this;
    const links = [];
    for (const end of ends) {
      const known = links.length;
      for (let to = end; before[to] >= 0 && !links.some((link) => link.to === to); to = before[to]) {
        links.splice(known, 0, { from: before[to], to, reason: this.links[reachedBy[to] + 2] });
      }
    }
    return { start: this.queue[0], links };
  }
}

/** The search for a board as it stands. The board declares `chains = null` to keep it in. */
export function chainsOf(board, graph) {
  if (board.chains !== null && board.chains.version === board.version) return board.chains;
  const count = graph.count(board);
  if (board.chains === null || board.chains.queue.length < count) board.chains = new Chains(graph, count);
  board.chains.version = board.version;
  board.chains.linksLength = 0;
  return board.chains;
}

/**
 * A chain as the `walk` of a step, with the `premises` and `clues` of all its stops. `opening` and `ending` are each a stop or
 * a list of stops, and so is what `tellLink(link)` returns.
 */
export function explainChain({ links }, { opening, tellLink, ending }) {
  const walk = [opening, ...links.map(tellLink), ending].flat();
  const gather = (field) => unique(walk.flatMap((stop) => stop[field] ?? []));
  return { walk, premises: gather('premises'), clues: gather('clues') };
}
