import { EITHER, NO_CLUE, YES } from '../../engine/board.js';
import { range } from '../../engine/lists.js';
import { cellsWhere, finished, leftToDo, nearlyFinished, placesOf } from './flags.js';

/** What the flags of the line types share. */

// Lines with loose ends are meant as the answer if there are this many, and they leave no more than this share of the clues unmet.
const SHORTEST_ANSWER = 7;
const FEW_CLUES = 1 / 4;
const CLUES_AT_A_GAP = 2;
// Those of a gap and of a stray line.
const MOST_ENDS = 4;

const placesOfEdges = (board, edges) => edges.map((edge) => board.placeOfSlot(edge));

/** The blank edges on which a line would branch, or that `isBarred`. */
export function edgesRuledOut(board, isBarred = () => false) {
  const { slots, linesAt, capacity, from, to } = board;
  const isFull = (node) => linesAt[node] >= capacity[node];
  return range(board.answerCount).filter(
    (edge) => slots[edge] === EITHER && (isFull(from[edge]) || isFull(to[edge]) || isBarred(edge)),
  );
}

const looseEndsOf = (board) => range(board.nodeCount).filter((node) => board.isLooseEnd(node));

const linesEndingAt = (board, nodes) =>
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
    return {
      ...(wanting.length > 1 && { key: 'clues' }),
      places: placesOf(board, wanting),
      context: placesOfEdges(board, loop),
    };
  }
  return { places: placesOfEdges(board, outside.length < loop.length ? outside : loop), context: [] };
}

/** Whether a loose end is only a stub of one line, off a line that runs on. */
const isStub = (board, end) => board.linesAt[board.across(board.edgesRound(end, YES)[0], end)] > 2;

/** A loop looks finished once it is closed, stubs or not, and nearly so when the clues are met or only a tail or a gap of one line is left. */
export function endingOfLoop(board, isMet) {
  const ends = looseEndsOf(board);
  const openEnds = ends.filter((end) => !isStub(board, end));
  if (openEnds.length === 0) return board.lineCount() > 0 ? finished() : null;
  const clues = cellsWhere(board, (cell) => board.clues[cell] !== NO_CLUE);
  const unmet = clues.filter((cell) => !isMet(cell)).length;
  if (board.lineCount() < SHORTEST_ANSWER || unmet > Math.max(CLUES_AT_A_GAP, clues.length * FEW_CLUES)) return null;
  const facesAnEnd = (end) => board.lattice.nodes.neighboursOf(end).some((other) => ends.includes(other));
  const isNear = unmet === 0 || openEnds.length === 1 || (ends.length <= MOST_ENDS && openEnds.every(facesAnEnd));
  return isNear ? nearlyFinished(leftToDo('open', linesEndingAt(board, openEnds))) : null;
}
