import { grade } from '../../../engine/grade.js';
import { strictT } from '../../../puzzles/__tests__/stepChecks.js';
import { finish } from '../../../engine/slices.js';
import { boardOf } from '../../../puzzles/common/puzzle.js';
import { TYPES, typeById } from '../../../puzzles/index.js';
import { ladderPuzzle } from '../../bundled.js';
import { MARKS, NOTES, play } from '../../game.js';
import { wordsOf } from '../../hints/reading.js';
import { wrongMarksOf } from '../../hints/wrongMarks.js';
import { viewOf } from '../../judge.js';
import { optionalMarksIn, tutorialOf } from '../../lessons.js';
import { exerciseOf, firstToolOf, gameAt } from '../exercise.js';
import { keyStepsInSlices } from '../keySteps.js';
import { positionOf, techniquesOf } from '../positions.js';
import { verdictOn, withoutWrongMoves } from '../verdict.js';

const viewAt = ({ game }) => viewOf(game.puzzle, game.cells);
const after = (exercise, ...edits) => verdictOn(exercise, play(exercise.game, edits), viewAt(exercise).board);
const asWritten = ({ game }, [layer, index, value]) =>
  layer === NOTES ? [NOTES, index, game.cells.notes[index] & ~(1 << value)] : [layer, index, value];

describe.each(TYPES)('$id', (type) => {
  test('every answer counts, and is explained by the technique', () => {
    for (const { id } of techniquesOf(type.id).filter((_, index) => index % 3 === 2)) {
      const exercise = exerciseOf(positionOf(type.id, id, 2));
      for (const { edit } of exercise.answers().slice(-3)) {
        const { kind, reading } = after(exercise, asWritten(exercise, edit));
        expect([id, kind]).toEqual([id, 'found']);
        const { hint, page } = reading();
        expect(hint.pages[page].technique).toBe(id);
      }
    }
  });

  test('a right mark that is no answer is told apart', () => {
    const exercise = exerciseOf(positionOf(type.id, techniquesOf(type.id).at(-1).id, 5));
    const { marks, locked, puzzle } = viewAt(exercise);
    const isAnswer = (spot) => exercise.answers().some(({ edit }) => edit[0] === MARKS && edit[1] === spot);
    const solution = type.input.solutionMarks(puzzle);
    const spot = solution.findIndex((mark, at) => mark && !marks[at] && !locked[at] && !isAnswer(at));
    expect(after(exercise, [MARKS, spot, solution[spot]]).kind).toBe('other');
  });

  test('key steps are few, start from right boards, and include the hardest', () => {
    const puzzle = ladderPuzzle(type.id, 190);
    const steps = finish(keyStepsInSlices(puzzle));
    const board = boardOf(type, puzzle);
    expect([1, 2, 3]).toContain(steps.length);
    expect(steps.flatMap(({ cells }) => wrongMarksOf(gameAt({ puzzle, cells }), board))).toEqual([]);
    const hardestOf = (all) => Math.max(...all.map(({ tier }) => tier));
    expect(hardestOf(steps.map(({ step }) => step))).toBe(hardestOf(grade(board).steps));
  });

  test('each move of the tutorial can be made, and its optional marks are explained', () => {
    for (const exercise of tutorialOf(type.id).exercises) {
      expect(exercise.moves.map(([layer]) => layer)).toContain(MARKS);
      expect(after(exercise, ...exercise.moves)).toMatchObject({ kind: 'found', left: [] });
      for (const name of optionalMarksIn(viewAt(exercise))) {
        expect(strictT(`practice:tutorial.marks.${name}`)).not.toContain('{{');
      }
    }
  });
});

test("Hitori's tutorial explains its circles wherever it shows them", () => {
  const { helperMark } = typeById('hitori').input;
  const circled = tutorialOf('hitori').exercises.filter(({ game }) => game.cells.marks.includes(helperMark));
  expect(circled).not.toEqual([]);
  for (const exercise of circled) expect(optionalMarksIn(viewAt(exercise))).toEqual(['shade-circle']);
});

test('the opposite of a hard step is wrong, and has a reason', () => {
  const exercise = exerciseOf(positionOf('slant', 'loop-chain', 1));
  const [[, spot, mark]] = exercise.moves;
  const { kind, reading } = after(exercise, [MARKS, spot, 3 - mark]);
  expect(kind).toBe('wrong');
  expect(reading().hint.pages[0].key).not.toBe('unexplained');
  expect(wordsOf(strictT, viewAt(exercise), reading()).text).toMatch(/^The dashed mark cannot be right/);
});

test('striking the true digit is wrong, and wiping the notes finds nothing', () => {
  const exercise = exerciseOf(positionOf('sudoku', 'x-wing', 1));
  const [[, cell]] = exercise.moves;
  const truth = exercise.game.puzzle.solution.cells.flat()[cell];
  expect(after(exercise, asWritten(exercise, [NOTES, cell, truth])).kind).toBe('wrong');
  expect(after(exercise, [NOTES, cell, 0]).kind).toBe('open');
});

test("the key step of Sudoku's first Hard level is its Skyscraper, without easy steps to fill up", () => {
  const steps = finish(keyStepsInSlices(ladderPuzzle('sudoku', 121)));
  expect(steps.map(({ step }) => step.technique)).toEqual(['skyscraper']);
});

test('only wrong marks are taken back, also from a stroke that has right ones, and only from the moves judged', () => {
  const [exercise] = tutorialOf('hitori').exercises;
  const { type, puzzle, board } = viewAt(exercise);
  const [a, b, c, d] = type.input.solutionMarks(puzzle).map((mark, spot) => [MARKS, spot, mark]);
  const wrong = ([, spot, mark]) => [MARKS, spot, 3 - mark];
  const played = (...moves) => moves.reduce(play, exercise.game);
  expect(withoutWrongMoves(played([a], [wrong(b)], [c, wrong(a)], [wrong(d)]), board, 3)).toEqual(
    played([a], [c], [wrong(d)]),
  );
  const right = played([a], [b]);
  expect(withoutWrongMoves(right, board, 2)).toBe(right);
});

test.each([
  ['hitori', 'beside-shaded', 'helper'],
  ['hitori', 'repeat', null],
  ['masyu', 'black-arms', 'helper'],
  ['sudoku', 'pointing', 'notes'],
])('%s: %s starts with the tool that it needs', (type, technique, tool) => {
  expect(firstToolOf(exerciseOf(positionOf(type, technique, 1)))).toBe(tool);
});
