import { lowestBitIndex } from '../../engine/bits.js';
import { NO, YES } from '../../engine/board.js';
import { cheapest, range, unique } from '../../engine/lists.js';
import { agree, clash, given, suppose } from '../../engine/walk.js';
import { crossesAmong, drawHighlight } from '../common/lineLook.js';
import { FREE, GOAL } from './freeSpace.js';
import { frameCells, ringCells, together, TRAIL } from './pointers.js';
import { doorsOf, drawBars, wallsOf, wallStops } from './walls.js';

/** Techniques that ask how a pair's two tips can still reach each other. */

const everyPair = { count: (board) => board.pairCount };

/** The evidence of a room, with the lines that bring these tips where they are. */
export function withTips(board, tips, { room, premises, area }) {
  const told = board.explainTips(tips);
  return { clues: told.clues, premises: unique([...told.premises, ...premises]), area, draw: frameCells(board, room) };
}

const tipsOf = (board, pair) => [board.tipOf(pair, 0), board.tipOf(pair, 1)];

/** The walk of a step that rests on a closed room: its `opening`, why each way out but the `doors` is closed, and its `ending`. */
function walkRoom(board, pair, { room, area }, doors, { values, opening, ending }) {
  const walls = wallsOf(board, room, doors, pair);
  const shown = { values, area, draw: frameCells(board, room) };
  const over = (stop, ...draws) => ({
    ...stop,
    ...shown,
    draw: together(shown.draw, ...draws, ...(stop.draw ? [stop.draw] : [])),
  });
  const [first, ...rest] = ending;
  return [
    over(opening),
    ...wallStops(board, walls, shown),
    over(first, drawBars(board, walls)),
    ...rest.map((stop) => over(stop)),
  ];
}

const ringTips = (board, pair) => ringCells(board, tipsOf(board, pair));

export const deadPocket = {
  id: 'dead-pocket',
  tier: 3,
  sweeping: true,
  scope: everyPair,
  find(board, pair) {
    if (!board.isUnfinished(pair)) return false;
    const space = board.freeSpace.update();
    for (let end = 0; end < 2; end++) {
      const tip = board.tipOf(pair, end);
      const reach = space.floodFrom(board.tipOf(pair, 1 - end), tip);
      // Explaining a step reuses the flood, so the ways are noted first.
      let deadWays = 0;
      for (let way = 0; way < 4; way++) {
        const next = space.beside[tip * 4 + way];
        if (next >= 0 && space.kinds[next] === FREE && !reach.has(next)) deadWays |= 1 << way;
      }
      for (; deadWays !== 0; deadWays &= deadWays - 1) {
        const side = tip * 4 + lowestBitIndex(deadWays);
        board.conclude(board.edgesAt[side], NO);
        if (board.step(tip, space.beside[side])) return true;
      }
    }
    return false;
  },
  explain(board, pair, tip, next) {
    const partner = tipsOf(board, pair).find((other) => other !== tip);
    const pocket = board.freeSpace.explainRoom(next, tip);
    const beyond = board.freeSpace.explainRoom(partner, tip);
    const isPocket = pocket.area.length <= beyond.area.length;
    const values = { pair: board.labelOf(pair) };
    const way = board.pendingSlots[0];
    const walkPocket = () =>
      walkRoom(board, pair, pocket, [way], {
        values,
        opening: suppose('pocket.suppose', { facts: [[way, YES]] }),
        ending: [clash('pocket.so', { at: [board.grid.placeOf(partner)] })],
      });
    const walkBeyond = () => {
      const doors = doorsOf(board, beyond.room, [tip]);
      return walkRoom(board, pair, beyond, doors, {
        values,
        opening: given('room.opening', { draw: ringTips(board, pair) }),
        ending: [
          given('room.meet', { draw: (sketch) => drawHighlight(sketch, board, doors) }),
          agree('room.elsewhere'),
        ],
      });
    };
    return {
      ...withTips(board, [tip, partner], isPocket ? pocket : beyond),
      key: isPocket ? 'text' : 'beyond',
      values,
      walk: isPocket ? walkPocket : walkBeyond,
    };
  },
};

/** Calls `look` on each free cell that every route of a pair must pass. */
function findAtBottlenecks(board, pair, look) {
  if (!board.isUnfinished(pair)) return false;
  const space = board.freeSpace.update();
  const { kinds, bottlenecks } = space;
  if (space.searchedPair !== pair) {
    kinds[board.tipOf(pair, 1)] = GOAL;
    bottlenecks.search(board.tipOf(pair, 0), kinds, GOAL);
    kinds[board.tipOf(pair, 1)] = 0;
    space.searchedPair = pair;
  }
  const { order, farSide } = bottlenecks;
  for (let cell = 0, end = board.nodeCount; cell < end; cell++) {
    if (farSide[cell] < 0 || order[cell] < 2 || board.openAt[cell] === 0) continue;
    if (kinds[cell] === FREE && look(board, pair, cell)) return true;
  }
  return false;
}

function takeOnlyDoor(board, pair, cell) {
  const space = board.freeSpace;
  for (let end = 0; end < 2; end++) {
    const room = space.floodFrom(board.tipOf(pair, end), cell);
    let doors = 0;
    let door = -1;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      if (space.beside[i] < 0 || !room.has(space.beside[i])) continue;
      doors++;
      door = board.edgesAt[i];
    }
    if (doors !== 1) continue;
    board.conclude(door, YES);
    if (board.step(cell, end)) return true;
  }
  return false;
}

