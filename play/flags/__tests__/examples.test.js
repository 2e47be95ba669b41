import { NO, YES } from '../../../engine/board.js';
import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { typeById } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { blankCells } from '../../game.js';
import { brokenRuleSentence } from '../../hints/words.js';
import { createJudge } from '../../judge.js';
import { marksAt, solvedMarks, verdictOn } from './positions.js';

const _ = null;
const addresses = (places) => places.map(({ x, y }) => `r${y + 1}c${x + 1}`).sort();
const told = (puzzle, flag) => [brokenRuleSentence(strictT, puzzle.type, flag), ...addresses(flag.places)];
const mistakesOn = (puzzle, marks) =>
  verdictOn(puzzle, marks)
    .mistakes()
    .map((flag) => told(puzzle, flag));

const puzzleOf = (type, cells) => ({ type, width: cells[0].length, height: cells.length, givens: { cells } });

/** Marks from rows in which `#` is the mark and `x` the helper mark. */
const shading = (...rows) => [...rows.join('')].map((sign) => ({ '#': YES, x: NO })[sign] ?? 0);

/** Lines along paths of `[row, column]` nodes, counted from 1. */
function linesAlong(puzzle, ...paths) {
  const { marks } = blankCells(puzzle);
  const { nodes, from, to } = typeById(puzzle.type).input.lattice(puzzle);
  for (const path of paths) {
    const stops = path.map(([row, column]) => nodes.cellAt(column - 1, row - 1));
    stops.slice(1).forEach((node, i) => {
      const ends = [node, stops[i]];
      marks[marks.findIndex((mark, edge) => ends.includes(from[edge]) && ends.includes(to[edge]))] = YES;
    });
  }
  return marks;
}

test('Fillomino blames the group, and its walls are context', () => {
  const puzzle = ladderPuzzle('fillomino', 1);
  const mistakes = verdictOn(puzzle, marksAt(puzzle, [4, 2, 2])).mistakes();
  expect(addresses(mistakes.flatMap(({ places }) => places))).toEqual(['r4c2']);
  expect(addresses(mistakes.flatMap(({ context }) => context))).toEqual(['r3c2', 'r4c1', 'r4c3']);
});

test("Fillomino blames a cramped given, and not the player's numbers that continue it", () => {
  const puzzle = puzzleOf('fillomino', [[3, _, _, _]]);
  expect(mistakesOn(puzzle, [0, 3, 1, 0])).toEqual([['This group needs 3 cells, but has room for only 2.', 'r1c1']]);
});

describe('a clue that the marks have made impossible is flagged without helper marks', () => {
  test('Hitori: twins beside shaded cells', () => {
    const puzzle = ladderPuzzle('hitori', 1);
    expect(mistakesOn(puzzle, marksAt(puzzle, [1, 2, YES], [1, 4, YES]))).toEqual([
      ['These 3s repeat, and neither can be shaded any more.', 'r1c1', 'r1c3'],
    ]);
  });

  test('Nurikabe: a sea parted by finished islands', () => {
    const puzzle = ladderPuzzle('nurikabe', 61);
    expect(mistakesOn(puzzle, shading('#####', '.#.#.', '.#..#', '..###', '#...#'))).toEqual([
      ['Part of the sea is cut off from the rest.', 'r3c5', 'r4c3', 'r4c4', 'r4c5', 'r5c1', 'r5c5'],
    ]);
  });

  test('Nurikabe: an island that could grow only into another', () => {
    const puzzle = puzzleOf('nurikabe', [
      [2, _, 3],
      [_, _, _],
      [_, _, _],
    ]);
    expect(mistakesOn(puzzle, shading('...', '#..', '...'))).toEqual([
      ['The 2 has too little room to grow without touching another island.', 'r1c1'],
    ]);
  });

  test('Akari: a 1 whose only free cell lies beside a 0', () => {
    const puzzle = puzzleOf('akari', [
      [_, _, _],
      [_, _, _],
      [1, _, 0],
    ]);
    expect(mistakesOn(puzzle, shading('#..', '...', '...'))).toEqual([
      ['Too few free cells are left for the 1 to get its bulbs.', 'r3c1'],
    ]);
  });

  test('Skyscrapers: a line that can show fewer or more, but not its count', () => {
    const none = Array(5).fill(_);
    const givens = { cells: Array(5).fill(none), top: none, bottom: none, right: none, left: [2, _, _, _, _] };
    const puzzle = { type: 'skyscrapers', width: 5, height: 5, givens };
    expect(mistakesOn(puzzle, marksAt(puzzle, [1, 2, 1], [1, 3, 4]))).toEqual([
      ['No way of finishing this line lets the clue see exactly 2.', 'r1c0', 'r1c2', 'r1c3'],
    ]);
  });

  test('Slitherlink: a 3 with a corner that the line has used up', () => {
    const puzzle = puzzleOf('slitherlink', [
      [_, _, _],
      [_, 3, _],
      [_, _, _],
    ]);
    // prettier-ignore
    const marks = linesAlong(puzzle, [[1, 2], [2, 2], [2, 1]]);
    expect(mistakesOn(puzzle, marks)).toEqual([['The 3 has too few sides left for its lines.', 'r2c2']]);
  });

  test('Masyu: a black pearl whose arm would meet a line side on', () => {
    const puzzle = puzzleOf('masyu', [
      ['black', _, _],
      [_, _, _],
      [_, _, _],
    ]);
    // prettier-ignore
    const marks = linesAlong(puzzle, [[1, 2], [2, 2]]);
    expect(mistakesOn(puzzle, marks)).toEqual([
      ['This black pearl has no room left for a straight arm of two cells.', 'r1c1'],
    ]);
  });

  test('Numberlink: a pair parted by a path', () => {
    const puzzle = puzzleOf('numberlink', [
      [1, _, 2, _, 1],
      [_, _, _, _, _],
      [_, _, 2, _, _],
    ]);
    // prettier-ignore
    const marks = linesAlong(puzzle, [[1, 3], [2, 3], [3, 3]]);
    expect(mistakesOn(puzzle, marks)).toEqual([
      ['The two ends of the 1 can no longer reach each other.', 'r1c1', 'r1c5'],
    ]);
  });
});

