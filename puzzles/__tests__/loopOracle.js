/**
 * "One loop" for the independent counter, on a lattice of `columns` by `rows` nodes.
 * `line(x, y, dx, dy)` is the formula for a line that leaves a node in a direction, and is false off the board.
 */
export function encodeLoop(columns, rows, { Logic, solver, bit, connectivityCuts }) {
  const bits = (width, height) => Array.from({ length: height }, () => Array.from({ length: width }, () => bit()));
  const h = bits(columns - 1, rows);
  const v = bits(columns, rows - 1);
  const choiceAt = (x, y, dx, dy) => (dx ? h[y]?.[Math.min(x, x + dx)] : v[Math.min(y, y + dy)]?.[x]);
  const line = (...way) => choiceAt(...way)?.get(1) ?? Logic.FALSE;

  const touching = new Map([...h.flat(), ...v.flat()].map((choice) => [choice.get(1), []]));
  for (let y = 0; y < rows; y++) {
    for (let x = 0; x < columns; x++) {
      const ways = [line(x, y, 1, 0), line(x, y, -1, 0), line(x, y, 0, 1), line(x, y, 0, -1)];
      const edges = ways.filter((way) => touching.has(way));
      for (const edge of edges) {
        const others = edges.filter((other) => other !== edge);
        solver.require(Logic.implies(edge, Logic.exactlyOne(others)));
        touching.get(edge).push(...others);
      }
    }
  }
  const edges = [...touching.keys()];
  solver.require(Logic.or(edges));
  const cuts = (solution, model) =>
    connectivityCuts(
      model,
      edges,
      (edge) => touching.get(edge),
      (edge) => edge,
    );
  return { line, solution: { h, v }, cuts };
}
