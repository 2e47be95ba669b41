import { YES } from '../../engine/board.js';
import { range } from '../../engine/lists.js';
import { STRIPED } from '../common/tints.js';
import { FREE } from './freeSpace.js';
import { nameTips, ringCells, tintCells, together } from './pointers.js';
import { withTips } from './routes.js';
import { doorsOf, drawBars, wallsOf } from './walls.js';

/**
 * A gap is too narrow if more pairs must pass it than it has cells. Each pair's rear tip, as seen along a heading, is sent to
 * any front tip by a route that shares no cell. Where one finds no route, what it could reach is a room behind such a gap.
 */

const HEADINGS = [
  [1, 1],
  [1, -1],
  [1, 0],
  [0, 1],
];
const UNSEEN = -2;
// In pairs times cells. Every what-if repeats the search, which on larger boards would take many seconds.
const LARGEST_SEARCH = 7000;

/** A cell is two stops, its way in at `2 * cell` and its way out after that, so that only one route passes it. */
export class Traffic {
  constructor(board) {
    const { size } = board.grid;
    this.board = board;
    this.isFront = new Uint8Array(size);
    // The cell from which a route enters each cell, or -1.
    this.enteredFrom = new Int32Array(size);
    this.previous = new Int32Array(2 * size);
    this.queue = new Int32Array(2 * size);
  }

  /** Adds a route from a rear tip, moving earlier ones aside. Tells whether there is one. */
  addRoute(rear) {
    const { isFront, enteredFrom, previous, queue } = this;
    const { beside, kinds } = this.board.freeSpace;
    previous.fill(UNSEEN);
    queue[0] = 2 * rear + 1;
    previous[queue[0]] = -1;
    for (let head = 0, count = 1; head < count; head++) {
      const stop = queue[head];
      const cell = stop >> 1;
      const isWayOut = (stop & 1) === 1;
      if (!isWayOut && enteredFrom[cell] < 0 && isFront[cell] === 1) return this.takeRouteTo(stop);
      for (let i = cell * 4; isWayOut && i < cell * 4 + 4; i++) {
        const next = beside[i];
        if (next < 0 || previous[2 * next] !== UNSEEN || (kinds[next] !== FREE && isFront[next] === 0)) continue;
        previous[2 * next] = stop;
        queue[count++] = 2 * next;
      }
      // On through a cell that no route has, or else back along the route that has it.
      const onward = enteredFrom[cell] < 0 ? stop | 1 : isWayOut ? stop - 1 : 2 * enteredFrom[cell] + 1;
      if (previous[onward] !== UNSEEN) continue;
      previous[onward] = stop;
      queue[count++] = onward;
    }
    return false;
  }

  takeRouteTo(last) {
    const { enteredFrom, previous } = this;
    for (let stop = last; stop >= 0; stop = previous[stop]) {
      if ((stop & 1) === 0) enteredFrom[stop >> 1] = previous[stop] === stop + 1 ? -1 : previous[stop] >> 1;
    }
    return true;
  }

  /** The pairs with furthest to go come first. Until its turn, a pair's tips only stand in the way. */
  isJammed([right, down]) {
    const { board, isFront } = this;
    const { columnOf, rowOf } = board.grid;
    const progressOf = (cell) => right * columnOf[cell] + down * rowOf[cell];
    const trips = [];
    for (let pair = 0; pair < board.pairCount; pair++) {
      if (!board.isUnfinished(pair)) continue;
      const lead = progressOf(board.tipOf(pair, 0)) - progressOf(board.tipOf(pair, 1));
      trips.push({ pair, frontEnd: lead > 0 ? 0 : 1, distance: Math.abs(lead) });
    }
    trips.sort((a, b) => b.distance - a.distance || a.pair - b.pair);
    board.freeSpace.update();
    isFront.fill(0);
    this.enteredFrom.fill(-1);
    return trips.some(({ pair, frontEnd }) => {
      isFront[board.tipOf(pair, frontEnd)] = 1;
      return !this.addRoute(board.tipOf(pair, 1 - frontEnd));
    });
  }

  hasReached(stop) {
    return this.previous[stop] !== UNSEEN;
  }
}

export const narrowGap = {
  id: 'narrow-gap',
  hidden: true,
  scope: {
    count: () => HEADINGS.length,
    wake(board, edge, stage) {
      // A cross at a cell that has all its lines closes no way.
      const isIdle =
        board.slots[edge] !== YES && (board.needs(board.from[edge]) <= 0 || board.needs(board.to[edge]) <= 0);
      for (let heading = 0; heading < HEADINGS.length && !isIdle; heading++) stage.add(heading);
    },
  },
  find: (board, heading) =>
    board.pairCount * board.nodeCount <= LARGEST_SEARCH && board.traffic.isJammed(HEADINGS[heading]) && board.fail(),
  explain(board) {
    const { traffic, freeSpace } = board;
    const cells = range(board.nodeCount);
    const room = cells.filter((cell) => traffic.hasReached(2 * cell + 1));
    const entered = cells.filter((cell) => traffic.hasReached(2 * cell) && !traffic.hasReached(2 * cell + 1));
    const gap = entered.filter((cell) => traffic.isFront[cell] === 0);
    const arrivals = entered.filter((cell) => traffic.isFront[cell] === 1);
    const pairs = room
      .map((cell) => board.pairAt(cell))
      .filter((pair) => pair >= 0 && !arrivals.some((tip) => board.pairAt(tip) === pair))
      .sort((a, b) => a - b);
    const tips = pairs.flatMap((pair) => [board.tipOf(pair, 0), board.tipOf(pair, 1)]);
    const told = withTips(board, tips, freeSpace.explainWalls(room, gap));
    return {
      premises: told.premises,
      key: gap.length > 0 ? 'text' : 'shut',
      values: { pairs: pairs.map((pair) => board.labelOf(pair)), needed: pairs.length, count: gap.length },
      focus: [],
      isQuiet: true,
      // The outline of a dead end with a focus goes round its area.
      area: gap.length > 0 ? gap.map(board.grid.placeOf) : told.area,
      draw: together(
        tintCells(board, room, STRIPED),
        drawBars(board, wallsOf(board, room, doorsOf(board, room, gap))),
        nameTips(
          board,
          tips,
          tips.map((tip) => board.pairAt(tip)),
        ),
        ringCells(board, tips),
      ),
    };
  },
};
