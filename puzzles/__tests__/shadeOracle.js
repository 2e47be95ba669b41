import { grade } from '../../engine/grade.js';
import { boardOf } from '../common/puzzle.js';
import { counterexampleTo, solutionsOf } from './counter.js';

/** What the oracles of the shading types share: squares with a variable each, and their neighbours. */
export function squaresOf({ width, height }, variable) {
  const rows = Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => ({ x, y, shaded: variable() })),
  );
  const beside = ({ x, y }) => [rows[y - 1]?.[x], rows[y + 1]?.[x], rows[y][x - 1], rows[y][x + 1]].filter(Boolean);
  return { rows, squares: rows.flat(), beside };
}

export function forbidBlocks(rows, Logic, solver) {
  for (const { x, y } of rows.flat().filter(({ x, y }) => x > 0 && y > 0)) {
    solver.forbid(
      Logic.and([rows[y][x], rows[y - 1][x], rows[y][x - 1], rows[y - 1][x - 1]].map(({ shaded }) => shaded)),
    );
  }
}

/** Grades any board, and checks its status and all that was concluded against the independent counter. */
export function expectSound(type, { encode }, puzzle) {
  const board = boardOf(type, puzzle);
  const { status } = grade(board);
  const possible = [['contradiction', 'stuck'], ['solved', 'stuck'], ['stuck']];
  expect(possible[solutionsOf(encode, puzzle).length]).toContain(status);
  expect(counterexampleTo(encode, puzzle, type.writeSolution(board))).toBeNull();
}
