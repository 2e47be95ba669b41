/** Fillomino's rules for the independent counter. A group of the wrong size in a candidate is forbidden from then on. */
export function encode({ width, height, givens }, { Logic, solver, oneOf }) {
  const given = givens.cells.flat();
  const all = given.map((_, cell) => cell);
  const beside = (cell) =>
    [
      cell % width > 0 && cell - 1,
      cell % width < width - 1 && cell + 1,
      cell >= width && cell - width,
      cell < width * (height - 1) && cell + width,
    ].filter((next) => next !== false);
  function spread(first, isIn, limit = Infinity) {
    const cells = new Set([first]);
    for (const cell of cells) for (const next of beside(cell)) if (isIn(next) && cells.size < limit) cells.add(next);
    return [...cells];
  }
  function reachOf(number) {
    let cells = all.filter((cell) => given[cell] === number);
    for (let step = 1; step < number; step++) {
      cells = [...new Set([...cells, ...cells.flatMap(beside).filter((next) => given[next] === null)])];
    }
    return [number, new Set(cells)];
  }
  const reaches = [...new Set(given)].filter((number) => number !== null).map(reachOf);

  // A number is either near a given like it, or lies in a group of empty cells.
  const numbersFor = (cell) => {
    if (given[cell] !== null) return [given[cell]];
    const pocket = spread(cell, (next) => given[next] === null).length;
    const near = reaches.filter(([number, cells]) => number > pocket && cells.has(cell)).map(([number]) => number);
    return [...Array.from({ length: pocket }, (_, i) => i + 1), ...near];
  };
  const choices = all.map((cell) => oneOf(numbersFor(cell)));
  const holds = (cell, number) => choices[cell].get(number) ?? Logic.FALSE;
  for (const cell of all) {
    for (const [number, formula] of choices[cell]) {
      const joined = Logic.or(beside(cell).map((next) => holds(next, number)));
      solver.require(Logic.implies(formula, number === 1 ? Logic.not(joined) : joined));
    }
  }

  function cuts({ cells }) {
    const numbers = cells.flat();
    const seen = new Set();
    return all.flatMap((cell) => {
      if (seen.has(cell)) return [];
      const number = numbers[cell];
      const isEqual = (next) => numbers[next] === number;
      const group = spread(cell, isEqual);
      group.forEach((member) => seen.add(member));
      const allHold = (members) => Logic.and(members.map((member) => holds(member, number)));
      if (group.length > number) return group.map((from) => Logic.not(allHold(spread(from, isEqual, number + 1))));
      if (group.length === number) return [];
      const rim = group.flatMap(beside).filter((next) => !group.includes(next));
      const anyHolds = (members, value) => Logic.or(members.map((member) => holds(member, value)));
      const tooLarge = [...choices[cell].keys()].filter((value) => value > group.length);
      return tooLarge.map((value) => Logic.implies(anyHolds(group, value), anyHolds(rim, value)));
    });
  }
  return { solution: { cells: givens.cells.map((row, y) => row.map((_, x) => choices[y * width + x])) }, cuts };
}
