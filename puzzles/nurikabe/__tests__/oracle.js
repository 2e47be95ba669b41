import { forbidBlocks, squaresOf } from '../../__tests__/shadeOracle.js';

/** Nurikabe's rules for the independent counter. */
export function encode(puzzle, { Logic, solver, variable, bit, exactly, connectivityCuts }) {
  const { rows, squares, beside } = squaresOf(puzzle, variable);
  const numberAt = ({ x, y }) => puzzle.givens.cells[y][x];
  const islands = squares.filter(numberAt).map((home) => {
    const near = squares.filter(({ x, y }) => Math.abs(x - home.x) + Math.abs(y - home.y) < numberAt(home));
    const owned = new Map(near.map((square) => [square, variable()]));
    solver.require(owned.get(home), exactly(numberAt(home), [...owned.values()]));
    return (square) => owned.get(square) ?? Logic.FALSE;
  });
  for (const square of squares) {
    solver.require(
      Logic.exactlyOne(
        square.shaded,
        islands.map((owns) => owns(square)),
      ),
    );
    for (const next of beside(square)) {
      for (const owns of islands) solver.require(Logic.implies(owns(square), Logic.or(owns(next), next.shaded)));
    }
  }
  forbidBlocks(rows, Logic, solver);
  const cuts = (solution, model) =>
    [({ shaded }) => shaded, ...islands].flatMap((isIn) => connectivityCuts(model, squares, beside, isIn));
  return { solution: { cells: rows.map((row) => row.map(({ shaded }) => bit(shaded))) }, cuts };
}

/** Lets numbers wander inside their islands, which keeps the solution and mostly adds others. */
export function loosen(puzzle, random) {
  const { squares, beside } = squaresOf(puzzle, () => null);
  const cells = puzzle.givens.cells.map((row) => [...row]);
  for (let moves = 0; moves < squares.length; moves++) {
    const from = random.pick(squares);
    const to = random.pick(beside(from));
    if (cells[from.y][from.x] === null || puzzle.solution.cells[to.y][to.x] === 1) continue;
    [cells[to.y][to.x], cells[from.y][from.x]] = [cells[from.y][from.x], null];
  }
  return { ...puzzle, givens: { cells } };
}
