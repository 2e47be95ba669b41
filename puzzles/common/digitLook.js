import { bitIndexes } from '../../engine/bits.js';
import { UNWRITTEN } from '../../engine/candidates/board.js';
import { toRows } from '../../engine/lists.js';
import { CLUE_TEXT, PEN_TEXT, writeInCell } from './parts.js';
import { centreOf } from './places.js';
import { CLUE, MARK, OVERLAY } from './sketch.js';

/** The parts of a look that all types with one digit a cell share. */

const GIVEN = { ...CLUE_TEXT, size: 0.62 };
const WRITTEN = { ...PEN_TEXT, size: 0.62 };
const NOTE = { layer: MARK, fill: 'helper' };
const BEAM = { layer: MARK, stroke: 'evidence', width: 0.04, opacity: 0.45 };
const BEAM_END = { layer: CLUE, stroke: 'evidence', width: 0.05 };
const STRONG_LINK = { layer: OVERLAY, stroke: 'evidence', width: 0.06 };
const WEAK_LINK = { layer: OVERLAY, stroke: 'evidence', width: 0.03, dash: 0.06, square: true };
const SPOT = { layer: OVERLAY + 1, fill: 'evidence' };
const SPOT_TEXT = { layer: OVERLAY + 1, fill: 'paper', weight: 'bold' };
const TINT_OF_ROLE = { premise: 'evidenceTint', conclusion: 'hintTint' };

/** Where a digit's note goes, and its size. Notes keep their slots, in as few rows and columns as the digits need. */
function noteSlot({ grid, highest }, cell, digit) {
  const columns = highest <= 4 ? 2 : 3;
  const rows = Math.max(2, Math.ceil(highest / columns));
  const offset = (index, count) => 0.5 + (index - (count - 1) / 2) * (count === 2 ? 0.4 : 0.29);
  return {
    x: grid.columnOf[cell] + offset((digit - 1) % columns, columns),
    y: grid.rowOf[cell] + offset(Math.floor((digit - 1) / columns), rows),
    size: highest <= 6 ? 0.31 : 0.29,
  };
}

function drawNotes(sketch, board, cell, digits, paint) {
  for (const digit of bitIndexes(digits & ~UNWRITTEN)) {
    const { x, y, size } = noteSlot(board, cell, digit);
    sketch.text(x, y, digit, { ...paint, size });
  }
}

/** Givens, the player's digits, and notes in the cells that are still empty. */
export function drawDigits(sketch, { board, marks, notes }) {
  for (let cell = 0; cell < board.grid.size; cell++) {
    if (board.givenAt(cell) > 0) writeInCell(sketch, board.grid, cell, board.givenAt(cell), GIVEN);
    else if (marks[cell] !== 0) writeInCell(sketch, board.grid, cell, marks[cell], WRITTEN);
    else drawNotes(sketch, board, cell, notes[cell], NOTE);
  }
}

function drawStruck(sketch, board, cell, digits, { colour, role }) {
  const isNew = role !== 'premise';
  drawNotes(sketch, board, cell, digits, { layer: CLUE, fill: colour, weight: isNew ? 'bold' : 'regular' });
  for (const digit of bitIndexes(digits)) {
    const { x, y } = noteSlot(board, cell, digit);
    sketch.line(x - 0.12, y + 0.1, x + 0.12, y - 0.1, {
      layer: OVERLAY,
      stroke: isNew ? 'error' : colour,
      width: 0.03,
    });
  }
}

/** A digit, the candidates that are left, or (for `~digits`) struck ones. It hides the player's notes, which may be partial. */
export function drawFact(sketch, { board }, [cell, mask], style) {
  if (cell >= board.grid.size || board.isDecided(cell)) return;
  const { colour, opacity, role } = style;
  const { x, y } = board.grid.placeOf(cell);
  sketch.rect(x + 0.07, y + 0.07, 0.86, 0.86, { layer: CLUE, fill: TINT_OF_ROLE[role] ?? 'paper' });
  if (mask < 0) drawStruck(sketch, board, cell, ~mask & board.digitsOf(cell), style);
  else if ((mask & UNWRITTEN) === 0) {
    writeInCell(sketch, board.grid, cell, bitIndexes(mask)[0], { ...GIVEN, fill: colour, opacity });
  } else drawNotes(sketch, board, cell, mask, { layer: CLUE, fill: colour, weight: 'bold' });
}

/** A cross on each cell that a digit rules out, and a line to it if they share a row or column. */
function drawBeam(sketch, grid, from, to) {
  const [x1, y1] = centreOf(grid.placeOf(from));
  const [x2, y2] = centreOf(grid.placeOf(to));
  if (x1 === x2 || y1 === y2) sketch.line(x1 + 0.44 * Math.sign(x2 - x1), y1 + 0.44 * Math.sign(y2 - y1), x2, y2, BEAM);
  sketch.cross(x2, y2, 0.11, BEAM_END);
}

/** @param {import('../../engine/candidates/evidence.js').Pattern} pattern */
export function drawPattern(sketch, board, { beams = [], links = [], spots = [] }) {
  for (const [from, to] of beams) drawBeam(sketch, board.grid, from, to);
  for (const { from, to, strong } of links) {
    const start = noteSlot(board, ...from);
    const end = noteSlot(board, ...to);
    sketch.line(start.x, start.y, end.x, end.y, strong ? STRONG_LINK : WEAK_LINK);
  }
  for (const [cell, digit] of spots) {
    const { x, y, size } = noteSlot(board, cell, digit);
    sketch.circle(x, y, size * 0.56, SPOT);
    sketch.text(x, y, digit, { ...SPOT_TEXT, size: size * 0.92 });
  }
}

export const describeGiven = ({ board }, cell) =>
  board.givenAt(cell) > 0 ? [{ key: 'given', values: { digit: board.givenAt(cell) } }] : [];

/** The solution's `cells`, with null where nothing is written. */
export const writeDigits = (board) => ({
  cells: toRows(board.width, board.height, (cell) => board.digitAt(cell) || null),
});

/** The solution so far, or else the givens, as rows for a terminal. */
export const digitRows = ({ givens }, solution) =>
  (solution ?? givens).cells.map((row) => row.map((digit) => digit ?? '·'));
