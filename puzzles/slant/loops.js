import { EITHER } from '../../engine/board.js';
import { rootOf } from '../../engine/groups.js';
import { range, unique } from '../../engine/lists.js';
import { FALLING, RISING } from '../common/inputs.js';
import { away, openCells, toward } from './board.js';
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

/** A technique that rules out a diagonal by its two ends. */
const byEnds = (forbids) => (board, cell) => {
  if (!board.isOpen(cell)) return false;
  for (let diagonal = FALLING; diagonal <= RISING; diagonal++) {
    if (!forbids(board, board.endOf(cell, diagonal, 0), board.endOf(cell, diagonal, 1))) continue;
    board.conclude(cell, EITHER ^ diagonal);
    return board.step(diagonal);
  }
  return false;
};

const endsOf = (board, cell, diagonal) => [0, 1].map((end) => board.endOf(cell, diagonal, end));

const isInnerOne = (board, point) => board.clues[point] === 1 && board.cellCountAt[point] === 4;

const cellsByClues = {
  count: openCells.count,
  wake() {},
  wakeClue(board, point, stage) {
    for (let corner = 0; corner < 4; corner++) stage.add(board.cellsAt[point * 4 + corner]);
  },
};

export const diagonalOnes = {
  id: 'diagonal-ones',
  tier: 2,
  scope: cellsByClues,
  find: byEnds((board, first, second) => isInnerOne(board, first) && isInnerOne(board, second)),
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
  scope: openCells,
  find: byEnds((board, first, second) => rootOf(board.networks, first) === rootOf(board.networks, second)),
  explain(board, cell, diagonal) {
    const way = wayRound(board, cell, diagonal);
    return { values: { length: way.length }, premises: way };
  },
};

const ON_BORDER = 1000;

/** For each network's root: how many more diagonals its clues allow it (`room`). One on the border has plenty. */
function roomOfNetworks(board) {
  const { exits } = board;
  if (exits.version === board.version) return exits.room;
  exits.version = board.version;
  exits.room.fill(0);
  for (let point = 0; point < board.points.size; point++) {
    const open = board.openAt[point];
    const room = board.hasClue(point) ? Math.min(open, board.needs(point)) : open;
    exits.room[rootOf(board.networks, point)] += board.cellCountAt[point] < 4 ? ON_BORDER : room;
  }
  return exits.room;
}

const hasOneExit = (board, point) => roomOfNetworks(board)[rootOf(board.networks, point)] === 1;

export const deadEnds = {
  id: 'dead-ends',
  sweeping: true,
  tier: 4,
  scope: openCells,
  find: byEnds((board, first, second) => hasOneExit(board, first) && hasOneExit(board, second)),
  explain(board, cell, diagonal) {
    const ends = endsOf(board, cell, diagonal);
    const roots = ends.map((end) => rootOf(board.networks, end));
    const points = range(board.points.size).filter((point) => roots.includes(rootOf(board.networks, point)));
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
