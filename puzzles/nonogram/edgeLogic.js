import { bitIndexes, lowestBitIndex } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { fewestOf } from '../../engine/lists.js';
import { agree, clash, follow, suppose } from '../../engine/walk.js';
import { everyLine } from './board.js';
import { span } from './line.js';
import { limitsOf, limitStops, refutationStops, sceneOf, withMark } from './lineProofs.js';
import { runsLeft } from './packing.js';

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
  // A cell that its own crossing line rules out is left to the easier techniques.
  edge &= ~((goesOn & next.no) | (~goesOn & next.yes));
  for (let rest = edge; rest !== 0; rest &= rest - 1) {
    const cells = shadedWith(line, rest & -rest) & edge;
    if (cells === 0 || !refuses(next, cells, goesOn)) continue;
    board.concludeAll(index, rest & -rest, NO);
    if (board.step(way, rest & -rest, cells, goesOn)) return true;
  }
  return false;
}

/** Why shading `target` shades `cells` in its line: by a run's overlap where that shows it, and else a cell at a time. */
function spreadStops(board, scene, target, cells) {
  const { line, stop, factsOf } = scene;
  const marks = withMark(line, target, YES);
  const stops = [];
  let rest = cells & ~target;
  line.arrange(marks.yes, marks.no);
  for (const run of runsLeft(line)) {
    const covered = line.overlapOf(run) & line.open & ~target;
    if ((covered & rest) === 0) continue;
    rest &= ~covered;
    const lanes = limitsOf(line.starts[run], line.runs[run]);
    const fields = { runs: [run], cells: covered, lanes, facts: factsOf(covered, YES) };
    const isAlone = line.first === line.last;
    if (isAlone && lanes[0] === lanes[1])
      return [stop(follow, 'spreadFixed', { ...fields, lanes: [], layout: lanes[0] })];
    const limits = isAlone
      ? []
      : [true, false].flatMap((fromStart) => limitStops(scene, follow, marks, fromStart, run));
    stops.push(...limits, stop(follow, isAlone ? 'spreadAlone' : 'spread', fields));
  }
  for (const cell of bitIndexes(rest).map((position) => 1 << position)) {
    const drawBlank = (sketch) => board.type.look.drawFact(sketch, { board }, factsOf(cell, NO)[0], SUPPOSED);
    const withBlank = (one) => ({ ...one, draw: (sketch) => [one.draw, drawBlank].forEach((draw) => draw(sketch)) });
    const trial = [
      stop(follow, 'tryBlank', { cells: cell }),
      ...refutationStops(scene, follow, follow, withMark(marks, cell, NO)),
    ];
    stops.push(...trial.map(withBlank), stop(follow, 'notBlank', { cells: cell, facts: factsOf(cell, YES) }));
  }
  return stops;
}

function explain(board, index, way, target, forced, goesOn) {
  const next = board.lineAt(index + way);
  const depth = depthOf(board, index);
  const distanceOf = (position) => Math.abs(position - lowestBitIndex(target));
  const maskOf = (positions) => positions.reduce((mask, position) => mask | (1 << position), 0);
  const furthestFirst = bitIndexes(forced).sort((a, b) => distanceOf(b) - distanceOf(a));
  const cells = maskOf(fewestOf(furthestFirst, (some) => refuses(next, maskOf(some), goesOn)));
  const crossingsOf = (mask) => bitIndexes(mask).map((position) => crossingAt(board, index, position));
  const runClueOf = (crossing) => board.clueOfRun(crossing, runFromEdge(board.lineAt(crossing), depth, way));
  const behind = (crossing) =>
    board.cellsOf(crossing, way > 0 ? span(0, depth) : span(depth + 1, board.lines[crossing].length));
  const marksIn = (lineIndex) => board.cellsOf(lineIndex, board.shaded[lineIndex] | board.crossed[lineIndex]);
  const area = [board.placeOfLine(index), board.placeOfLine(index + way)];

  function walk() {
    const [own, beside] = [sceneOf(board, index), sceneOf(board, index + way)];
    const crossingStop = (key, starts, mask) =>
      beside.stop(follow, key, {
        cells: starts,
        facts: beside.factsOf(starts, mask),
        clues: crossingsOf(starts).map(runClueOf),
        area: crossingsOf(starts).map((crossing) => board.placeOfLine(crossing)),
        known: crossingsOf(starts)
          .flatMap(behind)
          .map((cell) => [cell, board.slots[cell]]),
      });
    const [long, short] = [cells & goesOn, cells & ~goesOn];
    return [
      own.stop(suppose, 'supposeShaded', { cells: target, facts: own.factsOf(target, YES) }),
      ...spreadStops(board, own, target, cells),
      ...(long === 0 ? [] : [crossingStop('goesOn', long, YES)]),
      ...(short === 0 ? [] : [crossingStop('stops', short, NO)]),
      ...refutationStops(beside, follow, clash, { yes: next.yes | long, no: next.no | short }),
      own.stop(agree, 'soCross', { cells: target }),
    ];
  }

  return {
    values: { next: board.labelsOf(index + way) },
    clues: [index, index + way],
    premises: [...marksIn(index), ...marksIn(index + way), ...crossingsOf(cells | target).flatMap(behind)],
    isQuiet: true,
    area,
    home: area,
    walk,
  };
}

export const edgeLogic = {
  id: 'edge-logic',
  tier: 5,
  scope: { count: everyLine.count },
  find: (board, index) => findTowards(board, index, 1) || findTowards(board, index, -1),
  explain,
};