export const onlyDoor = {
  id: 'bottleneck',
  tier: 3,
  sweeping: true,
  scope: everyPair,
  find: (board, pair) => findAtBottlenecks(board, pair, takeOnlyDoor),
  explain(board, pair, cell, end) {
    const closed = board.freeSpace.explainRoom(board.tipOf(pair, end), cell);
    const values = { pair: board.labelOf(pair) };
    const opening = given('room.opening', { draw: ringTips(board, pair) });
    return {
      ...withTips(board, tipsOf(board, pair), closed),
      key: 'line',
      values,
      walk: () =>
        walkRoom(board, pair, closed, [board.pendingSlots[0]], { values, opening, ending: [agree('room.onlyDoor')] }),
    };
  },
};

function keepOthersOut(board, pair, cell) {
  for (let i = cell * 4; i < cell * 4 + 4; i++) {
    const other = board.freeSpace.beside[i];
    if (other < 0 || board.pairAt(other) < 0 || board.pairAt(other) === pair) continue;
    board.conclude(board.edgesAt[i], NO);
    if (board.step(cell, other)) return true;
  }
  return false;
}

export const smallerRoom = (board, pair, blocked) =>
  cheapest(
    tipsOf(board, pair).map((tip) => board.freeSpace.explainRoom(tip, blocked)),
    (room) => room.area.length,
  );

export const reservedCell = {
  id: 'bottleneck',
  tier: 3,
  sweeping: true,
  scope: everyPair,
  find: (board, pair) => findAtBottlenecks(board, pair, keepOthersOut),
  explain(board, pair, cell, other) {
    const closed = smallerRoom(board, pair, cell);
    const told = withTips(board, [...tipsOf(board, pair), other], closed);
    const values = { pair: board.labelOf(pair), other: board.labelOf(board.pairAt(other)) };
    const draw = ringCells(board, [cell]);
    return {
      ...told,
      key: 'cross',
      values,
      draw: together(told.draw, draw),
      walk: () =>
        walkRoom(board, pair, closed, doorsOf(board, closed.room, [cell]), {
          values,
          opening: given('room.opening', { draw: ringTips(board, pair) }),
          ending: [given('room.onlyCell', { draw }), agree('room.keptOut', { draw })],
        }),
    };
  },
};

// A fence runs right across the board: after each column but the last, and then after each row but the last.
const isUpright = (board, fence) => fence < board.width - 1;
const gateCount = (board, fence) => (isUpright(board, fence) ? board.height : board.width);
const gateOf = (board, fence, i) =>
  board.edgesAt[
    isUpright(board, fence) ? (i * board.width + fence) * 4 + 1 : ((fence - board.width + 1) * board.width + i) * 4 + 2
  ];
const isBefore = (board, fence, cell) =>
  isUpright(board, fence) ? board.grid.columnOf[cell] <= fence : board.grid.rowOf[cell] <= fence - board.width + 1;
const mustCross = (board, fence, pair) =>
  board.isUnfinished(pair) &&
  isBefore(board, fence, board.tipOf(pair, 0)) !== isBefore(board, fence, board.tipOf(pair, 1));

const isFreeGate = (board, gate) =>
  board.isOpen(gate) || (board.slots[gate] === YES && board.freeSpace.kinds[board.from[gate]] === FREE);

export const crossingCount = {
  id: 'crossing-count',
  tier: 4,
  sweeping: true,
  scope: { count: (board) => board.width + board.height - 2 },
  find(board, fence) {
    board.freeSpace.update();
    let gates = 0;
    for (let i = 0; i < gateCount(board, fence); i++) if (isFreeGate(board, gateOf(board, fence, i))) gates++;
    let crossers = 0;
    for (let pair = 0; pair < board.pairCount; pair++) if (mustCross(board, fence, pair)) crossers++;
    if (gates !== crossers) return false;
    for (let i = 0; i < gateCount(board, fence); i++)
      if (board.isOpen(gateOf(board, fence, i))) board.conclude(gateOf(board, fence, i), YES);
    return board.step();
  },
  explain(board, fence) {
    const { width, height } = board;
    const gates = range(gateCount(board, fence)).map((i) => gateOf(board, fence, i));
    const crossers = range(board.pairCount).filter((pair) => mustCross(board, fence, pair));
    const lines = board.linesFrom(gates.filter((gate) => board.slots[gate] === YES).map((gate) => board.from[gate]));
    const ends = isUpright(board, fence)
      ? [fence + 1, 0, fence + 1, height]
      : [0, fence - width + 2, width, fence - width + 2];
    const values = { pairs: crossers.map((pair) => board.labelOf(pair)), count: crossers.length };
    const draw = (sketch) => sketch.line(...ends, TRAIL);
    const tips = crossers.flatMap((pair) => tipsOf(board, pair));
    const free = gates.filter((gate) => isFreeGate(board, gate));
    return {
      clues: crossers.flatMap((pair) => [board.numberCells[2 * pair], board.numberCells[2 * pair + 1]]),
      premises: unique([...gates, ...lines]),
      values,
      home: gates.flatMap((gate) => [board.from[gate], board.to[gate]]).map(board.grid.placeOf),
      draw,
      walk: () => [
        given('fence.pairs', { values, draw: together(draw, ringCells(board, tips)) }),
        given('fence.gates', {
          values,
          premises: crossesAmong(board, gates),
          draw: together(draw, (sketch) => drawHighlight(sketch, board, free)),
        }),
        agree('fence.so', { values, draw }),
      ],
    };
  },
};
