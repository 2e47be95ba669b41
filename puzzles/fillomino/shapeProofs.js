import { rimOf } from '../../engine/connectivity/flood.js';
import { range, unique } from '../../engine/lists.js';
import { casesFor, shortestCase, walkOfShapes } from '../../engine/shapes/proof.js';
import { supposing, trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { framingShape, pointingOut } from '../common/arrangements.js';
import { numbersTriedAt, tooLittleRoom } from './numberProofs.js';
import { emptyAmong, hasRoom, isDeadCell } from './room.js';
import { MOST_LISTED } from './shapes.js';

/** The walks through a group's shapes. They are found on a trial board, where each shape is written in full. */

export const LARGEST_DEAD_POCKET = 4;
// Each of these is a stop, under each shape that pushes the neighbour aside.
export const MOST_PUSHED_SHAPES = 3;

/** The cells that each way to finish a group fills, or null if there are more than `most`. */
function waysToFinish(board, root, most) {
  const shapes = board.shapes[0];
  return shapes.list(root, most) ? range(shapes.count).map((shape) => shapes.cellsOf(shape)) : null;
}

/**
 * Why other cells of its number leave a group only these ways: the `crosses` beside them that no way can take, and the end
 * of a key that says so. A cell that is `leftOut` gets no cross.
 */
function limitsOf(board, root, ways, leftOut) {
  const { grid, numbers, roots } = board;
  const isKin = (cell) => numbers[cell] === numbers[root] && roots[cell] !== root;
  const taken = ways.flat();
  const joined = rimOf(grid, taken)
    .filter(isKin)
    .flatMap((cell) => board.membersOf(cell));
  const own = [...board.membersOf(root), ...taken];
  const besideOwn = rimOf(grid, own);
  const bars = (cell) => (next) => isKin(next) && (besideOwn.includes(cell) || !joined.includes(next));
  const missing = numbers[root] - board.sizes[root];
  const isNear = (cell) => [...board.membersOf(root), ...joined].some((from) => grid.gapBetween(from, cell) <= missing);
  const crosses = emptyAmong(board, rimOf(grid, [...own, ...joined])).filter(
    (cell) => cell !== leftOut && isNear(cell) && grid.neighboursOf(cell).some(bars(cell)),
  );
  return { crosses, ending: crosses.length > 0 ? 'Crossed' : joined.length > 0 ? 'Joining' : '' };
}

/** The case of one way. `judge(cells)` looks at the board with it written, and gives the case's fields or null. */
function caseOfWay(board, number, cells, judge) {
  const facts = cells.map((cell) => board.factOfMark(cell, number));
  return supposing(board, facts, () => {
    const whole = board.membersOf(cells[0]);
    const fields = judge(whole);
    return fields && { at: [], ...fields, facts, outline: framingShape(board.grid, whole) };
  });
}

const placesOfGroup = (board, root) => board.membersOf(root).map(board.grid.placeOf);

const choking = (board, root) => ({
  ...tooLittleRoom(board, root, board.numbers[root], 'chokes'),
  at: placesOfGroup(board, root),
});

function stranding(board, cell) {
  const { reasons, ...pocket } = numbersTriedAt(board, cell, 0);
  const at = [board.grid.placeOf(cell)];
  const isPlain = pocket.values.numbers.length === 1 && reasons[0].key === 'touchesFinished';
  return isPlain
    ? { ...reasons[0], key: 'strandsOne', values: pocket.values }
    : { key: 'strands', ...pocket, at, links: reasons };
}

/** Every way that is left to finish a neighbour does harm in its turn. */
function pushing(board, root) {
  const number = board.numbers[root];
  const ways = waysToFinish(board, root, MOST_PUSHED_SHAPES);
  const cases = ways && casesFor(ways, (cells) => harmfulCase(board, number, cells, false));
  if (cases === null) return null;
  const { crosses, ending } = limitsOf(board, root, ways, -1);
  const key = cases.length === 0 ? 'leavesNoWay' : `pushes${ending}`;
  return {
    key,
    values: { number, count: cases.length, ...board.grid.addressOf(root) },
    ...(cases.length === 0
      ? { at: placesOfGroup(board, root) }
      : { draw: pointingOut(board.grid, { frame: board.membersOf(root), crosses }) }),
    cases,
  };
}

/** The harm of a way that is quickest to tell, or null if it does none. */
const harmfulCase = (board, number, cells, mayPush) =>
  caseOfWay(board, number, cells, () => {
    const rim = rimOf(board.grid, cells);
    const neighbours = unique(rim.map((cell) => board.roots[cell])).filter((root) => board.isGrowingRoot(root));
    const direct = shortestCase([
      ...neighbours.map((root) => !hasRoom(board, root, board.numbers[root]) && choking(board, root)),
      ...rim.map((cell) => isDeadCell(board, cell, LARGEST_DEAD_POCKET) && stranding(board, cell)),
    ]);
    return direct ?? (mayPush ? shortestCase(neighbours.map((root) => pushing(board, root))) : null);
  });

/** Shows the ways that take the target, or those that do not. `key` names the first sentence and the last. */
const walkOfWays = (key, takeTarget, caseOf) => (board, member, target, premises) => {
  const trial = trialBoardOf(board, premises);
  const { grid, numbers, roots, sizes } = trial;
  const root = roots[member];
  const number = numbers[root];
  const ways = (waysToFinish(trial, root, MOST_LISTED) ?? []).filter((cells) => cells.includes(target) === takeTarget);
  const cases = casesFor(ways, (cells) => caseOf(trial, number, cells, target));
  if (!cases?.length) return [];
  const values = { number, size: sizes[root], count: cases.length };
  const frame = trial.membersOf(root);
  const { crosses, ending } = limitsOf(trial, root, ways, target);
  return walkOfShapes(
    {
      listing: {
        key: `${key}Ways${ending}`,
        values,
        at: [grid.placeOf(target)],
        draw: pointingOut(grid, { frame, crosses }),
      },
      cases,
      ending: { key: `${key}End`, values, draw: pointingOut(grid, { frame }) },
    },
    premises,
  );
};

export const walkOfAgreement = walkOfWays('all', true, (board, number, cells, target) =>
  caseOfWay(board, number, cells, () => ({
    key: 'takes',
    survives: true,
    values: { number },
    at: [board.grid.placeOf(target)],
  })),
);

export const walkOfHarms = walkOfWays('other', false, (board, number, cells) =>
  harmfulCase(board, number, cells, true),
);
