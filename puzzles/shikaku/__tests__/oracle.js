/** Shikaku's rules for the independent counter. A region's id is the place of its number in reading order. */
export function encode({ width, height, givens }, { Logic, solver, variable }) {
  const numbers = givens.cells.flatMap((row, y) => row.flatMap((area, x) => (area ? [{ x, y, area }] : [])));
  const covering = givens.cells.map((row) => row.map(() => numbers.map(() => [])));
  numbers.forEach(({ x, y, area }, id) => {
    for (let w = 1; w <= width; w++) {
      const h = area / w;
      if (!Number.isInteger(h)) continue;
      for (let left = Math.max(0, x - w + 1); left <= Math.min(x, width - w); left++) {
        for (let top = Math.max(0, y - h + 1); top <= Math.min(y, height - h); top++) {
          const chosen = variable();
          for (let i = 0; i < area; i++) covering[top + Math.floor(i / w)][left + (i % w)][id].push(chosen);
        }
      }
    }
    solver.require(Logic.or(covering[y][x][id]));
  });
  for (const cell of covering.flat()) solver.require(Logic.exactlyOne(cell.flat()));
  const choiceOf = (cell) => new Map(cell.flatMap((ways, id) => (ways.length > 0 ? [[id, Logic.or(ways)]] : [])));
  return { solution: { regions: covering.map((row) => row.map(choiceOf)) } };
}

/** Moves every number to any cell of its rectangle. */
export function loosen(puzzle, random) {
  const ids = puzzle.solution.regions.flat();
  const cells = puzzle.givens.cells.map((row) => row.map(() => null));
  for (const id of new Set(ids)) {
    const inside = ids.flatMap((other, cell) => (other === id ? [cell] : []));
    const cell = random.pick(inside);
    cells[Math.floor(cell / puzzle.width)][cell % puzzle.width] = inside.length;
  }
  return { ...puzzle, givens: { cells } };
}
