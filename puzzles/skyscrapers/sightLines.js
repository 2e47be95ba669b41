import { bitCount, bitIndexes, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { range } from '../../engine/lists.js';

/** Bounds that a person can check at a glance on what a clue sees. `heights` has a mask for each place, from the clue outwards. */

/** For each place, the heights that cannot stand beyond it. */
function usedUpBy(heights) {
  const all = heights.reduce((union, mask) => union | mask, 0);
  const used = [];
  for (let i = heights.length - 1, beyond = 0; i >= 0; beyond |= heights[i--]) used[i] = all & ~beyond;
  return used;
}

/** For each place, a height that some building up to it surely reaches. */
function floorsOf(heights) {
  let floor = 0;
  return usedUpBy(heights).map(
    (used, i) => (floor = Math.max(floor, lowestBitIndex(heights[i]), highestBitIndex(used))),
  );
}

/** The places that are not surely behind a taller building. */
const visibleAt = (heights, floors) =>
  range(heights.length).filter((i) => i === 0 || highestBitIndex(heights[i]) > floors[i - 1]);

/** Stretches of places, each of which holds a building taller than any that can stand before it. So at least one of each is seen. */
export function risingStretches(heights) {
  const used = usedUpBy(heights);
  const stretches = [];
  for (let i = 0, start = 0, ceiling = 0, before = 0; i < heights.length; i++) {
    ceiling = Math.max(ceiling, highestBitIndex(heights[i]));
    // Heights do not repeat, so a place whose lowest equals the ceiling before it is taller still.
    if (lowestBitIndex(heights[i]) < before && highestBitIndex(used[i]) <= before) continue;
    while (start < i && highestBitIndex(heights[start]) <= before) start++;
    stretches.push(range(i + 1).slice(start));
    [start, before] = [i + 1, ceiling];
  }
  return stretches;
}

/**
 * Why fewer than `clue` buildings are seen, or null: only the `visible` places can be. If there is a `floor`, they are those
 * up to a building of that height or more, and beyond it only the `taller` heights can be seen.
 */
export function shortfallOf(heights, clue) {
  const floors = floorsOf(heights);
  const visible = visibleAt(heights, floors);
  if (visible.length < clue) return { visible, most: visible.length };
  for (const [index, place] of visible.entries()) {
    const beyond = heights.slice(place + 1).reduce((union, mask) => union | mask, 0);
    const taller = beyond & (-2 << floors[place]);
    const most = index + 1 + bitCount(taller);
    if (most < clue)
      return { visible: visible.slice(0, index + 1), floor: floors[place], taller: bitIndexes(taller), most };
  }
  return null;
}
