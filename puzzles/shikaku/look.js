import { NO, YES } from '../../engine/board.js';
import { numberOfCode } from '../../engine/codes.js';
import { toRows } from '../../engine/lists.js';
import { textRows } from '../common/format.js';
import { CLUE_TEXT, drawGrid, FINISHED_CLUE_TEXT, noMargins, writeInCell } from '../common/parts.js';
import { centreOf, contains, drawPlace, grow, overlap } from '../common/places.js';
import { CLUE, GROUND, MARK } from '../common/sketch.js';
import { cellsIn, NOBODY } from './board.js';

const TINTS = 8;
const INSET = 0.06;
const OUTLINE = { layer: MARK, stroke: 'pen', width: 0.06 };
const AREA_TEXT = { layer: CLUE, fill: 'pen', size: 0.32, weight: 'bold' };
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** A number's tint follows from where it stands, so that it never changes and near numbers seldom share one. */
const tintOf = (board, number) => `tint${(board.indexOfNumber[number] * 3) % TINTS}`;

/** In the corner of the rectangle's last cell that has no number. */
function drawArea(sketch, board, place, area) {
  const cells = cellsIn(board.grid, place).reverse();
  const { x, y } = board.grid.placeOf(cells.find((cell) => !board.isNumber(cell)) ?? cells[0]);
  sketch.text(x + 0.66, y + 0.72, area, AREA_TEXT);
}

/** A small copy of the owner's number, and a stub that points at it. */
function drawOwner(sketch, board, cell, number, colour, opacity) {
  const [x, y] = centreOf(board.grid.placeOf(cell));
  const [towardX, towardY] = centreOf(board.grid.placeOf(number));
  const length = Math.hypot(towardX - x, towardY - y);
  const [dx, dy] = [(towardX - x) / length, (towardY - y) / length];
  const stub = { layer: MARK, stroke: colour, width: 0.05, opacity };
  sketch.line(x + dx * 0.27, y + dy * 0.27, x + dx * 0.48, y + dy * 0.48, stub);
  sketch.text(x, y, board.clues[number], { layer: CLUE, fill: colour, size: 0.36, weight: 'bold', opacity });
}

function drawUnmarked(sketch, place, colour, opacity) {
  drawPlace(sketch, place, { layer: MARK, fill: colour, opacity: 0.3 * opacity }, INSET);
  drawPlace(sketch, place, { layer: MARK, stroke: colour, width: 0.06, opacity }, INSET);
}

/** Crosses stand in the corners, where they hide no number. */
function drawRuledOut(sketch, place, colour, opacity) {
  const { x, y, w, h } = grow(place, -0.2);
  sketch.rect(x, y, w, h, { layer: MARK, stroke: colour, width: 0.04, opacity });
  const cross = { layer: MARK, stroke: colour, width: 0.08 };
  for (const cornerX of [x, x + w]) for (const cornerY of [y, y + h]) sketch.cross(cornerX, cornerY, 0.12, cross);
}

function drawFact(sketch, { board }, [slot, mask], { colour, opacity }) {
  const place = board.placeOfSlot(slot);
  if (slot >= board.answerCount)
    drawOwner(sketch, board, slot - board.answerCount, numberOfCode(mask), colour, opacity);
  else if (mask === YES) drawUnmarked(sketch, place, colour, opacity);
  else if (mask === NO) drawRuledOut(sketch, place, colour, opacity);
}

/** A claim shows until a rectangle is drawn over it. */
function drawClaims(sketch, { board, claims }, rectangles) {
  claims.forEach((claim, cell) => {
    if (claim === 0 || board.isNumber(cell) || rectangles.some(({ place }) => overlap(place, board.grid.placeOf(cell))))
      return;
    drawOwner(sketch, board, cell, claim - 1, 'helper');
  });
}

export const look = {
  accent: 'rust',
  margins: noMargins,

  icon(sketch, colour) {
    const stroke = { layer: MARK, stroke: colour, width: 0.08 };
    sketch.rect(0.08, 0.08, 0.3, 0.84, stroke, 0.05);
    sketch.rect(0.54, 0.7, 0.38, 0.22, stroke, 0.05);
    sketch.rect(0.5, 0.04, 0.46, 0.54, { layer: MARK, fill: colour }, 0.08);
  },

  draw(sketch, view) {
    const { puzzle, board } = view;
    const rectangles = board.playersRectangles();
    drawGrid(sketch, puzzle);
    for (const { place, numbers, area, fits } of rectangles) {
      if (fits) drawPlace(sketch, place, { layer: GROUND, fill: tintOf(board, numbers[0]) }, INSET);
      else drawArea(sketch, board, place, area);
      drawPlace(sketch, place, OUTLINE, INSET);
    }
    drawClaims(sketch, view, rectangles);
    board.clues.forEach((clue, cell) => {
      if (!board.isNumber(cell)) return;
      writeInCell(sketch, board.grid, cell, clue, board.drawn[cell] === NOBODY ? CLUE_TEXT : FINISHED_CLUE_TEXT);
    });
  },

  drawFact,

  describe(view, cell) {
    const { board, claims } = view;
    const around = board.playersRectangles().find(({ place }) => contains(place, board.grid.placeOf(cell)));
    const owner = claims[cell] - 1;
    return [
      board.isNumber(cell) && { key: 'clue', values: { clue: board.clues[cell] } },
      around?.fits && { key: 'inside', values: { clue: around.area, ...board.grid.addressOf(around.numbers[0]) } },
      !around && owner >= 0 && { key: 'owned', values: { clue: board.clues[owner], ...board.grid.addressOf(owner) } },
    ].filter(Boolean);
  },

  text({ width, height, givens }, solution) {
    const [clues, ids] = [givens.cells.flat(), solution?.regions.flat() ?? []];
    const letterOf = (cell) => (Number.isInteger(ids[cell]) ? LETTERS[ids[cell] % LETTERS.length] : '·');
    return textRows(
      toRows(width, height, (cell) => `${clues[cell] ?? ''}${clues[cell] && !solution ? '' : letterOf(cell)}`),
    );
  },
};
