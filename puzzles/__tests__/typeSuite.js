import * as fc from 'fast-check';
import { parsePuzzle } from '../../play/import/definition.js';
import { NO_CLUE } from '../../engine/board.js';
import { grade } from '../../engine/grade.js';
import { range } from '../../engine/lists.js';
import { Random } from '../../engine/random.js';
import { DIFFICULTIES, solve, tierOf } from '../../engine/solve.js';
import { offersOf } from '../../engine/steps.js';
import { blankCells } from '../../play/game.js';
import { brokenRuleSentence } from '../../play/hints/words.js';
import { isWon, mistakesOf, viewOf } from '../../play/judge.js';
import { byDepth } from '../../testing/depth.js';
import { boardOf, generate, SizeError } from '../common/puzzle.js';
import { Sketch } from '../common/sketch.js';
import { counterexampleTo, solutionsOf } from './counter.js';
import { partFilledGame, playByHints, STARTS, wrongMarkAt } from './hintChecks.js';
import { sentenceFaults, stepFaults, strictT } from './stepChecks.js';

// Set SAMPLES for a longer run.
const SAMPLES = Number(process.env.SAMPLES ?? byDepth(1, 2));
// The counter needs seconds for a large board with clues missing, and so do hints from an empty one.
const IN_FULL = process.env.SAMPLES ? DIFFICULTIES : byDepth(['easy'], DIFFICULTIES);
const TESTED = process.env.SAMPLES ? DIFFICULTIES : byDepth(['easy', 'hard'], DIFFICULTIES);

/** Takes away about a tenth of the clues, and at least one. */
function dropClues(type, puzzle, random) {
  const board = boardOf(type, puzzle);
  const given = random
    .order(board.clues.length)
    .filter((clue) => board.canDropClue(clue) && board.clues[clue] !== NO_CLUE);
  for (const clue of given.slice(0, Math.ceil(given.length / random.between(3, 12)))) board.clues[clue] = NO_CLUE;
  return { ...puzzle, givens: type.writeGivens(board) };
}

function describeDifficulty(type, { encode, loosen }, difficulty) {
  const tier = tierOf(difficulty);
  let puzzles;
  beforeAll(() => {
    puzzles = range(SAMPLES).map((index) => generate(type, { difficulty, seed: `test-${index}` }));
  });

  test('a seed always gives the same valid puzzle', () => {
    expect(generate(type, { difficulty, seed: 'test-0' })).toEqual(puzzles[0]);
    expect(parsePuzzle(puzzles[0]).givens).toEqual(puzzles[0].givens);
  });

  test('the independent counter finds exactly the stored solution', () => {
    for (const puzzle of puzzles) expect(solutionsOf(encode, puzzle)).toEqual([puzzle.solution]);
  });

  test('it needs its tier and nothing higher, and no what-if', () => {
    for (const puzzle of puzzles) {
      const { status, tier: needed, steps } = grade(boardOf(type, puzzle));
      expect({ status, needed, stepCount: steps.length }).toEqual({
        status: 'solved',
        needed: tier,
        stepCount: puzzle.stepCount,
      });
      expect(steps.filter((step) => step.isWhatIf)).toEqual([]);
      const easier = boardOf(type, puzzle);
      expect(solve(easier, tier - 1)).toBe(false);
      expect(easier.openShare()).toBeGreaterThanOrEqual(1 / 5);
    }
  });

  test('every step has a sentence and tight evidence that suffices', () => {
    for (const puzzle of puzzles) {
      expect(
        grade(boardOf(type, puzzle))
          .steps.flatMap((step) => stepFaults(type, puzzle, step))
          .slice(0, 2),
      ).toEqual([]);
    }
  });

  if (IN_FULL.includes(difficulty))
    test('on under-clued boards it gets stuck, and concludes only what holds in every solution', () => {
      const random = new Random(difficulty);
      let ambiguous = 0;
      for (let i = 0; i < 30 * SAMPLES && ambiguous < SAMPLES; i++) {
        const puzzle = puzzles[i % SAMPLES];
        const loose = loosen ? loosen(puzzle, random) : dropClues(type, puzzle, random);
        const board = boardOf(type, loose);
        const { status } = grade(board);
        const count = solutionsOf(encode, loose).length;
        if (count === 0) expect(status).not.toBe('solved');
        else expect(counterexampleTo(encode, loose, type.writeSolution(board))).toBeNull();
        if (count > 1) expect(status).toBe('stuck');
        if (count > 1) ambiguous++;
      }
      expect(ambiguous).toBe(SAMPLES);
    });

  const starts = Object.keys(STARTS).filter((start) => IN_FULL.includes(difficulty) || start.includes('part-filled'));
  test.each(starts)('hints alone finish it from %s', (start) => {
    for (const puzzle of puzzles.slice(0, Math.ceil(SAMPLES / 2))) {
      const game = partFilledGame(type, puzzle, new Random(start), STARTS[start]);
      expect(playByHints(type, game).faults.slice(0, 2)).toEqual([]);
    }
  });
}

