const AXES = {
  up: { along: ['top', 'bottom'], across: ['left', 'right'], sign: -1 },
  down: { along: ['top', 'bottom'], across: ['left', 'right'], sign: 1 },
  left: { along: ['left', 'right'], across: ['top', 'bottom'], sign: -1 },
  right: { along: ['left', 'right'], across: ['top', 'bottom'], sign: 1 },
};
const TOLERANCE = 4;

const gapBetween = (a, b, [start, end]) => Math.max(b[start] - a[end], a[start] - b[end]);
const middleOf = (box, [start, end]) => (box[start] + box[end]) / 2;

/**
 * The index of the box that a press in `direction` leads to from the box `from`, or -1.
 * Up and down go to the next row, so that no row is skipped. Left and right prefer the same row.
 */
export function nearestToward(direction, from, boxes) {
  const { along, across, sign } = AXES[direction];
  const strayCost = along[0] === 'top' ? 0.05 : 50;
  const costs = boxes.map((box) => {
    const gap = gapBetween(from, box, along);
    if (gap < -TOLERANCE || sign * (middleOf(box, along) - middleOf(from, along)) <= 0) return Infinity;
    const stray = Math.max(0, gapBetween(from, box, across));
    return gap + stray * strayCost + Math.abs(middleOf(box, across) - middleOf(from, across)) / 1000;
  });
  const least = Math.min(...costs);
  return least === Infinity ? -1 : costs.indexOf(least);
}
