import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { endsOf } from './blocks.js';
import { coverOf, endOfStretch, span } from './line.js';
import { limitsOf, reachesRound, walkOfGap, walkOfOverlap, walkOfOwners, walkOfTrial } from './lineProofs.js';
import { lineTechnique } from './lineTechnique.js';
import { runsLeft, unionOf } from './packing.js';

/** Techniques that work out where each run of a line can lie. */

/** Heeds the crosses and the finished runs at the ends, but no other shading. */
const arrangeRoundCrosses = (line) => line.arrange(line.yes & ~line.loose, line.no);

function offerOverlap(line) {
  for (let run = line.first; run <= line.last; run++) if (line.offer(line.overlapOf(run), 0, run, 0)) return true;
  return false;
}

function tellOverlap(line, key, yes) {
  const lanes = limitsOf(line.starts[line.run], line.runs[line.run]);
  return { key, lanes, walk: (scene) => walkOfOverlap(scene, { yes, no: line.no }, line, lanes) };
}

export const overlapRoundCrosses = lineTechnique({
  id: 'overlap',
  tier: 3,
  look: (line) => line.no !== 0 && arrangeRoundCrosses(line) && offerOverlap(line),
  tell: (line) => tellOverlap(line, 'crosses', 0),
});

const firstOf = (cells) => cells & -cells;

export const overlapRoundShading = lineTechnique({
  id: 'overlap',
  tier: 4,
  look: (line) =>
    line.arrange(line.yes, line.no) && (offerOverlap(line) || line.offer(firstOf(line.open & ~line.blanks), 0, -1, 0)),
  tell: (line) =>
    line.run < 0
      ? { key: 'every', walk: (scene) => walkOfTrial(scene, line.shade, NO) }
      : tellOverlap(line, 'shading', line.yes),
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
  const { focus, runs } = line;
  const owners = runsLeft(line).flatMap((run) => {
    const starts = startsCovering(line, run, lowestBitIndex(focus), highestBitIndex(focus) + 1);
    return starts === 0 ? [] : [{ run, limits: limitsOf(starts, runs[run]) }];
  });
  const reach = unionOf(owners.flatMap(({ limits }) => limits));
  const isBeyond = (line.cross & ~((reach << 1) | (reach >> 1))) !== 0 || reach !== focus;
  const outcome = line.shade !== 0 ? 'shade' : isBeyond && line.run >= 0 ? 'beyond' : 'whole';
  const key = owners.length > 1 ? `${outcome}Either` : outcome;
  return { key, runs: owners.map(({ run }) => run), walk: (scene) => walkOfOwners(scene, line, owners, key) };
}

export const onlyRun = lineTechnique({
  id: 'which-run',
  tier: 3,
  ease: 0.7,
  look: (line) => findOwners(line, true),
  tell: tellOwners,
});

export const runsAgree = lineTechnique({
  id: 'which-run',
  tier: 4,
  look: (line) => findOwners(line, false),
  tell: tellOwners,
});

/** The cells that lie beyond the reach of the runs before `after`, and short of that of the rest. */
function gapBefore({ starts, runs, first, last, length }, after) {
  const from = after === first ? 0 : highestBitIndex(starts[after - 1]) + runs[after - 1];
  return span(from, after > last ? length : lowestBitIndex(starts[after]));
}

export const noRunReaches = lineTechnique({
  id: 'no-run-reaches',
  tier: 4,
  look(line) {
    if (!line.arrange(line.yes, line.no)) return false;
    let unreached = line.open;
    for (let run = line.first; run <= line.last; run++) unreached &= ~coverOf(line.starts[run], line.runs[run]);
    if (unreached === 0) return false;
    for (let after = line.first; after <= line.last + 1; after++) {
      if (line.offer(0, gapBefore(line, after), after, 0)) return true;
    }
    return line.offer(0, firstOf(unreached), -1, 0);
  },
  tell(line) {
    const { run: after, cross, first, last } = line;
    if (after < 0) return { key: 'trial', walk: (scene) => walkOfTrial(scene, cross, YES) };
    const gap = { before: after - 1, after };
    const key = after === first || after > last ? 'end' : 'between';
    return { ...reachesRound(line, gap), key, walk: (scene) => walkOfGap(scene, gap, cross, key) };
  },
});
