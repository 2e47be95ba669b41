import { encodeLoop } from '../../__tests__/loopOracle.js';

/** Slitherlink's rules for the independent counter. */
export function encode({ width, height, givens }, kit) {
  const { line, solution, cuts } = encodeLoop(width + 1, height + 1, kit);
  givens.cells.forEach((row, y) =>
    row.forEach((clue, x) => {
      const sides = [line(x, y, 1, 0), line(x, y, 0, 1), line(x + 1, y + 1, -1, 0), line(x + 1, y + 1, 0, -1)];
      if (clue !== null) kit.solver.require(kit.exactly(clue, sides));
    }),
  );
  return { solution, cuts };
}
