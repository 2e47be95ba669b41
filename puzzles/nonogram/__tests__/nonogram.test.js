import * as fc from 'fast-check';
import { NO, YES } from '../../../engine/board.js';
import { grade } from '../../../engine/grade.js';
import { gridOf } from '../../../engine/grid.js';
import { range, times } from '../../../engine/lists.js';
import { DIFFICULTIES } from '../../../engine/solve.js';
import { offersOf } from '../../../engine/steps.js';
import { byDepth } from '../../../testing/depth.js';
import { solutionsOf } from '../../__tests__/counter.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { nonogram } from '../index.js';
import { Line } from '../line.js';
import { limitsOf } from '../lineProofs.js';
import { pack, runsLeft } from '../packing.js';
import * as oracle from './oracle.js';

const puzzleOf = (rows, cols) => ({ width: cols.length, height: rows.length, givens: { rows, cols } });
const thirty = (runs) => times(30, () => runs);

describeType(nonogram, oracle, {
  failingBoards: {
    'no-fit': { ...puzzleOf([[1, 1]], [[1], [], [1]]), marks: [0, 1, 0] },
    'totals-differ': { ...puzzleOf([[1]], [[1], [1]]), marks: [0, 0] },
  },
});

test.each([
  ['one shaded cell', [[1]], [[1]], 'solved'],
  ['a blank board', [[], []], [[]], 'solved'],
  ['a run longer than its line', [[40]], [[40]], 'contradiction'],
  ['more runs than fit', [[1, 1, 1, 1, 1]], [[1], [1]], 'contradiction'],
  ['a full 30 by 30 board', thirty([30]), thirty([30]), 'solved'],
  ['30 by 30 with only 1s', thirty([1]), thirty([1]), 'stuck'],
  ['30 by 30 with many short runs', thirty([1, 2, 1, 2, 1]), thirty([1, 2, 1, 2, 1]), 'stuck'],
])('%s is graded', (name, rows, cols, status) => {
  expect(grade(boardOf(nonogram, puzzleOf(rows, cols))).status).toBe(status);
});

test('a line finds the same arrangements as trying every pattern', () => {
  const runsIn = (pattern) => oracle.runsOf(range(9).map((cell) => (pattern >> cell) & 1));
  const clues = range(512).map((pattern) => String(runsIn(pattern)));
  const property = fc.property(fc.nat(511), fc.nat(511), fc.nat(511), fc.nat(511), (pattern, marked, also, shaded) => {
    const [yes, no] = [marked & also & shaded, marked & also & ~shaded];
    const fitting = range(512).filter((p) => clues[p] === clues[pattern] && (p & yes) === yes && (p & no) === 0);
    const line = new Line(9).setClue(runsIn(pattern), 0, runsIn(pattern).length);
    expect(line.arrange(yes, no)).toBe(fitting.length > 0);
    if (line.fits) expect(line.blanks).toBe(fitting.reduce((blanks, p) => blanks | (511 & ~p), 0));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each(DIFFICULTIES)('%s pictures are in one piece, and their cells are 18 points or more in 340', (difficulty) => {
  for (const seed of range(5)) {
    const puzzle = generate(nonogram, { difficulty, seed: `picture-${seed}` });
    const cells = puzzle.solution.cells.flat();
    const piece = new Set([cells.indexOf(1)]);
    const { neighboursOf } = gridOf(puzzle.width, puzzle.height);
    for (const cell of piece) for (const next of neighboursOf(cell)) if (cells[next] === 1) piece.add(next);
    expect(piece.size).toBe(cells.filter(Boolean).length);
    expect(340 / (puzzle.width + nonogram.look.margins(puzzle).left)).toBeGreaterThanOrEqual(18);
  }
});

test.each([
  ['anchored', 0, YES],
  ['glue', 1, YES],
  ['small-gap', 1, NO],
  ['out-of-reach', 3, YES],
])('%s has an arrow at the end that it counts from', (technique, position, mask) => {
  const length = 12;
  const arrowAt = (cell) => {
    const board = boardOf(
      nonogram,
      puzzleOf(
        [[3, 3]],
        times(length, () => [1]),
      ),
    ).assume([[cell, mask]]);
    const step = offersOf(board, board.allStages).find(
      (offer) => offer.technique === technique && offer.area[0].w === length,
    );
    const sketch = { rect() {}, polyline: (corners) => (sketch.base = corners[0][0]) };
    step.draw(sketch);
    return sketch.base;
  };
  expect([arrowAt(position), arrowAt(length - 1 - position)]).toEqual([-0.12, length + 0.12]);
});

test('out of reach outlines the whole block, and not the finished run before it', () => {
  const puzzle = puzzleOf(
    [[1, 6, 3]],
    times(16, () => [1]),
  );
  const board = boardOf(nonogram, puzzle).assume([[1, NO], ...[0, 5, 6, 7, 8].map((cell) => [cell, YES])]);
  const step = offersOf(board, board.allStages).find(({ technique }) => technique === 'out-of-reach');
  expect(step.focus).toEqual([5, 6, 7, 8]);
});

test('packing by hand ends where a run can lie nearest to that end, or on a fault just when nothing fits', () => {
  const cells = fc.nat(2 ** 14 - 1);
  const property = fc.property(
    cells,
    cells,
    cells,
    fc.nat(13),
    fc.boolean(),
    (pattern, marked, also, cell, isShaded) => {
      const runs = oracle.runsOf(range(14).map((position) => (pattern >> position) & 1));
      const known = marked & also & ~(1 << cell);
      const line = new Line(14).setClue(runs, 0, runs.length).setMarks(known & pattern, known & ~pattern);
      const marks = { yes: line.yes | (isShaded << cell), no: line.no | (!isShaded << cell) };
      const fits = line.arrange(marks.yes, marks.no);
      for (const run of runsLeft(line)) {
        const ends = [true, false].map((fromStart) => pack(line, marks, fromStart, run).pop());
        expect(ends.map(({ fault }) => fault === null)).toEqual([fits, fits]);
        if (fits) expect(ends.map((end) => end.cells[run])).toEqual(limitsOf(line.starts[run], runs[run]));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: byDepth(200, 3000) });
});

test('packing does not skip a place where a run would join other shading', () => {
  const line = new Line(15).setClue([2, 2, 2], 0, 3).setMarks(0b1000, 0b1000000);
  const layouts = pack(line, { yes: 0b101000, no: line.no }, true);
  expect(layouts.slice(0, 2).map(({ cells }) => cells[1])).toEqual([0b011000, 0b110000]);
});

test.each(['hard', 'expert', 'extreme'])('a third of the lines of %s puzzles have three runs or more', (difficulty) => {
  const puzzles = times(byDepth(5, 30), (i) => generate(nonogram, { difficulty, seed: `runs-${i}` }));
  const lines = puzzles.flatMap(({ givens }) => [...givens.rows, ...givens.cols]);
  expect(lines.filter((runs) => runs.length >= 3).length / lines.length).toBeGreaterThan(1 / 3);
});

describe.each([15, 20])('on a side of %i', (side) => {
  test.each(byDepth(['hard'], DIFFICULTIES))('%s has exactly its stored solution', (difficulty) => {
    const puzzle = generate(nonogram, { difficulty, seed: 'large', size: [side, side] });
    expect(solutionsOf(oracle.encode, puzzle)).toEqual([puzzle.solution]);
  });
});
