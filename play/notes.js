import { bitIndexes } from '../engine/bits.js';
import { changesOf, MARKS, NOTES, play, TRIAL, withEdits } from './game.js';
import { turnOfTry, withTryNoted } from './trial.js';

/** Notes may be partial, so a missing one says nothing by itself. The game's history tells why it is missing. */

const isReverseOf = ([change, ...more], [previous, ...morePrevious]) =>
  more.length + morePrevious.length === 0 &&
  previous !== undefined &&
  String(change) === String([...previous.slice(0, 2), previous[3], previous[2]]);

const ruledOutBy = (board, cell, digit) => board.cellsRuledOutBy?.(cell, digit) ?? [];

/** Brings `struck` and `cleared` up to date with the changes of one move. */
function follow({ struck, cleared }, board, changes, isSlip) {
  const written = changes.filter(([layer, , , after]) => layer === MARKS && after !== 0);
  for (const [layer, cell, before, after] of changes) {
    if (layer !== NOTES) continue;
    const gone = before & ~after;
    const clearing = written.filter(
      ([, spot, , digit]) => (gone >> digit) & 1 && ruledOutBy(board, spot, digit).includes(cell),
    );
    const byDigits = clearing.reduce((bits, [, , , digit]) => bits | (1 << digit), 0);
    const isErased = after === 0 && gone !== byDigits;
    const byHand = isSlip ? 0 : gone & ~byDigits;
    struck[cell] = isErased ? 0 : (struck[cell] | byHand) & ~after;
    cleared[cell] = isErased ? 0 : (cleared[cell] | byDigits) & ~after;
  }
  // Restart leaves nothing to bring back, even in a cell whose notes were all cleared.
  if (written.length === 0 && changes.filter(([layer]) => layer === MARKS).length > 1) {
    if (changes.every(([, , , after]) => after === 0)) cleared.fill(0);
  }
}

/**
 * For each cell, as bits: the notes that were `struck` by the player or a hint, and those that a written digit `cleared`.
 * A note that is taken back at once was a slip, emptying a cell's notes starts it afresh, and a discarded try never happened.
 */
export function missingNotes({ cells, undoStack }, board) {
  let missing = { struck: cells.notes.map(() => 0), cleared: cells.notes.map(() => 0) };
  if (cells.notes.length === 0) return missing;
  let beforeTry = missing;
  let previous = [];
  for (const move of undoStack) {
    const all = changesOf(move);
    const changes = all.filter(([layer]) => layer !== TRIAL);
    const turn = turnOfTry(all);
    if (turn === 'begun') beforeTry = { struck: [...missing.struck], cleared: [...missing.cleared] };
    if (turn === 'discarded') {
      missing = beforeTry;
      for (const [layer, cell, , after] of changes) if (layer === NOTES && after === 0) missing.struck[cell] = 0;
    } else follow(missing, board, changes, isReverseOf(changes, previous));
    previous = changes;
  }
  return missing;
}

/** A digit that the edits take off the board gives back the notes that it cleared. */
function notesGivenBack(game, board, edits) {
  const removed = edits.filter(([layer, spot, mark]) => layer === MARKS && ![0, mark].includes(game.cells.marks[spot]));
  if (removed.length === 0 || game.cells.notes.length === 0) return [];
  const { marks, notes } = withEdits(game.cells, edits);
  const digits = removed.reduce((bits, [, spot]) => bits | (1 << game.cells.marks[spot]), 0);
  const isBarred = (cell, digit) => ruledOutBy(board, cell, digit).some((other) => marks[other] === digit);
  return missingNotes(game, board).cleared.flatMap((bits, cell) => {
    const back = bitIndexes(bits & digits).filter((digit) => !isBarred(cell, digit));
    return back.length > 0 ? [[NOTES, cell, back.reduce((all, digit) => all | (1 << digit), notes[cell])]] : [];
  });
}

/** Plays edits as one move, with the notes that they give back, and as part of the try if there is one. */
export const playWithNotes = (game, board, edits) =>
  play(game, withTryNoted(game.cells, [...edits, ...notesGivenBack(game, board, edits)]));

/** The edits that give each empty cell the candidates that the rules allow, but for those that were struck. */
export function editsToFillNotes({ board, marks, notes, locked }, game) {
  const { struck } = missingNotes(game, board);
  return notes.flatMap((noted, cell) => {
    const wanted = locked[cell] || marks[cell] !== 0 ? 0 : board.candidatesByRules(cell) & ~struck[cell];
    if (wanted === 0) return [];
    // A note that the rules take away was not struck, so the cell starts afresh and its strikes are made again.
    const values = noted & ~wanted ? [0, wanted | struck[cell], wanted] : [wanted];
    return values.map((value) => [NOTES, cell, value]);
  });
}
