import * as fc from 'fast-check';
import { ladderPuzzle } from '../bundled.js';
import { blankCells, MARKS, withEdits } from '../game.js';
import { createJudge, isWon, mistakesOf, viewOf } from '../judge.js';

const puzzle = ladderPuzzle('slant', 1);
const blank = blankCells(puzzle);
const edit = fc.tuple(fc.constant(MARKS), fc.nat(blank.marks.length - 1), fc.nat(2));

test('a judge that has seen other positions gives the same verdict as a fresh look', () => {
  const judge = createJudge(puzzle);
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
      const cells = withEdits(blank, edits);
      const verdict = judge(cells);
      expect(verdict.view.marks).toEqual(cells.marks);
      expect(verdict.mistakes()).toEqual(mistakesOf(viewOf(puzzle, cells)));
      expect(verdict.isWon()).toBe(isWon(puzzle, cells.marks));
    }),
    { seed: 1 },
  );
});

test('a move that was judged ahead is not judged again', () => {
  const judge = createJudge(puzzle);
  const after = (mark) => withEdits(blank, [[MARKS, 0, mark]]);
  const ahead = judge(after(1));
  expect(judge(after(1))).toBe(ahead);
  expect(judge(after(2))).not.toBe(ahead);
});
