/** Sudoku's rules for the independent counter. */
export function encode({ width, givens }, { Logic, solver, oneOf }) {
  const digits = Array.from({ length: width }, (_, i) => i + 1);
  const cells = givens.cells.map((row) => row.map(() => oneOf(digits)));
  const groups = new Map();
  cells.forEach((row, y) =>
    row.forEach((cell, x) => {
      if (givens.cells[y][x] !== null) solver.require(cell.get(givens.cells[y][x]));
      const box = `box ${Math.floor(x / givens.boxWidth)} ${Math.floor(y / givens.boxHeight)}`;
      for (const name of [`row ${y}`, `column ${x}`, box]) groups.set(name, [...(groups.get(name) ?? []), cell]);
    }),
  );
  for (const group of groups.values()) {
    for (const digit of digits) solver.require(Logic.exactlyOne(group.map((cell) => cell.get(digit))));
  }
  return { solution: { cells } };
}
