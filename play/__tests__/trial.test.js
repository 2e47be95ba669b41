import { ladderPuzzle } from '../bundled.js';
import { MARKS, newGame, undo } from '../game.js';
import { findHint } from '../hints/hint.js';
import { findNudge } from '../hints/nudge.js';
import { hasCredit } from '../hints/payment.js';
import { beginTry, isTrying } from '../trial.js';
import { createVisit } from '../visit.js';

const puzzle = ladderPuzzle('sudoku', 1);
const solution = puzzle.solution.cells.flat();
const blanks = puzzle.givens.cells.flat().flatMap((given, cell) => (given ? [] : [cell]));
const right = (cell) => [MARKS, cell, solution[cell]];
const wrong = (cell) => [MARKS, cell, (solution[cell] % 9) + 1];

function inTry(edits) {
  const stores = { save: (game) => game, spendHint: () => true, finish: () => ({}) };
  const visit = createVisit(newGame(puzzle), stores, () => 0);
  visit.move(beginTry);
  visit.write(edits);
  return visit;
}

test('a hint and the nudge say nothing of a try, and reading a hint leaves it alone', () => {
  const visit = inTry([wrong(blanks[0])]);
  const { cells } = visit.game();
  expect(visit.takeHint().hint.wrong).toBeNull();
  expect(visit.game().cells).toBe(cells);
  expect(findNudge(visit.game()).area).toEqual(findNudge(inTry([right(blanks[0])]).game()).area);
});

test('Apply discards the try, and Undo brings it back', () => {
  const visit = inTry([wrong(blanks[0])]);
  const { cells } = visit.game();
  const { hint } = visit.takeHint();
  visit.applyHint(hint);
  expect([isTrying(visit.game().cells), findHint(visit.game()).wrong]).toEqual([false, null]);
  expect(undo(undo(visit.game())).cells).toEqual(cells);
});

test('a tried mark does not spend a hint, which would tell that it is right', () => {
  const visit = inTry([]);
  visit.write(visit.takeHint().hint.realSpots.map(right));
  expect(hasCredit(visit.game())).toBe(true);
});

test('a try that completes the board wins', () => {
  expect(inTry(blanks.map(right)).result()).not.toBeNull();
});
