import { DOWN, gridOf, RIGHT } from '../grid.js';
import { latticeOf } from '../lattice.js';
import { perSize, range } from '../lists.js';

/**
 * The squares between the edges of a lattice, in reading order, and one more face for all that is `outside`.
 * `sidesOf[face * 4 + direction]` is an edge, and each edge lies between its faces `before` and `after`.
 */
export const facesOf = perSize((columns, rows) => {
  const { nodes, edgesAt, edgeCount } = latticeOf(columns, rows);
  const grid = gridOf(columns - 1, rows - 1);
  const outside = grid.size;
  const sidesOf = new Int32Array(grid.size * 4);
  const before = new Int32Array(edgeCount).fill(outside);
  const after = new Int32Array(edgeCount).fill(outside);
  for (let face = 0; face < grid.size; face++) {
    const node = nodes.cellAt(grid.columnOf[face], grid.rowOf[face]);
    const top = edgesAt[node * 4 + RIGHT];
    const right = edgesAt[(node + 1) * 4 + DOWN];
    const bottom = edgesAt[(node + columns) * 4 + RIGHT];
    const left = edgesAt[node * 4 + DOWN];
    sidesOf.set([top, right, bottom, left], face * 4);
    after[top] = after[left] = before[right] = before[bottom] = face;
  }
  const rim = Int32Array.from(range(before.length)).filter(
    (edge) => before[edge] === outside || after[edge] === outside,
  );
  return { grid, outside, sidesOf, before, after, rim };
});
