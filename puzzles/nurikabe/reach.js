import { Flood, rimOf } from '../../engine/connectivity/flood.js';
import { unique } from '../../engine/lists.js';
import { pointingOut } from '../common/arrangements.js';
import { LAND, UNCLAIMED } from './terrain.js';

/** In place of one blocked cell: all of `board.footprint`. */
export const FOOTPRINT = -2;

/** The cells that one island could grow to, each with the fewest further cells that getting there takes. */
export class Reach extends Flood {
  constructor(board) {
    super(board.grid);
    this.board = board;
    this.cost = new Int32Array(board.grid.size);
    this.cameFrom = new Int32Array(board.grid.size);
    this.queue = [];
    this.island = -1;
  }

  begin(island) {
    this.island = island;
    this.stamp++;
    this.count = 0;
    return this;
  }

  /** Adds a starting cell, which must be a new one. */
  setOutFrom(cell, cost) {
    this.stamps[cell] = this.stamp;
    this.cost[cell] = cost;
    this.cameFrom[cell] = -1;
    this.queue[this.count] = this.cells[this.count++] = cell;
  }

  /** What it costs to take a cell. Stray land comes whole. */
  priceOf(cell) {
    const group = this.board.groupOf[cell];
    return group < 0 ? 1 : group === this.island ? 0 : this.board.sizeOf[group];
  }

  /** Goes on from the starting cells, never through `blocked`. */
  explore(blocked) {
    const { board, beside, queue, cost, cameFrom, cells, island, stamps, stamp } = this;
    const { groupOf, sizeOf, claim } = board;

    const { stamps: footprint, stamp: inFootprint } = board.footprint;
    const needs = board.needs(island);
    let { count } = this;
    let queued = count;
    for (let head = 0; head < queued; head++) {
      const cell = queue[head];
      const group = groupOf[cell];
      const spent = cost[cell];
      if (spent === needs && group < 0 && claim[cell] !== island) continue;
      for (let side = cell * 4, end = side + 4; side < end; side++) {
        const next = beside[side];
        if (next < 0) continue;
        const holder = claim[next];
        if ((holder !== UNCLAIMED && holder !== island) || next === blocked) continue;
        const nextGroup = groupOf[next];
        const total = spent + (nextGroup < 0 ? 1 : nextGroup === group || nextGroup === island ? 0 : sizeOf[nextGroup]);
        if (total > needs || (blocked === FOOTPRINT && footprint[next] === inFootprint)) continue;
        if (stamps[next] !== stamp) {
          stamps[next] = stamp;
          cells[count++] = next;
        } else if (cost[next] <= total) continue;
        cost[next] = total;
        cameFrom[next] = cell;
        queue[queued++] = next;
      }
    }
    this.count = count;
    board.analysed += queued;
    return this;
  }

  measure(island, blocked = -1) {
    const { nextInGroup } = this.board;
    this.begin(island);
    let cell = island;
    do {
      this.setOutFrom(cell, 0);
      cell = nextInGroup[cell];
    } while (cell !== island);
    return this.explore(blocked);
  }
}

/** The cells that an island could spread to, avoiding one, until they are enough: `board.room`, or `board.reach` if stray land may be too large to join. */
function roomOf(board, island, blocked) {
  const { room, clues, footprint, groupOf } = board;
  const count = room.fill(island, island, clues[island], 0, blocked, blocked === FOOTPRINT ? footprint : null);
  board.analysed += count;
  for (let i = board.sizeOf[island]; i < count && count === clues[island]; i++) {
    if (groupOf[room.cells[i]] >= 0 && board.sizeOf[groupOf[room.cells[i]]] > 1)
      return board.reach.measure(island, blocked);
  }
  return room;
}

export const hasRoom = (board, island, blocked) => roomOf(board, island, blocked).count >= board.clues[island];

/** For each cell, how many growing islands can reach it, and the first and last of them. */
export class ReachMap {
  constructor(board) {
    this.board = board;
    this.version = -1;
    this.count = new Int32Array(board.grid.size);
    this.first = new Int32Array(board.grid.size);
    this.last = new Int32Array(board.grid.size);
    this.byIsland = [];
  }

