import { NO, YES } from '../../engine/board.js';
import { DOWN, RIGHT } from '../../engine/grid.js';
import { range } from '../../engine/lists.js';
import { BORDER, CLUE_TEXT, drawBorders, drawGrid, noMargins, SHADED, writeInCell } from '../common/parts.js';
import { helperDot, shadeFactDrawer, shadeText } from '../common/shadeLook.js';
import { GRID, MARK } from '../common/sketch.js';
import { LETTERS } from './tetrominoes.js';

// Shading stops short of a region's border, which would otherwise be lost in it.
const INSET = 0.1;
const SIDE = 1 - 2 * INSET;
const REGION_BORDER = { ...BORDER, width: 0.07 };
const LETTER = { ...CLUE_TEXT, fill: 'onHue', size: 0.46 };
const SHAPE_FILLS = ['hue0', 'hue1', 'hue5', 'hue3'];
const SIDE_KEYS = ['borderAbove', 'borderRight', 'borderBelow', 'borderLeft'];

function drawTiles(sketch, board, region) {
  const { grid } = board;
  const shape = board.finishedShape(region);
  const paint = { ...SHADED, layer: GRID, fill: shape < 0 ? SHADED.fill : SHAPE_FILLS[shape] };
  const shaded = board.shadedCellsIn(region);
  for (const cell of shaded) {
    const { x, y } = grid.placeOf(cell);
    const joins = (direction) => shaded.includes(grid.beside[cell * 4 + direction]);
    // A tile is apart from its joins, so that a try can draw it in another ink than its neighbour.
    sketch.rect(x + INSET, y + INSET, SIDE, SIDE, paint, INSET);
    if (joins(RIGHT)) sketch.rect(x + 1 - 2 * INSET, y + INSET, 4 * INSET, SIDE, paint);
    if (joins(DOWN)) sketch.rect(x + INSET, y + 1 - 2 * INSET, SIDE, 4 * INSET, paint);
  }
  if (shape >= 0) writeInCell(sketch, grid, shaded[1], LETTERS[shape], LETTER);
}

export const look = {
  accent: 'violet',
  margins: noMargins,

  icon(sketch, colour) {
    const solid = { layer: MARK, fill: colour };
    sketch.rect(0.06, 0.08, 0.24, 0.84, solid, 0.04);
    sketch.rect(0.06, 0.68, 0.54, 0.24, solid, 0.04);
    sketch.rect(0.7, 0.08, 0.24, 0.84, solid, 0.04);
    sketch.rect(0.4, 0.36, 0.54, 0.24, solid, 0.04);
  },

  draw(sketch, { board, puzzle, marks }) {
    const { grid, regionOf } = board;
    drawGrid(sketch, puzzle, REGION_BORDER);
    drawBorders(sketch, grid, (cell, other) => regionOf[cell] !== regionOf[other], REGION_BORDER);
    for (let region = 0; region < board.regionCount; region++) drawTiles(sketch, board, region);
    marks.forEach((mark, cell) => mark === NO && helperDot(sketch, grid.columnOf[cell] + 0.5, grid.rowOf[cell] + 0.5));
  },

  drawFact: shadeFactDrawer(helperDot, 0.6),

  describe({ board }, cell) {
    const { regionOf, grid } = board;
    const region = regionOf[cell];
    const shape = board.slots[cell] === YES ? board.finishedShape(region) : -1;
    const borders = range(4).filter((direction) => regionOf[grid.beside[cell * 4 + direction]] !== region);
    return [
      { key: 'region', values: { region: region + 1, size: board.sizeOf[region], shaded: board.shadedIn[region] } },
      ...(shape < 0 ? [] : [{ key: 'shape', values: { shape: LETTERS[shape] } }]),
      ...borders.map((direction) => ({ key: SIDE_KEYS[direction], values: {} })),
    ];
  },

  text: (puzzle, solution) =>
    shadeText(puzzle, solution, (x, y, symbol) => `${puzzle.givens.regions[y][x]}${solution ? symbol : ''}`),
};
