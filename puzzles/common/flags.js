import { YES } from '../../engine/board.js';
import { Flood, rimOf } from '../../engine/connectivity/flood.js';
import { greatest, range } from '../../engine/lists.js';

/** What the types' `flags` share. docs/adding-a-type.md describes that object. */

/**
 * @typedef {object} Ending Why a board that seems to be done is not won.
 * @property {boolean} isFinished It looks finished. Otherwise it lacks so little that the player may think so.
 * @property {object[]} left What is still to do, as flags. It may be empty if a rule is broken.
 */

const ending =
  (isFinished) =>
  (...left) => ({ isFinished, left: left.filter(({ places }) => places.length > 0) });

/** @returns {Ending} */
export const finished = ending(true);
/** @returns {Ending} */
export const nearlyFinished = ending(false);

/** Something left to do at these places. Its sentence is `mistakes.unfinished.<key>`. */
export const leftToDo = (key, places, values = {}) => ({
  technique: 'unfinished',
  key,
  values: { count: places.length, ...values },
  places,
  context: [],
});

/** A clue that cannot be met, in the shape of a broken rule. `slots` hold the marks that show it. */
export const impossibleClue = (board, technique, { key = 'text', values = {}, clue, slots }) => ({
  technique,
  key,
  values,
  clues: [clue],
  premises: slots.map((slot) => [slot, board.slots[slot]]),
  area: [],
});

export const cellsWhere = ({ grid }, holds) => range(grid.size).filter(holds);

export const placesOf = ({ grid }, cells) => cells.map(grid.placeOf);

/** The connected groups of the cells whose value has a bit of `mask`. */
export function partsOf(grid, values, mask) {
  const flood = new Flood(grid);
  const isTaken = new Uint8Array(grid.size);
  const parts = [];
  for (let cell = 0; cell < grid.size; cell++) {
    if ((values[cell] & mask) === 0 || isTaken[cell] === 1) continue;
    const count = flood.clear().add(cell).spread(values, mask);
    for (let i = 0; i < count; i++) isTaken[flood.cells[i]] = 1;
    parts.push(flood.list());
  }
  return parts;
}

export function withoutLargest(parts, sizeOf = (part) => part.length) {
  const largest = greatest(parts, (part) => sizeOf(part));
  return parts.filter((part) => part !== largest);
}

/** Blames the clue alone. The marks that starve it are context. */
export const blameClue = (board, { clues }) => ({ places: clues.map((clue) => board.placeOfClue(clue)) });

/** Blames some cells, with the cells round them as context. */
export const blameWalledIn = (board, cells, room = cells) => ({
  places: placesOf(board, cells),
  context: placesOf(board, rimOf(board.grid, room)),
});

/** Blames all shading that cannot reach the main body of it. */
export function blameCutOffShading(board) {
  const shadedIn = (cells) => cells.filter((cell) => board.slots[cell] === YES);
  const rooms = partsOf(board.grid, board.slots, YES).filter((room) => shadedIn(room).length > 0);
  const cutOff = withoutLargest(rooms, (room) => shadedIn(room).length).flat();
  return blameWalledIn(board, shadedIn(cutOff), cutOff);
}

/** For types in which every cell takes a mark. A last blank is easily missed, and a lone note passes for a digit. */
export function endingByBlanks({ board, notes }) {
  if (board.open === 0) return finished();
  const blanks = cellsWhere(board, (cell) => !board.isDecided(cell));
  if (blanks.every((cell) => board.slots[cell] === board.unwritten))
    return nearlyFinished(leftToDo('stuck', placesOf(board, blanks)));
  const holdsOneNote = (cell) => notes[cell] > 0 && (notes[cell] & (notes[cell] - 1)) === 0;
  if (blanks.every(holdsOneNote)) return nearlyFinished(leftToDo('notes', placesOf(board, blanks)));
  return blanks.length === 1 ? nearlyFinished(leftToDo('empty', placesOf(board, blanks))) : null;
}
