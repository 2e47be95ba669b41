import * as fc from 'fast-check';
import { Random } from '../../../engine/random.js';
import { partFilledGame } from '../../../puzzles/__tests__/hintChecks.js';
import { sentenceFaults, strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { isSamePlace } from '../../../puzzles/common/places.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { TYPES } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { brokenRuleSentence } from '../../hints/words.js';
import { freshAmong } from '../mistakes.js';
import { nearMiss, solvedMarks, verdictOn } from './positions.js';
import { byDepth } from '../../../testing/depth.js';

// Set SAMPLES for a longer run.
const RUNS = { seed: 1, numRuns: 8 * Number(process.env.SAMPLES ?? byDepth(1, 2)) };
const level = fc.noShrink(fc.integer({ min: 1, max: 300 }));
const random = fc.noShrink(fc.nat()).map((seed) => new Random(String(seed)));

describe.each(TYPES)('$id', (type) => {
  const check = (holds, ...more) =>
    fc.assert(
      fc.property(level, random, ...more, (number, ...values) => {
        holds(ladderPuzzle(type.id, number), ...values);
      }),
      RUNS,
    );

  function expectSound(flags) {
    expect(sentenceFaults(flags.map((flag) => brokenRuleSentence(strictT, type.id, flag)))).toEqual([]);
    expect(freshAmong(flags, [])).toEqual(flags);
    expect(freshAmong(flags, flags)).toEqual([]);
    for (const { places, context } of flags) {
      expect(places.length).toBeGreaterThan(0);
      expect(context.filter((place) => places.some((other) => isSamePlace(place, other)))).toEqual([]);
    }
  }

  test('a near miss of the solution is flagged or named as unfinished, also with Show mistakes off', () =>
    check((puzzle, random) => {
      const verdict = verdictOn(puzzle, nearMiss(puzzle, random));
      const unfinished = verdict.unfinished();
      expect(verdict.isWon()).toBe(false);
      expect(verdict.mistakes().length > 0 || unfinished !== null).toBe(true);
      if (type.flags.ending(verdict.view)) expect(unfinished).not.toBeNull();
      expectSound([...verdict.mistakes(), ...(unfinished ? [unfinished.reason] : [])]);
    }));

  test("a position's board is the one that its clues and marks give afresh, whatever was judged before", () =>
    check((puzzle, random) => {
      const stateOf = ({ tracked, open, clash, answerCount }) => ({ tracked, open, clash, answerCount });
      for (const marks of [nearMiss(puzzle, random), solvedMarks(puzzle)])
        expect(stateOf(verdictOn(puzzle, marks).view.board)).toEqual(stateOf(boardOf(type, puzzle).loadMarks(marks)));
    }));

  test('right marks are never flagged, and never look finished before they win', () =>
    check(
      (puzzle, random, percent, helpers) => {
        const kept = solvedMarks(puzzle, helpers).map((mark) => (random.chance(percent) ? mark : 0));
        const verdict = verdictOn(puzzle, kept);
        expect(verdict.mistakes()).toEqual([]);
        expect(verdict.unfinished()?.isFinished).toBeFalsy();
      },
      fc.integer({ min: 0, max: 100 }),
      fc.boolean(),
    ));

  test('a board with half of its marks to come is left in peace', () =>
    check((puzzle, random) => {
      const marks = solvedMarks(puzzle);
      const written = random.order(marks.length).filter((spot) => marks[spot] !== 0);
      fc.pre(written.length >= 10);
      for (const spot of written.slice(written.length / 2)) marks[spot] = 0;
      expect(verdictOn(puzzle, marks).unfinished()).toBeNull();
    }));

  test('any marks get sound flags, and a reason if they look finished', () =>
    check(
      (puzzle, random, fill) => {
        const { wrong } = fill;
        const marks = solvedMarks(puzzle, fill.helpers).map((mark) => (random.chance(fill.percent) ? mark : 0));
        partFilledGame(type, puzzle, random, { wrong }).cells.marks.forEach(
          (mark, spot) => mark && (marks[spot] = mark),
        );
        const verdict = verdictOn(puzzle, marks);
        expectSound(verdict.mistakes());
        if (!verdict.isWon() && type.flags.ending(verdict.view)?.isFinished) expectSound([verdict.unfinished().reason]);
      },
      fc.record({ percent: fc.constantFrom(0, 50, 90, 100), helpers: fc.boolean(), wrong: fc.nat(6) }),
    ));
});
