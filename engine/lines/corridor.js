import { EITHER, NO } from '../board.js';

/**
 * Follows a line from an open edge for as long as it has no choice, to see whether it closes a loop too early.
 * `wayThrough(board, node, edge)` is the edge by which a clue on a node makes a line leave it, or -1.
 *
 * @typedef {{node: number, way?: number, byClue?: boolean}} Turn The line leaves `node` by `way`. With no way, it has run along
 *   a drawn path to its end at `node`.
 */
class Corridor {
  constructor(board) {
    this.board = board;
    // The ends by which the line has entered paths, and the lines of those paths.
    this.entered = new Int32Array(2 * board.nodeCount);
    this.enteredCount = 0;
    this.linesPassed = 0;
  }

  wasEntered(node) {
    for (let i = 0; i < this.enteredCount; i++) if (this.entered[i] === node) return true;
    return false;
  }

  /** Goes along `edge` to `first`, and on until there is a choice or until `goal`. Returns the end, or -1 for a branch. */
  walkOn(wayThrough, edge, first, goal, turns) {
    const { board } = this;
    let node = first;
    for (let way = edge, left = board.nodeCount; left > 0 && node !== goal; left--) {
      if (board.linesAt[node] === 1) {
        this.entered[this.enteredCount++] = node;
        this.linesPassed += board.pathLength[node];
        node = board.farEnd[node];
        if (turns) turns.push({ node });
        if (node === goal || board.openAt[node] !== 1) break;
      }
      const hasOneWay = board.linesAt[node] === 1 || board.isCorridor(node);
      way = hasOneWay ? board.openEdgeAt(node, way) : wayThrough(board, node, way);
      if (way < 0) break;
      if (turns) turns.push({ node, way, byClue: !hasOneWay });
      node = board.across(way, node);
      if (board.linesAt[node] === 1 && (node === board.to[edge] || this.wasEntered(node))) return -1;
    }
    return node;
  }

  leadsRound(wayThrough, edge, turns) {
    const { board } = this;
    this.enteredCount = 0;
    this.linesPassed = 0;
    const head = this.walkOn(wayThrough, edge, board.from[edge], board.to[edge], turns);
    return (
      head >= 0 &&
      this.walkOn(wayThrough, edge, board.to[edge], head, turns) === head &&
      this.linesPassed < board.lineCount()
    );
  }
}

/** A technique's `find`, which crosses an edge that leads round. Its witness is that edge. */
export const findCorridor = (wayThrough) => (board) => {
  const { slots, linesAt, openAt, from, to, answerCount } = board;
  const corridor = (board.corridor ??= new Corridor(board));
  for (let edge = 0; edge < answerCount; edge++) {
    if (slots[edge] !== EITHER) continue;
    if (linesAt[from[edge]] + linesAt[to[edge]] === 0 && openAt[from[edge]] > 2 && openAt[to[edge]] > 2) continue;
    if (!corridor.leadsRound(wayThrough, edge, null)) continue;
    board.conclude(edge, NO);
    if (board.step(edge)) return true;
  }
  return false;
};

/** @returns {Turn[]} How the line goes round from an edge that `findCorridor` found. */
export function turnsRound(board, wayThrough, edge) {
  const turns = [];
  board.corridor.leadsRound(wayThrough, edge, turns);
  return turns;
}
