import { bitIndexes } from '../../engine/bits.js';
import { drawNotesOf } from '../common/digitLook.js';
import { textRows } from '../common/format.js';
import { CLUE_TEXT, drawBorders, drawGrid, fillCell, noMargins, PEN_TEXT, writeInCell } from '../common/parts.js';
import { CLUE, GROUND, MARK } from '../common/sketch.js';
import { wallsOf } from '../common/walls.js';

const TINTS = 8;
const WALL = { layer: MARK, stroke: 'pen', width: 0.1 };
const MOST_STRUCK_SHOWN = 3;

const sized = (paint, number) => (number > 99 ? { ...paint, size: 0.4 } : paint);

const struckIn = (board, mask) => bitIndexes(board.openMask & ~mask);

/** Numbers that a cell cannot hold, small and struck through, along its top. */
function drawStruck(sketch, board, cell, mask, colour) {
  const { x, y } = board.grid.placeOf(cell);
  struckIn(board, mask)
    .slice(-MOST_STRUCK_SHOWN)
    .forEach((number, index) => {
      const at = x + 0.23 + 0.27 * index;
      sketch.text(at, y + 0.26, number, { layer: CLUE, fill: colour, size: 0.3 });
      sketch.line(at - 0.11, y + 0.36, at + 0.11, y + 0.16, { layer: CLUE, stroke: colour, width: 0.025 });
    });
}

export const look = {
  accent: 'teal',
  margins: noMargins,

  icon(sketch, colour) {
    const stroke = { layer: MARK, stroke: colour, width: 0.07 };
    const digit = { layer: CLUE, fill: colour, size: 0.34, weight: 'bold' };
    sketch.rect(0.05, 0.05, 0.9, 0.9, stroke, 0.06);
    sketch.line(0.5, 0.5, 0.95, 0.5, stroke);
    sketch.line(0.5, 0.5, 0.5, 0.95, stroke);
    sketch.text(0.28, 0.28, 3, digit);
    sketch.text(0.72, 0.28, 3, digit);
    sketch.text(0.28, 0.72, 3, digit);
    sketch.text(0.72, 0.73, 1, digit);
  },

  /** A group of the right size is tinted and closed in. Before that, borders show only between different numbers. */
  draw(sketch, { puzzle, board, marks, notes, walls }) {
    const { numbers, grid, clues } = board;
    const isComplete = (cell) => numbers[cell] > 0 && board.sizeAt(cell) === numbers[cell];
    drawGrid(sketch, puzzle);
    for (let cell = 0; cell < grid.size; cell++) {
      if (isComplete(cell)) fillCell(sketch, grid, cell, { layer: GROUND, fill: `tint${numbers[cell] % TINTS}` });
      if (clues[cell] > 0) writeInCell(sketch, grid, cell, clues[cell], sized(CLUE_TEXT, clues[cell]));
      else if (marks[cell] > 0) writeInCell(sketch, grid, cell, marks[cell], sized(PEN_TEXT, marks[cell]));
      else drawNotesOf(sketch, { grid, highest: 9 }, cell, notes[cell]);
    }
    for (const { place } of wallsOf(walls, grid))
      sketch.line(place.x, place.y, place.x + place.w, place.y + place.h, WALL);
    const divides = (a, b) =>
      numbers[a] !== numbers[b] && ((numbers[a] > 0 && numbers[b] > 0) || isComplete(a) || isComplete(b));
    drawBorders(sketch, grid, divides);
  },

  drawFact(sketch, { board }, [slot, mask], { colour, opacity }) {
    const [cell, number] = board.markOfFact(slot, mask) ?? [slot, 0];
    if (board.numbers[cell] !== 0) return;
    if (number === 0) drawStruck(sketch, board, cell, mask, colour);
    else writeInCell(sketch, board.grid, cell, number, sized({ ...PEN_TEXT, fill: colour, opacity }, number));
  },

  describe({ board }, cell) {
    const number = board.numbers[cell];
    if (number === 0) return [];
    const size = board.sizeAt(cell);
    const group = { key: size === number ? 'complete' : 'group', values: { number, size } };
    return board.clues[cell] > 0 ? [{ key: 'given', values: { number } }, group] : [group];
  },

  text: ({ givens }, solution) => textRows((solution ?? givens).cells.map((row) => row.map((number) => number ?? '·'))),
};
