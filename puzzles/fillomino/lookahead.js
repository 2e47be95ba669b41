import { range } from '../../engine/lists.js';
import { MOST_CASES } from '../../engine/shapes/list.js';
import { aboutGroup } from './growing.js';
import { evidenceFor, hasRoom, isDeadCell } from './room.js';
import { growingGroups } from './scopes.js';
import { LARGEST_DEAD_POCKET, MOST_PUSHED_SHAPES, walkOfAgreement, walkOfHarms } from './shapeProofs.js';
import { MOST_LISTED } from './shapes.js';

/**
 * Techniques that go through a group's few shapes, and drop those that harm something beside them.
 * A harm is a function of a cell beside the pencilled shape, which is empty or in an unfinished group.
 */

// The generator takes a clue away only for a step that rules out this many shapes, which is Extreme work.
const FEWEST_HARD_CASES = 3;

const chokes = (board, cell) => board.numbers[cell] !== 0 && !hasRoom(board, cell, board.numbers[cell]);

const chokesOrStrands = (board, cell) =>
  board.numbers[cell] === 0 ? isDeadCell(board, cell, LARGEST_DEAD_POCKET) : !hasRoom(board, cell, board.numbers[cell]);

/** The neighbour could then only be finished in ways that do harm in their turn. */
function knocksOn(board, cell) {
  const { seen } = board;
  board.seen = null;
  const isDirect = chokesOrStrands(board, cell);
  board.seen = seen;
  if (isDirect) return seen === null || chokesOrStrands(board, cell);
  const inner = board.shapes[1];
  if (board.numbers[cell] === 0 || !inner.list(board.roots[cell], MOST_PUSHED_SHAPES)) return false;
  for (let shape = 0; shape < inner.count; shape++) {
    if (victimOf(board, inner, shape, chokesOrStrands) < 0) return false;
  }
  return true;
}

/** The first cell beside a shape that it harms, or -1. Only the harm that is found goes into the evidence. */
function victimOf(board, shapes, shape, harms) {
  const { seen, beside, numbers, roots, sizes } = board;
  const { cells, tried, kind: number } = shapes;
  const outerNumber = board.shapes[0].kind;
  const stamp = ++tried.stamp;
  let victim = -1;
  board.seen = null;
  shapes.pencil(shape, number);
  for (let at = shapes.starts[shape], last = shapes.starts[shape + 1]; at < last && victim < 0; at++) {
    for (let side = cells[at] * 4, end = side + 4; side < end && victim < 0; side++) {
      const next = beside[side];
      if (next < 0 || tried.stamps[roots[next]] === stamp) continue;
      tried.stamps[roots[next]] = stamp;
      const held = numbers[next];
      const isAtRisk = held === 0 || (held !== number && held !== outerNumber && sizes[roots[next]] < held);
      if (isAtRisk && harms(board, next)) victim = next;
    }
  }
  board.seen = seen;
  if (seen !== null && victim >= 0) harms(board, victim);
  shapes.pencil(shape, 0);
  return victim;
}

const isHarmless = (board, shape, harms) => harms === null || victimOf(board, board.shapes[0], shape, harms) < 0;

function offerAgreed(board, count) {
  const { agreed, kind } = board.shapes[0];
  for (let i = 0; i < count; i++) {
    board.concludeNumber(agreed.cells[i], kind);
    if (board.step(agreed.cells[i])) return true;
  }
  return false;
}

/** Concludes each cell that all the harmless shapes fill. */
function findSharedCell(board, root, harms) {
  const { truth, tooManyShapesAt, version } = board;
  const shapes = board.shapes[0];
  if (tooManyShapesAt[root] === version) return false;
  if (!shapes.list(root, MOST_CASES)) {
    tooManyShapesAt[root] = version;
    return false;
  }
  let first = 0;
  while (first < shapes.count && !(truth === null ? isHarmless(board, first, harms) : shapes.isPlanted(first))) first++;
  if (first === shapes.count) return false;
  const { cells } = shapes.agreed;
  let count = 0;
  for (let at = shapes.starts[first]; at < shapes.starts[first + 1]; at++) cells[count++] = shapes.cells[at];
  shapes.agreed.count = count;
  return offerAgreed(board, shapes.narrowAgreement(truth === null ? first : 0, isHarmless, board, harms));
}

/** The same for a group with many shapes, where only a few leave out a cell and each of those does harm. */
function findCellAmongMany(board, root, harms) {
  const { truth } = board;
  const shapes = board.shapes[0];
  if (!shapes.list(root, MOST_LISTED) || shapes.count <= MOST_CASES) return false;
  const { agreed, cells, starts, count } = shapes;
  const { distance: takenBy } = board;
  agreed.clear();
  for (let at = 0; at < starts[count]; at++) {
    takenBy[cells[at]] = agreed.has(cells[at]) ? takenBy[cells[at]] + 1 : 1;
    agreed.add(cells[at]);
  }
  let kept = 0;
  for (let i = 0; i < agreed.count; i++) {
    const cell = agreed.cells[i];
    const cases = count - takenBy[cell];
    const isWorthTrying = truth === null ? cases > 0 : cases >= FEWEST_HARD_CASES && truth[cell] === truth[root];
    if (isWorthTrying && cases <= MOST_CASES) agreed.cells[kept++] = cell;
  }
  agreed.count = kept;
  return offerAgreed(board, shapes.narrowAgreement(0, isHarmless, board, harms));
}

const shapeTechnique = (id, tier, harms, findCell = findSharedCell) => ({
  id,
  tier,
  sweeping: true,
  // A scope of its own, so that each is tried everywhere before the next.
  scope: { ...growingGroups },
  find: (board, root) => findCell(board, root, harms),
  explain(board, root, target) {
    const shapes = board.shapes[0];
    const evidence = evidenceFor(board, () => {
      shapes.list(root, MOST_LISTED);
      for (const shape of range(shapes.count)) if (!shapes.holds(shape, target)) isHarmless(board, shape, harms);
    });
    return {
      ...aboutGroup(board, root, evidence),
      walk: () => (harms === null ? walkOfAgreement : walkOfHarms)(board, root, target, evidence.premises),
    };
  },
});

export const shapesAgree = shapeTechnique('shapes-agree', 3, null);
export const wouldChoke = shapeTechnique('would-choke', 4, chokes);
export const wouldStrand = shapeTechnique('would-strand', 4, chokesOrStrands);
export const knockOn = shapeTechnique('knock-on', 5, knocksOn);
export const manyWouldChoke = shapeTechnique('would-choke', 5, chokes, findCellAmongMany);
export const manyKnockOn = shapeTechnique('knock-on', 5, knocksOn, findCellAmongMany);
