import { EITHER, NO, NO_CLUE, YES } from '../board.js';
import { cheapest, range } from '../lists.js';
import { wholeBoard } from '../stage.js';
import { LineBoard } from './board.js';
import { facesOf } from './faces.js';
import { pathEnds, pathRules } from './paths.js';
import { PLANES } from './patterns.js';

/** A board whose lines make one loop. A type says what a clue asks of it in `isClueMet(cell, closingEdge)`. */
export class LoopBoard extends LineBoard {
  constructor(type, width, height) {
    super(type, width, height);
    this.faces = facesOf(this.lattice.nodes.width, this.lattice.nodes.height);
    this.plane = PLANES[type.input.through](width, height);
    this.colourings = [];
    this.sealing = null;
    this.corridor = null;
    this.chains = null;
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

export const loopRules = [
  ...pathRules,
  {
    id: 'no-loop',
    scope: wholeBoard,
    find: (board) => board.open === 0 && board.lineCount() === 0 && board.fail(),
    explain: (board) => ({ premises: range(board.answerCount) }),
  },
];
