import * as fc from 'fast-check';
import { NO } from '../../../engine/board.js';
import { grade } from '../../../engine/grade.js';
import { gridOf } from '../../../engine/grid.js';
import { times, toRows } from '../../../engine/lists.js';
import { DIFFICULTIES } from '../../../engine/solve.js';
import { ladderPuzzle } from '../../../play/bundled.js';
import { byDepth } from '../../../testing/depth.js';
import { solutionsOf } from '../../__tests__/counter.js';
import { describeType } from '../../__tests__/typeSuite.js';
import { boardOf, generate } from '../../common/puzzle.js';
import { cellsIn } from '../board.js';
import { canRecut, flushPairs } from '../cuts.js';
import { shikaku } from '../index.js';
import * as oracle from './oracle.js';

const _ = null;
const puzzleOf = (...cells) => ({ width: cells[0].length, height: cells.length, givens: { cells } });
const twos = puzzleOf([2, _], [_, 2]);

describeType(shikaku, oracle, {
  failingBoards: {
    'no-number': { ...twos, marks: [0, 2, 0, 0] },
    'two-numbers': { ...twos, marks: [4, 0, 0, 0] },
    'wrong-area': { ...twos, marks: [1, 0, 0, 0] },
    overlap: { ...twos, marks: [2, 4, 0, 0] },
    'no-room': { ...puzzleOf([2, _, 2, _]), marks: [0, 3, 0, 0] },
    stranded: { ...puzzleOf([_, 2, _, _, 3]), marks: [0, 3, 0, 0, 0] },
  },
});

describe('any valid input is graded', () => {
  const large = (clueAt) => puzzleOf(...toRows(30, 30, (cell) => clueAt(cell % 30, Math.floor(cell / 30))));
  test.each([
    ['one cell', puzzleOf([1]), 'solved'],
    ['no numbers', large(() => _), 'contradiction'],
    ['numbers that do not add up', puzzleOf([2, _, _]), 'contradiction'],
    ['a number that fits nowhere', puzzleOf([3, _], [_, 1]), 'contradiction'],
    ['two solutions', twos, 'stuck'],
    ['one huge rectangle', large((x, y) => (x === 7 && y === 9 ? 900 : _)), 'solved'],
    ['many solutions on 30x30', large((x, y) => (x % 6 === y % 6 ? 6 : _)), 'stuck'],
    ['large numbers with many shapes', large((x, y) => (x === y && x % 2 === 0 ? 60 : _)), 'stuck'],
  ])('%s', (name, puzzle, status) => {
    expect(grade(boardOf(shikaku, puzzle)).status).toBe(status);
  });
});

test('a flush pair can be cut anew just when it has a second solution', () => {
  const side = fc.integer({ min: 1, max: 4 });
  const property = fc.property(side, side, side, fc.nat(), fc.nat(), fc.boolean(), (w1, w2, h, a, b, isTurned) => {
    const [width, height] = isTurned ? [h, w1 + w2] : [w1 + w2, h];
    const grid = gridOf(width, height);
    const pieceOf = (start, length, pick) => {
      const place = isTurned ? { x: 0, y: start, w: h, h: length } : { x: start, y: 0, w: length, h };
      return { ...place, cell: cellsIn(grid, place)[pick % (length * h)] };
    };
    const pieces = [pieceOf(0, w1, a), pieceOf(w1, w2, b)];
    const clues = new Map(pieces.map((piece) => [piece.cell, piece.w * piece.h]));
    const puzzle = puzzleOf(...toRows(width, height, (cell) => clues.get(cell) ?? _));
    expect(flushPairs(pieces)).toEqual([pieces]);
    expect(canRecut(grid, pieces)).toBe(solutionsOf(oracle.encode, puzzle).length > 1);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each(['hard', 'expert', 'extreme'])('%s puzzles have large and odd areas', (difficulty) => {
  const puzzles = times(byDepth(6, 30), (i) => generate(shikaku, { difficulty, seed: `areas-${i}` }));
  const areas = puzzles.flatMap(({ givens }) => givens.cells.flat().filter(Boolean));
  const shareOf = (isCounted) => areas.filter(isCounted).length / areas.length;
  expect(shareOf((area) => [4, 6, 8].includes(area))).toBeLessThan(0.6);
  expect(shareOf((area) => area % 2 === 1)).toBeGreaterThan(0.2);
  expect(shareOf((area) => area > 12)).toBeGreaterThan(0.015);
});

test.each(byDepth(['hard'], DIFFICULTIES))('%s at 15x15 has exactly its stored solution', (difficulty) => {
  const puzzle = generate(shikaku, { difficulty, seed: 'large', size: [15, 15] });
  expect(solutionsOf(oracle.encode, puzzle)).toEqual([puzzle.solution]);
});

test('rectangles that fall for one reason make one step, which goes on to a claim or a rectangle where it can', () => {
  const steps = [241, 270, 299].flatMap((level) => grade(boardOf(shikaku, ladderPuzzle('shikaku', level))).steps);
  const strandings = steps.filter(({ technique }) => technique === 'would-strand');
  expect(new Set(strandings.map(({ key }) => key))).toEqual(new Set(['textClaim', 'textRectangle', 'textRuledOut']));
  const rulingOut = strandings.filter(({ key }) => key === 'textRuledOut');
  expect(rulingOut.some(({ conclusions }) => conclusions.filter(([, mask]) => mask === NO).length > 1)).toBe(true);
  for (const { walk, conclusions } of rulingOut) {
    const refuted = walk.filter(({ isWholeCase }) => isWholeCase).map(({ facts }) => facts[0][0]);
    expect(refuted).toEqual(conclusions.map(([rect]) => rect));
  }
});

test('a forcing chain that runs into one of its own rectangles ends on that overlap', () => {
  const board = boardOf(shikaku, ladderPuzzle('shikaku', 291));
  const walks = grade(board).steps.flatMap(({ technique, walk }) => (technique === 'forcing-chain' ? [walk] : []));
  expect(walks.map((walk) => walk.find(({ kind }) => kind === 'clash').key)).toContain('overlapsNumber');
  for (const walk of walks) {
    const placed = walk.filter(({ kind }) => kind !== 'given').flatMap(({ facts }) => facts.map(([rect]) => rect));
    expect(placed.filter((rect, i) => placed.slice(0, i).some((other) => board.overlaps(rect, other)))).toEqual([]);
  }
});
