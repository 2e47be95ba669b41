import { rimOf } from './flood.js';

/** A corridor is a row of cells in which each has only one way on, so that a person follows it at a glance. */

/**
 * Follows one from a group's only `exit`, for at most `longest` cells, and leaves it in `flood`. It ends where it forks,
 * or beside a cell that `joins` it. The group's own cells are neither open nor joining.
 */
export function followCorridor(flood, exit, longest, isOpen, joins) {
  flood.clear().add(exit);
  while (flood.count < longest) {
    const cell = flood.cells[flood.count - 1];
    const around = Array.from(flood.beside.subarray(cell * 4, cell * 4 + 4)).filter((next) => next >= 0);
    const ways = around.filter((next) => isOpen(next) && !flood.has(next));
    if (ways.length !== 1 || around.some(joins)) break;
    flood.add(ways[0]);
  }
  return flood.list();
}

/** The cells that leave a corridor no other way. What lies round its last cell does not matter. */
export const wallsOf = (grid, corridor) => rimOf(grid, corridor.slice(0, -1));
