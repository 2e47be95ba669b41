/** The points, in cells, that a finger passes to make a mark. A helper mark takes a tap. */
export function gesturePath(input, puzzle, [, spot, mark]) {
  const { x, y, w, h } = input.placeOfSpot(puzzle, spot, mark);
  if (mark === input.helperMark || w * h === 1) return [[x + w / 2, y + h / 2]];
  const inset = w === 0 || h === 0 ? 0 : 0.5;
  return [
    [x + inset, y + inset],
    [x + w - inset, y + h - inset],
  ];
}
