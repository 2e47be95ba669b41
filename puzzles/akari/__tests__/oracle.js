const WAYS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** Akari's rules for the independent counter. */
export function encode({ givens }, { Logic, solver, bit, exactly }) {
  const cells = givens.cells.map((row) => row.map((clue) => (clue === null ? bit() : 0)));
  const isWhite = (x, y) => givens.cells[y]?.[x] === null;
  const ray = (x, y, [dx, dy]) =>
    isWhite(x + dx, y + dy) ? [cells[y + dy][x + dx].get(1), ...ray(x + dx, y + dy, [dx, dy])] : [];
  givens.cells.forEach((row, y) =>
    row.forEach((clue, x) => {
      const rays = WAYS.map((way) => ray(x, y, way));
      if (clue === null) solver.require(Logic.xor(cells[y][x].get(1), Logic.or(rays.flat())));
      else if (clue >= 0)
        solver.require(
          exactly(
            clue,
            rays.flatMap((seen) => seen.slice(0, 1)),
          ),
        );
    }),
  );
  return { solution: { cells } };
}
