import { EITHER, NO_CLUE } from '../../engine/board.js';
import { range, unique } from '../../engine/lists.js';
import { wholeBoard } from '../../engine/stage.js';
import { FALLING, RISING } from '../common/inputs.js';
import { away, toward } from './board.js';
import { ringPoint, showTried } from './look.js';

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
    const passing = clues.flatMap((point) =>
      range(4).map((corner) => [board.cellsAt[point * 4 + corner], away(corner)]),
    );
    return {
      clues,
      draw: showTried(
        board,
        passing.filter(([other]) => other !== cell),
      ),
    };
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
    return { values: { length: way.length }, premises: way };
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
    const cellsThatMatter = (point) =>
      isLimited(point) ? board.cellsSlanting(point, toward) : board.cellsRound(point);
    return {
      clues: points.filter(isLimited),
      premises: unique(points.flatMap(cellsThatMatter)),
      draw: (sketch) => ends.forEach((end) => ringPoint(sketch, board, end)),
    };
  },
};
