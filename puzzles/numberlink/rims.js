import { NO, YES } from '../../engine/board.js';
import { STEP_X, STEP_Y } from '../../engine/grid.js';
import { cheapest, unique } from '../../engine/lists.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { crossesAmong } from '../common/lineLook.js';
import { centreOf } from '../common/places.js';
import { STRIPED } from '../common/tints.js';
import { FREE } from './freeSpace.js';
import { drawFaintPath } from './look.js';
import { badgeCells, nameTips, tintCells, together, TRAIL } from './pointers.js';

/**
 * A rim is a walk along the edge of the free space, with the border or a group of paths always on the right.
 * Two pairs whose tips alternate round one rim cannot both be joined.
 */

// How far from the middle of its cells a rim is drawn.
const RIM_REACH = 0.39;

const isWay = (space, step) => space.beside[step] >= 0 && space.isTaken[space.beside[step]] === 0;

/** A step is `cell * 4 + direction`. */
function walkRim(space, start) {
  let step = start;
  space.rimLength = 0;
  do {
    space.rim[space.rimLength++] = step;
    const cell = space.beside[step];
    let direction = (step + 1) & 3;
    for (let turns = 0; turns < 3 && !isWay(space, cell * 4 + direction); turns++) direction = (direction + 3) & 3;
    step = cell * 4 + direction;
  } while (step !== start && isWay(space, step) && space.rimLength < space.rim.length);
  if (step !== start) space.rimLength = 0;
}

/** Whether two pairs alternate round the rim just walked. If so, they are the first two of `waiting`. */
function isTangled(space) {
  const { rim, rimLength, tips, seen, met, endsMet, waiting } = space;
  const visit = ++space.visit;
  let count = 0;
  for (let i = 0; i < rimLength; i++) {
    const cell = rim[i] >> 2;
    if (tips[cell] < 0 || seen[cell] === visit) continue;
    seen[cell] = visit;
    met[count++] = tips[cell];
    endsMet[tips[cell]] = 0;
  }
  for (let i = 0; i < count; i++) endsMet[met[i]]++;
  let depth = 0;
  for (let i = 0; i < count; i++) {
    const pair = met[i];
    if (endsMet[pair] === 2) {
      endsMet[pair] = -1;
      waiting[depth++] = pair;
    } else if (endsMet[pair] === -1 && waiting[--depth] !== pair) {
      waiting[1] = waiting[depth];
      waiting[0] = pair;
      return true;
    }
  }
  return false;
}

/** Whether some rim through a cell is tangled. That rim is then the one last walked. */
export function isTangledAt(space, cell) {
  for (let step = cell * 4; step < cell * 4 + 4; step++) {
    if (!isWay(space, step)) continue;
    walkRim(space, step);
    if (isTangled(space)) return true;
  }
  return false;
}

/** The cells that can be reached from `start` without entering those for which `isBarred` holds, each with the one before it. */
function reachFrom(space, start, isBarred) {
  const before = new Map([[start, -1]]);
  for (const cell of before.keys()) {
    for (let step = cell * 4; step < cell * 4 + 4; step++) {
      const next = space.beside[step];
      if (isWay(space, step) && !before.has(next) && !isBarred(next)) before.set(next, cell);
    }
  }
  return before;
}

/** The cells of one way to join two tips, or none. */
function shortestRoute(space, start, goal) {
  const before = reachFrom(space, start, (cell) => space.tips[cell] >= 0 && cell !== goal);
  const route = [];
  for (let cell = goal; before.has(cell); cell = before.get(cell)) route.push(cell);
  return route;
}

/** The line of the rim last walked, close along its walls, and the marks that make those walls. */
function traceRim(space) {
  const steps = Array.from(space.rim.subarray(0, space.rimLength));
  const points = [];
  const walls = [];
  steps.forEach((step, i) => {
    const next = steps[(i + 1) % steps.length];
    const [x, y] = centreOf(space.board.grid.placeOf(next >> 2));
    const cornerAfter = (way) => [
      x + RIM_REACH * (STEP_X[way] + STEP_X[(way + 3) & 3]),
      y + RIM_REACH * (STEP_Y[way] + STEP_Y[(way + 3) & 3]),
    ];
    points.push(cornerAfter((step + 2) & 3));
    for (let way = (step + 1) & 3; way !== (next & 3); way = (way + 3) & 3) {
      points.push(cornerAfter(way));
      walls.push(...space.reasonsAgainst(next >> 2, way));
    }
  });
  return { points, walls, cells: unique(steps.map((step) => step >> 2)) };
}

