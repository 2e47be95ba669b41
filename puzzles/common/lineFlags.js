import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { range } from '../../engine/lists.js';
import { cellsWhere, finished, leftToDo, nearlyFinished, placesOf } from './flags.js';

/** What the flags of the line types share. */

// A closed loop that meets this share of the clues is meant as the answer.
const MOST_CLUES = 3 / 4;

const placesOfEdges = (board, edges) => edges.map((edge) => board.placeOfSlot(edge));

/** The blank edges on which a line would branch, or that `isBarred`. */
export function edgesRuledOut(board, isBarred = () => false) {
  const { slots, linesAt, capacity, from, to } = board;
  const isFull = (node) => linesAt[node] >= capacity[node];
  return range(board.answerCount).filter(
    (edge) => slots[edge] === EITHER && (isFull(from[edge]) || isFull(to[edge]) || isBarred(edge)),
  );
}

export const looseEndsOf = (board) => range(board.nodeCount).filter((node) => board.isLooseEnd(node));

export const linesEndingAt = (board, nodes) =>
  placesOfEdges(
    board,
    nodes.flatMap((node) => board.edgesRound(node, YES)),
  );

/** Of a closed loop and the lines outside it, the smaller is at fault. A loop with a branch is left to that rule. */
export function blameClosedLoop(board, broken, edge) {
  const loop = board.linesFrom([board.from[edge]]);
  if (loop.some((line) => board.linesAt[board.from[line]] > 2 || board.linesAt[board.to[line]] > 2)) return null;
  const outside = range(board.answerCount).filter((other) => board.slots[other] === YES && !loop.includes(other));
  if (outside.length === 0) {
    const wanting = cellsWhere(board, (cell) => board.clues[cell] !== NO_CLUE && !board.isClueMet(cell, edge));
    return { places: placesOf(board, wanting), context: placesOfEdges(board, loop) };
  }
  return { places: placesOfEdges(board, outside.length < loop.length ? outside : loop), context: [] };
}

/** A loop looks finished once it is closed, and nearly so when the clues are met or one gap is left. */
export function endingOfLoop(board, isMet) {
  if (board.lineCount() === 0) return null;
  const clues = cellsWhere(board, (cell) => board.clues[cell] !== NO_CLUE);
  const met = clues.filter(isMet).length;
  if (met < clues.length * MOST_CLUES) return null;
  const ends = looseEndsOf(board);
  if (ends.length === 0) return finished();
  const isOneGap = ends.length === 2 && board.lattice.nodes.neighboursOf(ends[0]).includes(ends[1]);
  return met === clues.length || isOneGap ? nearlyFinished(leftToDo('open', linesEndingAt(board, ends))) : null;
}
