import { CLUE, OVERLAY } from '../common/sketch.js';
import { LAND } from './terrain.js';

const POINTER = { layer: OVERLAY, stroke: 'whatIf', width: 0.08 };
// Keeps a pointer visible on the sea.
const CASING = { layer: CLUE, stroke: 'paper', width: 0.16 };

/** An explanation's `draw` that rings duties, crosses sea that would be cut off, and boxes the numbers of crowded islands. */
export function pointOut({ grid, slots }, { duties = [], cutOff = [], crowded = [] }) {
  const rings = duties.map((duty) => {
    const { x, y } = grid.placeOf(duty);
    return slots[duty] === LAND ? [x + 0.5, y + 0.5, 0.32] : [x + 1, y + 1, 0.42];
  });
  return (sketch) => {
    for (const paint of [CASING, POINTER]) {
      for (const ring of rings) sketch.circle(...ring, paint);
      for (const { x, y } of cutOff.map(grid.placeOf)) sketch.cross(x + 0.5, y + 0.5, 0.2, paint);
      for (const { x, y } of crowded.map(grid.placeOf)) sketch.rect(x + 0.1, y + 0.1, 0.8, 0.8, paint);
    }
  };
}
