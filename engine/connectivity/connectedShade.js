import { Board, EITHER, NO, YES } from '../board.js';
import { cheapest, range, unique } from '../lists.js';
import { wholeBoard } from '../stage.js';
import { Bottlenecks } from './bottlenecks.js';
import { followCorridor } from './corridor.js';
import { Flood, rimOf } from './flood.js';

// What-ifs stop once a solve has done this much work, which only a huge, open board gets to.
const MOST_WORK = 6e6;

/** A board whose first slots are its cells, and whose shaded cells must all connect. */
export class ConnectedShadeBoard extends Board {
  constructor(type, width, height) {
    super(type, width, height, { slotCount: width * height, clueCount: width * height });
    this.flood = new Flood(this.grid);
    this.bottlenecks = new Bottlenecks(this.grid);
    this.waysVersion = -1;
    // The version at which a cell's group was last seen to have no only exit.
    this.exitSoughtAt = new Int32Array(this.grid.size).fill(-1);
    this.shading = this.track(2);
    // Costly analyses add the cells or cases that they go through.
    this.analysed = 0;
  }

  setUp() {
    this.analysed = 0;
    this.shading[0] = 0;
    this.shading[1] = -1;
  }

  onNarrow(cell, before, after) {
    if (after === YES && this.shading[0]++ === 0) this.shading[1] = cell;
  }

  shadedCount() {
    return this.shading[0];
  }

  /** The cell that was shaded first, or -1. */
  firstShaded() {
    return this.shading[1];
  }

  /** The bottlenecks on the ways from the first shaded cell, of which there must be one. */
  shadingWays() {
    if (this.waysVersion !== this.version) this.bottlenecks.search(this.firstShaded(), this.slots, YES);
    this.waysVersion = this.version;
    return this.bottlenecks;
  }

  supposable(cell) {
    return this.analysed < MOST_WORK ? super.supposable(cell) : 0;
  }

  explainSupposition(cell, bit) {
    return { key: bit === YES ? 'yes' : 'no', values: this.grid.addressOf(cell) };
  }
}

/** The cells that shading could reach from `cell` without passing `blocked`. */
function roomAround({ flood, slots }, cell, blocked = -1) {
  flood.clear().add(cell);
  if (blocked >= 0) flood.block(blocked);
  flood.spread(slots, YES);
  return flood.list();
}

/** The evidence that a room is walled in while shading lies outside it. That shading is the last premise. */
function explainRoom({ grid, slots }, room) {
  const inside = new Set(room);
  const elsewhere = range(grid.size).filter((cell) => slots[cell] === YES && !inside.has(cell));
  return {
    premises: [
      ...room.filter((cell) => slots[cell] === YES),
      ...rimOf(grid, room).filter((cell) => slots[cell] === NO),
      cheapest(elsewhere, (cell) => grid.gapBetween(cell, room[0])) ?? -1,
    ],
    area: room.map(grid.placeOf),
  };
}

/** Outlining the shading outside the room would leave it unclear which group a hint speaks of. */
const focusOnRoom = (told) => ({ ...told, focus: told.premises.slice(0, -1) });

const explainSmallerRoom = (board, first, second, blocked) =>
  explainRoom(
    board,
    cheapest([roomAround(board, first, blocked), roomAround(board, second, blocked)], (room) => room.length),
  );

const shadedGroups = {
  count: (board) => board.grid.size,
  wake(board, cell, stage) {
    const { slots, grid } = board;
    if (slots[cell] === YES) {
      stage.add(cell);
      // While the first group was the only one, it needed no exit.
      stage.add(board.firstShaded());
      return;
    }
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = grid.beside[side];
      if (next >= 0 && slots[next] === YES) stage.add(next);
    }
  },
};

/** The one undecided cell beside a shaded group, or -1. If there is one, the group is left in the flood. */
function soleExit({ flood, slots, grid, exitSoughtAt, version }, start) {
  const { beside } = grid;
  const { cells, stamps, stamp } = flood.clear().add(start);
  let exit = -1;
  for (let i = 0; i < flood.count; i++) {
    if (exitSoughtAt[cells[i]] === version) return -1;
    for (let side = cells[i] * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || next === exit || stamps[next] === stamp) continue;
      const value = slots[next];
      if (value === YES) flood.add(next);
      else if (value === EITHER) {
        if (exit >= 0) return -1;
        exit = next;
      }
    }
  }
  return exit;
}

