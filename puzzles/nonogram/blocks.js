import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { endOfStretch, span, startOfStretch } from './line.js';
import { lineTechnique } from './lineTechnique.js';

/** Standard patterns round a block of shaded cells, or in a gap between crosses. */

export const endsOf = (start, end) => span(start - 1, start) | span(end, end + 1);

export const runDone = lineTechnique({
  id: 'run-done',
  tier: 2,
  look(line) {
    for (let rest = line.loose; rest !== 0;) {
      const start = lowestBitIndex(rest);
      const end = endOfStretch(rest, start);
      if (end - start === line.longest && line.offer(0, endsOf(start, end), -1, span(start, end))) return true;
      rest &= -1 << end;
    }
    return false;
  },
});

export const join = lineTechnique({
  id: 'join',
  tier: 2,
  look(line) {
    const { loose } = line;
    if (line.first !== line.last || loose === 0) return false;
    return line.offer(span(lowestBitIndex(loose), highestBitIndex(loose)), 0, line.first, 0);
  },
  tell: (line) => ({ outlined: line.loose }),
});

const isFocusAtStart = ({ run, first, focus, from }) => run === first && lowestBitIndex(focus) === from;

export const glue = lineTechnique({
  id: 'glue',
  tier: 2,
  look(line) {
    const { from, to, first, last, runs } = line;
    const { loose } = line;
    if (loose === 0 || first > last) return false;
    const end = from + runs[first];
    if (line.offer(span(lowestBitIndex(loose), end), 0, first, span(from, end))) return true;
    const start = to - runs[last];
    return line.offer(span(start, highestBitIndex(loose)), 0, last, span(start, to));
  },
  tell(line) {
    const fromStart = isFocusAtStart(line);
    const nearest = fromStart ? lowestBitIndex(line.loose) : highestBitIndex(line.loose);
    return { lanes: [line.focus], outlined: 1 << nearest, fromStart };
  },
});

export const outOfReach = lineTechnique({
  id: 'out-of-reach',
  tier: 2,
  look(line) {
    const { loose } = line;
    if (line.first !== line.last || loose === 0) return false;
    const length = line.runs[line.first];
    const reach = span(highestBitIndex(loose) - length + 1, lowestBitIndex(loose) + length);
    return line.offer(0, ~reach, line.first, reach & span(line.from, line.to));
  },
  tell: (line) => ({ lanes: [line.focus], outlined: line.loose }),
});

export const smallGap = lineTechnique({
  id: 'small-gap',
  tier: 2,
  look(line) {
    const { from, to, first, last, runs } = line;
    if (line.no === 0 || first > last) return false;
    for (let rest = span(from, to) & ~line.no; rest !== 0;) {
      const start = lowestBitIndex(rest);
      const end = endOfStretch(rest, start);
      const gap = span(start, end);
      let run = -1;
      if (start === from && end - start < runs[first]) run = first;
      else if (end === to && end - start < runs[last]) run = last;
      if ((run >= 0 || end - start < line.shortest) && line.offer(0, gap, run, gap)) return true;
      rest &= -1 << end;
    }
    return false;
  },
  tell: (line) =>
    line.run < 0 ? { values: { shortest: line.shortest } } : { key: 'end', fromStart: isFocusAtStart(line) },
});

export const split = lineTechnique({
  id: 'split',
  tier: 2,
  ease: 0.6,
  look(line) {
    const { loose } = line;
    for (let rest = (loose << 1) & (loose >> 1) & line.open; rest !== 0; rest &= rest - 1) {
      const between = lowestBitIndex(rest);
      const start = startOfStretch(loose, between);
      const end = endOfStretch(loose, between + 1);
      if (end - start > line.longest) return line.offer(0, 1 << between, -1, span(start, end));
    }
    return false;
  },
  tell: (line) => ({ values: { longest: line.longest }, lanes: [line.focus] }),
});

export const outOfReachAtEnd = lineTechnique({
  id: 'out-of-reach',
  tier: 3,
  simple: true,
  look(line) {
    const { from, to, first, last, runs } = line;
    const { loose } = line;
    if (loose === 0 || first > last) return false;
    const near = lowestBitIndex(loose);
    const end = endOfStretch(loose, near);
    const start = end - runs[first];
    if (near <= from + runs[first] && line.offer(0, span(from, start), first, span(start, end))) return true;
    const far = highestBitIndex(loose) + 1;
    const back = startOfStretch(loose, far);
    return far >= to - runs[last] && line.offer(0, span(back + runs[last], to), last, span(back, back + runs[last]));
  },
  tell: ({ focus, cross, loose }) => ({
    key: 'end',
    outlined: focus & loose,
    lanes: [focus],
    fromStart: lowestBitIndex(cross) < lowestBitIndex(focus),
  }),
});

export const glueAtCross = lineTechnique({
  id: 'glue',
  tier: 3,
  simple: true,
  look(line) {
    const { shortest } = line;
    if (shortest < 2 || line.first > line.last) return false;
    const room = line.full & ~line.no;
    for (let rest = line.loose; rest !== 0;) {
      const cell = lowestBitIndex(rest);
      const start = startOfStretch(room, cell);
      const end = endOfStretch(room, cell);
      if (line.offer(span(cell, start + shortest), 0, -1, span(start, start + shortest))) return true;
      if (line.offer(span(end - shortest, highestBitIndex(rest & span(0, end))), 0, -1, span(end - shortest, end))) {
        return true;
      }
      rest &= -1 << end;
    }
    return false;
  },
  tell: (line) => ({ key: 'cross', values: { shortest: line.shortest }, lanes: [line.focus] }),
});
