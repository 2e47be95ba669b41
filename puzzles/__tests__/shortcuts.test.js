import { unique } from '../../engine/lists.js';
import { advance, TOP_TIER } from '../../engine/solve.js';
import { offersOf } from '../../engine/steps.js';
import { boardOf, generate } from '../common/puzzle.js';
import { TYPES } from '../index.js';
import { stepFaults } from './stepChecks.js';

const MOST_PUZZLES = 30;

const withShortcuts = TYPES.filter(({ shortcuts }) => shortcuts).map((type) => [type.id, type]);

test.each(withShortcuts)('each shortcut of %s is true to the solution, and its evidence suffices', (id, type) => {
  let unmet = type.shortcuts.map((shortcut) => shortcut.id);
  for (let seed = 0; seed < MOST_PUZZLES && (seed < 2 || unmet.length > 0); seed++) {
    const puzzle = generate(type, { difficulty: 'hard', seed: `shortcut-${seed}` });
    const solved = boardOf(type, puzzle).loadMarks(type.input.solutionMarks(puzzle));
    const board = boardOf(type, puzzle);
    do {
      const steps = offersOf(board, board.shortcutStages);
      const facts = steps.flatMap(({ conclusions }) => conclusions);
      expect(facts.filter(([slot, mask]) => (solved.slots[slot] & mask) === 0)).toEqual([]);
      expect(unique(steps.flatMap((step) => stepFaults(type, puzzle, step)))).toEqual([]);
      unmet = unmet.filter((technique) => !steps.some((step) => step.technique === technique));
    } while (advance(board, TOP_TIER));
  }
  expect(unmet).toEqual([]);
});
