import { times } from '../../engine/lists.js';
import { applyStep, explainPending } from '../../engine/steps.js';
import { finish } from '../../engine/slices.js';
import { findWhatIf } from '../../engine/whatIf.js';
import { boardOf } from '../../puzzles/common/puzzle.js';
import { typeById } from '../../puzzles/index.js';
import { blankCells, CLAIMS, MARKS, withEdits } from '../game.js';

/** Every candidate of a digit board, as notes. */
export const fullNotesOn = (board) => times(board.answerCount, (cell) => board.candidatesAt(cell));

/** The mark or claim that a fact comes to, as an edit, if it comes to one. */
export function editOfFact(board, fact) {
  const mark = board.markOfFact(...fact);
  const claim = !mark && board.claimOfFact?.(...fact);
  return mark ? [MARKS, ...mark] : claim && [CLAIMS, ...claim];
}

/** The cells with full notes, if the type has them and a step that concludes `facts` is hard to follow without. */
function withNotesFor(cells, board, facts) {
  if (board.type.input.style !== 'digits') return cells;
  const notes = fullNotesOn(board);
  const isStruck = (left, cell) => left !== board.unseenDigitsAt(cell);
  const needsNotes = facts.some((fact) => !board.markOfFact(...fact)) || notes.some(isStruck);
  return needsNotes ? { ...cells, notes } : cells;
}

/** As `nextExplainedStep`, but a named step is explained only on request. */
function nextStep(board) {
  if (!board.stages.some((stage) => stage.next(board))) {
    const whatIf = finish(findWhatIf(board));
    return whatIf && { ...whatIf, explain: () => whatIf };
  }
  const { id, tier, routine } = board.technique;
  const conclusions = times(board.pendingCount, (i) => [board.pendingSlots[i], board.pendingMasks[i]]);
  return { technique: id, tier, routine, conclusions, explain: () => explainPending(board) };
}

/**
 * Solves a puzzle, easiest first, and yields the moment before each step. Until the next moment, `cells()` gives the board as a
 * player would have written it, and `explain()` the Step.
 */
export function* momentsOf(puzzle) {
  const board = boardOf(typeById(puzzle.type), puzzle);
  let cells = blankCells(puzzle);
  while (board.open > 0) {
    const step = nextStep(board);
    if (!step) return;
    const before = cells;
    yield { ...step, cells: () => withNotesFor(before, board, step.conclusions) };
    cells = withEdits(cells, step.conclusions.map((fact) => editOfFact(board, fact)).filter(Boolean));
    applyStep(board, step);
  }
}
