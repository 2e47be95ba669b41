/** The points, in cells, that a finger passes to make the first real mark of a step. Empty when it makes none. */
export function gesturePath(input, puzzle, { before, after }) {
  const spot = after.marks.findIndex((mark, index) => mark !== before.marks[index] && mark !== input.helperMark);
  if (spot < 0) return [];
  const { x, y, w, h } = input.placeOfSpot(puzzle, spot, after.marks[spot]);
  if (w === 0 || h === 0)
    return [
      [x, y],
      [x + w, y + h],
    ];
  const first = [x + 0.5, y + 0.5];
  return w * h === 1 ? [first] : [first, [x + w - 0.5, y + h - 0.5]];
}
