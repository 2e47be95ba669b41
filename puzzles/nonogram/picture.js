import { bitCount, lowestBitIndex } from '../../engine/bits.js';
import { span } from './line.js';

// The eight cells round one, clockwise from the one above.
const ROUND_X = [0, 1, 1, 1, 0, -1, -1, -1];
const ROUND_Y = [-1, -1, 0, 1, 1, 1, 0, -1];

/** A connected silhouette, as one bit mask a row: a body with limbs, branches, knobs and holes, often the same on both sides. */
export class Picture {
  constructor(width, height, random) {
    this.width = width;
    this.height = height;
    this.random = random;
    this.rows = new Int32Array(height);
    this.isMirrored = width > 3 && random.chance(40);
  }

  has(x, y) {
    return x >= 0 && y >= 0 && y < this.height && ((this.rows[y] >> x) & 1) === 1;
  }

  /** A stretch of a row, and its mirror image if the picture has one. */
  stretch(from, to) {
    const { width } = this;
    return (span(from, to) | (this.isMirrored ? span(width - to, width - from) : 0)) & span(0, width);
  }

  /** A block round a cell. A big one has its corners cut. */
  stamp(x, y, w, h) {
    const left = x - ((w - 1) >> 1);
    const top = y - ((h - 1) >> 1);
    const corner = (Math.min(w, h) - 1) >> 1;
    for (let i = Math.max(0, -top); i < h && top + i < this.height; i++) {
      const cut = Math.max(0, corner - Math.min(i, h - 1 - i) - (corner > 1 ? 1 : 0));
      this.rows[top + i] |= this.stretch(left + cut, left + w - cut);
    }
  }

  /** A stroke that bends now and then, and may end in a knob. */
  growLimb(startX, startY, heading, length, thickness) {
    const { random, width, height } = this;
    let x = startX;
    let y = startY;
    let way = heading;
    for (let step = 0; step < length; step++) {
      if (step % 3 === 2 && random.chance(50)) way = (heading + random.between(-1, 1)) & 7;
      const nextX = x + ROUND_X[way];
      const nextY = y + ROUND_Y[way];
      if (nextX < 0 || nextY < 0 || nextX >= width || nextY >= height) break;
      if (nextX !== x && nextY !== y) this.stamp(nextX, y, 1, 1);
      x = nextX;
      y = nextY;
      this.stamp(x, y, thickness, thickness);
    }
    if (width + height > 14 && random.chance(30)) this.stamp(x, y, random.between(2, 4), random.between(2, 4));
  }

  /** The shaded cells of a row that have room for a branch on one side. */
  sproutsIn(y, way) {
    const { rows, height } = this;
    const rowAt = (row) => (row < 0 || row >= height ? 0 : rows[row]);
    if (ROUND_X[way] === 0) {
      const ahead = rowAt(y + ROUND_Y[way]) | rowAt(y + 2 * ROUND_Y[way]);
      return rows[y] & ~(ahead | (ahead << 1) | (ahead >> 1));
    }
    const band = rowAt(y - 1) | rows[y] | rowAt(y + 1);
    return rows[y] & ~(ROUND_X[way] > 0 ? (band >> 1) | (band >> 2) : (band << 1) | (band << 2));
  }

  /** A straight branch from the outline, which stops short of other shading, so that the lines across it gain a run. */
  growBranch(startX, startY, way, length, thickness) {
    const dx = ROUND_X[way];
    const dy = ROUND_Y[way];
    let x = startX + dx;
    let y = startY + dy;
    for (
      let step = 0;
      step < length && x >= 0 && y >= 0 && x < this.width && y < this.height;
      step++, x += dx, y += dy
    ) {
      const right = x + (dx === 0 ? thickness : 1);
      const bottom = y + (dy === 0 ? thickness : 1);
      const round = span(dx > 0 ? x : x - 1, dx < 0 ? right : right + 1);
      for (let row = dy > 0 ? y : y - 1; row < (dy < 0 ? bottom : bottom + 1); row++)
        if ((this.rows[row] & round) !== 0) return;
      for (let row = y; row < bottom && row < this.height; row++) this.rows[row] |= this.stretch(x, right);
    }
  }

  /** Holes keep a shaded rim, so the shape stays in one piece. */
  punchHole() {
    const { random, rows } = this;
    const w = random.between(1, 3);
    const h = random.between(1, 2);
    const x = random.between(1, this.width - 2);
    const y = random.between(1, this.height - 2);
    if (x + w >= this.width || y + h >= this.height) return;
    const rim = this.stretch(x - 1, x + w + 1);
    for (let row = y - 1; row <= y + h; row++) if ((rows[row] & rim) !== rim) return;
    for (let row = y; row < y + h; row++) rows[row] &= ~this.stretch(x, x + w);
  }

  /** Whether there is shading on the side that a straight heading leads to. */
  touches(way) {
    const { rows, width, height } = this;
    if (ROUND_X[way] === 0) return rows[way === 0 ? 0 : height - 1] !== 0;
    let columns = 0;
    for (let y = 0; y < height; y++) columns |= rows[y];
    return ((columns >> (ROUND_X[way] > 0 ? width - 1 : 0)) & 1) === 1;
  }

  shadedCount() {
    let count = 0;
    for (let y = 0; y < this.height; y++) count += bitCount(this.rows[y]);
    return count;
  }

  /**
   * `bodyPercent` is the body's share of each side, and `thickPercent` the share of limbs that are two cells thick. Limbs grow
   * until `shadedPercent` is reached, and then each row is tried for branches about `branching` times.
   */
  paint({ shadedPercent, bodyPercent, thickPercent, branching }) {
    const { random, width, height } = this;
    const sideOf = (side) => Math.max(1, Math.floor((side * (bodyPercent + random.between(-12, 12))) / 100));
    const thickness = () => (width + height > 12 && random.chance(thickPercent) ? 2 : 1);
    const middleX = this.isMirrored ? (width - 1) >> 1 : random.between(width >> 2, (3 * width - 1) >> 2);
    const middleY = random.between(height >> 2, (3 * height - 1) >> 2);
    this.stamp(middleX, middleY, sideOf(width), sideOf(height));
    // A limb to each side that is still bare makes the picture fill its frame.
    for (let way = 0; way < 8; way += 2) {
      for (let tries = 0; tries < 60 && !this.touches(way); tries++) {
        const x = random.below(width);
        const y = random.below(height);
        if (this.has(x, y)) this.growLimb(x, y, way, width + height, thickness());
      }
    }
    const wanted = (width * height * shadedPercent) / 100;
    for (let tries = 0, count = this.shadedCount(); tries < 200 && count < wanted; tries++) {
      const x = random.below(width);
      const y = random.below(height);
      if (!this.has(x, y)) continue;
      this.growLimb(x, y, random.below(8), random.between(2, Math.max(2, (width + height) >> 2)), thickness());
      count = this.shadedCount();
    }
    for (let tries = height * branching; tries > 0; tries--) {
      const y = random.below(height);
      const way = 2 * random.below(4);
      const sprouts = this.sproutsIn(y, way);
      for (let rest = sprouts && sprouts & random.below(1 << width); rest !== 0; rest &= rest - 1) {
        this.growBranch(lowestBitIndex(rest), y, way, random.between(3, (width + height + 6) >> 1), thickness());
      }
    }
    for (let tries = (width * height) >> 4; tries > 0; tries--) this.punchHole();
    return this;
  }
}
