import { bitCount, bitIndexes } from '../../engine/bits.js';
import { UNWRITTEN } from '../../engine/candidates/board.js';
import { toRows } from '../../engine/lists.js';
import { drawBadge, drawFrame } from './hintMarks.js';
import { CLUE_TEXT, PEN_TEXT, writeInCell } from './parts.js';
import { centreOf } from './places.js';
import { CLUE, MARK, OVERLAY } from './sketch.js';

/** The parts of a look that all types with one digit a cell share. */

const GIVEN = { ...CLUE_TEXT, size: 0.62 };
const WRITTEN = { ...PEN_TEXT, size: 0.62 };
const NOTE = { layer: MARK, fill: 'helper' };
const BEAM = { layer: MARK, stroke: 'evidence', width: 0.04, opacity: 0.45 };
const CROSS = { layer: CLUE, stroke: 'evidence', width: 0.05 };
const STRONG_LINK = { layer: OVERLAY, stroke: 'evidence', width: 0.08, opacity: 0.55 };
const WEAK_LINK = { layer: OVERLAY, stroke: 'evidence', width: 0.05, opacity: 0.8, dash: 0.06, square: true };
const SPOT_LAYER = OVERLAY + 1;
const ARROW = { layer: OVERLAY, stroke: 'whatIf', width: 0.05 };
const FRAME = { layer: OVERLAY, stroke: 'whatIf', width: 0.07 };
const TINT_OF_ROLE = { premise: 'evidenceTint', conclusion: 'hintTint' };

/** Where a digit's note goes, and its size. Notes keep their slots, in as few rows and columns as the digits need. */
function noteSlot({ grid, highest }, cell, digit) {
  const columns = highest <= 4 ? 2 : 3;
  const rows = Math.max(2, Math.ceil(highest / columns));
  const offset = (index, count) => 0.5 + (index - (count - 1) / 2) * (count === 2 ? 0.38 : 0.275);
  return {
    x: grid.columnOf[cell] + offset((digit - 1) % columns, columns),
    y: grid.rowOf[cell] + offset(Math.floor((digit - 1) / columns), rows),
    size: highest <= 6 ? 0.32 : 0.29,
  };
}

/** The slots for a hint that shows `digits` in a cell: up to four have room to be larger than notes. */
function slotsFor(digits) {
  const shown = bitIndexes(digits & ~UNWRITTEN);
  if (shown.length > 4) return noteSlot;
  if (shown.length > 2)
    return ({ grid }, cell, digit) => noteSlot({ grid, highest: 4 }, cell, shown.indexOf(digit) + 1);
  return ({ grid }, cell, digit) => {
    const offset = shown.length === 1 ? 0.5 : digit === shown[0] ? 0.32 : 0.68;
    return { x: grid.columnOf[cell] + offset, y: grid.rowOf[cell] + offset, size: shown.length === 1 ? 0.5 : 0.38 };
  };
}

function drawNotes(sketch, board, cell, digits, paint, slotOf = noteSlot) {
  for (const digit of bitIndexes(digits & ~UNWRITTEN)) {
    const { x, y, size } = slotOf(board, cell, digit);
    sketch.text(x, y, digit, { ...paint, size });
  }
}

/** The player's notes in a cell. `board` has the `grid` and the `highest` digit. */
export const drawNotesOf = (sketch, board, cell, digits) => drawNotes(sketch, board, cell, digits, NOTE);

/** Givens, the player's digits, and notes in the cells that are still empty. */
export function drawDigits(sketch, { board, marks, notes }) {
  for (let cell = 0; cell < board.grid.size; cell++) {
    if (board.givenAt(cell) > 0) writeInCell(sketch, board.grid, cell, board.givenAt(cell), GIVEN);
    else if (marks[cell] !== 0) writeInCell(sketch, board.grid, cell, marks[cell], WRITTEN);
    else drawNotesOf(sketch, board, cell, notes[cell]);
  }
}

/** Hides the player's notes, which may be partial, from under a hint's own candidates. */
function cover(sketch, { grid }, cell, fill, layer = CLUE) {
  sketch.rect(grid.columnOf[cell] + 0.1, grid.rowOf[cell] + 0.1, 0.8, 0.8, { layer, fill }, 0.06);
}

function drawStruck(sketch, board, cell, digits, { layer, fill, stroke }, slotOf) {
  drawNotes(sketch, board, cell, digits, { layer, fill }, slotOf);
  for (const digit of bitIndexes(digits)) {
    const { x, y, size } = slotOf(board, cell, digit);
    const reach = 0.42 * size;
    // A rising stroke would run along a 7 and make it look like a 1.
    sketch.line(x - reach, y - reach, x + reach, y + reach, { layer, stroke, width: size / 9 });
  }
}

/** A digit, the candidates that are left, or (for `~digits`) struck ones. */
export function drawFact(sketch, { board }, [cell, mask], { colour, opacity, role }) {
  if (cell >= board.grid.size || board.isDecided(cell)) return;
  cover(sketch, board, cell, TINT_OF_ROLE[role] ?? 'paper');
  if (mask < 0) {
    const digits = ~mask & board.digitsOf(cell);
    const paint = {
      layer: CLUE,
      fill: role === 'conclusion' ? 'ink' : colour,
      stroke: role === 'conclusion' ? 'error' : colour,
    };
    drawStruck(sketch, board, cell, digits, paint, slotsFor(digits));
  } else if ((mask & UNWRITTEN) === 0) {
    writeInCell(sketch, board.grid, cell, bitIndexes(mask)[0], { ...GIVEN, fill: colour, opacity });
  } else drawNotes(sketch, board, cell, mask, { layer: CLUE, fill: colour, weight: 'bold' }, slotsFor(mask));
}

