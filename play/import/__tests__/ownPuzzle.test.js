import * as fc from 'fast-check';
import { times } from '../../../engine/lists.js';
import { finish } from '../../../engine/slices.js';
import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { TYPE_IDS } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { newGame } from '../../game.js';
import { applyHint, findHint } from '../../hints/hint.js';
import { isWon } from '../../judge.js';
import { parsePuzzleId } from '../../puzzleIds.js';
import { ownPuzzleInSlices, whyRefused } from '../ownPuzzle.js';
import { readPuzzle } from '../reader.js';
import { Refusal } from '../refusal.js';

const SUDOKU = '016400000200009000400000062070230100100000003003087040960000005000800007000006820';
const check = (text) => finish(ownPuzzleInSlices(readPuzzle(text)));
const json = (type, cells, more) =>
  JSON.stringify({ type, width: cells[0].length, height: cells.length, givens: { cells, ...more } });

/** Why the text is refused, or null. */
function problemOf(text) {
  try {
    check(text);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return whyRefused(strictT, error).join(' ');
    throw error;
  }
}

function expectHintsToWin(puzzle) {
  let game = newGame(puzzle);
  for (let left = 200; left > 0 && !isWon(puzzle, game.cells.marks); left--) game = applyHint(game, findHint(game));
  expect(isWon(puzzle, game.cells.marks)).toBe(true);
}

test('a puzzle keeps its id however it is written, and in every release', () => {
  const puzzle = check(SUDOKU);
  expect(puzzle).toMatchObject({ id: 'own-sudoku-9x9-a60m5zb2zded', source: 'own', difficulty: 'hard' });
  expect(check(SUDOKU.replace(/0/g, '.').replace(/.{9}/g, '$&\n')).id).toBe(puzzle.id);
  expect(check(SUDOKU.replace('0', puzzle.solution.cells[0][0])).id).not.toBe(puzzle.id);
  expect(parsePuzzleId(puzzle.id)).toEqual({ source: 'own', type: 'sudoku', width: 9, height: 9 });
});

test('regions give one id however they are numbered', () => {
  const level = ladderPuzzle('lits', 1);
  const regions = level.givens.regions.map((row) => row.map((id) => 50 - id));
  expect(check(JSON.stringify({ ...level, givens: { regions } })).id).toBe(check(JSON.stringify(level)).id);
});

test.each(TYPE_IDS)('a %s level, brought as JSON, gets its own difficulty and solution', (type) => {
  const level = ladderPuzzle(type, 1);
  const { difficulty, solution } = level;
  expect(check(JSON.stringify(level))).toMatchObject({ difficulty, solution });
});

test.each([
  ['a 3×10 link', 'https://puzz.link/p?nonogram/3/10/14i1121g43i2g1g2g2g1g1g3g1g1g3g'],
  ['a 1×1 board', json('sudoku', [[0]], { boxWidth: 1, boxHeight: 1 })],
  [
    'odd labels',
    json(
      'numberlink',
      [-3, 0, 99].map((label) => [label, null, label]),
    ),
  ],
])('hints play %s to the end', (_, text) => expectHintsToWin(check(text)));

const solved = () => check(SUDOKU).solution.cells.flat().join('');
const tenInARow = times(10, () => 0);

test.each([
  [() => ' \n', 'There is nothing to check yet'],
  [() => '92..8.65.6..2.43..3..5.9.72.7.953.......7.......6..5....142..3.....31..6.6.7..1..', 'Deduction runs out'],
  [() => `6${SUDOKU.slice(1)}`, 'The clues clash at row 1, column 1'],
  [() => `5${SUDOKU.slice(1)}`, 'following them breaks a rule at row'],
  [solved, 'nothing to play'],
  [() => json('nurikabe', [[1]]), 'nothing to play'],
  [() => json('hitori', [[999, 999, 1]]), 'The clue 999 is too long'],
  [() => json('hakyuu', [tenInARow], { regions: [tenInARow] }), 'numbers up to 10'],
  [() => 'https://puzz.link/p?numlin/3/3/1g1l', 'need not fill the board'],
])('refusal %# says why', (text, words) => expect(problemOf(text())).toContain(words));

test('any small board of numbers is refused in words, or can be won by hints', () => {
  const cell = fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 });
  const rowsOf = (width) =>
    fc.array(fc.array(cell, { minLength: width, maxLength: width }), { minLength: 1, maxLength: 3 });
  const types = fc.constantFrom('akari', 'fillomino', 'nurikabe', 'numberlink', 'shikaku', 'slitherlink');
  fc.assert(
    fc.property(types, fc.integer({ min: 1, max: 4 }).chain(rowsOf), (type, cells) => {
      const problem = problemOf(json(type, cells));
      if (problem) expect(problem).not.toMatch(/NaN|undefined/);
      else expectHintsToWin(check(json(type, cells)));
    }),
    { seed: 1, numRuns: 200 },
  );
});
