import { toRows } from '../../engine/lists.js';
import { parsePuzzle } from './definition.js';
import { Refusal } from './refusal.js';

export const SIDE = 9;

const CELLS = /[\d._*xX?·•□-]/g;
const NO_PART_OF_A_GRID = /[^\d._*xX?·•□\s,;:|!+=[\]"'─-╿-]/;
const FIELDS = [/\t/, /,/, /;/];

export const isDashes = (line) => line.replace(/[\s|]/g, '') === '-'.repeat(SIDE);

/** Such as `------+-------+------`. Nine dashes alone are an empty row. */
export const isRuleLine = (line) =>
  /^[\s.:'*+|=─-╿-]+$/.test(line) && /[=─━═-]{3}|-\s*\+/.test(line) && !isDashes(line);

/** Where a grid writes its blanks in another way, a line of nine dashes only parts its boxes. */
export function withoutDashRules(rows) {
  const hasOtherBlanks = rows.some(({ text, cells }) => cells.includes(0) && !text.includes('-'));
  return hasOtherBlanks ? rows.filter(({ text }) => !isDashes(text)) : rows;
}

/** The cells of a line of a grid, with 0 for a blank, or null if it is other text. */
export function cellsOfLine(line) {
  const plain = line.normalize('NFKC');
  if (NO_PART_OF_A_GRID.test(plain)) return null;
  // A spreadsheet leaves its empty cells empty, and may end a row with a separator.
  const trimmed = (parts) => (parts[SIDE]?.trim() === '' && parts.length === SIDE + 1 ? parts.slice(0, SIDE) : parts);
  const fields = FIELDS.map((between) => trimmed(plain.split(between))).find(
    (parts) => parts.length === SIDE && parts.every((part) => (part.match(CELLS) ?? []).length <= 1),
  );
  const symbols = fields?.map((field) => field.match(CELLS)?.[0]) ?? plain.match(CELLS);
  return symbols?.map((symbol) => Number(symbol) || 0) ?? null;
}

/** All 81 cells in one piece, among other text such as a URL or a rating. */
export function cellsWithin(line) {
  // A phone's keyboard joins three dots into one sign. A dot after 81 digits ends a sentence.
  const runs = line.normalize('NFKC').match(/[\d.]{81,}/g) ?? [];
  const run = runs.map((each) => each.replace(/^(\d{81})\.$/, '$1')).find(({ length }) => length === SIDE * SIDE);
  return run ? cellsOfLine(run) : null;
}

export function sudokuOfCells(cells) {
  if (cells.length !== SIDE * SIDE) throw new Refusal('sudoku.cells', { count: cells.length });
  const givens = { cells: toRows(SIDE, SIDE, (cell) => cells[cell]), boxWidth: 3, boxHeight: 3 };
  return parsePuzzle({ type: 'sudoku', width: SIDE, height: SIDE, givens });
}

export function sudokuOfRows(rows) {
  const odd = rows.findIndex(({ length }) => length !== SIDE);
  if (odd >= 0) throw new Refusal('sudoku.row', { row: odd + 1, count: rows[odd].length });
  if (rows.length !== SIDE) throw new Refusal('sudoku.rows', { count: rows.length });
  return sudokuOfCells(rows.flat());
}
