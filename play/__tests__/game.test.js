import * as fc from 'fast-check';
import { generate } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { lastSpot, MARKS, newGame, NOTES, play, redo, restart, undo, undoTo } from '../game.js';
import { viewOf } from '../judge.js';
import { editsOfMark } from '../marking.js';

const puzzle = generate(typeById('sudoku'), { difficulty: 'easy', seed: 'game' });
const start = newGame(puzzle);
const repeat = (action, game, count) => (count === 0 ? game : repeat(action, action(game), count - 1));

test('undo and redo walk back and forth through any moves', () => {
  const edit = fc.tuple(fc.constantFrom(MARKS, NOTES), fc.nat(8), fc.nat(9));
  const property = fc.property(fc.array(fc.array(edit)), (moves) => {
    const played = moves.reduce(play, start);
    const undone = repeat(undo, played, moves.length);
    expect(undone.cells).toEqual(start.cells);
    expect(repeat(redo, undone, moves.length)).toEqual(played);
  });
  fc.assert(property, { seed: 1 });
});

test('a move that changes nothing is no move, and a new move ends redo', () => {
  expect(
    play(start, [
      [MARKS, 3, 5],
      [MARKS, 3, 0],
    ]),
  ).toBe(start);
  expect(play(undo(play(start, [[MARKS, 3, 5]])), [[MARKS, 4, 1]]).redoStack).toEqual([]);
});

test('restart clears the board, keeps the hints used, and can be undone', () => {
  const played = {
    ...play(start, [
      [MARKS, 3, 5],
      [NOTES, 4, 6],
    ]),
    hintsUsed: 2,
  };
  expect(restart(played)).toMatchObject({ cells: start.cells, hintsUsed: 2 });
  expect(undo(restart(played)).cells).toEqual(played.cells);
});

test('undoing to before a mark takes back the later moves too, and redo returns them', () => {
  const first = play(start, [[MARKS, 1, 1]]);
  const last = [[[MARKS, 2, 2]], [[MARKS, 3, 3]], [[NOTES, 2, 8]]].reduce(play, first);
  expect(lastSpot(last)).toBe(3);
  expect(undoTo(last, 1).cells).toEqual(first.cells);
  expect(repeat(redo, undoTo(last, 1), 3)).toEqual(last);
});

describe('a digit', () => {
  const row = puzzle.givens.cells.findIndex(
    (cells) => cells.filter((digit) => digit === null).length >= 2 && cells.some(Boolean),
  );
  const [cell, peer] = puzzle.givens.cells[row].flatMap((digit, column) => (digit === null ? [row * 9 + column] : []));
  const noted = play(start, [[NOTES, peer, 0b1111111110]]);
  const write = (spot, digit) => play(noted, editsOfMark(viewOf(puzzle, noted.cells), spot, digit));

  test('clears the notes that it rules out, in the same move', () => {
    const digit = puzzle.solution.cells.flat()[cell];
    expect(write(cell, digit).cells.notes[peer]).toBe(0b1111111110 & ~(1 << digit));
    expect(undo(write(cell, digit)).cells).toEqual(noted.cells);
  });

  test('leaves the notes alone if it is a mistake', () => {
    expect(write(cell, puzzle.givens.cells[row].find(Boolean)).cells.notes).toEqual(noted.cells.notes);
  });

  test('cannot overwrite a given', () => {
    expect(write(row * 9 + puzzle.givens.cells[row].findIndex(Boolean), 1)).toBe(noted);
  });
});
