import { EITHER } from '../../engine/board.js';
import { followCorridor, wallsOf } from '../../engine/connectivity/corridor.js';
import { rimOf } from '../../engine/connectivity/flood.js';
import { BARRED, LAND, SEA } from './terrain.js';

/** Techniques that look no further than the cells beside a group of land. */

export const groups = {
  count: (board) => board.grid.size,
  wake({ groupOf, grid }, cell, stage) {
    if (groupOf[cell] >= 0) {
      stage.add(groupOf[cell]);
      return;
    }
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (grid.beside[side] >= 0) stage.add(groupOf[grid.beside[side]]);
    }
  },
};

const withRim = (board, group) => {
  const cells = board.cellsOf(group);
  return [...cells, ...rimOf(board.grid, cells)];
};

const homeOf = (board, group) => board.cellsOf(group).map(board.grid.placeOf);

export const islandComplete = {
  id: 'island-complete',
  tier: 1,
  scope: groups,
  sweeping: true,
  find(board, island) {
    if (!board.isIsland(island) || board.needs(island) !== 0) return false;
    const { cells, count } = board.exitsOf(island);
    for (let i = 0; i < count; i++) board.conclude(cells[i], SEA);
    return board.step();
  },
  explain: (board, island) => ({
    values: { count: board.clues[island] },
    premises: board.cellsOf(island),
    home: homeOf(board, island),
  }),
};

export const betweenIslands = {
  id: 'between-islands',
  tier: 1,
  scope: groups,
  sweeping: true,
  find(board, island) {
    if (!board.isIsland(island)) return false;
    const { cells, count } = board.exitsOf(island);
    for (let i = 0; i < count; i++) {
      if (board.claim[cells[i]] !== BARRED) continue;
      board.conclude(cells[i], SEA);
      if (board.step(cells[i])) return true;
    }
    return false;
  },
  explain(board, island, cell) {
    const other = board.groupsBeside(cell).find((group) => group !== island && board.hasNumber(group)) ?? island;
    return {
      values: { first: board.clues[island], second: board.clues[other] },
      premises: [...board.cellsOf(island), ...board.cellsOf(other)],
    };
  },
};

function takeOnlyExit(board, group) {
  const { cells, count } = board.exitsOf(group);
  if (count === 1) board.conclude(cells[0], LAND);
  return board.step();
}

export const islandExit = {
  id: 'island-exit',
  tier: 1,
  scope: groups,
  sweeping: true,
  find: (board, island) => board.isGrowing(island) && takeOnlyExit(board, island),
  explain: (board, island) => ({
    values: { clue: board.clues[island], count: board.needs(island) },
    premises: withRim(board, island),
    home: homeOf(board, island),
  }),
};

export const strayExit = {
  id: 'stray-exit',
  tier: 1,
  scope: groups,
  sweeping: true,
  find: (board, group) => board.isStray(group) && takeOnlyExit(board, group),
  explain: (board, group) => ({ premises: withRim(board, group), home: homeOf(board, group) }),
};

function corridorFrom(board, group, longest) {
  const { slots, groupOf } = board;
  const { cells, count } = board.exitsOf(group);
  if (count !== 1) return [];
  const joins = (next) => slots[next] === LAND && groupOf[next] !== group;
  return followCorridor(board.way, cells[0], longest, (next) => slots[next] === EITHER, joins);
}

/** The shortcut for stray land's only exit, cell after cell. */
export const strayCorridor = {
  ...strayExit,
  find(board, group) {
    const corridor = board.isStray(group) ? corridorFrom(board, group, Infinity) : [];
    if (corridor.length > 1) for (const cell of corridor) board.conclude(cell, LAND);
    return board.step(corridor);
  },
  explain: (board, group, corridor) => ({
    key: 'corridor',
    premises: [...withRim(board, group), ...wallsOf(board.grid, corridor)],
  }),
};

