import { bitIndexes } from '../engine/bits.js';
import { changesOf, MARKS, NOTES, play, withEdits } from './game.js';

/** Notes may be partial, so a missing one says nothing by itself. The game's history tells why it is missing. */

const isReverseOf = (move, previous) =>
  move.length === 4 &&
  previous?.length === 4 &&
  String(move) === String([...previous.slice(0, 2), previous[3], previous[2]]);

const ruledOutBy = (board, cell, digit) => board.cellsRuledOutBy?.(cell, digit) ?? [];

/**
 * For each cell, as bits: the notes that were `struck` by the player or a hint, and those that a written digit `cleared`.
 * A note that is taken back at once was a slip, and emptying a cell's notes starts it afresh.
 */
export function missingNotes({ cells, undoStack }, board) {
  const struck = cells.notes.map(() => 0);
  const cleared = cells.notes.map(() => 0);
  if (cells.notes.length === 0) return { struck, cleared };
  undoStack.forEach((move, index) => {
    const changes = changesOf(move);
    const written = changes.filter(([layer, , , after]) => layer === MARKS && after !== 0);
    for (const [layer, cell, before, after] of changes) {
      if (layer !== NOTES) continue;
      const gone = before & ~after;
      const clearing = written.filter(
        ([, spot, , digit]) => (gone >> digit) & 1 && ruledOutBy(board, spot, digit).includes(cell),
      );
      const byDigits = clearing.reduce((bits, [, , , digit]) => bits | (1 << digit), 0);
      const isErased = after === 0 && gone !== byDigits;
      const byHand = isReverseOf(move, undoStack[index - 1]) ? 0 : gone & ~byDigits;
      struck[cell] = isErased ? 0 : (struck[cell] | byHand) & ~after;
      cleared[cell] = isErased ? 0 : (cleared[cell] | byDigits) & ~after;
    }
    // Restart leaves nothing to bring back, even in a cell whose notes were all cleared.
    if (written.length === 0 && changes.filter(([layer]) => layer === MARKS).length > 1) {
      if (changes.every(([, , , after]) => after === 0)) cleared.fill(0);
    }
  });
  return { struck, cleared };
}

/** Plays edits as one move. A digit that they take off the board gives back the notes that it cleared. */
export function playWithNotes(game, board, edits) {
  const { marks, notes } = withEdits(game.cells, edits);
  const removed = edits.filter(([layer, spot, mark]) => layer === MARKS && ![0, mark].includes(game.cells.marks[spot]));
  if (removed.length === 0 || notes.length === 0) return play(game, edits);
  const digits = removed.reduce((bits, [, spot]) => bits | (1 << game.cells.marks[spot]), 0);
  const isBarred = (cell, digit) => ruledOutBy(board, cell, digit).some((other) => marks[other] === digit);
  const restoring = missingNotes(game, board).cleared.flatMap((bits, cell) => {
    const back = bitIndexes(bits & digits).filter((digit) => !isBarred(cell, digit));
    return back.length > 0 ? [[NOTES, cell, back.reduce((all, digit) => all | (1 << digit), notes[cell])]] : [];
  });
  return play(game, [...edits, ...restoring]);
}
