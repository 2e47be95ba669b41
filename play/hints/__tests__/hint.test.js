import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { FALLING, RISING } from '../../../puzzles/common/inputs.js';
import { generate } from '../../../puzzles/common/puzzle.js';
import { typeById } from '../../../puzzles/index.js';
import { MARKS, newGame, NOTES, play, undo } from '../../game.js';
import { applyHint, findHint } from '../hint.js';
import { findNudge } from '../nudge.js';
import { placeName, stepSentence } from '../words.js';

const sudoku = typeById('sudoku');
const puzzle = generate(sudoku, { difficulty: 'hard', seed: 'hints' });
const conclusionsOf = (hint) => hint.pages.map((page) => page.conclusions);

test('a step is found without the solution', () => {
  const game = newGame(puzzle);
  const misleading = { ...puzzle, solution: { cells: puzzle.solution.cells.map((row) => row.map(() => 1)) } };
  expect(conclusionsOf(findHint({ ...game, puzzle: misleading }))).toEqual(conclusionsOf(findHint(game)));
});

test('notes are never premises', () => {
  const game = newGame(puzzle);
  const noted = play(
    game,
    game.cells.notes.map((_, cell) => [NOTES, cell, 2]),
  );
  expect(conclusionsOf(findHint(noted).withGroundwork())).toEqual(conclusionsOf(findHint(game)));
});

test('Apply is one move, and the next hint never repeats its groundwork', () => {
  const told = [];
  let game = newGame(generate(sudoku, { difficulty: 'extreme', seed: 'hints' }));
  for (let hint = findHint(game); hint; hint = findHint(game)) {
    expect(undo(applyHint(game, hint)).cells).toEqual(game.cells);
    told.push(...conclusionsOf(hint).map(String));
    game = applyHint(game, hint);
  }
  expect(game.cells.notes.some(Boolean)).toBe(true);
  expect(new Set(told).size).toBe(told.length);
});

describe('a wrong mark', () => {
  // The 0 fixes the first cell, and then the two 1s in the top row fix the others.
  const points = [
    [0, 1, 1, null],
    [null, null, null, null],
  ];
  const strip = {
    id: 'strip',
    type: 'slant',
    width: 3,
    height: 1,
    givens: { points },
    solution: { cells: [['/', '/', '/']] },
  };
  const after = (...moves) => moves.reduce((game, [spot, mark]) => play(game, [[MARKS, spot, mark]]), newGame(strip));

  test('that breaks a rule is told which', () => {
    const [page] = findHint(after([0, FALLING])).pages;
    expect(stepSentence(strictT, 'slant', page)).toBe(
      'The dashed mark cannot be right. Too many diagonals meet at the 0.',
    );
  });

  test('that breaks none yet is walked to one', () => {
    const { wrong, pages } = findHint(after([2, FALLING]));
    expect(wrong).toMatchObject({ layer: MARKS, index: 2, value: FALLING });
    expect(pages[0].key).toBe('leads');
    expect(pages[0].walk[0]).toMatchObject({ kind: 'suppose', facts: [[2, FALLING]] });
  });

  test('is the earliest of several, and Apply removes only it', () => {
    const game = after([0, RISING], [2, FALLING], [1, FALLING]);
    const hint = findHint(game);
    expect(hint.pages[0].otherWrongMarks).toBe(1);
    expect(applyHint(game, hint).cells.marks).toEqual([RISING, FALLING, 0]);
  });

  test('turns the nudge off when every step lies beside it', () => {
    expect(findNudge(after([1, FALLING]))).toBeNull();
  });
});

test.each([
  [{ x: 2, y: 0, w: 1, h: 1 }, 'row 1, column 3'],
  [{ x: 0, y: 4, w: 1, h: 0 }, 'the bottom side of row 4, column 1'],
  [{ x: 4, y: 1, w: 0, h: 1 }, 'the right side of row 2, column 4'],
  [{ x: 0.5, y: 1.5, w: 0, h: 1 }, 'the way down from row 2, column 1'],
  [{ x: 4, y: 0, w: 0, h: 0 }, 'the top right corner of row 1, column 4'],
  [{ x: 1, y: 1, w: 2, h: 3 }, 'rows 2 to 4, columns 2 to 3'],
  [{ x: 0, y: 1, w: 4, h: 1 }, 'row 2'],
  [{ x: 2, y: 1, w: 1, h: 2 }, 'column 3, rows 2 to 3'],
  [{ x: -1, y: 2, w: 1, h: 1 }, 'the clue left of row 3'],
  [{ x: 1, y: 4, w: 1, h: 1 }, 'the clue below column 2'],
])('the place %j is named "%s"', (place, name) => {
  expect(placeName(strictT, { width: 4, height: 4 }, place)).toBe(name);
});
