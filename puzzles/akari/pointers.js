import { YES } from '../../engine/board.js';
import { centreOf } from '../common/places.js';
import { MARK, SHADE } from '../common/sketch.js';
import { look } from './look.js';

/** A tint is hard to tell from light and does not show on a wall, so hints point with shapes. */

const ON_WALL = { layer: MARK, stroke: 'onWall', width: 0.05 };
const POINTER = { layer: MARK, stroke: 'whatIf', width: 0.06 };
const BEAM = { layer: SHADE, stroke: 'whatIf', width: 0.1, opacity: 0.4 };
const FORCED = { colour: 'whatIf', opacity: 0.45 };
const DIAMOND = [
  [0, -0.22],
  [0.22, 0],
  [0, 0.22],
  [-0.22, 0],
];

/** A step's `draw`: a ring in each dark cell that it speaks of, a diamond in each free cell, and a frame round each corridor. */
export const pointAt = (board, { rings = [], diamonds = [], corridors = [] }) => {
  const centre = (cell) => centreOf(board.grid.placeOf(cell));
  const frames = corridors.map((corridor) => board.cellsIn(corridor).map(board.grid.placeOf));
  return (sketch) => {
    for (const cell of rings) sketch.circle(...centre(cell), 0.3, POINTER);
    for (const [x, y] of diamonds.map(centre))
      sketch.polyline(
        DIAMOND.map(([dx, dy]) => [x + dx, y + dy]),
        POINTER,
        true,
      );
    for (const places of frames) {
      const [first, last] = [places[0], places[places.length - 1]];
      sketch.rect(first.x + 0.2, first.y + 0.2, last.x - first.x + 0.6, last.y - first.y + 0.6, POINTER, 0.3);
    }
  };
};

/** A step's `draw`: the light that a supposed bulb throws on a cell. */
export const showBeam = (board, bulb, cell) => (sketch) =>
  sketch.polyline([bulb, cell].map(board.grid.placeOf).map(centreOf), BEAM);

/** A step's `draw`: the bulbs that a supposed one would force. */
export const showForced = (board, cells) => (sketch) => {
  for (const cell of cells) look.drawFact(sketch, { board }, [cell, YES], FORCED);
};

const withOutlinedWalls = (board, told) => ({
  ...told,
  draw(sketch) {
    for (const { x, y } of (told.clues ?? []).map(board.grid.placeOf))
      sketch.rect(x + 0.13, y + 0.13, 0.74, 0.74, ON_WALL, 0.1);
    told.draw?.(sketch);
  },
});

/** The technique, with the numbers that it and its stops rest on outlined on their walls. */
export const outliningWalls = (technique) => ({
  ...technique,
  explain(board, ...witnesses) {
    const told = technique.explain(board, ...witnesses);
    return { ...withOutlinedWalls(board, told), walk: told.walk?.map((stop) => withOutlinedWalls(board, stop)) };
  },
});
