import * as fc from 'fast-check';
import { bitIndexes } from '../../../engine/bits.js';
import { range } from '../../../engine/lists.js';
import { Random } from '../../../engine/random.js';
import { nextExplainedStep } from '../../../engine/solve.js';
import { applyStep } from '../../../engine/steps.js';
import { hintFaults, nudgeFaults, wrongMarkAt } from '../../../puzzles/__tests__/hintChecks.js';
import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { TYPES, typeById } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { WALL_RIGHT } from '../../../puzzles/common/walls.js';
import { CLAIMS, LAYERS, MARKS, newGame, NOTES, play, redo, restart, undo, WALLS } from '../../game.js';
import { editsOfMark } from '../../marking.js';
import { createVisit } from '../../visit.js';
import { marksOfStep } from '../chain.js';
import { findHint } from '../hint.js';
import { viewUnder } from '../reading.js';
import { stepSentence } from '../words.js';
import { byDepth } from '../../../testing/depth.js';

const SAMPLES = Number(process.env.SAMPLES ?? byDepth(1, 4));

function visitOf(game, hints = Infinity) {
  const wallet = { spent: 0 };
  const stores = {
    save: (saved) => saved,
    spendHint: () => wallet.spent < hints && ++wallet.spent > 0,
    finish: () => ({}),
  };
  const visit = createVisit(game, stores, () => 0);
  const view = () => visit.judge(visit.game().cells).view;
  const mark = (spot, value) => visit.write(editsOfMark(view(), spot, value));
  return { ...visit, wallet, view, mark };
}

/** The board, with full and right notes, just before a level's first step of its own tier. */
function atHardestStep(id, level) {
  const puzzle = ladderPuzzle(id, level);
  const board = boardOf(typeById(id), puzzle);
  const edits = [];
  for (let step = nextExplainedStep(board); step.tier < Math.ceil(level / 60); step = nextExplainedStep(board)) {
    edits.push(...marksOfStep(board, applyStep(board, step)).map((mark) => [MARKS, ...mark]));
  }
  const game = newGame(puzzle);
  const notes = game.cells.notes.map((_, cell) => [NOTES, cell, board.isDecided(cell) ? 0 : board.slots[cell] & ~1]);
  return play(play(game, edits), notes);
}

describe.each(['sudoku', 'skyscrapers', 'kakuro', 'hakyuu'])('%s with full notes', (id) => {
  test.each([184, 220, 269, 285])('level %d gets a hint and a nudge that tell something new', (level) => {
    const game = atHardestStep(id, level);
    const hint = findHint(game);
    expect([...hintFaults(typeById(id), game, hint).faults, ...nudgeFaults(typeById(id), game, hint)]).toEqual([]);
    const whole = hint.withGroundwork();
    expect(whole.pages).toHaveLength(hint.pages.length + hint.groundwork.length);
    expect(whole.pages.filter((page) => page.lacksWalk)).toEqual([]);
  });
});

test.each([
  ['shikaku', 299],
  ['nonogram', 285],
  ['skyscrapers', 269],
])('each payment in %s %d reaches a real mark', (id, level) => {
  const visit = visitOf(newGame(ladderPuzzle(id, level)));
  let arrivals = 0;
  while (!visit.result()) {
    const { hint } = visit.takeHint();
    visit.applyHint(hint);
    if (hint.realSpots.length > 0) arrivals++;
  }
  expect(visit.wallet.spent).toBe(arrivals);
});

test("a page is shown over what the hint's earlier pages have struck", () => {
  const visit = visitOf(newGame(ladderPuzzle('skyscrapers', 269)));
  let { hint } = visit.takeHint();
  for (; hint.pages.length < 2; { hint } = visit.takeHint()) visit.applyHint(hint);
  const [cell, kept] = hint.pages[0].conclusions[0];
  const { notes } = viewUnder(visit.view(), { hint, page: 1 });
  expect([notes[cell] > 0, notes[cell] & ~kept]).toEqual([true, 0]);
  expect(viewUnder(visit.view(), { hint, page: 0 })).toBe(visit.view());
});

test('a Kakuro walk does not prove again what the notes lack', () => {
  const keysOf = (game) => findHint(game).pages.flatMap(({ walk = [] }) => walk.map(({ key }) => key));
  const noted = [184, 220, 269, 285].map((level) => atHardestStep('kakuro', level));
  expect(noted.flatMap(keysOf).length).toBeGreaterThan(0);
  expect(noted.flatMap(keysOf).filter((key) => key.startsWith('run.'))).toEqual([]);
});

test.each([
  ['slitherlink', 285],
  ['masyu', 250],
])('a hard %s walk begins with the crosses that had no page', (id, level) => {
  const visit = visitOf(newGame(ladderPuzzle(id, level)));
  const hasBookkeeping = ({ pages }) => pages.some(({ walk }) => walk?.[0].key === 'hints:bookkeeping');
  let { hint } = visit.takeHint();
  for (; !hasBookkeeping(hint); { hint } = visit.takeHint())
    expect(visit.applyHint(hint) && !visit.result()).toBe(true);
  expect(hintFaults(typeById(id), visit.game(), hint).faults).toEqual([]);
});

