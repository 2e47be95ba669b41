import { sum, times } from '../engine/lists.js';
import { typeById } from '../puzzles/index.js';

/**
 * @typedef {object} Cells What is written on a board, in layers. 0 is always "nothing", and a layer that a type lacks is empty.
 * @property {number[]} marks One a spot (a cell or an edge).
 * @property {number[]} notes One a cell, with bit `d` for the number `d`.
 * @property {number[]} walls One a cell: the bits of puzzles/common/walls.js.
 * @property {number[]} claims One a cell: 1 + the cell of the number that it belongs to.
 * @property {number[]} tints One a cell: 1 for dotted, and 2 for striped.
 * @property {number[]} trial What the others held before the try (trial.js).
 */

/** @typedef {[layer: number, index: number, value: number]} Edit */

export const GAME_FORMAT = 2;

// Saved moves name their layers by these numbers.
export const MARKS = 0;
export const NOTES = 1;
export const WALLS = 2;
export const CLAIMS = 3;
export const TINTS = 4;
export const TRIAL = 5;
export const LAYERS = ['marks', 'notes', 'walls', 'claims', 'tints', 'trial'];

// A move is a flat list of changes, in order, each a layer, an index, the value before and the value after.
const CHANGE_LENGTH = 4;

/** @returns {Cells} */
export function blankCells(puzzle) {
  const { input } = typeById(puzzle.type);
  const size = puzzle.width * puzzle.height;
  const ofPencil = (name) => (input.pencils.includes(name) ? size : 0);
  const lengths = [input.spotCount(puzzle), ofPencil('notes'), ofPencil('walls'), ofPencil('claims'), size];
  return Object.fromEntries([...lengths, 1 + sum(lengths)].map((length, at) => [LAYERS[at], times(length, () => 0)]));
}

/** The layers alone, of anything that has them. */
export const cellsOf = (view) => Object.fromEntries(LAYERS.map((name) => [name, view[name]]));

export const newGame = (puzzle) => ({
  format: GAME_FORMAT,
  id: puzzle.id,
  puzzle,
  cells: blankCells(puzzle),
  undoStack: [],
  redoStack: [],
  elapsedMs: 0,
  timerLimitMs: null,
  hintsUsed: 0,
  paid: null,
  status: 'in_progress',
  updatedAt: 0,
});

/** The cells after some edits. Layers that no edit touches keep their identity. */
export function withEdits(cells, edits) {
  const next = { ...cells };
  for (const [layer, index, value] of edits) {
    const name = LAYERS[layer];
    if (next[name] === cells[name]) next[name] = [...cells[name]];
    next[name][index] = value;
  }
  return next;
}

/** @returns {[layer: number, index: number, before: number, after: number][]} */
export const changesOf = (move) =>
  times(Math.ceil(move.length / CHANGE_LENGTH), (i) => move.slice(i * CHANGE_LENGTH, (i + 1) * CHANGE_LENGTH));

export const editsToRedo = (move) => changesOf(move).map(([layer, index, , after]) => [layer, index, after]);

const editsToUndo = (move) =>
  changesOf(move)
    .reverse()
    .map(([layer, index, before]) => [layer, index, before]);

/**
 * Plays edits as one undoable move. Returns the same game if they change nothing. A place that is edited twice keeps both
 * changes, so that the history shows a note that was pencilled in and struck at once.
 */
export function play(game, edits) {
  const cells = withEdits(game.cells, edits);
  const latest = new Map();
  const move = [];
  for (const [layer, index, value] of edits) {
    const first = game.cells[LAYERS[layer]][index];
    const key = index * LAYERS.length + layer;
    const before = latest.get(key) ?? first;
    if (before !== value && first !== cells[LAYERS[layer]][index]) move.push(layer, index, before, value);
    latest.set(key, value);
  }
  return move.length === 0 ? game : { ...game, cells, undoStack: [...game.undoStack, move], redoStack: [] };
}

/** Undoes all but the first `kept` moves. Redo brings them back. */
export function undoTo(game, kept) {
  const undone = game.undoStack.slice(kept).reverse();
  if (undone.length === 0) return game;
  return {
    ...game,
    cells: withEdits(game.cells, undone.flatMap(editsToUndo)),
    undoStack: game.undoStack.slice(0, kept),
    redoStack: [...game.redoStack, ...undone],
  };
}

export const undo = (game) => undoTo(game, Math.max(0, game.undoStack.length - 1));

export function redo(game) {
  const move = game.redoStack[game.redoStack.length - 1];
  if (!move) return game;
  const cells = withEdits(game.cells, editsToRedo(move));
  return { ...game, cells, undoStack: [...game.undoStack, move], redoStack: game.redoStack.slice(0, -1) };
}

/** Turns every layer into that of `cells`, as one undoable move. */
export const changeTo = (game, cells) =>
  play(
    game,
    LAYERS.flatMap((name, layer) => cells[name].map((value, index) => [layer, index, value])),
  );

/** Clears the board. The clock and the hints used stay. */
export const restart = (game) => changeTo(game, blankCells(game.puzzle));

/** The spot that was marked last, or 0. */
export function lastSpot({ undoStack }) {
  for (let i = undoStack.length - 1; i >= 0; i--) {
    const marked = changesOf(undoStack[i]).filter(([layer]) => layer === MARKS);
    if (marked.length > 0) return marked[marked.length - 1][1];
  }
  return 0;
}

/** How many moves were played before the last one that changed any of `bits` at a place, or -1 if none did. */
export function movesBefore({ undoStack }, layer, index, bits = ~0) {
  const changesIt = (change) => change[0] === layer && change[1] === index && ((change[2] ^ change[3]) & bits) !== 0;
  let count = undoStack.length - 1;
  while (count >= 0 && !changesOf(undoStack[count]).some(changesIt)) count--;
  return count;
}
