import { bitIndexes, lowestBitIndex } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { everyLine } from './board.js';
import { span } from './line.js';
import { pare } from './lineTechnique.js';

/**
 * Where a line is the edge of what is still open, each cell shaded in it starts a known run in the line that crosses it.
 * That run either goes on into the next line or stops, and the next line's clue may allow no such pattern.
 */

const SUPPOSED = { colour: 'whatIf', opacity: 0.65, role: 'supposed' };

const crossingAt = (board, index, position) => (board.isRow(index) ? board.height + position : position);
const depthOf = (board, index) => (board.isRow(index) ? index : index - board.height);

/** The run that a crossing line would start at this depth, heading `way`, or -1 if that is not its edge. */
function runFromEdge(crossing, depth, way) {
  if (crossing.first > crossing.last) return -1;
  if (way > 0) return crossing.from === depth ? crossing.first : -1;
  return crossing.to === depth + 1 ? crossing.last : -1;
}

/** The cells that shading one more would shade in its own line. */
const shadedWith = (line, cell) => (line.arrange(line.yes | cell, line.no) ? line.full & ~line.blanks : 0);

const refuses = (next, cells, goesOn) => !next.arrange(next.yes | (cells & goesOn), next.no | (cells & ~goesOn));

function findTowards(board, index, way) {
  const line = board.lineAt(index);
  const depth = depthOf(board, index);
  if (depth + way < 0 || depth + way >= (board.isRow(index) ? board.height : board.width)) return false;
  let edge = 0;
  let goesOn = 0;
  for (let rest = line.open; rest !== 0; rest &= rest - 1) {
    const crossing = board.lineAt(crossingAt(board, index, lowestBitIndex(rest)));
    const run = runFromEdge(crossing, depth, way);
    if (run < 0) continue;
    edge |= rest & -rest;
    if (crossing.runs[run] > 1) goesOn |= rest & -rest;
  }
  const next = board.lineAt(index + way);
  for (let rest = edge; rest !== 0; rest &= rest - 1) {
    const cells = shadedWith(line, rest & -rest) & edge;
    if (cells === 0 || !refuses(next, cells, goesOn)) continue;
    board.concludeAll(index, rest & -rest, NO);
    if (board.step(way, rest & -rest, cells, goesOn)) return true;
  }
  return false;
}

export const edgeLogic = {
  id: 'edge-logic',
  tier: 5,
  scope: { count: everyLine.count },
  find: (board, index) => findTowards(board, index, 1) || findTowards(board, index, -1),
  explain(board, index, way, target, forced, goesOn) {
    const next = board.lineAt(index + way);
    let cells = forced;
    for (const position of bitIndexes(forced))
      if (refuses(next, cells ^ (1 << position), goesOn)) cells ^= 1 << position;
    const ownLine = pare(board.lineAt(index), (pared) => (cells & ~shadedWith(pared, target)) === 0);
    const nextLine = pare(next, (pared) => refuses(pared, cells, goesOn));
    const depth = depthOf(board, index);
    const crossings = bitIndexes(cells | target).map((position) => crossingAt(board, index, position));
    const behind = (crossing) => (way > 0 ? span(0, depth) : span(depth + 1, board.lines[crossing].length));
    const facts = [
      ...board.cellsOf(index, forced & ~target).map((cell) => [cell, YES]),
      ...board.cellsOf(index + way, cells & goesOn).map((cell) => [cell, YES]),
      ...board.cellsOf(index + way, cells & ~goesOn).map((cell) => [cell, NO]),
    ];
    const runClueOf = (crossing) => board.clueOfRun(crossing, runFromEdge(board.lineAt(crossing), depth, way));
    return {
      values: { clue: board.labelsOf(index), next: board.labelsOf(index + way) },
      clues: [
        index,
        index + way,
        ...bitIndexes(cells).map((position) => runClueOf(crossingAt(board, index, position))),
      ],
      premises: [
        ...board.cellsOf(index, ownLine.yes | ownLine.no),
        ...board.cellsOf(index + way, nextLine.yes | nextLine.no),
        ...crossings.flatMap((crossing) => board.cellsOf(crossing, behind(crossing))),
      ],
      area: [board.placeOfLine(index), board.placeOfLine(index + way)],
      draw: (sketch) => facts.forEach((fact) => board.type.look.drawFact(sketch, { board }, fact, SUPPOSED)),
    };
  },
};
