import { bitIndexes, lowestBitIndex } from '../../engine/bits.js';
import { UNWRITTEN } from '../../engine/candidates/board.js';
import { struckDigits } from '../../engine/candidates/evidence.js';
import { agree } from '../../engine/walk.js';
import { runsWrittenIn } from './board.js';
import { asSum } from './combinations.js';
import { aboutRun, explainUnused, walkAbsences } from './evidence.js';

/** Techniques that need only a run's sum and the digits written in it. */

const isSingle = (digits) => digits !== 0 && (digits & (digits - 1)) === 0;

/** Makes a shared technique's sentence list the ways to make a run's sum, which show why it needs a digit. */
export const withCombinations = (technique) => ({
  ...technique,
  explain(board, run, ...witnesses) {
    const told = technique.explain(board, run, ...witnesses);
    const combinations = board.combinationsLeft(run).map(asSum);
    return { ...told, values: { ...told.values, rest: board.restOf(run), combinations } };
  },
});

function strikeInRun(board, run, digits) {
  const { cells } = board.units[run];
  const { slots } = board;
  for (let i = 0, end = cells.length; i < end; i++) {
    const mask = slots[cells[i]];
    if ((mask & UNWRITTEN) !== 0 && (mask & digits) > UNWRITTEN) board.strike(cells[i], digits);
  }
  return board.step();
}

export const lastCell = {
  id: 'last-cell',
  tier: 1,
  scope: runsWrittenIn,
  find(board, run) {
    if (board.combinationCount[run] !== 1 || !isSingle(board.allowed[run])) return false;
    const { cells } = board.units[run];
    for (let i = 0; i < cells.length; i++) {
      if ((board.slots[cells[i]] & UNWRITTEN) !== 0) board.conclude(cells[i], board.allowed[run]);
    }
    return board.step();
  },
  explain: (board, run) => aboutRun(board, run, { written: board.totals[run] - board.restOf(run) }),
};

export const crossingRuns = {
  id: 'crossing-runs',
  tier: 1,
  ease: 0.6,
  scope: runsWrittenIn,
  find(board, run) {
    const { allowed, combinationCount, slots } = board;
    const { cells, crossings } = board.units[run];
    const own = allowed[run];
    if (own === 0 || combinationCount[run] === 0) return false;
    const hasSeveral = combinationCount[run] > 1;
    for (let i = 0, end = cells.length; i < end; i++) {
      if ((slots[cells[i]] & UNWRITTEN) === 0) continue;
      const other = crossings[i];
      if (hasSeveral && combinationCount[other] > 1) continue;
      const shared = own & allowed[other];
      if (!isSingle(shared) || combinationCount[other] === 0) continue;
      if (board.emptyCounts[run] < 2 || board.emptyCounts[other] < 2) continue;
      board.conclude(cells[i], shared);
      if (board.step(other, shared)) return true;
    }
    return false;
  },
  explain(board, run, crossing, shared) {
    const runs = board.combinationCount[run] === 1 ? [run, crossing] : [crossing, run];
    const [first, second] = runs.map((each) => aboutRun(board, each));
    const area = [...first.area, ...second.area];
    const [cell] = board.pendingSlots;
    return {
      values: {
        clue: first.values.clue,
        combination: asSum(board.allowed[runs[0]]),
        other: second.values.clue,
        digits: bitIndexes(board.allowed[runs[1]]),
        digit: lowestBitIndex(shared),
      },
      clues: [...first.clues, ...second.clues],
      premises: [...first.premises, ...second.premises],
      area,
      home: area,
      walk: () => [
        ...walkAbsences(board, new Map([[cell, board.unseenDigitsAt(cell) & ~shared]])),
        agree('shared', { values: { digit: lowestBitIndex(shared) }, area }),
      ],
    };
  },
};

export const onlyCombination = {
  id: 'only-combination',
  tier: 2,
  routine: true,
  scope: runsWrittenIn,
  find(board, run) {
    if (board.combinationCount[run] !== 1) return false;
    const { cells } = board.units[run];
    for (let i = 0; i < cells.length; i++) {
      if ((board.slots[cells[i]] & UNWRITTEN) !== 0) board.conclude(cells[i], board.allowed[run] | UNWRITTEN);
    }
    return board.step();
  },
  explain: (board, run) => aboutRun(board, run, { combination: asSum(board.allowed[run]) }),
};

export const tooHighOrLow = {
  id: 'too-high-or-low',
  tier: 2,
  routine: true,
  scope: runsWrittenIn,
  find: (board, run) => board.combinationCount[run] > 1 && strikeInRun(board, run, ~board.allowed[run]),
  explain: (board, run) => explainUnused(board, run, struckDigits(board)),
};
