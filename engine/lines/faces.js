import { DOWN, gridOf, RIGHT } from '../grid.js';
import { latticeOf } from '../lattice.js';
import { perSize, range, times } from '../lists.js';

/**
 * The squares between the edges of a lattice, in reading order, and one more face for all that is `outside`.
 * `sidesOf[face * 4 + direction]` is an edge, and each edge lies between its faces `before` and `after`.
 * `edgesOf` and `neighboursOf` list what lies round every face, the outside too, in matching order.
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
  const rim = range(edgeCount).filter((edge) => before[edge] === outside || after[edge] === outside);
  const edgesOf = [...times(grid.size, (face) => times(4, (side) => sidesOf[face * 4 + side])), rim];
  const neighboursOf = edgesOf.map((edges, face) => edges.map((edge) => before[edge] + after[edge] - face));
  return { grid, outside, sidesOf, before, after, edgesOf, neighboursOf };
});