/** Why the rim last walked is tangled: its four `ends` in order, a `route` from the first to the third, and the two `sides` of that. */
function proveTangle(board, extraTips) {
  const space = board.freeSpace;
  const { points, walls, cells } = traceRim(space);
  const met = cells.filter((cell) => space.waiting.subarray(0, 2).includes(space.tips[cell]));
  const routeOf = (order) => shortestRoute(space, order[0], order[2]);
  const ends = cheapest([met, [...met.slice(1), met[0]]], (order) => routeOf(order).length || board.nodeCount);
  const route = routeOf(ends);
  const [first, second] = ends.map((end) => space.tips[end]);
  const sides = [ends[1], ends[3]].map((end) => [...reachFrom(space, end, (cell) => route.includes(cell)).keys()]);
  const { premises } = board.explainTips([...ends, ...extraTips]);
  const drawEnds = together(nameTips(board, ends, [first, second, first, second]), badgeCells(board, ends, 'ABCD'));
  const drawRim = (sketch) => sketch.polyline(points, TRAIL, true);
  const drawRoute = (sketch) => drawFaintPath(sketch, board, route, first);
  return {
    evidence: {
      premises: unique([...premises, ...walls]),
      values: { first: board.labelOf(first), second: board.labelOf(second) },
    },
    walledApart: [ends[1], ends[3]].map(board.grid.placeOf),
    hasRoute: route.length > 0,
    drawOrder: together(drawRim, drawEnds),
    drawRoute,
    drawSides: together(
      tintCells(
        board,
        cheapest(sides, ({ length }) => length),
        STRIPED,
      ),
      drawRoute,
      drawRim,
      drawEnds,
    ),
  };
}

/** The evidence for the tangled rim last walked, as a dead end. */
export function explainRim(board) {
  const { evidence, walledApart, drawOrder, drawRoute } = proveTangle(board, []);
  const focus = crossesAmong(board, evidence.premises);
  return { ...evidence, focus, area: walledApart, draw: together(drawOrder, drawRoute) };
}

function setTaken(space, tip, next, isTaken) {
  const end = space.board.farEnd[next];
  space.isTaken[tip] = isTaken;
  for (let cell = next, previous = -1; cell >= 0 && cell !== end && space.isTaken[cell] !== isTaken;) {
    space.isTaken[cell] = isTaken;
    const after = space.nextOnLine(cell, previous);
    previous = cell;
    cell = after;
  }
  const pair = space.board.pairAt(tip);
  space.tips[tip] = isTaken ? -1 : pair;
  space.tips[end] = isTaken ? pair : -1;
}

export const borderOrder = {
  id: 'border-order',
  tier: 5,
  sweeping: true,
  scope: { count: (board) => board.nodeCount },
  find(board, tip) {
    if (board.pairAt(tip) < 0) return false;
    const space = board.freeSpace.update();
    for (let step = tip * 4; step < tip * 4 + 4; step++) {
      const next = space.beside[step];
      if (next < 0 || space.kinds[next] !== FREE) continue;
      setTaken(space, tip, next, 1);
      const tangles = isTangledAt(space, board.farEnd[next]);
      setTaken(space, tip, next, 0);
      if (!tangles) continue;
      board.conclude(board.edgesAt[step], NO);
      if (board.step(step)) return true;
    }
    return false;
  },
  explain(board, tip, step) {
    const space = board.freeSpace;
    const next = space.beside[step];
    const end = board.farEnd[next];
    setTaken(space, tip, next, 1);
    isTangledAt(space, end);
    const { evidence, walledApart, hasRoute, drawOrder, drawSides } = proveTangle(board, [tip, next]);
    setTaken(space, tip, next, 0);
    const pair = board.pairAt(tip);
    const values = { ...evidence.values, pair: board.labelOf(pair) };
    const drawEnd = nameTips(board, [end], [pair]);
    const order = { values, premises: crossesAmong(board, evidence.premises), draw: together(drawOrder, drawEnd) };
    return {
      ...evidence,
      values,
      draw: order.draw,
      walk: () => [
        suppose(end === next ? 'order.suppose' : 'order.supposeJoin', {
          values,
          facts: [[board.edgesAt[step], YES]],
          draw: drawEnd,
        }),
        follow('order.rim', order),
        ...(hasRoute ? [follow('order.route', { ...order, draw: together(drawSides, drawEnd) })] : []),
        clash('order.so', { ...order, at: walledApart, draw: hasRoute ? together(drawSides, drawEnd) : order.draw }),
      ],
    };
  },
};