/** The same for an island. If that finishes it, the sea surrounds it too. */
export const islandCorridor = {
  ...islandExit,
  find(board, island) {
    const corridor = board.isGrowing(island) ? corridorFrom(board, island, board.needs(island)) : [];
    const isFinished = corridor.length === board.needs(island);
    const shore = isFinished ? rimOf(board.grid, corridor).filter((cell) => board.slots[cell] === EITHER) : [];
    if (corridor.length + shore.length < 2) return false;
    for (const cell of corridor) board.conclude(cell, LAND);
    for (const cell of shore) board.conclude(cell, SEA);
    return board.step(corridor, shore.length > 0);
  },
  explain: (board, island, corridor, hasShore) => ({
    key: hasShore ? 'finishes' : 'corridor',
    values: { clue: board.clues[island], needs: board.needs(island) },
    premises: [...withRim(board, island), ...wallsOf(board.grid, corridor)],
  }),
};

/** The size of the group that a cell would make if it were land. */
function joinedSize({ grid: { beside }, groupOf, sizeOf }, cell) {
  let size = 1;
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    let group = beside[side] < 0 ? -1 : groupOf[beside[side]];
    for (let earlier = cell * 4; earlier < side; earlier++) {
      if (beside[earlier] >= 0 && groupOf[beside[earlier]] === group) group = -1;
    }
    if (group >= 0) size += sizeOf[group];
  }
  return size;
}

export const tooBig = {
  id: 'too-big',
  tier: 2,
  scope: groups,
  sweeping: true,
  find(board, group) {
    if (board.groupOf[group] !== group) return false;
    const { cells, count } = board.exitsOf(group);
    for (let i = 0; i < count; i++) {
      const island = board.claim[cells[i]];
      if (island < 0 || !board.isGrowing(island) || joinedSize(board, cells[i]) <= board.clues[island]) continue;
      board.conclude(cells[i], SEA);
      if (board.step(cells[i], island)) return true;
    }
    return false;
  },
  explain: (board, group, cell, island) => ({
    values: { clue: board.clues[island], size: joinedSize(board, cell) },
    premises: board.groupsBeside(cell).flatMap((joined) => board.cellsOf(joined)),
  }),
};

export const lastCellCorner = {
  id: 'last-cell-corner',
  tier: 2,
  scope: groups,
  sweeping: true,
  find(board, island) {
    if (!board.isIsland(island) || board.needs(island) !== 1) return false;
    const { cells, count } = board.exitsOf(island);
    const { rowOf, columnOf, cellAt } = board.grid;
    const first = cells[0];
    const second = cells[1];
    if (count !== 2 || Math.abs((rowOf[first] - rowOf[second]) * (columnOf[first] - columnOf[second])) !== 1)
      return false;
    const corner = cellAt(columnOf[first], rowOf[second]);
    const opposite = first + second - corner;
    if (board.slots[corner] === EITHER) board.conclude(corner, SEA);
    if (board.slots[opposite] === EITHER) board.conclude(opposite, SEA);
    return board.step();
  },
  explain: (board, island) => ({
    values: { clue: board.clues[island] },
    premises: withRim(board, island),
    home: homeOf(board, island),
    area: board.exitsOf(island).list().map(board.grid.placeOf),
  }),
};

export const surrounded = {
  id: 'surrounded',
  tier: 1,
  scope: {
    count: groups.count,
    wake({ slots, grid }, cell, stage) {
      if (slots[cell] !== SEA) return;
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        if (grid.beside[side] >= 0 && slots[grid.beside[side]] === EITHER) stage.add(grid.beside[side]);
      }
    },
  },
  find(board, cell) {
    const { slots, grid } = board;
    if (slots[cell] !== EITHER) return false;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (grid.beside[side] >= 0 && slots[grid.beside[side]] !== SEA) return false;
    }
    board.conclude(cell, SEA);
    return board.step();
  },
  explain: (board, cell) => ({ premises: board.grid.neighboursOf(cell) }),
};