describe('in Sudoku 121', () => {
  const puzzle = ladderPuzzle('sudoku', 121);
  const solution = puzzle.solution.cells.flat();
  const withNotes = (visit) =>
    visit.write(range(81).map((cell) => [NOTES, cell, visit.view().board.candidatesByRules(cell)]));

  test('a paid hint stays free after Apply, Undo and Restart, with an empty wallet', () => {
    const visit = visitOf(newGame(puzzle), 2);
    const applyOne = () => visit.applyHint(visit.takeHint().hint);
    applyOne();
    applyOne();
    expect(visit.takeHint()).toEqual({ refusal: 'empty' });
    visit.move(undo);
    applyOne();
    visit.move(restart);
    applyOne();
    applyOne();
    expect(visit.takeHint()).toEqual({ refusal: 'empty' });
  });

  test('a paid hint is worked out again for a board that has changed', () => {
    const visit = visitOf(newGame(puzzle), 1);
    visit.takeHint();
    visit.mark(72, 8);
    expect(visit.hasPendingHint()).toBe(false);
    expect(visit.takeHint().hint.wrong).toMatchObject({ index: 72, value: 8 });
  });

  test('Undo to before passes an earlier wrong digit in the same cell', () => {
    const visit = visitOf(newGame(puzzle));
    visit.mark(1, 1);
    visit.mark(1, 5);
    visit.undoWrongMarks();
    expect(visit.game().cells.marks[1]).toBe(0);
  });

  test('a true digit that was struck out is pointed out and put back, but one never noted is not', () => {
    const visit = visitOf(newGame(puzzle));
    const truth = 1 << solution[1];
    visit.write([[NOTES, 1, 0b1111111110 & ~truth]]);
    expect(visit.takeHint().hint.wrong).toBeNull();
    withNotes(visit);
    const { notes } = visit.game().cells;
    visit.write([[NOTES, 1, notes[1] & ~truth]]);
    const { hint } = visit.takeHint();
    expect(stepSentence(strictT, 'sudoku', hint.pages[0])).toContain(`You struck the ${solution[1]}`);
    visit.applyHint(hint);
    expect(visit.game().cells.notes).toEqual(notes);
  });

  test('a note that is taken back at once was not struck', () => {
    const visit = visitOf(newGame(puzzle));
    const other = 1 << ((solution[1] % 9) + 1);
    for (const notes of [other, other | (1 << solution[1]), other]) visit.write([[NOTES, 1, notes]]);
    expect(visit.takeHint().hint.wrong).toBeNull();
  });

  test.each(['hint', 'erasing', 'overwriting'])(
    'a wrong digit removed by %s gives back the notes that it cleared',
    (how) => {
      const visit = visitOf(newGame(puzzle));
      withNotes(visit);
      const { notes } = visit.game().cells;
      const digit = bitIndexes(notes[1]).find((candidate) => candidate !== solution[1]);
      const noted = (all) => all.map((bits) => (bits >> digit) & 1);
      visit.mark(1, digit);
      expect(noted(visit.game().cells.notes)).not.toEqual(noted(notes));
      if (how === 'hint') visit.applyHint(visit.takeHint().hint);
      else visit.mark(1, how === 'erasing' ? 0 : solution[1]);
      expect(noted(visit.game().cells.notes)).toEqual(noted(notes));
    },
  );
});

/** One of all that a player does: right and wrong marks, partial notes, claims, walls, undo and restart. */
function playAtRandom(visit, type, random) {
  const { puzzle, cells } = visit.game();
  const solution = type.input.solutionMarks(puzzle);
  const spot = random.below(solution.length);
  const { clues } = visit.view().board;
  const numbers = range(solution.length).filter((cell) => clues[cell] > 0);
  const roll = random.below(100);
  if (roll < 55) visit.mark(spot, solution[spot]);
  else if (roll < 58) visit.mark(spot, wrongMarkAt(type, puzzle, spot, random));
  else if (roll < 64) visit.move([undo, undo, undo, redo, redo, restart][roll - 58]);
  else if (roll < 67 && cells.walls.length > 0 && (spot + 1) % puzzle.width > 0)
    visit.write([[WALLS, spot, WALL_RIGHT]]);
  else if (roll < 67 && cells.claims.length > 0)
    visit.write([[CLAIMS, spot, numbers[random.below(numbers.length)] + 1]]);
  else if (cells.notes.length > 0)
    visit.write([[NOTES, spot, (random.below(32) << 1) | ((random.below(2) << solution[spot]) & ~1)]]);
}

test.each(TYPES)('from any $id position, hints are true and new, and one payment reaches a real mark', (type) => {
  const property = fc.property(fc.integer({ min: 61, max: 300 }), fc.nat(60), fc.nat(), (level, moves, seed) => {
    const puzzle = ladderPuzzle(type.id, level);
    const visit = visitOf(newGame(puzzle), 1);
    const random = new Random(String(seed));
    for (let i = 0; i < moves; i++) playAtRandom(visit, type, random);
    for (let isThere = false; !isThere && !visit.result();) {
      const game = visit.game();
      const { hint } = visit.takeHint();
      expect([...hintFaults(type, game, hint).faults, ...nudgeFaults(type, game, hint)]).toEqual([]);
      const { board } = visit.view();
      const [first] = hint.steps;
      if (first && hint.groundwork.length === 0 && game.cells.claims.every((claim) => claim === 0)) {
        expect(first.premises.filter(([slot, mask]) => (board.slots[slot] & ~mask) !== 0)).toEqual([]);
      }
      if (hint.wrong?.canUndo && random.chance(20)) {
        visit.undoWrongMarks();
        expect(findHint(visit.game()).wrong).toBeNull();
      } else visit.applyHint(hint);
      expect(LAYERS.some((name) => String(visit.game().cells[name]) !== String(game.cells[name]))).toBe(true);
      isThere = hint.realSpots.length > 0;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 5 * SAMPLES, endOnFailure: true });
});
