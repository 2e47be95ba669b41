import * as z from 'zod/mini';
import { numberOfCode } from '../engine/codes.js';
import { boardOf } from '../puzzles/common/puzzle.js';
import { typeById } from '../puzzles/index.js';
import { blankCells, changesOf, CLAIMS, GAME_FORMAT, LAYERS, MARKS, TINTS, TRIAL } from './game.js';
import { openPayment } from './hints/payment.js';
import { placeOfEntry } from './trial.js';

// Format 1 had a layer of the solver's own slots, for what hints had proved. Hints work that out again.
const PROVEN = 2;

const spots = z.array(z.int());
const payment = z.object({ told: spots, awaited: spots });
const formerHint = z.object({ marks: spots });

/** Of that layer, only Shikaku's owners were shown and not also written as notes. They were its last slots, one a cell. */
function fromFormat1({ cells: { proven, ...cells }, hint, undoStack, redoStack, ...rest }, blank) {
  const firstOwner = proven?.length - blank.claims.length;
  const isOwner = (slot) => blank.claims.length > 0 && firstOwner >= 0 && slot >= firstOwner;
  const claimOf = (code) => code && numberOfCode(code) + 1;
  const convert = ([layer, index, before, after]) => {
    if (layer !== PROVEN) return [layer, index, before, after];
    return isOwner(index) ? [CLAIMS, index - firstOwner, claimOf(before), claimOf(after)] : [];
  };
  const convertAll = (moves) => moves.map((move) => changesOf(move).flatMap(convert)).filter((move) => move.length > 0);
  return {
    ...rest,
    format: GAME_FORMAT,
    cells: { ...cells, claims: isOwner(firstOwner) ? proven.slice(firstOwner).map(claimOf) : blank.claims },
    undoStack: convertAll(undoStack),
    redoStack: convertAll(redoStack),
    paid: formerHint.safeParse(hint).success ? openPayment(rest.puzzle, cells.marks) : null,
  };
}

/** The moves nearest the present that can be replayed. */
function soundMoves(moves, cells, isValue) {
  const isSound = ([layer, index, before, after]) =>
    cells[LAYERS[layer]]?.[index] !== undefined && isValue(layer, index, before) && isValue(layer, index, after);
  return moves.slice(moves.map((move) => move.length > 0 && changesOf(move).every(isSound)).lastIndexOf(false) + 1);
}

function upgrade(saved) {
  const { puzzle } = saved;
  const type = typeById(puzzle.type);
  const board = boardOf(type, puzzle);
  const blank = blankCells(puzzle);
  const game = saved.format === undefined ? fromFormat1(saved, blank) : saved;
  const fits = (marks) => marks.length === blank.marks.length;
  if (game.format !== GAME_FORMAT || !fits(game.cells.marks) || !fits(type.input.solutionMarks(puzzle))) return null;

  const isWritten = {
    [MARKS]: (index, value) => type.input.isMark(puzzle, index, value),
    [CLAIMS]: (index, value) => board.clues[value - 1] > 0,
    [TINTS]: (index, value) => value <= 2,
    [TRIAL]: (index, value) => index === 0 || isValue(...placeOfEntry(blank, index), value - 1),
  };
  const isValue = (layer, index, value) =>
    value === 0 || (Number.isInteger(value) && value > 0 && (isWritten[layer]?.(index, value) ?? true));
  const layers = LAYERS.map((name, layer) => {
    const values = game.cells[name]?.length === blank[name].length ? game.cells[name] : blank[name];
    return [name, values.map((value, index) => (isValue(layer, index, value) ? value : 0))];
  });
  const cells = { ...game.cells, ...Object.fromEntries(layers) };
  return {
    ...game,
    cells,
    undoStack: soundMoves(game.undoStack, cells, isValue),
    redoStack: soundMoves(game.redoStack, cells, isValue),
    paid: payment.safeParse(game.paid).success ? game.paid : null,
  };
}

/**
 * A saved game in today's format, or null if this version cannot play it: its type or format is newer, or its marks do not fit
 * its board. A payment, a pencil layer or a part of the history that cannot be read is dropped, and the game is kept.
 */
export function upgradeGame(saved) {
  try {
    return upgrade(saved);
  } catch {
    return null;
  }
}
