import { bitCount, lowestBitIndex } from '../../engine/bits.js';
import { span } from './line.js';
import { lineTechnique } from './lineTechnique.js';

/** Techniques that take a glance at one line. */

export const lineDone = lineTechnique({
  id: 'line-done',
  tier: 1,
  routine: true,
  look: (line) => bitCount(line.yes) === line.total && line.offer(0, line.full, -1, 0),
  tell: (line) => ({ key: line.count === 0 ? 'empty' : 'text' }),
});

/** The runs that are left, packed from `start` on, each without its first `trimmed` cells. */
function packed({ runs, first, last }, start, trimmed) {
  let cells = 0;
  for (let run = first, at = start; run <= last; at += runs[run++] + 1) cells |= span(at + trimmed, at + runs[run]);
  return cells;
}

const roomOf = (line) => ({
  room: line.to - line.from,
  needed: line.to - line.from - line.slack,
  runs: Array.from(line.runs.subarray(line.first, line.last + 1)),
});

export const exactFit = lineTechnique({
  id: 'exact-fit',
  tier: 1,
  look(line) {
    if (line.slack !== 0) return false;
    const cells = packed(line, line.from, 0);
    return line.offer(cells, span(line.from, line.to) & ~cells, line.first === line.last ? line.first : -1, 0);
  },
  tell: (line) => ({ key: line.first === line.last ? 'single' : 'text', values: roomOf(line) }),
});

export const anchored = lineTechnique({
  id: 'anchored',
  tier: 1,
  look(line) {
    const { from, to, first, last, runs, yes } = line;
    if (line.slack < 0 || first > last) return false;
    const end = from + runs[first];
    if (((yes >> from) & 1) === 1 && line.offer(span(from, end), span(end, end + 1), first, 0)) return true;
    const start = to - runs[last];
    return ((yes >> (to - 1)) & 1) === 1 && line.offer(span(start, to), span(start - 1, start), last, 0);
  },
  tell: ({ shade, cross, yes, from, first, run, runs }) => ({
    key: shade === 0 ? 'whole' : 'text',
    fromStart: run === first && ((yes >> from) & 1) === 1 && lowestBitIndex(shade | cross) <= from + runs[run],
  }),
});

export const overlap = lineTechnique({
  id: 'overlap',
  tier: 1,
  ease: 0.7,
  look: (line) =>
    line.slack > 0 &&
    line.longest > line.slack &&
    line.offer(packed(line, line.from, line.slack), 0, line.first === line.last ? line.first : -1, 0),
  tell: (line) => ({
    key: line.first === line.last ? 'single' : 'text',
    values: roomOf(line),
    lanes: [packed(line, line.from, 0), packed(line, line.from + line.slack, 0)],
  }),
});
