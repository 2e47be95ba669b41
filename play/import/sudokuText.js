import { toRows } from '../../engine/lists.js';
import { parsePuzzle } from './definition.js';
import { Refusal } from './refusal.js';

export const SIDE = 9;

const CELLS = /[\d._*xX?·•□-]/g;
const NO_PART_OF_A_GRID = /[^\d._*xX?·•□\s,;:|!+=[\]"'─-╿-]/;
const FIELDS = [/\t/, /,/, /;/];

/** Such as `------+-------+------`. Nine dashes alone are an empty row. */
export const isRuleLine = (line) =>
  /^[\s.:'*+|=─-╿-]+$/.test(line) && /[=─━═-]{3}|-\s*\+/.test(line) && line.replace(/[\s|]/g, '') !== '-'.repeat(SIDE);

/** The cells of a line of a grid, with 0 for a blank, or null if it is other text. */
export function cellsOfLine(line) {
  const plain = line.normalize('NFKC');
  if (NO_PART_OF_A_GRID.test(plain)) return null;
  // A spreadsheet leaves its empty cells empty.
  const fields = FIELDS.map((between) => plain.split(between)).find(
    (parts) => parts.length === SIDE && parts.every((part) => (part.match(CELLS) ?? []).length <= 1),
  );
  const symbols = fields?.map((field) => field.match(CELLS)?.[0]) ?? plain.match(CELLS);
  return symbols?.map((symbol) => Number(symbol) || 0) ?? null;
}

/** All 81 cells in one piece, among other text such as a URL or a rating. */
export function cellsWithin(line) {
  const run = line.match(/[\d.]{81,}/g)?.find(({ length }) => length === SIDE * SIDE);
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
