/** A wall is a bit in the cell to its left or above it. */
export const WALL_RIGHT = 1;
export const WALL_BELOW = 2;

/** Each wall of a layer: its `cell` and `bit`, the cell `beyond` it, and its `place`. */
export const wallsOf = (walls, grid) =>
  walls.flatMap((bits, cell) => {
    if (bits === 0) return [];
    const { x, y } = grid.placeOf(cell);
    return [
      { cell, bit: WALL_RIGHT, beyond: cell + 1, place: { x: x + 1, y, w: 0, h: 1 } },
      { cell, bit: WALL_BELOW, beyond: cell + grid.width, place: { x, y: y + 1, w: 1, h: 0 } },
    ].filter(({ bit }) => bits & bit);
  });
