import { parsePuzzle } from './definition.js';
import { hasLink, readLink } from './link.js';
import { Refusal } from './refusal.js';
import {
  cellsOfLine,
  cellsWithin,
  isDashes,
  isRuleLine,
  SIDE,
  sudokuOfCells,
  sudokuOfRows,
  withoutDashRules,
} from './sudokuText.js';

/** @typedef {{line: number, puzzle?: object, refusal?: Refusal}} Entry A puzzle that starts on a line, or why there is none. */

// Twenty times the longest line that a 30×30 board needs.
export const LONGEST_LINE = 1_000_000;
const LONGEST_JSON = 20 * LONGEST_LINE;
// A line with more cells than this is meant as a whole grid, and not as one row.
const LONGEST_ROW = 2 * SIDE;
const CODE_FENCE = /^```\w*$/;

function entryOf(line, read) {
  try {
    return { line, puzzle: read() };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { line, refusal };
    throw refusal;
  }
}

const refused = (line, key, values) => ({ line, refusal: new Refusal(key, values) });

function entriesOfJson(line, text) {
  let json;
  try {
    json = JSON.parse(text);
  } catch ({ message }) {
    return [refused(line, 'notJson', { message })];
  }
  if (Array.isArray(json) && Array.isArray(json[0]))
    return [entryOf(line, () => sudokuOfRows(json.map((row) => [row].flat())))];
  if (Array.isArray(json) && json.length === 0) return [refused(line, 'unknown')];
  return [json].flat().map((one) => entryOf(line, () => parsePuzzle(one)));
}

function depthOf(text) {
  const brackets = text.replace(/"[^"]*"/g, '').replace(/[^[\]{}]+/g, '');
  return 2 * brackets.replace(/[\]}]/g, '').length - brackets.length;
}

/** Only an indented line, or one that the line before it calls for, can be more of the same JSON. */
const continuesJson = (last, line) => /^[\s\]},:"]/.test(line) || /[[{,:]$/.test(last);

/** What stands alone on a line, if anything does. */
function entriesOfLine(line, text) {
  if (text.startsWith('{')) return entriesOfJson(line, text);
  if (hasLink(text)) return [entryOf(line, () => readLink(text))];
  const cells = cellsWithin(text) ?? cellsOfLine(text);
  return cells?.length > LONGEST_ROW ? [entryOf(line, () => sudokuOfCells(cells))] : null;
}

/**
 * Reads puzzles as people pass them round: JSON on one line or many, a Sudoku as one line or nine, and links. `take` is given
 * each line in turn and `end` follows the last. Both return the entries that are complete.
 */
export function createReader() {
  let number = 0;
  let json = null;
  let grid = null;

  function endJson() {
    const { line, lines } = json;
    json = null;
    const entries = entriesOfJson(line, lines.map(({ text }) => text).join('\n'));
    if (entries[0].refusal?.key !== 'notJson') return entries;
    // A line that was cut short must not take the whole puzzles after it along.
    const later = lines.slice(1).flatMap((other) => entriesOfLine(other.line, other.text) ?? []);
    return [...entries, ...later.filter(({ puzzle }) => puzzle)];
  }

  function endGrid() {
    const { line, rows } = grid;
    grid = null;
    if (rows.every(({ text }) => isDashes(text))) return [];
    return [entryOf(line, () => sudokuOfRows(rows.map(({ cells }) => cells)))];
  }

  const end = () => (json ? endJson() : grid ? endGrid() : []);

  function takeJson(text) {
    json ??= { line: number, lines: [], depth: 0, length: 0 };
    json.lines.push({ line: number, text });
    json.depth += depthOf(text);
    json.length += text.length;
    return json.depth <= 0 || json.length > LONGEST_JSON ? endJson() : [];
  }

  function takeRow(row) {
    grid ??= { line: number, rows: [] };
    grid.rows = withoutDashRules([...grid.rows, row]);
    return grid.rows.length === SIDE ? endGrid() : [];
  }

  function take(whole) {
    number++;
    if (whole.length > LONGEST_LINE) return [...end(), refused(number, 'tooLong', { most: LONGEST_LINE })];
    // Trimming also takes off a byte-order mark.
    const text = whole.trim();
    if (json && text === '') return [];
    if (json && continuesJson(json.lines[json.lines.length - 1].text, whole)) return takeJson(text);
    const before = json ? endJson() : [];
    const cells = isRuleLine(text) || /^\[\s*\[/.test(text) ? null : cellsOfLine(whole);
    if (cells && cells.length <= LONGEST_ROW) return [...before, ...takeRow({ text, cells })];
    if (text === '' || isRuleLine(text) || CODE_FENCE.test(text)) return before;
    const earlier = [...before, ...end()];
    if (/^(\{|\[\s*([[{]|\]?$))/.test(text)) return [...earlier, ...takeJson(text)];
    return [
      ...earlier,
      ...(entriesOfLine(number, text) ?? [refused(number, text.includes('\0') ? 'encoding' : 'unknown')]),
    ];
  }

  return { take, end };
}

/** The one puzzle in pasted text, which may have a title or a greeting round it. Throws a Refusal. */
export function readPuzzle(text) {
  if (text.trim() === '') throw new Refusal('empty');
  const reader = createReader();
  const entries = [...text.split(/\r\n?|\n/).flatMap(reader.take), ...reader.end()];
  const puzzles = entries.filter(({ puzzle }) => puzzle);
  if (puzzles.length > 1) throw new Refusal('several', { count: puzzles.length });
  // With a tenth row, such as one of column numbers, the first nine are not the grid.
  const extraRows = puzzles.length === 1 && entries.find(({ refusal }) => refusal?.key === 'sudoku.rows')?.refusal;
  if (extraRows) throw new Refusal('sudoku.rows', { count: SIDE + extraRows.values.count });
  if (puzzles.length === 1) return puzzles[0].puzzle;
  throw entries.find(({ refusal }) => refusal.key !== 'unknown')?.refusal ?? new Refusal('unknown');
}
