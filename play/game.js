import { times } from '../engine/lists.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';

/**
 * @typedef {object} Cells What is written on a board. 0 is always "nothing".
 * @property {number[]} marks One a spot (a cell or an edge).
 * @property {number[]} notes One a cell in digit types, with bit `d` for digit `d`.
 * @property {number[]} proven One mask a slot: what applied hints have shown and no mark can say.
 */

/** @typedef {[layer: number, index: number, value: number]} Edit */

export const MARKS = 0;
export const NOTES = 1;
export const PROVEN = 2;
const LAYERS = ['marks', 'notes', 'proven'];
// A move is a flat list of changes, each a layer, an index, the value before and the value after.
const CHANGE_LENGTH = 4;
const BEFORE = 2;
const AFTER = 3;

/** @returns {Cells} */
export function blankCells(puzzle) {
  const type = typeById(puzzle.type);
  const zeros = (count) => times(count, () => 0);
  const spotCount = type.input.spotCount(puzzle);
  return {
    marks: zeros(spotCount),
    notes: zeros(type.input.style === 'digits' ? spotCount : 0),
    proven: zeros(boardOf(type, puzzle).slotCount),
  };
}

/** Whether a saved game is of a type that this version has, and fits that type's board. */
export function fitsItsBoard({ puzzle, cells }) {
  try {
    const blank = blankCells(puzzle);
    const solution = typeById(puzzle.type).input.solutionMarks(puzzle);
    return solution.length === blank.marks.length && LAYERS.every((name) => cells[name].length === blank[name].length);
  } catch {
    return false;
  }
}

export const newGame = (puzzle) => ({
  id: puzzle.id,
  puzzle,
  cells: blankCells(puzzle),
  undoStack: [],
  redoStack: [],
  elapsedMs: 0,
  timerLimitMs: null,
  hintsUsed: 0,
  hint: null,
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

function editsOf(move, side) {
  const edits = [];
  for (let i = 0; i < move.length; i += CHANGE_LENGTH) edits.push([move[i], move[i + 1], move[i + side]]);
  return edits;
}

/** Plays edits as one undoable move. Returns the same game if they change nothing. */
export function play(game, edits) {
  const cells = withEdits(game.cells, edits);
  const changes = new Map();
  for (const [layer, index] of edits) {
    const before = game.cells[LAYERS[layer]][index];
    const after = cells[LAYERS[layer]][index];
    if (before !== after) changes.set(index * LAYERS.length + layer, [layer, index, before, after]);
  }
  if (changes.size === 0) return game;
  return { ...game, cells, undoStack: [...game.undoStack, [...changes.values()].flat()], redoStack: [] };
}

function replay(game, from, to, side) {
  const move = game[from][game[from].length - 1];
  if (!move) return game;
  const cells = withEdits(game.cells, editsOf(move, side));
  return { ...game, cells, [from]: game[from].slice(0, -1), [to]: [...game[to], move] };
}

export const undo = (game) => replay(game, 'undoStack', 'redoStack', BEFORE);

export const redo = (game) => replay(game, 'redoStack', 'undoStack', AFTER);

/** Clears the board as one undoable move. The clock and the hints used stay. */
export const restart = (game) =>
  play(
    game,
    LAYERS.flatMap((name, layer) => game.cells[name].map((value, index) => [layer, index, 0])),
  );

const spotsOf = (move) => editsOf(move, AFTER).flatMap(([layer, index]) => (layer === MARKS ? [index] : []));

/** The spot that was marked last, or 0. */
export function lastSpot({ undoStack }) {
  for (let i = undoStack.length - 1; i >= 0; i--) {
    const spots = spotsOf(undoStack[i]);
    if (spots.length > 0) return spots[spots.length - 1];
  }
  return 0;
}

/** How many moves were played before the one that last changed a spot. */
export function movesBefore({ undoStack }, spot) {
  let count = undoStack.length - 1;
  while (count > 0 && !spotsOf(undoStack[count]).includes(spot)) count--;
  return Math.max(count, 0);
}

/** Undoes up to and including the move that made a spot's mark. Redo brings it all back. */
export function undoToBefore(game, spot) {
  const kept = movesBefore(game, spot);
  const undone = game.undoStack.slice(kept).reverse();
  const edits = undone.flatMap((move) => editsOf(move, BEFORE));
  return {
    ...game,
    cells: withEdits(game.cells, edits),
    undoStack: game.undoStack.slice(0, kept),
    redoStack: [...game.redoStack, ...undone],
  };
}
