import { allAtOnce } from '../../engine/allAtOnce.js';
import { EITHER } from '../../engine/board.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { unique } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { aboutIsland, areaOfReach, describeIsland, explainRoom, fenceOf, fencesBefore, hasRoom } from './reach.js';
import { LAND, SEA } from './terrain.js';

/** Techniques that count how far islands can grow. */

/** A site is an index into `board.islands`. */
export const everyIsland = { count: (board) => board.islandCount };

const isBeyondReach = (board, cell) => cell >= 0 && board.slots[cell] === EITHER && board.reachMap.count[cell] === 0;

/** Floods the undecided cells that hang together with `start` and that no island reaches. */
function patchAround(board, start) {
  const { flood, grid } = board;
  flood.clear().add(start);
  for (let i = 0; i < flood.count; i++) {
    for (let side = flood.cells[i] * 4; side < flood.cells[i] * 4 + 4; side++) {
      if (isBeyondReach(board, grid.beside[side])) flood.add(grid.beside[side]);
    }
  }
  return flood;
}

export const outOfReach = {
  id: 'out-of-reach',
  tier: 2,
  sweeping: true,
  scope: wholeBoard,
  find(board) {
    const { count: reachedBy } = board.reachMap.update();
    const { slots, grid } = board;
    for (let cell = 0; cell < grid.size; cell++) {
      if (slots[cell] !== EITHER || reachedBy[cell] > 0) continue;
      const { cells, count } = patchAround(board, cell);
      for (let i = 0; i < count; i++) board.conclude(cells[i], SEA);
      if (board.step(cell)) return true;
    }
    return false;
  },
  explain(board, site, cell) {
    const patch = patchAround(board, cell).list();
    const { count, first } = board.reachMap;
    const nearest = unique(
      rimOf(board.grid, patch)
        .filter((next) => count[next] > 0)
        .map((next) => first[next]),
    );
    return {
      values: { count: patch.length },
      premises: [...fencesBefore(board, patch), ...nearest],
      isQuiet: true,
      area: nearest.flatMap((island) => areaOfReach(board, island)),
    };
  },
};

export const exactRoom = {
  id: 'exact-room',
  tier: 2,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (!board.isGrowing(island)) return false;
    const { cells, count } = board.reachMap.update().of(island);
    for (let i = 0; i < count && count === board.clues[island]; i++) board.conclude(cells[i], LAND);
    return board.step(island);
  },
  explain: (board, site, island) => ({
    ...aboutIsland(board, island, fenceOf(board, island)),
    area: areaOfReach(board, island),
  }),
};

export const needsRoom = {
  id: 'needs-room',
  tier: 3,
  simple: true,
  sweeping: true,
  scope: everyIsland,
  find(board, site) {
    const island = board.islands[site];
    if (!board.isGrowing(island)) return false;
    // Its reach, as a tree, clears every cell that has little behind it.
    const { cellsBehind } = board;
    const { cells, count, cameFrom } = board.reachMap.update().of(island);
    const spare = count - board.clues[island];
    for (let i = 0; i < count; i++) cellsBehind[cells[i]] = 0;
    for (let i = 0; i < count; i++) for (let cell = cells[i]; cell >= 0; cell = cameFrom[cell]) cellsBehind[cell]++;
    for (let i = 0; i < count && spare >= 0; i++) {
      const cell = cells[i];
      if (board.slots[cell] !== EITHER || cellsBehind[cell] <= spare || hasRoom(board, island, cell)) continue;
      board.conclude(cell, LAND);
      if (board.step(island, cell)) return true;
    }
    return false;
  },
  explain(board, site, island, cell) {
    const { area, premises, crosses, meetsStray } = explainRoom(board, island, cell);
    return {
      ...aboutIsland(board, island, premises, crosses),
      values: { ...describeIsland(board, island), count: area.length },
      key: meetsStray ? 'stray' : 'text',
      area,
    };
  },
};

export const needsRoomInEach = allAtOnce(needsRoom, (board, site, { premises }) =>
  aboutIsland(board, board.islands[site], premises),
);
