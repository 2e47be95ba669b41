import { DOWN, gridOf, LEFT, RIGHT, UP } from './grid.js';
import { perSize, range } from './lists.js';

/**
 * The edges between the nodes of a grid: the horizontal ones in reading order, then the vertical ones.
 * `edgesAt[node * 4 + direction]` is -1 off the board, and `from` is an edge's left or upper node.
 */
export const latticeOf = perSize((columns, rows) => {
  const nodes = gridOf(columns, rows);
  const horizontalCount = (columns - 1) * rows;
  const edgeCount = horizontalCount + columns * (rows - 1);
  const from = new Int32Array(edgeCount);
  const to = new Int32Array(edgeCount);
  const edgesAt = new Int32Array(nodes.size * 4).fill(-1);
  let edge = 0;
  for (const [forward, back] of [
    [RIGHT, LEFT],
    [DOWN, UP],
  ]) {
    for (let node = 0; node < nodes.size; node++) {
      const next = nodes.beside[node * 4 + forward];
      if (next < 0) continue;
      from[edge] = node;
      to[edge] = next;
      edgesAt[node * 4 + forward] = edge;
      edgesAt[next * 4 + back] = edge++;
    }
  }
  const nodeIndexes = Int32Array.from(range(nodes.size));
  const degrees = nodeIndexes.map((node) => nodes.neighboursOf(node).length);
  return { nodeIndexes, degrees, nodes, horizontalCount, edgeCount, from, to, edgesAt };
});
