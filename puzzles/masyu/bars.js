import { gridOf } from '../../engine/grid.js';
import { latticeOf } from '../../engine/lattice.js';
import { perSize } from '../../engine/lists.js';

/**
 * A pearl is made of bars: straight runs through three cells. A white pearl takes one of the two bars through it, and a black
 * pearl one of each two opposite arms. Each cell has six, of which `bar ^ 1` is the other choice to `bar`.
 */
export const BARS_A_CELL = 6;
// By colour. A white pearl's bars come first.
export const FIRST_BAR = [0, 2];
export const END_BAR = [2, 6];
const DIRECTIONS = [0, 1, 0, 2, 1, 3];

/** `lines[bar * 2]` and the next are a bar's edges, and `crosses[bar * 3]` on are those that it rules out. Off the board is -1. */
export const barsOf = perSize((width, height) => {
  const { size, beside } = gridOf(width, height);
  const { edgesAt } = latticeOf(width, height);
  const count = size * BARS_A_CELL;
  const lines = new Int32Array(count * 2).fill(-1);
  const crosses = new Int32Array(count * 3).fill(-1);
  const middle = new Int32Array(count);
  for (let bar = 0; bar < count; bar++) {
    const cell = Math.floor(bar / BARS_A_CELL);
    const direction = DIRECTIONS[bar % BARS_A_CELL];
    const isArm = bar % BARS_A_CELL >= FIRST_BAR[1];
    middle[bar] = isArm ? beside[cell * 4 + direction] : cell;
    if (middle[bar] < 0) continue;
    const edgeTo = (turns) => edgesAt[middle[bar] * 4 + ((direction + turns) & 3)];
    lines.set([edgeTo(2), edgeTo(0)], bar * 2);
    crosses.set([edgeTo(1), edgeTo(3), isArm ? edgesAt[cell * 4 + (direction ^ 2)] : -1], bar * 3);
  }
  return { lines, crosses, middle };
});
