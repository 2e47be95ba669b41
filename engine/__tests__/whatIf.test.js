import { newGame } from '../../play/game.js';
import { partFilledGame, playByHints } from '../../puzzles/__tests__/hintChecks.js';
import { stepFaults } from '../../puzzles/__tests__/stepChecks.js';
import { boardOf, generate } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { NO_CLUE } from '../board.js';
import { grade } from '../grade.js';
import { range } from '../lists.js';
import { Random } from '../random.js';

/** The app's own puzzles need no what-if, so these are its hardest ones with one clue fewer. */
function harderPuzzlesOf(type) {
  return range(4).flatMap((seed) => {
    const puzzle = generate(type, { difficulty: 'extreme', seed: `what-if-${seed}`, size: [7, 7] });
    const { clues } = boardOf(type, puzzle);
    return range(clues.length)
      .filter((clue) => clues[clue] !== NO_CLUE)
      .map((clue) => {
        const board = boardOf(type, puzzle);
        board.clues[clue] = NO_CLUE;
        const harder = { ...puzzle, givens: type.writeGivens(board) };
        return { puzzle: harder, ...grade(boardOf(type, harder)) };
      })
      .filter(({ steps }) => steps.some((step) => step.isWhatIf));
  });
}

describe.each(['slant', 'slitherlink'])('in %s', (id) => {
  const type = typeById(id);
  let graded;
  beforeAll(() => {
    graded = harderPuzzlesOf(type);
  });

  test('a what-if is as short as its tier says, and each of its steps rests on what is shown', () => {
    const whatIfs = graded.flatMap(({ puzzle, steps }) =>
      steps.filter((step) => step.isWhatIf).map((step) => ({ puzzle, step })),
    );
    expect(new Set(whatIfs.map(({ step }) => step.tier))).toEqual(new Set([4, 5]));
    expect(whatIfs.flatMap(({ puzzle, step }) => stepFaults(type, puzzle, step)).slice(0, 2)).toEqual([]);
  });

  test('hints finish a puzzle that needs one', () => {
    const { puzzle } = graded.find(({ status }) => status === 'solved');
    expect(playByHints(type, newGame({ ...puzzle, source: 'own' })).faults).toEqual([]);
    expect(playByHints(type, partFilledGame(type, puzzle, new Random(id), { percent: 10 })).faults).toEqual([]);
  });
});

describe('where no what-if by the easiest steps is short enough', () => {
  const type = typeById('slitherlink');
  function whatIfsOf(picture) {
    const cells = picture.split(' ').map((row) => [...row].map((sign) => (sign === '.' ? null : Number(sign))));
    const puzzle = { type: type.id, width: cells[0].length, height: cells.length, givens: { cells } };
    const { status, steps } = grade(boardOf(type, puzzle));
    const whatIfs = steps.filter((step) => step.isWhatIf);
    expect(status).toBe('solved');
    expect(whatIfs.flatMap((step) => stepFaults(type, puzzle, step))).toEqual([]);
    return whatIfs;
  }

  test('a long one is walked again by the nearest steps', () => {
    expect(whatIfsOf('2.21.. 2..1.2 .212.1 1.122. 2.2..3 ..21.2').length).toBeGreaterThan(0);
  });

  test('one may end on a rule of last resort', () => {
    const whatIfs = whatIfsOf('2...3.00 ..3.2... 1..2.3.2 .2.3..2. .1..2.2. 3.3.1..1 ...1.2.. 12.2...2');
    expect(whatIfs.map(({ walk }) => walk[walk.length - 1].technique)).toContain('cut-in-two');
  });
});