/** Each type gives these techniques its own `id` and `tier`. */
export const onlyExit = {
  sweeping: true,
  scope: shadedGroups,
  find(board, cell) {
    const { slots, exitSoughtAt, version } = board;
    if (slots[cell] !== YES || exitSoughtAt[cell] === version) return false;
    const exit = soleExit(board, cell);
    const { cells, count } = board.flood;
    if (exit < 0 || count === board.shadedCount()) {
      for (let i = 0; i < count; i++) exitSoughtAt[cells[i]] = version;
      return false;
    }
    board.conclude(exit, YES);
    return board.step(exit);
  },
  explain: (board, cell, exit) => focusOnRoom(explainRoom(board, roomAround(board, cell, exit))),
};

/** The corridor that a shaded group's only exit leads into. It is empty if there is no such exit. */
function corridorFrom(board, cell) {
  const { slots, flood } = board;
  const exit = slots[cell] === YES ? soleExit(board, cell) : -1;
  if (exit < 0 || flood.count === board.shadedCount()) return [];
  const group = flood.list();
  const joins = (next) => slots[next] === YES && !group.includes(next);
  return followCorridor(flood, exit, Infinity, (next) => slots[next] === EITHER, joins);
}

/** The shortcut for `onlyExit`, cell after cell. */
export const shadedCorridor = {
  ...onlyExit,
  find(board, cell) {
    const corridor = corridorFrom(board, cell);
    if (corridor.length > 1) for (const next of corridor) board.conclude(next, YES);
    return board.step(corridor[corridor.length - 1]);
  },
  explain: (board, cell, end) => ({ ...onlyExit.explain(board, cell, end), key: 'corridor' }),
};

export const bottleneck = {
  sweeping: true,
  scope: wholeBoard,
  find(board) {
    if (board.shadedCount() < 2) return false;
    const { slots, grid } = board;
    const { order, farSide } = board.shadingWays();
    for (let cell = 0; cell < grid.size; cell++) {
      if (slots[cell] !== EITHER || order[cell] === 0 || farSide[cell] < 0) continue;
      board.conclude(cell, YES);
      if (board.step(cell, farSide[cell])) return true;
    }
    return false;
  },
  explain: (board, site, cell, beyond) => focusOnRoom(explainSmallerRoom(board, beyond, board.firstShaded(), cell)),
};

/** The shortcut for bottlenecks that lie side by side. */
export const narrows = {
  ...bottleneck,
  find(board) {
    if (board.shadedCount() < 2) return false;
    const { slots, grid, flood } = board;
    const { order, farSide } = board.shadingWays();
    const isBottleneck = slots.map((mask, cell) => mask === EITHER && order[cell] > 0 && farSide[cell] >= 0);
    return range(grid.size).some((start) => {
      if (!isBottleneck[start] || flood.clear().add(start).spread(isBottleneck, 1) < 2) return false;
      const cells = flood.list();
      for (const cell of cells) {
        isBottleneck[cell] = 0;
        board.conclude(cell, YES);
      }
      return board.step(cells);
    });
  },
  explain(board, site, cells) {
    const { farSide } = board.shadingWays();
    const each = cells.map((cell) => bottleneck.explain(board, site, cell, farSide[cell]));
    return { key: 'narrows', premises: unique(each.flatMap(({ premises }) => premises)), isQuiet: true };
  },
};

/** The first cell that holds `mask` and that the first shaded cell cannot reach, or -1. */
function firstOutOfReach(board, mask) {
  const { slots, grid } = board;
  if (board.shadedCount() === 0) return -1;
  const { order } = board.shadingWays();
  for (let cell = 0; cell < grid.size; cell++) if (slots[cell] === mask && order[cell] === 0) return cell;
  return -1;
}

export const walledOff = {
  sweeping: true,
  scope: wholeBoard,
  find(board) {
    const start = firstOutOfReach(board, EITHER);
    if (start < 0) return false;
    const { flood, slots } = board;
    flood.clear().add(start).spread(slots, YES);
    for (let i = 0; i < flood.count; i++) if (slots[flood.cells[i]] === EITHER) board.conclude(flood.cells[i], NO);
    return board.step(start);
  },
  explain: (board, site, start) => focusOnRoom(explainRoom(board, roomAround(board, start))),
};

export const cutOffRule = {
  id: 'cut-off',
  scope: wholeBoard,
  find(board) {
    const cell = firstOutOfReach(board, YES);
    return cell >= 0 && board.fail(cell);
  },
  explain: (board, site, cell) => explainSmallerRoom(board, cell, board.firstShaded()),
};
