import { times } from '../../engine/lists.js';
import { CLAIMS, MARKS, withEdits } from '../game.js';

/** How the solver's board looks when a player writes it down. */

/** Every candidate of a digit board, as notes. */
export const fullNotesOn = (board) => times(board.answerCount, (cell) => board.candidatesAt(cell));

/** The cells with the marks and claims that some facts come to. */
export function withFacts(cells, board, facts) {
  const edits = facts.flatMap((fact) => {
    const mark = board.markOfFact(...fact);
    const claim = !mark && board.claimOfFact?.(...fact);
    return mark ? [[MARKS, ...mark]] : claim ? [[CLAIMS, ...claim]] : [];
  });
  return withEdits(cells, edits);
}

/** The cells with full notes, if the type has them and a step that concludes `facts` is hard to follow without. */
export function withNotesFor(cells, board, facts) {
  if (board.type.input.style !== 'digits') return cells;
  const notes = fullNotesOn(board);
  const isStruck = (left, cell) => left !== board.unseenDigitsAt(cell);
  const needsNotes = facts.some((fact) => !board.markOfFact(...fact)) || notes.some(isStruck);
  return needsNotes ? { ...cells, notes } : cells;
}
