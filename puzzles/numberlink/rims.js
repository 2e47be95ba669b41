import { NO } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { centreOf } from '../common/places.js';
import { FREE } from './freeSpace.js';
import { drawFaintPath, drawTip } from './look.js';
import { ringCells, TRAIL } from './pointers.js';

/**
 * A rim is a walk along the edge of the free space, with the border or a group of paths always on the right.
 * Two pairs whose tips alternate round one rim cannot both be joined.
 */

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

/** The evidence for the tangled rim last walked. */
export function explainRim(board, extraTips = []) {
  const space = board.freeSpace;
  const steps = Array.from(space.rim.subarray(0, space.rimLength));
  const pairs = [space.waiting[0], space.waiting[1]];
  const walls = steps.flatMap((step, i) => {
    const next = steps[(i + 1) % steps.length];
    const passed = [];
    for (let way = (step + 1) & 3; way !== (next & 3); way = (way + 3) & 3) passed.push(way);
    return passed.flatMap((way) => space.reasonsAgainst(next >> 2, way));
  });
  const cells = steps.map((step) => step >> 2);
  const ends = unique(cells.filter((cell) => pairs.includes(space.tips[cell])));
  const { clues, premises } = board.explainTips([...ends, ...extraTips]);
  const points = cells.map((cell) => centreOf(board.grid.placeOf(cell)));
  return {
    clues,
    premises: unique([...premises, ...walls]),
    values: { first: board.labelOf(pairs[0]), second: board.labelOf(pairs[1]) },
    draw(sketch) {
      sketch.polyline(points, TRAIL, true);
      ringCells(board, ends)(sketch);
    },
  };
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

/** The cells of one way to join a pair's tips, or none. */
function shortestRoute(space, pair) {
  const [start, goal] = [space.tips.indexOf(pair), space.tips.lastIndexOf(pair)];
  const routes = new Map([[start, [start]]]);
  for (const [cell, route] of routes) {
    for (let step = cell * 4; step < cell * 4 + 4; step++) {
      if (!isWay(space, step)) continue;
      const next = space.beside[step];
      if (next === goal) return [...route, next];
      if (space.tips[next] < 0 && !routes.has(next)) routes.set(next, [...route, next]);
    }
  }
  return [];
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
      if (board.step(next)) return true;
    }
    return false;
  },
  explain(board, tip, next) {
    const space = board.freeSpace;
    setTaken(space, tip, next, 1);
    // The sentence draws a route for the first pair, so one that has a route goes first.
    if (shortestRoute(space, space.waiting[0]).length === 0) space.waiting.subarray(0, 2).reverse();
    const told = explainRim(board, [tip, next]);
    const divider = space.waiting[0];
    const route = shortestRoute(space, divider);
    setTaken(space, tip, next, 0);
    const pair = board.pairAt(tip);
    const end = board.farEnd[next];
    return {
      ...told,
      key: route.length > 0 ? 'route' : 'text',
      values: { ...told.values, pair: board.labelOf(pair) },
      draw(sketch) {
        drawFaintPath(sketch, board, route, divider);
        told.draw(sketch);
        drawTip(sketch, board, end, pair);
      },
    };
  },
};