function drawCross(sketch, board, cell) {
  cover(sketch, board, cell, 'evidenceTint');
  sketch.cross(...centreOf(board.grid.placeOf(cell)), 0.12, CROSS);
}

/** From the edge of one cell to the edge of another in its row or column. */
function drawSightLine(sketch, grid, from, to) {
  const [x1, y1] = centreOf(grid.placeOf(from));
  const [x2, y2] = centreOf(grid.placeOf(to));
  const [dx, dy] = [0.44 * Math.sign(x2 - x1), 0.44 * Math.sign(y2 - y1)];
  sketch.line(x1 + dx, y1 + dy, x2 - dx, y2 - dy, BEAM);
}

/** A cross on a cell that a digit rules out, and a line to it if they share a row or column. */
function drawBeam(sketch, board, from, to) {
  const [x1, y1] = centreOf(board.grid.placeOf(from));
  const [x2, y2] = centreOf(board.grid.placeOf(to));
  if (x1 === x2 || y1 === y2) sketch.line(x1 + 0.44 * Math.sign(x2 - x1), y1 + 0.44 * Math.sign(y2 - y1), x2, y2, BEAM);
  drawCross(sketch, board, to);
}

function drawArrow(sketch, grid, from, to) {
  const [x1, y1] = centreOf(grid.placeOf(from));
  const [x2, y2] = centreOf(grid.placeOf(to));
  const length = Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(x2 - x1) / length, (y2 - y1) / length];
  const short = (back, aside = 0) => [x2 - back * dx + aside * dy, y2 - back * dy - aside * dx];
  sketch.line(...short(length - 0.32), ...short(0.38), ARROW);
  sketch.polyline([short(0.54, -0.12), short(0.38), short(0.54, 0.12)], ARROW);
}

function drawSpot(sketch, { x, y, size }, digit, isFilled) {
  const radius = Math.min(0.28, size * 0.58);
  const [fill, ink] = isFilled ? ['evidence', 'paper'] : ['paper', 'evidence'];
  sketch.circle(x, y, radius, { layer: SPOT_LAYER, fill, stroke: 'evidence', width: 0.03 });
  sketch.text(x, y, digit, { layer: SPOT_LAYER, fill: ink, weight: 'bold', size: radius * 1.6 });
}

/** @param {import('../../engine/candidates/evidence.js').Pattern} pattern */
export function drawPattern(sketch, board, pattern) {
  const { beams = [], crosses = [], links = [], spots = [], ends = [], targets = [], letters = [] } = pattern;
  const { arrows = [], frames = [], supposed = [], sightLines = [] } = pattern;
  const notes = [...(pattern.notes ?? []), ...targets.map(({ cell, kept }) => [cell, kept])];
  const struck = [...(pattern.struck ?? []), ...targets.map((target) => [target.cell, target.struck])];
  const shown = new Map();
  for (const [cell, digits] of [...notes, ...struck]) shown.set(cell, shown.get(cell) | digits);
  for (const [cell, digit] of [...spots, ...supposed]) shown.set(cell, shown.get(cell) | (1 << digit));
  const slotOf = (_, cell, digit) => slotsFor(shown.get(cell))(board, cell, digit);
  const bold = (fill) => ({ layer: OVERLAY, fill, weight: 'bold' });

  for (const [from, to] of beams) drawBeam(sketch, board, from, to);
  for (const [from, to] of sightLines) drawSightLine(sketch, board.grid, from, to);
  for (const cell of crosses) drawCross(sketch, board, cell);
  for (const cell of shown.keys()) {
    cover(sketch, board, cell, targets.some((target) => target.cell === cell) ? 'hintTint' : 'evidenceTint', OVERLAY);
  }
  for (const [cell, digits] of notes) drawNotes(sketch, board, cell, digits, bold('evidence'), slotOf);
  for (const [cell, digit] of supposed) drawNotes(sketch, board, cell, 1 << digit, bold('whatIf'), slotOf);
  for (const [cell, digits] of struck) {
    drawStruck(sketch, board, cell, digits, { layer: OVERLAY, fill: 'ink', stroke: 'error' }, slotOf);
  }
  for (const { from, to, strong } of links) {
    const start = slotOf(board, ...from);
    const end = slotOf(board, ...to);
    sketch.line(start.x, start.y, end.x, end.y, strong ? STRONG_LINK : WEAK_LINK);
  }
  for (const [from, to] of arrows) drawArrow(sketch, board.grid, from, to);
  for (const cells of frames) drawFrame(sketch, board.grid, cells, FRAME);
  for (const spot of spots) drawSpot(sketch, slotOf(board, ...spot), spot[1], ends.includes(spot));
  for (const [cell, letter] of letters) {
    // Three candidates or more reach into the badge's corner, so it moves outwards.
    const shift = bitCount(shown.get(cell)) > 2 ? 0.12 : 0;
    const { x, y, w, h } = board.grid.placeOf(cell);
    drawBadge(sketch, { x: x + shift, y: y - shift, w, h }, letter);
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
