/** The rules of Skyscrapers for the independent counter. */
export function encode({ width, givens }, { Logic, solver, oneOf, exactly }) {
  const heights = Array.from({ length: width }, (_, i) => i + 1);
  const cells = givens.cells.map((row) => row.map(() => oneOf(heights)));
  givens.cells.forEach((row, y) => row.forEach((given, x) => given && solver.require(cells[y][x].get(given))));

  function requireView(line, clue) {
    if (clue === null) return;
    const tallerThan = (cell, height) => heights.slice(height).map((taller) => cell.get(taller));
    const isSeen = (cell, index) =>
      Logic.or(
        heights.map((height) => {
          const hiding = line.slice(0, index).flatMap((nearer) => tallerThan(nearer, height));
          return Logic.and(cell.get(height), Logic.not(Logic.or(hiding)));
        }),
      );
    solver.require(exactly(clue, line.map(isSeen)));
  }

  function requireLine(line, nearClue, farClue) {
    for (const height of heights) solver.require(Logic.exactlyOne(line.map((cell) => cell.get(height))));
    requireView(line, nearClue);
    requireView([...line].reverse(), farClue);
  }

  cells.forEach((row, i) => {
    const column = cells.map((other) => other[i]);
    requireLine(row, givens.left[i], givens.right[i]);
    requireLine(column, givens.top[i], givens.bottom[i]);
  });
  return { solution: { cells } };
}
