import { rootOf } from '../../engine/groups.js';
import { range } from '../../engine/lists.js';
import { showPattern } from './pattern.js';
import { evidenceFor, hasRoom, isDeadCell } from './room.js';
import { growingGroups } from './scopes.js';

/**
 * Techniques that go through a group's few shapes, and drop those that harm something beside them.
 * A harm is a function of a cell beside the pencilled shape, and of the numbers that are pencilled in.
 */

const LARGEST_DEAD_POCKET = 4;

const isOtherGrowing = (board, cell, first, second) =>
  board.numbers[cell] !== 0 &&
  board.numbers[cell] !== first &&
  board.numbers[cell] !== second &&
  !board.isFinished(cell);

function chokes(board, cell, first, second) {
  return isOtherGrowing(board, cell, first, second) && !hasRoom(board, cell, board.numbers[cell]);
}

const chokesOrStrands = (board, cell, first, second) =>
  chokes(board, cell, first, second) || isDeadCell(board, cell, LARGEST_DEAD_POCKET);

/** The neighbour could then only be finished in ways that do harm in their turn. */
function knocksOn(board, cell, first) {
  const { seen } = board;
  board.seen = null;
  const isDirect = chokesOrStrands(board, cell, first, first);
  board.seen = seen;
  if (isDirect) return seen === null || chokesOrStrands(board, cell, first, first);
  const inner = board.shapes[1];
  if (!isOtherGrowing(board, cell, first, first) || !inner.list(rootOf(board.groups, cell))) return false;
  for (let shape = 0; shape < inner.count; shape++) {
    if (victimOf(board, inner, shape, chokesOrStrands, first) < 0) return false;
  }
  return true;
}

/** The first cell beside a shape that it harms, or -1. Only the harm that is found goes into the evidence. */
function victimOf(board, shapes, shape, harms, outer) {
  const { seen } = board;
  let victim = -1;
  board.seen = null;
  shapes.pencilIn(shape);
  for (let i = 0; i < shapes.lengths[shape] && victim < 0; i++) {
    for (let side = shapes.cellAt(shape, i) * 4, end = side + 4; side < end && victim < 0; side++) {
      const next = board.beside[side];
      if (next >= 0 && harms(board, next, shapes.number, outer)) victim = next;
    }
  }
  board.seen = seen;
  if (seen !== null && victim >= 0) {
    seen.victims[outer === 0 ? 0 : 1].push(victim);
    harms(board, victim, shapes.number, outer);
  }
  shapes.rubOut(shape);
  return victim;
}

/** Concludes each cell that all the harmless shapes fill. */
function findSharedCell(board, root, harms) {
  const shapes = board.shapes[0];
  if (!board.isGrowingRoot(root) || !shapes.list(root)) return false;
  const { suspects } = board;
  let count = -1;
  for (let shape = 0; shape < shapes.count && count !== 0; shape++) {
    if (harms !== null && victimOf(board, shapes, shape, harms, 0) >= 0) continue;
    let kept = 0;
    if (count < 0) for (; kept < shapes.lengths[shape]; kept++) suspects[kept] = shapes.cellAt(shape, kept);
    else for (let i = 0; i < count; i++) if (shapes.holds(shape, suspects[i])) suspects[kept++] = suspects[i];
    count = kept;
  }
  for (let i = 0; i < count; i++) {
    board.concludeNumber(suspects[i], shapes.number);
    if (board.step(suspects[i])) return true;
  }
  return false;
}

const shapeTechnique = (id, tier, harms) => ({
  id,
  tier,
  sweeping: true,
  // A scope of its own, so that each is tried everywhere before the next.
  scope: { ...growingGroups },
  find: (board, root) => findSharedCell(board, root, harms),
  explain(board, root, target) {
    const shapes = board.shapes[0];
    const all = range(shapes.count);
    const shown = harms === null ? all : all.filter((shape) => !shapes.holds(shape, target));
    const victims = [[], []];
    const evidence = evidenceFor(board, () => {
      shapes.list(root);
      board.seen.victims = victims;
      if (harms !== null) for (const shape of shown) victimOf(board, shapes, shape, harms, 0);
    });
    const group = board.membersOf(root);
    const alike = range(board.grid.size).filter((cell) => board.numbers[cell] === shapes.number);
    return {
      ...evidence,
      values: { number: shapes.number, count: shown.length },
      draw: showPattern(board, {
        group,
        ways: shown.map((shape) => shapes.cellsOf(shape)),
        numbered: harms === null ? [...alike, target] : alike,
        rings: victims[0],
        squares: victims[1],
      }),
    };
  },
});

export const shapesAgree = shapeTechnique('shapes-agree', 3, null);
export const wouldChoke = shapeTechnique('would-choke', 4, chokes);
export const wouldStrand = shapeTechnique('would-strand', 4, chokesOrStrands);
export const knockOn = shapeTechnique('knock-on', 5, knocksOn);
