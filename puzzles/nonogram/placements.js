import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { range, unique } from '../../engine/lists.js';
import { endsOf } from './blocks.js';
import { coverOf, endOfStretch, span } from './line.js';
import { lineTechnique } from './lineTechnique.js';

/** Techniques that work out where each run of a line can lie. */

const runsLeft = ({ first, last }) => range(last - first + 1).map((i) => first + i);

/** The runs pushed as far as they go towards each end. */
const tellExtremes = (line) => ({
  lanes: [lowestBitIndex, highestBitIndex].map((startOf) =>
    runsLeft(line).map((run) => coverOf(1 << startOf(line.starts[run]), line.runs[run])),
  ),
});

/** Heeds the crosses and the finished runs at the ends, but no other shading. */
const arrangeRoundCrosses = (line) => line.arrange(line.yes & ~line.loose, line.no);

export const forcing = lineTechnique({
  id: 'forcing',
  tier: 3,
  look: (line) => line.no !== 0 && arrangeRoundCrosses(line) && line.offer(line.overlaps(), 0, -1, 0),
  tell: tellExtremes,
});

const startsCovering = (line, run, start, end) => line.starts[run] & span(end - line.runs[run], start + 1);

/** Concludes what holds for a block whichever run it is part of. `alone` asks for blocks that only one run fits. */
function weighOwners(line, start, end, alone) {
  let owners = 0;
  let owner = -1;
  let common = line.full;
  let reach = 0;
  for (let run = line.first; run <= line.last; run++) {
    const starts = startsCovering(line, run, start, end);
    if (starts === 0) continue;
    owners++;
    owner = run;
    common &= span(highestBitIndex(starts), lowestBitIndex(starts) + line.runs[run]);
    reach |= span(lowestBitIndex(starts), highestBitIndex(starts) + line.runs[run]);
  }
  if (owners === 0 || (owners === 1) !== alone) return false;
  let cross = common === reach ? endsOf(lowestBitIndex(reach), highestBitIndex(reach) + 1) : 0;
  if (alone && owner === line.first) cross |= span(0, lowestBitIndex(reach));
  if (alone && owner === line.last) cross |= span(highestBitIndex(reach) + 1, line.length);
  // Shading and crosses have different reasons, so they are separate steps.
  const run = alone ? owner : -1;
  return line.offer(common, 0, run, span(start, end)) || line.offer(0, cross, run, span(start, end));
}

function findOwners(line, alone) {
  let rest = line.loose;
  if (rest === 0 || !arrangeRoundCrosses(line)) return false;
  while (rest !== 0) {
    const start = lowestBitIndex(rest);
    const end = endOfStretch(rest, start);
    if (weighOwners(line, start, end, alone)) return true;
    rest &= -1 << end;
  }
  return false;
}

function tellOwners(line) {
  const startsOf = (run) => startsCovering(line, run, lowestBitIndex(line.focus), highestBitIndex(line.focus) + 1);
  const owners = runsLeft(line).filter((run) => startsOf(run) !== 0);
  const reach = owners.reduce((cells, run) => cells | coverOf(startsOf(run), line.runs[run]), 0);
  const isBeyond = (line.cross & ~((reach << 1) | (reach >> 1))) !== 0 || reach !== line.focus;
  return {
    key: line.shade !== 0 ? 'shade' : isBeyond && line.run >= 0 ? 'beyond' : 'whole',
    values: { lengths: unique(owners.map((run) => line.runs[run])) },
    lanes: [[line.focus]],
  };
}

export const onlyRun = lineTechnique({
  id: 'only-run',
  tier: 3,
  ease: 0.7,
  look: (line) => findOwners(line, true),
  tell: tellOwners,
});

export const runsAgree = lineTechnique({
  id: 'runs-agree',
  tier: 4,
  look: (line) => findOwners(line, false),
  tell: tellOwners,
});

export const bothEnds = lineTechnique({
  id: 'both-ends',
  tier: 4,
  look: (line) =>
    line.arrange(line.yes, line.no) && (line.offer(line.overlaps(), 0, -1, 0) || line.offer(~line.blanks, 0, -1, 0)),
  tell: (line) => ({ ...tellExtremes(line), key: (line.shade & line.overlaps()) === 0 ? 'every' : 'text' }),
});

/** Each run's reach, in alternate lanes. */
const tellReaches = (line) => ({
  lanes: [0, 1].map((lane) =>
    runsLeft(line)
      .filter((run) => (run - line.first) % 2 === lane)
      .map((run) => coverOf(line.starts[run], line.runs[run])),
  ),
});

export const noRunReaches = lineTechnique({
  id: 'no-run-reaches',
  tier: 4,
  look(line) {
    if (!line.arrange(line.yes, line.no)) return false;
    let reached = 0;
    for (let run = 0; run < line.count; run++) reached |= coverOf(line.starts[run], line.runs[run]);
    return line.offer(0, ~reached, -1, 0);
  },
  tell: tellReaches,
});