describe('a board that looks finished says why it is not won', () => {
  function unfinishedOn(puzzle, cells) {
    const { reason, isFinished } = createJudge(puzzle)({ ...blankCells(puzzle), ...cells }).unfinished();
    return [isFinished, ...told(puzzle, reason)];
  }

  test('Numberlink: all pairs joined and a row empty', () => {
    const puzzle = puzzleOf('numberlink', [
      [_, _, _],
      [1, _, 1],
      [2, _, 2],
    ]);
    // prettier-ignore
    const marks = linesAlong(puzzle, [[2, 1], [2, 2], [2, 3]], [[3, 1], [3, 2], [3, 3]]);
    expect(mistakesOn(puzzle, marks)).toEqual([]);
    expect(unfinishedOn(puzzle, { marks })).toEqual([
      true,
      'Paths must fill every cell, and they miss the outlined ones.',
      'r1c1',
      'r1c2',
      'r1c3',
    ]);
  });

  test('Nurikabe: every island dotted and no sea shaded', () => {
    const puzzle = puzzleOf('nurikabe', [
      [2, _],
      [_, _],
    ]);
    expect(unfinishedOn(puzzle, { marks: shading('.x', '..') })).toEqual([
      false,
      'The outlined cells are in no island, and are not shaded.',
      'r2c1',
      'r2c2',
    ]);
  });

  test('Sudoku: the last digits written as notes', () => {
    const puzzle = ladderPuzzle('sudoku', 1);
    const marks = solvedMarks(puzzle);
    const { notes } = blankCells(puzzle);
    for (const cell of [marks.findIndex(Boolean), marks.findLastIndex(Boolean)]) {
      [notes[cell], marks[cell]] = [1 << marks[cell], 0];
    }
    expect(unfinishedOn(puzzle, { marks, notes })).toEqual([
      false,
      'The outlined cells hold only notes.',
      'r1c1',
      'r4c4',
    ]);
  });
});

test('Nonogram blames the whole of a block that is too long', () => {
  const puzzle = ladderPuzzle('nonogram', 169);
  const row = Array.from({ length: puzzle.width }, (cell, x) => [2, x + 1, YES]);
  const flag = verdictOn(puzzle, marksAt(puzzle, ...row))
    .mistakes()
    .find(({ clues }) => clues[0] === 1);
  expect(flag.key).toBe('tooLong');
  expect(flag.places.filter(({ x }) => x >= 0)).toHaveLength(puzzle.width);
});

describe('a small closed loop', () => {
  // prettier-ignore
  const square = [[1, 1], [1, 2], [1, 3], [2, 3], [3, 3], [3, 2], [3, 1], [2, 1], [1, 1]];

  test.each(['masyu', 'slitherlink'])('looks finished in %s, however many clues it leaves', (type) => {
    const puzzle = ladderPuzzle(type, 200);
    expect(verdictOn(puzzle, linesAlong(puzzle, square)).unfinished()).toMatchObject({ isFinished: true });
  });

  test.each(['masyu', 'slitherlink'])('looks finished in %s with a stub on it', (type) => {
    const puzzle = ladderPuzzle(type, 200);
    // prettier-ignore
    const marks = linesAlong(puzzle, square, [[3, 3], [3, 4]]);
    expect(verdictOn(puzzle, marks).unfinished()).toMatchObject({ isFinished: true });
  });

  test('speaks of as many clues as it outlines', () => {
    const puzzle = ladderPuzzle('masyu', 1);
    const [sentence, ...places] = mistakesOn(puzzle, linesAlong(puzzle, square)).find(([words]) =>
      /closed/.test(words),
    );
    expect([sentence, places.length > 1]).toEqual([
      'This loop is closed, but the outlined clues are not satisfied.',
      true,
    ]);
  });
});
