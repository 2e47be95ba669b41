import { CLAIMS, NOTES, withEdits } from '../game.js';
import { editsOfMark } from '../marking.js';

/** How a player writes a fact down: as a mark, a claim or struck notes. Some facts have no natural mark. */

const isNoted = ({ type, board }, slot) => type.input.style === 'digits' && slot < board.answerCount;

export const isWritable = (view, [slot, mask]) =>
  Boolean(view.board.markOfFact(slot, mask) ?? view.board.claimOfFact?.(slot, mask)) || isNoted(view, slot);

/** The values that the player's notes leave open in a slot. No notes say nothing. */
export const notedValues = (view, slot) => (isNoted(view, slot) && view.notes[slot]) || ~0;

function editsOfFact(view, [slot, mask]) {
  const { board, notes, marks } = view;
  const mark = board.markOfFact(slot, mask);
  if (mark) return editsOfMark(view, ...mark);
  const claim = board.claimOfFact?.(slot, mask);
  if (claim) return [[CLAIMS, ...claim]];
  if (!isNoted(view, slot) || marks[slot] !== 0) return [];
  // There must be notes to strike from, and some must be left.
  const before = notes[slot] & mask ? notes[slot] : notes[slot] | (board.slots[slot] & ~board.unwritten);
  return [
    [NOTES, slot, before],
    [NOTES, slot, before & mask],
  ];
}

/** The edits that write facts down, one after another. */
export function editsOfFacts(view, facts) {
  const edits = [];
  let written = view;
  for (const fact of facts) {
    const more = editsOfFact(written, fact);
    written = withEdits(written, more);
    edits.push(...more);
  }
  return edits;
}
