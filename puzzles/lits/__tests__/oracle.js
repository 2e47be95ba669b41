import { forbidBlocks, squaresOf } from '../../__tests__/shadeOracle.js';

/** Names four connected squares by the box round them and their neighbours. The 2×2 block has no name. */
function letterOf(group, beside) {
  const span = (axis) => new Set(group.map((square) => square[axis])).size;
  if (span('x') === 1 || span('y') === 1) return 'I';
  if (span('x') === 2 && span('y') === 2) return null;
  if (group.some((square) => beside(square).filter((next) => group.includes(next)).length === 3)) return 'T';
  const hasThreeInLine = (axis) => group.some((a) => group.filter((b) => a[axis] === b[axis]).length === 3);
  return hasThreeInLine('x') || hasThreeInLine('y') ? 'L' : 'S';
}

function groupsOfFour(region, beside) {
  let groups = region.map((square) => [square]);
  for (let size = 2; size <= 4; size++) {
    const grown = groups.flatMap((group) =>
      group
        .flatMap(beside)
        .filter((next) => region.includes(next) && !group.includes(next))
        .map((next) => region.filter((square) => square === next || group.includes(square))),
    );
    groups = [...new Map(grown.map((group) => [JSON.stringify(group), group])).values()];
  }
  return groups;
}

/** The rules of LITS for the independent counter. */
export function encode(puzzle, { Logic, solver, variable, bit, connectivityCuts }) {
  const { rows, squares, beside } = squaresOf(puzzle, variable);
  const idOf = ({ x, y }) => puzzle.givens.regions[y][x];
  const isLetter = (square, letter) => `${letter} at ${square.x} ${square.y}`;
  for (const id of new Set(squares.map(idOf))) {
    const region = squares.filter((square) => idOf(square) === id);
    const choices = groupsOfFour(region, beside)
      .filter((group) => letterOf(group, beside))
      .map((group) =>
        Logic.and(
          region.map((square) => (group.includes(square) ? square.shaded : Logic.not(square.shaded))),
          group.map((square) => isLetter(square, letterOf(group, beside))),
        ),
      );
    solver.require(Logic.or(choices));
  }
  for (const square of squares) {
    for (const next of beside(square).filter((other) => idOf(other) !== idOf(square))) {
      for (const letter of 'LITS') solver.forbid(Logic.and(isLetter(square, letter), isLetter(next, letter)));
    }
  }
  forbidBlocks(rows, Logic, solver);
  return {
    solution: { cells: rows.map((row) => row.map(({ shaded }) => bit(shaded))) },
    cuts: (solution, model) => connectivityCuts(model, squares, beside, ({ shaded }) => shaded),
  };
}

/** Hands unshaded squares to other regions, which keeps the solution, mostly adds others, and may split a region. */
export function loosen(puzzle, random) {
  const { squares, beside } = squaresOf(puzzle, () => null);
  const regions = puzzle.givens.regions.map((row) => [...row]);
  for (const square of squares.filter(({ x, y }) => puzzle.solution.cells[y][x] === 0 && random.chance(40))) {
    const { x, y } = random.pick(beside(square));
    regions[square.y][square.x] = regions[y][x];
  }
  return { ...puzzle, givens: { regions } };
}
