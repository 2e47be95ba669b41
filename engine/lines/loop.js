import { EITHER, NO, NO_CLUE, YES } from '../board.js';
import { cheapest, range } from '../lists.js';
import { wholeBoard } from '../stage.js';
import { LineBoard } from './board.js';
import { facesOf } from './faces.js';
import { explainClosing, pathEnds, pathRules } from './paths.js';
import { PLANES } from './patterns.js';

/** A board whose lines make one loop. A type says what a clue asks of it in `isClueMet(cell, closingEdge)`. */
export class LoopBoard extends LineBoard {
  constructor(type, width, height) {
    super(type, width, height);
    this.faces = facesOf(this.lattice.nodes.width, this.lattice.nodes.height);
    this.plane = PLANES[type.input.through](width, height);
    this.colourings = [];
    this.sealing = null;
  }

  /** A clue that would be left wanting if `edge` were the last line, or -1. */
  unmetClue(edge) {
    for (let cell = 0; cell < this.grid.size; cell++) {
      if (this.clues[cell] !== NO_CLUE && !this.isClueMet(cell, edge)) return cell;
    }
    return -1;
  }

  mayClose(edge, drawn) {
    return drawn >= this.lineCount() && this.unmetClue(edge) < 0;
  }

  /** The line nearest to `edges[0]` that is not among them, as a list of one or none. */
  lineBesides(edges) {
    const { columnOf, rowOf } = this.lattice.nodes;
    const taken = new Set(edges);
    const near = this.from[edges[0]];
    const others = range(this.answerCount).filter((edge) => this.slots[edge] === YES && !taken.has(edge));
    const distance = (node) => Math.abs(columnOf[node] - columnOf[near]) + Math.abs(rowOf[node] - rowOf[near]);
    return others.length > 0 ? [cheapest(others, (edge) => distance(this.from[edge]))] : [];
  }

  explainLoop(edges) {
    const premises = this.lineBesides(edges.slice().reverse());
    const clue = premises.length > 0 ? -1 : this.unmetClue(edges[edges.length - 1]);
    return clue < 0 ? { key: 'text', premises, clues: [] } : { key: 'clue', premises, clues: [clue] };
  }

  canDropClue() {
    return true;
  }
}

export const loopDone = {
  id: 'loop-done',
  tier: 1,
  routine: true,
  sweeping: true,
  scope: pathEnds,
  find(board, node) {
    const closing = board.closingEdge();
    if (closing < 0 || board.from[closing] !== node) return false;
    for (let edge = 0; edge < board.answerCount; edge++) if (board.slots[edge] === EITHER) board.conclude(edge, NO);
    return board.step();
  },
  explain: (board, node) => ({ premises: board.linesFrom([node]) }),
};

// What the two walks from one edge have taken in: the ends by which they entered paths, and the lines of those paths.
const entered = [];
let enteredCount = 0;
let linesPassed = 0;

function wasEntered(node) {
  for (let i = 0; i < enteredCount; i++) if (entered[i] === node) return true;
  return false;
}

/** Goes along `edge` to `first`, and on for as long as a line would have no choice or until `goal`. Returns the end. */
function walkOn(board, wayThrough, edge, first, goal, walked) {
  let node = first;
  for (let way = edge, left = board.nodeCount; left > 0 && node !== goal; left--) {
    if (board.linesAt[node] === 1) {
      entered[enteredCount++] = node;
      linesPassed += board.pathLength[node];
      node = board.farEnd[node];
      if (walked) walked.ends.push(node);
      if (node === goal || board.openAt[node] !== 1) break;
    }
    const hasOneWay = board.linesAt[node] === 1 || board.isCorridor(node);
    way = hasOneWay ? board.openEdgeAt(node, way) : wayThrough(board, node, way);
    if (way < 0) break;
    if (walked) {
      walked[hasOneWay ? 'passed' : 'clues'].push(node);
      walked.edges.push(way);
    }
    node = board.across(way, node);
    // That would be a branch, and no loop.
    if (board.linesAt[node] === 1 && (node === board.to[edge] || wasEntered(node))) return -1;
  }
  return node;
}

function leadsRound(board, wayThrough, edge, walked) {
  enteredCount = 0;
  linesPassed = 0;
  const head = walkOn(board, wayThrough, edge, board.from[edge], board.to[edge], walked);
  return (
    head >= 0 &&
    walkOn(board, wayThrough, edge, board.to[edge], head, walked) === head &&
    linesPassed < board.lineCount()
  );
}

/**
 * `wayThrough(board, node, edge)` is the edge by which a clue on a node makes a line leave it, or -1.
 * `drawPointed(sketch, places)` shows the corridor.
 */
export const corridorTechnique = (id, tier, drawPointed, wayThrough) => ({
  id,
  tier,
  sweeping: true,
  scope: wholeBoard,
  find(board) {
    const { slots, linesAt, openAt, from, to, answerCount } = board;
    for (let edge = 0; edge < answerCount; edge++) {
      if (slots[edge] !== EITHER) continue;
      if (linesAt[from[edge]] + linesAt[to[edge]] === 0 && openAt[from[edge]] > 2 && openAt[to[edge]] > 2) continue;
      if (!leadsRound(board, wayThrough, edge, null)) continue;
      board.conclude(edge, NO);
      if (board.step(edge)) return true;
    }
    return false;
  },
  explain(board, site, edge) {
    const walked = { ends: [], passed: [], clues: [], edges: [] };
    leadsRound(board, wayThrough, edge, walked);
    const { premises } = explainClosing(board, board.linesFrom(walked.ends), [edge]);
    const area = walked.edges.map((way) => board.placeOfSlot(way));
    return {
      premises: [...premises, ...walked.passed.flatMap((node) => board.edgesRound(node, NO))],
      clues: walked.clues,
      area,
      draw: (sketch) => drawPointed(sketch, area),
    };
  },
});

export const loopRules = [
  ...pathRules,
  {
    id: 'no-loop',
    scope: wholeBoard,
    find: (board) => board.open === 0 && board.lineCount() === 0 && board.fail(),
    explain: (board) => ({ premises: range(board.answerCount) }),
  },
];
