import { encodeLoop } from '../../__tests__/loopOracle.js';

/** Masyu's rules for the independent counter. */
export function encode({ width, height, givens }, kit) {
  const { Logic, solver } = kit;
  const { line, solution, cuts } = encodeLoop(width, height, kit);
  givens.cells.forEach((row, y) =>
    row.forEach((pearl, x) => {
      const twoLong = (dx, dy) => Logic.and(line(x, y, dx, dy), line(x + dx, y + dy, dx, dy));
      const white = (dx, dy) =>
        Logic.and(line(x, y, dx, dy), line(x, y, -dx, -dy), Logic.not(Logic.and(twoLong(dx, dy), twoLong(-dx, -dy))));
      if (pearl === 'white') solver.require(Logic.or(white(1, 0), white(0, 1)));
      if (pearl === 'black')
        solver.require(Logic.or(twoLong(1, 0), twoLong(-1, 0)), Logic.or(twoLong(0, 1), twoLong(0, -1)));
    }),
  );
  return { solution, cuts };
}
