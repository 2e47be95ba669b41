import { NO, YES } from '../../engine/board.js';
import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { range } from '../../engine/lists.js';
import { given } from '../../engine/walk.js';
import { centreOf } from '../common/places.js';
import { OVERLAY } from '../common/sketch.js';
import { pairsOfCells } from './look.js';
import { together } from './pointers.js';

/** Shows that a room is closed: a bar on each way out that cannot be used, and a stop for each reason. */

const BAR = { layer: OVERLAY, stroke: 'error', width: 0.09 };
const BAR_REACH = 0.26;
const REASONS = ['taken', 'own', 'full', 'crossed'];

function reasonAgainst(board, pair, cell, other, edge) {
  const owner = pairsOfCells(board)[other];
  if (owner >= 0) return owner === pair ? 'own' : 'taken';
  return board.slots[edge] === NO && board.needs(cell) > 0 && board.needs(other) > 0 ? 'crossed' : 'full';
}

/** The ways out of a room that `pair` cannot use, which are all but its `doors`. */
export function wallsOf(board, room, doors, pair = -1) {
  return room
    .flatMap((cell) => range(4).map((way) => ({ cell, way, edge: board.edgesAt[cell * 4 + way] })))
    .filter(({ edge }) => edge >= 0 && board.slots[edge] !== YES && !doors.includes(edge))
    .map((wall) => ({ ...wall, other: board.across(wall.edge, wall.cell) }))
    .filter(({ other }) => !room.includes(other))
    .map((wall) => ({ ...wall, reason: reasonAgainst(board, pair, wall.cell, wall.other, wall.edge) }));
}

/** The ways from a room into any of `cells`. */
export const doorsOf = ({ freeSpace, edgesAt }, room, cells) =>
  room
    .flatMap((cell) => range(4).map((way) => cell * 4 + way))
    .filter((side) => cells.includes(freeSpace.beside[side]))
    .map((side) => edgesAt[side]);

export const drawBars = (board, walls) => (sketch) => {
  for (const { edge, way } of walls) {
    const [x, y] = centreOf(board.placeOfSlot(edge));
    const [across, down] = [BAR_REACH * STEP_Y[way], BAR_REACH * STEP_X[way]];
    sketch.line(x - across, y - down, x + across, y + down, BAR);
  }
};

/** `shown` is the room's own picture. A crossed way needs no bar. */
export const wallStops = (board, walls, shown) =>
  REASONS.flatMap((reason) => {
    const closed = walls.filter((wall) => wall.reason === reason);
    const marks =
      reason === 'crossed'
        ? { premises: closed.map(({ edge }) => edge) }
        : { draw: together(shown.draw, drawBars(board, closed)) };
    const values = { ...shown.values, count: closed.length };
    return closed.length > 0 ? [given(`walls.${reason}`, { ...shown, ...marks, values })] : [];
  });
