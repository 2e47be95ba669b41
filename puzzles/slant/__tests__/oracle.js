/** The formulas of the diagonals that lead from one point to another, if any do. */
function wayBetween(drawn, from, to) {
  const ways = new Map([[from, []]]);
  for (const [point, way] of ways) {
    for (const { formula, ends } of drawn.filter((diagonal) => diagonal.ends.includes(point))) {
      for (const end of ends) if (!ways.has(end)) ways.set(end, [...way, formula]);
    }
  }
  return ways.get(to);
}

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

  // The diagonals are drawn in turn. One whose ends are joined already closes a loop, which is forbidden by itself.
  function cuts(solution, model) {
    const drawn = [];
    const loops = [];
    for (const diagonal of diagonals.filter(({ formula }) => model.evaluate(formula))) {
      const way = wayBetween(drawn, ...diagonal.ends);
      if (way) loops.push([...way, diagonal.formula]);
      else drawn.push(diagonal);
    }
    return loops.map((loop) => Logic.not(Logic.and(loop)));
  }
  return { solution: { cells }, cuts };
}
