/** Slant's rules for the independent counter. */
export function encode({ width, height, givens }, { Logic, solver, oneOf, exactly }) {
  const cells = Array.from({ length: height }, () => Array.from({ length: width }, () => oneOf(['\\', '/'])));
  const diagonals = cells.flatMap((row, y) =>
    row.flatMap((cell, x) => [
      { formula: cell.get('\\'), ends: [`${x} ${y}`, `${x + 1} ${y + 1}`] },
      { formula: cell.get('/'), ends: [`${x + 1} ${y}`, `${x} ${y + 1}`] },
    ]),
  );
  givens.points.forEach((row, y) =>
    row.forEach((clue, x) => {
      const meeting = diagonals.filter(({ ends }) => ends.includes(`${x} ${y}`)).map(({ formula }) => formula);
      if (clue !== null) solver.require(exactly(clue, meeting));
    }),
  );

  // What is left after pulling off loose ends again and again holds a loop.
  function cuts(solution, model) {
    let drawn = diagonals.filter(({ formula }) => model.evaluate(formula));
    for (let count = -1; count !== drawn.length;) {
      count = drawn.length;
      const ends = drawn.flatMap((diagonal) => diagonal.ends);
      drawn = drawn.filter((diagonal) => diagonal.ends.every((end) => ends.indexOf(end) !== ends.lastIndexOf(end)));
    }
    return drawn.length > 0 ? [Logic.not(Logic.and(drawn.map(({ formula }) => formula)))] : [];
  }
  return { solution: { cells }, cuts };
}
