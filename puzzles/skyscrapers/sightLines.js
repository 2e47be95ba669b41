import { bitIndexes, highestBitIndex, lowestBitIndex } from '../../engine/bits.js';
import { range, unique } from '../../engine/lists.js';

/** Bounds that a person can check at a glance on what a clue sees. `heights` has a mask for each place, from the clue outwards. */

const unionOf = (masks) => masks.reduce((union, mask) => union | mask, 0);

/** For each place, the heights that cannot stand beyond it. */
function usedUpBy(heights) {
  const all = unionOf(heights);
  const used = [];
  for (let i = heights.length - 1, beyond = 0; i >= 0; beyond |= heights[i--]) used[i] = all & ~beyond;
  return used;
}

/** For each place, the most that `heightAt` gives up to it. */
function runningHighest(heights, heightAt) {
  let highest = 0;
  return heights.map((_, i) => (highest = Math.max(highest, heightAt(i))));
}

/**
 * Stretches of places, each of which holds a building taller than any that can stand before it. So at least one of each is seen.
 * `needed` has the heights that show this by having no place further on.
 */
export function risingStretches(heights) {
  const used = usedUpBy(heights);
  const ceilings = runningHighest(heights, (i) => highestBitIndex(heights[i]));
  const stretches = [];
  const needed = [];
  for (let i = 0, start = 0, before = 0; i < heights.length; i++) {
    // Heights do not repeat, so a place whose lowest equals the ceiling before it is taller still.
    if (lowestBitIndex(heights[i]) < before) {
      if (highestBitIndex(used[i]) <= before) continue;
      needed.push(highestBitIndex(used[i]));
    }
    while (start < i && highestBitIndex(heights[start]) <= before) start++;
    stretches.push(range(i + 1).slice(start));
    [start, before] = [i + 1, ceilings[i]];
  }
  return { stretches, needed };
}

/**
 * Why fewer than `clue` buildings are seen, or null: only the `visible` places can be. If there is a `floor`, they are those
 * up to a building of that height or more, and beyond it only the `taller` heights can be seen. `needed` is as above.
 */
export function shortfallOf(heights, clue) {
  const used = usedUpBy(heights);
  // For each place, a height that some building up to it surely reaches: by its own candidates, or by any means.
  const plainFloors = runningHighest(heights, (i) => lowestBitIndex(heights[i]));
  const floors = plainFloors.map((floor, i) => Math.max(floor, highestBitIndex(used[i])));
  const isHidden = (place, by) => place > 0 && highestBitIndex(heights[place]) <= by[place - 1];
  const places = range(heights.length);
  const visible = places.filter((place) => !isHidden(place, floors));
  const hidersUpTo = (last) =>
    places
      .filter((place) => place <= last && isHidden(place, floors) && !isHidden(place, plainFloors))
      .map((place) => floors[place - 1]);
  if (visible.length < clue) return { visible, most: visible.length, needed: unique(hidersUpTo(heights.length)) };
  for (const [index, place] of visible.entries()) {
    const floor = floors[place];
    const taller = bitIndexes(unionOf(heights.slice(place + 1)) & (-2 << floor));
    const most = index + 1 + taller.length;
    const needed = unique([...hidersUpTo(place), ...(floor > plainFloors[place] ? [floor] : [])]);
    if (most < clue) return { visible: visible.slice(0, index + 1), floor, taller, most, needed };
  }
  return null;
}
