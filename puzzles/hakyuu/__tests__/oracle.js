/** Hakyuu's rules for the independent counter. */
export function encode({ givens }, { Logic, solver, oneOf }) {
  const ids = givens.regions.flat();
  const numbersOf = (id) => ids.filter((other) => other === id).map((_, i) => i + 1);
  const cells = givens.regions.map((row) => row.map((id) => oneOf(numbersOf(id))));
  for (const id of new Set(ids)) {
    const members = cells.flat().filter((_, i) => ids[i] === id);
    for (const number of numbersOf(id)) solver.require(Logic.exactlyOne(members.map((cell) => cell.get(number))));
  }
  cells.forEach((row, y) =>
    row.forEach((cell, x) => {
      if (givens.cells[y][x] !== null) solver.require(cell.get(givens.cells[y][x]) ?? Logic.FALSE);
      for (const [number, formula] of cell) {
        const near = [
          ...row.slice(x + 1, x + 1 + number),
          ...cells.slice(y + 1, y + 1 + number).map((below) => below[x]),
        ];
        for (const other of near) if (other.has(number)) solver.forbid(Logic.and(formula, other.get(number)));
      }
    }),
  );
  return { solution: { cells } };
}
