const columnsOf = (rows) => rows[0].map((first, x) => rows.map((row) => row[x]));

export const runsOf = (cells) => (cells.join('').match(/1+/g) ?? []).map((run) => run.length);

const givensOf = (cells) => ({ rows: cells.map(runsOf), cols: columnsOf(cells).map(runsOf) });

/** Nonogram's rules for the independent counter: each run has one start, and a cell is shaded if a run covers it. */
export function encode({ width, height, givens }, { Logic, solver, bit, oneOf }) {
  const cells = Array.from({ length: height }, () => Array.from({ length: width }, () => bit()));
  const requireRuns = (line, runs) => {
    const starts = runs.map((length) => oneOf([...line.keys()].filter((start) => start + length <= line.length)));
    const startsWhere = (run, holds) => [...starts[run]].filter(([start]) => holds(start)).map(([, chosen]) => chosen);
    for (let run = 1; run < runs.length; run++) {
      for (const [start, chosen] of starts[run]) {
        solver.require(
          Logic.implies(chosen, Logic.or(startsWhere(run - 1, (earlier) => earlier + runs[run - 1] < start))),
        );
      }
    }
    line.forEach((cell, at) => {
      const covering = runs.flatMap((length, run) => startsWhere(run, (start) => start <= at && at < start + length));
      solver.require(Logic.equiv(cell.get(1), Logic.or(covering)));
    });
  };
  cells.forEach((row, y) => requireRuns(row, givens.rows[y]));
  columnsOf(cells).forEach((column, x) => requireRuns(column, givens.cols[x]));
  return { solution: { cells } };
}

/** Clears a patch of the picture and puts in two diagonal cells, which can often swap. */
export function loosen(puzzle, random) {
  const cells = puzzle.solution.cells.map((row) => [...row]);
  const left = random.below(puzzle.width - 3);
  const top = random.below(puzzle.height - 3);
  for (let y = 0; y < 4; y++) for (let x = 0; x < 4; x++) cells[top + y][left + x] = x === y && x % 3 > 0 ? 1 : 0;
  return { ...puzzle, givens: givensOf(cells) };
}
