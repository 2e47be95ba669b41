import { jest } from '@jest/globals';
import { YES } from '../../../engine/board.js';
import { range } from '../../../engine/lists.js';
import { FALLING, RISING } from '../../../puzzles/common/inputs.js';
import { ladderPuzzle } from '../../bundled.js';
import { blankCells } from '../../game.js';
import { createFlagWatch, GRACE_MS, PATIENCE_MS } from '../watch.js';
import { solvedMarks, verdictOn } from './positions.js';

const BY_TOUCH = { hand: {}, keyed: false };
const BY_KEYS = { hand: {}, keyed: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A board on which `write` makes one move, and `shown` is what is flagged. */
function watched(puzzle, { start = blankCells(puzzle).marks, showsMistakes = true } = {}) {
  const watch = createFlagWatch({ showsMistakes: () => showsMistakes, onDue: (flags) => (board.shown = flags) });
  let marks = start;
  const after = (spot, mark) => verdictOn(puzzle, marks.with(spot, mark));
  const board = {
    shown: watch.of(verdictOn(puzzle, marks)),
    draft: (spot, mark) => watch.ofDraft(after(spot, mark)),
    write(spot, mark, move = BY_TOUCH) {
      board.shown = watch.of(after(spot, mark), move);
      marks = marks.with(spot, mark);
      return board.shown;
    },
  };
  return board;
}

/** A spot on which a mark breaks a rule by itself. */
function spotThatRefuses(puzzle, mark) {
  const { marks } = blankCells(puzzle);
  return range(marks.length).find((spot) => verdictOn(puzzle, marks.with(spot, mark)).mistakes().length > 0);
}

describe('a diagonal', () => {
  const puzzle = ladderPuzzle('slant', 61);
  const spot = spotThatRefuses(puzzle, FALLING);

  test('is never flagged on the way to the right one', () => {
    const board = watched(puzzle);
    solvedMarks(puzzle).forEach((mark, cell) => {
      for (let tapped = FALLING; tapped <= mark; tapped++) {
        expect(board.write(cell, tapped)).toEqual([]);
        jest.advanceTimersByTime(GRACE_MS / 2);
        expect(board.shown).toEqual([]);
      }
    });
  });

  test('is flagged once it is left standing', () => {
    const board = watched(puzzle);
    board.write(spot, FALLING);
    jest.advanceTimersByTime(GRACE_MS);
    expect(board.shown).not.toEqual([]);
  });

  test('is flagged as soon as the player moves on, and stays so through the next grace', () => {
    const board = watched(puzzle);
    const other = solvedMarks(puzzle).findLastIndex((mark) => mark === FALLING);
    board.write(spot, FALLING);
    expect(board.write(other, FALLING)).not.toEqual([]);
  });

  test('is flagged at once after a quick second tap', () => {
    const board = watched(puzzle);
    const wrong = spotThatRefuses(puzzle, RISING);
    board.write(wrong, FALLING);
    expect(board.write(wrong, RISING)).not.toEqual([]);
  });
});

test('a tapped bulb is flagged at once, and one that Select cycles through is not', () => {
  const puzzle = ladderPuzzle('akari', 61);
  const spot = spotThatRefuses(puzzle, YES);
  expect(watched(puzzle).write(spot, YES)).not.toEqual([]);
  expect(watched(puzzle).write(spot, YES, BY_KEYS)).toEqual([]);
});

test('in Fillomino only the start of a large number waits', () => {
  const puzzle = ladderPuzzle('fillomino', 1);
  const spot = spotThatRefuses(puzzle, 9);
  expect(watched(puzzle).write(spot, 9)).not.toEqual([]);
  expect(watched(puzzle).write(spot, 10, { hand: { typed: { cell: spot, tens: 10 } } })).toEqual([]);
});

test('flags follow a drag, but a rectangle is judged only when it is let go', () => {
  const akari = ladderPuzzle('akari', 61);
  const spot = spotThatRefuses(akari, YES);
  const board = watched(akari);
  expect(board.draft(spot, YES)).not.toEqual([]);
  board.write(spot, YES);
  expect(board.draft(spot, 0)).toEqual([]);

  const shikaku = ladderPuzzle('shikaku', 1);
  const whole = shikaku.width * shikaku.height;
  expect(watched(shikaku).draft(0, whole)).toEqual([]);
  expect(watched(shikaku).write(0, whole)).not.toEqual([]);
});

describe('near the end', () => {
  const puzzle = ladderPuzzle('sudoku', 1);
  const solved = solvedMarks(puzzle);
  const last = solved.findIndex(Boolean);
  const start = solved.with(last, 0);

  test('the last blank is named only after a while', () => {
    const board = watched(puzzle, { start });
    jest.advanceTimersByTime(PATIENCE_MS - 1);
    expect(board.shown).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(board.shown).toMatchObject([{ key: 'empty', isCalm: true }]);
    expect(board.write(last, solved[last])).toEqual([]);
  });

  test('with Show mistakes off, a full and wrong board calmly names one broken rule', () => {
    const board = watched(puzzle, { start, showsMistakes: false });
    expect(board.write(last, (solved[last] % puzzle.width) + 1)).toMatchObject([
      { technique: 'duplicate', isCalm: true },
    ]);
  });
});