function describePlay(type, failingBoards) {
  const { input, look } = type;
  let puzzle;
  beforeAll(() => {
    puzzle = generate(type, { difficulty: 'medium', seed: 'play' });
  });

  test.each(type.rules)('the rule $id catches its failing board', ({ id, hidden }) => {
    const { marks, ...failing } = { type: type.id, ...failingBoards[id] };
    const view = viewOf(failing, { ...blankCells(failing), marks });
    const broken = (hidden ? offersOf(view.board, view.board.ruleStages) : mistakesOf(view)).find(
      (rule) => rule.technique === id,
    );
    expect(broken.premises.length + broken.clues.length + broken.area.length).toBeGreaterThan(0);
    expect(sentenceFaults([brokenRuleSentence(strictT, type.id, broken)])).toEqual([]);
  });

  test('the solution wins without helper marks, and no other marks do', () => {
    const { locked } = viewOf(puzzle, blankCells(puzzle));
    const solution = input
      .solutionMarks(puzzle)
      .map((mark, spot) => (locked[spot] || mark === input.helperMark ? 0 : mark));
    expect(isWon(puzzle, solution)).toBe(true);
    expect(isWon(puzzle, blankCells(puzzle).marks)).toBe(false);
    const random = new Random('wrong');
    const stillWinning = range(solution.length).filter((spot) => {
      const mark = wrongMarkAt(type, puzzle, spot, random);
      return (
        !locked[spot] &&
        mark !== solution[spot] &&
        isWon(
          puzzle,
          solution.map((right, at) => (at === spot ? mark : right)),
        )
      );
    });
    expect(stillWinning).toEqual([]);
  });

  test('any marks can be judged, drawn and spoken', () => {
    const position = fc.record({ percent: fc.nat(100), helpers: fc.boolean(), wrong: fc.nat(60) });
    const property = fc.property(position, fc.string(), (fill, seed) => {
      const { cells } = partFilledGame(type, puzzle, new Random(seed), fill);
      const view = viewOf(puzzle, cells);
      const sketch = new Sketch(40);
      look.draw(sketch, view);
      expect(sketch.shapes().length).toBeGreaterThan(1);
      const spoken = range(view.board.grid.size).flatMap((cell) => look.describe(view, cell));
      const sentences = [
        ...spoken.map(({ key, values }) => strictT(`${type.id}:cell.${key}`, values)),
        ...mistakesOf(view).map((broken) => brokenRuleSentence(strictT, type.id, broken)),
      ];
      expect(sentenceFaults(sentences)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 8 * SAMPLES });
  });

  test('it is drawn as text, with or without its solution', () => {
    expect(look.text(puzzle, puzzle.solution)).not.toEqual(look.text(puzzle, null));
  });
}

/** What every type must show. `failingBoards` has a puzzle with `marks` for each rule's id. */
export function describeType(type, oracle, { failingBoards }) {
  describe(type.id, () => {
    describe.each(TESTED)('%s', (difficulty) => describeDifficulty(type, oracle, difficulty));
    describe('play', () => describePlay(type, failingBoards));

    test('its techniques are listed from easy to hard, and each has a name and a summary', () => {
      const tiers = type.techniques.map(({ tier }) => tier);
      expect(tiers).toEqual([...tiers].sort());
      expect(new Set(type.techniques.map(({ id }) => id)).size).toBeGreaterThanOrEqual(7);
      const keys = [...type.techniques.map(({ id }) => id), 'what-if'].flatMap((id) => [`${id}.name`, `${id}.about`]);
      expect(sentenceFaults(keys.map((key) => strictT(`${type.id}:techniques.${key}`)))).toEqual([]);
    });

    test('a size that cannot hold the difficulty is refused', () => {
      expect(() => generate(type, { difficulty: 'extreme', seed: 'tiny', size: [2, 2] })).toThrow(SizeError);
    });
  });
}
