import { bitIndexes, highestBitIndex } from '../../engine/bits.js';
import { cheapest, fewestOf, range } from '../../engine/lists.js';
import { endOfStretch, span, startOfStretch } from './line.js';

/**
 * A line solved as a person does it: pack the runs to one end, and move one on whenever the shading forbids its place.
 * No run can lie nearer to that end than in any layout on the way, so the layouts are a proof.
 *
 * @typedef {object} Layout
 * @property {number[]} cells By run, the cells that it takes. A run that is finished, or has no room, takes none.
 * @property {{key: 'joins' | 'bare' | 'bareEnd' | 'noRoom' | 'passed', run: number, cells: number} | null} fault
 */

export const runsLeft = ({ first, last }) => range(last - first + 1).map((i) => first + i);

export const unionOf = (masks) => masks.reduce((cells, mask) => cells | mask, 0);

/** The unfinished part of a line as seen from one end. Its runs are counted from that end, and `starts` says where each is. */
class Packing {
  constructor(line, { yes, no }, fromStart) {
    const inside = span(line.from, line.to);
    const mirror = (mask) => unionOf(bitIndexes(mask).map((cell) => 1 << (line.length - 1 - cell)));
    this.turn = fromStart ? (mask) => mask : mirror;
    this.count = line.count;
    this.runs = fromStart ? runsLeft(line) : runsLeft(line).reverse();
    this.lengths = this.runs.map((run) => line.runs[run]);
    this.from = fromStart ? line.from : line.length - line.to;
    this.to = this.from + line.to - line.from;
    this.yes = this.turn(yes & inside);
    this.no = this.turn(no & inside);
  }

  /** Puts each run in the first place, from its own start on, that is clear of the run before it and of the crosses. */
  settle(starts) {
    let earliest = this.from;
    return this.lengths.map((length, i) => {
      let start = Math.max(earliest, starts[i] ?? 0);
      while ((span(start, start + length) & this.no) !== 0) start++;
      earliest = start + length + 1;
      return start;
    });
  }

  touching(start, length) {
    const end = start + length;
    return this.yes & (span(startOfStretch(this.yes, start), start) | span(end, endOfStretch(this.yes, end)));
  }

  /** The shading that run `i` would join, and the `start` that frees it of that shading. Other shading is another move. */
  joining(starts, i) {
    const length = this.lengths[i];
    const cells = this.touching(starts[i], length);
    let start = starts[i];
    while (start + length <= this.to && (this.touching(start, length) & cells) !== 0) start++;
    return cells === 0 ? null : { key: 'joins', i, cells, start };
  }

  /** The shading beyond run `i` that the later runs have passed, and the `start` from which it gets there. */
  leaving(starts, i) {
    const bare = this.yes & span(starts[i] + this.lengths[i], starts[i + 1] ?? this.to);
    if (bare === 0) return null;
    const cell = highestBitIndex(bare);
    return { key: i + 1 < starts.length ? 'bare' : 'bareEnd', i, cells: 1 << cell, start: cell - this.lengths[i] + 1 };
  }

  deadEnd(starts) {
    const i = starts.findIndex((start, run) => start + this.lengths[run] > this.to);
    if (i >= 0) return { key: 'noRoom', i, cells: 0 };
    const cells = this.yes & span(this.from, starts[0] ?? this.to);
    return cells === 0 ? null : { key: 'passed', i: 0, cells };
  }

  /** Packs until `isDone`. `nextMove(starts)` gives a fault to mend, or nothing. */
  follow(nextMove, isDone) {
    const states = [];
    for (let starts = this.settle([]); ;) {
      const deadEnd = this.deadEnd(starts);
      const move = deadEnd || isDone(starts) ? null : nextMove(starts);
      states.push({ starts, fault: deadEnd ?? move ?? null });
      if (!move) return states;
      starts = this.settle(starts.map((start, i) => (i === move.i ? move.start : start)));
    }
  }

  /** The layouts on the way to the last place of `run`, or to a dead end, without the moves that do not matter. */
  layouts(run) {
    const target = this.runs.indexOf(run);
    const longestMove = (starts) =>
      cheapest(
        starts.flatMap((_, i) => [this.leaving(starts, i), this.joining(starts, i)]).filter(Boolean),
        (move) => starts[move.i] - move.start,
      );
    const whole = this.follow(longestMove, () => false);
    const end = whole[whole.length - 1];
    const isDone = (starts) => (end.fault ? this.deadEnd(starts) !== null : starts[target] === end.starts[target]);
    const replay = (moves) => {
      const rest = [...moves];
      return this.follow((starts) => {
        const move = rest.shift();
        return move && (move.key === 'joins' ? this.joining(starts, move.i) : this.leaving(starts, move.i));
      }, isDone);
    };
    const moves = whole.slice(0, -1).map(({ fault }) => fault);
    return replay(fewestOf(moves, (some) => isDone(replay(some).pop().starts))).map((state) => this.layoutOf(state));
  }

  layoutOf({ starts, fault }) {
    const cells = range(this.count).fill(0);
    starts.forEach((start, i) => {
      const end = start + this.lengths[i];
      if (end <= this.to) cells[this.runs[i]] = this.turn(span(start, end));
    });
    return { cells, fault: fault && { key: fault.key, run: this.runs[fault.i], cells: this.turn(fault.cells) } };
  }
}

/**
 * Packs a line's unfinished runs round `marks`, `{yes, no}`. The last layout has `run` as near to that end as it can lie,
 * or else a fault that cannot be mended.
 * @returns {Layout[]}
 */
export const pack = (line, marks, fromStart, run) => new Packing(line, marks, fromStart).layouts(run);

/** By run, the cells that it takes when only the crosses are heeded. */
export const packRoundCrosses = (line, fromStart) => pack(line, { yes: 0, no: line.no }, fromStart)[0].cells;
