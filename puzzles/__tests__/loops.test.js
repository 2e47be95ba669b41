import * as fc from 'fast-check';
import { NO, NO_CLUE, YES } from '../../engine/board.js';
import { grade } from '../../engine/grade.js';
import { PlantedLoop } from '../../engine/lines/plant.js';
import { range, toRows } from '../../engine/lists.js';
import { Random } from '../../engine/random.js';
import { isContradictory } from '../../engine/solve.js';
import { offersOf } from '../../engine/steps.js';
import { lessonIds, techniqueLesson } from '../../play/lessons.js';
import { boardOf, generate } from '../common/puzzle.js';
import { BLACK, WHITE } from '../masyu/board.js';
import { masyu } from '../masyu/index.js';
import { slitherlink } from '../slitherlink/index.js';
import { stepFaults } from './stepChecks.js';
import { byDepth } from '../../testing/depth.js';

const SAMPLES = Number(process.env.SAMPLES ?? 2);

/** The clue that a finished board allows in a cell. */
const CLUE_AT = {
  slitherlink: (board, cell) => (board.drawnSides[cell] < 4 ? board.drawnSides[cell] : NO_CLUE),
  masyu(board, cell) {
    const nextTo = (node) => board.edgesRound(node, YES).map((edge) => board.across(edge, node));
    const isStraight = (node) => nextTo(node)[0] + nextTo(node)[1] === 2 * node;
    const runsOn = nextTo(cell).every(isStraight);
    if (board.linesAt[cell] === 0 || isStraight(cell) === runsOn) return NO_CLUE;
    return runsOn ? BLACK : WHITE;
  },
};

/** A loop of any length, down to a single square, with some of its clues and some of its edges known. */
function partOfLoop(type, { width, height, flips, cluePercent, edgePercent, seed }) {
  const random = new Random(seed);
  const board = new type.Board(type, width, height);
  const loop = new PlantedLoop(board);
  loop.flip(random.below(board.faces.outside));
  loop.wander(random, flips * flips, [0, 100, 50, 30]);
  const facts = range(board.answerCount).map((edge) => [edge, loop.hasLine(edge) ? YES : NO]);
  board.start(board.clues.fill(NO_CLUE)).assume(facts);
  const clues = board.clues.map((_, cell) => (random.chance(cluePercent) ? CLUE_AT[type.id](board, cell) : NO_CLUE));
  return { facts, board: board.start(clues).assume(facts.filter(() => random.chance(edgePercent))) };
}

const filled = (type, width, height, clueAt) =>
  boardOf(type, { width, height, givens: { cells: toRows(width, height, clueAt) } });

describe.each([
  { type: slitherlink, clues: [0, 1, 2, 3] },
  { type: masyu, clues: ['white', 'black'] },
])('$type.id', ({ type, clues }) => {
  test('in any position, every step on offer agrees with the loop and rests on its evidence', () => {
    const position = fc.record({
      width: fc.integer({ min: 2, max: 7 }),
      height: fc.integer({ min: 2, max: 7 }),
      flips: fc.nat(30),
      cluePercent: fc.integer({ min: 30, max: 100 }),
      edgePercent: fc.nat(60),
      seed: fc.string(),
    });
    const property = fc.property(position, (shape) => {
      const { board, facts } = partOfLoop(type, shape);
      const unsolved = { type: type.id, width: board.width, height: board.height, givens: type.writeGivens(board) };
      const puzzle = { ...unsolved, solution: type.writeSolution(boardOf(type, unsolved).assume(facts)) };
      expect(isContradictory(board)).toBe(false);
      const offers = offersOf(board, board.stages);
      expect(offers.filter(({ conclusions }) => conclusions.some(([edge, mask]) => mask !== facts[edge][1]))).toEqual(
        [],
      );
      const { status, steps } = grade(board);
      expect(status).not.toBe('contradiction');
      expect(facts.filter(([edge, mask]) => (board.slots[edge] & mask) === 0)).toEqual([]);
      const argued = steps.filter(({ tier, walk }) => tier > 2 || walk);
      expect(argued.flatMap((step) => stepFaults(type, puzzle, step))).toEqual([]);
      expect(argued.filter(({ walk }) => !walk)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: byDepth(15, 100) * SAMPLES });
  });

  test.each(lessonIds(type.id))('a walk of %s is short, and contradicts no mark', (id) => {
    const { puzzle, steps } = techniqueLesson(type.id, id);
    const [{ before, page }] = steps;
    const facts = (page.walk ?? []).flatMap((stop) => stop.facts);
    expect(facts.filter(([edge, mask]) => before.marks[edge] !== 0 && before.marks[edge] !== mask)).toEqual([]);
    expect(page.tier < 3 || page.walk.length <= 12).toBe(true);
    expect(stepFaults(type, puzzle, page)).toEqual([]);
  });

  test.each([
    [30, 30],
    [3, 30],
    [3, 2],
  ])('an empty %i by %i board is stuck', (width, height) => {
    expect(grade(filled(type, width, height, () => null)).status).toBe('stuck');
  });

  test.each(clues)('a 30 by 30 board full of %s is never solved', (clue) => {
    expect(grade(filled(type, 30, 30, () => clue)).status).not.toBe('solved');
  });

  test.each([
    ['easy', [5, 9]],
    ['expert', [11, 6]],
  ])('%s comes at %j too', (difficulty, size) => {
    expect(grade(boardOf(type, generate(type, { difficulty, seed: 'oblong', size }))).status).toBe('solved');
  });
});

test.each([
  [slitherlink, 1, 1, 3],
  [slitherlink, 1, 1, 0],
  [slitherlink, 4, 4, 0],
  [masyu, 1, 1, null],
  [masyu, 5, 1, null],
  [masyu, 1, 1, 'white'],
  [masyu, 2, 2, 'black'],
])('a board with no room for a loop is a contradiction (%#)', (type, width, height, clue) => {
  expect(grade(filled(type, width, height, () => clue)).status).toBe('contradiction');
});

test('two 3s alone may be ringed, with no line between them', () => {
  const board = filled(slitherlink, 2, 1, () => 3);
  expect(grade(board).status).toBe('solved');
  expect(slitherlink.writeSolution(board).v).toEqual([[1, 0, 1]]);
});
