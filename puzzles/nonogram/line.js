import { highestBitIndex, lowestBitIndex } from '../../engine/bits.js';

/** The cells from `from` up to but not including `to`, as a mask. Both are cut to the 30 cells that a line can have. */
export function span(from, to) {
  if (to <= from || to <= 0 || from >= 30) return 0;
  return ((1 << (to > 30 ? 30 : to)) - 1) & (-1 << (from < 0 ? 0 : from));
}

/** Where the stretch of set bits that goes on from `from` ends. */
export const endOfStretch = (mask, from) => from + lowestBitIndex(~(mask >> from));

/** Where the stretch of set bits that ends before `to` starts. */
export const startOfStretch = (mask, to) => 32 - Math.clz32(~mask & ((1 << to) - 1));

/** The cells that a run covers from any of these starts. */
export function coverOf(starts, length) {
  let cover = starts;
  for (let i = 1; i < length; i++) cover |= starts << i;
  return cover;
}

/** The seeds, and all that lies above one with only `through` between. The carry of an addition does the walking. */
const spreadUp = (seeds, through) => (((seeds & through) + through) ^ through) | seeds;

function spreadDown(seeds, through) {
  let reached = seeds & through;
  for (let way = through, shift = 1; shift < 32; way &= way >> shift, shift <<= 1) reached |= way & (reached >> shift);
  return reached;
}

/** One row or column: its clue, and its shaded (`yes`) and crossed (`no`) cells as bit masks. */
export class Line {
  constructor(length) {
    this.length = length;
    this.full = span(0, length);
    this.runs = new Int32Array(length + 1);
    this.count = 0;
    this.total = 0;
    this.yes = -1;
    this.no = -1;
    this.open = 0;
    // What is left without the crosses and finished runs at both ends: cells `from` to `to`, and runs `first` to `last`.
    this.from = 0;
    this.to = 0;
    this.first = 0;
    this.last = -1;
    this.shortest = 0;
    this.longest = 0;
    this.slack = 0;
    // The shaded cells that belong to no finished run at an end.
    this.loose = 0;
    // From `arrange`: where each run can start, and the cells that can stay blank.
    this.starts = new Int32Array(length + 1);
    this.blanks = 0;
    this.arrangedYes = -1;
    this.arrangedNo = -1;
    this.fits = false;
    // From `offer`: a technique's conclusions, the run that it speaks of, and the cells.
    this.shade = 0;
    this.cross = 0;
    this.run = -1;
    this.focus = 0;
  }

  setClue(source, offset, count) {
    this.count = count;
    this.total = 0;
    for (let run = 0; run < count; run++) {
      this.runs[run] = source[offset + run];
      this.total += source[offset + run];
    }
    this.yes = -1;
    this.arrangedYes = -1;
    return this;
  }

  setMarks(yes, no) {
    const { runs, full } = this;
    this.yes = yes;
    this.no = no;
    this.open = full & ~(yes | no);
    let first = 0;
    let last = this.count - 1;
    let from = endOfStretch(no, 0);
    while (first <= last) {
      const end = endOfStretch(yes, from);
      if (end - from !== runs[first] || ((this.open >> end) & 1) === 1) break;
      first++;
      from = endOfStretch(no, end);
    }
    let to = startOfStretch(no, this.length);
    while (first <= last) {
      const start = startOfStretch(yes, to);
      if (to - start !== runs[last] || (((this.open << 1) >> start) & 1) === 1) break;
      last--;
      to = startOfStretch(no, start);
    }
    this.shortest = this.length;
    this.longest = 0;
    this.slack = to - from + 1;
    for (let run = first; run <= last; run++) {
      if (runs[run] < this.shortest) this.shortest = runs[run];
      if (runs[run] > this.longest) this.longest = runs[run];
      this.slack -= runs[run] + 1;
    }
    this.from = from;
    this.to = to;
    this.first = first;
    this.last = last;
    this.loose = yes & span(from, to);
    return this;
  }

  /** Finds every arrangement of the runs that covers `yes` and avoids `no`, and tells whether there is one. */
  arrange(yes, no) {
    if (yes === this.arrangedYes && no === this.arrangedNo) return this.fits;
    this.arrangedYes = yes;
    this.arrangedNo = no;
    this.blanks = this.full;
    if (this.count === 0) this.fits = yes === 0;
    else this.fits = (yes & no) === 0 && this.total + this.count - 1 <= this.length && this.sweep(yes, no);
    return this.fits;
  }

  /** Forwards for the starts that the earlier runs allow, then backwards for those that the later ones do. */
  sweep(yes, no) {
    const { runs, starts, full } = this;
    const last = this.count - 1;
    const blankable = full & ~yes;
    const shadable = full & ~no;
    let earliest = 1;
    for (let run = 0; run <= last; run++) {
      let places = spreadUp(earliest, blankable) & ~(yes >> runs[run]);
      for (let i = 0; i < runs[run]; i++) places &= shadable >> i;
      starts[run] = places;
      earliest = (places << (runs[run] + 1)) & full;
    }
    starts[last] &= ~span(0, highestBitIndex(yes) - runs[last] + 1);
    if (starts[last] === 0) return false;
    let blanks = span(lowestBitIndex(starts[last]) + runs[last], this.length);
    for (let run = last - 1; run >= 0; run--) {
      const before = spreadDown(starts[run + 1] >> 1, blankable);
      starts[run] &= before >> runs[run];
      blanks |= before & spreadUp(starts[run] << runs[run], blankable);
    }
    this.blanks = blanks | span(0, highestBitIndex(starts[0]));
    return true;
  }

  /** After `arrange`: the cells that a run covers at both of its limits. */
  overlapOf(run) {
    return span(highestBitIndex(this.starts[run]), lowestBitIndex(this.starts[run]) + this.runs[run]);
  }

  /** Records a technique's conclusions, and tells whether any of them is new. */
  offer(shade, cross, run, focus) {
    if (((shade | cross) & this.open) === 0) return false;
    this.shade = shade & this.open;
    this.cross = cross & this.open;
    this.run = run;
    this.focus = focus;
    return true;
  }
}
