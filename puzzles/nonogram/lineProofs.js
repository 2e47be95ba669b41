import { bitCount, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { cheapest } from '../../engine/lists.js';
import { agree, clash, given, suppose } from '../../engine/walk.js';
import { drawArrow, drawBars, drawFrames } from './bars.js';
import { coverOf, endOfStretch, span, startOfStretch } from './line.js';
import { pack, packRoundCrosses, runsLeft, unionOf } from './packing.js';

/** The walks within one line. A stop is made with `given` or `follow`, which callers pass as `kind`. */

/** What the stops about one line share. */
export function sceneOf(board, index) {
  const line = board.lineAt(index);
  const factsOf = (cells, mask) => board.cellsOf(index, cells).map((cell) => [cell, mask]);
  const known = [...factsOf(line.yes, YES), ...factsOf(line.no, NO)];
  /** `runs` are outlined in the clue and `cells` on the board. `layout` and `filled` are drawn as frames, `lanes` as bars. */
  const stop = (kind, key, { runs = [], cells = 0, layout = 0, filled = 0, lanes = [], fromStart, ...fields } = {}) =>
    kind(key, {
      at: board.cellsOf(index, cells).map(board.grid.placeOf),
      area: [board.placeOfLine(index)],
      clues: runs.map((run) => board.clueOfRun(index, run)),
      known,
      ...fields,
      values: { clue: board.labelsOf(index), run: line.runs[runs[0]], count: bitCount(cells), ...fields.values },
      draw(sketch) {
        drawFrames(sketch, board, index, layout, filled);
        drawBars(sketch, board, index, lanes);
        if (fromStart !== undefined) drawArrow(sketch, board, index, fromStart);
        fields.draw?.(sketch);
      },
    });
  return { line, factsOf, stop, placeOfRun: (run) => board.placeOfClue(board.clueOfRun(index, run)) };
}

/** The runs of a layout from its end of the line up to `run`. */
const upTo = (cells, run, fromStart) => unionOf(fromStart ? cells.slice(0, run + 1) : cells.slice(run));

function faultStop({ stop, placeOfRun }, kind, { cells, fault: { key, run, cells: at } }, fromStart) {
  const layout = key === 'joins' || key === 'passed' ? upTo(cells, run, fromStart) : unionOf(cells);
  const blamed = key === 'noRoom' ? { at: [placeOfRun(run)] } : {};
  return stop(kind, key, { runs: [run], cells: at, layout, filled: cells[run], fromStart, ...blamed });
}

/** The moves that take a run as near to one end as it can lie, and a last stop that shows it there. */
export function limitStops(scene, kind, marks, fromStart, run) {
  const layouts = pack(scene.line, marks, fromStart, run);
  const { cells } = layouts.pop();
  const fields = { runs: [run], layout: upTo(cells, run, fromStart), filled: cells[run], fromStart };
  return [
    ...layouts.map((layout) => faultStop(scene, kind, layout, fromStart)),
    scene.stop(kind, layouts.length > 0 ? 'limitMoved' : 'limit', fields),
  ];
}

/** The cells of a run at the first and at the last of its `starts`. */
export const limitsOf = (starts, length) =>
  [lowestBitIndex, highestBitIndex].map((startOf) => coverOf(1 << startOf(starts), length));

/** Why a line cannot take some marks. The last stop is made with `lastKind`. */
export function refutationStops(scene, kind, lastKind, marks) {
  const { line, stop } = scene;
  const loose = marks.yes & span(line.from, line.to);
  if (bitCount(marks.yes) > line.total)
    return [stop(lastKind, 'tooMany', { runs: runsLeft(line), cells: marks.yes, values: { total: line.total } })];
  for (let rest = loose; rest !== 0; rest &= rest - 1) {
    const cells = span(lowestBitIndex(rest), endOfStretch(rest, lowestBitIndex(rest)));
    if (bitCount(cells) > line.longest)
      return [stop(lastKind, 'tooLong', { runs: runsLeft(line), cells, values: { longest: line.longest } })];
  }
  const ways = [true, false].map((fromStart) => ({ fromStart, layouts: pack(line, marks, fromStart) }));
  const { fromStart, layouts } = cheapest(ways, (way) => way.layouts.length);
  return layouts.map((layout, i) => faultStop(scene, i === layouts.length - 1 ? lastKind : kind, layout, fromStart));
}

export const withMark = ({ yes, no }, cell, mask) => (mask === YES ? { yes: yes | cell, no } : { yes, no: no | cell });

/** One cell cannot be `mask`. */
export function walkOfTrial(scene, cell, mask) {
  const { line, stop, factsOf } = scene;
  return [
    stop(suppose, mask === YES ? 'supposeShaded' : 'supposeBlank', { cells: cell, facts: factsOf(cell, mask) }),
    ...refutationStops(scene, given, clash, withMark(line, cell, mask)),
    stop(agree, mask === YES ? 'soCross' : 'soShade', { cells: cell }),
  ];
}

/** A run covers the same cells at both its limits. */
export function walkOfOverlap(scene, marks, { run, shade }, lanes) {
  return [
    ...limitStops(scene, given, marks, true, run),
    ...limitStops(scene, given, marks, false, run),
    scene.stop(agree, 'overlap', { runs: [run], cells: shade, lanes }),
  ];
}

/** Some cells lie beyond the reach of the run before them and of the one after. At an end, there is only one of the two. */
export function walkOfGap(scene, { before, after }, cells, key) {
  const { line, stop } = scene;
  return [
    ...(before < line.first ? [] : limitStops(scene, given, line, false, before)),
    ...(after > line.last ? [] : limitStops(scene, given, line, true, after)),
    stop(agree, key, { ...reachesRound(line, { before, after }), cells }),
  ];
}

/** The runs on either side of a gap, each as near to it as it can lie. */
export function reachesRound(line, { before, after }) {
  line.arrange(line.yes, line.no);
  const runs = [before, after].filter((run) => run >= line.first && run <= line.last);
  return {
    runs,
    layout: unionOf(runs.map((run) => limitsOf(line.starts[run], line.runs[run])[run === before ? 1 : 0])),
  };
}

/** Why a block is no part of the runs in `others`: a stop for each reason. */
function exclusionStops({ line, stop }, block, others) {
  const room = line.full & ~line.no;
  const start = lowestBitIndex(block);
  const gap = endOfStretch(room, start) - startOfStretch(room, start);
  const stops = [];
  let rest = others;
  const exclude = (runs, key, fields) => {
    if (runs.length > 0) stops.push(stop(given, key, { runs, cells: block, ...fields }));
    rest = rest.filter((run) => !runs.includes(run));
  };
  const shorter = rest.filter((run) => line.runs[run] < bitCount(block));
  exclude(shorter, 'tooShort', { values: { count: shorter.length, block: bitCount(block) } });
  const longer = rest.filter((run) => line.runs[run] > gap);
  exclude(longer, 'overGap', { values: { count: longer.length, gap } });
  for (const fromStart of [true, false]) {
    const cells = packRoundCrosses(line, fromStart);
    const isPast = (run) =>
      fromStart ? lowestBitIndex(cells[run]) > start : highestBitIndex(cells[run]) < highestBitIndex(block);
    const past = fromStart ? rest.filter(isPast) : rest.filter(isPast).reverse();
    if (past.length === 0) continue;
    const layout = upTo(cells, past[0], fromStart);
    exclude(past, 'past', { layout, filled: cells[past[0]], fromStart, values: { count: past.length } });
  }
  return stops;
}

/** `owners` are the runs that a block may be part of, each `{run, limits}`. They all give the step's marks. */
export function walkOfOwners(scene, { focus: block, shade, cross }, owners, key) {
  const { line, stop } = scene;
  const others = runsLeft(line).filter((run) => !owners.some((owner) => owner.run === run));
  const [early, late] = [true, false].map((fromStart) => packRoundCrosses(line, fromStart));
  const caseOf = ({ run, limits }) => {
    const fields = { runs: [run], cells: block };
    const which = owners.length === 1 ? 'owner' : 'maybe';
    if (limits[0] === limits[1])
      return stop(given, `${which}Fixed`, { ...fields, layout: limits[0], filled: limits[0] });
    const lanes = [limits[0] | upTo(early, run - 1, true), limits[1] | upTo(late, run + 1, false)];
    // The other runs are drawn only if they are what stops this one.
    const isHemmed = limits[0] === early[run] || limits[1] === late[run];
    return stop(given, `${which}${isHemmed && lanes.some((lane, i) => lane !== limits[i]) ? 'Hemmed' : ''}`, {
      ...fields,
      lanes: isHemmed ? lanes : limits,
    });
  };
  return [
    ...exclusionStops(scene, block, others),
    ...owners.map(caseOf),
    stop(agree, `owned.${key}`, { runs: owners.map(({ run }) => run), cells: shade | cross }),
  ];
}
