const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** Kakuro's rules for the independent counter. */
export function encode({ givens }, { Logic, solver, oneOf }) {
  const cells = givens.cells.map((row) => row.map((wall) => (wall ? 0 : oneOf(DIGITS))));
  const subsets = DIGITS.reduce((sets, digit) => sets.flatMap((set) => [set, [...set, digit]]), [[]]);
  function requireRun(x, y, dx, dy, total) {
    const run = [];
    for (let i = 0; cells[y + i * dy]?.[x + i * dx]; i++) run.push(cells[y + i * dy][x + i * dx]);
    const places = (digit) => run.map((cell) => cell.get(digit));
    for (const digit of DIGITS) solver.require(Logic.atMostOne(places(digit)));
    if (!total) return;
    const adding = subsets.filter((set) => set.length === run.length && set.reduce((a, b) => a + b, 0) === total);
    solver.require(Logic.or(adding.map((set) => Logic.and(set.map((digit) => Logic.or(places(digit)))))));
  }
  cells.forEach((row, y) =>
    row.forEach((cell, x) => {
      if (!cell) return;
      if (!row[x - 1]) requireRun(x, y, 1, 0, givens.cells[y][x - 1]?.across);
      if (!cells[y - 1]?.[x]) requireRun(x, y, 0, 1, givens.cells[y - 1]?.[x].down);
    }),
  );
  return { solution: { cells } };
}

/** Takes away some of the sums. */
export function loosen(puzzle, random) {
  const percent = random.between(5, 30);
  const maybe = (total) => (random.chance(percent) ? null : total);
  const loosened = (wall) => wall && { across: maybe(wall.across), down: maybe(wall.down) };
  return { ...puzzle, givens: { cells: puzzle.givens.cells.map((row) => row.map(loosened)) } };
}
