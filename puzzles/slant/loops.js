import { EITHER, NO_CLUE } from '../../engine/board.js';
import { range, unique } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { FALLING, RISING } from '../common/inputs.js';
import { away, toward } from './board.js';
import { explainPoint } from './counting.js';
import { ringPoints, showPath } from './look.js';

/** Techniques from the rule against loops. A network that cannot reach the border would have a loop round it. */

/** The cells of the shortest way along drawn diagonals between the two ends of a diagonal in `cell`. */
export function wayRound(board, cell, diagonal, slots = board.slots) {
  const goal = board.endOf(cell, diagonal, 1);
  const ways = new Map([[board.endOf(cell, diagonal, 0), []]]);
  for (const [point, way] of ways) {
    if (point === goal) return way;
    for (const next of board.cellsSlanting(point, toward, slots)) {
      const other = board.endOf(next, slots[next], 0) + board.endOf(next, slots[next], 1) - point;
      if (next !== cell && !ways.has(other)) ways.set(other, [...way, next]);
    }
  }
  return [];
}

/** The cells of a loop that the diagonals of `slots` close through one of `cells`. */
export function loopThrough(board, slots, cells) {
  const last = cells.find((cell) => wayRound(board, cell, slots[cell], slots).length > 0) ?? cells[0];
  return [last, ...wayRound(board, last, slots[last], slots)];
}

const innerPoints = {
  count: (board) => board.points.size,
  wake(board, cell, stage) {
    for (let corner = 0; corner < 4; corner++) {
      const point = board.pointsOf[cell * 4 + corner];
      if (board.openAt[point] === 1 && board.touching[point] === 0) stage.add(point);
    }
  },
  wakeClue() {},
};

export const diamond = {
  id: 'diamond',
  tier: 1,
  scope: innerPoints,
  find(board, point) {
    if (board.openAt[point] !== 1 || board.touching[point] !== 0 || board.cellCountAt[point] < 4) return false;
    for (let corner = 0; corner < 4; corner++) {
      const cell = board.cellsAt[point * 4 + corner];
      if (board.isOpen(cell)) board.conclude(cell, toward(corner));
    }
    return board.step();
  },
  explain: (board, point) => ({ premises: board.cellsRound(point) }),
};

/** Rules out each open diagonal whose two ends have the same label, unless that is negative. */
function ruleOutBetween(board, labels) {
  const { slots, pointsOf, slotCount } = board;
  for (let cell = 0; cell < slotCount; cell++) {
    if (slots[cell] !== EITHER) continue;
    for (let corner = 0; corner < 2; corner++) {
      const label = labels[pointsOf[cell * 4 + corner]];
      if (label < 0 || label !== labels[pointsOf[cell * 4 + corner + 2]]) continue;
      board.conclude(cell, away(corner));
      if (board.step(cell, toward(corner))) return true;
    }
  }
  return false;
}

const endsOf = (board, cell, diagonal) => [0, 1].map((end) => board.endOf(cell, diagonal, end));

/** The walk of a diagonal that would fill the last open clues among `points`, so that a loop closes round them all. */
function walkOfSealing(board, cell, diagonal, points) {
  const values = board.grid.addressOf(cell);
  const rim = unique(points.flatMap((point) => board.cellsRound(point)));
  const slots = board.slots.map((mask, other) => (rim.includes(other) ? mask : EITHER));
  const ends = endsOf(board, cell, diagonal);
  const stops = [suppose('joins', { facts: [[cell, diagonal]], draw: ringPoints(board, ends) })];
  slots[cell] = diagonal;
  for (const point of points) {
    const round = range(4).map((corner) => [board.cellsAt[point * 4 + corner], away(corner)]);
    const facts = round.filter(([other]) => slots[other] === EITHER);
    if (facts.length === 0) continue;
    for (const [other, passing] of facts) slots[other] = passing;
    stops.push(follow('full', { ...explainPoint(board, point, { count: facts.length }), facts }));
  }
  const filled = stops.flatMap(({ facts }) => facts.map(([other]) => other));
  const draw = showPath(board, loopThrough(board, slots, filled), 'error', slots);
  return [...stops, clash(diagonal === FALLING ? 'loopSoRising' : 'loopSoFalling', { values, draw })];
}

const isInnerOne = (board, point) => board.clues[point] === 1 && board.cellCountAt[point] === 4;

const cellsByClues = {
  count: (board) => board.slotCount,
  wake() {},
  wakeClue(board, point, stage) {
    if (!isInnerOne(board, point)) return;
    for (let corner = 0; corner < 4; corner++) stage.add(board.cellsAt[point * 4 + corner]);
  },
};

export const diagonalOnes = {
  id: 'diagonal-ones',
  tier: 2,
  scope: cellsByClues,
  find(board, cell) {
    for (let diagonal = FALLING; diagonal <= RISING && board.isOpen(cell); diagonal++) {
      if (!isInnerOne(board, board.endOf(cell, diagonal, 0)) || !isInnerOne(board, board.endOf(cell, diagonal, 1)))
        continue;
      board.conclude(cell, EITHER ^ diagonal);
      return board.step(diagonal);
    }
    return false;
  },
  explain(board, cell, diagonal) {
    const clues = endsOf(board, cell, diagonal);
    return { clues, walk: () => walkOfSealing(board, cell, diagonal, clues) };
  },
};

export const noLoop = {
  id: 'no-loop',
  sweeping: true,
  tier: 3,
  simple: true,
  scope: wholeBoard,
  find: (board) => ruleOutBetween(board, board.networkRoots()),
  explain(board, site, cell, diagonal) {
    const way = wayRound(board, cell, diagonal);
    return { values: { length: way.length }, premises: way, focus: [], draw: showPath(board, way, 'evidence') };
  },
};

const ON_BORDER = 1000;

/** Labels a point 0 if the clues allow its network just one more diagonal, and otherwise -1. One on the border has plenty of room. */
function pointsWithOneExit(board) {
  const { room, exitLabels, clues, openAt, touching, cellCountAt } = board;
  const roots = board.networkRoots();
  const count = roots.length;
  room.fill(0);
  for (let point = 0; point < count; point++) {
    const needs = clues[point] - touching[point];
    const isLimited = clues[point] !== NO_CLUE && needs < openAt[point];
    room[roots[point]] += cellCountAt[point] < 4 ? ON_BORDER : isLimited ? needs : openAt[point];
  }
  for (let point = 0; point < count; point++) exitLabels[point] = room[roots[point]] === 1 ? 0 : -1;
  return exitLabels;
}

export const deadEnds = {
  id: 'dead-ends',
  sweeping: true,
  tier: 4,
  scope: wholeBoard,
  find: (board) => ruleOutBetween(board, pointsWithOneExit(board)),
  explain(board, site, cell, diagonal) {
    const ends = endsOf(board, cell, diagonal);
    const roots = board.networkRoots();
    const points = range(roots.length).filter((point) => ends.some((end) => roots[end] === roots[point]));
    const isLimited = (point) => board.hasClue(point) && board.needs(point) < board.openAt[point];
    return {
      clues: points.filter(isLimited),
      premises: unique(points.flatMap((point) => board.cellsRound(point))),
      focus: [],
      draw: ringPoints(board, ends),
      walk: () => walkOfSealing(board, cell, diagonal, points),
    };
  },
};