  /** All that a growing island can reach, as of the last `update`. */
  of(island) {
    return this.byIsland[this.board.islands.indexOf(island)];
  }

  update() {
    const { board, count, first, last } = this;
    if (this.version === board.version) return this;
    this.version = board.version;
    count.fill(0);
    for (let i = 0; i < board.islandCount; i++) {
      const island = board.islands[i];
      if (!board.isGrowing(island)) continue;
      const { cells, count: reached } = (this.byIsland[i] ??= new Reach(board)).measure(island);
      for (let j = 0; j < reached; j++) {
        if (count[cells[j]]++ === 0) first[cells[j]] = island;
        last[cells[j]] = island;
      }
    }
    return this;
  }
}

/** The marks at or beside a cell that matter to an island which comes up against it. */
function marksMet(board, island, cell) {
  if (board.slots[cell] === LAND) return board.cellsOf(board.groupOf[cell]);
  if (board.isDecided(cell)) return [cell];
  if (board.isFreeFor(cell, island)) return [];
  // Where a player has joined two numbers, the rival is the island itself.
  return board.cellsOf(board.groupsBeside(cell).find((group) => group !== island && board.hasNumber(group)) ?? island);
}

/** An island's cells, and the sea and land that hold it back: all of it, or what lies on the way to the targets. */
export function fenceOf(board, island, blocked = -1, targets = null) {
  const { grid } = board;
  const reach = board.reach.measure(island, blocked);
  const fence = new Set(board.cellsOf(island));
  for (const cell of reach.list()) {
    const spare = board.needs(island) - reach.cost[cell] - 1;
    for (const next of grid.neighboursOf(cell)) {
      if (next === blocked || spare < 0 || fence.has(next)) continue;
      if (targets?.every((target) => grid.gapBetween(next, target) > spare)) continue;
      for (const mark of marksMet(board, island, next)) fence.add(mark);
    }
  }
  return [...fence];
}

/** The undecided cells beside some of an island's that it may not take, because they touch another island. */
export const barredBeside = (board, island, cells) =>
  rimOf(board.grid, cells).filter((cell) => !board.isDecided(cell) && !board.isFreeFor(cell, island));

/** The `area` and `premises` of an island that `hasRoom` denies, the `crosses` that bar it, and whether it `meetsStray` land too large to join. */
export function explainRoom(board, island, blocked) {
  const flood = roomOf(board, island, blocked);
  const room = flood.list();
  const fence = rimOf(board.grid, room).flatMap((cell) => marksMet(board, island, cell));
  return {
    area: room.map(board.grid.placeOf),
    premises: unique([...board.cellsOf(island), ...fence]),
    crosses: barredBeside(board, island, room),
    meetsStray: flood !== board.room,
  };
}

/** Why the islands other than `spared` cannot get to the targets. Those whose number is too far away need no evidence. */
export function fencesBefore(board, targets, spared = []) {
  const isNear = (island) => targets.some((target) => board.grid.gapBetween(island, target) < board.clues[island]);
  return Array.from(board.islands.subarray(0, board.islandCount))
    .filter((island) => board.isIsland(island) && !spared.includes(island) && isNear(island))
    .flatMap((island) => fenceOf(board, island, -1, targets));
}

export const describeIsland = (board, island) => ({
  clue: board.clues[island],
  needs: board.needs(island),
  ...board.grid.addressOf(island),
});

/** The first page of a step about one island. It alone is framed: the sea and the other islands speak for themselves. */
export function aboutIsland(board, island, premises, crosses) {
  const cells = board.cellsOf(island);
  return {
    values: describeIsland(board, island),
    premises,
    isQuiet: true,
    home: cells.map(board.grid.placeOf),
    draw: pointingOut(board.grid, { frame: cells, crosses }),
  };
}

/** The places of the cells that an island can reach, to tint. */
export const areaOfReach = (board, island, blocked = -1) =>
  board.reach.measure(island, blocked).list().map(board.grid.placeOf);
