import { times, unique } from '../../engine/lists.js';
import { Random } from '../../engine/random.js';
import { offersOf } from '../../engine/steps.js';
import { boardOf, generate } from '../common/puzzle.js';
import { TYPES } from '../index.js';
import { stepFaults } from './stepChecks.js';

const withShortcuts = TYPES.filter(({ shortcuts }) => shortcuts).map((type) => [type.id, type]);

test.each(withShortcuts)('each shortcut of %s is true to the solution, and its evidence suffices', (id, type) => {
  const random = new Random(id);
  const met = times(4, (seed) => {
    const puzzle = generate(type, { difficulty: 'medium', seed: `shortcut-${seed}` });
    const solution = type.input.solutionMarks(puzzle);
    const solved = boardOf(type, puzzle).loadMarks(solution);
    const steps = times(20, () => {
      const board = boardOf(type, puzzle).loadMarks(solution.map((mark) => (random.chance(45) ? mark : 0)));
      return offersOf(board, board.shortcutStages);
    }).flat();
    const facts = steps.flatMap(({ conclusions }) => conclusions);
    expect(facts.filter(([slot, mask]) => (solved.slots[slot] & mask) === 0)).toEqual([]);
    expect(unique(steps.flatMap((step) => stepFaults(type, puzzle, step))).slice(0, 2)).toEqual([]);
    return steps.map(({ technique }) => technique);
  });
  expect(new Set(met.flat())).toEqual(new Set(type.shortcuts.map((shortcut) => shortcut.id)));
});
