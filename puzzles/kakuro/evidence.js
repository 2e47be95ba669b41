import { bitCount, bitIndexes } from '../../engine/bits.js';
import { drawingOf } from '../../engine/candidates/evidence.js';
import { greatest, sum, unique } from '../../engine/lists.js';
import { given } from '../../engine/walk.js';
import { ALL_DIGITS, asSum } from './combinations.js';

/** What a run's sum says about its cells, for sentences and stops. */

/** The evidence and values that every sentence about one run uses. */
export function aboutRun(board, run, values, premises = board.writtenIn(run)) {
  const { clue, area } = board.units[run];
  return {
    values: { clue: board.totals[run], rest: board.restOf(run), cells: board.emptyCounts[run], ...values },
    clues: [clue],
    premises,
    area,
    home: area,
  };
}

/** Why a run's sum has no use for the `struck` digits: they are too `low` or too `high`, or else in none of its combinations. */
export function explainUnused(board, run, struck) {
  const rest = board.restOf(run);
  const free = bitIndexes(ALL_DIGITS & ~board.placed[run]);
  const otherCells = board.emptyCounts[run] - 1;
  const least = free.slice(0, otherCells);
  const most = free.slice(free.length - otherCells);
  const limited = (key, others) => ({
    ...aboutRun(board, run, {
      struck,
      others: sum(others),
      terms: others.join('+'),
      count: otherCells,
      limit: rest - sum(others),
    }),
    key,
  });
  if (struck.every((digit) => digit + sum(most) < rest)) return limited('low', most);
  if (struck.every((digit) => digit + sum(least) > rest)) return limited('high', least);
  const combinations = board.combinationsLeft(run).map(asSum);
  return { ...aboutRun(board, run, { struck, combinations, count: combinations.length }), key: 'text' };
}

/** One stop for each of as few runs as account for the absences that sums cause. */
export function walkAbsences(board, absences) {
  const left = new Map(absences);
  const lostTo = (run) =>
    board.units[run].cells
      .map((cell) => [cell, left.get(cell) & ~board.allowed[run]])
      .filter(([, digits]) => digits !== 0);
  const worthOf = (run) => sum(lostTo(run).map(([, digits]) => bitCount(digits)));
  const runs = unique([...left.keys()].flatMap((cell) => board.unitsOf[cell]));
  const stops = [];
  while (runs.some(worthOf)) {
    const run = greatest(runs, (each) => worthOf(each));
    const lost = lostTo(run);
    const struck = lost.reduce((all, [, digits]) => all | digits, 0);
    const { key, values, ...evidence } = explainUnused(board, run, bitIndexes(struck));
    const targets = lost.map(([cell]) => ({ cell, kept: 0, struck }));
    stops.push(
      given(`run.${key}`, {
        ...evidence,
        values,
        focus: [],
        at: lost.map(([cell]) => board.placeOfSlot(cell)),
        draw: drawingOf(board, { targets }),
        // Notes that lack these digits say as much.
        forNotes: (notes) =>
          lost.every(([cell, digits]) => notes[cell] > 0 && (notes[cell] & digits) === 0) ? [] : null,
      }),
    );
    for (const [cell, digits] of lost) left.set(cell, left.get(cell) & ~digits);
  }
  return stops;
}

export function requiredStop(board, run, digit) {
  const combinations = board.combinationsLeft(run).map(asSum);
  return given('required', { ...aboutRun(board, run, { digit, combinations, count: combinations.length }), focus: [] });
}
