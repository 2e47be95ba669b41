import { squaresOf } from '../../__tests__/shadeOracle.js';

/** Hitori's rules for the independent counter. */
export function encode(puzzle, { Logic, solver, variable, bit, connectivityCuts }) {
  const { rows, squares, beside } = squaresOf(puzzle, variable);
  const numberAt = ({ x, y }) => puzzle.givens.cells[y][x];
  for (const square of squares) {
    for (const next of beside(square)) solver.forbid(Logic.and(square.shaded, next.shaded));
    const inLine = squares.filter(({ x, y }) => (x === square.x) !== (y === square.y));
    for (const other of inLine)
      if (numberAt(other) === numberAt(square)) solver.require(Logic.or(square.shaded, other.shaded));
    // Mentions the variable, so that a square with no neighbour is still counted both ways.
    solver.require(Logic.or(square.shaded, variable()));
  }
  return {
    solution: { cells: rows.map((row) => row.map(({ shaded }) => bit(shaded))) },
    cuts: (solution, model) => connectivityCuts(model, squares, beside, ({ shaded }) => Logic.not(shaded)),
  };
}

/** Gives some cells a number of their own, which keeps the solution and mostly adds others. */
export function loosen(puzzle, random) {
  let fresh = 100;
  const cells = puzzle.givens.cells.map((row) => row.map((number) => (random.chance(6) ? fresh++ : number)));
  return { ...puzzle, givens: { cells } };
}
