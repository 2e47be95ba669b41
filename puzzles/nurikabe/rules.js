import { blockRule, couldFill } from '../../engine/connectivity/blocks.js';
import { cutOffRule } from '../../engine/connectivity/connectedShade.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { everyCell } from '../../engine/stage.js';
import { cellsOfTarget, explainTarget } from './targets.js';
import { groups } from './islands.js';
import { explainRoom, hasRoom } from './reach.js';
import { everyIsland } from './room.js';
import { LAND } from './terrain.js';

/** Floods the cells that are not sea round a cell, and returns how many they are. */
const floodRoom = (board, cell) => board.flood.clear().add(cell).spread(board.slots, LAND);

function explainWalls(board, cell) {
  floodRoom(board, cell);
  const room = board.flood.list();
  return { premises: [...room, ...rimOf(board.grid, room)], area: room.map(board.grid.placeOf) };
}

/** Leaves the room in the flood. */
export function numbersInRoom(board, cell) {
  const { flood } = board;
  let numbers = 0;
  floodRoom(board, cell);
  for (let i = 0; i < flood.count; i++) if (board.hasNumber(flood.cells[i])) numbers++;
  return numbers;
}

const explainUnreached = (board, target) => ({
  premises: explainTarget(board, target, []),
  area: cellsOfTarget(board, target).map(board.grid.placeOf),
});

export const rules = [
  blockRule,
  {
    id: 'two-numbers',
    scope: everyIsland,
    find: (board, site) => !board.isIsland(board.islands[site]) && board.fail(),
    explain: (board, site) => ({ premises: board.cellsOf(board.groupOf[board.islands[site]]) }),
  },
  {
    id: 'too-big',
    scope: groups,
    find: (board, island) => board.isIsland(island) && board.needs(island) < 0 && board.fail(),
    explain: (board, island) => ({ values: { clue: board.clues[island] }, premises: board.cellsOf(island) }),
  },
  {
    id: 'too-small',
    scope: everyIsland,
    find(board, site) {
      const island = board.islands[site];
      return board.isGrowing(island) && floodRoom(board, island) < board.clues[island] && board.fail(island);
    },
    explain: (board, site, island) => ({ ...explainWalls(board, island), values: { clue: board.clues[island] } }),
  },
  cutOffRule,
  {
    id: 'no-number',
    scope: everyCell,
    find: (board, group) => board.isStray(group) && numbersInRoom(board, group) === 0 && board.fail(),
    explain: explainWalls,
  },
  {
    id: 'no-room',
    hidden: true,
    scope: everyIsland,
    find(board, site) {
      const island = board.islands[site];
      return board.isGrowing(island) && !hasRoom(board, island, -1) && board.fail(island);
    },
    explain(board, site, island) {
      const { area, premises } = explainRoom(board, island, -1);
      return { values: { clue: board.clues[island] }, area, premises };
    },
  },
  {
    id: 'unreachable',
    hidden: true,
    scope: everyCell,
    find: (board, group) => board.isStray(group) && board.reachMap.update().count[group] === 0 && board.fail(),
    explain: explainUnreached,
  },
  {
    id: 'pool-out-of-reach',
    hidden: true,
    lastResort: true,
    scope: everyCell,
    find: (board, block) =>
      couldFill(board, block) &&
      cellsOfTarget(board, block).every((cell) => board.reachMap.update().count[cell] === 0) &&
      board.fail(),
    explain: explainUnreached,
  },
];
