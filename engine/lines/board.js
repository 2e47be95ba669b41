import { Board, EITHER, YES } from '../board.js';
import { latticeOf } from '../lattice.js';

const LINE_COUNT = 0;
const NEWEST_END = 1;
const CLOSING_EDGE = 2;

/** Paths along the edges of a lattice: one slot an edge, and one clue a cell. No path may close into a loop. */
export class LineBoard extends Board {
  constructor(type, width, height) {
    const extra = type.input.through === 'corners' ? 1 : 0;
    const lattice = latticeOf(width + extra, height + extra);
    super(type, width, height, { slotCount: lattice.edgeCount, clueCount: width * height });
    const nodeCount = lattice.nodes.size;
    this.lattice = lattice;
    this.nodeCount = nodeCount;
    this.from = lattice.from;
    this.to = lattice.to;
    this.edgesAt = lattice.edgesAt;
    this.degrees = lattice.degrees;
    // The most lines at a node. A type sets 1 in `setUp` where a path may stop.
    this.capacity = new Int32Array(nodeCount).fill(2);
    this.linesAt = this.track(nodeCount);
    this.openAt = this.track(nodeCount);
    // These two hold at the ends of a path, and at a node with no line, which is its own far end.
    this.farEnd = this.track(nodeCount);
    this.pathLength = this.track(nodeCount);
    this.totals = this.track(3);
    // For a line: an end of its path as it was drawn, or -1 if it closed a loop.
    this.endAfter = new Int32Array(lattice.edgeCount);
  }

  setUp() {
    this.linesAt.fill(0);
    this.openAt.set(this.degrees);
    this.farEnd.set(this.lattice.nodeIndexes);
    this.pathLength.fill(0);
    this.totals.fill(-1);
    this.totals[LINE_COUNT] = 0;
  }

  onNarrow(edge, before, after) {
    const { linesAt, farEnd, pathLength, totals } = this;
    const first = this.from[edge];
    const second = this.to[edge];
    this.openAt[first]--;
    this.openAt[second]--;
    if (after !== YES) return;
    totals[LINE_COUNT]++;
    linesAt[first]++;
    linesAt[second]++;
    this.endAfter[edge] = first;
    if (linesAt[first] > 2 || linesAt[second] > 2) return;
    const head = farEnd[first];
    const tail = farEnd[second];
    if (head === second) {
      totals[CLOSING_EDGE] = edge;
      this.endAfter[edge] = -1;
      return;
    }
    farEnd[head] = tail;
    farEnd[tail] = head;
    pathLength[head] = pathLength[tail] = pathLength[first] + pathLength[second] + 1;
    this.endAfter[edge] = totals[NEWEST_END] = head;
  }

  lineCount() {
    return this.totals[LINE_COUNT];
  }

  /** An end of the path that grew last, or -1. */
  newestEnd() {
    return this.totals[NEWEST_END];
  }

  /** The last line that closed a loop, or -1. */
  closingEdge() {
    return this.totals[CLOSING_EDGE];
  }

  /** Whether a line stops here and must go on. */
  isLooseEnd(node) {
    return this.linesAt[node] === 1 && this.capacity[node] === 2;
  }

  /** Whether a line that came here would have just one way on. */
  isCorridor(node) {
    return this.linesAt[node] === 0 && this.openAt[node] === 2 && this.capacity[node] === 2;
  }

  /** Whether the loop through `edge`, which holds `drawn` of the board's lines, would be the whole solution. */
  mayClose() {
    return false;
  }

  /** The sentence and further evidence against the loop made of these edges. */
  explainLoop() {
    return { key: 'text', premises: [], clues: [] };
  }

  across(edge, node) {
    return this.from[edge] + this.to[edge] - node;
  }

  /** The first open edge at a node besides `except`, or -1. */
  openEdgeAt(node, except) {
    for (let i = node * 4; i < node * 4 + 4; i++) {
      const edge = this.edgesAt[i];
      if (edge >= 0 && edge !== except && this.slots[edge] === EITHER) return edge;
    }
    return -1;
  }

  /** For explanations: the edges at a node, or those of them that hold `mask`. */
  edgesRound(node, mask) {
    const edges = Array.from(this.edgesAt.subarray(node * 4, node * 4 + 4));
    return edges.filter((edge) => edge >= 0 && (mask === undefined || this.slots[edge] === mask));
  }

  /** For explanations: every line that is joined to one of the nodes. */
  linesFrom(starts) {
    const nodes = new Set(starts);
    const lines = new Set();
    for (const node of nodes) {
      for (const edge of this.edgesRound(node, YES)) {
        lines.add(edge);
        nodes.add(this.across(edge, node));
      }
    }
    return [...lines];
  }

  placeOfSlot(edge) {
    return this.type.input.placeOfSpot(this, edge);
  }
}
