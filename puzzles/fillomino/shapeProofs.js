import { rimOf } from '../../engine/connectivity/flood.js';
import { range, unique } from '../../engine/lists.js';
import { MOST_CASES } from '../../engine/shapes/list.js';
import { casesFor, shortestCase, walkOfShapes } from '../../engine/shapes/proof.js';
import { supposing, trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { framingShape, pointingOut } from '../common/arrangements.js';
import { numbersTriedAt, tooLittleRoom } from './numberProofs.js';
import { evidenceFor, hasRoom, isDeadCell } from './room.js';

/** The walks through a group's shapes. They are found on a trial board, where each shape is written in full. */

export const LARGEST_DEAD_POCKET = 4;
// Each of these is a stop, under each shape that pushes the neighbour aside.
export const MOST_PUSHED_SHAPES = 3;

/** The cells that each way to finish a group fills, or null if there are more than `most`. */
function waysToFinish(board, root, most) {
  const shapes = board.shapes[0];
  return shapes.list(root, most) ? range(shapes.count).map((shape) => shapes.cellsOf(shape)) : null;
}

/** The end of a key, which says whether a group can run into other cells of its number as it grows. */
function joiningOf(board, root) {
  const { clues, premises } = evidenceFor(board, () => board.shapes[0].list(root, MOST_CASES));
  const met = [...clues, ...premises.map(([slot]) => slot % board.answerCount)];
  return met.some((cell) => board.numbers[cell] === board.numbers[root] && board.roots[cell] !== root) ? 'Joining' : '';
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
  const key = cases.length === 0 ? 'leavesNoWay' : `pushes${joiningOf(board, root)}`;
  return {
    key,
    values: { number, count: cases.length, ...board.grid.addressOf(root) },
    at: placesOfGroup(board, root),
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

/** `casesOf(trial, number, ways)` picks the ways to show. `key` names the first sentence and the last. */
const walkOfWays = (key, casesOf) => (board, member, target, premises) => {
  const trial = trialBoardOf(board, premises);
  const { grid, numbers, roots, sizes } = trial;
  const root = roots[member];
  const number = numbers[root];
  const cases = casesOf(trial, number, waysToFinish(trial, root, MOST_CASES) ?? [], target);
  if (!cases?.length) return [];
  const values = { number, size: sizes[root], count: cases.length };
  const draw = pointingOut(grid, { frame: trial.membersOf(root) });
  return walkOfShapes(
    {
      listing: { key: `${key}Ways${joiningOf(trial, root)}`, values, at: [grid.placeOf(target)], draw },
      cases,
      ending: { key: `${key}End`, values, draw },
    },
    premises,
  );
};

export const walkOfAgreement = walkOfWays('all', (board, number, ways, target) =>
  ways.map((cells) =>
    caseOfWay(board, number, cells, () => ({
      key: 'takes',
      survives: true,
      values: { number },
      at: [board.grid.placeOf(target)],
    })),
  ),
);

export const walkOfHarms = walkOfWays('other', (board, number, ways, target) =>
  casesFor(
    ways.filter((cells) => !cells.includes(target)),
    (cells) => harmfulCase(board, number, cells, true),
  ),
);
