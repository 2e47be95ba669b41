const rowsOf = (width, height, make) =>
  Array.from({ length: height }, () => Array.from({ length: width }, () => make()));

/** Numberlink's rules for the independent counter: every cell has a number, which a link passes on. */
export function encode({ width, height, givens }, { Logic, solver, bit, oneOf, exactly }) {
  const given = givens.cells.flat();
  const numbers = [...new Set(given)].filter((number) => number !== null);
  const [h, v] = [rowsOf(width - 1, height, bit), rowsOf(width, height - 1, bit)];
  const linksOf = (rows, stride) =>
    rows.flatMap((row, y) =>
      row.map((link, x) => ({ drawn: link.get(1), ends: [y * width + x, y * width + x + stride] })),
    );
  const links = [...linksOf(h, 1), ...linksOf(v, width)];
  const carried = given.map((number) => oneOf(number === null ? numbers : [number]));
  given.forEach((number, cell) => {
    const meeting = links.filter(({ ends }) => ends.includes(cell)).map(({ drawn }) => drawn);
    solver.require(exactly(number === null ? 2 : 1, meeting));
  });
  for (const { drawn, ends } of links) {
    for (const number of numbers) {
      const [first, second] = ends.map((cell) => carried[cell].get(number) ?? Logic.FALSE);
      solver.require(Logic.implies(drawn, Logic.equiv(first, second)));
    }
  }

  // Whatever is not joined to a number is a loop.
  function cuts(solution, model) {
    const drawn = links.filter((link) => model.evaluate(link.drawn));
    const joinedTo = (starts) => {
      const cells = new Set(starts);
      for (const cell of cells)
        for (const { ends } of drawn) if (ends.includes(cell)) ends.forEach((end) => cells.add(end));
      return cells;
    };
    const onPaths = joinedTo([...given.keys()].filter((cell) => given[cell] !== null));
    return [...given.keys()]
      .filter((cell) => !onPaths.has(cell))
      .map((cell) => joinedTo([cell]))
      .map((loop) => Logic.not(Logic.and(drawn.filter(({ ends }) => loop.has(ends[0])).map((link) => link.drawn))));
  }
  return { solution: { h, v }, cuts };
}

/** Makes one path of two whose numbers are side by side, once or twice. That keeps a solution and tends to add more. */
export function loosen(puzzle, random) {
  let { cells } = puzzle.givens;
  for (let merges = random.between(1, 2); merges > 0; merges--) {
    const differ = (a, b) => a !== null && (b ?? null) !== null && a !== b;
    const sides = cells.flatMap((row, y) =>
      row.flatMap((number, x) =>
        [
          [x + 1, y],
          [x, y + 1],
        ]
          .filter(([a, b]) => differ(number, cells[b]?.[a]))
          .map((other) => [x, y, ...other]),
      ),
    );
    if (sides.length === 0) break;
    const [x, y, otherX, otherY] = random.pick(sides);
    const [kept, dropped] = [cells[y][x], cells[otherY][otherX]];
    cells = cells.map((row) => row.map((number) => (number === dropped ? kept : number)));
    cells[y][x] = cells[otherY][otherX] = null;
  }
  return { ...puzzle, givens: { cells } };
}
