import { LAND, SEA } from './terrain.js';

/** Second solutions that differ from a planted chart in one cell of one island. Most bad drafts show this way, without a solve. */

function touches({ cells, grid: { beside } }, cell, terrain) {
  for (let side = cell * 4, end = side + 4; side < end; side++)
    if (beside[side] >= 0 && cells[beside[side]] === terrain) return true;
  return false;
}

/** Whether the chart keeps to the rules if the island at `home`, which has `lost` a cell, takes `gained`. */
function survivesSwap(chart, home, lost, gained, seaSize) {
  const { cells, flood } = chart;
  cells[gained] = LAND;
  const isLegal =
    touches(chart, gained, LAND) &&
    touches(chart, lost, SEA) &&
    !chart.isInPool(lost) &&
    chart.islandAt(home) === chart.clues[home] &&
    flood.clear().add(lost).spread(cells, SEA) === seaSize;
  cells[gained] = SEA;
  return isLegal;
}

/** Floods `chart.shore` with the sea cells that touch `chart.island` and no other. */
function findShore({ cells, island, shore, grid: { beside } }) {
  const { stamps, stamp, count } = island;
  shore.clear();
  for (let i = 0; i < count * 4; i++) {
    const next = beside[island.cells[i >> 2] * 4 + (i & 3)];
    let isFree = next >= 0 && cells[next] === SEA;
    for (let side = next * 4, end = side + 4; isFree && side < end; side++) {
      const other = beside[side];
      isFree = other < 0 || cells[other] === SEA || stamps[other] === stamp;
    }
    if (isFree) shore.add(next);
  }
}

/** Whether moving one cell of the island at `home` gives a second solution. */
export function canShift(chart, home, seaSize) {
  const { cells, island, shore } = chart;
  const { rowOf, columnOf } = chart.grid;
  const size = island.clear().add(home).spread(cells, LAND);
  findShore(chart);
  let isFound = false;
  for (let i = 1; i < size && !isFound && shore.count > 0; i++) {
    const lost = island.cells[i];
    cells[lost] = SEA;
    // Only a cell next to the lost one can break a pool that it leaves.
    const farthest = chart.isInPool(lost) ? 1 : Infinity;
    for (let j = 0; j < shore.count && !isFound; j++) {
      const gained = shore.cells[j];
      const across = columnOf[gained] - columnOf[lost];
      const down = rowOf[gained] - rowOf[lost];
      if (across * across > farthest || down * down > farthest) continue;
      isFound = survivesSwap(chart, home, lost, gained, seaSize);
    }
    cells[lost] = LAND;
  }
  return isFound;
}
