import { bitCount } from '../bits.js';
import { range } from '../lists.js';

/** For each ring of eight faces round one, clockwise from the top: how many of its sides are inside, or -1 if it cannot flip. */
const INSIDE_SIDES = Int8Array.from(range(256), (ring) => {
  const changes = bitCount(ring ^ ((ring >> 1) | ((ring & 1) << 7)));
  const sides = bitCount(ring & 0b01010101);
  return changes === 2 && sides > 0 && sides < 4 ? sides : -1;
});

/** A loop, held as the faces inside it. Flipping one face at a time keeps it a single loop that never touches itself. */
export class PlantedLoop {
  constructor({ faces }) {
    const { width, height, size, columnOf, rowOf } = faces.grid;
    this.faces = faces;
    // The faces with a frame of outside ones round them.
    this.stride = width + 2;
    this.inside = new Uint8Array(this.stride * (height + 2));
    this.spotOf = new Int32Array(size + 1);
    for (let face = 0; face < size; face++) this.spotOf[face] = (rowOf[face] + 1) * this.stride + columnOf[face] + 1;
  }

  isInside(face) {
    return this.inside[this.spotOf[face]] === 1;
  }

  hasLine(edge) {
    const { inside, spotOf, faces } = this;
    return inside[spotOf[faces.before[edge]]] !== inside[spotOf[faces.after[edge]]];
  }

  /** How many of a face's sides are lines, if it can flip, and otherwise -1. */
  linesIfFree(face) {
    const { inside, stride } = this;
    const at = this.spotOf[face];
    const above = inside[at - stride] | (inside[at - stride + 1] << 1) | (inside[at - stride - 1] << 7);
    const below = (inside[at + stride + 1] << 3) | (inside[at + stride] << 4) | (inside[at + stride - 1] << 5);
    const sides = INSIDE_SIDES[above | below | (inside[at + 1] << 2) | (inside[at - 1] << 6)];
    return sides > 0 && inside[at] === 1 ? 4 - sides : sides;
  }

  flip(face) {
    this.inside[this.spotOf[face]] ^= 1;
  }

  /** Grows like a tree from one face to every part of the board. `thickPercent` is how often a branch may thicken. */
  grow(random, thickPercent) {
    const { size, beside } = this.faces.grid;
    const frontier = [random.below(size)];
    for (let first = true; frontier.length > 0; first = false) {
      const index = random.below(frontier.length);
      const face = frontier[index];
      frontier[index] = frontier[frontier.length - 1];
      frontier.pop();
      if (this.isInside(face)) continue;
      const lines = first ? 1 : this.linesIfFree(face);
      if (lines !== 1 && !(lines === 2 && random.chance(thickPercent))) continue;
      this.flip(face);
      for (let i = face * 4; i < face * 4 + 4; i++) if (beside[i] >= 0) frontier.push(beside[i]);
    }
    return this;
  }

  /** Tries `count` random flips. `percents[lines]` is the chance for a face with that many lines: fewer lengthen the loop. */
  wander(random, count, percents) {
    for (let i = 0; i < count; i++) {
      const face = random.below(this.faces.outside);
      const lines = this.linesIfFree(face);
      if (lines > 0 && random.chance(percents[lines])) this.flip(face);
    }
    return this;
  }

  /** Whether it reaches all four sides of the board. */
  spansBoard() {
    const { size, beside } = this.faces.grid;
    let reached = 0;
    for (let i = 0; i < size * 4; i++) if (beside[i] < 0 && this.isInside(i >> 2)) reached |= 1 << (i & 3);
    return reached === 0b1111;
  }
}
